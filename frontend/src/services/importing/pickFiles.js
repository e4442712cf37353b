import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { releasePicked } from "../files/byteStore";
import { PICKER_OPTIONS } from "../files/pickers.js";
import { checkChosenSize } from "./limits.js";
import { readFiles } from "./readers/index.js";

// A browser's picker gives its own File, and a phone's an address.
const bytesOf = async ({ file, uri }) =>
    file ? new Uint8Array(await file.arrayBuffer()) : new File(uri).bytes();

/** Lets the user choose any files, since phones disagree on the types of CSV and Markdown. */
export const pickFiles = async () =>
    (await getDocumentAsync({ ...PICKER_OPTIONS, multiple: true })).assets;

/** Reads what the picker gave, and lets go of it. */
export async function readPicked(assets) {
    try {
        checkChosenSize(assets);
        return await readFiles(assets.map((asset) => ({ ...asset, read: () => bytesOf(asset) })));
    } finally {
        assets.forEach(releasePicked);
    }
}
