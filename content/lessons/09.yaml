- day: 243
  module: Hardship
  title: The first hour
  quoteId: meditations-6-11
  idea: >-
    A hard blow throws everyone out of rhythm, and the skill worth having is finding the beat again.
  body: |
    This month is about trouble that has actually arrived. It begins with an admission from Marcus: circumstances can *force* you into turmoil. He had studied philosophy since boyhood and still expected to be knocked sideways.

    Say the call comes while you are in the supermarket. The firm has closed, and this month’s wages will not be paid. You stand by the freezers with your ears ringing and cannot think what the basket is for. Eight months of practice seem to have left the building.

    Marcus borrows his remedy from music. A player who loses her place does not go back over the missed bars or stop to explain herself. She listens for the beat and comes in where she can. Your beat is whatever you do so regularly that it needs no thought: filling the kettle, walking the dog, ringing the same person you always ring. It will solve nothing about the wages. It gets you back to the state in which solving becomes possible, and that is all the first hour is for.

    **Today:** Write three plain steps for the first hour after bad news: somewhere to sit, someone to ring, something ordinary to do with your hands. Keep them in your phone.

- day: 244
  module: Hardship
  title: Mud on a long road
  quoteId: letters-96-3
  idea: >-
    Wanting a long, full life means accepting the wear and trouble that come with the distance.
  body: |
    Lucilius had been complaining. He had a painful bladder, the post brought nothing but bad news, and the losses kept coming. Seneca’s reply is brisk: when you wished for old age, did you not know you were wishing for this?

    We tend to order the good things as if they came separately. Someone saves for eleven years to buy a house, and feels personally betrayed in the second winter when the boiler fails and a tile comes off. Yet nobody has ever owned a house for long without a winter like that. The boiler was in the wish from the start, as the vet is in the wish for a dog and the sleepless night is in the wish for a child.

    A walker who has covered twenty miles looks down at her filthy boots without any sense of injustice. She still has to clean them. She is spared only the belief that something has gone wrong with the walk, and that belief is often the more tiring part.

    **Today:** Take one current trouble and name the wanted thing it came with. Finish this sentence: “This is part of having…” Then ask whether you would hand the whole package back.

- day: 245
  module: Hardship
  title: The wrestler’s stance
  quoteId: meditations-7-61
  idea: >-
    Life does not follow rehearsed steps, so a steady footing serves you better than a perfect plan.
  body: |
    A dancer knows what comes next. The music is agreed, the partner is cooperating, and with enough rehearsal the whole thing can be flawless. A wrestler knows only that something is coming. So he trains his stance: knees bent, weight low, never so committed to one direction that a shove will topple him.

    Many households are choreographed. The nursery run meets the 8.12 train, which meets the first appointment, and every pound is assigned before it arrives. It is beautiful when it works. Then a child wakes with chickenpox and the entire week is on the floor, along with everybody’s temper.

    Nobody could have predicted the chickenpox, but anybody could have predicted *something*. A stance, in ordinary life, is made of dull things: a free half-day, a neighbour who has your key, a little money unassigned if you can manage it. It also includes an attitude. The wrestler is never offended at being pushed. He came expecting it, so all his attention is available for staying upright.

    **Today:** Find the place in your week where one small mishap would bring down everything else. Put a little slack there: a spare quarter of an hour, or a person who has agreed to be called.

- day: 246
  module: Hardship
  title: One trouble at a time
  quoteId: meditations-8-36
  idea: >-
    Troubles overwhelm us when we add them together, though we only ever have to meet them one by one.
  body: |
    Your mother has broken her hip. By the time you reach the hospital car park you have lived through the operation, the stairs she will not manage, the row with your brother, the sale of her flat and about six years of Sundays. It is too much for anyone. You sit with the engine off, unable to open the door.

    You are right that it is too much. No one could bear six years in a single minute, and no one will be asked to. The total exists only in your head. In the world, those events will come singly, with meals and nights of sleep between them, and some will never come at all.

    Marcus tells himself to stop doing the addition and question the item in front of him. Just now, that item is finding the ward. Can it be borne? Yes. After that comes seeing her look small in the bed, which is harder, and can also be borne. Planning for the stairs will get its own afternoon.

    **Today:** When you catch yourself saying “I can’t cope with all this”, name the single thing the next half hour requires. Ask whether you can cope with that, and then do it.

