import {createIssueOptions, createTextSchema} from '../common/fields';

const MAX_LINK_LENGTH = 2000;

/** A `webcal:` link is an HTTPS link that calendar apps open. */
export const feedLinkSchema = createTextSchema(MAX_LINK_LENGTH)
  .transform(link => link.replace(/^webcals?:/i, 'https:'))
  .refine(
    link => /^https?:\/\/[^\s/]\S*$/i.test(link),
    createIssueOptions('importInvalidLink'),
  );
