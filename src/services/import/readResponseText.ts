import {REPLACEMENT_CHARACTER} from '../../../domain/import/readSource';

/** Decodes the body as UTF-8. For other bytes iOS resolves with no text, where Android replaces characters. */
export async function readResponseText(response: Response): Promise<string> {
  return (await response.text()) ?? REPLACEMENT_CHARACTER;
}
