export { DeletedScreen as default } from "../../src/components/more/DeletedScreen.js";
