- day: 31
  module: Impressions and Judgements
  title: The sentence in the middle
  quoteId: enchiridion-5
  idea: >-
    Between an event and your distress there is a judgement, and you can learn to put it into words.
  body: |
    An evening class is cancelled by text, and twelve phones light up with the same message. One student is delighted. One is furious. One feels a slump of loneliness that lasts until bedtime. If the message were doing this by itself, it would do the same to all of them.

    Each has added a sentence. “Good, I hadn’t done the homework.” “They think they can mess us about.” “That was my only company this week, and nobody else will even mind.” The sentence goes by too fast to be heard, so the feeling seems to come straight out of the phone. Epictetus calls it a judgement, and this month is about slowing it down.

    He is sometimes taken to mean that your troubles are imaginary, or your own fault. But the lonely student may have noticed something true about her week, and it may need acting on. The claim is only that a belief is involved. That is hopeful, because a belief can be read over, and a cancelled class cannot be argued with at all.

    **Today:** The next time your mood drops, write down what happened and what you felt, leaving a line between them. On that line, put the sentence that connects the two.

- day: 32
  module: Impressions and Judgements
  title: Talk back to the picture
  quoteId: enchiridion-1-b
  idea: >-
    An impression is how something strikes you, and you can notice it without yet agreeing that it is so.
  body: |
    The Stoics separated two events that feel like one. First something strikes you a certain way, which they called an *impression*. Then you say yes to it, which they called *assent*. The first is involuntary. The second is yours, though it is usually given so promptly that you never see yourself sign.

    You walk into the staff room and two people stop talking. Instantly, complete with a hot face, there it is: they were talking about me. It does not arrive labelled as a theory. It arrives looking exactly like something you have seen.

    Epictetus’s odd advice is to speak to it. Addressing a thought as “you” puts it across the table, where you can have a look at it. And note how modest his wording is. He does not tell the impression that it is false, which he doesn’t know. They may have been talking about you, or about somebody’s divorce, or have simply reached the end of a sentence. He only reminds it what it is.

    **Today:** When an unpleasant thought strikes, repeat it with the words “I have the impression that…” in front. Do this three times during the day, even with trivial ones.

- day: 33
  module: Impressions and Judgements
  title: The mind you can actually read
  quoteId: meditations-2-8
  idea: >-
    Guessing at other people’s thoughts yields little, while watching your own shows you how your moods are made.
  body: |
    After a second date, a man spends three days as an intelligence analyst. What did she mean by “this was nice”? Why one kiss at the end of the message when there had been two? He consults friends, and they study the transcript. At the end of it he knows precisely as much about her mind as he did before.

    Meanwhile there was a mind he could have observed directly, and remarkable things were going on in it. On Monday it decided that this was his last chance. On Tuesday it began disliking her a little, as insurance. At no point did it consider whether he had enjoyed the evening. He missed all of this, though it was the whole cause of his miserable week.

    Marcus speaks of following the mind’s *movements*, which is a lighter task than digging for its depths. You need no theory about your childhood. You just watch where it goes, as you might watch a dog in a park: off to that bush again, now back, now bristling at nothing.

    **Today:** When you catch yourself wondering what someone thinks of you, turn round and note the last three things you thought yourself, in the order they came.

- day: 34
  module: Impressions and Judgements
  title: The first jolt
  quoteId: letters-9-3
  idea: >-
    The first jolt of feeling comes uninvited and is no failure; your part begins just after it.
  body: |
    A cyclist shoots out of a side road and misses you by inches. Your heart bangs, your knees go soft, and a word comes out that you don’t usually use. A month of Stoicism, you think, and look at me.

    Seneca would tell you that nothing has gone wrong. There were ancient philosophers whose ideal was a person who felt nothing, and in this letter he is explaining that his school disagrees with them. Elsewhere he points out that no amount of wisdom will stop someone blushing. Going pale, jumping at a crash and welling up are things that the body does before you have been consulted.

    Your turn comes a few seconds later. The jolt brings a proposal with it: that was an outrage, people like that are everywhere, the morning is spoiled. You can accept the proposal, and still be telling the story at lunch with your pulse up. Or you can stand by the railings until your knees come back, and let the shock be only a shock.

    **Today:** When something startles or stings you, locate it in your body and say, “First jolt.” Give it five unhurried breaths before you decide what the event means.

