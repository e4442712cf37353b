/** Runs in the page: the mean brightness of a picture, from 0 to 255. */
async function brightnessOf(base64) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const picture = await createImageBitmap(new Blob([bytes]));
    const canvas = new OffscreenCanvas(picture.width, picture.height).getContext("2d");
    canvas.drawImage(picture, 0, 0);
    const { data } = canvas.getImageData(0, 0, picture.width, picture.height);
    const sum = data.reduce((total, value, index) => total + (index % 4 === 3 ? 0 : value), 0);
    return sum / (picture.width * picture.height * 3);
}

/** Films the page while `action` runs, and returns the brightness of each frame, from 0 to 255. */
export async function filmBrightness(page, action) {
    const session = await page.context().newCDPSession(page);
    const frames = [];
    session.on("Page.screencastFrame", ({ data, sessionId }) => {
        frames.push(data);
        // A frame may still arrive as the film stops.
        session.send("Page.screencastFrameAck", { sessionId }).catch(() => {});
    });
    await session.send("Page.startScreencast", { format: "png", maxWidth: 40, maxHeight: 80 });
    await action();
    await session.detach();
    return Promise.all(frames.map((frame) => page.evaluate(brightnessOf, frame)));
}
