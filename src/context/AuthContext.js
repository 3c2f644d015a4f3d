import { createContext, useEffect, useMemo, useState } from 'react';
import { createAuthController } from '../controllers/authController';

export const AuthContext = createContext(null);

export const AuthProvider = ({ services, children }) => {
  const [state, setState] = useState({ status: 'loading' });
  const [controller] = useState(() => createAuthController(services, setState));

  useEffect(() => {
    controller.restoreSession();
    return () => {
      controller.closeSession();
    };
  }, [controller]);

  const value = useMemo(
    () => ({ ...controller, ...state }),
    [controller, state],
  );
  return <AuthContext value={value}>{children}</AuthContext>;
};
