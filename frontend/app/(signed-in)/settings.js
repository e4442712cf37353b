export { SettingsScreen as default } from "../../src/components/more/SettingsScreen.js";
