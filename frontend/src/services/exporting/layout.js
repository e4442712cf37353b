// What Export writes and Import reads back.

export const WORKSPACE_FILE = "workspace.json";

/** The start of that file. `format` rises only if an older app could misread it. */
export const SIGNATURE = { app: "video-script-planner", format: 1 };
