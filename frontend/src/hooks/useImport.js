import { createStore, useStore } from "zustand";
import { TABLE_NAMES } from "../../../domain/tables.js";
import { readHoldings } from "../services/importing/holdings.js";
import { readSummary, RECEIPT } from "../services/importing/receipt.js";
import { runImport } from "../services/importing/runImport.js";
import { undoImport } from "../services/importing/undoImport.js";
import { useLocalQuery } from "./useLocalQuery.js";
import { useSession } from "./useSession.js";

// An import goes on when its screen is left, and the screen finds it again.
const jobs = new WeakMap();

/** What the workspace holds, for planning an import. Undefined while it loads. */
export const useHoldings = () => useLocalQuery(["holdings"], TABLE_NAMES, readHoldings).data;

/** { name, at, ideas, finished } of the last import on this device, or null. */
export const useLastImport = () =>
    useLocalQuery(["lastImport"], [RECEIPT], (workspace) => workspace.read(readSummary)).data;

/** { job, start, undo }. `job` is the { label, progress, cancel } of what is running, or null. */
export function useImportJob() {
    const { workspace, features } = useSession();
    if (!jobs.has(workspace))
        jobs.set(
            workspace,
            createStore(() => ({ job: null })),
        );
    const store = jobs.get(workspace);

    async function run(job, task) {
        if (store.getState().job) throw new Error("Another import is still running.");
        const onProgress = (progress) => store.setState({ job: { ...job, progress } });
        onProgress(0);
        try {
            return await task(onProgress);
        } finally {
            store.setState({ job: null });
        }
    }

    /** Plans afresh, since a sync may have brought labels or ideas. Gives { plan, summary, error }. */
    function start(makePlan) {
        const stopper = new AbortController();
        return run({ label: "Importing…", cancel: () => stopper.abort() }, async (onProgress) => {
            const plan = makePlan(await readHoldings(workspace));
            const error = await runImport({ workspace, keepFile: features.files.keep }, plan, {
                signal: stopper.signal,
                onProgress,
            }).catch((error) => error);
            const summary = await workspace.read(readSummary);
            // It failed before anything was stored.
            if (error && (summary?.name !== plan.name || summary.finished)) throw error;
            return { plan, summary, error };
        });
    }

    return {
        job: useStore(store, ({ job }) => job),
        start,
        undo: () =>
            run({ label: "Undoing the import…" }, (onProgress) =>
                undoImport(workspace, { onProgress }),
            ),
    };
}
