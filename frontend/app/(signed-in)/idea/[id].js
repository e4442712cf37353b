export { IdeaScreen as default } from "../../../src/components/ideaEditor/IdeaScreen.js";
