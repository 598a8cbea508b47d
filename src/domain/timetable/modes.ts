export const TRANSPORT_MODES = ['train', 'bus', 'tram', 'boat', 'cableway'] as const;

export type TransportMode = (typeof TRANSPORT_MODES)[number];

export type LegMode = TransportMode | 'walk';
