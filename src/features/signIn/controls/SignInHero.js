import { makeStyles } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import AppText from '../../../controls/AppText';
import BrandMark from '../../../controls/BrandMark';
import useColors from '../../../hooks/styles/useColors';
import { RADII, SIZES, SPACING } from '../../../themes/tokens';

const GRID_SIZE = SPACING.xl;

const SignInHero = () => {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={styles.hero}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id="heroGrid"
              width={GRID_SIZE}
              height={GRID_SIZE}
              patternUnits="userSpaceOnUse"
            >
              <Path
                d={`M${GRID_SIZE} 0 H0 V${GRID_SIZE}`}
                fill="none"
                stroke={colors.headerGrid}
                strokeWidth={2}
              />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#heroGrid)" />
        </Svg>
      </View>
      <View>
        <BrandMark size={SIZES.badgeLarge} />
      </View>
      <AppText variant="display" color="onHeader" style={styles.name}>
        Pestmark
      </AppText>
      <AppText color="onHeader">
        {'Work orders, readings and findings.\nWith or without a signal.'}
      </AppText>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    padding: SPACING.xl,
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.homeHeader,
    borderBottomRightRadius: RADII.homeHeader,
    backgroundColor: colors.header,
  },
  name: { marginTop: SPACING.md },
}));

export default SignInHero;
