import type { ServerResponse } from 'node:http';
import { startLoopbackServer } from '../loopbackServer';
import type { Fault } from './faults';

type SendResponse = Fault['sendResponse'];

const sendBody: SendResponse = (response, body) => response.end(body);

/** Starts a loopback provider of `getBody(url)`, which answers correctly until `setBehavior` is called. */
export async function startProvider(getBody: (url: URL) => string | Uint8Array) {
  let sendResponse = sendBody;
  const openResponses = new Set<ServerResponse>();
  const server = await startLoopbackServer((_request, response) => {
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
    answerRequest(response);
  });

  function answerRequest(response: ServerResponse) {
    sendResponse(response, Buffer.from(getBody(new URL(response.req.url, server.origin))));
  }

  function listUnanswered() {
    return [...openResponses].filter(({ headersSent }) => !headersSent);
  }

  return {
    origin: server.origin,
    close: server.close,
    getUnansweredCount: () => listUnanswered().length,
    setBehavior(nextSendResponse: SendResponse) {
      sendResponse = nextSendResponse;
    },
    /** Answers correctly again, starting with the requests that are still waiting. */
    restoreService() {
      sendResponse = sendBody;
      listUnanswered().forEach(answerRequest);
    },
  };
}
