import {v4 as createUuid} from 'uuid';

/** A document ID chosen on the device, so that a retried request addresses the same document. */
export function createId(): string {
  return createUuid();
}
