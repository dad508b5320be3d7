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
      const startSec = Number(parameters.get('start'));
      let endSec = Number(parameters.get('end') ?? Infinity);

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

      for (const type of [
        'loadedmetadata',
        'playing',
        'timeupdate',
        'ended',
        'error',
      ]) {
        video.addEventListener(type, () => postState(type));
      }

      video.addEventListener('timeupdate', () => {
        if (video.currentTime >= endSec) {
          endSec = Infinity;
          video.pause();
          postState('ended');
        }
      });

      const COMMANDS = {
        load() {
          video.src = `/recordings/${videoId}.mp4#t=${startSec}`;
        },
        play: () => video.play().catch(console.warn),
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
