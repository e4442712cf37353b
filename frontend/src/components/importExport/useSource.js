import { useMemo, useState } from "react";
import { planBackup } from "../../services/importing/planBackup.js";
import { firstChoices, planSheet } from "../../services/importing/planSheet.js";
import { nameSome, tally } from "../../services/importing/sheet.js";

const showing = (sheet) => ({ sheet, choices: firstChoices(sheet) });

function plannerOf({ backup, sheets, unread, sheet, choices }) {
    if (backup) return (holdings) => planBackup(backup, holdings);
    if (!sheet) return undefined;
    const others = sheets.filter((other) => other !== sheet).map(({ name }) => name);
    return (holdings) => {
        const plan = planSheet(sheet, choices, holdings);
        const elsewhere = tally(
            others.length,
            "other sheet",
            `${nameSome(others)}. Import each in turn.`,
        );
        return { ...plan, leftOut: [...plan.leftOut, ...elsewhere, ...unread] };
    };
}

/** What has been read, and the user's choices about it. `makePlan` is undefined until `open`. */
export function useSource() {
    const [state, setState] = useState({});
    const change = (changes) => setState((current) => ({ ...current, ...changes }));
    return {
        ...state,
        makePlan: useMemo(() => plannerOf(state), [state]),
        open: (read) => setState({ ...read, ...(read.sheets && showing(read.sheets[0])) }),
        close: () => setState({}),
        pickSheet: (sheet) => change(showing(sheet)),
        choose: (choices) => change({ choices: { ...state.choices, ...choices } }),
        /** Reads the sheet again with, or without, a row of column names. */
        toggleHeader() {
            const sheet = state.sheet.reread();
            const sheets = state.sheets.map((other) => (other === state.sheet ? sheet : other));
            change({ sheets, ...showing(sheet) });
        },
    };
}
