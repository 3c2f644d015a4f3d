import { summarizeSpecies } from '../../src/core/pestEntries';
import { summarizePoints } from '../../src/core/points';

function listTrendPoints(visits) {
  const pointsById = new Map();
  visits.forEach((visit, index) => {
    for (const { point, level } of summarizePoints(visit)) {
      const { seriesPointId, label, order } = point;
      const levels =
        pointsById.get(seriesPointId)?.levels ?? visits.map(() => null);
      pointsById.set(seriesPointId, {
        seriesPointId,
        label,
        order,
        levels: levels.with(index, level),
      });
    }
  });
  return [...pointsById.values()].sort((a, b) => a.order - b.order);
}

function listWorsenedPoints(points, lastVisit) {
  const getWorstSpecies = seriesPointId => {
    const { pestEntries } = summarizePoints(lastVisit).find(
      ({ point }) => point.seriesPointId === seriesPointId,
    );
    return summarizeSpecies(pestEntries)[0].species;
  };
  return points
    .map(({ levels, ...point }) => ({
      ...point,
      level: levels.at(-1),
      previousLevel: levels.slice(0, -1).findLast(level => level !== null),
    }))
    .filter(point => point.level > point.previousLevel)
    .map(point => ({ ...point, species: getWorstSpecies(point.seriesPointId) }))
    .sort((a, b) => b.level - a.level);
}

function listSpeciesTotals(visits) {
  const visitSummaries = visits.map(visit =>
    summarizeSpecies(visit.pestEntries),
  );
  return summarizeSpecies(visits.flatMap(visit => visit.pestEntries))
    .filter(({ level }) => level > 0)
    .map(({ species, level, pointCount }) => ({
      species,
      pointCounts: visitSummaries.map(
        summaries =>
          summaries.find(summary => summary.species === species)?.pointCount ??
          0,
      ),
      totalCount: pointCount,
      maxLevel: level,
    }))
    .sort((a, b) => b.totalCount - a.totalCount);
}

/** @param {object[]} visits The completed work orders of one series, oldest first. */
export function buildTrend(visits) {
  const points = listTrendPoints(visits);
  return {
    visits: visits.map(({ id, code, assigneeId, completedAt }) => ({
      id,
      code,
      assigneeId,
      completedAt,
    })),
    points,
    speciesTotals: listSpeciesTotals(visits),
    worsenedPoints: listWorsenedPoints(points, visits.at(-1)),
  };
}
