import { useAuth } from "../context/useAuth.js";

/** The signed-in session: { user, workspace, api, editors, features, sync }. */
export const useSession = () => useAuth((state) => state.session);

export const useWorkspace = () => useSession().workspace;
