import type { MapStyleElement } from 'react-native-maps';
import type { BaseMapColors } from './baseMapColors';

const HIDDEN = [{ visibility: 'off' }];

/** Google's JSON style. Its own places and transit icons are off, because they look like the app's markers. */
export function createMapStyle({ land, water, road, border, label }: BaseMapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'administrative.country', elementType: 'geometry.stroke', stylers: [{ color: border }] },
    { featureType: 'administrative.land_parcel', stylers: HIDDEN },
    { featureType: 'poi', stylers: HIDDEN },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'transit', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: border }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
