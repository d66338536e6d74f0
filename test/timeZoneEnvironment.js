const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = process.env.TZ;

/** Lets a test set TZ on the real process; `process.env` inside Jest's sandbox is a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
