import { memo, useMemo } from "react";
import { View } from "react-native";
import { splitIntoRows } from "../../../../domain/diff/rows.js";
import { useGradualCount } from "../../hooks/useGradualCount.js";
import { Text } from "../shared/Text.js";

const Row = memo(function Row({ text, tone }) {
    return (
        <Text selectable tone={tone}>
            {text}
        </Text>
    );
});

/** A text of any length, drawn a few screens at a time. */
export function PlainRows({ text, tone }) {
    const rows = useMemo(() => splitIntoRows(text), [text]);
    const count = useGradualCount(rows.length);
    return (
        <View>
            {rows.slice(0, count).map((row, index) => (
                <Row key={index} text={row} tone={tone} />
            ))}
        </View>
    );
}
