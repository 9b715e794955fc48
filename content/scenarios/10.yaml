- id: upstairs-at-six
  version: 1
  title: The people upstairs start thumping at six
  tags: [strangers, neighbours, noise]
  situation: >-
    New tenants moved in above you three weeks ago, and every morning at six something thunders across their bare floor. You work late and need to sleep until eight. You have never met them, and nobody has told them how sound carries in this building. In your head they have become monsters.
  quoteId: meditations-5-28
  tryToday: >-
    Think of someone whose habit annoys you, and check whether they have ever actually been told.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Buy some good earplugs and practise not minding.
      outcome: >-
        You mind through the earplugs, and take to checking the stairs before going out. It passes for tolerance, but you have judged a two-minute conversation to be more dangerous than a year without proper sleep.
    - id: b
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Go up this evening for a friendly word about how much comes through the ceiling.
      outcome: >-
        The monster is two years old and has a wooden fire engine. His father is appalled and promises a rug. You still hear it some mornings. They could not be considerate about something that they did not know.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Write down the times for a week and send them to the managing agent.
      outcome: >-
        They get a formal warning as their first word from any neighbour, and are frightened and then hostile. You had convicted them of not caring, without ever finding out whether they knew.

- id: forgiven-lie
  version: 1
  title: You are losing the argument, but you have a trump card
  tags: [love, argument, forgiveness]
  situation: >-
    Two years ago your wife lied about a credit card. She paid it off, has been open ever since, and you told her it was forgiven. Tonight she is upset that you booked a weekend away with friends without asking. She says that she would never keep you in the dark like that.
  quoteId: meditations-9-20
  tryToday: >-
    Pick one old offence that you have said is forgiven. Decide now that it will not be evidence in any future case.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Let that go by, and answer about the weekend.
      outcome: >-
        You lose the argument, as you deserved to, and apologise. Later she says, into the dark, that she knows what you could have said. Forgiving her was a promise about nights like this one, and it has held.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Say, without heat, that you both know that is not quite true.
      outcome: >-
        The weekend is never mentioned again, so you have won. She now understands that the debt can be called in whenever you are cornered. You thought accuracy entitled you to it, but you had given that right away.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell her there is something you could say, and that you are choosing not to.
      outcome: >-
        She flinches exactly as if you had said it, and is expected to be grateful as well. You wanted the use of the weapon and the credit for leaving it in the drawer.

- id: missing-ties
  version: 1
  title: The foreman wants you up there before the rain
  tags: [work, safety, pressure]
  situation: >-
    You are a roofer, paid by the day. Overnight someone has taken two ties out of the scaffold, and the top lift sways when you lean on it. Only the scaffolders may refit them, and they cannot come until tomorrow. The foreman says that it is an hour’s work and the apprentice is willing.
  quoteId: meditations-9-5
  tryToday: >-
    Write down one thing that you will not do for any employer. It is easier to decide before you are asked.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go up yourself, so that the apprentice does not have to.
      outcome: >-
        It holds, today, and the lad learns that this is what a good man does. You saw only two choices, since the third meant looking soft. Next month, on another site, he will volunteer.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Refuse to go up, and leave the others to decide for themselves.
      outcome: >-
        You stand by the van watching a seventeen-year-old climb, and do not breathe properly for an hour. You knew enough to save your own neck. Being called a troublemaker seemed too much to pay for his.
    - id: c
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Stay on the ground, keep the lad with you, and ring the site manager.
      outcome: >-
        The rain gets into a bedroom, you lose the day’s pay, and the foreman may not ask for you again. Those are real costs, and all of them can be recovered from. You compared them with the one that cannot.

