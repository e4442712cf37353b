import { View } from "react-native";
import { countOf } from "../../../../domain/text.js";
import { attempt, offerUndo } from "../../context/attempt.js";
import { noteCaptured } from "../../context/useCaptured.js";
import { useEditorState } from "../../hooks/useEditor.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { makeListedIdeas } from "../../services/capture/capture.js";
import { goBack } from "../shared/goBack.js";
import { Notice } from "../shared/Notice.js";

/** Offers an idea for each of a pasted list's `items`, while the editor still holds it as `pasted`. */
export function ListOffer({ editor, list: { items, pasted } }) {
    const workspace = useWorkspace();
    const untouched = useEditorState(
        editor,
        ({ values }) => values.title === pasted.title && values.description === pasted.description,
    );
    if (!untouched) return null;
    const ideas = countOf(items.length, "idea");

    async function make() {
        const { error } = await editor.flush();
        if (error) throw error;
        const { ids, undo } = await makeListedIdeas(workspace, editor.id, items);
        // A list too long for one description was being kept as a draft.
        await editor.discard();
        noteCaptured(...ids);
        goBack();
        offerUndo(`${ideas} made`, undo);
    }
    return (
        <View className="mb-2">
            <Notice
                message="This looks like a list. Each line can be an idea of its own."
                action={{ label: `Make ${ideas}`, onPress: () => attempt(make) }}
            />
        </View>
    );
}
