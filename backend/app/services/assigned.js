import { Lru } from "toad-cache";
import { raiseUpdatedAt, toTime } from "../../../domain/merge/entries.js";
import { activeMemberships } from "../database/memberships.js";
import { recordsOf } from "../database/records.js";
import { notFound } from "../errors.js";
import { readChanges, readLatestTag } from "./assignedChanges.js";
import { digest } from "./secrets.js";
import {
    assignedEntries,
    byRecordingDate,
    isAssigned,
    isRecorded,
    recordedStatusId,
    shareIdeas,
    shareTeam,
} from "./sharedIdeas.js";

const TAGS_KEPT = 10_000;

async function readWhole(db, memberships, userId) {
    const lists = [];
    for (const { ownerId, ownerName } of memberships) {
        const records = recordsOf(db, ownerId);
        lists.push(await shareIdeas(records, await assignedEntries(records, userId), ownerName));
    }
    const ideas = lists.flat().sort(byRecordingDate);
    const teams = memberships.map(shareTeam);
    return { ideas, teams, tag: digest(JSON.stringify([ideas, teams])) };
}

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
    const sourceOf = (memberships, changes) => digest(JSON.stringify([memberships, changes]));

    const markFor = (ownerId, userId, ideaId) =>
        workspaces.writeAs(ownerId, async ({ trx, records, save }) => {
            // Access may have ended while this waited for the lock.
            const teams = await activeMemberships(trx, userId);
            const entry = await records.find("ideas", ideaId);
            if (!teams.some((team) => team.ownerId === ownerId) || !isAssigned(entry, userId)) {
                throw notFound("idea");
            }
            const statusId = await recordedStatusId(records);
            if (!isRecorded(entry, statusId) || entry.record.stage === "ready") {
                setRecorded(entry, statusId, now());
                await save([entry]);
            }
            return { id: ideaId, recorded: true, stage: entry.record.stage };
        });

    return {
        /**
         * The user's teams and ideas with a tag that changes when they do, or null if it is held.
         * With `changes`, the ideas that the tag's holder has are left out.
         */
        async snapshot(userId, { tag: heldTag, changes }) {
            const memberships = await activeMemberships(db, userId);
            const source = sourceOf(memberships, changes);
            if (heldTag && tags.get(source) === heldTag) return null;
            const read = changes ? readChanges : readWhole;
            const snapshot = await read(db, memberships, userId, heldTag);
            tags.set(source, snapshot.tag);
            return snapshot.tag === heldTag ? null : snapshot;
        },

        /** The tag of a snapshot with `changes`. */
        async tagOf(userId) {
            const memberships = await activeMemberships(db, userId);
            const source = sourceOf(memberships, true);
            const tag = tags.get(source) ?? (await readLatestTag(db, memberships, userId));
            tags.set(source, tag);
            return tag;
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
