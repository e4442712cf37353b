import { ROLE_NAMES } from "../../../../domain/team.js";

/** "Camera · camera@example.com", which tells two people of one name apart. */
export const memberDetail = ({ role, contact, displayName }) =>
    [ROLE_NAMES[role], contact !== displayName && contact].filter(Boolean).join(" · ");

export const activeMembers = (members) => (members ?? []).filter(({ state }) => state === "active");

/** The options of an assignee picker, as `choose` and CheckRow take them. */
export const assigneeOptions = (members) => [
    ...activeMembers(members).map((member) => ({
        value: member.memberUserId,
        label: member.displayName,
        detail: memberDetail(member),
    })),
    { value: null, label: "Nobody" },
];
