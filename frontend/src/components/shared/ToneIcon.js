import { Icon } from "./Icon.js";

const ICONS = {
    info: "information-circle",
    success: "checkmark-circle",
    warning: "warning",
    error: "alert-circle",
};

/** The icon that tells a message's kind without relying on colour. */
export function ToneIcon({ tone }) {
    return <Icon name={ICONS[tone]} tone={tone === "info" ? "secondary" : tone} />;
}
