- day: 274
  module: Time
  title: Three ways an hour goes missing
  quoteId: letters-1-1
  idea: >-
    Some time is taken from you, some is coaxed away and some just leaks, and each loss has a different remedy.
  body: |
    Seneca’s letters to Lucilius run to well over a hundred, and the very first is about time. Before anything else can be improved, there has to be some of the day left to improve it in. He names three ways it disappears.

    Some is **seized**: the compulsory meeting, the cancelled train. Some is **stolen**, so gently that you cooperate: the next episode that starts by itself, the acquaintance who has just one quick question. And some simply **slips away**. You sat on the edge of the bed with one sock on, and it was twenty past.

    We complain almost entirely about the first kind, because there is someone to blame. A man will fume all evening over twelve minutes at a level crossing, and the evening he fumes through is three hours long. Seneca thought the loss by carelessness the most embarrassing of the three. It is also the most hopeful, since you need nobody’s permission to stop it. This month starts with finding out where yours goes.

    **Today:** At lunch and again at bedtime, jot down the time you lost and mark each loss as seized, stolen or slipped. Change nothing yet. Just see which total is largest.

- day: 275
  module: Time
  title: Long enough
  quoteId: on-the-shortness-of-life-1
  idea: >-
    Before deciding that you have too little time, look at what happens to the time you have.
  body: |
    Everyone in Seneca’s Rome agreed that life was too short, and he wrote a whole essay to disagree. His comparison is with money. A fortune can vanish in a year in careless hands, while a modest income, well managed, is enough and even grows.

    Take the belief that you have no time to learn your grandmother’s language. You have held it for ten years. Twenty minutes a day over that period comes to more than twelve hundred hours, which would have had you arguing with her about politics. And on most of those days the twenty minutes existed. They went on things you cannot now recall.

    Some people really have no slack: anyone working two jobs or nursing a relative can skip the reproach. For the rest of us, “life is short” can be a rather comfortable complaint, because it puts the fault in the design. Seneca’s version stings more and offers more. If the supply is adequate, then the thing you have always wanted to do is still possible.

    **Today:** Name one thing you say you have no time for. Find the twenty minutes in today that you would miss least, and give them to it.

- day: 276
  module: Time
  title: Tight with money, loose with days
  quoteId: on-the-shortness-of-life-3
  idea: >-
    We guard our money from every small claim and hand our hours to anyone who asks.
  body: |
    If an acquaintance asked you for two hundred pounds, you would want to know why. You would think it over, and you might well refuse. If the same person asks you to join a committee that meets on alternate Tuesdays, you say, “Oh, go on then,” because it is awkward to say anything else and the first meeting is not until March.

    That committee, with the travel and the emails, will cost about eighty hours a year. You could earn the money again.

    Seneca thought we make this mistake because time is invisible. No pile gets smaller, and no statement arrives. A date months ahead looks like empty land that may as well be given away, though when it comes it will be an ordinary crowded Tuesday, with someone at home who wanted you.

    He calls time the one thing it is honourable to be mean about. The purpose of the meanness is to be able to afford real generosity. If the committee does work you care about, give the eighty hours gladly, knowing that you gave them.

    **Today:** Before agreeing to any request, work out its full cost in hours and ask whether you would say yes if it began tomorrow. “Let me check and tell you tonight” is a complete answer.

- day: 277
  module: Time
  title: The loan nobody can repay
  quoteId: letters-1-3
  idea: >-
    Other people’s time is as irreplaceable as yours, and you spend it more often than you notice.
  body: |
    Borrow a ladder and you feel the debt until it is back in your neighbour’s shed. Borrow his Saturday morning to hold the ladder and you feel nothing much, although the ladder is the only one of the two he will ever see again.

    Once you start guarding your own hours, it is tempting to cast everyone else as the thief. Seneca’s remark points the other way as well. You arrive ten minutes late for five people, and fifty minutes of human life are gone. You send a rambling message because a short one would have taken thought, and twelve readers each do the thinking for you. You ask a colleague something you could have looked up. None of them will send a bill.

    Since the debt cannot be repaid, there are just two decent things to do about it. One is to borrow carefully: come prepared, be punctual, finish early. The other is to know what you have been given. The teacher who stayed behind with you on all those afternoons had only so many afternoons.

    **Today:** Hand some time back. End a call early, or cut a message to half its length. Then thank one person specifically for hours they once spent on you.

