import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Touchable } from '../../../components/Touchable';
import { MOTION, RADIUS, SHADOW, SPACING } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';
import { SHEET_INDICES, type MapLayout } from '../hooks/useMapLayout';

/** Google's logo sits on the sheet's upper edge, and its terms require that nothing covers it. */
const MAP_LOGO_HEIGHT = 32;
const HANDLE_HIT_SLOP = { top: 12, bottom: 12 };

interface MapSheetProps {
  layout: MapLayout;
  /** One of `SHEET_INDICES`. */
  index: number;
  onIndexChange(index: number): void;
  /** A new key scrolls back to the top. */
  contentKey: string;
  /** Both float above the sheet's upper edge. The expanded sheet hides `button` and has `toast` at its bottom. */
  button: ReactNode;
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
  const sheetEdgeStyle = useAnimatedStyle(() => ({ transform: [{ translateY: sheetTop.get() }] }));
  const isExpanded = index === SHEET_INDICES.expanded;

  const sheetRef = useRef<BottomSheet>(null);
  const [initialIndex] = useState(index);
  useEffect(() => sheetRef.current?.snapToIndex(index), [index]);

  return (
    <>
      <Animated.View style={[styles.sheetEdge, sheetEdgeStyle]}>
        {!isExpanded && (
          <View style={styles.floatingControls}>
            <View style={styles.button}>{button}</View>
            {toast}
          </View>
        )}
      </Animated.View>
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
          <View style={[styles.content, { paddingBottom: bottomInset + SPACING.page }]}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
      {isExpanded && <View style={[styles.floatingControls, { bottom: bottomInset }]}>{toast}</View>}
    </>
  );
}

/** The default background is a screen-reader element with an English label. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createStylesHook((colors) => ({
  sheetEdge: { position: 'absolute', top: 0, left: 0, right: 0 },
  floatingControls: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    gap: SPACING.medium,
    paddingHorizontal: SPACING.large,
    paddingBottom: MAP_LOGO_HEIGHT,
    pointerEvents: 'box-none',
  },
  button: { alignSelf: 'flex-end' },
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
