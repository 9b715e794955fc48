- id: discourses-1-1
  text: >-
    We must make the best of what is up to us, and use everything else according to its nature.
  author: Epictetus
  source: Discourses 1.1
  category: control
  keywords: [control, effort, acceptance, limits, stuck, circumstances]

- id: discourses-1-1-b
  text: >-
    When the weather stops us sailing, we sit and fret and keep peering out. “How long until we get a westerly?” As long as it likes, my friend. God did not make you manager of the winds.
  author: Epictetus
  source: Discourses 1.1
  category: control
  keywords: [waiting, delay, weather, flight, checking, impatient]

- id: discourses-1-1-c
  text: >-
    I am bound to die. Am I bound to groan about it? If it has to be chains, does it have to be wailing too? If it has to be exile, who stops me setting off with a laugh, cheerful and at peace?
  author: Epictetus
  source: Discourses 1.1
  category: mortality
  keywords: [death, dignity, forced to move, redundancy, unavoidable, courage]

- id: discourses-1-4
  text: >-
    Suppose I said to an athlete, “Show me your shoulders,” and he answered, “Look at my weights.” Never mind you and your weights! I want to see the effect they have had.
  author: Epictetus
  source: Discourses 1.4
  category: character
  keywords: [progress, self-help, books, gym, results, practice]

- id: discourses-1-6
  text: >-
    What do you think Hercules would have become without the lion, the hydra, the stag and the boar? What would he have done with nothing of the kind to face? Plainly he would have wrapped himself up and slept.
  author: Epictetus
  source: Discourses 1.6
  category: adversity
  keywords: [challenge, hardship, growth, struggle, obstacle, comfort]

- id: discourses-1-6-b
  text: >-
    “But my nose is running!” And what do you have hands for? How much better to wipe your nose than to complain about it.
  author: Epictetus
  source: Discourses 1.6
  category: control
  keywords: [complaining, action, fix it, moaning, helpless, chores]

- id: discourses-1-6-c
  text: >-
    Look at the powers you have, and when you have looked, say, “Bring whatever difficulty you like, Zeus. You have given me the equipment and the means to do myself honour through whatever happens.”
  author: Epictetus
  source: Discourses 1.6
  category: fear
  keywords: [courage, confidence, challenge, ready, crisis, surgery]

- id: discourses-1-12
  text: >-
    When you are alone, call it quiet and freedom. When you are among many people, do not call it a mob, an uproar or a nuisance. Call it a feast and a festival.
  author: Epictetus
  source: Discourses 1.12
  category: mind
  keywords: [lonely, alone, crowds, single, noise, party]

- id: discourses-1-15
  text: >-
    Nothing great comes about suddenly; even a grape or a fig does not. If you tell me now, “I want a fig,” I will answer, “That takes time.” Let it flower first, then set its fruit, then ripen.
  author: Epictetus
  source: Discourses 1.15
  category: time
  keywords: [patience, slow progress, reconciliation, waiting, recovery, learning]

- id: discourses-1-18
  text: >-
    I heard a noise at the window, ran down and found my iron lamp gone. I reasoned that the man who took it had felt something understandable. Well then, I said, tomorrow you will find a clay one.
  author: Epictetus
  source: Discourses 1.18
  category: adversity
  keywords: [theft, burglary, stolen, phone, possessions, loss]

- id: discourses-1-18-b
  text: >-
    What does “thieves and robbers” mean? That they have lost their way about good and evil. Should we be angry with them, then, or pity them?
  author: Epictetus
  source: Discourses 1.18
  category: anger
  keywords: [cheated, scam, wrongdoer, outrage, pity, forgiveness]

- id: discourses-1-20
  text: >-
    See how many ways the assayer tests a coin: by sight, touch, smell and finally by hearing. So, where we think it matters whether we are mistaken, we bring great attention to telling things apart.
  author: Epictetus
  source: Discourses 1.20
  category: mind
  keywords: [fake news, rumour, checking, believing, scam, evidence]

- id: discourses-1-21
  text: >-
    Who are these people you want to be admired by? Aren’t they the ones you are always calling mad? Well then, do you want the admiration of madmen?
  author: Epictetus
  source: Discourses 1.21
  category: others
  keywords: [admiration, followers, popularity, approval, fame, impress]

- id: discourses-1-27
  text: >-
    Impressions come to us in four ways. Things are, and appear so; or are not, and do not appear to be; or are, and do not appear; or are not, and yet appear. In every case, the educated person’s task is to hit the mark.
  author: Epictetus
  source: Discourses 1.27
  category: mind
  keywords: [appearances, doubt, suspicion, misreading, truth, assumption]

