import { useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { withoutHidden } from "../../../../domain/labels.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { useStatuses } from "../../hooks/useLabels.js";
import { NewStatusChip } from "../ideas/StatusPicker.js";
import { StatusSwitch } from "../ideas/StatusSwitches.js";
import { Chip } from "../shared/Chip.js";
import { CategoryPicker } from "./CategoryPicker.js";
import { countFitting } from "./fitChips.js";

// The room kept for "12 more" and for "New", which are not always there to be measured.
const MORE_WIDTH = 80;
const NEW_WIDTH = 76;
const TWO_ROWS = { maxHeight: 88, overflow: "hidden" };

/**
 * The statuses that were on at the start come first, and keep their places through the visit. Any
 * that has been on is `kept` in sight, so that none moves or goes under the finger.
 */
function useSteadyOrder(statusIds) {
    const statuses = withoutHidden(useStatuses());
    const [leading] = useState(statusIds);
    const [kept, setKept] = useState(statusIds);
    if (statusIds.some((id) => !kept.includes(id))) setKept([...new Set([...kept, ...statusIds])]);
    const leads = ({ id }) => leading.includes(id);
    return { ordered: [...statuses.filter(leads), ...statuses.filter((s) => !leads(s))], kept };
}

/** The `widths` by key, once every view that was given `measure(key)` has been laid out. */
function useWidths(keys) {
    const known = useRef({});
    const [widths, setWidths] = useState({});
    const hasAll = (found) => keys.every((key) => found[key]);
    const measure =
        (key) =>
        ({ nativeEvent: { layout } }) => {
            // A covered page lays out at no width.
            if (layout.width === 0 || layout.width === known.current[key]) return;
            known.current[key] = layout.width;
            if (hasAll(known.current)) setWidths({ ...known.current });
        };
    return { widths: hasAll(widths) ? widths : null, measure };
}

/** The category, and then the statuses, which take two rows until they are opened. */
export function IdeaStatuses({ editor }) {
    const statusIds = useEditorValue(editor, "statusIds");
    const { ordered, kept } = useSteadyOrder(statusIds);
    const { fontScale } = useWindowDimensions();
    const [opened, setOpened] = useState(false);
    const { widths, measure } = useWidths(["row", "category", ...ordered.map(({ id }) => id)]);
    const toggle = (id, on) => editor.set({ statusIds: { [id]: on } });

    const fitting =
        widths && !opened
            ? countFitting({
                  rowWidth: widths.row,
                  leading: widths.category,
                  widths: ordered.map(({ id }) => widths[id]),
                  last: NEW_WIDTH * fontScale,
                  more: MORE_WIDTH * fontScale,
              })
            : ordered.length;
    const shown = ordered.filter(({ id }, index) => index < fitting || kept.includes(id));
    const folded = ordered.length - shown.length;

    return (
        <View
            role="group"
            aria-label="Statuses"
            className="flex-row flex-wrap items-center gap-x-2"
            style={widths || opened ? undefined : TWO_ROWS}
            onLayout={measure("row")}
        >
            <CategoryPicker editor={editor} onLayout={measure("category")} />
            {shown.map((status) => (
                <StatusSwitch
                    key={status.id}
                    status={status}
                    on={statusIds.includes(status.id)}
                    onToggle={toggle}
                    onLayout={measure(status.id)}
                />
            ))}
            {folded > 0 ? (
                <Chip
                    small
                    label={`${folded} more`}
                    aria-label={`${folded} more ${folded === 1 ? "status" : "statuses"}`}
                    onPress={() => setOpened(true)}
                />
            ) : (
                <NewStatusChip
                    onPress={() => setOpened(true)}
                    onCreated={(id) => toggle(id, true)}
                />
            )}
        </View>
    );
}
