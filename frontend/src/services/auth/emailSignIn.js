import { publicApi } from "../api/publicApi.js";

export const signInWithEmail = ({ email, password }) =>
    publicApi().post("/auth/login", { email, password });

export const signUpWithEmail = ({ email, password }) =>
    publicApi().post("/auth/signup", { email, password });
