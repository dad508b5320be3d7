declare module 'node-media-server' {
  export interface Session {
    streamName: string;
    close(): void;
  }

  export default class NodeMediaServer {
    constructor(configuration: {
      bind: string;
      rtmp: {port: number};
      record: {path: string};
      store: {path: string};
      webadmin: {enable: boolean};
    });
    on(
      eventName: 'prePublish' | 'donePublish',
      listener: (session: Session) => void,
    ): void;
    run(): Promise<void>;
  }
}
