import { router } from "expo-router";

/** Leaves the screen, for the start page when it was opened by a link. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));
