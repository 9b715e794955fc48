- id: neighbours-nails
  version: 1
  title: The neighbour you helped has had her nails done
  tags: [money, gift, neighbour]
  situation: >-
    Three weeks ago your neighbour was in tears over the electricity, and you gave her £200. You said it was a gift and meant it. The lights have been on since, and she has asked for nothing more. This morning she waves from the bus stop, and you notice a fresh set of coral nails.
  quoteId: enchiridion-45
  tryToday: >-
    Think of something you gave and still keep an eye on. Say to yourself whose it is now.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Offer to go through her budget with her some evening.
      outcome: >-
        She understands at once, and puts her hands in her pockets. The money comes back through your letterbox in tens. You had begun to think that £200 bought a seat on the board of her life.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Wave back, and make a note not to give again.
      outcome: >-
        She never learns why you have cooled. You find yourself studying her recycling. On the evidence of ten fingernails you have decided that you were robbed, and spoilt one of the better things you did this year.
    - id: c
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Wave back, and think no more of how she spends it.
      outcome: >-
        Perhaps her niece did them, or perhaps she spent twenty pounds on feeling human. You do not find out. You wanted her lights on and they are on, and the rest stopped being your business when you said the word gift.

- id: one-am-call
  version: 1
  title: Your son rings from where he said he would not be
  tags: [family, teenager, promise]
  situation: >-
    Your seventeen-year-old was supposedly revising at Tom’s. At one in the morning he rings from a party on a farm, drunk but coherent, because the boy who was to drive him has been drinking too. You once promised that he could always call for a lift, and that there would be no row that night.
  quoteId: on-anger-1-18-b
  tryToday: >-
    If something needs saying to someone who is tired, upset or rushed, choose a better hour for it and keep the appointment.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Fetch him, get him to bed with some water, and take up the lie tomorrow afternoon.
      outcome: >-
        You grip the wheel for eleven miles, settle him on his side and keep checking. Sunday’s talk is stern and costs him two weekends. He has found that the promise holds, which will matter the next time someone drunk picks up the keys.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Fetch him, and tell him quietly on the way how disappointed you are.
      outcome: >-
        You never raise your voice, so technically there is no row. He stares out of the window and concludes that ringing was his mistake. You could not wait twelve hours to be heard, and next time he may take the lift.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Fetch him, and never refer to the night again.
      outcome: >-
        He waits all Sunday for a conversation that does not come, and decides that the lie did not matter. You promised him one night’s peace. You stretched it to for ever because you thought any reckoning would stop him calling.

- id: two-data-points
  version: 1
  title: Two data points stand between you and a result
  tags: [failure, research, honesty]
  situation: >-
    Three years of your doctorate have gone into showing that a soil treatment works, and the final analysis says it does not. Take out two of the forty plots and it does. You have been through their records twice and found nothing wrong with either. Your funding ends in September.
  quoteId: meditations-6-21
  tryToday: >-
    Look for one piece of evidence against something you would like to be true, and give it a fair minute.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Drop the two plots as outliers, and say which in the footnotes.
      outcome: >-
        The paper is accepted, and a student in Kenya spends two years trying to build on it. You would never have questioned those plots had they agreed with you. The footnote says what you did and leaves out why.
    - id: b
      kind: reason
      motive: justice
      xp: 30
      text: >-
        Write up the result honestly, with all forty plots left in.
      outcome: >-
        It goes to a minor journal and does little for your job hunt. Some farmers are spared an expense. You set out to learn whether the thing works, and you have; the answer was never the part you controlled.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Put the paper on hold and apply for another season.
      outcome: >-
        The money does not come, and the data sit on a laptop. It sounded like rigour, though forty plots had been plenty when you expected a yes. Unpublished, the idea never quite has to be over.

