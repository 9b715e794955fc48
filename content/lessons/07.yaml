- day: 181
  module: Living with Others
  title: An arch of stones
  quoteId: letters-95-53
  idea: >-
    The pressure of other people and the support of other people come through the same contact.
  body: |
    After months of work on your own mind, you might conclude that the ideal Stoic is a pillar, standing alone and needing nothing. Seneca chooses a different piece of architecture. No stone in an arch could stay where it is for a second by itself. Each is in the act of falling, and is stopped by its neighbours doing the same.

    Notice that what holds the arch up is pressure. A woman in a block of flats finds the man next door a trial. He wants to talk on the landing, he has views on her recycling and she is forever taking in his parcels. He also has her spare key, and it was he who noticed when her curtains stayed shut for two days with the flu. She sometimes wishes that she could have the second neighbour without the first. But he noticed the curtains because he is the sort of man who notices the recycling.

    This month is about living at close quarters: talking, giving, friendship and family. Much of it will involve being leaned on.

    **Today:** Think of one person whose demands you feel as a weight. Write down one way in which the same connection holds you up, and let them lean a little without sighing.

- day: 182
  module: Living with Others
  title: A forecast of people
  quoteId: meditations-2-1
  idea: >-
    Expect difficult people in the morning, and decide then how you will treat them, while you still feel reasonable.
  body: |
    This is often quoted as though Marcus were a grouch who began each day by running down the human race. Read on in the passage and it turns into something else. These people are my relatives, he says. They cannot make me worse, I cannot hate them, and we were made to work together. The gloomy list is there to protect the goodwill.

    He had found that kindness which depends on people being pleasant is gone by mid-morning. So he consults the forecast and dresses for it.

    You can be more exact than he is, because you know who is coming. The secretary of an allotment society, on the day of the annual meeting, can predict that one member will raise the matter of the hosepipe, another will take credit for the new gate and nobody will thank her for the accounts. Over breakfast she settles what she will do: give the hosepipe five minutes, let the gate go and thank someone else. When the evening unfolds as foretold, she feels something close to affection. They are all so reliably themselves.

    **Today:** Go through the people you expect to deal with and predict the most trying thing each will do. Choose your response to it now, and make it one a friend of theirs might give.

- day: 183
  module: Living with Others
  title: Are you easier to live with?
  quoteId: letters-5-4
  idea: >-
    If your practice is making you colder or more superior, it has gone wrong, whatever it is doing for your calm.
  body: |
    Half a year into this training, a particular danger appears. You have some ideas that work, and you have started to notice that other people lack them. Your partner comes home upset about a remark at work, and you hear yourself explain that it is really only her judgement that is upsetting her. You are quite serene during the silence that follows.

    Seneca saw it in Lucilius’s first enthusiasm and wrote to head it off. Do not go about with wild hair and a conspicuous contempt for silverware, he said. Be as different as you like on the inside, and on the outside be someone people can have dinner with. Otherwise you drive away the very people you hoped to help.

    It is striking what he puts first among philosophy’s promises. We would have guessed peace of mind. He says that it should make you better company, and that gives you a way to check your progress that cannot be faked in private. The principles are for applying to yourself. What others should get from them is a person with more patience to spare.

    **Today:** Offer nobody any Stoic advice. When someone tells you a trouble, say that it sounds hard and ask one question about it.

- day: 184
  module: Living with Others
  title: Room for a kindness
  quoteId: on-the-happy-life-24
  idea: >-
    Kindness needs no special occasion. Any encounter with another person has a space in it where one would fit.
  body: |
    Most of us think of ourselves as generous people who are waiting for a suitable case. If a friend’s house burned down we would be magnificent. Meanwhile the week goes by, and nothing seems to come up.

    Seneca’s condition for an opportunity is much easier to meet: there has to be a person present. Run through an ordinary morning with that in mind. A courier is trying to hold a door with his foot. A new cleaner is looking for the light switch. At the till, a man is counting out coins and growing hot because of the queue, and you, directly behind him, could look at your watch or could look as though you had all day. None of these people is in need, exactly. Each has a small gap beside them that is just the shape of something you could do.

    In the same passage Seneca says that it makes no difference whether the person is slave or free, which was a pointed thing to say in Rome. They do not have to be deserving, or known to you, or likely to be seen again.

    **Today:** With each of the next five people you encounter, ask yourself what would make the coming minute easier for them. Act on at least two of the answers.

