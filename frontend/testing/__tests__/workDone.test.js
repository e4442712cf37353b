import { STAGES } from "../../../domain/stages.js";
import { useAuth } from "../../src/context/useAuth.js";
import { updateSearchIndex } from "../../src/services/search/searchIndex.js";
import { countComponents, countWork } from "../countWork.js";
import { newAccount, renderApp, restartApp, server, setAppState } from "../renderApp.js";
import { find, press } from "../user.js";

// About a tenth above today's counts. Raise one only for something that a user gains.
const BUDGETS = {
    launch: { components: 1470, queries: 25 },
    idea: { components: 880, renders: 205, queries: 11 },
    board: { components: 3300, renders: 930, queries: 10 },
};

// Enough to fill the screen, in the list and in each column of the board.
const IDEAS = 60;

beforeEach(async () => {
    const account = await newAccount();
    await account.addMany(
        "ideas",
        Array.from({ length: IDEAS }, (_, index) => ({
            title: `Idea ${index}`,
            stage: STAGES[index % STAGES.length],
        })),
    );
    const ideaId = await account.add("ideas", { title: "Newest" });
    await account.addMany("versions", [
        { ideaId, format: "s60", hook: "Short" },
        { ideaId, format: "youtube", hook: "Long" },
    ]);
    await renderApp({ account });
    const { sync, workspace } = useAuth.getState().session;
    await sync();
    await updateSearchIndex(workspace);
    await server.setOffline(true);
    await countWork(launch);
});

async function launch() {
    await restartApp();
    // In the background no timer syncs, so the counts do not depend on how long a test takes.
    await setAppState("background");
    await find(/^Newest/);
}

async function countOpening(open) {
    const before = countComponents();
    return { ...(await countWork(open)), components: countComponents() - before };
}

function expectWithin(budget, counts) {
    // Far below its budget, a count is either broken or has earned a lower one.
    const isOutside = ([name, count]) => count > budget[name] || count < budget[name] / 2;
    expect(Object.entries(counts).filter(isOutside)).toEqual([]);
}

test("a launch stays within its budget", async () => {
    // The tabs are drawn while their data is read, so the renders depend on which ends first.
    const { queries } = await countWork(launch);
    expectWithin(BUDGETS.launch, { queries, components: countComponents() });
});

test("opening an idea stays within its budget", async () => {
    const counts = await countOpening(async () => {
        await press(/^Newest/);
        await find("Add post");
    });
    expectWithin(BUDGETS.idea, counts);
});

test("opening the board stays within its budget", async () => {
    const counts = await countOpening(async () => {
        await press("Board", /^(?:button|tab)$/);
        await find("Move to another stage: Newest");
    });
    expectWithin(BUDGETS.board, counts);
});
