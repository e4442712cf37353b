import { Linking } from "react-native";
import { attempt } from "../../context/attempt.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { useQuestion } from "../../hooks/useQuestion.js";
import { Row } from "../shared/Row.js";
import { LinkDialog } from "./LinkDialog.js";

export const openLink = (link) => attempt(() => Linking.openURL(link));

/** An editor's rows that change a published link, and open it. */
export function LinkRows({ editor, field }) {
    const link = useEditorValue(editor, field);
    const [ask, dialog] = useQuestion(LinkDialog);

    async function edit() {
        const typed = await ask({ title: "Published link", link });
        if (typed !== undefined && typed !== link) editor.set({ [field]: typed });
    }

    return (
        <>
            <Row
                icon="link-outline"
                label="Published link"
                value={link ?? "Not set"}
                onPress={edit}
            />
            {link && (
                <Row icon="open-outline" label="Open the video" onPress={() => openLink(link)} />
            )}
            {dialog}
        </>
    );
}
