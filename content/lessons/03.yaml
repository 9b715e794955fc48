- day: 61
  module: Desire and Enough
  title: The gap called poverty
  quoteId: letters-2-6
  idea: >-
    Feeling poor is the gap between what you have and what you crave, and it can be closed from either side.
  body: |
    Seneca was one of the richest men in Rome, and readers have been raising an eyebrow at this line ever since. So it is worth saying what he adds straight afterwards: the first measure of wealth is to have what is necessary. Someone who cannot pay for heating has a money problem, and needs money.

    His subject is the second measure, having enough, which turns out to be strangely unconnected with the first. A couple who once managed happily in two rooms now earn three times as much and feel squeezed. They talk about money most evenings. There is the extension they cannot yet afford, and the sort of holiday their friends take. By any outside test they have become well off, and their daily experience is of not having things.

    The feeling is a subtraction, wants minus possessions, and all our effort goes into one of the two numbers. Meanwhile the other rises quietly, a little ahead. This month is about that other number: where wants come from, how they behave, and which ones are worth keeping.

    **Today:** List everything you currently want and do not have, large and small, without judging any of it. Keep the list, and mark anything that is a real necessity.

- day: 62
  module: Desire and Enough
  title: What a want promises
  quoteId: enchiridion-2
  idea: >-
    Every desire makes a promise about the future, often one it has no power to keep.
  body: |
    You viewed the house on Saturday for twenty minutes. By Sunday you had decided where the piano would go. On Wednesday someone else’s offer was accepted, and you felt that you had been turned out of your home, although you were sitting in it at the time.

    Epictetus says that desire comes with a promise: *you are going to have this.* That is why wanting is so pleasant at first, and why we move in ahead of the paperwork. But the promise is made by a party with no authority. Your desire had not consulted the seller. It let you spend happiness on credit, and Wednesday was the bill.

    There is a way of going after things that signs no such contract. You can think the house a good choice, offer what you can afford, and chase the agent, all the while knowing it to be a house that belongs to other people. The Stoics called this selecting or preferring. From outside it looks much the same as desiring. The difference is in where you have put the piano.

    **Today:** Think of something you are hoping for that others will decide. Notice where you have already started treating it as yours, and restate it as “I would prefer this”.

- day: 63
  module: Desire and Enough
  title: Does it have an end?
  quoteId: letters-16-9
  idea: >-
    A natural want can be satisfied, so ask of any desire what would count as having finished.
  body: |
    Thirst is a well-made desire. It tells you what it wants, you supply it, and it goes away. Halfway down the second glass you could not be paid to continue. Tiredness and cold are built on the same lines.

    Now compare the wish to be doing well. A woman starts posting photographs of her pottery and thinks that it would be lovely if a hundred people followed her. At a hundred she feels nothing in particular, except that five hundred would be a proper audience. At five thousand she is anxious most days. There has been no second glass, no moment when the wish itself said thank you, that will do.

    Seneca turns this into a test, which he spells out in the next lines: ask whether the desire can stop anywhere. If you have come a long way and the destination is as far off as ever, you are probably not on a road. “Enough orders to pay for the kiln” is a place, and one can arrive there. “More” is only a direction.

    **Today:** Choose one thing you are pursuing and write down exactly what would count as enough, as a number or a plain description. If you cannot, put a question mark beside it.

- day: 64
  module: Desire and Enough
  title: The foot and the shoe
  quoteId: enchiridion-39
  idea: >-
    Let the use of a thing set its measure, because past that point nothing else will.
  body: |
    A shoe has something to answer to. It can be too small, too thin or just right, and the foot is the judge. But once you are asking whether it is splendid enough, the foot has no opinion, and there is nobody else to call a halt.

    You set out to buy a kettle. The need is for hot water, and twenty pounds will meet it. For thirty-five there is one in brushed steel. Having gone that far, it seems silly not to have the one with five temperature settings, and next to that, the one at a hundred and forty is really much better looking, though it would show up the toaster. Each step is small and reasonable, because each kettle is being compared with the previous kettle. The tea dropped out of the discussion some time ago.

    Epictetus is not asking you to go barefoot, and a postman should buy very good boots. The measure is different for different feet. It just has to be taken before you go into the shop.

    **Today:** For the next thing you mean to buy, write down what it must do before you look at any options. Choose the first one that does all of it.

