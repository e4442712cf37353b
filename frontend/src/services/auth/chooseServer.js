import { serverAddressSchema, serverName } from "../../../../domain/servers.js";
import { createApi } from "../api/client.js";
import { saveServerAddress } from "../api/serverAddress";
import { setInvitationTried } from "../team/heldInvitation.js";

const PATIENCE_MS = 10_000;

async function requirePlanner(address) {
    const name = serverName(address);
    const info = await createApi({ baseUrl: address })
        .get("/auth/providers", { timeout: PATIENCE_MS })
        .catch((error) => {
            if (!error.offline) return null;
            throw new Error(
                `Can't reach ${name}. Check the address, your connection and its certificate.`,
            );
        });
    if (typeof info?.mail !== "boolean") {
        throw new Error(`${name} answered, but it is not a Video Script Planner server.`);
    }
}

/** Makes a typed address the app's server, once it has answered as one. */
export async function chooseServer(typed) {
    const address = serverAddressSchema.parse(typed);
    if (!__DEV__ && !address.startsWith("https:")) {
        throw new Error("The app needs an https:// address, so that your password travels safely.");
    }
    await requirePlanner(address);
    await saveServerAddress(address);
    // A held invitation may have been waiting for this server.
    setInvitationTried(false);
}
