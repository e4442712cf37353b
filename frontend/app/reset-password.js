export { ResetPasswordScreen as default } from "../src/components/auth/ResetPasswordScreen.js";
