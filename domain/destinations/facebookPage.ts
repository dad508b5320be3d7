import * as z from 'zod';
import {
  createIssueOptions,
  createOptionalTextSchema,
  createTextSchema,
} from '../common/fields';

export const DEFAULT_FACEBOOK_INGEST_URL =
  'rtmps://live-api-s.facebook.com:443/rtmp/';

const MAX_URL_LENGTH = 300;

const INGEST_URL_PATTERN =
  /^rtmps:\/\/(live-api-s|rtmp-api)\.facebook\.com(:443)?\/rtmp\/?$/;

/** Captures `profile.php?id=1`, `people/Name/1`, `pages/Name/1`, `p/Name-1` or a Page's user name. */
const PAGE_URL_PATTERN =
  /^(?:https?:\/\/)?(?:(?:www|m|web)\.)?facebook\.com\/(profile\.php\?id=\d+|(?:people|pages)\/[\w.%-]+\/\d+|p\/[\w.%-]+|(?![\w.-]*\.php)\w[\w.-]+)\/?(?:[?&#].*)?$/i;

/** A key is opaque, but it is one token: white space or a slash means that other text was pasted. */
const STREAM_KEY_PATTERN = /^[^\s/]+$/;

export const streamKeySchema = createOptionalTextSchema(500).refine(
  streamKey => streamKey === null || STREAM_KEY_PATTERN.test(streamKey),
  createIssueOptions('invalidStreamKey'),
);

export const facebookPageShape = {
  label: createTextSchema(60),
  pageUrl: createTextSchema(MAX_URL_LENGTH)
    .refine(
      url => PAGE_URL_PATTERN.test(url),
      createIssueOptions('invalidFacebookPageUrl'),
    )
    .transform(url =>
      url.replace(PAGE_URL_PATTERN, 'https://www.facebook.com/$1'),
    ),
  ingestUrl: createTextSchema(MAX_URL_LENGTH).refine(
    url => INGEST_URL_PATTERN.test(url),
    createIssueOptions('invalidFacebookIngestUrl'),
  ),
  /** `null` keeps the saved key, if there is one. */
  streamKey: streamKeySchema,
};

export const facebookPageSchema = z.strictObject(facebookPageShape);
