const { test, expect } = require('./Driver');

test('on the first day lesson 1 is open and pays once, and lesson 2 is locked until tomorrow', async ({
    app,
    page
}) => {
    await page.clock.setSystemTime(new Date('2027-03-01T10:00Z'));
    await app.onboard();
    await app.tab('Academy');
    await expect(app.id('lesson-2')).toContainText('Locked until 2 Mar 2027');
    await app.id('lesson-1').click();
    await app.role('button', 'Mark complete').dblclick();
    await expect(app.text('Completed')).toBeVisible();
    await page.reload();
    await expect(app.id('xp')).toHaveText('20 XP');
});

test('at the daily cap, two minutes of box breathing are logged and pay nothing', async ({ app, page }) => {
    await page.clock.install({ time: new Date('2027-03-02T10:00Z') });
    await app.startWith({ days: 1, practices: 4 });
    await page.clock.setSystemTime(new Date('2027-03-01T18:00Z'));
    await app.tab('Practices');
    await expect(app.text('4 practices today · 20 of 20 XP')).toBeVisible();
    await app.tap(/^Box breathing/);
    await app.tap('Begin');
    await expect(app.text('Hold')).toBeVisible();
    await page.clock.fastForward(128000);
    await expect(app.text('Logged · 2:08')).toBeVisible();
    await app.back();
    await expect(app.text('5 practices today · 20 of 20 XP')).toBeVisible();
    await app.tab('Gym');
    await expect(app.id('xp')).toHaveText('20 XP');
});

test('a birth date 1,000 weeks ago fills 1,000 cells, and a tap gives a week’s dates', async ({ app, page }) => {
    await page.clock.setSystemTime(new Date('2027-03-01T10:00Z'));
    await app.onboard('2007-12-31');
    await app.openMore('life');
    const cells = async (id) => (await app.id(id).getAttribute('d')).match(/M/g).length;
    expect([await cells('weeks-lived'), await cells('week-now'), await cells('weeks-ahead')]).toEqual([1000, 1, 3159]);
    await app.role('img', '1,000 weeks lived').click({ position: { x: 9, y: 9 } });
    await expect(app.text('31 Dec 2007 – 6 Jan 2008')).toBeVisible();
});

test('a favourite quote is still one after a restart, and filters combine', async ({ app, page }) => {
    await app.onboard();
    await app.tab('Quotes');
    await app.tap('Favourite: Meditations 6.6', 'switch');
    await expect(app.role('switch', 'Favourite: Meditations 6.6')).toBeChecked();
    await page.reload();
    await app.tab('Quotes');
    await app.tap('Favourites', 'checkbox');
    await app.role('searchbox').fill(' AURÉLIUS ');
    await expect(app.id('quote')).toHaveText([/Meditations 6\.6/]);
    await app.tap('Time', 'checkbox');
    await expect(app.text('Nothing matches')).toBeVisible();
});

test('a question asked in airplane mode is pending, and answered on reconnect', async ({ app }) => {
    await app.onboard();
    await app.openMore('mentor');
    await app.control('setAirplane', true);
    await app.role('textbox').fill('A colleague insulted me and I want revenge.');
    await app.tap('Send');
    await expect(app.text(/^Pending/)).toBeVisible();
    await expect(app.text(/^Offline/)).toBeVisible();
    await app.control('setAirplane', false);
    await expect(app.id('reply')).toContainText(/(Marcus Aurelius|Epictetus|Seneca) · /);
});

test('syncing a stone again imports nothing', async ({ app, page }) => {
    await app.onboard();
    await page.evaluate(() =>
        window.preview.phone.stone.records.push(...[1, 2, 3].map((n) => ({ ts: 17e8 + n, kind: 1, seconds: 90 })))
    );
    await app.tab('Profile');
    await app.tap('Pair a stone');
    await app.tap('Pair with Stone 0449');
    await expect(app.text('3 records imported')).toBeVisible();
    await app.tap('Sync now');
    await expect(app.text('0 records imported')).toBeVisible();
    await app.tab('Gym');
    await expect(app.id('xp')).toHaveText('15 XP');
});
