import { setStringAsync } from "expo-clipboard";
import { showToast } from "../../context/useToast.js";

/** Copies the text, and says that `what` was copied or why it was not. */
export async function copyText(text, what) {
    const copied = await setStringAsync(text);
    showToast(
        copied
            ? { tone: "success", message: `${what} copied` }
            : { tone: "error", message: "Copying is blocked here. Select the text instead." },
    );
}
