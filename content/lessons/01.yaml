- day: 1
  module: What Is Up to You
  title: Two lists
  quoteId: enchiridion-1
  idea: >-
    Every worry is a mix of what you do and what merely happens to you, and the first skill is telling them apart.
  body: |
    Welcome. You need no background in philosophy for this, and no special calm. Stoicism began in Athens around 300 BC as a training for ordinary life, and you will learn it a few minutes at a time from three teachers: Seneca, a statesman; Marcus Aurelius, an emperor; and Epictetus, who was born a slave.

    Epictetus starts with a piece of sorting. Suppose you have applied to rent a flat. Filling in the form honestly, sending the references and following up politely are things you do. Who else applied, what mood the landlord is in and what he decides are things that happen. You can influence some of those, but you never have the last word on them.

    Lying awake, we tend to treat it all as one lump called “the flat”, and feel responsible for the whole of it. Pulled apart, it becomes a short list of jobs and a longer list of things to wait for. This first month is about learning to make that cut.

    **Today:** Write one current worry at the top of a page. Under it make two lists, “Up to me” and “Not up to me”. Do one thing from the first.

- day: 2
  module: What Is Up to You
  title: Come in by the door
  quoteId: discourses-2-11
  idea: >-
    Admitting where you are not coping is the only qualification this training asks for.
  body: |
    People often assume that Stoicism is for those who are already unflappable, rather as they assume the gym is for those who are already fit. Epictetus tells his students the opposite. The proper entrance is the discovery that you are not much good at something that matters.

    It need not be dramatic. A woman runs a busy pharmacy all day without a slip, then loses her whole evening to one remark from her mother. She has tried telling herself that it is silly, and that her mother is impossible. Neither has taught her anything. Things begin to move when she can say, with some curiosity, “I don’t yet know how to handle that.”

    Nobody is ashamed of being unable to play the oboe without lessons. Yet we expect to manage disappointment, envy and fear untaught, and hide it when we can’t. If there is a place where you reliably come undone, you have something to practise on, and a way of telling in a few months whether any of this works.

    **Today:** Finish this sentence in writing, without scolding yourself: “I don’t yet know how to handle it when…” Date it and keep it somewhere you will find it again.

- day: 3
  module: What Is Up to You
  title: Manager of the winds
  quoteId: discourses-1-1-b
  idea: >-
    Checking on something you cannot change feels like work, yet it moves nothing and uses up the wait.
  body: |
    An ancient traveller could be stuck in harbour for days until the wind turned. Epictetus had evidently watched such people, up and down from their seats, putting their heads outside to see if anything had changed. His joke is that they behave as though they had been given a job.

    We have better equipment for the same post. The parcel is out for delivery, and a map shows the van. You look at ten past nine, at quarter past, at twenty past. The van goes the wrong way down a nearby road and you feel personally let down. By noon you have supervised it for three hours, and it arrives exactly when it would have done if you had been painting the bathroom.

    Some looking is useful: a sailor does need to know when the wind changes. The test is whether the answer could alter what you do next. If you would carry on waiting whatever the screen said, that look was a shift in a job nobody hired you for.

    **Today:** Pick one thing you keep checking. Set two times at which you will look, and choose something definite to do with the stretch between them.

- day: 4
  module: What Is Up to You
  title: What your hands are for
  quoteId: discourses-1-6-b
  idea: >-
    When a problem is within your reach, the Stoic response is to fix it.
  body: |
    After hearing about all the things we cannot control, it is easy to conclude that a Stoic just puts up with everything. Epictetus has no patience with that. He imagines someone who wants to know why a well-ordered universe should contain runny noses, and tells him to wipe it.

    The sorting cuts both ways. We fret over things that are out of our hands, and we also file under “fate” a great many things that would take ten minutes. The kitchen drawer has jammed every morning since March. You have sworn at it, described it to visitors and developed a view about modern furniture. The screwdriver is in the next drawer down.

    Complaining has its attractions. It costs no effort, it cannot fail, and it gives you something to say. A repair might go wrong, or involve a phone call. So before you set about nobly accepting anything, make sure it really is the kind of thing that needs accepting.

    **Today:** Think of a small nuisance you have grumbled about at least three times. Fix it, or make the call or booking that will get it fixed.

