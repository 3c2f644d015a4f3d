import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE, RADII, SIZES, SPACING } from '../themes/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** The `tabBar` of a bottom tab navigator. Each screen's options name its `icon`. */
const TabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(route.name, route.params)}
          >
            <View
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon name={descriptors[route.key].options.icon} color={color} />
            </View>
            <AppText
              variant={isSelected ? 'tabSelected' : 'tab'}
              color={color}
              adjustsFontSizeToFit
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm },
  indicator: {
    width: SIZES.touchTarget,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));

export default TabBar;
