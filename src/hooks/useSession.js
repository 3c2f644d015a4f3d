import { useContext } from 'react';
import { SessionContext } from '../context/SessionContext';

/** @returns {Awaited<ReturnType<typeof import('../controllers/userSession').openUserSession>>} */
const useSession = () => useContext(SessionContext);

export default useSession;
