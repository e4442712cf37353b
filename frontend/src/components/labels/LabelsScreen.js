import { useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { countsByLabel } from "../../../../domain/labels.js";
import { useIdeaCounts } from "../../hooks/useIdeaCounts.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { useCaughtUp } from "../../hooks/useSyncSummary.js";
import { reorderLabels } from "../../services/labels/labels.js";
import { Button } from "../shared/Button.js";
import { Card } from "../shared/Card.js";
import { EmptyState } from "../shared/EmptyState.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { ReorderList } from "../shared/ReorderList.js";
import { SegmentedControl } from "../shared/SegmentedControl.js";
import { CATEGORIES, STATUSES, useLabelsOf } from "./kinds.js";
import { LabelRow } from "./LabelRow.js";
import { NewLabelDialog } from "./NewLabelDialog.js";

const KINDS = { categories: CATEGORIES, statuses: STATUSES };
const SEGMENTS = Object.entries(KINDS).map(([value, { title }]) => ({ value, label: title }));

function NoLabels({ kind }) {
    const plural = kind.title.toLowerCase();
    const caughtUp = useCaughtUp();
    if (caughtUp === undefined) return null;
    const message = caughtUp
        ? `No ${plural} yet. Add one to sort your ideas.`
        : `Your ${plural} will arrive with the first sync. You can add one now.`;
    return <EmptyState icon="pricetags" message={message} />;
}

function LabelList({ kind, ...props }) {
    const workspace = useWorkspace();
    const labels = useLabelsOf(kind);
    const groups = useIdeaCounts(kind.column);
    const counts = useMemo(() => groups && countsByLabel(groups), [groups]);

    return (
        <ReorderList
            data={labels}
            // With every row drawn, the list knows where its end is.
            initialNumToRender={labels.length}
            onReorder={(ordered) => reorderLabels(workspace, kind.table, ordered)}
            renderItem={({ item, handle, dragging }) => (
                <Card selected={dragging} className="flex-row items-center px-1">
                    {handle}
                    <LabelRow kind={kind} label={item} count={counts && (counts[item.id] ?? 0)} />
                </Card>
            )}
            ListEmptyComponent={<NoLabels kind={kind} />}
            {...props}
        />
    );
}

/** The manager: both kinds of label, to add, open, hide and put in order. */
export function LabelsScreen() {
    const [kind, setKind] = useState(CATEGORIES);
    const [adding, setAdding] = useState(false);
    const list = useRef(null);
    const justAdded = useRef(false);

    function revealAdded(_, height) {
        if (justAdded.current) list.current.scrollToOffset({ offset: height });
        justAdded.current = false;
    }

    return (
        <InnerScreen
            title="Categories and Statuses"
            footer={
                <Button icon="add" label={`Add ${kind.noun}`} onPress={() => setAdding(true)} />
            }
        >
            <View className="px-4 pt-4">
                <SegmentedControl
                    label="Show"
                    options={SEGMENTS}
                    value={kind.table}
                    onChange={(table) => setKind(KINDS[table])}
                />
            </View>
            <LabelList key={kind.table} kind={kind} ref={list} onContentSizeChange={revealAdded} />
            {adding && (
                <NewLabelDialog
                    kind={kind}
                    onCreated={() => (justAdded.current = true)}
                    onClose={() => setAdding(false)}
                />
            )}
        </InnerScreen>
    );
}
