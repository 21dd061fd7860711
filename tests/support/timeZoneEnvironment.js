const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIME_ZONE = 'Asia/Tokyo';

/** Adds the global setTimeZone(timeZone). Tests get a copy of process.env and cannot set TZ. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_TIME_ZONE;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') {
      process.env.TZ = DEFAULT_TIME_ZONE;
    }
  }
};
