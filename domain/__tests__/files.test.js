import assert from "node:assert/strict";
import { Buffer } from "node:buffer";
import { test } from "node:test";
import { checkFileSize, describeFile, formatSize, kindOf, nameOnDisk, textIn } from "../files.js";
import { MAX_FILE_BYTES } from "../limits.js";
import { checkPayload } from "../records.js";
import { afterFailedUpload, FRESH_UPLOAD, timeUntilRetry } from "../uploads.js";

test("sizes read as people expect, and one byte over the limit is visibly over", () => {
    assert.deepEqual([0, 1023, 1536, 2 ** 20].map(formatSize), ["0 B", "1023 B", "1.5 KB", "1 MB"]);
    checkFileSize("a.mov", MAX_FILE_BYTES);
    assert.throws(() => checkFileSize("a.mov", MAX_FILE_BYTES + 1), /25\.1 MB.*at most 25 MB/);
});

test("any picked name and type make a valid record", () => {
    for (const name of ["", " ", "脚".repeat(300), '脚本 #2 50% "final".pdf']) {
        const file = checkPayload("files", describeFile({ name }, 0), { creating: true });
        assert.equal(file.fileName, name.slice(0, 255));
    }
});

test("a name on disk stays in its folder and within 255 bytes, with its extension", () => {
    assert.equal(nameOnDisk({ fileName: "../a\\b.txt" }), ".._a_b.txt");
    assert.equal(nameOnDisk({ fileName: "Script [final|2].pdf" }), "Script _final_2_.pdf");
    assert.equal(nameOnDisk({ fileName: null, title: ".." }), "_");
    assert.equal(nameOnDisk({ fileName: `${"脚".repeat(200)}.pdf` }), `${"脚".repeat(83)}.pdf`);
});

test("what can hold a script is previewed as text or not at all", () => {
    const types = ["text/html", "image/svg+xml", "application/xhtml+xml", "image/png,text/html"];
    assert.deepEqual(
        types.map((mimeType) => kindOf({ mimeType })),
        ["text", "text", "text", "other"],
    );
});

test("a preview shows UTF-8 cut inside a character, and never garbles another encoding", () => {
    assert.equal(textIn(Buffer.from("\uFEFF灯光").subarray(0, 8)), "灯");
    assert.equal(textIn(Buffer.from("Café noir", "latin1")), null);
    assert.equal(textIn(Buffer.from("Cafe", "utf16le")), null);
});

test("a failing upload is retried five times, each after a longer wait", () => {
    const waits = [];
    let upload = afterFailedUpload(FRESH_UPLOAD, { status: 503, message: "Down" }, 0);
    while (!upload.failure) {
        waits.push(timeUntilRetry(upload, 0));
        upload = afterFailedUpload(upload, { message: "Timed out" }, 0);
    }
    assert.deepEqual(waits, [2000, 4000, 8000, 16_000, 32_000]);
    assert.equal(upload.failure, "Timed out");
    assert.equal(timeUntilRetry({ retryAt: 3_600_000 }, 0), 0);
});

test("a refusal is final, but being offline, 401, 408 and 429 use up no try", () => {
    for (const status of [400, 404, 413]) {
        assert.equal(afterFailedUpload(FRESH_UPLOAD, { status, message: "No" }, 0).failure, "No");
    }
    for (const error of [{ offline: true }, { status: 401 }, { status: 408 }, { status: 429 }]) {
        const { tries, failure } = afterFailedUpload({ tries: 5 }, { ...error, message: "No" }, 0);
        assert.deepEqual({ tries, failure }, { tries: 5, failure: null });
    }
});
