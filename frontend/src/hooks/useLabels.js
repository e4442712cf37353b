import { createContext, use } from "react";

export const StatusesContext = createContext([]);
export const CategoriesContext = createContext([]);

/** Every live status in the user's order, hidden ones included. */
export const useStatuses = () => use(StatusesContext);

/** Every live category in the user's order, hidden ones included. */
export const useCategories = () => use(CategoriesContext);
