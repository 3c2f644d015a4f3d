import { StyleSheet } from 'react-native';
import { SPACING } from '../themes/tokens';
import AppText from './AppText';

const SectionTitle = ({ color = 'textSecondary', children }) => (
  <AppText
    role="heading"
    variant="labelStrong"
    color={color}
    style={styles.title}
  >
    {children}
  </AppText>
);

// Closer to the content below it than to the content above.
const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
});

export default SectionTitle;
