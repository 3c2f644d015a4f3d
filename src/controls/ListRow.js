import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../themes/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** With `onPress` it is a button, and ends in a chevron unless `trailing` is given. */
const ListRow = ({ leading, title, subtitle, trailing, style, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = Boolean(props.onPress) && trailing === undefined;

  return (
    <Container style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-right" /> : trailing}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});

export default ListRow;
