import { StyleSheet, View } from 'react-native';
import { SPACING } from '../themes/tokens';
import AppText from './AppText';
import FieldError from './FieldError';

/** The label above a form control, and its error or hint below. */
const FieldFrame = ({ label, hint, error, style, children }) => (
  <View style={[styles.frame, style]}>
    <AppText variant="label">{label}</AppText>
    {children}
    <FieldError message={error} />
    {Boolean(hint) && !error && (
      <AppText variant="secondary" color="textSecondary">
        {hint}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({ frame: { gap: SPACING.sm } });

export default FieldFrame;
