/** The files that are linked to an idea, oldest first. */
export const listFilesOfIdea = (workspace, ideaId) =>
    workspace.list("files", { where: "ideaId = ?", params: [ideaId], orderBy: "createdAt, id" });
