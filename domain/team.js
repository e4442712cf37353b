import { z } from "zod";
import { emailSchema } from "./accounts.js";
import { hasReached } from "./stages.js";

export const ROLE_NAMES = { editor: "Editor", camera: "Camera" };

export const INVITATION_DAYS = 7;

// Crockford's base 32, which leaves out the letters that are mistaken for digits.
const CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const CODE_LENGTH = 16;
const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const CODE_IN_LINK = /(?:#|[?&]code=)([\w-]+)/;

/** A code from random bytes, one for each character. */
export const codeFrom = (bytes) =>
    Array.from(bytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join("");

/** "7KQ2-…", in groups that can be read out. */
export const groupCode = (code) => code.match(/.{4}/g).join("-");

/** A code as people type it, or any text that holds its link. */
export const inviteCodeSchema = z
    .string("Enter your invitation code.")
    .overwrite((typed) =>
        (CODE_IN_LINK.exec(typed)?.[1] ?? typed)
            .normalize("NFKC")
            .toUpperCase()
            .replace(/[^\p{L}\p{N}]/gu, "")
            .replaceAll("O", "0")
            .replace(/[IL]/g, "1"),
    )
    .min(1, { error: "Enter your invitation code.", abort: true })
    .regex(CODE, `A code has ${CODE_LENGTH} letters and digits. Check it, or paste the link.`);

/** An invitation needs no address. */
export const inviteEmailSchema = z.preprocess(
    (typed) => (typed?.trim?.() === "" ? null : typed),
    emailSchema.nullish(),
);

export const roleSchema = z.enum(Object.keys(ROLE_NAMES), "The role must be editor or camera.");

/** Whether an assigned idea still has to be recorded. */
export const awaitsRecording = ({ recorded, stage }) => !recorded && !hasReached(stage, "recorded");

/** What would hold an assignee up, given the idea's live versions. */
export const assignmentGaps = (idea, versions) => ({
    noScript: versions.length === 0,
    noChoice: versions.length > 0 && !versions.some(({ id }) => id === idea.chosenVersionId),
    notReady: !hasReached(idea.stage, "ready"),
});

/**
 * "owner" or "collaborator", or null while a new device cannot tell. `teams` is undefined until the
 * server has answered. When sync is `stalled`, a guess is better than a wait.
 */
export function tabSetFor({ teams, hasWorkspace, caughtUp, stalled }) {
    if (hasWorkspace || teams?.length === 0) return "owner";
    if (!teams) return stalled ? "owner" : null;
    return caughtUp || stalled ? "collaborator" : null;
}