- day: 35
  module: Impressions and Judgements
  title: Urgency is part of the costume
  quoteId: discourses-2-18-c
  idea: >-
    The feeling that you must act this instant is part of the impression, and a reason to slow down.
  body: |
    A text says that your account has been compromised and that you must confirm your details within ten minutes. Everyone who writes such messages knows one thing about the mind: a story that would collapse under a moment’s thought can succeed if it forbids the moment.

    Our own impressions use the same technique. *Answer him now. Resign today. Buy it before it goes.* The demand for speed seems to come from the situation, as though there were a clock on the wall. Epictetus locates it in the impression itself, in what he calls its sharpness. So he does not begin by arguing. He asks it, quite politely, to wait.

    A few things really cannot: a pan on fire, a child near a road. You will notice that those never involve composing a message. For nearly everything else, ten minutes costs nothing, and a true impression will be just as true at the end of them. Be most doubtful of the one that insists it cannot survive the delay.

    **Today:** When something feels as if it must be done at once, ask what would really be lost in ten minutes. If the answer is nothing, set a timer and wait.

- day: 36
  module: Impressions and Judgements
  title: Stick to the report
  quoteId: meditations-8-49
  idea: >-
    Separate what you were really told from the conclusions you attached to it.
  body: |
    A good news editor goes through a reporter’s copy asking one question: how do we know this? Whatever has no source comes out. Marcus edits himself in the same way, and finds that most of the story was written in the office.

    A friend mentions that your sister-in-law thought your wedding speech went on a bit. That is the report, in full. By the time you have driven home, the piece reads: “Sister-in-law, who has never liked me, is turning the family against me; speech now regarded as a disaster; Christmas in doubt.” Go through it with the pencil. Never liked you: source? Turning the family: source? What survives is that one person found one speech long.

    You may not enjoy even that, and you are under no obligation to rewrite it as good news. Marcus does not tell himself that the critic secretly admires him. That would be just as much an invention. He stays with what came in, which is nearly always smaller and duller than what he made of it.

    **Today:** Write out something that is bothering you as it sounds in your head. Underline only what you saw or were told, then read the underlined words by themselves.

- day: 37
  module: Impressions and Judgements
  title: Quickly, a lot, twice
  quoteId: enchiridion-45
  idea: >-
    Describe what people do in words that measure, and notice how often your usual words condemn.
  body: |
    Some words carry a verdict folded up inside them. *Dawdling* is walking slowly, plus guilty. *Nagging* is asking again, plus guilty. *Showing off*, *sulking* and *fussing* all work the same way. We use them believing that we are only saying what we saw, and then feel the annoyance that the word has ordered.

    Epictetus proposes a plainer vocabulary, made of speeds, amounts and times. A father comes home and finds that his son has been “lazing about all day”. In the plain version, the boy got up at noon and has been on the sofa since. Stated like that, it is obviously incomplete. Was he up late? Is he ill, or low, or simply enjoying the first day of the holidays? *Lazing* had closed the file; *since noon* opens it.

    The plain version is also far easier to say to someone’s face. “You’ve been lazing about” can only be denied. “You’ve been on the sofa since twelve” can be agreed with, and the conversation can go on to why.

    **Today:** When someone’s behaviour bothers you, describe it to yourself using only what a camera and a clock would record. See what question the description leaves you with.

