import { en, registerTranslation } from "react-native-paper-dates";

export const PICKER_LOCALE = "en";

registerTranslation(PICKER_LOCALE, { ...en, previous: "Previous month", next: "Next month" });
