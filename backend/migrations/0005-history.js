const required = (column) => column.notNull();

export async function up({ schema }) {
    await schema
        .createTable("commits")
        .addColumn("owner_id", "text", (column) =>
            column.notNull().references("users.id").onDelete("cascade"),
        )
        .addColumn("first_number", "bigint", required)
        .addColumn("at", "bigint", required)
        .addPrimaryKeyConstraint("commits_key", ["owner_id", "first_number"])
        .execute();
    await schema.createIndex("commits_by_time").on("commits").column("at").execute();

    await schema.alterTable("records").addColumn("changed_at", "text").execute();

    await schema
        .createTable("deleted_accounts")
        .addColumn("id_hash", "text", (column) => column.notNull().primaryKey())
        .execute();
}
