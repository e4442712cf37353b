import { screen, waitFor } from "@testing-library/react-native";
import { campaignItemId } from "../../../../../domain/campaigns.js";
import { newAccount, renderApp } from "../../../../testing/renderApp.js";
import { press } from "../../../../testing/user.js";

test("ideas join a campaign in the order picked", async () => {
    const account = await newAccount();
    const campaignId = await account.add("campaigns", { name: "Spring", color: "#8B5CF6" });
    const [lamp, mic] = await account.addMany("ideas", [{ title: "Lamp" }, { title: "Mic" }]);
    await renderApp({ account, url: "/campaigns" });

    await press(/^Spring, 0 ideas/);
    await press("Add ideas");
    await press(/^Mic/, "checkbox");
    await press(/^Lamp/, "checkbox");
    await press("Add 2 ideas");
    expect(await screen.findByLabelText("Priority 2")).toBeOnTheScreen();

    const priorityOf = async (ideaId) =>
        (await account.record("campaignItems", campaignItemId(campaignId, ideaId)))?.priority;
    await waitFor(async () =>
        expect([await priorityOf(mic), await priorityOf(lamp)]).toEqual([1, 2]),
    );
});
