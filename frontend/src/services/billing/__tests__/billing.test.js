import { billing } from "../billing.js";

const EVERYTHING = ["workspace", "teleprompter", "campaigns", "files", "team"];

test("everyone is entitled to everything, also after a restore", async () => {
    expect(await billing.getEntitlements()).toEqual(EVERYTHING);
    expect(await billing.restore()).toEqual(EVERYTHING);
});

test("a purchase is refused by name, and changes nothing", async () => {
    await expect(billing.purchase("pro")).rejects.toThrow("“pro” is not for sale.");
    expect(await billing.getEntitlements()).toEqual(EVERYTHING);
});