- id: over-the-limit
  version: 1
  title: The bidding has passed your limit
  tags: [money, house, auction]
  situation: >-
    Last week, with the bank statements on the table, you and your partner worked out that £240,000 was the most you could pay and still cope with a bad year. Now you are at the auction. You have already chosen where the bed will go. A man in a gilet has just bid 241.
  quoteId: enchiridion-39
  tryToday: >-
    Before you next shop, bid or negotiate, write your stopping point on paper and take the paper with you.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Agree a new and final ceiling with your partner, in a whisper, and stick to that.
      outcome: >-
        You get it for 253, two final ceilings later. Nothing had changed about your income in the interval. You took the ache of wanting the house for new information about what you can afford.
    - id: b
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Shake your head at the auctioneer.
      outcome: >-
        He gets it for 241, which is agony, and you drive home in silence. You cannot know how high he would have gone. Two people who were thinking clearly set that figure for the protection of two who would not be.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Put in one more bid, so that he at least pays what it is worth.
      outcome: >-
        He turns and walks out, and the hammer falls to you, with the margin for a bad year already eaten into. For ten seconds a stranger who also needed somewhere to live had looked like an enemy.

- id: old-nickname
  version: 1
  title: They still call you Puddle
  tags: [friends, teasing, speaking up]
  situation: >-
    Your school friends are kind men who would drive through the night for you. They also still call you Puddle, after an accident on a coach when you were eleven. You have always hated it and always laughed. Next month they meet your fiancée’s family, and Rob is sure to tell the story.
  quoteId: meditations-8-59
  tryToday: >-
    Notice one thing you laugh along with and dislike. Mention it to one person, at a moment when it is not happening.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Have a quiet word with Rob, and ask him to get the others to drop it too.
      outcome: >-
        He is astonished, then upset that you put up with it for thirty years. They slip a few times and kick each other. They had been going on the only evidence you ever gave them, which was laughter.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Have a story ready about Rob, in case he starts.
      outcome: >-
        He starts, and so do you, and your future in-laws learn a good deal. He is bewildered by your venom. You were punishing him for ignoring a wish that you have hidden from him since you were eleven.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Get in first on the night, and tell the story yourself as if it were nothing.
      outcome: >-
        You tell it so well that her father calls you Puddle in his wedding speech. It would have been freedom if you had stopped minding. You still believe that your place among them depends on being a good sport.

- id: felled-pear-tree
  version: 1
  title: They have cut down your father’s pear tree
  tags: [loss, childhood, change]
  situation: >-
    Passing through your home town, you stop outside the house that your family sold twelve years ago. The pear tree your father planted has gone, and the garden is paved, with a ramp to the door. A woman is unloading shopping on the spot where your swing was. She smiles at you.
  quoteId: enchiridion-11-b
  tryToday: >-
    Describe a place that no longer exists to someone who never saw it, including one smell and one sound.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Introduce yourself, and mention what that tree meant to your family.
      outcome: >-
        Her smile goes, and she finds herself explaining her husband’s wheelchair to a stranger. You spoke as though you had kept some share in the place. Your family took the money and handed over all the keys.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Take a photograph to show your brother what has been done.
      outcome: >-
        He is as miserable as you hoped, and now whenever either of you thinks of the garden you see paving. You supposed that your childhood was stored at that address and had been destroyed there.
    - id: c
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Smile back, take one more look, and walk on to the station.
      outcome: >-
        You have a lump in your throat as far as the corner. On the train you find that you can still climb it, branch by branch. Your family made that garden fit their lives, and hers has done the same.

- id: wrong-tablet
  version: 1
  title: The tablet is a different colour tonight
  tags: [health, hospital, speaking up]
  situation: >-
    On your third night in hospital, a nurse you have not seen before hands you a pink tablet. Yours have always been white. She calls you Mrs Harris, and your name is Harrison. She is visibly run off her feet, two bells are ringing, and she is waiting for you to swallow.
  quoteId: meditations-10-12
  tryToday: >-
    Ask one checking question today that you would normally swallow for fear of being a nuisance.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Take it, and mention the colour to the doctor in the morning.
      outcome: >-
        It may have been only another brand. You lie awake listening to your pulse, with no way of taking it back out. A minute of a busy woman’s time seemed a bigger thing to ask than it was.
    - id: b
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Hold on to it until she has checked your wristband against the chart.
      outcome: >-
        She breathes out through her nose, and checks. It is your usual drug from a different maker, and you have held her up for nothing, as it turns out. Two things did not match, and asking was right whatever the answer.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Refuse it, and say that you will take nothing more from her.
      outcome: >-
        Your dose is three hours late while someone else is found, and nobody looks into the tablet. You jumped from a doubt about a pill to a verdict on a person, and skipped the check that would have settled it.

