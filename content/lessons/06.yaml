- day: 151
  module: Fear and Courage
  title: Check the forecaster’s record
  quoteId: letters-13-4
  idea: >-
    Fear has been making predictions for you all your life. Before believing the next, look at how the others turned out.
  body: |
    If a weather forecaster announced a hurricane every week, and you got two wet afternoons a year, you would stop boarding up the windows. Fear has a record rather like that and has never lost its audience. The reason is that nobody goes back to check.

    Your manager writes, “Have you got five minutes tomorrow?” You spend the evening being dismissed, telling your family and giving up the flat. In the morning she wants to talk about the holiday rota. You feel a wash of relief, and the relief wipes the episode from memory. It is never entered as a false alarm. So the next message finds you just as trusting, and you pay another whole evening for an event that does not take place.

    Seneca does not claim that nothing bad happens. Some things do press down on us, and later this month we will prepare for those and practise facing them. His opening point is about numbers. The frightening things far outnumber the real ones, and we have been suffering for both.

    **Today:** List five things you remember dreading in the past year. Beside each, write what actually happened. Work out your fear’s score, and quote it back the next time it sounds certain.

- day: 152
  module: Fear and Courage
  title: Too big, too soon or untrue
  quoteId: letters-13-5
  idea: >-
    A fear can be exaggerated, premature or invented, and each kind of mistake has its own correction.
  body: |
    “Stop worrying” is useless advice partly because worry is several different things. Seneca sorts it into three, and it is worth learning to tell them apart, as you would three noises in a car.

    A student lies awake with one of each. She has failed a module and feels that her degree is ruined. The failure is real, but there is a resit in August, so this one is too big, and the correction is to measure it. She is also anxious about finding work after graduating, which is two years off. That may well be hard, but there is nothing to apply for yet. It has come too soon and needs a date. Lastly she fears that her tutor now despises her. She has no evidence whatever. This one she has made up, and it needs only to be asked where it got its information.

    In the dark the three had merged into a single mass called “everything”. Sorted, they come to one exam, one diary entry and nothing. Now and then a fear will prove to be accurate, timely and the right size. That is the one to get up and act on.

    **Today:** Write down three current worries and label each as too big, too soon, untrue or fair. Measure, postpone, dismiss or act accordingly.

- day: 153
  module: Fear and Courage
  title: The want beneath the worry
  quoteId: discourses-2-13
  idea: >-
    Every anxiety is a wish in disguise. Find out what you want and you will know what you are dealing with.
  body: |
    Faced with an anxious person, most of us ask what they are afraid of. Epictetus asks what they want. It is the same thing seen from behind, but the answers are often more surprising.

    A man is cooking for his partner’s parents for the first time and has been queasy since Thursday. Afraid of what? He could only say, vaguely, that it might go wrong. Wanting what? He wants the lamb to be good, but he has made it twenty times and that is not where the queasiness lives. He tries again. He wants them to say to each other in the car that their daughter has chosen well. There it is: a conversation between two other people, in a vehicle he will not be in.

    No amount of basting can secure that, which is why no amount of preparation has calmed him. Seeing it lets him pick a want that he can satisfy, such as making two nervous people in their seventies feel welcome. He may still hope for the verdict in the car. He can stop trying to cook it.

    **Today:** When you feel anxious, write “I want…” and finish the sentence three times, each more honestly than the last. Look at whose decision the final one is.

- day: 154
  module: Fear and Courage
  title: Sound the all-clear
  quoteId: letters-5-9
  idea: >-
    A deer stops running when the danger has gone. We often need to be told, deliberately, that it is over.
  body: |
    Watch pigeons when a child charges at them. They explode into the air, circle once and are back at the crumbs before the child has turned round. Their fear is total, useful and about eight seconds long.

    Seneca thought that our great gifts, memory and foresight, had been turned against us here. A woman steps off a kerb, a motorbike misses her by inches, and she jumps back. So far she and the pigeons are equal. But she can replay it, and she can run the version in which she was half a step further out. She is hit by that motorbike on the bus, over dinner and twice while brushing her teeth. Each time her heart responds as if there were something to jump away from.

    Towns that had air-raid sirens also had a second signal, to tell people that they could come out. Your alarm seems to have been fitted without one, so you have to supply it. Take whatever lesson there is, which here is to look both ways on that corner, and then announce the end.

    **Today:** After any tense moment has passed, even a tricky phone call, look slowly round the place you are in and say, “That is finished, and I am here.” Then do something ordinary with your hands.

