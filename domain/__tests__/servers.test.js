import assert from "node:assert/strict";
import { test } from "node:test";
import { serverAddressSchema } from "../servers.js";

test("a typed or pasted address becomes the server's origin", () => {
    for (const [typed, address] of [
        [" Planner.Example.com/ ", "https://planner.example.com"],
        ["planner.example.com:8443", "https://planner.example.com:8443"],
        ["HTTP://192.0.2.7:8001", "http://192.0.2.7:8001"],
        ["https://planner.example.com/join#7KQ2-7KQ2", "https://planner.example.com"],
    ]) {
        assert.equal(serverAddressSchema.parse(typed), address);
    }
});

test("what is no web address is refused in plain words", () => {
    for (const typed of ["", "my server", "ftp://example.com", "https://"]) {
        assert.match(serverAddressSchema.safeParse(typed).error.issues[0].message, /^Enter /);
    }
});
