import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";

/** The texts and links from the system's share sheet, once. Resolving them would fetch each link. */
export function takeShared() {
    const payloads = getSharedPayloads();
    clearSharedPayloads();
    return payloads
        .filter(({ shareType }) => ["text", "url"].includes(shareType))
        .map(({ value }) => value);
}
