- id: letters-53-8
  text: >-
    Only someone who is awake can tell you their dream. Confessing your faults is a sign of health.
  author: Seneca
  source: Letters 53.8
  category: character
  keywords: [apology, admit, mistake, denial, shame, honesty]

- id: letters-55-11
  text: >-
    A friend must be kept in the mind, and the mind is never absent. Every day it sees whomever it wishes.
  author: Seneca
  source: Letters 55.11
  category: others
  keywords: [missing, distance, friend, moved, abroad, lonely]

- id: letters-56-5
  text: >-
    Let everything outside be noise, provided there is no uproar within. What good is silence in the whole neighbourhood if your emotions are roaring?
  author: Seneca
  source: Letters 56.5
  category: mind
  keywords: [noise, neighbours, focus, quiet, stress, sleep]

- id: letters-59-11
  text: >-
    What hinders us most is how quickly we are satisfied with ourselves. Let someone call us good, or sensible, or saintly, and we recognise the description.
  author: Seneca
  source: Letters 59.11
  category: character
  keywords: [praise, flattery, ego, success, complacent, feedback]

- id: letters-62-1
  text: >-
    Wherever I am, I belong to myself. I lend myself to my affairs without surrendering to them, and I do not hunt for excuses to waste time.
  author: Seneca
  source: Letters 62.1
  category: time
  keywords: [work, job, burnout, email, boundaries, overtime]

- id: letters-63-1
  text: >-
    When we have lost a friend, our eyes should be neither dry nor in flood. We should weep, but not wail.
  author: Seneca
  source: Letters 63.1
  category: mortality
  keywords: [grief, crying, funeral, friend, bereavement, tears]

- id: letters-63-4
  text: >-
    The names of those we loved and lost are bound to come back to us with a sting. But even that sting has a pleasure of its own.
  author: Seneca
  source: Letters 63.4
  category: mortality
  keywords: [grief, memory, anniversary, missing, loss, photos]

- id: letters-63-7
  text: >-
    I find it sweet and soothing to think of friends who have died. I had them as one who would lose them, and I have lost them as one who has them still.
  author: Seneca
  source: Letters 63.7
  category: mortality
  keywords: [grief, friend, remembering, death, loss, bereavement]

- id: letters-63-8
  text: >-
    Let us enjoy our friends greedily, since there is no telling how long we shall have the chance.
  author: Seneca
  source: Letters 63.8
  category: others
  keywords: [friends, visit, busy, neglect, catch up, regret]

- id: letters-67-4
  text: >-
    Hardships are nothing to wish for. The thing to wish for is the virtue that carries us through them.
  author: Seneca
  source: Letters 67.4
  category: adversity
  keywords: [hardship, illness, endure, suffering, courage, pain]

- id: letters-71-2
  text: >-
    We go wrong because we all deliberate about the parts of life, and no one deliberates about the whole.
  author: Seneca
  source: Letters 71.2
  category: character
  keywords: [priorities, decision, career, purpose, big picture, values]

- id: letters-71-3
  text: >-
    Our plans go astray because they have nothing to aim at. If you do not know which harbour you want, no wind is your wind.
  author: Seneca
  source: Letters 71.3
  category: control
  keywords: [goals, direction, drifting, plans, career, lost]

- id: letters-71-36
  text: >-
    More remains than we have put behind us, but a great part of progress is the will to make progress.
  author: Seneca
  source: Letters 71.36
  category: character
  keywords: [progress, discouraged, long way, persevere, motivation, habit]

- id: letters-73-3
  text: >-
    All ambition has this fault: it does not look back. And every craving is just as restless, because it always begins again from the finish.
  author: Seneca
  source: Letters 73.3
  category: desire
  keywords: [ambition, promotion, success, never enough, goals, craving]

- id: letters-75-4
  text: >-
    Let this be the sum of our purpose: to say what we mean and to mean what we say. Let our speech be in harmony with our life.
  author: Seneca
  source: Letters 75.4
  category: character
  keywords: [honesty, fake, integrity, speak up, sincere, people-pleasing]

- id: letters-76-3
  text: >-
    You must go on learning as long as there is something you do not know. You must go on learning how to live as long as you live.
  author: Seneca
  source: Letters 76.3
  category: character
  keywords: [learning, too old, beginner, study, embarrassed, retraining]

- id: letters-78-4
  text: >-
    Nothing restores and helps a sick person like the affection of friends.
  author: Seneca
  source: Letters 78.4
  category: others
  keywords: [illness, hospital, visit, friends, recovery, support]

- id: letters-78-13
  text: >-
    Do not make your troubles heavier by your own hand, or load yourself down with complaints.
  author: Seneca
  source: Letters 78.13
  category: adversity
  keywords: [complaining, pain, self-pity, illness, moaning, burden]

- id: letters-78-14
  text: >-
    What good does it do to go back over past sufferings, and to be unhappy now because you were unhappy then?
  author: Seneca
  source: Letters 78.14
  category: adversity
  keywords: [past, dwelling, breakup, replaying, bitter, recovery]

