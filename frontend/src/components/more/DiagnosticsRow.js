import { attempt } from "../../context/attempt.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { describeDevice } from "../../services/session/diagnostics.js";
import { copyText } from "../shared/copyText.js";
import { Row } from "../shared/Row.js";

export function DiagnosticsRow() {
    const workspace = useWorkspace();
    const copy = async () => copyText(await describeDevice(workspace), "Diagnostics");
    return (
        <Row
            icon="pulse-outline"
            label="Copy diagnostics"
            detail="Versions and recent errors, with none of your text"
            onPress={() => attempt(copy)}
        />
    );
}
