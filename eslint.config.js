import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const TESTS = ["**/__tests__/**", "backend/tests/**", "frontend/testing/**"];

const folders = (...names) => `^\\.{1,2}/(?:.*/)?(?:${names.join("|")})(?:/|$)`;

const NO_BACKEND = {
    regex: folders("backend", "bin", "scripts"),
    message: "The app reaches the server over HTTP. Shared rules belong in domain/.",
};
const NO_FRONTEND = {
    regex: folders("frontend"),
    message: "The server ships without the app's source. Shared rules belong in domain/.",
};
const NO_DIRECT_IO = {
    regex: "^(?:axios|expo-sqlite)(?:/|$)",
    message: "The network and the database are reached through src/services.",
};
const NO_INTERFACE = {
    regex: folders("components", "hooks", "context"),
    message: "Services sit below components, hooks and context. Pass in what they need.",
};
const NO_DEVICE_DATABASE = {
    regex: folders("services/database"),
    message: "Each feature's service has its queries and named writes.",
};
const NO_COMPONENTS = {
    regex: folders("components"),
    message: "Hooks and context sit below components.",
};
const NO_SERVER_DATABASE = {
    regex: `${folders("database")}|^(?:kysely|pg|better-sqlite3)$`,
    message: "Routers reach the database through services.",
};
const NO_ROUTERS = {
    regex: folders("routers", "http", "commands"),
    message: "Services and queries sit below routers and commands.",
};
const NO_SERVICES = {
    regex: folders("services"),
    message: "Queries sit below services.",
};
const ONLY_PURE = {
    regex: "^(?:node:|react|expo|@expo/|@react-native|axios|fastify|kysely|better-sqlite3|pg$)",
    message: "domain/ is pure: no React and no I/O.",
};
const ONLY_DOMAIN = {
    regex: folders("frontend", "backend", "bin", "scripts", "e2e", "bench"),
    message: "domain/ imports none of the rest.",
};

const forbidImports = (files, ...patterns) => ({
    files,
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns }] },
});

const COLOR_VALUE = String.raw`/^#(?:[\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|\b(?:rgb|hsl)a?\((?!var)|\[#[\da-f]{3,8}\]/i`;
const COLOR_CLASS = String.raw`/\b(?:bg|text|border)-(?:white|black|[a-z]+-(?:50|[1-9]00|950))\b/`;
const COLOR_NAME = "/^(?:white|black|red|green|blue|gr[ae]y|yellow|orange|purple|gold)$/";
const COLOR_LITERALS = [
    ...[COLOR_VALUE, COLOR_CLASS].flatMap((pattern) => [
        `Literal[value=${pattern}]`,
        `TemplateElement[value.raw=${pattern}]`,
    ]),
    `:matches(Property[key.name=/color$/i], JSXAttribute[name.name=/color$/i]) > Literal[value=${COLOR_NAME}]`,
];

const NO_COLORS = COLOR_LITERALS.map((selector) => ({
    selector,
    message: "Ask src/constants/tokens.js for a colour by its role.",
}));
const NO_WRITES = {
    selector:
        "MemberExpression[property.name=/^(?:write|create|update|remove|transact)$/]" +
        ":matches([object.name=workspace], [object.property.name=workspace])",
    message: "Call a named write of the feature's service.",
};

const forbidSyntax = (files, ...rules) => ({
    files,
    ignores: ["frontend/src/constants/tokens.js", ...TESTS],
    rules: { "no-restricted-syntax": ["error", ...rules] },
});

const SCREENS = ["frontend/{app,src/components}/**/*.js"];
const STATE = ["frontend/src/{hooks,context}/**/*.js"];

export default defineConfig([
    globalIgnores([
        "**/dist/",
        "**/.expo/",
        "frontend/{android,ios}/",
        "test-results/",
        "playwright-report/",
    ]),
    {
        ignores: ["frontend/**", "bench/floor/**"],
        extends: [js.configs.recommended],
        rules: {
            eqeqeq: ["error", "smart"],
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
            "no-var": "error",
            "prefer-const": "error",
        },
    },
    {
        ignores: ["frontend/**", "domain/**"],
        languageOptions: { globals: globals.nodeBuiltin },
    },
    {
        files: ["domain/**/*.js"],
        languageOptions: { globals: globals["shared-node-browser"] },
    },
    {
        // Callbacks given to page.evaluate run in the browser, and a fixture must destructure.
        files: ["e2e/**/*.js", "bench/**/*.js", "scripts/**/*.js"],
        languageOptions: { globals: globals.browser },
        rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
    },
    {
        files: ["frontend/**/*.js", "bench/floor/**/*.js"],
        extends: [expo],
        languageOptions: { ecmaVersion: "latest" },
        settings: { react: { version: "19.2" } },
        rules: { "prefer-const": "error" },
    },
    {
        files: [
            "{frontend,bench/floor}/*.config.js",
            "frontend/testing/**/*.js",
            "frontend/**/__tests__/**/*.js",
        ],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
    },
    forbidSyntax(["frontend/**/*.js"], ...NO_COLORS),
    forbidSyntax([...SCREENS, ...STATE], ...NO_COLORS, NO_WRITES),
    // The bare app gets its packages only when the benchmark links them in.
    { files: ["bench/floor/**/*.js"], rules: { "import/no-unresolved": "off" } },
    forbidImports(["domain/**/*.js"], ONLY_PURE, ONLY_DOMAIN),
    forbidImports(["backend/**/*.js", "bin/**/*.js"], NO_FRONTEND),
    forbidImports(["backend/app/{routers,http}/**/*.js"], NO_FRONTEND, NO_SERVER_DATABASE),
    forbidImports(["backend/app/services/**/*.js"], NO_FRONTEND, NO_ROUTERS),
    forbidImports(["backend/app/database/**/*.js"], NO_FRONTEND, NO_ROUTERS, NO_SERVICES),
    forbidImports(["frontend/**/*.js"], NO_BACKEND, NO_DIRECT_IO),
    forbidImports(SCREENS, NO_BACKEND, NO_DIRECT_IO, NO_DEVICE_DATABASE),
    forbidImports(STATE, NO_BACKEND, NO_DIRECT_IO, NO_DEVICE_DATABASE, NO_COMPONENTS),
    forbidImports(["frontend/src/services/**/*.js"], NO_BACKEND, NO_INTERFACE),
]);
