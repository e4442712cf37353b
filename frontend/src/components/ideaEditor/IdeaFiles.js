import { router } from "expo-router";
import { kindOf } from "../../../../domain/files.js";
import { choose } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { useFiles } from "../../hooks/useFiles.js";
import { useLocalQuery } from "../../hooks/useLocalQuery.js";
import { pickDocument, pickImage } from "../../services/files/pickers.js";
import { listFilesOfIdea } from "../../services/ideas/files.js";
import { KIND_ICONS } from "../files/fileFacts.js";
import { whyNotAdded } from "../files/whyNotAdded.js";
import { Chip } from "../shared/Chip.js";
import { ChipRow } from "../shared/ChipRow.js";
import { Row } from "../shared/Row.js";

const PICKERS = { document: pickDocument, image: pickImage };
const SOURCES = [
    { value: "document", label: "Document", icon: "document-outline" },
    { value: "image", label: "Image", icon: "image-outline" },
];

const useFilesOfIdea = (ideaId) =>
    useLocalQuery(["filesOfIdea", ideaId], ["files"], (workspace) =>
        listFilesOfIdea(workspace, ideaId),
    ).data ?? [];

/** The files that are linked to an idea, each a chip that opens it. */
export function IdeaFiles({ ideaId }) {
    const files = useFilesOfIdea(ideaId);
    if (files.length === 0) return null;
    return (
        <ChipRow label="Files">
            {files.map((file) => (
                <Chip
                    key={file.id}
                    small
                    icon={KIND_ICONS[kindOf(file)]}
                    label={file.title}
                    onPress={() => router.navigate(`/file/${file.id}`)}
                />
            ))}
        </ChipRow>
    );
}

/** The row that picks a document or an image, and stores it linked to the idea. */
export function AddFileRow({ ideaId, ensureStored }) {
    const files = useFiles();

    async function add() {
        if (!(await ensureStored())) return;
        const source = await choose({ title: "Add file", options: SOURCES });
        try {
            const picked = source && (await PICKERS[source]());
            if (!picked) return;
            const id = await files.add(picked, { ideaId });
            const action = { label: "Open", onPress: () => router.navigate(`/file/${id}`) };
            showToast({ message: `“${picked.name}” added`, action });
        } catch (error) {
            showToast({ tone: "error", ...whyNotAdded(error) });
        }
    }

    return <Row icon="attach-outline" label="Add file" onPress={add} />;
}
