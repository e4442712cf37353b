const ENTITLEMENTS = Object.freeze(["workspace", "teleprompter", "campaigns", "files", "team"]);

/** The Billing interface without a store: nothing is for sale, and everyone has everything. */
export const billing = {
    /** Resolves with the names of what the user may use. */
    getEntitlements: async () => ENTITLEMENTS,
    /** A store's version resolves with the entitlements that follow the purchase. */
    async purchase(productId) {
        throw new Error(`“${productId}” is not for sale. Everything is already included.`);
    },
    /** Resolves with the entitlements, earlier purchases included. */
    restore: async () => ENTITLEMENTS,
};
