import { v5 } from "uuid";

/** The same on every device, so two that add one idea to one campaign make a single item. */
export const campaignItemId = (campaignId, ideaId) =>
    v5(`video-script-planner:campaign-item:${campaignId}:${ideaId}`, v5.URL);

/**
 * The { id, priority } changes that number the items 1..n in the order given. The first `restated`
 * are all written, so that of two devices' drags the later wins whole, rather than a mix of both.
 */
export const renumber = (items, restated = 0) =>
    items
        .map(({ id }, index) => ({ id, priority: index + 1 }))
        .filter(({ priority }, index) => index < restated || priority !== items[index].priority);
