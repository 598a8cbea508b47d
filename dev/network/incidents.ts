import { formatLineName, getDepartureMinute, getLastCall } from './trips';
import type { DemoTrip } from './types';

/** Happens every hour to the trip that is planned to leave `stopName` at `minuteOfHour`. */
interface Incident {
  lineName: string;
  direction: string;
  stopName: string;
  minuteOfHour: number;
  delayMinutes: number;
  isCancelled?: boolean;
  /** Replaces the planned platform at `stopName` shortly before the departure. */
  changedPlatform?: string;
}

// docs/development.md lists these incidents.
const INCIDENTS: Incident[] = [
  // The bus to the gym leaves Münsingen a few minutes after each S1: this transfer is at risk, and the next is missed.
  { lineName: 'S1', direction: 'Thun', stopName: 'Bern', minuteOfHour: 16, delayMinutes: 4 },
  { lineName: 'S1', direction: 'Thun', stopName: 'Bern', minuteOfHour: 31, delayMinutes: 9 },
  { lineName: 'S1', direction: 'Thun', stopName: 'Bern', minuteOfHour: 46, delayMinutes: 0 },
  { lineName: 'S1', direction: 'Thun', stopName: 'Bern', minuteOfHour: 1, delayMinutes: 1 },
  {
    lineName: 'IR65',
    direction: 'Biel/Bienne',
    stopName: 'Bern',
    minuteOfHour: 42,
    delayMinutes: 0,
    isCancelled: true,
  },
  {
    lineName: 'IC1',
    direction: 'St. Gallen',
    stopName: 'Bern',
    minuteOfHour: 2,
    delayMinutes: 3,
    changedPlatform: '13',
  },
];

export function findIncident(trip: DemoTrip): Incident | undefined {
  const { pattern } = trip;
  const lineName = formatLineName(pattern.line);
  return INCIDENTS.find((incident) => {
    if (incident.lineName !== lineName || incident.direction !== getLastCall(pattern).stop.name) return false;
    const callIndex = pattern.calls.findIndex(({ stop }) => stop.name === incident.stopName);
    return getDepartureMinute(trip, callIndex) % 60 === incident.minuteOfHour;
  });
}
