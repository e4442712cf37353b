import { useState } from "react";
import { STAGE_NAMES } from "../../../../domain/stages.js";
import { Button } from "../shared/Button.js";
import { ChoiceChips } from "../shared/ChoiceChips.js";
import { DayRow } from "../shared/DayRow.js";
import { Dialog } from "../shared/Dialog.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Section } from "../shared/Section.js";

const STAGE_OPTIONS = [[null, "Leave as it is"], ...Object.entries(STAGE_NAMES)];

/** Sets one recording date and one stage on the selected ideas. What is left unset stays as it is. */
export function PlanShootDialog({ ideas, onApply, onClose }) {
    const [recordDate, setRecordDate] = useState(null);
    const [stage, setStage] = useState("ready");
    const apply = () =>
        onApply(
            { ...(recordDate && { recordDate }), ...(stage && { stage }) },
            (changed) => `${changed} planned`,
        );

    return (
        <Dialog
            visible
            title={`Plan a shoot for ${ideas}`}
            // A tap outside keeps a day that was picked; only the button drops it.
            onClose={recordDate ? apply : onClose}
            actions={
                <>
                    <Button variant="outlined" label="Cancel" onPress={onClose} />
                    <Button label="Apply" disabled={!recordDate && !stage} onPress={apply} />
                </>
            }
        >
            <RowGroup>
                <DayRow label="Recording date" value={recordDate} onChange={setRecordDate} />
            </RowGroup>
            <Section small title="Stage">
                <ChoiceChips
                    wrap
                    label="Stage"
                    options={STAGE_OPTIONS}
                    value={stage}
                    onChange={setStage}
                />
            </Section>
        </Dialog>
    );
}
