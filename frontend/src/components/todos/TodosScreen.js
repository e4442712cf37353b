import { useState } from "react";
import { formatCount } from "../../../../domain/text.js";
import { useLocalQuery } from "../../hooks/useLocalQuery.js";
import { usePagedQuery } from "../../hooks/usePagedQuery.js";
import {
    countCompletedTodos,
    listCompletedTodos,
    listOpenTodos,
} from "../../services/todos/todos.js";
import { DraftCards } from "../editing/DraftCards.js";
import { openNewRecord } from "../editing/RecordRoute.js";
import { EmptyState } from "../shared/EmptyState.js";
import { Fab } from "../shared/Fab.js";
import { Icon } from "../shared/Icon.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { PagedList } from "../shared/PagedList.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";
import { ReminderNotice } from "./ReminderNotice.js";
import { TodoCard } from "./TodoCard.js";

const TABLES = ["todos"];
const COMPLETED_HEADING = { id: "completed" };

function CompletedHeading({ count, expanded, onPress }) {
    return (
        <Touchable
            aria-expanded={expanded}
            className="min-h-11 flex-row items-center gap-2"
            onPress={onPress}
        >
            <Icon name={expanded ? "chevron-down" : "chevron-forward"} size={18} />
            <Text variant="supporting" weight="semibold">
                Completed ({formatCount(count)})
            </Text>
        </Touchable>
    );
}

export function TodosScreen() {
    const [expanded, setExpanded] = useState(false);
    const open = usePagedQuery(["todos", "open"], TABLES, listOpenTodos);
    const completed = usePagedQuery(["todos", "completed"], TABLES, listCompletedTodos);
    const count = useLocalQuery(["todos", "count"], TABLES, countCompletedTodos).data;

    // The two lists are read one after the other, so a to-do can be in both for a moment.
    const openIds = new Set(open.items?.map(({ id }) => id));
    const shown = expanded ? (completed.items ?? []).filter(({ id }) => !openIds.has(id)) : [];
    const section = count > 0 ? [COMPLETED_HEADING, ...shown] : [];
    const items = open.items && count !== undefined ? [...open.items, ...section] : undefined;

    return (
        <InnerScreen title="To-dos">
            <PagedList
                items={items}
                loadMore={() => {
                    open.loadMore();
                    if (expanded) completed.loadMore();
                }}
                getItemType={(item) => (item === COMPLETED_HEADING ? "heading" : "todo")}
                renderItem={(item) =>
                    item === COMPLETED_HEADING ? (
                        <CompletedHeading
                            count={count}
                            expanded={expanded}
                            onPress={() => setExpanded(!expanded)}
                        />
                    ) : (
                        <TodoCard todo={item} />
                    )
                }
                header={
                    <>
                        <ReminderNotice className="mb-3" />
                        <DraftCards tables={["todos"]} />
                        {open.items?.length === 0 && count > 0 && (
                            <EmptyState
                                icon="checkmark-done"
                                message="All done. Tap + to add more."
                            />
                        )}
                    </>
                }
                empty={<EmptyState icon="checkbox" message="No to-dos yet. Tap + to add one." />}
            />
            <Fab label="New to-do" onPress={() => openNewRecord("/todo")} />
        </InnerScreen>
    );
}
