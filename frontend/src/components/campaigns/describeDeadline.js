import { describeProgress } from "../../../../domain/posts.js";
import { formatDay } from "../../services/days.js";

export const describeDeadline = ({ deadline }) =>
    deadline ? `Deadline ${formatDay(deadline)}` : "No deadline";

/** "1 of 3 published". */
export const describeCampaign = ({ ideaCount, publishedCount }) =>
    ideaCount > 0 ? describeProgress(publishedCount, ideaCount, "published") : "No ideas yet";