- day: 38
  module: Impressions and Judgements
  title: Four ways to seem
  quoteId: discourses-1-27
  idea: >-
    How strongly something appears is a separate matter from whether it is so, and mistakes run in both directions.
  body: |
    This dry little list is worth drawing as a grid. Along the top, *is so* and *is not so*. Down the side, *seems so* and *does not seem so*. Two of the four boxes are fine. The other two are where we live a good deal of the time.

    One is the false alarm. The owner of a small café is sure that the new place across the road is stealing her customers, and she watches its door all day. Her takings, if she checked, are level. The other box is the missed alarm. Her best employee has gone quiet and has twice asked for a morning off, and this makes no impression on her whatever. He is about to leave.

    It is tempting to treat Stoicism as a method for concluding that everything is all right. But Epictetus says the task is to hit the mark, and you can miss on either side. Someone who questions only the upsetting impressions will end up soothed and badly informed. The comfortable ones have to be checked as well.

    **Today:** Name one thing that alarms you and one that you assume is fine. Find a single piece of hard evidence about each.

- day: 39
  module: Impressions and Judgements
  title: Show me your pass
  quoteId: discourses-3-12
  idea: >-
    Ask a recurring thought where it came from before you let it in again.
  body: |
    A sentry is not rude, and he does not assume that everyone is an enemy. He just asks the same two things of all comers, including the ones who stroll up as if they owned the place. Of those two, we have been practising “Who are you?” Today’s is “Where do you come from?”

    A woman of fifty is asked to be treasurer of her choir, and a thought walks straight in: *I’m hopeless with figures.* It has had the run of the building for so long that she takes it for staff. Stopped and questioned, it turns out to have been issued by one sarcastic teacher when she was nine. Since then she has managed a mortgage, a household and her mother’s estate. The pass expired decades ago.

    Other thoughts prove to have come from an advertisement, an old boyfriend or a headline half read. A few have excellent papers: they come from repeated experience, and should be admitted even when unwelcome. Being a familiar face is the one thing that should never be enough.

    **Today:** Pick one thing you often say about yourself, beginning “I’m no good at…” or “I always…”. Trace where you first got it, and the date of the latest evidence.

- day: 40
  module: Impressions and Judgements
  title: Ring the coin
  quoteId: discourses-1-20
  idea: >-
    You already know how to check things carefully; give your beliefs the scrutiny you give your purchases.
  body: |
    Think of the trouble you took over your last washing machine. You read reviews, and discounted the ones that sounded paid for. You compared three shops, measured the gap twice and asked a friend. Nobody had to teach you critical thinking. Four hundred pounds was at stake, and it came naturally.

    That same week, perhaps, somebody told you that the new head teacher had been pushed out of her last school, and you took it without a glance. You have since passed it on twice, and it colours everything she does.

    Epictetus admired the money-testers of his day, who would throw a coin down and listen to it, more than once, until they had ears like musicians. His point is that we are all experts wherever we think an error will cost us. If we accept beliefs unexamined, it must be because we suppose that a false one is free. But you will act on it, and hand it to others as good money, and unlike the washing machine it comes with no guarantee.

    **Today:** Before repeating any claim about a person or an event, test it in two ways: find who first said it, and look for one independent confirmation.

- day: 41
  module: Impressions and Judgements
  title: Hold it up to the light
  quoteId: letters-79-18
  idea: >-
    The stories we tell to excuse ourselves are thin, and a few specific questions are enough to see through them.
  body: |
    Seneca is talking here about people who put on a front, and how seldom it lasts. The same holds for the fronts we put on indoors, for ourselves. They are like stage scenery, convincing from the stalls and nothing but canvas from the side.

    “I haven’t visited Gran because I’ve had no time.” From straight ahead it looks solid; you have been busy. Now walk round it. No time on which Sunday, exactly? Was there time for the six-part series? Would you say the sentence, in those words, to Gran? By the third question there is daylight showing, and behind it stands the real reason, which is that she has started forgetting your name and you can hardly bear it.

    That reason is the same from every side. You could tell it to your sister, or to yourself at midnight, and it would not need adjusting. It is also more forgivable than the excuse was, and unlike the excuse it suggests what might help, such as not going alone.

    **Today:** Take one reason you have been giving for not doing something. Ask it three specific questions, and write down the reason that is still standing afterwards.

