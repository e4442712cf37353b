import { unexpectedReply } from "../api/client.js";
import { createQueue } from "../taskQueue.js";
import {
    findAssigned,
    loseMark,
    queuedMarks,
    removeMarks,
    storeAssigned,
} from "./assignedIdeas.js";
import { readStanding, readTeamState, saveTeamState } from "./teamState.js";

function unlessAccessEnded(error) {
    if (error.code !== "not_found") throw error;
}

/** Keeps the device's copy of its team and assigned ideas fresh, and makes the team's requests. */
export function startTeam({ workspace, api }) {
    // In turn, so that an older reply never overwrites a newer one.
    const inTurn = createQueue();
    let stale = true;
    const stored = () => workspace.read(readTeamState);
    const save = (changes) => workspace.transact((db) => saveTeamState(db, changes));
    const saveName = ({ displayName }) => save({ displayName });

    async function sendMark(id) {
        try {
            await api.post(`/assigned/${id}/recorded`);
        } catch (error) {
            unlessAccessEnded(error);
            await workspace.transact(async (db) => {
                const idea = await findAssigned(db, id);
                if (idea) await loseMark(db, idea);
            });
        }
    }

    async function refreshAssigned() {
        const marked = await workspace.read(queuedMarks);
        for (const id of marked) await sendMark(id);
        const params = { changes: true, tag: (await stored()).tag };
        const reply = await api.get("/assigned", { params });
        if (reply && !Array.isArray(reply.ideas)) throw unexpectedReply();
        // A mark stays until the reply that shows it is stored.
        await workspace.transact(async (db) => {
            await removeMarks(db, marked);
            if (!reply) return;
            await storeAssigned(db, reply);
            await saveTeamState(db, { teams: reply.teams, tag: reply.tag });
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
        /** Makes the next sync fetch the team and the assigned ideas. */
        markStale() {
            stale = true;
        },

        async syncStep() {
            if (!stale && (await workspace.read(queuedMarks)).length === 0) return;
            stale = false;
            try {
                await inTurn(refreshAssigned);
                await inTurn(refreshMembers);
            } catch (error) {
                stale = true;
                throw error;
            }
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

        /** The { ownerName, role } of an invitation, which stays unused. */
        preview: (code) => api.post("/team/preview", { code }),

        /** Resolves with the joined team, once the device knows of it. */
        join: (code) =>
            inTurn(async () => {
                const team = await api.post("/team/accept", { code });
                await workspace.transact(async (db) => {
                    // A draft can be discarded later, and must not take the owner's tabs with it.
                    const { teams = [], hasWorkspace } = await readStanding(db);
                    await saveTeamState(db, {
                        teams: [...teams, team],
                        startedWorkspace: hasWorkspace,
                    });
                });
                tryNow(refreshAssigned);
                return team;
            }),

        /** Waiting marks are sent first, while they still count. */
        leave: (id) =>
            inTurn(async () => {
                await refreshAssigned();
                await api.post(`/team/${id}/leave`).catch(unlessAccessEnded);
                await refreshAssigned();
            }),

        /** Another device may have changed the name that came with the sign-in. */
        refreshName: () => tryNow(async () => saveName(await api.get("/account/name"))),

        rename: (displayName) =>
            inTurn(async () => saveName(await api.post("/account/name", { displayName }))),

        dismissLostMarks: () => save({ lostMarks: [] }),

        startWorkspace: () => save({ startedWorkspace: true }),
    };
}
