import { readFileSync } from "node:fs";

export const PRODUCT = JSON.parse(readFileSync(new URL("../../package.json", import.meta.url)));
