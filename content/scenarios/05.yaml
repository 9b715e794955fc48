- id: burnt-dinner
  version: 1
  title: The lamb is black and the doorbell is ringing
  tags: [failure, cooking, guests]
  situation: >-
    You have spent two days on a dinner for eight old friends, who manage to meet about once a year. You set the oven to grill by mistake, and the lamb is charcoal. The kitchen is full of smoke. The first couple are on the step, and two have a train at half past ten.
  quoteId: letters-123-3
  tryToday: >-
    When a plan breaks today, say in a few words what it was for. Find the quickest other way to that.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Pour them drinks and start a risotto from scratch.
      outcome: >-
        It is very good, and is served at ten to ten. You hear the evening through the wall. They came to see you, and you decided that what they must not see was you failing to cook.
    - id: b
      kind: reason
      motive: wisdom
      xp: 10
      text: >-
        Show them the lamb and order eight pizzas.
      outcome: >-
        You mind, for about a glass and a half. Someone photographs the lamb, and it will be brought up at your funeral. The dinner was a means of getting these people round a table, and there they are.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Serve the side dishes, with an account of what it should have been.
      outcome: >-
        You apologise with every dish, and your friends work hard at praising the carrots. The meal you planned stays at the table all night like a ninth guest. You could not stop attending to it.

- id: fourth-round
  version: 1
  title: A stranger is still wrong at half past eleven
  tags: [online, argument, last word]
  situation: >-
    You left a comment about cycle lanes, and a stranger disagreed. That was three hours and four rounds ago. You have given your sources and he has not opened them. Nobody else is reading. His latest reply ends, “I’ll take your silence as admitting it.” You are up at six.
  quoteId: enchiridion-19
  tryToday: >-
    Leave one exchange today with the other person having spoken last. Notice how long it takes to stop mattering.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Write that you are leaving it there and wish him well.
      outcome: >-
        He answers, “Thought so,” and you are back until one. The courteous exit was one more bid for the last word. You needed him to know that you were not beaten, which left him in charge of your bedtime.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Put the evidence in one final, numbered summary.
      outcome: >-
        It is the clearest thing you have written all year, and he replies to a typo in point four. You believed that nobody could be allowed to stay so wrong, though he had shown you four times that he can.
    - id: c
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Let him take it that way, and go to bed.
      outcome: >-
        You compose two superb replies while cleaning your teeth. Somewhere a man believes that he has won, and by Thursday you cannot recall his name. Making the case was up to you. His agreeing never was.

- id: supermarket-floor
  version: 1
  title: Your toddler is screaming on the supermarket floor
  tags: [family, toddler, tantrum]
  situation: >-
    You said no to the sweets, and your two-year-old is now face down by the tills, roaring. He has had his lunch and his nap, and he is in nobody’s way. A woman in the queue has turned right round to watch. You can feel yourself going red.
  quoteId: on-anger-3-13
  tryToday: >-
    When you feel watched today, ask what you would do if the place were empty. Do that.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Crouch beside him, keep to your no, and wait calmly for it to pass.
      outcome: >-
        It lasts six minutes, which feel like forty, and somebody tuts. Then he climbs damply on to your shoulder. He was being two, and needed one person there who was not also overwhelmed.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Offer him the sweets for later if he gets up now.
      outcome: >-
        He is up in a moment, having learned the price. It was the queue you were buying off. You thought that the looks of people you will never meet again were the emergency.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell him in a good firm voice that this is not how we behave.
      outcome: >-
        He cannot hear a word, but the speech was for the woman, who looks no more impressed. You get louder and so does he. Being seen to be in charge had become more urgent than he was.

