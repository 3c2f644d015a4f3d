import { StyleSheet, View } from 'react-native';
import IconBadge from '../../../controls/IconBadge';
import ListRow from '../../../controls/ListRow';
import RowCard from '../../../controls/RowCard';
import { SPACING } from '../../../themes/tokens';

const CompletedOrdersLink = ({ onPress }) => (
  <View style={styles.footer}>
    <RowCard>
      <ListRow
        leading={<IconBadge icon="check" tone="success" />}
        title="Completed orders"
        subtitle="Look one up or share its report"
        onPress={onPress}
      />
    </RowCard>
  </View>
);

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.xl } });

export default CompletedOrdersLink;
