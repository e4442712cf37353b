import { memo } from "react";
import { View } from "react-native";
import { shownStatuses, titleFrom } from "../../../../domain/ideas.js";
import { describeProgress } from "../../../../domain/posts.js";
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
import { StatusNames } from "./StatusNames.js";
import { StatusStripes } from "./StatusStripes.js";

const CONFLICT = "Changed on two devices";

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/**
 * An idea wherever it is listed; `idea` comes from listCards. `onPress` and `onLongPress` get the
 * idea. `hidesStage` is for the board, and `hasMenu` leaves room for a Draggable's button. With
 * `checked` it is a checkbox.
 */
export const IdeaCard = memo(function IdeaCard({
    idea,
    hidesStage,
    hasMenu,
    checked,
    onPress,
    onLongPress,
    ...props
}) {
    const statuses = shownStatuses(idea, useStatuses());
    const category = useCategories().find(({ id }) => id === idea.categoryId);
    const date = describeNextDate(idea, useToday());
    const posts =
        idea.postCount > 0 && describeProgress(idea.postedCount, idea.postCount, "posted");
    const corner = date ?? (posts && { text: posts });
    const hook = idea.hook && titleFrom(idea.hook);
    const stage = STAGE_NAMES[idea.stage];
    const contents = [categoryName(category), countOf(idea.versionCount, "version")];
    const assignee = idea.assigneeName && `Assigned to ${idea.assigneeName}`;
    const name = [
        idea.title,
        ...(statuses.length > 0 ? statuses.map((status) => status.name) : ["No status"]),
        stage,
        ...contents,
        date?.text,
        posts,
        assignee,
        idea.hasConflict && CONFLICT,
        idea.excerpt?.map(({ text }) => text).join("") ?? hook,
    ];
    const isCheckbox = checked !== undefined;

    return (
        <Card
            selected={checked}
            {...(onPress && {
                "aria-label": joined(name, ", "),
                onPress: () => onPress(idea),
                onLongPress: onLongPress && (() => onLongPress(idea)),
            })}
            {...(isCheckbox && { role: "checkbox", "aria-checked": checked })}
            {...props}
        >
            <StatusStripes statuses={statuses} />
            <View className={`gap-0.5 pb-3 pl-3.5 pt-2 ${isCheckbox ? "pr-11" : "pr-3.5"}`}>
                <View
                    className={`flex-row flex-wrap items-baseline justify-between gap-x-3 ${hasMenu ? "pr-5" : ""} ${isCheckbox ? "-mr-[30px]" : ""}`}
                >
                    <Text variant="cardTitle" numberOfLines={3} className="max-w-full">
                        {idea.title}
                    </Text>
                    {corner && (
                        <Text variant="meta" weight={corner.weight} tone={corner.tone}>
                            {corner.text}
                        </Text>
                    )}
                </View>
                {idea.excerpt ? (
                    <Excerpt parts={idea.excerpt} />
                ) : (
                    Boolean(hook) && (
                        <Text variant="supporting" numberOfLines={1}>
                            {hook}
                        </Text>
                    )
                )}
                <View className="flex-row items-baseline gap-1.5">
                    {category && <ColorDot color={category.color} />}
                    <Text variant="meta" className="shrink">
                        {joined(
                            [...contents, !hidesStage && stage, date && posts, assignee],
                            " · ",
                        )}
                    </Text>
                </View>
                {statuses.length > 0 && <StatusNames statuses={statuses} />}
                {Boolean(idea.hasConflict) && (
                    <Text variant="meta" weight="medium" tone="warning">
                        {CONFLICT}
                    </Text>
                )}
            </View>
            {isCheckbox && (
                <View className="absolute bottom-1.5 right-2.5">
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
