- day: 91
  module: Attention and Habit
  title: A spot check
  quoteId: meditations-5-11
  idea: >-
    Attention begins with noticing, at odd moments, what your mind is being used for.
  body: |
    You now know a fair amount of Stoicism, and you have probably discovered the snag. It comes to mind about two hours after it was needed. Principles are no use unless somebody is present to apply them, so this month is about being there, and about the habits that act for you when you are not.

    Marcus’s tool is a spot check, like a manager putting her head round the door. You are cleaning your teeth. What is your soul being used for? It turns out that the most remarkable thing you possess, capable of justice, arithmetic and love, has spent the last four minutes composing a rejoinder to a man who was rude about parking some years ago.

    There is no call for a telling-off. The answer is usually funny, and sometimes it is perfectly good: resting, or enjoying the mint. The value is in the asking, because for the length of the question you are awake and could choose differently. With practice those moments come closer together.

    **Today:** Choose something that happens several times a day, such as washing your hands. Each time, ask what your mind was just being used for, and answer in a few words.

- day: 92
  module: Attention and Habit
  title: Watch for nails
  quoteId: enchiridion-38
  idea: >-
    Take the same light, constant care over where your mind steps as you do over your feet.
  body: |
    You walked some thousands of steps yesterday and placed every one. You went round a puddle, shortened your stride for a kerb and avoided something left by a dog, all while talking. It was not a strain, and nobody would call you anxious about pavements.

    That is the kind of attention Epictetus has in mind. People hear that a Stoic is always watchful and picture a rigid, exhausting vigilance. He means only the easy background care that you already give to your ankles, extended to something more valuable.

    For the mind has its nails, and you know where most of them lie. There are the comments under the local news, which leave you despising your town. There is the subject that you and your father should not start on after nine. There is the property website. You have trodden on each of these dozens of times and limped for an hour afterwards, and still you stroll towards them looking at the sky. A person who did that with a real nail would be thought very odd.

    **Today:** Name three places, topics or activities that reliably leave your mind in a worse state. Spot one of them coming, and step round it.

- day: 93
  module: Attention and Habit
  title: The dye vat
  quoteId: meditations-5-16
  idea: >-
    Whatever you think about often will colour your mind, so choose something worth soaking in.
  body: |
    Cloth does not take a colour from one splash. It has to go into the vat repeatedly, and each time it comes out looking much as it did before. Then one day it is blue, and no washing will shift it.

    Two colleagues drive to work together and pass the journey going over who in the office is useless. It is enjoyable, and mostly accurate. But after a year of it, one of them notices that she is doing the same thing at her son’s concert, and in the queue at the baker’s, and alone in the bath. She had thought of it as a topic. It has become the shade in which she sees everyone.

    The word that matters in Marcus’s sentence is *often*. A stray ugly thought does not stain you, and there is no use in fearing it. And since the process is mechanical, it can be run on purpose. He goes straight on to choose some thoughts to steep himself in, which is why his notebook repeats itself so much.

    **Today:** Work out which subject your mind was dipped in most often this week. Choose one sentence you would rather be coloured by, and reread it at each meal.

- day: 94
  module: Attention and Habit
  title: Just for a minute
  quoteId: discourses-4-12-c
  idea: >-
    Attention is easy to put down and hard to pick up, and each lapse makes the next more likely.
  body: |
    The thought that does the damage is a very reasonable one: *I can come back to this whenever I like.* You are halfway through a tax return, you have just understood what box fourteen wants, and you glance at your phone as you might set down a cup, expecting to find everything where you left it.

    But attention is more like a dog let off the lead. You decide when it goes, and it has a considerable say in when it returns. Twenty-five minutes later you are back, box fourteen is a mystery again, and it seems hardly worth restarting before lunch.

    Epictetus spots two separate habits forming here. The first is drifting off. The second, which is worse, is noticing that you have drifted and agreeing to return a bit later: at half past, or after this video. The first is partly just how minds are. The second is a decision, made while fully awake, and so that is the place to push. You may wander fifty times, provided that you come back at the moment you notice.

    **Today:** During one task, each time you realise that you have strayed, return immediately, without finishing the article, the clip or the thought.

