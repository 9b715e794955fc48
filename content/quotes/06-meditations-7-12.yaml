- id: meditations-7-5
  text: >-
    Is my understanding equal to this task or not? If not, I either give way to someone who can do it better, or do what I can with another’s help.
  author: Marcus Aurelius
  source: Meditations 7.5
  category: character
  keywords: [delegate, out of my depth, help, work, impostor, skills]

- id: meditations-7-7
  text: >-
    Do not be ashamed of being helped. You have a job to do, like a soldier storming a wall. What if you are lame and cannot climb the battlements alone, but with someone else you can?
  author: Marcus Aurelius
  source: Meditations 7.7
  category: adversity
  keywords: [help, ashamed, pride, struggling, disability, support, alone]

- id: meditations-7-8
  text: >-
    Do not let the future trouble you. You will come to it, if you must, carrying the same reason you now use on the present.
  author: Marcus Aurelius
  source: Meditations 7.8
  category: fear
  keywords: [future, worry, anxiety, what if, tomorrow, results]

- id: meditations-7-15
  text: >-
    Whatever anyone does or says, my part is to be good. It is as if an emerald kept repeating: whatever they do or say, I have to be an emerald and keep my own colour.
  author: Marcus Aurelius
  source: Meditations 7.15
  category: character
  keywords: [peer pressure, integrity, criticism, values, provoked, fitting in]

- id: meditations-7-18
  text: >-
    Afraid of change? What can come about without it? Can you have a hot bath unless the firewood changes, or be nourished unless your food does?
  author: Marcus Aurelius
  source: Meditations 7.18
  category: fear
  keywords: [change, moving, new job, afraid, uncertainty, transition]

- id: meditations-7-22
  text: >-
    It is a human gift to love even those who stumble. It comes when you recall that they are your kin, that they go wrong through ignorance and without meaning to, and that soon you will both be dead.
  author: Marcus Aurelius
  source: Meditations 7.22
  category: others
  keywords: [forgive, love, family, mistake, grudge, estranged]

- id: meditations-7-26
  text: >-
    When someone wrongs you, consider at once what idea of good or evil led him to it. Once you see that, you will pity him, and be neither astonished nor angry.
  author: Marcus Aurelius
  source: Meditations 7.26
  category: anger
  keywords: [wronged, motive, understanding, betrayal, forgive, hurt]

- id: meditations-7-27
  text: >-
    Do not dream of what you lack as though it were already yours. Pick out the best of what you have, and reflect how eagerly you would seek it if it were missing.
  author: Marcus Aurelius
  source: Meditations 7.27
  category: desire
  keywords: [gratitude, wanting, envy, enough, money, taken for granted]

- id: meditations-7-29
  text: >-
    Wipe away the impression. Stop being jerked about like a puppet on strings. Draw a line around the present.
  author: Marcus Aurelius
  source: Meditations 7.29
  category: mind
  keywords: [impulse, urge, craving, panic, present, spiralling]

- id: meditations-7-54
  text: >-
    Everywhere and always, it is up to you to accept your present condition with reverence, to treat the people present justly, and to examine your present thought so that nothing slips in untested.
  author: Marcus Aurelius
  source: Meditations 7.54
  category: control
  keywords: [powerless, acceptance, choice, present, stuck, fairness]

- id: meditations-7-59
  text: >-
    Dig within. The fountain of good is there, and it can always bubble up if you keep digging.
  author: Marcus Aurelius
  source: Meditations 7.59
  category: character
  keywords: [self-worth, empty, strength, motivation, lost, hope]

- id: meditations-7-61
  text: >-
    The art of living is more like wrestling than dancing: you have to stand ready and firm for what falls on you without warning.
  author: Marcus Aurelius
  source: Meditations 7.61
  category: adversity
  keywords: [unexpected, surprise, plans, crisis, shock, ready]

- id: meditations-7-64
  text: >-
    In every pain, have this thought ready: there is no disgrace in it, and it does not make the intelligence that steers you any worse.
  author: Marcus Aurelius
  source: Meditations 7.64
  category: adversity
  keywords: [pain, illness, injury, shame, body, chronic]

