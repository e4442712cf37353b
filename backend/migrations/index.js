import * as accountsAndRecords from "./0001-accounts-and-records.js";
import * as team from "./0002-team.js";
import * as signIn from "./0003-sign-in.js";
import * as quotas from "./0004-quotas.js";
import * as history from "./0005-history.js";

/** Run in the order of their names. */
export const MIGRATIONS = {
    "0001-accounts-and-records": accountsAndRecords,
    "0002-team": team,
    "0003-sign-in": signIn,
    "0004-quotas": quotas,
    "0005-history": history,
};
