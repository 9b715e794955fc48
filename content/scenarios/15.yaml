- id: rain-on-hay
  version: 1
  title: Rain on the cut hay
  tags: [work, farming, weather]
  situation: >-
    You mowed forty acres on a forecast of five dry days. On the second evening it begins to pour, and is now set in until Thursday. Nothing can be turned or baled until it stops. You have already booked the contractor to wrap whatever can be saved. Your family is sitting down to supper.
  quoteId: discourses-2-5-b
  tryToday: >-
    When you have done all that can be done about something today, say so aloud, and give the next hour to whatever is in front of you.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Have your supper and go to bed.
      outcome: >-
        You hear it on the roof, and it is a miserable sound. A third of the crop’s value goes. On Thursday there are sixteen hours of work to do, and you come to them fed and slept.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Keep an eye on the radar overnight, in case a gap opens.
      outcome: >-
        You see the rain in four colours until three in the morning. A gap would have been no use, with the swaths sodden. Watching felt like standing by your hay, and you start Thursday already worn out.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go back through the forecasts to find what you missed.
      outcome: >-
        You missed nothing, so you look again. It would almost be a comfort to have blundered, since then a cleverer farmer could be safe. Supper goes cold while you try to make the weather your own doing.

- id: burn-unread
  version: 1
  title: The box is marked “Burn unread”
  tags: [loss, diaries, privacy]
  situation: >-
    Clearing your late wife’s study, you find eleven diaries tied up in a box. The label, in her writing and dated last spring, says “Burn unread. I mean it, love.” Her affairs are all in order. The diaries cover your whole marriage, and you would give almost anything to hear her voice again.
  quoteId: discourses-2-4
  tryToday: >-
    Honour one wish of someone who is not there to check, exactly as they would want it.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Read a single page, from a day you know was happy.
      outcome: >-
        On that day she was mostly cross about a sandal. You read on, to find the happiness, and by dawn know several things that she cannot now explain. You wanted more of her, and took it from the one place she had refused you.
    - id: b
      kind: reason
      motive: justice
      xp: 30
      text: >-
        Burn them in the garden without untying the string.
      outcome: >-
        It takes longer than you expected, and is like losing her again. You will always wonder. She left them where you would find them because she was sure of you, and you have been able to prove her right once more.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Seal the box and put it in the loft, unread.
      outcome: >-
        You know exactly where it is, every night. One day your children will find it and face the choice that you passed on. Doing half of what she asked let you avoid anything final, and she had asked for something final.

- id: roofers-extra
  version: 1
  title: The roofer’s bill is £700 over the quote
  tags: [money, bill, bargaining]
  situation: >-
    Your roofer quoted £4,000, with any extras to be agreed first. His bill is for £4,700. He found rotten battens and replaced them without ringing you. His photographs show that it needed doing, and another roofer tells you that the usual charge would be about £400. The work is excellent, and you could pay it all.
  quoteId: meditations-6-26
  tryToday: >-
    In one disagreement today, say which part of the other person’s claim is right before you say which part is not.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Pay the £4,000 you agreed, and show him the clause.
      outcome: >-
        The clause is on your side, and you have £400 of sound timber that he paid for. You would have said yes if he had rung. Not being asked annoyed you enough to make a missed phone call worth the whole repair.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Pay the quote now, and haggle him down on the rest.
      outcome: >-
        It takes two awkward calls, and you settle at £450 with neither of you delighted. He was owed for work you needed, and had no right to name the price alone. The figure you reached has both facts in it.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Pay the whole bill today, and thank him for a good roof.
      outcome: >-
        He is pleased, and goes on not ringing his customers. You tell the story sourly for a year. It would have been generous had you wished to give him £300, but you only wished to avoid the conversation.

