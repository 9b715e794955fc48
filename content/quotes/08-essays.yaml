- id: on-anger-1-1
  text: >-
    Anger is very like a falling building, which breaks itself to pieces on whatever it crushes.
  author: Seneca
  source: On Anger 1.1
  category: anger
  keywords: [rage, temper, outburst, regret, destructive, shouting]

- id: on-anger-1-5
  text: >-
    Human beings are born to help one another, anger to destroy. They want to come together, it wants to part. They would help even strangers; it attacks even the dearest.
  author: Seneca
  source: On Anger 1.5
  category: anger
  keywords: [argument, family, temper, falling out, hurt, partner]

- id: on-anger-1-7
  text: >-
    It is easier to shut harmful passions out than to rule them, and easier to refuse them entry than to restrain them once admitted.
  author: Seneca
  source: On Anger 1.7
  category: anger
  keywords: [temper, trigger, self-control, provoked, snapping, habit]

- id: on-anger-1-18
  text: >-
    Reason wants its decision to be just. Anger wants whatever it has decided to look just.
  author: Seneca
  source: On Anger 1.18
  category: anger
  keywords: [argument, fair, stubborn, right, judging, dispute]

- id: on-anger-1-18-b
  text: >-
    Reason gives both sides time, then asks an adjournment for itself as well, to have room to shake out the truth. Anger is in a hurry.
  author: Seneca
  source: On Anger 1.18
  category: mind
  keywords: [complaint, both sides, hasty, accused, decision, conflict]

- id: on-anger-2-22
  text: >-
    Some false things wear the look of truth. Always allow time: the passing days bring the truth into the open.
  author: Seneca
  source: On Anger 2.22
  category: mind
  keywords: [rumour, gossip, headline, outrage, jumping to conclusions, online]

- id: on-anger-2-24
  text: >-
    Suspicion will never be short of arguments. We need to be simple, and to give things a generous reading.
  author: Seneca
  source: On Anger 2.24
  category: mind
  keywords: [suspicion, ignored, text, snub, paranoid, jealous]

- id: on-anger-2-26
  text: >-
    How foolish to be angry with objects, which have not deserved our anger and cannot feel it.
  author: Seneca
  source: On Anger 2.26
  category: anger
  keywords: [computer, printer, traffic, broken, frustrated, technology]

- id: on-anger-2-28
  text: >-
    Other people’s faults are in plain view. Ours hang behind us.
  author: Seneca
  source: On Anger 2.28
  category: anger
  keywords: [hypocrisy, criticising, blame, judging, faults, teenager]

- id: on-anger-2-31
  text: >-
    Think of everything, and expect it. Even in a good character something rough will crop up.
  author: Seneca
  source: On Anger 2.31
  category: control
  keywords: [expectations, let down, surprised, disappointed, friend, prepare]

- id: on-anger-2-34
  text: >-
    Is someone angry? Challenge them with kindness in return. A quarrel collapses as soon as one side deserts it. It takes two to fight.
  author: Seneca
  source: On Anger 2.34
  category: anger
  keywords: [quarrel, feud, argument, comments, neighbour, last word]

- id: on-anger-3-5
  text: >-
    Revenge is a confession of pain. It is no great mind that an injury can bend.
  author: Seneca
  source: On Anger 3.5
  category: anger
  keywords: [revenge, insult, payback, ex, troll, pride]

- id: on-anger-3-7
  text: >-
    Whenever you attempt something, measure yourself, the undertaking and your means together. Regret over work left unfinished will sour your temper.
  author: Seneca
  source: On Anger 3.7
  category: control
  keywords: [overcommitted, project, planning, frustrated, unfinished, workload]

- id: on-anger-3-9
  text: >-
    There is an old saying that a tired person looks for a quarrel. So does a hungry one, and a thirsty one, and anyone whom something is chafing.
  author: Seneca
  source: On Anger 3.9
  category: anger
  keywords: [hungry, tired, irritable, snapping, exhausted, grumpy]

- id: on-anger-3-11
  text: >-
    It does no good to see everything and hear everything. Whoever asks what has been said about them, and digs up spiteful talk even when it was private, destroys their own peace.
  author: Seneca
  source: On Anger 3.11
  category: anger
  keywords: [gossip, comments, snooping, reviews, group chat, offended]

