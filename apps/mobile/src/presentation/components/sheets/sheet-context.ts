import { createContext } from 'react';

/** An input inside a sheet must be the library's own, so that the sheet moves with the keyboard. */
export const IsInsideSheetContext = createContext(false);