- day: 5
  module: What Is Up to You
  title: Working on the wrong pile
  quoteId: on-the-shortness-of-life-9-b
  idea: >-
    Effort spent arranging what depends on luck is usually taken from something that depends on you.
  body: |
    A student has an exam on Friday. On Wednesday evening she works out what mark she needs, guesses which examiner will read her paper, and searches a forum for last year’s grade boundaries. She goes to bed at midnight, worn out by the exam. The chapter she does not understand is still unopened.

    Seneca was writing about people who plan distant years while the present one slips by, but he describes her evening exactly. There are two mistakes in it, and they feed each other. She is busy in Fortune’s department, which is the Roman way of saying luck. And because she is busy there, her own department stands empty.

    The swap is tempting because speculation asks so little. You cannot get a guess about the examiner wrong tonight, whereas chapter nine will show you within five minutes what you don’t know. So when you catch yourself fussing over an outcome, it is worth looking just behind the fuss. There is often a plain, slightly uncomfortable task hiding there.

    **Today:** When you notice yourself predicting how something will turn out, ask which task the predicting has replaced. Give that task the next fifteen minutes.

- day: 6
  module: What Is Up to You
  title: Where your part ends
  quoteId: meditations-7-73
  idea: >-
    Your action is complete when you have done it well, before anyone responds.
  body: |
    Where exactly does an action of yours stop? Marcus Aurelius, who wrote his notes for himself alone, counts it out. One: you did some good. Two: it reached somebody. Then he catches himself standing about, waiting for a third thing.

    You spend a lunch hour improving your cousin’s CV and send it back. That is one and two. But the job does not feel finished, because she has not replied, and when she does it is only a thumbs-up. For the rest of the week a part of you stays posted by the inbox. An hour freely given has turned into a small unpaid bill.

    It would have been nice to be thanked, and she probably should have said more. Still, her reply is her action, the first item on her own list. If you draw your finishing line on the far side of it, you can never finish anything without another person’s cooperation. Draw it at the moment you pressed send, and the thing was whole on Tuesday.

    **Today:** After you send, give or hand over something, say to yourself, “My part is done.” Start your next activity before any response has had time to arrive.

- day: 7
  module: What Is Up to You
  title: A contest you can win
  quoteId: enchiridion-19
  idea: >-
    Set your goal in terms of your own conduct, and no rival or judge can take it from you.
  body: |
    This sounds at first like advice to avoid anything you might lose. But Epictetus expected his students to go into law courts and public office, where losing was routine. His point is that one event can hold several contests, and you get to say which you have entered.

    Take a job interview. One contest is called “get the offer”. You could be superb and still lose it to an internal candidate who was promised the post in June. Another is called “prepare three good examples, answer truthfully, and ask what I really want to know”. It takes place in the same room at the same hour, and nobody else is even competing.

    The second contest is no soft option. You can certainly lose it, by skimping the preparation or bluffing an answer, and you might lose it on a day when you get the job. What it offers is a result that honestly reflects what you did. It also happens to be about the best route to the offer that there is.

    **Today:** Take one goal for this week and rewrite it so that it mentions only your own actions. Check that you could meet it even if everyone else said no.

