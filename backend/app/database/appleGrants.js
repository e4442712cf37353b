export const saveGrant = (db, { userId, clientId, refreshToken }) =>
    db
        .insertInto("apple_grants")
        .values({ user_id: userId, client_id: clientId, refresh_token: refreshToken })
        .onConflict((conflict) =>
            conflict.columns(["user_id", "client_id"]).doUpdateSet({ refresh_token: refreshToken }),
        )
        .execute();

export const findGrantsOfDeletedUsers = (db) =>
    db
        .selectFrom("apple_grants")
        .select(["client_id as clientId", "refresh_token as refreshToken"])
        .where("user_id", "is", null)
        .execute();

export const deleteRevokedGrant = (db, refreshToken) =>
    db
        .deleteFrom("apple_grants")
        .where("user_id", "is", null)
        .where("refresh_token", "=", refreshToken)
        .execute();
