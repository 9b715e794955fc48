- id: letters-1-1
  text: >-
    Claim yourself for yourself. Until now your time has been seized, or quietly stolen, or has simply slipped away. Gather it up and keep it.
  author: Seneca
  source: Letters 1.1
  category: time
  keywords: [busy, wasted, schedule, phone, distracted, boundaries]

- id: letters-1-2
  text: >-
    Get a firm hold on today and you will depend less on tomorrow. While we put it off, life runs past.
  author: Seneca
  source: Letters 1.2
  category: time
  keywords: [procrastination, tomorrow, delay, deadline, start, later]

- id: letters-1-3
  text: >-
    Nobody feels in debt for having been given time, yet it is the one thing that even a grateful person cannot repay.
  author: Seneca
  source: Letters 1.3
  category: time
  keywords: [meetings, favour, late, waiting, gratitude, busy]

- id: letters-2-1
  text: >-
    The first sign of a settled mind, I think, is that it can stop somewhere and spend a while in its own company.
  author: Seneca
  source: Letters 2.1
  category: mind
  keywords: [restless, alone, bored, lonely, phone, calm]

- id: letters-2-2
  text: >-
    To be everywhere is to be nowhere. People who spend their lives travelling end up with many places to stay and no friendships.
  author: Seneca
  source: Letters 2.2
  category: mind
  keywords: [distracted, focus, scrolling, multitasking, travel, online]

- id: letters-3-3
  text: >-
    Believe a friend loyal and you will make them so. Some people, by their fear of being deceived, have taught others to deceive.
  author: Seneca
  source: Letters 3.3
  category: others
  keywords: [jealous, suspicion, trust, partner, cheating, loyalty]

- id: letters-3-4
  text: >-
    Trusting everyone is a fault, and so is trusting no one. I would call the first the more honourable fault and the second the safer.
  author: Seneca
  source: Letters 3.4
  category: others
  keywords: [trust, secret, betrayal, friend, scam, oversharing]

- id: letters-5-4
  text: >-
    This is what philosophy promises first: fellow feeling, humanity and a life among other people.
  author: Seneca
  source: Letters 5.4
  category: others
  keywords: [lonely, belonging, community, strangers, kindness, neighbour]

- id: letters-5-6
  text: >-
    It takes greatness to use earthenware as though it were silver, and no less to use silver as though it were earthenware.
  author: Seneca
  source: Letters 5.6
  category: desire
  keywords: [money, possessions, status, luxury, budget, success]

- id: letters-5-9
  text: >-
    Wild animals run from the dangers they see, and once they have escaped they are at ease. We are tormented both by what is coming and by what is past.
  author: Seneca
  source: Letters 5.9
  category: fear
  keywords: [anxiety, overthinking, past, future, worry, sleep]

- id: letters-6-1
  text: >-
    Here is proof that a mind has changed for the better: it sees faults of its own that it knew nothing about before.
  author: Seneca
  source: Letters 6.1
  category: character
  keywords: [mistake, progress, shame, flaws, improve, discouraged]

- id: letters-6-4
  text: >-
    There is no pleasure in possessing any good thing without someone to share it.
  author: Seneca
  source: Letters 6.4
  category: others
  keywords: [friend, sharing, lonely, success, celebrate, generosity]

- id: letters-6-5
  text: >-
    People trust their eyes more than their ears. The way is long by instruction, short and effective by example.
  author: Seneca
  source: Letters 6.5
  category: character
  keywords: [parenting, example, teaching, children, leader, advice]

- id: letters-7-8
  text: >-
    Spend time with those who will make you better, and welcome those you can make better. It works both ways: people learn as they teach.
  author: Seneca
  source: Letters 7.8
  category: others
  keywords: [friends, influence, mentor, teaching, learning, company]

- id: letters-9-3
  text: >-
    Our wise person overcomes every trouble, certainly, but feels it.
  author: Seneca
  source: Letters 9.3
  category: adversity
  keywords: [feelings, hurt, numb, pain, strong, coping]

- id: letters-9-9
  text: >-
    Whoever became your friend because it paid will also stop because it pays.
  author: Seneca
  source: Letters 9.9
  category: others
  keywords: [friend, used, dropped, networking, ghosted, loyalty]

- id: letters-11-10
  text: >-
    We need someone against whom our character can measure itself. You will not straighten what is crooked without a ruler.
  author: Seneca
  source: Letters 11.10
  category: character
  keywords: [role model, mentor, standards, decision, conscience, example]

- id: letters-12-4
  text: >-
    Let us embrace old age and love it. It is full of pleasure if you know how to use it. Fruit is most welcome as its season ends.
  author: Seneca
  source: Letters 12.4
  category: time
  keywords: [ageing, birthday, retirement, old, wrinkles, midlife]

- id: letters-12-9
  text: >-
    The happiest people, secure in possession of themselves, await tomorrow without anxiety. Whoever has said “I have lived” gets up each morning to a bonus.
  author: Seneca
  source: Letters 12.9
  category: mortality
  keywords: [tomorrow, morning, gratitude, sleep, worry, death]

