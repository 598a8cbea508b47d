const SWISS_STATION_ID_BASE = 8_500_000;
const MAX_SWISS_STATION_NUMBER = 99_999;
const STOP_REFERENCE_PATTERN = /^(?:Parent)?(ch:1:sloid:)?(\d+)(?:[:_]|$)/;

/**
 * Converts a stop reference of the open data platform to the id that `TimetableApi` uses: `ch:1:sloid:7000:4:8`,
 * `Parentch:1:sloid:7000` and `8507000:0:8` all give `8507000`. Any other reference is returned as it is.
 */
export function getStationId(stopReference: string): string {
  const match = STOP_REFERENCE_PATTERN.exec(stopReference);
  if (match === null) return stopReference;
  const stationNumber = Number(match[2]);
  const isSwissNumber = match[1] !== undefined && stationNumber <= MAX_SWISS_STATION_NUMBER;
  return isSwissNumber ? String(SWISS_STATION_ID_BASE + stationNumber) : match[2];
}