- id: letters-78-14-b
  text: >-
    Two things must be cut away: the fear of what is to come and the memory of old suffering. The one does not concern me yet, and the other concerns me no longer.
  author: Seneca
  source: Letters 78.14
  category: fear
  keywords: [future, past, worry, relapse, dread, present]

- id: letters-78-21
  text: >-
    Believe me, there is room for virtue even in a sickbed. Weapons and battle lines are not the only proof of a spirit unconquered by fear. Bravery shows under the bedclothes too.
  author: Seneca
  source: Letters 78.21
  category: adversity
  keywords: [illness, bedridden, hospital, useless, chronic, injury]

- id: letters-81-1
  text: >-
    Better that kindnesses bring no return than that they are never given. Even after a bad crop you must sow.
  author: Seneca
  source: Letters 81.1
  category: others
  keywords: [ungrateful, favour, unappreciated, generosity, try again, let down]

- id: letters-81-19
  text: >-
    The virtues are not practised for a prize. The wage for a good deed is having done it.
  author: Seneca
  source: Letters 81.19
  category: character
  keywords: [credit, reward, thanks, recognition, unnoticed, kindness]

- id: letters-83-2
  text: >-
    What makes us worst is that no one looks back over their life. We think about what we are going to do, and yet a plan for the future comes from the past.
  author: Seneca
  source: Letters 83.2
  category: time
  keywords: [review, journal, planning, mistakes, reflection, evening]

- id: letters-84-5
  text: >-
    We should copy the bees: sort what we have gathered from our varied reading, then use our own care and talent to blend those different tastes into a single flavour.
  author: Seneca
  source: Letters 84.5
  category: mind
  keywords: [reading, learning, podcasts, notes, creativity, study]

- id: letters-85-34
  text: >-
    Far from hindering the pilot’s skill, a storm shows it. Such things obstruct the voyage; they do not harm the one who steers, as a steersman.
  author: Seneca
  source: Letters 85.34
  category: adversity
  keywords: [crisis, setback, skill, pressure, project, obstacle]

- id: letters-91-13
  text: >-
    A blow has often made room for a greater fortune. Many things have fallen only to rise higher.
  author: Seneca
  source: Letters 91.13
  category: adversity
  keywords: [rebuild, disaster, fired, bankrupt, start over, failure]

- id: letters-93-4
  text: >-
    Let us make our life like a precious thing, which takes up little room and weighs a great deal. Let us measure it by what is done in it, rather than by time.
  author: Seneca
  source: Letters 93.4
  category: mortality
  keywords: [meaning, lifespan, legacy, died young, purpose, age]

- id: letters-93-7
  text: >-
    Length of life is among the external things. How long I exist is not up to me. To be really alive for as long as I exist: that is mine.
  author: Seneca
  source: Letters 93.7
  category: control
  keywords: [lifespan, prognosis, death, health, autopilot, ageing]

- id: letters-95-53
  text: >-
    Our fellowship is very like an arch of stones. It would fall if they did not press against each other, and that is just what holds it up.
  author: Seneca
  source: Letters 95.53
  category: others
  keywords: [community, team, family, help, society, depend]

- id: letters-96-3
  text: >-
    All these troubles belong to a long life, as dust and mud and rain belong to a long journey.
  author: Seneca
  source: Letters 96.3
  category: adversity
  keywords: [ageing, illness, bills, hassle, bad luck, aches]

- id: letters-98-11
  text: >-
    Having can be snatched from us. Having had, never.
  author: Seneca
  source: Letters 98.11
  category: mortality
  keywords: [loss, breakup, divorce, memory, grief, ended]

- id: letters-99-4
  text: >-
    Believe me, much of the people we have loved stays with us, even when chance has taken them away. The time that has passed is ours, and nothing is in a safer place than what has been.
  author: Seneca
  source: Letters 99.4
  category: mortality
  keywords: [grief, widow, parent, loss, love, memory]

- id: letters-99-16
  text: >-
    Let us allow tears to fall, without commanding them to. Let as many flow as feeling brings, rather than as many as imitation demands.
  author: Seneca
  source: Letters 99.16
  category: mortality
  keywords: [tears, crying, numb, funeral, grief, expectations]

- id: letters-99-23
  text: >-
    Speak of him often, and celebrate his memory as much as you can. It will return to you more often if it can come without bitterness.
  author: Seneca
  source: Letters 99.23
  category: mortality
  keywords: [grief, remembering, stories, bereavement, silence, family]

- id: letters-101-4
  text: >-
    How foolish it is to lay out a whole lifetime when you do not even own tomorrow.
  author: Seneca
  source: Letters 101.4
  category: control
  keywords: [plans, future, uncertainty, retirement, tomorrow, certainty]

- id: letters-101-7
  text: >-
    Let us put nothing off. Let us bring life’s accounts up to date every day.
  author: Seneca
  source: Letters 101.7
  category: mortality
  keywords: [unfinished, regret, apology, postponing, evening, death]

