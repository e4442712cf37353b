import dayjs from "dayjs";
import { View } from "react-native";
import { CheckRow } from "../shared/CheckRow.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Section } from "../shared/Section.js";
import { Text } from "../shared/Text.js";
import { glimpse } from "./PickRow.js";

const ORDERS = { dayFirst: "Day first", monthFirst: "Month first" };

/** Asks about each column whose dates could be read either way. The import waits for the answers. */
export function DateQuestions({ source, questions }) {
    const { sheet, choices } = source;
    return questions.map(({ column, cell, answer, ...days }) => (
        <Section key={column} title={`Which day is ${cell}?`}>
            <Text variant="supporting" tone={answer ? "secondary" : "warning"}>
                {`Choose one to go on. It applies to all of “${glimpse(sheet.columns[column].name)}”.`}
            </Text>
            <View role="radiogroup" aria-label={`Which day is ${cell}?`}>
                <RowGroup>
                    {Object.entries(ORDERS).map(([order, detail]) => (
                        <CheckRow
                            key={order}
                            role="radio"
                            label={dayjs(days[order]).format("D MMMM YYYY")}
                            detail={detail}
                            checked={order === answer}
                            onPress={() =>
                                source.choose({
                                    dateOrders: { ...choices.dateOrders, [column]: order },
                                })
                            }
                        />
                    ))}
                </RowGroup>
            </View>
        </Section>
    ));
}
