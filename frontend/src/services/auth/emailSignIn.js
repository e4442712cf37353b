import { publicApi } from "../api/publicApi.js";

export const signInWithEmail = ({ email, password }) =>
    publicApi().post("/auth/login", { email, password });

export const signUpWithEmail = ({ email, password, displayName }) =>
    publicApi().post("/auth/signup", { email, password, displayName });

/** Answers { mail }, which says whether this server sends mail. */
export const requestResetLink = (email) => publicApi().post("/auth/forgot", { email });

export const resetPassword = (token, password) =>
    publicApi().post("/auth/reset", { token, password });