- id: friend-to-grandmother
  version: 1
  title: He introduces you as his friend
  tags: [love, secrecy, promise]
  situation: >-
    Your boyfriend is out to everyone except his grandmother, who is 91. He told you so before her birthday lunch, said you need not come, and you agreed to go as a friend. Now that he actually says the word, it hurts far more than you expected. She pats the chair beside her.
  quoteId: discourses-2-9
  tryToday: >-
    If something you agreed to turns out to be harder than you thought, finish it as agreed, and pick a time to reopen the terms.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Sit down by her as his friend, and tell him on the way home how it felt.
      outcome: >-
        She is good company, and the afternoon aches. In the car he listens, and you agree that you will not do it that way again. You kept today’s promise and were free to make a different one for next time.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Drop in a few details about your flat, and let her work it out.
      outcome: >-
        She may or may not follow, but he does, and cannot eat. You told no secrets, strictly. Being recognised seemed so plainly your due that you took a decision that was his, in a room where he could not object.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Be charming for an hour, then slip away early and leave the family to enjoy the day.
      outcome: >-
        He spends the rest of her birthday texting you from the hall, and you reply that it’s fine. He is being made to pay for terms that you accepted, and has to guess at the charge.

- id: no-visible-change
  version: 1
  title: Three months of exercise and nothing to show
  tags: [habits, exercise, patience]
  situation: >-
    You took up exercise at 54 because the station stairs left you gasping. For three months you have gone three times a week, which fits your life and which you do not hate. The stairs are now easy. But the mirror and the scales say exactly what they said in October, and a colleague has been transformed.
  quoteId: discourses-1-15
  tryToday: >-
    Recall why you started something that now feels stalled. Measure it against that, and only that.
  options:
    - id: a
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Find out what your colleague does, and switch to the same programme for the spring.
      outcome: >-
        It involves six mornings a week and a lot of chicken. You last nineteen days, and do not return to the three. You swapped a goal that you were reaching for one that you caught from somebody in the lift.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Take a few weeks off to rethink what you want from it.
      outcome: >-
        The rethinking is never quite scheduled. By May you are pausing on the landing again, pretending to read the poster. You mourned a result you had never set out to get, and let go of the one you had.
    - id: c
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Go again on Wednesday and do exactly what you did on Monday.
      outcome: >-
        Nobody remarks on your appearance, then or later. One evening you run for a train and only realise it afterwards. You asked for your breath back and have been given it, and the arrangement is that you keep turning up.

- id: scanner-dread
  version: 1
  title: You have already cancelled the scan twice
  tags: [health, fear, scan]
  situation: >-
    Your consultant needs an MRI to decide what to do about your back, and says no other test will serve. Enclosed spaces terrify you, which you have told nobody; you blamed work for both cancellations. The third appointment is tomorrow. The letter gives a number to ring with any concerns.
  quoteId: meditations-7-5
  tryToday: >-
    Tell one person about a small fear that you usually disguise as being busy.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go in and master it by reasoning, without making a fuss.
      outcome: >-
        You reason well for four minutes, then press the button, and the slot is lost. The radiographer asks why on earth you did not say. You had thought that being seen to be afraid was worse than the fear.
    - id: b
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Ring to admit how much it scares you, and see what they offer.
      outcome: >-
        They hear it every day. You are given a longer slot, a mirror and a voice in your ear, and it is still a horrible half-hour. You were frightened throughout and the pictures got taken, which is all that courage had to do.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Move it back a month, and use the time to work on your breathing.
      outcome: >-
        You get quite good at breathing in the sitting room. As the new date nears, work becomes busy. Preparing is the most respectable way of not going, and your back has now waited since February.

- id: citizenship-notes
  version: 1
  title: A newcomer asks how you did it
  tags: [success, generosity, citizenship]
  situation: >-
    Your citizenship took seven years, two refusals and £9,000, and nobody helped you. You still have the binder: checklists, model letters, which office answers the phone. A woman at your mosque, just starting out and breezily sure it will take a few months, asks whether you have any tips.
  quoteId: on-benefits-2-1
  tryToday: >-
    Pass on one thing that you learnt the hard way, in a form that makes it easy for the next person.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Sit her down and make sure she understands what it took.
      outcome: >-
        It takes two hours, and she leaves frightened, with nothing written down. You wanted a witness to those seven years, which is natural. She had come for the name of the office, and still does not have it.
    - id: b
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Wish her luck, and point her to the official website.
      outcome: >-
        It is the website that cost you your first refusal. You tell yourself that every case is different. Underneath was the thought that if it goes easily for her, you will have suffered for nothing.
    - id: c
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Offer her a copy of the binder, and an hour to explain it.
      outcome: >-
        She thanks you lightly, with no idea what she is holding, and gets through in half the time. That does prick a little. Your seven years are no longer or shorter for it, and now they have been of use twice.

