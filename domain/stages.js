export const STAGE_NAMES = {
    idea: "Idea",
    scripting: "Scripting",
    ready: "Ready to record",
    recorded: "Recorded",
    editing: "Editing",
    published: "Published",
};

/** For where all six share a phone's width. */
export const SHORT_STAGE_NAMES = { ...STAGE_NAMES, ready: "Ready" };

export const STAGES = Object.keys(STAGE_NAMES);

export const hasReached = (stage, goal) => STAGES.indexOf(stage) >= STAGES.indexOf(goal);
