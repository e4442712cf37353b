const required = (column) => column.notNull();
const user = (column) => column.references("users.id").onDelete("cascade");

export async function up({ schema }) {
    await schema
        .createTable("memberships")
        .addColumn("id", "text", (column) => column.notNull().primaryKey())
        .addColumn("owner_id", "text", (column) => user(column).notNull())
        .addColumn("member_id", "text", user)
        .addColumn("invite_email", "text")
        .addColumn("role", "text", required)
        .addColumn("state", "text", required)
        .addColumn("code_hash", "text", (column) => column.notNull().unique())
        .addColumn("expires_at", "bigint", required)
        .execute();
    const index = (name, columns) => schema.createIndex(name).on("memberships").columns(columns);
    await index("memberships_by_owner", ["owner_id"]).execute();
    await index("memberships_by_member", ["member_id"]).execute();
    await index("memberships_active_once", ["member_id", "owner_id", "state"])
        .unique()
        .where("state", "=", "active")
        .execute();

    await schema.alterTable("records").addColumn("assignee_id", "text").execute();
    await schema
        .createIndex("records_by_assignee")
        .on("records")
        .columns(["assignee_id", "owner_id"])
        .where("assignee_id", "is not", null)
        .execute();

    // Deleted accounts whose bytes may still be on disk.
    await schema
        .createTable("erasures")
        .addColumn("user_id", "text", (column) => column.notNull().primaryKey())
        .execute();
}