- id: letters-13-2
  text: >-
    A boxer who has never been bruised cannot bring much spirit to the fight. The one who got up more defiant after every fall enters the ring with high hopes.
  author: Seneca
  source: Letters 13.2
  category: adversity
  keywords: [failure, confidence, rejection, setback, competition, knocked down]

- id: letters-13-5
  text: >-
    Some things torment us more than they should, some before they should, and some when they should not at all. We enlarge our pain, or invent it, or take it early.
  author: Seneca
  source: Letters 13.5
  category: fear
  keywords: [worry, anxiety, overthinking, panic, dread, stress]

- id: letters-13-10
  text: >-
    Even if it is going to happen, what good is running out to meet your pain? You will feel it soon enough when it comes. Meanwhile, promise yourself better things.
  author: Seneca
  source: Letters 13.10
  category: fear
  keywords: [dread, results, waiting, future, worry, diagnosis]

- id: letters-13-11
  text: >-
    Bad fortune has its whims too. The thing may happen, or it may not. For now, it is not happening.
  author: Seneca
  source: Letters 13.11
  category: fear
  keywords: [uncertainty, redundancy, waiting, bad news, luck, worry]

- id: letters-14-1
  text: >-
    I admit that we are born fond of our bodies, and that we are their guardians. I do not deny the body its comforts. I deny that we should be its slaves.
  author: Seneca
  source: Letters 14.1
  category: desire
  keywords: [body, health, diet, fitness, appearance, weight]

- id: letters-15-10
  text: >-
    Remind yourself now and then how much you have achieved. Whenever you look at the crowd ahead, give a thought to the crowd coming along behind.
  author: Seneca
  source: Letters 15.10
  category: desire
  keywords: [comparison, envy, behind, progress, career, achievement]

- id: letters-16-1
  text: >-
    It is more work to keep your resolutions than to make fine ones. Persevere, and build strength by steady practice, until good intention becomes good character.
  author: Seneca
  source: Letters 16.1
  category: character
  keywords: [habit, resolution, discipline, quitting, motivation, routine]

- id: letters-16-3
  text: >-
    Philosophy shapes and builds the mind, orders life, guides action, and points out what needs doing and what needs dropping. It takes the helm and steers us through rough and doubtful water.
  author: Seneca
  source: Letters 16.3
  category: character
  keywords: [direction, decision, lost, purpose, philosophy, uncertainty]

- id: letters-16-9
  text: >-
    Natural desires have limits. Those born of false opinion have nowhere to stop. A traveller on a road comes to an end somewhere; wandering is endless.
  author: Seneca
  source: Letters 16.9
  category: desire
  keywords: [greed, shopping, enough, salary, craving, more]

- id: letters-17-12
  text: >-
    The flaw is the mind’s own, whatever the circumstances. The same thing that made being poor so heavy makes being rich heavy too.
  author: Seneca
  source: Letters 17.12
  category: desire
  keywords: [money, rich, pay rise, unhappy, lifestyle, dissatisfied]

- id: letters-18-5
  text: >-
    Set aside a few days to be content with a little of the cheapest food and with rough clothes, and ask yourself: “Is this what I was afraid of?”
  author: Seneca
  source: Letters 18.5
  category: fear
  keywords: [money, poverty, comfort, budget, broke, simple]

- id: letters-18-6
  text: >-
    Let the mind prepare for hard things while it is free from care. If you want someone not to panic in the crisis, train them before the crisis.
  author: Seneca
  source: Letters 18.6
  category: adversity
  keywords: [prepare, training, practice, crisis, nerves, pressure]

- id: letters-20-2
  text: >-
    I do not claim that the wise will always go at one pace, only that they will keep to one path.
  author: Seneca
  source: Letters 20.2
  category: character
  keywords: [progress, slow, consistency, relapse, habit, tired]

- id: letters-22-11
  text: >-
    Servitude holds on to a few people. Many more hold on to their servitude.
  author: Seneca
  source: Letters 22.11
  category: control
  keywords: [trapped, job, stuck, quit, overwork, freedom]

- id: letters-23-3
  text: >-
    Do this before everything else, my dear Lucilius: learn to feel joy.
  author: Seneca
  source: Letters 23.3
  category: mind
  keywords: [joy, happiness, flat, pleasure, enjoy, empty]

- id: letters-24-1
  text: >-
    It is surely foolish to be miserable already because you are going to be miserable some day.
  author: Seneca
  source: Letters 24.1
  category: fear
  keywords: [worry, future, lawsuit, dread, anxiety, exam]

- id: letters-24-12
  text: >-
    Remember above all to strip the uproar from things and see what is really in each. You will find nothing frightening there except the fear itself.
  author: Seneca
  source: Letters 24.12
  category: fear
  keywords: [panic, drama, news, overwhelmed, scared, crisis]

- id: letters-24-12-b
  text: >-
    Hope for the most just outcome, and prepare yourself for the most unjust.
  author: Seneca
  source: Letters 24.12
  category: control
  keywords: [verdict, unfair, appeal, interview, outcome, court]

