- id: fourth-project
  version: 1
  title: One more urgent job lands on a full week
  tags: [work, overload, boss]
  situation: >-
    You have three deadlines on Friday, each from a different department, and just enough hours to meet them. Your boss, who knows about only one, stops at your desk with a fourth. It is two days’ work. “You’re a lifesaver,” she says, already turning to go.
  quoteId: on-anger-3-7
  tryToday: >-
    Before agreeing to anything today, estimate the hours it needs and find them in your diary. If they are not there, say so.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Take it on without complaint and stay late until it is all done.
      outcome: >-
        You deliver four things, two with errors, and she concludes that you had room. Being the lifesaver mattered more to you than giving her a true picture. Next week she brings a fifth.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell her no, it is time people here learned to plan ahead.
      outcome: >-
        She is taken aback, since as far as she knew you had one job on. You treated an overload she could not see as a wrong she had chosen. The fourth task, it emerges, was the one that mattered.
    - id: c
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Call her back, list the other three and ask which of them should slip.
      outcome: >-
        She frowns and is briefly less delighted with you. Then she moves one to Tuesday. The number of hours in a week was never up to you. Making sure she chose with the facts in front of her was.

- id: drawer-of-envelopes
  version: 1
  title: The drawer you have stopped opening
  tags: [money, debt, bills]
  situation: >-
    Since your hours were cut, you have been putting the post in a drawer. There are fourteen envelopes now, two with red print showing. You have no idea of the total, though at night you guess. Tonight you have a free hour and £150 left over from an extra shift.
  quoteId: letters-24-12
  tryToday: >-
    Open one thing you have been avoiding: a letter, a balance, an inbox. You only have to read it and write down what it says.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Pay the £150 straight off the credit card tonight.
      outcome: >-
        You feel virtuous enough to leave the drawer shut for another fortnight, which is what the payment was for. The card was your least urgent debt. Believing the total unbearable, you paid to go on not knowing it.
    - id: b
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Pay nothing yet. Lay all fourteen out on the table and add them up.
      outcome: >-
        It comes to £2,340, which is bad, and less than your night-time figure. Five letters are repeats and one needs a call tomorrow. A number can be taken to a free debt adviser, as a dread never could.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Sign up for more shifts, and deal with the letters when you can answer them with money.
      outcome: >-
        You work yourself grey while two of the bills collect charges. Both firms would have frozen them for a phone call. You had decided that you could only face people as someone able to pay.

- id: lost-shoes
  version: 1
  title: You shouted on the school run
  tags: [family, children, temper]
  situation: >-
    You overslept, so there was no time to spare when your seven-year-old could not find his shoes. You shouted that he ruins every morning. He went through the school gate without looking back. Now it is ten past three, and he is coming across the playground with a painting.
  quoteId: on-anger-2-28
  tryToday: >-
    Recall the last time you were sharp with someone who could not easily answer back. Go and tell them which part was yours.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Say that you made the morning late, and what you shouted was untrue.
      outcome: >-
        He says, “It was really loud,” and you agree and say sorry. He is cool with you as far as the corner. He had been carrying that sentence all day as a fact, and only you could take it back.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Explain gently why you got cross, and agree on a place where the shoes will live.
      outcome: >-
        He nods, and understands that he caused it. The shoe basket is a good idea for another day. You reached for a lesson because you felt a parent cannot afford to be simply in the wrong.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Admire the painting and take him for a hot chocolate.
      outcome: >-
        He cheers up, and you are relieved not to have to mention it. At bedtime he asks whether he will ruin tomorrow. You wanted the sign of being forgiven without the exposure of owning up.