- id: on-anger-3-12
  text: >-
    Let us stand in the place of the person we are angry with. It is an unfair estimate of ourselves that makes us angry: we will not put up with what we would gladly do.
  author: Seneca
  source: On Anger 3.12
  category: anger
  keywords: [empathy, unfair, driver, colleague, double standard, perspective]

- id: on-anger-3-13
  text: >-
    Let your face relax, your voice grow gentler, your step slower. Little by little the inside takes its shape from the outside.
  author: Seneca
  source: On Anger 3.13
  category: anger
  keywords: [calm down, shouting, voice, tense, children, temper]

- id: on-anger-3-26
  text: >-
    Let us be gentler with one another. We are flawed people living among flawed people, and only one thing can give us peace: an agreement to go easy on each other.
  author: Seneca
  source: On Anger 3.26
  category: others
  keywords: [forgive, patience, marriage, family, flaws, housemate]

- id: on-anger-3-27
  text: >-
    How much better to mend an injury than to pay it back! Getting even eats up time, and invites many injuries while nursing one. We all stay angry longer than we stay hurt.
  author: Seneca
  source: On Anger 3.27
  category: anger
  keywords: [revenge, grudge, resentment, betrayal, heal, hurt]

- id: on-anger-3-30
  text: >-
    Let us enjoy what is ours without comparing it. You will never be happy while someone happier is a torture to you.
  author: Seneca
  source: On Anger 3.30
  category: desire
  keywords: [envy, comparison, social media, sibling, bonus, jealous]

- id: on-anger-3-36
  text: >-
    When the lamp has been taken away and my wife, used by now to this habit of mine, has fallen silent, I go through my whole day and retrace what I did and said. I hide nothing from myself.
  author: Seneca
  source: On Anger 3.36
  category: character
  keywords: [evening, journal, review, sleep, reflection, habit]

- id: on-anger-3-36-b
  text: >-
    You corrected that man more freely than you should have, and so you offended him without improving him. In future, consider whether what you say is true, and also whether the hearer can bear the truth.
  author: Seneca
  source: On Anger 3.36
  category: others
  keywords: [feedback, blunt, criticism, tact, honesty, advice]

- id: on-anger-3-42
  text: >-
    What good is it to declare our feuds as though we were born to live for ever, and squander so short a life?
  author: Seneca
  source: On Anger 3.42
  category: anger
  keywords: [feud, grudge, estranged, life is short, sibling, reconcile]

- id: on-anger-3-43
  text: >-
    While we have breath and human company, let us look after our humanity. Let nobody have cause to fear us, and nobody be in danger from us.
  author: Seneca
  source: On Anger 3.43
  category: others
  keywords: [kindness, strangers, humanity, cruelty, life is short, decency]

- id: on-the-shortness-of-life-1
  text: >-
    We are not short of time; we waste so much of it. Life is long enough, and generously given for the greatest things, if the whole of it is well invested.
  author: Seneca
  source: On the Shortness of Life 1
  category: time
  keywords: [no time, wasted, busy, life is short, scrolling, priorities]

- id: on-the-shortness-of-life-3
  text: >-
    People are tight-fisted in guarding their property, yet when it comes to losing time they are lavish with the one thing it is honourable to be mean about.
  author: Seneca
  source: On the Shortness of Life 3
  category: time
  keywords: [saying no, boundaries, money, calendar, requests, wasted]

- id: on-the-shortness-of-life-3-b
  text: >-
    You fear everything as mortals do, and you desire everything as though you were immortal.
  author: Seneca
  source: On the Shortness of Life 3
  category: mortality
  keywords: [fear, wanting, someday, greed, death, ambition]

- id: on-the-shortness-of-life-7
  text: >-
    Learning how to live takes a whole life. And, what may surprise you more, it takes a whole life to learn how to die.
  author: Seneca
  source: On the Shortness of Life 7
  category: mortality
  keywords: [learning, death, ageing, wisdom, lifelong, beginner]

- id: on-the-shortness-of-life-7-b
  text: >-
    Do not suppose from grey hair or wrinkles that a man has lived long. He has only existed long.
  author: Seneca
  source: On the Shortness of Life 7
  category: time
  keywords: [ageing, drifting, birthday, autopilot, regret, years]

- id: on-the-shortness-of-life-8
  text: >-
    No one will restore your years, and no one will give you back to yourself. Life will go on the way it began, making no commotion and giving no warning of its speed.
  author: Seneca
  source: On the Shortness of Life 8
  category: time
  keywords: [years, regret, wasted, ageing, delay, urgency]

