import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { campaignItemId } from "../../../../../domain/campaigns.js";
import { newAccount, renderApp } from "../../../../testing/renderApp.js";

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test("ideas join a campaign in the order picked", async () => {
    const account = await newAccount();
    const campaignId = await account.add("campaigns", { name: "Spring", color: "#8B5CF6" });
    const [lamp, mic] = await account.addMany("ideas", [{ title: "Lamp" }, { title: "Mic" }]);
    await renderApp({ account, url: "/campaigns" });

    await press("button", /^Spring, 0 ideas/);
    await press("button", "Add ideas");
    await press("checkbox", /^Mic/);
    await press("checkbox", /^Lamp/);
    await press("button", "Add 2 ideas");
    expect(await screen.findByLabelText("Priority 2")).toBeOnTheScreen();

    const priorityOf = async (ideaId) =>
        (await account.record("campaignItems", campaignItemId(campaignId, ideaId)))?.priority;
    await waitFor(async () =>
        expect([await priorityOf(mic), await priorityOf(lamp)]).toEqual([1, 2]),
    );
});