- day: 247
  module: Hardship
  title: What is still standing
  quoteId: meditations-4-49-b
  idea: >-
    After a setback, count what you can still do as carefully as you count what you have lost.
  body: |
    After a storm, a surveyor walks round a building with two questions. What came down? And what is sound? The owner, standing in the wet, can usually think only about the first.

    Marcus carries out the second half of the survey on himself. He goes through the qualities he cares about, one by one, knocking on each like a beam. Can I still be fair? Can I still tell the truth? The list is long on purpose. A general assurance that all will be well convinces nobody, while eight separate answers are hard to argue with.

    Imagine a baker whose shop has failed. The lease is gone, the ovens are sold, and she says that she has nothing left. But she can still give her two assistants honest notice and glowing references. She can ring the flour merchant before he has to ring her. She can be pleasant to her son at breakfast. These are the same abilities that made her worth knowing when there was a queue down the street.

    **Today:** Write a recent setback at the top of a page. Under it, list five good things it has left you entirely able to do. Do one before evening.

- day: 248
  module: Hardship
  title: Most of it was not aimed at you
  quoteId: letters-107-2
  idea: >-
    Much of what hurts us was never aimed at us, and it heals faster when we stop looking for the sender.
  body: |
    Seneca sorts life’s blows into two kinds: the ones that are thrown at you and the ones that merely land on you. In a crowded place you will get both. The second kind is far more common, but pain has a way of making everything feel addressed.

    Suppose that in one month your landlord decides to sell, your bus route is withdrawn and you crack a tooth. Three unconnected causes are at work: a retirement, a council budget and an olive stone. None has heard of the others. Still, by the third you are saying, “Of course. Of course this happens to me,” and you have acquired an enemy, something vague and tireless that has your address.

    That enemy is a heavier problem than the other three, because nothing can be done about it. Why look for a flat, if you are someone for whom things go wrong? Take the events apart again and each has a next step. It is a little deflating to learn that the universe was not thinking about you, and also a considerable relief.

    **Today:** List your last three pieces of bad luck and write the ordinary cause beside each. Count how many involved anybody intending anything towards you.

- day: 249
  module: Hardship
  title: The compulsory and the optional
  quoteId: discourses-1-1-c
  idea: >-
    Every hardship has a compulsory part and an optional part, and the two are worth telling apart.
  body: |
    Epictetus knew about compulsion. He had been a slave, and later he was among the philosophers ordered out of Rome. When he says “it has to be”, he means that there is really no way round it. Then he does something odd: he reads the order closely, like a lawyer, to see what it leaves out. It says exile. It says nothing about his face.

    Try the same reading on a smaller sentence. Your depot has closed, and for the next year you must travel ninety minutes each way to another. That much is in writing. But you may find you have also been obeying clauses nobody drafted: that you must be cold to the new team, that Sunday evening must be spoiled, that you must come through your front door each night looking like a man released from a mine.

    We often keep up these extras as a protest, in case being cheerful should look like consent. You can object to the decision, through every channel there is, and still enjoy a book on the train.

    **Today:** Write down one thing you have no choice about, in the fewest words that are true. Then list what you have been adding to it, and take one day off from one addition.

- day: 250
  module: Hardship
  title: How to carry a heavy thing
  quoteId: on-tranquillity-of-mind-10
  idea: >-
    When a burden cannot be put down, there is nearly always a better way to carry it.
  body: |
    Watch two removal men take a wardrobe downstairs. They are often no bigger than the owner who could not shift it. They empty it first, take the doors off, use a strap, and rest on the landing. It is the same wardrobe, and they have thought about it.

    People under a long strain often stop thinking in this way, because they have concluded, correctly, that the main fact cannot change. A woman looking after a husband with dementia knows there is no solution. So she never examines the day in detail, and does not notice that the worst of it is packed between five and seven, when he is most restless and she is trying to cook. If she made the meal at noon and took him round the park at five, she would have the same sorrow and a more bearable evening.

    Seneca’s verbs are modest: soften, widen, press less. Accepting a hardship leaves you completely free to be ingenious about it, and there is no prize for carrying it by the sharp edge.

    **Today:** Pick a burden you cannot get rid of and find its worst twenty minutes. Change one practical thing about them: the hour, the order, the tool or the company.

