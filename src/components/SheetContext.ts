import { createContext } from "react";

/** True inside a `Sheet`, which follows the keyboard only for its own kind of text input. */
export const SheetContext = createContext(false);