- id: meditations-7-65
  text: >-
    See that you never feel towards inhuman people what they feel towards other human beings.
  author: Marcus Aurelius
  source: Meditations 7.65
  category: anger
  keywords: [cruelty, hate, troll, contempt, outrage, revenge]

- id: meditations-7-67
  text: >-
    Always bear this in mind: living a happy life rests on very few things.
  author: Marcus Aurelius
  source: Meditations 7.67
  category: desire
  keywords: [enough, happiness, money, simple, broke, possessions]

- id: meditations-7-67-b
  text: >-
    You have given up hope of being a logician or a scientist. Do not on that account despair of being free, modest and good to others.
  author: Marcus Aurelius
  source: Meditations 7.67
  category: adversity
  keywords: [dream, failed, career, exam, rejection, disappointed]

- id: meditations-7-69
  text: >-
    Character is complete when you pass each day as if it were the last, without frenzy, without numbness and without pretence.
  author: Marcus Aurelius
  source: Meditations 7.69
  category: mortality
  keywords: [last day, today, frantic, numb, pretending, purpose]

- id: meditations-7-71
  text: >-
    It is ridiculous to make no effort to escape your own faults, which is possible, while trying to escape other people’s, which is impossible.
  author: Marcus Aurelius
  source: Meditations 7.71
  category: control
  keywords: [faults, judging, changing people, hypocrisy, annoyed, blame]

- id: meditations-7-73
  text: >-
    You have done good, and someone has received it. Why look, as fools do, for a third thing besides: a reputation for it, or something in return?
  author: Marcus Aurelius
  source: Meditations 7.73
  category: desire
  keywords: [thanks, credit, favour, recognition, ungrateful, owed]

- id: meditations-8-5
  text: >-
    Fix your eyes on the matter and see it as it is. Do what it demands without turning aside, and say what seems to you most just, only with kindness, modesty and no pretence.
  author: Marcus Aurelius
  source: Meditations 8.5
  category: fear
  keywords: [speak up, honesty, confrontation, decision, nervous, courage]

- id: meditations-8-8
  text: >-
    You have no chance to read. But you can check your arrogance, rise above the love of fame, keep your temper with thoughtless and ungrateful people, and even care for them.
  author: Marcus Aurelius
  source: Meditations 8.8
  category: control
  keywords: [no time, busy, reading, practice, parenting, duties]

- id: meditations-8-16
  text: >-
    Remember that you are just as free when you change your mind and follow someone who corrects you. The act is still your own, carried out by your own judgement.
  author: Marcus Aurelius
  source: Meditations 8.16
  category: character
  keywords: [wrong, stubborn, feedback, changing your mind, pride, backing down]

- id: meditations-8-17
  text: >-
    If you can, correct the person. If you cannot, correct the thing itself. If you cannot do even that, what use is finding fault?
  author: Marcus Aurelius
  source: Meditations 8.17
  category: control
  keywords: [blame, complaining, fix, fault, broken, problem]

- id: meditations-8-22
  text: >-
    You would rather become good tomorrow than be good today.
  author: Marcus Aurelius
  source: Meditations 8.22
  category: time
  keywords: [tomorrow, procrastination, resolution, habit, delay, excuses]

- id: meditations-8-30
  text: >-
    In the senate, or to anyone at all, speak fittingly and without affectation. Use plain, sound words.
  author: Marcus Aurelius
  source: Meditations 8.30
  category: character
  keywords: [presentation, jargon, speaking, impress, interview, honesty]

- id: meditations-8-32
  text: >-
    Put your life together one act at a time, and be content if each does its part as far as it can. No one can hinder you from that.
  author: Marcus Aurelius
  source: Meditations 8.32
  category: control
  keywords: [small steps, goals, overwhelmed, progress, rebuilding, habit]

- id: meditations-8-33
  text: >-
    Receive without conceit. Let go without a struggle.
  author: Marcus Aurelius
  source: Meditations 8.33
  category: desire
  keywords: [money, success, loss, windfall, letting go, promotion]

- id: meditations-8-34
  text: >-
    You were born a part of the whole, and now you have cut yourself off. But here is the beautiful thing: it is in your power to join yourself to it again.
  author: Marcus Aurelius
  source: Meditations 8.34
  category: others
  keywords: [lonely, isolated, estranged, reconnect, withdrawn, belonging]

