import type { DemoNetwork, EpochMinute } from '../network/types';

export interface DemoRequest {
  parameters: URLSearchParams;
  network: DemoNetwork;
  now: EpochMinute;
}

export interface DemoResponse {
  status: number;
  body: string;
}

export type RequestHandler = (request: DemoRequest) => DemoResponse;
