/** Opens the system's share sheet with the text. Resolves with false where the browser has none. */
export async function sendToAnyApp(title, text) {
    try {
        await navigator.share({ title, text });
        return true;
    } catch (error) {
        // The user closed the sheet.
        return error.name === "AbortError";
    }
}
