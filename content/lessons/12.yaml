- day: 335
  module: The Whole Life
  title: The parts and the whole
  quoteId: letters-71-2
  idea: >-
    A series of sensible decisions can add up to a life you never meant, unless you sometimes look at all of it together.
  body: |
    Each step was carefully considered. They compared eleven houses and took the one with the garden. He took the better-paid job, to cover the house. They got a second car, to reach the job, and she went full time, to cover the car. Nobody made a mistake. They now see the garden mainly in the dark, and each other mainly in the hall.

    Seneca compares us to a painter who has all his colours ready and has not decided what the picture is of. We will research a washing machine for a week. The question of what the whole arrangement is for never comes up, because no shop or employer ever needs an answer to it.

    This last month is for that question. You have spent the year on parts: anger, fear, money, work, time, loss. Now stand back from the canvas. You may find that the picture is a good one and that you had simply never seen it. Or you may notice that one corner has been getting all the paint.

    **Today:** Describe your present life in five sentences, as a stranger would who had watched it for a month. Underline the sentence that you would most like to be different in a year.

- day: 336
  module: The Whole Life
  title: Name your harbour
  quoteId: letters-71-3
  idea: >-
    Until you know what you are aiming at, you cannot tell an opportunity from a distraction.
  body: |
    A nurse is offered a post in management. It is more money and no nights, and everyone says she would be mad to refuse. She makes a list of pros and cons, which comes out even. She asks six friends and gets six answers. The offer is a strong, steady wind, and she cannot tell whether it is a good one, because that depends entirely on where she is going.

    If her harbour is to be with frightened people at the worst hour of their lives, it is blowing the wrong way. If it is to see that a whole hospital treats such people properly, she should put up every sail. Either would be a fine life.

    For the Stoics the final harbour was the same for everyone: to be a good and reasonable human being. But each of us has to say what that means with our own abilities and among our own people. A usable answer is short, and it rules some attractive things out. If yours is compatible with every possible offer, it is still only a description of the sea.

    **Today:** Complete this sentence in under twenty words: “What I am trying to do with my life is…” Test it against one decision now in front of you.

- day: 337
  module: The Whole Life
  title: Choosing your ancestors
  quoteId: on-the-shortness-of-life-15
  idea: >-
    You did not pick the family you came from, but you can pick the people you take after.
  body: |
    “We’re all like that in our family.” It is said of tempers, of drinking, of never apologising, and it is said as one might give a postcode. A man who grew up in a house where every disagreement ended in three days of silence hears himself go quiet with his own daughter, and supposes that this is just what he is made of.

    Romans thought differently about descent, because they adopted so freely. A grown man could enter a new family, take its name and inherit its estate. Seneca says that the great households of the mind are open in the same way. Choose one, and its property is yours, and grows larger the more it is shared.

    You need not disown anybody. Keep all that was good in your upbringing. But where it left a gap, you may fill it from elsewhere. That man once had a friend whose mother would say, ten minutes after a row, “Well, that was silly. Tea?” He is perfectly entitled to be descended from her.

    **Today:** Draw a family tree of four people, living or dead, met or only read, whom you choose to take after. Write beside each name what you intend to inherit.

- day: 338
  module: The Whole Life
  title: A list of debts
  quoteId: on-benefits-2-11
  idea: >-
    Nearly everything good in your character was given to you by someone, and it is your part to say so.
  body: |
    The *Meditations* opens with something like the credits of a film. From my grandfather, good character and an even temper. From my mother, generosity and simple living. Marcus goes on through tutors, friends and his adoptive father, for a whole book, until there is hardly a quality left that he could claim to have thought of himself.

    Seneca’s rule explains why such a list has to be made by the receiver. Decent givers keep quiet, and most have no idea what they gave. If you do not tell the story, it goes untold, and you are left believing that you are self-made.

    An electrician is complimented on always sweeping up before she leaves a job. She could just say thanks. Or she could say, “That’s from the first man I worked for. He said the customer can’t see the wiring, so they judge it by the floor.” It costs her none of the credit. It also reminds her that she is keeping something up, on behalf of a line of people, which makes it harder to let slip.

    **Today:** Write five lines in Marcus’s manner, each beginning “From” and a name, and saying exactly what you learned. Tell one of those stories aloud to somebody.