- day: 185
  module: Living with Others
  title: Inside the speaker’s mind
  quoteId: meditations-6-53
  idea: >-
    Good listening goes past the words to the question of why this person is saying them to you now.
  body: |
    “They’ve changed the bus timetable again,” says your father on the phone. You have the new times up on your screen before he has finished, and you read them out. He says thank you, and sounds a little flat, and you wonder why he is never satisfied.

    You heard the sentence perfectly. Marcus is asking for a second step, which is to go round and look at it from where the speaker stands. From there, the bus is how a man who gave up his car in the spring gets to the one place where people still know him. The change means that he will miss the first half hour. He may have been telling you that his world is shrinking, and starting with the part that was easiest to say.

    Marcus calls this a matter of training, and he adds “as far as you can”, since you will often guess wrong. That is why the guess should come out as a question. “Does that mess up your Thursdays?” takes no longer than the timetable did, and it lets him go on if he wants to.

    **Today:** In one conversation, hold back your answer and first say what you think the matter means to the other person. Ask whether you have got it right, and let them correct you.

- day: 186
  module: Living with Others
  title: That reminds me of the time
  quoteId: enchiridion-33-c
  idea: >-
    Your own stories are more fun to tell than to hear, and the pleasure of telling hides that from you.
  body: |
    A colleague says that she is just back from Naples. You have been to Naples. You had your wallet stolen there in a really remarkable way, and eight minutes later, as you reach the part about the consulate, she says that she ought to be getting on. You never do find out why she went.

    Epictetus explains the illusion without any unkindness. When you tell your story you are back there, with the heat and the scooters and the thump in your chest. The listener has only a person in a corridor, talking. You are watching the film while they get the plot summary, and since you are having such a good time it is natural to suppose that it is general.

    Matching someone’s story with your own feels like sympathy, a way of saying “me too”. In small amounts it is. His objection is only to length. But the other person had brought something to show you, and had barely got it out of the bag. Yours will keep, and you already know how it ends.

    **Today:** Each time someone’s story reminds you of one of your own, let yours go and ask for the next part of theirs. Tonight, write down one thing you learned that way.

- day: 187
  module: Living with Others
  title: Those who are not in the room
  quoteId: enchiridion-33-e
  idea: >-
    Talking people over is the easiest way to feel close to someone, and it teaches them what you do with absent friends.
  body: |
    Four friends have dinner, and one has to leave early. The door has hardly shut before someone says, “Is she all right, do you think?” It starts as concern. Twenty minutes later they have been through her marriage, her spending and what she lets the children eat, and they feel wonderfully close. Then the evening runs very late, because nobody wants to be the next to go.

    Epictetus’s rule is stricter than we expect, in that he includes praise and comparison along with blame. What he objects to is the whole business of sitting as a panel and awarding marks. It is done on scraps of evidence, it changes nothing for the person assessed, and it leaves the judges with a pleasant sense of having been good merely by noticing that someone else was not.

    Sometimes an absent person has to be discussed, in order to warn someone or to arrange help. You can tell those conversations by the fact that they end in a decision. For the others, try imagining that she has come back for her scarf and is standing in the hall.

    **Today:** Say nothing about any absent person that you would have to break off if they walked in. When talk turns that way, ask the speaker something about themselves.

- day: 188
  module: Living with Others
  title: The grammarian’s tact
  quoteId: meditations-1-10
  idea: >-
    Most small errors need no correction, and the rest can often be put right without anyone being shown up.
  body: |
    Alexander was a professional expert on correct Greek, and must have heard it mangled every day of his life. What his pupil remembered decades later, and thought worth recording among the great debts of his education, was that he never made anyone wince.

    The technique is simple. A guest at your table says that she has always wanted to try quinoa, and pronounces it as it is spelled. You could tell her how it is said, and she would learn that, along with what it is like to be corrected in front of six people. Or you could answer what she meant, mention a little later that the quinoa needs more lemon, and leave her to pick it up or not. Marcus notes that Alexander kept the discussion on the thing itself and away from the word.

    Errors that matter, such as a wrong dose or a wrong departure time, should be corrected at once and plainly. For the remainder, it is worth asking who the correction is for. The little jump of eagerness you feel on spotting a mistake is seldom love of truth.

    **Today:** When someone gets an unimportant detail wrong, reply to their meaning. If the right version would be useful to them, work it into your own sentence without emphasis.

