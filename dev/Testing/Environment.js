const Base = require(require('@react-native/jest-preset').testEnvironment);

/** React Native's Jest environment, in UTC, with a way to travel: a test's own process.env is only a copy. */
module.exports = class Environment extends Base {
    async setup() {
        await super.setup();
        this.global.setTimeZone = (zone) => (process.env.TZ = zone);
    }

    handleTestEvent({ name }) {
        if (name === 'test_start') {
            process.env.TZ = 'UTC';
        }
    }
};
