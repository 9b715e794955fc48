- id: enchiridion-1
  text: >-
    Some things are up to us and some are not. Up to us are our opinions, impulses, desires and aversions: in short, whatever we do ourselves. Not up to us are body, property, reputation and office: whatever is not our own doing.
  author: Epictetus
  source: Enchiridion 1
  category: control
  keywords: [control, worry, overwhelmed, stress, powerless, outcome]

- id: enchiridion-1-b
  text: >-
    Practise saying at once to every harsh impression, “You are an appearance, and not necessarily the thing you appear to be.” Then examine it and put it to the test.
  author: Epictetus
  source: Enchiridion 1
  category: mind
  keywords: [panic, overthinking, thoughts, anxiety, assumption, spiral]

- id: enchiridion-2
  text: >-
    Desire promises that you will get what you desire, and whoever misses it is unfortunate. Set your desire on something that is not up to you, and misfortune is bound to come.
  author: Epictetus
  source: Enchiridion 2
  category: desire
  keywords: [disappointment, wanting, hope, rejection, application, expectations]

- id: enchiridion-3
  text: >-
    With everything that delights you, serves you or has your love, remember to say what kind of thing it is, beginning with the smallest. If you love a clay pot, say, “It is a clay pot I love.” Then you will not be shaken when it breaks.
  author: Epictetus
  source: Enchiridion 3
  category: mortality
  keywords: [attachment, broken, possessions, fragile, loss, sentimental]

- id: enchiridion-4
  text: >-
    Before you start on anything, remind yourself what kind of thing it is. If you are off to the baths, picture what goes on there: people splashing, pushing, shouting abuse, stealing.
  author: Epictetus
  source: Enchiridion 4
  category: anger
  keywords: [crowds, queue, commute, travel, rude, strangers, irritated]

- id: enchiridion-5-b
  text: >-
    Someone with no instruction blames other people when things go badly for him. Someone who has begun to learn blames himself. Someone whose learning is complete blames neither.
  author: Epictetus
  source: Enchiridion 5
  category: character
  keywords: [blame, guilt, fault, mistake, self-criticism, failure]

- id: enchiridion-6
  text: >-
    Take no pride in an excellence that belongs to something else. If a horse boasted, “I am beautiful,” we could put up with it. When you boast, “I have a beautiful horse,” know that the merit you are proud of is the horse’s.
  author: Epictetus
  source: Enchiridion 6
  category: character
  keywords: [pride, boasting, status, car, success, showing off]

- id: enchiridion-8
  text: >-
    Stop demanding that things happen the way you wish. Wish them to happen the way they do, and your life will flow well.
  author: Epictetus
  source: Enchiridion 8
  category: control
  keywords: [acceptance, plans, cancelled, change, frustration, weather]

- id: enchiridion-9
  text: >-
    Illness gets in the way of the body, but it does not get in the way of the will, unless the will agrees. Lameness hinders the leg and leaves the will free.
  author: Epictetus
  source: Enchiridion 9
  category: adversity
  keywords: [illness, injury, pain, disability, health, diagnosis]

- id: enchiridion-10
  text: >-
    Whatever happens, remember to turn to yourself and ask what power you have for dealing with it. Faced with someone beautiful, you will find self-control; with hard labour, endurance; with abusive words, patience.
  author: Epictetus
  source: Enchiridion 10
  category: adversity
  keywords: [coping, temptation, strength, hardship, patience, setback]

- id: enchiridion-11
  text: >-
    Never say of anything, “I have lost it.” Say, “I have given it back.”
  author: Epictetus
  source: Enchiridion 11
  category: mortality
  keywords: [loss, grief, bereavement, breakup, letting go, gone]

- id: enchiridion-11-b
  text: >-
    For as long as a thing is given to you, take care of it as something that belongs to another, the way travellers treat an inn.
  author: Epictetus
  source: Enchiridion 11
  category: time
  keywords: [temporary, home, moving, ownership, change, children]

- id: enchiridion-12
  text: >-
    Begin with little things. The oil is spilled; some wine is stolen. Tell yourself, “This is the price of an even temper, this is the price of peace.” Nothing comes free.
  author: Epictetus
  source: Enchiridion 12
  category: anger
  keywords: [annoyed, spill, mess, theft, small things, overcharged]