- id: perfect-quote
  version: 1
  title: The perfect quotation has no source
  tags: [online, politics, truth]
  situation: >-
    A picture is going round of a minister you loathe, with a sneering remark about the poor in quotation marks. It is exactly what you believe he thinks. Ten minutes of searching turns up no speech, no date and no recording. The vote on his bill is tomorrow, and your friends are all sharing it.
  quoteId: discourses-3-12
  tryToday: >-
    Check one claim that you agree with as hard as you would check it if it came from the other side.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Skip the picture, and post the duller figures on what his bill would do.
      outcome: >-
        The figures get nine shares and the picture ninety thousand. When it is exposed as a fake, he spends a happy day as the victim. You have had little effect, but whoever reads you can still rely on what they read.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Share it in time for the vote, with a clear note that you have not been able to verify it.
      outcome: >-
        The note falls off at the first forward, and the picture travels on. You wanted the pleasure of passing it along and the standing of someone who checks. You had checked, and that was the moment to stop.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell your friends they are as gullible as the other side.
      outcome: >-
        They defend the picture harder, now that dropping it would mean accepting the insult. A plain word that you could find no source might have worked. Ten minutes of searching had become a reason to feel above them.

- id: dog-and-toddler
  version: 1
  title: The dog you saved has bitten your son
  tags: [failure, dog, safety]
  situation: >-
    You promised the shelter you would never give up on Bruno, and have put in a year of work with two behaviourists. Yesterday, through a gate left ajar, he bit your two-year-old on the arm: three stitches. Both behaviourists say he could do well in a home without children. The shelter will take him back.
  quoteId: discourses-2-15
  tryToday: >-
    Look at one promise you are keeping at someone else’s expense. Ask whether they would have agreed to it.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Fit better gates, and bring in a third behaviourist.
      outcome: >-
        The arrangement works provided that no tired adult ever forgets a latch. Bruno spends his days behind bars, getting worse. You are keeping faith with an idea of yourself as someone who never gives up, and your son is the stake.
    - id: b
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Take him back to the shelter, with notes for his next home.
      outcome: >-
        He gets into the car happily, which is the worst of it. Some people online would call you a quitter. You promised when you knew less; the year has shown what he needs, and it is a house that you cannot offer.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Keep them apart for a month, and decide when you are less upset.
      outcome: >-
        After a quiet month the bite has begun to seem a fluke, as you hoped it would. No new fact was on its way. You were waiting for it to stop hurting to lose him, and meanwhile your son has learnt to open gates.

- id: held-door
  version: 1
  title: A man with shopping wants you to hold the door
  tags: [strangers, safety, politeness]
  situation: >-
    Your block has agreed to let nobody in without a fob, because a woman on the third floor is hiding from a former husband. As you unlock the street door, a pleasant man with two bags of shopping hurries up behind you. You have never seen him. He is visiting his mother, he says, and it is raining.
  quoteId: enchiridion-35
  tryToday: >-
    Keep one small rule today that protects someone else, at the moment when it makes you look fussy.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Say sorry, point politely to the buzzers and shut the door.
      outcome: >-
        He stares at you through the glass, getting wet. Very likely he does have a mother here, and she will hear how rude you were. It costs him a minute. The risk you declined to take was somebody else’s.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Ask him pleasantly which flat it is, and let him in if the answer comes naturally.
      outcome: >-
        He says number twelve, with a nice smile, and takes the stairs. You listen for a long while afterwards. You backed your ability to read a face, against a danger whose whole history is of being plausible.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Let him in, and watch which floor the lift stops at.
      outcome: >-
        It stops at the fourth, which tells you little, as there are stairs. Shutting a door on a smiling person felt impossible. To spare yourself that, you gambled with the one place where your neighbour can sleep.

