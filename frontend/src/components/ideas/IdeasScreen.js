import { router } from "expo-router";
import { useCallback, useState } from "react";
import { countOf, formatCount } from "../../../../domain/text.js";
import { totalOf, useIdeaCounts } from "../../hooks/useIdeaCounts.js";
import { useIdeaFilter } from "../../hooks/useIdeaFilter.js";
import { useMatchCount } from "../../hooks/useMatchCount.js";
import { useSelection } from "../../hooks/useSelection.js";
import { tapFeedback } from "../../services/haptics.js";
import { HiddenCaptures } from "../capture/HiddenCaptures.js";
import { Button } from "../shared/Button.js";
import { Fab } from "../shared/Fab.js";
import { TabScreen } from "../shared/TabScreen.js";
import { FilterBar } from "./FilterBar.js";
import { IdeaList } from "./IdeaList.js";
import { newIdeaHref, openIdea } from "./openIdea.js";
import { QuickStatusDialog } from "./QuickStatusDialog.js";
import { SelectionBar } from "./SelectionBar.js";

// The counts are read here and not by the screen, which would be drawn again for each.
function Summary({ filter }) {
    const counts = useIdeaCounts("stage") ?? {};
    const matches = useMatchCount(filter);
    if (matches !== null) return `${formatCount(matches)} of ${countOf(totalOf(counts), "idea")}`;
    const ready = counts.ready ? ` · ${formatCount(counts.ready)} ready to record` : "";
    return countOf(totalOf(counts), "idea") + ready;
}

function SelectButton({ selecting, selection }) {
    const hasIdeas = totalOf(useIdeaCounts("stage") ?? {}) > 0;
    if (!selecting && !hasIdeas) return null;
    return (
        <Button
            variant="text"
            label={selecting ? "Cancel" : "Select"}
            onPress={() => (selecting ? selection.end() : selection.pick([]))}
        />
    );
}

export function IdeasScreen() {
    const filter = useIdeaFilter();
    const selection = useSelection();
    const [heldCard, setHeldCard] = useState(null);
    const selecting = selection.picked !== null;

    const hold = useCallback((card) => {
        tapFeedback();
        setHeldCard(card);
    }, []);

    return (
        <TabScreen
            dense
            title="Ideas"
            subtitle={<Summary filter={filter} />}
            actions={<SelectButton selecting={selecting} selection={selection} />}
        >
            <FilterBar sortable filter={filter} />
            <HiddenCaptures filter={filter} />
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