- id: meditations-8-36
  text: >-
    Do not be overwhelmed by picturing your whole life, or gather up all the troubles that may come. Ask of each thing as it arrives: what is there in this that cannot be borne?
  author: Marcus Aurelius
  source: Meditations 8.36
  category: fear
  keywords: [overwhelmed, dread, catastrophising, debt, too much, anxiety]

- id: meditations-8-36-b
  text: >-
    Neither the future nor the past weighs on you, only ever the present. And that shrinks to very little if you mark it off by itself.
  author: Marcus Aurelius
  source: Meditations 8.36
  category: adversity
  keywords: [burden, one day at a time, grief, coping, exhausted, recovery]

- id: meditations-8-44
  text: >-
    Make yourself a gift of this present time. Those who chase fame after death forget that the people to come will be just like the ones they cannot bear now, and just as mortal.
  author: Marcus Aurelius
  source: Meditations 8.44
  category: time
  keywords: [legacy, fame, ambition, present, overwork, reputation]

- id: meditations-8-48
  text: >-
    A mind free from passions is a citadel. A human being has no stronger place in which to take refuge.
  author: Marcus Aurelius
  source: Meditations 8.48
  category: mind
  keywords: [safe, strength, pressure, calm, refuge, chaos]

- id: meditations-8-49
  text: >-
    Tell yourself no more than first appearances report. The report is that someone speaks ill of you. That you have been injured is no part of the report.
  author: Marcus Aurelius
  source: Meditations 8.49
  category: mind
  keywords: [gossip, rumour, assumptions, overthinking, criticism, behind my back]

- id: meditations-8-49-b
  text: >-
    What I see is that my child is ill. That much I see. The danger is something I have not seen.
  author: Marcus Aurelius
  source: Meditations 8.49
  category: fear
  keywords: [child, sick, symptoms, worry, worst case, parent, health]

- id: meditations-8-50
  text: >-
    A bitter cucumber? Throw it away. Brambles in the road? Go round. That is enough, without adding, “Why are there such things in the world?”
  author: Marcus Aurelius
  source: Meditations 8.50
  category: adversity
  keywords: [annoyance, complaining, why me, traffic, inconvenience, broken]

- id: meditations-8-51
  text: >-
    Stand by a clear, sweet spring and curse it, and it goes on sending up water fit to drink. Throw in mud or filth, and it soon scatters them and washes itself clean.
  author: Marcus Aurelius
  source: Meditations 8.51
  category: adversity
  keywords: [insult, troll, slander, review, hostility, kindness]

- id: meditations-8-53
  text: >-
    Do you want praise from a man who curses himself three times an hour? Do you want to please someone who cannot please himself?
  author: Marcus Aurelius
  source: Meditations 8.53
  category: desire
  keywords: [approval, people pleasing, praise, boss, parent, validation]

- id: meditations-8-59
  text: >-
    People exist for one another. So either teach them or bear with them.
  author: Marcus Aurelius
  source: Meditations 8.59
  category: others
  keywords: [patience, annoying, family, colleague, teaching, tolerance]

- id: meditations-9-3
  text: >-
    A thoughtful person is neither careless about death, nor impatient for it, nor scornful of it, and lets it come in its own time, like everything else that nature does.
  author: Marcus Aurelius
  source: Meditations 9.3
  category: mortality
  keywords: [death, dying, afraid, ageing, nature, old age]

- id: meditations-9-4
  text: >-
    Whoever does wrong wrongs himself. Whoever is unjust is unjust to himself, because he is making himself bad.
  author: Marcus Aurelius
  source: Meditations 9.4
  category: character
  keywords: [cheating, guilt, injustice, lying, getting away with it, scam]

- id: meditations-9-5
  text: >-
    Injustice is often done by someone who fails to act, as well as by someone who acts.
  author: Marcus Aurelius
  source: Meditations 9.5
  category: character
  keywords: [bystander, silence, speak up, bullying, avoidance, injustice]

- id: meditations-9-12
  text: >-
    Do your work without playing the wretch, and without wanting to be pitied or admired. Want one thing only: to move and to stop as reason and the common good require.
  author: Marcus Aurelius
  source: Meditations 9.12
  category: character
  keywords: [overwork, martyr, burnout, pity, chores, admiration]