- id: one-sale-short
  version: 1
  title: One sale short, and she would sign anything
  tags: [work, sales, honesty]
  situation: >-
    It is the last afternoon of the quarter, and one more premium policy earns you a £1,200 bonus. Mrs Lindqvist, who is 83, has come in to renew. The basic cover meets every need she has; the premium adds bicycles and foreign travel. “Whichever you think best, dear,” she says, and uncaps her pen.
  quoteId: discourses-2-2
  tryToday: >-
    When someone leaves a choice to you today, make it as if they could see all your reasons.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Set out both policies fairly, and say that the choice has to be hers.
      outcome: >-
        Flustered, she picks the dearer one because it sounds safer, as you knew she would. The recording will pass any audit. She had asked what you thought, and you discovered a respect for her independence worth £1,200.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Tell her the basic one is all she needs, and show her where to sign.
      outcome: >-
        Nobody else comes in, and the bonus goes. Your manager has a word. Mrs Lindqvist catches her bus without knowing that anything was at stake; she assumed that you could be trusted, and she happened to be right.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Hand her over to the colleague at the next desk.
      outcome: >-
        He has a target too, and she leaves insured for skiing. Your hands are clean. You doubted that you could withstand the temptation, and cared more about being out of the room than about what happened in it.

- id: park-shelter
  version: 1
  title: Teenagers have taken over the park shelter
  tags: [strangers, noise, neighbours]
  situation: >-
    Most evenings a dozen teenagers gather in the shelter across from your house. They shriek, show off and are gone by half past nine, taking their rubbish. With the window shut you can barely hear them. A neighbour, who says it is only a matter of time, wants you to back up her complaint to the police.
  quoteId: meditations-6-52
  tryToday: >-
    Take one thing that bothers you and describe only what has actually happened, leaving out what it might lead to.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Keep a log for a few weeks before you decide.
      outcome: >-
        You now spend your evenings at the curtain with a pen, and hear every shout. The log fills up with laughter, timed to the minute. You went looking for grounds for a worry that was not even yours.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go over and agree a few friendly ground rules with them.
      outcome: >-
        They listen politely as you ask them not to do things they were not doing. Then they move to the railway bank, which is darker. You had assumed that a public shelter needed your terms because you can see it.
    - id: c
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Tell your neighbour you have nothing to report.
      outcome: >-
        She thinks you naive and says so. The shrieking goes on until the weather turns. If they ever do some harm you can act on it; so far they have been fifteen, out of doors, in a place built for sitting.

- id: circling-row
  version: 1
  title: The same argument, for the third time, at 1 a.m.
  tags: [love, argument, sleep]
  situation: >-
    It began with whose parents to visit in August, and has now reached something you said in 2019. You have each made your main point three times. Both of you are up at six, and nothing needs booking for a month. Your partner has just said something unfair, and you have an excellent answer.
  quoteId: on-anger-3-9
  tryToday: >-
    When a discussion starts repeating itself today, stop it and name the time at which you will take it up again.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Put the kettle on and settle the whole thing before you sleep.
      outcome: >-
        By half past two you have both said things that will outlast August. An unfinished argument felt like a crack that might spread overnight. So you gave the repair to the two worst-qualified people you will be all week.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Correct that one point calmly, then suggest bed.
      outcome: >-
        The correction needs a reply, and the reply is unfair too. You were entirely willing to stop, provided that it was on your turn. Your partner has been offering the same terms since midnight.
    - id: c
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Leave the unfair thing unanswered, and propose going on after supper tomorrow.
      outcome: >-
        You lie there for a while with the answer fizzing. By supper you can hardly remember it, and August takes a quarter of an hour. Being misjudged for one night turned out to be something you could survive.
    - id: d
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Say that they are right, and turn out the light.
      outcome: >-
        It is the tone that does it. You lie back to back, both wide awake. The words gave way so that the voice could go on fighting, and you have also agreed to an August you will resent.

- id: letter-for-relatives
  version: 1
  title: A test result that is also your brother’s business
  tags: [health, genetics, brother]
  situation: >-
    You have been found to carry an inherited heart condition, dangerous if missed and manageable if known. The clinic says your brother has an even chance of it, and gives you a letter for relatives. You have not spoken since he cheated you over a loan six years ago. You have his address.
  quoteId: enchiridion-30
  tryToday: >-
    Think of someone you have fallen out with. Name one thing you would still owe them as a human being, and whether it is due.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Post him the clinic’s letter today.
      outcome: >-
        You send it signed-for, and hear nothing. Months later a cousin mentions that he and both his girls have been tested. The loan stands exactly where it did. He was owed this whatever he owes you.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Invite him to meet, and break it to him once you have cleared the air.
      outcome: >-
        He takes five weeks to answer and then puts you off. All that time he is playing squash. You hoped that the news might buy you an apology, and made something urgent wait on something that may never come.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Mention it to a cousin who is bound to pass it on.
      outcome: >-
        What reaches him, at Christmas, is that you have had some heart trouble. He is mildly sorry. You shrank from having your handwriting on his mat, and trusted his life to the accuracy of family gossip.