- day: 251
  module: Hardship
  title: A leg up the wall
  quoteId: meditations-7-7
  idea: >-
    If the job matters more than your pride, accepting help is simply one of the ways of doing it.
  body: |
    The word “stoic” has come to mean someone who says “I’m fine” while visibly sinking. It is worth noticing, then, that the most powerful Stoic who ever lived had to write himself a note about accepting help, and that he chose a soldier to make the point.

    The soldier’s orders are to get over the wall. They do not add “unaided”. If he stays at the bottom, bravely declining a hand, he has put his own image ahead of the task, and his comrades will not thank him.

    Think of a father newly on his own with two children. A neighbour has twice offered to do the Thursday school run, and twice he has said that they are managing. Meanwhile the children are late, he has had a warning at work, and he shouts more than he used to. What is his wall? It is getting two children through a bad year. Measured against that, saying yes to the neighbour is the more dutiful act, and the small sting of saying it is the part that takes courage.

    **Today:** Recall an offer of help that you waved away. Go back to the person and say, “If that still stands, here is one thing you could do.” Name the thing exactly.

- day: 252
  module: Hardship
  title: The weight of retelling
  quoteId: letters-78-13
  idea: >-
    Telling a trouble can lighten it, but reciting it over and over makes you live through it again each time.
  body: |
    The garage has had your car for three weeks and has now found something else wrong. You tell your partner, which helps. You tell a colleague, who knows a better garage, which helps too. Then you tell the receptionist, your sister and a man at the bus stop. By Friday the story has voices and a pause for effect, and each performance leaves you as hot as the original phone call.

    Seneca was writing to a sick friend when he warned against loading yourself with complaints. In the very same letter he says how much the talk of friends did for him when he was ill, so he cannot be recommending silence. His concern is the weight we add by our own hand.

    There is a simple way to tell which kind of telling you are doing. Afterwards, are you lighter, clearer or better advised? Then it was confiding, and you should do it whenever you need to. If you come away freshly wronged, and the wording was the same as last time, you were rehearsing.

    **Today:** Notice which grievance has become your party piece. Unless the listener can help or really needs to know, leave it untold until bedtime and see what else you find to say.

- day: 253
  module: Hardship
  title: Where the injury stops
  quoteId: enchiridion-9
  idea: >-
    An injury blocks certain things and no others, so find its real border and keep it there.
  body: |
    Epictetus was lame, so when he picks a leg as his example he is talking about his own. He grants the obstacle in full: there are things the leg cannot do. What he refuses is to let the verdict spread.

    It spreads very easily. A runner tears a ligament and is told to stay off it for four months. That rules out running. Within a fortnight she has also stopped seeing her friends from the club, stopped cooking properly and stopped getting up at a regular hour. Asked why, she says, “My knee.” But the knee has no opinion about breakfast. It would be perfectly willing to sit at the finish line on Saturday while she held the stopwatch.

    Some conditions take far more territory than a ligament does, including energy and concentration, and it is no use pretending otherwise. The exercise is the same whatever their size. Walk the boundary honestly, concede everything that lies inside it, and then take back whatever you surrendered without being asked.

    **Today:** Name one limit you live with. Write down exactly what it prevents. Then find one thing you have dropped in its name that it does not prevent, and pick that up again.

