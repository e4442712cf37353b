import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { DEFAULT_FORMAT, FORMATS } from "../../../domain/formats.js";
import { STAGES } from "../../../domain/stages.js";

export const PROMPTER_SPEED = { min: 1, max: 10 };
export const PROMPTER_SIZE = { min: 24, max: 96 };

const within =
    ({ min, max }) =>
    (value) =>
        Number.isInteger(value) && value >= min && value <= max;

const isFlag = (value) => typeof value === "boolean";

const PREFERENCES = {
    theme: { initial: "system", accepts: (value) => ["light", "dark", "system"].includes(value) },
    prompterSpeed: { initial: 5, accepts: within(PROMPTER_SPEED) },
    prompterSize: { initial: 40, accepts: within(PROMPTER_SIZE) },
    prompterMirror: { initial: false, accepts: isFlag },
    prompterMatchesTime: { initial: true, accepts: isFlag },
    lastFormat: { initial: DEFAULT_FORMAT, accepts: (value) => Object.hasOwn(FORMATS, value) },
    boardStage: { initial: STAGES[0], accepts: (value) => STAGES.includes(value) },
};

// Release 1.0 had only the speed slider, and whoever moved it keeps that speed.
const withOwnSpeed = (stored) => ({
    prompterMatchesTime: readable(stored).prompterSpeed === PREFERENCES.prompterSpeed.initial,
    ...stored,
});

const readable = (stored) =>
    Object.fromEntries(
        Object.entries(PREFERENCES).map(([name, { initial, accepts }]) => [
            name,
            accepts(stored?.[name]) ? stored[name] : initial,
        ]),
    );

/** This device's choices, which outlast restarts and sign-outs; `loaded` once they are read. */
export const usePreferences = create(
    persist((set) => ({ ...readable(), loaded: false, update: (changes) => set(changes) }), {
        // public/index.html reads this key too, to paint the page before the app loads.
        name: "preferences",
        storage: createJSONStorage(() => AsyncStorage),
        partialize: readable,
        merge: (stored, current) => ({ ...current, ...readable(withOwnSpeed(stored)) }),
        onRehydrateStorage: (initial) => () => initial.update({ loaded: true }),
    }),
);
