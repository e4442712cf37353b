import { getDocumentAsync } from "expo-document-picker";
import {
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";

/** Expo Go on Android may not read a cached copy, and Android's own address serves every build. */
export const PICKER_OPTIONS = { base64: false, copyToCacheDirectory: Platform.OS !== "android" };

/** Lets the user pick a file, and gives { uri, name, size, mimeType, file } or undefined. */
export const pickDocument = async () => (await getDocumentAsync(PICKER_OPTIONS)).assets?.[0];

/** The same, from the photo library. The system's picker shares one image without a prompt. */
export async function pickImage() {
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: ["images"],
        quality: 1,
        // Otherwise iOS hands over HEIC, which most browsers cannot show.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    if (!assets) return undefined;
    const [image] = assets;
    return { ...image, name: image.fileName ?? image.uri.split("/").at(-1), size: image.fileSize };
}

/** Whether a picker, or the copy of what it gave, failed because the system refused access. */
export const isAccessDenied = ({ code, name }) =>
    /PERMISSION/.test(code) || ["NotAllowedError", "NotReadableError"].includes(name);