- day: 254
  module: Hardship
  title: No disgrace in pain
  quoteId: meditations-7-64
  idea: >-
    Pain is hard enough without shame, and being unwell says nothing against your character.
  body: |
    Listen to how often sick people apologise. Sorry to be a nuisance. Sorry, I’m useless today. A man with a bad back sits rigid through a two-hour meeting, sure that if he stood up everyone would think he was making a fuss. He has put off seeing a doctor for months, because going would make him the sort of person who has something wrong with him.

    For the Stoics, only one class of thing could be disgraceful, and that was your own bad conduct. Lying qualifies. Cruelty qualifies. A spasm in the lower back cannot, any more than rain can. Marcus, whose health was poor for much of his life, wanted this thought within reach whenever something hurt.

    It will not reduce the pain by itself, and pain can certainly make you slow and tired. But your honesty and your care for people are worth what they were worth yesterday. Once the shame is out of the way, you can do the sensible things it was preventing, such as asking for a different chair and making the appointment.

    **Today:** If your body needs something, ask for it in one plain sentence with no apology attached. If someone apologises to you for being unwell, tell them there is nothing to forgive.

- day: 255
  module: Hardship
  title: Doing a fever well
  quoteId: discourses-3-10
  idea: >-
    When you are ill, being ill well is the whole of your job, and you are behind on nothing else.
  body: |
    One of Epictetus’s students objects that a fever is keeping him from his studies. The teacher is unimpressed. What were the studies for? There is a right way to go for a walk and a right way to have a fever, and today’s assignment happens to be the fever.

    Most of us treat illness as an absence from our real duties. So we lie in bed with flu and a laptop, doing the work badly and the resting badly, and in the gaps we try to establish who gave it to us. We feel we are failing at everything, because we are marking ourselves against the timetable of a healthy person.

    Change the job description and it becomes possible to succeed. A good patient tells people early what will not get done. She drinks the water, follows the advice she has been given, keeps her germs at home and thanks whoever brings the toast. If she has done those things by nightfall, she has had a complete day, with nothing owing.

    **Today:** Write a four-line job description for yourself when ill, including what you will drop and whom you will tell. Put it with the thermometer, where you will find it next time.

- day: 256
  module: Hardship
  title: Courage under the bedclothes
  quoteId: letters-78-21
  idea: >-
    Some of the greatest courage is shown lying down, with nobody there to see it.
  body: |
    Roman courage was a public affair. It wore armour and was rewarded with a procession. Seneca, who had been seriously ill as a young man and struggled for breath in later life, knew another kind, and he insisted that it was the same virtue at full strength.

    Consider someone recovering from a stroke who spends forty minutes on the buttons of a shirt. She drops the fourth one six times. She rests, swears, and starts on it again. If a climber showed that persistence on a rock face, there would be a film. Here the result is a woman in a shirt, and when her daughter rings to ask what she has done today, she says, “Oh, nothing.”

    The danger is that she believes it. We take our measure of an effort from the attention it gets, and so the hardest days of a life can go down in our own records as blanks. Seneca’s advice, a few lines further on, is to be your own spectator and give yourself the praise.

    **Today:** Think of someone whose ordinary day takes unseen effort, and tell them specifically what you admire. If that person is you, write down what today took, as a fair witness would.

- day: 257
  module: Hardship
  title: The chair beside the bed
  quoteId: letters-78-4
  idea: >-
    You need no cure and no clever words to help someone who is ill; your company is the help.
  body: |
    Looking back on the worst illness of his youth, Seneca gives his friends a large share of the credit for his recovery. He lists what they did. They encouraged him, they sat up with him, and they talked. None of this required any knowledge of medicine.

    That is worth remembering when a workmate has been off for two months having treatment and you still have not been in touch. You have started the message several times. Everything sounds either too grim or too breezy, and by now the delay itself needs explaining. From your side, the silence is made of concern. From his side, it is indistinguishable from being forgotten.

    You have been holding yourself responsible for making it better, which is outside your power, and so neglecting to turn up, which is inside it. He already has people for the illness. What he may lack is someone to tell him who has taken his parking space, watch half a match with him, and leave before he gets tired.

    **Today:** Contact someone who is ill or housebound. Offer a particular time for a short visit or call, and make it easy for them to say no.