- day: 8
  module: What Is Up to You
  title: Unless something prevents it
  quoteId: on-tranquillity-of-mind-13
  idea: >-
    Make firm plans, and attach to each the quiet admission that something may get in the way.
  body: |
    The Stoics had a habit of adding a few words to every intention. It is often called the reserve clause, and Seneca gives three samples: a voyage, an election, a business deal. In each, the speaker fully means to go ahead. He simply declines to promise what the sea or the voters will do.

    Compare two parents driving to a school play. One has told himself, “I will be in my seat at six.” The other has told herself, “I will be in my seat at six, unless something prevents it.” Having said so, she wondered what might, left a little earlier, and asked a friend to film the first song. When both meet the same closed road, he feels that something impossible has occurred. She is sorry too, but she is already looking for the diversion.

    The clause can be abused. “I’ll try to make it” often means that you won’t try. Used properly, it leaves your effort at full strength and covers only the part that was never yours to guarantee.

    **Today:** Name your three main plans for the day, aloud or on paper, and end each one with “unless something prevents it”. Then pursue them wholeheartedly.

- day: 9
  module: What Is Up to You
  title: The aim behind the aim
  quoteId: meditations-6-50
  idea: >-
    When one good action is blocked, the same situation usually has room for a different one.
  body: |
    You have gone to the residents’ meeting with a careful case for a ramp at the front entrance. The man in number four can barely manage the steps. You speak well, and you are voted down, seven to five, on grounds of cost.

    Even an emperor had such evenings. In this passage Marcus tells himself to try persuasion and to press on where justice requires it. If he is blocked all the same, he is to change virtues, as a carpenter changes tools. The moment called for boldness until the vote was counted. Now it calls for something else: courtesy to the seven, perhaps, or the persistence to get a cheaper quote, or the plain kindness of carrying your neighbour’s shopping.

    This works because the ramp was always an instance of a larger aim, which was to do right by the people you live among. The meeting had the power to refuse the ramp. The larger aim never came up for a vote, and you can get on with it on the way out.

    **Today:** When something you attempt is refused or held up, ask, “What quality does this call for now?” Name it in one word and act on it within the hour.

- day: 10
  module: What Is Up to You
  title: Play the throw
  quoteId: discourses-2-5
  idea: >-
    Luck decides what you are given to work with, and skill shows only in what you do next.
  body: |
    Watch a good backgammon player roll a useless two and one. She does not glare at the dice or explain what she would have done with a double six. She leans forward and looks for the best two and one there is. A poor player, given the same roll, shoves his pieces anywhere, since the turn is ruined anyway.

    Epictetus uses dice to answer a real puzzle. How can you be relaxed about events and careful at the same time? The player manages it by aiming the two attitudes at different things. About what falls she is perfectly easy. About the move she is as exacting as she can be.

    Most of us do the reverse. The new rota gives you the three worst shifts, and you spend great energy on the rota and none on the week. Yet there is a better and a worse way to have those shifts: one could be swapped, and the free mornings might be good for something. A bad throw is where careless play costs most.

    **Today:** Choose one piece of bad luck from this week. List three different moves still open to you, and make the best one with real care.

- day: 11
  module: What Is Up to You
  title: The Saturday you actually got
  quoteId: enchiridion-8
  idea: >-
    Accepting what has already happened frees you to take part in the day that is really going on.
  body: |
    By Thursday you have built Saturday in your head: the coast, a long walk, chips on the harbour wall. On Saturday it pours, and the youngest has a cough. Now there are two Saturdays, and you spend the real one comparing it with the other.

    Epictetus asks for something that sounds outrageous, that you should *wish* things to happen as they do. It helps to see how limited the request is. It concerns what is already so. You may still work to change tomorrow, and nothing obliges you to call a cruelty good. But the rain is falling whether or not you sign for it, and your objection is felt only by you and the people shut indoors with you.

    Wishing goes a step past putting up with. Someone who puts up with the wet day sighs at the window. Someone who takes it as if he had ordered it asks what a wet day is for, and gets out the flour or the playing cards.

    **Today:** When something goes differently from how you pictured it, pretend for ten minutes that you chose this version. Do whatever a person who had chosen it would do.

