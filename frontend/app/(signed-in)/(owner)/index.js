export { IdeasScreen as default } from "../../../src/components/ideas/IdeasScreen.js";
