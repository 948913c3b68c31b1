import { createContext } from "react";

/** The moment reaches the rows past the list, so that a tick or a slider step renders only what it changes. */
export const MomentContext = createContext(null);
