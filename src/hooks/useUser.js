import { useSelector } from 'react-redux';
import { selectUser } from '../store/referenceSelectors';

const useUser = () => useSelector(selectUser);

export default useUser;
