import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getExportSource } from '../../api/documentsApi';
import ScreenHeader from '../../components/ScreenHeader';
import BottomBar from '../../controls/BottomBar';
import Button from '../../controls/Button';
import DateRangeFields from '../../controls/DateRangeFields';
import IconText from '../../controls/IconText';
import Screen from '../../controls/Screen';
import ScreenScrollView from '../../controls/ScreenScrollView';
import SelectField from '../../controls/SelectField';
import useAction from '../../hooks/useAction';
import useSession from '../../hooks/useSession';
import useToday from '../../hooks/useToday';
import { SPACING } from '../../themes/tokens';
import { isDateRangeReversed } from '../../utils/dates';

const DATE_FORMAT = 'YYYY-MM-DD';
const EXPORT_OPTIONS = [
  {
    value: 'orders',
    label: 'Work orders',
    detail: 'One row per order, by its scheduled date',
  },
  {
    value: 'product-applications',
    label: 'Product applications',
    detail: 'Product, amount, lot and applicator, by the date applied',
  },
  {
    value: 'readings',
    label: 'Readings',
    detail: 'Every measured value, by the date taken',
  },
  {
    value: 'pest-findings',
    label: 'Pest findings',
    detail: 'Species and level at each point, by the date found',
  },
];

function listPresets(today) {
  const date = dayjs(today);
  const lastMonth = date.subtract(1, 'month');
  const buildPreset = (label, start, end) => ({
    label,
    fromDate: start.format(DATE_FORMAT),
    toDate: end.format(DATE_FORMAT),
  });
  return [
    buildPreset('This month', date.startOf('month'), date),
    buildPreset(
      'Last month',
      lastMonth.startOf('month'),
      lastMonth.endOf('month'),
    ),
    buildPreset('12 months', date.subtract(1, 'year'), date),
  ];
}

const ExportScreen = () => {
  const { sharing } = useSession();
  const presets = listPresets(useToday());
  const [exportType, setExportType] = useState(EXPORT_OPTIONS[0].value);
  const [range, setRange] = useState(presets[0]);
  const [handleShare, isSharing] = useAction(() =>
    sharing.shareDocument(getExportSource(exportType, range)),
  );

  return (
    <Screen>
      <ScreenHeader title="Export" />
      <ScreenScrollView contentStyle={styles.content}>
        <SelectField
          label="Records"
          options={EXPORT_OPTIONS}
          value={exportType}
          hint={
            EXPORT_OPTIONS.find(option => option.value === exportType).detail
          }
          onChange={setExportType}
        />
        <DateRangeFields range={range} presets={presets} onChange={setRange} />
        <IconText icon="file-table-outline">
          The file opens in any spreadsheet. Both days are included, in the
          branch’s time zone. Exporting needs a connection.
        </IconText>
      </ScreenScrollView>
      <BottomBar>
        <Button
          icon="share-variant-outline"
          label="Share CSV file"
          disabled={isDateRangeReversed(range)}
          isBusy={isSharing}
          onPress={handleShare}
        />
      </BottomBar>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });

export default ExportScreen;
