import assert from "node:assert/strict";
import { test } from "node:test";
import { ESLint } from "eslint";
import { ROOT } from "../lib/paths.js";

const eslint = new ESLint({ cwd: ROOT });

async function isRestricted(filePath, code) {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    return messages.some(({ ruleId }) => ruleId?.startsWith("no-restricted-"));
}

test("imports may only point down", async () => {
    for (const [file, source, restricted] of [
        ["domain/a.js", "node:fs", true],
        ["domain/a.js", "react", true],
        ["domain/a.js", "../backend/app/a.js", true],
        ["domain/a.js", "zod", false],
        ["backend/app/a.js", "../../frontend/src/a.js", true],
        ["backend/app/a.js", "../../domain/tables.js", false],
        ["backend/app/routers/a.js", "../database/a.js", true],
        ["backend/app/routers/a.js", "kysely", true],
        ["backend/app/services/a.js", "../routers/a.js", true],
        ["backend/app/services/a.js", "../database/a.js", false],
        ["backend/app/database/a.js", "../routers/a.js", true],
        ["backend/app/database/a.js", "../services/a.js", true],
        ["frontend/app/a.js", "axios", true],
        ["frontend/src/components/a/A.js", "../../services/database/a.js", true],
        ["frontend/src/components/a/A.js", "../../services/ideas/a.js", false],
        ["frontend/src/hooks/a.js", "../services/database/a.js", true],
        ["frontend/src/hooks/a.js", "../components/a/A.js", true],
        ["frontend/src/components/A.js", "expo-sqlite", true],
        ["frontend/src/hooks/a.js", "../../../backend/app/a.js", true],
        ["frontend/src/services/api/a.js", "../../context/a.js", true],
        ["frontend/src/services/api/a.js", "axios", false],
    ]) {
        assert.equal(await isRestricted(file, `import "${source}";`), restricted, file + source);
    }
});

test("only services write to the workspace", async () => {
    for (const call of ["workspace.update()", "session.workspace.transact()"]) {
        assert.ok(await isRestricted("frontend/src/components/A.js", call), call);
        assert.ok(await isRestricted("frontend/src/hooks/a.js", call), call);
        assert.ok(!(await isRestricted("frontend/src/services/a.js", call)), call);
    }
});

test("colours are written only in the token file", async () => {
    for (const value of [
        '"#fff"',
        "`rgba(0, 0, 0, ${1})`",
        '"p-4 bg-[#123456]"',
        '{ color: "red" }',
    ]) {
        const code = `export const value = ${value};`;
        assert.ok(await isRestricted("frontend/src/components/A.js", code), value);
        assert.ok(!(await isRestricted("frontend/src/constants/tokens.js", code)), value);
    }
});
