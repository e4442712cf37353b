import { attempt, offerUndo } from "../../context/attempt.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { meetDeadline } from "../../services/campaigns/members.js";
import { markRecorded } from "../../services/ideas/moves.js";
import { setTodoDone } from "../../services/todos/todos.js";
import { useStageMove } from "../ideas/useStageMove.js";
import { usePostTick } from "../posts/usePostTick.js";

async function completeTodo(workspace, { id }) {
    await setTodoDone(workspace, id, true);
    return { undo: () => setTodoDone(workspace, id, false) };
}

/** `tick(entry)` marks an entry of any kind as done, with an Undo. Render `dialogs`. */
export function useEntryTick() {
    const workspace = useWorkspace();
    const posting = usePostTick();
    const publishing = useStageMove();
    const finish = (message, write) => attempt(async () => offerUndo(message, (await write).undo));

    const ticks = {
        record: ({ id }) => finish("Marked recorded", markRecorded(workspace, id)),
        publish: (idea) => publishing.move(idea, "published"),
        post: posting.toggle,
        todo: (todo) => finish("To-do completed", completeTodo(workspace, todo)),
        deadline: (campaign) => finish("Deadline met", meetDeadline(workspace, campaign)),
    };
    return {
        tick: ({ kind, record }) => ticks[kind](record),
        dialogs: (
            <>
                {posting.dialog}
                {publishing.dialog}
            </>
        ),
    };
}