- day: 65
  module: Desire and Enough
  title: The finish becomes the start
  quoteId: letters-73-3
  idea: >-
    Craving treats each thing gained as the new starting line, unless you deliberately turn and look back.
  body: |
    There was a time when all you wanted was to pass your driving test. You thought about it in bed. If you could only have that, you would be free, and would ask for nothing else. You passed at twenty past eleven one morning, and by lunch what you wanted was a car.

    Seneca puts his finger on the mechanism: craving begins again from the finish. Whatever it obtains is at once reclassified as the floor. It keeps no record of deliveries, and so it can tell you with a straight face, after thirty years of being given one thing after another, that it has never had anything and just needs this.

    In the surrounding lines he calls that ingratitude, which is an interesting word for it. We would think poorly of a friend who begged for something, got it, and never mentioned it again. The remedy is the movement that ambition cannot make by itself. Somebody has to turn its head round and show it the pile.

    **Today:** Write down three things you once wanted badly and now have. Beside each, note how long the satisfaction lasted, and then use or visit one of them on purpose.

- day: 66
  module: Desire and Enough
  title: Same worry, larger numbers
  quoteId: letters-17-12
  idea: >-
    An anxious way of thinking about money survives a rise in income unless it is dealt with directly.
  body: |
    As a student he checked his balance every morning with a knot in his stomach, and promised himself that it would stop when he had a salary. Now he has a salary, some savings and a pension, and every morning he checks all three. The knot is the same knot. It used to be about the rent, and now it is about the markets.

    Seneca is agreeing with a remark of Epicurus, that for many people getting rich only exchanges one set of troubles for another. He compares it to moving a sick man from a wooden bed to a golden one. The student’s shortage was real, and the salary cured it. But alongside the shortage he had picked up a belief, that he is always one step from disaster and that only watching prevents it. No deposit reaches that.

    It is useful to know which of the two you are dealing with, since they need different work. A shortage can be stated as a figure. If the figure has been reached more than once, and moved each time, earning more is unlikely to be the answer.

    **Today:** Recall what you worried about when you had less, and compare it with today’s worry. Write down the sentence that appears in both.

- day: 67
  module: Desire and Enough
  title: Ask someone who has it
  quoteId: letters-115-17
  idea: >-
    Before you spend years wanting something, find out what it is like from a person who has it.
  body: |
    We research a weekend away more carefully than we research our ambitions. For the hotel, we want to hear from people who have stayed there. For the thing we mean to give twenty years to, we go by the brochure.

    A teacher has long dreamed of running a little bookshop by the sea. She has never asked a bookseller about it. If she did, she might hear about February, the damp, the boxes, and how long it is since he read a book. She might also hear that he wouldn’t do anything else. Either way she would be wanting a real thing afterwards, with weekdays in it.

    Seneca could have given such an interview himself. He had reached the summit of wealth and influence under Nero, and tried to hand the fortune back and retire. What he had seen at the top was people gazing at something further on. That suggests the most revealing question to put to anyone who has what you long for: what are *you* hoping for these days?

    **Today:** Think of someone who has a thing you want. Ask them, or arrange to ask, what an ordinary day with it is like and what they had not expected.

