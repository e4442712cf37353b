import { Icon } from "../shared/Icon.js";
import { Row } from "../shared/Row.js";

/** A Row whose value is picked in a dialog. */
export function PickRow(props) {
    return (
        <Row {...props}>
            <Icon name="chevron-down" size={18} tone="muted" />
        </Row>
    );
}

/** A cell's text, short enough for a row. */
export function glimpse(text, length = 36) {
    const characters = [...text.slice(0, 4 * length).replace(/\s+/g, " ")];
    return characters.length > length
        ? `${characters.slice(0, length).join("")}…`
        : characters.join("");
}
