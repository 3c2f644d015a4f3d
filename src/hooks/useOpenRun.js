import { useSelector } from 'react-redux';
import { selectOpenRun } from '../store/deviceSelectors';
import useSession from './useSession';

const useOpenRun = deviceId => {
  const { getNowMs } = useSession();
  return useSelector(state => selectOpenRun(state, deviceId, getNowMs()));
};

export default useOpenRun;