- day: 339
  module: The Whole Life
  title: Playing one person
  quoteId: letters-120-22
  idea: >-
    Integrity means that the people from different parts of your life would all recognise the same person.
  body: |
    Why is it so nerve-racking to have everyone you know at one party? Your mother is talking to your manager. The friends from football are drifting towards the friends from church. Each group knows somebody with your name, and you are not sure that those people have ever met.

    Some of this is only manners. You rightly use different words with a toddler and a judge. Seneca’s concern is with changes that go deeper: thrifty and serious in one place, he says, wasteful and silly in the next. You are against cruelty at home and laugh along with it in the van. You are endlessly patient with customers and have none left for your wife. Keeping several characters going is tiring, and after a time it is hard to say which of them is doing the others.

    He admits that only the wise manage to be one person throughout, and he sets the rest of us a nicely modest target. See to it that people can praise you, he says, or failing that, that they can at least recognise you.

    **Today:** Think of the setting in which you are at your best and the one in which you like yourself least. Carry one specific behaviour from the first into the second.

- day: 340
  module: The Whole Life
  title: Wisdom, or who is steering
  quoteId: letters-16-3
  idea: >-
    Practical wisdom is the habit of asking what matters most here, in the small decisions of every hour.
  body: |
    The Stoics divided good character into four virtues, and the next four days take them in turn. The first is wisdom, which sounds like something with a beard. They meant a working skill: knowing what is good, what is bad and what is neither, in time for it to be of use.

    Seneca puts it at the helm because a helmsman is never finished. Countless things happen every hour, he goes on, that call for a decision. At ten to six, a client emails with a complaint that is partly fair, your son needs collecting, and you have just seen what a colleague is paid. No rule covers that combination. Something in you has to see that the son comes first, that the fair part of the complaint deserves an answer tomorrow, and that the salary can be left alone until you are calmer.

    Nearly everything you have practised this year goes into that one glance: sorting what is up to you, testing the impression, knowing what is enough. When the helm is empty, the boat is steered by whichever wave came last.

    **Today:** When several things want you at once, stop for three breaths and ask, “What matters most here, and what can be left undone?” Act on the answer in that order.

- day: 341
  module: The Whole Life
  title: Justice, or who else is here
  quoteId: letters-48-2
  idea: >-
    A practice that only makes you calmer is unfinished until somebody else is better off for it.
  body: |
    It is possible to get quite a long way in Stoicism and become slightly worse. A man rises early, keeps his journal and lets nothing disturb him. When the cleaners in his building have their hours cut, he reflects that this is outside his control. When his wife is upset, he is serene about it. He has built an excellent sea wall, and there is no town behind it.

    The second virtue, justice, is what the calm was for. The Stoics meant more by the word than keeping the law. It covers fairness, kindness and doing your share, and it rests on their belief that we are made for one another. The point of being less occupied with your own alarms is that it frees a good deal of attention, and the attention is supposed to go somewhere.

    Seneca adds that this is no sacrifice. A life turned wholly towards its own advantage, even its own peace of mind, fails on its own terms. Our man could sign the cleaners’ letter, and would probably sleep better than he does now.

    **Today:** Ask who has benefited from your practice this year, apart from you. Then spend some of your steadiness on another person’s problem, preferably one you could have stayed out of.

- day: 342
  module: The Whole Life
  title: Courage, or why not now
  quoteId: enchiridion-51-b
  idea: >-
    The test you have been training for is usually a small, badly timed moment on an ordinary day.
  body: |
    Most of us believe that we would be brave if it ever really came to it. We picture a burning house, or a tyrant. Since these seldom turn up, the belief can last a lifetime without being checked.

    Meanwhile it is twenty past three on a Tuesday, and the meeting is about to agree that the delay was the fault of a junior who is not in the room. You know that it was not. It would be a little awkward to say so. You are tired, you have not prepared, and it hardly seems a big enough occasion to bring out the third of the cardinal virtues.

    That feeling, that this is not the real thing yet, is what Epictetus is attacking. An athlete at Olympia at least knew which day it was. Our events are unannounced, and they last about four seconds, after which someone moves on to the next item. Courage consists largely in recognising them while they are still going on. The sign is usually a small drop in the stomach, together with a good reason to leave it.

    **Today:** Watch for the moment when you think, “Someone should say something,” or “Now is not the time.” Tell yourself, “This is it,” and act within four seconds.

