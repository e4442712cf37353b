import { useState } from "react";
import { attempt } from "../../context/attempt.js";
import { signOut, useAuth } from "../../context/useAuth.js";
import { confirm } from "../../context/usePrompts.js";
import { useSession } from "../../hooks/useSession.js";
import { EXPORT_OFFER } from "../importExport/exportOffer.js";
import { Row } from "../shared/Row.js";

const SAFE = {
    icon: "log-out-outline",
    tone: "accent",
    message:
        "Your work is safe on the server. This device's copy and its script history will be removed.",
};
const UNCHECKED = {
    message:
        "The server has not confirmed that it still has your work. This device's copy and its script history will be removed.",
};

/** Only the server can say that the work is safe, since it may have been restored meanwhile. */
async function describeRisk(session) {
    const confirmed = await session.checkServer();
    const unsynced = await session.describeUnsynced();
    if (unsynced.length === 0) return confirmed ? SAFE : UNCHECKED;
    const message = `Not synced yet: ${unsynced.join(", ")}. This work will be lost if you sign out now.`;
    return { message };
}

export function SignOutRow() {
    const session = useSession();
    const [checking, setChecking] = useState(false);

    async function ask() {
        setChecking(true);
        const risk = await describeRisk(session).finally(() => setChecking(false));
        // The check may have found that the session has ended.
        if (useAuth.getState().phase !== "signedIn") return;
        const question = { title: "Sign out?", confirmLabel: "Sign out", offer: EXPORT_OFFER };
        if (await confirm({ ...question, ...risk })) await signOut();
    }

    return (
        <Row
            icon="log-out-outline"
            label="Sign out"
            value={checking && "Checking…"}
            onPress={() => checking || attempt(ask)}
        />
    );
}