- day: 258
  module: Hardship
  title: When the money goes
  quoteId: on-the-happy-life-22
  idea: >-
    Losing money is a real loss, and it need not take your friendships, standards or self-respect along with it.
  body: |
    Seneca was enormously rich, and his critics enjoyed pointing it out. You may feel that calm about money came cheap to him. Still, look at exactly what he claims: if the money leaves, it will leave alone.

    For most of us it tries to take hostages. A couple lose their savings in a relative’s business. That means no holiday, an older car and some frightening arithmetic, all of it real. But they also stop having friends round, because they cannot serve what they used to serve. They avoid the school gate. They leave letters unopened and do not ring the free debt advice line, because people like them do not need such things. A year on they have lost their company, their candour and their good sense, and the bank asked for none of these.

    Being short of money is hard, and no philosophy pays the rent. That is the very reason to hold on to everything else. Friends will come for soup, and one of them may know of a job.

    **Today:** Name one thing you have given up, or would give up, from embarrassment about money. Work out its cheapest honest version and put that in the diary.

- day: 259
  module: Hardship
  title: The last straw
  quoteId: enchiridion-12
  idea: >-
    In a hard season it is the small mishap that breaks you, so budget for a few in advance.
  body: |
    You have been magnificent for three weeks. You dealt with the flood, the insurers and the move to your sister’s spare room without once raising your voice. Then this morning a carton of milk tipped over in the bag, and you said something to your nine-year-old that you would give a lot to take back.

    Large troubles announce themselves, and we rise to them. The small ones slip in while the guard is busy elsewhere. They also seem so unfair: surely, with all this going on, you had been excused spilled milk?

    Nobody is excused, and Epictetus suggests treating such things as a fee. Some oil will be spilled, some wine will go missing, and that is what a quiet mind costs. You pay and walk on, as you would at a toll bridge. In bad times the tolls come more often, since tired people drop things and forget things. Expect that, and the milk becomes the first of today’s three or four, already allowed for.

    **Today:** Allow yourself a budget of three small mishaps. As each one comes, count it off and say, “That’s the price of peace.” See whether you have any left at bedtime.

- day: 260
  module: Hardship
  title: Taken without tearing
  quoteId: consolation-to-helvia-5
  idea: >-
    A position hurts less to lose when you have kept a little space between it and yourself.
  body: |
    Seneca wrote this from Corsica, where the emperor Claudius had banished him. He would be there for about eight years. He was trying to reassure his mother, and other things he wrote from the island show that he had worse days. Even so, the distinction he draws is exact. A coat can be taken off you. A plaster has to be torn.

    Picture two head teachers who lose their posts when their schools merge. One has been the Head everywhere: at dinner, on holiday, in her own thoughts. All her friends are staff. When the post goes, it takes skin with it. The other worked just as hard, but she also sang second alto in a choir where nobody cared what she did, and kept up with two people who knew her at nineteen. She is sad, and worried about money. On Wednesday she goes to choir.

    The gap has to be made while you still have the thing. It takes nothing from your commitment, and it leaves someone there to decide what comes next.

    **Today:** Describe yourself in three sentences without mentioning your job, income or standing. Give half an hour to something that appears in the description.

- day: 261
  module: Hardship
  title: What travels with you
  quoteId: consolation-to-helvia-8
  idea: >-
    Wherever you are made to start again, the natural world and your own character arrive with you.
  body: |
    What do you really have on the first night in a place you did not choose? Seneca, in exile, made the count and got to two. There was nature, the same sky and seasons as at home. And there was whatever good he had in him, which no official had been able to confiscate.

    It sounds thin until you see someone live on it. Imagine a pharmacist who has had to leave her country and now stacks shelves in a town whose name she cannot yet pronounce. Her qualification means nothing here. But she is still exact, and still the sort of person who notices when an old man is confused by a label. Within a year, half the street is bringing her their forms to check. On the walk home she has found a plane tree, of the kind that grew outside her school.

    None of that cancels the homesickness. It gives her two familiar things to stand on while the rest is strange, and they serve equally in a new school, a care home or a rented room after a divorce.

    **Today:** Write a packing list of three qualities that would go with you if you had to leave everything else. Use one of them somewhere you feel like an outsider.

