import SetupRecordList from '../../components/SetupRecordList';
import EmptyState from '../../controls/EmptyState';
import { DEVICE_TYPES } from '../../core/deviceTypes';
import { formatMeasurement } from '../../core/quantities';
import useReferenceData from '../../hooks/useReferenceData';
import { formatDuration } from '../../utils/dates';

const MINUTE_MS = 60000;

function describeProfile({ params: { setpoint, unit, durationMin } }) {
  const measurement = formatMeasurement({ value: setpoint, unit });
  return `${measurement} for ${formatDuration(durationMin * MINUTE_MS)}`;
}

const TreatmentProfilesScreen = () => {
  const { treatmentProfiles } = useReferenceData();

  return (
    <SetupRecordList
      title="Treatment profiles"
      records={treatmentProfiles}
      getIcon={profile => DEVICE_TYPES[profile.deviceType].icon}
      describeRecord={describeProfile}
      emptyState={
        <EmptyState
          icon="tune-variant"
          title="No profiles yet"
          hint="A profile holds the settings that a technician launches on a device."
        />
      }
      addLabel="New profile"
      formRouteName="TreatmentProfileForm"
    />
  );
};

export default TreatmentProfilesScreen;