- day: 155
  module: Fear and Courage
  title: What the thermometer says
  quoteId: meditations-8-49-b
  idea: >-
    When you fear for someone you love, keep to what you can observe. It makes you calmer and more useful.
  body: |
    Marcus did not choose this example lightly. Several of his own children died young, and he knew exactly what a parent sees when looking at a hot, flushed face on a pillow. That is why he needed the sentence.

    It is two in the morning and your three-year-old has a temperature. What is in the room? A number on a thermometer, half a cup of water drunk, a child who woke and asked for her rabbit. What is in your head is a hospital corridor. The trouble with the corridor is that while you are in it you are not watching her. Dread feels like vigilance, but it is attention paid to something else.

    Keeping to what you see never means assuming that all is well. If something you observe concerns you, or you are unsure, ring for medical advice straight away. Notice what the person on the line will ask: how high, since when, is she drinking, how is she breathing. They want precisely the report Marcus is describing, because that is what help can be built on.

    **Today:** Think of a person you are worried about. Write down only what you have actually seen or heard, with dates. Decide from that list whether to act, ask them or keep watching.

- day: 156
  module: Fear and Courage
  title: And then, and then
  quoteId: discourses-2-18-e
  idea: >-
    Fear travels by small, plausible steps to an absurd destination. Give your imagination a better picture to work on.
  body: |
    The car makes a new noise. It is probably the gearbox, and then it will not be worth repairing, and then you will not be able to get to the early shift, and then they will let you go. Within two sets of traffic lights you are living in your sister’s box room.

    No single step felt like a leap. Each picture is only possible, but once painted it is treated as settled and becomes the ground for the next. Five maybes in a row arrive looking like one certainty. Epictetus advises refusing the tour at the start, since the further you go the harder it is to get off.

    He also knows that a mind cannot simply be told to show nothing. So he offers a substitution, and the kind matters. A picture of everything turning out fine will be shouted down at once. He asks for something admirable: yourself, say, at the garage, asking sensible questions and hearing the price without drama. Fear cannot call that unrealistic, because it is the one part of the future you are able to supply.

    **Today:** Catch one chain of “and then” and count its links. Go back to the first, and spend a full minute picturing yourself handling just that step in a way you would respect.

- day: 157
  module: Fear and Courage
  title: Swallowing the whole sea
  quoteId: discourses-2-16
  idea: >-
    Fear measures the whole ocean, although only a small part of it could ever reach you.
  body: |
    Epictetus admits to losing his head on boats, and then makes a grim joke at his own expense. He has been horrified by miles of water, when three pints would be enough to drown him. All the rest is scenery. It adds nothing to the danger and almost everything to the terror.

    We are easily impressed by size in this way. A bookkeeper reads that her entire profession is about to be transformed, millions of jobs across the world, and feels the millions land on her chest. But she cannot lose millions of jobs. She has one, with fourteen clients, most of whom still bring their receipts in a carrier bag. Her share of the great upheaval is that three or four of them might leave over the next few years, and that she would be wise to learn some new software.

    That is a real problem, and about as large as others she has solved. The vast version allowed no action at all, since nobody can do anything about an ocean. Her own portion suggests what to do on Tuesday.

    **Today:** Take one enormous thing that frightens you and write down the specific ways it could touch your own life in the next year. Pick the likeliest and name one response to it.

