const { test, expect } = require('./Driver');

test.use({ viewport: { width: 1100, height: 900 } });

async function expectSoundToAdvance(app) {
    const { currentTime } = await app.sound();
    await expect.poll(async () => (await app.sound()).currentTime).toBeGreaterThan(currentTime + 1);
}

for (const os of ['ios', 'android']) {
    test.describe(`as ${os}`, () => {
        test.beforeEach(async ({ app, page }) => {
            await page.addInitScript((value) => localStorage.setItem('preview', JSON.stringify({ os: value })), os);
            await app.startWith('A new profile');
            await app.openMore('rooms');
        });

        test('a nature track plays on with the screen locked, and the lock screen pauses it', async ({ app, page }) => {
            await app.tap('Play Steady Rain');
            await expect(app.text('Playing')).toBeVisible();
            await page.getByLabel('Screen locked').check();
            await expectSoundToAdvance(app);

            const lockScreen = page.getByRole('region', { name: 'Lock screen' });
            await lockScreen.getByRole('button', { name: 'Pause' }).click();
            await expect.poll(app.sound).toMatchObject({ paused: true });
            await lockScreen.getByRole('button', { name: 'Steady Rain Nature room' }).click();
            await expect(app.role('heading', 'Steady Rain')).toBeVisible();
            await expect(app.role('button', 'Play Steady Rain')).toBeVisible();
        });

        test('the timer shows its stop time, fades, stops, and says so afterwards', async ({ app, page }) => {
            await page.clock.setSystemTime(new Date('2027-02-01T22:00Z'));
            await app.tap('Sleep timer for Steady Rain');
            await app.tap('Start · silent at 22:30');
            await expect(app.id('mini-player')).toContainText('Silent at 22:30');
            await expect.poll(() => page.evaluate(() => navigator.mediaSession.metadata?.artist)).toContain('22:30');
            await expect.poll(app.sound).toMatchObject({ paused: false, volume: 1 });

            await page.clock.setSystemTime(new Date('2027-02-01T22:29:45Z'));
            await expect.poll(async () => (await app.sound()).volume).toBeLessThan(0.5);
            await page.clock.setSystemTime(new Date('2027-02-01T22:31Z'));
            await expect.poll(app.sound).toMatchObject({ paused: true, volume: 1 });
            await expect(app.text('The sleep timer stopped the sound at 22:30.')).toBeVisible();
        });

        test('a loop moves to its saved file at the wrap, and plays after a restart with no backend', async ({
            app,
            page
        }) => {
            await app.tap('Play Steady Rain');
            await expect(app.role('button', 'Remove Steady Rain from this phone')).toBeVisible();
            await expectSoundToAdvance(app);
            await page.locator('audio').evaluate((audio) => (audio.playbackRate = 16));
            await expect.poll(async () => (await app.sound()).src).toMatch(/^blob:/);

            await app.control('setSwitches', { stall: true });
            await page.reload();
            await app.tap('Play Steady Rain');
            await expectSoundToAdvance(app);
        });
    });
}

test('lo-fi can be sought, and plays on through a scenario', async ({ app }) => {
    await app.onboard();
    await app.openMore('rooms');
    await app.tap('Play room');
    await app.tap(/^Open the player/);
    await app.role('slider').click();
    await expect.poll(async () => (await app.sound()).currentTime).toBeGreaterThan(60);
    await app.tap('Close');
    await app.back();
    await app.back();
    await app.answerDaily(0, 'reason');
    await expectSoundToAdvance(app);
    await app.tap('Pause Painted Porch');
    await expect.poll(app.sound).toMatchObject({ paused: true });
});

test('a downloaded lesson video plays offline, takes the sound from the room, and gives it back', async ({
    app,
    page
}) => {
    await app.onboard();
    await app.openMore('rooms');
    await app.tap('Download Steady Rain');
    await expect(app.text('On this phone')).toBeVisible();
    await app.tap('Play Steady Rain');
    await app.back();
    await app.back();
    await app.tab('Academy');
    await app.id('daily-lesson').click();
    await app.tap(/^Download Video/);
    await expect(app.text('On this phone')).toBeVisible();
    await page.getByLabel('Airplane mode').check();
    await app.tap('Play the video');
    await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0.5);
    expect(await app.sound()).toMatchObject({ paused: true });

    await page.getByLabel('Screen locked').check();
    await app.tap('Play');
    await expectSoundToAdvance(app);
    await expect(page.locator('video')).toHaveCount(0);
});