- id: on-the-shortness-of-life-9
  text: >-
    The greatest obstacle to living is expectation, which hangs on tomorrow and loses today.
  author: Seneca
  source: On the Shortness of Life 9
  category: time
  keywords: [waiting, someday, procrastination, future, today, on hold]

- id: on-the-shortness-of-life-9-b
  text: >-
    You are arranging what lies in Fortune’s hand, and letting go of what lies in your own.
  author: Seneca
  source: On the Shortness of Life 9
  category: control
  keywords: [planning, uncertainty, outcome, worry, luck, control]

- id: on-the-shortness-of-life-10
  text: >-
    A calm and untroubled mind can roam through every part of its life. The minds of the busy, as though under a yoke, cannot turn and look back.
  author: Seneca
  source: On the Shortness of Life 10
  category: time
  keywords: [past, memory, busy, reflection, calm, nostalgia]

- id: on-the-shortness-of-life-14
  text: >-
    No age is closed to us; we are admitted to them all. If we care to step beyond the narrow limits of human weakness, there is a vast stretch of time to walk about in.
  author: Seneca
  source: On the Shortness of Life 14
  category: time
  keywords: [reading, books, history, lonely, learning, perspective]

- id: on-the-shortness-of-life-15
  text: >-
    We like to say that we had no power over which parents we drew, that chance assigned them. Yet we are free to be born as we choose.
  author: Seneca
  source: On the Shortness of Life 15
  category: control
  keywords: [parents, upbringing, family, childhood, identity, role model]

- id: on-the-shortness-of-life-16
  text: >-
    They lose the day in waiting for the night, and the night in fear of the dawn.
  author: Seneca
  source: On the Shortness of Life 16
  category: time
  keywords: [weekend, sunday, dread, looking forward, restless, holiday]

- id: on-tranquillity-of-mind-4
  text: >-
    The work of a good citizen is never useless. They help by being heard and seen, by a look, a nod, a silent determination, by the very way they walk.
  author: Seneca
  source: On Tranquillity of Mind 4
  category: adversity
  keywords: [sidelined, demoted, useless, retired, powerless, citizen]

- id: on-tranquillity-of-mind-7
  text: >-
    Nothing delights the mind like a faithful and affectionate friendship. What a blessing it is to have hearts ready to receive any secret safely, people whose conversation eases your anxiety.
  author: Seneca
  source: On Tranquillity of Mind 7
  category: others
  keywords: [friendship, confide, lonely, secret, talk, support]

- id: on-tranquillity-of-mind-10
  text: >-
    Bring reason to your difficulties. Hard things can be softened, narrow things widened, and heavy things press less on those who carry them with skill.
  author: Seneca
  source: On Tranquillity of Mind 10
  category: adversity
  keywords: [stuck, burden, carer, limits, coping, problem]

- id: on-tranquillity-of-mind-13
  text: >-
    “I will sail, unless something happens. I will be praetor, unless something prevents it. My business will succeed, unless something intervenes.” This is why we say that nothing takes the wise by surprise.
  author: Seneca
  source: On Tranquillity of Mind 13
  category: control
  keywords: [plans, cancelled, travel, business, expectations, election]

- id: on-tranquillity-of-mind-14
  text: >-
    We should make ourselves adaptable, and not grow too fond of what we had planned. Let us cross over to wherever chance has led us, without dreading a change of purpose or position.
  author: Seneca
  source: On Tranquillity of Mind 14
  category: control
  keywords: [change, flexible, plans, rigid, redundancy, moving]

- id: on-tranquillity-of-mind-17
  text: >-
    Minds must be given relaxation. They rise better and keener after rest. Rich fields must not be forced, for cropping without a break will soon exhaust them.
  author: Seneca
  source: On Tranquillity of Mind 17
  category: mind
  keywords: [rest, burnout, tired, holiday, overwork, break]

- id: on-tranquillity-of-mind-17-b
  text: >-
    We should wander on walks out of doors, so that the open sky and plenty of air can enlarge and lift the mind.
  author: Seneca
  source: On Tranquillity of Mind 17
  category: mind
  keywords: [walk, outdoors, fresh air, stuck, low, cooped up]

- id: on-the-happy-life-1
  text: >-
    Nothing matters more than that we should not follow the flock ahead like sheep, going where everyone goes instead of where we ought to go.
  author: Seneca
  source: On the Happy Life 1
  category: mind
  keywords: [peer pressure, crowd, trends, conform, online, fitting in]