- day: 278
  module: Time
  title: The cost of facing both ways
  quoteId: discourses-4-2
  idea: >-
    A decision left open charges you time every day, and pays out on neither side.
  body: |
    For two years a man has been about to move to the coast. He looks at houses most evenings. Because he may be leaving, he has not painted the kitchen, joined anything or made much effort with the people next door. Because he may be staying, he has not applied for any jobs. He is living in neither place, and it takes up nearly all his spare time.

    Epictetus was speaking to students who wanted a new way of life while keeping everything about the old. He warned them that they would end up with the benefits of neither. He even tells them that if they prefer the old life they should go back to it wholeheartedly, which shows how poorly he rated the doorway.

    Keeping options open feels free because nothing has been given up yet. But the weeks are being given up. Some decisions do need more information, and then the thing to do is go and get it. If you have learned nothing new for six months, you are only waiting for one choice to stop having a cost.

    **Today:** Name a decision you have been circling. Write down what you still need to find out, if anything, and the date on which you will choose. Tell someone the date.

- day: 279
  module: Time
  title: The excuse an emperor gave up
  quoteId: meditations-1-12
  idea: >-
    “I am too busy” usually hides a choice, and the people closest to you tend to pay for it.
  body: |
    If anyone was ever entitled to say he was busy, it was a man responsible for the Roman empire. Yet among the lessons Marcus thought worth recording was one from a teacher named Alexander: use that excuse rarely, and never as a standing way out of what you owe to people.

    The phrase is handy because it sounds like a fact about the world. When your father rings for the third time about coming to see his allotment, “things are mad at the moment” leaves nobody to blame. The accurate version would be, “I have put several other things ahead of that.” It might be quite right to have done so. But you would hear yourself, and on some occasions you would think again.

    Notice, too, who gets the excuse. It seldom goes to clients or to anyone who might make trouble. It goes to those who will forgive us, so that over a year the people who love us most are steadily moved to the back of the queue.

    **Today:** Go the whole day without saying “busy”. Give either the real reason or a real date. Offer the first date to someone who has been patient with you for too long.

- day: 280
  module: Time
  title: Does this need doing?
  quoteId: meditations-4-24
  idea: >-
    The quickest way to finish a task is to discover that it never needed doing.
  body: |
    Every Friday for four years, an administrator has compiled a report. She has become very good at it, and has got it down from three hours to two. One week she is off sick and it does not go out. Nobody notices.

    Most advice about time would have helped her get it down to ninety minutes. Marcus asks the earlier question, and he expects the answer to be startling: *most* of what we say and do, he thinks, could go. Tasks outlive their reasons. Somebody once wanted the figures, or your mother ironed tea towels, and the thing has renewed itself ever since like a forgotten subscription.

    “Necessary” need not be a grim standard. An hour on the floor with a toddler may be entirely necessary to the life you mean to lead. The test is whether anything you care about would be worse if this were left undone. Marcus promises two rewards for applying it, more leisure and less unease, because each needless job also takes up a small room in the mind.

    **Today:** Choose one recurring chore and ask who would be worse off if it stopped. If you cannot name anyone, skip it once, or ask the person it is meant for whether they still want it.

- day: 281
  module: Time
  title: It always takes longer
  quoteId: on-anger-3-7
  idea: >-
    Much of our hurry and bad temper comes from promising a job less time than it was always going to take.
  body: |
    You will just put up the shelves before lunch. At three o’clock there is dust in the butter, you have been to the hardware shop twice, and when someone asks mildly how it is going, you answer in a voice that clears the room.

    Seneca’s advice on sizing up a task comes, tellingly, from his book on anger. He had noticed that unfinished work makes people sour, and that the trouble begins before the work does, when we decide a thing is easy because we would like it to be. He wants three measurements taken: the job, the equipment and yourself. The last is the one we fudge. We plan for a person who is never interrupted and knows where the drill is.

    There is a better source than imagination. How long did it take last time? That figure feels insulting, since last time there were special circumstances. There will be special circumstances this time too. The shelves were always a five-hour job, and given five hours they might have been a pleasant one.

    **Today:** Before starting one task, write down how long you expect it to take. Time it. Use the difference to correct tomorrow’s list, crossing off whatever no longer fits.

