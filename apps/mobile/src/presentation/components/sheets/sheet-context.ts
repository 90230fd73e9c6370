import { createContext } from 'react';

/** An input inside a sheet must be the library's own, so that the sheet moves with the keyboard. */
export const IsInsideSheetContext = createContext(false);

/** Tells `SheetHost` that a sheet opened. Returns the function to call when it closes. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);
