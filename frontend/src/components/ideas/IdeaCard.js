import { memo } from "react";
import { View } from "react-native";
import { shownStatuses } from "../../../../domain/ideas.js";
import { STAGE_NAMES } from "../../../../domain/stages.js";
import { countOf } from "../../../../domain/text.js";
import { useToday } from "../../context/useToday.js";
import { useCategories, useStatuses } from "../../hooks/useLabels.js";
import { Card } from "../shared/Card.js";
import { ColorDot } from "../shared/ColorDot.js";
import { Excerpt } from "../shared/Excerpt.js";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { categoryName, describeNextDate } from "./describeIdea.js";
import { StageProgress } from "./StageProgress.js";
import { StatusStripes } from "./StatusStripes.js";

const CONFLICT = "Changed on two devices";

/**
 * An idea wherever it is listed; `idea` comes from listCards. `onPress` and `onLongPress` get the
 * idea. `compact` drops the stage and narrows the stripes. With `checked` it is a checkbox.
 */
export const IdeaCard = memo(function IdeaCard({
    idea,
    compact,
    checked,
    onPress,
    onLongPress,
    ...props
}) {
    const statuses = shownStatuses(idea, useStatuses());
    const category = useCategories().find(({ id }) => id === idea.categoryId);
    const date = describeNextDate(idea, useToday());
    const statusNames = statuses.map(({ name }) => name);
    const facts = [categoryName(category), countOf(idea.versionCount, "version")];
    const name = [
        idea.title,
        ...(statusNames.length > 0 ? statusNames : ["No status"]),
        STAGE_NAMES[idea.stage],
        ...facts,
        date?.text,
        idea.hasConflict && CONFLICT,
        idea.excerpt?.map(({ text }) => text).join(""),
    ];

    return (
        <Card
            selected={checked}
            className="min-h-20 flex-row"
            {...(onPress && {
                "aria-label": name.filter(Boolean).join(", "),
                onPress: () => onPress(idea),
                onLongPress: onLongPress && (() => onLongPress(idea)),
            })}
            {...(checked !== undefined && { role: "checkbox", "aria-checked": checked })}
            {...props}
        >
            <StatusStripes statuses={statuses} width={compact ? 44 : 64} />
            <View className="flex-1 justify-center gap-0.5 px-3.5 py-3">
                <Text variant="cardTitle" numberOfLines={3}>
                    {idea.title}
                </Text>
                <View className="flex-row items-center gap-1.5">
                    {category && <ColorDot color={category.color} />}
                    <Text variant="meta" className="shrink">
                        {facts.join(" · ")}
                    </Text>
                </View>
                {statusNames.length > 0 && <Text variant="meta">{statusNames.join(" · ")}</Text>}
                {!compact && <StageProgress stage={idea.stage} />}
                {date && (
                    <Text variant="meta" weight="medium" tone={date.tone}>
                        {date.text}
                    </Text>
                )}
                {Boolean(idea.hasConflict) && (
                    <Text variant="meta" weight="medium" tone="warning">
                        {CONFLICT}
                    </Text>
                )}
                {idea.excerpt && <Excerpt parts={idea.excerpt} />}
            </View>
            {checked !== undefined && (
                <View className="justify-center pr-3">
                    <Icon
                        name={checked ? "checkmark-circle" : "ellipse-outline"}
                        size={24}
                        tone={checked ? "accent" : "muted"}
                    />
                </View>
            )}
        </Card>
    );
});
