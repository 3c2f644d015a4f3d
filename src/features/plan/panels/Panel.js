import { makeStyles } from '@rneui/themed';
import { ScrollView } from 'react-native';
import DoubleTapGuard from '../../../controls/DoubleTapGuard';
import { SPACING } from '../../../themes/tokens';

/** The strip under the canvas. With large text it scrolls, so that the canvas keeps its room. */
const Panel = ({ children }) => {
  const styles = useStyles();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      {children}
      {/* A panel appears in the position of the button that closed the previous one. */}
      <DoubleTapGuard />
    </ScrollView>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    flexGrow: 0,
    maxHeight: '45%',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));

export default Panel;
