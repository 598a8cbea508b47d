import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { createProjection, type Viewport } from '../../src/domain/geometry/mercator';
import { getBaseMapColors } from '../../src/platform/map/baseMapColors';
import type { MapPolyline } from '../../src/platform/map/MapProps';
import { FONT_FAMILY } from '../../src/theme/typography';
import { useTheme } from '../../src/theme/useTheme';
import { COUNTRY, LAKES, RIVERS, TOWNS } from './geography';
import { RAILWAYS, ROADS } from './networkShapes';
import { createPathData, createShape } from './shapes';

interface BaseMapProps {
  viewport: Viewport;
  polylines: MapPolyline[];
  bottomPadding: number;
}

const FOREIGN_LAND_COLORS = { light: '#E8E7E1', dark: '#19191B' };
const MIN_DETAIL_ZOOM = 10;
const MAX_TOWN_NAME_ZOOM = 14;
const ATTRIBUTION = 'Stand-in map · BFS, GEOSTAT';
const ATTRIBUTION_MARGIN = 12;

/** Grows by half with each zoom level, as the roads of a street map do. */
function getStrokeWidth(widthAtMinDetailZoom: number, zoom: number): number {
  return widthAtMinDetailZoom * 1.5 ** (zoom - MIN_DETAIL_ZOOM);
}

export function BaseMap({ viewport, polylines, bottomPadding }: BaseMapProps): ReactElement {
  const { isDark } = useTheme();
  const colors = getBaseMapColors(isDark);
  const { size, zoom } = viewport;
  const { projectPosition } = createProjection(viewport);
  const towns = TOWNS.filter(({ minZoom }) => zoom >= minZoom && zoom < MAX_TOWN_NAME_ZOOM);
  return (
    <Svg {...size} style={styles.baseMap} aria-hidden>
      <Rect {...size} fill={FOREIGN_LAND_COLORS[isDark ? 'dark' : 'light']} />
      <Path d={createPathData(COUNTRY, viewport)} fill={colors.land} stroke={colors.border} />
      <Path d={createPathData(LAKES, viewport)} fill={colors.water} fillRule="evenodd" />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {zoom >= MIN_DETAIL_ZOOM && (
          <>
            <Path d={createPathData(RIVERS, viewport)} stroke={colors.water} strokeWidth={getStrokeWidth(2, zoom)} />
            <Path d={createPathData(RAILWAYS, viewport)} stroke={colors.border} strokeOpacity={0.35} />
            <Path d={createPathData(ROADS, viewport)} stroke={colors.road} strokeWidth={getStrokeWidth(1.2, zoom)} />
          </>
        )}
        {polylines.map(({ id, path, color, width, isDashed }) => (
          <Path
            key={id}
            d={createPathData([createShape(path)], viewport)}
            stroke={color}
            strokeWidth={width}
            strokeDasharray={isDashed ? [width, 2 * width] : undefined}
          />
        ))}
      </G>
      <G fill={colors.label} fontFamily={FONT_FAMILY.semibold}>
        {towns.map(({ name, position }) => (
          <Text key={name} {...projectPosition(position)} dy={-10} fontSize={12} textAnchor="middle">
            {name}
          </Text>
        ))}
        <Text x={ATTRIBUTION_MARGIN} y={size.height - bottomPadding - ATTRIBUTION_MARGIN} fontSize={10}>
          {ATTRIBUTION}
        </Text>
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  baseMap: { pointerEvents: 'none', userSelect: 'none' },
});
