import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { countOf } from "../../../../domain/text.js";
import { attempt } from "../../context/attempt.js";
import { showToast } from "../../context/useToast.js";
import { useImportJob } from "../../hooks/useImport.js";
import { useLatest } from "../../hooks/useLatest.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { CheckStep } from "./CheckStep.js";
import { ChooseStep } from "./ChooseStep.js";
import { DoneStep, headline } from "./DoneStep.js";
import { Progress } from "./Progress.js";
import { useSource } from "./useSource.js";

const describeUndone = ({ binned, kept }) =>
    [
        "Import undone.",
        binned > 0 && `${countOf(binned, "idea")} that you edited went to Recently deleted.`,
        kept > 0 && `${countOf(kept, "item")} that you have used stayed.`,
    ]
        .filter(Boolean)
        .join(" ");

/** Choose, check, import. */
export function ImportScreen() {
    const { job, start, undo } = useImportJob();
    const source = useSource();
    const [result, setResult] = useState(null);
    // Kept here, so that going back from the check finds the rows still there to correct.
    const [pasted, setPasted] = useState("");
    const inView = useLatest(useIsFocused());
    useEffect(() => () => void (inView.current = false), [inView]);

    const importNow = () =>
        attempt(async () => {
            const finished = await start(source.makePlan);
            setResult(finished);
            if (!inView.current) showToast({ message: headline(finished) });
        });
    const undoNow = () =>
        attempt(async () => {
            showToast({ message: describeUndone(await undo()) });
            setResult(null);
        });

    if (job) {
        return (
            <InnerScreen title="Import" scroll>
                <Progress {...job} detail="You can go on using the app" />
            </InnerScreen>
        );
    }
    if (result) {
        return (
            <DoneStep
                result={result}
                onUndo={undoNow}
                onResume={importNow}
                otherSheets={source.sheets?.filter((sheet) => sheet !== source.sheet)}
                onSheet={(sheet) => {
                    source.pickSheet(sheet);
                    setResult(null);
                }}
                onMore={() => {
                    source.close();
                    setPasted("");
                    setResult(null);
                }}
            />
        );
    }
    if (source.makePlan) return <CheckStep source={source} onImport={importNow} />;
    return <ChooseStep pasted={pasted} onPaste={setPasted} onRead={source.open} onUndo={undoNow} />;
}
