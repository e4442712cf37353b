import { useCallback, useState } from "react";

/**
 * Asks through a dialog of one's own, which is mounted only while it is open. Returns [ask, dialog]:
 * `ask(props)` resolves with whatever the dialog gives to its `onAnswer`.
 */
export function useQuestion(Dialog) {
    const [props, setProps] = useState(null);
    const ask = useCallback(
        (question) =>
            new Promise((resolve) => {
                const onAnswer = (answer) => {
                    setProps(null);
                    resolve(answer);
                };
                setProps({ ...question, onAnswer });
            }),
        [],
    );
    return [ask, props && <Dialog {...props} />];
}