- id: anonymous-roof
  version: 1
  title: Everyone thinks the wrong man paid for the roof
  tags: [success, generosity, credit]
  situation: >-
    After your best year in business you paid for the village hall’s roof, on condition that nobody be told. The toddler group is dry again. At the reopening you hear that the village has decided it must have been the retired colonel, who denies it, which people take for modesty.
  quoteId: meditations-7-73
  tryToday: >-
    Do one useful thing today that cannot be traced to you, and watch for the moment when you want to mention it.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Agree that it was good of whoever it was, and have more cake.
      outcome: >-
        It prickles, and you learn something about your motives from the prickling. Then it starts to rain, and everybody looks up and cheers. That was what you ordered, and it has been delivered in full.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Let the treasurer know that she need not keep the secret if anyone asks.
      outcome: >-
        It is round the village by Tuesday, along with the fact that you wanted it to be. People thank you a little drily. You had been counting on being found out, and the secrecy was to have been part of the credit.
    - id: c
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Say only that you happen to know it was not the colonel.
      outcome: >-
        They ask how you know, and you look mysterious until somebody guesses. He had taken nothing from you and said so himself. You could bear having no praise until you saw another man getting it.

- id: yes-by-reflex
  version: 1
  title: You can feel yourself about to say yes
  tags: [habits, busyness, refusing]
  situation: >-
    You already do the temple accounts, the school run for two families and your father’s prescriptions, and last week you cried in a car park from tiredness. Now a nice woman with a clipboard asks if you could take on the Saturday food collection. You do not want to. Your mouth is opening.
  quoteId: letters-1-1
  tryToday: >-
    Decline one request today in two sentences, without inventing a reason or offering something else to make up for it.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Thank her warmly for thinking of you, and say no.
      outcome: >-
        She says, “Fair enough,” and turns to the man behind you. You feel like a criminal until about four o’clock. The hours she wanted were already promised to other people, and one or two of them to sleep.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Say that you will look at your diary and let her know.
      outcome: >-
        You carry it about for nine days, avoid her in the chemist’s, and agree when she rings. You knew the answer at the time. Putting it off rested on the hope of a refusal that would disappoint nobody.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell her honestly that you are stretched, and offer every other Saturday.
      outcome: >-
        Half of too much is added to too much, and in March you forget your father’s tablets. You believe that things will fall down without you, and would a little rather be exhausted than find out otherwise.

- id: thirty-votes
  version: 1
  title: You lose the branch election by thirty votes
  tags: [failure, election, losing]
  situation: >-
    After nine years as union branch secretary you have lost by thirty votes in eight hundred. Your own observer watched the count and the recount and says that both were clean. You think that the winner promised things she cannot deliver. Your supporters are gathered by the door, waiting to be told what happens next.
  quoteId: meditations-8-33
  tryToday: >-
    Think of a decision that went against you fairly. Do one thing that helps it to work.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Accept the result, but ask for a review of how the postal ballots were sent out.
      outcome: >-
        The review finds nothing and takes five months, during which half the branch thinks her a cheat. You could not believe that the members had understood you and still said no, so you went looking for another cause.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Shake her hand where your people can see, and arrange a time to give her the files and keys.
      outcome: >-
        Some of them think you gave in too easily, and the drive home is bleak. You asked for nine years of members’ trust on the strength of counts just like this one. You can argue with her from the floor.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Congratulate her, and withdraw from union work to give her a clear run.
      outcome: >-
        Three members halfway through grievances lose the person who knew their cases. You heard a vote about one post as a statement that you are not wanted, though nearly half the branch had just said the opposite.