- id: meditations-9-20
  text: >-
    Another person’s wrong should be left where it is.
  author: Marcus Aurelius
  source: Meditations 9.20
  category: control
  keywords: [grudge, wronged, rumination, resentment, ex, letting go]

- id: meditations-9-21
  text: >-
    Think back over the ages of life: childhood, youth, your prime, old age. Every change among them was a death too. Was it anything to fear?
  author: Marcus Aurelius
  source: Meditations 9.21
  category: mortality
  keywords: [ageing, endings, retirement, change, death, empty nest]

- id: meditations-9-27
  text: >-
    When people blame you or hate you, go inside their souls and see what they are like. You will find no need to strain after their good opinion. Still, you must wish them well.
  author: Marcus Aurelius
  source: Meditations 9.27
  category: others
  keywords: [hated, criticism, disliked, haters, blame, opinion]

- id: meditations-9-29
  text: >-
    Get moving, if you are given the chance, and do not look round to see whether anyone will know. Do not hope for Plato’s Republic. Be content if the smallest thing goes forward.
  author: Marcus Aurelius
  source: Meditations 9.29
  category: control
  keywords: [progress, perfectionism, small steps, politics, idealism, discouraged]

- id: meditations-9-35
  text: >-
    Loss is simply change, and change is what the nature of the universe delights in.
  author: Marcus Aurelius
  source: Meditations 9.35
  category: mortality
  keywords: [loss, change, ending, breakup, grief, moving on]

- id: meditations-9-40
  text: >-
    Why pray that a thing should happen or not happen? Pray instead for the gift of not fearing it, not craving it, and not being grieved by it.
  author: Marcus Aurelius
  source: Meditations 9.40
  category: fear
  keywords: [wishing, hope, prayer, dread, outcome, craving]

- id: meditations-9-42
  text: >-
    When someone’s shamelessness offends you, ask at once: could the world have no shameless people in it? It could not. Then do not demand the impossible.
  author: Marcus Aurelius
  source: Meditations 9.42
  category: anger
  keywords: [rude, stranger, queue, driver, shameless, outrage]

- id: meditations-10-4
  text: >-
    If someone goes wrong, teach him with goodwill and point out what he has missed. If you cannot, hold yourself responsible, or not even yourself.
  author: Marcus Aurelius
  source: Meditations 10.4
  category: others
  keywords: [mistake, teaching, feedback, trainee, child, blame]

- id: meditations-10-12
  text: >-
    Why guess and fear, when you can inquire what ought to be done? If you see the way clearly, take it in good heart without turning back. If you do not, stop and consult the best advisers.
  author: Marcus Aurelius
  source: Meditations 10.12
  category: fear
  keywords: [decision, uncertain, advice, doubt, dilemma, guessing]

- id: meditations-10-16
  text: >-
    No more discussing what kind of person a good person is. Be that kind.
  author: Marcus Aurelius
  source: Meditations 10.16
  category: character
  keywords: [action, talk, overthinking, good person, practice, hypocrisy]

- id: meditations-10-30
  text: >-
    When someone’s fault offends you, turn at once and consider what similar fault you have yourself. Attend to that and you will quickly forget your anger.
  author: Marcus Aurelius
  source: Meditations 10.30
  category: anger
  keywords: [judging, hypocrisy, offended, fault, irritated, partner]

- id: meditations-10-34
  text: >-
    All things have this in common, that they last a short time. Yet you avoid them and pursue them as though they would be eternal.
  author: Marcus Aurelius
  source: Meditations 10.34
  category: mortality
  keywords: [impermanence, clinging, chasing, dread, loss, forever]

- id: meditations-10-37
  text: >-
    Whatever anyone does, make a habit of asking yourself: what is this person’s object in doing it? But begin at home, and examine yourself first.
  author: Marcus Aurelius
  source: Meditations 10.37
  category: mind
  keywords: [motives, purpose, why, self-examination, suspicion, habit]

- id: meditations-11-8
  text: >-
    A branch is cut off by someone else. A person separates himself from his neighbour, by hating him and turning away, and does not know that he has cut himself off from the whole community too.
  author: Marcus Aurelius
  source: Meditations 11.8
  category: others
  keywords: [estranged, feud, silent treatment, neighbour, family, hate]

