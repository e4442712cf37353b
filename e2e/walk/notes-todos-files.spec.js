import { pickFile, PIXEL_PNG } from "../support/files.js";
import {
    button,
    card,
    checkbox,
    expectAccessibleWith,
    field,
    goBack,
    openFromMore,
    syncNow,
    test,
} from "../support/index.js";

test("Notes and the note editor", async ({ app, account }) => {
    await openFromMore(app, "Notes");
    await expectAccessibleWith(app, app.getByText("No notes yet."));
    await account.addMany("notes", [
        { text: "Film the unboxing in one take" },
        { text: "Hooks to try\nStop buying lights.\nYour window is a softbox." },
    ]);
    await syncNow(app);
    await expectAccessibleWith(app, card(app, "Hooks to try"));
    await field(app, "Search").fill("window");
    await expectAccessibleWith(app, app.getByTestId("hit"));
    await card(app, "Hooks to try").click();
    await expectAccessibleWith(app, field(app, "Note"));
});

test("To-dos, the to-do editor and its pickers", async ({ app, account }) => {
    await openFromMore(app, "To-dos");
    await expectAccessibleWith(app, app.getByText("No to-dos yet."));
    await account.addMany("todos", [
        {
            title: "Charge the lights",
            dueAt: "2040-01-12T09:00:00Z",
            remindAt: "2040-01-12T08:00:00Z",
        },
        {
            title: "Send the sponsor the cut and ask about the caption",
            dueAt: "2020-01-02T09:00:00Z",
        },
        { title: "Book the studio", done: true },
    ]);
    await syncNow(app);
    await card(app, "Completed").click();
    await expectAccessibleWith(app, app.getByText("won't alert"));
    await button(app, "Edit Charge the lights").click();
    await expectAccessibleWith(app, card(app, "Reminder time"));
    await card(app, "Due date").click();
    await expectAccessibleWith(app, field(app, "Date"));
    await button(app, "Tomorrow").click();
    await expectAccessibleWith(app, field(app, "Hours and minutes"));
});

test("Files, a file and the idea picker", async ({ app, account }) => {
    await openFromMore(app, "Files");
    await expectAccessibleWith(app, app.getByText("No files yet."));
    const ideaId = await account.add("ideas", { title: "Lighting tips for tiny rooms" });
    await account.addFile("Shot one: the window.", { ideaId, fileName: "brief.txt" });
    await account.add("files", {
        title: "Contract",
        mimeType: "application/pdf",
        sizeBytes: 90_000,
    });
    await app.route("/files", (route) => route.fulfill({ status: 413 }));
    await pickFile(app, { name: "thumbnail.png", mimeType: "image/png", buffer: PIXEL_PNG });
    await expectAccessibleWith(app, card(app, "Upload failed"));
    await goBack(app);
    await expectAccessibleWith(app, card(app, "Contract"));
    await card(app, "Brief").click();
    await expectAccessibleWith(app, app.getByText("Shot one"));
    await card(app, "Linked idea").click();
    await expectAccessibleWith(app, checkbox(app, /^Lighting tips/));
});
