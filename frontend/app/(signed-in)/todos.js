export { TodosScreen as default } from "../../src/components/todos/TodosScreen.js";