- id: enchiridion-13
  text: >-
    If you want to improve, put up with seeming foolish and dim about outward things. Have no wish to be thought an expert, and if some people take you for somebody important, distrust yourself.
  author: Epictetus
  source: Enchiridion 13
  category: character
  keywords: [embarrassed, beginner, stupid, learning, image, praise]

- id: enchiridion-14
  text: >-
    Your master is whoever has the power to give or take away what you want and what you dread. If you wish to be free, neither want nor run from anything that depends on others.
  author: Epictetus
  source: Enchiridion 14
  category: control
  keywords: [boss, approval, dependence, freedom, trapped, manipulated]

- id: enchiridion-15
  text: >-
    Behave in life as you would at a banquet. A dish comes round to you: reach out and take a share politely. It passes by: do not hold it back. It has not come yet: do not send your desire ahead, just wait until it reaches you.
  author: Epictetus
  source: Enchiridion 15
  category: desire
  keywords: [waiting, promotion, dating, missing out, impatience, greed]

- id: enchiridion-17
  text: >-
    Remember that you are an actor in a play, and the author decides whether it is short or long. Your job is to act the given part well. Choosing it belongs to someone else.
  author: Epictetus
  source: Enchiridion 17
  category: control
  keywords: [role, circumstances, unfair, duty, carer, career]

- id: enchiridion-18
  text: >-
    For me every omen is a good one, if I choose. Whichever way things turn out, it is up to me to get some benefit from them.
  author: Epictetus
  source: Enchiridion 18
  category: fear
  keywords: [bad news, luck, future, dread, results, uncertainty]

- id: enchiridion-19
  text: >-
    You can be invincible, if you never enter a contest that it is not up to you to win.
  author: Epictetus
  source: Enchiridion 19
  category: control
  keywords: [competition, losing, winning, rival, exam, interview]

- id: enchiridion-19-b
  text: >-
    When you see someone honoured above others, or powerful, or much admired, do not be swept off by the appearance and call them happy. If the good lies in what is up to us, there is no place for envy or jealousy.
  author: Epictetus
  source: Enchiridion 19
  category: desire
  keywords: [envy, jealousy, comparison, social media, status, fame]

- id: enchiridion-20
  text: >-
    When someone irritates you, know that it is your own opinion that has irritated you. So try first of all not to be swept away by the impression. Once you gain a little time, you will master yourself more easily.
  author: Epictetus
  source: Enchiridion 20
  category: anger
  keywords: [provoked, insult, temper, argument, reply, triggered]

- id: enchiridion-21
  text: >-
    Keep death, exile and everything that looks dreadful before your eyes each day, death above all. You will never think a petty thought or want anything too much.
  author: Epictetus
  source: Enchiridion 21
  category: mortality
  keywords: [death, perspective, petty, priorities, dread, ageing]

- id: enchiridion-22
  text: >-
    Put on no airs, and hold to what seems best to you. Remember that if you stand by the same principles, the people who laughed at you at first will admire you later.
  author: Epictetus
  source: Enchiridion 22
  category: character
  keywords: [mocked, teasing, friends, peer pressure, change, sober]

- id: enchiridion-23
  text: >-
    If you ever find yourself turning outward in the wish to please someone, know that you have lost your way of life. Be content, in everything, with being a philosopher. If you want to look like one too, look like one to yourself.
  author: Epictetus
  source: Enchiridion 23
  category: character
  keywords: [people pleasing, approval, validation, likes, image, fitting in]

- id: enchiridion-24
  text: >-
    If I can make money and still keep my self-respect, my good faith and a generous mind, show me the way and I will make it.
  author: Epictetus
  source: Enchiridion 24
  category: character
  keywords: [money, integrity, job offer, compromise, salary, dishonest]

- id: enchiridion-24-b
  text: >-
    The city does not get its shoes from the smith or its weapons from the shoemaker. It is enough if each of us does our own work in full.
  author: Epictetus
  source: Enchiridion 24
  category: others
  keywords: [useless, contribution, purpose, community, work, insignificant]

