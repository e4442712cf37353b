import { MAX_FILE_BYTES } from "../../../../domain/limits.js";
import { TABLES } from "../../../../domain/tables.js";
import { countOf } from "../../../../domain/text.js";
import { adoptAccount } from "../database/adoptAccount.js";
import { eraseAccount } from "../database/workspace.js";
import { log } from "../logger.js";
import { beginRecovery } from "../sync/recovery.js";

// An account whose session ended leaves its data on the device, for when it signs in again. If the
// server has lost that account, it never will.

const COUNTED = ["ideas", "notes", "todos", "campaigns", "files"];

/** What tells a user's new account from a stranger's on a shared device. */
const holderOf = (user) => user.email ?? user.displayName;

// Release 1.0 noted neither the user's id, which was then the key, nor whose the data was.
const OTHER_ACCOUNTS = `SELECT id AS account, userId AS key, syncState ->> 'cursor' AS cursor,
    coalesce(syncState ->> 'userId', userId) AS userId, syncState ->> 'holder' AS holder
    FROM accounts WHERE id != ? ORDER BY id DESC`;

/** "exists", "deleted" or "unknown". A 1.0 server cannot say, so there it is taken to exist. */
export async function askAccountState(api, userId) {
    try {
        return (await api.post("/auth/account-state", { userId })).state;
    } catch (error) {
        if (error.status === 404) return "exists";
        throw error;
    }
}

async function describeWork(db, account) {
    const counts = [];
    for (const table of COUNTED) {
        const { count } = await db.get(
            `SELECT count(*) AS count FROM ${table} WHERE account = ${account} AND deletedAt IS NULL`,
        );
        if (count > 0) counts.push(countOf(count, TABLES[table].noun));
    }
    return counts;
}

/** `openStore(key)` gives an account's file bytes. */
export function createEarlierAccounts({ workspace, api, user, openStore }) {
    async function discard({ account, key }) {
        await openStore(key).erase();
        await workspace.transact((db) => eraseAccount(db, account));
    }

    return {
        discard,

        /**
         * Erases the copies of deleted accounts, and gives an account of this user's that the
         * server has lost, as { account, key, cursor, work }, or null.
         */
        async findLost() {
            const others = await workspace.transact(async (db) => {
                await db.saveSyncState({ userId: user.id, holder: holderOf(user) });
                return db.all(OTHER_ACCOUNTS, [db.account]);
            });
            let lost = null;
            for (const other of others) {
                const state = await askAccountState(api, other.userId);
                if (state === "deleted") await discard(other);
                const isOurs = (other.holder ?? holderOf(user)) === holderOf(user);
                // The same user under another key is a server that has changed its address.
                const isStranded = state === "unknown" || other.userId === user.id;
                if (!isStranded || !isOurs || lost) continue;
                const work = await workspace.read((db) => describeWork(db, other.account));
                if (work.length > 0) lost = { ...other, work };
            }
            return lost;
        },

        /** Moves a lost account's work into this one. No sync or file transfer may be running. */
        async bringIn({ account, key, cursor }) {
            const [from, to] = [openStore(key), openStore(workspace.userId)];
            for (const id of await from.ids())
                await to.write(id, await from.readStart(id, MAX_FILE_BYTES));
            await workspace.transact(async (db) => {
                await adoptAccount(db, account);
                await beginRecovery(db, cursor);
            });
            await from.erase();
            log("An earlier account's work was brought in");
        },
    };
}
