import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { OpenedConnection } from '../domain/profile/types';
import { resolveDestination, resolveOrigin } from '../domain/timetable/connectionEndpoints';
import type { StackParamList } from '../navigation/routes';
import { useAppDispatch } from '../store/hooks';
import { openConnection } from '../store/openedConnectionsSlice';
import { logTrip } from '../store/tripActions';
import { useDependencies } from './useDependencies';

/** `tripTime` is the time that the trip teaches; it defaults to now. */
type OpenConnection = (choice: OpenedConnection & { tripTime?: Date }) => void;

/** Returns the function that logs a chosen connection and opens its detail page. */
export function useOpenConnection(source: 'search' | 'home_tap'): OpenConnection {
  const { getCurrentTime } = useDependencies();
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  const dispatch = useAppDispatch();
  return useCallback(
    ({ connection, fetchedAt, tripTime, ...endpoints }) => {
      const now = getCurrentTime();
      const origin = resolveOrigin(endpoints.origin, connection);
      const destination = resolveDestination(endpoints.destination, connection);
      const openedConnection = { connection, origin, destination, fetchedAt };
      navigation.navigate('ConnectionDetail', openedConnection);
      dispatch(logTrip({ origin, destination, tripTime: tripTime ?? now, connectionId: connection.id, source, now }));
      dispatch(openConnection({ openedConnection, now }));
    },
    [getCurrentTime, navigation, dispatch, source],
  );
}
