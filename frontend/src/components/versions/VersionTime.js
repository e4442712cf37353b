import { useMemo } from "react";
import { FORMATS } from "../../../../domain/formats.js";
import { formatDuration, judgeLength, measureScript } from "../../../../domain/readTime.js";
import { useFirstFrameDone } from "../../hooks/useFirstFrameDone.js";
import { Text } from "../shared/Text.js";

export const FIT_TONES = { short: "secondary", right: "success", long: "warning" };

/** A version's read time against the longest that its format allows: "0:54 / 1:00". */
export function VersionTime({ version }) {
    // Counting a long script would hold up the screen that lists it.
    const script = useFirstFrameDone() && version;
    const measured = useMemo(() => script && measureScript(script), [script]);
    if (!measured) return null;
    return (
        <Text variant="meta" tone={FIT_TONES[judgeLength(measured, version.format).fit]}>
            {formatDuration(measured.seconds)} / {formatDuration(FORMATS[version.format].max)}
        </Text>
    );
}
