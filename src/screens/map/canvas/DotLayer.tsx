import { memo, useImperativeHandle, useLayoutEffect, useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Viewport } from '../../../domain/geometry/mercator';
import { getLayerTransform, type LayerTransform } from '../../../domain/map/camera';
import { createDotPaths, DOT_UNITS_PER_POINT, getDotDiameter } from '../../../domain/map/dotPaths';
import type { MarkerSelection } from '../../../domain/map/selectMarkers';
import type { TransportMode } from '../../../domain/timetable/modes';
import { MOTION } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { useMovingDots } from './useMovingDots';

/** The rarer modes lie on top. */
const DRAWING_ORDER: readonly TransportMode[] = ['bus', 'tram', 'cableway', 'train', 'boat'];
const IDENTITY_TRANSFORM: LayerTransform = { translateX: 0, translateY: 0, scale: 1 };
const DIMMED_OPACITY = 0.3;

export interface DotLayerHandle {
  /** Aligns the dots with a moving camera, without a React render. */
  followCamera(viewport: Viewport): void;
}

interface DotLayerProps {
  ref: Ref<DotLayerHandle>;
  selection: MarkerSelection<unknown>;
  /** The viewport that `selection` was made for. */
  viewport: Viewport;
  isDimmed: boolean;
}

/** Lies over the map. It trails the map's native gestures, so it dims while the camera moves. */
export const DotLayer = memo(function DotLayer({ ref, selection, viewport, isDimmed }: DotLayerProps): ReactElement {
  const { modeLineColors } = useTheme();
  const { width, height } = viewport.size;
  const dots = useMovingDots(selection, viewport);
  const paths = useMemo(() => createDotPaths(dots, viewport.size), [dots, viewport.size]);
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const opacity = useSharedValue(1);

  useImperativeHandle(ref, () => ({
    followCamera(currentViewport) {
      transform.set(getLayerTransform(viewport, currentViewport));
      opacity.set(DIMMED_OPACITY);
    },
  }));
  useLayoutEffect(() => {
    transform.set(IDENTITY_TRANSFORM);
    opacity.set(withTiming(isDimmed ? DIMMED_OPACITY : 1, MOTION.regular));
  }, [viewport, isDimmed, transform, opacity]);

  const animatedStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = transform.get();
    return { opacity: opacity.get(), transform: [{ translateX }, { translateY }, { scale }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.layer, animatedStyle]}>
      <Svg width={width} height={height} viewBox={`0 0 ${width * DOT_UNITS_PER_POINT} ${height * DOT_UNITS_PER_POINT}`}>
        {DRAWING_ORDER.filter((mode) => paths[mode] !== '').map((mode) => (
          <Path
            key={mode}
            testID={`dots-${mode}`}
            d={paths[mode]}
            fill="none"
            stroke={modeLineColors[mode]}
            strokeWidth={getDotDiameter(mode, viewport.zoom) * DOT_UNITS_PER_POINT}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
