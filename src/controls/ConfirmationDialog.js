import { makeStyles } from '@rneui/themed';
import { ScrollView, View } from 'react-native';
import { RADII, SPACING } from '../themes/tokens';
import AppText from './AppText';
import Button from './Button';
import Overlay from './Overlay';

const ConfirmationDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}) => {
  const styles = useStyles();

  return (
    <Overlay label={title} onRequestClose={() => onAnswer(false)}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.text}>
            <AppText role="heading" variant="sheetTitle">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </ScrollView>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="text"
            label={cancelLabel}
            onPress={() => onAnswer(false)}
          />
        </View>
      </View>
    </Overlay>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    maxHeight: '90%',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  text: { gap: SPACING.sm, paddingBottom: SPACING.md },
}));

export default ConfirmationDialog;
