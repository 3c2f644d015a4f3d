import { StyleSheet, View } from 'react-native';
import { SPACING } from '../themes/tokens';
import AppText from './AppText';
import IconBadge from './IconBadge';

/** `children` are the buttons of the next action. Put it in a scroll view or a list. */
const EmptyState = ({ icon, tone, title, hint, children }) => (
  <View style={styles.container}>
    <IconBadge isLarge icon={icon} tone={tone} />
    <AppText role="heading" variant="cardTitle" style={styles.title}>
      {title}
    </AppText>
    {Boolean(hint) && (
      <AppText color="textSecondary" style={styles.hint}>
        {hint}
      </AppText>
    )}
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  title: { marginTop: SPACING.sm, textAlign: 'center' },
  hint: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
});

export default EmptyState;
