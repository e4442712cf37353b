export const NEUTRAL_COLOR = "#6B7280";

/** What the server gives a new account. */
export const STARTER_CATEGORY = { name: "General", color: NEUTRAL_COLOR, builtIn: true };

export const STARTER_STATUSES = [
    { builtInKey: "favorite", name: "Favourite", color: "#EAB308", icon: "star" },
    { builtInKey: "in_progress", name: "In progress", color: "#3B82F6", icon: "create" },
    { builtInKey: "recorded", name: "Recorded", color: "#10B981", icon: "videocam" },
    {
        builtInKey: "campaign_ready",
        name: "Ready for campaign",
        color: "#8B5CF6",
        icon: "megaphone",
    },
];
