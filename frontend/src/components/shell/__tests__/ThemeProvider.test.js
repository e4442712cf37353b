import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { colord } from "colord";
import { NavigationBar } from "expo-navigation-bar";
import * as SplashScreen from "expo-splash-screen";
import * as SystemUI from "expo-system-ui";
import { Appearance, Platform, StatusBar, StyleSheet, TextInput } from "react-native";
import { PALETTES } from "../../../constants/tokens.js";
import { usePreferences } from "../../../context/usePreferences.js";
import { Text } from "../../shared/Text.js";
import { ErrorScreen } from "../ErrorScreen.js";
import { ThemeProvider } from "../ThemeProvider.js";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock("expo-navigation-bar", () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock("react-native/Libraries/Utilities/useColorScheme", () => ({
    __esModule: true,
    default: () => mockUseSystem((system) => system.scheme),
}));

const mockUseSystem = require("zustand").create(() => ({ scheme: "light" }));
const splashHoldsAtImport = SplashScreen.preventAutoHideAsync.mock.calls.length;
jest.spyOn(Appearance, "setColorScheme");
jest.spyOn(StatusBar, "setBarStyle").mockImplementation(() => {});

const saved = (state) => JSON.stringify({ state, version: 0 });
const choose = (theme) => act(async () => usePreferences.getState().update({ theme }));
const colorOf = (text) =>
    colord(StyleSheet.flatten(screen.getByText(text).props.style).color)
        .toHex()
        .toUpperCase();

/** Starts as after a restart, and returns the function that lets the slow storage answer. */
function launch(children = <Text>Ideas</Text>) {
    usePreferences.setState(usePreferences.getInitialState());
    jest.clearAllMocks();
    let answer;
    AsyncStorage.getItem.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    usePreferences.persist.rehydrate();
    render(<ThemeProvider>{children}</ThemeProvider>);
    return (stored) => act(async () => answer(stored));
}

beforeEach(() => mockUseSystem.setState({ scheme: "light" }));

test("holds the splash and draws nothing until the saved choice is read", async () => {
    const answer = launch();
    expect(splashHoldsAtImport).toBe(1);
    expect(screen.toJSON()).toBeNull();

    await answer(saved({ theme: "dark" }));
    expect(colorOf("Ideas")).toBe(PALETTES.dark.primary);
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    fireEvent(screen.getByTestId("theme-root"), "layout");
    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test("a dark start on a light system never paints the surroundings light", async () => {
    await launch()(saved({ theme: "dark" }));

    expect(Appearance.setColorScheme.mock.calls).toEqual([["dark"]]);
    expect(SystemUI.setBackgroundColorAsync.mock.calls).toEqual([[PALETTES.dark.canvas]]);
    expect(StatusBar.setBarStyle.mock.calls).toEqual([["light-content"]]);
    expect(NavigationBar.setStyle.mock.calls).toEqual(Platform.OS === "android" ? [["light"]] : []);
});

test("with no choice it follows the system, live", async () => {
    await launch()(null);
    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith("unspecified");
    expect(colorOf("Ideas")).toBe(PALETTES.light.primary);

    act(() => mockUseSystem.setState({ scheme: "dark" }));
    expect(colorOf("Ideas")).toBe(PALETTES.dark.primary);
    expect(StatusBar.setBarStyle).toHaveBeenLastCalledWith("light-content");
});

test.each(["{not json", "null", "7", saved({ theme: "sepia", prompterSize: 500 })])(
    "the unreadable value %s falls back to the defaults",
    async (stored) => {
        mockUseSystem.setState({ scheme: "dark" });
        await launch()(stored);

        expect(colorOf("Ideas")).toBe(PALETTES.dark.primary);
        expect(usePreferences.getState()).toMatchObject({ theme: "system", prompterSize: 40 });
    },
);

test("a switch is saved, and remounts nothing", async () => {
    const mounted = jest.fn();
    await launch(
        <>
            <Text>Ideas</Text>
            <TextInput ref={mounted} />
        </>,
    )(saved({ theme: "light" }));

    await choose("dark");

    expect(colorOf("Ideas")).toBe(PALETTES.dark.primary);
    expect(mounted).toHaveBeenCalledTimes(1);
    expect(JSON.parse(await AsyncStorage.getItem("preferences")).state.theme).toBe("dark");
});

test("the error screen has the theme too, and offers to try again", async () => {
    const retry = jest.fn();
    usePreferences.setState({ loaded: true, theme: "dark" });
    render(<ErrorScreen error={new Error("Broken")} retry={retry} />);
    await screen.findByText("Something went wrong");

    expect(colorOf("Something went wrong")).toBe(PALETTES.dark.primary);
    fireEvent.press(screen.getByRole("button", { name: "Try again" }));
    expect(retry).toHaveBeenCalled();
});
