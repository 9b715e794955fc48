const { launchOptions } = require('./dev/Chromium');

const PORT = process.env.E2E_PORT ?? '5183';

module.exports = {
    testDir: `${__dirname}/e2e`,
    testMatch: '*-test.js',
    outputDir: `${__dirname}/test-results`,
    // The tests share the stand-in backend's switches.
    workers: 1,
    timeout: 120000,
    expect: { timeout: 20000 },
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
        baseURL: `http://127.0.0.1:${PORT}`,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        actionTimeout: 30000,
        launchOptions
    },
    webServer: {
        command: 'npm run dev',
        cwd: __dirname,
        env: { PORT },
        url: `http://127.0.0.1:${PORT}`,
        timeout: 180000
    }
};