- day: 189
  module: Living with Others
  title: It seemed so to her
  quoteId: enchiridion-42
  idea: >-
    People can only act on how things look to them, however plain the matter looks to you.
  body: |
    A grandmother keeps putting a cardigan on the baby. The baby’s mother keeps taking it off. It is a warm day, she has explained about overheating, and she has begun to feel that the cardigan is a comment on her fitness as a parent.

    Her annoyance rests on a hidden assumption: that the older woman can see what she sees, a baby who is too hot, and is going ahead anyway. That would indeed be perverse. But the grandmother is looking at a different baby, one with bare arms near an open window, in a world where she was taught that chills carry children off. Given that view, the cardigan is what love requires. She could no more ignore it than her daughter could.

    Epictetus’s little phrase concedes nothing about who is right. The mother may be entirely correct, and it is her decision. What the phrase removes is the insult. It also shows where any effort should go, since behaviour will follow the view. Inviting the grandmother to feel the back of the baby’s neck may do more than ten further rounds.

    **Today:** When someone does a thing you find wrong-headed, say to yourself, “It seemed so to them.” Then describe what they must be seeing for it to be the sensible thing to do.

- day: 190
  module: Living with Others
  title: Teach it or bear it
  quoteId: meditations-8-59
  idea: >-
    With another person’s tiresome habit you have two honest choices: help them change it, or accept it for good.
  body: |
    Marcus offers two options, and most of us live in a third. We neither teach nor bear. We put up with the thing resentfully, while making remarks.

    A man’s husband is late for everything. In nineteen years there has never been one serious, friendly conversation about it, with a proposal at the end. Nor has there been a day when it was simply allowed for, like the tide. There have been about four thousand sighs, and a routine that is performed for guests. This has all the friction of trying to change someone and none of the results.

    To teach would be to choose a calm moment, say why it matters, ask what gets in the way and try something together. To bear would be to decide that this comes with an otherwise excellent person, bring a book and give up the commentary for ever. Either is an act of love, and you may try the first before settling on the second. The rule is meant for faults of the ordinary size, of course. Cruelty is not something you are asked to bear.

    **Today:** Pick one habit of someone close to you that you regularly remark on. Choose: set a time for one proper conversation about it, or retire your remarks altogether.

- day: 191
  module: Living with Others
  title: A catalogue of good qualities
  quoteId: meditations-6-48
  idea: >-
    The good qualities of people you see daily fade from view unless you deliberately call them to mind.
  body: |
    The first book of the *Meditations* is nothing but a list of people and what was admirable in each. Marcus could be scathing about those around him, so this did not come from a sunny temperament. He did it on purpose, as a way of cheering himself up.

    It needs doing on purpose because faults are events and virtues are mostly conditions. You notice when your colleague hums. You do not notice that in six years she has never once passed on something told to her in confidence, since there is no moment at which that happens. Left alone, the mind compiles a full record of the humming.

    The exercise only works if you are specific. “Nice” gladdens nobody. Look for the thing this person does better than anyone else you know: the brother who is never in a hurry with children, the neighbour who admits at once when she is wrong. After five or six of these a surprising feeling comes on, of being rather well surrounded. You had been looking for good examples in ancient books, and there is one at the next desk.

    **Today:** List five people you see most weeks and write one precise good quality beside each. Include someone who gets on your nerves. Watch for one of the five doing it.

- day: 192
  module: Living with Others
  title: Other people’s good news
  quoteId: letters-103-3
  idea: >-
    Being wholly glad at someone else’s luck is harder than sympathy, and friends remember whether you managed it.
  body: |
    Almost anyone can be good to a friend who has had a disaster. The stiffer test comes when she rings to say that they have got the house, with the garden, and you are standing in a rented kitchen looking at the damp.

    There is a half-second in which something in you sinks. That much is involuntary and need not be confessed or regretted. What counts is the next thing, because envy has polite ways of getting out. “Lovely! Isn’t that rather far from the station?” Or “Lucky you,” with a slight stress on the second word. Or warm congratulations lasting one sentence, followed by a change of subject. She will register any of these, and next time she will shrink her news before bringing it to you.

    Seneca lists gladness among the things we owe each other, which implies that it can be done deliberately. The way in is through curiosity. Ask what she will plant, and which room she saw first. It is hard to hear someone describe their happiness in detail without catching some, and then their luck has done you good as well.

    **Today:** Find someone who has had a piece of good news, however small or stale. Ask them three questions about it, and add no caution and no comparison.

