export const STAGE_NAMES = {
    idea: "Idea",
    scripting: "Scripting",
    ready: "Ready to record",
    recorded: "Recorded",
    editing: "Editing",
    published: "Published",
};

export const STAGES = Object.keys(STAGE_NAMES);

export const hasReached = (stage, goal) => STAGES.indexOf(stage) >= STAGES.indexOf(goal);
