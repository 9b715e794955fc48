- id: meditations-1-7
  text: >-
    From Rusticus I learned to be easily called back and reconciled with those who have lost their temper or wronged me, the moment they themselves are willing to return.
  author: Marcus Aurelius
  source: Meditations 1.7
  category: anger
  keywords: [forgive, apology, argument, grudge, partner, making up]

- id: meditations-1-8
  text: >-
    From Apollonius I learned how to accept a favour from a friend: without being made small by it, and without letting it pass unnoticed.
  author: Marcus Aurelius
  source: Meditations 1.8
  category: others
  keywords: [favour, gift, help, pride, friend, borrowing, thanks]

- id: meditations-1-10
  text: >-
    From Alexander the grammarian I learned not to find fault, or pounce on people who use a wrong expression. He would deftly bring the right one into his reply.
  author: Marcus Aurelius
  source: Meditations 1.10
  category: others
  keywords: [correcting, criticism, mistake, nitpicking, tact, comments]

- id: meditations-1-12
  text: >-
    I learned to say “I am too busy” seldom, in speech or in a letter, and only when I must, and to stop pleading urgent business to escape what I owe the people I live with.
  author: Marcus Aurelius
  source: Meditations 1.12
  category: time
  keywords: [busy, excuses, family, neglect, messages, overwork]

- id: meditations-1-13
  text: >-
    From Catulus I learned not to shrug off a friend’s complaint, even an unreasonable one, and to try to restore things to how they were.
  author: Marcus Aurelius
  source: Meditations 1.13
  category: others
  keywords: [friend, complaint, falling out, blame, unfair, repair]

- id: meditations-1-14
  text: >-
    From Severus I learned to do good, to give readily, to be hopeful, and to trust that my friends love me.
  author: Marcus Aurelius
  source: Meditations 1.14
  category: others
  keywords: [friends, insecure, loved, lonely, generous, doubt]

- id: meditations-1-15
  text: >-
    From Maximus I learned self-command, good cheer in all circumstances, illness included, and how to get through the work in front of me without complaining.
  author: Marcus Aurelius
  source: Meditations 1.15
  category: adversity
  keywords: [illness, sick, complaining, chores, role model, cheerful]

- id: meditations-2-1
  text: >-
    Tell yourself at daybreak: I am going to meet the meddling, the ungrateful, the arrogant, the deceitful, the envious and the selfish. They have become like this through ignorance of good and evil.
  author: Marcus Aurelius
  source: Meditations 2.1
  category: others
  keywords: [rude, difficult people, morning, colleague, ungrateful, customers]

- id: meditations-2-1-b
  text: >-
    We were born to work together, like feet, hands and eyelids, like the upper and lower teeth. To work against each other goes against nature, and resenting someone and turning your back is working against them.
  author: Marcus Aurelius
  source: Meditations 2.1
  category: others
  keywords: [team, cooperation, conflict, family, colleague, sulking]

- id: meditations-2-4
  text: >-
    Remember how long you have been putting this off, and how many extensions the gods have granted that you never used. A limit has been drawn around your time.
  author: Marcus Aurelius
  source: Meditations 2.4
  category: time
  keywords: [procrastination, delay, putting off, deadline, someday, wasted]

- id: meditations-2-5
  text: >-
    Do what is in your hands with unaffected dignity, with affection, freedom and justice, and give yourself a rest from every other thought. You will find that rest if you do each act as though it were your last.
  author: Marcus Aurelius
  source: Meditations 2.5
  category: mind
  keywords: [focus, distraction, task, multitasking, work, overwhelmed]

- id: meditations-2-7
  text: >-
    Do the things that break in from outside distract you? Give yourself the leisure to learn something good, and stop being whirled about.
  author: Marcus Aurelius
  source: Meditations 2.7
  category: time
  keywords: [distracted, phone, scrolling, learning, restless, notifications]

- id: meditations-2-8
  text: >-
    You will seldom see anyone unhappy from failing to observe what goes on in another person’s mind. But those who do not follow the movements of their own are bound to be unhappy.
  author: Marcus Aurelius
  source: Meditations 2.8
  category: mind
  keywords: [overthinking, mind reading, self-awareness, unhappy, crush, guessing]

