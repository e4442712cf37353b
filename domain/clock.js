const NOTICEABLE_DRIFT_MS = 1000;

/**
 * The device's clock offset after a round trip. The server read its clock at some moment between
 * `sentAt` and `receivedAt`, so a quick trip pins the offset down, and a slow one proves little.
 */
export function correctOffset(offset, { sentAt, receivedAt, serverTime }) {
    // The clock was set back meanwhile.
    if (receivedAt < sentAt) return offset;
    const nearest = Math.min(Math.max(offset, serverTime - receivedAt), serverTime - sentAt);
    return Math.abs(nearest - offset) > NOTICEABLE_DRIFT_MS ? nearest : offset;
}
