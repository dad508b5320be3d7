/** The password of every seeded and test account. */
export const TEST_PASSWORD = 'fieldlight-dev';

export const TEST_LOGINS = {
  coach: {email: 'coach@fieldlight.test', displayName: 'Sam Rivera'},
  manager: {email: 'manager@fieldlight.test', displayName: 'Priya Rao'},
  family: {email: 'family@fieldlight.test', displayName: 'Dana Chen'},
  scorekeeper: {
    email: 'scorekeeper@fieldlight.test',
    displayName: 'Marco Ortiz',
  },
  broadcaster: {
    email: 'broadcaster@fieldlight.test',
    displayName: 'Alex Brooks',
  },
} as const;