- day: 12
  module: What Is Up to You
  title: The bitter cucumber
  quoteId: meditations-8-50
  idea: >-
    Deal with a nuisance and leave out the demand to know why such things exist.
  body: |
    Marcus gives two problems and two solutions, and the solutions take five words between them. Then he names the part we usually add, which has no solution and can go on all day.

    The supermarket trolley has a wheel that pulls to the left. Swapping it would take twenty seconds. But why is it always yours? Why does nobody maintain these things? What does it say about the company, and the country? You are now in the cereal aisle, still pushing the same trolley and conducting a public inquiry.

    These only look like questions. If an engineer appeared and explained wheel bearings, you would not be satisfied, because what you meant was “this should not exist”. Marcus says that a carpenter would laugh at a visitor who objected to the shavings on his workshop floor. Where things are made, there are offcuts. A world with cucumbers in it will have some bitter ones, and a shop with two hundred trolleys will have a few that wobble.

    **Today:** Meet each small nuisance with an instruction of three words or fewer, such as “wipe it up” or “go round”. Carry it out and add no commentary.

- day: 13
  module: What Is Up to You
  title: Too fond of the plan
  quoteId: on-tranquillity-of-mind-14
  idea: >-
    A plan is a way of serving a purpose, and you can drop the plan while keeping the purpose.
  body: |
    Plans have a way of becoming pets. We made them, we have lived with them for weeks, and we go on feeding them long after they have stopped doing anything for us.

    A man decides to cook a five-course dinner for his father’s seventieth. On the day, the oven will not get above lukewarm. He spends the afternoon on the floor with a torch and the evening ferrying trays to a neighbour’s, and he does get all five courses out, by eleven. His father, who had hoped to talk to him, has seen mainly his back. The dinner was meant to make an old man feel loved, and a takeaway would have done it.

    Seneca warns in the same chapter against the opposite fault, the flightiness that cannot stick to anything. The way between the two is to know what the plan was for. Be as stubborn as you like about that. It then becomes much easier to see the menu, the route or the date as a first guess, made before you had all the facts.

    **Today:** Beside the most important item in your diary, write what it is for. Then note one completely different way of serving that purpose, in case you need it.

- day: 14
  module: What Is Up to You
  title: The one person you can reform
  quoteId: meditations-7-71
  idea: >-
    We pour effort into correcting other people, where we have little power, and neglect ourselves, where we have most.
  body: |
    How long have you been running your campaign? Most of us have one. It might be to make a husband punctual, a sister tidy or a business partner less vague. There have been hints, serious talks and forwarded articles. Nine years in, he is still looking for his shoes when the taxi comes.

    Marcus finds this comic as a use of resources. There is one set of faults to which you have full access, at every hour, with no need to persuade anyone. Those you regard as just the way you are. There is another set locked inside a different person, and those you expect to clear up by the weekend.

    You can still ask people for things, and say what you will do if nothing changes: “I’m leaving at seven either way.” After that, the interesting work is nearer home. What do you do while he looks for the shoes? If the answer involves sarcasm and a silent taxi ride, you have found a fault that could really be gone by Friday.

    **Today:** Suspend your efforts to improve one particular person until bedtime. Each time the urge comes, correct something small in your own behaviour towards them.

- day: 15
  module: What Is Up to You
  title: Separate accounts
  quoteId: meditations-5-25
  idea: >-
    What another person does goes on their record, and only your response goes on yours.
  body: |
    You sell a bicycle to someone who agrees a price, turns up an hour late, and then announces that he has brought twenty pounds less. It is a shabby little trick. The odd thing is that you are the one who goes home feeling soiled by it.

    Marcus keeps the books differently. He does not deny that a wrong is a wrong; he asks whose it is. The lateness and the trick came out of the buyer’s character and are entered under the buyer’s name. He has to go on being that person tomorrow. Under your name there is so far nothing at all.

    Your entry begins with what you do about it. You might say, “No, we agreed eighty,” and wheel the bicycle back inside. You might decide that sixty is worth it to be done. Either could be perfectly honourable. If you take his money and keep quiet about the worn brakes because he deserves it, then for the first time that day something shabby has been done by you.

    **Today:** Recall a recent time when someone treated you badly. Write what they did on one line and what you did on another. Assess only the second line.

