import { useState } from "react";
import { View } from "react-native";
import { STAGE_NAMES, STAGES } from "../../../../domain/stages.js";
import { countOf } from "../../../../domain/text.js";
import { nameSome } from "../../services/importing/sheet.js";
import { Button } from "../shared/Button.js";
import { CheckRow } from "../shared/CheckRow.js";
import { Dialog } from "../shared/Dialog.js";
import { Notice } from "../shared/Notice.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Section } from "../shared/Section.js";
import { glimpse, PickRow } from "./PickRow.js";

const SHOWN_AT_ONCE = 30;

function StageDialog({ entry, onDone, onClose }) {
    const [choice, setChoice] = useState(entry);
    const { stage, keep } = choice;
    const done = () => onDone({ stage, keep });
    return (
        <Dialog
            visible
            title={`“${glimpse(entry.value)}” becomes`}
            onClose={choice === entry ? onClose : done}
            actions={
                <>
                    <Button variant="outlined" label="Cancel" onPress={onClose} />
                    <Button label="Done" onPress={done} />
                </>
            }
        >
            <View className="-mx-4 -mb-2">
                <View role="radiogroup" aria-label="Stage" className="border-b border-divider">
                    {STAGES.map((option) => (
                        <CheckRow
                            key={option}
                            role="radio"
                            label={STAGE_NAMES[option]}
                            checked={option === stage}
                            onPress={() => setChoice({ stage: option, keep })}
                        />
                    ))}
                </View>
                <CheckRow
                    label="Also keep it as a status"
                    checked={keep}
                    onPress={() => setChoice({ stage, keep: !keep })}
                />
            </View>
        </Dialog>
    );
}

const detailOf = ({ count, unmatched, keep }) =>
    [countOf(count, "idea"), unmatched && "pick a stage", keep && "also a status"]
        .filter(Boolean)
        .join(" · ");

/** Says at the top of the screen which values are waiting for a stage further down. */
export function UnmatchedStages({ values }) {
    const names = values.filter(({ unmatched }) => unmatched).map(({ value }) => value);
    if (names.length === 0) return null;
    return (
        <Notice
            tone="warning"
            message={`No stage matches ${nameSome(names)}. Pick one under Stages, or those ideas start in Idea.`}
        />
    );
}

/** Each value of the status column, or each Trello list, with the stage that it becomes. */
export function StageValues({ source, values }) {
    const [open, setOpen] = useState(null);
    const [shown, setShown] = useState(SHOWN_AT_ONCE);
    if (values.length === 0) return null;

    function settle(choice) {
        source.choose({ stages: new Map(source.choices.stages).set(open.value, choice) });
        setOpen(null);
    }

    return (
        <Section title="Stages">
            <RowGroup>
                {values.slice(0, shown).map((entry) => (
                    <PickRow
                        key={entry.value}
                        icon={entry.unmatched ? "help-circle-outline" : "checkmark-circle-outline"}
                        label={glimpse(entry.value)}
                        detail={detailOf(entry)}
                        value={STAGE_NAMES[entry.stage]}
                        onPress={() => setOpen(entry)}
                    />
                ))}
            </RowGroup>
            {values.length > shown && (
                <Button
                    variant="text"
                    label="Show more"
                    onPress={() => setShown(shown + SHOWN_AT_ONCE)}
                />
            )}
            {open && <StageDialog entry={open} onDone={settle} onClose={() => setOpen(null)} />}
        </Section>
    );
}