- id: discourses-1-27-b
  text: >-
    What help can we find against a habit? The contrary habit.
  author: Epictetus
  source: Discourses 1.27
  category: character
  keywords: [bad habit, quitting, phone, smoking, routine, change]

- id: discourses-1-28
  text: >-
    When someone agrees to what is false, be sure that he had no wish to agree to a falsehood. The false thing seemed true to him.
  author: Epictetus
  source: Discourses 1.28
  category: others
  keywords: [wrong, argument, politics, stubborn, misinformation, relatives]

- id: discourses-2-2
  text: >-
    If you want to keep what is in your own power and naturally free, and are content with that, what else is there to worry about? If you want to be self-respecting and trustworthy, who is going to stop you?
  author: Epictetus
  source: Discourses 2.2
  category: control
  keywords: [court, dispute, integrity, pressure, honesty, hearing]

- id: discourses-2-4
  text: >-
    Human beings are born for fidelity, and whoever overturns it overturns what is distinctly human.
  author: Epictetus
  source: Discourses 2.4
  category: others
  keywords: [affair, loyalty, cheating, marriage, trust, promise]

- id: discourses-2-5
  text: >-
    The counters are neither good nor bad, and nor are the dice. How do I know what will fall? But to use what does fall with care and skill, that is my business.
  author: Epictetus
  source: Discourses 2.5
  category: control
  keywords: [luck, chance, bad hand, unfair, outcome, gamble]

- id: discourses-2-5-b
  text: >-
    What can I do on a voyage? I can choose the captain, the sailors, the day and the moment. Then a storm falls on us. What more is there for me to worry about? My part is done.
  author: Epictetus
  source: Discourses 2.5
  category: control
  keywords: [preparation, travel, plans, disaster, hindsight, responsibility]

- id: discourses-2-9
  text: >-
    Each person is strengthened and preserved by the matching actions: the carpenter by carpentry, the grammarian by grammar. In the same way, modest actions keep a person modest and faithful actions keep him faithful, while their opposites destroy him.
  author: Epictetus
  source: Discourses 2.9
  category: character
  keywords: [habits, honesty, practice, identity, trust, craft]

- id: discourses-2-11
  text: >-
    For those who come to it properly, by the door, philosophy begins with an awareness of their own weakness and helplessness in the things that matter most.
  author: Epictetus
  source: Discourses 2.11
  category: character
  keywords: [beginner, weakness, humility, admitting, help, starting]

- id: discourses-2-12
  text: >-
    When a guide finds someone wandering, he leads him to the right road. He does not laugh at him or insult him and walk off. So show the other person the truth, and you will see him follow.
  author: Epictetus
  source: Discourses 2.12
  category: others
  keywords: [teaching, explaining, parenting, mistake, mocking, trainee]

- id: discourses-2-13
  text: >-
    When I see someone anxious, I say, “What can he be wanting?” If he did not want something that is not up to him, how could he still be anxious?
  author: Epictetus
  source: Discourses 2.13
  category: fear
  keywords: [anxiety, worry, nervous, stress, results, sleepless]

- id: discourses-2-13-b
  text: >-
    A musician is not anxious when he sings alone, but he is when he enters the theatre, however fine his voice and his playing. He wants applause as well as to sing well, and that is no longer up to him.
  author: Epictetus
  source: Discourses 2.13
  category: fear
  keywords: [stage fright, presentation, audition, public speaking, nerves, performance]

- id: discourses-2-15
  text: >-
    Some people think they must stand immovably by everything they have decided. But first the decision has to be a sound one.
  author: Epictetus
  source: Discourses 2.15
  category: mind
  keywords: [stubborn, decision, changing your mind, sunk cost, pride, commitment]

- id: discourses-2-16
  text: >-
    At sea, I look round, see no land and lose my head, imagining that if we are wrecked I must swallow all this water. So what is disturbing me? The sea? No, my opinion.
  author: Epictetus
  source: Discourses 2.16
  category: fear
  keywords: [catastrophising, flying, panic, imagination, worst case, overwhelmed]

- id: discourses-2-17
  text: >-
    What is the first task of someone who takes up philosophy? To throw away conceit. It is impossible to begin learning what you think you already know.
  author: Epictetus
  source: Discourses 2.17
  category: mind
  keywords: [know-it-all, learning, feedback, ego, expert, new job]

