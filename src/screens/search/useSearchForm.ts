import { useState } from 'react';
import { useTypedQuery, type TypedQuery } from '../../components/transit/useTypedQuery';
import { getDefaultModes } from '../../domain/profile/getDefaultModes';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/duration';
import { TRANSPORT_MODES, type TransportMode } from '../../domain/timetable/modes';
import type { Endpoint } from '../../domain/timetable/types';
import type { SearchTime } from '../../hooks/queries/fetchConnectionList';
import { useDependencies } from '../../hooks/useDependencies';
import { useDeviceOrigin } from '../../hooks/useDeviceOrigin';
import type { StackParamList } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';

export type EndpointField = 'origin' | 'destination';

export interface SearchForm {
  endpoints: Record<EndpointField, Endpoint | null>;
  /** The field whose suggestions are shown; null while the results are. */
  activeField: EndpointField | null;
  /** The text typed into `activeField`. */
  query: TypedQuery;
  time: SearchTime;
  modes: TransportMode[];
  editField(field: EndpointField | null): void;
  selectEndpoint(field: EndpointField, endpoint: Endpoint): void;
  swapEndpoints(): void;
  setTime(time: SearchTime): void;
  setIsArrivalTime(isArrivalTime: boolean): void;
  setModes(modes: readonly TransportMode[]): void;
}

const TIME_STEP_MS = 5 * MINUTE_MS;

/** Nobody can arrive by now, so "Arrive" starts from an hour ahead. */
function getDefaultArrivalTime(now: Date): string {
  return new Date(Math.ceil((now.getTime() + HOUR_MS) / TIME_STEP_MS) * TIME_STEP_MS).toISOString();
}

function findEmptyField({ origin, destination }: SearchForm['endpoints']): EndpointField | null {
  if (destination === null) return 'destination';
  return origin === null ? 'origin' : null;
}

export function useSearchForm(params: StackParamList['Search'] = {}): SearchForm {
  const { getCurrentTime } = useDependencies();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const defaultOrigin = useDeviceOrigin()?.endpoint ?? settings.lastOrigin;
  // An undefined origin follows the device. It is fixed once results show, so that they stay while the rider moves.
  const [chosen, setChosen] = useState({
    origin: params.origin ?? (params.destination ? defaultOrigin : undefined),
    destination: params.destination ?? null,
  });
  const endpoints = { ...chosen, origin: chosen.origin === undefined ? defaultOrigin : chosen.origin };
  const [editedField, setEditedField] = useState<EndpointField | null>(null);
  const query = useTypedQuery();
  const [time, setTime] = useState<SearchTime>({ dateTime: params.departAt ?? null, isArrivalTime: false });
  const [modes, setModes] = useState(() => getDefaultModes(settings));

  function editField(field: EndpointField | null): void {
    setEditedField(field);
    query.setText('');
  }

  return {
    endpoints,
    activeField: editedField ?? findEmptyField(endpoints),
    query,
    time,
    modes,
    editField,
    setTime,
    selectEndpoint(field, endpoint) {
      if (field === 'origin' && endpoint.name !== '') dispatch(updateSettings({ lastOrigin: endpoint }));
      setChosen({ ...endpoints, [field]: endpoint });
      editField(null);
    },
    swapEndpoints() {
      setChosen({ origin: endpoints.destination, destination: endpoints.origin });
      editField(null);
    },
    setIsArrivalTime(isArrivalTime) {
      const dateTime = time.dateTime ?? (isArrivalTime ? getDefaultArrivalTime(getCurrentTime()) : null);
      setTime({ dateTime, isArrivalTime });
    },
    setModes(nextModes) {
      // The provider treats an empty list as every mode.
      if (nextModes.length > 0) setModes(TRANSPORT_MODES.filter((mode) => nextModes.includes(mode)));
    },
  };
}
