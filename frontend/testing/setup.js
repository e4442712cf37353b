import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";
import "./styles.js";

// Only what needs a phone is replaced: each library's own JavaScript still runs where it can.
jest.mock("expo-sqlite", () => require("./native/sqlite.js"));
jest.mock("expo-crypto/build/ExpoCrypto", () => require("./native/crypto.js").crypto);
jest.mock("react-native/Libraries/AppState/AppState", () => ({
    __esModule: true,
    default: require("./native/appState.js").appState,
}));
jest.mock("expo-network/build/ExpoNetwork", () => require("./native/network.js").network);
jest.mock(
    "expo-secure-store/build/ExpoSecureStore",
    () => require("./native/secureStore.js").secureStore,
);
jest.mock(
    "../node_modules/expo-file-system/src/ExpoFileSystem",
    () => require("./native/fileSystem.js").fileSystem,
);
jest.mock(
    "expo-notifications/build/NotificationScheduler",
    () => require("./native/notifications.js").scheduler,
);
jest.mock(
    "expo-notifications/build/NotificationPermissionsModule",
    () => require("./native/notifications.js").permissions,
);
jest.mock(
    "expo-notifications/build/NotificationChannelManager",
    () => require("./native/notifications.js").channelManager,
);
jest.mock(
    "expo-notifications/build/NotificationsEmitterModule",
    () => require("./native/notifications.js").emitter,
);
jest.mock("expo-notifications/build/NotificationChannelGroupManager", () => ({}));
jest.mock("expo-intent-launcher/build/ExpoIntentLauncher", () => ({ startActivity: jest.fn() }));
// It registers for remote push, which the app does not use, and warns of that in every test.
jest.mock("expo-notifications/build/DevicePushTokenAutoRegistration.fx", () => ({}));
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
    require("react-native-keyboard-controller/jest"),
);
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList draws no row until it has measured something. Its own set-up file is broken in 2.0.2.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
    const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
        measureParentSize: box(844),
        measureFirstChildLayout: box(844),
        measureItemLayout: box(80),
    };
});

setUpTests();
configure({ asyncUtilTimeout: 20_000 });
