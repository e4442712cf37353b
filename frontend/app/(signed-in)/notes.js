export { NotesScreen as default } from "../../src/components/notes/NotesScreen.js";
