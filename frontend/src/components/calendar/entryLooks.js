/** Each kind of entry has a shape and a name of its own, as well as a colour. */
export const ENTRY_LOOKS = {
    record: { icon: "videocam", tone: "accent", name: "Record", counted: "to record" },
    publish: { icon: "send", tone: "success", name: "Publish", counted: "to publish" },
    todo: { icon: "checkbox-outline", tone: "secondary", name: "To-do", counted: "to do" },
};
