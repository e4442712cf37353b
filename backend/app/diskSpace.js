import { randomBytes } from "node:crypto";
import { rmSync, statfsSync, statSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";

// Deleting needs room too. So a file holds some back, and is given up when the disk has filled.

const LARGEST_SHARE_OF_DISK = 1 / 16;
const FULL_BELOW_RESERVES = 3;

const reserveFile = ({ dataDir }) => join(dataDir, "reserve");

/** The bytes that are `free`, and whether so few are left that the disk counts as full. */
export function measureDisk(settings) {
    // Asked before every write, which would otherwise queue for a thread behind password hashes.
    const { bavail, blocks, bsize } = statfsSync(settings.dataDir);
    const free = bavail * bsize;
    const held = statSync(reserveFile(settings), { throwIfNoEntry: false })?.size ?? 0;
    const share = Math.floor(blocks * LARGEST_SHARE_OF_DISK) * bsize;
    const reserve = Math.min(settings.reserveMb * 2 ** 20, share);
    return { free, held, reserve, isFull: free + held < FULL_BELOW_RESERVES * reserve };
}

export const releaseReserve = (settings) => rmSync(reserveFile(settings), { force: true });

/** Gives up the reserve if a write could now fail without it, and says whether the disk is full. */
export function makeRoom(settings) {
    const { free, held, reserve, isFull } = measureDisk(settings);
    if (held > 0 && free < reserve) releaseReserve(settings);
    return isFull;
}

export async function keepReserve(settings) {
    const { held, reserve, isFull } = measureDisk(settings);
    // Zeros would take no room on a file system that compresses.
    if (held < reserve && !isFull) await writeFile(reserveFile(settings), randomBytes(reserve));
}
