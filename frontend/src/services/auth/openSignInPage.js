import { openAuthSessionAsync } from "expo-web-browser";

/** Shows the page until it is closed. The router follows the link that leads back from it. */
export const openSignInPage = (url) =>
    openAuthSessionAsync(url, "videoscriptplanner://finish-sign-in");
