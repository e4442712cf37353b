import { startStandIn } from "../../backend/app/standIn.js";

const server = await startStandIn();
process.on("message", ([method, value]) => {
    server[method](value);
    process.send("done");
});
process.on("disconnect", server.close);
process.send(server.url);
