import { expect } from "@playwright/test";
import { tab } from "./fixtures.js";

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");

/** By exact name, unless the name is a pattern. */
const byRole = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const button = byRole("button");
export const checkbox = byRole("checkbox");
export const field = byRole("textbox");
export const heading = byRole("heading");
export const radio = byRole("radio");

export const dialog = (page) => page.getByRole("dialog").last();

/** Text on the screen that shows, not on one that is covered. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

/** A button whose name starts with the text, as a card's or a row's does. */
export const card = (scope, text) => button(scope, new RegExp(`^${escaped(text)}`));

export const GOLD = "rgb(234, 179, 8)";
export const GREEN = "rgb(16, 185, 129)";
export const GREY = "rgb(107, 114, 128)";

export const stripeColors = (scope) =>
    scope
        .getByTestId("stripe")
        .evaluateAll((stripes) =>
            stripes.map((stripe) => getComputedStyle(stripe).backgroundColor),
        );

export const goBack = (page) => button(page, "Back").click();

/** Opens a row of the More tab. */
export async function openFromMore(page, name) {
    await tab(page, "More").click();
    await card(page, name).click();
}

export const expectSaved = (page) =>
    expect(page.getByText("Saved", { exact: true }).filter({ visible: true })).toBeVisible();

/** The names of a list's items on screen, from the top. */
export const namesFromTop = (items) =>
    items.evaluateAll((elements) =>
        elements
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .filter((element) => element.getBoundingClientRect().top > 0)
            .map((element) => (element.ariaLabel ?? element.innerText).split(/, |\n/)[0]),
    );

export const cardTitles = (scope) => namesFromTop(button(scope, /\d versions?/));

export const expectCards = (scope, titles) => expect.poll(() => cardTitles(scope)).toEqual(titles);

/** Types a day into the picker that a row opens. */
export async function pickDay(page, row, day) {
    await card(page, row).click();
    await field(dialog(page), "Date").fill(day);
    await button(dialog(page), "Done").click();
}
