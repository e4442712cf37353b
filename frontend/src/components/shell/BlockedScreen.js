import { useState } from "react";
import { resumeSession } from "../../context/useAuth.js";
import { explain } from "../../services/explain.js";
import { takeOverStorage } from "../../services/session/startSession.js";
import { EmptyState } from "../shared/EmptyState.js";

const TITLES = {
    other_tab: "Open in another tab",
    insecure_page: "This address is not secure",
};

/** Says why the data on this device cannot be opened, and offers the way out. */
export function BlockedScreen({ error }) {
    const [busy, setBusy] = useState(false);
    const inOtherTab = error.code === "other_tab";

    async function retry() {
        setBusy(true);
        if (inOtherTab) await takeOverStorage();
        await resumeSession();
        setBusy(false);
    }

    return (
        <EmptyState
            icon={inOtherTab ? "browsers" : "alert-circle"}
            title={TITLES[error.code] ?? "Your data could not be opened"}
            message={
                inOtherTab && busy
                    ? "Waiting for the other tab. Closing it also works."
                    : explain(error)
            }
            action={{ label: inOtherTab ? "Use here" : "Try again", busy, onPress: retry }}
        />
    );
}
