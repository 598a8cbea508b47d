import { Fragment, useState, type ReactElement } from 'react';
import { FadeIn } from '../../components/FadeIn';
import { TimelineStop } from '../../components/transit/TimelineStop';
import { findBoardingIndex, findNextStopIndex, getCallTime } from '../../domain/timetable/tripStops';
import type { Departure, Endpoint, StopCall, Trip } from '../../domain/timetable/types';
import { useClockValue } from '../../hooks/useClockValue';
import { useTheme } from '../../theme/useTheme';
import { BoardingCaption } from './BoardingCaption';
import { EarlierStopsRow } from './EarlierStopsRow';

interface TripTimelineProps {
  trip: Trip;
  departure: Departure;
  onPressStop(stop: Endpoint & { stopId: string }): void;
}

/** More stops than this before the boarding stop are collapsed, which keeps that stop on the first screen. */
const VISIBLE_EARLIER_STOP_COUNT = 3;
const MIN_COLLAPSED_STOP_COUNT = 2;

/** Every stop of `trip`. The line has the mode's colour from the stop of `departure` on. */
export function TripTimeline({ trip, departure, onPressStop }: TripTimelineProps): ReactElement {
  const { colors, modeLineColors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const nextStopIndex = useClockValue((now) => findNextStopIndex(trip, now));
  const boardingIndex = findBoardingIndex(trip, departure);
  const lastIndex = trip.stops.length - 1;
  const collapsibleCount = boardingIndex - VISIBLE_EARLIER_STOP_COUNT;
  const collapsedCount = isExpanded || collapsibleCount < MIN_COLLAPSED_STOP_COUNT ? 0 : collapsibleCount;

  /** The colour of the line from stop `index` to the next; null beyond the ends of the trip. */
  function getSegmentColor(index: number): string | null {
    if (index < 0 || index >= lastIndex) return null;
    return trip.cancelled || index < boardingIndex ? colors.border : modeLineColors[trip.mode];
  }

  function renderStop(call: StopCall, index: number): ReactElement | null {
    const time = getCallTime(call);
    if (time === null || index < collapsedCount) return null;
    const { stopId, stopName: name, position } = call;
    const isBoarding = index === boardingIndex;
    const isCancelled = trip.cancelled || (isBoarding && departure.cancelled);
    const emphasisUnlessBoarding = index === lastIndex ? 'major' : 'minor';
    return (
      <Fragment key={`${stopId}|${time.planned}|${index}`}>
        <TimelineStop
          {...time}
          name={name}
          mode={trip.mode}
          platform={call.platform}
          emphasis={isBoarding ? 'boarding' : emphasisUnlessBoarding}
          isNextStop={index === nextStopIndex && !isCancelled}
          isCancelled={isCancelled}
          colorAbove={getSegmentColor(index - 1)}
          colorBelow={getSegmentColor(index)}
          onPress={position ? () => onPressStop({ stopId, name, ...position }) : undefined}
        />
        {isBoarding && (
          <BoardingCaption
            expectedDeparture={isCancelled ? null : (time.realtime ?? time.planned)}
            lineColor={getSegmentColor(index)}
          />
        )}
      </Fragment>
    );
  }

  return (
    <FadeIn>
      {collapsedCount > 0 && <EarlierStopsRow stopCount={collapsedCount} onPress={() => setIsExpanded(true)} />}
      {trip.stops.map(renderStop)}
    </FadeIn>
  );
}
