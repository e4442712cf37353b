/** Open to-dos: the soonest due first, then those with no due time, newest first. */
export const listOpenTodos = (workspace, limit) =>
    workspace.list("todos", {
        where: "done = 0",
        orderBy: "dueAt IS NULL, dueAt, createdAt DESC",
        limit,
    });

export const listCompletedTodos = (workspace, limit) =>
    workspace.list("todos", { where: "done = 1", orderBy: "updatedAt DESC", limit });

export const countCompletedTodos = (workspace) =>
    workspace.read(async (db) => {
        const { count } = await db.get(
            `SELECT count(*) AS count FROM todos
            WHERE account = ${db.account} AND deletedAt IS NULL AND done = 1`,
        );
        return count;
    });