- id: pupils-prize
  version: 1
  title: Your pupil wins the prize you never did
  tags: [success, envy, teaching]
  situation: >-
    Tonight the county is giving you a medal for forty years of teaching the cello. During the soup, phones light up: Mei, whom you taught from the age of six, has won the international competition in which you twice came nowhere. She is abroad. The room is talking of nothing else, and your speech is next.
  quoteId: on-anger-3-30
  tryToday: >-
    Praise someone who has outdone you, to a third person, and stop before you reach your own part in it.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell the story of how you rebuilt her bow arm when she was nine.
      outcome: >-
        It is a good story, and by the end her prize has become your result. A few people exchange looks. You could bear her winning as long as it was really yours, which leaves out her twenty thousand hours.
    - id: b
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Propose a warm toast to Mei, then give the speech of thanks you came with.
      outcome: >-
        There is a pang as you lift the glass, forty years old and quite sharp. It passes while they cheer. The medal is for teaching, and you find that the evening is large enough to hold both pieces of news.
    - id: c
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Say that tonight belongs to Mei, and sit down.
      outcome: >-
        It is taken for modesty by all but your husband. Sixty former pupils, who will never win anything, came to hear you and go home puzzled. Beside her prize yours looked worthless, so you handed it back.

- id: friday-game
  version: 1
  title: Your one late night looks bad in the journal
  tags: [habits, pleasure, guilt]
  situation: >-
    Every Friday you play a video game until one in the morning with two old friends who live abroad. You sleep in on Saturday, nobody is kept waiting, and it never spreads to other nights. Since you began taking your habits seriously, it has started to look childish. It is Friday, and they are logging on.
  quoteId: on-tranquillity-of-mind-17
  tryToday: >-
    Pick one pleasure that you feel vaguely guilty about. Look for the actual harm, and if you find none, enjoy it without the apology.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell them you are giving it up, delete the game and go to bed at ten.
      outcome: >-
        You are up at six with nothing in particular to do. Without the game, the three of you speak twice that year. You could name no harm in it, except that it did not suit your picture of a serious person.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Play for one hour, and stop when the timer rings.
      outcome: >-
        You spend the hour watching the timer, and leave just as one of them starts on his real news. Limits are for things that overrun. This never had, but you had begun to suspect anything that you enjoyed.
    - id: c
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Stay up and play for as long as you usually do.
      outcome: >-
        You lose every round, and hear about a job, a baby and a bad knee. Saturday starts at ten. You examined the habit, as you would any other, and found that it keeps its bounds and holds two friendships together.

- id: handshake-business
  version: 1
  title: Your best friend says you don’t need a contract
  tags: [friends, business, trust]
  situation: >-
    You and Kwame are starting a food van. You are putting in £15,000, and he is giving up his job to cook. Chatting last night, you noticed that he thinks of your money as a stake, while you think of it as a loan. He wants to buy the van on Friday. “We don’t need paperwork, us.”
  quoteId: discourses-2-22
  tryToday: >-
    Find one understanding you have with someone that has never been said aloud. Say your version and ask for theirs.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Hold up the purchase until you have both signed a page saying who gets what, and when.
      outcome: >-
        He is offended, the page takes three bad-tempered evenings, and that van goes to someone else. You turn out to disagree on four things. You have found them while there is no money on the table and you still like each other.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Trust him, as you always have, and buy the van.
      outcome: >-
        He is perfectly trustworthy, and sticks faithfully to a deal you never made. It comes out in year two, when you ask for your money. You had seen the gap, and thought that pointing to it would sound like an accusation.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Decide privately to treat the money as a stake, and spare him the discussion.
      outcome: >-
        It is a large gift that he does not know he has had. Each time he overrules you on the menu, you remember it. Being the bigger person in secret has left you with a claim that you can never present.

