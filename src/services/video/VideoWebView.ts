// TODO: define with the video player.
export interface VideoWebViewProps {}