- day: 42
  module: Impressions and Judgements
  title: Ask for an adjournment
  quoteId: on-anger-1-18-b
  idea: >-
    Before settling a question, hear the other side and give yourself a date for the decision.
  body: |
    No court would be allowed to work as the mind does, hearing the first witness and passing sentence while she is still sitting down. Seneca describes a better procedure with two delays in it. One is for the other party to speak. The second, easily overlooked, is for the judge to think.

    Your daughter comes home in tears because the coach has dropped her from the team for no reason. The case seems complete. Then you ring the coach, who mentions three missed practices, and now that case seems complete, and you are ready to march upstairs. Whoever spoke last is winning. It takes a night for the two accounts to settle side by side, and for you to wonder where she was on those three afternoons, which is the question that matters.

    An adjournment differs from dithering in having a date. “I’ve heard you, and I’ll tell you what I think tomorrow evening” is a firm thing to say. Most people, children included, take it as a sign that they have been taken seriously.

    **Today:** If you are handed one side of a story, say that you would like to think about it. Name when you will answer, and whom you need to hear first.

- day: 43
  module: Impressions and Judgements
  title: Opinions that come true
  quoteId: letters-3-3
  idea: >-
    What you believe about people changes how you treat them, and so helps to produce the evidence for itself.
  body: |
    Your opinion of the weather has no effect on the weather. Your opinion of a person is a different kind of thing, because the person can feel it.

    A woman decides in the first week that her new neighbour is stand-offish. So she doesn’t wave, in case it is not returned. When they meet at the gate she keeps it brief. The neighbour, who is shy and has been hoping for a sign, concludes that she is not wanted and starts timing her trips to the bin. After a year the first woman has dozens of observations, all confirming her view. She regards herself as a good judge of character, and has no idea that she is the author.

    Seneca overstates a little; trust does not make everyone trustworthy, and in the same letter he advises judging people before you confide in them. But when you test an impression of somebody, there is one check that is easy to forget. You have only ever seen how they behave in the presence of someone who holds your opinion of them.

    **Today:** Choose someone you have filed as unfriendly. For one exchange, treat them as you would if you had heard that they liked you, and watch what comes back.

- day: 44
  module: Impressions and Judgements
  title: Eight seconds of a stranger
  quoteId: meditations-11-18-c
  idea: >-
    A glimpse of someone’s behaviour is rarely enough to tell you what they are doing, let alone who they are.
  body: |
    At the playground, a father stares at his phone while his little girl calls, “Watch me!” for the third time. You have seen eight seconds of his life, and you could write his biography.

    He may be just what he looks like. He may also be reading a message from the hospital, or doing the work that lets him be at a playground on a Wednesday. He may have watched the previous thirty descents of that slide. Marcus heard legal cases for much of his reign, with witnesses and documents, and still had to remind himself how much you need to know before you can be sure of a single act.

    There is no need to invent a touching story for everyone who annoys you. That is only guessing in a nicer direction. It is enough to register the size of your sample. Think of the eight seconds of your own last week that you would least like a stranger to have seen, and how much you would want to explain.

    **Today:** When you find yourself judging a stranger, list three things you would need to know to be sure. If you know none of them, record the verdict as “not enough information”.

- day: 45
  module: Impressions and Judgements
  title: Leave before the second scene
  quoteId: meditations-7-29
  idea: >-
    Imagination turns one fact into a whole drama, and you can step out by returning to what is in the room.
  body: |
    Your landlord leaves a message asking you to ring him. While you wash up, he tells you that the rent is going up. You reply with dignity. He turns nasty; you bring up the boiler; he threatens eviction; you make a speech at the tribunal that people will talk about for years. You notice that you have been scrubbing the same plate for some time and that your jaw hurts.

    None of it has occurred, but your body has attended every scene. That is what Marcus means by the puppet: a picture tugs, and real muscles jump. His three short orders come in a practical sequence. Stop the picture. Notice the strings go slack. Then mark out what is in fact going on, which is warm water, a plate and one unreturned call.

    It is easiest early. The first scene arrives by itself, but the second needs your cooperation, and by the fifth you want to know how it ends. A reliable sign that you have left the facts is that you have started writing other people’s lines.

    **Today:** When you catch yourself in an imaginary conversation, stop in the middle of the sentence. Name three things in front of you, and the one fact you really have.