- id: meditations-11-9
  text: >-
    Hold steady in your judgement and action, and stay gentle towards those who try to hinder you. Raging at them is a weakness, just like taking fright and abandoning your course.
  author: Marcus Aurelius
  source: Meditations 11.9
  category: fear
  keywords: [opposition, boundaries, giving in, conflict, intimidated, firm]

- id: meditations-11-11
  text: >-
    The things you are so troubled to pursue or avoid do not come to you. In a way, you go to them. Let your judgement of them rest, and they will stay quiet.
  author: Marcus Aurelius
  source: Meditations 11.11
  category: desire
  keywords: [temptation, craving, phone, shopping, avoidance, urge]

- id: meditations-11-13
  text: >-
    Will someone despise me? That is for him to look to. I will look to this: that I am never found doing or saying anything that deserves contempt.
  author: Marcus Aurelius
  source: Meditations 11.13
  category: control
  keywords: [despised, looked down on, judged, snob, rejection, disliked]

- id: meditations-11-15
  text: >-
    How false it rings when someone says, “I have decided to be straight with you.” There is no need to give notice. It will show by itself.
  author: Marcus Aurelius
  source: Meditations 11.15
  category: character
  keywords: [honesty, sincere, fake, trust, dating, promises]

- id: meditations-11-18
  text: >-
    How much harder on us our anger and vexation are than the things that made us angry and vexed.
  author: Marcus Aurelius
  source: Meditations 11.18
  category: anger
  keywords: [temper, regret, overreacting, argument, resentment, road rage]

- id: meditations-11-18-b
  text: >-
    Keep this ready when anger rises: there is nothing manly in rage. Mildness and gentleness are more human, and it is the gentle person who has strength, nerve and courage.
  author: Marcus Aurelius
  source: Meditations 11.18
  category: anger
  keywords: [gentle, strength, weak, tough, temper, shouting]

- id: meditations-11-18-c
  text: >-
    You cannot even be sure that they are doing wrong. You must learn a great deal before you can pass a sound judgement on another person’s acts.
  author: Marcus Aurelius
  source: Meditations 11.18
  category: others
  keywords: [judging, assumptions, conclusions, stranger, misunderstanding, blame]

- id: meditations-11-18-d
  text: >-
    Kindness is invincible, provided it is genuine, with no forced smile and no acting a part.
  author: Marcus Aurelius
  source: Meditations 11.18
  category: others
  keywords: [kindness, hostile, sincere, enemy, conflict, fake]

- id: meditations-12-1
  text: >-
    All the things you hope to reach by the long way round, you can have now, if you do not grudge them to yourself.
  author: Marcus Aurelius
  source: Meditations 12.1
  category: time
  keywords: [someday, happiness, waiting, goals, present, postponing]

- id: meditations-12-4
  text: >-
    I have often wondered at this: each of us loves himself above everyone else, yet values his own opinion of himself less than the opinion of others.
  author: Marcus Aurelius
  source: Meditations 12.4
  category: character
  keywords: [opinions, approval, self-esteem, judged, embarrassed, social media]

- id: meditations-12-6
  text: >-
    Practise even the things you despair of. The left hand is useless at most tasks for lack of practice, yet it grips the bridle more firmly than the right, because that is what it has practised.
  author: Marcus Aurelius
  source: Meditations 12.6
  category: adversity
  keywords: [practice, habit, beginner, giving up, hopeless at, skill]

- id: meditations-12-17
  text: >-
    Unless it is right, leave it undone. Unless it is true, leave it unsaid.
  author: Marcus Aurelius
  source: Meditations 12.17
  category: character
  keywords: [lying, honesty, right thing, temptation, decision, truth]

- id: meditations-12-22
  text: >-
    Everything is opinion, and opinion is up to you. Take it away when you choose and, like a sailor who has rounded the headland, you have calm: everything still, and a bay without a wave.
  author: Marcus Aurelius
  source: Meditations 12.22
  category: control
  keywords: [calm, opinion, worry, peace, storm, letting go]

- id: meditations-12-26
  text: >-
    You have forgotten that nothing is anyone’s own. Your child, your body and your very soul all came to you from the divine source.
  author: Marcus Aurelius
  source: Meditations 12.26
  category: mortality
  keywords: [loss, borrowed, child, body, possessions, grief]
