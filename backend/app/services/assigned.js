import { Lru } from "toad-cache";
import { raiseUpdatedAt, toTime } from "../../../domain/merge/entries.js";
import { activeMemberships } from "../database/memberships.js";
import { recordsOf } from "../database/records.js";
import { notFound } from "../errors.js";
import { digest } from "./secrets.js";

const TAGS_KEPT = 10_000;

const isAssigned = (entry, userId) =>
    entry?.record.assigneeId === userId && !entry.record.deletedAt;

async function recordedStatusId(records) {
    const statuses = await records.all("statuses");
    return statuses.find(({ record }) => record.builtInKey === "recorded").record.id;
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

async function ideasFrom(records, userId, ownerName) {
    const ideas = (await records.assignedTo(userId))
        .filter((entry) => isAssigned(entry, userId))
        .map(({ record }) => record);
    if (ideas.length === 0) return [];
    const recordedId = await recordedStatusId(records);
    const chosenIds = ideas.map((idea) => idea.chosenVersionId).filter(Boolean);
    const chosen = await records.withIds("versions", chosenIds);
    const versions = new Map(chosen.map(({ record }) => [record.id, record]));

    return ideas.map(({ id, title, description, recordDate, stage, ...idea }) => {
        const version = versions.get(idea.chosenVersionId);
        return {
            id,
            title,
            description,
            recordDate,
            stage,
            recorded: idea.statusIds.includes(recordedId),
            ownerName,
            version: version?.ideaId === id && !version.deletedAt ? shareVersion(version) : null,
        };
    });
}

const sortKey = ({ recordDate, id }) => `${recordDate ?? "undated"} ${id}`;

/** The stage's stamp stays, so that a move which the owner made offline still wins. */
function setRecorded(entry, statusId, now) {
    const { record, stamps } = entry;
    const stamp = Math.max(now, toTime(record.updatedAt) + 1);
    record.statusIds = [...new Set([...record.statusIds, statusId])];
    stamps[statusId] = stamp;
    if (record.stage === "ready") record.stage = "recorded";
    raiseUpdatedAt(entry, stamp);
}

/** All that a collaborator can see or change of an owner's records. */
export function createAssigned({ db, now, workspaces }) {
    // By the memberships and counters that each came from, so that an idle check reads no script.
    const tags = new Lru(TAGS_KEPT);

    const markFor = (ownerId, userId, ideaId) =>
        workspaces.writeAs(ownerId, async ({ trx, records, save }) => {
            // Access may have ended while this waited for the lock.
            const teams = await activeMemberships(trx, userId);
            const entry = await records.find("ideas", ideaId);
            if (!teams.some((team) => team.ownerId === ownerId) || !isAssigned(entry, userId)) {
                throw notFound("idea");
            }
            const statusId = await recordedStatusId(records);
            const { statusIds, stage } = entry.record;
            if (!statusIds.includes(statusId) || stage === "ready") {
                setRecorded(entry, statusId, now());
                await save([entry]);
            }
            return { id: ideaId, recorded: true, stage: entry.record.stage };
        });

    return {
        /** The user's teams and ideas with a tag that changes when they do, or null if it is held. */
        async snapshot(userId, heldTag) {
            const memberships = await activeMemberships(db, userId);
            const source = digest(JSON.stringify(memberships));
            if (heldTag && tags.get(source) === heldTag) return null;
            const lists = [];
            for (const { ownerId, ownerName } of memberships) {
                lists.push(await ideasFrom(recordsOf(db, ownerId), userId, ownerName));
            }
            const ideas = lists.flat().sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
            const teams = memberships.map(({ id, ownerName, role }) => ({ id, ownerName, role }));
            const tag = digest(JSON.stringify([ideas, teams]));
            tags.set(source, tag);
            return tag === heldTag ? null : { ideas, teams, tag };
        },

        async markRecorded(userId, ideaId) {
            for (const { ownerId } of await activeMemberships(db, userId)) {
                const entry = await recordsOf(db, ownerId).find("ideas", ideaId);
                if (isAssigned(entry, userId)) return markFor(ownerId, userId, ideaId);
            }
            throw notFound("idea");
        },
    };
}
