export { UpNextScreen as default } from "../../src/components/upNext/UpNextScreen.js";
