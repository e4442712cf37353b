import { Text as Span } from "react-native";
import { Text } from "./Text.js";

/** A passage from findExcerpt, with the words that were searched for marked. */
export function Excerpt({ parts }) {
    return (
        <Text variant="supporting" numberOfLines={2}>
            {parts.map(({ text, hit }, index) =>
                hit ? (
                    <Span key={index} testID="hit" className="bg-brand/30 font-bold text-primary">
                        {text}
                    </Span>
                ) : (
                    text
                ),
            )}
        </Text>
    );
}
