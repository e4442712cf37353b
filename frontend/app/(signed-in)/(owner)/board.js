export { BoardScreen as default } from "../../../src/components/board/BoardScreen.js";
