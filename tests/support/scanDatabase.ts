import {getServerUrl, PROJECT_ID} from '../../dev/config';

const DOCUMENTS_PATH = `projects/${PROJECT_ID}/databases/(default)/documents`;

/** The paths of all emulator documents that contain one of `searchTexts` in their path or fields. */
export async function scanDatabase(
  ...searchTexts: string[]
): Promise<string[]> {
  const response = await fetch(
    `${getServerUrl('firestore')}/v1/${DOCUMENTS_PATH}:runQuery`,
    {
      method: 'POST',
      headers: {
        Authorization: 'Bearer owner',
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({structuredQuery: {from: [{allDescendants: true}]}}),
    },
  );
  const results: {document?: {name: string}}[] = await response.json();
  return results
    .flatMap(result => result.document ?? [])
    .filter(storedDocument => {
      const json = JSON.stringify(storedDocument);
      return searchTexts.some(text => json.includes(text));
    })
    .map(({name}) => name.slice(DOCUMENTS_PATH.length + 1));
}
