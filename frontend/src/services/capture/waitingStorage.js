export { default as waitingStorage } from "@react-native-async-storage/async-storage";