- day: 343
  module: The Whole Life
  title: Temperance, or who is in charge
  quoteId: letters-37-4
  idea: >-
    Self-command is what lets you and other people rely on your word.
  body: |
    Temperance has the worst reputation of the four virtues. It suggests a thin person refusing a biscuit. Seneca presents it as a question of government: somebody is going to be giving the orders, and if reason does not, the appetites will, taking turns or all at once.

    Consider the owner of a small restaurant. He has twelve staff and likes to say that he answers to no one. But when he is irritated he has to shout, when there is a bottle open he has to finish it, and when his phone buzzes he has to look. The staff have learned to check which of these is in charge before they ask him anything. His head waiter, who enjoys a drink and can also leave one, who says “I’ll think about it” and then does, is the person they actually follow.

    That is the sense in which someone governed by reason governs many. The pleasures are all still available to her. The difference is that when she decides something in the morning, it is still decided at night.

    **Today:** Choose one thing you enjoy and settle in advance how much of it you will have. Enjoy that much thoroughly, and stop where you said you would.

- day: 344
  module: The Whole Life
  title: Even in a palace
  quoteId: meditations-5-16-b
  idea: >-
    A good life can be lived in your actual circumstances, however unsuitable they seem.
  body: |
    The joke is in the word “even”. Most people suppose that they could live very well in a palace. Marcus, who had to, regarded it as about the worst possible place to try to be good: no privacy, no honest opinions, and somebody wanting something at every door. He would have liked to be a philosopher in a plain cloak.

    Everyone has a palace, meaning the feature of their situation that seems to excuse them. You could be patient if you did not live with five people in four rooms. You could be honest in any trade but this one. A woman who works in a call centre for a debt collector feels that her real, decent life will have to take place somewhere else.

    Perhaps she should look for other work, and a place that is harming you should be left. But today she will speak to sixty frightened people, and she can be the one who tells them clearly what their options are and does not make them feel like dirt. There are few monasteries with such opportunities.

    **Today:** Put your own circumstances into Marcus’s sentence: “One can live well even in…” Then name one good act that is possible only because you are there, and do it.

- day: 345
  module: The Whole Life
  title: A long record of turning up
  quoteId: discourses-2-4
  idea: >-
    Keeping faith in small things, over many years, is among the finest things a life can amount to.
  body: |
    Ask Epictetus what is special about human beings and you might expect him to say cleverness. Here he says trustworthiness. We are the animal that can say “I’ll be there on Thursday” and thereby change what another creature is able to plan.

    It is a virtue with no highlights. A man visits his brother, who has a learning disability and lives in a home, every other Sunday. No single visit is remarkable, and some are dull. He has kept it up for thirty-one years, through two marriages and a bad hip. If you asked what he had achieved in life he would probably mention his job. But his brother has never once had to wonder whether anyone was coming, and has lived his whole adult life on that solid floor.

    When you take stock, it is natural to look for peaks. Look also for the long level lines, the things that people have been able to stop worrying about because of you. They are easy to overlook, since the sign of success is that nobody thinks about them.

    **Today:** List the people who count on you for something regular, however small. Then find one promise you have let slide, and either keep it or honestly withdraw it.

- day: 346
  module: The Whole Life
  title: Learning how to love
  quoteId: letters-35-1
  idea: >-
    Feeling love is easy; being good for the person you love is a skill, and your practice is how you learn it.
  body: |
    Seneca says something startling to Lucilius: you love me, but you are not yet my friend. Love, he explains, can do harm. Anyone who has been loved anxiously, or jealously, or by someone who needed them to stay small, knows what he means. The feeling was perfectly sincere.

    A mother’s son is offered an apprenticeship three hundred miles away. She loves him, and so she finds herself mentioning the cost of rents, and her bad chest, and how his friends will miss him. To do better she does not need more love. She needs to be able to notice a fear and not obey it, to tell what is hers to decide from what is his, and to bear a loss in advance. Then she can say, “You should go,” and help him pack.

    Those are the very things you have been practising all year, under other headings. People sometimes worry that Stoic training will leave them caring less. Seneca offers this as a sufficient reason for the whole undertaking: it makes your love safe to receive.

    **Today:** Ask someone close to you, “Is there anything I do out of love that you could do with less of?” Listen to the answer and say only thank you.

