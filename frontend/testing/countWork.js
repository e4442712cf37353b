import { screen } from "@testing-library/react-native";
import Database from "better-sqlite3";
import { Text, View } from "react-native";

const QUIET_MS = 500;

const callsOf = (spies) => spies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);

/** How many components are mounted, the libraries' included. */
export const countComponents = () => screen.UNSAFE_root.findAll(() => true).length;

/** The `renders` of views and texts and the SQL `queries` from an action's start until all is quiet. */
export async function countWork(action) {
    const renders = [View, Text].map(({ prototype }) => jest.spyOn(prototype, "render"));
    const queries = [jest.spyOn(Database.prototype, "prepare")];
    const spies = [...renders, ...queries];
    try {
        await action();
        for (let seen; seen !== callsOf(spies);) {
            seen = callsOf(spies);
            await new Promise((resolve) => setTimeout(resolve, QUIET_MS));
        }
        return { renders: callsOf(renders), queries: callsOf(queries) };
    } finally {
        spies.forEach((spy) => spy.mockRestore());
    }
}