- id: saved-for-trip
  version: 1
  title: You can afford the trip, and cannot press the button
  tags: [money, retirement, spending]
  situation: >-
    For thirty years you saved towards seeing Japan when you retired. You are now seventy-one and in good health. An independent adviser has shown you twice that the trip leaves ample for old age, care included. For the third spring running, you have the booking page open and your card beside you.
  quoteId: letters-45-13
  tryToday: >-
    Use one thing today that you have been saving for a better occasion.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Give it one more year, to see what prices do.
      outcome: >-
        Prices do something, as they will next year. Your knees are also making plans. No figure will ever feel safe enough, since you have come to treat any fall in the balance as harm.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Take a week in Wales, as you have never needed much.
      outcome: >-
        Wales is lovely, and you read about Japan there. Wanting little is a freedom when it is true. You have grown so proud of going without that you would sooner keep the reputation than have the thing.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Hold out until you have found the very best fare.
      outcome: >-
        You track eleven routes, and the blossom comes and goes while you wait for a drop of forty pounds. Getting the bargain has quietly replaced getting there.
    - id: d
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Make the booking, and be there for April.
      outcome: >-
        You feel slightly ill as the payment clears, and it rains in Kyoto. You stand in it, astonished to be there. The saving was always for something, and thrift had finished its part of the job.

- id: apprentice-sump
  version: 1
  title: You tore into the apprentice in front of everyone
  tags: [work, temper, apology]
  situation: >-
    Your apprentice left a sump plug loose, which could have wrecked a customer’s engine. You caught it, and called him a waste of space in front of the whole garage. The mistake was serious and he knows it. This morning he is working in silence, and the others are avoiding your eye.
  quoteId: letters-47-11
  tryToday: >-
    If you wronged someone with others watching, put it right with others watching. Keep it to two sentences.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Take him aside and tell him you went too far.
      outcome: >-
        He nods and says it is fine. The other five heard the insult and never hear it withdrawn, so in the garage it stands. You were willing to be sorry anywhere that it would not cost you face.
    - id: b
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Take back the insult at tea break, in front of them all, and keep the rule about plugs.
      outcome: >-
        It is very quiet, and he looks at his boots. Nobody’s respect for you collapses. You separated his error, which needed correcting, from your own, and repaired yours in the place where you made it.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Give him a good job today, to show there are no hard feelings.
      outcome: >-
        He does it with shaking hands, and hides his next mistake from you. You have generously forgiven him for what you said. Behind that lay the idea that whoever is right about the plug is right about everything.

- id: forgotten-anniversary
  version: 1
  title: She has forgotten your anniversary
  tags: [love, anniversary, kindness]
  situation: >-
    It is your fifteenth anniversary, and your wife has never missed one. This month she has been driving to her father’s hospital every night after work. She comes in at nine, grey with tiredness, and asks if the bins have gone out. She loves a present, and hers is in your bag.
  quoteId: on-anger-3-26
  tryToday: >-
    Give something today, a favour or a kind word, having first settled with yourself that nothing is due back.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Leave it in the bag, and see how long she takes to remember.
      outcome: >-
        She remembers on Sunday and is stricken, the more so because you sat there knowing. You told yourself you were sparing her. You were also running a clock, and collecting a small moral credit for each day.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Tell her, without blame, that you have been feeling rather invisible.
      outcome: >-
        She apologises, and adds you to the list of people she is failing. In another season it would be worth saying. Tonight you took one lapse in fifteen years as a sign that something had been lost.
    - id: c
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Take out the present, and say that this year it is your turn to do the remembering.
      outcome: >-
        Her face falls, and she cries a little before she opens it. Then she wears it to the hospital. You felt a pang at being forgotten, looked at the month she has had, and found no message in it.

- id: sleep-score
  version: 1
  title: Your watch says you slept terribly
  tags: [health, tracking, sleep]
  situation: >-
    You wake feeling rested and looking forward to a long walk with your niece. Then your watch gives the night 48 out of 100 and advises taking it easy. You had a full check-up last month and all was well. Now that you think about it, perhaps you do feel a bit heavy.
  quoteId: enchiridion-1-b
  tryToday: >-
    Before looking at any number about yourself today, make your own estimate of how you are. Give it a vote.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 10
      text: >-
        Put your boots on and do the whole walk.
      outcome: >-
        The heaviness lasts as far as the first stile, where you forget to keep checking for it. A gadget offered a guess from the movements of your wrist. You set it beside better evidence and declined to agree.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Shorten the walk to be on the safe side.
      outcome: >-
        You monitor yourself round the park and, sure enough, feel tired. Your niece had been hoping for the waterfall. You woke up well, and accepted a number’s word that you had been harmed in the night.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Go, and plan an evening that will get you above 90.
      outcome: >-
        You spend the walk calculating caffeine, leave supper early and lie rigid in the dark, trying hard. You score 61. Being rested was the point, and you have exchanged it for wanting a mark.