- day: 282
  module: Time
  title: Hours spent in other people’s lives
  quoteId: meditations-3-4
  idea: >-
    Following the lives of people you cannot help uses up hours that belong to your own.
  body: |
    You know that a woman you last saw at school has had her kitchen done. You know that two actors are separating, and you have a view on whose fault it is. You have a working theory about why the couple opposite now have only one car. Keeping all these files current is roughly a part-time job.

    Marcus lived at court, where watching other people was the main industry. His objection here is simply the cost. While you are wondering what so-and-so is up to, there is some other work you are not doing, and it is being paid for out of what remains of your life.

    He makes one exception, and it gives you the test: does the thought serve some common good? Wondering why your neighbour’s curtains have stayed shut for two days may end with a knock on her door. That is concern, and it leads somewhere. The other kind can go on for years without producing a single act of use to the person, who generally has no idea that you are keeping up.

    **Today:** When you find yourself following someone else’s life, ask whether you mean to do anything for them. If so, do it. If you do not, close the file and give those minutes to your own affairs.

- day: 283
  module: Time
  title: The thirty-year bargain
  quoteId: letters-101-4
  idea: >-
    Provide for the future, but distrust any plan that puts all the living at the far end.
  body: |
    Seneca knew a businessman named Senecio, who had climbed from small beginnings and was on the brink of real wealth. One day Senecio called on him as usual, sat for hours with a sick friend, ate a cheerful dinner, and was dead before dawn. The letter that tells the story goes on to mimic the way we all talk: I shall buy, I shall build, I shall hold office, and then, when I am old, I shall rest.

    The modern version has a spreadsheet. A couple agree to work flat out, in jobs they dislike, seeing little of each other, until they are fifty-eight. Then they will walk in the mountains. The sums are correct. But the plan assumes two people, four sound knees and a marriage that has kept for thirty years without being used.

    Saving is sensible, since you will probably grow old and should be kind to that person. The error is in a bargain that is worthwhile *only* if the last page arrives. A sound plan would still look like a decent life if it were interrupted at any point.

    **Today:** Name one thing you are saving for a distant stage of life. Arrange a small instalment of it for this month.

- day: 284
  module: Time
  title: All those extensions
  quoteId: meditations-2-4
  idea: >-
    The things that matter most seldom have deadlines, so they get extended until we set one ourselves.
  body: |
    It is cheering to find that Marcus Aurelius put things off. He talks to himself here like a tutor with a hopeless student: you have had extension after extension, and what have you done with them?

    A tax return gets finished because someone will fine you. The important things are more lenient. Nobody will chase you to record your grandfather’s stories, or to have the conversation with your partner about whether you want children. Each New Year the matter is rolled over, with no penalty and no comment, and you come to assume that the arrangement is permanent.

    There is a closing date on all of them. You just have not been told what it is. That is Marcus’s point about the limit drawn around your time, and he raises it in order to get moving, with no interest in feeling bad about the delay. It helps to work out the actual figure. “I’ve been meaning to” is painless. “I have been meaning to for seven years” tends to get a person out of the chair.

    **Today:** Pick something you have long meant to do and work out the year you first meant to. Then take the first step, or book it for a named day this week.

- day: 285
  module: Time
  title: Lay a hand on today
  quoteId: letters-1-2
  idea: >-
    Whatever you do today is one less thing for which you need tomorrow to go well.
  body: |
    An application is due on Friday at noon, and on Monday you decide to do it on Thursday night. You now need several things from Thursday. You need no headache, no crisis at work, a child who goes to sleep and a website that stays up. Without noticing, you have placed something you care about in the hands of a day you know nothing about.

    Seneca’s phrase for what to do with today is a legal one. To lay your hand on something was how a Roman formally claimed it as his property. Today can be claimed like that, because it is here and you can see what condition it is in. Tomorrow can only be hoped for, and he describes us as *hanging* from it.

    So the case against delay is the same as the first lesson of this whole course. Putting a thing off moves it from what is up to you towards what is not. Do even half on Monday, and you can watch Thursday approach with mild interest.

    **Today:** Find the thing that most depends on a later day going smoothly. Do enough of it now that you would be all right if that day fell apart.