- id: enchiridion-25
  text: >-
    You were not invited to someone’s dinner? You did not pay the host what he sells it for, and he sells it for praise and attention. If it is worth it to you, pay the price.
  author: Epictetus
  source: Enchiridion 25
  category: others
  keywords: [left out, invitation, party, networking, favouritism, snubbed]

- id: enchiridion-25-b
  text: >-
    If someone pays a coin and gets the lettuces, while you pay nothing and get none, do not suppose you have less than he does. He has his lettuces; you have the coin you did not spend.
  author: Epictetus
  source: Enchiridion 25
  category: desire
  keywords: [envy, trade-off, comparison, promotion, choice, regret]

- id: enchiridion-26
  text: >-
    When a cup gets broken in a neighbour’s house, we are quick to say, “These things happen.” When your own is broken, you should be the same person you were when it was theirs.
  author: Epictetus
  source: Enchiridion 26
  category: adversity
  keywords: [accident, broken, why me, perspective, bad luck, damage]

- id: enchiridion-28
  text: >-
    If someone handed your body over to a passer-by, you would be furious. Yet you hand your mind to anyone you meet, to be troubled and confused if he insults you. Are you not ashamed of that?
  author: Epictetus
  source: Enchiridion 28
  category: anger
  keywords: [troll, comments, insult, stranger, online, criticism]

- id: enchiridion-29
  text: >-
    In every undertaking, look at what comes first and what follows, and only then begin. Otherwise you will set out eagerly, having given no thought to the next steps, and back out in shame when difficulties appear.
  author: Epictetus
  source: Enchiridion 29
  category: time
  keywords: [planning, commitment, quitting, project, decision, resolution]

- id: enchiridion-29-b
  text: >-
    First consider what the task is, then study your own nature to see whether you can carry it. Is it the pentathlon you want, or wrestling? Inspect your arms, thighs and back. Different people are made for different things.
  author: Epictetus
  source: Enchiridion 29
  category: character
  keywords: [career, talent, strengths, direction, ambition, choice]

- id: enchiridion-30
  text: >-
    Your brother is treating you unfairly? Then keep your own place towards him. Look away from what he is doing, to what you must do to keep your will in accord with nature.
  author: Epictetus
  source: Enchiridion 30
  category: others
  keywords: [brother, sister, family, feud, inheritance, duty]

- id: enchiridion-33
  text: >-
    Settle now on a character and a pattern for yourself, one you will keep to in private and in company alike.
  author: Epictetus
  source: Enchiridion 33
  category: character
  keywords: [values, identity, consistency, alone, standards, fake]

- id: enchiridion-33-b
  text: >-
    If you hear that someone is speaking ill of you, make no defence against what was said. Answer, “He can’t have known my other faults, or he would not have mentioned only these.”
  author: Epictetus
  source: Enchiridion 33
  category: others
  keywords: [gossip, criticism, rumour, reputation, defensive, humour]

- id: enchiridion-33-c
  text: >-
    In company, do not go on at length about your own deeds and dangers. You enjoy recalling your adventures more than other people enjoy hearing what happened to you.
  author: Epictetus
  source: Enchiridion 33
  category: others
  keywords: [talking, listening, conversation, bragging, date, friends]

- id: enchiridion-33-d
  text: >-
    When you are about to meet someone, especially someone thought to be important, put this question to yourself: how would Socrates or Zeno have behaved here? You will not be at a loss for how to handle the occasion.
  author: Epictetus
  source: Enchiridion 33
  category: fear
  keywords: [meeting, boss, interview, intimidated, nervous, role model]

- id: enchiridion-33-e
  text: >-
    Be silent for the most part, or say what is necessary in few words. Above all, do not talk about people, blaming, praising or comparing them.
  author: Epictetus
  source: Enchiridion 33
  category: others
  keywords: [gossip, oversharing, silence, group chat, judging, comparing]

- id: enchiridion-34
  text: >-
    When some pleasure appears before you, let it wait for you, and grant yourself a delay. Then think of two times: the time when you will enjoy it, and the time afterwards when you will regret it and reproach yourself.
  author: Epictetus
  source: Enchiridion 34
  category: desire
  keywords: [temptation, craving, impulse, shopping, snacking, drinking, regret]

