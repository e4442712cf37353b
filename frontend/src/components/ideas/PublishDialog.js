import { useState } from "react";
import { tidyLink } from "../../../../domain/ideas.js";
import { fieldError } from "../../../../domain/records.js";
import { today } from "../../services/days.js";
import { Button } from "../shared/Button.js";
import { DayRow } from "../shared/DayRow.js";
import { Dialog } from "../shared/Dialog.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Text } from "../shared/Text.js";
import { TextField } from "../shared/TextField.js";

/** Edits an idea's link. As the `offer` after a move to Published it asks for the date too. */
export function PublishDialog({ idea, offer, onSave, onClose }) {
    const [publishDate, setPublishDate] = useState(idea.publishDate ?? (offer ? today() : null));
    const [link, setLink] = useState(idea.publishUrl ?? "");
    const [error, setError] = useState();

    function save() {
        const publishUrl = tidyLink(link);
        const problem = fieldError("ideas", "publishUrl", publishUrl);
        if (problem) return setError(problem);
        const changed = Object.entries({ publishDate, publishUrl }).filter(
            ([field, value]) => value !== idea[field],
        );
        if (changed.length > 0) onSave(Object.fromEntries(changed));
        onClose();
    }

    return (
        <Dialog
            visible
            title={offer ? "Published" : "Published link"}
            icon={offer ? "rocket" : undefined}
            tone="success"
            // A tap outside keeps a link that was typed; only the button drops it.
            onClose={link === (idea.publishUrl ?? "") ? onClose : save}
            actions={
                <>
                    <Button
                        variant="outlined"
                        label={offer ? "Not now" : "Cancel"}
                        onPress={onClose}
                    />
                    <Button label="Save" onPress={save} />
                </>
            }
        >
            {offer && (
                <>
                    <Text tone="secondary" className="text-center">
                        Add when and where “{idea.title}” went out?
                    </Text>
                    <RowGroup>
                        <DayRow
                            label="Publish date"
                            icon="send-outline"
                            value={publishDate}
                            onChange={setPublishDate}
                        />
                    </RowGroup>
                </>
            )}
            <TextField
                label="Link"
                placeholder="https://"
                value={link}
                error={error}
                onChangeText={(text) => {
                    setLink(text);
                    setError(undefined);
                }}
                onSubmitEditing={save}
                autoFocus={!offer}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
            />
        </Dialog>
    );
}
