import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { confirm } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { nameError } from "../../services/labels/labels.js";
import { useLabelsOf } from "./kinds.js";

/**
 * The name field of a stored label. A good name is saved as it is typed. While it is not good, the
 * label has the name from before the typing, not the last fragment that happened to pass, and
 * leaving the screen asks first, unless `abandon` was called.
 */
export function useRenaming(kind, editor) {
    const navigation = useNavigation();
    const labels = useLabelsOf(kind);
    const stored = useEditorValue(editor, "name");
    const [typing, setTyping] = useState(null);
    const abandoned = useRef(false);
    const errorFor = (name) => nameError(kind.table, labels, { id: editor.id, name });
    const error = typing ? errorFor(typing.text) : undefined;
    const keptName = () => (errorFor(typing.before) ? stored : typing.before);

    // A sync can take a name just before its write, which would then hold up every later one.
    const dropRefusedName = () => editor.getState().error?.field === "name" && editor.discard();

    function type(text) {
        const before = typing?.before ?? stored;
        const name = errorFor(text) ? before : text.trim();
        setTyping({ text, before });
        dropRefusedName();
        if (name !== editor.getState().values.name && !errorFor(name)) editor.set({ name });
    }

    usePreventRemove(Boolean(error), async ({ data }) => {
        const leaves =
            abandoned.current ||
            (await confirm({
                title: "Keep the old name?",
                message: `${error} If you leave now, it stays “${keptName()}”.`,
                cancelLabel: "Keep editing",
                confirmLabel: "Leave",
            }));
        if (!leaves) return;
        abandoned.current = true;
        navigation.dispatch(data.action);
    });

    // A browser's own Back button cannot be held up, so then the message comes afterwards.
    const onLeft = useEffectEvent(() => {
        dropRefusedName();
        if (!error || abandoned.current) return;
        showToast({ tone: "error", message: `${error} It stays “${keptName()}”.` });
    });
    useEffect(() => () => onLeft(), []);

    return {
        field: {
            value: typing?.text ?? stored,
            error,
            onChangeText: type,
            onBlur: () => !error && setTyping(null),
        },
        abandon: () => (abandoned.current = true),
    };
}
