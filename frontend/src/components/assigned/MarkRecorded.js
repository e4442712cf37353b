import { attempt } from "../../context/attempt.js";
import { confirm } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { tapFeedback } from "../../services/haptics.js";
import { queueMark } from "../../services/team/assignedIdeas.js";
import { Button } from "../shared/Button.js";

/**
 * A collaborator cannot undo a mark. It `asks` first where the next idea takes this one's place, as
 * a double tap would mark both.
 */
export function MarkRecorded({ idea: { id, title }, asks, ...props }) {
    const workspace = useWorkspace();
    async function mark() {
        const question = {
            title: `Is “${title}” recorded?`,
            icon: "videocam",
            tone: "success",
            confirmLabel: "Mark recorded",
        };
        if (asks && !(await confirm(question))) return;
        await workspace.transact((db) => queueMark(db, id));
        tapFeedback();
        showToast({ message: `“${title}” marked recorded` });
    }
    return <Button label="Mark recorded" onPress={() => attempt(mark)} {...props} />;
}
