const path = require('node:path');

const OPTIONAL_LIBRARIES = [
  'overlay-publisher',
  'react-native-nodemediaclient',
];

const dependencies = {
  'crash-reporter': {root: path.join(__dirname, 'modules/crash-reporter')},
  'overlay-publisher': {
    root: path.join(__dirname, 'modules/overlay-publisher'),
  },
};

// A comma-separated list of the streaming libraries to leave out of the native build.
const excludedLibraries = (process.env.FIELDLIGHT_EXCLUDED_LIBRARIES ?? '')
  .split(',')
  .filter(Boolean);

for (const libraryName of excludedLibraries) {
  if (!OPTIONAL_LIBRARIES.includes(libraryName)) {
    throw new Error(
      `FIELDLIGHT_EXCLUDED_LIBRARIES contains "${libraryName}"; expected ${OPTIONAL_LIBRARIES.join(' or ')}`,
    );
  }
  dependencies[libraryName] = {
    ...dependencies[libraryName],
    platforms: {android: null, ios: null},
  };
}

module.exports = {dependencies};