- id: shout-from-car
  version: 1
  title: Someone shouts at you from a passing car
  tags: [strangers, insult, running]
  situation: >-
    You are three weeks into running, on a busy road in daylight, and have just managed ten minutes without stopping. A lad leans out of a passing car and shouts something about the size of your backside. His friends howl. The car is already out of sight. You have a mile to go.
  quoteId: meditations-8-51
  tryToday: >-
    If a stranger is rude today, decide how many minutes of your day they may have. Keep to it.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Do your running after dark from now on.
      outcome: >-
        You go out less, on worse pavements, and by next month not at all. Someone who forgot you within a hundred yards is now drawing up your timetable. You took his shout for what everyone is thinking.
    - id: b
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Carry on along the same road at the same slow pace as before.
      outcome: >-
        Your face burns for half a mile, and the words come back in the shower. It was a nasty thing to do, and the nastiness is all his. You had a run planned, and he did not get to alter a yard of it.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Use it as fuel, and take the last mile flat out.
      outcome: >-
        You argue with him at every stride and pull a calf muscle. It felt like defiance. But your plan said an easy mile, and you changed it to answer a person who was not there.

- id: pub-joke
  version: 1
  title: He laughed at your joke, then left early
  tags: [friends, joke, apology]
  situation: >-
    At the pub you got a big laugh with a line about your friend still living with his parents at thirty-four. You know that he moved back to clear a debt he is ashamed of. He laughed too, and left soon afterwards. Next morning he writes, “Bit much last night.”
  quoteId: meditations-1-13
  tryToday: >-
    Make one apology today without the words “if” or “but”.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say you are sorry if it upset him, and that you only tease people you love.
      outcome: >-
        He says no worries, and tells you less from then on. The “if” made his feelings the doubtful part, and the rest asked him to be grateful. You were chiefly concerned to remain a nice person.
    - id: b
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Agree that it was, and that you knew better.
      outcome: >-
        He takes a day to answer, and then writes only, “Ta.” You have to leave it at that. You used something he had trusted you with to get a laugh, and saying so was the only repair within your power.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Send a long message about how awful you feel and what a bad friend you are.
      outcome: >-
        He ends up comforting you, on his lunch break. You could not stand being in the wrong for even a day, and so you made your guilt larger than his hurt until he had to take it off you.

- id: wheres-grandpa
  version: 1
  title: “When is Grandpa coming back?”
  tags: [loss, children, truth]
  situation: >-
    Your father died on Sunday. Your six-year-old has been told by a relative that Grandpa has gone to sleep and is on a long journey. Since then she has been fighting bedtime. Tonight, while you are doing up her pyjamas, she asks when he is coming back.
  quoteId: letters-75-4
  tryToday: >-
    Notice one soft phrase you use to get round a hard fact. Try the plain word, gently, in its place.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Say that he is always with her, watching over her.
      outcome: >-
        She asks whether he is in the room now, and wants the light on. Whatever you believe, she still lacks the plain fact it rests on. You thought the word would be too much for her, and her guesses are worse.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Say you will talk about it when you can do it without crying.
      outcome: >-
        That day is some way off, and meanwhile she concludes that Grandpa is something we do not mention. You believed that your tears would harm her. They would have shown her that hers are allowed.
    - id: c
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Explain gently that he died, which is different from sleep, and he cannot come back.
      outcome: >-
        She howls, and so do you. Then she asks who will have his hat, and whether you will die, and you answer that too. You could not spare her the loss. You have spared her waiting at the window.

