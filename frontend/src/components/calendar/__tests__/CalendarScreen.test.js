import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import dayjs from "dayjs";
import { dragTo } from "../../../../testing/drag.js";
import { newAccount, renderApp } from "../../../../testing/renderApp.js";
import { find, press, type } from "../../../../testing/user.js";

// Days of next month, so that midnight may pass during the test.
const dayOfMonth = (date) => dayjs().add(1, "month").date(date).startOf("day");
const [TENTH, TWELFTH] = [10, 12].map(dayOfMonth);
const asDay = (date) => date.format("YYYY-MM-DD");

async function openTenth(table, payload) {
    const account = await newAccount();
    const id = await account.add(table, payload);
    await renderApp({ account, url: "/calendar" });
    await press("Next month");
    const name = new RegExp(TENTH.format(" D MMMM YYYY, [1 to]"));
    await press(name, "radio");
    await find(new RegExp(`^${payload.title}`));
    const expectStored = (fields) =>
        waitFor(async () => expect(await account.record(table, id)).toMatchObject(fields));
    return { id, expectStored };
}

test("a held to-do is carried to another day with its reminder", async () => {
    const timesOn = (date) => ({
        dueAt: date.hour(9).toISOString(),
        remindAt: date.hour(8).toISOString(),
    });
    const { id, expectStored } = await openTenth("todos", { title: "Charge", ...timesOn(TENTH) });
    await dragTo(`todo ${id}`, asDay(TWELFTH));
    await expectStored(timesOn(TWELFTH));
    expect(await screen.findByText(/^Nothing planned/)).toBeOnTheScreen();
});

test("the menu moves a publish date", async () => {
    const { expectStored } = await openTenth("ideas", { title: "Tour", publishDate: asDay(TENTH) });
    fireEvent.press(screen.getByRole("button", { name: /^Move to another day: Tour/ }));
    await type("Date", asDay(TWELFTH));
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
    await expectStored({ publishDate: asDay(TWELFTH), recordDate: null });
});

test("an item in a week's row is carried to another day, and an idea is scheduled", async () => {
    const { id, expectStored } = await openTenth("ideas", {
        title: "Tour",
        recordDate: asDay(TENTH),
    });
    await press("Schedule an idea");
    await press("Publish", "radio");
    await press(/^Tour/, "checkbox");
    await expectStored({ publishDate: asDay(TENTH) });

    await press("Week", "radio");
    await within(await find(/1 to record, 1 to publish$/, "radio")).findAllByText("Tour");
    const otherDay = asDay(TENTH.day(TENTH.day() === 3 ? 4 : 3));
    await dragTo(`title record ${id}`, otherDay);
    await expectStored({ recordDate: otherDay, publishDate: asDay(TENTH) });
});