- day: 68
  module: Desire and Enough
  title: Second-hand wants
  quoteId: letters-123-6
  idea: >-
    Many of our wants were caught from other people and would never have occurred to us alone.
  body: |
    Nobody on the street had a paved drive until number six did. Now there are nine. Each household, if asked, would give its own reasons, to do with weeds and convenience, and each would be sincere. None would say, “We saw theirs.”

    Wants travel like this, without announcing where they have been. You see a thing once and think it odd, five times and think it normal, twenty times and feel the lack of it. Seneca’s examples are the outriders and baggage mules without which no fashionable Roman could be seen to travel. He remarks that we would never copy such things if a few people did them, and that when many do we follow, as if being common made a thing right.

    A borrowed want is not always a bad one; you may have learned of something useful. But it tends to give little pleasure when met, since all it ever asked was that you stop being the exception. The test is to imagine that you alone would ever know you had it, and that nobody else had one.

    **Today:** Take one thing you are planning to buy and recall where you first saw it, and with whom. Ask whether you felt any lack of it the day before.

- day: 69
  module: Desire and Enough
  title: Grape juice and sheep’s wool
  quoteId: meditations-6-13
  idea: >-
    Describe a tempting thing by what it is made of, and see how much of the desire was for the story.
  body: |
    Marcus sat through a great many banquets, wearing the most prestigious garment in the world, and this is what he was thinking. It is the exact reverse of writing an advertisement. The copywriter takes a substance and wraps a story round it, and Marcus unwraps it again.

    The method transfers easily. The watch in the airport window speaks of heritage, ocean depths and what a man hands on to his son. It is a small steel case of springs that tells the time slightly less well than your phone. The business lounge is a room with free crisps. The scent is alcohol that smells of flowers, in a heavy bottle.

    This could turn into a sneer, and it is meant only for things that have got too big for you. Grape juice is delicious, after all, and wool is warm. Whatever is really there survives the description, and you may find that you still like the little case of springs for its workmanship. What drops away is the suggestion that owning it would make you somebody else.

    **Today:** Choose one thing that dazzles you and write a strictly physical description of it in a single line. Read that beside the price.

- day: 70
  module: Desire and Enough
  title: The price of free
  quoteId: letters-42-7
  idea: >-
    Things that cost no money may be costing you time, freedom or peace, which are harder to earn back.
  body: |
    Your uncle offers you his caravan for a week, free. It is five hours away. You will need to collect the key, hear how the awning works, repaint the step while you are there, and be reminded of his generosity at every family gathering until one of you dies. A campsite would have charged two hundred pounds and considered the matter closed.

    Seneca says that we can only see a price when it is in coins. He lists the other currencies: anxiety, danger, self-respect, freedom, time. We hand these over without counting, and he draws the uncomfortable conclusion that there is nothing we hold cheaper than ourselves.

    He would have been interested in an age when so much is free. The game is free, and takes forty minutes a day. The delivery is free if you spend the evening finding another item. Some of these are good bargains, and the caravan may be one, if you are fond of your uncle. But you can’t know until you have written the real figure on the tag.

    **Today:** Pick one free thing you use regularly and work out its weekly cost in hours and mood. Decide whether you would sign up at that price.

- day: 71
  module: Desire and Enough
  title: Consult both evenings
  quoteId: enchiridion-34
  idea: >-
    Give a temptation a short wait, and use it to picture both the pleasure and the hour that follows.
  body: |
    A temptation is an honest witness who tells half the truth. The next episode really will be enjoyable. It is twenty to midnight, the little countdown is running in the corner of the screen, and the only period under discussion is the coming fifty minutes.

    Epictetus does not ask you to deny the pleasure. He asks you to picture it properly, and then to call a second witness, who is you at half past six tomorrow with the alarm going. That person is just as real and will have just as strong a view. She is merely never in the room when the decision is taken. He adds a third picture, too: how pleased you will be with yourself if you let this one go by.

    Sometimes both witnesses agree. A late night with a friend who is over from abroad will look just as good from the morning, yawns included, and then you should stay up and enjoy it. The exercise has no quarrel with pleasure. It screens out only those that you yourself will wish you had refused.

    **Today:** When tempted by something, stand up and let it wait two minutes. Spend one imagining the enjoyment in detail and one imagining the hour afterwards, then choose.

