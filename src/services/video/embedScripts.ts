// These scripts run in the web view, where `config` holds the values from `createEmbedPage`.

/** Reports the player's events to the app, and defines `runCommand` for the app to call. */
export const BRIDGE_SCRIPT = `
  const PROGRESS_INTERVAL_MS = 250;
  let connectedPlayer = null;

  function postEvent(embedEvent) {
    window.ReactNativeWebView.postMessage(JSON.stringify(embedEvent));
  }

  function connectPlayer(player) {
    let reportedPositionSec = 0;
    connectedPlayer = player;
    postEvent({type: 'ready'});
    setInterval(() => {
      const positionSec = player.getPositionSec();
      if (positionSec !== reportedPositionSec) {
        reportedPositionSec = positionSec;
        postEvent({type: 'progress', positionSec, durationSec: player.getDurationSec() || 0});
      }
    }, PROGRESS_INTERVAL_MS);
  }

  function runCommand({type, positionSec}) {
    if (connectedPlayer) {
      connectedPlayer[type](positionSec);
    }
  }

  function loadPlatformApi() {
    const script = document.createElement('script');
    script.src = config.apiUrl;
    script.onerror = () => postEvent({type: 'error', error: 'loadFailed'});
    document.head.append(script);
  }
`;

/** Uses YouTube's IFrame Player API. */
export const YOUTUBE_SCRIPT = `
  const ERROR_BY_CODE = {100: 'removed', 101: 'notEmbeddable', 150: 'notEmbeddable'};

  const frame = document.createElement('iframe');
  frame.allow = 'autoplay; encrypted-media; picture-in-picture';
  frame.referrerPolicy = 'strict-origin-when-cross-origin';
  frame.src = config.frameUrl;
  document.body.append(frame);

  window.onYouTubeIframeAPIReady = () => {
    new YT.Player(frame, {
      events: {
        onReady({target: player}) {
          connectPlayer({
            getPositionSec: () => player.getCurrentTime(),
            getDurationSec: () => player.getDuration(),
            pause: () => player.pauseVideo(),
            playFrom(positionSec) {
              player.seekTo(positionSec, true);
              player.playVideo();
            },
          });
          player.playVideo();
        },
        onStateChange({data: state}) {
          if (state === YT.PlayerState.ENDED) {
            postEvent({type: 'ended'});
          }
        },
        onError({data: code}) {
          postEvent({type: 'error', error: ERROR_BY_CODE[code] || 'loadFailed'});
        },
      },
    });
  };
  loadPlatformApi();
`;

/** Uses Facebook's Embedded Video Player API, whose SDK creates the frame itself. */
export const FACEBOOK_SCRIPT = `
  const container = document.createElement('div');
  container.className = 'fb-video';
  container.dataset.href = config.videoUrl;
  container.dataset.autoplay = 'true';
  container.dataset.showText = 'false';
  document.body.append(container);

  window.fbAsyncInit = () => {
    FB.init({xfbml: true, version: 'v23.0'});
    FB.Event.subscribe('xfbml.ready', ({type, instance: player}) => {
      if (type !== 'video') {
        return;
      }
      // A phone may wait for a tap before it plays, so the start offset is applied once it does.
      const firstPlaySubscription = player.subscribe('startedPlaying', () => {
        firstPlaySubscription.release('startedPlaying');
        player.unmute();
        if (config.startSec > 0) {
          player.seek(config.startSec);
        }
      });
      player.subscribe('finishedPlaying', () => postEvent({type: 'ended'}));
      player.subscribe('error', () => postEvent({type: 'error', error: 'removed'}));
      connectPlayer({
        getPositionSec: () => player.getCurrentPosition(),
        getDurationSec: () => player.getDuration(),
        pause: () => player.pause(),
        playFrom(positionSec) {
          config.startSec = positionSec;
          player.seek(positionSec);
          player.play();
        },
      });
      player.play();
    });
  };
  loadPlatformApi();
`;
