import { useState } from "react";
import { distinctPlatforms, USUAL_PLATFORMS } from "../../../../domain/posts.js";
import { fieldError } from "../../../../domain/records.js";
import { isBlank, nameKey } from "../../../../domain/text.js";
import { attempt } from "../../context/attempt.js";
import { useRecalledPlatforms } from "../../hooks/usePosts.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { addPosts } from "../../services/posts/posts.js";
import { Button } from "../shared/Button.js";
import { Chip } from "../shared/Chip.js";
import { ChipRow } from "../shared/ChipRow.js";
import { Dialog } from "../shared/Dialog.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { TextField } from "../shared/TextField.js";

/** Adds a post for each platform that is picked or typed, beside the idea's `posts`. */
export function AddPostDialog({ ideaId, posts, onClose }) {
    const workspace = useWorkspace();
    const recalled = useRecalledPlatforms(ideaId);
    const [picked, setPicked] = useState([]);
    const [typed, setTyped] = useState("");
    const [error, setError] = useState();
    if (!recalled) return null;

    const isNew = (name) => !posts.some(({ platform }) => nameKey(platform) === nameKey(name));
    const offered = distinctPlatforms([...recalled.used, ...USUAL_PLATFORMS]).filter(isNew);
    const last = recalled.last.filter(isNew);
    const own = isBlank(typed) ? null : typed.trim();
    const hasChoice = picked.length > 0 || own !== null;

    function problemWith(name) {
        if (!isNew(name)) return `This idea already has a post for ${name}.`;
        return fieldError("posts", "platform", name);
    }
    async function add(others = []) {
        const problem = own && problemWith(own);
        if (problem) return setError(problem);
        // A platform that is known keeps its spelling.
        const known = own && offered.find((name) => nameKey(name) === nameKey(own));
        const platforms = [...others, ...picked, ...(own ? [known ?? own] : [])];
        if (await attempt(() => addPosts(workspace, ideaId, platforms))) onClose();
    }
    const toggle = (name) =>
        setPicked((names) =>
            names.includes(name) ? names.filter((other) => other !== name) : [...names, name],
        );

    return (
        <Dialog
            visible
            title="Where will it go out?"
            // A tap outside keeps whatever was chosen; only the button drops it.
            onClose={hasChoice ? () => add() : onClose}
            actions={
                <>
                    <Button variant="outlined" label="Cancel" onPress={onClose} />
                    <Button label="Add" disabled={!hasChoice} onPress={() => add()} />
                </>
            }
        >
            {last.length > 0 && (
                <RowGroup>
                    <Row
                        icon="repeat"
                        label="Same as last time"
                        detail={last.join(", ")}
                        onPress={() => add(last)}
                    />
                </RowGroup>
            )}
            <ChipRow wrap label="Platforms">
                {offered.map((name) => (
                    <Chip
                        key={name}
                        role="checkbox"
                        label={name}
                        selected={picked.includes(name)}
                        onPress={() => toggle(name)}
                    />
                ))}
            </ChipRow>
            <TextField
                label="Another platform"
                value={typed}
                error={error}
                onChangeText={(text) => {
                    setTyped(text);
                    setError(undefined);
                }}
                onSubmitEditing={() => hasChoice && add()}
                autoCorrect={false}
            />
        </Dialog>
    );
}
