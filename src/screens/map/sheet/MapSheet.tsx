import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { TOAST_CLEARANCE } from '../../../components/pages/PageBody';
import { Touchable } from '../../../components/Touchable';
import { MOTION, RADIUS, SHADOW, SIZE, SPACING } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';
import { useBackPress } from '../hooks/useBackPress';
import { SHEET_INDICES, type MapLayout } from '../hooks/useMapLayout';

const BUTTON_OFFSET = SIZE.touchTarget + SPACING.large;
const HANDLE_HIT_SLOP = { top: 12, bottom: 12 };

interface MapSheetProps {
  layout: MapLayout;
  /** One of `SHEET_INDICES`. */
  index: number;
  onIndexChange(index: number): void;
  /** A new key scrolls back to the top. */
  contentKey: string;
  /** Floats above the sheet's upper edge, unless the sheet is expanded. */
  button: ReactNode;
  /** Lies over the bottom of the sheet, where it cannot cover Google's logo or the map's controls. */
  toast: ReactNode;
  children: ReactNode;
}

export function MapSheet(props: MapSheetProps): ReactElement {
  const { layout, index, onIndexChange, contentKey, button, toast, children } = props;
  const { headerHeight, collapsedSheetHeight, halfSheetHeight, bottomInset } = layout;
  const styles = useStyles();
  const { t } = useTranslation('map');
  const { height: windowHeight } = useWindowDimensions();
  const snapPoints = useMemo(
    () => [collapsedSheetHeight, halfSheetHeight, '100%'],
    [collapsedSheetHeight, halfSheetHeight],
  );
  const sheetTop = useSharedValue(windowHeight);
  const buttonStyle = useAnimatedStyle(() => ({ transform: [{ translateY: sheetTop.get() - BUTTON_OFFSET }] }));
  const isExpanded = index === SHEET_INDICES.expanded;
  useBackPress(isExpanded, () => onIndexChange(SHEET_INDICES.half));

  const sheetRef = useRef<BottomSheet>(null);
  const [initialIndex] = useState(index);
  useEffect(() => sheetRef.current?.snapToIndex(index), [index]);

  return (
    <>
      <Animated.View style={[styles.button, buttonStyle]}>{!isExpanded && button}</Animated.View>
      <BottomSheet
        ref={sheetRef}
        index={initialIndex}
        onChange={onIndexChange}
        snapPoints={snapPoints}
        topInset={headerHeight}
        animatedPosition={sheetTop}
        animationConfigs={MOTION.regular}
        animateOnMount={false}
        enableDynamicSizing={false}
        // By default the whole sheet is one screen-reader element, which hides its rows.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={null}
      >
        <Touchable
          accessibilityLabel={t(isExpanded ? 'collapseSheet' : 'expandSheet')}
          onPress={() => onIndexChange(isExpanded ? SHEET_INDICES.half : SHEET_INDICES.expanded)}
          hitSlop={HANDLE_HIT_SLOP}
          style={styles.handle}
        >
          <View style={styles.grabber} />
        </Touchable>
        <BottomSheetScrollView key={contentKey}>
          <View style={[styles.content, { paddingBottom: bottomInset + TOAST_CLEARANCE }]}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
      <View style={[styles.toast, { bottom: bottomInset + SPACING.medium }]}>{toast}</View>
    </>
  );
}

/** The default background is a screen-reader element with an English label. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createStylesHook((colors) => ({
  button: { position: 'absolute', top: 0, right: SPACING.large },
  toast: { position: 'absolute', left: SPACING.large, right: SPACING.large },
  background: {
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.background,
    // The outline separates the sheet from the dark map, on which a shadow does not show.
    boxShadow: `0 0 0 1px ${colors.divider}, ${SHADOW.floating}`,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: SPACING.small },
  grabber: { width: 36, height: 4, borderRadius: RADIUS.capsule, backgroundColor: colors.border },
  content: { paddingHorizontal: SPACING.page, gap: SPACING.page },
}));
