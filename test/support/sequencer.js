const Sequencer = require('@jest/test-sequencer').default;

const FULL_APP_TEST_PATTERN = /test[\\/](acceptance|flows|invariants|upgrade)[\\/]/;

/**
 * Workers that import the app at the same time each transform all of it. This order lets one worker
 * for each project fill the transform cache while the others run the unit tests.
 */
module.exports = class CacheWarmingSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const fullAppTests = sortedTests.filter(({ path }) => FULL_APP_TEST_PATTERN.test(path));
    const unitTests = sortedTests.filter((test) => !fullAppTests.includes(test));
    const firstTestOfEachProject = fullAppTests.filter(
      (test) => test === fullAppTests.find(({ context }) => context === test.context),
    );
    return [...new Set([...firstTestOfEachProject, ...unitTests, ...fullAppTests])];
  }
};