- id: enchiridion-35
  text: >-
    When you have decided something should be done, never hide from being seen doing it, whatever most people will think. If it is wrong, avoid the deed itself. If it is right, why fear those who will be wrong to criticise it?
  author: Epictetus
  source: Enchiridion 35
  category: fear
  keywords: [judged, disapproval, self-conscious, speaking up, unpopular, courage]

- id: enchiridion-37
  text: >-
    If you take on a role beyond your strength, you make a poor showing in it, and you also neglect the one you could have filled.
  author: Epictetus
  source: Enchiridion 37
  category: character
  keywords: [overcommitted, saying no, burnout, promotion, limits, pretending]

- id: enchiridion-38
  text: >-
    Out walking, you watch that you do not tread on a nail or twist your foot. Watch just as closely that you do not damage the mind that guides you.
  author: Epictetus
  source: Enchiridion 38
  category: mind
  keywords: [attention, careful, scrolling, influence, habits, focus]

- id: enchiridion-39
  text: >-
    The body is the measure for possessions, as the foot is for the shoe. Go beyond the foot and you get a gilded shoe, then a purple one, then an embroidered one. Once a thing passes its measure, it has no limit.
  author: Epictetus
  source: Enchiridion 39
  category: desire
  keywords: [shopping, upgrade, luxury, spending, enough, money]

- id: enchiridion-42
  text: >-
    When someone treats you badly or runs you down, bear in mind that he thinks it the right thing to do. He cannot follow how things look to you, only how they look to him. Say each time, “It seemed so to him.”
  author: Epictetus
  source: Enchiridion 42
  category: anger
  keywords: [criticism, unfair, misunderstood, disagreement, blame, forgiveness]

- id: enchiridion-44
  text: >-
    “I am richer than you, so I am better than you” does not follow. What follows is, “I am richer than you, so my possessions are better than yours.” But you are not your possessions.
  author: Epictetus
  source: Enchiridion 44
  category: desire
  keywords: [salary, rich, inferior, self-worth, comparison, snob]

- id: enchiridion-45
  text: >-
    Someone bathes quickly: say “quickly”, and do not say “badly”. Someone drinks a lot of wine: say “a lot”, and do not say “badly”. Until you know their reasons, how do you know it is bad?
  author: Epictetus
  source: Enchiridion 45
  category: mind
  keywords: [judging, assumption, facts, strangers, drinking, labels]

- id: enchiridion-46
  text: >-
    Sheep do not bring their grass to the shepherds to show how much they have eaten. They digest it inside and produce wool and milk. So keep your principles off display, and show the actions that come of digesting them.
  author: Epictetus
  source: Enchiridion 46
  category: character
  keywords: [preaching, example, advice, showing off, practice, learning]

- id: enchiridion-47
  text: >-
    If you drink only water, do not take every occasion to say that you drink only water. And if you want to train yourself in endurance, do it for yourself, with no audience in mind.
  author: Epictetus
  source: Enchiridion 47
  category: desire
  keywords: [diet, bragging, discipline, sober, fitness, posting]

- id: enchiridion-51
  text: >-
    How much longer will you put off thinking yourself worthy of the best? You have been given the principles and agreed with them. What teacher are you still waiting for, to leave the work of correcting yourself to him?
  author: Epictetus
  source: Enchiridion 51
  category: time
  keywords: [procrastination, delay, someday, starting, excuses, stuck]

- id: enchiridion-51-b
  text: >-
    When something hard or pleasant comes your way, something that brings glory or disgrace, remember that the contest is now. The Olympic Games are here, and they cannot be put off any longer.
  author: Epictetus
  source: Enchiridion 51
  category: time
  keywords: [now, today, challenge, motivation, postponing, effort]

- id: enchiridion-51-c
  text: >-
    Even if you are not yet a Socrates, you ought to live as someone who wants to be one.
  author: Epictetus
  source: Enchiridion 51
  category: character
  keywords: [perfectionism, not good enough, progress, ideal, impostor, failure]
