import { hasReached } from "../../../domain/stages.js";

// What a collaborator sees of an owner's records.

export const isAssigned = (entry, userId) =>
    entry?.record.assigneeId === userId && !entry.record.deletedAt;

export const assignedEntries = async (records, userId) =>
    (await records.assignedTo(userId)).filter((entry) => isAssigned(entry, userId));

export const chosenIdsOf = (entries) =>
    entries.map(({ record }) => record.chosenVersionId).filter(Boolean);

export async function recordedStatusId(records) {
    const statuses = await records.all("statuses");
    return statuses.find(({ record }) => record.builtInKey === "recorded").record.id;
}

/** An idea that its owner has since moved to an earlier stage keeps the status, but waits again. */
export function isRecorded({ record, stamps }, statusId) {
    const sentBack = !hasReached(record.stage, "recorded") && stamps.stage > stamps[statusId];
    return record.statusIds.includes(statusId) && !sentBack;
}

// Fields are named one by one, so that one added later stays with the owner.
const shareVersion = ({ id, name, format, hook, body, whyItWorks }) => ({
    id,
    name,
    format,
    hook,
    body,
    whyItWorks,
});

/** The ideas of these entries, each with its chosen version. */
export async function shareIdeas(records, entries, ownerName) {
    if (entries.length === 0) return [];
    const recordedId = await recordedStatusId(records);
    const chosen = await records.withIds("versions", chosenIdsOf(entries));
    const versions = new Map(chosen.map(({ record }) => [record.id, record]));

    return entries.map((entry) => {
        const { id, title, description, recordDate, stage, chosenVersionId } = entry.record;
        const version = versions.get(chosenVersionId);
        return {
            id,
            title,
            description,
            recordDate,
            stage,
            recorded: isRecorded(entry, recordedId),
            ownerName,
            version: version?.ideaId === id && !version.deletedAt ? shareVersion(version) : null,
        };
    });
}

const sortKey = ({ recordDate, id }) => `${recordDate ?? "undated"} ${id}`;

export const byRecordingDate = (a, b) => (sortKey(a) < sortKey(b) ? -1 : 1);

export const shareTeam = ({ id, ownerName, role }) => ({ id, ownerName, role });