- day: 95
  module: Attention and Habit
  title: Fourteen open tabs
  quoteId: letters-2-2
  idea: >-
    You get the good of a thing by staying with it, which means letting many others go by.
  body: |
    Seneca was worried that his friend had too many books. Lucilius kept dipping into one author after another, and this letter tells him that he is like a perpetual traveller, who knows the landlord in every town and has nobody he could call on in trouble.

    It is hard to imagine what he would have made of your browser. There are fourteen tabs open, each of them the first third of something excellent. You have six podcasts on the go and a folder of articles saved for later. You take in more in a day than Lucilius could in a month, and if someone asked what you had learned this week, you would have to say that there was a very interesting thing about octopuses.

    An idea, like a person, gives little at the first meeting. It has to be seen again in a different mood, argued with, and taken along on an errand. Seneca’s own practice was to read widely enough, and then pick a single thought each day to digest properly.

    **Today:** Choose one thing you have half read and finish it, closing the others. Afterwards, tell someone its main point from memory, or write it in two sentences.

- day: 96
  module: Attention and Habit
  title: Stop being whirled about
  quoteId: meditations-2-7
  idea: >-
    A day spent responding to whatever arrives leaves no room for anything you chose, unless you grant yourself the time.
  body: |
    Some days you are never idle and never once do anything that was your idea. A message comes, and you answer it. While you are answering, someone appears at the door. Their question sends you to your inbox, where there are three more. At six o’clock you are as tired as a leaf that has been round the yard all day.

    Governing an empire consisted largely of answering letters and petitions, so Marcus knew the sensation. What is striking is his verb. He does not tell himself to find some leisure, or wait for it. He says *give* it, as something that is in his own gift and that nobody else is going to provide.

    He also says what to put in it. A school secretary who merely switches off her notifications for twenty minutes will sit there wondering what she is missing. If she spends them on the sign language she has been wanting to learn, she has something to hold on to. A mind stops spinning most easily when it is attached to something.

    **Today:** Before you open any inbox, or at your first break, give twenty minutes to learning one thing of your own choosing, somewhere that messages cannot reach you.

- day: 97
  module: Attention and Habit
  title: The thing in your hands
  quoteId: meditations-2-5
  idea: >-
    Doing one thing with your whole attention is a rest from all the others.
  body: |
    We think of concentration as effort and of letting the mind roam as relaxation. Marcus has it the other way round. What tires him is the crowd of other thoughts, and the task in his hands is where he goes to get away from them.

    Consider bathing a small child while also, inwardly, drafting an email, worrying about the car and wondering whether there is any milk. You are doing four jobs, and three of them are impossible from where you are kneeling. No wonder it is draining. Now suppose that there were only the bath: the weight of the jug, the hand held along the forehead to keep the soap out of her eyes. It takes the same fifteen minutes, and you get up from it like someone who has been away.

    His device for getting there, to act as though for the last time, need not be gloomy. There will in fact be a last time that you wash that hair, and it will pass unannounced. Nobody who knew it was tonight would be thinking about milk.

    **Today:** Choose one routine job and treat it as time off from everything else. When another thought applies for attention, tell it that you are on leave until this is done.

- day: 98
  module: Attention and Habit
  title: Five minutes in your own company
  quoteId: letters-2-1
  idea: >-
    Being able to sit for a while with nothing to occupy you is a basic skill, and it returns with practice.
  body: |
    Your friend goes to the bar and leaves you at the table. How long is it before your hand moves? For most of us the phone is out before she has reached the queue. We do it in lifts, at bus stops and while the kettle boils, as though being left alone with ourselves for ninety seconds were a social embarrassment.

    Seneca makes this the very first test of a mind in good order, ahead of anything more impressive. Can it stay put? If it cannot, then everything it does is partly a way of leaving, and it will accept almost any invitation.

    The first minute is admittedly awkward, as it is with any acquaintance you have been avoiding. There is fidgeting, and a sudden conviction that something needs looking up. Then things you had been meaning to tell yourself begin to come out: that you are more tired than you thought, that you were pleased by what someone said on Monday. It is seldom anything terrible. Mostly it is a backlog.

    **Today:** Sit for five minutes with nothing to read, watch or hear, and no technique to perform. If it becomes unpleasant, take the same five minutes as a slow walk.