- day: 286
  module: Time
  title: An evening with no record
  quoteId: meditations-8-44
  idea: >-
    Some moments are better spent on the people present than saved for an audience who may look later.
  body: |
    Marcus knew men who lived for posterity. They were never quite in the room, because they were composing the account of it for readers not yet born. He found this odd. Those readers would be ordinary people, as tiresome as the present lot. Why should they get the day?

    Posterity now arrives within minutes, and all of us can work for it. At a school concert, a father watches his daughter’s solo on a screen three inches wide, keeping her in frame and thinking of the caption. She looks up to find him and sees the back of a phone. Forty acquaintances will later give the clip about four seconds each. He will probably never play it again.

    There is nothing wrong with a photograph. But ask who the moment is being spent on. Marcus’s wording is affectionate: make *yourself* a gift of this time. An hour that nobody else ever hears about has still happened, in full, and you were the one who got it.

    **Today:** Choose one good part of the day and leave no record of it. Take no picture and prepare no anecdote. Stay until it is over.

- day: 287
  module: Time
  title: Always about to live
  quoteId: letters-45-13
  idea: >-
    Preparation can become a way of never beginning, and the stretch you call temporary is your life as well.
  body: |
    The pictures are still leaning against the wall, because this flat is only for now. She will have people round when she has a proper table. She will go swimming when she has lost some weight, and look for love when work calms down. It has been only for now for six years.

    Seneca’s Latin makes the diagnosis with a change of tense: such people are *going to* live. They are seldom idle. Often they work very hard at getting ready, and each condition, once met, turns out to have another behind it. Meanwhile, he says, life goes by as if it belonged to someone else.

    The attraction of the run-up is that it cannot be judged. As long as this is only the rehearsal, it does not matter that it is a bit thin. Admitting that the performance began some time ago is alarming for about a minute. After that it is mostly permission: friends can eat from their knees, and the pool admits people of any shape.

    **Today:** Finish the sentence “I’ll do that once…” with your own usual condition. Then do a version of the thing with the condition unmet. Hang one picture.

- day: 288
  module: Time
  title: The long way round
  quoteId: meditations-12-1
  idea: >-
    Ask what you hope to feel at the end of your long project, because some of it may be available now.
  body: |
    Plutarch tells of an adviser who asked King Pyrrhus what he would do after conquering Italy. Take Sicily, said the king. And then? Carthage, and the rest. And then? Then we shall sit at our ease, and drink, and talk. The adviser asked what was stopping them from doing that now.

    Marcus puts the same question to himself. What he is after, at the end of every road, is to be at peace with his lot and fair to the people around him, and neither of those needs a road.

    Try it on a plan of your own. You want the bigger contract, so that you can hire someone, so that you can step back, so that you can be less distracted with your children. That may be a good plan. But the last item is on sale separately, at about half past five this afternoon. Marcus’s word for why we do not take it is that we *grudge* it to ourselves, as if it would be cheating to have the thing without the years of toil.

    **Today:** Take one ambition and ask “So that what?” until you reach the thing you finally want. Have fifteen minutes of that thing before bed.

- day: 289
  module: Time
  title: Life in the waiting room
  quoteId: on-the-shortness-of-life-9
  idea: >-
    The weeks spent waiting for an answer are as much a part of your life as the weeks after it.
  body: |
    The house sale should complete in six weeks, or possibly ten. Until then, you feel, there is no point in starting anything. You check your email before your eyes are fully open. Friends ask how you are and you tell them how the sale is. If someone offered to delete the time between now and the phone call, you would accept at once.

    Think about that offer. It is most of a spring. Add the other waits you would have skipped, for results, for visas, for the baby, for the builders to finish, and you would have signed away years. These are the same years you will one day say went too fast.

    Seneca calls expectation the greatest obstacle to living because it is so respectable. You do not seem to be wasting time, since you are attending closely to something important. But the matter needs perhaps ten minutes of you a day. The rest is ordinary, usable time, with the same evenings in it as any other.

    **Today:** If you are waiting on something, fix one time of day to check on it. Then start a small thing that can be finished before the answer comes, so that these weeks have a name of their own.

