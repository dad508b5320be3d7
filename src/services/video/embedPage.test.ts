import {getEmbedUrl} from '../../../domain/media/embedUrl';
import {createEmbedPage, isNavigationAllowed} from './embedPage';
import {parseEmbedEvent} from './VideoWebView';

const YOUTUBE_EMBED_URL = getEmbedUrl({
  kind: 'video',
  platform: 'youtube',
  playbackId: 'video000001',
});

function createFacebookPage(playbackId: string) {
  const platform = 'facebook_page';
  return createEmbedPage({
    platform,
    embedUrl: getEmbedUrl({kind: 'video', platform, playbackId}),
  });
}

test.each([
  ['https://app.fieldlight/', true],
  ['about:blank', true],
  ['https://www.youtube.com/watch?v=video000002', false],
  ['https://example.test/', false],
  ['intent://example.test/', false],
])(
  'isNavigationAllowed for the top frame at %s returns %s',
  (url, expected) => {
    expect(
      isNavigationAllowed({url, isTopFrame: true}, YOUTUBE_EMBED_URL),
    ).toBe(expected);
  },
);

test.each([
  [YOUTUBE_EMBED_URL, true],
  ['https://m.youtube.com/embed/video000001', true],
  ['http://www.youtube.com/embed/video000001', false],
  ['https://www.youtube.com.example.test/', false],
  ['https://www.facebook.com/plugins/video.php', false],
])('isNavigationAllowed for a subframe at %s returns %s', (url, expected) => {
  expect(isNavigationAllowed({url, isTopFrame: false}, YOUTUBE_EMBED_URL)).toBe(
    expected,
  );
});

test("the Facebook page loads the SDK from Facebook's script host", () => {
  expect(
    createFacebookPage('https://www.facebook.com/video.php?v=1'),
  ).toContain('"apiUrl":"https://connect.facebook.net/en_US/sdk.js"');
});

test('markup in playbackId stays inside the script element', () => {
  expect(createFacebookPage('</script><b>').match(/<\/script>/g)).toHaveLength(
    1,
  );
});

test.each(['not JSON', '{"type":"unknown"}', '{"type":"progress"}'])(
  'parseEmbedEvent ignores %s',
  message => {
    expect(parseEmbedEvent(message)).toBeNull();
  },
);

test('isNavigationAllowed treats a request without isTopFrame as the top frame', () => {
  const request = {url: 'https://www.youtube.com/results'};

  expect(isNavigationAllowed(request, YOUTUBE_EMBED_URL)).toBe(false);
});
