import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';

/** `cut` drops every connection. `stall` delivers requests and withholds the responses. */
type ProxyMode = 'normal' | 'cut' | 'stall';

/** Starts a loopback TCP proxy, and returns `targetUrl` rewritten to pass through it. */
export async function startFaultProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const clients = new Set<Socket>();
  let mode: ProxyMode = 'normal';

  function forwardConnection(client: Socket) {
    if (mode === 'cut') {
      client.resetAndDestroy();
      return;
    }
    const upstream = net.connect({
      host: target.hostname,
      port: Number(target.port),
      noDelay: true,
    });
    clients.add(client);
    client.pipe(upstream);
    upstream.on('data', chunk => mode === 'normal' && client.write(chunk));
    upstream.on('error', () => client.destroy());
    upstream.on('close', () => client.end());
    client.on('error', () => upstream.destroy());
    client.on('close', () => {
      clients.delete(client);
      upstream.destroy();
    });
  }

  function setMode(newMode: ProxyMode) {
    mode = newMode;
    if (mode !== 'stall') clients.forEach(client => client.destroy());
  }

  const server = net
    .createServer({ noDelay: true }, forwardConnection)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href.replace(/\/$/, ''),
    setMode,
    stopProxy() {
      setMode('cut');
      server.close();
    },
  };
}
