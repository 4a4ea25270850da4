import { createContext } from 'react';

/** The expanded height of the enclosing sheet, or null outside a sheet. */
export const SheetHeightContext = createContext<number | null>(null);
