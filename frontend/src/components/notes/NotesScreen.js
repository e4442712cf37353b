import { router, useRoute } from "expo-router";
import { useState } from "react";
import { titleFrom } from "../../../../domain/ideas.js";
import { cutText } from "../../../../domain/text.js";
import { usePagedQuery } from "../../hooks/usePagedQuery.js";
import { formatInstant } from "../../services/days.js";
import { findNotes } from "../../services/notes/notes.js";
import { DraftCards } from "../editing/DraftCards.js";
import { openNewRecord } from "../editing/RecordRoute.js";
import { Card } from "../shared/Card.js";
import { EmptyState } from "../shared/EmptyState.js";
import { Excerpt } from "../shared/Excerpt.js";
import { Fab } from "../shared/Fab.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { SearchableList } from "../shared/SearchableList.js";
import { Text } from "../shared/Text.js";

const OPENING_LENGTH = 300;

function NoteCard({ note: { id, text, excerpt, createdAt } }) {
    const opening = excerpt ? titleFrom(text) : cutText(text.trim(), OPENING_LENGTH);
    const excerptOpens = excerpt
        ?.map((part) => part.text)
        .join("")
        .startsWith(opening);
    return (
        <Card className="gap-1 px-4 py-3" onPress={() => router.navigate(`/note/${id}`)}>
            {!excerptOpens && <Text numberOfLines={excerpt ? 1 : 4}>{opening}</Text>}
            {excerpt && <Excerpt parts={excerpt} />}
            <Text variant="meta" tone="muted">
                {formatInstant(createdAt)}
            </Text>
        </Card>
    );
}

export function NotesScreen() {
    const [typed, setTyped] = useState(String(useRoute().params?.search ?? ""));
    const search = typed.trim();
    const results = usePagedQuery(
        ["notes", search],
        ["notes"],
        (workspace, limit) => findNotes(workspace, search, limit),
        { search },
    );

    return (
        <InnerScreen title="Notes">
            <SearchableList
                placeholder="Search notes"
                search={typed}
                onSearch={setTyped}
                results={results}
                renderItem={(note) => <NoteCard note={note} />}
                header={<DraftCards tables={["notes"]} search={search} />}
                empty={<EmptyState icon="reader" message="No notes yet. Tap + to jot one down." />}
                noMatch="No notes match."
            />
            <Fab label="New note" onPress={() => openNewRecord("/note")} />
        </InnerScreen>
    );
}
