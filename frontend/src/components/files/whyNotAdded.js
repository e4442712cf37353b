import { explain } from "../../services/explain.js";
import { isAccessDenied } from "../../services/files/pickers.js";
import { deniedNotice } from "../../services/systemSettings.js";

/** The message, and any action, for a file that could not be added. */
export const whyNotAdded = (error) =>
    isAccessDenied(error)
        ? deniedNotice("The file was not added: this app may not read it.")
        : { message: explain(error) };
