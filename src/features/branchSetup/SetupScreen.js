import BranchHeader from '../../components/BranchHeader';
import IconBadge from '../../controls/IconBadge';
import ListRow from '../../controls/ListRow';
import RowCard from '../../controls/RowCard';
import Screen from '../../controls/Screen';
import ScreenScrollView from '../../controls/ScreenScrollView';
import SectionTitle from '../../controls/SectionTitle';
import useReferenceData from '../../hooks/useReferenceData';
import { formatCount, joinDetails } from '../../utils/text';
import { formatTimeZone } from './timeZones';

function countRecordsInUse(records, noun) {
  return formatCount(records.filter(record => !record.isArchived).length, noun);
}

const SetupScreen = ({ navigation }) => {
  const { branch, treatmentTypes, treatmentProfiles, products } =
    useReferenceData();

  const getRowProps = (routeName, icon) => ({
    leading: <IconBadge icon={icon} />,
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <Screen>
      <BranchHeader title="Setup" subtitle={branch.name} />
      <ScreenScrollView>
        <SectionTitle>Branch</SectionTitle>
        <RowCard>
          <ListRow
            title="Branch details"
            subtitle={joinDetails([
              formatTimeZone(branch.timeZone),
              `Retention ${formatCount(branch.retentionYears, 'year')}`,
            ])}
            {...getRowProps('BranchForm', 'office-building-outline')}
          />
        </RowCard>
        <SectionTitle>Treatments</SectionTitle>
        <RowCard>
          <ListRow
            title="Treatment types"
            subtitle={countRecordsInUse(treatmentTypes, 'type')}
            {...getRowProps('TreatmentTypes', 'spray')}
          />
          <ListRow
            title="Treatment profiles"
            subtitle={countRecordsInUse(treatmentProfiles, 'device preset')}
            {...getRowProps('TreatmentProfiles', 'tune-variant')}
          />
          <ListRow
            title="Products"
            subtitle={countRecordsInUse(products, 'product')}
            {...getRowProps('Products', 'flask-outline')}
          />
        </RowCard>
        <SectionTitle>Records</SectionTitle>
        <RowCard>
          <ListRow
            title="Export"
            subtitle="Records as spreadsheets"
            {...getRowProps('Export', 'table-arrow-right')}
          />
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
};

export default SetupScreen;
