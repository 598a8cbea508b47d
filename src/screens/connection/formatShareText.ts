import type { TFunction } from 'i18next';
import type { IsoInstant } from '../../domain/time/duration';
import { formatZurichTime } from '../../domain/time/zurichTime';
import { getDelayMinutes } from '../../domain/timetable/delay';
import { getBoardingLeg, getRides } from '../../domain/timetable/rides';
import type { Connection, Ride } from '../../domain/timetable/types';
import type { Formatters } from '../../i18n/createFormatters';

function formatTime(planned: IsoInstant, realtime: IsoInstant | null): string {
  const delayMinutes = getDelayMinutes(planned, realtime);
  return delayMinutes ? `${formatZurichTime(planned)} (+${delayMinutes})` : formatZurichTime(planned);
}

function formatRide(ride: Ride, t: TFunction<'transit'>, { formatLine, formatPlatform }: Formatters): string {
  const formatStop = (name: string, platform: string | null): string =>
    platform === null ? name : `${name}, ${formatPlatform(ride.mode, platform)}`;
  const direction = ride.direction && t('direction', { direction: ride.direction });
  return [
    [formatLine(ride), direction, ride.cancelled && `(${t('cancelled')})`].filter(Boolean).join(' '),
    `${formatTime(ride.departPlanned, ride.departRealtime)} ${formatStop(ride.fromStopName, ride.platform)}`,
    `${formatTime(ride.arrivePlanned, ride.arriveRealtime)} ${formatStop(ride.toStopName, ride.arrivalPlatform)}`,
  ].join('\n');
}

/** Plain text that names stops only: the rider's position and Place labels stay private. */
export function formatShareText(connection: Connection, t: TFunction<'transit'>, formatters: Formatters): string {
  const rides = getRides(connection);
  const stopNames = `${rides[0].fromStopName} → ${rides[rides.length - 1].toStopName}`;
  const heading = `${stopNames}\n${formatters.formatDate(getBoardingLeg(connection).departPlanned)}`;
  return [heading, ...rides.map((ride) => formatRide(ride, t, formatters))].join('\n\n');
}
