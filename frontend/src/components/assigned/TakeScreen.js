import { useOpenedAssignment } from "../../hooks/useAssigned.js";
import { FullScreenPrompter } from "../prompter/FullScreenPrompter.js";
import { AbsentAssignment } from "./AbsentAssignment.js";

export function TakeScreen() {
    const idea = useOpenedAssignment();
    return idea === null ? (
        <AbsentAssignment idea={idea} />
    ) : (
        <FullScreenPrompter script={idea?.version} />
    );
}