- day: 72
  module: Desire and Enough
  title: Catch it at the gate
  quoteId: letters-116-3
  idea: >-
    A craving is easiest to refuse at its very beginning, when it hardly seems to need refusing.
  body: |
    People tend to locate their failures of will at the last moment, with the card already out or the spoon already in the tub. They resolve to be stronger at that point next time. It is like resolving to stop a sledge at the bottom of the hill.

    Run the film backwards. Before you bought the jacket, you had been looking at it for twenty minutes. Before that you were just seeing what was in the sale. Before that you opened an email, and before that you were a bit bored and saw a subject line. At that stage the desire was so faint that a sneeze could have dislodged it. You let it in precisely because it was weak and there seemed no harm in it.

    Seneca’s observation is that a passion feeds itself as it goes, so you will never again meet it as small as it is now. People who seem to have iron self-control have often just learned where their own hill starts. They win a very easy contest, early, and never have the hard one.

    **Today:** Trace one regular indulgence back, step by step, to its first innocent move. Put your refusal there: unsubscribe, take another route, or leave the thing in another room.

- day: 73
  module: Desire and Enough
  title: Scratching the itch
  quoteId: discourses-4-1
  idea: >-
    Giving in to a craving ends it for an hour and strengthens it for next time.
  body: |
    There are two ways to be rid of a want, and for the first few minutes they feel identical. You can satisfy it or you can lose it. Since the first is quicker, we seldom try the second.

    Someone who has been left by a partner feels an urge to look at his profile. It builds until it is hard to think of anything else. She looks, and there is relief, a sort of peace. It seems that looking was the cure. But the urge is back by evening, a little sooner than yesterday, and she notices that she does not even enjoy what she sees. The only pleasure on offer is a brief rest from wanting, sold to her by the want.

    Epictetus, who had been owned by another man and then freed, did not use the word *freedom* lightly. A person who must have something is under orders, however reliably she is supplied. Dismantling is slower and begins with a plain discovery: an urge that is not obeyed rises, stays a while and goes down by itself.

    **Today:** Let one small habitual urge go unanswered and time it. Note when it peaks and when you first realise that you have been thinking about something else.

- day: 74
  module: Desire and Enough
  title: A fist in the jar
  quoteId: discourses-3-9
  idea: >-
    Wanting too many good things at once can stop you from having any of them.
  body: |
    Everything in the child’s hand is worth having. That is what makes the jar so cruel. If one of the figs were a pebble he would drop it at once, but they are all figs, and so he stands there in tears with the most he has ever held and nothing to eat.

    This year you were going to learn Italian, run a half marathon, see more of your parents, go for the promotion and do something about the garden. There is not a foolish wish among them. It is now autumn, you have done the first three lessons of Italian twice, and whichever one you are attending to, you feel guilty about the other four.

    Epictetus’s advice is gentler than his reputation. He does not tell the child to give up figs. Let go of a few, he says, *and you will get it out*: the point of wanting less is to end up with something. Nor is the jar going anywhere. What you drop today stays where it is, and a hand can go in twice.

    **Today:** List the things you are currently trying to fit into your life. Choose two to put down until a named month, and give their time this week to one that remains.

- day: 75
  module: Desire and Enough
  title: When the dish comes round
  quoteId: enchiridion-15
  idea: >-
    Take good things gladly when they reach you, and do not lean after those that have passed or not yet come.
  body: |
    We all know how to behave at a dinner table. Nobody climbs over a neighbour to get at the potatoes, or follows them round the room with haunted eyes. Epictetus only suggests extending these manners to everything else, and he names marriage, children, office and wealth.

    The hardest of his three cases is the dish that has not come yet. A woman of thirty-four has been to six weddings in two years. She would like to meet someone, and she does the sensible things about it. But her desire has gone on ahead, down the table, to watch who is being served. At the sixth wedding she is seated beside a very funny old man and opposite her best friend, and afterwards she can remember nothing that either of them said.

    No one can promise her that the dish will arrive, and Epictetus doesn’t. What he can say is that craning does not bring it any faster, and that there is meanwhile something on her plate. He is equally clear that when it does come, you put out your hand.

    **Today:** Name one thing that has passed you, one that has not yet come, and one that is in front of you now. Give the third your full appetite.