- day: 347
  module: The Whole Life
  title: Good things need company
  quoteId: letters-6-4
  idea: >-
    Whatever good you have gathered becomes more enjoyable when somebody else has the use of it too.
  body: |
    You see a kingfisher, and before it has left the branch you have turned to say “Look!” If there is nobody there, the sight is somehow not quite finished. Seneca felt this so strongly that he said he would refuse wisdom itself if it were offered on condition that he kept it to himself.

    Yet a great deal of adult effort goes into getting good things in private form. We work towards our own garden, our own screen, our own quiet carriage, and are puzzled that it all feels a bit flat. A retired engineer spends three years fitting out the perfect workshop, and finds that he does not much want to go in. Then the girl next door needs help with a bicycle, and brings a friend, and by summer he is complaining happily that he can never find his own spanners.

    By this point in a life you have accumulated something: a skill, a table, a view, a knowledge of where the blackberries are. If any of it has gone stale, it may only need another person.

    **Today:** Pick one good thing that you usually enjoy alone and invite someone into it this week. Send the invitation now.

- day: 348
  module: The Whole Life
  title: Joy can be learned
  quoteId: letters-23-3
  idea: >-
    Joy is a skill, and it grows from sources close at hand that luck cannot easily cut off.
  body: |
    Of all the instructions you might expect from a Stoic, this is the one Seneca puts before everything else. And he says *learn*, as one would of a language. He goes on to distinguish joy from mere amusement, which smooths the forehead and does not fill the chest. He wants his friend to have the kind that is produced at home.

    Bought-in gladness depends on deliveries: good news, a treat, a compliment. There is nothing wrong with it, but you cannot control the supply. The home-grown kind comes from things like having acted well, understanding something, or seeing another person flourish. It is quieter, and an untrained attention walks straight past it.

    A driving instructor gets through a day of stalled engines without once making anyone feel stupid. At four o’clock a nervous pupil of fifty finally manages a roundabout. There is real joy available in that car, and he can miss it entirely by thinking about the traffic. The learning consists mostly in stopping for ten seconds to have what is already there.

    **Today:** Catch one moment when you have done something properly or seen someone else do well. Stay with it for three slow breaths, and admit to yourself that you are glad.

- day: 349
  module: The Whole Life
  title: When things go well
  quoteId: meditations-8-33
  idea: >-
    Good fortune calls for as much skill as bad: take it gladly, without deciding that you must be special.
  body: |
    After so much preparation for the worst, you may be caught out by the other thing. The business takes off. The book is accepted. You meet someone, at your age, and it is easy. What does a Stoic do about that?

    There are two ways to fumble it. One is to swell. Within a month the good luck has become a tribute to your judgement, and you are giving advice to friends who worked just as hard and were less fortunate. The other is to flinch, and be so busy reminding yourself that it cannot last that you never actually take delivery. That can pass for philosophy, but it is only fear.

    Marcus’s note to himself is just five words in Greek, and the first half is an instruction to *receive*. Put out your hands. Open the bottle, ring your mother, enjoy the whole thing. The two halves then turn out to be one gesture, because a hand that has not closed into a fist around something has no trouble opening again later.

    **Today:** Name something that is going well for you. List three pieces of luck or help that went into it, and then celebrate it in some small way, with no disclaimer.