- id: on-the-happy-life-22
  text: >-
    If my riches drain away, they will take nothing with them but themselves.
  author: Seneca
  source: On the Happy Life 22
  category: desire
  keywords: [money, savings, investments, wealth, loss, identity]

- id: on-the-happy-life-24
  text: >-
    Any place with a human being in it has room for a kindness.
  author: Seneca
  source: On the Happy Life 24
  category: others
  keywords: [kindness, strangers, helping, charity, giving, neighbour]

- id: on-benefits-2-1
  text: >-
    Let us give as we would want to receive: above all willingly, quickly and with no hesitation.
  author: Seneca
  source: On Benefits 2.1
  category: others
  keywords: [gift, giving, lending, favour, generosity, help]

- id: on-benefits-2-11
  text: >-
    Let the one who did the kindness keep silent, and the one who received it tell the story.
  author: Seneca
  source: On Benefits 2.11
  category: others
  keywords: [gift, favour, boasting, thanks, credit, owed]

- id: on-benefits-2-22
  text: >-
    Whoever accepts a kindness gratefully has paid back the first instalment.
  author: Seneca
  source: On Benefits 2.22
  category: others
  keywords: [gratitude, accepting help, gift, debt, thanks, pride]

- id: on-benefits-3-1
  text: >-
    It is ungrateful to deny a kindness, to hide it, or to make no return. But the most ungrateful of all is the one who has forgotten it.
  author: Seneca
  source: On Benefits 3.1
  category: others
  keywords: [gratitude, forgetting, thanks, teacher, parents, favour]

- id: consolation-to-marcia-10
  text: >-
    The heart must often be reminded to love things as sure to leave, indeed as already leaving.
  author: Seneca
  source: Consolation to Marcia 10
  category: mortality
  keywords: [children, love, parents, growing up, precious, loss]

- id: consolation-to-marcia-12
  text: >-
    That you had him, that you loved him, is itself the reward. It is better for us to be given good things that will leave than to be given none.
  author: Seneca
  source: Consolation to Marcia 12
  category: mortality
  keywords: [grief, child, love, loss, worth it, bereavement]

- id: consolation-to-helvia-5
  text: >-
    Everything Fortune lavished on me, money, office, influence, I put where she could take it back without disturbing me. And so she has taken those things, but she has not torn them away.
  author: Seneca
  source: Consolation to Helvia 5
  category: adversity
  keywords: [money, demoted, status, loss, luck, fired]

- id: consolation-to-helvia-8
  text: >-
    Wherever we move, the two finest things will come with us: nature, which we all share, and the virtue that is our own.
  author: Seneca
  source: Consolation to Helvia 8
  category: adversity
  keywords: [moving, homesick, emigrating, evicted, exile, starting again]

- id: consolation-to-helvia-17
  text: >-
    It is better to overcome grief than to cheat it. Grief that has been tricked and led away by pleasures or business rises again, and has gathered strength from the rest.
  author: Seneca
  source: Consolation to Helvia 17
  category: mortality
  keywords: [grief, distraction, keeping busy, avoiding, sadness, mourning]

- id: consolation-to-polybius-18
  text: >-
    Let the tears flow, and let them also cease. Let the groans come from deep in your chest, and let them also have an end.
  author: Seneca
  source: Consolation to Polybius 18
  category: mortality
  keywords: [grief, tears, brother, mourning, crying, healing]

- id: on-providence-4
  text: >-
    No tree is solid and strong unless the wind often beats on it. The very shaking tightens it, and it fixes its roots more surely.
  author: Seneca
  source: On Providence 4
  category: adversity
  keywords: [resilience, hardship, strength, stress, growth, tested]

- id: on-constancy-16
  text: >-
    Do I deserve this or not? If I deserve it, it is a verdict and no insult. If I do not, the one who is being unjust should blush.
  author: Seneca
  source: On Constancy 16
  category: mind
  keywords: [insult, criticism, mocked, feedback, humiliated, offended]

- id: on-clemency-1-6
  text: >-
    We have all done wrong: some gravely, some lightly, some on purpose, some on a chance impulse or carried off by another’s wickedness.
  author: Seneca
  source: On Clemency 1.6
  category: others
  keywords: [guilt, forgive, mistake, shame, mercy, second chance]
