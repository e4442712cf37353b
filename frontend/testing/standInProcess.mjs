import { deleteUser } from "../../backend/app/database/erasures.js";
import { startStandIn } from "../../backend/app/standIn.js";

const standIn = await startStandIn();
const server = { ...standIn, loseAccount: (id) => deleteUser(standIn.app.services.db, id) };
process.on("message", async ([method, value]) => {
    await server[method](value);
    process.send("done");
});
process.on("disconnect", server.close);
process.send(server.url);