- id: meditations-2-14
  text: >-
    No one can lose either the past or the future. How could anyone take from you what you do not have?
  author: Marcus Aurelius
  source: Meditations 2.14
  category: mortality
  keywords: [past, future, loss, regret, death, present]

- id: meditations-3-2
  text: >-
    When bread bakes, it splits in places. Those cracks are no part of the baker’s plan, yet somehow they look right, and they stir the appetite in a way of their own.
  author: Marcus Aurelius
  source: Meditations 3.2
  category: mind
  keywords: [imperfection, perfectionism, flaws, beauty, ageing, appearance]

- id: meditations-3-4
  text: >-
    Do not wear away what remains of your life in thoughts about other people, unless it serves some common good. Wondering what they are doing, and why, and what they are saying, costs you other work.
  author: Marcus Aurelius
  source: Meditations 3.4
  category: time
  keywords: [gossip, comparison, social media, ex, envy, nosy]

- id: meditations-3-5
  text: >-
    Do not work grudgingly, or selfishly, or without due thought, or pulled two ways. Do not dress up your thinking in fine ornament. Avoid too many words and too many undertakings.
  author: Marcus Aurelius
  source: Meditations 3.5
  category: character
  keywords: [work, reluctant, overcommitted, talking, careless, job]

- id: meditations-3-7
  text: >-
    Never prize as a gain anything that will one day force you to break a promise, give up your self-respect, hate, suspect, curse or pretend, or to want something that needs walls and curtains.
  author: Marcus Aurelius
  source: Meditations 3.7
  category: character
  keywords: [money, promise, cheating, temptation, secret, integrity, affair]

- id: meditations-3-10
  text: >-
    Each of us lives only in this present, a mere instant. The rest has either been lived already or is uncertain.
  author: Marcus Aurelius
  source: Meditations 3.10
  category: time
  keywords: [present, past, future, worry, regret, uncertain]

- id: meditations-3-14
  text: >-
    Hurry on to your goal. Let the idle hopes go and, if you care about yourself at all, come to your own aid while you still can.
  author: Marcus Aurelius
  source: Meditations 3.14
  category: time
  keywords: [someday, drifting, procrastination, self-care, stuck, waiting]

- id: meditations-4-3
  text: >-
    People look for retreats in the country, by the sea, in the mountains, and you long for them too. Yet at any hour you choose, you can retreat into yourself.
  author: Marcus Aurelius
  source: Meditations 4.3
  category: mind
  keywords: [holiday, escape, stress, peace, burnout, quiet]

- id: meditations-4-3-b
  text: >-
    Is it a little fame that distracts you? See how quickly everything is forgotten, how hollow the applause is, and how changeable and undiscerning the people who seem to praise you.
  author: Marcus Aurelius
  source: Meditations 4.3
  category: desire
  keywords: [fame, likes, applause, followers, praise, recognition]

- id: meditations-4-3-c
  text: >-
    Things do not touch the soul. They stand outside, quite still, and the disturbance comes only from the opinion within.
  author: Marcus Aurelius
  source: Meditations 4.3
  category: mind
  keywords: [upset, anxiety, judgement, news, disturbed, opinion]

- id: meditations-4-7
  text: >-
    Remove the opinion, and “I have been harmed” goes with it. Once “I have been harmed” has gone, so has the harm.
  author: Marcus Aurelius
  source: Meditations 4.7
  category: mind
  keywords: [offended, hurt, slight, insult, snub, complaint]

- id: meditations-4-11
  text: >-
    Do not see things as the person who wrongs you sees them, or as he wants you to see them. Look at what they are in truth.
  author: Marcus Aurelius
  source: Meditations 4.11
  category: mind
  keywords: [bully, insult, put down, manipulation, self-worth, troll]

- id: meditations-4-17
  text: >-
    Do not live as though you had ten thousand years ahead. What must come is hanging over you. While you are alive, while you can, become good.
  author: Marcus Aurelius
  source: Meditations 4.17
  category: mortality
  keywords: [death, someday, delay, life is short, change, birthday]

