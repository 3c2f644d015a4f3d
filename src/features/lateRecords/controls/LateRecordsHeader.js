import { StyleSheet, View } from 'react-native';
import AppText from '../../../controls/AppText';
import Button from '../../../controls/Button';
import { formatList } from '../../../utils/text';

const CAUSES = {
  license_expired: 'the license had expired',
  work_order_cancelled: 'the order was cancelled',
  work_order_completed: 'the order was completed',
  work_order_reassigned: 'the order was reassigned',
};

const LateRecordsHeader = ({ entries, selectedCount, onToggleAll }) => {
  const causes = formatList([
    ...new Set(entries.map(entry => CAUSES[entry.lateRecordCode])),
  ]);

  return (
    <View>
      <AppText color="textSecondary">
        {`This work arrived after ${causes}. It is not part of the order until you add it.`}
      </AppText>
      <View style={styles.row}>
        <AppText
          variant="labelStrong"
          color="textSecondary"
        >{`${selectedCount} of ${entries.length} selected`}</AppText>
        <Button
          variant="text"
          label={
            selectedCount === entries.length ? 'Select none' : 'Select all'
          }
          onPress={onToggleAll}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default LateRecordsHeader;