- id: missed-test
  version: 1
  title: The notes show a test that was never done
  tags: [loss, hospital, complaint]
  situation: >-
    Eight months after your husband’s death, you read his hospital notes. A blood test was ordered on the Friday and lost in the weekend handover. A doctor friend says it may or may not have saved him, and that the ward still hands over in the same way. You feel strong enough now for some paperwork.
  quoteId: meditations-8-17
  tryToday: >-
    If something went wrong for you and could go wrong for the next person, tell whoever can change it, in five factual lines.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Accept that nothing will bring him back, and put the notes away.
      outcome: >-
        It sounds like peace, but you take the long way round to avoid the hospital. His death is beyond anyone’s reach. Next Friday’s handover is not, and you filed the two together because one letter felt like opening everything again.
    - id: b
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Make a formal complaint, giving the dates and asking what will change at weekends.
      outcome: >-
        It takes eleven months and two meetings that leave you shaking. The apology is lawyerly, and you never learn whether he would have lived. The ward adopts a checklist. Some other family will go home without ever hearing your name.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Give the local paper the name of the doctor on duty.
      outcome: >-
        She was two years qualified and covering ninety beds. The hospital closes ranks, and the handover stays as it was. Pain of this size seemed to require a culprit, and a person was easier to picture than a procedure.

- id: minutes-again
  version: 1
  title: “You’re so good at the minutes”
  tags: [work, fairness, meetings]
  situation: >-
    You are one of seven engineers of the same grade, and have taken the minutes at eleven of the last twelve meetings. While writing you cannot argue, and today your own design is on the agenda. You have never objected. The chair slides the pad towards you with a warm smile.
  quoteId: meditations-5-28
  tryToday: >-
    Spot one chore that always falls to the same person. If it is you, say so; if it is not, take a turn.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Take them, and do them badly enough not to be asked again.
      outcome: >-
        Two actions go missing, and you gain a name for carelessness that spreads to your engineering. They ask you again anyway. You wanted them to suffer for an unfairness that nobody had yet pointed out to them.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Take them this once more, and raise it privately with the chair afterwards.
      outcome: >-
        Your design is amended while you are writing down the objections. The chair later agrees with you entirely. Choosing a tactful moment meant letting go of the one that mattered, to avoid five seconds of silence.
    - id: c
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Slide the pad on, and propose a rota that starts today.
      outcome: >-
        There is a pause, and Neil says his handwriting is terrible. He manages. You defend your design with both hands free and win about half of it. Nobody had plotted against you; they had just never met any resistance.

- id: sudden-payout
  version: 1
  title: Everybody has a plan for your payout
  tags: [money, windfall, deciding]
  situation: >-
    Four years after your accident at the bottling plant, £85,000 has arrived. You have no debts and have never had savings. Within a week your brother-in-law has found a flat to let out, your son has a business idea, and the bank has rung twice. Nothing has a real deadline. You have stopped sleeping.
  quoteId: discourses-2-18-c
  tryToday: >-
    Take one decision that feels urgent and find out its true deadline. If there is none, choose a date and put it down until then.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Park it somewhere safe, and tell them all you will decide nothing for three months.
      outcome: >-
        The flat goes to another buyer, and your brother-in-law mentions it often. By the second month you are sleeping, and have begun to wonder what you would like. It took four years to come, and loses very little by sitting.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Split it today between the flat, the business and the bank.
      outcome: >-
        You own part of three things that you do not understand, and all three will want more. The relief lasts a weekend. You were chiefly trying to make the asking stop, and have spent what was meant for your bad back.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Go through the figures for the flat with care, and move quickly if they add up on paper.
      outcome: >-
        They add up, since the seller supplied them. Within a month you are a landlord, a job you never wanted. Idle money had begun to feel like money being lost, though a fortnight earlier you had been living well enough without it.

- id: thirty-thousand-likes
  version: 1
  title: Your angriest post is your biggest
  tags: [online, attention, outrage]
  situation: >-
    For years you have posted about garden birds to a few hundred people, and loved it. Last week you tore into a developer who had netted a hedge, and thirty thousand shared it. The nets came down. Now followers are sending you new villains, mostly on thin evidence, and your wren video has forty views.
  quoteId: meditations-6-51
  tryToday: >-
    Make or share one thing today that you would still think worth it if only five people saw.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Go back to posting about the wrens.
      outcome: >-
        Most of the newcomers leave within the month, and you feel each thousand go. You are out at dawn again with the flask. If another hedge is netted you can speak, and you will not have needed it to be.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Take on the worst of the cases they send, every Friday.
      outcome: >-
        A weekly slot needs a weekly villain. In the fifth week it is a pensioner who had permission to fell a dead ash. You told yourself it was for the birds, but the timetable was set by the numbers.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Write a long farewell to outrage, explaining what it does to us all.
      outcome: >-
        It does very nicely, and you spend three days in the replies. You have found one more group to be better than, namely the people who shared your post. The wrens fledge while you are indoors.