- day: 46
  module: Impressions and Judgements
  title: How being wrong feels
  quoteId: discourses-1-28
  idea: >-
    A false belief feels exactly like a true one from inside, so certainty alone proves nothing.
  body: |
    What does it feel like to be wrong? Most people say that it feels embarrassing. But that is what it feels like to find out. Until then, being wrong feels precisely like being right.

    Two cousins disagree about which summer the dog died. Each can see it: the heat, the car, who was crying. Each privately thinks that the other must know better and is being stubborn. Epictetus invites his students to try believing, in broad daylight, that it is night. It cannot be done. Nobody is able to believe what looks false to him, so the cousin who has it wrong is being just as faithful to the evidence of his own mind as the one who has it right.

    Two things follow. It is pointless to get cross with someone for how things seem to him, and pressure will not alter it; only showing him something can. And the warm glow of obviousness around your own view is no help in telling which cousin you are. Somebody will have to find the photographs.

    **Today:** Recall something you were once sure of and wrong about, and how the sureness felt. In your next disagreement, ask, “What could we look at that would settle this?”

- day: 47
  module: Impressions and Judgements
  title: A shaken dish of water
  quoteId: discourses-3-3
  idea: >-
    When you are stirred up, everything you look at seems unsteady, so let yourself settle before judging.
  body: |
    At eleven at night, after a long drive and no proper dinner, you make a series of discoveries. Your career is going nowhere. The house is falling apart. Your friends only ring when they want something. It is a remarkable coincidence that all of these should have gone wrong on the same evening.

    Epictetus offers a simpler explanation. Put a bowl of water in the sun and knock it, and the light leaps all over the place. Nothing has happened to the sun. When everything you think about looks wrong at once, suspect the bowl.

    You cannot smooth water with your hand, and further thinking at such times is mostly further knocking. What works is to set the dish down: eat, wash, go to bed. In the morning most of the discoveries will have vanished. One may still be there, lying quite still and at its real size, perhaps a gutter that does need seeing to. That is the one to act on.

    **Today:** Choose an hour after which you will draw no conclusions about your life. If one arrives later than that, note it in five words and read it after breakfast.

- day: 48
  module: Impressions and Judgements
  title: The neighbour’s cup
  quoteId: enchiridion-26
  idea: >-
    You already judge other people’s mishaps sensibly, and you can borrow that judgement for your own.
  body: |
    A friend rings to say that she has reversed into a bollard. You are wonderful. It’s only a bumper, you tell her; everyone does it once; thank goodness nobody was hurt. You are not just being nice. You can see quite clearly that it is a minor event.

    A month later you reverse into a bollard, and it is a catastrophe, typical of your luck and proof of your stupidity. The bollard is the same height. The bill is the same to the pound. One of your two assessments must be off, and Epictetus thinks it is fairly clear which. We would not let a judge hear a case in which she owned the car.

    The encouraging part is that you don’t have to acquire any wisdom here. You have it already, and dispense it freely to everyone you know. It fails only in the presence of the word *my*. Take that word out of the story for a minute, and your usual good sense, with its usual kindness, comes back on.

    **Today:** Retell one of your current annoyances as though it had happened to a friend, using their name. Write the two-line message you would send them, and read it as its recipient.

- day: 49
  module: Impressions and Judgements
  title: Two names for one evening
  quoteId: discourses-1-12
  idea: >-
    The name you give a situation tells you how to behave in it, so choose among the true names with care.
  body: |
    It is Friday, the children are with their other parent, and the house is silent. You could call this *being left on my own*. You could call it *having the place to myself*. A surveyor would find no difference between the two, yet they lead to quite different evenings. One ends with cereal, eaten standing up, and the other with a bath and the music nobody else likes.

    Epictetus noticed that we tend to pick the sour name both ways. Alone, we say we are abandoned. Given company, we complain of the racket. On Sunday the children will be back, and the same person who could not stand the silence will be calling it a madhouse.

    The new name has to be honest. If you have been lonely for months, call it that, and ring someone. But most situations have several accurate descriptions, and the first to arrive has no special authority. A name works like a set of instructions, and it is worth reading them before you agree to follow.

    **Today:** Find a part of your day that has a gloomy name, such as “the slog” or “dead time”. Give it another that is equally true, and behave accordingly.

