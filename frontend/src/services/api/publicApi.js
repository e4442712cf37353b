import { createApi } from "./client.js";
import { serverAddress } from "./serverAddress";

/** For the routes that need no sign-in. */
export function publicApi() {
    const baseUrl = serverAddress();
    if (!baseUrl) throw new Error("Choose your server first.");
    return createApi({ baseUrl });
}