- id: next-episode
  version: 1
  title: The next episode starts in five seconds
  tags: [habits, television, sleep]
  situation: >-
    It is twenty to midnight and you drive a delivery round at six. You meant to watch one episode and have watched three. The detective has just opened the cellar door, the screen has gone black, and a little circle is counting down. Every episode so far has ended like this.
  quoteId: letters-116-3
  tryToday: >-
    Before you start something absorbing tonight, choose the time you will stop. When it comes, stand up first and decide afterwards.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Watch five minutes to settle it, then go to bed with a quiet mind.
      outcome: >-
        The cellar is explained in minute nine, by which time there is a missing witness. You get to bed at half past one. You believed that feeding the wish would finish it, against three episodes of evidence.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Cancel the subscription on the spot and be done with television.
      outcome: >-
        You lie awake calling yourself weak, and subscribe again on Saturday. The grand gesture was a punishment, handed down in a temper. All the evening required was the off button, and you still have not practised using it.
    - id: c
      kind: reason
      motive: temperance
      xp: 10
      text: >-
        Switch off with the cellar door still open.
      outcome: >-
        The itch to know is fierce for about as long as it takes to clean your teeth. The programme is built so that a comfortable place to stop never comes. Seeing that, you stopped at an uncomfortable one.

- id: half-an-hour
  version: 1
  title: Your partner comes home and barely says hello
  tags: [love, moods, reassurance]
  situation: >-
    You have cooked, and you have news you have been saving all day. Your partner comes in, drops a bag and says flatly, “Awful day. It isn’t you. Give me half an hour.” This happens a few times a year, and it has always been true. The bedroom door closes.
  quoteId: meditations-6-52
  tryToday: >-
    When someone near you is out of sorts today, let their own explanation stand. Notice any urge to make their mood a verdict on you.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Take in a cup of tea and check that you two are all right.
      outcome: >-
        Your partner now has a bad day and your worry to look after, and half an hour becomes the evening. The tea was for you. You took a closed door as a danger that had to be dealt with.
    - id: b
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Turn the oven down and read the paper.
      outcome: >-
        It takes forty-five minutes and the rice suffers. Then your partner appears, rumpled and human, and asks about your day. You were given a plain account by someone with a record of honesty, and added nothing to it.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Say through the door that a bad day is no reason to skip hello.
      outcome: >-
        You get a hello, and a silent dinner. They had told you the trouble, cleared you of it and named a time, which is decent going for someone worn out. You counted your spoiled moment as an offence.

- id: changed-mole
  version: 1
  title: The only appointment is on your worst day
  tags: [health, doctor, delay]
  situation: >-
    A mole on your shoulder has changed shape since the summer. It does not hurt. The surgery can see you this Thursday at eleven, in the middle of the annual stocktake, which you run and your deputy knows well. After that there is nothing for five weeks.
  quoteId: discourses-3-10-b
  tryToday: >-
    Book one check or appointment you have been meaning to make. Take the first slot you can actually attend.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Take Thursday and let the stocktake go on without you.
      outcome: >-
        The doctor looks for a minute and refers you on, so there is more waiting ahead. The count comes out slightly wrong. Whatever is on your shoulder was there before you asked, and now the right people know.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Photograph it beside a ruler every week and see whether it really is changing.
      outcome: >-
        You build a careful record that you are not qualified to read. It has already changed, which was the reason to go. The method appealed because it postponed the moment when somebody might say something.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Book the later date and see your team through.
      outcome: >-
        The stocktake goes perfectly, as it would have gone adequately without you. You ranked being indispensable for a morning above five weeks that might matter. You would have ordered any of your staff to go.

- id: queue-gap
  version: 1
  title: A man steps in ahead of you at the post office
  tags: [strangers, queue, manners]
  situation: >-
    The post office queue bends behind a rack of cards, leaving a gap that looks like its end. You have waited twenty minutes, and so have the six people behind you, one of them on a stick. A man comes in, glances about, and stands in the gap directly in front of you.
  quoteId: meditations-5-28
  tryToday: >-
    When someone gets in your way today, assume first that they have not noticed. Give them the missing fact in your ordinary voice.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 10
      text: >-
        Point out politely that the line carries on round behind the cards.
      outcome: >-
        “Oh, does it?” he says, a little grumpily, and goes. The likeliest explanation was a badly placed rack. He lacked one piece of information, and you had it, so there was nothing to be indignant about.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Let it go, since it is only a few minutes.
      outcome: >-
        Two more people line up behind him, and you glare at his collar until he is served. Had you truly not minded, that would be one thing. You dreaded a small awkwardness, and six other people paid for it.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Remark to the woman behind you that you had thought there was a queue.
      outcome: >-
        He hears, stiffens and stays put, since moving now would be a confession. You had convicted him of pushing in before he knew there was anything to push into, and left him no graceful way out.

