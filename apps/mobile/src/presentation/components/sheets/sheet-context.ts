import { createContext } from 'react';

/** Tells the enclosing sheet that the user typed in it. Null outside a sheet. */
export const MarkSheetEditedContext = createContext<(() => void) | null>(null);

/** Tells `SheetHost` that a sheet opened. Returns the function to call when it closes. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);
