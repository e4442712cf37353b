import { publicApi } from "../api/publicApi.js";
import { signInWithProof } from "./providers.js";

/** Answers { phone }, the number as the server understood it. */
export const sendWhatsappCode = (phone) => publicApi().post("/auth/whatsapp/code", { phone });

export const signInWithWhatsapp = (phone, code) =>
    signInWithProof({ provider: "whatsapp", phone, token: code });
