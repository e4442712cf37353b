import { View } from "react-native";
import { blankRecord } from "../../../../domain/records.js";
import { isBlank } from "../../../../domain/text.js";
import { useLocalQuery } from "../../hooks/useLocalQuery.js";
import { CARD_TABLES, findCards } from "../../services/ideas/cards.js";
import { IdeaCard } from "../ideas/IdeaCard.js";
import { useLabelsOf } from "./kinds.js";

const SAMPLE = { ...blankRecord("ideas"), title: "Your next idea", versionCount: 0 };

/** The newest idea that has the label, or else a sample, with the label as it is being edited. */
export function LabelPreview({ kind, label }) {
    const labels = useLabelsOf(kind);
    const carrying = kind.carrying(label.id);
    const { data: cards } = useLocalQuery(["labelPreview", label.id], CARD_TABLES, (workspace) =>
        findCards(workspace, carrying, 1),
    );
    const name = isBlank(label.name) ? `New ${kind.noun}` : label.name.trim();
    const edited = { ...label, name, hidden: false };
    const shown = labels.some(({ id }) => id === label.id)
        ? labels.map((other) => (other.id === label.id ? edited : other))
        : [edited];

    return (
        <View role="group" aria-label="Preview">
            <kind.Context value={shown}>
                <IdeaCard idea={cards?.[0] ?? { ...SAMPLE, ...carrying }} />
            </kind.Context>
        </View>
    );
}
