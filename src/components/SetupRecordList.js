import { useNavigation } from '@react-navigation/native';
import BottomBar from '../controls/BottomBar';
import Button from '../controls/Button';
import IconBadge from '../controls/IconBadge';
import ListRow from '../controls/ListRow';
import RowCard from '../controls/RowCard';
import Screen from '../controls/Screen';
import ScreenScrollView from '../controls/ScreenScrollView';
import ScreenHeader from './ScreenHeader';

/** A screen that lists `records` by name, archived ones last. Each opens `formRouteName`. */
const SetupRecordList = ({
  title,
  records,
  getIcon,
  describeRecord,
  emptyState,
  addLabel,
  formRouteName,
}) => {
  const navigation = useNavigation();
  const sortedRecords = [...records].sort(
    (a, b) => a.isArchived - b.isArchived || a.name.localeCompare(b.name),
  );

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        {records.length === 0 ? (
          emptyState
        ) : (
          <RowCard>
            {sortedRecords.map(record => (
              <ListRow
                key={record.id}
                leading={
                  record.isArchived ? (
                    <IconBadge icon="archive-outline" tone="neutral" />
                  ) : (
                    <IconBadge icon={getIcon(record)} />
                  )
                }
                title={record.name}
                subtitle={
                  record.isArchived ? 'Archived' : describeRecord(record)
                }
                onPress={() =>
                  navigation.navigate(formRouteName, { recordId: record.id })
                }
              />
            ))}
          </RowCard>
        )}
      </ScreenScrollView>
      <BottomBar>
        <Button
          icon="plus"
          label={addLabel}
          onPress={() => navigation.navigate(formRouteName)}
        />
      </BottomBar>
    </Screen>
  );
};

export default SetupRecordList;
