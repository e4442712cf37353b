import { useState } from "react";
import { View } from "react-native";
import { countOf } from "../../../../domain/text.js";
import { useLocalQuery } from "../../hooks/useLocalQuery.js";
import { useMembers } from "../../hooks/useTeam.js";
import { reviewAssignments } from "../../services/team/assignments.js";
import { Button } from "../shared/Button.js";
import { CheckRow } from "../shared/CheckRow.js";
import { Chip } from "../shared/Chip.js";
import { Dialog } from "../shared/Dialog.js";
import { Notice } from "../shared/Notice.js";
import { activeMembers, assigneeOptions } from "./members.js";
import { offerInvitation } from "./offerInvitation.js";

const FIXES = {
    noChoice: {
        label: "Choose the newest version",
        problem: "with no chosen version",
        payload: ({ versionId }) => ({ chosenVersionId: versionId }),
    },
    notReady: {
        label: "Move to Ready to record",
        problem: "at an earlier stage",
        payload: () => ({ stage: "ready" }),
    },
};

function AssignDialog({ ids, options, ideas, onApply, onClose }) {
    const [picked, setPicked] = useState();
    const assigneeId = picked === undefined ? options[0].value : picked;
    const [wanted, setWanted] = useState({});
    const { data: reviews = [] } = useLocalQuery(
        ["assignments", ids],
        ["ideas", "versions"],
        (workspace) => workspace.read((db) => reviewAssignments(db, ids)),
    );
    const countWith = (gap) => (assigneeId ? reviews.filter((review) => review[gap]).length : 0);
    const offered = Object.entries(FIXES).filter(([gap]) => countWith(gap) > 0);

    function apply() {
        const byId = new Map(reviews.map((review) => [review.id, review]));
        const payloadFor = ({ id }) => {
            const fixes = offered.filter(([gap]) => wanted[gap] && byId.get(id)?.[gap]);
            return Object.assign(
                { assigneeId },
                ...fixes.map(([, fix]) => fix.payload(byId.get(id))),
            );
        };
        onApply(payloadFor, (changed) => `${changed} ${assigneeId ? "assigned" : "unassigned"}`);
    }

    return (
        <Dialog
            visible
            title={`Assign ${ideas}`}
            // A tap outside keeps what was chosen; only the button drops it.
            onClose={picked !== undefined || Object.values(wanted).some(Boolean) ? apply : onClose}
            actions={
                <>
                    <Button variant="outlined" label="Cancel" onPress={onClose} />
                    <Button label="Apply" onPress={apply} />
                </>
            }
        >
            <View role="radiogroup" aria-label="Assignee" className="-mx-4">
                {options.map(({ value, ...row }) => (
                    <CheckRow
                        key={value}
                        {...row}
                        role="radio"
                        checked={value === assigneeId}
                        onPress={() => setPicked(value)}
                    />
                ))}
            </View>
            {offered.length > 0 && (
                <View className="-mx-4 border-t border-divider pt-2">
                    {offered.map(([gap, { label, problem }]) => (
                        <CheckRow
                            key={gap}
                            label={label}
                            detail={`${countOf(countWith(gap), "idea")} ${problem}`}
                            checked={wanted[gap]}
                            onPress={() => setWanted({ ...wanted, [gap]: !wanted[gap] })}
                        />
                    ))}
                </View>
            )}
            {countWith("noScript") > 0 && (
                <Notice
                    tone="warning"
                    message={`There is no script yet for ${countOf(countWith("noScript"), "idea")}.`}
                />
            )}
        </Dialog>
    );
}

/** The selection bar's "Assign", which offers to fix what would hold the assignee up. */
export function AssignSelected({ ids, ideas, onApply }) {
    const members = useMembers();
    const [open, setOpen] = useState(false);
    return (
        <>
            <Chip
                icon="person-outline"
                label="Assign"
                disabled={ids.length === 0}
                onPress={() =>
                    activeMembers(members).length > 0 ? setOpen(true) : offerInvitation()
                }
            />
            {open && (
                <AssignDialog
                    ids={ids}
                    ideas={ideas}
                    options={assigneeOptions(members)}
                    onApply={onApply}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}
