import { numbersOf } from "../database/recordNumbers.js";
import { recordsOf } from "../database/records.js";
import { shortDigest } from "./secrets.js";
import {
    assignedEntries,
    byRecordingDate,
    chosenIdsOf,
    shareIdeas,
    shareTeam,
} from "./sharedIdeas.js";

// A tag is "<order>.<team>-<number>.<team>-<number>": a digest of the ideas' order, and for each
// team the change number up to which its holder has that owner's ideas.

function readTag(tag = "") {
    const [order, ...teams] = tag.split(".");
    const held = teams.map((team) => team.match(/^(.+)-(\d+)$/)?.slice(1) ?? []);
    return { order, numbers: new Map(held) };
}

async function changesFrom(db, membership, userId, heldNumbers) {
    const { ownerId, ownerName, counter } = membership;
    // Every idea names its owner, so a new name starts the team afresh.
    const key = shortDigest(shareTeam(membership));
    const held = Number(heldNumbers.get(key));
    const since = held <= counter ? held : 0;

    const records = recordsOf(db, ownerId);
    const entries = await assignedEntries(records, userId);
    const ideaIds = entries.map(({ record }) => record.id);
    const ideas = await numbersOf(db, ownerId, "ideas", ideaIds);
    const versions = await numbersOf(db, ownerId, "versions", chosenIdsOf(entries));
    const numberOf = ({ record }) =>
        Math.max(ideas.get(record.id) ?? 0, versions.get(record.chosenVersionId) ?? 0);
    const latest = entries.reduce((most, entry) => Math.max(most, numberOf(entry)), 0);
    const changed = entries.filter((entry) => numberOf(entry) > since);

    return {
        all: entries.map(({ record }) => record),
        readChanged: () => shareIdeas(records, changed, ownerName),
        // The counter was read first, so a write that overtook these reads is sent next time.
        mark: `${key}-${Math.min(latest, counter)}`,
    };
}

async function compare(db, memberships, userId, heldTag) {
    const held = readTag(heldTag);
    const parts = [];
    for (const membership of memberships) {
        parts.push(await changesFrom(db, membership, userId, held.numbers));
    }
    const all = parts.flatMap((part) => part.all).sort(byRecordingDate);
    const order = all.map(({ id }) => id);
    const orderDigest = shortDigest(order);
    return {
        parts,
        order: orderDigest === held.order ? null : order,
        tag: [orderDigest, ...parts.map((part) => part.mark)].join("."),
    };
}

/** The tag that `readChanges` would give, found without reading any script. */
export const readLatestTag = async (db, memberships, userId) =>
    (await compare(db, memberships, userId)).tag;

/** The ideas that changed since a tag, and the ids of them all if their `order` did too. */
export async function readChanges(db, memberships, userId, heldTag) {
    const { parts, order, tag } = await compare(db, memberships, userId, heldTag);
    const changed = await Promise.all(parts.map((part) => part.readChanged()));
    return { ideas: changed.flat(), order, teams: memberships.map(shareTeam), tag };
}
