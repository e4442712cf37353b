import { attempt, offerUndo } from "../../context/attempt.js";
import { confirm } from "../../context/usePrompts.js";
import { useQuestion } from "../../hooks/useQuestion.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { today } from "../../services/days.js";
import { moveIdeas } from "../../services/ideas/moves.js";
import { dayToOfferPublished, markPosted, setOnPost } from "../../services/posts/posts.js";
import { LinkDialog } from "../ideas/LinkDialog.js";

const offerPublished = () =>
    confirm({
        title: "Move to Published?",
        message: "That was this idea’s last post.",
        icon: "rocket",
        tone: "success",
        cancelLabel: "Not now",
        confirmLabel: "Move to Published",
    });

/**
 * `toggle(post)` ticks a post off for today and offers its link, and after an idea's last post
 * Published. One Undo takes it all back. Render `dialog`.
 */
export function usePostTick() {
    const workspace = useWorkspace();
    const [askLink, dialog] = useQuestion(LinkDialog);

    async function tick({ id, ideaId, platform, url }) {
        const title = `Posted on ${platform}`;
        let change = await markPosted(workspace, id, today());
        const link = await askLink({
            title,
            message: "Add its link, to find it again from here?",
            link: url,
            cancelLabel: "Not now",
        });
        if (link !== undefined) change = await setOnPost(workspace, id, { url: link }, change);

        const publishDate = await dayToOfferPublished(workspace, ideaId);
        if (!publishDate || !(await offerPublished())) return offerUndo(title, change.undo);
        change = await moveIdeas(workspace, [ideaId], "published", { publishDate }, change);
        offerUndo(`${title}, and moved to Published`, change.undo);
    }

    async function untick({ id, platform }) {
        const { undo } = await setOnPost(workspace, id, { posted: false });
        offerUndo(`${platform} is due again`, undo);
    }

    return { toggle: (post) => attempt(() => (post.posted ? untick : tick)(post)), dialog };
}
