import { fileURLToPath } from "node:url";
import { PRODUCT } from "../product.js";
import { DEFAULT_SETTINGS, VARIABLES } from "../settings.js";

const row = (name, text) => `  ${name.padEnd(29)} ${text}`;

function settingRow([variable, { name, help }]) {
    const initial = DEFAULT_SETTINGS[name];
    return row(variable, initial ? `${help} [${initial}]` : help);
}

export const helpFor = (commands) =>
    [
        `Usage: ${PRODUCT.name} [command]`,
        "",
        "Commands:",
        ...Object.entries(commands).map(([name, { takes, help }]) =>
            row(takes ? `${name} <${takes}>` : name, help),
        ),
        "  --help, --version",
        "",
        "Settings, from the environment or a .env file in the current folder [default]:",
        ...Object.entries(VARIABLES).map(settingRow),
        "",
        `The manual is in ${fileURLToPath(new URL("../../../docs", import.meta.url))}`,
    ].join("\n");
