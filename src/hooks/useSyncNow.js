import useAction from './useAction';
import useSession from './useSession';

/** @returns {[Function, boolean]} A handler that syncs, and whether that sync is running. */
const useSyncNow = () => useAction(useSession().sync.requestSync);

export default useSyncNow;
