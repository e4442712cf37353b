import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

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
