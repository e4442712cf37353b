import { expect } from "@playwright/test";
import axe from "axe-core";
import { button, dialog } from "./screens.js";

const WCAG_A_AND_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

// A theme changes only colours, so the second one needs only the rules about them.
const RULES_BY_THEME = {
    dark: { type: "tag", values: WCAG_A_AND_AA },
    light: { type: "rule", values: ["color-contrast", "link-in-text-block"] },
};

async function findViolations(runOnly) {
    await new Promise((painted) => requestAnimationFrame(() => requestAnimationFrame(painted)));
    const options = { runOnly, resultTypes: ["violations"], preload: false };
    const { violations } = await window.axe.run(options);
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
}

/** Checks the screen against WCAG 2 A and AA in both themes. The app must follow the system's. */
export async function expectAccessible(page) {
    if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
    for (const [colorScheme, rules] of Object.entries(RULES_BY_THEME)) {
        await page.emulateMedia({ colorScheme });
        // Polled, because a dialog that is still fading in has too little contrast.
        await expect
            .poll(() => page.evaluate(findViolations, rules), `in the ${colorScheme} theme`)
            .toEqual([]);
    }
}

/** The same check, once the `landmark` shows that the screen has arrived. */
export async function expectAccessibleWith(page, landmark) {
    await expect(landmark).toBeVisible();
    await expectAccessible(page);
}

/** Opens a dialog, checks it, and closes it with the button of that name. */
export async function expectAccessibleDialog(page, opener, closer = "Cancel") {
    await opener.click();
    await expectAccessibleWith(page, button(dialog(page), closer));
    await button(dialog(page), closer).click();
}
