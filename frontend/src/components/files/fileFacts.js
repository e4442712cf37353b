import { formatSize } from "../../../../domain/files.js";
import { formatDay } from "../../services/days.js";

export const KIND_ICONS = {
    image: "image-outline",
    pdf: "document-text-outline",
    text: "document-text-outline",
    other: "document-outline",
};

export const sizeAndDate = ({ sizeBytes, createdAt }) =>
    `${formatSize(sizeBytes)} · ${formatDay(createdAt)}`;
