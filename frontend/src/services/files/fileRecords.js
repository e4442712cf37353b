/** With null, the file belongs to no idea. */
export const linkFile = (workspace, id, ideaId) => workspace.update("files", id, { ideaId });

export const deleteFile = (workspace, id) => workspace.remove("files", id);
