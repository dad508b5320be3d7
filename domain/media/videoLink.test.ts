import {getWatchUrl, parseVideoLink} from './videoLink';

const VIDEO_ID = 'aB3_x-9KmQ0';

test.each([
  `https://www.youtube.com/watch?v=${VIDEO_ID}&t=12s`,
  `https://m.youtube.com/watch?feature=share&v=${VIDEO_ID}`,
  `https://youtu.be/${VIDEO_ID}?si=token`,
  `https://youtube.com/live/${VIDEO_ID}`,
  `https://www.youtube.com/shorts/${VIDEO_ID}`,
  `  YouTube.com/watch?v=${VIDEO_ID}\n`,
])('parseVideoLink reads the YouTube video ID of %j', link => {
  expect(parseVideoLink(link)).toEqual({
    platform: 'youtube',
    playbackId: VIDEO_ID,
  });
});

test.each([
  [
    'https://www.facebook.com/hawks.u12/videos/123?ref=x',
    'hawks.u12/videos/123/',
  ],
  ['https://m.facebook.com/hawks/videos/cup-final/123/', 'hawks/videos/123/'],
  ['https://www.facebook.com/watch/live/?v=123', 'video.php?v=123'],
  ['https://www.facebook.com/video.php?v=123', 'video.php?v=123'],
  ['facebook.com/reel/123', 'video.php?v=123'],
])('parseVideoLink normalizes the Facebook link %j', (link, expectedPath) => {
  expect(parseVideoLink(link)).toEqual({
    platform: 'facebook_page',
    playbackId: `https://www.facebook.com/${expectedPath}`,
  });
});

test.each([
  '',
  'the big game',
  `https://youtube.com.example.test/watch?v=${VIDEO_ID}`,
  `https://youtube.com@example.test/watch?v=${VIDEO_ID}`,
  `https://example.test/youtu.be/${VIDEO_ID}`,
  `ftp://youtube.com/watch?v=${VIDEO_ID}`,
  'https://www.youtube.com/watch?v=short',
  'https://www.youtube.com/@hawks',
  'https://www.facebook.com/hawks',
  'https://www.facebook.com/watch/?v=abc',
  'https://l.facebook.com/hawks/videos/123',
  'https://fb.watch/abc123/',
])('parseVideoLink rejects %j', link => {
  expect(parseVideoLink(link)).toBeNull();
});

test('getWatchUrl appends startSec as whole seconds', () => {
  expect(getWatchUrl({platform: 'youtube', playbackId: VIDEO_ID}, 61.8)).toBe(
    `https://www.youtube.com/watch?v=${VIDEO_ID}&t=61`,
  );
});
