import { createStore } from "zustand";
import { openByteStore } from "../files/byteStore";
import { createEarlierAccounts } from "./earlierAccounts.js";

/** Looks, once the server answers, for work that it has lost. `state.lost` is what to offer. */
export function startEarlierWork({ workspace, api, user }) {
    const accounts = createEarlierAccounts({ workspace, api, user, openStore: openByteStore });
    const state = createStore(() => ({ lost: null }));
    let looked = false;

    return {
        state,
        bringIn: accounts.bringIn,
        putOff: () => state.setState({ lost: null }),
        async discard(lost) {
            await accounts.discard(lost);
            state.setState({ lost: await accounts.findLost() });
        },
        async syncStep() {
            if (!looked) state.setState({ lost: await accounts.findLost() });
            looked = true;
        },
    };
}
