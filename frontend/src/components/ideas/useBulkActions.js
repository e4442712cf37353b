import { withoutHidden } from "../../../../domain/labels.js";
import { DAYS_UNTIL_PURGE } from "../../../../domain/limits.js";
import { STAGE_NAMES, STAGES } from "../../../../domain/stages.js";
import { countOf } from "../../../../domain/text.js";
import { attempt, offerUndo } from "../../context/attempt.js";
import { choose, confirm, confirmDelete } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { useCategories, useStatuses } from "../../hooks/useLabels.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { addManyToCampaign } from "../../services/campaigns/members.js";
import { formatDay, today } from "../../services/days.js";
import { deleteIdeas, setOnIdeas } from "../../services/ideas/bulkEdit.js";
import { moveIdeas } from "../../services/ideas/moves.js";
import { categoryName } from "./describeIdea.js";
import { offerRecordedStatus, recordedStatusOf } from "./offerRecordedStatus.js";

const offerToday = () =>
    confirm({
        title: "Did they go out today?",
        message: "Today becomes the publish date of each idea that has just moved to Published.",
        icon: "rocket",
        tone: "success",
        cancelLabel: "Not now",
        confirmLabel: "Use today",
    });

/** What can be done to several ideas. Each counts those that really changed, and offers Undo. */
export function useBulkActions(ids, onDone) {
    const workspace = useWorkspace();
    const categories = withoutHidden(useCategories());
    const recorded = recordedStatusOf(useStatuses());
    const ideas = countOf(ids.length, "idea");

    /** `describe` gets the changed ideas, as in "3 ideas". */
    const run = (write, describe) =>
        attempt(async () => {
            const { count, undo } = await write();
            if (count > 0) offerUndo(describe(countOf(count, "idea")), undo);
            else showToast({ tone: "info", message: "Nothing needed changing" });
            onDone();
        });
    const set = (payload, describe) => run(() => setOnIdeas(workspace, ids, payload), describe);

    async function offerFor(stage, count) {
        if (stage === "published") return (await offerToday()) && { publishDate: today() };
        if (stage !== "recorded" || !recorded) return null;
        const moved = `${countOf(count, "idea")} moved to Recorded.`;
        return (await offerRecordedStatus(recorded, moved)) && { recordedStatus: true };
    }
    async function moveWithOffer(stage) {
        const moved = await moveIdeas(workspace, ids, stage);
        const brought = moved.count > 0 && (await offerFor(stage, moved.count));
        if (!brought) return moved;
        const movedIds = moved.reversals.map(({ id }) => id);
        const { undo } = await moveIdeas(workspace, movedIds, stage, brought, moved);
        return { count: moved.count, undo };
    }

    return {
        set,
        async pickStage() {
            const options = STAGES.map((value) => ({ value, label: STAGE_NAMES[value] }));
            const stage = await choose({ title: `Move ${ideas} to`, options });
            const describe = (changed) => `${changed} moved to ${STAGE_NAMES[stage]}`;
            if (stage) run(() => moveWithOffer(stage), describe);
        },
        async pickCategory() {
            const options = [...categories, undefined].map((category) => ({
                value: category?.id ?? null,
                label: categoryName(category),
                color: category?.color,
            }));
            const categoryId = await choose({ title: `Category of ${ideas}`, options });
            const picked = options.find(({ value }) => value === categoryId);
            if (picked) set({ categoryId }, (changed) => `${changed} put in ${picked.label}`);
        },
        addToCampaign: (id) =>
            run(
                () => addManyToCampaign(workspace, id, ids),
                (changed) => `${changed} added to the campaign`,
            ),
        setPublishDate: (publishDate) =>
            set({ publishDate }, (changed) =>
                publishDate
                    ? `${changed} to publish on ${formatDay(publishDate)}`
                    : `Publish date cleared from ${changed}`,
            ),
        async askToDelete() {
            const sure = await confirmDelete({
                title: `Delete ${ideas}?`,
                message: `Deleted ideas stay in Recently deleted for ${DAYS_UNTIL_PURGE} days, with their versions and posts.`,
            });
            const describe = (changed) => `${changed} deleted`;
            if (sure) run(() => deleteIdeas(workspace, ids), describe);
        },
    };
}