- id: two-biscuits
  version: 1
  title: Two biscuits, and the day feels ruined
  tags: [habits, eating, slip]
  situation: >-
    For twelve days you have kept to a sensible way of eating, and felt better for it. At eleven this morning, without really deciding to, you ate two chocolate biscuits in a meeting. Your packed lunch is in the fridge. The rest of the biscuits are on the table by your desk.
  quoteId: meditations-5-9
  tryToday: >-
    After your next small slip, do the very next thing just as you would have done without it.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Skip lunch, which will put the day back in balance.
      outcome: >-
        By four you are ravenous and finish the packet. The arithmetic was a cover for a sentence passed on yourself. You believed that a slip must be paid for, and the payment caused the next one.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Call today a day off and begin afresh in the morning.
      outcome: >-
        Two biscuits become nine and a takeaway, none much enjoyed. The idea that a day can be spoiled, like milk, is very convenient for the part of you that wanted the other seven.
    - id: c
      kind: reason
      motive: temperance
      xp: 10
      text: >-
        Have your packed lunch at one, as on any other day.
      outcome: >-
        Nothing dramatic follows, and by evening it has been a good day with two biscuits in it. You will slip again at some point. The skill that lasts is coming back quickly, and you have just practised it.

- id: one-place
  version: 1
  title: You got the place, and your best friend did not
  tags: [success, friendship, news]
  situation: >-
    You and your closest classmate both applied for the one funded place at the conservatoire, and promised to tell each other the moment you heard. You have just been rung: it is yours. She had her rejection an hour ago and has written, “Any news?” The list goes up tomorrow.
  quoteId: letters-48-2-b
  tryToday: >-
    Share one piece of news directly with the person who might find it hardest, without dressing it up or down.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Ring her at once and tell her that the place is yours.
      outcome: >-
        There is a gap, then a brave, high “That’s brilliant,” and she has to go. She may need some weeks. You let her hear it in private and from you, and left her free to feel whatever she feels.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Comfort her tonight, and let your news keep until tomorrow.
      outcome: >-
        She reads your name in a corridor full of people, and then rereads your kind messages. You could not face being the cause of her pain, so you arranged for her to get it without you.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say it was a fluke and she played far better.
      outcome: >-
        Now she has lost to a fluke, and has to argue that you deserved it. You do not believe a word, and she can tell. You wanted the place and also to be too nice to have won it.

- id: wrong-dish
  version: 1
  title: The waiter brings the wrong dish
  tags: [strangers, restaurant, complaint]
  situation: >-
    The restaurant is packed and your waiter is obviously new. After forty minutes he sets down prawns, which you cannot eat, in place of the mushroom pie you ordered. He has already been told off once within your hearing. Your friends have their food, and he is turning away.
  quoteId: meditations-8-17
  tryToday: >-
    When something small is wrong today, ask for it to be put right in one sentence, with no apology and no edge.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 10
      text: >-
        Ask him politely to change it, and tell your friends to start without you.
      outcome: >-
        He blushes, and the pie takes a quarter of an hour. You eat it while the others look at puddings. A plate had gone to the wrong place, and you treated that as a thing to be fixed, with nobody on trial.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Thank him and make do with the bread and salad.
      outcome: >-
        You pay for prawns, go home hungry and tell the story with some bitterness. Another table is still waiting for them. You called it kindness, but what you could not face was ten seconds of being a nuisance.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Have a quiet word with the manager about the training here.
      outcome: >-
        You get the pie and a free drink, and he gets a second telling-off. He could have changed it himself if asked. Forty hungry minutes had convinced you that someone ought to answer for them.

- id: failed-year
  version: 1
  title: Your parents think you passed
  tags: [failure, university, secret]
  situation: >-
    You failed your second year of engineering, and in a panic told your parents you had passed. They pay your rent, at some sacrifice. You still want the degree. You can repeat the year if you register by Friday, which means one more year of rent than they have planned for.
  quoteId: meditations-3-7
  tryToday: >-
    Find one small untruth you are having to maintain. Work out what its upkeep costs, and retire it.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Register, and take night shifts to cover the extra year yourself.
      outcome: >-
        It looks like taking responsibility. You now study exhausted, and invent a whole third year over Sunday phone calls. You would accept any hardship sooner than be seen by them as someone who failed.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Withdraw and find a job, so you cost them nothing more.
      outcome: >-
        They learn everything anyway, and that two years of sacrifice ended without their being asked. You still want to be an engineer. You took one failed year as showing that you had never been worth the money.
    - id: c
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Register, then go home and confess both the result and the lie.
      outcome: >-
        Your father is angrier about the lie than the exams, and they can manage only half the rent. It is a dreadful weekend. On Monday you have one problem, thermodynamics, where before you had a double life.

