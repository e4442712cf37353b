import { isDate } from "./dates.js";
import { cellText } from "./sheet.js";
import { glossary, guessStage, plainName } from "./vocabulary.js";

/** What a column can become. Only roles with `many` can be given to several columns. */
export const ROLES = {
    title: { name: "Title" },
    description: { name: "Description", many: true },
    hook: { name: "Hook", many: true },
    script: { name: "Script", many: true },
    whyItWorks: { name: "Why it works" },
    format: { name: "Format" },
    category: { name: "Category" },
    stage: { name: "Stage" },
    statuses: { name: "Statuses", many: true },
    recordDate: { name: "Recording date" },
    publishDate: { name: "Publish date" },
    platforms: { name: "Platforms" },
    link: { name: "Link" },
    skip: { name: "Leave out", many: true },
};

/** The role that a column's name is known for: { meaning, rank }, or undefined. */
export const roleNamed = glossary({
    title: `title, video title, post title, content title, working title, hook/title, title/hook,
        name, task name, card name, project name, topic, topic idea, idea, video idea, content idea,
        post idea, ideas, headline, subject, video, concept, content, titulo, titre, titel, titolo,
        nombre, nome, tema`,
    description: `description, desc, notes, note, angle, what to show, details, summary, descripcion,
        descricao, beschreibung, notas`,
    hook: "hook, opening hook, opening line, gancho",
    script: "script, full script, video script, body, voiceover, transcript, guion, roteiro, skript",
    whyItWorks: "why it works",
    format: "format, video format, content format, post format, formato",
    category: `category, series, content pillar, pillar, theme, area, content type, categories, type,
        categoria, categorie, kategorie`,
    stage: "stage, status, state, progress, list, list name, estado, etapa, statut, stato",
    statuses: "statuses, tags, labels, tag, label, etiquetas",
    recordDate: `recording date, record date, film date, filming date, shoot date, shooting date,
        film day, shoot day, film, shoot, fecha de grabacion`,
    publishDate: `publish date, publishing date, publication date, published date, post date,
        posting date, date posted, upload date, release date, go live date, scheduled date,
        fecha de publicacion, date, due, due date, scheduled, publish, deadline, dates, fecha, data,
        datum`,
    platforms: "platforms, platform, channel, channels, network, plataforma, plattform, plateforme",
    link: "post url, video url, published url, post link, video link, published link, link, url",
});

const LOOSE_RANK = 100;
const LOOSE_NAMES = [
    ["recordDate", /\b(?:record|film|shoot)\w* (?:date|day)\b/],
    ["publishDate", /\b(?:publish|post|upload)\w* (?:date|day)\b|^date (?:dd|mm|yyyy)\b/],
    ["title", /^title\b/],
    ["hook", /^hook \w$/],
    ["script", /^script (?:v?\d+|\w)$|^(?:short|long|final|draft) (?:form )?script$/],
];

function guessByName(name) {
    const loose = LOOSE_NAMES.find(([, pattern]) => pattern.test(plainName(name)));
    return roleNamed(name) ?? (loose && { meaning: loose[0], rank: LOOSE_RANK });
}

const SAMPLED = 20;

function guessByValues(values) {
    const mostAre = (test) => values.filter(test).length > values.length / 2;
    if (mostAre(isDate)) return "publishDate";
    if (mostAre(guessStage)) return "stage";
    return mostAre((value) => /^https?:|^[\d\s.,%]+$/.test(value)) ? "description" : "title";
}

/** The first few different things that a column holds. */
export function sampleValues({ rows }, column) {
    const values = new Set();
    for (const { cells } of rows) {
        const text = cellText(cells[column]);
        if (text && values.add(text).size === SAMPLED) break;
    }
    return [...values];
}

/** A role for each column. Of two that want the same one the surer wins, and the other is kept as text. */
export function guessRoles(sheet) {
    const samples = sheet.columns.map((_, column) => sampleValues(sheet, column));
    const roles = sheet.columns.map(() => "description");
    function assign(column, role) {
        const free = ROLES[role].many || !roles.includes(role);
        if (free && samples[column].length > 0) roles[column] = role;
    }
    const guesses = sheet.columns.map(({ name, role }, column) => ({
        column,
        ...(role ? { meaning: role, rank: -1 } : guessByName(name)),
    }));
    const known = guesses.filter(({ meaning }) => meaning).sort((a, b) => a.rank - b.rank);
    for (const { column, meaning } of known) assign(column, meaning);

    const hasTitle = roles.includes("title") || roles.includes("hook");
    for (const { column } of guesses.filter(({ meaning }) => !meaning)) {
        const role = guessByValues(samples[column]);
        // A named column of dates may be anything, such as the day on which its row was made.
        if (role === "title" ? !hasTitle : sheet.hasHeader === false) assign(column, role);
    }
    return roles;
}

/** The roles once the user has given one to a column. Its last holder goes into the description. */
export const withRole = (roles, column, role) =>
    roles.map((held, index) => {
        if (index === column) return role;
        return held === role && !ROLES[role].many ? "description" : held;
    });
