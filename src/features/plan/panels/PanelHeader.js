import { StyleSheet, View } from 'react-native';
import AppText from '../../../controls/AppText';
import Icon from '../../../controls/Icon';
import Touchable from '../../../controls/Touchable';
import { SIZES, SPACING } from '../../../themes/tokens';

/** Two short lines, so that every panel has about the same height. `children` follow them. */
const PanelHeader = ({
  leading,
  title,
  titleColor,
  subtitle,
  onPress,
  children,
}) => {
  const Container = onPress ? Touchable : View;
  // A pressable header leads to a screen with the whole text.
  const numberOfLines = onPress ? 1 : undefined;

  return (
    <View style={styles.header}>
      <Container style={styles.main} onPress={onPress}>
        {leading}
        <View aria-live="polite" style={styles.text}>
          <AppText
            variant="cardTitle"
            color={titleColor}
            numberOfLines={numberOfLines}
          >
            {title}
          </AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={numberOfLines}
          >
            {subtitle}
          </AppText>
        </View>
        {onPress && <Icon name="chevron-right" style={styles.chevron} />}
      </Container>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
  chevron: { marginLeft: -SPACING.md },
});

export default PanelHeader;