- id: feedback-call
  version: 1
  title: They chose someone else, and offer to say why
  tags: [failure, rejection, interview]
  situation: >-
    After three rounds of interviews, the job has gone to another candidate. It is the second time this year that you have fallen at the last stage, and you do not know why. The email says the decision is final and offers fifteen minutes on the phone with the panel’s chair.
  quoteId: meditations-5-20
  tryToday: >-
    Ask one person who has seen your work what you could do better. Write down the answer without replying to it.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Thank them warmly, put it behind you and send off two applications tonight.
      outcome: >-
        It looks like resilience, and the new applications carry the old flaw, whatever it is. You preferred to think the panel had made a mistake, and took care not to hear anything that would spoil that.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Take the call and use it to give the answers you wish you had given.
      outcome: >-
        She listens kindly for fourteen minutes, leaving one for the feedback. The job was gone before you dialled. You went on reaching for it, and missed the only thing that was still on offer.
    - id: c
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Take the call and ask her where you were weakest.
      outcome: >-
        She says that you talked about your team so much they could not tell what you had done. It smarts all evening. Their choice was never in your hands, but you have got something out of it that is.
    - id: d
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Give yourself a few months away from job-hunting.
      outcome: >-
        A weekend off would have been rest. By the third month it has hardened into a belief that you are someone who comes second. You drew that from two results whose cause you never learned.

- id: old-dog
  version: 1
  title: The vet lays out the choices
  tags: [loss, pet, goodbye]
  situation: >-
    Your dog is fifteen. She has stopped eating, and cries when she is lifted despite the strongest pain relief. Two vets agree that an operation might give her a few more weeks, much like this one. They can put her to sleep today. She thumps her tail once when you speak.
  quoteId: consolation-to-marcia-12
  tryToday: >-
    Give ten undivided minutes to a person or animal you love, wanting nothing from them, and knowing that the time is on loan.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Sign the form, and get down on the floor beside her while it is done.
      outcome: >-
        You cry so hard that you cannot drive, and the house is dreadful for weeks. None of that means you chose wrongly. Keeping her was no longer possible. Sparing her was, and the fifteen years remain yours.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Find the money for the operation and give her every chance.
      outcome: >-
        She has nineteen more days, most of them bad. You did it out of love, mixed with the belief that you could not manage without her. The extra time was yours, and she was the one who paid for it.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Take her home to her own bed and let nature choose the time.
      outcome: >-
        Nature takes six days and chooses four in the morning. It sounded like acceptance, but you were afraid of being the one who decided. Leaving her in pain was a decision too.

- id: third-cancellation
  version: 1
  title: She cancels for the third time running
  tags: [friends, plans, cancelled]
  situation: >-
    You are already dressed when the message comes: she is so sorry, she cannot get out tonight. It is the third dinner in a row. Her baby is four months old and her partner works nights. Before this year she never cancelled once. “I miss you so much,” she adds.
  quoteId: on-anger-3-12
  tryToday: >-
    Think of a friend who has gone quiet. Picture their actual day, hour by hour, and suggest something that would fit inside it.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say that you quite understand, and leave it to her to name the next date.
      outcome: >-
        She means to, but she can barely name the day of the week. Five months pass. Your gracious message was a test, set in the belief that a friend who valued you would find a way.
    - id: b
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Offer to come over with chips and eat them on her sofa.
      outcome: >-
        She says the flat is a disgrace, then says yes. You get twenty minutes of conversation, in pieces, and she falls asleep by nine. You looked at what her evenings are like and saw that only the restaurant was impossible.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell her honestly that three times in a row hurts.
      outcome: >-
        She apologises at length, at three in the morning, and stops making plans she might break. Frankness suits a friend who is being careless. You read carelessness into someone who simply cannot leave the house.

