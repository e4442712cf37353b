import assert from "node:assert/strict";
import { test } from "node:test";
import { clientOf, signUp } from "../../backend/tests/support/client.js";
import { nextDate } from "../../domain/ideas.js";
import { postId } from "../../domain/posts.js";
import { updateSearchIndex } from "../../frontend/src/services/search/searchIndex.js";
import { findCards } from "../../frontend/src/services/ideas/cards.js";
import { moveIdeas } from "../../frontend/src/services/ideas/moves.js";
import {
    addPosts,
    dayToOfferPublished,
    markPosted,
    readPosts,
    recallPlatforms,
} from "../../frontend/src/services/posts/posts.js";
import { startDevices, syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();

async function start(count, platforms = []) {
    const { devices, ideaId, ...rest } = await startDevices(server.url, count);
    await addPosts(devices[0], ideaId, platforms);
    return {
        ...rest,
        devices,
        ideaId,
        idOf: (platform) => postId({ ideaId, platform }),
        describe: async (device = devices[0]) =>
            (await readPosts(device, ideaId)).map(
                ({ platform, publishDate, posted }) => `${platform} ${publishDate} ${posted}`,
            ),
    };
}

test("two offline devices that add one platform make one post, and keep what each did", async () => {
    const { devices, ideaId, idOf, describe } = await start(2, ["TikTok", "tiktok"]);
    const [a, b] = devices;
    await markPosted(a, idOf("TikTok"), "2027-01-08");
    b.clockError = 60_000;
    await addPosts(b, ideaId, [" TIKTOK "]);
    await b.update("posts", idOf("TikTok"), { caption: "One lamp" });
    await syncInTurn(a, b);
    for (const device of devices) {
        assert.deepEqual(await describe(device), ["TikTok 2027-01-08 true"]);
        assert.equal((await device.find("posts", idOf("TikTok"))).caption, "One lamp");
    }
});

test("a platform can be added again after its post was deleted, even forever", async () => {
    const { devices, ideaId, idOf, describe } = await start(2, ["Reels"]);
    const [a, b] = devices;
    const id = idOf("Reels");
    for (const [ops, caption] of [
        [["delete"], "One lamp"],
        [["delete", "purge"], ""],
    ]) {
        await a.update("posts", id, { caption: "One lamp", posted: true });
        for (const op of ops) await a.write([{ table: "posts", id, op }]);
        await syncInTurn(a, b);
        await addPosts(b, ideaId, ["Reels"]);
        await syncInTurn(b, a);
        assert.deepEqual(await describe(a), ["Reels null false"]);
        assert.equal((await a.find("posts", id)).caption, caption);
    }
});

test("Add post recalls the platforms used before, and the last idea's", async () => {
    const { devices, ideaId } = await start(1, ["Newsletter", "Reels"]);
    const [device] = devices;
    device.clockError = 1000;
    const second = await device.create("ideas", { title: "Desk" });
    await addPosts(device, second, ["TikTok", "reels"]);
    const recall = (id) => device.read((db) => recallPlatforms(db, id));
    assert.deepEqual(await recall("another"), {
        used: ["reels", "TikTok", "Newsletter"],
        last: ["TikTok", "reels"],
    });
    assert.deepEqual((await recall(second)).last, ["Newsletter", "Reels"]);
    assert.deepEqual((await recall(ideaId)).last, ["TikTok", "reels"]);
});

test("publishing early leaves the other posts on their day, and one Undo takes it back", async () => {
    const { devices, ideaId, idOf, describe } = await start(1, ["TikTok", "Reels"]);
    const [device] = devices;
    await device.update("ideas", ideaId, { stage: "editing", publishDate: "2027-02-20" });
    const moved = await moveIdeas(device, [ideaId], "published");
    const brought = { publishDate: "2027-01-06", wentOut: [idOf("TikTok")] };
    const { undo } = await moveIdeas(device, [ideaId], "published", brought, moved);
    assert.deepEqual(await describe(), ["TikTok 2027-01-06 true", "Reels 2027-02-20 false"]);
    assert.equal((await device.find("ideas", ideaId)).publishDate, "2027-01-06");

    await undo();
    assert.deepEqual(await describe(), ["TikTok null false", "Reels null false"]);
    const { stage, publishDate } = await device.find("ideas", ideaId);
    assert.deepEqual([stage, publishDate], ["editing", "2027-02-20"]);
});

test("a card counts its posts and is dated by the next, on every device", async () => {
    const { devices, ideaId, idOf } = await start(2, ["TikTok", "Reels"]);
    const [a, b] = devices;
    async function expectCard(progress, next) {
        await syncInTurn(a, b);
        for (const device of devices) {
            const [card] = await findCards(device, {}, 1);
            assert.deepEqual(
                [`${card.postedCount}/${card.postCount}`, nextDate(card)],
                [progress, next],
            );
            const sortedBy = await device.read((db) => db.get("SELECT nextDate FROM ideas"));
            assert.equal(sortedBy.nextDate, next?.day ?? null);
        }
    }
    await a.update("ideas", ideaId, { publishDate: "2027-01-08" });
    await a.update("posts", idOf("Reels"), { publishDate: "2027-01-11" });
    await expectCard("0/2", { step: "Post", day: "2027-01-08" });
    await markPosted(a, idOf("TikTok"), "2027-01-07");
    await expectCard("1/2", { step: "Post", day: "2027-01-11" });
    assert.equal(await dayToOfferPublished(a, ideaId), null);
    await markPosted(b, idOf("Reels"), "2027-01-12");
    await expectCard("2/2", null);
    assert.equal(await dayToOfferPublished(a, ideaId), "2027-01-07");
    for (const platform of ["TikTok", "Reels"]) await a.remove("posts", idOf(platform));
    await expectCard("0/0", { step: "Publish", day: "2027-01-08" });
});

test("a search finds an idea by a post's caption or platform", async () => {
    const { devices, idOf } = await start(1, ["Newsletter"]);
    const [device] = devices;
    await device.update("posts", idOf("Newsletter"), { caption: "Link in bio #softbox" });
    async function hits(search) {
        await updateSearchIndex(device.workspace);
        const cards = await findCards(device, { search }, 5);
        return cards.flatMap(({ excerpt }) =>
            excerpt.filter(({ hit }) => hit).map(({ text }) => text),
        );
    }
    assert.deepEqual(await hits("softbox"), ["softbox"]);
    assert.deepEqual(await hits("newsletter"), ["Newsletter"]);
    await device.remove("posts", idOf("Newsletter"));
    assert.deepEqual(await hits("softbox"), []);
});

test("no post reaches the collaborator who has its idea", async () => {
    const { devices, signIn, ideaId, versionId, idOf } = await start(1, ["Secret platform"]);
    const member = await signUp(server.url);
    const [asOwner, asMember] = [signIn, member].map(({ token }) => clientOf(server.url, token));
    const { body: invitation } = await asOwner.post("/team/invite", { role: "camera" });
    await asMember.post("/team/accept", { code: invitation.inviteCode });
    const id = idOf("Secret platform");
    await devices[0].update("posts", id, { caption: "Secret caption", versionId });
    await devices[0].update("ideas", ideaId, {
        assigneeId: member.user.id,
        chosenVersionId: versionId,
    });
    await devices[0].sync();

    const seen = JSON.stringify([
        (await asMember.send("GET", "/assigned")).body,
        await asMember.pull(),
    ]);
    assert.match(seen, /Lamp/);
    assert.doesNotMatch(seen, new RegExp(`Secret|${id}`));
});
