import { IconButton } from "../shared/IconButton.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { EditorNotices } from "./EditorNotices.js";
import { SaveStatus } from "./SaveStatus.js";

/** A plain editor's frame: its save status and Delete above, then its notices and its fields. */
export function EditorScreen({ editor, onDelete, children, ...props }) {
    return (
        <InnerScreen
            scroll
            headerRight={
                <>
                    <SaveStatus editor={editor} />
                    <IconButton icon="trash-outline" label="Delete" size={22} onPress={onDelete} />
                </>
            }
            {...props}
        >
            <EditorNotices editor={editor} />
            {children}
        </InnerScreen>
    );
}
