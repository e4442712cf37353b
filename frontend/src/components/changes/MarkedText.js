import { memo, useMemo, useState } from "react";
import { Platform, View } from "react-native";
import { rowsOf } from "../../../../domain/diff/rows.js";
import { useGradualCount } from "../../hooks/useGradualCount.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";
import { Mark } from "./Mark.js";
import { PlainRows } from "./PlainRows.js";

const spoken = (spans) =>
    spans.map(({ text, mark }) => (mark ? `, ${mark}: ${text}, ` : text)).join("");

function Fold({ folded, label }) {
    const [open, setOpen] = useState(false);
    if (open) return <PlainRows text={folded} tone="secondary" />;
    return (
        <Touchable className="min-h-11 justify-center" onPress={() => setOpen(true)}>
            <View className="rounded-lg border border-dashed border-divider py-1.5">
                <Text variant="meta" tone="muted" className="text-center">
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

const Row = memo(function Row({ row: { spans, ...fold } }) {
    if (!spans) return <Fold {...fold} />;
    return (
        <Text selectable aria-label={Platform.OS === "web" ? undefined : spoken(spans)}>
            {spans.map(({ text, mark }, index) =>
                mark ? (
                    <Mark key={index} mark={mark}>
                        {text}
                    </Mark>
                ) : (
                    text
                ),
            )}
        </Text>
    );
});

/** One text's pieces from `compareTexts`: changes marked, and long unchanged stretches folded. */
export function MarkedText({ pieces }) {
    const rows = useMemo(() => rowsOf(pieces), [pieces]);
    const count = useGradualCount(rows.length);
    return (
        <View>
            {rows.slice(0, count).map((row, index) => (
                <Row key={index} row={row} />
            ))}
        </View>
    );
}
