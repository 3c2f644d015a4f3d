import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../controls/AppText';
import Card from '../../../controls/Card';
import ChipRow from '../../../controls/ChipRow';
import ExpandableRowCard from '../../../controls/ExpandableRowCard';
import FilterChip from '../../../controls/FilterChip';
import IconText from '../../../controls/IconText';
import LineChart from '../../../controls/LineChart';
import ListRow from '../../../controls/ListRow';
import { formatCount, joinDetails } from '../../../utils/text';

// Starts at zero, and is wide enough for whole-number ticks.
const MIN_COUNT_DOMAIN = [0, 3];

function describeTotal({ totalCount, maxLevel, pointCounts }) {
  const latestCount = pointCounts.at(-1);
  return joinDetails([
    `${formatCount(totalCount, 'finding')}, up to level ${maxLevel}`,
    latestCount > 0
      ? `Now at ${formatCount(latestCount, 'point')}`
      : 'None last visit',
  ]);
}

/** @param {{ totals: import('../../../api/schema').SpeciesTotal[] }} props */
const SpeciesTotals = ({ totals, visits }) => {
  const [selectedSpecies, setSelectedSpecies] = useState(null);

  if (totals.length === 0) {
    return (
      <Card>
        <IconText icon="bug-outline">No species recorded on any visit</IconText>
      </Card>
    );
  }

  const selectedTotal =
    totals.find(total => total.species === selectedSpecies) ?? totals[0];
  const chartPoints = visits.map((visit, index) => ({
    x: Date.parse(visit.completedAt),
    y: selectedTotal.pointCounts[index],
  }));
  return (
    <>
      <ExpandableRowCard
        items={totals}
        renderRow={total => (
          <ListRow
            key={total.species}
            title={total.species}
            subtitle={describeTotal(total)}
          />
        )}
      />
      {visits.length > 1 && (
        <Card>
          <View>
            <AppText role="heading" variant="bodyStrong">
              Points affected per visit
            </AppText>
            <ChipRow>
              {totals.map(({ species }) => (
                <FilterChip
                  key={species}
                  label={species}
                  isSelected={species === selectedTotal.species}
                  onPress={() => setSelectedSpecies(species)}
                />
              ))}
            </ChipRow>
          </View>
          <LineChart
            label={`Points with ${
              selectedTotal.species
            }, oldest visit first: ${selectedTotal.pointCounts.join(', ')}`}
            series={[{ points: chartPoints }]}
            minDomain={MIN_COUNT_DOMAIN}
          />
        </Card>
      )}
    </>
  );
};

export default SpeciesTotals;