- day: 16
  module: What Is Up to You
  title: Someone else’s weather
  quoteId: meditations-7-15
  idea: >-
    Another person’s mood is not up to you, and it need not decide how you behave.
  body: |
    Your flatmate comes in, drops her bag and answers your hello with a grunt. Ten minutes ago you were humming. Now you are shutting cupboards slightly too hard, and if anyone asked, you would say that there is an atmosphere.

    It happens so fast that it seems automatic: cold for cold, brisk for brisk. We let whoever walked in last choose our manners. Marcus, who dealt with tense and demanding people from morning to night, pictures a gemstone giving itself a talking-to. The picture is a little absurd, and that makes it easy to remember. An emerald is green on velvet and green in a puddle.

    Keeping your colour does not require you to cheer her up. That would be one more attempt to run her mood, and she may have good reasons for it. It means offering the same cup of tea you would have offered anyway, in the same voice, and going back to your cooking. If she wants to talk later, there will be someone steady to talk to.

    **Today:** Before meeting anyone, choose one word for how you mean to behave, such as “warm” or “patient”. Keep to it with the least cheerful person you encounter.

- day: 17
  module: What Is Up to You
  title: What the news cannot report
  quoteId: discourses-3-18
  idea: >-
    News tells you what has happened around you, and leaves open what you will do.
  body: |
    Imagine a messenger running in, out of breath: “Terrible news! You have decided to be a coward!” It could never happen. Your own choices are the one subject on which nobody can bring you word. Whatever arrives from outside, Epictetus concludes, must be about something else.

    That something else can be serious. An email goes round at four o’clock saying that the company has been sold and that there will be a review of all roles. It is reasonable to feel your stomach drop. But read it again and see how much it leaves out. It does not say whether you will spread rumours or wait for facts, whether you will update your CV tonight, or how you will speak to the frightened junior at the next desk.

    Bad news tends to feel like the end of a story, with everything settled. In fact it has the form of a first paragraph. It sets the scene, and stops just before the point where you come in.

    **Today:** After any unwelcome message or headline, write or say one further sentence beginning “And I am going to…”. “Carry on with my afternoon” is an acceptable ending.

- day: 18
  module: What Is Up to You
  title: Three places to keep your good
  quoteId: meditations-6-51
  idea: >-
    You can measure a day by applause, by comfort or by your own conduct, and only the last is in your keeping.
  body: |
    Three friends help at the same village fête and walk home with three different verdicts. The first had a bad day: the organiser left her out of the thank-you speech. The second had a bad day too: it was cold and the tea ran out. The third, who was equally unthanked and equally cold, ran the stall honestly and was kind to a lost child. She thinks it went rather well.

    Marcus would say that each has deposited her good in a different place. The first keeps hers in other people’s heads, where they can lose it without noticing. The second keeps hers in her own skin, which is nearer, but still at the mercy of the wind. The third keeps hers in what she does.

    All three like praise and hot tea. The Stoics thought it natural to prefer such things, and sensible to take them when offered. They reserved the word *good* for the thing that settles whether your life is going well, and they wanted it stored where it could not be got at.

    **Today:** This evening, give the day a quick mark out of ten and notice what you based it on. Then mark it again, counting only your own actions.

- day: 19
  module: What Is Up to You
  title: Smacking the stone
  quoteId: discourses-3-19
  idea: >-
    Blaming the nearest object or circumstance soothes us, at the price of hiding the part we could change.
  body: |
    Adults still do this for toddlers. The child runs into the furniture, and someone slaps it and says, “Naughty table!” The tears stop at once. Epictetus saw the same thing nineteen centuries ago, and thought that most of us never grow out of it.

    Our stones just become more plausible. “The traffic made me late.” There was indeed traffic, as there has been at that junction every morning for six years. “The website was confusing.” It was, and you were also booking the tickets while watching television. Each excuse is true as far as it goes, which is why it works so well.

    What gets lost is the useful information. If the stone did it, nothing can be done until stones improve. If you were gawping, you can look where you are going, starting now. Your share may be only a fifth of the whole story, and sometimes it really is nothing. But whatever its size, it is the only fraction that you can do differently next time.

    **Today:** Catch one excuse as it leaves your mouth and restate it with “I” as the subject: “I left too little time.” Say it plainly, with no grovelling.