- id: letters-101-10
  text: >-
    Make haste to live, my dear Lucilius, and count each single day as a life of its own.
  author: Seneca
  source: Letters 101.10
  category: time
  keywords: [today, present, start, morning, waiting, fresh start]

- id: letters-103-3
  text: >-
    Be glad at everyone’s good fortune and moved by their troubles, and keep two things in mind: what you owe them, and what to guard against.
  author: Seneca
  source: Letters 103.3
  category: others
  keywords: [empathy, envy, good news, boundaries, sympathy, friend]

- id: letters-104-5
  text: >-
    What is sweeter than to be so dear to your wife that you become dearer to yourself because of it?
  author: Seneca
  source: Letters 104.5
  category: others
  keywords: [love, marriage, partner, health, self-care, wife]

- id: letters-104-26
  text: >-
    Our failure to dare does not come from things being difficult. They are difficult because we do not dare.
  author: Seneca
  source: Letters 104.26
  category: fear
  keywords: [avoiding, confidence, difficult, daunting, start, courage]

- id: letters-107-2
  text: >-
    Life comes on the same terms as a bathhouse, a crowd or a journey: some things will be thrown at you, and some will hit you by accident. Living is no dainty business.
  author: Seneca
  source: Letters 107.2
  category: adversity
  keywords: [commute, crowds, rude, strangers, accident, annoyed]

- id: letters-107-8
  text: >-
    Nature governs this kingdom you see by changes. Clear skies follow cloud, seas grow rough after a calm, the winds blow by turns, and day follows night.
  author: Seneca
  source: Letters 107.8
  category: adversity
  keywords: [change, bad patch, hope, seasons, ups and downs, temporary]

- id: letters-108-4
  text: >-
    Whoever comes to a philosopher should carry away something good each day, and go home either sounder or readier to be made sound.
  author: Seneca
  source: Letters 108.4
  category: character
  keywords: [daily, practice, learning, progress, habit, small steps]

- id: letters-106-1
  text: >-
    Business does not chase anyone. People embrace it themselves, and take being busy as proof that they are doing well.
  author: Seneca
  source: Letters 106.1
  category: time
  keywords: [busy, overcommitted, calendar, status, work, stress]

- id: letters-113-32
  text: >-
    Whoever wants their virtue advertised is working for glory rather than virtue. Are you unwilling to be just without glory? You will often have to be just and be disgraced for it.
  author: Seneca
  source: Letters 113.32
  category: character
  keywords: [reputation, showing off, posting, unpopular, whistleblowing, credit]

- id: letters-115-17
  text: >-
    If only those about to wish for wealth would consult the wealthy, and those seeking office would consult those who have reached the top! They would surely change their prayers.
  author: Seneca
  source: Letters 115.17
  category: desire
  keywords: [money, rich, envy, promotion, fame, dream job]

- id: letters-116-3
  text: >-
    Every passion is weak at first. Then it rouses itself and gathers strength as it goes. It is easier to shut out than to drive out.
  author: Seneca
  source: Letters 116.3
  category: mind
  keywords: [urge, temptation, craving, habit, spiral, impulse]

- id: letters-118-6
  text: >-
    You think those things lofty because you lie far below them. To the one who has reached them they are low. What you take for the top is a step.
  author: Seneca
  source: Letters 118.6
  category: desire
  keywords: [ambition, promotion, success, ladder, anticlimax, goals]

- id: letters-120-22
  text: >-
    Count it a great thing to play one person. No one but the wise plays just one; the rest of us come in many shapes.
  author: Seneca
  source: Letters 120.22
  category: character
  keywords: [consistent, mask, fake, identity, integrity, roles]

- id: letters-123-3
  text: >-
    No one can have whatever they want. What anyone can do is stop wanting what they do not have, and make cheerful use of what comes.
  author: Seneca
  source: Letters 123.3
  category: control
  keywords: [disappointed, wanting, content, make do, plans, afford]

- id: letters-123-6
  text: >-
    How many things we acquire because others have acquired them, because most people have them!
  author: Seneca
  source: Letters 123.6
  category: desire
  keywords: [shopping, clutter, trends, neighbours, upgrade, spending]

- id: letters-123-6-b
  text: >-
    We never realised how superfluous many things were until they began to run out. We were using them because we had them, and with no real need.
  author: Seneca
  source: Letters 123.6
  category: desire
  keywords: [downsizing, cutting back, possessions, budget, habit, need]

- id: letters-79-18
  text: >-
    Truth is the same on every side. What deceives has nothing solid in it. A lie is thin: look at it carefully and the light comes through.
  author: Seneca
  source: Letters 79.18
  category: character
  keywords: [lie, pretending, impostor, truth, cover-up, image]

- id: letters-122-3
  text: >-
    No day is long to someone who is doing something. Let us lengthen our life: action is both its duty and its proof.
  author: Seneca
  source: Letters 122.3
  category: time
  keywords: [bored, lazy, morning, drifting, unemployed, routine]