- id: false-story
  version: 1
  title: The warning you shared turns out to be false
  tags: [online, rumour, correction]
  situation: >-
    Yesterday you shared a post saying that a local takeaway had been shut for rats. Forty people passed it on from you. Today you learn that the photograph is six years old and from another country. Nobody has challenged you, and the takeaway was empty when you walked past.
  quoteId: meditations-8-16
  tryToday: >-
    Before you pass anything on today, spend one minute finding where it came from. If you cannot, let it stop with you.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Delete it straight away and order your dinner from them tonight.
      outcome: >-
        Your page is clean and they are eighteen pounds better off. Forty copies go on travelling with your name as their guarantee. You mended the part that could embarrass you and took that for the damage.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Track down the account that started it and expose them.
      outcome: >-
        The hunt is absorbing and casts you as one of the victims. Your neighbours, though, believed it because it came from you. Finding someone more guilty felt like justice, and filled no tables.
    - id: c
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Post that you spread something false, and send that to all forty people.
      outcome: >-
        Nine of them share the correction, and one makes a joke at your expense. It will never catch the original. How far it goes is out of your hands, but you gave the truth the same push you gave the rumour.

- id: whose-idea
  version: 1
  title: The director thanks you for a brilliant idea
  tags: [success, credit, praise]
  situation: >-
    Your ward has halved its missed appointments, and at the hospital’s annual meeting the director praises your “brilliant idea” of ringing patients the night before. You did run the project, and ran it well. The idea came from Amara, a receptionist, who is not here. You are handed the microphone.
  quoteId: letters-41-7
  tryToday: >-
    Pass on one piece of credit today, by name, to someone whose good opinion would be useful to the person who earned it.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Say that it was a real team effort and that you are lucky to work with such people.
      outcome: >-
        Everyone thinks you modest as well as brilliant. “The team” is nobody in particular, so the idea stays yours. You wanted the praise enough to find a way of declining it that let you keep it.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Keep it short, and thank Amara in person tomorrow.
      outcome: >-
        She is nice about it, having already read the newsletter. The people who decide promotions still have not heard of her. You thought contradicting a director too risky, and repaid a public debt in private.
    - id: c
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Correct the director on whose idea it was, and accept the rest.
      outcome: >-
        There is a slightly awkward beat, and the director writes a name down. You shine a little less. What remains is praise for running a project well, which you can enjoy completely because it is true.

- id: red-light
  version: 1
  title: Your father drives straight through a red light
  tags: [family, ageing, driving]
  situation: >-
    Your father, 81, has scraped his car three times this year. Today, with you beside him, he went through a red light at a crossing and did not notice. He is proud of his driving and prouder still of collecting your children from school. He is due to fetch them on Friday.
  quoteId: meditations-8-5
  tryToday: >-
    If you are steering around a hard truth with someone, write it as one kind sentence. Decide when they will hear it.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Put the children in a Friday club and tell him they begged to go.
      outcome: >-
        Your children are safe, and he is hurt without knowing why. He goes on driving past other people’s. You thought his distress the worst thing that could happen, with a crossing fresh in your mind.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Ride along with him for a few more weeks before deciding anything.
      outcome: >-
        He drives well on two trips and mounts the kerb on the third. You had enough evidence already. What you were waiting for was some sign that he is still the father he used to be.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Take his keys off the hall table as you leave.
      outcome: >-
        He has a spare set, and now a grievance to drive on. The fright had turned to temper, which told you he had forfeited an explanation. He still does not know about the red light.
    - id: d
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Describe what you saw, end the school lifts and ask him not to drive until he is assessed.
      outcome: >-
        He calls it nonsense and does not ring for nine days. You offer to take him to the doctor, and to the school gate by bus. You could not make this painless. You could treat him as a man owed the truth.

- id: soaring-coin
  version: 1
  title: Everyone on your shift is getting rich
  tags: [money, investing, missing out]
  situation: >-
    Three people on your shift have doubled their money on a digital coin, and one has ordered a car. None of them can explain why it rises, and nor can you. You have £9,000 saved, every pound of it needed for the deposit on a flat in March.
  quoteId: on-the-happy-life-1
  tryToday: >-
    Notice one thing you want today because other people have it. Ask whether you wanted it before you knew they did.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Put in a tenth, and take it out as soon as it doubles.
      outcome: >-
        It rises, so you add more, and soon you are checking the price in the toilets. A tenth sounded moderate, but none of this money was spare. You had started counting other people’s gains as your losses.
    - id: b
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Leave your savings where they are.
      outcome: >-
        The coin goes up another third and you hear about it daily. That does not make you wrong. You knew what the money was for and what you did not understand, and in March you collect the keys.
    - id: c
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Stay out, and warn the others that it is bound to crash.
      outcome: >-
        Your deposit is safe, but now you check the price as often as they do, hoping for ruin. You know no more than they do. Their luck felt like an injury, and you need it reversed to be at peace.

