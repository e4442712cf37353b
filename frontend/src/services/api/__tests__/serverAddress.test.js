import { serverAddress } from "../serverAddress";

jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "laptop.test:8081" } }));

afterEach(() => {
    delete process.env.EXPO_PUBLIC_API_PORT;
    delete process.env.EXPO_PUBLIC_API_URL;
});

test("in development the server is beside Expo, even when a release address is set", () => {
    Object.assign(process.env, {
        EXPO_PUBLIC_API_PORT: "8000",
        EXPO_PUBLIC_API_URL: "https://example.com",
    });
    expect(serverAddress()).toBe("http://laptop.test:8000");
});

test("a release build takes its address from configuration, and says when there is none", () => {
    expect(serverAddress).toThrow("Set EXPO_PUBLIC_API_URL");
    process.env.EXPO_PUBLIC_API_URL = "https://example.com/";
    expect(serverAddress()).toBe("https://example.com");
});