- day: 20
  module: What Is Up to You
  title: The stage after blame
  quoteId: enchiridion-5-b
  idea: >-
    Progress runs from blaming others, through blaming yourself, to understanding what happened without needing a culprit.
  body: |
    Taking responsibility has a trap in it. People who stop accusing everyone else often keep the whole apparatus of accusation and simply turn it round. Epictetus counts that as progress, and also as only the middle of the road.

    A couple reach the airport and find that one passport has expired. At the first stage, its owner says, “You booked it, why didn’t you check?” At the second he says, “I’m an idiot, I ruin everything,” and goes on saying it, so that his partner, who has also lost a holiday, must now spend the morning comforting him. At the third he says, “I didn’t look at the date. I’m sorry. Let’s see what can be moved.”

    The third speaker has admitted just as much as the second. What he has dropped is the idea that somebody must be made to suffer for it. He treats his own lapse as a good mechanic treats a fault, as a thing with a cause, worth finding so that it can be put right.

    **Today:** Describe one recent mistake in three flat sentences: what happened, what led to it, what you will do differently. Cross out any word that is there only to hurt.

- day: 21
  module: What Is Up to You
  title: Where a complaint should go
  quoteId: meditations-8-17
  idea: >-
    A complaint is useful when it goes to someone who can act, or turns into a repair.
  body: |
    Here is a procedure short enough to run while your coat is still on. Somebody in your building keeps leaving rubbish bags beside the bin, and the foxes have been at them again.

    First, can you correct the person? That means telling the one who does it, civilly, and it is the step most often skipped. We tell our partner, our friends and the woman on the second floor, everyone except the only human being who could stop. Second, failing that, can you correct the thing? Perhaps the lid is too heavy for an elderly tenant, or the bin is full by Tuesday and the council would supply another. Third, if both have really been tried, what is the grumbling now meant to achieve?

    Marcus asks that last question quite seriously. He holds that nothing should be done without a purpose, and finding fault is something you do. Notice that acceptance comes at the end of his list, after two honest attempts at change. Most standing grievances have never been through either.

    **Today:** Take one standing grievance through the three steps in order. Tell the person concerned, or alter the thing, or decide that you have mentioned it for the last time.

- day: 22
  module: What Is Up to You
  title: No talent required
  quoteId: meditations-5-5
  idea: >-
    Gifts are handed out unevenly, but sincerity, effort and kindness are available to anyone who chooses them.
  body: |
    It is rather touching that the ruler of the Roman world did not think himself quick. Marcus had been taught by some of the cleverest people alive and knew the difference. He allows himself three words on the subject, and then starts listing what is left.

    A trainee in a restaurant kitchen might make the same list. The lad beside her has a palate she will never have, and his knife work was better on his first day than hers is now. She could make that the subject of every shift. Or she could notice that no gift is needed to arrive on time, to own up to a burnt pan, to stay civil at the height of service or to help the porter with the floor.

    We tend to rank these below talent because anyone could do them. Ask a head chef how many actually do. And there is an edge to the comfort: “I’m not a natural” is a fair excuse for a dull sauce, and no excuse whatever for being unreliable.

    **Today:** Name one talent you wish you had, and say, “So be it.” Then pick a quality that needs no talent and show it unmistakably before evening.

