import { randomUUID } from "node:crypto";

// Columns that the server compares with its clock hold milliseconds; instants that it only hands
// out are ISO text.

const required = (column) => column.notNull();
const primaryKey = (column) => column.notNull().primaryKey();
const user = (column) => column.notNull().references("users.id").onDelete("cascade");

async function createAccounts({ schema }) {
    await schema
        .createTable("users")
        .addColumn("id", "text", primaryKey)
        .addColumn("email", "text")
        .addColumn("display_name", "text", required)
        .addColumn("created_at", "text", required)
        .addColumn("change_counter", "bigint", (column) => column.notNull().defaultTo(0))
        .execute();

    await schema
        .createTable("identities")
        .addColumn("provider", "text", required)
        .addColumn("subject", "text", required)
        .addColumn("user_id", "text", user)
        .addColumn("secret", "text")
        .addPrimaryKeyConstraint("identities_key", ["provider", "subject"])
        .execute();
    await schema.createIndex("identities_by_user").on("identities").column("user_id").execute();

    await schema
        .createTable("sessions")
        .addColumn("token_hash", "text", primaryKey)
        .addColumn("user_id", "text", user)
        .addColumn("created_at", "text", required)
        .execute();
    await schema.createIndex("sessions_by_user").on("sessions").column("user_id").execute();

    await schema
        .createTable("attempts")
        .addColumn("key", "text", primaryKey)
        .addColumn("count", "integer", required)
        .addColumn("resets_at", "bigint", required)
        .execute();
}

async function createRecords({ schema }) {
    await schema
        .createTable("records")
        .addColumn("owner_id", "text", user)
        .addColumn("table_name", "text", required)
        .addColumn("id", "text", required)
        .addColumn("number", "bigint", required)
        .addColumn("size", "integer", required)
        .addColumn("parent_id", "text")
        .addColumn("purge_at", "bigint")
        .addColumn("edited_at", "bigint")
        .addColumn("stamps", "text", required)
        .addColumn("json", "text", required)
        .addPrimaryKeyConstraint("records_key", ["owner_id", "table_name", "id"])
        .execute();
    const index = (name, columns) => schema.createIndex(name).on("records").columns(columns);
    await index("records_in_order", ["owner_id", "number", "size"]).execute();
    await index("records_by_parent", ["owner_id", "table_name", "parent_id"])
        .where("parent_id", "is not", null)
        .execute();
    await index("records_to_purge", ["purge_at"]).where("purge_at", "is not", null).execute();

    await schema
        .createTable("applied_changes")
        .addColumn("owner_id", "text", user)
        .addColumn("id", "text", required)
        .addColumn("applied_at", "bigint", required)
        .addPrimaryKeyConstraint("applied_changes_key", ["owner_id", "id"])
        .execute();
    await schema
        .createIndex("applied_changes_by_age")
        .on("applied_changes")
        .column("applied_at")
        .execute();
}

export async function up(db) {
    await createAccounts(db);
    await createRecords(db);
    await db.schema.createTable("epoch").addColumn("id", "text", primaryKey).execute();
    await db.insertInto("epoch").values({ id: randomUUID() }).execute();
}
