import type { ServerResponse } from 'node:http';
import { Readable } from 'node:stream';

export interface Fault {
  name: string;
  /** `body` is what a working provider would send. */
  sendResponse(response: ServerResponse, body: Buffer): void;
  expectedMessage: string;
  /** How long the response forbids another request. */
  retryAfterMs?: number;
}

const CONNECTION_MESSAGE = 'The service cannot be reached';
const UNREADABLE_MESSAGE = 'The service sent an unreadable answer';
const HTML_PAGE = '<!DOCTYPE html><html><head><title>Wi-Fi login</title></head><body><h1>Welcome</h1></body></html>';

function getFirstHalf(body: Buffer) {
  return body.subarray(0, Math.floor(body.length / 2));
}

function* generateEndlessBody() {
  const chunk = Buffer.alloc(1_000_000, ' ');
  while (true) yield chunk;
}

export const FAULTS: Fault[] = [
  {
    name: 'a timeout',
    sendResponse: () => undefined,
    expectedMessage: 'The service is taking too long',
  },
  {
    name: 'a connection reset',
    sendResponse: (response) => response.socket.resetAndDestroy(),
    expectedMessage: CONNECTION_MESSAGE,
  },
  {
    name: 'a transfer that breaks off',
    sendResponse: (response, body) =>
      response.writeHead(200, { 'Content-Length': body.length }).write(getFirstHalf(body), () => response.destroy()),
    expectedMessage: CONNECTION_MESSAGE,
  },
  {
    name: 'a truncated body',
    sendResponse: (response, body) => response.end(getFirstHalf(body)),
    expectedMessage: UNREADABLE_MESSAGE,
  },
  {
    name: 'status 429',
    sendResponse: (response) => response.writeHead(429, { 'Retry-After': 60 }).end(),
    expectedMessage: 'The service is busy right now',
    retryAfterMs: 60_000,
  },
  {
    name: 'status 503',
    sendResponse: (response) => response.writeHead(503).end('Service Unavailable'),
    expectedMessage: 'The service is unavailable right now',
  },
  {
    name: 'an HTML page',
    sendResponse: (response) => response.writeHead(200, { 'Content-Type': 'text/html' }).end(HTML_PAGE),
    expectedMessage: UNREADABLE_MESSAGE,
  },
  {
    name: 'an oversized body',
    sendResponse: (response) => Readable.from(generateEndlessBody(), { objectMode: false }).pipe(response),
    expectedMessage: UNREADABLE_MESSAGE,
  },
];
