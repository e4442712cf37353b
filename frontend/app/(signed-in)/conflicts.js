export { ConflictsScreen as default } from "../../src/components/sync/ConflictsScreen.js";