- id: mother-in-law-afternoon
  version: 1
  title: She offers to take the baby, and the flat is a tip
  tags: [family, newborn, help]
  situation: >-
    Your daughter is three weeks old, and you have not slept more than two hours together since. This morning you put the kettle in the fridge. Your mother-in-law, who is careful with the baby and keeps an immaculate house, offers to come over and mind her until five. There is a bottle ready, and washing on every surface.
  quoteId: meditations-1-8
  tryToday: >-
    Let someone see one thing undone today, without tidying it first or apologising for it.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say yes, and use the time to get on top of the flat.
      outcome: >-
        By five the floors are clean, and you are crying over a dropped spoon. She would gladly have done the washing herself. You were offered sleep and spent it on her opinion of you.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Thank her, and suggest next week, when you are in more of a routine.
      outcome: >-
        Next week there is no routine either, and she does not like to offer twice. You thought that a proper mother would not need it yet. She had needed it badly herself, which is why she rang.
    - id: c
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Hand over the baby at the door and go to bed.
      outcome: >-
        She sees everything, including the pan. You lie rigid for ten minutes and then know nothing for three hours. Whatever she thinks of the flat, your daughter gets back a mother who can tell a kettle from the milk.

- id: one-mile-now
  version: 1
  title: Your walking companion can only manage a mile
  tags: [friends, ageing, loyalty]
  situation: >-
    You and Alasdair have walked the hills every Wednesday for twenty years, talking all the way. His lungs now allow a flat mile, with stops, and will not improve. You are still fit, and you love the tops. On a bench by the reservoir, he says you should find someone who can keep up.
  quoteId: letters-63-8
  tryToday: >-
    Think of a friend whose life has narrowed. Suggest something that fits inside it as it is now.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Keep Wednesdays for the mile with him, and join a club for the hills on Saturdays.
      outcome: >-
        The mile takes an hour and a half, and the talk is as good as ever. He wants every detail of Saturday, and corrects your route. You had two pleasures in one outing, and they have turned out to come apart quite cleanly.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell him you have had enough of hills yourself.
      outcome: >-
        He sees you looking at the skyline, and knows what he is costing. Soon he starts cancelling. You liked the idea of giving it all up for him, and he has been handed a sacrifice that he expressly asked you not to make.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Work out a gentle programme to get him up one last summit.
      outcome: >-
        He tries, for your sake, and has to be helped down from the first stile. He had accepted his lungs and you had not. The Wednesdays that you do have are spent training for one that is gone.

- id: last-ferry
  version: 1
  title: You were overcharged on your last afternoon
  tags: [strangers, travel, cheated]
  situation: >-
    On your last afternoon in Istanbul, you work out that the man who sold you tea and pastries charged about three pounds over the listed price. His stall is twenty-five minutes back up the hill. The ferry you have looked forward to all week leaves in ten, and it is the last one you can take.
  quoteId: enchiridion-12
  tryToday: >-
    When something small goes against you today, put a price on it, and refuse to spend more than that in time or temper.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Walk back and ask for the difference, on principle.
      outcome: >-
        He shrugs and hands it over, and you watch the ferry from above. The principle was that nobody makes a fool of you. He took three pounds, and you added the best two hours of the trip.
    - id: b
      kind: reason
      motive: temperance
      xp: 10
      text: >-
        Write off the three pounds and find a seat on the top deck.
      outcome: >-
        It nags as far as the middle of the strait, and then the light on the water takes over. He may have cheated or miscounted. Either way it is his affair, and it has cost you exactly three pounds.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Board the ferry, and write a fair review to warn others.
      outcome: >-
        Finding the stall on the map and getting the tone right takes most of the crossing. You look up as the ropes go on. It was meant for other travellers, but mostly you needed it on record that you had noticed.

- id: strike-ballot
  version: 1
  title: Your friends are all voting the other way
  tags: [work, union, conviction]
  situation: >-
    The bus depot votes tonight, by show of hands, on whether to strike. You have read the offer twice, put your doubts to the rep, and still think it the best that can be had. Everyone you eat with is for walking out. You would abide by the result either way. The chair calls for those in favour of accepting.
  quoteId: on-the-happy-life-1
  tryToday: >-
    Give your real opinion once today in company that does not share it, without heat and without apology.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Abstain on the vote, and stand by the result.
      outcome: >-
        Nobody notices, and lunch is comfortable. Later you learn that a dozen others sat on their hands for the same reason. The meeting asked what its members thought, and you reported what you thought they would like.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Ask for the floor first, and take them through what they have not read.
      outcome: >-
        Several have read it, and have rents higher than yours. The debate had closed, and your speech loses the offer some votes. You assumed that anyone who disagreed with you must have skipped the homework.
    - id: c
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Put your hand up where they can all see it.
      outcome: >-
        You lose by sixty votes, and someone moves his tray the next day. On Monday you are on the picket line with the rest. You owed them your honest judgement and then your loyalty, and they have had both.