- day: 99
  module: Attention and Habit
  title: Rooms above the bathhouse
  quoteId: letters-56-5
  idea: >-
    Much of what makes noise distracting is the commotion you add to it.
  body: |
    Seneca once lodged directly over a public baths, and he lists what he could hear: weightlifters grunting, the slap of the masseur, a man who liked his own singing, someone jumping into the pool, the sausage seller, and the armpit-plucker, who stopped shrieking for custom only when he was making a customer shriek. In the middle of this he got on with his studies.

    His explanation is that there are two noises. On a train, a woman is telling her phone about her kitchen. That is the first, and it is no louder than the wheels, which you had not noticed. The second is yours: *unbelievable, does she think we all want to hear, somebody should say something.* It is this one that makes it impossible to read. And you have also lain in a perfectly silent bedroom with only the second kind, and been unable to hear yourself think.

    It should be added that at the end of the letter he announces that he is moving. He had wanted the practice, and saw no reason to prolong it. You may change carriages.

    **Today:** When a sound annoys you, listen to it for one minute purely as sound, its pitch and rhythm, with no commentary. Then go back to what you were doing.

- day: 100
  module: Attention and Habit
  title: The nearest retreat
  quoteId: meditations-4-3
  idea: >-
    You can withdraw into your own mind for a minute anywhere, if you have stocked it with something worth finding.
  body: |
    A nurse on a twelve-hour shift is not going to get to the mountains. What she has is the forty seconds it takes to wash her hands. Marcus, who spent years of his reign on campaign, thought that this could be enough.

    Retreating into yourself might sound like going blank, or brooding. He means something more like visiting a small, tidy room in which you keep two or three things. They should be brief and basic, he says, so that they work the moment you meet them. The nurse’s might be “One patient at a time” and “He is rude because he is frightened”. She goes in, looks at them, finds that they are still true, and dries her hands.

    The room has to be furnished in advance. If you first go there in a crisis, you will find only the crisis. And the visit is meant to be short: its purpose, in his account, is to send you back without resentment to the very thing you stepped away from.

    **Today:** Choose two short sentences that steady you and learn them by heart. Visit them three times, in the middle of things, for about the length of a hand-wash.

- day: 101
  module: Attention and Habit
  title: What did you pick it up for?
  quoteId: meditations-10-37
  idea: >-
    Asking what an action is for wakes you up inside the things you do automatically.
  body: |
    You are standing in front of the open fridge. You do not remember deciding to come, and you are not hungry. If a stranger were doing this you would be curious about his motives, and Marcus suggests taking the same interest in your own, and taking it first.

    Asked in a friendly way, the question nearly always gets an answer. You came to the fridge because the next paragraph of the report is difficult. You picked up the phone because the room went quiet. You mentioned where you went to college because the other person seemed to be doing rather well. Even the most absent-minded act is usually running an errand for somebody.

    Knowing the errand lets you judge whether this is a good way to run it. If what you want is a break from the report, that is reasonable, and a turn round the block would do it better than cheese. A habit attacked blindly tends to come back, since the job it was doing still needs to be done.

    **Today:** Each time you pick up your phone, say what it is for before you unlock it. “To avoid something” is allowed, as long as you name the something.

