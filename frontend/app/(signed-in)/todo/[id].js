export { TodoScreen as default } from "../../../src/components/todos/TodoScreen.js";
