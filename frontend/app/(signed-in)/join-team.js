export { JoinScreen as default } from "../../src/components/team/JoinScreen.js";