- day: 350
  module: The Whole Life
  title: Under open sky
  quoteId: on-tranquillity-of-mind-17-b
  idea: >-
    A whole life includes a body and a world, and some states of mind are best answered by going outside.
  body: |
    Seneca’s essay on peace of mind is addressed to a friend who felt vaguely unwell in himself, neither ill nor right. It contains many pages of close reasoning. Then, at the very end, it recommends a walk, along with the odd journey, some company at dinner and a bit of dancing, for which he cites the great general Scipio.

    It is a useful correction for anyone who has taken to philosophy. You can come to think that every low mood is a false judgement that must be hunted down. A translator who works from home spends an hour with her journal, trying to establish why everything seems pointless. She has not been out of the flat since Monday, or looked at anything further away than the wall.

    Thoughts tend to take the size of the room. Under a large sky, among things that are getting on with their own business, the same problem often turns out to have edges. Notice that Seneca says *wander*. This walk has no step count, and nothing improving is being played into your ears.

    **Today:** Spend twenty minutes out of doors with no errand and no headphones. If you cannot get out, sit at an open window. Look at the furthest thing you can see.

- day: 351
  module: The Whole Life
  title: The distance already covered
  quoteId: letters-15-10
  idea: >-
    Progress hides itself, because the troubles you have outgrown no longer come to mind.
  body: |
    On a long climb you look at the people above you. They are in your line of sight, and the valley is behind your head. Seneca tells Lucilius to turn round now and then, and a moment later he improves on his own advice. What are other people to you? he asks. You have overtaken yourself.

    The difficulty is that progress of this kind consists mostly of things that no longer happen. Last week someone sent you a curt email, and you thought, “She must be having a bad day,” and answered it. A year ago that email would have had your whole evening and part of the night. But an evening that was not ruined leaves no trace. You simply had supper, and went on feeling that you never get any better.

    So the evidence has to be collected deliberately. This is no more vanity than it is vanity for a navigator to mark the chart. You need to know that the method works in order to keep using it on the stretch ahead.

    **Today:** Write down three things that used to upset you more than they do now. If you cannot think of any, ask someone who lives or works with you.

- day: 352
  module: The Whole Life
  title: Telling the dream
  quoteId: letters-53-8
  idea: >-
    Being able to describe a fault plainly, to another person, shows that you are no longer wholly inside it.
  body: |
    While you are dreaming, it all makes sense. Of course the examination is being held in your aunt’s bathroom. Only at breakfast can you say how odd it was, and saying so is proof that you have woken.

    Faults are like that from within. For years a man does not have a problem with control; he is merely surrounded by people who load the dishwasher wrongly. Then one evening he hears himself say to his wife, “I redo things after you’ve done them, don’t I? That must be horrible.” He feels dreadful, as if he had just become a worse person. In fact it is the healthiest moment he has had in a decade.

    We put off such admissions because we think we are protecting a secret. But the people around us have been watching the dream from outside all along. The only news to them is that we know. That is why a plain confession, with no excuses and no grovelling, is so often met with relief, and sometimes with laughter.

    **Today:** Tell someone who knows you well about one fault you have come to see this year. Use a single sentence, leave out “but”, and let them respond.

- day: 353
  module: The Whole Life
  title: The thing that did not shift
  quoteId: letters-71-36
  idea: >-
    The fault that has survived a year of effort needs a smaller target and your continued willingness.
  body: |
    There is probably one thing that this year has not touched. You are calmer in traffic and better about money, and you still turn into a sulky fourteen-year-old within ten minutes of entering your mother’s house. You have read the lessons. You have prepared in the car. It makes no difference that you can see.

    Seneca was in his sixties, and had studied philosophy since his youth, when he admitted that more lay ahead of him than behind. He does not sound discouraged. What he is sure of, he says, is that he wants it, with his whole mind.

    That may seem a low bar, but consider the alternative. The real defeat would be the day you say, “That’s just how I am,” and stop minding. The oldest habits were laid down first and have had the most rehearsal, so naturally they go last. While you still want to change, the matter is open. It may help to ask for less: fifteen minutes instead of ten, or a quicker recovery afterwards. It may help to bring in another person.

    **Today:** Name the fault that has moved least. Write down what a five per cent improvement would look like on the next occasion, and make that your entire aim.

