import { useState } from 'react';
import { View } from 'react-native';
import DeviceHeader from '../../../components/DeviceHeader';
import Banner from '../../../controls/Banner';
import Card from '../../../controls/Card';
import DetailRow from '../../../controls/DetailRow';
import EmptyState from '../../../controls/EmptyState';
import RadioRow from '../../../controls/RadioRow';
import RowCard from '../../../controls/RowCard';
import ScreenScrollView from '../../../controls/ScreenScrollView';
import SectionTitle from '../../../controls/SectionTitle';
import { getDeviceTypeWarning, isBatteryLow } from '../../../core/devices';
import {
  formatSetpoint,
  formatTreatmentParams,
  listDeviceProfiles,
} from '../../../core/treatmentRuns';
import useIsReadOnly from '../../../hooks/useIsReadOnly';
import useNow from '../../../hooks/useNow';
import useReferenceData from '../../../hooks/useReferenceData';
import useTreatmentType from '../../../hooks/useTreatmentType';
import { findById } from '../../../utils/arrays';
import { formatDateTime, MINUTE_MS } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import LaunchBar from '../controls/LaunchBar';

const ProfileParams = ({ params }) => {
  const nowMs = useNow();

  return (
    <>
      <SectionTitle>Parameters, set by your branch</SectionTitle>
      <RowCard>
        <DetailRow label="Setpoint" value={formatSetpoint(params)} />
        <DetailRow
          label="Duration"
          value={`${formatNumber(params.durationMin)} min`}
        />
        <DetailRow
          label="Would end"
          value={formatDateTime(nowMs + params.durationMin * MINUTE_MS, nowMs)}
        />
      </RowCard>
    </>
  );
};

const TreatmentProfilePage = ({ workOrderId, device, onLaunched }) => {
  const profiles = listDeviceProfiles(
    useReferenceData().treatmentProfiles,
    device,
  );
  const isReadOnly = useIsReadOnly(workOrderId);
  const treatmentType = useTreatmentType(workOrderId);
  const [profileId, setProfileId] = useState(null);
  const selectedProfile = findById(profiles, profileId);
  const warnings = [
    getDeviceTypeWarning(device, treatmentType),
    isBatteryLow(device) && 'The unit’s battery is low.',
  ].filter(Boolean);

  if (profiles.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="tune-variant"
          title="No profiles for this device"
          hint="Ask your branch to add a treatment profile."
        />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <ScreenScrollView>
        <Card>
          <DeviceHeader device={device} />
          {warnings.map(message => (
            <Banner
              key={message}
              isInline
              tone="warning"
              icon="alert-outline"
              message={message}
            />
          ))}
        </Card>
        <SectionTitle>Choose a profile</SectionTitle>
        <View role="radiogroup" aria-label="Profile">
          <RowCard>
            {profiles.map(profile => (
              <RadioRow
                key={profile.id}
                title={profile.name}
                subtitle={formatTreatmentParams(profile.params)}
                isSelected={profile.id === profileId}
                onPress={() => setProfileId(profile.id)}
              />
            ))}
          </RowCard>
        </View>
        {selectedProfile && <ProfileParams params={selectedProfile.params} />}
      </ScreenScrollView>
      {!isReadOnly && (
        <LaunchBar
          workOrderId={workOrderId}
          device={device}
          profile={selectedProfile}
          onLaunched={onLaunched}
        />
      )}
    </>
  );
};

export default TreatmentProfilePage;
