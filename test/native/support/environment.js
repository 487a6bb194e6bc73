const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Expo replaces the global `fetch` with one that needs a native module.
    this.global.nodeFetch = fetch;
    // The timers of toasts and of the query cache would keep the process alive after the last test.
    this.global.setTimeout = (...timeoutArguments) => setTimeout(...timeoutArguments).unref();
  }
};
