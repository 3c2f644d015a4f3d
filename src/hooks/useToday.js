import { useSelector } from 'react-redux';
import { selectReferenceData } from '../store/referenceSelectors';
import { getCalendarDate } from '../utils/dates';
import useNow from './useNow';

/** Returns today's date in the branch's time zone, as YYYY-MM-DD. */
const useToday = () => {
  const timeZone = useSelector(
    state => selectReferenceData(state).branch?.timeZone,
  );
  return getCalendarDate(useNow(), timeZone);
};

export default useToday;
