const { expect, test: base } = require('@playwright/test');

/** The app in a page, as a person handles it. Screens under the top one stay mounted, so only what shows is found. */
function drive(page, request, words) {
    const phone = page.getByRole('main');
    const shown = (locator) => locator.filter({ visible: true });
    const app = {
        /** Matches what begins with one of the app's own strings, whatever values are in it. */
        says(key) {
            const text = key.split('.').reduce((node, name) => node[name], words);
            return new RegExp(
                `^${text
                    .split(/{{.*?}}/)
                    .map((part) => part.replace(/[.+?()]/g, '\\$&').replace(/\s/g, '\\s'))
                    .join('.*')}`
            );
        },
        id: (testId) => shown(phone.getByTestId(testId)),
        text: (text) => shown(phone.getByText(text, { exact: true })),
        role: (role, name) => shown(phone.getByRole(role, { name, exact: true })),
        tap: (name, role = 'button') => app.role(role, name).last().click(),
        tab: (name) => app.role('tab', new RegExp(words.tabs[name])).click(),
        back: () => app.tap(words.common.back),
        api: async (path) => (await request.get(`/api${path}`)).json(),
        /** Calls a control of dev/Browser/Preview. */
        control: (name, argument) =>
            page.evaluate(([method, value]) => window.preview[method](value), [name, argument]),
        setSystem: (changes) => page.evaluate((value) => window.preview.phone.system.set(value), changes),
        sound: () =>
            page
                .locator('audio')
                .evaluate(({ paused, currentTime, volume, src }) => ({ paused, currentTime, volume, src })),
        synced: () =>
            expect
                .poll(() => page.evaluate(() => window.preview?.runtime.state.services?.store.getState().content.sync))
                .toBe('done'),

        async onboard(birthDate = '1990-04-26') {
            await page.goto('/');
            await app.id('birth-date').fill(birthDate);
            await app.id('begin').click();
            await expect(app.id('xp')).toBeVisible();
        },
        async startWith(sample) {
            await page.goto('/');
            await expect(page.getByRole('main')).toBeVisible();
            await app.control('loadSample', sample);
            await app.synced();
        },
        async openMore(name) {
            await app.tap(words.more.title);
            await app.tap(app.says(`${name}.title`));
        },
        /** Answers today's scenario, which is the one at `index` in the year. Resolves with the option. */
        async answerDaily(index, kind) {
            const option = (await app.api('/scenarios'))[index].options.find((one) => one.kind === kind);
            await app.id('daily-scenario').click();
            await app.tap(option.text);
            return option;
        }
    };
    return app;
}

/** Every test starts with a sound backend, and fails on a console error or a request to anyone else. */
const test = base.extend({
    app: async ({ page, request, baseURL, locale }, run) => {
        const faults = [];
        page.on('pageerror', (error) => faults.push(error.stack));
        page.on(
            'console',
            (line) =>
                line.type() === 'error' &&
                !line.text().startsWith('Failed to load resource') &&
                faults.push(line.text())
        );
        page.on(
            'request',
            (sent) => /^http/.test(sent.url()) && !sent.url().startsWith(baseURL) && faults.push(sent.url())
        );
        // Without its socket, Vite cannot reload the page when a file is saved during a run.
        await page.routeWebSocket(/./, () => {});
        await request.delete('/api/dev/switches', { failOnStatusCode: true });
        await run(drive(page, request, require(`../res/langs/${locale.slice(0, 2)}.json`)));
        expect(faults).toEqual([]);
    }
});

module.exports = { test, expect };