- day: 50
  module: Impressions and Judgements
  title: The handle that holds
  quoteId: enchiridion-43
  idea: >-
    Of the several true things about a hard situation, start from the one that lets you act well.
  body: |
    A pan on the stove can be picked up by the handle or by the rim. Both are really parts of the pan. Nobody thinks that gripping the rim shows more respect for the truth.

    Your brother promised to help clear your mother’s loft and did not turn up. One true thing is that he has let you down again. Take hold there, and every other time he has done it comes up too, and you find you can neither ring him nor stop thinking about it. Another true thing is that he is the only other person who knows what is in those boxes. Take hold there, and a phone call becomes possible: “I needed you on Saturday, and I don’t want to do this without you. When can you come?”

    Notice that the wrong gets mentioned. Lifting a pan by the handle moves the whole pan, hot part included. And a handle is for taking something somewhere, which with some people may mean to a safe distance. The test is whether you can move at all.

    **Today:** Write down three true statements about a situation you resent. Circle the one from which you can see a decent next step, and take that step.

- day: 51
  module: Impressions and Judgements
  title: Their version of you
  quoteId: meditations-4-11
  idea: >-
    Someone who treats you badly also offers you a view of yourself, and you do not have to accept it.
  body: |
    A slight comes in two parts. There is the act, and there is a picture of the world that comes with it. The customer who snaps his fingers at a waiter is also proposing something: that there are people who matter and people who fetch, and that this settles which is which.

    The waiter can swallow that picture in two ways. He can feel small, which is the obvious one. Or he can spend the night burning to let the man know that he has a degree and is only doing this for the summer. That feels like defiance, but it accepts the whole scheme and merely disputes his place in it. Either way, he is now looking at the restaurant through the eyes of the rudest person in it.

    Marcus recommends going back to look for yourself. What is there, in truth? A man doing useful work competently, and another man who has not learned how to ask for water. Someone who has just behaved badly is an odd choice of authority on what things are worth.

    **Today:** Recall a put-down that still rankles. Write out what you would have to believe for it to count, and decide whether you believe that about anybody else.

- day: 52
  module: Impressions and Judgements
  title: Inspect the damage
  quoteId: meditations-4-7
  idea: >-
    Before agreeing that you have been harmed, look for what exactly has been damaged.
  body: |
    After a bump in a car park, both drivers get out and look. Quite often there is not a mark, and they get back in. It would be strange to go about for weeks as the victim of a crash without ever having inspected the car.

    We do this with other collisions. You learn that some old colleagues met for a drink and did not ask you. “That hurt,” you say, and so it did. But *I have been harmed* is a further claim, that you are now worse off in some way that matters. So walk round and look. Yesterday, before you knew, you had a pleasant evening. Your health and income are as they were. You are no less honest, or able to be a friend, and for Marcus that last panel is the only one that counts as *you*.

    Sometimes there is a real dent, a loss to be made good or a wrong to be stopped, and then the inspection tells you what to do. Surprisingly often, the report of damage turns out to be the only damage there is.

    **Today:** Take one recent slight and finish the sentence “Because of this, I can no longer…”. If you cannot finish it truthfully, close the claim.

- day: 53
  module: Impressions and Judgements
  title: Who is visiting whom?
  quoteId: meditations-11-11
  idea: >-
    Many things that seem to pursue you are lying still, and you are the one who keeps going back.
  body: |
    We talk as if troubles had legs. A remark *follows* us around; a decision *won’t leave us alone*. Marcus checks this against the facts and finds that the things have not moved. All the travelling is done by us.

    The owner of a guest house has one bad review among two hundred good ones. It was posted in April by a man who has long since forgotten it. It sits on a distant computer, doing nothing. Yet she feels hounded by it, and if you kept a log you would see why: she calls on it before breakfast, looks in again while making the beds, and often pops round last thing at night. On each visit she judges it afresh to be outrageous, and so each time it is new.

    This is better news than it sounds. If the review really were chasing her, she would need it taken down before she could have any peace. As it is, she doesn’t have to defeat it, or even stop thinking it unfair. She has reached her verdict, and can leave off holding the trial.

    **Today:** Keep a tally of your visits to one sore subject. Each time, say, “I came here myself,” make a mark, and go back to what you were doing.