- day: 193
  module: Living with Others
  title: Before they have to ask
  quoteId: on-benefits-2-1
  idea: >-
    The manner of giving is most of the gift, and the best manner spares the other person from having to ask.
  body: |
    Think of the last time you had to ask for a real favour. You rehearsed it, waited for a good moment and began with “Feel free to say no.” Seneca thought those few seconds so painful that a person who has been through them has already paid for whatever they get. Whoever gives only when asked, he says, gives late.

    Then there is the yes that comes wrapped in difficulty. Your neighbour needs a lift to the eye clinic. You say, “Thursday. Hmm. What time? I suppose I could move something.” You were always going to take her, and you will spend the same two hours either way. But now she will sit in your car feeling like a burden, and will get a taxi next time, which she cannot afford. The hesitation bought you nothing except her knowledge that it was a sacrifice.

    You knew about the appointment a fortnight ago, and that she would not be allowed to drive home. “What time shall I pick you up?” was available all along. If you must refuse, refuse promptly. If you are going to help, let it look easy.

    **Today:** Think of someone who will probably need a hand this week and will hate asking. Offer the specific thing now, as though it were already settled.

- day: 194
  module: Living with Others
  title: The vine keeps no accounts
  quoteId: meditations-5-6
  idea: >-
    A favour that you keep remembering has become a loan, and the other person never agreed to the terms.
  body: |
    Marcus describes three kinds of helpful people. The first does you a good turn and presents the bill. The second would never be so crude, but privately thinks of you as being in debt. The third hardly seems to know what he has done.

    Most of us are the second, and find out only by accident. You spent two weekends helping your cousin to decorate, and said that it was a pleasure, and believed it. A year later she cannot feed your cat, and up comes the whole account, itemised, down to the petrol. You had no idea that you had kept the receipts. She, meanwhile, thought she had been given a present, and cannot understand the chill.

    You cannot forget by trying, but the vine suggests another way. It does not stand about contemplating last year’s grapes, because it is busy with the next lot. People who help often and in many directions lose track naturally. And if you find that you do need something in return, there is nothing wrong with an honest swap, provided you say so at the time.

    **Today:** Find one favour for which you feel someone still owes you, and declare it a gift, backdated. Then do something small for a different person.

- day: 195
  module: Living with Others
  title: How to be given something
  quoteId: meditations-1-8
  idea: >-
    Receiving well means neither squirming under a kindness nor taking it for granted.
  body: |
    It seems an odd thing for an emperor to have needed lessons in. But Marcus lists it among the accomplishments of a Stoic teacher he revered, alongside bearing pain, and anyone who has watched two adults fight over a café bill knows that it is rare.

    A friend who knows that you are having a lean year buys your ticket for a concert. One way to spoil this is to be crushed. You say that she shouldn’t have, four times. You insist on buying drinks you cannot afford, and cannot hear the music for working out how to get level. The other way is to protect your pride by barely mentioning it, as if tickets simply occurred. Both come from the same discomfort at being, for one evening, the person who has less.

    Consider what she wanted, which was to hear the concert with you and to have the pleasure of arranging it. Rushing to repay tells her that you would rather not be connected by so much as a ticket. If you believe that giving is good, you have to let other people do it sometimes.

    **Today:** Accept the next thing you are offered, whether a compliment, a coffee or a seat. Say thank you once, say what you like about it, and do nothing to even the score.

