import { memo, useState } from "react";
import { View } from "react-native";
import { withoutHidden } from "../../../../domain/labels.js";
import { STAGE_NAMES } from "../../../../domain/stages.js";
import { useFirstFrameDone } from "../../hooks/useFirstFrameDone.js";
import { useIdeaCounts } from "../../hooks/useIdeaCounts.js";
import { useCategories } from "../../hooks/useLabels.js";
import { UNCATEGORISED } from "../../services/ideas/cards.js";
import { Chip } from "../shared/Chip.js";
import { ChipRow } from "../shared/ChipRow.js";
import { IconButton } from "../shared/IconButton.js";
import { SearchField } from "../shared/SearchField.js";
import { categoryName } from "./describeIdea.js";
import { SortAndStageDialog } from "./SortAndStageDialog.js";
import { StatusSwitches } from "./StatusSwitches.js";

const IN_SIGHT = 5;

/** The chips that are scrolled out of sight are drawn a frame later. */
const useChipLimit = () => (useFirstFrameDone() ? Infinity : IN_SIGHT);

// The two rows stay as they are while a search is typed.
const CategoryChips = memo(function CategoryChips({ categoryId, update }) {
    const categories = useCategories();
    const limit = useChipLimit();
    const usedIds = Object.keys(useIdeaCounts("categoryId") ?? {});
    const offersUncategorised =
        categoryId === UNCATEGORISED ||
        usedIds.some((usedId) => !categories.some(({ id }) => id === usedId));
    const options = [
        { id: null, name: "All" },
        ...withoutHidden(categories).map((category) => ({
            ...category,
            name: categoryName(category),
        })),
        ...(offersUncategorised ? [{ id: UNCATEGORISED, name: "Uncategorised" }] : []),
    ];
    return (
        <ChipRow label="Category" role="radiogroup">
            {options.slice(0, limit).map(({ id, name, color }) => (
                <Chip
                    key={id}
                    role="radio"
                    label={name}
                    dot={color}
                    selected={id === categoryId}
                    onPress={() => update({ categoryId: id })}
                />
            ))}
        </ChipRow>
    );
});

const StatusChips = memo(function StatusChips({ statusIds, noStatus, stage, update }) {
    const limit = useChipLimit();
    const toggle = (id, on) =>
        update({
            noStatus: false,
            statusIds: on ? [...statusIds, id] : statusIds.filter((other) => other !== id),
        });
    return (
        <ChipRow label="Status filter">
            {stage && (
                <Chip
                    small
                    selected
                    label={`Stage: ${STAGE_NAMES[stage] ?? "Unpublished"}`}
                    trailingIcon="close"
                    onPress={() => update({ stage: null })}
                />
            )}
            <StatusSwitches statusIds={statusIds} onToggle={toggle} limit={limit} />
            <Chip
                small
                role="checkbox"
                label="No status"
                selected={noStatus}
                onPress={() => update({ noStatus: !noStatus, statusIds: [] })}
            />
        </ChipRow>
    );
});

/** Search, category and status chips for a filter from useIdeaFilter; `sortable` adds stage and order. */
export function FilterBar({ filter, sortable }) {
    const [showsOptions, setShowsOptions] = useState(false);
    const { search, sort, stage, categoryId, statusIds, noStatus } = filter.choices;
    return (
        <View className="px-4 pb-1">
            <SearchField
                value={search}
                onChangeText={(text) => filter.update({ search: text })}
                placeholder="Search titles, hooks and scripts"
                trailing={
                    sortable && (
                        <IconButton
                            icon="options-outline"
                            label="Sort and filter"
                            tone={stage || sort !== "newest" ? "accent" : "secondary"}
                            onPress={() => setShowsOptions(true)}
                        />
                    )
                }
            />
            <View className="pt-1.5">
                <CategoryChips categoryId={categoryId} update={filter.update} />
                <StatusChips
                    statusIds={statusIds}
                    noStatus={noStatus}
                    stage={stage}
                    update={filter.update}
                />
            </View>
            {showsOptions && (
                <SortAndStageDialog filter={filter} onClose={() => setShowsOptions(false)} />
            )}
        </View>
    );
}
