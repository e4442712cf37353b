import { versionToRecord } from "../../../../domain/ideas.js";
import { hasScript } from "../../../../domain/prompter.js";
import { hasReached } from "../../../../domain/stages.js";
import { listVersions } from "./versions.js";

/**
 * The next idea with the same recording date that has a script and is not recorded yet, or null.
 * It goes round the day's ideas, so that one which was skipped comes up again.
 */
export async function nextInShoot(workspace, { id, recordDate }) {
    if (!recordDate) return null;
    const statuses = await workspace.list("statuses");
    const recordedId = statuses.find(({ builtInKey }) => builtInKey === "recorded")?.id;
    const day = await workspace.list("ideas", {
        where: "recordDate = ?",
        params: [recordDate],
        // The plus keeps SQLite from reading every live idea in the order of creation.
        orderBy: "+createdAt, id",
    });
    const position = day.findIndex((idea) => idea.id === id);
    for (const idea of [...day.slice(position + 1), ...day.slice(0, Math.max(0, position))]) {
        if (hasReached(idea.stage, "recorded") || idea.statusIds.includes(recordedId)) continue;
        if (hasScript(versionToRecord(idea, await listVersions(workspace, idea.id)))) return idea;
    }
    return null;
}
