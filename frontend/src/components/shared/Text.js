import { Text as NativeText } from "react-native";

const VARIANTS = {
    hero: { size: "text-3xl", weight: "bold" },
    title: { size: "text-2xl", weight: "bold" },
    section: { size: "text-lg", weight: "semibold" },
    cardTitle: { size: "text-base", weight: "semibold" },
    body: { size: "text-base", weight: "normal" },
    supporting: { size: "text-sm", weight: "normal", tone: "secondary" },
    meta: { size: "text-xs", weight: "normal", tone: "secondary" },
};

const WEIGHTS = {
    normal: "font-normal",
    medium: "font-medium",
    semibold: "font-semibold",
    bold: "font-bold",
};

const TONES = {
    primary: "text-primary",
    secondary: "text-secondary",
    muted: "text-muted",
    accent: "text-accent",
    error: "text-error",
    warning: "text-warning",
    success: "text-success",
    onBrand: "text-onBrand",
};

/** Text on the app's type scale; `heading` is its level for screen readers. */
export function Text({ variant = "body", tone, weight, heading, className = "", ...props }) {
    const base = VARIANTS[variant];
    const look = `${base.size} ${WEIGHTS[weight ?? base.weight]} ${TONES[tone ?? base.tone ?? "primary"]}`;
    return (
        <NativeText
            {...(heading && { role: "heading", "aria-level": heading })}
            className={`${look} ${className}`}
            {...props}
        />
    );
}
