import { IconButton } from "../shared/IconButton.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { EditorNotices } from "./EditorNotices.js";
import { SaveStatus } from "./SaveStatus.js";

/** An editor's frame: its save status, `actions` and Delete above, then its notices and fields. */
export function EditorScreen({ editor, actions, onDelete, children, ...props }) {
    return (
        <InnerScreen
            scroll
            headerRight={
                <>
                    <SaveStatus editor={editor} />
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
            <EditorNotices editor={editor} />
            {children}
        </InnerScreen>
    );
}
