import { publicApi } from "../api/publicApi.js";
import { withInvitation } from "../team/heldInvitation.js";

export const signInWithEmail = ({ email, password }) =>
    publicApi().post("/auth/login", { email, password });

export const signUpWithEmail = ({ email, password, displayName }) =>
    publicApi().post("/auth/signup", withInvitation({ email, password, displayName }));

/** Answers { mail }, which says whether this server sends mail. */
export const requestResetLink = (email) => publicApi().post("/auth/forgot", { email });

export const checkResetLink = (token) => publicApi().post("/auth/reset/check", { token });

export const resetPassword = (token, password) =>
    publicApi().post("/auth/reset", { token, password });