- id: sneering-form
  version: 1
  title: Forty good feedback forms, and one other
  tags: [success, criticism, praise]
  situation: >-
    You ran your first first-aid course, and everyone passed. Forty feedback forms are warm and specific. One, unsigned, says only, “Irritating woman. Waste of a Saturday.” You have read it for anything you could use and found nothing. You can already recite it, and could not quote any of the forty.
  quoteId: discourses-2-13-b
  tryToday: >-
    Write down your own verdict on something you did this week before you ask for, or reread, anyone else’s.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        File it with the others and run the same course next month.
      outcome: >-
        The phrase pops up for a week or so, more faintly each time. Someone found you irritating, which is allowed. You checked it for a lesson, as was right, and then gave it its true weight of one in forty-one.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Rework the course until there is nothing for anyone to dislike.
      outcome: >-
        Out go the jokes and the story about the wasp, which eleven people had singled out. The next group finds it fine. You were after everybody’s approval, and that has never been in stock.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Compare the handwriting with the sign-in sheet.
      outcome: >-
        It was probably the man by the radiator, and now the sentence has a face and a voice. There is nothing to do with the knowledge. You felt you had been injured, and went to find out by whom.

- id: dinner-story
  version: 1
  title: He tells the story you asked him not to tell
  tags: [love, respect, embarrassment]
  situation: >-
    Last month you asked your husband to stop telling the story of your panic on the ski lift, and he agreed. Tonight, at dinner with his colleagues, he tells it again, with the voice. Everyone laughs. Now you are home, both sober, and he says cheerfully, “That went well, didn’t it?”
  quoteId: meditations-6-27
  tryToday: >-
    If something from this week still rankles, raise it with the person in three sentences: what happened, why it matters, what you want.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Tell him calmly that he broke his word, and that you expect him to keep it.
      outcome: >-
        He says that it is an affectionate story, then that you are oversensitive, and at last, near midnight, that he did promise. It is no fun. He can only mend what he has been shown, and you showed him without cruelty.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Agree that it did. A story can only hurt you if you let it.
      outcome: >-
        You lie with your back to him, being unhurt. He tells it again at Easter. A broken agreement is a real matter between two people, and you used philosophy to avoid admitting that you minded.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Ask how he would like it if you told them about his driving ban.
      outcome: >-
        He hears a threat, since it is one, and the row is about that. Now you each hold a hostage. You wanted him to feel what you felt, and your actual request never got made.

- id: food-bank-voucher
  version: 1
  title: Nine days to payday and the cupboard is bare
  tags: [money, hardship, help]
  situation: >-
    Your shifts were cut without warning. There are nine days until payday, £11 in the account and two children to feed. At the gate, the school’s family worker quietly offers you a food bank voucher. You have always been one of the people who put tins in the collection box.
  quoteId: letters-95-53
  tryToday: >-
    Say yes to one offer of help today that you would normally wave away.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Thank her, and say it should go to someone who really needs it.
      outcome: >-
        You live on toast crusts, and the children notice. It was meant for a household with £11 and nine days to go. You believe that people divide into givers and takers, and could not bear to change sides.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Get a short loan online so that nobody local need know.
      outcome: >-
        The fridge is full, and next month begins £260 behind. You were so afraid of being seen in that queue that you paid a high rate for privacy, with money the children will need.
    - id: c
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Thank her, and ask how it works and what time the place opens.
      outcome: >-
        You sit outside for ten minutes first, and you do see someone you know. You come home with four bags. Your job this week was to feed two children, and you did it with the means that existed.

