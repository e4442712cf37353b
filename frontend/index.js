import "expo-router/entry";
import { keepAppOffline } from "./src/services/offline/keepAppOffline";

keepAppOffline();
