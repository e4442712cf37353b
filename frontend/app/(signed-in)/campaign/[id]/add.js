export { AddIdeasScreen as default } from "../../../../src/components/campaigns/AddIdeasScreen.js";
