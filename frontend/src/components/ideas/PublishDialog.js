import { useState } from "react";
import { useToday } from "../../context/useToday.js";
import { formatDay } from "../../services/days.js";
import { Button } from "../shared/Button.js";
import { CheckRow } from "../shared/CheckRow.js";
import { DayRow } from "../shared/DayRow.js";
import { Dialog } from "../shared/Dialog.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Text } from "../shared/Text.js";
import { TextField } from "../shared/TextField.js";
import { useLinkField } from "./useLinkField.js";

/** The offer after a move to Published. It answers with what moveIdeas should bring, if anything. */
export function PublishDialog({ idea, duePosts, onAnswer }) {
    const today = useToday();
    const [publishDate, setPublishDate] = useState(today);
    const [wentOut, setWentOut] = useState([]);
    const link = useLinkField(idea.publishUrl);
    const planned = idea.publishDate;

    const save = () => link.submit((publishUrl) => onAnswer({ publishDate, publishUrl, wentOut }));
    const decline = () => onAnswer();
    const toggle = (id) =>
        setWentOut((ids) =>
            ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
        );
    const hasPosts = duePosts.length > 0;

    return (
        <Dialog
            visible
            title="Published"
            icon={hasPosts ? undefined : "rocket"}
            tone="success"
            // A tap outside keeps whatever was chosen; only the button drops it.
            onClose={link.changed || publishDate !== today || wentOut.length > 0 ? save : decline}
            actions={
                <>
                    <Button variant="outlined" label="Not now" onPress={decline} />
                    <Button label="Save" onPress={save} />
                </>
            }
        >
            <Text tone="secondary" className="text-center">
                {hasPosts
                    ? `Which posts of “${idea.title}” went out? The rest stay due.`
                    : `Add when and where “${idea.title}” went out?`}
            </Text>
            {hasPosts && (
                <RowGroup>
                    {duePosts.map(({ id, platform }) => (
                        <CheckRow
                            key={id}
                            label={platform}
                            checked={wentOut.includes(id)}
                            onPress={() => toggle(id)}
                        />
                    ))}
                </RowGroup>
            )}
            <RowGroup>
                <DayRow
                    label="Publish date"
                    icon="send-outline"
                    value={publishDate}
                    onChange={setPublishDate}
                />
                {planned && planned < today && planned !== publishDate && (
                    <Row
                        icon="arrow-undo-outline"
                        label="Use the planned day"
                        value={formatDay(planned)}
                        onPress={() => setPublishDate(planned)}
                    />
                )}
            </RowGroup>
            <TextField {...link.props} onSubmitEditing={save} />
        </Dialog>
    );
}