- day: 262
  module: Hardship
  title: Far from your people
  quoteId: letters-55-11
  idea: >-
    When hardship separates you from the people you love, you can still keep their company by thinking of them closely.
  body: |
    Many hard stretches come with distance attached: the posting abroad, the rig, the long stay in a hospital two hundred miles from home. Just when you most need your people, they are asleep in another time zone.

    Seneca and Lucilius conducted much of their friendship from opposite sides of a stretch of sea. Seneca’s answer was to take his friend along in his mind. Study with me, he writes, dine with me, walk with me. He says he can hear Lucilius so clearly that it hardly seems worth sending a proper letter.

    There are two ways to think of someone absent. A cook on a cargo ship can dwell on the fact that his wife is not there, and count the weeks. Or he can think about *her*: what she would make of the new engineer, which part of this morning’s harbour she would have pointed at. The first is really a thought about the gap. The second is a form of company, and it gives him something better to say on Sunday than “I miss you too”.

    **Today:** Take a ten-minute walk with someone far away in mind. Notice what they would notice, and send them one thing from it.

- day: 263
  module: Hardship
  title: Cold, tired and still decent
  quoteId: meditations-6-2
  idea: >-
    Being tired makes good conduct harder, and it is exactly the condition in which most good conduct is needed.
  body: |
    Marcus spent much of his last decade with the army on the Danube, and he slept badly. When he mentions being cold and drowsy, he is probably describing the morning.

    We like to think that our real character is the one we have after eight hours’ sleep, and that the other one does not count. But a hard season may last for years. The parents of a baby who wakes every ninety minutes cannot put off being decent to each other until they are rested. By then the marriage will have been shaped by several hundred conversations held at four in the morning.

    So decide what is allowed to slip and what is not. Nearly everything can: the ironing, the thank-you cards, wit, ambition, vegetables. Let those go without guilt, and take any sleep you are offered. Keep back a very short list that holds in all weathers. It might be only that you do not sneer, and that you do not compete over who is more exhausted.

    **Today:** Choose two standards you will keep even on your worst day, and two you are free to drop. Tell someone you live or work with what they are.

- day: 264
  module: Hardship
  title: When the block becomes the job
  quoteId: meditations-5-20
  idea: >-
    When something blocks the work you planned, dealing with it well becomes the work.
  body: |
    This famous passage is often taken as a promise that every setback hides a shortcut to what you wanted. Marcus promises nothing of the sort. The road may stay blocked. His point is that the mind has a purpose beyond any particular road, which is to act well, and that any material will do for that.

    A swimming coach arrives to find the pool shut for the whole term. Her plan was faster times by spring, and that plan is dead. But why did she want faster times? She wanted fourteen teenagers to learn what steady effort can do. For that purpose a closed pool is quite usable. There are fourteen of them in the car park at this moment, watching to see what an adult does when a thing is ruined.

    She books a church hall and teaches them to train on land. They are slower in the spring, as she expected. They have also seen something that an uninterrupted season could not have shown them.

    **Today:** Take one blocked plan and ask what it was for. Keep asking until you reach an aim that the obstacle cannot touch, then take one step towards that aim using the situation as it stands.

- day: 265
  module: Hardship
  title: No need to be glad of it
  quoteId: letters-67-4
  idea: >-
    You can value the courage a hardship drew from you without ever being thankful for the hardship.
  body: |
    Sooner or later somebody will tell you that it was a gift. The cancer, the bankruptcy, the year your son would not speak to you: it all happened for a reason, and one day you will be grateful. You nod, and feel you have now failed at something else.

    Lucilius put the question to Seneca directly. If endurance is good, should we want things to endure? Seneca says no. He would prefer there to be no war, and he is not so mad as to want to be ill. What he wishes is that, if these things come, he will behave well in them. The Stoics counted health and safety as things any sensible person chooses when there is a choice.

    This lets you keep two statements that are both true. “I wish it had never happened.” “I am proud of how I got through it.” You need not trade one for the other. It also means that when a hardship can be ended, you should end it. Staying in a harmful situation earns no credit.

    **Today:** Write two sentences about a hard time: what you still wish had been different, and what you respect in how you met it. Join them with “and”.

