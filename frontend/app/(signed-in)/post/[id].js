export { PostScreen as default } from "../../../src/components/posts/PostScreen.js";
