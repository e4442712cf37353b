import { formatCount } from "../../../domain/text.js";
import { isEmbedded } from "../database/connection.js";
import {
    addFileBytes,
    correctFileBytes,
    hasCrowdedParent,
    hasMoreThan,
    readUsage,
} from "../database/usage.js";
import { ApiError, notFound } from "../errors.js";

const MIB = 2 ** 20;
const UPLOADS_AT_ONCE = 8;

// Some requests go through all the records of one of these tables, or all of an idea's versions.
const MAX_RECORDS = { categories: 5000, statuses: 5000, campaigns: 5000, files: 20_000 };
const MAX_VERSIONS_PER_IDEA = 2000;

const overQuota = (message) => new ApiError(403, "quota_exceeded", message);
const overQuotaInPush = (message) => overQuota(`${message} Your changes stay on this device.`);

/** What one account may hold. Deleting is never refused, since it is the way back under. */
export function createQuotas({ db, settings, disk, storage }) {
    const { textQuotaMb, fileQuotaMb } = settings;
    const uploadsUnderWay = new Map();

    async function requireCounts(trx, ownerId, tables, ideaIds) {
        for (const [table, most] of Object.entries(MAX_RECORDS)) {
            if (!tables.has(table) || !(await hasMoreThan(trx, ownerId, table, most))) continue;
            throw overQuotaInPush(
                `An account can have at most ${formatCount(most)} ${table}. Delete some to make room.`,
            );
        }
        if (await hasCrowdedParent(trx, ownerId, "versions", [...ideaIds], MAX_VERSIONS_PER_IDEA)) {
            throw overQuotaInPush(
                `An idea can have at most ${formatCount(MAX_VERSIONS_PER_IDEA)} versions. Delete some forever in Recently deleted.`,
            );
        }
    }

    return {
        /** For a write that may add records or text: `note` what it saves, then `enforce`. */
        async meter(trx, ownerId) {
            if (isEmbedded(trx)) disk.requireRoom();
            const before = await readUsage(trx, ownerId);
            const [tables, ideaIds] = [new Set(), new Set()];
            return {
                note(entries) {
                    for (const { table, record } of entries) {
                        if (record.deletedAt) continue;
                        tables.add(table);
                        if (table === "versions") ideaIds.add(record.ideaId);
                    }
                },
                async enforce() {
                    const { textBytes } = await readUsage(trx, ownerId);
                    if (textBytes > Math.max(textQuotaMb * MIB, before.textBytes)) {
                        throw overQuotaInPush(
                            `This account has used its ${formatCount(textQuotaMb)} MB for text. To make room, delete ideas, then delete them forever in Recently deleted.`,
                        );
                    }
                    await requireCounts(trx, ownerId, tables, ideaIds);
                },
            };
        },

        /** Runs an upload. Bytes on their way count against no quota, so there can be only a few. */
        async asUpload(ownerId, upload) {
            disk.requireRoom();
            const count = (step) => {
                const left = (uploadsUnderWay.get(ownerId) ?? 0) + step;
                if (left > 0) uploadsUnderWay.set(ownerId, left);
                else uploadsUnderWay.delete(ownerId);
                return left;
            };
            try {
                if (count(1) <= UPLOADS_AT_ONCE) return await upload();
                const message = `An account can send ${UPLOADS_AT_ONCE} files at once. Try again shortly.`;
                throw new ApiError(429, "too_many_attempts", message, { "retry-after": 15 });
            } finally {
                count(-1);
            }
        },

        /**
         * The count of file bytes only rises. When it leaves no room for these, it is taken afresh
         * from the disk, which knows of deletes and restores. Call it outside any transaction.
         */
        async recountFilesFor(ownerId, bytes) {
            const usage = await readUsage(db, ownerId);
            if (!usage) throw notFound("account");
            const { fileBytes } = usage;
            if (fileBytes !== null && fileBytes + bytes <= fileQuotaMb * MIB) return;
            await correctFileBytes(db, ownerId, fileBytes, await storage.bytesOf(ownerId));
        },

        async chargeFile(trx, ownerId, bytes) {
            if (await addFileBytes(trx, ownerId, bytes, fileQuotaMb * MIB)) return;
            throw overQuota(
                `This file does not fit in the account’s ${formatCount(fileQuotaMb)} MB for files. It stays on this device. Delete other files, then retry.`,
            );
        },
    };
}
