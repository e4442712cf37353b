import { deleteSecret } from "../../auth/secretStorage";
import {
    deviceAccountId,
    loadServerAddress,
    saveServerAddress,
    serverAddress,
} from "../serverAddress";

jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "laptop.test:8081" } }));

const build = (address) => (process.env.EXPO_PUBLIC_API_URL = address);

afterEach(async () => {
    delete process.env.EXPO_PUBLIC_API_PORT;
    delete process.env.EXPO_PUBLIC_API_URL;
    await deleteSecret("server");
    await loadServerAddress({ signedIn: false });
});

test("in development the server is beside Expo, wherever that is today", async () => {
    build("https://example.com");
    process.env.EXPO_PUBLIC_API_PORT = "8000";
    await loadServerAddress({ signedIn: true });
    expect(serverAddress()).toBe("http://laptop.test:8000");
    process.env.EXPO_PUBLIC_API_PORT = "8001";
    expect(serverAddress()).toBe("http://laptop.test:8001");
});

test("the built-in address is only the default", async () => {
    expect(serverAddress()).toBeNull();
    build("https://example.com/");
    expect(serverAddress()).toBe("https://example.com");
    await saveServerAddress("https://example.org");
    await loadServerAddress({ signedIn: false });
    expect(serverAddress()).toBe("https://example.org");
});

test("a sign-in from before the setting keeps its data and server, whatever later builds say", async () => {
    build("https://example.com");
    await loadServerAddress({ signedIn: true });
    build("https://example.org");
    await loadServerAddress({ signedIn: true });
    expect([serverAddress(), deviceAccountId("a")]).toEqual(["https://example.com", "a"]);
});