- id: discourses-2-18
  text: >-
    Every habit and ability is kept up and strengthened by the matching actions: walking by walking, running by running. If you want to be a reader, read. If you want to be a writer, write.
  author: Epictetus
  source: Discourses 2.18
  category: character
  keywords: [habit, practice, routine, writing, exercise, consistency]

- id: discourses-2-18-b
  text: >-
    If you do not want to be bad-tempered, do not feed the habit. Keep quiet to begin with, and count your days without anger. “Once I was angry daily; now it is every other day, then every third, then every fourth.”
  author: Epictetus
  source: Discourses 2.18
  category: anger
  keywords: [temper, streak, shouting, habit, snapping, progress]

- id: discourses-2-18-c
  text: >-
    Do not be swept away by its sharpness. Say, “Wait for me a moment, impression. Let me find out who you are and what your business is. Let me test you.”
  author: Epictetus
  source: Discourses 2.18
  category: mind
  keywords: [pause, impulse, reaction, urge, message, jumping to conclusions]

- id: discourses-2-18-d
  text: >-
    When you have been angry, know that this one harm is not all that has happened to you. You have also strengthened the habit, like throwing dry sticks on a fire.
  author: Epictetus
  source: Discourses 2.18
  category: anger
  keywords: [venting, rage, outburst, ranting, road rage, resentment]

- id: discourses-2-18-e
  text: >-
    Do not let an impression lead you on by painting pictures of what comes next, or it will seize you and go where it likes. Bring in another to oppose it, one that is fine and noble.
  author: Epictetus
  source: Discourses 2.18
  category: mind
  keywords: [rumination, fantasy, spiral, jealousy, daydream, overthinking]

- id: discourses-2-19
  text: >-
    Show me someone who stays happy through illness, through danger, on his deathbed, in exile, in disgrace. Show me! By the gods, I long to see a Stoic.
  author: Epictetus
  source: Discourses 2.19
  category: adversity
  keywords: [illness, disgrace, happiness, danger, resilience, example]

- id: discourses-2-22
  text: >-
    Have you never seen puppies nuzzling and playing together, so that you said, “Nothing could be friendlier”? To see what the friendship is, throw a piece of meat between them, and you will find out.
  author: Epictetus
  source: Discourses 2.22
  category: others
  keywords: [friendship, inheritance, rivalry, money, falling out, loyalty]

- id: discourses-2-23
  text: >-
    It is as if someone travelling home found a good inn, liked it, and stayed there. You have forgotten your purpose, my friend. You were only meant to be passing through.
  author: Epictetus
  source: Discourses 2.23
  category: time
  keywords: [distraction, purpose, comfort, drifting, goals, sidetracked]

- id: discourses-3-3
  text: >-
    The soul is like a dish of water, and impressions are like the ray of light that falls on it. When the water is shaken the ray seems to shake too, yet it does not.
  author: Epictetus
  source: Discourses 3.3
  category: mind
  keywords: [upset, agitated, tired, calm, clarity, mood]

- id: discourses-3-4
  text: >-
    Whom do I want to win, then? The winner. That way the one I want will always win.
  author: Epictetus
  source: Discourses 3.4
  category: desire
  keywords: [sport, football, losing, fan, contest, result]

- id: discourses-3-5
  text: >-
    Illness and death overtake the farmer as he tills the ground and the sailor on his voyage. What do you want to be doing when they overtake you? For you must be overtaken doing something.
  author: Epictetus
  source: Discourses 3.5
  category: mortality
  keywords: [death, priorities, purpose, illness, career, meaning]

- id: discourses-3-9
  text: >-
    A child reaches into a narrow-necked jar for figs and nuts. He fills his hand, cannot get it out, and cries. Drop a few and you will get it out. Do the same with desire: want fewer things, and you will have them.
  author: Epictetus
  source: Discourses 3.9
  category: desire
  keywords: [greed, too much, overcommitted, choices, wanting, letting go]

- id: discourses-3-10
  text: >-
    Do your fever well, and you have played a feverish person’s whole part. And what does doing it well mean? Blaming neither God nor anyone else, and not being crushed by what happens.
  author: Epictetus
  source: Discourses 3.10
  category: adversity
  keywords: [fever, sick, patient, doctor, hospital, recovery]

