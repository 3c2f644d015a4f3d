import { createContext } from 'react';

/** `(id, element) => void`: shows `element` above the app, or removes it if it is null. */
export const OverlayContext = createContext(null);
