import { campaignItemId } from "../../domain/campaigns.js";
import { button, card, syncNow, tab } from "./index.js";

/** Adds an idea with versions on the server, opens it, and gives its id and theirs. */
export async function openIdeaWith(page, account, versions, title = "Lighting tips") {
    const ideaId = await account.add("ideas", { title });
    const versionIds = await account.addMany(
        "versions",
        versions.map((version) => ({ ideaId, format: "s60", ...version })),
    );
    await syncNow(page);
    await card(
        page,
        `${title}, No status, Idea, Uncategorised, ${versions.length} version`,
    ).click();
    return { ideaId, versionIds };
}

export async function openPrompterOn(page, account, version) {
    const ids = await openIdeaWith(page, account, [version]);
    await button(page, "Teleprompter").click();
    await button(page, "Play").waitFor();
    return ids;
}

export async function openCampaign(page, name) {
    await syncNow(page);
    await tab(page, "Campaigns").click();
    await card(page, name).click();
}

/** Adds a campaign on the server that holds a new idea for each title, in order. */
export async function addCampaign(account, name, titles) {
    const campaignId = await account.add("campaigns", { name, color: "#8B5CF6" });
    const ideaIds = await account.addMany(
        "ideas",
        titles.map((title) => ({ title })),
    );
    await account.push(
        ideaIds.map((ideaId, index) => ({
            table: "campaignItems",
            recordId: campaignItemId(campaignId, ideaId),
            payload: { campaignId, ideaId, priority: index + 1 },
        })),
    );
    return { campaignId, ideaIds };
}
