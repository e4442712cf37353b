import { isRunningInExpoGo } from "expo";

jest.unmock("expo-notifications/build/DevicePushTokenAutoRegistration.fx");

// Some releases of expo-notifications throw there on Android as they are imported.
test("the notifier loads in Expo Go, with only a warning about remote push", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
    expect(isRunningInExpoGo()).toBe(true);
    const { notifier } = require("../notifier.js");
    expect(await notifier.scheduled()).toEqual([]);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining("Expo Go"));
});
