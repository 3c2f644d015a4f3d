import { makeStyles } from '@rneui/themed';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { Animated, View } from 'react-native';
import AppText from '../../../controls/AppText';
import Divider from '../../../controls/Divider';
import EmptyState from '../../../controls/EmptyState';
import ScreenScrollView from '../../../controls/ScreenScrollView';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../themes/tokens';
import { formatDate, formatDayAndMonth } from '../../../utils/dates';
import LevelLegend from '../controls/LevelLegend';
import GridRow, { getGridWidth, VISIT_COLUMN_WIDTH } from '../items/GridRow';
import PointLevelsRow from '../items/PointLevelsRow';

// Below FlashList's default, because each mounted row has a cell for every visit.
const DRAW_DISTANCE = 150;

/**
 * Points by visits, latest visit first. The dates are outside the vertical list and the names
 * follow `scrollX`, so that both stay in view.
 */
const LevelGrid = ({ history: { points, visits } }) => {
  const styles = useStyles();
  const [scrollX] = useState(() => new Animated.Value(0));
  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      }),
    [scrollX],
  );
  const visitDates = useMemo(
    () => visits.map(visit => formatDate(visit.completedAt)),
    [visits],
  );
  const renderPoint = useCallback(
    ({ item }) => (
      <PointLevelsRow point={item} visitDates={visitDates} scrollX={scrollX} />
    ),
    [visitDates, scrollX],
  );

  if (points.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="map-marker-outline"
          tone="neutral"
          title="No points"
          hint="The visits to this site have no points to compare."
        />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        style={styles.scrollView}
        onScroll={handleScroll}
      >
        <View style={{ width: getGridWidth(visits.length) }}>
          <GridRow
            title="Latest first"
            titleColor="textSecondary"
            scrollX={scrollX}
          >
            {visits.toReversed().map(({ id, completedAt }) => (
              <View key={id} style={styles.date}>
                <AppText
                  variant="tabSelected"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {formatDayAndMonth(completedAt)}
                </AppText>
                <AppText
                  variant="tab"
                  color="textSecondary"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {new Date(completedAt).getFullYear()}
                </AppText>
              </View>
            ))}
          </GridRow>
          <Divider />
          <FlashList
            data={points}
            drawDistance={DRAW_DISTANCE}
            keyExtractor={point => point.seriesPointId}
            renderItem={renderPoint}
          />
        </View>
      </Animated.ScrollView>
      <LevelLegend />
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  scrollView: {
    flex: 1,
    marginTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  date: { width: VISIT_COLUMN_WIDTH, alignItems: 'center' },
}));

export default LevelGrid;
