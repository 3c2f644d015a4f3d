import { StyleSheet, View } from 'react-native';
import PestLevelChip from '../../../components/PestLevelChip';
import BottomBar from '../../../controls/BottomBar';
import StatusChip from '../../../controls/StatusChip';
import { PEST_LEVEL_LABELS } from '../../../core/pestEntries';
import { SPACING } from '../../../themes/tokens';

const LevelLegend = () => (
  <BottomBar>
    <View style={styles.legend}>
      {PEST_LEVEL_LABELS.map((label, level) => (
        <PestLevelChip key={label} level={level} />
      ))}
      <StatusChip tone="neutral" label="– No entry" />
    </View>
  </BottomBar>
);

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});

export default LevelLegend;
