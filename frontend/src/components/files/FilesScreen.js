import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { formatSize, kindOf } from "../../../../domain/files.js";
import { MAX_FILE_BYTES } from "../../../../domain/limits.js";
import { useFileList, useFiles } from "../../hooks/useFiles.js";
import { pickDocument, pickImage } from "../../services/files/pickers.js";
import { DraftCards } from "../editing/DraftCards.js";
import { Button } from "../shared/Button.js";
import { Card } from "../shared/Card.js";
import { EmptyState } from "../shared/EmptyState.js";
import { Icon } from "../shared/Icon.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Notice } from "../shared/Notice.js";
import { PagedList } from "../shared/PagedList.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";
import { KIND_ICONS, sizeAndDate } from "./fileFacts.js";
import { UploadStatus } from "./UploadStatus.js";
import { whyNotAdded } from "./whyNotAdded.js";

const EMPTY = `No files yet. Add a document or an image of up to ${formatSize(MAX_FILE_BYTES)}.`;
const SOURCES = [
    { label: "Add document", pick: pickDocument },
    { label: "Add image", pick: pickImage },
];

const openFile = (id) => router.navigate(`/file/${id}`);

function FileCard({ file }) {
    const facts = [sizeAndDate(file), file.ideaTitle && `Idea: ${file.ideaTitle}`].filter(Boolean);
    return (
        <Card>
            <Touchable
                aria-label={[file.title, ...facts].join(", ")}
                className="flex-row items-center gap-3 px-4 py-3"
                onPress={() => openFile(file.id)}
            >
                <Icon name={KIND_ICONS[kindOf(file)]} size={28} tone="accent" />
                <View className="flex-1 gap-0.5">
                    <Text variant="cardTitle" numberOfLines={2}>
                        {file.title}
                    </Text>
                    {facts.map((fact) => (
                        <Text key={fact} variant="meta" numberOfLines={1}>
                            {fact}
                        </Text>
                    ))}
                </View>
            </Touchable>
            <UploadStatus file={file} />
        </Card>
    );
}

function AddButtons() {
    const files = useFiles();
    const [saving, setSaving] = useState(null);
    const [problem, setProblem] = useState(null);

    async function add(source) {
        setProblem(null);
        try {
            const picked = await source.pick();
            if (!picked) return;
            setSaving(source);
            openFile(await files.add(picked));
        } catch (error) {
            setProblem(whyNotAdded(error));
        }
        setSaving(null);
    }

    return (
        <View className="gap-3">
            {problem && <Notice tone="error" {...problem} />}
            <View className="flex-row gap-3">
                {SOURCES.map((source) => (
                    <Button
                        key={source.label}
                        label={source.label}
                        className="flex-1"
                        busy={saving === source}
                        onPress={() => add(source)}
                    />
                ))}
            </View>
        </View>
    );
}

export function FilesScreen() {
    const { items, loadMore } = useFileList();
    return (
        <InnerScreen title="Files" footer={<AddButtons />}>
            <PagedList
                items={items}
                loadMore={loadMore}
                renderItem={(file) => <FileCard file={file} />}
                header={<DraftCards tables={["files"]} />}
                empty={<EmptyState icon="folder-open" message={EMPTY} />}
            />
        </InnerScreen>
    );
}
