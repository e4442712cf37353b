import fc from "fast-check";
import { playTouches } from "./taps.js";

const CONTROLS = ["button", "checkbox", "link", "radio", "switch", "tab"]
    .map((role) => `[role=${role}]`)
    .concat("input:not([type=file])", "textarea")
    .join();

// These would end the walk, or turn a collaborator into an owner.
const AVOIDED = /^(?:Sign out|Delete account|Leave team|Start .*workspace)/;

const TEXTS = [
    "",
    "Lamp",
    "All",
    "#FF880",
    "2027-03-10",
    "930",
    "灯光 🎬",
    "a\nb",
    "x".repeat(130),
];

/** Runs in the page: each control that a finger could reach, by scrolling if need be. */
function findControls(selector) {
    return [...document.querySelectorAll(selector)].flatMap((element, index) => {
        const hidden = element.closest("[inert], [aria-hidden=true], [aria-disabled=true]");
        if (hidden || !element.checkVisibility({ visibilityProperty: true })) return [];
        const name = (element.ariaLabel ?? element.innerText).split(/, |\n/)[0].slice(0, 40);
        return [{ index, name, typed: element.matches("textarea, input:not([type=range])") }];
    });
}

/** Runs in the page: brings a control into view, and gives its centre. */
function reach([selector, index]) {
    const element = document.querySelectorAll(selector)[index];
    element?.scrollIntoView({ block: "nearest", inline: "nearest" });
    const { x, y, width, height } = element?.getBoundingClientRect() ?? new DOMRect();
    return { x: x + width / 2, y: y + height / 2 };
}

const MOVES = {
    tap: { weight: 14, play: (page, spot) => playTouches(page, [spot]) },
    "double tap": {
        weight: 4,
        play: (page, spot, roll) => playTouches(page, [spot, { ...spot, gap: 40 + (roll % 260) }]),
    },
    hold: { weight: 1, play: (page, spot) => playTouches(page, [{ ...spot, hold: 700 }]) },
    Back: { weight: 2 },
};

const stepArbitrary = fc.record({
    move: fc.constantFrom(
        ...Object.entries(MOVES).flatMap(([move, { weight }]) => Array(weight).fill(move)),
    ),
    roll: fc.nat(1e6),
    text: fc.constantFrom(...TEXTS),
});

/** The steps of a walk, which are the same for the same seed. */
export const planWalk = (seed, length) =>
    fc.sample(stepArbitrary, { seed, numRuns: length, unbiased: true });

/** Returns a function that takes one step on the page and says what it did. */
export function startWalk(page) {
    const visits = new Map();

    // One of those pressed least, so that a short walk gets far.
    function choose(controls, roll) {
        const visitsOf = ({ name }) => visits.get(name) ?? 0;
        const fewest = Math.min(...controls.map(visitsOf));
        const fresh = controls.filter((control) => visitsOf(control) <= fewest + (roll % 2));
        const control = fresh[Math.floor(roll / 2) % fresh.length];
        visits.set(control.name, visitsOf(control) + 1);
        return control;
    }

    async function goBack() {
        await page.evaluate(() => {
            const { navigation } = window;
            if (navigation.entries()[navigation.currentEntry.index - 1]?.sameDocument)
                history.back();
        });
        return "Back";
    }

    async function act({ move, roll, text }) {
        await page.locator(CONTROLS).filter({ visible: true }).first().waitFor();
        const found = await page.evaluate(findControls, CONTROLS);
        const controls = found.filter(({ name }) => !AVOIDED.test(name));
        if (move === "Back" || controls.length === 0) return goBack();

        const { index, name, typed } = choose(controls, roll);
        await MOVES[move].play(page, await page.evaluate(reach, [CONTROLS, index]), roll);
        if (!typed) return `${move} “${name}”`;
        await page.keyboard.press("ControlOrMeta+a");
        await (text ? page.keyboard.insertText(text) : page.keyboard.press("Delete"));
        return `${move} “${name}” and type ${JSON.stringify(text)}`;
    }

    return async (step) => {
        const where = new URL(page.url()).pathname;
        const did = await act(step);
        await page.getByTestId("tap-shield").waitFor({ state: "detached" });
        return `${where}: ${did}`;
    };
}
