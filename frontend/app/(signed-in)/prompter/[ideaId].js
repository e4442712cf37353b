export { PrompterScreen as default } from "../../../src/components/prompter/PrompterScreen.js";