- day: 102
  module: Attention and Habit
  title: The very pleasant inn
  quoteId: discourses-2-23
  idea: >-
    The means to an end can be so agreeable that you settle there and forget where you were going.
  body: |
    The distractions that catch serious people are the ones that lie on the route. Nobody mistakes a casino for progress. But an inn really is part of the journey, you did need to stop there, and so it can be years before anyone asks why you have had your post redirected.

    A man decides to write down his mother’s memories while she still has them. Naturally he needs a decent recorder, and he reads up on microphones. Then there is the question of how to organise the material, and he tries several programs, and joins a forum where people compare them. He becomes quite well known on the forum. It is all connected with the project, and it is eighteen months since he thought of it, and he has not yet asked her anything.

    Epictetus was talking about students who came to philosophy to live better and got no further than enjoying the arguments and the style. He has nothing against inns. He only wants you to be able to say, when woken in one, where you are headed and when you leave.

    **Today:** Find a project in which you have been preparing, researching or organising for a long time. Do one small piece of the real thing with the equipment you have.

- day: 103
  module: Attention and Habit
  title: Choose your event
  quoteId: discourses-3-23
  idea: >-
    Decide what kind of person you are training to be, and the right habits become much easier to pick.
  body: |
    An athlete cannot simply train. She has to know whether it is for the sprint or the long distance, because, as Epictetus goes on to say, the food is different, and the exercises, and even the massage. Until she has chosen, no piece of advice is either good or bad.

    We often collect habits without having picked an event. Cold showers, ten thousand steps, a journal, rising at five: each was recommended by somebody, and they sit in the day like other people’s furniture. When one lapses it is hard to say what has been lost, which is why they lapse.

    Suppose a man says instead, “I want to be a grandfather whom the children really know.” At once some things follow. He had better be able to get down on the floor and up again, so the stretching has a point. He should ring on Sundays, and learn the names of some dinosaurs. Rising at five turns out to be irrelevant. The rest of this month is about building habits, and this sentence comes before all of it.

    **Today:** Complete “I want to be someone who…” in fewer than ten words. Write down one habit that follows from it, and one you can stop feeling guilty about.

- day: 104
  module: Attention and Habit
  title: Walkers walk
  quoteId: discourses-2-18
  idea: >-
    An ability is built and kept only by doing the thing itself, however modestly.
  body: |
    It is almost insultingly obvious, and we spend a great deal of ingenuity avoiding it. To become someone who draws, a woman buys pencils, follows artists, watches demonstrations and thinks about drawing on the bus. All these activities do strengthen a habit. She is getting steadily better at buying, following, watching and thinking.

    Epictetus’s rule is that you get exactly what you practise, with no transfers. It follows that a very small amount of the real thing beats any quantity of its neighbours. One bad sketch of a mug is drawing. It goes into the right account.

    He adds that the rule also governs upkeep. Stay in bed for ten days, he says, and then try a long walk, and see what has happened to your legs. We like to think of our abilities as possessions, the French or the piano stored somewhere in the loft. They are more like paths across a field, which exist for as long as somebody keeps going that way.

    **Today:** Name something you would like to be, and find the verb in it. Do that verb for five minutes, as badly as necessary.

- day: 105
  module: Attention and Habit
  title: Nothing is off the record
  quoteId: discourses-2-9
  idea: >-
    Each small act is also practice, and leaves you slightly more the kind of person who does it.
  body: |
    A good carpenter finishes the back of the drawer. No customer will see it, but her hands will have done it, and she does not want hands that have learned to skimp. She knows that each job produces two things, a piece of furniture and a carpenter.

    Epictetus says that character is a trade like any other, and kept up in the same way. You text “Just leaving!” from the bath. As a message it is nearly harmless, since your friend knows you and has brought a book. But it was also a repetition. You have become a shade more fluent at saying what is convenient, and the fluency will be there on some later day when more depends on it.

    We tend to imagine that our real honesty is held in reserve for big occasions, unaffected by these trifles. There is no such reserve; the trifles are where it is made. The cheerful side of this is that no decent act is ever wasted. Returning the trolley in an empty car park still counts as a morning’s carpentry.

    **Today:** Be exact in the smallest things you say: when you will arrive, why you are late, whether you have read it. Notice where the convenient version comes first.

