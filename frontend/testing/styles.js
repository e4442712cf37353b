import { Platform } from "react-native";
import "react-native-css-interop/dist/runtime/components";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";

// Stands in for global.css, with what compileStyles.js made of it.
injectData(require(`../.expo/styles-${Platform.OS}.json`));