- day: 76
  module: Desire and Enough
  title: What the photograph leaves out
  quoteId: enchiridion-19-b
  idea: >-
    You can see that someone is successful, but that they are happy is a guess you have added.
  body: |
    A boy you sat next to at school is on a stage, holding an award. You look at the picture for three seconds and feel your own life go slightly grey. It is worth replaying those seconds slowly, because there is a jump in them.

    What you saw was that he has been honoured. What you concluded was that he is happy: that he wakes up content, is loved at home and has been let off the doubts that you have. The picture contains no information on any of this. Envy always makes that jump, since nobody envies an award as such. We envy the state of mind we assume comes with it.

    The cheap cure is to tell yourself that he is probably miserable. You don’t know that either, and it is a sour thing to hope. Epictetus’s cure is to ask what would make him happy, if he is. Presumably it would be doing his work well, dealing straight and caring for some people. None of that was handed over on the stage, and his having it leaves no less for you.

    **Today:** When you feel a pang at someone’s success, state exactly what you saw and what you assumed. Then name the quality you imagine they enjoy, and practise it once yourself.

- day: 77
  module: Desire and Enough
  title: You still have the coin
  quoteId: enchiridion-25-b
  idea: >-
    When someone has what you lack, remember what they paid for it and that you kept the payment.
  body: |
    It would be a peculiar shopper who walked past the vegetable stall, kept her money, and then felt robbed at the sight of someone else’s lettuce. Yet this is the usual form of envy. We compare what is in the two baskets and forget to compare the purses.

    A friend from your first job is now a director, with a house to match. She paid for it with fifteen years of early trains, two moves and most of her Sundays. You were offered roughly the same terms and, one small decision at a time, declined them. So where is your coin? It is in all the bath times you were home for, the allotment, and the friends who still live ten minutes away. Because you never handed these over, it has not occurred to you to count them.

    Not every difference between people is a fair purchase; some are given their lettuces. But where there was a price, you have two respectable options. You can go and pay it, or you can enjoy the coin.

    **Today:** Think of one person you envy and write down what their advantage cost them. Then write what you did with the same time or freedom, and whether you would swap.

- day: 78
  module: Desire and Enough
  title: It was fine until you looked
  quoteId: on-anger-3-30
  idea: >-
    Comparison can spoil a thing without changing it, so let your own experience be the judge of what you have.
  body: |
    The hotel room delighted you. It had a balcony, a glimpse of the sea and a ridiculous number of pillows. Then you called in on your friends along the corridor, who for the same money have been given the corner suite. When you got back, somebody had made your room smaller.

    Nothing was taken from you in those five minutes. You merely changed the question, from “Do I like this?” to “Is this the best that anyone got?” The first can often be answered yes. The second can be answered yes by one person on earth, and he is probably worried about it. That is why Seneca says *never*: as long as a happier person is enough to spoil things, the supply will not run out.

    Comparing has its place before a choice, or when you suspect that you are being underpaid. After the choice is made it is nearly all loss. People go on reading reviews of the thing they have already bought, and looking at houses in the street where they nearly lived.

    **Today:** Pick something of yours and describe what is good about it without any word of comparison: no “better”, “only”, “as good as” or “at least”.

- day: 79
  module: Desire and Enough
  title: A sum that does not follow
  quoteId: enchiridion-44
  idea: >-
    Having more of something shows only that you have more of it, and says nothing about your worth.
  body: |
    Epictetus taught logic as well as ethics, and here he marks a piece of reasoning as he would a pupil’s exercise. The premise is about money. The conclusion is about a person. Something has been slipped in between the two, and he sends it back.

    Few people would say the faulty version aloud. Most of us run it silently, and more often against ourselves. You pull up at a reunion in a twelve-year-old hatchback, park between two enormous new cars, and walk in already apologising. Spelled out, the thought is: their cars are better than mine, so they are better than me. The valid conclusion is that their cars are better than your car. That is perfectly true, and the car can be left outside to deal with it.

    This matters for desire because so much wanting is an attempt to fix the conclusion by changing the premise. We hardly care about the vehicle; we want to stop feeling lesser. It is a good deal cheaper to notice that the argument never worked.

    **Today:** When you feel above or below someone, state the comparison in its valid form: “Her kitchen is bigger than my kitchen.” Stop at the full stop.