- id: blighted-plot
  version: 1
  title: Blight takes the whole crop
  tags: [failure, garden, starting again]
  situation: >-
    In your first year on the allotment you planted nothing but potatoes and tomatoes, and promised boxes to everyone. After a warm, wet week in August, all of it is black. The old hands have lost theirs too, though they have other things growing. The diseased plants need to come out, and there is still time to sow.
  quoteId: letters-81-1
  tryToday: >-
    Go back to something that recently failed and do the first dull piece of clearing up.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Cut back the worst, and nurse the rest for a few more weeks.
      outcome: >-
        You go every evening to look at stalks. Nothing recovers, spores drift over the fence, and the sowing weeks pass. Pulling them up would have meant admitting that the summer was gone, so you gave it the autumn as well.
    - id: b
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Dig it all out this weekend, and ask the next plot what to put in for winter.
      outcome: >-
        It is a foul, slimy job. She gives you a tray of kale and some blunt advice on planting only one family of things. The weather was nobody’s fault and the lack of variety was yours, and one of those can be changed.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Accept that you are no gardener, and free the plot for someone who is.
      outcome: >-
        The next person on the list is delighted. It sounds humble, but people with forty years behind them lost the same crop that week. You had expected to be spared what happens to everyone, and resigned when you were not.

- id: riverside-litter
  version: 1
  title: Somebody has left their picnic at your swimming place
  tags: [strangers, litter, nature]
  situation: >-
    You have walked an hour to your favourite bend in the river, and it is strewn with last night’s cans and wrappers. It has not happened before, and whoever did it is long gone. There is nothing sharp or foul. You have an empty carrier bag, a towel and the whole morning.
  quoteId: discourses-1-6-b
  tryToday: >-
    Put right one small mess that you did not make, and time how long it takes.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Photograph it for the village page, so that someone takes responsibility.
      outcome: >-
        Sixty people agree that it is disgusting, and you read them all on the bank. The cans are still there when you leave. Clearing up seemed like letting the culprits off, so the river served their sentence.
    - id: b
      kind: reason
      motive: justice
      xp: 10
      text: >-
        Fill the bag, have your swim, and carry their rubbish home.
      outcome: >-
        It takes seven minutes, and the bag leaks cider on your leg going back. They will never know or be sorry. You wanted the place to be clean, and that turned out to be one of the things you could simply have.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Walk on and look for somewhere unspoilt.
      outcome: >-
        You find a muddy reach with cows in it, and think about how everything gets ruined. You do not go back all summer. One careless evening was taken for the end of the place, when it amounted to one bagful.

- id: no-cancer-talk
  version: 1
  title: Your friend wants one night off from being ill
  tags: [friends, illness, company]
  situation: >-
    Halfway through her chemotherapy, Nadia asks you over for a terrible film and some gossip. “No cancer tonight, I’m sick of it.” She has a good nurse, a counsellor and a sister for the serious talk. When she opens the door she is much thinner than a month ago, and your throat closes.
  quoteId: letters-78-4
  tryToday: >-
    When someone tells you what kind of help they want, give that kind, even if you had a better one ready.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Take her hands and say how much she means to you before the film starts.
      outcome: >-
        She pats you and finds the tissues, as she has for four other visitors this week. It was all true. But the need to say it tonight was yours, and she has spent her evening off looking after it.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Put the film on, and get through her ironing and washing-up while she rests.
      outcome: >-
        She watches alone, calling out the best bits towards the kitchen. The flat is spotless when you go. Being useful gave you somewhere to look other than at her, and she had asked for someone on the sofa.
    - id: c
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Kick off your shoes and start on the news about your boss’s divorce.
      outcome: >-
        She laughs until she has to lie down, and is asleep before the ending. You cry in the car, for quite a while. For two hours she was somebody who gets told things, which no nurse could have given her.

