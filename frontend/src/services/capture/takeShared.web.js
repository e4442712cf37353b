/** A browser hands a share over in the address that manifest.json names. */
export const takeShared = () => [];
