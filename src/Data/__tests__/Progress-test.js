import { pinDaily, selectDaily, selectReviews } from 'Data/App/Scenarios';
import { completeLesson, selectAcademyRank, selectCourseDay, selectLessonState } from 'Data/User/Course';
import { logPractice } from 'Data/User/Practices';
import { selectGymRank, selectStreak } from 'Data/User/Progress';
import { celebrate, selectNewRanks } from 'Data/User/RankUp';
import { shiftDay } from 'Utils/Day';
import { createWorld } from '../../../dev/Testing/World';

let world;
const streak = () => world.select(selectStreak).current;
const practise = (id, more) =>
    world.dispatch(logPractice({ id, type: 'box', startedAt: Date.now(), durationSec: 120, ...more }));

async function withStreak(length, lastDay) {
    world = await createWorld({ at: `${shiftDay(lastDay, 1 - length)}T05:00` });
    for (let ago = length - 1; ago >= 0; ago--) {
        await answerAt(`${shiftDay(lastDay, -ago)}T06:00`);
    }
}

async function answerAt(localTime) {
    await world.setClock(localTime);
    await world.answer('s1');
    return streak();
}

test('a streak lasts to the end of the next day', async () => {
    await withStreak(5, '2027-01-04');
    await world.setClock('2027-01-05T23:30');
    expect([streak(), await answerAt('2027-01-05T23:31')]).toEqual([5, 6]);
});

test('a day of 25 hours counts once, and unlocks one lesson', async () => {
    global.setTimeZone('America/New_York');
    await withStreak(5, '2027-11-06');
    for (const [time, count] of [
        ['2027-11-07T00:30', 6],
        ['2027-11-07T23:45', 6],
        ['2027-11-08T00:10', 7]
    ]) {
        expect([await answerAt(time), world.select(selectCourseDay)]).toEqual([count, count]);
    }
});

test('a choice just after a missed day starts again, and the best streak stays', async () => {
    await withStreak(9, '2027-01-04');
    await answerAt('2027-01-06T00:01');
    expect(world.select(selectStreak)).toMatchObject({ current: 1, best: 9 });
});

test('only a first attempt pays: not a double tap, a new version, or reason after emotion', async () => {
    world = await createWorld();
    await Promise.all([world.answer('s1'), world.answer('s1')]);
    world.item('s1').version = 2;
    await world.answer('s1');
    await world.answer('s2', 'emotion');
    await world.answer('s2');
    await world.start();
    expect(world.state.progress.xp).toBe(20);
});

test('today’s scenario is pinned for the date; when all are faced, the oldest returns', async () => {
    world = await createWorld();
    await world.dispatch(pinDaily());
    for (const id of ['s3', 's1', 's2']) {
        await world.answer(id);
    }
    await world.start();
    expect(world.select(selectDaily).id).toBe('s1');
    await world.setClock('2027-01-05T00:01');
    expect(world.select(selectDaily).id).toBe('s4');
    await world.answer('s4');
    expect(world.select(selectDaily).id).toBe('s3');
});

test('an emotional answer returns after 2, 7 and 21 days, for no XP', async () => {
    world = await createWorld({ at: '2027-01-01T09:00' });
    await world.answer('s1', 'emotion');
    const dueAfter = [];
    for (let days = 0; days < 40; days++) {
        await world.setClock(`${shiftDay('2027-01-01', days)}T10:00`);
        if (world.select(selectReviews)[0]?.due) {
            dueAfter.push(days);
            await world.answer('s1');
        }
    }
    expect([dueAfter, world.state.progress.xp]).toEqual([[2, 7, 21], 0]);
});

test('practices pay up to the cap of the day they began, and do not keep the streak', async () => {
    world = await createWorld({ at: '2027-01-04T23:58' });
    const startedAt = Date.now();
    const paid = [await practise('short', { durationSec: 59 })];
    for (const id of ['a', 'a', 'b', 'c', 'd']) {
        paid.push(await practise(id));
    }
    await world.setClock('2027-01-05T00:01');
    paid.push(await practise('late', { startedAt }), await practise('next'));
    expect(paid.map(({ xp }) => xp)).toEqual([0, 5, 0, 5, 5, 5, 0, 5]);
    expect([(await world.rows('practices')).length, streak()]).toEqual([7, 0]);
});

test('a clock moved back keeps XP and completed lessons, and locks the others again', async () => {
    world = await createWorld();
    await world.dispatch(completeLesson(2));
    expect(world.state.progress.xp).toBe(0);
    await world.setClock('2027-01-08T09:00');
    await Promise.all([3, 3].map((lesson) => world.dispatch(completeLesson(lesson))));
    await world.setClock('2026-12-01T09:00');
    expect([1, 2, 3].map((lesson) => world.select(selectLessonState, lesson))).toEqual(['open', 'locked', 'done']);
    expect([world.state.progress.xp, await answerAt('2026-12-01T10:00')]).toEqual([20, 1]);
});

test('a rank-up waits for the end of a guided rest, and names only the highest rank', async () => {
    world = await createWorld({ scenarios: 15 });
    await world.play('rest');
    for (let number = 1; number <= 15; number++) {
        await world.answer(`s${number}`);
    }
    expect(world.select(selectNewRanks)).toEqual([]);
    await world.finish(world.playback.dismiss());
    expect(world.select(selectNewRanks)).toMatchObject([{ id: 'practitioner' }]);
});

test('400 days of travel, wrong clocks and restarts reach Spirit Emperor and Stoic Master', async () => {
    const zones = ['Europe/Paris', 'Pacific/Kiritimati', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Pago_Pago'];
    const reached = {};
    world = await createWorld({ scenarios: 365, os: 'ios' });

    for (let index = 0; index < 400; index++) {
        const day = shiftDay('2027-01-04', index);
        global.setTimeZone(zones[Math.floor(index / 17) % zones.length]);
        if (index % 45 === 44) {
            await answerAt(`${shiftDay(day, -3)}T12:00`);
            await world.start();
        }
        await world.setClock(`${day}T${index % 2 ? '23:50' : '00:10'}`);
        await world.dispatch(pinDaily());
        await world.answer(world.select(selectDaily).id, index % 5 === 4 ? 'emotion' : 'reason');
        await world.dispatch(completeLesson(world.select(selectCourseDay)));
        for (const rank of world.select(selectNewRanks)) {
            expect(reached).not.toHaveProperty(rank.id);
            reached[rank.id] = index + 1;
            await world.dispatch(celebrate([rank]));
        }
    }

    await world.start();
    expect(world.select(selectGymRank)).toMatchObject({ score: 292 * 20 + 365 * 20, rank: { id: 'spirit-emperor' } });
    expect(world.select(selectAcademyRank).rank.id).toBe('stoic-master');
    expect([Object.keys(reached).length, reached['stoic-master'], streak()]).toEqual([10, 365, 400]);
});
