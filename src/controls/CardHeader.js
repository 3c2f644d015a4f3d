import { StyleSheet, View } from 'react-native';
import { SPACING } from '../themes/tokens';
import AppText from './AppText';
import IconBadge from './IconBadge';

/** The top of a card. `chip` moves under the text when both do not fit on one line. */
const CardHeader = ({ icon, tone, title, titleColor, subtitle, chip }) => (
  <View style={styles.header}>
    <IconBadge icon={icon} tone={tone} />
    <View style={styles.content}>
      <View style={styles.text}>
        <AppText variant="cardTitle" color={titleColor}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      <View>{chip}</View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});

export default CardHeader;
