import { useRef, useState } from "react";
import { newLabel } from "../../../../domain/labels.js";
import { isBlank } from "../../../../domain/text.js";
import { confirm } from "../../context/usePrompts.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { explain } from "../../services/explain.js";
import { addLabel, nameError } from "../../services/labels/labels.js";
import { Button } from "../shared/Button.js";
import { Dialog } from "../shared/Dialog.js";
import { TextField } from "../shared/TextField.js";
import { useLabelsOf } from "./kinds.js";
import { LabelPreview } from "./LabelPreview.js";
import { LookFields } from "./LookFields.js";

/** Makes a category or status over the current screen; `onCreated` gets its id. */
export function NewLabelDialog({ kind, onCreated, onClose }) {
    const workspace = useWorkspace();
    const labels = useLabelsOf(kind);
    const nameInput = useRef(null);
    const color = useRef(null);
    const [chosen, setChosen] = useState(() => ({ id: workspace.newId(), name: "" }));
    const label = { ...newLabel(labels.filter(({ id }) => id !== chosen.id)), ...chosen };
    const [failure, setFailure] = useState();
    const problem = nameError(kind.table, labels, label);

    function change(fields) {
        setChosen((current) => ({ ...current, ...fields }));
        if ("name" in fields) setFailure(undefined);
    }
    function refuse(message) {
        setFailure(message);
        nameInput.current.focus();
    }
    async function add() {
        if (problem) return refuse(problem);
        if (!color.current.check()) return;
        try {
            await addLabel(workspace, kind.table, label);
        } catch (error) {
            return refuse(explain(error));
        }
        onCreated(label.id);
        onClose();
    }
    async function cancel() {
        const discards =
            isBlank(label.name) ||
            (await confirm({
                title: `Discard this ${kind.noun}?`,
                message: `“${label.name.trim()}” has not been added.`,
                cancelLabel: "Keep editing",
                confirmLabel: "Discard",
            }));
        if (discards) onClose();
    }

    return (
        <Dialog
            visible
            title={`New ${kind.noun}`}
            onClose={cancel}
            actions={
                <>
                    <Button variant="outlined" label="Cancel" onPress={cancel} />
                    <Button label="Add" onPress={add} />
                </>
            }
        >
            <LabelPreview kind={kind} label={label} />
            <TextField
                ref={nameInput}
                autoFocus
                label="Name"
                value={label.name}
                error={failure ?? (isBlank(label.name) ? undefined : problem)}
                onChangeText={(name) => change({ name })}
                enterKeyHint="done"
                blurOnSubmit={false}
                onSubmitEditing={add}
            />
            <LookFields kind={kind} label={label} onChange={change} colorRef={color} />
        </Dialog>
    );
}
