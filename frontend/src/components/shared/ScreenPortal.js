import { QueryClientContext } from "@tanstack/react-query";
import { NavigationContext, NavigationRouteContext } from "expo-router/react-navigation";
import { use, useState } from "react";
import { Portal } from "react-native-paper";
import { CategoriesContext, StatusesContext } from "../../hooks/useLabels.js";
import { useSession } from "../../hooks/useSession.js";
import { StandingContext } from "../../hooks/useTeam.js";
import { InPortalContext } from "./useEcho.js";

const CARRIED = [
    QueryClientContext,
    NavigationContext,
    NavigationRouteContext,
    StatusesContext,
    CategoriesContext,
    StandingContext,
];

// A portal's content outlives its screen by one render, which must not meet an ended session.
function WhileSessionLasts({ children }) {
    const session = useSession();
    const [first] = useState(session);
    return session === first ? children : null;
}

/** Paper's Portal, which draws above every screen, with the contexts that it would leave behind. */
export function ScreenPortal({ children }) {
    let content = <InPortalContext value={true}>{children}</InPortalContext>;
    for (const Context of CARRIED) content = <Context value={use(Context)}>{content}</Context>;
    return (
        <Portal>
            <WhileSessionLasts>{content}</WhileSessionLasts>
        </Portal>
    );
}
