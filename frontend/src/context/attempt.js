import { explain } from "../services/explain.js";
import { showToast } from "./useToast.js";

/** Runs an action that writes, shows its error if it fails, and says whether it worked. */
export async function attempt(action) {
    try {
        await action();
        return true;
    } catch (error) {
        showToast({ tone: "error", message: explain(error) });
        return false;
    }
}

/** Reports what was done, with an Undo that runs `undo`. */
export const offerUndo = (message, undo) =>
    showToast({ message, action: { label: "Undo", onPress: () => attempt(undo) } });
