import { randomUUID } from "expo-crypto";
import { router } from "expo-router";

export const openIdea = ({ id }) => router.navigate(`/idea/${id}`);

/** The address of an editor for an idea that is not stored until something is typed. */
export const newIdeaHref = (categoryId) => ({
    pathname: `/idea/${randomUUID()}`,
    params: { new: "1", ...(categoryId && { categoryId }) },
});
