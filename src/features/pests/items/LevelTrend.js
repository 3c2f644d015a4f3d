import { StyleSheet, View } from 'react-native';
import PestLevelCell from '../../../components/PestLevelCell';
import AppText from '../../../controls/AppText';
import { SIZES, SPACING, TYPOGRAPHY } from '../../../themes/tokens';

/** A point's level at each previous visit, oldest first. */
const LevelTrend = ({ levels }) => (
  <View style={styles.row}>
    <AppText variant="secondary" color="textSecondary">
      Trend:
    </AppText>
    {levels.map((level, index) => (
      <PestLevelCell key={index} level={level} style={styles.cell} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs / 2,
    marginTop: SPACING.xs,
  },
  cell: {
    ...TYPOGRAPHY.chip,
    width: SIZES.iconMedium,
    borderRadius: SPACING.xs,
  },
});

export default LevelTrend;
