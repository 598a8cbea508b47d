import type { FetchResponse } from '../../src/services/http/Fetch';
import type { DemoResponse } from './types';

export function createJsonResponse(body: unknown): DemoResponse {
  return { status: 200, body: JSON.stringify(body) };
}

export function createErrorResponse(status: number, message: string): DemoResponse {
  return { status, body: JSON.stringify({ errors: [{ message }] }) };
}

export function toFetchResponse({ status, body }: DemoResponse): FetchResponse {
  return {
    status,
    headers: new Headers(),
    body: new ReadableStream({
      start(controller) {
        controller.enqueue(new TextEncoder().encode(body));
        controller.close();
      },
    }),
  };
}
