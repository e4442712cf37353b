import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { CodedError } from "expo-modules-core";
import { useLayoutEffect, useState } from "react";
import { BackHandler, TextInput } from "react-native";
import { attempt } from "../../../context/attempt.js";
import { useAuth } from "../../../context/useAuth.js";
import { usePreferences } from "../../../context/usePreferences.js";
import { confirm } from "../../../context/usePrompts.js";
import { useRequestForm } from "../../../hooks/useRequestForm.js";
import { useWorkspace } from "../../../hooks/useSession.js";
import { AppProviders } from "../../shell/AppProviders.js";
import { Dialog } from "../Dialog.js";
import { FormDialog } from "../FormDialog.js";
import { Text } from "../Text.js";
import { useEcho } from "../useEcho.js";

async function show(children) {
    usePreferences.setState({ loaded: true });
    render(<AppProviders>{children}</AppProviders>);
    await act(async () => {});
}

afterEach(() => jest.restoreAllMocks());

test("a closed dialog mounts nothing", async () => {
    const Content = jest.fn(() => null);
    await show(
        <Dialog visible={false} title="Shut">
            <Content />
        </Dialog>,
    );
    expect(Content).not.toHaveBeenCalled();
    expect(screen.queryByTestId("modal", { includeHiddenElements: true })).toBeNull();
});

test("Android's back button closes only the top dialog", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    const onClose = jest.fn();
    await show(<Dialog visible title="Beneath" onClose={onClose} />);
    let answer;
    await act(async () => void (answer = confirm({ title: "On top" })));

    await act(async () => listen.mock.lastCall[1]());
    expect(await answer).toBe(false);
    expect(onClose).not.toHaveBeenCalled();
});

test("a field in a dialog is never drawn with the text from before a keystroke", async () => {
    const drawn = [];
    // As a phone's own input does, it draws again at once with what was typed.
    function Input(props) {
        const { value, onChangeText } = useEcho(props);
        const [typed, setTyped] = useState("");
        useLayoutEffect(() => void drawn.push([typed, value]));
        const type = (text) => [setTyped, onChangeText].forEach((tell) => tell(text));
        return <TextInput aria-label="Name" value={value} onChangeText={type} />;
    }
    function Form() {
        const [name, setName] = useState("");
        return (
            <Dialog visible title="New">
                <Input value={name} onChangeText={setName} />
            </Dialog>
        );
    }
    await show(<Form />);
    fireEvent.changeText(screen.getByLabelText("Name"), "a");

    expect(drawn.at(-1)).toEqual(["a", "a"]);
    expect(drawn).not.toContainEqual(["a", ""]);
});

test("a session may end under an open dialog", async () => {
    const Content = () => <Text>{useWorkspace().name}</Text>;
    const Screen = () =>
        useAuth((state) => state.session) && (
            <Dialog visible title="Open">
                <Content />
            </Dialog>
        );
    useAuth.setState({ session: { workspace: { name: "Mine" } } });
    await show(<Screen />);
    expect(screen.getByText("Mine")).toBeOnTheScreen();

    await act(async () => useAuth.setState({ session: null }));
    expect(screen.queryByText("Open")).toBeNull();
});

test("a fault in the code is logged, and the user gets plain words", async () => {
    const log = jest.spyOn(console, "error").mockImplementation(() => {});
    await show(null);
    await act(() => attempt(() => null.title));
    expect(screen.getByText(/^Something went wrong\. Try again/)).toBeOnTheScreen();
    expect(log).toHaveBeenCalledWith(expect.any(TypeError));
});

test.each([
    new RangeError("Invalid time value"),
    new CodedError("ERR_UNEXPECTED", "Call to function 'setValueWithKeyAsync' has been rejected."),
])("a form that fails with %s shows plain words", async (error) => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    function FailingForm() {
        const request = useRequestForm({}, () => Promise.reject(error));
        return <FormDialog title="Name" request={request} onClose={() => {}} />;
    }
    await show(<FailingForm />);
    await act(async () => fireEvent.press(screen.getByRole("button", { name: "Save" })));
    expect(await screen.findByText(/^Something went wrong\. Try again/)).toBeOnTheScreen();
    expect(screen.queryByText(error.message)).toBeNull();
});
