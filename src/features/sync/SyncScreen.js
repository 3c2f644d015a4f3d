import { useSelector } from 'react-redux';
import BottomBar from '../../controls/BottomBar';
import Button from '../../controls/Button';
import EmptyState from '../../controls/EmptyState';
import Header from '../../controls/Header';
import Screen from '../../controls/Screen';
import ScreenList from '../../controls/ScreenList';
import SectionTitle from '../../controls/SectionTitle';
import useSyncNow from '../../hooks/useSyncNow';
import { selectAllEntries } from '../../store/outboxSelectors';
import SyncStatusCard from './controls/SyncStatusCard';
import OutboxEntryCard from './items/OutboxEntryCard';

const SECTION_TITLES = {
  rejected: 'Not accepted',
  failed: 'Failed photos',
  pending: 'Waiting',
};

function buildRows(entries) {
  return Object.entries(SECTION_TITLES).flatMap(([state, title]) => {
    const rows = entries
      .filter(entry => entry.state === state)
      .map(entry => ({ key: entry.mutation.mutationId, entry }));
    return rows.length > 0
      ? [{ key: state, title: `${title} (${rows.length})` }, ...rows]
      : [];
  });
}

function renderRow({ item: { title, entry } }) {
  return entry ? (
    <OutboxEntryCard entry={entry} />
  ) : (
    <SectionTitle>{title}</SectionTitle>
  );
}

const SyncScreen = ({ navigation }) => {
  const entries = useSelector(selectAllEntries);
  const isSignInRequired = useSelector(state => state.sync.isSignInRequired);
  const [syncNow, isSyncing] = useSyncNow();

  return (
    <Screen>
      <Header title="Sync" onBack={() => navigation.goBack()} />
      <ScreenList
        data={buildRows(entries)}
        keyExtractor={row => row.key}
        getItemType={row => row.entry?.state ?? 'title'}
        renderItem={renderRow}
        ListHeaderComponent={SyncStatusCard}
        ListEmptyComponent={
          <EmptyState
            icon="check-all"
            tone="success"
            title="Nothing is waiting"
            hint="Changes that you make without a signal wait here until they are sent."
          />
        }
      />
      <BottomBar>
        {isSignInRequired ? (
          <Button
            icon="login"
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        ) : (
          <Button
            icon="sync"
            label="Sync now"
            isBusy={isSyncing}
            onPress={syncNow}
          />
        )}
      </BottomBar>
    </Screen>
  );
};

export default SyncScreen;
