const { test, expect } = require('./Driver');

const WORDS = Array.from({ length: 300 }, (_, index) => `word${index}`).join(' ');

async function turnLockOn(app) {
    await app.onboard();
    await app.tab('Profile');
    await app.tap(/^Journal lock/, 'switch');
    await expect(app.role('switch', /^Journal lock/)).toBeChecked();
}

test('creating, editing and deleting an entry makes no request', async ({ app, page, request }) => {
    await app.onboard();
    await app.synced();
    await app.openMore('journal');
    await request.delete('/api/dev/requests');
    const sent = [];
    // The preview loads its own fonts as they are first drawn.
    page.on('request', (one) => one.resourceType() !== 'font' && sent.push(one.url()));

    await app.tap('New entry');
    await app.role('textbox', 'Title').fill('First light');
    await app.role('textbox', 'Your thoughts').fill('<b>Calm</b> 🌊');
    await app.tap('Save');
    await app.tap(/First light <b>Calm<\/b> 🌊/);
    await app.role('textbox', 'Title').fill('Second light');
    await app.tap('Save');
    await app.tap(/Second light/);
    await app.tap('Delete');
    await app.role('dialog').getByRole('button', { name: 'Delete' }).click();

    await expect(app.text('A page of your own')).toBeVisible();
    expect([sent, await app.api('/dev/requests')]).toEqual([[], []]);
});

test('with the lock on, a draft is hidden when the app is left, and returns whole after a restart', async ({
    app,
    page
}) => {
    await turnLockOn(app);
    await app.tab('Gym');
    await app.answerDaily(0, 'reason');
    await app.tap('Reflect in your journal');
    await app.role('textbox', 'Your thoughts').fill(WORDS);

    await app.setSystem({ phase: 'inactive' });
    await expect(app.text('Your journal is locked')).toBeVisible();
    await expect(app.role('textbox')).toHaveCount(0);
    await app.setSystem({ phase: 'background' });
    await app.setSystem({ phase: 'active', identity: 'error' });
    await app.tap('Unlock');
    await expect(app.text(app.says('toast.lock.error'))).toBeVisible();
    await expect(page.locator('textarea')).toHaveCount(0);

    await page.reload();
    await app.openMore('journal');
    await expect(app.id('draft')).toBeVisible();
    await expect(app.id('entry')).toHaveCount(0);
    await app.id('draft').click();
    await expect(app.role('textbox', 'Your thoughts')).toHaveValue(WORDS);
});

test('with the lock on, "Delete all data" needs the owner, and then leads to onboarding', async ({ app }) => {
    await turnLockOn(app);
    for (const identity of ['error', 'pass']) {
        await app.setSystem({ identity });
        await app.tap('Delete all data');
        await app.tap('Delete everything');
        await expect(identity === 'pass' ? app.id('begin') : app.text(app.says('toast.lock.error'))).toBeVisible();
    }
});