- id: meditations-4-18
  text: >-
    How much free time you gain by not looking at what your neighbour has said or done or thought, and looking only to make your own actions just.
  author: Marcus Aurelius
  source: Meditations 4.18
  category: control
  keywords: [comparison, neighbour, envy, social media, gossip, opinions]

- id: meditations-4-19
  text: >-
    Someone who aches for fame after death does not picture that each of those who remember him will very soon die too, and then those who succeed them, until the whole memory has gone out.
  author: Marcus Aurelius
  source: Meditations 4.19
  category: mortality
  keywords: [legacy, fame, remembered, ambition, forgotten, reputation]

- id: meditations-4-20
  text: >-
    Nothing is made better or worse by being praised. Does an emerald become less than it was if nobody praises it? Does gold, or a lyre, or a small flower?
  author: Marcus Aurelius
  source: Meditations 4.20
  category: character
  keywords: [praise, unnoticed, credit, likes, unappreciated, worth]

- id: meditations-4-24
  text: >-
    Most of what we say and do is unnecessary. Take it away and you will have more leisure and less unease. So ask on each occasion: could this be something I need not do?
  author: Marcus Aurelius
  source: Meditations 4.24
  category: time
  keywords: [busy, overwhelmed, priorities, simplify, meetings, commitments]

- id: meditations-4-31
  text: >-
    Love the modest craft you have learned, and find your rest in it. Go through what is left of life making yourself no one’s tyrant and no one’s slave.
  author: Marcus Aurelius
  source: Meditations 4.31
  category: character
  keywords: [job, career, craft, status, boss, contentment]

- id: meditations-4-32
  text: >-
    The attention you give each action has its own proper value and proportion. You will not lose heart if you spend no longer on the smaller matters than they deserve.
  author: Marcus Aurelius
  source: Meditations 4.32
  category: time
  keywords: [perfectionism, details, priorities, fussing, discouraged, small things]

- id: meditations-4-35
  text: >-
    Everything lasts for a day: the one who remembers, and the thing remembered.
  author: Marcus Aurelius
  source: Meditations 4.35
  category: mortality
  keywords: [memory, forgotten, legacy, embarrassment, fleeting, death]

- id: meditations-4-43
  text: >-
    Time is a river of events, and its current is violent. Each thing is no sooner seen than swept past. Another is carried along, and that will be swept away too.
  author: Marcus Aurelius
  source: Meditations 4.43
  category: time
  keywords: [change, passing, time flies, ageing, events, bad day]

- id: meditations-4-48
  text: >-
    Pass through this moment of time in keeping with nature, and come to its end content, as an olive falls when fully ripe, blessing the earth that bore it and grateful to the tree that grew it.
  author: Marcus Aurelius
  source: Meditations 4.48
  category: mortality
  keywords: [death, old age, gratitude, ending, peace, ageing]

- id: meditations-4-49-b
  text: >-
    Does what has happened prevent you from being just, generous, self-controlled, sensible, slow to judge, truthful, modest and free?
  author: Marcus Aurelius
  source: Meditations 4.49
  category: adversity
  keywords: [setback, bad news, redundancy, breakup, failure, unlucky]

- id: meditations-4-49-c
  text: >-
    From now on, whenever something draws you towards sorrow, apply this principle: the thing is no misfortune, and bearing it nobly is good fortune.
  author: Marcus Aurelius
  source: Meditations 4.49
  category: adversity
  keywords: [bad luck, misfortune, grief, diagnosis, coping, why me]

- id: meditations-5-5
  text: >-
    They cannot admire you for sharp wits? So be it. Show the qualities that are wholly up to you: sincerity, dignity, stamina, contentment with little, kindness, frankness.
  author: Marcus Aurelius
  source: Meditations 5.5
  category: control
  keywords: [talent, not good enough, impostor, clever, exam, comparison]

- id: meditations-5-6
  text: >-
    A horse runs, a dog tracks, a bee makes honey. A person who has done good does not shout about it either, and goes on to the next act, as a vine goes on to bear grapes again in season.
  author: Marcus Aurelius
  source: Meditations 5.6
  category: others
  keywords: [thanks, favour, credit, kindness, unappreciated, giving]