- id: friends-husband
  version: 1
  title: You see your friend’s husband kissing someone
  tags: [friends, secret, affair]
  situation: >-
    In a town thirty miles from home, you see your close friend’s husband kissing a woman outside a hotel. There is no mistaking him or the kiss. Your friend once told you, quite seriously, that if you ever knew such a thing she would want to be told. You are meeting her tomorrow.
  quoteId: enchiridion-45
  tryToday: >-
    Describe one event today using only what a camera would have caught. Notice how much you wanted to add.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Stay out of it, since nobody knows the inside of a marriage.
      outcome: >-
        You sit through coffee unable to meet her eye, and start seeing less of her. It is true that you do not know what it means. But she told you what she wanted, and you overruled her to spare yourself.
    - id: b
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Give her the place, the day and what you saw, and offer no opinion on it.
      outcome: >-
        She goes white and asks you to leave. It may be months before she can look at you. You did what she had asked while she was calm, added nothing you did not know, and left the deciding with her.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Give him one week to tell her himself.
      outcome: >-
        He uses the week to tidy his phone and mention that you have been odd lately. It was satisfying to watch him go pale. You made yourself his judge, when all she had asked for was a witness.

- id: mothers-flat
  version: 1
  title: The flat must be empty by the thirtieth
  tags: [loss, belongings, mother]
  situation: >-
    Your mother’s rented flat has to be cleared in nine days. You are her only child, and you live in two rooms with little to spare. So far you have managed one drawer, because everything has her in it, down to the rubber bands. A charity can collect on Thursday.
  quoteId: letters-99-4
  tryToday: >-
    Pick up one object you keep for someone’s sake. Tell its story aloud, and notice where the memory actually lives.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Put it all into storage until you feel ready to choose.
      outcome: >-
        You pay £140 a month that you cannot spare for a room you cannot bear to visit. Readiness does not come. You feel that she is in the things, so that parting with a saucepan would be losing her twice.
    - id: b
      kind: reason
      motive: wisdom
      xp: 25
      text: >-
        Set aside three boxes, and let the charity clear the rest.
      outcome: >-
        You weep over a colander, and will later wish you had kept the blue coat. Her bread knife is in your hand every morning. What you had of her was forty-eight years, and none of that went in the van.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Have everything taken, since they are only objects.
      outcome: >-
        It is done in a morning, and you are impressed by your own composure. In November you would give anything for her handwriting. You thought that being strong meant wanting nothing, and skipped the goodbye.

- id: one-cigarette
  version: 1
  title: Just one, on a perfect evening
  tags: [habits, smoking, temptation]
  situation: >-
    You have not smoked for eight months. At a friend’s wedding, on a warm terrace, the people you like best are lighting up, and one holds out the packet. You feel no craving at all, only happiness. Your last attempt ended after a year, with one cigarette on a night like this.
  quoteId: enchiridion-34
  tryToday: >-
    Picture one temptation twice: the ten minutes of having it, and the same hour tomorrow. Choose with both in view.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Say no, and go in to dance until they have finished.
      outcome: >-
        You miss ten minutes of the best talk of the night, and feel a bit of a prig. In the morning it is still eight months. You knew from experience what one costs you, and trusted that over how safe you felt.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Have one, as a free person can, and leave it at that.
      outcome: >-
        It is delicious, and nothing happens, which is the trouble. Having proved that you can have one, you prove it again on Thursday. You believed that a happy cigarette was a different substance from a needy one.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stay and hold one unlit, to show that it has no power over you.
      outcome: >-
        You manage beautifully for two glasses of wine. The display had no purpose except to admire your own strength, and it put the thing between your fingers at midnight with a lighter going round.

- id: lost-vote
  version: 1
  title: The team chose the other design
  tags: [work, disagreement, teamwork]
  situation: >-
    You argued for a month that the new footbridge should be steel. The team heard you out, weighed it fairly and chose timber, which is safe, within budget and in your view second best. Nothing new has come to light. You have now been asked to draw up the timber details.
  quoteId: meditations-3-5
  tryToday: >-
    Take one decision that went against you and do your part of it today as well as if it had been your idea.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Draw just what is asked for, and let them find the snags themselves.
      outcome: >-
        You see a drainage problem in week two and watch it travel towards the site. It is the town’s bridge that suffers. You have started to need it to fail, as if being outvoted were a wrong to be avenged.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Put the case for steel once more, in a careful paper to the director.
      outcome: >-
        The director asks what has changed, and nothing has. Next time your colleagues hear you out less patiently. You assumed that anyone who still disagreed with you could not yet have understood.
    - id: c
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Do the details properly, and make it as good a timber bridge as you can.
      outcome: >-
        You still think steel was better, and you may be right. You also solve a drainage problem nobody else had seen. You owed them your honest view before the decision and your honest work after it, and have paid both.
    - id: d
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Do the drawings, with your objection noted on every sheet.
      outcome: >-
        You are thoroughly covered, and the contractor is thoroughly alarmed. There was no danger to record. You were guarding against some future day of blame, at the cost of everyone’s confidence today.

