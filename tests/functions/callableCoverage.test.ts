import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {listDeployedCallables} from '../../dev/backend/listDeployedCallables';
import {requestSchemas} from '../../domain/contract';

// `describePermissions` requires a case for each callable of the schemas that it receives. These tests
// close the chain: every deployed callable is in a feature's schemas, and every feature passes them.

const featureNames = readdirSync('domain').filter(entryName =>
  existsSync(`domain/${entryName}/contract.ts`),
);

test('the deployed callables are exactly those of the contract', () => {
  expect(listDeployedCallables('functions').sort()).toEqual(
    Object.keys(requestSchemas).sort(),
  );
});

test.each(featureNames)(
  'the %s callables have permission tests',
  featureName => {
    const schemasName = readFileSync(
      `domain/${featureName}/contract.ts`,
      'utf8',
    ).match(/export const (\w+RequestSchemas)/)?.[1];

    expect(
      readFileSync(
        `tests/functions/${featureName}/permissions.test.ts`,
        'utf8',
      ),
    ).toContain(`describePermissions(${schemasName},`);
  },
);
