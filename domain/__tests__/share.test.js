import assert from "node:assert/strict";
import { test } from "node:test";
import { shareText, whatsAppLink, whatsAppWebLink } from "../share.js";

test("both links decode to exactly the shared text", () => {
    const text = shareText({ title: "Q&A #3" }, { hook: "100% true? 1+1 🎬", body: "One\nTwo" });
    assert.equal(text, "Q&A #3\n\nHOOK: 100% true? 1+1 🎬\n\nOne\nTwo");
    for (const link of [whatsAppLink(text), whatsAppWebLink(text)]) {
        assert.deepEqual([...new URL(link).searchParams], [["text", text]]);
        assert.doesNotMatch(link, /[+#\s]/);
    }
});

test("half an emoji does not break the link", () => {
    const text = shareText({ title: "Cut \uD83C" }, { hook: "", body: "" });
    assert.match(whatsAppLink(text), /^whatsapp:\/\/send\?text=Cut%20%EF%BF%BD/);
});
