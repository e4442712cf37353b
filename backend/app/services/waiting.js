import { MAX_WAITS, WAIT_MS } from "../../../domain/limits.js";
import { activeMemberships, membersOf } from "../database/memberships.js";
import { ApiError, signedOut } from "../errors.js";
import { locateCursor, toCursor } from "./cursor.js";
import { shortDigest } from "./secrets.js";

const tooMany = () =>
    new ApiError(429, "too_many_waits", `At most ${MAX_WAITS} devices can wait at once.`, {
        "retry-after": WAIT_MS / 1000,
    });

/** Holds a device's request until there is something for it to fetch. */
export function createWaiting({ db, sessions, assigned, wakeups }) {
    const heldByUser = new Map();

    /** The user, and those whose changes can show in their team or their assigned ideas. */
    async function peopleAround(userId) {
        const owners = (await activeMemberships(db, userId)).map(({ ownerId }) => ownerId);
        const members = (await membersOf(db, userId)).map(({ memberUserId }) => memberUserId);
        return new Set([userId, ...owners, ...members.filter(Boolean)]);
    }

    async function readNews(userId, { token, since, team: heldTeam }) {
        if (!(await sessions.userOf(token))) throw signedOut();
        const { epoch, counter, reached } = await locateCursor(db, userId, { cursor: since });
        const team = shortDigest([await assigned.tagOf(userId), await membersOf(db, userId)]);
        if (reached === counter && team === heldTeam) return null;
        return { cursor: await toCursor(db, userId, epoch, counter), team };
    }

    return {
        /**
         * Gives the present { cursor, team } as soon as either is not what was `asked` about, or
         * null when the time is up. Aborting the `release` controller ends it early.
         */
        async hold(userId, asked, release) {
            const held = heldByUser.get(userId) ?? new Set();
            if (held.size >= MAX_WAITS) throw tooMany();
            heldByUser.set(userId, held.add(release));
            const timer = setTimeout(() => release.abort(), WAIT_MS);
            try {
                return await wakeups.until(() => readNews(userId, asked), {
                    userIds: await peopleAround(userId),
                    client: asked.client,
                    signal: release.signal,
                });
            } finally {
                clearTimeout(timer);
                held.delete(release);
                if (held.size === 0) heldByUser.delete(userId);
            }
        },

        releaseAll: () => heldByUser.forEach((held) => held.forEach((release) => release.abort())),
    };
}
