import { View } from "react-native";
import { useStore } from "zustand";
import { attempt } from "../../context/attempt.js";
import { useFiles } from "../../hooks/useFiles.js";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";

const STRIP = "flex-row items-center gap-2 border-t border-divider px-4 py-2";

/** The foot of a file's card, for as long as the server lacks the file. */
export function UploadStatus({ file: { id, held, failure, remoteStorageId } }) {
    const files = useFiles();
    const sending = useStore(files.state, ({ sendingId }) => sendingId === id);
    if (remoteStorageId) return null;

    if (failure) {
        return (
            <Touchable
                className={`min-h-11 ${STRIP}`}
                onPress={() => attempt(() => files.retry(id))}
            >
                <Icon name="refresh" size={18} tone="error" />
                <View className="flex-1">
                    <Text variant="supporting" tone="error" weight="semibold">
                        Upload failed – retry
                    </Text>
                    <Text variant="meta">{failure}</Text>
                </View>
            </Touchable>
        );
    }
    const waiting = held
        ? "Saved on this device, waiting to upload"
        : "Not uploaded yet from the device that added it";
    return (
        <View className={STRIP}>
            <Icon name="cloud-upload-outline" size={18} />
            <Text variant="meta" className="flex-1">
                {sending ? "Uploading…" : waiting}
            </Text>
        </View>
    );
}
