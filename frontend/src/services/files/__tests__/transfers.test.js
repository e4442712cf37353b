import { createTransfers } from "../transfers.js";

const MINUTE = 60_000;

test("an upload may take an hour while it moves, and is dropped once it stands still", async () => {
    jest.useFakeTimers();
    let line;
    const upload = (id, request) =>
        new Promise((resolve, reject) => {
            line = request;
            request.signal.addEventListener("abort", reject);
        });
    const sending = createTransfers({ store: { upload } }).upload("a");

    for (let minute = 0; minute < 60; minute++) {
        jest.advanceTimersByTime(MINUTE);
        line.onProgress();
    }
    expect(line.signal.aborted).toBe(false);
    jest.advanceTimersByTime(2 * MINUTE);
    await expect(sending).rejects.toThrow("Can't reach the server");
});