- id: three-in-the-morning
  version: 1
  title: Wide awake before the big day
  tags: [health, sleep, worry]
  situation: >-
    It is ten past three, and at nine you are teaching your first class of adults. The lesson is planned, rehearsed and printed. You usually sleep well. Tonight you have worked out five times how much sleep you could still get, and the answer keeps shrinking.
  quoteId: discourses-1-1-b
  tryToday: >-
    Pick something you cannot force, such as sleep or another person’s reply. Do your part in setting it up, then stop checking on it.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Turn the clock to the wall, get comfortable and plan on teaching tired.
      outcome: >-
        You may have dozed; it is hard to say. You are gritty-eyed at nine and the class goes ahead regardless. Sleep was never yours to command, and once you stopped demanding it, lying in the dark was quite bearable.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Get up and put the time to use by running through the lesson.
      outcome: >-
        By five you have rewritten a good opening into a worse one. Nothing in the lesson needed you. You took being awake as proof that something must be unready, and went looking for it.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Try one sleep technique after another, timing each, until one works.
      outcome: >-
        After each one you check whether it has worked, which wakes you nicely. The exercises are harmless. The trouble is your conviction that you must have sleep and can make it come by effort.

- id: silent-score
  version: 1
  title: You have been keeping count of the chores
  tags: [love, housework, resentment]
  situation: >-
    Since you moved in together, you have done nearly all the washing, shopping and cleaning. You could give the figures. You have never mentioned it, and your boyfriend, who is generous in other ways, seems to believe the flat runs itself. On Sunday he looks up and says, “You seem tired.”
  quoteId: meditations-8-59
  tryToday: >-
    Find one expectation you hold of someone who has never been told about it. Either tell them today or drop it.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say it has been a long week, and carry on doing your part without fuss.
      outcome: >-
        He believes you. The count goes on, and it leaks out in how you shut cupboards. You hold that help is worthless if it has to be requested, and you are getting a sour sort of rank from going without.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Say why, and hand him the laundry and the shopping for good.
      outcome: >-
        He is defensive for ten minutes, then embarrassed. In the first month he shrinks a jumper. He ought to have noticed, but his noticing was never in your power, and a fair share could be asked for.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Stop doing his half and let him find out for himself.
      outcome: >-
        It takes him eleven days to run out of shirts, and you seethe through every one. When he asks what is going on, it all comes out at once. You wanted him to feel it more than you wanted it fixed.

- id: loud-carriage
  version: 1
  title: Someone is playing videos out loud on the train
  tags: [strangers, noise, travel]
  situation: >-
    You have two hours on the train and a book you have been saving. The only other people in the carriage, a family of five, are laughing together over videos at full volume. You have one small bag and no reservation. Through the glass door, the next carriage is empty.
  quoteId: meditations-8-50
  tryToday: >-
    When something irritates you today, look for the simplest way round it. Take that way, and tell nobody the story afterwards.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stay put and treat it as training in patience.
      outcome: >-
        You read one page eleven times while admiring your endurance and despising theirs. Patience is for what cannot be helped. You stayed because moving felt like giving way, and gave up your book to hold a seat.
    - id: b
      kind: reason
      motive: wisdom
      xp: 10
      text: >-
        Move to the next carriage.
      outcome: >-
        It takes forty seconds. A voice in your head objects that they have won, though they never knew there was a match. What you wanted was quiet, and it was available without reforming anybody.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Ask them whether it has occurred to them that other people exist.
      outcome: >-
        The volume dips, then creeps back, and you spend the journey monitoring it. A plain request would have been fair, and moving was easier still. With peace ten steps away, what you were after was their admitting the fault.

