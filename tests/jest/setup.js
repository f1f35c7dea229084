const { configure } = require('@testing-library/react-native');
const { configureReanimatedLogger, ReanimatedLogLevel } = require('react-native-reanimated');

configure({ asyncUtilTimeout: 15_000 });
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The test renderer has no native view handles, which the bottom sheet warns about on each render.
const { warn } = console;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    warn(message, ...details);
  }
};
