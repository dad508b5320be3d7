// TODO: start the YouTube, RTMP and encoder servers.
export async function startStreamingServers(): Promise<void> {}
