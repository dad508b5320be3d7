import {createIssueOptions, createTextSchema} from '../common/fields';

const MAX_LINK_LENGTH = 2000;

/**
 * A `webcal:` link is an HTTPS link that calendar apps open, and release builds block `http:` requests.
 * An `http:` link with a port stays as it is, because that port would not serve HTTPS.
 */
const REPLACED_SCHEME_PATTERN = /^(webcals?:|http:(?!\/\/[^/]+:\d))/i;

export const feedLinkSchema = createTextSchema(MAX_LINK_LENGTH)
  .transform(link => link.replace(REPLACED_SCHEME_PATTERN, 'https:'))
  .refine(
    link => /^https?:\/\/[^\s/]\S*$/i.test(link),
    createIssueOptions('importInvalidLink'),
  );
