export { LinkIdeaScreen as default } from "../../../../src/components/files/LinkIdeaScreen.js";