- id: your-number
  version: 1
  title: The offer is the sum you always called enough
  tags: [success, business, enough]
  situation: >-
    For years you have said that at £900,000 you would sell the haulage firm and have your life back. You are 61, and tired of it. A sound buyer offers £950,000 and will keep the drivers on; your accountant calls it fair. Then you hear that a rival, with a worse fleet, got £1.3 million.
  quoteId: letters-16-9
  tryToday: >-
    Write down what would be enough in one part of your life, as a number if you can. Date it, for the day you get there.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 25
      text: >-
        Accept the offer as it stands.
      outcome: >-
        At the trade dinner, your rival makes sure you hear his figure. It smarts until about the cheese. You worked out what enough was when you were thinking about your life, and nothing in your life has changed since.
    - id: b
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Give it two more years to build the firm up to a proper price.
      outcome: >-
        They are two more years of five o’clock starts, and diesel goes up. You cannot name a thing that the extra money would buy. It is needed only to draw level with a man you do not even like.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Ring the buyer and tell him the figure is now £1.3 million.
      outcome: >-
        Your rival’s price included a freehold yard, as the buyer knows. He withdraws. You had come to read the offer as a mark out of ten for your working life, and could not accept a lower one than the next man.

- id: dont-send-letter
  version: 1
  title: You have written the perfect letter
  tags: [love, breakup, no contact]
  situation: >-
    After six years, Daniel has ended it. He gave his reasons, heard yours, and asked for three months with no contact. The keys and money are sorted out. On day nineteen you write four pages that finally say it all, generously and without blame. It is the best thing you have ever written.
  quoteId: enchiridion-15
  tryToday: >-
    Write down something you long to say to a person who cannot or will not hear it. Notice what the writing alone has done.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Post it, with a line to say that no reply is expected.
      outcome: >-
        You expect one by Thursday. When none comes, you wonder whether it arrived, and begin a shorter one to check. The letter claimed to want nothing, but every sentence had been tested for its power to bring him back.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Keep working on it, to send on the day the three months end.
      outcome: >-
        It reaches eleven pages, and you spend every evening in his company. You have obeyed him to the letter and turned the silence into a countdown. On day ninety you are exactly where you were on day nineteen.
    - id: c
      kind: reason
      motive: temperance
      xp: 25
      text: >-
        Put it away unsent, and ring your sister to say it’s a bad night.
      outcome: >-
        It seems a terrible waste, and she has to listen for an hour. Writing it showed you what you think, and you keep that. He asked you for one last thing, and you have found that you are able to give it.

- id: sisters-jokes
  version: 1
  title: Your sister is already clearing and joking
  tags: [loss, siblings, mourning]
  situation: >-
    Your mother died nine days ago, and you can barely dress. Your sister has cancelled the subscriptions, emptied the freezer and is now doing Mum’s telephone voice while she bags up tea towels. She has checked with you before throwing out anything that matters. You have not seen her cry once.
  quoteId: meditations-11-18-c
  tryToday: >-
    Notice someone handling a difficulty in a way you never would. Assume for today that it is as hard for them as it would be for you.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Sit her down and tell her gently that she needs to let herself feel it.
      outcome: >-
        She asks what makes you think she doesn’t, and goes to clean the oven. You meant it kindly. You had taken your own way of grieving for the real one, and hers for a failure to get there.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Let her get on with the tea towels, and keep her company from the sofa as best you can.
      outcome: >-
        She works and you weep, and at one point the telephone voice makes you snort. Weeks later you learn that she still rings the answering machine to hear it. You have each lost the same person, and need not do it alike.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Remark that she seems to be coping nicely, and leave the rest of the house to her.
      outcome: >-
        She finishes the house alone, and remembers that for years. You read her briskness as proof that she loved less, and punished her for it. The only other person who knows what you have lost is now hard to ring.

