import { useMemo, useState } from "react";
import { Linking, View } from "react-native";
import { findLinks, linkLabel } from "../../../../domain/links.js";
import { attempt } from "../../context/attempt.js";
import { Chip } from "../shared/Chip.js";

const FIRST_SHOWN = 4;

/** A chip that opens each web address in the text. */
export function LinkChips({ text }) {
    const urls = useMemo(() => [...new Set(findLinks(text).map(({ url }) => url))], [text]);
    const [showsAll, setShowsAll] = useState(false);
    const folded = !showsAll && urls.length > FIRST_SHOWN;
    const shown = folded ? urls.slice(0, FIRST_SHOWN - 1) : urls;
    if (urls.length === 0) return null;

    return (
        <View className="flex-row flex-wrap items-center gap-x-2">
            {shown.map((url) => (
                <Chip
                    key={url}
                    small
                    role="link"
                    aria-checked={undefined}
                    icon="link"
                    label={linkLabel(url)}
                    onPress={() => attempt(() => Linking.openURL(url))}
                />
            ))}
            {folded && (
                <Chip
                    small
                    label={`${urls.length - shown.length} more links`}
                    onPress={() => setShowsAll(true)}
                />
            )}
        </View>
    );
}
