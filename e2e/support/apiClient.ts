import { randomUUID } from 'node:crypto';

export interface ApiClient {
  get: <Body>(path: string) => Promise<Body>;
  /** Sends a new Idempotency-Key with each request. */
  post: <Body>(path: string, body?: object) => Promise<Body>;
  patch: <Body>(path: string, body: object) => Promise<Body>;
}

/** Returns a JSON client of the server under test. An error status rejects. */
export function createApiClient(accessToken?: string): ApiClient {
  async function sendRequest<Body>(
    method: string,
    path: string,
    body?: object
  ) {
    const response = await fetch(`${process.env.PREVIEW_API_URL}${path}`, {
      method,
      body: JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null') as Body;
  }

  return {
    get: path => sendRequest('GET', path),
    post: (path, body = {}) => sendRequest('POST', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
  };
}
