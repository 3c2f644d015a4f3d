import DetailRow from './DetailRow';
import RowGroup from './RowGroup';

/** @param {{ details: Record<string, string | null> }} props Values by label. Empty ones are left out. */
const DetailList = ({ details }) => (
  <RowGroup>
    {Object.entries(details)
      .filter(([, value]) => value)
      .map(([label, value]) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
  </RowGroup>
);

export default DetailList;
