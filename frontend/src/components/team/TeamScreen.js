import { useState } from "react";
import { attempt } from "../../context/attempt.js";
import { confirm } from "../../context/usePrompts.js";
import { useSession } from "../../hooks/useSession.js";
import { useMembers, useStanding, useTeamActions } from "../../hooks/useTeam.js";
import { formatDay } from "../../services/days.js";
import { Button } from "../shared/Button.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Section } from "../shared/Section.js";
import { Text } from "../shared/Text.js";
import { askToLeave } from "./askToLeave.js";
import { InvitationCard } from "./InvitationCard.js";
import { InviteForm } from "./InviteForm.js";
import { memberDetail } from "./members.js";

function describe(member, now) {
    const { state, displayName, inviteEmail, expiresAt } = member;
    if (state === "active") {
        return {
            icon: "person-outline",
            label: displayName,
            detail: memberDetail(member),
            warning: `${displayName} will no longer see the ideas that you assigned.`,
        };
    }
    const life = Date.parse(expiresAt) > now ? `Invited, until ${formatDay(expiresAt)}` : "Expired";
    return {
        icon: "mail-outline",
        label: inviteEmail ?? "Invitation link",
        detail: `${memberDetail(member)} · ${life}`,
        warning: `The ${inviteEmail ? `invitation to ${inviteEmail}` : "link"} will stop working.`,
    };
}

function MemberRow({ member }) {
    const team = useTeamActions();
    const { warning, ...row } = describe(member, useSession().workspace.clock());

    async function revoke() {
        const question = { title: "Revoke access?", message: warning, confirmLabel: "Revoke" };
        if (await confirm(question)) await attempt(() => team.revoke(member.id));
    }

    return (
        <Row {...row}>
            <Button
                variant="text"
                label="Revoke"
                aria-label={`Revoke ${row.label}`}
                onPress={revoke}
            />
        </Row>
    );
}

function Members({ members }) {
    const current = members?.filter(({ state }) => state !== "revoked");
    if (!current?.length) {
        return (
            <Text variant="supporting" tone="muted">
                {current
                    ? "Nobody yet. People whom you invite see only the ideas that you assign to them."
                    : "Your team will show when the server can be reached."}
            </Text>
        );
    }
    return (
        <RowGroup>
            {current.map((member) => (
                <MemberRow key={member.id} member={member} />
            ))}
        </RowGroup>
    );
}

function JoinedTeams() {
    const actions = useTeamActions();
    const { teams } = useStanding();
    if (teams.length === 0) return null;
    return (
        <Section title="Teams you joined">
            <RowGroup>
                {teams.map((team) => (
                    <Row
                        key={team.id}
                        icon="people-outline"
                        label={team.ownerName}
                        detail={memberDetail(team)}
                    >
                        <Button
                            variant="text"
                            label="Leave team"
                            aria-label={`Leave team of ${team.ownerName}`}
                            onPress={() => askToLeave(actions, team)}
                        />
                    </Row>
                ))}
            </RowGroup>
        </Section>
    );
}

export function TeamScreen() {
    const members = useMembers();
    const [invitation, setInvitation] = useState(null);
    const spent = members?.some(({ id, state }) => id === invitation?.id && state !== "invited");

    return (
        <InnerScreen scroll title="Team">
            <Section title="Invite a collaborator">
                <InviteForm onInvited={setInvitation} />
            </Section>
            {invitation && !spent && <InvitationCard invitation={invitation} />}
            <Section title="Members">
                {members !== undefined && <Members members={members} />}
            </Section>
            <JoinedTeams />
        </InnerScreen>
    );
}