- day: 354
  module: The Whole Life
  title: One path, many paces
  quoteId: letters-20-2
  idea: >-
    Your pace will vary with the seasons of your life, and only the direction needs to stay the same.
  body: |
    Seneca has just told Lucilius that the mark of wisdom is to be always the same. He imagines the reply: who on earth can manage that? So he explains what kind of sameness he has in mind, and it leaves a good deal of room.

    You will need that room. There may be a year ahead when you read every morning and review every night. There may be another with twins in it, or chemotherapy, when your entire philosophical practice is to think “Not up to me” once a day while looking for your keys. People often give up at that point. Having been the kind of person who does it properly, they would rather stop than do it badly.

    But someone shuffling along a road is on the road just as much as someone striding. The only way to leave it is to start heading somewhere else, by deciding that honesty or fairness no longer matter to you. It is wise to choose your slowest gear now, while things are fairly quiet, so that you will recognise it as practice when you need it.

    **Today:** Design two versions of your daily practice: one for ordinary times, and one that takes under a minute for the worst weeks. Write both down.

- day: 355
  module: The Whole Life
  title: Not yet Socrates
  quoteId: enchiridion-51-c
  idea: >-
    An ideal you will never reach is still useful, because wanting it changes what you do today.
  body: |
    The Stoics talked constantly about the perfectly wise person, and admitted that there had hardly ever been one. Seneca suggests that such a figure turns up about as often as the phoenix. None of our three authors claimed the title. You might wonder what is the use of a standard that its own teachers failed.

    Ask a woman who took up the cello at forty-five. She listens to the great recordings and knows perfectly well that she will never sound like that. Yet they are in her ear each time she practises. They are how she knows that a note is sour, and why she plays the bar again. Without them she would be no happier, only worse. And she is a real cellist, in a real quartet, on Wednesday evenings.

    There are two ways of escaping an ideal: to pretend that you have reached it, and to declare that since you cannot, it does not apply. Epictetus closes both. He asks you only to live like someone who wants it, and that can be done completely, starting from wherever you are.

    **Today:** Choose one routine task and do it as a person would who seriously wanted to be wise. Notice the one detail that you handle differently.

- day: 356
  module: The Whole Life
  title: Make your own honey
  quoteId: letters-84-5
  idea: >-
    What you have read becomes yours when you have sorted it and turned it into your own words.
  body: |
    You have now visited more than three hundred and fifty flowers. Nobody could carry all that, and you are not meant to. Seneca, who borrowed cheerfully from rival schools, says that reading is only the gathering. The result should show where it came from and still be plainly something new.

    He describes two stages. First you sort. Of everything this year, perhaps six or seven ideas have really gone in, and they will be different from another reader’s. Then you blend them with what you already had: your trade, your grandmother’s sayings, your faith if you have one.

    You can tell that it has happened when the idea turns up in local dress. A lorry driver does not say that some things are up to us and some are not. He says, “I only drive the one lorry.” A midwife’s whole doctrine of time is “This contraction.” Neither would pass an examination on the Stoics, and both have something that will be there at three in the morning, when a quotation might not.

    **Today:** Without looking anything up, write down the three ideas from this year that you actually use. Put each into words drawn from your own work or home.

- day: 357
  module: The Whole Life
  title: A rule of your own
  quoteId: enchiridion-33
  idea: >-
    A few standards settled in advance save you from renegotiating your character every time it is inconvenient.
  body: |
    A vegetarian does not agonise over each menu. The question was dealt with years ago, and she can get on with the conversation. Someone who is merely trying to eat less meat has to hold the debate at every meal, when hungry, and generally loses.

    Epictetus recommends the first arrangement for your conduct as a whole. Decide what you are like. He follows this with his own list, which is surprisingly down to earth: how much to talk, how to behave at the games, what to do when you hear you have been criticised.

    Soon there will be no daily lesson to set your agenda, so it is time to draw up yours. Keep it short and concrete enough to be broken. “Be kind” is too foggy to fail at. “I don’t say things about people that I wouldn’t say to them” will make itself felt by lunchtime. Base each line on a place where you really do slip, and check that it holds in an empty house as well as in company.

    **Today:** Write five rules of your own, each beginning “I” and each specific enough that you would know by evening whether you had kept it. Put them where you will see them daily.

