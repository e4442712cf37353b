import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { offerUndo } from "../../../context/attempt.js";
import { usePreferences } from "../../../context/usePreferences.js";
import { choose, confirm } from "../../../context/usePrompts.js";
import { AppProviders } from "../../shell/AppProviders.js";
import { InstantRows } from "../../todos/InstantRows.js";
import { ColorField } from "../ColorField.js";
import { DayRow } from "../DayRow.js";
import { Dialog } from "../Dialog.js";
import { Icon } from "../Icon.js";
import { ReorderList } from "../ReorderList.js";
import { Row } from "../Row.js";
import { TimePicker } from "../TimePicker.js";

async function show(children) {
    usePreferences.setState({ loaded: true, theme: "dark" });
    render(<AppProviders>{children}</AppProviders>);
    await act(async () => {});
}

const press = (name, role = "button") =>
    act(async () => fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: {} }));

test("questions wait their turn", async () => {
    await show(null);
    let picked, agreed;
    await act(async () => {
        picked = choose({
            title: "Stage",
            options: [{ value: 0, label: "Idea", selected: false }],
        });
        agreed = confirm({ title: "Delete it?", confirmLabel: "Delete" });
    });
    expect(screen.queryByText("Delete it?")).toBeNull();

    await press("Idea", "radio");
    expect(await picked).toBe(0);
    await press("Cancel");
    expect(await agreed).toBe(false);
    expect(screen.queryByText("Delete it?")).toBeNull();
});

test("a question asked from a dialog covers it, and a toast stays in reach of both", async () => {
    await show(<Dialog visible title="New status" onClose={() => {}} />);
    const undo = jest.fn();
    await act(async () => {
        offerUndo("Moved", undo);
        confirm({ title: "Discard it?" });
    });
    expect(screen.queryByText("New status")).toBeNull();

    await press("Undo");
    expect(undo).toHaveBeenCalledTimes(1);
    await press("OK");
    expect(screen.getByText("New status")).toBeOnTheScreen();
});

test("the hex field passes on valid colours only, and names the fault in others", async () => {
    const onChange = jest.fn();
    await show(<ColorField value="#EF4444" onChange={onChange} />);
    expect(screen.getByRole("radio", { name: "Red" })).toBeChecked();

    fireEvent.changeText(screen.getByLabelText("Hex code"), "reddish");
    expect(screen.getByRole("alert")).toHaveTextContent(/3 or 6 hex digits/);
    fireEvent.changeText(screen.getByLabelText("Hex code"), " f00 ");
    expect(onChange.mock.calls).toEqual([["#FF0000"]]);
});

test("an unfinished hex code gives back the colour from before, not the fragment that passed", async () => {
    const colors = [];
    function Form() {
        const [color, setColor] = useState("#EF4444");
        return (
            <ColorField value={color} onChange={(next) => colors.push(next) && setColor(next)} />
        );
    }
    await show(<Form />);
    for (const text of ["", "#FF8", "#FF88", "#FF880"])
        fireEvent.changeText(screen.getByLabelText("Hex code"), text);
    expect(colors).toEqual(["#FFFF88", "#EF4444"]);
});

test("a day that does not exist is refused at its field, and a real one is taken", async () => {
    const onChange = jest.fn();
    await show(<DayRow label="Deadline" value={null} onChange={onChange} />);
    await press("Deadline, Not set");

    fireEvent.changeText(screen.getByLabelText("Date"), "2027-02-30");
    await press("Done");
    expect(screen.getByRole("alert")).toHaveTextContent(/real day/);
    fireEvent.changeText(screen.getByLabelText("Date"), "10 March 2027");
    await press("Done");
    expect(onChange.mock.calls).toEqual([["2027-03-10"]]);
});

test("a typed time is taken", async () => {
    const onChange = jest.fn();
    await show(<TimePicker visible title="Time" onChange={onChange} onClose={() => {}} />);

    fireEvent.changeText(screen.getByLabelText("Hours and minutes"), "2:05 pm");
    await press("Done");
    expect(onChange.mock.calls).toEqual([[{ hours: 14, minutes: 5 }]]);
});

test("the time steps to the next quarter, and a tap outside keeps it", async () => {
    const onChange = jest.fn();
    const value = { hours: 23, minutes: 37 };
    await show(
        <TimePicker visible title="Time" value={value} onChange={onChange} onClose={() => {}} />,
    );
    for (const step of ["Later", "Later", "Later", "Earlier"]) await press(step);
    fireEvent.press(screen.getByTestId("modal-backdrop", { includeHiddenElements: true }));
    expect(onChange.mock.calls).toEqual([[{ hours: 0, minutes: 0 }]]);
});

test("a day that was picked stays when its time is cancelled", async () => {
    const onChange = jest.fn();
    await show(<InstantRows dayLabel="Due" timeLabel="Time" value={null} onChange={onChange} />);
    await press("Due, Not set");
    fireEvent.changeText(screen.getByLabelText("Date"), "2099-03-10");
    await press("Done");
    await press("Cancel");
    expect(onChange.mock.calls).toEqual([[new Date(2099, 2, 10, 9).toISOString()]]);
});

describe("moving a row by its menu", () => {
    const rows = ["A", "B", "C"].map((name) => ({ id: name, name }));
    const shownOrder = () =>
        screen.getAllByLabelText(/^Move [ABC]$/).map((h) => h.props.accessibilityLabel.at(-1));

    async function moveLastToTop(onReorder) {
        await show(
            <ReorderList data={rows} onReorder={onReorder} renderItem={(row) => row.handle} />,
        );
        await press("Move C");
        await press("Move to top");
    }

    test("shows the new order at once", async () => {
        const onReorder = jest.fn();
        await moveLastToTop(onReorder);
        expect(onReorder).toHaveBeenCalledWith([rows[2], rows[0], rows[1]], { lastToEnd: false });
        expect(shownOrder()).toEqual(["C", "A", "B"]);
    });

    test("goes back, and says so, when the save fails", async () => {
        await moveLastToTop(() => Promise.reject(new Error("The device is full.")));
        expect(screen.getByText("The order was not saved. The device is full.")).toBeOnTheScreen();
        expect(shownOrder()).toEqual(["A", "B", "C"]);
    });
});

test.each([
    ["#000080", "#FFFFFF"],
    ["#FFFFFF", "#000000"],
])("a row's icon stays legible in the colour %s", async (color, ink) => {
    await show(<Row icon="star" color={color} label="Favourite" />);
    expect(screen.UNSAFE_getByType(Row).findByType(Icon).props.color).toBe(ink);
});
