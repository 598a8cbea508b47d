import type { Fetch, FetchResponse } from './Fetch';
import { ServiceError } from './ServiceError';

export interface RequestOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Covers the headers and the body. */
  timeoutMs?: number;
  /** Applies to the decompressed body. */
  maxBodyBytes?: number;
}

export interface CompleteResponse {
  status: number;
  headers: FetchResponse['headers'];
  body: Uint8Array;
}

const DEFAULT_TIMEOUT_MS = 10_000;
const DEFAULT_MAX_BODY_BYTES = 5_000_000;

async function readBody(response: FetchResponse, maxBodyBytes: number): Promise<Uint8Array> {
  if (response.body === null) return new Uint8Array();
  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    byteCount += result.value.length;
    if (byteCount > maxBodyBytes) {
      throw new ServiceError('invalidResponse', `Response body exceeds maxBodyBytes (${maxBodyBytes})`);
    }
    chunks.push(result.value);
  }
  const body = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    body.set(chunk, offset);
    offset += chunk.length;
  }
  return body;
}

/** Sends one GET request and reads its body, whatever the status. Errors omit `url`, which can hold a position. */
export async function sendRequest(fetch: Fetch, url: string, options: RequestOptions): Promise<CompleteResponse> {
  const { headers, signal, timeoutMs = DEFAULT_TIMEOUT_MS, maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = options;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    const response = await fetch(url, { headers, signal: controller.signal });
    return { status: response.status, headers: response.headers, body: await readBody(response, maxBodyBytes) };
  } catch (cause) {
    const hasTimedOut = controller.signal.aborted;
    // Closes the connection of an oversized body.
    abortRequest();
    if (signal?.aborted || cause instanceof ServiceError) throw cause;
    if (hasTimedOut) throw new ServiceError('timeout', `No complete response within timeoutMs (${timeoutMs})`);
    throw new ServiceError('offline', 'Network request failed', { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
