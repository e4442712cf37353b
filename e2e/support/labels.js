import { expect } from "@playwright/test";
import { syncNow } from "./fixtures.js";
import { button, card, dialog, field, openFromMore, radio } from "./screens.js";

/** Opens the manager on "Categories" or "Statuses". */
export async function openManager(page, kind) {
    await openFromMore(page, "Categories and Statuses");
    await radio(page, kind).click();
}

/** Adds a "category" or "status" from the manager. */
export async function addLabel(page, noun, name) {
    await button(page, `Add ${noun}`).click();
    await field(dialog(page), "Name").fill(name);
    await button(dialog(page), "Add").click();
    await expect(card(page, `${name.trim()},`)).toBeVisible();
}

/** The names in the manager, from the top. */
export const labelNames = (page) =>
    button(page, /^Move /).evaluateAll((handles) =>
        handles.map((handle) => handle.ariaLabel.replace("Move ", "")),
    );

/** Gives the account `count` custom statuses after the built-ins, and returns their ids. */
export const addStatuses = (account, count) =>
    account.addMany(
        "statuses",
        Array.from({ length: count }, (_, index) => ({
            name: `Step ${index + 1}`,
            color: `#${(0x204060 + index * 0x031507).toString(16)}`,
            sortOrder: 10 + index,
        })),
    );

export const switchedOn = (...ids) => Object.fromEntries(ids.map((id) => [id, true]));

/** Syncs the page until `check`, which must not wait itself, passes. */
export const syncUntil = (page, check) =>
    expect(async () => {
        await syncNow(page);
        await check();
    }).toPass({ timeout: 40_000 });
