import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { button, dialog } from "./screens.js";

const WCAG_A_AND_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function findViolations(page) {
    await page.evaluate(
        () => new Promise((painted) => requestAnimationFrame(() => requestAnimationFrame(painted))),
    );
    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_A_AND_AA).analyze();
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
}

/** Checks the screen against WCAG 2 A and AA in both themes. The app must follow the system's. */
export async function expectAccessible(page) {
    for (const colorScheme of ["dark", "light"]) {
        await page.emulateMedia({ colorScheme });
        // Polled, because a dialog that is still fading in has too little contrast.
        await expect.poll(() => findViolations(page), `in the ${colorScheme} theme`).toEqual([]);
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
