import { createServer, IncomingMessage, ServerResponse, type RequestListener } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express } from 'express';
import pLimit from 'p-limit';

const REQUESTS_PER_TURN = 2;

/**
 * Express swaps the prototype of each request and response, which slows every later use of them.
 * These classes have Express's prototypes from the start, so the swap changes nothing.
 */
function messageClassesFor(express: Express) {
  class Request extends IncomingMessage {}
  class Response extends ServerResponse<Request> {}
  express.request = Object.setPrototypeOf(Request.prototype, express.request);
  express.response = Object.setPrototypeOf(Response.prototype, express.response);
  return { IncomingMessage: Request, ServerResponse: Response as typeof ServerResponse };
}

/**
 * Node accepts one new connection per turn of its event loop. If a turn served every open
 * connection, newcomers to a busy server would wait for many seconds.
 */
function inShortTurns(listener: RequestListener): RequestListener {
  const admit = pLimit(REQUESTS_PER_TURN);
  return (request, response) =>
    void admit(() => {
      listener(request, response);
      return nextTurn();
    });
}

export class TunedExpressAdapter extends ExpressAdapter {
  override initHttpServer(): void {
    const express = this.getInstance<Express>();
    this.httpServer = createServer(messageClassesFor(express), inShortTurns(express));
  }
}
