const {default: DefaultSequencer} = require('@jest/test-sequencer');

const isAppSuite = ({path}) => path.endsWith('.tsx');

/**
 * Starts one React Native suite first and the others last. With an empty cache, workers that start such
 * suites together would each transform all of React Native.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(suites) {
    const sortedSuites = super.sort(suites);
    const appSuites = sortedSuites.filter(isAppSuite);
    const nodeSuites = sortedSuites.filter(suite => !isAppSuite(suite));
    return [...appSuites.slice(0, 1), ...nodeSuites, ...appSuites.slice(1)];
  }
};
