import { Directory, File, FileMode } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { copiesFolder } from "../files/byteStore.js";

const share = ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name });

async function saveToFolder({ uri, name, mimeType }) {
    const folder = await Directory.pickDirectoryAsync().catch((error) => {
        if (error.code !== "ERR_PICKER_CANCELLED") throw error;
    });
    if (!folder) return false;
    // The system numbers a name that the folder already has.
    const target = folder.createFile(name, mimeType).open(FileMode.WriteOnly);
    const source = new File(uri).open(FileMode.ReadOnly);
    try {
        while (source.offset < source.size)
            target.writeBytes(source.readBytes(Math.min(2 ** 22, source.size - source.offset)));
    } finally {
        [source, target].forEach((handle) => handle.close());
    }
    return true;
}

/**
 * Makes a file for the user to keep, from the chunks that `fill` writes. It lies with the account's
 * other shared copies, which signing out removes. Gives { save, share }: `save` resolves with true
 * only where it is known to have been saved, and `share` is absent where `save` offers that too.
 */
export async function makeOutgoingFile({ userId, name, mimeType }, fill) {
    const folder = copiesFolder(userId, "outgoing", mimeType.replace("/", "-"));
    if (folder.exists) folder.delete();
    folder.create({ intermediates: true });
    const file = new File(folder, name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
        await fill((chunk) => handle.writeBytes(chunk));
    } finally {
        handle.close();
    }
    const made = { uri: file.uri, name, mimeType };
    // iOS's share sheet has "Save to Files". Android's has no such choice.
    return Platform.OS === "android"
        ? { save: () => saveToFolder(made), share: () => share(made) }
        : { save: () => share(made).then(() => false) };
}
