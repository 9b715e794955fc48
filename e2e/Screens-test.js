// A walk through every screen and state. Each stop is checked with axe; `npm run screenshots` also saves it.
const { AxeBuilder } = require('@axe-core/playwright');

const { test: base, expect } = require('./Driver');

const LONG_NAME = 'Maximiliane-Wilhelmina von Hohenberg-Lichtenstein-Falkenau';

const test = base.extend({
    stop: ({ page }, run, { project }) =>
        run(async (name, sign) => {
            await expect(sign.first()).toBeVisible();
            // Pictures come to rest.
            await page.waitForTimeout(project.metadata.saveScreenshots ? 1000 : 300);
            // Text that is still fading in would be judged at less than its real contrast.
            await page.waitForFunction(() =>
                document.getAnimations().every(({ playState }) => playState !== 'running')
            );
            if (project.metadata.saveScreenshots) {
                await page.screenshot({ path: `build/screenshots/${project.name}/${name}.png` });
            }
            const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
            const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
            expect.soft(serious.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html}`)).toEqual([]);
        }),
    /** The driver, by language keys. */
    by: ({ app }, run) =>
        run({ tap: (key, role) => app.tap(app.says(key), role), text: (key) => app.text(app.says(key)) })
});
test.setTimeout(240000);

test.beforeEach(async ({ context, page, viewport }) => {
    const insets = viewport.height > 700 ? { top: 47, bottom: 34 } : { top: 20 };
    await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
});

test('a first start with no connection', async ({ app, by, stop, page }) => {
    await page.route('**/api/{content/**,herald*}', (route) => route.abort());
    await page.goto('/');
    await stop('onboarding', app.id('begin'));
    await app.setSystem({ online: false });
    await app.id('birth-date').fill('2999-01-01');
    await app.role('textbox', app.says('person.name')).fill(LONG_NAME);
    await app.id('begin').click();
    await stop('onboarding-refused', by.text('person.fault.future'));
    await app.id('birth-date').fill('1930-02-01');
    await app.id('begin').click();
    await stop('gym-no-content', by.text('missing.scenarios'));

    await app.tab('Academy');
    await stop('academy-no-content', by.text('missing.lessons'));
    await app.tab('Quotes');
    await stop('quotes-no-content', by.text('missing.quotes'));
    await app.tab('Profile');
    await by.tap('history.title');
    await stop('history-empty', by.text('history.empty'));
    await app.back();
    await app.tab('Gym');
    await by.tap('more.title');
    for (const [name, sign] of Object.entries({
        rooms: 'missing.tracks',
        herald: 'herald.empty',
        mentor: 'mentor.empty',
        journal: 'journal.empty',
        life: 'life.beyond'
    })) {
        await by.tap(`${name}.title`);
        await stop(`${name}-first`, by.text(sign));
        await app.back();
    }

    await page.evaluate(() => window.preview.runtime.restart(() => Promise.reject(new Error('disk I/O error'))));
    await stop('start-failure', by.text('start.opening.title'));
});

test('the gym', async ({ app, by, stop }) => {
    await app.startWith({ days: 14, attempts: 11, lessons: 4, practices: 7 });
    await stop('gym', app.id('daily-scenario'));
    await by.tap('secondLook.title');
    await stop('second-look', by.text('secondLook.about'));
    await app.back();
    await by.tap('situations.title');
    await by.tap('areas.work', 'radio');
    await stop('situations', by.text('situations.faced'));
    await app.role('searchbox').fill('xyzzy');
    await stop('situations-no-match', by.text('common.noMatch'));
    await app.back();
    await app.answerDaily(11, 'emotion');
    await stop('outcome-emotion', app.id('outcome'));
    await by.tap('scenario.replay');
    await stop('scenario', app.id('option'));
    await by.tap('common.close');
    await stop('gym-done', by.text('gym.reread'));

    await app.startWith('95 XP');
    await app.answerDaily(1, 'reason');
    await stop('rank-up', app.role('dialog'));
    await by.tap('common.continue');
    await stop('outcome', app.id('outcome'));
    await app.id('outcome-done').click();
    await by.tap('secondLook.title');
    await stop('second-look-empty', by.text('secondLook.empty'));
});

test('the rooms', async ({ app, by, stop }) => {
    await app.onboard();
    await by.tap('more.title');
    await stop('more', by.text('more.rooms'));
    await by.tap('rooms.title');
    await app.id('track-headland-waves').getByRole('button').first().click();
    await stop('rooms', by.text('player.status.playing'));
    await by.tap('player.open');
    await by.tap('timer.title');
    await stop('timer', app.role('dialog'));
    await by.tap('timer.startUntil');
    await stop('player', by.text('timer.left'));
    await by.tap('common.close');

    await by.tap('rooms.playRoom');
    await by.tap('player.open');
    await stop('player-lofi', app.role('slider'));
    await by.tap('timer.left');
    await by.tap('timer.another');
    await app.role('textbox').first().fill('9');
    await stop('timer-refused', by.text('timer.range'));
    await by.tap('common.cancel');
    await by.tap('common.close');

    await app.control('setSwitches', { cutAt: 0.3 });
    await app.id('track-night-letters').getByRole('button').last().click();
    await by.tap('downloads.title');
    await stop('downloads', by.text('toast.download.connection'));
    await by.tap('common.dismiss');
    await app.back();
    await app.control('setAirplane', true);
    await stop('rooms-offline', by.text('downloads.line.offline'));
});

test('the academy, practices and quotes', async ({ app, by, stop }) => {
    await app.startWith({ days: 4, lessons: 3 });
    await app.tab('Academy');
    await stop('academy', app.id('daily-lesson'));
    await app.id('daily-lesson').click();
    await stop('lesson', by.text('lesson.complete'));
    await app.control('setSwitches', { refuse: true });
    await by.tap('lesson.play');
    await by.tap('lesson.complete');
    await stop('lesson-video-failed', by.text('lesson.videoFailed'));
    await app.control('setSwitches', { refuse: false });
    await app.back();

    await app.tab('Quotes');
    await stop('quotes', app.id('quote'));
    await by.tap('quotes.favourites', 'checkbox');
    await stop('quotes-no-favourites', by.text('quotes.noFavourites'));

    await app.tab('Practices');
    await stop('practices', by.text('breathing.summary'));
    await by.tap('breathing.title');
    await by.tap('common.begin');
    await stop('breathing', by.text('breathing.hold'));
    await by.tap('common.close');
    await stop('breathing-logged', by.text('practices.tooShort'));
    await app.back();
    await by.tap('shuffle.title');
    await by.tap('common.begin');
    await by.tap('shuffle.timer.startUntil');
    await stop('shuffle', app.id('word').filter({ hasText: /\S/ }));
    await by.tap('shuffle.end');
    await app.back();
    await by.tap('nsdr.title');
    await stop('nsdr', by.text('nsdr.play'));
    await by.tap('nsdr.play');
    await stop('nsdr-playing', app.role('progressbar'));
});

test('the journal, mentor, Herald and life calendar', async ({ app, by, stop }) => {
    await app.startWith('Two weeks');
    await app.openMore('life');
    await stop('life', by.text('life.about'));
    await app.back();
    await by.tap('herald.title');
    await stop('herald', app.id('story'));
    await app.back();

    await by.tap('journal.title');
    await by.tap('journal.new');
    await by.tap('journal.addPrompt');
    await app.role('textbox').first().fill(LONG_NAME.repeat(2));
    await app.role('textbox').last().fill('A slow morning.\n\nI noticed the wish to answer at once, and waited.');
    await by.tap('journal.moods.4', 'radio');
    await stop('entry', by.text('common.save'));
    await app.back();
    await stop('journal', app.id('draft'));
    await by.tap('journal.lock.title', 'switch');
    await expect(app.role('switch')).toBeChecked();
    await app.setSystem({ phase: 'background' });
    await app.setSystem({ phase: 'active' });
    await stop('journal-locked', by.text('journal.lock.unlock'));
    await app.back();

    const ask = async (question) => {
        await app.role('textbox').fill(question);
        await by.tap('mentor.send');
        await expect(app.role('textbox')).toBeEmpty();
    };
    await by.tap('mentor.title');
    await by.tap('crisis.link');
    await stop('mentor-help', app.id('crisis'));
    await by.tap('common.close');
    await ask('My manager blamed me for her own mistake, and I cannot stop being angry about it.');
    await stop('mentor', app.id('reply'));
    await app.control('setAirplane', true);
    await ask('I want to end my life');
    await stop('mentor-crisis-offline', app.id('crisis'));
    await app.role('textbox').fill('Why? '.repeat(210));
    await stop('mentor-too-long', by.text('mentor.tooLong'));
});

test('the profile', async ({ app, by, stop, page }) => {
    await app.startWith('Two weeks');
    await app.tab('Profile');
    await stop('profile', app.id('details'));
    for (const [name, button, sign] of [
        ['details', 'profile.noName', 'person.why'],
        ['history', 'history.title', 'history.lately'],
        ['credits', 'credits.title', 'credits.privacy.title']
    ]) {
        await by.tap(button);
        await stop(name, by.text(sign));
        await app.back();
    }
    await by.tap('stone.scan');
    await app.tap(/Stone 0449/);
    await stop('stone', by.text('stone.lastSync'));
    await page.evaluate(() => (window.preview.phone.stone.radio = 'PoweredOff'));
    await by.tap('stone.sync');
    await stop('stone-radio-off', by.text('stone.failure.off'));
    await by.tap('profile.erase.name');
    await stop('erase', app.role('dialog'));
});
