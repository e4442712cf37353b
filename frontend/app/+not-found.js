import { Redirect } from "expo-router";
import { useAuth } from "../src/context/useAuth.js";

export default function NotFound() {
    return <Redirect href={useAuth(({ phase }) => (phase === "signedIn" ? "/" : "/sign-in"))} />;
}
