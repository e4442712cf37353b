import { accountRouter } from "./account.js";
import { assignedRouter } from "./assigned.js";
import { authRouter } from "./auth.js";
import { filesRouter } from "./files.js";
import { healthRouter } from "./health.js";
import { passwordResetRouter } from "./passwordReset.js";
import { profileRouter } from "./profile.js";
import { providersRouter } from "./providers.js";
import { syncRouter } from "./sync.js";
import { teamRouter } from "./team.js";

/**
 * Fastify plugins, each given the services as its options. A route needs a signed-in
 * `request.user` unless it has `config: { public: true }`.
 */
// prettier-ignore
export const ROUTERS = [
    healthRouter,
    authRouter,
    providersRouter,
    passwordResetRouter,
    syncRouter,
    filesRouter,
    teamRouter,
    assignedRouter,
    profileRouter,
    accountRouter,
];
