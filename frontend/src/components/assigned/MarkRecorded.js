import { attempt } from "../../context/attempt.js";
import { confirm } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { tapFeedback } from "../../services/haptics.js";
import { queueMark } from "../../services/team/assignedIdeas.js";
import { Button } from "../shared/Button.js";

/** It asks first, since a collaborator cannot undo a mark. */
export function MarkRecorded({ idea: { id, title }, ...props }) {
    const workspace = useWorkspace();
    async function mark() {
        const question = {
            title: `Is “${title}” recorded?`,
            icon: "videocam",
            tone: "success",
            confirmLabel: "Mark recorded",
        };
        if (!(await confirm(question))) return;
        if (!(await queueMark(workspace, { id, title }))) return;
        tapFeedback();
        showToast({ message: `“${title}” marked recorded` });
    }
    return <Button label="Mark recorded" onPress={() => attempt(mark)} {...props} />;
}
