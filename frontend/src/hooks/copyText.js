import { setStringAsync } from "expo-clipboard";
import { showToast } from "../context/useToast.js";

export async function copyText(text, what) {
    const copied = await setStringAsync(text);
    showToast(
        copied
            ? { tone: "success", message: `${what} copied` }
            : { tone: "error", message: "Copying is blocked here. Select the text instead." },
    );
}
