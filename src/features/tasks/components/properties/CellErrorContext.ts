import { createContext, type Dispatch, type SetStateAction } from 'react';

export interface CellError {
  taskId: string;
  propertyId: string;
  message: string;
}

/**
 * Collects the errors that a table draws above its rows. A cell cannot overlap the next row itself:
 * that needs a z-index, and reordering native views drops the focus.
 */
export const CellErrorContext = createContext<Dispatch<SetStateAction<CellError[]>> | null>(null);
