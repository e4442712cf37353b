import { join } from "node:path";
import {
    CompiledQuery,
    Kysely,
    Migrator,
    PostgresDialect,
    SqliteAdapter,
    SqliteDialect,
    SqliteDriver,
} from "kysely";
import pg from "pg";
import { MIGRATIONS } from "../../migrations/index.js";
import { openSqlite } from "./openSqlite.js";

export const IN_MEMORY = ":memory:";

export const databaseFile = (folder) => join(folder, "planner.sqlite");

export const isEmbedded = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

const QUIET_MS = 500;

class EmbeddedDriver extends SqliteDriver {
    #database;
    #checkpointTimer;

    constructor(database) {
        super({ database });
        this.#database = database;
    }

    // A deferred transaction that starts to write fails at once when another process is writing.
    async beginTransaction(connection) {
        await connection.executeQuery(CompiledQuery.raw("begin immediate"));
    }

    // A commit is safe once it is in the log, so copying it from there waits for a quiet moment.
    async commitTransaction(connection) {
        await super.commitTransaction(connection);
        clearTimeout(this.#checkpointTimer);
        this.#checkpointTimer = setTimeout(() => this.#checkpoint(), QUIET_MS).unref();
    }

    #checkpoint() {
        try {
            this.#database.pragma("wal_checkpoint(passive)");
        } catch {
            // Busy, full or closed: the log keeps everything until the next try.
        }
    }
}

// SQLite can roll back a half-run migration, though Kysely does not assume so.
class TransactionalAdapter extends SqliteAdapter {
    get supportsTransactionalDdl() {
        return true;
    }
}

function sqliteDialect(file) {
    const database = openSqlite(file, { timeout: 10_000 });
    database.pragma("journal_mode = WAL");
    // better-sqlite3's default for WAL does not sync a commit to disk.
    database.pragma("synchronous = FULL");
    // With no quiet moment, the log is copied at 16 MiB.
    database.pragma("wal_autocheckpoint = 4096");
    database.pragma("foreign_keys = ON");
    database.pragma("secure_delete = ON");
    return Object.assign(new SqliteDialect({ database }), {
        createDriver: () => new EmbeddedDriver(database),
        createAdapter: () => new TransactionalAdapter(),
    });
}

function postgresDialect(connectionString) {
    const types = new pg.TypeOverrides();
    types.setTypeParser(pg.types.builtins.INT8, Number);
    const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 15_000 });
    // A dropped connection fails its own query, and the pool replaces it. Unheard, the event
    // would end the process.
    pool.on("error", () => {});
    pool.on("connect", (client) => client.on("error", () => {}));
    return new PostgresDialect({ pool });
}

/** Opens PostgreSQL or the embedded database, and brings its tables up to date. */
export async function openDatabase({ databaseUrl, dataDir }) {
    const embedded = !databaseUrl || databaseUrl === IN_MEMORY;
    const db = new Kysely({
        dialect: embedded
            ? sqliteDialect(databaseUrl ?? databaseFile(dataDir))
            : postgresDialect(databaseUrl),
    });
    const provider = { getMigrations: async () => MIGRATIONS };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) {
        await db.destroy();
        throw error;
    }
    return db;
}