- day: 23
  module: What Is Up to You
  title: A day with no room in it
  quoteId: meditations-8-8
  idea: >-
    A day too crowded for your plans still has room for the practice of character.
  body: |
    Marcus loved books, and his job kept him from them. More than once in his notebook he tells himself to stop pining for them. This entry reads like the end of another day on which he had meant to study and had listened to petitions instead.

    Anyone with a baby, two jobs or a parent in hospital knows the feeling. You had intended to get up early, read something wise and go for a run. What you did was find a missing shoe, sit on hold for forty minutes and eat lunch over the sink. It seems that becoming a better person will have to wait until things calm down.

    But look at what the reading was supposed to produce. You wanted it to make you more patient, less vain, kinder to tiresome people. Those take no extra minutes. Speaking decently to the person who finally answers the phone is just as quick as snapping at her. The crowded day has cancelled the theory class and left the practical running from morning to night.

    **Today:** Choose the most tedious obligation in your diary and make it your practice session. Decide beforehand which one quality you will bring to it.

- day: 24
  module: What Is Up to You
  title: A part you never auditioned for
  quoteId: enchiridion-17
  idea: >-
    You seldom choose your circumstances, but there is always a way of playing them well.
  body: |
    Nobody asked whether you wanted to be the daughter who lives nearest. Your brother is in Canada, your father can no longer drive, and so it is you in the hospital car park every other Thursday. Some days you go through it like an actor who wanted a different role, saying the lines flatly so that everyone can tell.

    Epictetus had been cast as a slave, a lame man and an exile, and he picked none of them. What he took from the theatre is that an audience never confuses the part with the performance. A king can be played wretchedly, and a messenger with six lines can be the best thing in the evening.

    Playing well leaves a lot of room for interpretation. It might include telling your brother plainly what he must pay for, or arranging a Thursday off. It might mean asking your father, in the car, about things you have never asked. The question of why it had to be you has no answer that would help. The question of how this part is done well has dozens.

    **Today:** Name one role you did not choose. Picture someone performing it admirably, and borrow one specific thing they would do.

- day: 25
  module: What Is Up to You
  title: Look in the toolbox
  quoteId: enchiridion-10
  idea: >-
    When something hard arrives, ask which of your own abilities it calls for.
  body: |
    When trouble comes, our eyes go to the trouble. We measure it, describe it and walk round it, and it grows with the attention. Epictetus suggests turning the other way for a moment, like a plumber who glances at the leak and then opens his bag.

    Say the train stops outside a station and the guard announces a delay of at least an hour. You can learn nothing more by staring at the embankment. So what have you brought? You have patience, which you once kept up through an entire wet camping trip. You have enough nerve to ring the client and say you will be late. You may have some humour, and the man opposite looks as if he could use it.

    The word *power* matters here. We often speak of patience or self-control as what is left when nothing can be done. Epictetus thinks of them as abilities, like being able to swim. And the evidence that you own them is in your past, on all the occasions when you have used them before.

    **Today:** List three strengths you have shown at least once, with the occasion for each. When a difficulty turns up, choose one from the list before doing anything else.

- day: 26
  module: What Is Up to You
  title: Who is going to stop you?
  quoteId: discourses-2-2
  idea: >-
    Other people can make honesty expensive, but they cannot make it impossible.
  body: |
    “I had no choice” is one of the most common sentences in working life. The manager wanted the extended warranty pushed, the customer was eighty and plainly did not need it, and there was a target. What could you do?

    Epictetus is speaking to a man on his way into court, where the pressure was a good deal heavier. He asks him to be clear about what he wants to come out with. If it is his property or his position, other people will decide. If it is his self-respect, there is no official anywhere with the authority to refuse him.

    This does not make such moments easy. Telling the customer the truth might cost a bonus, or the manager’s goodwill, and with rent due those are real. But “I had no choice” and “the other choice was expensive” describe different worlds. In the first you are a piece of equipment. In the second you are someone weighing a price, who might find on looking that it is one you can afford.

    **Today:** Listen for yourself saying or thinking “I have to”. Replace it once with “I am choosing to, because…”, and see whether you accept the reason.

