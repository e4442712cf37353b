import { useMemo, useState } from "react";
import { View } from "react-native";
import { cutText } from "../../../../domain/text.js";
import { versionName } from "../../../../domain/versions.js";
import {
    CategoriesContext,
    StatusesContext,
    useCategories,
    useStatuses,
} from "../../hooks/useLabels.js";
import { previewCards, recordOf } from "../../services/importing/preview.js";
import { IdeaCard } from "../ideas/IdeaCard.js";
import { Button } from "../shared/Button.js";
import { Dialog } from "../shared/Dialog.js";
import { Section } from "../shared/Section.js";
import { Text } from "../shared/Text.js";

const FIRST_CARDS = 3;
const MORE_CARDS = 10;
const LONGEST_SHOWN = 1500;

function Part({ label, text }) {
    if (!text) return null;
    const shown = cutText(text, LONGEST_SHOWN);
    return (
        <View className="gap-1">
            <Text variant="meta">{label}</Text>
            <Text>{shown === text ? text : `${shown}…`}</Text>
        </View>
    );
}

function Details({ card, onClose }) {
    const { title, description, versions, posts } = card;
    return (
        <Dialog
            visible
            title={title}
            onClose={onClose}
            actions={<Button variant="outlined" label="Close" onPress={onClose} />}
        >
            <Part label="Description" text={description || "None"} />
            <Part label="Recording date" text={card.recordDate} />
            <Part label="Publish date" text={card.publishDate} />
            <Part label="Link" text={card.publishUrl} />
            <Part label="Posts" text={posts.map(({ platform }) => platform).join(", ")} />
            {versions.map((version) => (
                <Part
                    key={version.id}
                    label={`Version: ${versionName(version)}`}
                    text={[version.hook, version.body].filter(Boolean).join("\n\n")}
                />
            ))}
        </Dialog>
    );
}

/** The first ideas as the cards that they will be, with the labels that are yet to be made. */
export function Preview({ plan }) {
    const [count, setCount] = useState(FIRST_CARDS);
    const [open, setOpen] = useState(null);
    const cards = useMemo(() => previewCards(plan, count), [plan, count]);
    const made = (name) => plan.labels.filter(({ table }) => table === name).map(recordOf);
    const statuses = [...useStatuses(), ...made("statuses")];
    const categories = [...useCategories(), ...made("categories")];
    if (cards.length === 0) return null;

    const more = plan.counts.ideas > count && (
        <Button
            variant="text"
            label="Show more cards"
            onPress={() => setCount(count + MORE_CARDS)}
        />
    );
    return (
        <Section title="Preview" actions={more}>
            <StatusesContext value={statuses}>
                <CategoriesContext value={categories}>
                    {cards.map((card) => (
                        <IdeaCard key={card.id} idea={card} onPress={setOpen} />
                    ))}
                </CategoriesContext>
            </StatusesContext>
            {open && <Details card={open} onClose={() => setOpen(null)} />}
        </Section>
    );
}
