import { startStandIn } from "../../backend/app/standIn.js";
import { startProviders } from "../../backend/tests/support/providers/index.js";
import { postAppleForm } from "../../backend/tests/support/signIn.js";

const providers = await startProviders();
const server = await startStandIn(providers.settings);

const actions = {
    googleToken: providers.google.token,
    appleCredential: providers.apple.credential,
    answerApple: async (url, choice) =>
        postAppleForm((await providers.apple.answersTo(url))[choice]),
    lastCode: providers.whatsapp.lastCode,
    setOutage: providers.setOutage,
};

process.on("message", async ([action, ...values]) => {
    process.send((await actions[action](...values)) ?? null);
});
process.on("disconnect", () => server.close().then(providers.close));
process.send(server.url);