- day: 158
  module: Fear and Courage
  title: Nine days until the letter
  quoteId: letters-13-10
  idea: >-
    Dreading bad news does not reduce it when it comes. The days before it are yours to keep.
  body: |
    The hearing is over, the decision will be posted, and there is nothing more to submit. A man waiting to learn whether he can keep his market pitch has nine days to get through. He has resolved to spend them expecting the worst, so as to be ready.

    Behind this lies a belief that misery can be paid in instalments, and that what he suffers now will be taken off the final bill. It never is. If the answer is no, he will feel the whole of it on the day, and meet it tired. If the answer is yes, nobody refunds the nine days. Often there is a bit of superstition too, a sense that enjoying himself would be tempting fate, as though the committee could hear him laughing.

    Seneca’s picture is of someone who sees an unwelcome guest in the distance and runs down the road to meet him. Let him walk. He knows the address. In those nine days there is a grandson’s birthday and a good Saturday’s trading, and neither has anything wrong with it.

    **Today:** If you are dreading something you can no longer influence, tell yourself, “I will feel that on the day.” Then put one enjoyable thing into the time before it, and attend properly.

- day: 159
  module: Fear and Courage
  title: Bad luck is unreliable too
  quoteId: letters-13-11
  idea: >-
    We know that good plans can fall through, and forget that expected disasters fall through just as easily.
  body: |
    Tell a worrier that something wonderful is going to happen and they will explain, wisely, that nothing is certain. Tell them that something awful is going to happen and they believe you at once. Their scepticism works in only one direction.

    Seneca asks for consistency. Fortune is famously changeable, so why should she be dependable only when she threatens? He had seen enough of Roman politics to observe that people sometimes outlive their executioners. Between now and any feared event lies a stretch of time, and it will be full of other events, none of which are in your calculation.

    A family hears that their landlord means to sell in the spring. They see themselves in a worse flat, with the children changing schools. For that to happen, he has to stay of the same mind, get his price and find a buyer who does not want tenants, and nothing suitable must come up nearby. It could all go that way. It is sensible to look at listings. But the disaster has a lot of arrangements to make, and it is as liable to delays and cancellations as any other project.

    **Today:** Take a bad outcome you have been treating as settled and list four ordinary ways it might fail to happen. Restate it with “may” in place of “will”.

- day: 160
  module: Fear and Courage
  title: You will be there as well
  quoteId: meditations-7-8
  idea: >-
    When you picture a frightening future, you tend to leave out the capable person who will be there to meet it.
  body: |
    Look closely at one of your fears and you may notice that somebody is missing from the picture. The trouble is there in full detail. You are present only as a sort of stunned bystander, to whom it is all happening. You never seem to make a phone call, have an idea or get used to anything.

    A woman whose mother is becoming forgetful lies awake thinking that she will never cope with what is coming. She is trying to solve, tonight, problems that belong to three years from now, without any of what she will have by then: the facts, the advice, the name of the helpful person at the council, the thousand days of practice. Naturally she cannot. Five years ago she could not have said how she would manage what she did this afternoon, and she did it between work and the shopping.

    Marcus offers himself no assurance that the future will be kind. He says only that he will not arrive there empty-handed. The mind that is dealing with today’s business is coming too.

    **Today:** Write down something you now handle routinely that would have frightened you five years ago. Then picture a current fear again, this time including the first three things you would do.

- day: 161
  module: Fear and Courage
  title: Open the envelope
  quoteId: letters-24-12
  idea: >-
    A thing you refuse to look at can be any size at all. Once you look, it has only one.
  body: |
    Small children, Seneca says, are terrified when someone they know and love puts on a mask. Then he adds that we are only slightly bigger children, and that things wear masks as well as people.

    A brown envelope from the tax office has been behind the toaster for three weeks. In that time it has contained a fine, an investigation and, on bad nights, prison. Its owner has started avoiding that end of the kitchen. What makes it so powerful is all the uproar around it: the crest, the capital letters, the shame of having left it, a lifelong feeling of being about to be found out. Inside is a sheet of paper with a figure, a date and a telephone number.

    The figure may be unpleasant. It will nevertheless be a particular figure, and it will stay the same at three in the morning. A debt of six hundred and forty pounds can be queried, or paid in instalments. Nothing at all can be done about a nameless doom, which is why it was so much worse to live with.

    **Today:** Look at one thing you have been avoiding: a balance, a message, a letter. Have someone beside you if that helps. Write down what it actually says in a single plain line.

