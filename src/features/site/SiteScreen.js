import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../../controls/AppText';
import Card from '../../controls/Card';
import ScreenScrollView from '../../controls/ScreenScrollView';
import useIsReadOnly from '../../hooks/useIsReadOnly';
import SiteFieldRow from './controls/SiteFieldRow';
import TreatmentRecordCard from './controls/TreatmentRecordCard';

const SiteScreen = ({ route }) => {
  const { workOrderId } = route.params;
  const form = useForm({ mode: 'onChange' });
  const isReadOnly = useIsReadOnly(workOrderId);
  const rowProps = { form, workOrderId, readOnly: isReadOnly };

  return (
    <ScreenScrollView>
      <TreatmentRecordCard workOrderId={workOrderId} />
      <Card>
        <View>
          <AppText role="heading" variant="bodyStrong">
            Size
          </AppText>
          {!isReadOnly && (
            <AppText variant="secondary" color="textSecondary">
              Fill in the area, the volume or both.
            </AppText>
          )}
        </View>
        <SiteFieldRow names={['areaM2', 'volumeM3']} {...rowProps} />
      </Card>
      <Card>
        <AppText role="heading" variant="bodyStrong">
          Conditions
        </AppText>
        <SiteFieldRow names={['temperatureC', 'humidityPct']} {...rowProps} />
      </Card>
      <Card>
        <SiteFieldRow names={['siteContactRole']} {...rowProps} />
        <SiteFieldRow names={['accessNotes']} multiline {...rowProps} />
      </Card>
    </ScreenScrollView>
  );
};

export default SiteScreen;
