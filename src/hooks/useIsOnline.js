import { useSelector } from 'react-redux';

const useIsOnline = () => useSelector(state => state.sync.isOnline);

export default useIsOnline;
