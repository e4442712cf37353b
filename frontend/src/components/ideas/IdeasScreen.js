import { router } from "expo-router";
import { useCallback, useState } from "react";
import { countOf, formatCount } from "../../../../domain/text.js";
import { totalOf, useIdeaCounts } from "../../hooks/useIdeaCounts.js";
import { useIdeaFilter } from "../../hooks/useIdeaFilter.js";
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
    const [selectedIds, setSelectedIds] = useState(null);
    const [heldCard, setHeldCard] = useState(null);
    const selecting = selectedIds !== null;

    const toggleSelected = useCallback(({ id }) => {
        setSelectedIds((current) => {
            const ids = new Set(current);
            return ids.delete(id) ? ids : ids.add(id);
        });
    }, []);
    const hold = useCallback((card) => {
        tapFeedback();
        setHeldCard(card);
    }, []);

    return (
        <TabScreen
            title="Ideas"
            subtitle={selecting ? `${formatCount(selectedIds.size)} selected` : summarise(counts)}
            actions={
                (selecting || totalOf(counts) > 0) && (
                    <Button
                        variant="text"
                        label={selecting ? "Cancel" : "Select"}
                        onPress={() => setSelectedIds(selecting ? null : new Set())}
                    />
                )
            }
        >
            <FilterBar sortable filter={filter} />
            <IdeaList
                filter={filter}
                selectedIds={selectedIds}
                onPress={selecting ? toggleSelected : openIdea}
                onLongPress={selecting ? undefined : hold}
            />
            {selecting ? (
                <SelectionBar ids={[...selectedIds]} onDone={() => setSelectedIds(null)} />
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
                        toggleSelected(heldCard);
                        setHeldCard(null);
                    }}
                />
            )}
        </TabScreen>
    );
}
