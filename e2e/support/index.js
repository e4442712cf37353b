export { expect } from "@playwright/test";
export * from "./accessibility.js";
export { mouseDrag, touchDrag } from "./drag.js";
export { signIn, signInByForm, syncNow, tab, test } from "./fixtures.js";
export * from "./screens.js";