- id: cinnamon-cure
  version: 1
  title: Your father forwards a cure to the family chat
  tags: [online, family, misinformation]
  situation: >-
    Your father sends the family chat a lot of nonsense, and you generally let it go. Today’s video says that cinnamon can replace diabetes medicine. Your aunt, who uses insulin, has replied: “Wonderful! Stopping the injections from tonight.” She is not joking. Your father is proud, and hates being contradicted by his children.
  quoteId: meditations-8-5
  tryToday: >-
    Sort the last three things you wanted to correct into those that could hurt someone and those that only annoyed you.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Have a private word with your father, and let him put it right in his own way.
      outcome: >-
        He says that he will look into it, and goes to bed. You spent the evening’s one phone call on his dignity, because his displeasure felt nearer than her danger. She needed to hear before her next dose.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Put the medical evidence on the chat now, and tell him that he was wrong to pass the video on.
      outcome: >-
        He replies with two more videos, the cousins take sides, and your aunt mutes the group. You saw a chance to settle years of irritation with him, and the person at risk became a point in the argument.
    - id: c
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Ring your aunt now, and urge her to keep taking her insulin and talk to her nurse.
      outcome: >-
        She is disappointed, and has her injection. You tell the chat that stopping insulin can kill, and your father sulks until Sunday. Most of his nonsense can be left to pass, and you noticed that this could not.

- id: clearing-the-gutter
  version: 1
  title: You clear the gutter while he praises your brother
  tags: [family, father, approval]
  situation: >-
    You are up a ladder clearing your father’s gutters, as you do each autumn. He is holding it, and telling you how well your brother is doing in Dubai. It has been like this for forty years. You have told him twice, seriously, how it feels, and he was puzzled. He is eighty-three.
  quoteId: letters-81-19
  tryToday: >-
    Do one regular kindness today with the thanks written off in advance, and see whether you still think it worth doing.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Come down, and try once more to make him understand how it sounds.
      outcome: >-
        He says that of course he is grateful, and that your brother always says so too. You drive home with the old ache freshly opened. You still think that there is a form of words which will unlock him.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Say that perhaps your brother could do the gutters next year.
      outcome: >-
        He explains that your brother is very busy. Next autumn you stay away to make the point, and he goes up the ladder himself. You wanted him to feel your worth as a lack, and he only feels abandoned.
    - id: c
      kind: reason
      motive: wisdom
      xp: 25
      text: >-
        Let him talk, and work your way along to the downpipe.
      outcome: >-
        It still stings, a bit less than last year. You have said your piece, and this is the father there is. The water runs clear, and you are a person who looks after him, whether or not he ever reports it.

- id: car-door
  version: 1
  title: The cyclist is swearing at you, and he has a point
  tags: [strangers, road, fault]
  situation: >-
    You open your car door without looking, and a cyclist swerves round it into the path of a bus, which brakes. Nobody is hurt. He stops a few metres on, shaking, and calls you several things in front of your nine-year-old. You notice that he is not wearing a helmet.
  quoteId: on-anger-2-28
  tryToday: >-
    The next time you are in the wrong, admit it in a sentence that contains nothing about the other person.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Call out that it was all your fault, and ask how he is.
      outcome: >-
        He swears once more, with less conviction, and says that he thought he was dead. Your daughter asks about one of the words later, and also why you said sorry. A man can be rude and still be the injured party.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say you are sorry, and ask him to mind his language in front of your child.
      outcome: >-
        He asks whether she would have preferred to see him under the bus. You needed there to be a fault on each side, so you put some bad words on the scales opposite a man’s life.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Shut the door, say nothing and let him ride on.
      outcome: >-
        He stares at you through the glass and rides off, trembling. He was frightened and no threat to you. You treated being blamed as the emergency, and your daughter saw what one does after nearly killing someone.

- id: cleaners-rate
  version: 1
  title: Your cleaner has never asked for a rise
  tags: [money, wages, fairness]
  situation: >-
    Ilona has cleaned your house every week for six years at the same hourly rate. In that time you have had three rises, and her bus fare has gone up by half. A neighbour mentions what he pays, and it is four pounds an hour more. You can afford it. Ilona seems perfectly content.
  quoteId: letters-47-11
  tryToday: >-
    Think of someone who is in no position to bargain with you, and check whether you are giving them what you would ask.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Leave the rate to her, and say yes at once if she ever raises it.
      outcome: >-
        She never does, having once lost a house by asking. You save six hundred pounds a year and feel open-handed. It suited you to read her silence as a free choice between equals.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Surprise her with a generous envelope at Christmas.
      outcome: >-
        She thanks you again and again for about a quarter of what she is short. She cannot plan her rent on a surprise. You preferred being a benefactor to being an employer who pays properly.
    - id: c
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Put her up to the going rate from this week, and say that it should have been sooner.
      outcome: >-
        She nods and says yes, it should, which is less gratitude than you had pictured. You put a yearly reminder in the calendar. What her work is worth did not depend on whether she dared to mention it.