- id: tenth-project
  version: 1
  title: A wonderful new idea, and nine old ones
  tags: [habits, finishing, projects]
  situation: >-
    The shed holds nine projects, each about nine-tenths done. One is the bookcase you promised your daughter two birthdays ago, which needs an afternoon of sanding and a coat of oil. Today you woke with a design for a canoe, and have not felt so alive in months. The timber yard shuts at noon.
  quoteId: letters-32-2
  tryToday: >-
    Find something that is within half an hour of finished, and finish it before you begin anything.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Sketch the canoe on a card, pin it up, and spend the day on the bookcase.
      outcome: >-
        Sanding is as boring as you remembered. At six she is arranging her books by colour, and you feel something quieter than this morning’s thrill. The canoe is still on its card, and will have to bear being looked at on a dull day.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Buy the timber before noon, and put it by as your reward for when the bookcase is done.
      outcome: >-
        Once it is in the shed, it seems sensible to cut just one rib. The bookcase makes a useful trestle. Each of the nine began with this same morning, and it is the morning that you keep buying.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Draw up a schedule to finish all nine by Christmas.
      outcome: >-
        It is a magnificent schedule and takes until teatime. One bookcase seemed too small a deed for the reformed person you had in mind. The plan to finish everything is now your tenth project.

- id: big-house
  version: 1
  title: The house takes three-fifths of your pay
  tags: [money, divorce, home]
  situation: >-
    You fought to keep the family house in the divorce. Two years on it takes sixty per cent of your pay, and the credit card covers the rest of life. You have tried a lodger and a cheaper mortgage. The children have left and visit three times a year. A flat you could easily afford is for sale nearby.
  quoteId: enchiridion-39
  tryToday: >-
    Pick one thing you pay for and ask what it is for now, as distinct from what it was for when you got it.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Hold on a little longer, so that the children have a home to come to.
      outcome: >-
        They come for nine nights a year, and worry about how cold you keep it. The card reaches its limit in spring. You are paying to preserve a household that has already, quite happily, grown up and gone.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Take on weekend work to close the gap.
      outcome: >-
        You now keep the house by never being in it. Selling would feel like letting your former husband win, two years after he stopped playing. He has no idea that you are giving him your Saturdays.
    - id: c
      kind: reason
      motive: wisdom
      xp: 25
      text: >-
        Put the house on the market and view the flat.
      outcome: >-
        Painting over the children’s heights on the door frame is dreadful. At Christmas they sleep on a sofa bed and do not seem to care. It was right to want the house then, and you are allowed to want something else now.

- id: audition-slip
  version: 1
  title: You go blank in the first minute
  tags: [failure, audition, recovery]
  situation: >-
    Forty seconds into your conservatoire audition, your memory fails and you skip two bars. Your hands have found their place again and are still moving. Each candidate has a strict ten minutes, and your piece takes nine, with the slow section you play best at the end. One of the panel has written something down.
  quoteId: meditations-6-11
  tryToday: >-
    After your next small slip, go straight on to the following thing with no apology or commentary.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Play on from where your hands have landed.
      outcome: >-
        For a page you can hear nothing but the gap. Then the music needs you, and the slow section is as good as you have ever done it. The letter may say either thing. Those two bars were gone, and eight minutes were not.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stop, and ask with composure whether you may begin again.
      outcome: >-
        They allow it, and after the pause and the restart, the bell goes in the middle of the slow section. You wanted a version with no blot on it. They had already heard the blot, and now never hear the ending.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Ease the tempo and concentrate on getting every note right.
      outcome: >-
        There are no more errors, and nothing else either. The panel hear slips all day and were listening for a musician. You spent eight minutes guarding against something that had already happened.

