import { Children, Fragment } from "react";
import { Divider } from "react-native-paper";
import { Card } from "./Card.js";

const HAIRLINE = { height: 1 };

/** Rows on one card, with a line between each two. */
export function RowGroup({ children }) {
    return (
        <Card>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Divider style={HAIRLINE} />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}
