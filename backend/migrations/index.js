import * as accountsAndRecords from "./0001-accounts-and-records.js";

/** Run in the order of their names. */
export const MIGRATIONS = {
    "0001-accounts-and-records": accountsAndRecords,
};