- id: half-sister-match
  version: 1
  title: The DNA site has found you a half-sister
  tags: [family, secret, father]
  situation: >-
    The ancestry kit was a birthday present. It reports a half-sister on your father’s side, two years older than you, in Derby. Your brother’s results are due soon. Your parents have been married for forty years, and you know nothing else: not how, nor who knows. The whole family is coming to lunch on Sunday.
  quoteId: meditations-11-18-c
  tryToday: >-
    Take something you have half heard, and write down separately what you know and what you have filled in.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Bring the page to lunch on Sunday and ask your parents for the whole story.
      outcome: >-
        It comes out over the crumble, in front of the grandchildren. Whatever the story was, nobody can tell it now. You had one line of data and had already written the rest, with a villain in it.
    - id: b
      kind: reason
      motive: wisdom
      xp: 25
      text: >-
        Get your father alone before Sunday, and ask how much he knows.
      outcome: >-
        He sits down on the garage step and is silent for a long time. What he tells you is not what you had imagined, and there are hard conversations still to come. You have begun with the person likeliest to know.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Close the account and treat it as none of your business.
      outcome: >-
        You watch him carve, and wonder, and do so at every lunch thereafter. Your brother’s results arrive regardless. You hoped that a thing could be unknown again if you were quick enough.
    - id: d
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Find out all you can about her online before you speak to anyone.
      outcome: >-
        By three in the morning you know her dog’s name, and that she has your chin. None of it says what happened. It felt like research, but you were feeding a fascination, and come to Sunday with a secret of your own.

- id: twelfth-month
  version: 1
  title: A twelfth month at the top would be a record
  tags: [success, ambition, rest]
  situation: >-
    You have topped the dealership’s sales board for eleven months running. Nobody has ever done twelve. There is no prize for it, and your bonus is already at its ceiling. You have two weeks booked in December, your first leave this year, and your partner has paid for a cabin. Your nearest rival is working straight through.
  quoteId: letters-73-3
  tryToday: >-
    Let one score, count or ranking go unattended today, and see what you do with the attention.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Move the cabin to January, when you can really enjoy it.
      outcome: >-
        You get the record, and a round of applause lasting four seconds. In January it seems a pity to stop at twelve. You had pictured a point at which it would feel complete, and your partner has stopped booking things.
    - id: b
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Hand your customers over to the others and go for the full fortnight.
      outcome: >-
        You finish fifth, and he is unbearable about it. For three days you reach for your phone, and then you start noticing the snow. The eleven months are still there. They were supposed to be paying for something like this.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go to the cabin, and keep your deals ticking over for an hour each morning.
      outcome: >-
        The hour takes until lunch, in the one spot with a signal. You come second anyway. You could not picture another name above yours, so you were absent from both places at once.

- id: heron-newsletter
  version: 1
  title: Your drawing turns up in a hospice newsletter
  tags: [online, credit, artwork]
  situation: >-
    You earn half your rent from drawing. Searching online, you find your heron at the top of a village hospice’s newsletter, with your signature intact. A volunteer has plainly lifted it from your site. Nothing is being sold, it has ninety readers, and had they asked you would have said yes.
  quoteId: on-benefits-2-1
  tryToday: >-
    When someone takes a small liberty today, ask what you would have said if they had asked. Let that set the size of your answer.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        File the takedown form with your dated sketches, and send an invoice.
      outcome: >-
        Their whole site is down for a week, and a retired teacher pays you from her pension. You were within your rights. But you used the remedy for a thief on someone who had cost you nothing, because not being asked felt the same.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Spend the afternoon putting a watermark across everything on your site.
      outcome: >-
        Your drawings now look like evidence, and enquiries fall off. One harmless borrowing had shown you a world full of people about to rob you, and you defended the work by spoiling it.
    - id: c
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Take it as a compliment, and drop them a line to ask first next time.
      outcome: >-
        The volunteer is horrified, then thrilled, and sends you a jar of chutney. No work comes of it. A shop selling prints would have had a very different letter, and you looked to see which of the two this was.

- id: torn-tent
  version: 1
  title: Your friend offers to pay for the tent
  tags: [friends, borrowing, money]
  situation: >-
    Owen returns your tent with a burn hole the size of a plate. He tells you at once, has found that it cannot be mended, and offers the £260 for a new one. He earns much the same as you. You cannot replace it yourself before August, when you have promised your children a week’s camping.
  quoteId: meditations-1-8
  tryToday: >-
    The next time someone offers to put something right, let them, and say only thank you.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Take the whole £260 and thank him.
      outcome: >-
        It is awkward for as long as a bank transfer takes. He is visibly lighter, and borrows your ladder in the autumn. He wanted to do the decent thing, and letting him was your half of it.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell him accidents happen, and that you won’t hear of it.
      outcome: >-
        You enjoy being magnanimous until you price tents. In August you think of him daily, and he, unable to settle up, has started avoiding you. The gesture was yours, and your children paid for it.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Offer to go halves, since it was not new anyway.
      outcome: >-
        You are £130 short for a hole you did not make, and he still feels that he owes you. He had named the fair sum himself. You bargained him down because taking money from a friend felt like being grasping.

