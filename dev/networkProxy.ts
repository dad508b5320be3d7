import {once} from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net';
import {HOST, PORTS} from './config';
import type {EmulatorPorts} from './emulatorClients';

/**
 * - `connected`: all traffic passes.
 * - `disconnected`: connections are closed and refused, as in airplane mode.
 * - `dropTraffic`: connections stay open, but no byte passes.
 * - `dropResponses`: requests arrive, and their responses are lost.
 */
export type ProxyMode =
  'connected' | 'disconnected' | 'dropTraffic' | 'dropResponses';

export interface NetworkProxy {
  ports: EmulatorPorts;
  setMode(mode: ProxyMode): void;
  close(): Promise<void>;
}

const PREFLIGHT_RESPONSE = [
  'HTTP/1.1 204 No Content',
  'Access-Control-Allow-Origin: *',
  'Access-Control-Allow-Headers: *, Authorization',
  '\r\n',
].join('\r\n');

function isPreflightRequest(chunk: Buffer): boolean {
  return chunk.toString('latin1', 0, 8) === 'OPTIONS ';
}

/** A loopback TCP proxy in front of the emulators, which adds latency and injects faults. */
export async function startNetworkProxy(
  roundTripMs = 0,
): Promise<NetworkProxy> {
  const servers: Server[] = [];
  const sockets = new Set<Socket>();
  /** A stream with missing bytes cannot continue, so these are closed when traffic passes again. */
  const corruptedSockets = new Set<Socket>();
  let mode: ProxyMode = 'connected';

  function runAfterLatency(action: () => void) {
    if (roundTripMs > 0) {
      setTimeout(action, roundTripMs / 2);
    } else {
      action();
    }
  }

  function forwardData(
    source: Socket,
    destination: Socket,
    blockingModes: ProxyMode[],
  ) {
    sockets.add(source);
    source.setNoDelay();
    source.on('data', chunk => {
      if (isPreflightRequest(chunk)) {
        // A phone sends no CORS preflight, so a browser's costs no round trip.
        source.write(PREFLIGHT_RESPONSE);
      } else if (
        blockingModes.includes(mode) ||
        corruptedSockets.has(destination)
      ) {
        corruptedSockets.add(destination);
      } else {
        runAfterLatency(() => destination.write(chunk));
      }
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      runAfterLatency(() => destination.end());
    });
  }

  async function listenForPort(targetPort: number) {
    const server = createServer(client => {
      if (mode === 'disconnected') {
        client.resetAndDestroy();
        return;
      }
      const upstream = connect(targetPort, HOST);
      forwardData(client, upstream, ['dropTraffic']);
      forwardData(upstream, client, ['dropTraffic', 'dropResponses']);
    });
    servers.push(server);
    await once(server.listen(0, HOST), 'listening');
    return (server.address() as AddressInfo).port;
  }

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    if (mode === 'disconnected') {
      sockets.forEach(socket => socket.destroy());
    }
    if (mode === 'connected') {
      corruptedSockets.forEach(socket => socket.destroy());
      corruptedSockets.clear();
    }
  }

  return {
    ports: {
      auth: await listenForPort(PORTS.auth),
      firestore: await listenForPort(PORTS.firestore),
      functions: await listenForPort(PORTS.functions),
    },
    setMode,
    async close() {
      setMode('disconnected');
      await Promise.all(servers.map(server => once(server.close(), 'close')));
    },
  };
}