- day: 266
  module: Hardship
  title: Roots and wind
  quoteId: on-providence-4
  idea: >-
    Strength grows in answer to strain, so sheltering someone from every difficulty leaves them weaker.
  body: |
    Gardeners know that Seneca was right about trees. A sapling tied rigidly to a tall stake grows thin, and may flop when the stake comes out. The usual advice is to stake it low and loosely, so that the roots are held while the trunk can sway. Movement is what tells the wood to thicken.

    Having been through something hard yourself, you may be determined that nobody you love will feel a breeze. So when your fifteen-year-old falls out with her Saturday employer over a missed shift, you reach for the phone. You could settle it in two minutes. She would be spared a horrible conversation, and would arrive at twenty-five never having had one.

    A gale can snap a young tree, and some things no one should be left to face alone. Judging the strength of the wind is the whole art. But where the worst outcome is a red face and a bad afternoon, the loving course may be to talk it through with her, drive her there, and wait in the car.

    **Today:** Spot one manageable difficulty that you were about to remove for someone else, or dodge yourself. Leave it in place and offer only the support needed to face it.

- day: 267
  module: Hardship
  title: Someone who carried it well
  quoteId: meditations-1-15
  idea: >-
    One person you have watched bear trouble well can teach you more than any rule about endurance.
  body: |
    Claudius Maximus was a senator, a provincial governor and one of Marcus’s teachers. When the emperor came to record what he owed him, he put down no arguments at all. He remembered what the man had been like, including what he had been like when he was ill.

    You probably have a Maximus. It may be an aunt who was on dialysis for nine years, or the caretaker at your first job whose wife had left and who still asked about your exams. At the time you thought they were just like that. It is more likely that they were doing something, on purpose, every day, and that some mornings it was touch and go.

    So go back over the memory as an apprentice would. Perhaps the aunt always dressed properly for the hospital. Perhaps she gave her news in two sentences, truthfully, and then asked for yours. Perhaps she kept one thing to look forward to in every week. Those are techniques, and unlike a temperament they can be copied.

    **Today:** Think of someone you saw go through a bad time well. Write down three specific things they did, and borrow one. If you can still ask them how they managed, ask.

- day: 268
  module: Hardship
  title: The word “always”
  quoteId: letters-107-8
  idea: >-
    A bad stretch feels permanent from the inside, but that feeling is no evidence about how long it will last.
  body: |
    Hardship tampers with grammar. “I am lonely this winter” turns into “I will always be lonely”, and the change is so smooth that you do not hear it happen. The first sentence is a report. The second is a forecast covering forty years, issued by someone who has not slept.

    A student in her first term in a strange city eats alone for the sixth night running and sees her whole life stretching ahead in the same canteen. She cannot picture anything different. But then, last July, among her friends, she could not picture this. The imagination tends to paint the future in whatever colour it has on the brush.

    Seneca points at the sky. He is too honest to say that things only get better: in his list, calm seas turn rough as well. He says that nothing holds still. Even where a fact is permanent, the experience of living with it goes on changing. And if a dark spell has not shifted for weeks, tell someone, a doctor included, since other people are among the ways that weather changes.

    **Today:** Listen for “always” and “never” in what you tell yourself. Each time, say the sentence again with “at the moment”, and notice which version you could actually prove.

- day: 269
  module: Hardship
  title: Sow after a bad crop
  quoteId: letters-81-1
  idea: >-
    One failed effort is a poor reason to stop making the kind of effort that good things come from.
  body: |
    A farmer who loses a harvest has every reason to feel sick at the sight of the field. He did everything right, and the hail came anyway. In spring he goes out with the seed, because there is exactly one way to guarantee a second empty barn.

    Seneca uses the image for a friend who had been kind to someone ungrateful and was tempted to stop being kind. It fits any hurt that hardens into a policy. You gave two years to a relationship that ended in a text message, and now you have a rule about not getting involved. You sent out sixty applications, and now you do not really look. The rule feels like wisdom, since it was so expensive.

    By all means learn what there is to learn. A farmer may drain the field or try another crop. But check whether your lesson tells you how to do the thing better or simply tells you never to do it. The second kind lets one bad year decide all the others.

    **Today:** Find one “never again” that you adopted after a disappointment. Sow a single seed against it: one message, one application or one offer, small enough that you can afford to lose it.

