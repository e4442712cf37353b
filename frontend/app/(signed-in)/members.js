export { TeamScreen as default } from "../../src/components/team/TeamScreen.js";
