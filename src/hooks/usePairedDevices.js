import { useSelector } from 'react-redux';
import { selectPairedDevices } from '../store/deviceSelectors';

const usePairedDevices = () => useSelector(selectPairedDevices);

export default usePairedDevices;
