import { create } from "zustand";

/** How many inner screens have focus: a count, as one may gain it before the last has lost it. */
export const useHeaderSurface = create(() => ({ innerScreens: 0 }));

const count = (step) =>
    useHeaderSurface.setState(({ innerScreens }) => ({ innerScreens: innerScreens + step }));

/** A focus effect that gives the top strip the inner header's colour. */
export function claimHeaderSurface() {
    count(1);
    return () => count(-1);
}