- day: 270
  module: Hardship
  title: After the fire at Lyon
  quoteId: letters-91-13
  idea: >-
    When something has to be rebuilt, you are free to build it differently.
  body: |
    In Seneca’s last years the city of Lyon burned down in a single night. His friend Liberalis came from there and was distraught. Seneca’s letter on the subject spends a long time on the size of the loss before it allows itself any hope, and the hope comes with a “perhaps”. The people may build something larger and safer than what they had. Lyon, as it turned out, is still there.

    The order matters. First you grieve for what stood. But a day comes when you are looking at a cleared site, and the instinct then is to put everything back exactly where it was. A man whose catering firm went under starts planning the same firm, with the same eighty-hour week and the same dependence on one large client.

    Much of any old life was never designed. It accumulated, and could not be altered because you were living in it. You would not have chosen the fire as a way of getting planning permission. Since it has happened, you may as well move the staircase.

    **Today:** Think of something in your life that has collapsed or is ending. Make two short lists: what you would rebuild exactly as it was, and what you would leave out.

- day: 271
  module: Hardship
  title: Letting it be over
  quoteId: letters-78-14
  idea: >-
    A hardship can end without your noticing, and you may have to tell yourself that it is over.
  body: |
    The debt was cleared three years ago. Yet she still feels sick when the post comes, still cannot buy a coffee without a small trial, and most nights goes back over the winter when the heating was off. Anyone looking at her life would say that she got through. She is the only person who has not been told.

    Seneca asks what use it is to be unhappy now because you were unhappy then. He does not dispute that it was bad. Even if every word is true, he says, it has passed. He adds that what was bitter to bear can be pleasant to *have* borne, and that it is natural to be glad when a trouble ends.

    We often miss that gladness because troubles seldom end on a particular day. They taper, and nobody rings a bell. So it can help to hold the ceremony late. Some memories force their way back however you treat them, and those deserve skilled help. Others we visit from habit, and a habit can be given a closing date.

    **Today:** Name one hard thing that is really finished. Say aloud, “That happened, and it is over,” and mark it with something small: a meal, a walk, a file thrown away.

- day: 272
  module: Hardship
  title: The luck of having borne it
  quoteId: meditations-4-49-c
  idea: >-
    Alongside the bad luck of what happened, count the good luck of having been someone who could bear it.
  body: |
    Marcus catches himself thinking, “How unlucky that this happened to me,” and tries the sentence another way. The event could have happened to anyone. Coming through it without turning bitter or false was much less certain. Why should only the first be entered under luck?

    It is a hard saying, and one to use only on yourself. Offered to someone else in fresh pain it would be an insult. But try it on a chapter that has closed. Say you spent fourteen months in a dispute over your father’s will. You usually tell it as the time you were robbed of a year. It is equally the time you were sorely tempted to lie about a conversation and did not, and kept the children out of it, and are still on speaking terms with one of your sisters.

    Where did that come from? Someone once showed you how. Some earlier trouble had toughened the right place. You had it with you when it was needed, and you might easily not have.

    **Today:** Retell one piece of past bad luck in three sentences, beginning, “I was fortunate that I was able to…” Keep every fact the same.

- day: 273
  module: Hardship
  title: Bring what you like
  quoteId: discourses-3-20-b
  idea: >-
    You cannot choose what you are handed, but you can be confident of making something decent from it.
  body: |
    In the old stories Hermes carried a wand, and whatever it touched turned to gold. Epictetus claims to own a better one. Bring me illness, he says, bring poverty or insult or a trial, and I will make some good of it. It is a showman’s boast from a lame old schoolmaster, and he means it literally.

    Notice what he is confident about. He makes no prediction that things will go well, or that they will stop hurting. He knows only that whatever comes will allow some good response: patience in one case, plain speaking in another, asking for help in a third. So he has no need to inspect the future before agreeing to meet it.

    You can see the same ease in an experienced district nurse starting her round. She has no idea what is behind the next door. She has been through a great many doors, and there has always been something useful to do. After a month of looking at hardship, you have some of that evidence about yourself.

    **Today:** Write down three hard things you have met in your life and, beside each, one good thing you did with it. Leave a fourth line blank for whatever comes next.
