import { shareAsync } from "expo-sharing";

/** How a held file can leave the app, as [{ label, icon, run }]; `run` takes its exportUri. */
export const waysToOpen = ({ title, mimeType }) => [
    {
        label: "Open or share",
        icon: "share-outline",
        run: (uri) => shareAsync(uri, { mimeType, dialogTitle: title }),
    },
];
