import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { isBlank } from "../../../../domain/text.js";
import { useStartsUnsaved } from "../../hooks/useEditor.js";
import { LinkChips } from "../capture/LinkChips.js";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";
import { ReadTimeMeter } from "./ReadTimeMeter.js";
import { ScriptingOffer } from "./ScriptingOffer.js";
import { useVersionIdea } from "./useVersionIdea.js";

// Leaves room to write above it when a small phone's keyboard is open.
const SHARE_OF_WINDOW = 0.22;

function Description({ idea }) {
    const { height } = useWindowDimensions();
    const empty = isBlank(idea.description);
    return (
        <View className="overflow-hidden rounded-xl border border-divider bg-raised">
            <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                style={{ maxHeight: height * SHARE_OF_WINDOW }}
            >
                <View className="gap-0.5 px-3 py-2">
                    <Text variant="supporting" tone="primary" weight="semibold">
                        {idea.title}
                    </Text>
                    <Text selectable variant="supporting" tone={empty ? "muted" : "secondary"}>
                        {empty ? "This idea has no description yet." : idea.description}
                    </Text>
                    <LinkChips text={idea.description} />
                </View>
            </ScrollView>
        </View>
    );
}

/** The read time, and the idea's description, which opens here so that it stays in view while typing. */
export function VersionFooter({ editor, read }) {
    const idea = useVersionIdea(editor);
    const startsUnsaved = useStartsUnsaved(editor);
    const [open, setOpen] = useState(false);
    const hasIdea = Boolean(idea) && !idea.purged;
    return (
        <View className="-my-1 gap-2">
            {startsUnsaved && idea?.stage === "idea" && (
                <ScriptingOffer editor={editor} idea={idea} />
            )}
            {open && hasIdea && <Description idea={idea} />}
            <View className="flex-row items-center gap-2">
                <ReadTimeMeter editor={editor} read={read} />
                <Touchable
                    aria-label="Idea description"
                    aria-expanded={open}
                    disabled={idea !== undefined && !hasIdea}
                    onPress={() => setOpen(!open)}
                    className="-mr-2 min-h-11 min-w-11 items-center justify-center"
                >
                    <Icon
                        name={open ? "bulb" : "bulb-outline"}
                        size={20}
                        tone={open ? "accent" : "secondary"}
                    />
                    <Text variant="meta">Idea</Text>
                </Touchable>
            </View>
        </View>
    );
}