- day: 54
  module: Impressions and Judgements
  title: The right to no opinion
  quoteId: meditations-6-52
  idea: >-
    You are allowed to leave most things unjudged.
  body: |
    By nine in the morning you may have been invited to take a position on a singer’s divorce, a footballer’s apology, a stranger’s way of loading a dishwasher and the colour that number twelve have painted their door. Each invitation comes with the hint that a serious person would have a view.

    Opinions look free, but they need upkeep. Once you have ruled that the door is hideous, it is hideous every time you go past. You have to be slightly annoyed by people who like it. You have acquired a small permanent stake in something that was getting along without you.

    The Stoics taught that there are three possible responses to an impression: yes, no, and withholding judgement. We forget the third, though it is the correct one whenever we don’t know enough, and a restful one whenever the matter is none of our business. Some things do demand your verdict, because someone is being wronged or you have to act. You will have more attention for those if you are not also sitting on every other case in the country.

    **Today:** Three times, when offered something to approve or disapprove of, say, “I don’t need a view on that.” Try saying it aloud at least once.

- day: 55
  module: Impressions and Judgements
  title: The bag on your back
  quoteId: on-anger-2-28
  idea: >-
    Your view of who is at fault is skewed by where you stand, so correct for it and ask someone who can see.
  body: |
    An old fable says that each of us carries two bags, one in front holding other people’s faults and one behind holding our own. Seneca’s line draws on the same picture. What is shrewd about it is that nobody in it is lying. Each reports accurately what he can see.

    Ask the members of any shared house what fraction of the cleaning they do, and the answers are likely to add up to a good deal more than one house. You were present every time you emptied the bin. You were absent, by definition, whenever someone found the pan you had left to soak. Their lapses reach you as a greasy pan, while yours, if they reach you at all, come with the reason attached.

    So this is one impression that you know in advance to be tilted, like a bathroom scale that always reads light. Staring harder will not help, any more than it lets you see your own back. You can add a bit to every reading. Or you can ask someone who is standing behind you.

    **Today:** Ask someone you live or work with, “What is one small thing I do that makes your day harder?” Reply only with thanks.

- day: 56
  module: Impressions and Judgements
  title: The bargain of being corrected
  quoteId: meditations-6-21
  idea: >-
    Being shown your mistake costs a moment’s discomfort and saves you from going on making it.
  body: |
    If a passer-by told you that you were walking away from the station when you wanted to walk towards it, you would thank her and turn round. You would hardly argue, or carry on for a few streets to save face. You want the station more than you want to have been right.

    Marcus tries to feel that way about everything, and it cannot have been easy for a man whom few dared contradict. His method is to ask where the harm really is. A home baker is told by a friend that her famous lemon cake is a bit dry. It stings, and the sting seems to be the injury. But the cake has been dry for eleven years. That was the misfortune, and it was painless, and it has just come to an end.

    He does say *if anyone can show me*. You needn’t give way to every objection, only look at it as someone who wants to know. The question to settle is whether the cake is dry, and the friend’s tone has no bearing on that.

    **Today:** When someone corrects you, however slightly, check whether they are right before you say anything else. If they are, say, “You’re right, thank you,” and add no explanation.

