import { openDatabaseAsync } from "expo-sqlite";
import { keepStatements } from "../keepStatements.js";

/** `open` holds the statements that are prepared and not yet finalized. */
async function connect() {
    const connection = await openDatabaseAsync("statements.db");
    const open = new Set();
    const prepareAsync = jest.fn(async (sql) => {
        const statement = await connection.prepareAsync(sql);
        open.add(statement);
        async function finalizeAsync() {
            open.delete(statement);
            await statement.finalizeAsync();
        }
        return { ...statement, finalizeAsync };
    });
    return { open, prepareAsync, ...keepStatements({ ...connection, prepareAsync }) };
}

test("a statement is prepared once, unless two reads overlap", async () => {
    const { getAllAsync, prepareAsync, open } = await connect();
    const echo = async (value) => (await getAllAsync("SELECT ? AS value", [value]))[0].value;
    expect([await echo("a"), await echo("b")]).toEqual(["a", "b"]);
    expect(prepareAsync).toHaveBeenCalledTimes(1);

    expect(await Promise.all([echo("c"), echo("d")])).toEqual(["c", "d"]);
    expect(prepareAsync).toHaveBeenCalledTimes(2);
    expect(open.size).toBe(1);
});

test("only the latest hundred stay open, and one that was let go is prepared again", async () => {
    const { getAllAsync, open } = await connect();
    for (let number = 0; number < 150; number += 1) await getAllAsync(`SELECT ${number} AS n`, []);
    expect(await getAllAsync("SELECT 0 AS n", [])).toEqual([{ n: 0 }]);
    expect(open.size).toBe(100);
});

test("a statement that failed, or that holds many values, is not kept", async () => {
    const { getAllAsync, open } = await connect();
    await expect(getAllAsync("SELECT json(?)", ["{"])).rejects.toThrow(/malformed JSON/);
    const values = Array(101).fill("a");
    expect(await getAllAsync(`VALUES ${values.map(() => "(?)")}`, values)).toHaveLength(101);
    expect(open.size).toBe(0);
});
