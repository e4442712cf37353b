import { router } from "expo-router";
import { countOf } from "../../../../domain/text.js";
import { useSearchQuery } from "../../hooks/useSearchQuery.js";
import { countNotes } from "../../services/notes/notes.js";
import { Card } from "../shared/Card.js";
import { Icon } from "../shared/Icon.js";
import { Row } from "../shared/Row.js";

/** Leads from a search of ideas to the notes that it finds too. */
export function MatchingNotes({ search }) {
    const count = useSearchQuery(["noteCount", search], ["notes"], search, (workspace) =>
        countNotes(workspace, search),
    ).result;
    if (!count) return null;
    return (
        <Card className="mb-3">
            <Row
                icon="reader-outline"
                label={`${countOf(count, "note")} ${count === 1 ? "matches" : "match"}`}
                onPress={() => router.push({ pathname: "/notes", params: { search } })}
            >
                <Icon name="chevron-forward" size={18} tone="muted" />
            </Row>
        </Card>
    );
}
