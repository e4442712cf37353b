import { button } from "./screens.js";

export const PIXEL_PNG = Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==",
    "base64",
);

/** Presses one of the Files screen's add buttons and answers the browser's picker. */
export async function pickFile(page, file, source = "Add document") {
    const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        button(page, source).click(),
    ]);
    await chooser.setFiles(file);
}
