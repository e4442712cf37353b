import { useState } from "react";
import { View } from "react-native";
import { formatDuration } from "../../../../domain/readTime.js";
import { Button } from "../shared/Button.js";
import { Dialog } from "../shared/Dialog.js";
import { IconButton } from "../shared/IconButton.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";

const PAGE = 100;

function SectionRow({ section: { title, start, seconds }, divided, onPress }) {
    const [from, length] = [start, seconds].map(formatDuration);
    return (
        <Touchable
            aria-label={`${title}, starts at ${from}, lasts ${length}`}
            onPress={onPress}
            className={`min-h-12 flex-row items-center gap-3 py-2 ${divided ? "border-t border-divider" : ""}`}
        >
            <Text variant="supporting" className="min-w-10 tabular-nums">
                {from}
            </Text>
            <Text numberOfLines={2} className="flex-1">
                {title}
            </Text>
            <Text variant="meta" tone="muted" className="tabular-nums">
                {length}
            </Text>
        </Touchable>
    );
}

function SectionsDialog({ sections, onPick, onClose }) {
    const [limit, setLimit] = useState(PAGE);
    return (
        <Dialog
            visible
            title="Sections"
            onClose={onClose}
            actions={<Button variant="outlined" label="Close" onPress={onClose} />}
        >
            {sections.length === 0 && (
                <Text tone="secondary" className="text-center">
                    Start a line with # and a space, as in “# Intro”, to make it a section.
                </Text>
            )}
            <View className="-mb-4">
                {sections.slice(0, limit).map((section, number) => (
                    <SectionRow
                        key={section.offset}
                        section={section}
                        divided={number > 0}
                        onPress={() => onPick(section, number)}
                    />
                ))}
                {sections.length > limit && (
                    <Button
                        variant="text"
                        label="Show more"
                        onPress={() => setLimit(limit + PAGE)}
                    />
                )}
            </View>
        </Dialog>
    );
}

/** Shows the sections that `list` returns when it is pressed; `onJump` gets one and its number. */
export function SectionsButton({ list, onJump }) {
    const [sections, setSections] = useState(null);
    const close = () => setSections(null);
    function pick(section, number) {
        close();
        onJump(section, number);
    }
    return (
        <>
            <IconButton icon="list" label="Sections" onPress={() => setSections(list())} />
            {sections && <SectionsDialog sections={sections} onPick={pick} onClose={close} />}
        </>
    );
}
