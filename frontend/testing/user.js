import { fireEvent, screen } from "@testing-library/react-native";

/** Waits for the control with this name: a button, unless `role` says otherwise. */
export const find = (name, role = "button") => screen.findByRole(role, { name });

// A handler that opens a dialog returns a promise that lasts until it is answered.
export const press = async (name, role) => void fireEvent.press(await find(name, role));

export const type = async (label, text) =>
    fireEvent.changeText(await screen.findByLabelText(label), text);
