// A phone runs one copy of the app, so its storage is never contested.
export const claimStorage = async () => {};
export const takeOverStorage = async () => {};
export const onStorageWanted = () => () => {};
