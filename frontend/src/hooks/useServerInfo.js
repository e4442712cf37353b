import { useQuery } from "@tanstack/react-query";
import { readServerInfo } from "../services/auth/providers.js";

export const SERVER_INFO = ["serverInfo"];

/** What the server says of itself, such as `signUp` and `privacyUrl`. Empty until it has answered. */
export const useServerInfo = () =>
    useQuery({
        queryKey: SERVER_INFO,
        queryFn: readServerInfo,
        networkMode: "always",
        retry: false,
    }).data ?? {};
