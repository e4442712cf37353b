import { useStore } from "zustand";
import { attempt } from "../../context/attempt.js";
import { bringInEarlierWork } from "../../context/useAuth.js";
import { choose, confirmDelete } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { useSession } from "../../hooks/useSession.js";
import { serverAddress } from "../../services/api/serverAddress";
import { ReviewLine } from "./ReviewLine.js";

async function review(earlierWork, lost) {
    const work = lost.work.join(", ");
    const answer = await choose({
        title: "Bring in your earlier work?",
        message: `The server at ${serverAddress()} does not have your earlier account, but this device still has its work: ${work}. Bringing it in sends it to that server.`,
        options: [
            { value: "bring", label: "Bring it into this account", icon: "cloud-upload-outline" },
            { value: "later", label: "Ask me next time", icon: "time-outline" },
            {
                value: "remove",
                label: "Remove it from this device",
                icon: "trash-outline",
                danger: true,
            },
        ],
    });
    if (answer === "later") earlierWork.putOff();
    if (answer === "bring") {
        await bringInEarlierWork(lost);
        showToast({ tone: "success", message: "Your earlier work is in this account." });
    }
    if (answer === "remove") {
        const message = `This device may hold the only copy of ${work}. This cannot be undone.`;
        const question = { title: "Remove your earlier work?", message, confirmLabel: "Remove" };
        if (await confirmDelete(question)) await earlierWork.discard(lost);
    }
}

/** Offers the work of an account that the server no longer has. */
export function EarlierWorkLine() {
    const { earlierWork } = useSession().features;
    const lost = useStore(earlierWork.state, (state) => state.lost);
    if (!lost) return null;
    return (
        <ReviewLine
            icon="archive-outline"
            text={`${lost.work[0]} from your earlier account, kept on this device`}
            onPress={() => attempt(() => review(earlierWork, lost))}
        />
    );
}
