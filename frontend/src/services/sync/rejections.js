import { DEFAULT_FORMAT } from "../../../../domain/formats.js";
import { titleFrom } from "../../../../domain/ideas.js";
import { typedFields } from "../../../../domain/tables.js";
import { rejections } from "../database/keyedRows.js";
import { writeEdits } from "../database/writeEdits.js";

/** All the typed text of a rejected change, as one. */
export const rejectedText = ({ table, payload }) =>
    (table === "conflicts" ? ["text"] : typedFields(table))
        .map((field) => payload[field])
        .filter(Boolean)
        .join("\n\n");

export const discardRejection = (workspace, { table, id }) =>
    workspace.transact((db) => rejections.remove(db, table, [id]));

/** Moves a rejected change's text into a new idea, and resolves with that idea's id. */
export const saveRejectionAsIdea = (workspace, rejection) =>
    workspace.transact(async (db) => {
        const { table, id, payload, format } = rejection;
        const text = rejectedText(rejection);
        const ideaId = db.newId();
        const title = titleFrom(payload.title ?? rejection.title ?? text) || "Recovered text";
        const isScript = table === "versions" || table === "conflicts";
        const description = table === "ideas" ? (payload.description ?? "") : text;
        const script = { ideaId, format: format ?? DEFAULT_FORMAT };
        await writeEdits(db, [
            { table: "ideas", id: ideaId, payload: { title, ...(!isScript && { description }) } },
            ...(isScript
                ? [
                      {
                          table: "versions",
                          id: db.newId(),
                          payload: { body: payload.text, ...payload, ...script },
                      },
                  ]
                : []),
        ]);
        await rejections.remove(db, table, [id]);
        return ideaId;
    });
