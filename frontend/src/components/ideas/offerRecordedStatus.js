import { confirm } from "../../context/usePrompts.js";

const HIDDEN =
    " This status is hidden, so it will not show until you show it in Categories and Statuses.";

export const recordedStatusOf = (statuses) =>
    statuses.find(({ builtInKey }) => builtInKey === "recorded");

/** Asks whether a move to Recorded, which `moved` describes, should bring the status too. */
export const offerRecordedStatus = (status, moved) =>
    confirm({
        title: `Set the “${status.name}” status?`,
        message: status.hidden ? moved + HIDDEN : moved,
        icon: "videocam",
        tone: "success",
        cancelLabel: "Not now",
        confirmLabel: "Set status",
    });