- day: 27
  module: What Is Up to You
  title: Luck you can assign yourself
  quoteId: meditations-5-37
  idea: >-
    If good fortune means having good aims and acting on them, you can give yourself some on any day.
  body: |
    Some people carry around a settled belief that they are unlucky. They can produce the evidence: the house bought just before prices fell, the firm that folded, the knee. Marcus seems to have had such moods, for just before this line he writes that he was once a fortunate man and has somehow lost it.

    His reply is to take the word away from chance. Think whom you would really call fortunate, knowing them well. A man wins a large sum and becomes suspicious of everyone who rings him. His former neighbour, a school caretaker, has had a string of setbacks and somehow still wishes people well, and gets up wanting to be useful. If you had to wake tomorrow as one of them, with his mind as well as his bank balance, you might hesitate.

    That hesitation is all Marcus needs. It shows that you already count a person’s leanings and actions as part of their lot, perhaps the larger part. And that portion is handed out daily, by the person concerned.

    **Today:** Do one generous thing that you had not planned. Tonight, when you think over what luck the day brought, put that at the head of the list.

- day: 28
  module: What Is Up to You
  title: The size of one act
  quoteId: meditations-8-32
  idea: >-
    A whole life is too big to control, but the act in front of you is the right size.
  body: |
    “Sort my life out” is an item that has appeared on many lists and been ticked off none. There is no moment at which you could do it. The same goes for “get out of debt”, “be a better father” and “get fit”. They are up to you in a sense, and yet when you reach for them there is nothing to grip.

    Marcus thinks of a life as something assembled, the way a dry-stone wall is. The waller never lifts a wall. She lifts a stone, turns it until it sits, and reaches for another. For the man in debt, the stone might be finding out the exact balance on one card. That can be done on a Tuesday evening, and done properly.

    He adds that you should be content when the single act has done its part. This is the half we forget. We find out the balance, and at once feel crushed that it is still owed. But paying it all was never that act’s job. Its job was to get the number, and it succeeded completely.

    **Today:** Take the largest, vaguest thing you want to change and find one act in it that fits into ten minutes. Do it, and count it as a full success.

- day: 29
  module: What Is Up to You
  title: Go with the grain
  quoteId: discourses-1-1
  idea: >-
    Perfect what is yours, and handle everything else according to the way it really works.
  body: |
    So far the things outside your control may have looked like a heap to be ignored. Epictetus has a better verb for them. He says that we *use* them, and that we should use each according to its nature.

    A joiner cannot decide which way the grain runs in a plank. She does not resent this, and she certainly doesn’t ignore it. She studies it closely, and planes in the direction it allows. Her lack of control over the wood is the very reason she knows so much about it.

    Now think of getting a three-year-old out of the house. It is in the nature of three-year-olds to take eleven minutes over their boots and to need to look at a snail. You can plane against that every morning, with the usual splinters. Or you can start earlier and budget for the snail. Old cars, large organisations and your own body after a short night all have a grain too. Much of what we call bad luck is something behaving exactly as it always does.

    **Today:** Pick something that frustrates you regularly. Write one sentence on how it reliably behaves, then change one of your own arrangements to suit that fact.

- day: 30
  module: What Is Up to You
  title: Three things always in reach
  quoteId: meditations-7-54
  idea: >-
    In any situation you can accept the facts, treat the people there fairly, and check what you are telling yourself.
  body: |
    A month ago you made two lists, and the one headed “Up to me” may have looked thin. Here Marcus gives its permanent contents. There are only three entries, but he claims that they are available everywhere and always, so it is fair to try them somewhere unpromising.

    It is one in the morning and you are at a baggage desk, because your suitcase has gone to Lisbon. *The present condition:* the case is in Lisbon, and you can stop rehearsing how it ought to be here. *The people present:* a clerk who did not send it there, and a queue behind you as tired as you are. You can give her the details clearly, ask for what you are owed, and thank her. *The present thought:* “The whole trip is ruined.” Is it? That one slipped in without being tested.

    So even here there is a full set of things to do well. The third is the subtlest, and the other two lean on it, which is why the coming month is given over to it.

    **Today:** Stop three times, wherever you happen to be, and ask: What do I need to accept here? Who is here to treat well? What am I assuming?
