import SetupRecordList from '../../components/SetupRecordList';
import EmptyState from '../../controls/EmptyState';
import { DEVICE_TYPES } from '../../core/deviceTypes';
import { formatTreatmentParams } from '../../core/treatmentRuns';
import useReferenceData from '../../hooks/useReferenceData';

const TreatmentProfilesScreen = () => {
  const { treatmentProfiles } = useReferenceData();

  return (
    <SetupRecordList
      title="Treatment profiles"
      records={treatmentProfiles}
      getIcon={profile => DEVICE_TYPES[profile.deviceType].icon}
      describeRecord={profile => formatTreatmentParams(profile.params)}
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
