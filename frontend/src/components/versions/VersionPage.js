import { useImperativeHandle, useRef, useState } from "react";
import { Text as NativeText, View } from "react-native";
import { useStartsUnsaved } from "../../hooks/useEditor.js";
import { useFirstFrameDone } from "../../hooks/useFirstFrameDone.js";
import { EditorField } from "../editing/EditorField.js";
import { Text } from "../shared/Text.js";
import { PLAIN_TEXT } from "../shared/TextField.js";
import { ScriptTools } from "./ScriptTools.js";

const SCRIPT_HINT = "What you say. [Cues] are not timed, and # starts a section.";
// The ruler ends beneath the heading. This keeps the heading and the line before it in view.
const ROOM_ABOVE = 80;
const SCREENFULS = 3000;

function Part({ label, divided, tools, children }) {
    return (
        <View className={divided ? "border-t border-divider" : ""}>
            <View className={`flex-row items-center justify-between ${divided ? "min-h-11" : ""}`}>
                <Text aria-hidden variant="meta" tone="muted">
                    {label}
                </Text>
                {tools}
            </View>
            {children}
        </View>
    );
}

/** A long script takes several frames to lay out, so the screen opens with only its start. */
function StartFirst({ text, children }) {
    if (useFirstFrameDone() || text.length <= SCREENFULS) return children;
    return <NativeText className={PLAIN_TEXT.page}>{text.slice(0, SCREENFULS)}</NativeText>;
}

/** An input cannot say where a line of its text lies, so the text before it is laid out unseen. */
function Ruler({ text, scrollRef, onDone }) {
    const ruler = useRef(null);
    function scroll() {
        const scroller = scrollRef.current;
        ruler.current.measureLayout(scroller.getInnerViewRef(), (_left, top, _width, height) => {
            scroller.scrollTo({ y: Math.max(0, top + height - ROOM_ABOVE), animated: false });
            onDone();
        });
    }
    return (
        <View aria-hidden pointerEvents="none" className="absolute inset-x-0 top-0 opacity-0">
            <NativeText ref={ruler} onLayout={scroll} className={PLAIN_TEXT.page}>
                {text}#
            </NativeText>
        </View>
    );
}

/** The version's texts as one page, beneath any children. Its ref has `jumpTo(offset)`. */
export function VersionPage({ ref, editor, form, scrollRef, children }) {
    const startsUnsaved = useStartsUnsaved(editor);
    const script = useRef(null);
    const [skipped, setSkipped] = useState(null);
    const field = { editor, form };

    useImperativeHandle(ref, () => ({
        jumpTo(offset) {
            const input = script.current;
            (input.setSelection ?? input.setSelectionRange).call(input, offset, offset);
            setSkipped(editor.getState().values.body.slice(0, offset));
        },
    }));

    return (
        <View className="-mt-2">
            <View className="mb-2">{children}</View>
            <Part label="Hook">
                <EditorField
                    {...field}
                    name="hook"
                    label="Hook"
                    plain="lead"
                    placeholder="The first line they hear"
                    autoFocus={startsUnsaved}
                />
            </Part>
            <Part divided label="Script" tools={<ScriptTools editor={editor} />}>
                <View className="-mt-1">
                    <StartFirst text={editor.getState().values.body}>
                        <EditorField
                            {...field}
                            ref={script}
                            name="body"
                            label="Script"
                            plain="page"
                            placeholder={SCRIPT_HINT}
                            minHeight={220}
                        />
                    </StartFirst>
                    {skipped !== null && (
                        <Ruler
                            text={skipped}
                            scrollRef={scrollRef}
                            onDone={() => setSkipped(null)}
                        />
                    )}
                </View>
            </Part>
            <Part divided label="Why it works">
                <View className="-mt-2.5">
                    <EditorField
                        {...field}
                        name="whyItWorks"
                        label="Why it works"
                        plain="body"
                        placeholder="What makes people stay"
                        minHeight={72}
                    />
                </View>
            </Part>
        </View>
    );
}
