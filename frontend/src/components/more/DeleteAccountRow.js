import { useState } from "react";
import { deleteAccount } from "../../context/useAuth.js";
import { confirmDelete } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { explain } from "../../services/explain.js";
import { EXPORT_OFFER } from "../importExport/exportOffer.js";
import { Row } from "../shared/Row.js";

const NEEDS_NETWORK = "Deleting your account needs a connection. Connect and try again.";

export function DeleteAccountRow({ name }) {
    const [deleting, setDeleting] = useState(false);

    async function ask() {
        const confirmed = await confirmDelete({
            title: "Delete your account?",
            message: `Every idea, script, note, file and team membership of ${name} will be removed from the server and this device, and all your devices will be signed out. This cannot be undone.`,
            confirmLabel: "Delete account",
            offer: EXPORT_OFFER,
        });
        if (!confirmed) return;
        setDeleting(true);
        try {
            await deleteAccount();
            showToast({ message: "Your account has been deleted." });
        } catch (error) {
            showToast({ tone: "error", message: error.offline ? NEEDS_NETWORK : explain(error) });
            setDeleting(false);
        }
    }

    return (
        <Row
            danger
            icon="trash-outline"
            label="Delete account"
            value={deleting && "Deleting…"}
            disabled={deleting}
            onPress={ask}
        />
    );
}
