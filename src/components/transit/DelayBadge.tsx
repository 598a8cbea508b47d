import type { ReactElement } from 'react';
import type { IsoInstant } from '../../domain/time/duration';
import { getDelayMinutes } from '../../domain/timetable/delay';
import { Text } from '../Text';

/** "+N" from one minute of delay upward, and nothing below that. */
export function DelayBadge({
  planned,
  realtime,
}: {
  planned: IsoInstant;
  realtime: IsoInstant | null;
}): ReactElement | null {
  const delayMinutes = getDelayMinutes(planned, realtime);
  if (!delayMinutes) return null;
  return (
    <Text variant="secondaryStrong" color="danger">
      {`+${delayMinutes}`}
    </Text>
  );
}
