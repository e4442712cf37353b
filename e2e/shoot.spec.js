import { button, card, expect, heading, signIn, test } from "./support/index.js";

test("six videos are shot and marked in 19 taps, and a mark can be undone", async ({
    page,
    account,
}) => {
    test.slow();
    const titles = ["One", "Two", "Three", "Four", "Five", "Six"];
    const day = { stage: "ready", recordDate: "2027-03-10" };
    const [, ...written] = await account.addMany("ideas", [
        { ...day, title: "No script" },
        { ...day, title: "Another day", recordDate: "2027-03-11" },
        { ...day, title: "Done before", stage: "editing" },
        ...titles.map((title) => ({ ...day, title })),
    ]);
    await account.addMany(
        "versions",
        written.map((ideaId) => ({ ideaId, format: "story", hook: "Go" })),
    );
    await signIn(page, account);

    let taps = 0;
    const tap = (control) => control.click().then(() => taps++);
    await tap(card(page, "Four"));
    await tap(button(page, "Teleprompter"));
    for (const title of ["Four", "Five", "Six", "One", "Two", "Three"]) {
        if (title !== "Four") await tap(button(page, `Next: ${title}`));
        await expect(heading(page, title)).toBeVisible();
        await tap(button(page, "Play"));
        await tap(button(page, "Mark recorded"));
        await expect(button(page, "Undo")).toBeVisible();
    }
    expect(taps).toBe(19);
    await expect(button(page, /^Next:/)).toBeHidden();

    const statusId = await account.statusId("recorded");
    const marked = async () =>
        (await account.records("ideas"))
            .filter(({ stage, statusIds }) => stage === "recorded" && statusIds.includes(statusId))
            .map(({ title }) => title)
            .sort();
    await expect.poll(marked).toEqual([...titles].sort());
    await button(page, "Undo").click();
    await expect
        .poll(() => account.record("ideas", written[4]))
        .toMatchObject({ stage: "ready", statusIds: [] });
});
