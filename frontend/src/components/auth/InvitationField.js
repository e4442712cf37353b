import { useState } from "react";
import { inviteCodeSchema } from "../../../../domain/team.js";
import { holdInvitation } from "../../services/team/heldInvitation.js";
import { TextField } from "../shared/TextField.js";

export const isSignUpClosed = (error) => error?.code === "sign_up_closed";

/** For a server that makes accounts only by invitation. Any way of signing up then sends the code. */
export function InvitationField({ hint = "Type its code or paste its link, then try again." }) {
    const [typed, setTyped] = useState("");
    const [error, setError] = useState();

    function change(text) {
        setTyped(text);
        setError(undefined);
        const { data: code } = inviteCodeSchema.safeParse(text);
        if (code) holdInvitation(code);
    }
    const check = () =>
        setError(typed && inviteCodeSchema.safeParse(typed).error?.issues[0].message);

    return (
        <TextField
            label="Invitation code"
            hint={hint}
            value={typed}
            error={error}
            onChangeText={change}
            onBlur={check}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
        />
    );
}
