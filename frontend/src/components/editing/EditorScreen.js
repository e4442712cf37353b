import { IconButton } from "../shared/IconButton.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { EditorNotices } from "./EditorNotices.js";
import { HistoryButton } from "./HistoryButton.js";
import { SaveStatus } from "./SaveStatus.js";

/** An editor's frame: its save status, `actions` and Delete and notices stay above its fields. */
export function EditorScreen({ editor, actions, onDelete, children, ...props }) {
    return (
        <InnerScreen
            scroll
            pinned={<EditorNotices editor={editor} />}
            headerRight={
                <>
                    <SaveStatus editor={editor} />
                    {editor.table !== "versions" && <HistoryButton editor={editor} />}
                    {actions}
                    {onDelete && (
                        <IconButton
                            icon="trash-outline"
                            label="Delete"
                            size={22}
                            onPress={onDelete}
                        />
                    )}
                </>
            }
            {...props}
        >
            {children}
        </InnerScreen>
    );
}
