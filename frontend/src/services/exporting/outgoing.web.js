// Long enough for any browser to have begun the download.
const KEEP_ADDRESS_MS = 60_000;

/** Makes a file for the user to keep, from the chunks that `fill` writes. `save` downloads it. */
export async function makeOutgoingFile({ name, mimeType }, fill) {
    const chunks = [];
    await fill((chunk) => chunks.push(chunk));
    const blob = new Blob(chunks.splice(0), { type: mimeType });
    return {
        async save() {
            const href = URL.createObjectURL(blob);
            Object.assign(document.createElement("a"), { href, download: name }).click();
            setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
            return false;
        },
    };
}
