import { useEffect, useRef, useState } from "react";
import { today } from "../services/days.js";
import { exportWorkspace } from "../services/exporting/exportWorkspace.js";
import { makeOutgoingFile } from "../services/exporting/outgoing";
import { OVERVIEW_TABLES, readOverview } from "../services/exporting/snapshot.js";
import { useLocalQuery } from "./useLocalQuery.js";
import { useSession } from "./useSession.js";

/** { counts, absent }, or undefined while it loads. */
export const useExportOverview = () =>
    useLocalQuery(["exportOverview"], OVERVIEW_TABLES, (workspace) => workspace.read(readOverview))
        .data;

/**
 * { progress, start, cancel }. `progress` is null unless an export is being made. `start` gives
 * { name, absent, save, share }, or null if it was cancelled, which leaving the screen does too.
 */
export function useExport() {
    const { workspace, editors, features } = useSession();
    const [progress, setProgress] = useState(null);
    const running = useRef(null);
    useEffect(() => () => running.current?.abort(), []);

    async function start() {
        running.current = new AbortController();
        const { signal } = running.current;
        const name = `Video Script Planner ${today()}.zip`;
        const readFile = ({ id, sizeBytes }) => features.files.store.readStart(id, sizeBytes);
        const onProgress = (share) => setProgress(Math.floor(share * 50) / 50);
        let result;
        onProgress(0);
        try {
            const file = await makeOutgoingFile(
                { userId: workspace.userId, name, mimeType: "application/zip" },
                async (write) => {
                    const source = { workspace, editors, readFile };
                    result = await exportWorkspace(source, write, { signal, onProgress });
                },
            );
            return { name, ...result, ...file };
        } catch (error) {
            if (signal.aborted) return null;
            throw error;
        } finally {
            setProgress(null);
        }
    }

    return { progress, start, cancel: () => running.current?.abort() };
}