- id: discourses-3-10-b
  text: >-
    When the doctor comes in, do not be frightened of what he will say. If he says, “You are doing nicely,” do not be overjoyed, and if he says, “You are doing badly,” do not lose heart.
  author: Epictetus
  source: Discourses 3.10
  category: fear
  keywords: [doctor, test results, diagnosis, appointment, scan, health]

- id: discourses-3-12
  text: >-
    We should admit no impression unexamined. We should say, “Wait, let me see who you are and where you come from,” as the night watch says, “Show me your pass.”
  author: Epictetus
  source: Discourses 3.12
  category: mind
  keywords: [thoughts, headline, beliefs, suspicion, inner critic, checking]

- id: discourses-3-12-b
  text: >-
    I lean towards pleasure, so for the sake of training I will throw my weight to the other side, further than is needed. I shrink from hard work, so I will drill and exercise my impressions to meet it.
  author: Epictetus
  source: Discourses 3.12
  category: desire
  keywords: [discipline, indulgence, avoidance, laziness, training, comfort]

- id: discourses-3-16
  text: >-
    Put a dead coal beside a burning one, and either the first will put out the second or the second will set the first alight.
  author: Epictetus
  source: Discourses 3.16
  category: others
  keywords: [friends, influence, peer pressure, company, negativity, drinking]

- id: discourses-3-18
  text: >-
    When disturbing news is brought to you, have this ready: news is never about anything that lies in your own will. Can any messenger report that you have judged badly, or desired badly?
  author: Epictetus
  source: Discourses 3.18
  category: fear
  keywords: [bad news, headlines, phone call, shock, rumour, doomscrolling]

- id: discourses-3-19
  text: >-
    When we were children and tripped because we were gawping, the nurse did not scold us. She smacked the stone. But what had the stone done? Should it have moved because a child was being silly?
  author: Epictetus
  source: Discourses 3.19
  category: anger
  keywords: [blame, excuses, responsibility, accident, children, fault]

- id: discourses-3-20
  text: >-
    A bad neighbour? Bad for himself, but good for me. He gives my good temper and my fairness their exercise.
  author: Epictetus
  source: Discourses 3.20
  category: others
  keywords: [neighbour, difficult people, patience, noise, colleague, rude]

- id: discourses-3-20-b
  text: >-
    This is the wand of Hermes. “Touch what you like,” they say, “and it will turn to gold.” No: bring what you like, and I will turn it to good.
  author: Epictetus
  source: Discourses 3.20
  category: adversity
  keywords: [setback, poverty, illness, opportunity, failure, bad luck]

- id: discourses-3-23
  text: >-
    First tell yourself who you want to be. Then do what you do in keeping with it.
  author: Epictetus
  source: Discourses 3.23
  category: character
  keywords: [goals, identity, direction, resolution, purpose, career]

- id: discourses-3-23-b
  text: >-
    The philosopher’s school is a surgery. You should not walk out of it having enjoyed yourself; you should have felt some pain, because you were not in sound health when you came in.
  author: Epictetus
  source: Discourses 3.23
  category: character
  keywords: [feedback, hard truth, criticism, discomfort, growth, honesty]

- id: discourses-3-24
  text: >-
    What you love is yours for now. It can be taken away, and it is not for ever. It is like a fig or a bunch of grapes, which comes when the year brings it round.
  author: Epictetus
  source: Discourses 3.24
  category: mortality
  keywords: [grief, love, bereavement, missing someone, parent, partner]

- id: discourses-3-24-b
  text: >-
    If you long for your son or your friend at a time when he is not given to you, know that you are longing for a fig in winter.
  author: Epictetus
  source: Discourses 3.24
  category: time
  keywords: [missing someone, nostalgia, empty nest, ex, distance, longing]

- id: discourses-3-24-c
  text: >-
    Do not let what has gone wrong in another person become an evil for you. You were not born to be dragged down with others or to share their misery. You were born to share their happiness.
  author: Epictetus
  source: Discourses 3.24
  category: others
  keywords: [bad mood, boundaries, partner, negativity, rescuing, family]

- id: discourses-3-25
  text: >-
    Even if we give up here, nobody stops us competing again, and we need not wait four years for the next Olympics. As soon as you have picked yourself up and found the same zeal, you may rejoin the contest.
  author: Epictetus
  source: Discourses 3.25
  category: adversity
  keywords: [relapse, failure, starting again, gave up, streak, second chance]

- id: discourses-4-1
  text: >-
    Freedom is not gained by getting your fill of what you desire. It is gained by dismantling the desire.
  author: Epictetus
  source: Discourses 4.1
  category: desire
  keywords: [freedom, wanting, craving, ambition, satisfaction, money]

