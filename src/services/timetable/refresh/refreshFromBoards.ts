import type { Ride, StopCall } from '../../../domain/timetable/types';
import type { RowClient } from '../createRowClient';
import { getBoard } from '../getBoard';
import type { BoardRow } from '../parse/boardRow';
import { isSameTrip } from './isSameTrip';

async function findBoardRow(
  client: RowClient,
  ride: Ride,
  type: 'departure' | 'arrival',
  signal?: AbortSignal,
): Promise<BoardRow | undefined> {
  const isDeparture = type === 'departure';
  const stopId = isDeparture ? ride.fromStopId : ride.toStopId;
  const planned = isDeparture ? ride.departPlanned : ride.arrivePlanned;
  if (stopId === null) return undefined;
  const includesRemainingStops = isDeparture && ride.intermediateStops.length > 0;
  // A limit of 1 returns every row of the first minute.
  const request = { stopId, type, start: new Date(planned), limit: 1, includesRemainingStops };
  const { rows } = await getBoard(client, request, signal);
  return rows.find(
    ({ departure }) =>
      departure.planned === planned && isSameTrip(ride, { ...departure, direction: departure.destination }),
  );
}

function refreshStopCall(stopCall: StopCall, currentCalls: StopCall[]): StopCall {
  const currentCall = currentCalls.find(
    ({ stopId, arrivePlanned }) => stopId === stopCall.stopId && arrivePlanned === stopCall.arrivePlanned,
  );
  if (currentCall === undefined) return stopCall;
  return { ...stopCall, arriveRealtime: currentCall.arriveRealtime, departRealtime: currentCall.departRealtime };
}

/**
 * Reads delays and cancellations from the boards of both ends of `ride`, the only sources that report a skipped stop.
 * Boards have planned platforms only, so platforms stay as they are. An unscheduled trip is on no board.
 */
export async function refreshFromBoards(client: RowClient, ride: Ride, signal?: AbortSignal): Promise<Ride> {
  const [boardingRow, alightingRow] = await Promise.all([
    findBoardRow(client, ride, 'departure', signal),
    findBoardRow(client, ride, 'arrival', signal),
  ]);
  if (boardingRow === undefined && alightingRow === undefined) return ride;
  return {
    ...ride,
    cancelled: [boardingRow, alightingRow].some((row) => row?.departure.cancelled),
    departRealtime: boardingRow ? boardingRow.departure.realtime : ride.departRealtime,
    arriveRealtime: alightingRow ? alightingRow.departure.realtime : ride.arriveRealtime,
    intermediateStops: ride.intermediateStops.map((call) => refreshStopCall(call, boardingRow?.remainingStops ?? [])),
  };
}