- day: 162
  module: Fear and Courage
  title: Hope, with a second plan
  quoteId: letters-24-12-b
  idea: >-
    Hope and preparation do different jobs, and you can keep both at full strength.
  body: |
    Lucilius was being sued by a furious opponent and wrote to Seneca, apparently expecting to be told that it would be all right. Friends usually oblige. The drawback of that comfort is that it has to be renewed every few hours, because underneath it the question “But what if it isn’t?” has never been answered.

    Seneca’s way is to answer it once, thoroughly. Suppose you have appealed against the refusal of a school place for your son. Your case is good and you ought to win. Now sit down for half an hour and assume that you lose, unfairly, to a panel that did not read the papers. Which school, then? How would he get there? Whom does he know in that year, and what would you say to him that evening? Write it down and put it in a drawer.

    People avoid this because it feels like giving up, or like disloyalty to the hope. In practice it sets the hope free. You can walk into the hearing wanting to win and speaking well, since you are no longer standing on the edge of a blank.

    **Today:** For one outcome you are hoping for, write five lines headed “If it goes against me”. Make them practical. Put the page away and go back to hoping.

- day: 163
  module: Fear and Courage
  title: The fire drill
  quoteId: letters-18-6
  idea: >-
    In a crisis you will do whatever you have practised, so practise while nothing is wrong.
  body: |
    Roman soldiers dug earthworks in peacetime, with no enemy in sight. Seneca points to them because the labour looks so pointless, and because it is the reason they could do it on the day when it mattered.

    Fright makes people stupid for a while. Fingers thicken, and a person can forget their own postcode. What survives is whatever has been done so often that it needs no thought. When a diner starts choking in a restaurant, the waiter who steps forward is probably as frightened as everyone else. He happens to have spent a dull Wednesday in a training room with a plastic torso, and his arms remember. From the outside, this is indistinguishable from courage, and it may be what much of courage consists of.

    The difficulty is that calm days give you no urge to prepare. When you feel fine the subject seems morbid, and when it no longer seems morbid it is too late. So the drill has to be done on purpose, slightly foolishly, with your actual hands and voice. Thinking that you would know what to do is a different skill.

    **Today:** Physically rehearse one emergency. Find and turn the stopcock, walk your way out of the building, or say aloud the exact words you would use to call for help.

- day: 164
  module: Fear and Courage
  title: A visit to the worst case
  quoteId: letters-18-5
  idea: >-
    Some fears can be visited in advance, and they are usually more habitable than they looked from outside.
  body: |
    Seneca was one of the richest men in Rome, and it is easy to smile at him lying on a hard pallet for a few days with his bread. A rehearsal you can end at will is not poverty, and anyone who is really short of money has no need of this exercise. It is meant for people who are ruled by the fear of a thing they have never tried.

    A solicitor has wanted for years to move to a job at an advice centre, on two-thirds of her pay. Whenever she gets close, a cold feeling tells her that she could not live like that. So for one month she does. She moves the difference out of reach, takes the bus, cooks lentils and turns down a weekend away. Some of it is tedious, and she misses one thing badly that she had not expected to miss. Most of the time she forgets that the experiment is running.

    Whatever she now decides, she will be deciding about something she knows.

    **Today:** Choose one comfort you are afraid of losing and, if it is safe to, live without it until tomorrow. At the worst moment, ask, “Is this what I was afraid of?”

- day: 165
  module: Fear and Courage
  title: When checking is finished
  quoteId: discourses-2-5-b
  idea: >-
    Precautions come to an end. Decide beforehand what yours are, so that you can tell when care has turned into ritual.
  body: |
    Notice that Epictetus does take precautions. He looks into the captain, the crew and the season, as any sensible traveller would. But his list has four items on it, and when he reaches the bottom he gets on the boat.

    Fear’s list has no bottom. A mother whose son is off on his first trip abroad has made sure of the insurance, the address of the hostel and the spare bank card. Those were useful. Now she is following the aircraft across a map, reading the crime figures for Lisbon and looking to see when he was last online. These feel like more of the same, yet none of them makes him safer by a hair. They are done to get a moment’s relief, and the relief wears off a little faster each time.

    One question separates the two kinds: could what I find lead me to do anything? If so, it is a precaution, and deserves to be done once and well. If it could not, she is trying to steer from the passenger deck. She can go to bed.

    **Today:** For something you are anxious about, write the complete list of precautions a sensible person would take. Do any that are outstanding, then draw a line underneath and sign it.

