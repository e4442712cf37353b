import { startPriorities } from "../campaigns/priorities.js";
import { startSearchIndexing } from "../search/searchIndex.js";
import { startFiles } from "../files/files.js";
import { notifier } from "../reminders/notifier";
import { startReminders } from "../reminders/reminders.js";
import { startTeam } from "../team/startTeam.js";
import { startEarlierWork } from "./startEarlierWork.js";

/**
 * What runs in the background while someone is signed in. Each entry is called with
 * { workspace, api, user, baseUrl, token, sync }, and returns an object that screens reach as
 * `session.features.<name>`. The session calls these members of it, where present:
 *
 * - `begin()`: once the first screen has had time to draw
 * - `syncStep()`: at the end of each sync that reached the server; an error shows in the banner
 * - `describeUnsynced()`: what signing out would lose, as "2 files", or null
 * - `stop()`: when the session ends for any reason
 * - `erase()`: on signing out, before the account's rows go, to remove what lies outside them
 */
export const FEATURES = {
    earlierWork: startEarlierWork,
    search: startSearchIndexing,
    team: startTeam,
    reminders: ({ workspace }) => startReminders({ workspace, notifier }),
    files: startFiles,
    priorities: startPriorities,
};
