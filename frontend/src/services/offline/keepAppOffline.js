/** An installed phone app already holds its own code and data, and its store updates it. */
export function keepAppOffline() {}
