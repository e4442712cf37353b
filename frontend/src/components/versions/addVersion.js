import { randomUUID } from "expo-crypto";
import { router } from "expo-router";

/** Opens a blank version of the editor's idea, once that idea is stored. */
export async function addVersion(editor, ensureStored) {
    if (!(await ensureStored())) return;
    router.push({ pathname: `/version/${randomUUID()}`, params: { ideaId: editor.id } });
}
