import { button, card, dialog, field } from "./screens.js";

/** Sets the instant behind a to-do's row, such as "Reminder", by typing its day and time. */
export async function setInstant(page, row, day, time) {
    await card(page, `${row},`).click();
    await field(page, "Date").fill(day);
    await button(dialog(page), "Done").click();
    await field(page, "Hours and minutes").fill(time);
    await button(dialog(page), "Done").click();
}
