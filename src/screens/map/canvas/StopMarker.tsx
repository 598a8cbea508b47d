import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { getStopMarkerSize, type MapStop } from '../../../domain/map/mapStops';
import { RADIUS } from '../../../theme/tokens';
import { FONT_FAMILY } from '../../../theme/typography';
import { createStylesHook, useTheme } from '../../../theme/useTheme';

interface StopMarkerProps extends Pick<MapStop, 'rank' | 'routeMode'> {
  label: string | null;
}

export function StopMarker({ rank, routeMode, label }: StopMarkerProps): ReactElement {
  const styles = useStyles();
  const { modeLineColors } = useTheme();
  const routeStyle = routeMode !== null && routeMode !== 'walk' && { borderColor: modeLineColors[routeMode] };
  return (
    <View style={[styles.marker, getStopMarkerSize(label)]}>
      <View style={[styles.symbol, styles[rank], routeStyle]} />
      {label !== null && (
        <View style={[styles.labelBox, rank === 'key' && styles.keyLabelBox]}>
          <Text
            color={rank === 'key' ? 'inverseText' : 'text'}
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  marker: { alignItems: 'center', justifyContent: 'center' },
  symbol: { borderRadius: RADIUS.capsule, borderColor: colors.text, backgroundColor: colors.background },
  minor: { width: 10, height: 10, borderWidth: 1.5, borderColor: colors.secondaryText },
  station: { width: 12, height: 12, borderWidth: 2 },
  key: { width: 16, height: 16, borderWidth: 4 },
  labelBox: {
    position: 'absolute',
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: 5,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.background,
  },
  keyLabelBox: { backgroundColor: colors.text },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 11, lineHeight: 16 },
}));
