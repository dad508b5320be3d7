import {HOST, PORTS, RECORDINGS_DIRECTORY} from '../../config';

export const INGEST_APPLICATION_NAME = 'live';

export const INGEST_URL = `rtmp://${HOST}:${PORTS.rtmp}/${INGEST_APPLICATION_NAME}`;

/** Holds the received FLV files and the encoder's input pictures. */
export const INGEST_DIRECTORY = `${RECORDINGS_DIRECTORY}/ingest`;
