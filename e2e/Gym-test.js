const { test, expect } = require('./Driver');

test('a first reasoned answer gives 20 XP and a streak of 1, which a restart keeps', async ({ app, page }) => {
    await app.onboard();
    await app.answerDaily(0, 'reason');
    await expect(app.id('outcome')).toContainText('+20 XP');
    await app.id('outcome-done').click();
    await page.reload();
    await expect(app.id('xp')).toHaveText('20 XP');
    await expect(app.id('streak')).toHaveText('1-day streak');
    await expect(app.text('Seeker')).toBeVisible();
});

test('10 XP on top of 95 shows the rank-up to Student', async ({ app }) => {
    await app.startWith('95 XP');
    await expect(app.id('xp')).toHaveText('95 XP');
    expect((await app.answerDaily(1, 'reason')).xp).toBe(10);
    await expect(app.role('dialog')).toContainText('Student');
    await app.tap('Continue');
    await expect(app.role('dialog')).toHaveCount(0);
});

test('an emotional answer gives 0 XP and shows its outcome', async ({ app }) => {
    await app.onboard();
    const { outcome } = await app.answerDaily(0, 'emotion');
    await expect(app.text(outcome)).toBeVisible();
    await expect(app.text('0 XP')).toBeVisible();
});

test('a double tap on "Face it" answers nothing', async ({ app }) => {
    await app.onboard();
    await app.synced();
    await app.id('daily-scenario').dblclick({ delay: 60 });
    await app.tap('Close');
    await expect(app.id('streak')).toHaveText('0-day streak');
});

test('a Wi-Fi login page gives no content and a Retry that works', async ({ app, request }) => {
    await request.post('/api/dev/switches', { data: { portal: true } });
    await app.onboard();
    await expect(app.text('Connect once to download scenarios')).toBeVisible();
    await app.control('setSwitches', { portal: false });
    await app.role('button', 'Retry').first().click();
    await expect(app.id('daily-scenario')).toBeVisible();
});

test.describe('in Singapore', () => {
    test.use({ timezoneId: 'Asia/Singapore' });

    test('open screens roll over at midnight', async ({ app, page }) => {
        await page.clock.setSystemTime(new Date('2027-03-01T23:50+08:00'));
        await app.onboard();
        await app.answerDaily(0, 'reason');
        await app.id('outcome-done').click();
        await expect(app.text('Read it again')).toBeVisible();

        await page.clock.setSystemTime(new Date('2027-03-02T00:01+08:00'));
        await expect(app.text((await app.api('/scenarios'))[1].title)).toBeVisible();
        await app.tab('Academy');
        await expect(app.id('daily-lesson')).toContainText('Lesson 2');
        await app.tab('Gym');
        await Promise.all([page.waitForRequest('**/herald?date=2027-03-02'), app.openMore('herald')]);
    });
});