- day: 166
  module: Fear and Courage
  title: Ask someone who knows
  quoteId: meditations-10-12
  idea: >-
    Many fears live on a question that somebody could answer in ten minutes.
  body: |
    For most of a year, a man has been watching a crack above his kitchen door. He has photographed it, read about subsidence until two in the morning and quietly given up the idea of ever selling the house. In all that time he has not shown it to anyone who knows about cracks.

    Marcus lays out a procedure with only two branches. If you can see what to do, do it. If you cannot, stop and ask the best person available. He had an empire’s worth of decisions and no embarrassment about needing advisers. What his procedure leaves out is the place where we spend so much of our time, neither acting nor asking, just guessing with great intensity.

    We stay there because a real answer might be bad, while a guess can always be revised. We also pick advisers who cannot settle anything, such as search engines and equally ignorant friends, so as to have the feeling of inquiry without the risk. A surveyor would look for five minutes and say either “That’s plaster” or “Here is what we do next.” Both are better than the year he has had.

    **Today:** Turn one worry into a question with a factual answer. Work out who is really qualified to give it, and send the message or book the appointment.

- day: 167
  module: Fear and Courage
  title: Across the doctor’s desk
  quoteId: discourses-3-10-b
  idea: >-
    Go to hear a report as someone collecting information, and you will come away with more of it.
  body: |
    People often come out of a medical appointment unable to say what they were told. They were listening for one thing only, acquitted or condemned, and studying the doctor’s eyebrows for it. After the first sentence, good or bad, they heard nothing.

    Epictetus wants to take the doctor off the judge’s bench. She is not deciding anything about you. Whatever is going on in your body was already going on in the car park, and the only change in this room is that you get to know about it, along with someone who may be able to help. His warning against being overjoyed is part of the same thought. If good results are a pardon, then you will be back in the dock at every check-up for the rest of your life.

    You will probably be nervous anyway. It helps to give yourself the job of a reporter. What exactly has been found? What are the choices? What happens next, and when? A person with a pen in their hand and three questions to get through is taking part in a conversation.

    **Today:** Think of an appointment, review or inspection that you are nervous about or have put off. Write the three questions you want answered by the end, and book it if you have not.

- day: 168
  module: Fear and Courage
  title: Firewood and bathwater
  quoteId: meditations-7-18
  idea: >-
    Everything you are afraid of losing to change was brought to you by an earlier change.
  body: |
    The examples Marcus picks are deliberately cosy. He could have mentioned the fall of cities, and instead he talks about a hot bath and dinner. Even these, the very emblems of comfort, exist only because something has stopped being what it was. A world in which the logs stayed logs would be a cold one.

    Fear tells it differently. It presents the way things are now as solid ground, and change as something that happens to that ground. A woman learns that her small office is merging with another across town, and grieves in advance for her desk by the window, her walk to work and her lunches with her closest friend. She has forgotten that she met this friend because of the last reorganisation, which she also dreaded, and that she found the walk when they cancelled her bus.

    This does not prove that the merger will be an improvement. It shows why her forecast is lopsided. What she will lose has names and faces already, while what she will gain has none yet, and so it gets entered in the accounts as zero.

    **Today:** Pick three things you would hate to lose and trace each back to the change that brought it. Note how you felt about that change at the time.

- day: 169
  module: Fear and Courage
  title: Turn the wish around
  quoteId: meditations-9-40
  idea: >-
    Wishing to be spared helps you once at best. Wishing to be unafraid is something you can start to grant yourself.
  body: |
    Even people with no religion pray in a small way all day long. Please let her not be there. Please don’t let him pick me. Please let it go to voicemail. Marcus listened to prayers of this sort and wondered why nobody asked for the more valuable gift. Turn them round, he says, and see what comes.

    Try it on a wedding invitation. Your former husband may be among the guests, and for six weeks you have been hoping that he will have flu. If the wish is granted, you get one afternoon’s reprieve, and can start hoping again before the next christening. The turned wish goes: let me be someone who can stand in a marquee with him and be all right. Granted once, that covers every occasion.

    Something else happens when you put it that way. The first wish left you nothing to do except wait for news of his health. The second immediately raises practical questions. What would such a person say to him? Whom would she sit with? You find that you have begun to work on the answer to your own prayer.

    **Today:** Catch yourself hoping that something will not happen. Rewrite the hope as “Let me be able to…” and name one thing that would make you slightly more able.

