import * as accountsAndRecords from "./0001-accounts-and-records.js";
import * as team from "./0002-team.js";

/** Run in the order of their names. */
export const MIGRATIONS = {
    "0001-accounts-and-records": accountsAndRecords,
    "0002-team": team,
};
