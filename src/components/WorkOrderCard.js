import { StyleSheet, View } from 'react-native';
import AppText from '../controls/AppText';
import Card from '../controls/Card';
import IconText from '../controls/IconText';
import { getTreatmentIcon } from '../core/treatmentTypes';
import useReferenceRecord from '../hooks/useReferenceRecord';
import { SPACING } from '../themes/tokens';
import UnderGasBanner from './UnderGasBanner';
import WorkOrderStatusChip from './WorkOrderStatusChip';

/**
 * A work order in a list. `children` are extra lines and notices.
 *
 * @param {{ workOrder: import('../api/schema').WorkOrder, timeLabel: string }} props
 */
const WorkOrderCard = ({
  workOrder,
  timeLabel,
  style,
  children,
  ...cardProps
}) => {
  const treatmentType = useReferenceRecord(
    'treatmentTypes',
    workOrder.treatmentTypeId,
  );

  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <View style={styles.topRow}>
        <AppText variant="secondary" color="textSecondary">
          <AppText variant="labelStrong">{timeLabel}</AppText>
          {workOrder.code && ` · ${workOrder.code}`}
        </AppText>
        <WorkOrderStatusChip workOrder={workOrder} />
      </View>
      <AppText variant="cardTitle">{workOrder.clientName}</AppText>
      <IconText icon="map-marker-outline">{workOrder.addressLabel}</IconText>
      {treatmentType && (
        <IconText icon={getTreatmentIcon(treatmentType)}>
          {treatmentType.name}
        </IconText>
      )}
      {workOrder.underGasSince && (
        <View style={styles.notice}>
          <UnderGasBanner isInline underGasSince={workOrder.underGasSince} />
        </View>
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  notice: { marginTop: SPACING.xs },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});

export default WorkOrderCard;
