import { sql } from "kysely";

const contactOf = (user) =>
    sql`coalesce(${sql.ref(`${user}.email`)}, (select min(subject) from identities
        where user_id = ${sql.ref(`${user}.id`)} and provider = 'whatsapp'))`;

const nameOf = (user) =>
    sql`coalesce(nullif(${sql.ref(`${user}.display_name`)}, ''), ${contactOf(user)}, ${sql.ref(`${user}.display_name`)})`;

const shownState = sql`case when state = 'lapsed' then 'revoked' else state end`.as("state");

const withOwners = (db) =>
    db
        .selectFrom("memberships")
        .innerJoin("users as owner", "owner.id", "memberships.owner_id")
        .select([
            "memberships.id",
            "owner_id as ownerId",
            nameOf("owner").as("ownerName"),
            "member_id as memberId",
            "role",
            shownState,
            "expires_at as expiresAt",
        ]);

export const insertInvitation = (db, { id, ownerId, email, role, codeHash, expiresAt }) =>
    db
        .insertInto("memberships")
        .values({
            id,
            owner_id: ownerId,
            invite_email: email,
            role,
            state: "invited",
            code_hash: codeHash,
            expires_at: expiresAt,
        })
        .execute();

export const findInvitation = (db, codeHash) =>
    withOwners(db).where("code_hash", "=", codeHash).executeTakeFirst();

/** Removes the invitations that nobody took, and that expired before this time. */
export const deleteUnusedInvitations = (db, time) =>
    db
        .deleteFrom("memberships")
        .where("member_id", "is", null)
        .where("expires_at", "<", time)
        .execute();

export const activateMembership = (db, id, memberId) =>
    db
        .updateTable("memberships")
        .set({ state: "active", member_id: memberId })
        .where("id", "=", id)
        .execute();

/** The teams that someone is on, each with its owner's change counter. */
export const activeMemberships = (db, memberId) =>
    withOwners(db)
        .select("owner.change_counter as counter")
        .where("member_id", "=", memberId)
        .where("state", "=", "active")
        .orderBy("memberships.id")
        .execute();

/** Everyone whom an owner has invited, earliest first. */
export const membersOf = (db, ownerId) =>
    db
        .selectFrom("memberships")
        .leftJoin("users as person", "person.id", "memberships.member_id")
        .select([
            "memberships.id",
            "member_id as memberUserId",
            nameOf("person").as("displayName"),
            contactOf("person").as("contact"),
            "invite_email as inviteEmail",
            "role",
            shownState,
            "expires_at as expiresAt",
        ])
        .where("owner_id", "=", ownerId)
        .orderBy("expires_at")
        .orderBy("memberships.id")
        .execute();

/** Ends the membership with these column values. Answers false when there is none. */
async function endMembership(db, columns) {
    const { numUpdatedRows } = await db
        .updateTable("memberships")
        .set({ state: "revoked" })
        .where((eb) => eb.and(columns))
        .executeTakeFirst();
    return numUpdatedRows > 0;
}

export const revokeMembership = (db, ownerId, id) => endMembership(db, { owner_id: ownerId, id });

export const leaveMembership = (db, memberId, id) => endMembership(db, { member_id: memberId, id });

/** After a restore. A member whom nobody meant to remove is "lapsed", and shows as revoked. */
export const revokeAllMemberships = (db) =>
    db
        .updateTable("memberships")
        .set({
            state: sql`case when state in ('active', 'lapsed') then 'lapsed' else 'revoked' end`,
        })
        .execute();

/** Closes someone's past on an owner's team, and says whether they last left it on purpose. */
export async function settleFormerMemberships(db, ownerId, memberId) {
    const former = { owner_id: ownerId, member_id: memberId };
    if (await endMembership(db, { ...former, state: "lapsed" })) return false;
    return endMembership(db, { ...former, state: "revoked" });
}

/** Invitations to this address stay usable, as plain links. */
export const forgetInvitedAddress = (db, email) =>
    db
        .updateTable("memberships")
        .set({ invite_email: null })
        .where("invite_email", "=", email)
        .execute();

export const renamePerson = (db, userId, name) =>
    db.updateTable("users").set({ display_name: name }).where("id", "=", userId).execute();
