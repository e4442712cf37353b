import { STAGE_NAMES } from "../../../../domain/stages.js";
import { Button } from "../shared/Button.js";
import { ChoiceChips } from "../shared/ChoiceChips.js";
import { Dialog } from "../shared/Dialog.js";
import { Section } from "../shared/Section.js";

const GROUPS = [
    {
        title: "Sort by",
        choice: "sort",
        options: [
            ["newest", "Newest"],
            ["edited", "Last edited"],
            ["nextDate", "Next date"],
        ],
    },
    {
        title: "Stage",
        choice: "stage",
        options: [
            [null, "Any stage"],
            ["unpublished", "Unpublished"],
            ...Object.entries(STAGE_NAMES),
        ],
    },
];

export function SortAndStageDialog({ filter: { choices, update }, onClose }) {
    return (
        <Dialog
            visible
            title="Sort and filter"
            onClose={onClose}
            actions={<Button label="Done" onPress={onClose} />}
        >
            {GROUPS.map(({ title, choice, options }) => (
                <Section small key={choice} title={title}>
                    <ChoiceChips
                        wrap
                        label={title}
                        options={options}
                        value={choices[choice]}
                        onChange={(value) => update({ [choice]: value })}
                    />
                </Section>
            ))}
        </Dialog>
    );
}
