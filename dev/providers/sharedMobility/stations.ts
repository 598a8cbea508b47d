import type { Position } from '../../../src/domain/geometry/position';

export interface SharingStation extends Position {
  name: string;
  availableCount: number;
}

/** Each of the commuter's three areas has 3 stations with a free car and 2 whose car is booked. */
export const CAR_STATIONS: SharingStation[] = [
  { name: 'Bern Casino Parking', lat: 46.9468, lon: 7.4482, availableCount: 1 },
  { name: 'Bern Bahnhof', lat: 46.9501, lon: 7.4385, availableCount: 1 },
  { name: 'Bern Kursaal', lat: 46.9531, lon: 7.4501, availableCount: 1 },
  { name: 'Bern Monbijoustrasse', lat: 46.9443, lon: 7.4367, availableCount: 0 },
  { name: 'Bern Metro Parking', lat: 46.9508, lon: 7.4444, availableCount: 0 },

  { name: 'Köniz Bahnhof', lat: 46.9243, lon: 7.4166, availableCount: 1 },
  { name: 'Köniz Schloss', lat: 46.9207, lon: 7.4148, availableCount: 1 },
  { name: 'Liebefeld Neuhausplatz', lat: 46.9291, lon: 7.4163, availableCount: 1 },
  { name: 'Köniz Weiermatt', lat: 46.9232, lon: 7.4068, availableCount: 0 },
  { name: 'Liebefeld Park', lat: 46.9302, lon: 7.4209, availableCount: 0 },

  { name: 'Thun Bahnhof', lat: 46.7541, lon: 7.6312, availableCount: 1 },
  { name: 'Thun Aarestrasse', lat: 46.7574, lon: 7.6268, availableCount: 1 },
  { name: 'Thun Länggasse', lat: 46.7519, lon: 7.6181, availableCount: 1 },
  { name: 'Thun Berntor', lat: 46.7616, lon: 7.6281, availableCount: 0 },
  { name: 'Thun Frutigenstrasse', lat: 46.7493, lon: 7.6272, availableCount: 0 },
];

export const BIKE_STATIONS: SharingStation[] = [
  { name: 'Bahnhof Hirschengraben', lat: 46.9463, lon: 7.4378, availableCount: 14 },
  { name: 'Bundesgasse', lat: 46.946, lon: 7.4412, availableCount: 6 },
  { name: 'Kornhausplatz', lat: 46.9492, lon: 7.4474, availableCount: 9 },
  { name: 'Marzili', lat: 46.9428, lon: 7.4435, availableCount: 0 },
  { name: 'Helvetiaplatz', lat: 46.9437, lon: 7.4503, availableCount: 4 },
  { name: 'Grosse Schanze', lat: 46.9513, lon: 7.4369, availableCount: 11 },
  { name: 'Bärenpark', lat: 46.9479, lon: 7.4604, availableCount: 3 },
  { name: 'Lorraine', lat: 46.9571, lon: 7.4449, availableCount: 7 },
  { name: 'Eigerplatz', lat: 46.9405, lon: 7.4305, availableCount: 5 },
  { name: 'Köniz Zentrum', lat: 46.9226, lon: 7.4138, availableCount: 8 },
  { name: 'Liebefeld Bahnhof', lat: 46.9296, lon: 7.4192, availableCount: 2 },
  { name: 'Thun Bälliz', lat: 46.7584, lon: 7.6286, availableCount: 5 },
];
