/** The part of a WHATWG Response that the services read. */
export interface FetchResponse {
  status: number;
  headers: { get(name: string): string | null };
  body: ReadableStream<Uint8Array> | null;
}

/** The part of WHATWG fetch that the services call. Node, browsers and `expo/fetch` provide it. */
export type Fetch = (
  url: string,
  init: { headers?: Record<string, string>; signal: AbortSignal },
) => Promise<FetchResponse>;

export interface ServiceEnvironment {
  fetch: Fetch;
  getCurrentTime: () => Date;
}