- id: wrong-column
  version: 1
  title: You find your own mistake in figures already sent
  tags: [failure, mistake, honesty]
  situation: >-
    At six in the evening you spot that you counted one column twice in the forecast you sent a client last week. It makes their new shop look profitable a year too early. Your manager checked it and missed it too. The client signs the lease at ten tomorrow.
  quoteId: letters-43-5
  tryToday: >-
    Correct one small error of yours that nobody has noticed. Say what it was, without padding, to whoever relies on it.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Ring your manager at home, then the client, and explain the error.
      outcome: >-
        The signing is postponed and the client is cold. You may lose the account. The miscount was already in the past; the only thing left to settle was whether they would stake five years’ rent on it.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Send the client a fresh copy tonight, marked “latest version”.
      outcome: >-
        The right number is now technically in their inbox, unopened, while they sign. You built yourself a defence and called it a correction, believing that being seen to err was the real danger here.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Work through the night to find savings that would make the figure true.
      outcome: >-
        By dawn you have a forecast that reaches the same answer through five hopeful assumptions. You could not bear to bring a mistake without a rescue attached, so they sign on a second wrong number.

- id: phone-in-bed
  version: 1
  title: The first forty minutes of every day
  tags: [habits, phone, morning]
  situation: >-
    Your phone is your alarm, and once it is in your hand you lose forty minutes to nothing you can remember. You have resolved three times to stop, and never lasted past the second morning. Nobody depends on reaching you at night. Today you missed breakfast with your daughter again.
  quoteId: on-anger-1-7
  tryToday: >-
    Move one temptation ten steps further away than it usually lives, and see how often you think it worth the walk.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Keep it by the bed and master the urge properly this time.
      outcome: >-
        You last until Thursday. The plan sends the sleepiest version of you against the same opponent for a fourth time. You felt that changing the room would be cheating, and preferred a noble defeat.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Swap the feeds for the news and a language course.
      outcome: >-
        Now you miss breakfast in an improving way, and within a fortnight the feeds are back. You negotiated over what to look at so as to protect the thing you really wanted, which was to go on looking.
    - id: c
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Buy a cheap alarm clock and charge the phone downstairs from tonight.
      outcome: >-
        For a week your hand pats the bedside table by itself. Then, having nothing to do, you get up. Three failures were information about when you are weakest, and you used it without taking offence.

- id: live-feed
  version: 1
  title: The second hour of the earthquake coverage
  tags: [online, news, helplessness]
  situation: >-
    There has been an earthquake on the other side of the world. You know nobody there, and have given what you can afford to a relief fund. You are now in your second hour of the live feed, where the same footage keeps returning. Your children are asking about dinner.
  quoteId: meditations-5-11
  tryToday: >-
    After reading the news today, ask whether there is anything for you to do. If so, do it. Either way, close the page.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Give the children toast and stay with it, as those people deserve a witness.
      outcome: >-
        By midnight you are hollowed out, and nobody under the rubble is better off. You felt that your distress was a kind of payment owed to them. It cannot be delivered, and two people nearby went short.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Write a post about the officials who let those buildings go up.
      outcome: >-
        Sixty people agree, one does not, and dinner is at nine. You know almost nothing about that country’s building rules. Blame was more comfortable than helplessness, so you mistook it for doing something.
    - id: c
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Close the feed and work out what is for dinner.
      outcome: >-
        It feels callous for a few minutes, and the pictures come back while you stir. You are still sorry for them. You did the one thing that could reach that far, and turned to the people you can feed.

- id: cereal-aisle
  version: 1
  title: Your newly widowed neighbour has not seen you yet
  tags: [loss, neighbour, condolence]
  situation: >-
    Your neighbour’s husband died three weeks ago. You have chatted over the fence for years, but you missed the funeral and have not spoken to her since. Her daughter mentioned that people have been avoiding her. Now she is at the far end of the supermarket aisle, staring at the cereal.
  quoteId: on-the-happy-life-24
  tryToday: >-
    Contact someone who has had bad news. Two plain sentences will do, and neither needs to make anything better.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Walk up and say you are sorry about Tom, and have no idea what to say.
      outcome: >-
        She cries, by the cornflakes, and you stand there while people steer round. Then she says he always chose the cereal. You had no power to console her, and none was needed in order to keep her company.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Let her shop in peace, and write her a proper letter at the weekend.
      outcome: >-
        She looks up in time to see your trolley turn. The letter proves hard to begin. You told yourself it was her privacy you were guarding, when what frightened you was standing there with nothing to say.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Go over and cheer her up with the news from the street.
      outcome: >-
        She smiles politely through the saga of the parking permits, and he goes unmentioned. You needed her to brighten so that you could feel you had helped. She goes home tired from obliging you.