- day: 170
  module: Fear and Courage
  title: It grows while you avoid it
  quoteId: letters-104-26
  idea: >-
    Avoiding a thing makes it harder, and then the hardness seems to justify avoiding it.
  body: |
    In January it was a phone call. You had missed an old friend’s birthday and needed to ring and say sorry, which would have taken four minutes. By March the call also had to explain why you had not rung in January. By summer it required a proper occasion and a clear head, and now you cross the road to avoid her street. Nothing has been added to the task except your not doing it.

    Seneca reverses the explanation we normally give. We think that we measured the difficulty and then, reasonably, held back. More often we held back, and the mind, watching us retreat, concluded that there must be something dreadful there. Every further retreat is taken as further evidence. The same thing happens with motorways, dentists and the deep end of the pool.

    It follows that waiting until you feel ready is a losing plan, since the waiting is what produces the unreadiness. The thing is smaller today than it will ever be again. Confidence does turn up, but it tends to arrive about a minute after you have started.

    **Today:** Choose something that has grown through being put off. Rate its difficulty out of ten, do the first two minutes of it while still unwilling, and rate it again.

- day: 171
  module: Fear and Courage
  title: Lean the other way
  quoteId: discourses-3-12-b
  idea: >-
    If fear always pulls you to one side, what feels like overdoing it is probably just standing straight.
  body: |
    Someone who has stooped for years, when finally stood upright, feels as though they are falling over backwards. Their sense of the middle has moved. Epictetus knew that character goes the same way, and so he tells each student to find out which way they lean and to train on the opposite side, further than seems necessary.

    Take a man who dreads being a nuisance. He eats the wrong order, lets the barber carry on and once stayed on a train for an extra stop because someone’s bag was in the way. If he aims at a reasonable amount of self-assertion, he will use his own faulty gauge and change nothing. He needs exercises. For a fortnight he asks for something every day: a different table, a discount, a second explanation. He feels like a monster of entitlement. Observers would see a rather polite man.

    The stakes are kept trivial on purpose, and the table does not matter. One day he will need to tell a consultant that something about his wife’s treatment seems wrong, and he will have the muscle for it.

    **Today:** Name one harmless thing you habitually shrink from, such as asking, refusing or speaking first. Do it three times before tonight, including once when you do not strictly need to.

- day: 172
  module: Fear and Courage
  title: People have done this
  quoteId: meditations-6-19
  idea: >-
    Finding something hard tells you that you are a beginner. It does not tell you that you are the exception.
  body: |
    Stand by a busy road for a minute and look at the drivers. There go the absent-minded, the timid, the clumsy and the not very bright, all changing gear without a thought. A woman of forty-six who has just stalled three times at one junction is nevertheless sure that driving is beyond her.

    Her mistake is in the comparison. She knows her own attempt from the inside, with its sweating palms, and sees theirs from the outside, twenty years on. Nobody displays their first ten lessons. So she takes her fear and fumbling as signs of a special defect, when they are the most widely shared part of the whole experience.

    Marcus suggests starting from the other end. Ask first whether this is something that human beings do. If ordinary people manage it in large numbers, then the burden of proof lies on the claim that you cannot. There are real exceptions, and they have specific reasons. “I find it terrifying” is not among them, since that was true of half the people now sailing past with the radio on.

    **Today:** Think of something ordinary that you fear is beyond you. Ask one person who does it easily what their first attempts were like, and press for the embarrassing details.

