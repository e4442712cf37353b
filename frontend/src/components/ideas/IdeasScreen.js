import { router } from "expo-router";
import { useCallback, useState } from "react";
import { countOf, formatCount } from "../../../../domain/text.js";
import { totalOf, useIdeaCounts } from "../../hooks/useIdeaCounts.js";
import { useIdeaFilter } from "../../hooks/useIdeaFilter.js";
import { useSelection } from "../../hooks/useSelection.js";
import { tapFeedback } from "../../services/haptics.js";
import { Button } from "../shared/Button.js";
import { Fab } from "../shared/Fab.js";
import { TabScreen } from "../shared/TabScreen.js";
import { FilterBar } from "./FilterBar.js";
import { IdeaList } from "./IdeaList.js";
import { newIdeaHref, openIdea } from "./openIdea.js";
import { QuickStatusDialog } from "./QuickStatusDialog.js";
import { SelectionBar } from "./SelectionBar.js";

function summarise(counts) {
    const ready = counts.ready ? ` · ${formatCount(counts.ready)} ready to record` : "";
    return countOf(totalOf(counts), "idea") + ready;
}

export function IdeasScreen() {
    const filter = useIdeaFilter();
    const counts = useIdeaCounts("stage") ?? {};
    const selection = useSelection();
    const [heldCard, setHeldCard] = useState(null);
    const selecting = selection.picked !== null;

    const hold = useCallback((card) => {
        tapFeedback();
        setHeldCard(card);
    }, []);

    return (
        <TabScreen
            title="Ideas"
            subtitle={summarise(counts)}
            actions={
                (selecting || totalOf(counts) > 0) && (
                    <Button
                        variant="text"
                        label={selecting ? "Cancel" : "Select"}
                        onPress={() => (selecting ? selection.end() : selection.pick([]))}
                    />
                )
            }
        >
            <FilterBar sortable filter={filter} />
            <IdeaList
                filter={filter}
                selectedIds={selection.picked}
                onPress={selecting ? selection.toggle : openIdea}
                onLongPress={selecting ? undefined : hold}
            />
            {selecting ? (
                <SelectionBar selection={selection} filter={filter.query} />
            ) : (
                <Fab
                    label="New idea"
                    onPress={() => router.push(newIdeaHref(filter.choices.categoryId))}
                />
            )}
            {heldCard && (
                <QuickStatusDialog
                    card={heldCard}
                    onClose={() => setHeldCard(null)}
                    onSelect={() => {
                        selection.toggle(heldCard);
                        setHeldCard(null);
                    }}
                />
            )}
        </TabScreen>
    );
}
