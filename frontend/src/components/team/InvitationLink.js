import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { serverAddressSchema, serverName } from "../../../../domain/servers.js";
import { useAuth } from "../../context/useAuth.js";
import { showToast } from "../../context/useToast.js";
import { canChooseServer, serverAddress } from "../../services/api/serverAddress";
import { holdInvitation } from "../../services/team/heldInvitation.js";

function follow(code, linkServer) {
    const signedIn = useAuth.getState().phase === "signedIn";
    const server = canChooseServer && serverAddressSchema.safeParse(linkServer).data;
    const elsewhere = server && server !== serverAddress();
    if (elsewhere && signedIn) {
        const message = `This invitation is for ${serverName(server)}. Sign out, and open it again.`;
        showToast({ tone: "info", message });
        return router.dismissTo("/");
    }
    if (code) holdInvitation(String(code), server);
    if (signedIn) router.dismissTo("/join-team");
    else router.dismissTo({ pathname: "/sign-in", params: elsewhere ? { server } : {} });
}

/** Keeps the code of /join#CODE, or of the app's own join?code=CODE&server=ADDRESS, and moves on. */
export function InvitationLink() {
    const { "#": fragment, code = fragment, server } = useLocalSearchParams();
    useFocusEffect(useCallback(() => void follow(code, server), [code, server]));
    return null;
}
