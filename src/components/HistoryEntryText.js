import { StyleSheet, View } from 'react-native';
import AppText from '../controls/AppText';
import { formatDateTime } from '../utils/dates';
import { joinDetails } from '../utils/text';

/** What changed, by whom and when, for an entry from useDescribedEntries. */
const HistoryEntryText = ({ entry, nowMs, children }) => (
  <View style={styles.text}>
    <AppText variant="bodyStrong">{entry.title}</AppText>
    {entry.detail !== '' && (
      <AppText variant="secondary">{entry.detail}</AppText>
    )}
    <AppText variant="secondary" color="textSecondary">
      {joinDetails([entry.authorName, formatDateTime(entry.editedAt, nowMs)])}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({ text: { flex: 1 } });

export default HistoryEntryText;
