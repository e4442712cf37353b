import { act, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { router } from "expo-router";
import { postId } from "../../../../../domain/posts.js";
import { newAccount, renderApp, server, syncNow } from "../../../../testing/renderApp.js";
import { find, press, type } from "../../../../testing/user.js";
import { addDays, today } from "../../../services/days.js";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const day = (count) => addDays(today(), count);

const expectStored = (account, table, id, fields) =>
    waitFor(async () => expect(await account.record(table, id)).toMatchObject(fields));

test("one idea goes to three platforms on different days, with the phone offline", async () => {
    const account = await newAccount();
    const idea = { title: "Mic test", stage: "editing", publishDate: day(0) };
    const ideaId = await account.add("ideas", idea);
    const idOf = (platform) => postId({ ideaId, platform });
    const postElsewhere = (platform, fields) =>
        account.update("posts", idOf(platform), { ideaId, platform, ...fields });
    await renderApp({ account });
    await press(/^Mic test/);

    await find("Add post");
    await server.setOffline(true);
    await press("Add post");
    await press("Reels", "checkbox");
    await press("Shorts", "checkbox");
    await type("Another platform", "tiktok");
    await press("Add");
    await press(/^Reels, Today/);
    await type("Caption", "Can you hear it?");
    await press(/^Publish date/);
    await press("Tomorrow");
    await press("Back");
    await press("Copy caption: Reels");
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith("Can you hear it?");

    await server.setOffline(false);
    await postElsewhere("TikTok", { posted: true, publishDate: day(-2) });
    await syncNow();
    await find(/^TikTok, Posted/);
    await expectStored(account, "posts", idOf("Reels"), { publishDate: day(1) });
    expect(await account.records("posts")).toHaveLength(3);
    await press("Back");
    await find(/^Mic test.*1 of 3 posted/);

    await postElsewhere("Reels", { posted: true, publishDate: day(-1) });
    await syncNow();
    await press("Up next, 1 today");
    await press("Posted: Shorts", "checkbox");
    await type("Link", "example.com/mic");
    await press("Save");
    await press("Move to Published");
    await expectStored(account, "ideas", ideaId, { stage: "published", publishDate: day(-2) });
    await expectStored(account, "posts", idOf("Shorts"), {
        posted: true,
        publishDate: day(0),
        url: "https://example.com/mic",
    });

    await press("Undo");
    await expectStored(account, "ideas", ideaId, idea);
    await expectStored(account, "posts", idOf("Shorts"), { posted: false, url: null });
});

test("moving to Published offers today and asks which posts went out", async () => {
    const account = await newAccount();
    const publishUrl = "https://example.com/mic";
    const ideaId = await account.add("ideas", { title: "Mic", publishDate: day(45), publishUrl });
    const [tiktok, reels] = await account.addMany(
        "posts",
        ["TikTok", "Reels"].map((platform) => ({ ideaId, platform })),
    );
    await renderApp({ account });
    await press(/^Mic/);
    await press("Published", "radio");
    await press("TikTok", "checkbox");
    await press("Save");
    await expectStored(account, "ideas", ideaId, { publishDate: day(0), publishUrl });
    await expectStored(account, "posts", tiktok, { posted: true, publishDate: day(0) });
    await expectStored(account, "posts", reels, { posted: false, publishDate: day(45) });
});

test("Same as last time repeats the last idea's platforms", async () => {
    const account = await newAccount();
    const [mic, lamp] = await account.addMany("ideas", [{ title: "Mic" }, { title: "Lamp" }]);
    await account.addMany(
        "posts",
        ["Reels", "Newsletter"].map((platform) => ({ ideaId: mic, platform, posted: true })),
    );
    await renderApp({ account });
    await press(/^Lamp/);
    await press("Add post");
    await press(/^Same as last time/);
    for (const platform of ["Reels", "Newsletter"])
        await expectStored(account, "posts", postId({ ideaId: lamp, platform }), { posted: false });
});

test("a deleted post waits in Recently deleted, and comes back with its caption", async () => {
    const account = await newAccount();
    const ideaId = await account.add("ideas", { title: "Mic" });
    const id = await account.add("posts", { ideaId, platform: "Reels", caption: "Sound on" });
    await renderApp({ account });
    await press(/^Mic/);
    await press(/^Reels/);
    await screen.findByLabelText("Caption");
    await press("Delete");
    await screen.findByText("Delete this post?");
    await press("Delete");
    await expectStored(account, "posts", id, { deletedAt: expect.any(String) });
    await act(async () => router.navigate("/deleted"));
    await press("Restore Mic · Reels");
    await expectStored(account, "posts", id, { deletedAt: null, caption: "Sound on" });
});

test("Up next ticks off a shoot, a to-do and a deadline, and moves a publish date", async () => {
    const account = await newAccount();
    const ideaId = await account.add("ideas", {
        title: "Kettle",
        recordDate: day(-2),
        publishDate: day(-1),
    });
    const todoId = await account.add("todos", { title: "Charge", dueAt: "2020-01-01T09:00:00Z" });
    await account.add("campaigns", { name: "Spring", color: "#FF0000", deadline: day(3) });
    await renderApp({ account });
    await press("Up next, 3 late · 1 this week");

    await press("Recorded: Kettle", "checkbox");
    await press("Done: Charge", "checkbox");
    await press("Deadline met: Spring", "checkbox");
    await press("Move to another day: Kettle, to publish");
    await type("Date", day(30));
    await press("Done");
    expect(await screen.findByText(/^Nothing is late/)).toBeOnTheScreen();
    await expectStored(account, "ideas", ideaId, { stage: "recorded", publishDate: day(30) });
    await expectStored(account, "todos", todoId, { done: true });
});
