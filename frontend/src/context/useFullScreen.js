import { StatusBar } from "react-native";
import { create } from "zustand";

/** Whether the focused screen wants the whole display. */
export const useFullScreen = create(() => false);

function setFullScreen(full) {
    useFullScreen.setState(full);
    StatusBar.setHidden(full);
}

/** A focus effect that hides the status bar and the banners beneath it. */
export function claimFullScreen() {
    setFullScreen(true);
    return () => setFullScreen(false);
}
