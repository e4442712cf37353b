export { FinishSignInScreen as default } from "../../src/components/auth/FinishSignInScreen.js";