- id: joinery-son
  version: 1
  title: Your son is giving up law for joinery
  tags: [family, career, letting go]
  situation: >-
    Your son, twenty-two, tells you that he is leaving his law degree to become a joiner. He has thought about it for a year, found an apprenticeship and worked out a budget. He is asking you for nothing. You cleaned offices so that he would never have to work with his hands.
  quoteId: enchiridion-29-b
  tryToday: >-
    Ask someone close to you about a choice of theirs that you would not make. Ask only to understand it.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Suggest he finishes the degree first, to have something behind him.
      outcome: >-
        He has considered that for twelve months, and explains again, more wearily. He goes ahead and stops bringing you his plans. You treated your own dread of being poor as information he lacked.
    - id: b
      kind: reason
      motive: wisdom
      xp: 25
      text: >-
        Ask to see something he has made.
      outcome: >-
        It is a small oak box, and he talks for twenty minutes as he never did about contract law. You have a private cry for the barrister. What you worked for was that he should have a choice, and he has made one.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Give your blessing, and tell him what those years of cleaning were for.
      outcome: >-
        He goes to the workshop carrying your bad back as well as his tools. The blessing came with an invoice. You are mourning a future that only you had lived in, and have asked him to pay for it.

- id: parcel-thief
  version: 1
  title: The street has decided who took the parcel
  tags: [online, accusation, neighbours]
  situation: >-
    The street’s group chat has named a fifteen-year-old as the thief of a missing parcel. There are sixty messages, and someone is proposing to go round. The boy has been rude to you more than once. Your door camera shows the courier leaving the parcel, then coming back and taking it away.
  quoteId: meditations-7-15
  tryToday: >-
    Say one fair thing today about somebody you do not like.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Post the clip to the whole group straight away.
      outcome: >-
        The chat goes silent, and one neighbour says he is trouble anyway. The boy never thanks you and is rude again in March. What he was owed did not depend on his being likeable, and you had the proof.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Send the clip to the parcel’s owner and leave it with her.
      outcome: >-
        She gets her refund and is too embarrassed to tell the group. To sixty households he remains a thief. You did not care to contradict the whole street, so you gave the job to the person least likely to do it.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Let him sweat until morning before you clear it up.
      outcome: >-
        Two men knock at his mother’s door at ten that night. You had meant him only a small fright, on account of other things. You used a false charge to collect a private debt.

- id: neighbours-offer
  version: 1
  title: A neighbour you hardly know offers to help
  tags: [health, recovery, help]
  situation: >-
    You are home after a hernia operation, living alone, with orders to lift nothing heavier than a kettle for a month. The bins are full and the shop is down three flights. The man from across the landing, whose surname you do not know, knocks to ask if you need anything carried.
  quoteId: letters-95-53
  tryToday: >-
    Let someone do you a small favour today. Thank them once, and do not rush to even the score.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say you are managing well, and take the rubbish down a little at a time.
      outcome: >-
        On the fourth trip something pulls, and you spend the night wondering about the stitches. You ranked needing nobody above the surgeon’s one instruction. He had rather hoped to be of use.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Accept, provided he lets you pay him for each trip.
      outcome: >-
        He takes the coins awkwardly and does not stay to chat. You were uneasy at owing anything to someone who might one day knock and ask for something back, so you turned a neighbour into a service.
    - id: c
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Give him the bins and a shopping list.
      outcome: >-
        He buys the wrong bread and sees you in your dressing gown. You survive both, and learn that he is called Mr Adeyemi. Your task this month is to heal, and being helped is how that task is done.
