import { useMemo } from "react";
import { countOf } from "../../../../domain/text.js";
import { choose } from "../../context/usePrompts.js";
import { useHoldings } from "../../hooks/useImport.js";
import { Button } from "../shared/Button.js";
import { CheckRow } from "../shared/CheckRow.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Notice } from "../shared/Notice.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { ColumnRoles } from "./ColumnRoles.js";
import { DateQuestions } from "./DateQuestions.js";
import { PickRow } from "./PickRow.js";
import { Caveats, Creations } from "./PlanSummary.js";
import { Preview } from "./Preview.js";
import { StageValues, UnmatchedStages } from "./StageValues.js";

function importLabel({ counts, units, labels }) {
    if (counts.ideas > 0) return `Import ${countOf(counts.ideas, "idea")}`;
    return `Import ${countOf(units.length + labels.length, "item")}`;
}

function SourceRows({ source, plan }) {
    const { sheets, sheet, choices } = source;
    const rowsOf = ({ rows }) => countOf(rows.length, "row");
    async function pickSheet() {
        const index = await choose({
            title: "Which one?",
            options: sheets.map((other, value) => ({
                value,
                label: other.name,
                detail: rowsOf(other),
                selected: other === sheet,
            })),
        });
        if (index !== undefined && sheets[index] !== sheet) source.pickSheet(sheets[index]);
    }
    const about = { icon: "document-outline", label: plan.name, detail: sheet && rowsOf(sheet) };
    return (
        <RowGroup>
            {sheets?.length > 1 ? (
                <PickRow
                    {...about}
                    value={`${sheets.indexOf(sheet) + 1} of ${countOf(sheets.length, "sheet")}`}
                    onPress={pickSheet}
                />
            ) : (
                <Row {...about} />
            )}
            {sheet?.reread && (
                <CheckRow
                    label="The first row names the columns"
                    checked={sheet.hasHeader}
                    onPress={source.toggleHeader}
                />
            )}
            {plan.archivedCount > 0 && (
                <CheckRow
                    label={`Include ${countOf(plan.archivedCount, "archived card")}`}
                    checked={choices.archived}
                    onPress={() => source.choose({ archived: !choices.archived })}
                />
            )}
        </RowGroup>
    );
}

/** The second step: what would be created, and the choices that decide it. */
export function CheckStep({ source, onImport }) {
    const holdings = useHoldings();
    const { makePlan, sheet } = source;
    const plan = useMemo(() => holdings && makePlan(holdings), [holdings, makePlan]);
    if (!plan) return <InnerScreen title="Check the import" onBack={source.close} />;

    const nothingNew = plan.units.length === 0 && plan.preparations.flat().length === 0;
    const correctable = Boolean(sheet) && !nothingNew;
    const unanswered = plan.dateQuestions?.some(({ answer }) => !answer);
    const action = nothingNew
        ? { variant: "outlined", label: "Choose other files", onPress: source.close }
        : { label: importLabel(plan), disabled: unanswered, onPress: onImport };
    const already = `${countOf(plan.already, "idea")} from it ${plan.already === 1 ? "is" : "are"} here already`;
    return (
        <InnerScreen
            title="Check the import"
            scroll
            onBack={source.close}
            footer={<Button {...action} />}
        >
            <SourceRows source={source} plan={plan} />
            {nothingNew && (
                <Notice
                    message={`Nothing new to import${plan.already > 0 ? `: ${already}` : ""}.`}
                />
            )}
            {!nothingNew && plan.already > 0 && (
                <Notice message={`${already}, and will not be changed.`} />
            )}
            {sheet && <DateQuestions source={source} questions={plan.dateQuestions} />}
            {correctable && <UnmatchedStages values={plan.stageValues} />}
            <Preview plan={plan} />
            {correctable && <StageValues source={source} values={plan.stageValues} />}
            {correctable && <ColumnRoles source={source} />}
            <Creations plan={plan} />
            <Caveats plan={plan} />
        </InnerScreen>
    );
}
