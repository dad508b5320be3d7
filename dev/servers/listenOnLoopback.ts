import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import {HOST, PORTS, type ServerName} from '../config';

export async function listenOnLoopback(
  serverName: ServerName,
  handleRequest: RequestListener,
): Promise<void> {
  await once(
    createServer(handleRequest).listen(PORTS[serverName], HOST),
    'listening',
  );
}
