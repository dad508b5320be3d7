import {DomainError} from '../../../domain/common/errors';
import {SECOND_MS} from '../../../domain/common/time';
import {assertByteLimit} from '../../../domain/import/importLimits';
import {readResponseText} from './readResponseText';

const FETCH_TIMEOUT_MS = 20 * SECOND_MS;

/** Downloads a feed on the device. The URL can hold an access token, so no error message quotes it. */
export async function fetchFeedText(url: string): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), FETCH_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      credentials: 'omit',
      signal: controller.signal,
    });
    if (!response.ok) {
      throw new DomainError(
        'importLinkUnreachable',
        `feed request returned status ${response.status}`,
      );
    }
    assertByteLimit(Number(response.headers.get('content-length')));
    return await readResponseText(response);
  } catch (error) {
    throw error instanceof DomainError
      ? error
      : new DomainError(
          'importLinkUnreachable',
          `feed request failed or took more than ${FETCH_TIMEOUT_MS} ms`,
        );
  } finally {
    clearTimeout(timer);
  }
}
