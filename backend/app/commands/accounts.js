import { createInterface } from "node:readline/promises";
import { emailSchema } from "../../../domain/accounts.js";
import { addressesOf } from "../addresses.js";
import { listAccounts } from "../database/accounts.js";
import { SetupError } from "../errors.js";
import { openData } from "../openData.js";
import { PASSWORD } from "../services/accounts.js";
import { createServices } from "../services/index.js";
import { nameData } from "./data.js";

const LINK_HOURS = 24;

async function withServices(settings, work, options) {
    await nameData(settings, options);
    const db = await openData(settings);
    const { publicUrl } = addressesOf(settings);
    const services = createServices(db, { ...settings, publicUrl }, console);
    try {
        await work(services);
    } finally {
        await services.background.settled();
        await db.destroy();
    }
}

const contactOf = ({ email, provider, subject }) =>
    email ?? (provider === "whatsapp" ? subject : "(no address)");

const megabytes = (bytes) => (bytes / 2 ** 20).toFixed(1);

function printTable(rows) {
    const widths = rows[0].map((_, column) =>
        rows.reduce((width, row) => Math.max(width, row[column].length), 0),
    );
    for (const row of rows) {
        console.log(
            row
                .map((cell, column) => cell.padEnd(widths[column]))
                .join("  ")
                .trimEnd(),
        );
    }
}

/** The accounts that have this email address, WhatsApp number or id. */
async function accountsNamed(db, typed) {
    const name = emailSchema.safeParse(typed).data ?? typed.trim();
    const all = await listAccounts(db);
    const found = all.filter((account) => [account.id, contactOf(account)].includes(name));
    if (found.length === 0) throw new SetupError(`There is no account ${name}. See accounts list.`);
    return found;
}

async function printLink({ passwordReset }, user) {
    const link = await passwordReset.linkFor(user, LINK_HOURS * 60);
    console.log(`This link sets the password of ${user.email}, once, within ${LINK_HOURS} hours:`);
    console.log(link);
}

/** A script cannot be asked, and has said what it wants. */
async function isConfirmed(question) {
    if (!process.stdin.isTTY) return true;
    const terminal = createInterface({ input: process.stdin, output: process.stdout });
    const answer = await terminal.question(`${question} [y/N] `).finally(() => terminal.close());
    return /^y(?:es)?$/i.test(answer.trim());
}

export const list = (settings) =>
    withServices(settings, async ({ db, storage }) => {
        const rows = [["Account", "Signs in with", "Created", "Text MB", "Files MB", "Id"]];
        for (const account of await listAccounts(db)) {
            const { id, provider, createdAt, textBytes } = account;
            const sizes = [textBytes, await storage.bytesOf(id)].map(megabytes);
            rows.push([contactOf(account), provider, createdAt.slice(0, 10), ...sizes, id]);
        }
        printTable(rows);
    });

export function add(settings, typed) {
    const { data: email, error } = emailSchema.safeParse(typed);
    if (error) throw new SetupError(error.issues[0].message);
    async function create(services) {
        const user = await services.accounts.signUp({ email }).catch((error) => {
            if (error.code !== "account_exists") throw error;
            throw new SetupError(`${email} already has an account. See accounts reset-link.`);
        });
        await printLink(services, user);
    }
    return withServices(settings, create, { mayBeEmpty: true });
}

export const resetLink = (settings, typed) =>
    withServices(settings, async (services) => {
        const found = await accountsNamed(services.db, typed);
        const account = found.find(({ provider }) => provider === PASSWORD);
        if (!account) {
            throw new SetupError(`${typed} signs in with ${found[0].provider}, not a password.`);
        }
        await printLink(services, account);
    });

export const remove = (settings, typed) =>
    withServices(settings, async ({ db, accountDeletion }) => {
        const [account, ...others] = await accountsNamed(db, typed);
        if (others.length > 0) {
            const ids = [account, ...others].map(({ id, provider }) => `${id} (${provider})`);
            throw new SetupError(`${typed} has several accounts. Name one: ${ids.join(", ")}`);
        }
        const name = contactOf(account);
        if (!(await isConfirmed(`Delete ${name} and all its work, also from its devices?`))) {
            throw new SetupError("Nothing was removed.");
        }
        await accountDeletion.remove(account);
        console.log(`Removed ${name}, with its records and files.`);
    });