- day: 80
  module: Desire and Enough
  title: You are in the luggage
  quoteId: letters-28-1
  idea: >-
    A change of place cannot cure a discontent that you bring along with you.
  body: |
    Around the third day of a holiday, someone familiar turns up. The first two were all novelty, but now there he is at breakfast, checking his messages, irritated by the next table and vaguely feeling that the real thing must be happening somewhere else. You have paid a great deal to get away from this man.

    Seneca’s friend had been travelling to shake off a low mood and was surprised that it hadn’t worked. The longing for elsewhere is among the most convincing of desires, because the picture always leaves one thing out. When you imagine the cottage in the hills or the new start abroad, you imagine it occupied by a calm person who reads in the evenings.

    Some moves are wise, and some places and people should certainly be left. But it is worth sorting what is wrong into what would stay behind and what would come too. The calm person who reads in the evenings is the real object of your desire, and there is nothing in the way of his living at your present address.

    **Today:** Picture the place you dream of escaping to and notice one thing you imagine yourself doing there. Do that thing this evening, where you are.

- day: 81
  module: Desire and Enough
  title: Greedy for peace and quiet
  quoteId: discourses-4-4
  idea: >-
    Even a wholesome desire makes you dependent and irritable once you cannot do without it.
  body: |
    By now you may be feeling fairly safe. You have no wish for a yacht. All you ask is half an hour in the morning with a coffee and a book, and surely no philosopher could object to that.

    Then a child wakes early, or the man next door starts his strimmer, and you find yourself in a rage that would do credit to a thwarted tycoon. You are short with everyone until ten. The half hour was supposed to make you serene, and it has become one more thing that the world can withhold.

    Epictetus had students who complained that their duties left them no time to read, and he told them that they were in just the same position as people who pine for office. It makes no difference how tasteful the object is. If you must have it and someone else can prevent it, that person is in charge of you. He asked them what the reading was for, if it was not to help them live calmly, for instance when interrupted.

    **Today:** Identify the modest pleasure you guard most fiercely. Decide now what you will say, and in what voice, to the next person who interrupts it.

- day: 82
  module: Desire and Enough
  title: Guardian of a body
  quoteId: letters-14-1
  idea: >-
    Look after your body as a good guardian would, attending to its needs without obeying its every demand.
  body: |
    A guardian is a useful thing to be, because there are two ways of doing it badly. One gives the child whatever it screams for. The other forgets to feed it. Seneca chooses the word with both in view, and begins by granting that it is natural to be fond of your charge.

    Many of us manage both failures in a single day. A delivery driver ignores his body from six until four: no lunch, no water, a back that has been asking for a stretch since the ring road. Then he gets home and waits on it hand and foot, with whatever it fancies, on the sofa, until one in the morning. It has been first neglected and then spoiled, and at no point looked after.

    A guardian asks a different question from “What does it want?” He asks what would be good for it, and he asks with affection. Sometimes the answer is a walk it doesn’t feel like, or the dentist. Quite often it is a hot meal and an early night, given without any need to earn them.

    **Today:** Imagine that your body had been left in your care by someone you love. Give it one thing it needs, and kindly refuse it one thing it merely demands.

