import {facebookPageShape} from './facebookPage';

const {pageUrl, ingestUrl, streamKey} = facebookPageShape;

test.each([
  ['facebook.com/riverside.hawks', 'https://www.facebook.com/riverside.hawks'],
  [
    ' https://m.facebook.com/hawks/?ref=share ',
    'https://www.facebook.com/hawks',
  ],
  [
    'https://www.facebook.com/profile.php?id=615&sk=about',
    'https://www.facebook.com/profile.php?id=615',
  ],
  [
    'https://www.facebook.com/people/Riverside-Hawks/615/',
    'https://www.facebook.com/people/Riverside-Hawks/615',
  ],
])('the Page link %s is stored as %s', (link, expectedUrl) => {
  expect(pageUrl.parse(link)).toBe(expectedUrl);
});

test.each([
  'https://facebook.com.example/hawks',
  'https://pages.example/facebook.com/hawks',
  'https://www.facebook.com/l.php?u=https://pages.example',
  'https://www.facebook.com/',
])('the Page link %s is refused', link => {
  expect(pageUrl.safeParse(link).success).toBe(false);
});

test.each([
  'rtmps://live-api-s.facebook.com:443/rtmp/',
  'rtmps://rtmp-api.facebook.com:443/rtmp/',
])('the ingest URL %s is accepted', url => {
  expect(ingestUrl.parse(url)).toBe(url);
});

test.each([
  'rtmp://live-api-s.facebook.com:80/rtmp/',
  'rtmps://live-api-s.facebook.com.example:443/rtmp/',
  'rtmps://live-api-s.facebook.com:443/rtmp/FB-1-0-key',
])('the ingest URL %s is refused', url => {
  expect(ingestUrl.safeParse(url).success).toBe(false);
});

test('a stream key that includes the server URL is refused', () => {
  expect(
    streamKey.safeParse('rtmps://live-api-s.facebook.com:443/rtmp/FB-1-0-key')
      .success,
  ).toBe(false);
});