- id: shirt-buttons
  version: 1
  title: Ten minutes for six buttons
  tags: [health, recovery, independence]
  situation: >-
    Since your stroke, buttoning a shirt takes ten minutes. The therapist says this fumbling is the very practice your hand needs. It is Sunday, you are rested, and there is nowhere to be. You are on the second button when your husband, who finds it hard to watch, says, “Here, let me.”
  quoteId: meditations-12-6
  tryToday: >-
    Do one thing the slow way today because the slow way is how you get better at it.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Drop your hands and accept the help.
      outcome: >-
        It takes him fifteen seconds, and by next month he does your laces too. You are both being kind. His discomfort seemed more pressing than your hand, so the hand is the one that goes without.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Remind him that you are not a child.
      outcome: >-
        He goes downstairs, and you are shaking too much to manage the third button. It was the shirt you were furious with. He happened to be the only thing in the room that could be hurt.
    - id: c
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Ask him gently to go and make the coffee while you carry on.
      outcome: >-
        It takes twelve minutes today, and one is in the wrong hole. The coffee is cold. There will be mornings with a taxi waiting when you hand him the job gladly, but this one had room for the work.

- id: ten-year-lease
  version: 1
  title: Your parents are signing for your future
  tags: [family, business, expectations]
  situation: >-
    Everyone has always assumed that you will take over the restaurant. At 26, after a year of being sure, you know that you will not; you want to train as a paramedic. On Friday your parents, both past sixty, will sign a ten-year lease secured on their house. “It’s for you, really,” says your father.
  quoteId: letters-75-4
  tryToday: >-
    If someone is making plans on an assumption about you that is wrong, however small, correct it today.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Urge them to take a shorter lease, given the state of the trade.
      outcome: >-
        Your father is touched by your prudence, explains why you are wrong, and signs. You tried to get the result of telling them without being the one who told. He made his decision lacking the only fact that mattered.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Give them the ten years, and train afterwards. They have earned that much from you.
      outcome: >-
        You do it well and never complain, and they slowly notice that you have gone grey inside. They would not have wanted it, had they been asked. You preferred being the perfect child to letting them know the real one.
    - id: c
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Tell them both tonight, after closing, that you will not be taking it on.
      outcome: >-
        Your mother goes on wiping the same table, and your father does not speak to you until Sunday. The signing is put off. You should have said it a year ago, but this week it costs them a dream, and next week it would have been the house.

- id: support-group-nights
  version: 1
  title: The group that saved you now keeps you awake
  tags: [online, support, moving on]
  situation: >-
    An online group got you through your divorce, and for two years you have given back, answering newcomers most nights. Lately you arrive content and leave reliving it all. Cutting down to weekends made no difference. There are six good moderators and plenty of helpers. Your own life has filled up again.
  quoteId: discourses-2-23
  tryToday: >-
    Name one thing you still do because it once helped. Ask whether it does now, and if not, thank it and stop.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Stay on for the newcomers, as others once stayed for you.
      outcome: >-
        Your answers get shorter and more bitter, and the newcomers can tell. The people who helped you have long since left, and you never thought them traitors. You were treating a kindness as a debt with no final payment.
    - id: b
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Post a note of thanks for the two years, and leave it for good.
      outcome: >-
        For a week you do not know what to do at ten o’clock. The group carries on perfectly well, which is slightly wounding. It existed to get people to where you are, and somebody new has just seen that it can be done.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Suggest to the moderators that the group dwell less on the past.
      outcome: >-
        They point out that most members were left last month. The group is doing what it did when you needed it. Since it no longer suited you, you concluded that it must be the one that had gone wrong.

- id: rounded-up
  version: 1
  title: The figure grew as you told it
  tags: [habits, exaggeration, truth]
  situation: >-
    You tend to round your stories up, and have resolved to stop. At a barbecue you hear yourself say that you cycled across France in six days. It was nine, with a train in the middle. The man you are talking to is impressed, and calls his wife over to hear it.
  quoteId: meditations-12-17
  tryToday: >-
    Tell one story today with every number exactly as it was. See whether it is really any worse.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell it again without the figure, and make light of the achievement.
      outcome: >-
        He supplies the figure for you, and now you seem modest as well as fast. You have said nothing false the second time. You have also kept every bit of the profit, which is all that the habit asks.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Let this one go, and note it in your journal tonight.
      outcome: >-
        The journal has several such entries. Confessing to a notebook costs nothing, so nothing changes. A moment of looking silly seemed too steep a price, although it is the only one that your tongue would remember.
    - id: c
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Break in to say that it was nine days and a train.
      outcome: >-
        He laughs, a little less impressed, and his wife asks about the train, which turns out to be the better story. Your ears burn for a minute. Next time you feel the number swelling, you recall that minute in time.
