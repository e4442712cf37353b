import { createApi } from "./client.js";
import { serverAddress } from "./serverAddress";

/** For the routes that need no sign-in. */
export const publicApi = () => createApi({ baseUrl: serverAddress() });