- day: 57
  module: Impressions and Judgements
  title: Firm about the wrong thing
  quoteId: discourses-2-15
  idea: >-
    Sticking to a decision is only a virtue if the decision still stands up.
  body: |
    Some of Epictetus’s hearers came away with half the message. They had gathered that a wise person is unshakeable, and so they set about being unshakeable over whatever they happened to have said. He compares this to the rigid muscles of someone in a frenzy, which are easily mistaken for strength.

    After a row about seating, a man announces that he will not be going to his niece’s wedding. The decision took four seconds and was made by someone who had had three glasses of wine. For the next five months a sober and intelligent adult devotes himself to carrying it out. Asked why, he says, “I’ve made up my mind,” as if that were a reason, and he feels rather principled.

    A past decision is an old impression that you once agreed to, and it can be called back for checking like any other. If the grounds were good they will still be there, and you can hold on with a clear conscience. If all you can find is that you said so, there is still time to get the suit cleaned.

    **Today:** Find one thing you are doing mainly because you once declared that you would. Ask whether you would decide the same this morning, and give the reasons aloud.

- day: 58
  module: Impressions and Judgements
  title: And what do you say?
  quoteId: letters-33-7
  idea: >-
    A principle becomes yours when you have tested it against your own life and can say it in your own words.
  body: |
    There is some cheek in putting this line in a daily quotation. Seneca’s friend had been asking for more sayings from the great Stoics, and Seneca told him that it was time he produced some. Zeno founded the school and Cleanthes succeeded him, and even they are not to be simply repeated.

    Everything this month has said about testing impressions applies to the impression that a famous dead philosopher must be right. Suppose a friend has lost her job, and you hear yourself telling her that people are disturbed only by their judgements. She asks, reasonably, whether you believe that. Do you? All of it? Where have you seen it hold, and where did it seem glib?

    You might end up with something like: “When I was laid off, the shame was worse than the money, and the shame turned out to be optional.” It is less polished than Epictetus, and it claims less. But you can vouch for it, and she will be able to hear the difference.

    **Today:** Take the idea from these lessons that has been most use to you. Write it in words you would really say, with one example of your own and one doubt.

- day: 59
  module: Impressions and Judgements
  title: Cracks in the loaf
  quoteId: meditations-3-2
  idea: >-
    Some things look like flaws only because you are comparing them with a plan, and they repay a second look.
  body: |
    Examining your judgements can sound like a grim business, all checkpoints and cross-examination. Here is the other side of it. An emperor has stopped to look at a loaf, and has noticed that the best part is where it went wrong.

    He goes on to figs that gape when they are ripe, olives on the edge of decay, the foam on a boar’s mouth. None of them would be called beautiful by someone consulting a standard. They become so to a person who has put the standard down and is interested in how things come to be as they are.

    You have a kitchen table, say, with a scorch from a birthday, a patch worn pale by elbows and the ghost of somebody’s homework pressed into the wood. Judged against the table in the catalogue, it is damaged, and you feel a flick of dissatisfaction whenever you wipe it. But *damaged* was an opinion too. Withdraw it, and what you have is a fairly complete record of fifteen years of breakfasts.

    **Today:** Find something worn, lopsided or weathered that you usually wish were otherwise. Look at it for a full minute and work out how each mark got there.

- day: 60
  module: Impressions and Judgements
  title: Rounding the headland
  quoteId: meditations-12-22
  idea: >-
    Dropping one judgement can change your whole state, even while the circumstances stay as they were.
  body: |
    Anyone who has sailed a small boat knows the moment. You have been slammed about for an hour, you pass the point, and within a few lengths the water is flat and you can hear birds. The wind is blowing just as hard as before. You have only moved a short way, to where it cannot get at you.

    A change of opinion can be that sudden. All afternoon you have been fuming because your guests are due and the house is a mess. Then, with the vacuum cleaner in your hand, you find the sentence: *they will think less of me.* You ask how you know. You remember that you have never thought less of anyone for a pile of laundry, and rather liked them for it. And it is over, with the laundry still on the stairs.

    It will not always go so quickly. Some opinions take many attempts to get round, and Marcus was still reminding himself late in life. But you now have the whole manoeuvre: notice the impression, make it wait, put it into words, test it.

    **Today:** Take whatever is troubling you most through all four steps on paper: notice it, pause, write the judgement as a sentence, and ask how you know that it is true.
