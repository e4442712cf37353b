import { useMemo } from "react";
import { choose } from "../../context/usePrompts.js";
import { ROLES, sampleValues, withRole } from "../../services/importing/columns.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Section } from "../shared/Section.js";
import { glimpse, PickRow } from "./PickRow.js";

/** Each column that holds anything, with an example and what it becomes. */
export function ColumnRoles({ source }) {
    const { sheet, choices } = source;
    const columns = useMemo(
        () =>
            sheet.columns
                .map(({ name }, column) => ({
                    column,
                    name,
                    example: sampleValues(sheet, column)[0],
                }))
                .filter(({ example }) => example),
        [sheet],
    );

    async function pickRole({ column, name }) {
        const role = await choose({
            title: `“${glimpse(name)}” becomes`,
            options: Object.entries(ROLES).map(([value, { name }]) => ({
                value,
                label: name,
                selected: value === choices.roles[column],
            })),
        });
        if (role) source.choose({ roles: withRole(choices.roles, column, role) });
    }

    return (
        <Section title="Columns">
            <RowGroup>
                {columns.map((column) => (
                    <PickRow
                        key={column.column}
                        label={glimpse(column.name)}
                        detail={glimpse(column.example, 28)}
                        value={ROLES[choices.roles[column.column]].name}
                        onPress={() => pickRole(column)}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}
