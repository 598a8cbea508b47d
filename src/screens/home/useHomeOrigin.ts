import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Position } from '../../domain/geometry/position';
import type { Endpoint } from '../../domain/timetable/types';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useDeviceOrigin } from '../../hooks/useDeviceOrigin';
import type { TabParamList } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { useBackgroundEffect } from './useBackgroundEffect';

export interface HomeOrigin {
  /** Where connections start. */
  endpoint: Endpoint;
  /** Where the prediction assumes the rider to be. */
  position: Position;
  /** Null while no stop near the device's position is known. */
  name: string | null;
  source: 'device' | 'approximateDevice' | 'manual';
  /** `endpoint`, when the rider chose it by hand. */
  chosenEndpoint?: Endpoint;
}

/** The origin picked for this opening, else the device's, else the last manual one; null without any. */
export function useHomeOrigin(): HomeOrigin | null {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Home'>>();
  const pickedOrigin = useRoute<RouteProp<TabParamList, 'Home'>>().params?.origin;
  const { access } = useDeviceLocation();
  // The first fix can take minutes indoors or in airplane mode, and the cached connections must not wait for it.
  const lastOpeningPosition = useAppSelector((state) => state.homeOpening?.position);
  const deviceOrigin = useDeviceOrigin(access === 'granted' ? lastOpeningPosition : null);
  const lastOrigin = useAppSelector((state) => state.settings.lastOrigin);
  useBackgroundEffect(() => navigation.setParams({ origin: undefined }));

  return useMemo(() => {
    const chosenEndpoint = pickedOrigin ?? (deviceOrigin ? null : lastOrigin);
    if (chosenEndpoint) {
      const { name } = chosenEndpoint;
      return { endpoint: chosenEndpoint, position: chosenEndpoint, name, source: 'manual', chosenEndpoint };
    }
    if (deviceOrigin === null) return null;
    const { endpoint, position, nearestStopName, isApproximate } = deviceOrigin;
    return { endpoint, position, name: nearestStopName, source: isApproximate ? 'approximateDevice' : 'device' };
  }, [pickedOrigin, deviceOrigin, lastOrigin]);
}