- id: letters-27-1
  text: >-
    I am not so shameless as to offer cures while I am ill. I talk with you about our common trouble and share the remedies, as if we lay in the same hospital.
  author: Seneca
  source: Letters 27.1
  category: others
  keywords: [advice, hypocrite, support, struggling, humility, friend]

- id: letters-28-1
  text: >-
    It is your mind you need to change, not your sky. You may cross a vast sea, but your faults will follow wherever you land.
  author: Seneca
  source: Letters 28.1
  category: mind
  keywords: [escape, moving, holiday, travel, restless, fresh start]

- id: letters-28-10
  text: >-
    Hold an inquiry into yourself. Play the part of the accuser first, then of the judge, and last of the one who pleads for mercy.
  author: Seneca
  source: Letters 28.10
  category: character
  keywords: [guilt, reflection, journal, mistake, honesty, self-criticism]

- id: letters-29-11
  text: >-
    How you look to yourself is far more to the point than how you look to others.
  author: Seneca
  source: Letters 29.11
  category: control
  keywords: [approval, reputation, likes, judged, popular, opinion]

- id: letters-32-2
  text: >-
    Short as life is, our restlessness cuts it shorter, forever giving it one fresh beginning after another. We chop it into scraps and shred it.
  author: Seneca
  source: Letters 32.2
  category: time
  keywords: [quitting, unfinished, projects, restart, commitment, scattered]

- id: letters-33-7
  text: >-
    “Zeno said this.” And what do you say? “Cleanthes said that.” And you? How long will you march under someone else’s orders?
  author: Seneca
  source: Letters 33.7
  category: character
  keywords: [opinion, confidence, independent, experts, voice, learning]

- id: letters-34-3
  text: >-
    A great part of goodness is wanting to become good.
  author: Seneca
  source: Letters 34.3
  category: character
  keywords: [beginner, change, motivation, good person, trying, doubt]

- id: letters-35-1
  text: >-
    Friendship always does good; love can do damage as well. Make progress, if only so that you learn how to love.
  author: Seneca
  source: Letters 35.1
  category: others
  keywords: [love, relationship, partner, marriage, dating, possessive]

- id: letters-37-4
  text: >-
    If you want everything under your control, put yourself under reason. You will govern many if reason governs you.
  author: Seneca
  source: Letters 37.4
  category: control
  keywords: [self-control, impulse, manager, leader, chaos, decision]

- id: letters-41-7
  text: >-
    No one should take pride in anything but what is their own. A vine’s own virtue is to bear fruit; in a person, too, praise what belongs to the person.
  author: Seneca
  source: Letters 41.7
  category: character
  keywords: [status, house, salary, boasting, envy, worth]

- id: letters-42-7
  text: >-
    We think we are buying only when money changes hands. When we pay with ourselves, we call the thing free.
  author: Seneca
  source: Letters 42.7
  category: desire
  keywords: [cost, promotion, overwork, free, burnout, money]

- id: letters-43-5
  text: >-
    If what you do is honourable, let everybody know. If it is shameful, what does it matter that no one knows, when you know?
  author: Seneca
  source: Letters 43.5
  category: character
  keywords: [secret, lie, guilt, cheating, conscience, honesty]

- id: letters-45-13
  text: >-
    These people are always about to live, and never living. They postpone everything.
  author: Seneca
  source: Letters 45.13
  category: time
  keywords: [someday, postponing, waiting, plans, procrastination, retirement]

- id: letters-47-11
  text: >-
    Live with those below you as you would want those above you to live with you.
  author: Seneca
  source: Letters 47.11
  category: others
  keywords: [boss, manager, staff, waiter, power, respect]

- id: letters-48-2
  text: >-
    No one can live happily who looks only to themselves and turns everything to their own advantage. You must live for another if you want to live for yourself.
  author: Seneca
  source: Letters 48.2
  category: others
  keywords: [selfish, helping, family, meaning, volunteering, caring]

- id: letters-48-2-b
  text: >-
    Friendship makes us partners in everything. Neither good fortune nor bad comes to one of us alone. We live in common.
  author: Seneca
  source: Letters 48.2
  category: others
  keywords: [friendship, partner, support, together, burden, marriage]

- id: letters-49-2
  text: >-
    Time is infinitely swift, and it shows most when we look back. While we are intent on the present it escapes notice, so gently does its headlong flight go by.
  author: Seneca
  source: Letters 49.2
  category: time
  keywords: [years, nostalgia, ageing, children, fast, memory]

- id: letters-49-10
  text: >-
    Teach me that the good of life lies in its use rather than its length, and that it can happen, and very often does, that someone who has lived long has lived little.
  author: Seneca
  source: Letters 49.10
  category: mortality
  keywords: [death, lifespan, meaning, regret, age, purpose]

- id: letters-50-4
  text: >-
    Why do we deceive ourselves? Our trouble does not come from outside. It is within us, and what makes recovery so hard is having no idea that we are ill.
  author: Seneca
  source: Letters 50.4
  category: mind
  keywords: [blame, excuses, denial, pattern, responsibility, change]
