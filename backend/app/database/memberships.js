import { sql } from "kysely";

const contactOf = (user) =>
    sql`coalesce(${sql.ref(`${user}.email`)}, (select min(subject) from identities
        where user_id = ${sql.ref(`${user}.id`)} and provider = 'whatsapp'))`;

const nameOf = (user) =>
    sql`coalesce(nullif(${sql.ref(`${user}.display_name`)}, ''), ${contactOf(user)}, ${sql.ref(`${user}.display_name`)})`;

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
            "state",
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
            "state",
            "expires_at as expiresAt",
        ])
        .where("owner_id", "=", ownerId)
        .orderBy("expires_at")
        .orderBy("memberships.id")
        .execute();

const revoking = (db) => db.updateTable("memberships").set({ state: "revoked" });

/** Answers false when the owner has no such membership. */
export async function revokeMembership(db, ownerId, id) {
    const { numUpdatedRows } = await revoking(db)
        .where("owner_id", "=", ownerId)
        .where("id", "=", id)
        .executeTakeFirst();
    return numUpdatedRows > 0;
}

export const revokeAllMemberships = (db) => revoking(db).execute();

/** Invitations to this address stay usable, as plain links. */
export const forgetInvitedAddress = (db, email) =>
    db
        .updateTable("memberships")
        .set({ invite_email: null })
        .where("invite_email", "=", email)
        .execute();