- id: meditations-5-9
  text: >-
    Do not be disgusted or discouraged if you do not always manage to act on right principles. When you are knocked off course, come back, and be glad if most of what you do is worthy of a human being.
  author: Marcus Aurelius
  source: Meditations 5.9
  category: adversity
  keywords: [relapse, failure, habit, diet, streak, discouraged, starting again]

- id: meditations-5-11
  text: >-
    What am I using my own soul for, right now? Ask yourself this on every occasion.
  author: Marcus Aurelius
  source: Meditations 5.11
  category: mind
  keywords: [attention, scrolling, autopilot, habit, distraction, wasting time]

- id: meditations-5-16
  text: >-
    Your mind will take on the character of what you often think about, for thoughts dye the soul.
  author: Marcus Aurelius
  source: Meditations 5.16
  category: mind
  keywords: [thoughts, habit, negativity, rumination, news, feed]

- id: meditations-5-16-b
  text: >-
    Wherever it is possible to live, it is possible to live well. One can live in a palace, so one can live well even in a palace.
  author: Marcus Aurelius
  source: Meditations 5.16
  category: adversity
  keywords: [stuck, home, moving, job, circumstances, trapped]

- id: meditations-5-20
  text: >-
    The mind turns every hindrance round and converts it to its own purpose. What held up the work now furthers it, and what blocked the road helps us along.
  author: Marcus Aurelius
  source: Meditations 5.20
  category: adversity
  keywords: [obstacle, setback, blocked, plans, rejection, failure]

- id: meditations-5-24
  text: >-
    Remember the whole of existence, of which you have the tiniest portion, and the whole of time, of which one brief interval has been marked out for you.
  author: Marcus Aurelius
  source: Meditations 5.24
  category: mortality
  keywords: [perspective, small, universe, ego, problems, self-importance]

- id: meditations-5-25
  text: >-
    Is someone doing me wrong? That is for him to look to. His disposition is his own, and so are his actions.
  author: Marcus Aurelius
  source: Meditations 5.25
  category: control
  keywords: [wronged, unfair, betrayal, grudge, ex, letting go]

- id: meditations-5-28
  text: >-
    You have reason too. Use yours to stir his: show him, remind him. If he listens, you will have cured the trouble with no need for anger.
  author: Marcus Aurelius
  source: Meditations 5.28
  category: anger
  keywords: [annoying, flatmate, habits, speak up, irritated, colleague]

- id: meditations-5-37
  text: >-
    A fortunate person is one who has assigned himself a good fortune. And good fortune means good leanings of the soul, good impulses, good actions.
  author: Marcus Aurelius
  source: Meditations 5.37
  category: control
  keywords: [luck, unlucky, fortune, money, success, envy]

- id: meditations-6-2
  text: >-
    When you are doing what is right, let it be all the same whether you are cold or warm, drowsy or well rested, criticised or praised.
  author: Marcus Aurelius
  source: Meditations 6.2
  category: character
  keywords: [tired, duty, motivation, excuses, criticism, discipline]

- id: meditations-6-11
  text: >-
    When circumstances force you into turmoil, return to yourself quickly, and stay out of rhythm no longer than you must. You will master the harmony by continually coming back to it.
  author: Marcus Aurelius
  source: Meditations 6.11
  category: mind
  keywords: [rattled, upset, calm, recover, stress, bad day]

- id: meditations-6-13
  text: >-
    This fine wine is mere grape juice. That robe with its purple border is sheep’s wool dipped in shellfish blood. When things look most impressive, lay them bare and strip off the story that makes them grand.
  author: Marcus Aurelius
  source: Meditations 6.13
  category: desire
  keywords: [luxury, shopping, brands, wine, status, advertising, money]

- id: meditations-6-15
  text: >-
    In this river, where there is no standing still, which of the things rushing by would you prize so highly? You might as well fall in love with a passing sparrow, already out of sight.
  author: Marcus Aurelius
  source: Meditations 6.15
  category: desire
  keywords: [attachment, clinging, possessions, loss, change, infatuation]

