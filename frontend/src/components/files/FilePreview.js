import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Image, View } from "react-native";
import { kindOf, textIn } from "../../../../domain/files.js";
import { useFiles } from "../../hooks/useFiles.js";
import { explain } from "../../services/explain.js";
import { Icon } from "../shared/Icon.js";
import { Notice } from "../shared/Notice.js";
import { Text } from "../shared/Text.js";
import { KIND_ICONS } from "./fileFacts.js";

const PREVIEW_BYTES = 8 * 1024;

async function loadPreview({ store, download }, file) {
    if (!file.held) await download(file.id);
    const kind = kindOf(file);
    if (kind === "image") return { uri: await store.previewUri(file) };
    return kind === "text" ? { text: textIn(await store.readStart(file.id, PREVIEW_BYTES)) } : {};
}

function Placeholder({ file, message }) {
    return (
        <View className="items-center gap-3 px-6 py-10">
            <Icon name={KIND_ICONS[kindOf(file)]} size={48} tone="accent" />
            <Text variant="supporting" className="text-center">
                {message}
            </Text>
        </View>
    );
}

/** Shows an image, or the start of a text. A file that is not on this device is fetched first. */
export function FilePreview({ file }) {
    const files = useFiles();
    const [undrawable, setUndrawable] = useState(false);
    const available = file.held || Boolean(file.remoteStorageId);
    const { data, error, isFetching, refetch } = useQuery({
        queryKey: ["filePreview", file.id],
        queryFn: () => loadPreview(files, file),
        enabled: available,
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
    });
    const saying = (message) => <Placeholder file={file} message={message} />;

    if (!available) return saying("The preview will show once the file is uploaded.");
    if (isFetching) return saying(file.held ? "Opening…" : "Downloading…");
    if (error) {
        return (
            <View className="p-3">
                <Notice
                    tone="error"
                    message={file.held ? explain(error) : `Not downloaded. ${explain(error)}`}
                    action={{ label: "Try again", onPress: () => refetch() }}
                />
            </View>
        );
    }
    if (file.sizeBytes === 0) return saying("This file is empty.");
    if (data?.uri && !undrawable) {
        return (
            <Image
                accessible
                aria-label={`Preview of ${file.title}`}
                source={{ uri: data.uri }}
                resizeMode="contain"
                style={{ width: "100%", height: 320 }}
                onError={() => setUndrawable(true)}
            />
        );
    }
    if (!data?.text) return saying("To see this file, open it with a button below.");
    return (
        <Text selectable variant="supporting" tone="primary" className="p-4">
            {data.text}
            {file.sizeBytes > PREVIEW_BYTES && "…"}
        </Text>
    );
}
