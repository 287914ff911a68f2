import { createContext } from 'react';

/** Holds a ref to the scroll view around the fields. */
export const FormScrollContext = createContext(null);
