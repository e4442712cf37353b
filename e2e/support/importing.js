import { pickFile } from "./files.js";

/** Gives the Import screen a file made of text or bytes. */
export const chooseFile = (page, name, content) =>
    pickFile(
        page,
        { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) },
        "Choose files",
    );
