import StatusChip from '../controls/StatusChip';
import {
  countDaysUntilExpiry,
  EXPIRY_WARNING_DAYS,
  isLicenseExpired,
} from '../core/licenses';
import { formatCount } from '../utils/text';

const LicenseStatusChip = ({ license, today }) => {
  if (isLicenseExpired(license, today)) {
    return <StatusChip tone="neutral" label="Expired" />;
  }
  const dayCount = countDaysUntilExpiry(license, today);
  if (dayCount > EXPIRY_WARNING_DAYS) {
    return <StatusChip tone="success" icon="check" label="Active" />;
  }
  const label =
    dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
  return <StatusChip tone="warning" icon="clock-alert-outline" label={label} />;
};

export default LicenseStatusChip;
