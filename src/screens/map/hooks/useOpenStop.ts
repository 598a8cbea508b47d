import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Endpoint } from '../../../domain/timetable/types';

/** Returns a function that opens a stop's departures, and ignores a position that is not a stop. */
export function useOpenStop(): (stop: Endpoint) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ stopId, name, lat, lon }) => {
      if (stopId !== null) navigation.navigate('StopDepartures', { stop: { stopId, name, lat, lon } });
    },
    [navigation],
  );
}
