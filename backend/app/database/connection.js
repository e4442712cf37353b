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

const embeddedDatabases = new WeakMap();

/** Runs `work` with better-sqlite3's own handle, between transactions. */
export const withEmbedded = (db, work) =>
    db.connection().execute(async () => work(embeddedDatabases.get(db)));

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

function connectEmbedded(file) {
    const database = openSqlite(file, { timeout: 10_000 });
    // Lets free pages go back to a full disk. An older file takes this on when it is rewritten.
    if (!database.pragma("auto_vacuum", { simple: true }))
        database.pragma("auto_vacuum = INCREMENTAL");
    database.pragma("journal_mode = WAL");
    // better-sqlite3's default for WAL does not sync a commit to disk.
    database.pragma("synchronous = FULL");
    // With no quiet moment, the log is copied at 16 MiB.
    database.pragma("wal_autocheckpoint = 4096");
    database.pragma("foreign_keys = ON");
    database.pragma("secure_delete = ON");
    const dialect = Object.assign(new SqliteDialect({ database }), {
        createDriver: () => new EmbeddedDriver(database),
        createAdapter: () => new TransactionalAdapter(),
    });
    const db = new Kysely({ dialect });
    embeddedDatabases.set(db, database);
    return db;
}

function connectPostgres(connectionString) {
    const types = new pg.TypeOverrides();
    types.setTypeParser(pg.types.builtins.INT8, Number);
    const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 15_000 });
    // A dropped connection fails its own query, and the pool replaces it. Unheard, the event
    // would end the process.
    pool.on("error", () => {});
    pool.on("connect", (client) => client.on("error", () => {}));
    return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Connects to PostgreSQL or the embedded database, and leaves its tables as they are. */
export const connectDatabase = ({ databaseUrl, dataDir }) =>
    !databaseUrl || databaseUrl === IN_MEMORY
        ? connectEmbedded(databaseUrl ?? databaseFile(dataDir))
        : connectPostgres(databaseUrl);

/** Connects, and brings the tables up to date. */
export async function openDatabase(settings) {
    const db = connectDatabase(settings);
    const provider = { getMigrations: async () => MIGRATIONS };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) {
        await db.destroy();
        throw error;
    }
    return db;
}
