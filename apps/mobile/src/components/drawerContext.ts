import { createContext } from "react";

/** The function that opens the drawer, or null while the sidebar replaces the drawer. */
export const OpenDrawerContext = createContext<(() => void) | null>(null);
