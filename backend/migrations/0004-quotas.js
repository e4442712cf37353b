import { sql } from "kysely";

const startingAtZero = (column) => column.notNull().defaultTo(0);

export async function up(db) {
    const { schema } = db;
    const users = schema.alterTable("users");
    await users.addColumn("text_bytes", "bigint", startingAtZero).execute();
    // Null until the account's folder has been measured.
    await users.addColumn("file_bytes", "bigint").execute();
    await users.addColumn("untrimmed_changes", "integer", startingAtZero).execute();
    await sql`update users set text_bytes = (
        select coalesce(sum(size + octet_length(stamps) + 256), 0) from records where owner_id = users.id
    )`.execute(db);

    await schema.alterTable("erasures").addColumn("deleted_at", "bigint", startingAtZero).execute();

    await schema
        .createTable("known_networks")
        .addColumn("key", "text", (column) => column.notNull().primaryKey())
        .addColumn("user_id", "text", (column) =>
            column.notNull().references("users.id").onDelete("cascade"),
        )
        .addColumn("seen_at", "bigint", (column) => column.notNull())
        .execute();
    await schema.createIndex("networks_by_user").on("known_networks").column("user_id").execute();
}