- day: 290
  module: Time
  title: Living for Friday
  quoteId: on-the-shortness-of-life-16
  idea: >-
    The habit of looking ahead does not switch off when the longed-for time arrives.
  body: |
    On Wednesday you are thinking about Friday. Friday night is good. By Saturday afternoon you are aware that it is nearly half gone, and at about four on Sunday a grey feeling comes in under the door. Out of seven days, you have been present for roughly one evening.

    Seneca saw it among the pleasure-seekers of Rome, who found the hours before dinner endless and the night too short. His insight is that these are a single problem. Someone who spends five days practising being elsewhere becomes good at it, and the skill does not take weekends off. The mind that leaned forward out of Wednesday leans forward out of Sunday too, and what it finds there is Monday.

    That suggests an unexpected way to rescue your days off, which is to practise on a working day. Wednesday has things in it: a good ten minutes with a colleague, a task that comes out right, the light on the way home. Learn to stay put for those, and you may find you can stay put on a Sunday.

    **Today:** Whatever day it is, refuse to count down. Choose one plain hour, and treat it as the thing you had been looking forward to.

- day: 291
  module: Time
  title: The width of now
  quoteId: meditations-3-10
  idea: >-
    The only time you ever have to live in is very small, which makes it easy to miss and possible to handle.
  body: |
    How much of your life can you actually get at? Yesterday is closed. This evening has not been issued. Even the start of this sentence has gone. What remains is a strip about as wide as a breath, and everything you have ever done was done on it.

    Marcus returns to this thought constantly, and he treats it as practical. Large intentions have no other place to happen. “Being a good mother” sounds like something spread over twenty years, too big to succeed or fail at on any given morning. But it is never available in that form. It turns up as a boy in a doorway, saying “Look at this” while you are reading an article about raising children.

    The narrowness is a mercy as well. You do not have to be patient for twenty years, a feat nobody could face. You have to look at a drawing of a shark. The other moments will be brought to you singly, and none of them will be any wider than this.

    **Today:** Choose one large thing you want to be, such as kind or brave. Three times today, stop and ask what it consists of in the next ten seconds, and do that.

- day: 292
  module: Time
  title: A life between waking and sleep
  quoteId: letters-101-10
  idea: >-
    Treat one day as a whole small life, and it will need a little of everything you care about.
  body: |
    A day has the shape of a life. You arrive helpless and confused, gather strength, do your work in the middle, mellow, and lie down. Seneca suggests taking the likeness seriously and making each one complete.

    We usually specialise. This month is for the audit; friends are for August; exercise is for when the audit is over. Each day is a component, meaningless alone, and the whole is supposed to be assembled later. An accountant can go from January to April without one day that she would be willing to show as a sample.

    If today had to stand for the lot, what would need to be in it? Probably some useful work, some affection, something learned and a moment of noticing that the world is there. The amounts can be tiny. She can do ten hours on the audit, and also ring her brother from the stairwell, read two pages, and eat her sandwich outside. Seneca says that a person whose every day is whole is free from anxiety, having left nothing essential to depend on the next.

    **Today:** List four things that a good life must contain, in your opinion. Get at least five minutes of each into the hours before you sleep.

