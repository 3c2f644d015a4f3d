import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { RADII, SPACING } from '../themes/tokens';
import Card from './Card';

const LINE_WIDTHS = ['35%', '75%', '55%'];

/** The loading state of a list of cards. */
const SkeletonList = ({ cardCount = 3 }) => {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  list: { gap: SPACING.md },
  line: {
    height: SPACING.lg,
    borderRadius: RADII.input,
    backgroundColor: colors.neutralTint,
  },
}));

export default SkeletonList;