- id: meditations-6-19
  text: >-
    If you find something difficult, do not suppose it is humanly impossible. If it is possible and fitting for a human being, consider it within your reach too.
  author: Marcus Aurelius
  source: Meditations 6.19
  category: fear
  keywords: [difficult, impossible, confidence, learning, self-doubt, giving up]

- id: meditations-6-20
  text: >-
    Let us overlook many things in people, as we do with sparring partners in the gymnasium. It is possible to keep out of their way without suspicion and without hatred.
  author: Marcus Aurelius
  source: Meditations 6.20
  category: others
  keywords: [boundaries, distance, grudge, trust, hurt, rival]

- id: meditations-6-26
  text: >-
    Every duty is made up of certain steps. Keep to them without getting flustered or returning anger for anger, and finish in good order what is set before you.
  author: Marcus Aurelius
  source: Meditations 6.26
  category: anger
  keywords: [angry customer, shouting, pressure, task, calm, boss]

- id: meditations-6-27
  text: >-
    People are always drawn towards what they suppose suits and profits them. “But they are wrong.” Then teach them and show them, without the indignation.
  author: Marcus Aurelius
  source: Meditations 6.27
  category: anger
  keywords: [mistakes, teenager, disagreement, teaching, frustrated, choices]

- id: meditations-6-30
  text: >-
    Take care not to be turned into a Caesar, not to take that dye, for it does happen. Keep yourself simple, good, unaffected, a friend of justice, kind and affectionate.
  author: Marcus Aurelius
  source: Meditations 6.30
  category: character
  keywords: [promotion, power, success, ego, manager, status]

- id: meditations-6-30-b
  text: >-
    Remember how Antoninus bore with those who blamed him unjustly and did not blame them in return, how he hurried over nothing, and how he refused to listen to slander.
  author: Marcus Aurelius
  source: Meditations 6.30
  category: character
  keywords: [blame, criticism, feedback, leader, gossip, disagreement]

- id: meditations-6-39
  text: >-
    Fit yourself to the things that have fallen to your lot. And the people whose lot has fallen with yours: love them, and mean it.
  author: Marcus Aurelius
  source: Meditations 6.39
  category: others
  keywords: [family, love, acceptance, in-laws, marriage, relatives]

- id: meditations-6-48
  text: >-
    When you want to gladden yourself, think of the good qualities of those who share your life: the energy of one, the modesty of another, the generosity of a third.
  author: Marcus Aurelius
  source: Meditations 6.48
  category: others
  keywords: [gratitude, friends, low mood, admire, family, cheer up]

- id: meditations-6-50
  text: >-
    Use the hindrance to exercise some other virtue. Remember that you set out with a reservation, and that you were never aiming at the impossible.
  author: Marcus Aurelius
  source: Meditations 6.50
  category: control
  keywords: [plans, blocked, refused, outcome, effort, disappointed]

- id: meditations-6-51
  text: >-
    The lover of fame places his good in what other people do, the lover of pleasure in his own sensations, and the person of understanding in his own actions.
  author: Marcus Aurelius
  source: Meditations 6.51
  category: desire
  keywords: [fame, approval, pleasure, success, validation, ambition]

- id: meditations-6-52
  text: >-
    You are free to form no opinion about this and leave your soul undisturbed. Things themselves have no power to make our judgements for us.
  author: Marcus Aurelius
  source: Meditations 6.52
  category: control
  keywords: [opinion, outrage, news, online, argument, politics]

- id: meditations-6-53
  text: >-
    Train yourself to attend fully to what another person is saying and, as far as you can, to get inside the speaker’s mind.
  author: Marcus Aurelius
  source: Meditations 6.53
  category: others
  keywords: [listening, conversation, partner, interrupting, empathy, misunderstood]

- id: meditations-6-54
  text: >-
    What does the hive no good does the bee no good.
  author: Marcus Aurelius
  source: Meditations 6.54
  category: others
  keywords: [community, selfish, team, neighbours, common good, cheating]