- day: 106
  module: Attention and Habit
  title: Give the habit a rival
  quoteId: discourses-1-27-b
  idea: >-
    A habit is easier to displace with an opposite action than to stop by resolve alone.
  body: |
    “Don’t” is a difficult instruction to carry out. At the usual time, in the usual place, the old habit reports for duty, and all you have arranged to meet it is an absence. It has done this a thousand times and your resolution has never done anything.

    Epictetus thinks in terms of matched opponents. Against bad arguments you bring logic, and against a habit you must bring another habit, something with its own time, place and movements that can get strong by the same means.

    A man comes through the front door every evening and says what is wrong: the shoes in the hall, the lights left on. He has often resolved to stop, and stands there swelling with unsaid remarks until one gets out. So he gives the moment a different job. As the key turns, he is to find one person and ask one question about their day. For a fortnight it feels like a line in a play. But the two habits cannot both have the doorway, and only one of them is now getting any exercise.

    **Today:** Pick a habit you want to lose and identify the exact moment it starts. Choose an opposite action for that moment, and rehearse it three times now.

- day: 107
  module: Attention and Habit
  title: Half a beat behind the class
  quoteId: enchiridion-13
  idea: >-
    Every new habit has a stage at which you look silly, and being willing to pass through it is the entry fee.
  body: |
    Small children learn at a tremendous rate, partly because they do not mind falling over in front of people. Adults have a position to keep up. By forty, many of us have arranged life so that we need never be seen doing anything we are bad at, and we wonder why we have stopped changing.

    A respected solicitor joins a dance class and spends an hour going left when everyone else goes right. Nothing hurts, and she even enjoys parts of it. Yet the next week she finds that she is too busy. What she can’t face is being, for sixty minutes, a person who doesn’t know.

    Changes of character have the same awkward stage. The first time you pause before answering, you will look slow. When you let a dig go by, someone will think that you missed it. Epictetus tells his students to expect this and pay up. He even warns them to be suspicious when they start to look impressive, since a reputation for being good at something is one more reason never to risk a wrong step.

    **Today:** Let yourself be seen not knowing. Ask the basic question, admit that you have never heard of the thing, or practise something clumsily where others can see.

- day: 108
  module: Attention and Habit
  title: The left hand and the bridle
  quoteId: meditations-12-6
  idea: >-
    Much of what you take for your nature is only what you have and have not practised.
  body: |
    Riders in Marcus’s day held the reins in the left hand, and at some point he must have been struck by it. Here was the stupid hand, the one that could hardly form a letter, doing a delicate job better than the clever one. It had simply been given the work.

    You can find the same evidence on your own body. A right-handed guitarist does all the intricate fingering with the left. Nobody is born with a thumb that can type.

    Now think of what you have given up on. “I can’t remember names.” “I’m no good at saying no.” These are offered as facts of anatomy. But how many times have you really tried saying no, on purpose, paying attention to how it went? Perhaps four, against some ten thousand repetitions of “Yes, of course”. It would be astonishing if you were any good at it. Notice that Marcus does not ask you to feel hopeful first. He says to practise the things you despair of, and the despair can come along and watch.

    **Today:** Choose something you have decided you are hopeless at and do its easiest version once: use one new person’s name, or decline one tiny request.

- day: 109
  module: Attention and Habit
  title: A habit in your size
  quoteId: enchiridion-29-b
  idea: >-
    Fit a new practice to the person you really are and the life you really have.
  body: |
    Yesterday’s lesson was that practice can do more than you think. Today’s is that it goes better if you look at who will be practising. A trainer in ancient Greece would walk round a young man and inspect his shoulders before saying whether he should wrestle or run, and there was no insult in it.

    Most failed routines were designed for somebody else. A baker who starts work at four reads about a chief executive’s morning ritual. A sociable woman who has never enjoyed anything alone takes up solitary jogging. When it collapses they conclude that they lack discipline, though the same woman has not missed a Thursday with her friends in nine years and would have been unstoppable in a netball team.

    Epictetus asks for two inspections, one of the task and one of yourself. For the second, your record is better evidence than your hopes. Look at the things you have kept up without heroics, and see what they share: a time of day, a companion, a fixed appointment, a visible result. Those are your shoulders.

    **Today:** List three things you have kept doing for years and find what they have in common. Redesign one struggling habit so that it has that feature too.

