import {
  createServer,
  STATUS_CODES,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import type { Problem } from '../../src/services/generated';
import {
  CARD_FORM_PAGE,
  CARD_FORM_PATH,
  MODES,
  renderControlPage,
  type Mode,
} from './pages';
import { createAccountRoutes } from './routes/account';
import { createBikeRoutes } from './routes/bikes';
import { createCardRoutes } from './routes/cards';
import { createOrderRoutes } from './routes/orders';
import { createParkingRoutes } from './routes/parking';
import { planRoutes } from './routes/plan';
import { createTicketRoutes } from './routes/tickets';
import { createTransitRoutes } from './routes/transit';
import { createStubState } from './stubState';
import { StubRefusal, type StubRoute } from './stubRoute';

const SLOW_RESPONSE_DELAY_MS = 4000;

export function createRoutes(): StubRoute[] {
  const state = createStubState();
  return [
    ...createAccountRoutes(state),
    ...createCardRoutes(state),
    ...createOrderRoutes(state),
    ...createTicketRoutes(state),
    ...createTransitRoutes(state),
    ...createBikeRoutes(state),
    ...createParkingRoutes(state),
    ...planRoutes,
  ];
}

function sendJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, {
    'Content-Type': 'application/json',
    'X-Server-Time': new Date().toISOString(),
  });
  response.end(JSON.stringify(body));
}

function sendPage(response: ServerResponse, html: string) {
  response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' });
  response.end(html);
}

function sendProblem(response: ServerResponse, error: unknown) {
  const { status, code, message } =
    error instanceof StubRefusal
      ? error
      : new StubRefusal(500, 'internal_error', String(error));
  const problem: Problem = {
    title: STATUS_CODES[status] ?? '',
    status,
    code,
    detail: message,
  };
  sendJson(response, status, problem);
}

export function createStubServer() {
  const routes = createRoutes();
  let mode: Mode = 'normal';

  async function handleApiRequest(
    request: IncomingMessage,
    response: ServerResponse,
    url: URL,
    bodyText: string
  ) {
    if (mode === 'down') return void response.destroy();
    if (mode === 'refuse')
      throw new StubRefusal(
        429,
        'rate_limited',
        'The stub API is in mode "refuse"'
      );
    if (mode === 'slow') await setTimeout(SLOW_RESPONSE_DELAY_MS);

    const requestLine = `${request.method} ${decodeURIComponent(url.pathname)}`;
    const route = routes.find(({ pattern }) => pattern.test(requestLine));
    if (!route)
      throw new StubRefusal(
        404,
        'not_found',
        `No route matches ${requestLine}`
      );

    const body = route.handleRequest({
      body: JSON.parse(bodyText || '{}'),
      path: route.pattern.exec(requestLine)?.groups,
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
    });
    sendJson(response, body === undefined ? 204 : 200, body);
  }

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse
  ) {
    const url = new URL(request.url ?? '/', 'http://localhost');
    const bodyText = await text(request);
    if (url.pathname === CARD_FORM_PATH)
      return sendPage(response, CARD_FORM_PAGE);
    if (url.pathname !== '/dev')
      return handleApiRequest(request, response, url, bodyText);

    const requestedMode = new URLSearchParams(bodyText).get('mode');
    mode = MODES.find(name => name === requestedMode) ?? mode;
    sendPage(response, renderControlPage(mode));
  }

  return createServer((request, response) => {
    handleRequest(request, response).catch(error =>
      sendProblem(response, error)
    );
  });
}
