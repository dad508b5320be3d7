import {startPreviewServer} from '../preview/previewServer';
import {listenOnLoopback} from './listenOnLoopback';
import {startMailServer} from './mailServer';
import {startStreamingServers} from './streaming/startStreamingServers';
import {startVideoServer} from './video/startVideoServer';

Promise.all([
  // GCE_METADATA_HOST points here, so a credential lookup fails at once and stays on this machine.
  listenOnLoopback('metadata', (_request, response) =>
    response.writeHead(404).end(),
  ),
  startMailServer(),
  startStreamingServers(),
  startVideoServer(),
  startPreviewServer(),
]).then(() => console.log('Dev servers ready'));
