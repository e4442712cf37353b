import { expect, signIn, test } from "./support/index.js";
import { addCampaign } from "./support/production.js";
import { planWalk, startWalk } from "./support/randomWalk.js";
import { assign, join } from "./support/team.js";

// For a longer run: WALK_SEEDS=1,2,3 WALK_STEPS=500 npm test -- browser random-walk
const SEEDS = (process.env.WALK_SEEDS ?? "2027").split(",").map(Number);
const STEPS = Number(process.env.WALK_STEPS ?? 60);
const FAULT = /Something went wrong|A fault in the app/;

async function furnish(owner, collaborator) {
    const today = new Date().toISOString();
    await join(owner, collaborator);
    await assign(owner, collaborator, { title: "Desk tour", recordDate: today.slice(0, 10) });
    await assign(owner, collaborator, { title: "Night shoot" });
    const { ideaIds } = await addCampaign(owner, "Spring", ["Lamp", "Mic"]);
    const version = { ideaId: ideaIds[0], hook: "Stop scrolling", body: "Move the lamp.\n\nDone." };
    await owner.addMany(
        "versions",
        ["s60", "story"].map((format) => ({ ...version, format })),
    );
    await owner.add("notes", { text: "Film the sunrise" });
    await owner.add("todos", { title: "Charge batteries", dueAt: today });
}

/** Keeps the walk on the app's own server, and collects what the app logs as an error. */
async function watch(page, baseURL) {
    const errors = [];
    await page.context().route(
        (url) => url.origin !== baseURL,
        (route) => route.fulfill({ body: "" }),
    );
    page.on("popup", (popup) => popup.close());
    page.on("filechooser", () => {});
    page.on("console", (message) => {
        // The browser logs each refusal by the server, such as that of a mistyped invitation code.
        const refusal = /^Failed to load resource.* status of 4/.test(message.text());
        if (message.type() === "error" && !refusal) errors.push(message.text());
    });
    return errors;
}

for (const seed of SEEDS) {
    for (const [role, landingTab] of Object.entries({ owner: "Ideas", collaborator: "Assigned" })) {
        test(`a random walk as ${role} meets no error (seed ${seed})`, async ({
            page,
            baseURL,
            newAccount,
            pageErrors,
        }) => {
            test.setTimeout(test.info().timeout + STEPS * 2000);
            const accounts = { owner: await newAccount(), collaborator: await newAccount() };
            await furnish(accounts.owner, accounts.collaborator);
            const logged = await watch(page, baseURL);
            await signIn(page, accounts[role], landingTab);

            const take = startWalk(page);
            const trail = [];
            for (const step of planWalk(seed, STEPS)) {
                trail.push(await take(step));
                const crashed = await page.getByText(FAULT).allInnerTexts();
                const errors = [...crashed, ...logged, ...pageErrors];
                if (errors.length > 0) expect(errors, trail.slice(-15).join("\n")).toEqual([]);
            }
            await test.info().attach("trail", { body: trail.join("\n") });
            expect(
                new Set(trail.map((line) => line.split(":")[0])).size,
                "screens seen",
            ).toBeGreaterThan(1);
        });
    }
}
