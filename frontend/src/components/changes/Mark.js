import { Platform } from "react-native";
import { Text } from "../shared/Text.js";

const LOOKS = {
    removed: { tone: "error", className: "line-through" },
    added: { tone: "success", weight: "semibold", className: "underline" },
};
// Phones have no such roles, so there a row is labelled instead.
const ROLES = Platform.select({ web: { removed: "deletion", added: "insertion" }, default: {} });

/** Words that were "removed" (struck through) or "added" (underlined). */
export const Mark = ({ mark, ...props }) => <Text role={ROLES[mark]} {...LOOKS[mark]} {...props} />;
