import { router } from "expo-router";
import { View } from "react-native";
import { FORMATS } from "../../../../domain/formats.js";
import { titleFrom } from "../../../../domain/ideas.js";
import { versionName, versionNames } from "../../../../domain/versions.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { useVersions } from "../../hooks/useVersions.js";
import { Button } from "../shared/Button.js";
import { Icon } from "../shared/Icon.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Section } from "../shared/Section.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";
import { addVersion } from "./addVersion.js";
import { VersionTime } from "./VersionTime.js";

function VersionRow({ version, name, chosen, onChoose }) {
    const opening = titleFrom(version.hook) || titleFrom(version.body) || "No text yet";
    const format = FORMATS[version.format].name;
    return (
        <View className="flex-row">
            <Touchable
                role="radio"
                aria-label={`Chosen: ${name}`}
                aria-checked={chosen}
                onPress={onChoose}
                className="w-12 items-center justify-center"
            >
                <Icon
                    name={chosen ? "radio-button-on" : "radio-button-off"}
                    size={24}
                    tone={chosen ? "accent" : "muted"}
                />
            </Touchable>
            <Touchable
                className="min-h-14 flex-1 justify-center py-2.5 pr-4"
                onPress={() => router.navigate(`/version/${version.id}`)}
            >
                <View className="flex-row flex-wrap items-baseline gap-x-2">
                    <Text weight="medium" className="shrink">
                        {name}
                    </Text>
                    <Text variant="meta" tone="accent" weight="semibold" className="grow">
                        {chosen ? "Chosen" : ""}
                    </Text>
                    <VersionTime version={version} />
                </View>
                <Text variant="meta" numberOfLines={1}>
                    {versionName(version) === format ? opening : `${format} · ${opening}`}
                </Text>
            </Touchable>
        </View>
    );
}

/** An idea's versions, each with the radio that chooses it. `editor` is the idea's. */
export function VersionList({ editor, ensureStored }) {
    const versions = useVersions(editor.id);
    const chosenId = useEditorValue(editor, "chosenVersionId");
    const names = versionNames(versions ?? []);

    return (
        <Section
            title="Versions"
            actions={
                <>
                    {versions?.length > 1 && (
                        <Button
                            variant="text"
                            label="Compare"
                            onPress={() => router.push(`/compare/${editor.id}`)}
                        />
                    )}
                    <Button
                        variant="text"
                        icon="add"
                        label="Add version"
                        className="-mr-2"
                        onPress={() => addVersion(editor, ensureStored)}
                    />
                </>
            }
        >
            {versions?.length === 0 && (
                <Text variant="supporting" tone="muted">
                    No script yet. Write one for each format you want to try.
                </Text>
            )}
            {versions?.length > 0 && (
                <RowGroup>
                    {versions.map((version) => (
                        <VersionRow
                            key={version.id}
                            version={version}
                            name={names[version.id]}
                            chosen={version.id === chosenId}
                            onChoose={() =>
                                version.id !== chosenId &&
                                editor.set({ chosenVersionId: version.id })
                            }
                        />
                    ))}
                </RowGroup>
            )}
        </Section>
    );
}
