import { createContext } from 'react';

export const ScrollToFieldContext = createContext(null);
