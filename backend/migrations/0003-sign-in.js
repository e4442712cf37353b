const required = (column) => column.notNull();

export async function up({ schema }) {
    await schema
        .createTable("one_time_secrets")
        .addColumn("key", "text", (column) => column.notNull().primaryKey())
        .addColumn("user_id", "text", (column) => column.references("users.id").onDelete("cascade"))
        .addColumn("json", "text", required)
        .addColumn("tries", "integer", required)
        .addColumn("expires_at", "bigint", required)
        .execute();
    await schema.createIndex("secrets_by_user").on("one_time_secrets").column("user_id").execute();

    // A grant outlives its user until Apple has confirmed that it is revoked.
    await schema
        .createTable("apple_grants")
        .addColumn("user_id", "text", (column) =>
            column.references("users.id").onDelete("set null"),
        )
        .addColumn("client_id", "text", required)
        .addColumn("refresh_token", "text", required)
        .addUniqueConstraint("apple_grants_key", ["user_id", "client_id"])
        .execute();
}
