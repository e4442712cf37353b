import { useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { attempt } from "../../context/attempt.js";
import { useFile } from "../../hooks/useFiles.js";
import { useIdeaCards } from "../../hooks/useIdeaCards.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { linkFile } from "../../services/files/fileRecords.js";
import { MissingRecord } from "../editing/MissingRecord.js";
import { IdeaPicker } from "../ideas/IdeaPicker.js";
import { Button } from "../shared/Button.js";
import { goBack } from "../shared/goBack.js";
import { InnerScreen } from "../shared/InnerScreen.js";

/** Picks the one idea that a file belongs to. */
export function LinkIdeaScreen() {
    const { id } = useLocalSearchParams();
    const workspace = useWorkspace();
    const file = useFile(id);
    const [search, setSearch] = useState("");
    const results = useIdeaCards({ search: search.trim() });
    const leaving = useRef(false);

    async function link(ideaId) {
        // A second tap would otherwise go back twice.
        if (leaving.current) return;
        leaving.current = true;
        if (await attempt(() => linkFile(workspace, id, ideaId))) goBack();
        else leaving.current = false;
    }

    if (file === null) return <MissingRecord title="Linked idea" />;
    return (
        <InnerScreen
            title="Linked idea"
            footer={
                file?.ideaTitle && (
                    <Button variant="outlined" label="Unlink" onPress={() => link(null)} />
                )
            }
        >
            <IdeaPicker
                search={search}
                onSearch={setSearch}
                results={results}
                pickedIds={[file?.ideaId]}
                onPick={(idea) => link(idea.id === file?.ideaId ? null : idea.id)}
                empty="No ideas yet. Capture one in the Ideas tab."
                noMatch="No ideas match."
            />
        </InnerScreen>
    );
}
