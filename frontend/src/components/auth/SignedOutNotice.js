import { useAuth } from "../../context/useAuth.js";
import { Notice } from "../shared/Notice.js";

const NOTICES = {
    exists: {
        message: "You were signed out. Sign in again, and the work saved on this device will sync.",
    },
    unknown: {
        tone: "warning",
        message:
            "The server no longer has your account, but your work is still on this device. Create the account again, and you can bring the work into it.",
    },
    deleted: { message: "This account was deleted, so its copy on this device has been erased." },
};

/** Says why the server ended the last session. */
export function SignedOutNotice() {
    const accountState = useAuth((state) => state.accountState);
    return accountState && <Notice {...NOTICES[accountState]} />;
}