- day: 110
  module: Attention and Habit
  title: Why Monday never helps
  quoteId: discourses-4-12-b
  idea: >-
    Putting off a good habit is itself a habit, and starting today is what makes tomorrow’s start possible.
  body: |
    Deciding to start on Monday is one of life’s pleasures. You get the glow of reform at once, together with four days in which to behave worse than usual. And Monday is so well suited to it, being staffed by a rested, resolute person whom you have never met.

    Epictetus points out a flaw in the reasoning. By planning to begin, you have admitted that the thing is good for you. If keeping track of your spending will be good next week, it is good now, and you are choosing to go without a benefit for four more days, as if it were a punishment.

    His second point is sharper. Today is not neutral. The person who turns up on Monday will be whoever you have been training in the meantime, and you will have given her four days’ coaching in saying “later”. She will be very good at it. Write down one purchase this afternoon, on the back of the receipt, and she will arrive as someone who has already begun.

    **Today:** Take something you have scheduled to start next week or next month and do a two-minute version of it before you go to bed.

- day: 111
  module: Attention and Habit
  title: The dull middle
  quoteId: letters-16-1
  idea: >-
    A resolution needs most care in the stretch after the excitement has gone and before the habit has formed.
  body: |
    On the first evening of learning the language, you have a new book and a vision of yourself chatting in a market. A year on, if you get there, you will do your ten minutes as unthinkingly as you lock the door. Between the two lies a stretch that nobody puts in the advertisement. It is the nineteenth day, it is raining, you are doing the past tense, and you feel nothing at all.

    Many people take that flatness as a message: the wish has gone, so perhaps it was not really for them. But enthusiasm is only a starter motor, and is supposed to cut out. Seneca describes a handover from good intention to good character, and for a while neither of them is driving. You have to push.

    It helps to know that this is a place, that everyone passes through it, and that it has a far side. It also helps to lower the standard while you are there. A dull, short, grudging session does as much to carry you across as an inspired one.

    **Today:** Find a resolution that has gone flat and set its minimum, an amount you could manage on your worst day. Do exactly that much, without waiting to feel like it.

- day: 112
  module: Attention and Habit
  title: Another new notebook
  quoteId: letters-32-2
  idea: >-
    Constantly starting afresh breaks life into scraps, so continue something instead.
  body: |
    In a drawer somewhere you have several handsome notebooks, each written in for six pages. Every one begins with a date and a declaration. It would have been possible, on any of those occasions, to turn to page seven of the previous one, but that would not have felt the same.

    A fresh start offers to disown the past. The new method, the new gym or the new system has no failures in it yet, and for a few days you are a person without a record. Seneca sees what this costs. Life is short already, and we chop it into lengths too small to make anything from. Ten years of beginnings do not add up to ten years of something. They come to the same first fortnight, many times over.

    Continuing is less glamorous, because you have to pick up a thing with your own lapses visible in it. There is the gap between March and October for anyone to see. But page seven is somewhere you have never been, and everything you wanted from the notebook is further on than that.

    **Today:** Go back to something you abandoned and resume from the exact point where you stopped. Buy nothing, redesign nothing and do not return to the beginning.

- day: 113
  module: Attention and Habit
  title: Habits are catching
  quoteId: letters-6-5
  idea: >-
    Habits pass between people by being seen, so get close to someone who already has the one you want.
  body: |
    You could read a whole book on staying calm with difficult customers and learn less than from one Saturday on the counter next to someone who does it. You would see things that she could never have told you, because she doesn’t know that she does them: how she lets the person run right to the end, how her voice drops as theirs rises, what she does with her hands.

    Seneca is telling his friend that letters and books are all very well, but he should come and stay. He points out that Cleanthes did not become like Zeno, the first Stoic, merely by attending lectures. He shared Zeno’s life, and watched to see whether he lived by his own rules.

    An example does something else that instruction can’t, which is to prove that the thing is possible for a person with a cold and a mortgage. And the traffic runs both ways. Somebody is learning from you how one speaks to a waiter or takes bad news, and is paying no attention to what you say on the subject.

    **Today:** Think of someone you know who has a habit you want. Arrange to be beside them while they do it, and note one detail you could copy.

