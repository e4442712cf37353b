import { formatDay } from "../../services/days.js";

export const describeDeadline = ({ deadline }) =>
    deadline ? `Deadline ${formatDay(deadline)}` : "No deadline";
