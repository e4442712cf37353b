import { useEditorValue } from "../../hooks/useEditor.js";
import { useRecord } from "../../hooks/useLocalQuery.js";

/** The idea of the version in this editor: undefined while loading, null if it is not here. */
export const useVersionIdea = (editor) => useRecord("ideas", useEditorValue(editor, "ideaId"));