- day: 293
  module: Time
  title: When the day is too long
  quoteId: letters-122-3
  idea: >-
    Empty time drags while it passes and vanishes afterwards; doing something real cures both.
  body: |
    Some people reading about the shortness of life have the opposite trouble. After a redundancy, or in the first winter of retirement, it can be ten past nine in the morning with a whole continent to cross before bed. And the strange thing is that these endless days add up to very short months. Asked what happened in February, you cannot find it.

    Seneca says two things that seem to conflict: that no day is long to a person who is doing something, and that action lengthens life. Both are true. An afternoon spent mending a neighbour’s gate goes by quickly, and is still there years later when you look back. An afternoon of half-watching television takes for ever and leaves nothing.

    The action need not be paid or impressive. It should have a beginning and an end, and leave something slightly different from how it was. It helps a great deal if another person is expecting you. Real rest counts too, when you have chosen it. The hours to watch are the ones you are merely getting through.

    **Today:** Find the stretch of the day you usually just kill. Give it one job with a visible result, and tonight write a line saying what you did.

- day: 294
  module: Time
  title: A fig takes time
  quoteId: discourses-1-15
  idea: >-
    Valuing time includes giving slow things all the time they need.
  body: |
    After so much about not wasting time, a warning is due. A man once asked Epictetus how to get his brother to stop being angry with him. He wanted something that would work by the weekend. He was given a short talk on figs.

    Some things have a pace of their own, and urgency does nothing for them. Suppose you let your sister down badly, and have apologised, and have now been reliable for five whole weeks. She is still guarded. You feel like raising it: how long is this going to go on? But that conversation would be a thumb pressed into unripe fruit. Her trust is growing at the speed trust grows, and the only thing you can contribute is a sixth week.

    The skill is to know which kind of matter you have in hand. Beginning is nearly always urgent, and ripening can hardly ever be rushed. We tend to get these backwards, putting off the planting for years and then standing over the tree with a watch.

    **Today:** Name something you are impatient to see finished. Decide whether it is in flower, setting or ripening. Do the small tending that this stage needs, and do not check on it again today.

- day: 295
  module: Time
  title: Neither frantic nor numb
  quoteId: meditations-7-69
  idea: >-
    Living a day as if it counted looks calm and ordinary, with no rushing, no drifting and no act.
  body: |
    “Live each day as if it were your last” is usually printed over a picture of someone jumping out of an aeroplane. Taken that way it is useless advice. Nobody would go to the dentist.

    Marcus’s version comes with three conditions, and they change it entirely. *Without frenzy*: so no cramming, no guilt about every unimproved minute. *Without numbness*: so no sleepwalking either. *Without pretence*: no saying what you do not mean, and no playing the part of a person who savours things.

    Most of us swing between the first two. A teacher tears through the term with her lunch in one hand, then lies stunned through the holiday, and each state is her excuse for the other. What Marcus describes would look unremarkable from outside. She teaches the same five lessons, at walking pace, and is actually there when a boy finally understands fractions. If it did turn out to be her last day at that school, she would have no wish to go back and do it differently.

    **Today:** At three points in the day, ask which you are closest to: frantic, numb or putting on an act. Make one small correction by slowing down, looking up or saying what you mean.

- day: 296
  module: Time
  title: No bell will ring
  quoteId: on-the-shortness-of-life-8
  idea: >-
    Time gives no warning as it passes, so the changes that matter have to be noticed on purpose.
  body: |
    Nearly everything that runs out tells you so. The fuel gauge lights up, the phone turns red, the bank sends a message. We have come to rely on it, and to assume that where there is no alarm there is no shortage.

    Seneca points out that the one supply that cannot be topped up makes no sound at all. There was a last time you carried your son up to bed. It was an ordinary night, your arm ached, and nothing marked it. There was a last evening when all five of the old crowd were in one room. Stages of life close like a shop in a side street, and you find out months afterwards when you happen to go by.

    Since the loud things are mostly small, a life steered by alerts will attend to parcels and passwords and miss the rest. The remedy is to supply the signal yourself. Look round now and then and ask what is going on at present that will not be going on in three years.

    **Today:** Name one ordinary feature of your life that will have quietly ended within a few years. Set a weekly reminder with just its name, and give it your full attention the next time it happens.

