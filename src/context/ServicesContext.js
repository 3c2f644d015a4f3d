import { createContext } from 'react';

/** The native capabilities that the entry point hands to App. */
export const ServicesContext = createContext(null);