- id: discourses-4-2
  text: >-
    Nobody can make progress while facing both ways. Waver, and you will neither improve as you should nor get what you used to get.
  author: Epictetus
  source: Discourses 4.2
  category: character
  keywords: [indecision, old friends, commitment, half-hearted, priorities, change]

- id: discourses-4-3
  text: >-
    Whenever you lose something external, have this question ready: what am I getting in its place? If that is worth more, never say, “I have made a loss.”
  author: Epictetus
  source: Discourses 4.3
  category: adversity
  keywords: [loss, cost, sacrifice, money, trade-off, honesty]

- id: discourses-4-4
  text: >-
    Remember that the desire for power and riches is not the only one that makes us small and subject to others. So does the desire for quiet, for leisure, for travel and for learning.
  author: Epictetus
  source: Discourses 4.4
  category: desire
  keywords: [peace and quiet, holiday, interrupted, retirement, busy, leisure]

- id: discourses-4-4-b
  text: >-
    If you fall in with a crowd, call it the games, a gathering, a festival, and try to celebrate along with everyone. What sight is more pleasant, to one who loves humankind, than a great many people?
  author: Epictetus
  source: Discourses 4.4
  category: others
  keywords: [crowds, commute, tourists, noise, strangers, city]

- id: discourses-4-5
  text: >-
    A good and wise person quarrels with nobody and, as far as he is able, does not let others quarrel either.
  author: Epictetus
  source: Discourses 4.5
  category: anger
  keywords: [quarrel, fight, argument, peacemaker, family, conflict]

- id: discourses-4-6
  text: >-
    How can my judgements be right, if I am not content to be who I am and get in a flutter about how I seem?
  author: Epictetus
  source: Discourses 4.6
  category: character
  keywords: [image, pity, reputation, insecurity, appearances, self-worth]

- id: discourses-4-6-b
  text: >-
    “But others will get more, and be honoured before me.” What could be more reasonable than that people who have worked hard for a thing should have more of it? They have worked for office, and you on your judgements.
  author: Epictetus
  source: Discourses 4.6
  category: desire
  keywords: [envy, promotion, passed over, success, ambition, comparison]

- id: discourses-4-8
  text: >-
    Practise philosophy by yourself for a little while. That is how fruit comes: the seed must be buried for a time, lie hidden, and grow little by little if it is to ripen.
  author: Epictetus
  source: Discourses 4.8
  category: time
  keywords: [patience, announcing, early success, project, growth, quiet]

- id: discourses-4-9
  text: >-
    When you see that someone is rich, look at what you have instead. If you have no need of riches, know that you have more than he does, and something worth far more.
  author: Epictetus
  source: Discourses 4.9
  category: desire
  keywords: [rich, envy, enough, contentment, salary, comparison]

- id: discourses-4-10
  text: >-
    What do you want death to find you doing? For my part, something worthy of a human being: something kind, useful to everyone, and noble.
  author: Epictetus
  source: Discourses 4.10
  category: mortality
  keywords: [death, legacy, meaning, kindness, purpose, service]

- id: discourses-4-12
  text: >-
    Is it possible to be free of faults? No. But it is possible to keep straining towards it. We should be content if, by never letting our attention go slack, we escape at least a few errors.
  author: Epictetus
  source: Discourses 4.12
  category: character
  keywords: [perfectionism, mistakes, faults, trying, guilt, good enough]

- id: discourses-4-12-b
  text: >-
    If paying attention will be good for you tomorrow, how much better today! Do it today, so that you are able to tomorrow as well, and do not put it off again to the day after.
  author: Epictetus
  source: Discourses 4.12
  category: time
  keywords: [tomorrow, procrastination, postponing, diet, starting, resolution]

- id: discourses-4-12-c
  text: >-
    When you let your attention go for a little while, do not imagine you will pick it up again whenever you choose. First a habit of not attending sets in, and then a habit of putting attention off.
  author: Epictetus
  source: Discourses 4.12
  category: mind
  keywords: [distraction, attention, phone, focus, scrolling, drifting]

- id: discourses-4-13
  text: >-
    Suppose my cask is watertight and yours has a hole in it. You leave your wine with me, and then complain that I do not trust you with mine. But your cask has a hole in it!
  author: Epictetus
  source: Discourses 4.13
  category: others
  keywords: [secret, trust, confiding, gossip, privacy, oversharing]
