import { makeStyles } from '@rneui/themed';
import { useEffect, useRef } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { MAX_BAR_FONT_SCALE, RADII, SIZES, SPACING } from '../themes/tokens';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';

const BACKDROP_OPACITY = 0.5;
const FIELD_LABEL_CLEARANCE = SPACING.xxl + SPACING.sm;
const BACKDROP_PROPS = { accessible: false, focusable: false };

/** The keyboard shortens a tall sheet, and iOS would leave the focused field out of view. */
const SheetScrollView = ({ children }) => {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top) =>
          scrollRef.current?.scrollTo({
            y: Math.max(top - FIELD_LABEL_CLEARANCE, 0),
          }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
};

const SheetBody = ({
  title,
  subtitle,
  footer,
  hasUnsavedInput = false,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const sheetRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    sheetRef.current.show();
  }, []);

  return (
    <ActionSheet
      ref={sheetRef}
      isModal={false}
      animated={!isMotionReduced}
      headerAlwaysVisible
      gestureEnabled={!hasUnsavedInput}
      closeOnTouchBackdrop={!hasUnsavedInput}
      closeOnPressBack={false}
      drawUnderStatusBar={false}
      defaultOverlayOpacity={BACKDROP_OPACITY}
      backdropProps={BACKDROP_PROPS}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
      onClose={onClose}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="sheetTitle"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="secondary"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton
          icon="close"
          label="Close"
          color="textSecondary"
          onPress={onClose}
        />
      </View>
      <SheetScrollView>{children}</SheetScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </ActionSheet>
  );
};

/**
 * A bottom sheet that is open while it is mounted. `footer` stays below the scrolling content.
 * With `hasUnsavedInput`, a stray touch on the backdrop or a swipe does not close it.
 */
const Sheet = props => (
  <Overlay label={props.title} onRequestClose={props.onClose}>
    <SheetBody {...props} />
  </Overlay>
);

const useStyles = makeStyles(({ colors }) => ({
  container: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  indicator: {
    width: SIZES.badge,
    height: SPACING.xs,
    marginTop: SPACING.sm,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
}));

export default Sheet;
