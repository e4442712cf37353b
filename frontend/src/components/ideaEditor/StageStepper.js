import { View } from "react-native";
import { hasReached, SHORT_STAGE_NAMES, STAGE_NAMES, STAGES } from "../../../../domain/stages.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { useStageMove } from "../ideas/useStageMove.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";

export function StageStepper({ editor }) {
    const current = useEditorValue(editor, "stage");
    const { move, dialog } = useStageMove();

    async function pick(stage) {
        if (stage === current) return;
        const { record, values } = await editor.flush();
        // Until the idea is stored, and while it is deleted, its editor holds the stage.
        if (record && !record.deletedAt) move(values, stage);
        else editor.set({ stage });
    }

    return (
        <>
            <View role="radiogroup" aria-label="Stage" className="flex-row gap-1">
                {STAGES.map((stage) => (
                    <Touchable
                        key={stage}
                        role="radio"
                        aria-label={STAGE_NAMES[stage]}
                        aria-checked={stage === current}
                        onPress={() => pick(stage)}
                        className="min-h-11 flex-1 justify-center gap-1"
                    >
                        <View
                            className={`h-1.5 rounded-full ${hasReached(current, stage) ? "bg-brand" : "bg-divider"}`}
                        />
                        <Text
                            variant="meta"
                            tone={stage === current ? "primary" : "muted"}
                            weight={stage === current ? "bold" : "normal"}
                            maxFontSizeMultiplier={1.1}
                            className="-mx-1 text-center text-[11px]"
                        >
                            {SHORT_STAGE_NAMES[stage]}
                        </Text>
                    </Touchable>
                ))}
            </View>
            {dialog}
        </>
    );
}
