import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Size } from '../../../domain/geometry/mercator';
import { getAvailableCount } from '../../../domain/sharedMobility/sharingStation';
import type { SharingStation } from '../../../domain/sharedMobility/types';
import { RADIUS, SHADOW, SIZE } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';
import { getStationSymbol } from './getStationSymbol';

/** Larger than the capsule, for its shadow and the touch target. */
export const SHARING_MARKER_SIZE: Size = { width: 56, height: SIZE.touchTarget };

const MAX_DISPLAYED_COUNT = 99;

interface SharingMarkerProps {
  station: SharingStation;
  isSelected: boolean;
}

export function SharingMarker({ station, isSelected }: SharingMarkerProps): ReactElement {
  const styles = useStyles();
  const { icon, iconColor, textColor } = getStationSymbol(station);
  return (
    <View style={styles.marker}>
      <View style={[styles.capsule, isSelected && styles.selected]}>
        <Icon name={icon} size={SIZE.smallIcon} color={iconColor} />
        <Text variant="badge" color={textColor} allowFontScaling={false}>
          {Math.min(getAvailableCount(station), MAX_DISPLAYED_COUNT)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  marker: { ...SHARING_MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    height: 28,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.thumb,
  },
  selected: { paddingHorizontal: 6, borderWidth: 2, borderColor: colors.text },
}));