- day: 173
  module: Fear and Courage
  title: The first bruise
  quoteId: letters-13-2
  idea: >-
    Until the thing you dread has happened once, you cannot know that you are able to get up from it.
  body: |
    You might expect the most confident fighter to be the one who has never been hit. Seneca says the opposite. That one has an unanswered question at the back of his mind, and he boxes so as to avoid finding out. The one who has been flat on the ground knows what it is like there and how to leave.

    An unbroken record makes people cautious in any field. An illustrator who was always top of the class sends her work only to places that are sure to take it, and calls this being selective. Rejection has never happened to her, so it has kept the dimensions of a nightmare. Then a publisher turns her down in two lines. She feels sick for an afternoon and low for a couple of days, and on the fourth day she notices that she is drawing. The next month she approaches six more.

    She has gained something that no success could have given her, and no friend’s reassurance either. She knows the price of a refusal, and that she can afford it.

    **Today:** Ask for something you would really like and will probably be refused. If the answer is no, note how long the sting lasts, and keep that figure for future use.

- day: 174
  module: Fear and Courage
  title: Stage fright
  quoteId: discourses-2-13-b
  idea: >-
    Nerves appear when you add a second task to the performance: making the audience admire you.
  body: |
    The speech was fine in the bathroom. You know the stories, you love the bride, and you have been talking successfully since the age of two. Then someone taps a glass, and your hands belong to a stranger.

    Epictetus asks what has changed, since the musician’s skill came into the theatre with him. The answer is that he has taken on another job. He has studied singing for years, but he is now also trying to operate the minds of several thousand people, an art in which he has had no lessons because there are none. Of course he feels unqualified. Half his attention has gone out into the seats to see how he is doing, which leaves only half for the song.

    You can resign from the second job. The first is quite enough: there are three things about your sister that these people ought to know, and the ones at the back need to be able to hear. That is a matter of handing something over, and it can be done with a shaking hand.

    **Today:** Before you next speak in front of anyone, even two colleagues, write down what you want them to have by the end. Whenever you start wondering how you are coming across, return to that.

- day: 175
  module: Fear and Courage
  title: Borrowed nerve
  quoteId: enchiridion-33-d
  idea: >-
    When someone important makes you feel small, think how a person who was not overawed would behave, and copy that.
  body: |
    Certain people take twenty years off your age. A head teacher, a consultant or the owner of the company says “Yes?” without looking up, and you hear yourself apologising for existing. Afterwards, on the stairs, you remember what you went in to say.

    Epictetus had been a slave in the household of one of Nero’s secretaries, and had seen what the presence of power does to people. His remedy is quick enough to use outside the door. Socrates talked to generals exactly as he talked to anybody, with courtesy and a great many questions. Rank, to him, had no bearing on whether a thing was true. What would he do in there?

    The question works because you already know the answer. Fear had hidden your knowledge of how to behave, and thinking about someone else gets round it. Your model need not be Greek. An aunt who was never impressed by anyone will do very well. She would take the chair, for a start, and she would say, “I didn’t follow that. Would you go over it again?”

    **Today:** Name the person who most intimidates you, and someone you know who would be quite at ease with them. Write the opening sentence your model would use, and say it aloud twice.

- day: 176
  module: Fear and Courage
  title: What they hold over you
  quoteId: enchiridion-14
  idea: >-
    People can frighten you only by way of something you feel you cannot do without.
  body: |
    Why is one person afraid of a supervisor when the colleague beside him is not? The supervisor is the same. Epictetus would look for the thing in her gift that the first cannot bear to lose.

    In a certain restaurant it is Saturday nights, when the tips are best. The manager hands them out, and so one waiter laughs at her jokes, stays late unpaid and said nothing when she blamed the new boy for her own mistake. He thinks he is afraid of her. When he finally does the sum, the Saturdays are worth about thirty pounds a week more than other shifts. That matters to him. But it is a definite amount, which might be saved or earned elsewhere, and he had been paying for it with something close to total obedience.

    Nobody gets free of every need, and some holds are serious enough that you will want allies or the law to help break them. Still, each thing you discover you could manage without is one less handle on you. He may well keep his Saturdays. He can now risk them when something more important comes up.

    **Today:** Think of someone around whom you are not quite yourself. Name exactly what they can give or withhold, and write down how you would manage if you lost it.

