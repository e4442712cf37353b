import { Icon } from "./Icon.js";
import { Row } from "./Row.js";

const MARKS = {
    checkbox: { on: "checkbox", off: "square-outline" },
    radio: { on: "radio-button-on", off: "radio-button-off" },
};

/** A Row that is a checkbox, or a radio with role="radio". */
export function CheckRow({ role = "checkbox", checked = false, ...props }) {
    const { on, off } = MARKS[role];
    return (
        <Row role={role} aria-checked={checked} {...props}>
            <Icon name={checked ? on : off} size={24} tone={checked ? "accent" : "muted"} />
        </Row>
    );
}
