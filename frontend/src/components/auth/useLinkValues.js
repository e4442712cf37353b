import { useLocalSearchParams } from "expo-router";

/** What the link to this screen carries, in its query or in the fragment that no server sees. */
export function useLinkValues() {
    const { "#": fragment, ...query } = useLocalSearchParams();
    return { ...query, ...Object.fromEntries(new URLSearchParams(fragment)) };
}
