/** Any page can link here with text, so it lasts only as long as this tab. */
export const waitingStorage = sessionStorage;
