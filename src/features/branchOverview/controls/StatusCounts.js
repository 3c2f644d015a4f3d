import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import AppText from '../../../controls/AppText';
import Touchable from '../../../controls/Touchable';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../../../themes/tokens';
import { formatNumber } from '../../../utils/numbers';

const TILES = [
  { name: 'pending', label: 'Pending', category: 'pending' },
  { name: 'inProgress', label: 'In progress', category: 'in_progress' },
  { name: 'completedToday', label: 'Done today', category: 'completed_today' },
];
const TEXT_PROPS = {
  color: 'onHeader',
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

/** `counts` is undefined until the overview has loaded. */
const StatusCounts = ({ counts, onOpen }) => {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {TILES.map(({ name, label, category }) => (
        <Touchable
          key={name}
          style={styles.tile}
          onPress={() => onOpen(category)}
        >
          <AppText variant="screenTitle" {...TEXT_PROPS}>
            {counts ? formatNumber(counts[name]) : '–'}
          </AppText>
          <AppText variant="caption" {...TEXT_PROPS}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.headerTint,
  },
}));

export default StatusCounts;