- day: 196
  module: Living with Others
  title: An overdue thank-you
  quoteId: on-benefits-3-1
  idea: >-
    The commonest ingratitude is simple forgetting, as other people’s help turns into our own achievement.
  body: |
    Ask a successful electrician how he got started and he will say that he worked hard and took his chances. It is true. It leaves out a woman at the college who let him hand in a form three days late, and an uncle who lent him a van for a whole summer. He is not concealing them. He has simply not thought of either for twenty years.

    Why should Seneca rank this below actually denying a favour? Because the one who denies it at least knows, and may some day be ashamed. The forgetful person has nothing left to be ashamed with. And it happens without any bad intention: help that works gets built into your life, and soon looks like part of the original structure.

    The loss is partly yours. A person who believes that they did it all alone lives in a colder world than the real one, and is apt to wonder why the young cannot manage by themselves too. As for the woman at the college, she very likely has no idea that it came to anything.

    **Today:** Take one good thing in your life and trace it back until you reach a person who made it possible. Write and tell them what came of it, or tell someone else if they have died.

- day: 197
  module: Living with Others
  title: Two coals side by side
  quoteId: discourses-3-16
  idea: >-
    In any company, either you are changing them or they are changing you. Know which way the heat is flowing.
  body: |
    You have a slightly different self for each set of people, and you can feel it come on as you walk through the door. With one group you are funnier and meaner. With another you drink more, or complain more, or find that you have opinions about other people’s kitchens.

    Epictetus thought that there was no such thing as neutral company, and he was frank with beginners: your principles are new, theirs are long established, so who do you suppose will win? An apprentice who cares about doing things properly joins a crew who think that caring is for mugs. He imagines that he can eat lunch with them daily and remain as he is. By autumn he is leaving out the screws that do not show.

    The image runs both ways, however, and it gives no licence for dropping everyone who is struggling. A well-lit coal can start another. It just needs to spend enough time in a proper fire, and to be honest about how brightly it is burning at present.

    **Today:** Name the three people or groups you spend most time with, and write one word for what you are like after each. Arrange an extra hour with whoever got the best word.

- day: 198
  module: Living with Others
  title: Slow to choose, then wholehearted
  quoteId: letters-3-2
  idea: >-
    Do your judging before you trust someone. Once they are a friend, stop keeping them on probation.
  body: |
    Lucilius once sent a letter by the hand of a man he called a friend, and warned Seneca in the same letter not to discuss anything private with him. Seneca pounced. In that case, he said, you have both called him your friend and denied it.

    We commonly get the two stages in the wrong order. Someone new at the climbing wall is delightful, and within three weeks has heard about your divorce and borrowed your tent. Only then do you start to notice how she speaks of her other friends. Having been burned like this a few times, you grow guarded with everyone, including the person who has been steadily loyal since you were twenty and still gets the edited version of your life.

    So the newcomer receives trust she has not earned, and the old friend is refused what he has. Seneca would swap them over. Take months, and watch how a person handles a secret, a disappointment and a waiter. But let the examination have an end. There is little point in finding someone trustworthy if you then do not trust them with anything.

    **Today:** Think of a friend who passed every test years ago. Tell them one true thing about your life that you would normally tidy up first.

- day: 199
  module: Living with Others
  title: A cask that holds
  quoteId: discourses-4-13
  idea: >-
    Secrets mostly escape by seeping. Be someone in whom they are safe, and notice who is not.
  body: |
    Someone you hardly know tells you, over one drink, all about her affair and her sister’s bankruptcy. Then she waits. You feel that it would be stingy to offer nothing back, and since your own life is quiet at the moment, you reach for something that a friend told you last week.

    Epictetus describes this very pressure, and refuses it. I did not ask for your secrets, he says in effect, and the fact that you pour them out to anybody is exactly why I should not give you mine. Her openness felt like a compliment, but you have just heard what she does with her sister’s affairs.

    The more uncomfortable question is which cask you are. Few people betray a secret out of malice. It seeps. You tell only your partner, or you leave out the name, or you let it be seen that you know something. Each time it buys a moment of closeness or importance, paid for with another person’s property. Being watertight brings no such moments. Over the years, though, people somehow work out where things can safely be left.

    **Today:** Call to mind everything you are currently holding in confidence. Pick the item you are most tempted to share, and prepare the dull sentence you will say if the subject comes up.

