import { isOlderRelease, SCHEMA_TERMS, schemaId } from "../../../domain/schema.js";
import { ApiError } from "../errors.js";
import { PRODUCT } from "../product.js";

/** The oldest app whose changes still mean what this server takes them to. */
const OLDEST_APP = "1.0.0";

const SCHEMA = { id: schemaId([PRODUCT.version, ...SCHEMA_TERMS]), version: PRODUCT.version };

/** What a pull says of this server. A client that names another schema is also given the terms. */
export const stateSchema = (knownId) =>
    knownId && knownId !== SCHEMA.id ? { ...SCHEMA, terms: SCHEMA_TERMS } : SCHEMA;

/** Refuses a push that was meant for another release. A client may state neither value. */
export function requireAgreement({ app, schema }) {
    if (app && isOlderRelease(app, OLDEST_APP)) {
        const message = `This app is too old for the server. Update it to ${OLDEST_APP} or later.`;
        throw new ApiError(409, "update_app", message);
    }
    if (schema && schema !== SCHEMA.id) {
        const message = "The server's version has changed. Pull, then send these changes again.";
        throw new ApiError(409, "schema_changed", message);
    }
}
