// TODO: serve the embed pages and the recordings.
export async function startVideoServer(): Promise<void> {}
