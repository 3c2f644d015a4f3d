import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import PestLevelChip from '../../../components/PestLevelChip';
import Button from '../../../controls/Button';
import Card from '../../../controls/Card';
import ChipRow from '../../../controls/ChipRow';
import ExpandableRowCard from '../../../controls/ExpandableRowCard';
import FilterChip from '../../../controls/FilterChip';
import IconText from '../../../controls/IconText';
import ListRow from '../../../controls/ListRow';
import SectionTitle from '../../../controls/SectionTitle';
import { summarizeSpecies } from '../../../core/pestEntries';
import { SPACING } from '../../../themes/tokens';
import { formatCount } from '../../../utils/text';

const PestsListHeader = ({ workOrder, filter, canAddPoint, onAddPoint }) => {
  const { pestEntries, points } = workOrder;
  const speciesSummaries = useMemo(
    () => summarizeSpecies(pestEntries),
    [pestEntries],
  );

  return (
    <View style={styles.header}>
      <SectionTitle>Found on this visit</SectionTitle>
      {speciesSummaries.length === 0 ? (
        <Card>
          <IconText icon="bug-outline">No species recorded</IconText>
        </Card>
      ) : (
        <ExpandableRowCard
          items={speciesSummaries}
          renderRow={({ species, level, pointCount }) => (
            <ListRow
              key={species}
              title={species}
              subtitle={
                pointCount > 0
                  ? `At ${formatCount(pointCount, 'point')}`
                  : 'Checked for, not found'
              }
              trailing={<PestLevelChip level={level} />}
            />
          )}
        />
      )}
      <View style={[styles.titleRow, canAddPoint && styles.titleRowWithButton]}>
        <SectionTitle>Points</SectionTitle>
        {canAddPoint && (
          <Button
            variant="text"
            icon="plus"
            label="Add point"
            onPress={onAddPoint}
          />
        )}
      </View>
      <ChipRow>
        <FilterChip
          label="All"
          count={points.length}
          isSelected={!filter.isApplied}
          onPress={filter.clearFilter}
        />
        <FilterChip
          label="Unchecked"
          count={filter.uncheckedCount}
          isSelected={filter.isApplied}
          onPress={filter.applyFilter}
        />
      </ChipRow>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  titleRowWithButton: { marginVertical: -SPACING.md },
});

export default PestsListHeader;