- day: 297
  module: Time
  title: It was only just now
  quoteId: letters-49-2
  idea: >-
    The speed of the last ten years is your best guide to the speed of the next ten.
  body: |
    The sight of Pompeii, which Lucilius knew well, set Seneca remembering. It was only just now, he writes, that I was a boy in Sotion’s classroom. Only just now that I began to plead in the courts, just now that I stopped wanting to, just now that I stopped being able. He gets a whole career into one breath.

    You have had the same jolt. A song you think of as fairly new is played as an oldie. The baby from that wedding is learning to drive. Usually we say “Where does it go?”, shake our heads and carry on, as if the jolt were only a mood.

    It is a measurement, and it can be used. Ten years ahead looks like an ocean, and ten years behind looks like a long weekend, yet they are the same length, and it is the backward view that comes from experience. This cuts two ways. What you are putting up with “for a bit” could easily take the decade. And the four-year course that seems too long to start will be over almost at once.

    **Today:** Recall exactly where you were five years ago and feel how near it is. Then write down one thing you would like to have behind you when the same short distance has passed again.

- day: 298
  module: Time
  title: A past you can walk about in
  quoteId: on-the-shortness-of-life-10
  idea: >-
    The past is the one part of your time that is safely yours, provided you ever go and visit it.
  body: |
    Seneca divides life into three. The present is brief and the future doubtful, but the past is certain, and beyond the reach of luck. He thinks of it as an estate. The pity is that busy people never set foot on theirs. Like oxen in harness, they can face only one way.

    You may have eleven thousand photographs and be unable to say what you did last spring. The trip was planned for months, and on the flight home you were already making lists. It went in and straight through, like water poured into a cracked jug, to use another of his images.

    Remembering is an activity, and it takes a little leisure. Choose a kitchen you once knew and stand in it. Where was the table? What was on the radio, and who came in? After a minute, things begin to appear that you did not know you had kept. There will be rooms you are less proud of, and a calm mind can look into those too. Someone who does this has all their years, while the rest of us have only this week.

    **Today:** Spend ten minutes, without photographs, in one good season of your past. Recover three details you had not thought of since, and share one with somebody who was there.

- day: 299
  module: Time
  title: Last week knows about next week
  quoteId: letters-83-2
  idea: >-
    A plan made without looking back will repeat the mistakes of the last one.
  body: |
    Every Sunday evening a man writes a plan for the week, and every week it includes three early runs. He has not been on an early run since the autumn. He does not know this, exactly, because he never reads the old plans. He turns to a clean page, where anything is possible.

    Seneca thought this one-way gaze did more to spoil us than almost anything. We are always considering what we shall do, and the only information on the subject lies in what we did.

    Ten minutes with the old pages would tell our man a good deal. Nothing scheduled before seven has ever happened. Anything arranged with another person nearly always has. Thursdays collapse, for a reason to do with Wednesday nights. He could treat these as sins and resolve harder, but they are more useful as tide tables. A run at lunchtime, with a colleague, on any day except Thursday, is a plan for the person who will actually be carrying it out.

    **Today:** Before planning anything, look through the last two weeks of your diary or messages. Find one thing that keeps working and one that keeps failing, and let both alter the coming week.

- day: 300
  module: Time
  title: Borrowing other centuries
  quoteId: on-the-shortness-of-life-14
  idea: >-
    Reading lets you add other people’s centuries to your own few decades.
  body: |
    Having spent most of an essay on how we shorten our lives, Seneca reveals a way to lengthen them. You can annex the past. Everything that people worked out before you were born is lying there for the taking, and its authors, unlike the important men of Rome, are always at home to callers.

    Left to itself, a mind lives in about the last forty-eight hours. Nearly everything on your phone was written since the day before yesterday, by people who share your assumptions and your panic. From inside that small room each trouble looks unprecedented.

    Then a woman lying awake over her grown son’s debts opens a volume of old letters, and finds a parent three hundred years dead with the same son. Someone has been here. They tried being stern, and they tried paying, and she can turn forty pages and learn how it looked a decade later. She has gained ten years of experience in an evening. You have been doing something similar all year, with a courtier, an emperor and a former slave.

    **Today:** Swap one session of news or scrolling for twenty minutes with something written more than a century ago. Copy out one sentence that could have been written this morning.

