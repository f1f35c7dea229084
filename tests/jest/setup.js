const { configure } = require('@testing-library/react-native');
const { configureReanimatedLogger, ReanimatedLogLevel } = require('react-native-reanimated');

configure({ asyncUtilTimeout: 15_000 });
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
