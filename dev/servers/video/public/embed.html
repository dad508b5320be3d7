<!doctype html>
<!-- Stands in for YouTube's /embed/<videoId> and Facebook's /plugins/video.php?href=<videoUrl>. -->
<html lang="en">
  <head>
    <title>Dev video embed</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <style>
      html,
      body,
      video {
        display: block;
        margin: 0;
        width: 100%;
        height: 100%;
        background: black;
      }
    </style>
  </head>
  <body>
    <video controls playsinline></video>
    <script>
      const video = document.querySelector('video');
      const parameters = new URLSearchParams(location.search);
      const videoId = parameters.has('href')
        ? parameters.get('href').match(/(\d+)\/?$/)[1]
        : location.pathname.split('/').pop();
      const recordingUrl = `/recordings/${videoId}.mp4`;
      const startSec = Number(parameters.get('start'));
      let endSec = Number(parameters.get('end') ?? Infinity);
      let loadedVersion;

      function postState(type) {
        const {currentTime, duration} = video;
        parent.postMessage(
          {
            type,
            currentTime,
            duration: Number.isFinite(duration) ? duration : 0,
          },
          '*',
        );
      }

      for (const type of ['loadedmetadata', 'playing', 'timeupdate', 'error']) {
        video.addEventListener(type, () => postState(type));
      }

      video.addEventListener('timeupdate', () => {
        if (video.currentTime >= endSec) {
          endSec = Infinity;
          video.pause();
          postState('ended');
        }
      });

      async function fetchRecordingVersion() {
        return (await fetch(recordingUrl, {method: 'HEAD'})).headers.get(
          'Content-Length',
        );
      }

      async function loadRecording(positionSec) {
        loadedVersion = await fetchRecordingVersion();
        video.src = `${recordingUrl}?version=${loadedVersion}#t=${positionSec}`;
      }

      // The recording of a live stream grows, so playback continues in the longer file.
      video.addEventListener('ended', async () => {
        if ((await fetchRecordingVersion()) === loadedVersion) {
          postState('ended');
        } else {
          await loadRecording(video.currentTime);
        }
      });

      const COMMANDS = {
        load: () => loadRecording(startSec),
        play() {
          video.autoplay = true;
          video.play().catch(console.warn);
        },
        pause: () => video.pause(),
        seek(positionSec) {
          // As on YouTube, a seek cancels the `end` parameter.
          endSec = Infinity;
          video.currentTime = positionSec;
        },
      };
      addEventListener('message', ({data}) =>
        COMMANDS[data.command](data.positionSec),
      );
    </script>
  </body>
</html>
