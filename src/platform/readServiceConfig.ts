import type { ServiceConfig } from '../services/createServices';

/** An empty line of `.env` counts as absent. */
function parseSetting(value: string | undefined): string | null {
  return value?.trim() || null;
}

function parseBaseUrl(value: string | undefined): string | undefined {
  return parseSetting(value)?.replace(/\/+$/, '');
}

/** Reads the settings of `.env.example`. Expo inlines only a literal `process.env.EXPO_PUBLIC_…` expression. */
export function readServiceConfig(): ServiceConfig {
  return {
    timetableBaseUrl: parseBaseUrl(process.env.EXPO_PUBLIC_TIMETABLE_BASE_URL) ?? 'https://transport.opendata.ch',
    tripUpdatesUrl:
      parseSetting(process.env.EXPO_PUBLIC_TRIP_UPDATES_URL) ?? 'https://api.opentransportdata.swiss/la/gtfs-rt',
    tripUpdatesToken: parseSetting(process.env.EXPO_PUBLIC_TRIP_UPDATES_TOKEN),
    disruptionsUrl:
      parseSetting(process.env.EXPO_PUBLIC_DISRUPTIONS_URL) ??
      'https://api.opentransportdata.swiss/la/siri-sx-unplanned',
    disruptionsToken: parseSetting(process.env.EXPO_PUBLIC_DISRUPTIONS_TOKEN),
    sharedMobilityBaseUrl:
      parseBaseUrl(process.env.EXPO_PUBLIC_SHARED_MOBILITY_BASE_URL) ?? 'https://api.sharedmobility.ch',
  };
}