- id: nightly-prosecution
  version: 1
  title: Your evening review has turned into a trial
  tags: [habits, journal, self-criticism]
  situation: >-
    You took up the Stoic habit of reviewing each day before bed. It used to take five minutes. It now takes forty, and tonight’s list of failings has reached eleven, including your tone with a parking machine. You sleep worse than before, and the same faults turn up every night.
  quoteId: letters-28-10
  tryToday: >-
    Review today in three lines: one thing done well, one done badly, and what you will try tomorrow. Then stop.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Keep going to the end, and rank the faults so that you can tackle them in order.
      outcome: >-
        You finish at ten to one, and tomorrow’s tiredness supplies tomorrow’s list. The severity feels like high standards. It rests on the idea that you, unlike other people, ought by now to be faultless.
    - id: b
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Choose one thing to mend and one that went well, and let the other ten off.
      outcome: >-
        It feels like cheating, and you are asleep in a quarter of an hour. The next day you actually remember the one thing at the moment when it matters. The review was meant to improve tomorrow, and now it has.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Put the notebook away for good and get some sleep.
      outcome: >-
        You do sleep, and within a week the prosecution has reopened in your head without stationery. You decided that looking at yourself must always hurt this much, forgetting the five-minute version that worked.

- id: lunchtime-lessons
  version: 1
  title: A 23-year-old offers to teach you your job
  tags: [work, learning, age]
  situation: >-
    You have run the dispatch desk for twenty-six years, and trained most of the building. Since the new software came in you have sent two lorries to the wrong county. You have been through the manual twice without its sticking. The newest clerk quietly offers to sit with you at lunchtimes.
  quoteId: letters-7-8
  tryToday: >-
    Ask somebody younger than you to show you one thing, and keep your hands on the controls while they do.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Thank her, and suggest starting today at your own desk.
      outcome: >-
        People see, and one of them makes a remark. By the second week you can do in three clicks what took you twenty, and she has learned why nobody sends a lorry through Ludlow on market day. Not knowing was only a stage.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Thank her, and come in an hour early each day to master it yourself.
      outcome: >-
        You practise your mistakes until they are fluent. She does not offer again. You believe that your standing rests on being the one who knows, and it is suffering much more from the lorries.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Propose that she does the screens while you handle the drivers.
      outcome: >-
        It works nicely until she takes a week’s holiday. You called it playing to your strengths, having privately concluded that you are too old to learn, on the evidence of one bad manual.

- id: full-apology
  version: 1
  title: The friend who vanished has written to you
  tags: [friends, apology, forgiveness]
  situation: >-
    During the year your son was ill, your friend Carys stopped calling. Now, two years on, comes a letter. She says that she was a coward, that there is no excuse, and that she expects nothing. It is the only time she failed you in twenty years, and you have missed her.
  quoteId: meditations-1-7
  tryToday: >-
    Think of someone you are keeping waiting for forgiveness. Write down what more, exactly, they would have to do.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Write back with a full account of that year, so that she knows what she missed.
      outcome: >-
        It runs to seven pages, and she replies that you are right about all of it. There seems to be nothing to say next. She had already pleaded guilty, and you felt that she should sit through the trial anyway.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Send a gracious note to say that it is all forgotten and you wish her well.
      outcome: >-
        She understands that she has been dismissed. You have the high ground, and nobody to tell about it. It seemed that admitting you missed her would let her off, so you did without her a second time.
    - id: c
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Write that it did hurt, and suggest a coffee.
      outcome: >-
        The first half hour is stiff, and she cannot look at you. Then one of you mentions the caravan. Trust will take longer than a coffee. She has done all that a person can do about the past, and you have let it count.