- day: 358
  module: The Whole Life
  title: Someone to write to
  quoteId: letters-7-8
  idea: >-
    Explaining what you have learned to one other person is among the best ways of keeping it.
  body: |
    Much of what you have read this year exists because somebody had somebody to tell. Seneca had Lucilius. Epictetus published nothing, and we have him because a student called Arrian took notes. Even Marcus, writing alone, begins by listing the people who taught him. It is fairly clear from the letters that Seneca needed them at least as much as his friend did.

    You find out why as soon as you try. A younger colleague is in a state about a presentation, and asks how you stay so level. You start to explain about what is up to you, and she says, “But whether I get promoted does matter.” It is a good objection. In answering it you discover which parts you understand and which you have only been repeating. And next week, when your own presentation goes badly, you will remember that she is watching.

    This is no licence to preach. Wait to be asked, or find an equal and agree to compare notes. One person is plenty.

    **Today:** Think of someone with whom you could talk honestly about trying to live well. Suggest a regular exchange, such as a monthly walk or a weekly message about one thing each of you is working on.

- day: 359
  module: The Whole Life
  title: The oldest in the class
  quoteId: letters-76-3
  idea: >-
    Living is a subject you never finish, because each new age sets questions you have not met before.
  body: |
    In his sixties, having been tutor to an emperor and one of the most powerful men in the world, Seneca started going to a philosopher’s lectures in Naples. He walked past the packed theatre to sit in a nearly empty room, and he knew that people found it funny. He said that he did have one thing to teach there: that an old man still has to learn.

    Why should that be, when the principles are so few? Because the person applying them keeps being replaced. You may have become good at being the parent of small children just as they turn into teenagers. You master working life and are handed retirement. A woman of seventy-eight who has always been the helper has now to learn how to be helped, and she is as much a beginner as she was on her first day at school.

    It would be a mistake to feel that she should have this sorted out by now. She has never been seventy-eight before. Expecting to be a pupil makes each new stage a good deal more interesting.

    **Today:** Name the thing that your present stage of life is asking you to learn. Find someone who is a little further into it, and ask them one question.

- day: 360
  module: The Whole Life
  title: Keep the spring clear
  quoteId: meditations-7-59
  idea: >-
    The good in you is a spring that needs regular clearing, and it is still there when it has silted up.
  body: |
    Anyone who has had a spring on their land knows that it does not stay open by itself. Leaves fall in, mud gathers, and one day there is only a damp patch. The water has not gone anywhere. Half an hour with a spade and it is running as clear as ever.

    Marcus’s image holds a promise and a condition. The source is inside you and does not run out, and you have to keep digging. He was not writing for beginners. He had been at this for decades and still found himself choked up.

    It will happen to you. Some time next year you will notice that you have been sour and hurried for six weeks, and have not had a philosophical thought since the clocks changed. The tempting conclusion is that it wore off, or was never real, and that you would have to start again from the first day. But a year’s practice does not need doing twice. One honest evening review, or one decent act that you did not feel like, and you will see the water move.

    **Today:** Write a short, friendly note to yourself for the day you find that you have lapsed. Name the one exercise that most reliably brings you back. Schedule it to reach you in three months.

- day: 361
  module: The Whole Life
  title: The lives you will not lead
  quoteId: meditations-7-67-b
  idea: >-
    You can let go of the person you once hoped to become and still become someone worth being.
  body: |
    Marcus had wanted to be a scholar. Somewhere among the lawsuits and the frontier wars, he had to admit that he was never going to master logic or the study of nature. You can feel the small ache in the sentence, and then the refusal to let it spread.

    Any honest look at a whole life turns up a few of these. A woman of forty-eight who sells insurance realises, while unloading the shopping, that she is not going to be an actor. She has not been to an audition for twenty years, but until this moment it had somehow still been pending. The danger is in the next thought, which is that since the real life did not come off, it hardly matters how she conducts this one.

    Careers need talent, timing and an early start, and their doors do close. The things on Marcus’s second list have no entrance examination and no age limit. She can give the old hope a decent goodbye, and then bring the ambition that was tied up in it to being free, unpretentious and good to live with.

    **Today:** Name one thing that you now know you will never be, and allow yourself a minute of regret. Then name one quality in which you could still become outstanding, and practise it once.