- day: 200
  module: Living with Others
  title: A friend who is no use
  quoteId: letters-9-9
  idea: >-
    You learn what a friendship is made of when the other person has nothing to offer for a while.
  body: |
    Epicurus had said that a wise man wants friends so as to have someone to sit by him when he is ill. Seneca turns it round: he wants them so as to have someone to sit by.

    Few of us choose friends for money or contacts, so we assume that the warning is for other people. But there are subtler kinds of payment. One friend is entertaining, another makes you feel clever, a third always has a plan for Saturday. Then the entertaining one loses his job and stops being funny. He says the same gloomy things each time and does not ask about you. You make no decision to drop him. You just find that it has been five weeks, and then that it has been four months.

    There is nothing wrong with enjoying what friends bring, and that is how most friendships start. But at some point it has to transfer from the goods to the person, and a dull, unrewarding stretch is the only place where the transfer can be made. He probably knows that he is poor company, and is noticing who still rings.

    **Today:** Contact a friend who is not much fun at the moment. Suggest something undemanding, such as a walk, and go without expecting to be entertained.

- day: 201
  module: Living with Others
  title: Assume they are fond of you
  quoteId: meditations-1-14
  idea: >-
    Trusting that your friends love you is something you do for them, as well as for yourself.
  body: |
    Among the virtues Marcus admired in Severus is one we would hardly think of as a virtue at all. He believed that his friends loved him. He did not need it proved again each week.

    Consider the alternative. A woman sees a photograph of two friends at lunch without her. She decides to stop suggesting things and see how long it takes them to notice. They are busy, and it takes a month, which she records as a result. When they do meet she is a little distant, so that they will ask what is wrong, and then she says that nothing is. They go home thinking that she seems to have gone off them. Fifteen years of evidence has been set aside in favour of one sandwich.

    Doubt of this sort feels like humility, but it is hard on other people. It tells them that nothing they have done so far has counted. To take their affection as settled is to give them credit for meaning it, and it leaves them free to be tired, forgetful or at lunch with someone else.

    **Today:** Get in touch with a friend whose turn it is to get in touch with you. Write as you would if you were certain that they will be pleased, and do not mention the gap.

- day: 202
  module: Living with Others
  title: An unreasonable complaint
  quoteId: meditations-1-13
  idea: >-
    When a friend’s complaint is unfair, the friendship may still need your attention more than the facts do.
  body: |
    Your oldest friend is hurt that you did not come to her exhibition. You were at your grandfather’s bedside that evening, three hundred miles away, and you told her so at the time. As cases go, it is unanswerable. You could simply wait for her to realise.

    A little Stoicism makes this very tempting. Her feelings come from her judgements, her judgements are not up to you, and so on. It is interesting, then, that Marcus learned the opposite from Catulus, and that he specifies the unreasonable complaint. Anybody will attend to a fair one.

    An unfair complaint is often a fair one that has come to the wrong address. She knows about your grandfather. What she cannot find a way to say is that you have not asked about her painting for two years, or merely that she misses you. If you win the argument about the evening, that will remain unsaid. You need not plead guilty to anything. “I hate that you felt I wasn’t interested. Will you show me the pictures?” is entirely truthful, and aims at getting her back.

    **Today:** Think of someone who is put out with you for a poor reason. Leave your defence aside and make one move whose only purpose is to return things to normal.

- day: 203
  module: Living with Others
  title: Let a friend carry half
  quoteId: letters-48-2-b
  idea: >-
    Keeping your troubles from a friend may feel considerate, but it shuts them out of the partnership.
  body: |
    A man learns that his closest friend went through six months of hospital tests last year and told nobody. It all turned out well. “I didn’t want to worry you,” the friend says, and is puzzled that this goes down so badly. They had met every other week during that time and talked about football.

    Why does it hurt? He has been spared some anxious evenings, after all. But he had thought that they were the kind of friends who would tell each other, and he now has to go back over those six months and see himself being managed. He also realises that he can never again bring a trouble of his own without feeling like the weaker party.

    Seneca’s word is partnership, as in a business where both profits and losses go through the joint books. A partner who hides the losses is not doing the other a favour. People drawn to Stoicism are especially prone to this, since silence looks so much like strength. Yet Seneca’s own letters tell Lucilius all about his asthma, his seasickness and his failures of character.

    **Today:** When someone you trust asks how you are, give the real answer about one thing. Add that you do not need it solved and only wanted them to know.

