import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Size } from '../../../domain/geometry/mercator';
import type { VehicleAppearance } from '../../../domain/map/vehicleAppearance';
import { MODE_COLORS } from '../../../theme/colors';
import { RADIUS } from '../../../theme/tokens';
import { FONT_FAMILY } from '../../../theme/typography';
import { createStylesHook, useTheme } from '../../../theme/useTheme';

export const VEHICLE_MARKER_SIZE: Size = { width: 48, height: 48 };

const VIEW_BOX = '-24 -24 48 48';
const DISC_RADIUS = 13;
const RING_RADIUS = 16;
const HALO_RADIUS = 23.5;
/** Twelve dashes around the ring. */
const RING_DASHES = [5, 3.38];
/** Points north. */
const POINTER_PATH = 'M0 -23L5.5 -15.5Q0 -17.5 -5.5 -15.5Z';
/** By the length of the label. */
const FONT_SIZES = [13, 13, 12.5, 11, 9.5, 8];

export function VehicleMarker(props: VehicleAppearance): ReactElement {
  const { mode, label, bearing, delayMinutes, isEstimated, isSelected } = props;
  const styles = useStyles();
  const { colors, modeLineColors } = useTheme();
  return (
    <View style={styles.marker}>
      <Svg {...VEHICLE_MARKER_SIZE} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        {isSelected && <Circle r={HALO_RADIUS} fill={colors.accent} />}
        <Circle
          testID="vehicle-outline"
          r={RING_RADIUS}
          fill={colors.background}
          stroke={modeLineColors[mode]}
          strokeWidth={1.5}
          strokeDasharray={isEstimated ? RING_DASHES : undefined}
        />
        <Path d={POINTER_PATH} fill={modeLineColors[mode]} transform={`rotate(${bearing})`} />
        <Circle r={DISC_RADIUS} fill={MODE_COLORS[mode]} />
      </Svg>
      <View>
        {label === null ? (
          <Icon name={mode} size={15} color="onMode" />
        ) : (
          <Text color="onMode" allowFontScaling={false} style={[styles.label, { fontSize: FONT_SIZES[label.length] }]}>
            {label}
          </Text>
        )}
      </View>
      {delayMinutes > 0 && (
        <View style={styles.delay}>
          <Text color="danger" allowFontScaling={false} style={styles.delayLabel}>
            {`+${delayMinutes}`}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  marker: { ...VEHICLE_MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  label: { fontFamily: FONT_FAMILY.bold, lineHeight: 16, letterSpacing: -0.2 },
  delay: {
    position: 'absolute',
    top: 1,
    right: 0,
    paddingHorizontal: 3,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.background,
  },
  delayLabel: { fontFamily: FONT_FAMILY.bold, fontSize: 9.5, lineHeight: 12 },
}));