- id: night-driving
  version: 1
  title: The optician says no more driving after dark
  tags: [health, eyesight, independence]
  situation: >-
    The optician is definite: your eyes are fine by day and no longer safe at night. You are seventy-six, and every Wednesday you drive three friends to the quiz, along four miles of lanes that you have known all your life. None of them drives. It is Wednesday, and getting dark.
  quoteId: on-anger-3-43
  tryToday: >-
    Pick one thing you do for others that you will some day have to give up. Think how it could go on without you.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Drive them tonight, slowly, and tell them that it is the last time.
      outcome: >-
        Something in a dark coat steps back into the hedge, and your passengers see it before you do. You reasoned that knowing the road would make up for not seeing it. People walking on it are new every night.
    - id: b
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Ring round now with the reason, and see if a taxi can be had between the four of you.
      outcome: >-
        None can, tonight, and you all miss the quiz. It is a real loss and you feel it. From next week a man called Imran takes you for three pounds each, and you find that they wanted you for the history round.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Hang up the keys and give up your place on the team.
      outcome: >-
        The roads are safer, and four people stay at home all winter. You had assumed that if you could not be the driver you had no business coming. The optician only said that you should not steer.

- id: cornered-opponent
  version: 1
  title: You have won, and he has nowhere to go
  tags: [success, argument, mercy]
  situation: >-
    For a year the sailing club’s treasurer has fought your plan for a junior section, sometimes rudely. Tonight your figures prove him wrong on every count, and the vote is plainly yours. He has served honestly for twenty years and looks ill. You have one slide left, quoting his predictions.
  quoteId: on-anger-3-27
  tryToday: >-
    The next time you are proved right, leave it to the other person to notice, and ask their help with what comes next.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Skip the slide, and ask if he would look after the new section’s money.
      outcome: >-
        He says gruffly that somebody had better. You never get the moment you had rehearsed in the shower. What you wanted was children in boats, and they now have a careful treasurer where they might have had an enemy.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Show the slide without comment, and let the facts speak.
      outcome: >-
        There is some laughter. He resigns by letter, and three of his friends stop volunteering. The vote was already won, so the slide had only one job; you felt that a year’s rudeness had to be paid for.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Skip the slide, and tell the meeting that you bear him no grudge for the past year.
      outcome: >-
        Everyone turns to see him being pardoned. He would have preferred the slide. Winning had not quite satisfied you, and you wanted to be admired for your conduct as the winner too.

- id: last-words
  version: 1
  title: Your last conversation was about a ladder
  tags: [loss, regret, friend]
  situation: >-
    You and Femi were friends for thirty-four years. The last time you spoke, you were short with him for not returning a ladder, and nine days later his heart stopped. You have thought of little else. Now his widow writes, asking his friends for memories to put in a book for the grandchildren.
  quoteId: letters-63-4
  tryToday: >-
    Think of a relationship that you judge by its worst or latest moment. List five ordinary days from it.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Tell her that you are sorry, but you are not the right person to ask.
      outcome: >-
        The book has a gap in it the shape of his twenties, which only you remember. You have ruled that four cross minutes cancel thirty-four years, merely because they came last. Neither of you knew that they would.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Write to her about the quarrel, and ask whether he was still upset.
      outcome: >-
        In the worst month of her life she sits down to reassure you about a ladder. It helps for a day or so. You thought that you needed a pardon, and applied to someone who had asked you for a gift.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Write about the night the two of you pushed a van across Leeds.
      outcome: >-
        You laugh aloud, and then have to stop for a while. It comes back to you that you quarrelled that night too, and dozens of times since, and it never mattered. You still wish you had been nicer about the ladder.

- id: beginner-on-the-team
  version: 1
  title: A beginner has just lost you the match
  tags: [online, gaming, cruelty]
  situation: >-
    You were one win from the rank you have chased all season, and a teammate has thrown it away by wandering off. On the voice channel he sounds about thirteen. The other three are telling him, inventively, what he is worth. He has said sorry twice and has now gone silent, but is still connected.
  quoteId: on-the-happy-life-24
  tryToday: >-
    When someone is being piled on today, online or off, give them one ordinary friendly sentence where others can see it.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Mute the channel and take no part in it.
      outcome: >-
        It is peaceful at once, for you. From his side there were four adults and none objected. You counted not joining in as enough, since speaking would have turned them on you.
    - id: b
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Tell the three of them to lay off, and tell him that everyone has done that once.
      outcome: >-
        They start on you, and you turn out to be able to bear it. The boy says nothing and logs off. You will never know whether it helped. The rank can be had next week; he was there only tonight.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Wait until they have finished, then take him calmly through what he did wrong.
      outcome: >-
        Your points are all correct, and he hears them as the fourth kicking. You called it coaching. You still wanted him to know just what he had cost you, and had found a respectable way to tell him.

