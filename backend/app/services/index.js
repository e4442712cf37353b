import { createAccountDeletion } from "./accountDeletion.js";
import { createAccounts } from "./accounts.js";
import { createAssigned } from "./assigned.js";
import { createBackground } from "./background.js";
import { createDisk } from "./disk.js";
import { createFiles } from "./files.js";
import { createHealth } from "./health.js";
import { createHousekeeping } from "./housekeeping.js";
import { createKnownNetworks } from "./knownNetworks.js";
import { createLimiter } from "./limiter.js";
import { createMail } from "./mail.js";
import { createPasswordReset } from "./passwordReset.js";
import { createPull } from "./pull.js";
import { createPush } from "./push.js";
import { createQuotas } from "./quotas.js";
import { createSessions } from "./sessions.js";
import { createApple } from "./signIn/apple.js";
import { createAppleBrowser } from "./signIn/appleBrowser.js";
import { createGoogle } from "./signIn/google.js";
import { createIdentities } from "./signIn/identities.js";
import { createWhatsapp } from "./signIn/whatsapp.js";
import { createSignUpPolicy } from "./signUpPolicy.js";
import { createStorage } from "./storage.js";
import { createTeam } from "./team.js";
import { createWaiting } from "./waiting.js";
import { createWakeups } from "./wakeups.js";
import { createWorkspaces } from "./workspaces.js";

/** Each is given { db, settings, now, log } and the services above it. */
const SERVICES = {
    limiter: createLimiter,
    knownNetworks: createKnownNetworks,
    signUpPolicy: createSignUpPolicy,
    background: createBackground,
    wakeups: createWakeups,
    mail: createMail,
    sessions: createSessions,
    accounts: createAccounts,
    passwordReset: createPasswordReset,
    identities: createIdentities,
    google: createGoogle,
    appleBrowser: createAppleBrowser,
    apple: createApple,
    whatsapp: createWhatsapp,
    storage: createStorage,
    disk: createDisk,
    health: createHealth,
    quotas: createQuotas,
    workspaces: createWorkspaces,
    push: createPush,
    pull: createPull,
    files: createFiles,
    team: createTeam,
    assigned: createAssigned,
    waiting: createWaiting,
    accountDeletion: createAccountDeletion,
    housekeeping: createHousekeeping,
};

export function createServices(db, settings, log) {
    const services = { db, settings, log, now: settings.now };
    for (const [name, create] of Object.entries(SERVICES)) services[name] = create(services);
    return services;
}