- day: 114
  module: Attention and Habit
  title: Borrow a straight edge
  quoteId: letters-11-10
  idea: >-
    Keep a particular admirable person in mind, because your own standards bend without your noticing.
  body: |
    A line drawn freehand looks straight until you lay a ruler beside it. The trouble with checking your conduct against your own sense of what is reasonable is that the two have been drifting together. Whatever you have been doing for a few years feels about right.

    Seneca’s advice is to choose someone and keep them by you, in imagination, as a witness. He suggests the famously stern Cato, and then adds that if Cato seems too severe you can pick somebody gentler. It should be a person whose life you admire and whose face you can see.

    For you it might be an aunt who ran a post office. You are about to send back a dress that you have worn to a party, with the label tucked in, and everybody does it. Then you picture her standing at your elbow as you tape up the parcel. She doesn’t say anything. A principle can be argued with for hours, but it is remarkably hard to get a bad argument past somebody’s eyebrows.

    **Today:** Choose your person, living or dead, and recall one thing you saw or read of them doing. Take them with you through one hour when you are otherwise unobserved.

- day: 115
  module: Attention and Habit
  title: When the lamp is taken away
  quoteId: on-anger-3-36
  idea: >-
    A few minutes spent retracing the day each night turns experience into something you can learn from.
  body: |
    This is one of the few glimpses we have of a Stoic actually practising. It is dark, the house has gone quiet, and Seneca is lying there going through his day from the beginning. He credits the habit to the philosopher Sextius, who asked himself each night what fault he had resisted and in what way he was better.

    The method is to go in order. If you just ask how the day went, you get a mood, or the one loud incident. Walk through it from breakfast and you come upon things that you had stepped over: that you interrupted the same colleague twice, that you were patient on the phone and it worked, that the bad afternoon began with skipping lunch.

    This differs from lying awake, because it moves forward and has an end. Seneca says that he sleeps the better for it. And after a week or so it begins to act on the daytime. You are about to interrupt, and you remember that it will come up tonight.

    **Today:** Once the light is out, retrace your day in order for five minutes. Find one thing done well and one to do differently, then declare the day closed.

- day: 116
  module: Attention and Habit
  title: Three chairs in the courtroom
  quoteId: letters-28-10
  idea: >-
    A fair review of yourself needs an accuser, a judge and a friend to plead for you, each in turn.
  body: |
    Once you start reviewing your days, you will find that your inner courtroom is short of staff. Some people have only a prosecutor, who talks all night. Others have only a defence, and have never lost a case. Seneca wants three parts played, and in a set order.

    Say you forgot a close friend’s hospital appointment and never asked how it went. The accuser speaks first and must stick to the charge: you knew the date, she was frightened, you said nothing. He may not bring up other years or call you names. Then the judge, who is interested in proportion: it was careless, it hurt her, it was no betrayal, and the remedy is to ring tomorrow and apologise. Last comes the one who pleads: it was a dreadful week, you have turned up for her many times, let that be an end of it.

    The order matters. Mercy that speaks first is only an excuse, since the facts never get heard. Coming last, it can be believed, because it knows everything and is still on your side.

    **Today:** Take one thing you regret from this week and give each of the three voices two written sentences. Take most care over the voice you usually leave out.

