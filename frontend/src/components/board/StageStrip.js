import { View } from "react-native";
import { SHORT_STAGE_NAMES, STAGE_NAMES, STAGES } from "../../../../domain/stages.js";
import { countOf, formatCount } from "../../../../domain/text.js";
import { DropTarget } from "../drag/DropTarget.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";

/** The stage that each of the strip's drop targets stands for. */
export const STRIP_TARGETS = new Map(STAGES.map((stage) => [`strip ${stage}`, stage]));

/** The six stages with their counts. Each jumps to its column, and takes a dropped card. */
export function StageStrip({ columns, current, onJump }) {
    return (
        <View role="group" aria-label="Stages" className="mx-3 mb-2 flex-row">
            {[...STRIP_TARGETS].map(([target, stage]) => {
                const { count } = columns[stage];
                const isCurrent = stage === current;
                const resting = isCurrent ? "border-brand bg-brand" : "border-canvas bg-canvas";
                return (
                    <DropTarget key={stage} id={target} className="grow">
                        {(over) => (
                            <Touchable
                                aria-label={`Go to ${STAGE_NAMES[stage]}, ${countOf(count, "idea")}`}
                                aria-current={isCurrent}
                                onPress={() => onJump(stage)}
                                className={`min-h-12 min-w-11 items-center justify-center rounded-xl border-2 ${over ? "border-accent bg-brand" : resting}`}
                            >
                                <Text
                                    variant="cardTitle"
                                    tone={isCurrent || over ? "onBrand" : "primary"}
                                    maxFontSizeMultiplier={1.3}
                                >
                                    {formatCount(count)}
                                </Text>
                                <Text
                                    variant="meta"
                                    tone={isCurrent || over ? "onBrand" : "secondary"}
                                    maxFontSizeMultiplier={1.1}
                                    className="text-[11px]"
                                >
                                    {SHORT_STAGE_NAMES[stage]}
                                </Text>
                            </Touchable>
                        )}
                    </DropTarget>
                );
            })}
        </View>
    );
}