- day: 301
  module: Time
  title: Sailed far, or tossed about
  quoteId: on-the-shortness-of-life-7-b
  idea: >-
    Years add up to a voyage only when you have been steering for some of them.
  body: |
    Seneca follows this remark with a picture. A ship leaves harbour, is caught by a storm, and is driven round in circles for days by winds from every side. Has the man on board made a long voyage? He has just been thrown about a great deal.

    It is possible to have a very eventful life in this manner. Ask someone how he came to be a regional manager in a town he dislikes, and the story may contain no decisions at all. A friend mentioned a vacancy. The office moved. Someone left and it seemed rude to refuse. He is tired enough to have crossed an ocean, and he takes the tiredness as evidence that he has.

    Nobody picks the winds, and many good things begin as accidents. The difference lies in whether you ever take the tiller: whether at some point you look at where you have been blown and either choose it or turn. He might find, on reflection, that he would choose it. The same job would then be a different way of spending his years.

    **Today:** List the three things that take most of your week. Mark each as chosen or drifted into. Take one that you drifted into and decide, on purpose, whether to keep it.

- day: 302
  module: Time
  title: Late fruit
  quoteId: letters-12-4
  idea: >-
    Each age has pleasures that the others cannot have, and they go to those who stop mourning the previous one.
  body: |
    Seneca went out to his country house and complained about the repair bills. The manager said it was not his fault: the house was old. Seneca had built that house. He grumbled about the gnarled plane trees, and remembered planting them. He tells the story against himself, and then, having been shown his age at every turn, decides to be fond of it.

    The condition he attaches is knowing how to use it. An age is like an instrument, and it sounds poor if you keep trying to play the last one on it. A man of sixty who judges every Sunday by how near he came to his old time up the hill will have a dwindling series of Sundays. Meanwhile there are things he could not do at thirty. He can sit through a crisis at work knowing how it will end. He can enjoy a young colleague’s talent without needing to beat it. He has friendships forty years deep, which cannot be got any quicker.

    The losses are real. So is the crop, and this applies at thirty as much as at eighty.

    **Today:** Write down three pleasures or freedoms you have at your present age that you lacked ten years ago. Make deliberate use of one.

- day: 303
  module: Time
  title: Watching from the bridge
  quoteId: meditations-4-43
  idea: >-
    Whatever fills your whole view today is already on its way past, like everything that filled it before.
  body: |
    Scroll back through your messages to this week two years ago. There was something going on. You were writing long paragraphs about it at midnight, to several people. There is a name that appears again and again, and it may take you a moment to remember who that was.

    Marcus spent years camped beside great rivers, and he pictures events as things carried on a flood. A branch comes round the bend, looms, fills your attention, and is gone under the bridge, and here comes a fence post. His tone is neither sad nor soothing. He is reporting how it goes.

    From down in the water, each object is the only thing in the world. From the bridge you can see that it is one of a series. You still deal with it, and the present dispute about the rota may need a firm email. But you will not stake a friendship on it. And when something lovely comes down the river, you know to look at it now.

    **Today:** Look up what was preoccupying you one or two years ago this week. Then write today’s main worry in your calendar, a year ahead, with the question “How did this turn out?”

- day: 304
  module: Time
  title: Your interval
  quoteId: meditations-5-24
  idea: >-
    Your share of time is tiny, which excuses you from doing everything and leaves you free to do your part.
  body: |
    If the history of the Earth were a single day, all of recorded history would fit into roughly the last tenth of a second. Marcus did not have the figures, but he had the idea, and he took it regularly, like a tonic.

    Why would it help? Because a good deal of our trouble with time comes from a secret belief that we ought to be able to fit everything in. A woman with a job, two children and an allotment feels she is failing because she has not also read the great novels, seen Japan or done anything about the oceans. She keeps looking for the system that would make it possible. There is none. She was always going to miss very nearly everything, and so has everyone who ever lived.

    Once that is admitted, the question gets smaller and more interesting. An interval has been marked out: these decades, this town, these particular people. A month of thinking about time comes down to choosing the few things that it is for.

    **Today:** Write down three things your time is mainly for in this part of your life. Then write three good things you are willing to leave to other people, and cross them out with a clear conscience.