- day: 204
  module: Living with Others
  title: The people you did not pick
  quoteId: meditations-6-39
  idea: >-
    Much of life is spent with people you would never have chosen, and it is possible to love them all the same.
  body: |
    Count the people you saw last week whom you actually selected. The rest were dealt to you: relatives, the relatives of your partner, the parents of your child’s friends, whoever has the next locker. It is easy to treat them as a sort of waiting room, to be sat through politely until you can get back to your real people.

    Marcus did not choose his court or even his adoptive brother, and the sting of his instruction is in its last words. He was already civil. He is telling himself that civility with a rolled eye behind it will not do.

    But how can you mean it on command? Take a stepfather who talks mainly about caravans. For years you have been comparing him with the person you would have preferred, and he keeps failing to be that person. Drop the comparison and there is somebody there to find out about. He gets up early to scrape the ice off your mother’s windscreen. He was once in a band. Affection seldom comes from deciding that someone is your type. It grows out of knowing a lot of small things about them.

    **Today:** Choose someone who is in your life by accident and whom you merely tolerate. Find out one thing about them that you did not know, by asking.

- day: 205
  module: Living with Others
  title: Your end of the relationship
  quoteId: enchiridion-30
  idea: >-
    What kind of brother, daughter or neighbour you are is a question you can answer without waiting for the other person.
  body: |
    Epictetus thought that you could work out most of your duties from a list of nouns. Son, sister, neighbour, citizen: each word, properly considered, tells you how to act. His students raised the obvious objection. What if the other person is no good at their noun?

    A woman’s brother never rings, forgets her children’s names and left her to clear their father’s flat alone. Her natural policy is to match him. She will ring as often as he does and forget what he forgets. It seems only fair, but it means that the least thoughtful member of the family now sets the standard for both. She did not admire his way of being a sibling, and she has adopted it.

    Keeping her own place means asking what she thinks a decent sister does, given the brother she has. That might be a birthday call, a truthful word about the flat and a firm no to the next loan. A good sister is under no obligation to be a convenient one. He may never improve, and she will still have been the person she meant to be.

    **Today:** Name one relationship in which you have been matching the other person’s effort. Write down what you would do if you set your own standard, and do one item.

- day: 206
  module: Living with Others
  title: For Paulina’s sake
  quoteId: letters-104-5
  idea: >-
    When someone loves you, looking after yourself becomes one of the ways you look after them.
  body: |
    In old age Seneca caught a fever and left Rome for his country place to shake it off. His wife Paulina was always urging him to mind his health, and it had dawned on him that her life was bound up with his. Since he could not persuade her to love him more bravely, she had persuaded him to look after himself more carefully.

    It is a tender admission from a man who had spent decades learning not to cling to life, and it corrects a common mistake. We think of our own health and safety as the one area that is nobody else’s business. A roofer who will not wear the harness, or get his cough seen to, regards this as toughness and his wife’s reminders as nagging. He would do anything for her, he says. She has told him what she wants, and it is the harness.

    To be loved is to be carrying something of another person’s around with you, up every ladder. Seneca could have felt that as a restriction, and he calls it sweet.

    **Today:** Recall what someone who loves you keeps asking you to do for your own good. Do it, or arrange it, as a present to them, and let them know.

- day: 207
  module: Living with Others
  title: Keep one foot on the bank
  quoteId: discourses-3-24-c
  idea: >-
    You can care about someone’s misery without moving into it, and you are more help from firm ground.
  body: |
    Anyone trained in lifesaving is taught to stay out of the water if they possibly can. You reach or you throw a line. Jumping in looks more loving, and often produces two people in difficulty.

    A father whose grown-up son is wretched after a divorce has stopped sleeping, given up his choir and feels guilty if he enjoys a meal. It seems to him that being all right would be a kind of desertion. But the son now has a second problem, which is what he is doing to his father. He has started saying that he is fine.

    Epictetus can sound hard here, yet elsewhere he tells his students to sit with a grieving person and even to groan with them, so long as they are not swept away inside. The point is to remain someone who has something to offer. What the son needs is a house where life is still going on, where he can say the worst and see it heard without causing damage. His father’s choir night is part of what makes that house, and one day the son may want to be asked along.

    **Today:** If someone’s unhappiness is weighing on you, do one definite thing for them. Then do one thing that keeps you well, without apologising for it even to yourself.

