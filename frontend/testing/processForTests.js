import { fork } from "node:child_process";
import { once } from "node:events";

/**
 * Runs a server's script beside the tests of one file. The script first sends its `url`, and then
 * answers each message that `ask` sends.
 */
export function processForTests(script) {
    let child;
    const answer = async () => (await once(child, "message"))[0];
    const running = {
        url: null,
        ask(...message) {
            child.send(message);
            return answer();
        },
    };

    beforeAll(async () => {
        child = fork(script, { execArgv: [] });
        running.url = await answer();
    });

    afterAll(async () => {
        child.disconnect();
        await once(child, "exit");
    });

    return running;
}
