export { HistoryScreen as default } from "../../../src/components/versions/HistoryScreen.js";
