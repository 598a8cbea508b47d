import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { TimelineStop } from '../../../components/transit/TimelineStop';
import { MINUTE_MS } from '../../../domain/time/duration';
import type { TransportMode } from '../../../domain/timetable/modes';
import type { VehicleRouteStop } from '../../../domain/vehicles/types';
import { useTheme } from '../../../theme/useTheme';
import { useOpenStop } from '../hooks/useOpenStop';

interface RemainingStopsProps {
  /** From the next stop on. */
  stops: readonly VehicleRouteStop[];
  mode: TransportMode;
  /** Carried forward to every stop. */
  delayMinutes: number | null;
}

export const RemainingStops = memo(function RemainingStops(props: RemainingStopsProps): ReactElement {
  const { stops, mode, delayMinutes } = props;
  const openStop = useOpenStop();
  const color = useTheme().modeLineColors[mode];
  return (
    <View>
      {stops.map((stop, index) => (
        <TimelineStop
          key={`${stop.name} ${stop.planned}`}
          name={stop.name}
          mode={mode}
          planned={stop.planned}
          realtime={
            delayMinutes === null ? null : new Date(Date.parse(stop.planned) + delayMinutes * MINUTE_MS).toISOString()
          }
          platform={null}
          emphasis={index === 0 ? 'major' : 'minor'}
          isNextStop={index === 0}
          colorAbove={color}
          colorBelow={index === stops.length - 1 ? null : color}
          onPress={stop.stopId === null ? undefined : () => openStop(stop)}
        />
      ))}
    </View>
  );
});