- day: 83
  module: Desire and Enough
  title: What you did not miss
  quoteId: letters-123-6-b
  idea: >-
    You often learn that something was unnecessary only when you have to go without it.
  body: |
    Seneca made this discovery by accident, and so do most people. The kitchen is being replastered, and for three weeks everything you own for cooking is in boxes, apart from one pan, one knife and four plates. You brace yourself for hardship. Dinner continues to appear. When the boxes come back you open them with a kind of puzzlement: who is the person who needed all this?

    The second half of his remark explains why you could not have found out by thinking. You *were* using those things. The egg slicer got used because it was there, and being used, it looked needed. Possessions write their own references. So do subscriptions, second cars and the television that goes on at six.

    That means the only reliable audit is absence. It need not be permanent, or brave. Put a thing out of reach and see whether your life comes looking for it. Now and then it will, within the hour, and you can fetch it back with new respect.

    **Today:** Put five things you use only out of habit into a box, and write a date two weeks away on the lid. Whatever you have not fetched by then can go.

- day: 84
  module: Desire and Enough
  title: The wealth of not needing
  quoteId: discourses-4-9
  idea: >-
    Not needing something is a possession in its own right, and safer than having it.
  body: |
    An inventory of what you own would leave out some of your best assets. It would not show, for example, that you are perfectly happy camping. Yet that fact is worth thousands a year, cannot be stolen, and needs no insurance.

    Two colleagues are offered a post that pays a third more and that both can see would be wretched. One has a way of life that requires the money, and he takes it, explaining that he has no option. The other likes her small flat and her library card, and says no thank you. On paper he is now the wealthier. But she was able to afford something that he could not.

    Epictetus is careful about this. He says that if you lack riches and have nothing in their place, you really are badly off; going without while longing is no achievement. The thing to look for is an actual absence of need, and everyone has some. There are whole shops that you walk past without a flicker, in which other people are losing their peace of mind.

    **Today:** Write an inventory of five things that many people crave and you honestly do not. Note what each of those freedoms saves you or lets you do.

- day: 85
  module: Desire and Enough
  title: Drink water and say nothing
  quoteId: enchiridion-47
  idea: >-
    Practise going without something small, and keep it secret so that the craving does not simply move to praise.
  body: |
    The Stoics recommended doing without things now and then, on purpose, to keep in practice. Epictetus had seen what tends to happen next. Some ascetics of his day would embrace cold statues in public, where their indifference to comfort could be properly admired.

    We have our own statues. A man gives up sugar, and within a week there is nobody in the building who doesn’t know. He declines biscuits that he has not been offered. He has really given something up, and it is really hard, but he has arranged to be paid for it in another sweet substance. The appetite has just changed suppliers. Should people stop being impressed, he will probably be back on the biscuits.

    Telling one friend because you need support is a different matter, and with a serious habit it is the wise thing. But for small exercises, secrecy is half of the training. You find out whether you can go without the treat, and then, which is often harder, whether you can go without the remark.

    **Today:** Skip one small comfort, such as the second coffee, the lift or the music on your journey. Tell nobody, today or afterwards.

- day: 86
  module: Desire and Enough
  title: Silver and earthenware
  quoteId: letters-5-6
  idea: >-
    Freedom from possessions shows in enjoying plain things fully and handling fine things without fuss.
  body: |
    The first half of this is what you would expect from a philosopher. Eat your beans on toast from the chipped plate as though it were an occasion: sit down, use a napkin, taste it. Plenty of people have managed that.

    The second half is more surprising, and Seneca says that it is just as hard. Somebody gives you a really good coat. Now you can’t put it on the luggage rack. You watch it in restaurants and are sharp with a child who has jam on her hands. Or it stays in its cover, waiting for a day important enough, while you go about in the old one. You might even feel obliged to explain to everyone that it was a present. In each case the coat is wearing you.

    To use silver like earthenware is to put it on the table on a Tuesday, enjoy it, and not go white when it is dropped. Both halves come to the same skill. The person stays the same size, whatever is being served on what.

    **Today:** Take out something you have been saving for best and use it casually. Then have your plainest meal or drink of the day with full ceremony.