- id: pre-op-units
  version: 1
  title: The form asks how much you drink
  tags: [health, alcohol, honesty]
  situation: >-
    The form before your shoulder operation asks how much you drink in a week, and says the answer affects your anaesthetic and aftercare. You add it up truthfully for the first time and get fifty units. You have always told doctors fourteen. The nurse who will read it has a daughter in your son’s class.
  quoteId: discourses-4-6
  tryToday: >-
    Count one thing you usually estimate, whether drinks, hours or pounds, and write down the real figure.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Put fourteen, and make it true by stopping from tonight.
      outcome: >-
        Stopping dead from that much carries its own risks, and nobody knows to watch for them. The anaesthetist plans for a patient who does not exist. You answered for the person you intend to be, and the other one is having the operation.
    - id: b
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Write fifty in the box, and ask the nurse what you should do between now and the day.
      outcome: >-
        She asks three questions in the voice she used for allergies, and arranges a call with the doctor. At the school gate she is exactly as before. The figure was already true; writing it down only let it be of use.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Put twenty-five, so that they know it is on the high side.
      outcome: >-
        It feels like a confession, and is wrong by half. They make careful allowance for the wrong amount. You set a possible look at the school gate against your safety while unconscious, and split the difference.

- id: true-eulogy
  version: 1
  title: They want you to say she was a wonderful mother
  tags: [loss, eulogy, estrangement]
  situation: >-
    Your mother was cold and often cruel to you, and you had not spoken for six years when she died. Your younger brother had a gentler time and is heartbroken. He is arranging the funeral, and asks you to say a few words about what a wonderful mother she was. You do want to be there for him.
  quoteId: meditations-8-5
  tryToday: >-
    Say something about a difficult person that is both kind and completely true, however small it has to be.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Set your own history aside for ten minutes, and give the speech he needs to hear.
      outcome: >-
        People tell you afterwards how lucky you were, and you have to agree with each of them. You are sick in the car park. You thought he could only be comforted by your denying your own childhood, and never asked if less would do.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Speak honestly and without bitterness about what she was really like.
      outcome: >-
        Your voice is steady, and your brother’s face is something you will not forget. The one person who needed to hear it is dead. You picked the only hour in which nobody could answer, and he was the one it hit.
    - id: c
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Offer to talk about her garden and her nerve, and leave the mothering to him.
      outcome: >-
        He is disappointed, then agrees. You speak for two minutes and every word is so. A few people notice what is missing. You have stood beside your brother without giving false evidence against yourself.

- id: his-own-father
  version: 1
  title: His father starts on him again over lunch
  tags: [love, in-laws, loyalty]
  situation: >-
    Your husband’s father likes to needle him about his job. In the car, your husband asked you not to step in today: he has something he means to say himself, in his own time, and being defended makes him feel twelve. There are only the three of you. Over the soup it begins, and he says nothing.
  quoteId: enchiridion-24-b
  tryToday: >-
    Ask someone you love what backing them up would look like, from where they sit. It may be less than you want to do.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell his father, there and then, that he is not to speak to him like that.
      outcome: >-
        It is a fine speech, and his father asks whether he always brings a bodyguard. What your husband had prepared goes home unsaid. You found the remarks unbearable, and relieved yourself of them at the cost of his one request.
    - id: b
      kind: reason
      motive: temperance
      xp: 25
      text: >-
        Stay out of it, and talk it over with him on the way home.
      outcome: >-
        You get through two courses with your nails in your napkin. Over the washing-up you hear him say about half of it, not very well. He had told you what help would be, and it was the harder kind.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell them both how well his last project went.
      outcome: >-
        His father says that it is nice someone is impressed. Your husband knows a rescue when he hears one. You kept to the letter of what he asked, being privately sure that he could not manage without you.