- id: eight-weeks-to-go
  version: 1
  title: Eight weeks before the wedding, you find out
  tags: [love, trust, wedding]
  situation: >-
    You learn by accident that your fiancé lost his job in January. For seven months he has left the house each morning and invented his days. Confronted, he denied it, then admitted it, and yesterday you found a loan he still had not mentioned. The deposits are paid and relatives have booked flights.
  quoteId: discourses-2-15
  tryToday: >-
    Look at one plan you are following mainly because it has been announced. Ask whether you would choose it today.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Go ahead, on condition that he shows you everything and you both see a counsellor.
      outcome: >-
        He agrees to it all, with a date to get past. You say your vows wondering what else there is. Eight weeks cannot show whether he has changed, and you let other people’s plane tickets set the timetable.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Ring his parents tonight and tell them everything.
      outcome: >-
        By morning both families know, and he is dealing with them instead of answering you. You still have not decided anything. It seemed that he ought to feel as exposed as you felt foolish.
    - id: c
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Put the wedding off, with no new date, and lose the deposits.
      outcome: >-
        The phone calls are dreadful and the money is gone. You may marry him yet. You cannot promise your life to someone while you are still finding out what is true, and now the finding out can take as long as it takes.

- id: advice-gone-wrong
  version: 1
  title: The builder you recommended has gone bust
  tags: [failure, advice, guilt]
  situation: >-
    Your neighbour asked if you knew a good builder, and you named the one who had done excellent work for you and two friends. She took up his references herself. Halfway through her kitchen he went bankrupt, to everyone’s surprise, with £6,000 of her money. You have about that much in savings.
  quoteId: discourses-2-5-b
  tryToday: >-
    Take one decision that turned out badly and grade it using only what you could have known at the time.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Say how sorry you are that it happened, and lend her your oven.
      outcome: >-
        She is a bit short with you for a week, and then comes round with a casserole dish and the claim forms. You told her the truth as anyone could have known it. That leaves you free to be simply a good neighbour.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say that the fault was yours, and insist on paying half the loss.
      outcome: >-
        She takes it, uneasily, and now it is official that you were to blame. You hold yourself to a standard that would require second sight, and you never recommend so much as a film again.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Give her some space until the kitchen is sorted out.
      outcome: >-
        You put the bins out after dark for three months. She had not blamed you, but begins to wonder what you knew. You assumed a verdict and went into hiding from it, when she could have used a friend.

- id: first-festival
  version: 1
  title: Your sixteen-year-old wants to go to a festival
  tags: [family, teenager, trust]
  situation: >-
    Your daughter, sixteen, has never broken a curfew. She wants three nights at a music festival, camping with friends of her own age. The festival, half an hour away, admits under-eighteens by day but lets them camp only with an adult. Her friends plan to borrow identity cards. She has told you all this herself.
  quoteId: letters-3-4
  tryToday: >-
    Before you refuse a request today, separate the part you object to from the rest, and see whether the rest can have a yes.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Tell her that the answer is no, and put up with the sulking.
      outcome: >-
        She hears that telling you everything gets her nothing, and next summer you are told about a sleepover. Only the nights were a problem. You refused the days as well, because a flat no let you stop imagining things.
    - id: b
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Meet her halfway, with day tickets and a lift home each night.
      outcome: >-
        She says it is humiliating, and takes it. You spend three midnights in a muddy car park, hearing about bands. She had earned more freedom, and you gave her all of it that did not need a false card.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Thank her for being straight with you, and lend her the tent.
      outcome: >-
        You are the best parent in her year for a week. On Saturday she needs a steward’s help and dares not ask, being officially nineteen. You wanted her delight so much that you let her honesty stand in for a safe plan.