- id: promised-saturday
  version: 1
  title: A cup final ticket, on the day of the move
  tags: [friends, promise, temptation]
  situation: >-
    A month ago you promised to help a friend move out after his divorce. He has hired a van, must be gone by Saturday night, and said he could not face it with strangers. On Thursday your cousin offers you a ticket for Saturday’s cup final. Your team has never been there before.
  quoteId: discourses-2-9
  tryToday: >-
    Look over what you have promised this week. Do the least appealing item as willingly as you agreed to it.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Pay for two professional movers and take him out on Sunday.
      outcome: >-
        The furniture travels beautifully. He spends the worst day of his year with two men he has never met. You wanted the match enough to persuade yourself that what he had asked for was lifting.
    - id: b
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Turn the ticket down and say nothing of it.
      outcome: >-
        You hear the winning goal on the van radio and it hurts. Later he sits on the stairs of the empty house for a while, and you sit too. Your word was given for precisely the case where something better came up.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Tell him about the ticket and let him decide.
      outcome: >-
        “Go, of course,” he says, as you knew he must. It had the look of openness. You were unwilling to be the one who broke the promise, so you made him break it for you.
    - id: d
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Turn up as agreed, and mention over lunch what you gave up to be there.
      outcome: >-
        He apologises all afternoon and does not ask you for anything again. You kept the promise, but felt that a sacrifice unseen would be wasted, and so handed him the bill.

- id: poolside-thread
  version: 1
  title: Your deputy is doing it differently
  tags: [work, holiday, delegating]
  situation: >-
    On the third day of your holiday you glance at your email. A supplier has let the firm down, and your deputy is handling it. Her fix will take a day longer than yours would, but the customer has agreed to it. She has not asked for you. Your family is waiting with towels.
  quoteId: enchiridion-24-b
  tryToday: >-
    Find one thing today that someone is doing adequately in a way you would not. Let them finish without a word from you.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Send her one quick line with the faster way.
      outcome: >-
        She changes course, confuses the customer and checks everything with you for the rest of the week. You saw a difference from your method and took it for a fault. She has learned that you are always watching.
    - id: b
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Sign out of your email and let the order arrive a day later.
      outcome: >-
        The faster way nags at you until you are in the water. The order arrives when she said it would. You handed over the job, which included the right to do it her way, and nothing here called for taking it back.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Stay out of it, but follow the thread each evening.
      outcome: >-
        Nothing goes wrong, and you are there to see it not go wrong every night from the hotel bathroom. You believe your attention is what holds the place up. Your family gets what is left of it.

- id: head-of-department
  version: 1
  title: You get the post, and are sure it is a mistake
  tags: [success, promotion, doubt]
  situation: >-
    You applied to run the parks department because you wanted the work, and they have offered it to you. The panel has watched you for six years, and every word of your application was true. Now you can think only of what you do not know. They would like an answer today.
  quoteId: letters-104-26
  tryToday: >-
    Write down one thing you feel unready for. Beside it, list three things you now do easily that you once began unready.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Be honest that you need another year, and withdraw.
      outcome: >-
        Someone who knows less than you takes the post and learns it. Next year you feel just as unready, since the only training is the job. You treated a feeling as better evidence than six years of work.
    - id: b
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Accept, and start on the first of the month with the gaps you have.
      outcome: >-
        Your first budget meeting is rough, and you have to have two terms explained. The doubt stays for months. But choosing was the panel’s task and they had the facts. Yours is only to do the work as well as you can.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Accept, and study every night so that nobody ever finds you without an answer.
      outcome: >-
        You are impressive and exhausted, and your staff stop telling you things, since you seem to know them. You have assumed that they hired someone flawless, and taken on a second job impersonating that person.
