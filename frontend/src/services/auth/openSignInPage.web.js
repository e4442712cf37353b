/** In this tab, since a second one could not open the device database. */
export const openSignInPage = async (url) => window.location.assign(url);