- day: 177
  module: Fear and Courage
  title: In plain view
  quoteId: enchiridion-35
  idea: >-
    If you have decided that something is right, do it without the disguise.
  body: |
    There is a kind of cowardice that does the right thing and then hides it. A man who has stopped drinking tells his friends that he is on antibiotics. He has now been on them since February. Others slip away to pray under cover of a phone call, or invent a dentist in order to see their child’s school play.

    Epictetus allows two possibilities. Either the act is wrong, in which case concealment does not mend it, or it is right, in which case the critics are mistaken and you are arranging your life around an error. The cover story has a cost, too. Each time he tells it, the man hears himself treat his best decision in years as something shameful, and part of him takes note.

    You are entitled to privacy, and where being open would put you in danger, discretion is plain good sense. But usually all that threatens is a raised eyebrow and a minute’s teasing. No announcement is called for. “I’ve stopped, actually” is enough, and there is quite often someone at the table who has been wanting to say the same.

    **Today:** Find one good thing that you do furtively or explain with an excuse. Do it openly once, and if anyone asks, give the true reason in a single sentence.

- day: 178
  module: Fear and Courage
  title: The first to move
  quoteId: meditations-9-5
  idea: >-
    Doing nothing feels like staying out of it, but it is one of the things you can do to a person.
  body: |
    On a late bus, a man has moved to sit beside a girl of about sixteen and keeps talking to her, although she has turned to the window. Nine other passengers have noticed. Each is thinking that it may be nothing, that it would be awkward, and that somebody nearer would surely act if it were serious. Each looks at the others, sees them sitting still and is reassured.

    All nine will go home having done nothing wrong, as they would put it. Marcus will not allow himself that comfort. For the Stoics courage was never a private achievement, like a cold bath. Its use is to make justice possible at moments when justice is embarrassing, and fear does most of its damage through things that decent people leave undone.

    What is needed is generally smaller than we imagine. Nobody has to confront the man. One passenger could say to the girl, “There’s a seat here if you’d like it,” or have a word with the driver. Once one person moves, the others nearly always find that they can.

    **Today:** Recall a time you stayed silent and wished you had not. Work out the smallest safe thing you could have said to the person on the receiving end, and learn that sentence by heart.

- day: 179
  module: Fear and Courage
  title: Two ways to desert
  quoteId: meditations-11-9
  idea: >-
    Under pressure you can fail by giving in or by turning hostile. Courage holds both the decision and the goodwill.
  body: |
    You have told your mother that you will not be coming for the holidays this year. She has gone quiet, then mentioned her age, then asked what she has done. You can feel two exits opening. One is to say, “Oh, all right, we’ll come.” The other is to tell her that this is typical and that she has always been manipulative.

    They look like opposites, the weak response and the strong one. Marcus says that the people who take them are equally deserters from their post. Both exits lead away from the same unbearable spot, where you go on loving someone while they are disappointed in you. Many of us can only say no by first working up a temper, and that temper is fear as well, in heavier boots.

    Staying at the post sounds unremarkable. “I know you’re sad about it, and I’m sorry. We’re staying here this year. I’d love to come in February.” You may have to say it three times, without adding new reasons and without letting it get colder.

    **Today:** Prepare a refusal you need to give, in two sentences: one that states the decision and one that shows you care about the person. Deliver it, or practise until both sound equally true.

- day: 180
  module: Fear and Courage
  title: Look at your equipment
  quoteId: discourses-1-6-c
  idea: >-
    Confidence that nothing will go wrong is always fragile. Confidence in what you can bring to it lasts.
  body: |
    There are two ways of feeling safe. One is to believe that nothing bad is coming, and it requires constant maintenance, since the world keeps supplying evidence to the contrary. The other is the feeling of a walker who sees the clouds building and knows what is in her rucksack.

    Epictetus’s challenge to the heavens sounds like bravado until you notice the order of his instructions. First look at what you have. Only *when you have looked* do you say the bold thing. Fear carries out a very thorough survey of the threat and never gets round to the other half of the comparison.

    A man about to become a father at fifty can list everything that might go wrong. Asked what he brings, he has to think. Well, he nursed his own father for a year on broken sleep. He has been short of money and found a way. He knows how to ask for advice, he can be laughed out of a mood, and he has a sister who would come at any hour.

    **Today:** Write your largest remaining fear on the left of a page. On the right, list everything you would bring to it: experience, qualities, people and anything learned this month. Keep going until the right side is longer.