- day: 117
  module: Attention and Habit
  title: Why you seem to be getting worse
  quoteId: letters-6-1
  idea: >-
    Noticing more of your faults is usually a sign that your attention has improved.
  body: |
    About now, many people conclude that the training is having the opposite of the intended effect. Four months ago they thought of themselves as fairly easy-going. Today they have caught themselves in three petty resentments, a boast and a small lie, and it is not yet lunchtime.

    Anyone who has learned an instrument knows this stage. In her second year a violinist becomes convinced that her tuning is deteriorating, and her teacher is delighted. The playing is in fact somewhat better. It is the ear that has leapt ahead, and it now hears what the neighbours have been hearing all along. She could not have corrected a single note until this happened.

    Seneca reports the same experience with something like excitement, and remarks that some patients are congratulated when they realise that they are ill. The boast and the resentments were there last year too, running unobserved. So the count of faults noticed is a poor measure of how you are doing. A better one is how soon you notice: next day, an hour later, or with your mouth still open.

    **Today:** Each time you catch a fault, say “Well spotted” before anything else. Note how long after the event you saw it.

- day: 118
  module: Attention and Habit
  title: The broken streak
  quoteId: meditations-5-9
  idea: >-
    Missing a day matters far less than how you treat yourself afterwards and how soon you return.
  body: |
    You had walked every morning for forty-one days. Then came a late night and a wet dawn, and the number went back to nought. It is curious what happens next. One missed walk has made practically no difference to your legs, yet there is a fair chance that you will not go out again for months.

    The lapse does very little of that damage. Disgust does the rest. It says that the whole thing is spoiled and that you were never really that sort of person, and it makes the subject so unpleasant that you avoid it, shoes and all. Marcus evidently knew the voice, and he treats being knocked off course as a normal part of the routine, with its own instruction: come back.

    He adds that you should not return like a child to a schoolmaster. Come back as someone with sore eyes reaches for the ointment, because it helps. And look at the standard he sets for himself, which is *most*. Forty-one out of forty-two would have struck him as a triumph.

    **Today:** Write a one-line plan for the day after you next miss a habit, with no penalty or catching up in it. If that day is today, follow it.

- day: 119
  module: Attention and Habit
  title: A few errors fewer
  quoteId: discourses-4-12
  idea: >-
    You will never be faultless, and the few errors that attention does prevent are worth the whole effort.
  body: |
    Epictetus is the most demanding of teachers, so it is a surprise to hear what he expects from a lifetime of unbroken attention. He thinks that we may escape a few errors. It hardly sounds like enough to get up for.

    But errors are not an abstract quantity. Each one is a particular thing that happens to somebody. Suppose a mother says something cutting to her teenage son about twenty times a year, and that with great effort she gets it down to fifteen. As a percentage it is unimpressive, and she will be keenly aware of the fifteen. Yet there were five evenings on which a boy did not go upstairs with a sentence lodged in him, and any one of those might have been the sentence he remembered at forty.

    The difficulty is that such successes leave no trace. Nobody thanks you for the remark they never heard, and you soon forget it yourself. Your failures are all on file while your saves go unrecorded, so the effort always looks more futile than it is.

    **Today:** Keep a record of saves only: each thing you nearly said or did, and thought better of. Tonight, consider who was spared by each one.

- day: 120
  module: Attention and Habit
  title: Show me your shoulders
  quoteId: discourses-1-4
  idea: >-
    The measure of your practice is how you behave, however many lessons you have read.
  body: |
    A hundred and twenty lessons is a respectable set of weights. You may also have a streak, some notes and a few favourite lines. Epictetus had students who could boast of much more, having worked through many difficult Stoic treatises, and when they told him so he asked to see their shoulders.

    So look for the muscle. It will be somewhere unglamorous. The garage rings to say that the car won’t be ready until Friday, and you notice afterwards that you simply asked about the bus. You wanted something in a shop window and then, without any struggle, didn’t. Someone at home has remarked that you seem to be listening. If you wrote down at the start a thing you did not yet know how to handle, that is the place to feel for a difference.

    You may find areas where nothing has changed, although you can explain the theory beautifully. That is useful to know, and it tells you where to put the weights next. For many people it is their temper, which is where we go tomorrow.

    **Today:** Write down one situation you now handle differently from four months ago, and one you do not. Ask someone who sees you often whether they agree.