- day: 208
  module: Living with Others
  title: Distance without hatred
  quoteId: meditations-6-20
  idea: >-
    You can keep out of someone’s way without building a case against them.
  body: |
    In the wrestling school, Marcus says, a partner sometimes gashes you with a nail or butts you with his head. You do not denounce him or decide that he is plotting against you. You do keep an eye on him, and you stay clear of that head.

    We find it oddly hard to do the one without the other. A friend has let you down over money three times. Either you forgive her, which seems to mean lending again, or you protect yourself, which seems to require deciding that she is a terrible person and always was. So you swing between being a doormat and being a prosecutor. Many people keep a resentment going for fear that without it they would let the person back in.

    The wrestler shows that the guard can stand by itself. She is warm, funny and hopeless with money, so you see her for walks and never lend. With someone else the right distance may be once a year, or never again. You need no verdict on their soul to justify it, and you can wish them well from there.

    **Today:** Think of someone who keeps hurting you in the same way. Decide on one practical limit that would prevent it, and state it to yourself without a single adjective about them.

- day: 209
  module: Living with Others
  title: Call it a festival
  quoteId: discourses-4-4-b
  idea: >-
    A crowd is a great many people with somewhere to be, and you are one of them.
  body: |
    People pay a good deal to stand crushed among strangers at a music festival, and come home saying that the atmosphere was wonderful. On Monday they stand among the same number on a station platform and feel that humanity is a mistake. The density is about equal. At the festival they thought of the others as “us”.

    Epictetus is talking to a student who longs for peace and quiet and regards other people as what is in the way. It is a strange view for anyone who claims to care about humankind, like a bird lover complaining of all these birds. It also involves a small error in counting, since to everybody else on the platform you are part of the crowd.

    Try looking as you would after a year alone. There is a man carrying a cake with enormous care. Two schoolgirls are sharing one pair of earphones, and a nurse is asleep on her feet. Several hundred people, all wanting to get home, are making room for each other with hardly a word, and nearly all of them are managing it.

    **Today:** In a queue, a traffic jam or a busy shop, put your phone away and pick out three people. Guess what each is looking forward to, and silently wish them it.

- day: 210
  module: Living with Others
  title: The bee and the hive
  quoteId: meditations-6-54
  idea: >-
    An advantage taken at the expense of the community is taken from something you yourself have to live in.
  body: |
    Outside a primary school there are yellow lines where nobody is supposed to stop. One parent, running late, reasons that a single car for a single minute does no harm, and she is nearly right. She gains four minutes. By half-term thirty parents have reasoned likewise, the road is jammed, everybody is later than before, and her own child has to cross between parked cars.

    We tend to picture the common good as a rival to our own, a sort of tax. Marcus denies that there are two accounts. A bee has no private prosperity to retire to if the hive fails. Nearly everything that makes your day workable is held in common: that queues move in order, that most people’s word is good, that a lost purse is sometimes handed in. Each small exemption you grant yourself draws on that stock.

    Groups can be wrong, and sometimes need standing up to. Even so, “Is this good for me?” has not been fully answered until you have asked what it does to the place where you live.

    **Today:** Find one small liberty you take that works only because most people do not take it. Give it up for the day, and leave one shared space better than you found it.

- day: 211
  module: Living with Others
  title: A treaty among the flawed
  quoteId: on-anger-3-26
  idea: >-
    Everyone you live with is already putting up with something in you. Peace comes from making the arrangement mutual.
  body: |
    You know in detail what you tolerate. You could list the way she leaves cupboards open, the way he tells you the plots of films. What you cannot list is what is being tolerated in you, since the people doing it are, by definition, not mentioning it. So each member of a household sincerely believes that they are the patient one.

    Three friends who rent a cottage for a week will all go home feeling that they made most of the allowances. One put up with the early riser, who put up with the slow eater, who said nothing for seven days about the first one’s whistling. If the full accounts were ever published, everyone would be mortified, and then perhaps rather moved.

    Seneca does not base his peace on people being good at heart or on their improving. He proposes terms between parties who are all at fault and likely to remain so. You go easy on me, and I will go easy on you, and neither of us will inquire too closely into who is getting the better deal.

    **Today:** Write down three things that people close to you must have to put up with. Thank one of them for their patience, and let one of their habits pass as your side of the bargain.