- day: 87
  module: Desire and Enough
  title: Money, on three conditions
  quoteId: enchiridion-24
  idea: >-
    Pursue money freely, provided that it costs you none of your self-respect, good faith or generosity.
  body: |
    After weeks of questioning wants, you might suppose that a Stoic must be against earning. Here is Epictetus, who owned next to nothing, saying that he would be happy to. His friends have been urging him to make some money so that he can help them, and he answers: by all means, on three conditions.

    They are practical enough to price a job with. A self-employed electrician is thinking of putting up her rates. Can she do it and keep her self-respect? Certainly; she is good, and has been undercharging. Her good faith? Yes, if she honours the quotes already given. A generous mind? She can still do the odd ten-minute job for nothing. So she should put them up. Next she considers telling a nervous customer that the whole house needs rewiring, and that falls at all three.

    The third condition is the one that goes unnoticed. It is possible to get money quite honestly and be made petty by it, until you are timing your friends’ visits and know what everybody had to drink.

    **Today:** Take one way in which you earn or save money and put three questions to it. Can I respect myself? Am I keeping faith with people? Is it making me mean?

- day: 88
  module: Desire and Enough
  title: Want what is already here
  quoteId: meditations-7-27
  idea: >-
    Turn your power of longing on something you already have, by imagining that it was missing.
  body: |
    You know the joy of finding your keys. For ten minutes they were the most desirable objects in the world, and when they turn up in the other coat you could kiss them. They are the same keys that gave you no pleasure at all yesterday.

    Marcus has noticed that the imagination is usually run in one direction only. We take something absent and picture it present, which produces longing. The machine works equally well in reverse. Take something present and picture it absent, in the same loving detail. Suppose that you could not read, and watched other people glance at a page and know things. Suppose that the friend you could ring tonight was someone you had merely seen across a room and wished you knew. What would you give? And here it is, already delivered.

    He attaches a caution: don’t work yourself up to prize the thing so much that losing it would wreck you. A light touch is enough, just long enough to feel in the other pocket and find it there.

    **Today:** Choose one good thing in your life and spend two minutes planning how you would try to get it if you lacked it. Then go and enjoy it.

- day: 89
  module: Desire and Enough
  title: Cook what is in the cupboard
  quoteId: letters-123-3
  idea: >-
    Contentment is an activity: making cheerful use of whatever has turned up.
  body: |
    We know just what prompted this line. Seneca had arrived late at night at his country house, tired from the road, and found nothing ready. His baker had no bread. He could borrow some from a tenant, and it would be bad bread. Well, he writes, wait a little and hunger will make it good. Then he sits down and gets a letter out of it.

    The important word is *cheerful*. There is a way of going without that keeps the missing thing at the table all evening: this would have been nicer with lemon. And there is the way of a good cook on the night before the shopping, who opens the cupboard, finds half a cabbage, two eggs and some rice, and becomes interested. She has stopped consulting the recipe she can’t make. All her attention is on what these things could be.

    So enough is partly a skill. Two people can be handed the same odds and ends, the same free hour or small balcony, and one of them will get a meal out of it.

    **Today:** Make one meal, or one evening’s entertainment, entirely from what is already in your home. Do not mention what would have improved it.

- day: 90
  module: Desire and Enough
  title: A very short list
  quoteId: meditations-7-67
  idea: >-
    The things your happiness really rests on are few enough to write on a card.
  body: |
    Think of a day in the past year when you were thoroughly content. Leave aside the grand occasions, and find one of those that took you by surprise. Now list what it was made of.

    People’s answers are almost embarrassingly alike. They had slept. They were outdoors for some of it. They did something useful, such as helping a friend put up a shed, and did it properly. There was someone to talk to, something to eat, and nothing on their conscience. The man who wrote today’s line could have had anything in the known world sent up to his room, and his list seems to have been shorter still. He would have kept the useful work and the clear conscience, and called the rest welcome extras.

    Set that beside the list of things you have been wanting. There is often hardly an item in common. This needn’t make you give up the wants, but it does put them in their place, and it shows what should never be traded to get them. Marcus says to bear it in mind *always*, presumably because he kept forgetting.

    **Today:** Write on a card the five or fewer things that your best ordinary days have in common. Keep it with your bank card, and arrange one of them for tomorrow.
