import path from "node:path";
import { runTask } from "./lib/commands.js";
import { runCommand } from "./lib/server.js";

const [command, ...words] = process.argv.slice(2);

// npm moves to the project's root, but a folder is meant from where the user stood.
const fromCaller = (word) =>
    word.startsWith("-") ? word : path.resolve(process.env.INIT_CWD ?? "", word);

const takesFolder = ["backup", "restore"].includes(command);

await runTask(() => runCommand([command, ...(takesFolder ? words.map(fromCaller) : words)]));
