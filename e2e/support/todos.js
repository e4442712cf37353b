import { button, dialog, field, pickDay } from "./screens.js";

/** Sets the instant behind a to-do's row, such as "Reminder", by typing its day and time. */
export async function setInstant(page, row, day, time) {
    await pickDay(page, `${row},`, day);
    await field(page, "Hours and minutes").fill(time);
    await button(dialog(page), "Done").click();
}
