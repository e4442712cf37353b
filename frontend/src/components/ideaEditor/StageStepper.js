import { View } from "react-native";
import { hasReached, STAGE_NAMES, STAGES } from "../../../../domain/stages.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { useStageOffers } from "../ideas/useStageOffers.js";
import { Section } from "../shared/Section.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";

export function StageStepper({ editor }) {
    const current = useEditorValue(editor, "stage");
    const { offerAfterMove, offerDialog } = useStageOffers();

    function move(stage) {
        if (stage === current) return;
        editor.set({ stage });
        offerAfterMove(editor.getState().values, stage, editor.set);
    }

    return (
        <Section small title="Stage">
            <View role="radiogroup" aria-label="Stage" className="-mt-2 flex-row gap-1">
                {STAGES.map((stage) => (
                    <Touchable
                        key={stage}
                        role="radio"
                        aria-label={STAGE_NAMES[stage]}
                        aria-checked={stage === current}
                        onPress={() => move(stage)}
                        className="min-h-11 flex-1 gap-1 pt-2"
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
                            {STAGE_NAMES[stage]}
                        </Text>
                    </Touchable>
                ))}
            </View>
            {offerDialog}
        </Section>
    );
}
