import { lazyScreen } from "../../src/components/importExport/lazyScreen.js";

export default lazyScreen("ImportScreen", "Import");
