import { useEffect, useState } from "react";
import { newNameSchema } from "../../../../domain/accounts.js";
import { useRequestForm } from "../../hooks/useRequestForm.js";
import { useDisplayName, useTeamActions } from "../../hooks/useTeam.js";
import { FormDialog } from "../shared/FormDialog.js";
import { FormField } from "../shared/FormField.js";
import { Row } from "../shared/Row.js";

function NameDialog({ name, onClose }) {
    const team = useTeamActions();
    const request = useRequestForm({ name }, async (values) => {
        if (values.name !== name) await team.rename(values.name);
        onClose();
    });
    return (
        <FormDialog title="Change your name" request={request} onClose={onClose}>
            <FormField
                form={request.form}
                name="name"
                schema={newNameSchema}
                label="Name"
                hint="Your teams see it, and so do people whom you invite."
                autoComplete="name"
                autoCapitalize="words"
                autoFocus
                enterKeyHint="done"
                onSubmitEditing={request.submit}
            />
        </FormDialog>
    );
}

/** The row of Settings that shows the account's name, and changes it. */
export function NameRow() {
    const team = useTeamActions();
    const name = useDisplayName();
    const [open, setOpen] = useState(false);
    useEffect(() => void team.refreshName(), [team]);
    return (
        <>
            <Row
                icon="id-card-outline"
                label="Your name"
                value={name || "Not set"}
                onPress={() => setOpen(true)}
            />
            {open && <NameDialog name={name} onClose={() => setOpen(false)} />}
        </>
    );
}
