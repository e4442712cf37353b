import { readFileSync } from "node:fs";
import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";
import { PALETTES } from "../tokens.js";

extend([a11y]);

const TEXTS = ["primary", "secondary", "muted", "accent", "error", "warning", "success"];
const SURFACES = ["canvas", "low", "raised"];

describe.each(Object.entries(PALETTES))("the %s theme", (_, colors) => {
    const tooFaint = (inks, surfaces, least) =>
        inks.flatMap((ink) =>
            surfaces
                .filter((surface) => colord(colors[ink]).contrast(colors[surface]) < least)
                .map((surface) => `${ink} on ${surface}`),
        );

    test("keeps text at 4.5:1", () => {
        expect(tooFaint(TEXTS, SURFACES, 4.5)).toEqual([]);
        expect(tooFaint(["onBrand"], ["brand"], 4.5)).toEqual([]);
    });

    test("keeps a field's outline at 3:1", () => {
        expect(tooFaint(["outline"], SURFACES, 3)).toEqual([]);
    });
});

test("the web page starts in the themes' own canvas colours", () => {
    const page = readFileSync(require.resolve("../../../public/index.html"), "utf8");
    expect(page).toContain(`dark ? "${PALETTES.dark.canvas}" : "${PALETTES.light.canvas}"`);
});
