import { loadStore } from '../../../src/store/loadStore';
import { createScriptedStorage } from '../../support/scriptedFakes';

// What version 1 wrote on riders' phones. Never edit these values: a new format needs a migration from them.
const VERSION_1_VALUES = {
  'perron.places':
    '{"version":1,"data":[{"id":"p1","label":"Zuhause","kind":"home","stopId":"8507083","stopName":"Köniz","lat":46.9243,"lon":7.4152,"createdAt":"2027-01-04T17:00:00.000Z"}]}',
  'perron.tripEvents':
    '{"version":1,"data":[{"id":"e1","originLat":46.948,"originLon":7.4495,"destPlaceId":"p1","weekday":1,"minuteOfDay":1080,"chosenConnectionId":null,"source":"arrival","createdAt":"2027-01-04T17:00:00.000Z"}]}',
  'perron.settings':
    '{"version":1,"data":{"learningEnabled":true,"defaultModes":["train","tram"],"boatsIncluded":true,"lastOrigin":{"stopId":"8507000","name":"Bern","lat":46.9489,"lon":7.4391},"visibleMapLayers":["vehicles","bikes"]}}',
  'perron.homeOpening':
    '{"version":1,"data":{"position":{"lat":46.948,"lon":7.4495},"offeredDestinations":[{"stopId":"8507083","name":"Zuhause","lat":46.9243,"lon":7.4152}],"openedAt":"2027-01-05T17:00:00.000Z"}}',
  'perron.openedConnections':
    '{"version":1,"data":[{"connection":{"id":"c1","from":"8507000","to":"8507083","departPlanned":"2027-01-05T17:06:00.000Z","departRealtime":null,"arrivePlanned":"2027-01-05T17:16:00.000Z","arriveRealtime":null,"transfers":0,"legs":[{"mode":"train","line":"S6","direction":"Schwarzenburg","fromStopId":"8507000","fromStopName":"Bern","fromPosition":null,"toStopId":"8507083","toStopName":"Köniz","toPosition":null,"platform":"13","previousPlatform":null,"arrivalPlatform":null,"previousArrivalPlatform":null,"departPlanned":"2027-01-05T17:06:00.000Z","departRealtime":null,"arrivePlanned":"2027-01-05T17:16:00.000Z","arriveRealtime":null,"cancelled":false,"intermediateStops":[],"tripReference":null}]},"origin":{"stopId":"8507000","name":"Bern","lat":46.9489,"lon":7.4391},"destination":{"stopId":"8507083","name":"Zuhause","lat":46.9243,"lon":7.4152},"fetchedAt":"2027-01-05T17:00:00.000Z"}]}',
};

test.each(Object.entries(VERSION_1_VALUES))('opens the version 1 value %s without loss', async (key, json) => {
  const storage = createScriptedStorage();
  storage.values.set(key, json);

  const store = await loadStore(storage);

  expect(store.getState()).toMatchObject({
    [key.replace('perron.', '')]: JSON.parse(json).data,
    storageStatus: { hasUnreadableValue: false },
  });
});
