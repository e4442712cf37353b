import { unexpectedReply } from "../api/client.js";
import { createQueue } from "../taskQueue.js";
import { queuedMarks, removeMarks, replaceAssigned } from "./assignedIdeas.js";
import { readTeamState, saveTeamState } from "./teamState.js";

function unlessAccessEnded(error) {
    if (error.code !== "not_found") throw error;
}

/** Keeps the device's copy of its team and assigned ideas fresh, and makes the team's requests. */
export function startTeam({ workspace, api, sync }) {
    // In turn, so that an older reply never overwrites a newer one.
    const inTurn = createQueue();
    const stored = () => workspace.read(readTeamState);
    const save = (changes) => workspace.transact((db) => saveTeamState(db, changes));

    async function refreshAssigned() {
        const marked = await workspace.read(queuedMarks);
        for (const id of marked) {
            await api.post(`/assigned/${id}/recorded`).catch(unlessAccessEnded);
        }
        const snapshot = await api.get("/assigned", { params: { tag: (await stored()).tag } });
        if (snapshot && !Array.isArray(snapshot.ideas)) throw unexpectedReply();
        // A mark stays until the snapshot that shows it is stored.
        await workspace.transact(async (db) => {
            await removeMarks(db, marked);
            if (!snapshot) return;
            await replaceAssigned(db, snapshot.ideas);
            await saveTeamState(db, { teams: snapshot.teams, tag: snapshot.tag });
        });
    }

    async function refreshMembers() {
        const { members } = await api.get("/team");
        if (!Array.isArray(members)) throw unexpectedReply();
        await save({ members });
    }

    // What fails here is tried again, and reported, by the next sync.
    const tryNow = (refresh) => inTurn(refresh).catch(() => {});

    // A new device shows no tabs until it knows this, so it does not wait for the first pull.
    tryNow(async () => (await stored()).teams ?? refreshAssigned());

    return {
        async syncStep() {
            await inTurn(refreshAssigned);
            await inTurn(refreshMembers);
        },

        async invite(fields) {
            const invitation = await api.post("/team/invite", fields);
            tryNow(refreshMembers);
            return invitation;
        },

        async revoke(id) {
            await api.delete(`/team/${id}`).catch(unlessAccessEnded);
            await tryNow(refreshMembers);
        },

        /** Resolves with the joined team, once the device knows of it. */
        join: (code) =>
            inTurn(async () => {
                const team = await api.post("/team/accept", { code });
                await save({ teams: [...((await stored()).teams ?? []), team], tag: undefined });
                sync();
                return team;
            }),

        startWorkspace: () => save({ startedWorkspace: true }),
    };
}
