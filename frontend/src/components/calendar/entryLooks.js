import { router } from "expo-router";
import { isOverdue } from "../../../../domain/reminders.js";
import { toDay } from "../../services/days.js";

/** Each kind of entry has a shape and a name of its own, as well as a colour. */
export const ENTRY_LOOKS = {
    record: { icon: "videocam", tone: "accent", name: "Record", counted: "to record" },
    publish: { icon: "rocket", tone: "success", name: "Publish", counted: "to publish" },
    post: { icon: "send", tone: "success", name: "Post", counted: "to post" },
    todo: { icon: "checkbox-outline", tone: "secondary", name: "To-do", counted: "to do" },
    deadline: { icon: "megaphone", tone: "secondary", name: "Deadline", counted: "to finish" },
};

export const STATE_LOOKS = {
    late: { icon: "alert-circle", tone: "error", name: "Late" },
    done: { icon: "checkmark", tone: "muted", name: "Done" },
};

/** "done", "late", or undefined for an entry that is still to come. */
export function stateOf({ kind, day, done, record }, now) {
    if (done) return "done";
    return (kind === "todo" ? isOverdue(record, now) : day < toDay(now)) ? "late" : undefined;
}

/** An entry in one line, which for a post starts with its platform. */
export const entryName = ({ kind, record }) =>
    kind === "post" ? `${record.platform}: ${record.title}` : record.title;

const SCREENS = { post: "post", todo: "todo", deadline: "campaign" };

export const openEntry = ({ kind, record }) =>
    router.navigate(`/${SCREENS[kind] ?? "idea"}/${record.id}`);