- day: 362
  module: The Whole Life
  title: Wool and milk
  quoteId: enchiridion-46
  idea: >-
    A good character shows in what you produce, and the people around you need never hear the theory.
  body: |
    Suppose that nobody in your life knew you had been reading the Stoics. Could they have worked out that something had changed?

    Epictetus had students who could hardly wait to get home and explain it all at dinner. His picture of them is not flattering: a sheep bringing up its grass for the shepherd to admire. Ideas that come straight back out as talk have not been digested. The ones that have been digested come out as something that looks quite unlike them, as wool looks nothing like a field.

    So the real report on your year is held by other people, and it is in their language. A teenager tells a friend that you can tell Dad things now. A colleague has noticed that she no longer checks your face before giving you bad news. Neither has heard of Epictetus, and neither needs to. They have got the good of him, in a form that they can use. If you had given them the grass, they would only have been polite about it.

    **Today:** Choose the principle you are most tempted to explain to people. Say nothing about it all day, and produce one action that could only have come from believing it.

- day: 363
  module: The Whole Life
  title: Enough discussion
  quoteId: meditations-10-16
  idea: >-
    You already know enough about being good; what remains is the doing.
  body: |
    Marcus had the best teachers in the empire and had been discussing the good life since he was about twelve. Late in life he wrote this, one of the shortest entries in his notebook. You can hear the chair being pushed back.

    Discussion has its place, and there are real puzzles in ethics. But count how often you have gone wrong this year because you could not work out what was right. It may be once or twice. On all the other occasions you knew quite well, and the further thinking was a way of not doing it yet. A woman spends a fortnight considering what she truly owes to a difficult old neighbour, where the limits of duty lie, and whether her motives would be pure. The neighbour’s bin is still at the top of the drive.

    As a course ends, it is natural to look for the next one, and there are many fine books. Just notice if the wish for another book arrives at the very moment when the last one was about to cost you something.

    **Today:** There is one right thing that you already know you should do, and it came to mind as you read this. Do it before you read anything else.

- day: 364
  module: The Whole Life
  title: The teacher you were waiting for
  quoteId: enchiridion-51
  idea: >-
    Nobody is coming to take charge of your character, and you are now equipped to do it yourself.
  body: |
    Near the end of the handbook, Epictetus turns on his student with something like exasperation. You are not a boy any longer, he says. You are a grown man. Who is it that you are expecting?

    Many of us do go about with a vague sense that the proper authorities have not yet arrived. Some mentor, or crisis, or birthday with a nought in it will eventually take us in hand. Newly qualified people know the moment when this ends. A vet on her first night alone has a collapsed dog on the table, looks round for the vet, and understands. She does not feel ready. She finds that she knows what to do first, and then what to do next.

    Tomorrow is the last of these lessons, and there is no secret in it. You have had all the principles, most of them several times, and you know the voice well enough to supply it. When something goes wrong next month, you will be able to guess what the lesson would have said. That guess is the teacher.

    **Today:** Write your own lesson for a difficulty you expect next week: one idea, one example from your life and one small exercise. Put it in your calendar for the day.

- day: 365
  module: The Whole Life
  title: The headland
  quoteId: meditations-4-49
  idea: >-
    The waves will keep coming, and you can stand among them in a way that makes calmer water for others.
  body: |
    A year ago you began by sorting things into two lists. Since then the sea has not let up at all. People have been unfair, plans have failed, and perhaps you have lost someone. Marcus never suggests that it will be otherwise. In his picture the waves break without end, and the rock gets as wet as anything else on that coast.

    What the headland has is a connection to the land behind it. Yours is made of small things done many times: pausing over an impression, asking what is up to you, wanting what is enough, coming back after a lapse. No single day of it seemed to amount to much.

    Now look at how the sentence ends. Around the rock, the water grows quiet. That is why harbours are built in the lee of headlands. Some day soon there will be bad news in a kitchen or an office, and people will find themselves moving a little closer to you, without knowing why. You will feel the blow as they do. Then you will see what can be done, and begin on it.

    **Today:** Take whatever is troubling you most and make the two lists once more: what is up to you, and what is not. Do the first thing on the first list. Tomorrow, do the same.
