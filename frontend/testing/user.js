import { fireEvent, screen } from "@testing-library/react-native";

/** Waits for the control with this name: a button, unless `role` says otherwise. */
export const find = (name, role = "button") => screen.findByRole(role, { name });

export const press = async (name, role) => fireEvent.press(await find(name, role));

export const type = async (label, text) =>
    fireEvent.changeText(await screen.findByLabelText(label), text);
