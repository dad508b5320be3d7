// Stands in for the parts of YouTube's IFrame Player API and Facebook's SDK that the app uses.
/* eslint-env browser */

/** Loads `url` in `frame` and controls its video. `onMediaEvent` receives the media element's event types. */
function connectFrame(frame, url, onMediaEvent) {
  const state = {currentTime: 0, duration: 0};
  const sendCommand = (command, positionSec) =>
    frame.contentWindow.postMessage({command, positionSec}, '*');
  window.addEventListener('message', ({source, data}) => {
    if (source === frame.contentWindow) {
      Object.assign(state, data);
      onMediaEvent(data.type);
    }
  });
  frame.addEventListener('load', () => sendCommand('load'));
  frame.src = url;
  return {
    play: () => sendCommand('play'),
    pause: () => sendCommand('pause'),
    seek: positionSec => sendCommand('seek', positionSec),
    getCurrentPosition: () => state.currentTime,
    getDuration: () => state.duration,
  };
}

const YOUTUBE_STATE_ENDED = 0;
const YOUTUBE_ERROR_NOT_FOUND = 100;

class YouTubePlayer {
  constructor(frame, {events}) {
    if (new URL(frame.src).searchParams.get('enablejsapi') !== '1') {
      throw new Error('the frame URL lacks enablejsapi=1');
    }
    const handlers = {
      loadedmetadata: () => {
        delete handlers.loadedmetadata;
        events.onReady({target: this});
      },
      ended: () =>
        events.onStateChange({target: this, data: YOUTUBE_STATE_ENDED}),
      error: () =>
        events.onError({target: this, data: YOUTUBE_ERROR_NOT_FOUND}),
    };
    const video = connectFrame(frame, frame.src, type => handlers[type]?.());
    this.playVideo = video.play;
    this.pauseVideo = video.pause;
    this.seekTo = video.seek;
    this.getCurrentTime = video.getCurrentPosition;
    this.getDuration = video.getDuration;
  }
}

const FACEBOOK_MEDIA_EVENT_TYPES = {
  startedPlaying: 'playing',
  finishedPlaying: 'ended',
  error: 'error',
};
const serverOrigin = new URL(document.currentScript.src).origin;

function createFacebookPlayer(container, onReady) {
  const frame = document.createElement('iframe');
  const mediaEvents = new EventTarget();
  const url = `${serverOrigin}/plugins/video.php?${new URLSearchParams({href: container.dataset.href})}`;
  const player = {
    ...connectFrame(frame, url, type =>
      mediaEvents.dispatchEvent(new Event(type)),
    ),
    unmute() {},
    subscribe(eventName, listener) {
      const type = FACEBOOK_MEDIA_EVENT_TYPES[eventName];
      mediaEvents.addEventListener(type, listener);
      return {release: () => mediaEvents.removeEventListener(type, listener)};
    },
  };
  frame.allow = 'autoplay';
  frame.addEventListener('load', () => onReady(player));
  container.append(frame);
}

const facebookListeners = {};

window.YT = {Player: YouTubePlayer, PlayerState: {ENDED: YOUTUBE_STATE_ENDED}};
window.FB = {
  init: () =>
    createFacebookPlayer(document.querySelector('.fb-video'), instance =>
      facebookListeners['xfbml.ready']({type: 'video', instance}),
    ),
  Event: {
    subscribe(eventName, listener) {
      facebookListeners[eventName] = listener;
    },
  },
};

window.onYouTubeIframeAPIReady?.();
window.fbAsyncInit?.();
