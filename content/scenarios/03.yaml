- id: new-number
  version: 1
  title: “Mum, I’ve lost my phone”
  tags: [online, scam, urgency]
  situation: >-
    A message arrives from an unknown number. It is your son, it says, on a borrowed phone. His rent has bounced and the landlord wants £850 within the hour, paid to the account below. He cannot talk just now. He has been short of money lately, and it does sound like him.
  quoteId: discourses-3-12
  tryToday: >-
    When anything today insists that you act at once, take five minutes and check it by a route that you chose yourself.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Send half to hold the landlord off, and the rest once you have spoken.
      outcome: >-
        The £425 is gone in seconds, and your son, at his desk all along, knows nothing about it. Half felt like caution. You had still accepted the main claim, that a loving parent has no time to check.
    - id: b
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Send nothing, and keep trying his old number.
      outcome: >-
        He does not pick up for fifty horrible minutes. Then he rings from work, puzzled. Even a real landlord could have waited that long. The alarm you felt was a report, and you checked it before acting on it.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Reply that he is thirty and must sort out his own rent.
      outcome: >-
        You keep your money by luck, and are frosty on Sunday with a son who has done nothing. You believed the message as completely as if you had paid. It simply met an old grievance first.

- id: dead-boiler
  version: 1
  title: The boiler takes nearly all your savings
  tags: [money, savings, repairs]
  situation: >-
    It took you three years to put by £3,000 for emergencies, and you like looking at the figure. In November the boiler dies. Two engineers agree it is past repair, and the better quote is £2,600. Your job is steady, the house is eleven degrees, and the fitter can come tomorrow.
  quoteId: letters-96-3
  tryToday: >-
    Name three things you own that will certainly wear out. Say of each, “That will need replacing,” and notice that it is no outrage.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Take the fitter’s credit plan and keep your cushion for a real emergency.
      outcome: >-
        You pay £900 in interest to go on looking at the same figure. The number itself had come to mean safety, so that using it for its purpose felt like danger.
    - id: b
      kind: reason
      motive: wisdom
      xp: 10
      text: >-
        Empty most of the fund and have it fitted.
      outcome: >-
        The balance looks naked, and the radiators tick. Boilers die; you foresaw something of the kind three years ago, which is why this is a dull week with a bill in it. In December you start saving again.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Put on a jumper and prove you can get through to spring.
      outcome: >-
        By January there is mould behind the wardrobe and nobody visits. Going without can be good practice when it serves something. This served only your wish not to be beaten by a boiler.

- id: two-tables
  version: 1
  title: Both families are expecting you for the holiday
  tags: [family, promise, guilt]
  situation: >-
    In July you promised your wife’s parents that you would all come for New Year, and they have bought a cot. Today your own mother, three hundred miles the other way, says happily that she is about to order the food. She is well and will have company. You never told her.
  quoteId: letters-120-22
  tryToday: >-
    If someone is counting on a thing that you know will not happen, let them know today, while they can still plan.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Do both: lunch with one family, then drive through the night to the other.
      outcome: >-
        Each house gets five hours of exhausted guests and a screaming baby. Both feel slightly short-changed. You wanted to have everybody’s approval at once, and charged it to the people in your car.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Say you are still working out plans and will know more soon.
      outcome: >-
        She orders the food. The same conversation takes place three weeks later, with a full freezer behind it. You treated her disappointment as something that might go away if it were left.
    - id: c
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Tell her you are not coming this year, and should have said in July.
      outcome: >-
        “Oh,” she says, and the pause is as bad as you expected. You fix a weekend in January. She is entitled to be disappointed, and you can bear it without undoing a promise or hunting for an excuse.
    - id: d
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell her that she really must stop assuming.
      outcome: >-
        She is wounded and the call ends badly. She assumed because you had said nothing since July. Finding a fault in her was quicker than feeling your own, and now there are two things to mend.

- id: scraped-door
  version: 1
  title: Nobody saw you scrape the other car
  tags: [strangers, honesty, driving]
  situation: >-
    Reversing out of a tight space after a late shift, you leave a long crease in the door of the next car. It was parked a little over the line. There is no camera and nobody about. Your insurance excess is £350, which is more than you have spare this month.
  quoteId: meditations-9-4
  tryToday: >-
    Do one thing properly today that nobody could ever check, and keep the fact to yourself.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Photograph how badly it was parked, and go home.
      outcome: >-
        The photograph is for a trial that takes place only in your head, where you win nightly. Their parking made it harder, and you still did the steering. You enlarged their small fault until it covered yours.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Wait ten minutes to own up in person, and go if nobody comes.
      outcome: >-
        Nobody comes, as you had been praying. You let chance make the decision so that you could say you tried. The bill looked like a greater harm than passing it to a stranger, and you park elsewhere from now on.
    - id: c
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Put your name and number under the wiper before you drive off.
      outcome: >-
        The owner rings at seven and is not especially nice. It takes three months to pay off. Someone was going to bear the cost of that door, and the only question was whether it would be the person who dented it.

- id: morning-after-graduation
  version: 1
  title: Six years of study end, and you feel nothing
  tags: [success, goals, emptiness]
  situation: >-
    You have finished the degree that took six years of nights and weekends. You did it for the subject, and promised yourself a life afterwards. Two days after the ceremony you feel flat and restless. An email offers graduates a discount on a master’s, a course you had never considered. It runs every year.
  quoteId: letters-118-6
  tryToday: >-
    After you finish something today, sit for two minutes before starting the next thing. See what the gap is really like.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Enrol while you still have the habit of study.
      outcome: >-
        The flatness lifts at once, and is waiting for you, unchanged, three years on. You had no wish for this course. You wanted something to be on the way to, believing an evening without a goal to be a wasted one.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Box up the books and accept that it was not worth six years.
      outcome: >-
        You take one grey week as the verdict on all those evenings, many of which you loved. You had expected the certificate to make you permanently happy, and are blaming it for a promise it never made.
    - id: c
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Sign up for nothing, and let the evenings stand empty for a few months.
      outcome: >-
        The first weeks are uncomfortable and you reorganise a lot of cupboards. By spring you have noticed what you miss and what you do not. A lull after long effort is ordinary, and you declined to treat it as an emergency.

- id: five-week-form
  version: 1
  title: The form has been on the table for five weeks
  tags: [habits, procrastination, paperwork]
  situation: >-
    The form to renew your professional licence takes about twenty minutes, and you have been stepping round it for five weeks. Everything it asks for is in one folder. This morning you have a clear hour. As you sit down, you notice how badly the kitchen needs cleaning.
  quoteId: meditations-2-4
  tryToday: >-
    Take the job you have put off longest and give it five minutes, in whatever state you and the room are in.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 10
      text: >-
        Fill in the first page among the dirty plates.
      outcome: >-
        Question six is annoying, and then it is over, in twenty-five minutes. You had spent many times that in dreading it. You stopped waiting for conditions in which you would want to do it, as there are none.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Clear the kitchen first so you can give it your full attention.
      outcome: >-
        The hob gleams and the hour is gone. It is hard to feel guilty about cleaning, which is why you chose it. Each escape confirms your impression that the form is something to be escaped from.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Use the hour to set up a system so that this never happens again.
      outcome: >-
        You now have coloured folders, three reminders and the form. Designing a better self was more flattering than doing a dull job five weeks late. The system’s first overdue item is already in it.

- id: lit-screen
  version: 1
  title: A name you do not know lights up the phone
  tags: [love, jealousy, trust]
  situation: >-
    Your girlfriend is in the shower when her phone lights up: “Sam: great to see you today!” You know her passcode. Your last partner cheated, and you found out in just this way. In two years, this one has never given you cause for doubt. The water is still running.
  quoteId: on-anger-2-24
  tryToday: >-
    When a suspicion comes today, ask whether it belongs to this person or to somebody earlier. Hold each to their own record.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 25
      text: >-
        Leave the phone where it is and get on with dinner.
      outcome: >-
        Your heart thuds through the chopping. The jolt is an old injury and no fault of yours, and some day soon you may tell her about it. For tonight you went by the evidence, which is two honest years.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Take one look, so you can put it out of your mind for good.
      outcome: >-
        Sam is a former colleague with a new baby. The relief lasts nine days, until another name appears. You have taught yourself that calm comes from checking, and now you are the one with something to hide.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Ask over dinner who she saw today, and see if Sam comes up.
      outcome: >-
        She mentions three people and forgets Sam, and you lie awake over it. She has failed an exam she did not know she was sitting. Above all you were determined never to be the fool again.

- id: third-driving-test
  version: 1
  title: A third failed driving test
  tags: [failure, test, practice]
  situation: >-
    You have failed your driving test for the third time, with three different examiners. Each sheet shows the same serious fault: lane choice on large roundabouts. Everything else is clean. You hate roundabouts and plan your practice drives to miss them. The care job you want needs a licence.
  quoteId: meditations-12-6
  tryToday: >-
    Find the part of a skill that you always steer around. Give that part alone fifteen minutes today.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Grab next week’s cancellation while it is all still fresh.
      outcome: >-
        There is a roundabout on that route too. It felt like determination, but nothing had changed except the date. You wanted the licence so urgently that you bought another ticket in place of the missing skill.
    - id: b
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Put off rebooking, and spend six lessons circling the ring road.
      outcome: >-
        The first two lessons are miserable and the fifth is boring, which is progress. No one can promise you the next test. You read the sheets as a description of one gap, and went where the gap was.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Move to a test centre with a fairer pass rate.
      outcome: >-
        You spend two months learning new streets, and meet a fourth examiner with the same opinion. Three strangers had agreed on one precise point. You heard that as bad treatment, when it was nearly a set of instructions.
    - id: d
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Accept that driving is not for you and look for work on a bus route.
      outcome: >-
        It has the calm sound of knowing your limits. Yet the sheets say that you can do everything but one thing, which you have never practised. You turned three bad mornings into a fact about your nature.

- id: concert-fever
  version: 1
  title: A fever on the day of the concert
  tags: [health, illness, missing out]
  situation: >-
    Your choir has rehearsed the Requiem since September, and tonight you have eight bars of solo. You wake with a temperature and a cough, though your voice is holding. You would be standing shoulder to shoulder with people in their eighties, and one alto is having chemotherapy. Another tenor knows the part.
  quoteId: meditations-6-54
  tryToday: >-
    Before one decision today, list who else will bear its effects. Count each of them as you count yourself.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Hand over the solo by phone this morning and spend the evening in bed.
      outcome: >-
        At half past seven you know exactly which bar they are on, and you feel thoroughly sorry for yourself. He sings it well. You joined in order to do something good with those people, and today that meant staying away.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Dose yourself up and honour your commitment to the choir.
      outcome: >-
        You get through the eight bars, and spend the next fortnight anxiously counting absences. It felt like duty. The choir had another tenor, though, and what could not be replaced was your being the one who sang.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Tell the conductor how you are, and sing if he allows it.
      outcome: >-
        He is harassed, hears “bit of a cold”, and says he is sure it is fine. You knew the answer and went looking for someone to overrule it. His permission does nothing for the alto.

- id: absent-friend
  version: 1
  title: The table turns on someone who is not there
  tags: [friends, gossip, loyalty]
  situation: >-
    Over a curry, the talk turns to Dev, who is not there. Someone says he never paid his share of last summer’s cottage, and others start adding examples of his meanness. You handled the cottage money. Dev paid first, in full. Everyone is enjoying themselves, and you are fairly new to this group.
  quoteId: meditations-9-5
  tryToday: >-
    Speak of every absent person today as you would if they were sitting at the next table.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Mention quietly that Dev was the first to pay.
      outcome: >-
        There is a short, flat silence, and someone says, “Well, it felt like he didn’t.” The fun goes out of it, a little at your expense. You were the one person there who knew, which made it your job.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Take no part, and steer the talk round to something else.
      outcome: >-
        The subject changes and the story stands, now with the treasurer’s silent endorsement. You kept your own hands clean. Your place at the table seemed too fragile to bear one fact, so Dev pays twice.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Let it run, and tell Dev tomorrow what is being said.
      outcome: >-
        Dev is grateful, wounded and closer to you than before, which was the attraction. The others still believe it. You carried the lie to the one person it could hurt and withheld the truth from those who needed it.

- id: six-week-list
  version: 1
  title: Redundancies will be announced in six weeks
  tags: [work, redundancy, uncertainty]
  situation: >-
    The insurer you work for will close one of its three claims offices. The choice is being made abroad, on the cost of the buildings, and will be announced in six weeks. Nobody in your office has any say. You have a mortgage, and a CV last touched nine years ago.
  quoteId: discourses-1-1
  tryToday: >-
    Take one outcome you are waiting on. Do the single thing that would help if it went badly, then return to your day.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Work your usual hours and give Sunday mornings to job-hunting.
      outcome: >-
        By the sixth week you have a decent CV, one interview and a fair idea how long your savings would last. You still feel sick on the day. You sorted the matter into their part and yours, and did yours.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Come in early, stay late and make your figures the best on the floor.
      outcome: >-
        You are worn out by the announcement, which turns on rent, as they said it would. Effort felt safer than admitting you had no say. It used up the very evenings in which you could have prepared.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Put it out of your mind, since it is outside your control.
      outcome: >-
        You are admired for your calm. The decision is indeed beyond you, but the CV and the mortgage were not. You liked being above the worry so much that you skipped the part that was yours.
    - id: d
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Get to know someone at head office who may hear early.
      outcome: >-
        You collect four rumours, covering all three offices, and live through each as though it were true. You felt that knowing would be nearly as good as deciding. The date of the announcement does not move.

- id: drowned-phone
  version: 1
  title: Three years of photographs are gone
  tags: [loss, photos, memories]
  situation: >-
    Your phone went into the canal with three years of photographs on it, including your daughter’s first steps. The backup had been switched off. Two recovery firms have examined it and say that nothing can be read. A third, with dreadful reviews, will “have a go” for £600 in advance.
  quoteId: letters-98-11
  tryToday: >-
    Choose one good day of which you have no picture. Write five lines about it, or tell it to someone who was there.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Pay the third firm, so you will know you tried everything.
      outcome: >-
        They keep it for two months and return it in a bag, and you begin looking for a fourth. The money bought permission to think the pictures were only mislaid. You had your answer twice already.
    - id: b
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Give the phone up, and ask the family what pictures they have.
      outcome: >-
        Two hundred trickle in, many blurred, some with you in them for once. The first steps are not among them, and that aches. But she took those steps and you saw her, and the canal got only the record.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Go back through the settings and establish who turned the backup off.
      outcome: >-
        It was probably your husband, freeing up space, and now he feels as dreadful as you wanted. No picture returns. You supposed that a loss with a culprit would be easier to carry than an accident.

- id: three-likes
  version: 1
  title: Your first quilt gets three likes
  tags: [online, approval, craft]
  situation: >-
    Your first quilt took eight months, and this morning you thought it the best thing you had ever made. At noon you posted a photograph. By two it has three likes, one from your sister, while someone’s cushion in the same group has four hundred. You are starting to notice the crooked corner.
  quoteId: meditations-4-20
  tryToday: >-
    Make or do one good thing today and show it to nobody. Notice what you think of it yourself.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Take a better photograph and post it again this evening.
      outcome: >-
        This one gets thirty-one, and you wonder why not fifty. The stitches are identical in both. You have handed the question of whether it is good to people who gave it half a second on the bus.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Take the post down and keep your work to yourself in future.
      outcome: >-
        It feels like independence. But someone who did not care about the count would have had no need to hide it. You accepted the verdict and merely left the court.
    - id: c
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Study the cushion to see what she is doing that you are not.
      outcome: >-
        You conclude that it is rather ordinary and she has a lot of friends. Your next project is chosen to photograph well. Her four hundred seemed to have been taken out of your share.
    - id: d
      kind: reason
      motive: wisdom
      xp: 10
      text: >-
        Leave the post up and put the quilt on your bed.
      outcome: >-
        It ends on five likes. It is also warm, and the blue is just what you hoped. You examined it for eight months and found it good, and nothing has been learned about it since noon.

- id: night-flight
  version: 1
  title: A baby screams through the night flight
  tags: [strangers, noise, travel]
  situation: >-
    Four hours into a full overnight flight, the baby across the aisle is still screaming. Her father has fed her, walked her and sung to her, and the crew have brought all they can think of. He looks close to tears. You have a meeting two hours after you land.
  quoteId: letters-56-5
  tryToday: >-
    Pick one noise you cannot stop today. Listen for a minute to the sound alone, leaving out the thought that it should not be there.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Ask the crew, politely, whether anything can be done.
      outcome: >-
        They say they are sorry, and the father hears, as you half intended. You knew there was no seat and no remedy. You felt that so much discomfort must be lodged with somebody as a complaint.
    - id: b
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Give him a nod, put in your earphones and write off the night’s sleep.
      outcome: >-
        You watch two films and land feeling like a dishcloth. Yet the hours went easier once you stopped waiting for each scream to be the last. Nobody was wronging you, and there was nothing left to try.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Lean over and tell him what always worked with yours.
      outcome: >-
        He tried that over Greenland, but tries it again to be civil, with an audience. You assumed that a problem still going on must lack a competent person. She screams on.

- id: wedding-cake
  version: 1
  title: “That is the loveliest cake I have ever seen”
  tags: [success, compliment, modesty]
  situation: >-
    You spent four days on your niece’s wedding cake, and it came out very nearly as you hoped. One sugar rose is hiding a crack. At the reception the groom’s grandmother crosses the room on two sticks to tell you it is the loveliest she has ever seen.
  quoteId: letters-23-3
  tryToday: >-
    Meet the next compliment you get with thanks and a full stop. Neither argue with it nor angle for another.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Own up to the crack behind the rose.
      outcome: >-
        She peers at it, and has to spend her visit reassuring you. You got the criticism in first in case anyone else was about to. She crossed a room to give you something and was told it was mistaken.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say it was nothing, and turn the talk to the bride.
      outcome: >-
        It passes for modesty, while hinting that you can do such things without trying. Four days were not nothing. You would sooner seem effortless than be seen to have cared, and she feels a little silly.
    - id: c
      kind: reason
      motive: temperance
      xp: 10
      text: >-
        Say that you are very pleased with it too.
      outcome: >-
        She beams, and tells you about her own cake in 1961. The pleasure is real, and you have it without needing any more. You made a good thing, and agreeing with a true remark is no kind of boast.

- id: sunday-overhaul
  version: 1
  title: From tomorrow, everything is going to change
  tags: [habits, resolutions, change]
  situation: >-
    It is Sunday night, and you are sick of yourself. You have written a list: up at five, run, no sugar, no phone, Spanish, journal. It is thrilling to look at. In the same notebook are three similar lists from the past two years, none of which survived a week.
  quoteId: letters-32-2
  tryToday: >-
    Choose one change so small that you could do it on your worst day. Do it today, and add nothing to it.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell your friends about the list so that you cannot back out.
      outcome: >-
        By Thursday you are short of sleep and avoiding your friends. You believed that the earlier plans failed for want of pressure, since the alternative was admitting that you change at an ordinary human speed.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Tear out the page and make peace with who you are.
      outcome: >-
        The peace lasts until about the next Sunday. Three failures showed only that six changes at once are too many. You read them as showing that none is possible, and called your discouragement acceptance.
    - id: c
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Cross out everything except a ten-minute walk after lunch.
      outcome: >-
        It is so unexciting that you hardly feel reformed at all. Five weeks later you are still doing it. You took the old lists as evidence of what you can carry, and gave up the thrill of being new by Tuesday.

- id: midnight-miss-you
  version: 1
  title: “Miss you,” writes your ex, at midnight
  tags: [love, ex, longing]
  situation: >-
    He ended it twice, both times because he did not want anything settled, and you do. It has taken you seven months to start sleeping properly. At midnight he writes, “Miss you.” You ask whether anything has changed. “Not really,” he says. “I just wanted to see you. Drink?”
  quoteId: letters-22-11
  tryToday: >-
    Think of one door you keep ajar that only lets in a draught. Write down what has actually come through it so far.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 25
      text: >-
        Thank him for being honest, say no and mute the thread.
      outcome: >-
        You miss him violently for three days. That is no sign of a mistake. You asked the one question that mattered, he answered it honestly, and you paid him and yourself the respect of believing it.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Meet him once, in daylight, to get some proper closure.
      outcome: >-
        He is lovely, as he always was, and closure takes until March. He had told you the truth in two words. You wanted him enough to believe that your being there would change the answer.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Set out for him exactly what the last seven months were like.
      outcome: >-
        You write until two, and he replies so tenderly that you write again. You believed you could not be free until he understood the damage. That leaves your freedom waiting on him.

- id: homework-on-table
  version: 1
  title: The homework is on the kitchen table again
  tags: [family, teenager, consequences]
  situation: >-
    Your fifteen-year-old texts from school: her history essay is on the kitchen table, please, please can you bring it. It is the fourth time this term. Last time you both agreed that it was the last. The penalty is one lunchtime detention. You are free this morning, and school is ten minutes away.
  quoteId: on-providence-4
  tryToday: >-
    Notice one moment when you are about to rescue someone from a small, safe consequence. Stay friendly and keep your hands still.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Take it in, and have a serious talk with her tonight.
      outcome: >-
        She agrees with every word, as she did last time, and learns what your last times are worth. An hour of her being upset with you seemed more than you could sit through, so you called it helping.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Leave it there, and remind her that you saw this coming.
      outcome: >-
        She serves the detention thinking entirely about how unbearable you are. The consequence would have made the point by itself. You added the sting because you felt that four mornings of bother were owed something.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Reply that you are sorry, that is rotten luck, and you will see her at four.
      outcome: >-
        She sends one furious word, and you feel like a brute until lunch. She may well forget again. A detention is a hardship of just her size, and you let her have it without withdrawing any warmth.

- id: double-refund
  version: 1
  title: The shop has refunded you twice
  tags: [money, honesty, windfall]
  situation: >-
    You returned a £240 coat to a small online shop, which took five weeks and three emails to pay you back. This morning you see that the refund has arrived twice. Their bookkeeping is plainly chaotic, and they are unlikely ever to notice. Your car insurance is due on Friday.
  quoteId: enchiridion-33
  tryToday: >-
    Return one thing that has drifted into your keeping: a book, a dish, a few pounds, a bit of credit.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Write a fourth email, to ask where to send the money.
      outcome: >-
        They take nine days to answer and forget to thank you. The insurance comes out of your own pocket, as it was always going to. Whose money it was did not depend on their deserving it or noticing.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Count it as fair payment for five weeks of chasing.
      outcome: >-
        Three emails have been priced at eighty pounds each, by a judge with an interest in the case. They were slow, and you let that persuade you that ordinary honesty no longer applied to them.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Put it aside untouched, ready to return the moment they ask.
      outcome: >-
        It sits there being not quite yours until, around April, it quietly is. You arranged to keep it without ever deciding to. The plan rested on knowing that they would never ask.

- id: week-four-knee
  version: 1
  title: The knee feels fine two weeks early
  tags: [health, injury, patience]
  situation: >-
    The physiotherapist said six weeks without running, and warned that the knee would feel fine at about week four, well before it was. It is week four. The knee feels fine. It is the first bright morning of spring, and your running club is gathering at the end of your road.
  quoteId: letters-16-1
  tryToday: >-
    Pick one dull thing you are doing for a distant benefit. Do today’s portion exactly as prescribed, with nothing added.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Jog one gentle mile, and stop at the first twinge.
      outcome: >-
        There is no twinge until evening, when the knee swells. The test you set was the very one she had told you would mislead. You wanted the morning so much that feeling ready passed for being ready.
    - id: b
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Wave them off and do the same three sets of leg raises as yesterday.
      outcome: >-
        It is extremely boring, and you can hear them laughing down the hill. She predicted this exact morning, which is a reason to trust the rest of what she said. You would like to be running at seventy.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stay in, and double the exercises to finish sooner.
      outcome: >-
        By Thursday the knee is sore from the cure. You assumed that six weeks was the figure for ordinary people, and that effort could bargain it down. Tissue does not know how disciplined you are.

- id: eight-month-reply
  version: 1
  title: You have owed her a reply since May
  tags: [friends, guilt, silence]
  situation: >-
    In May an old friend sent a long, warm message with all her news. You wanted to answer properly, so you did not answer at all. It is now January. You think of her most weeks, with a lurch, and scroll past her name. You have ten minutes before your bus.
  quoteId: letters-1-2
  tryToday: >-
    Send two lines to someone you have left unanswered. Spend no more than five words on the delay.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Set aside Sunday to write the letter she deserves.
      outcome: >-
        Sunday comes, and the letter now has to be good enough to justify eight months, so it is not written. You are holding out for a reply that redeems you. She would just like to hear from you.
    - id: b
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Send three lines from the bus stop, with a short sorry.
      outcome: >-
        It looks thin, and for two days there is no answer. Then comes a photograph of her dog. The months could not be altered, and the ten minutes could. You accepted looking like someone who is bad at replying.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Wait for her birthday in March, when it will seem natural.
      outcome: >-
        In March it is ten months, and a birthday greeting looks worse than nothing. You imagine her keeping a stern account. Meanwhile she has been wondering whether she said something wrong.

- id: frozen-speech
  version: 1
  title: You keep replaying the twenty seconds you froze
  tags: [failure, embarrassment, speech]
  situation: >-
    Nine days ago you dried up for twenty seconds in a speech at a colleague’s retirement, then found your place and finished. He hugged you. You have already decided to carry notes next time. Nobody has mentioned it since, but it plays in your head whenever you stand at the sink.
  quoteId: letters-78-14
  tryToday: >-
    When an old embarrassment surfaces today, ask if it has anything new to teach. If not, name what is in your hands and return to it.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Ring a couple of people who were there and ask how bad it was.
      outcome: >-
        They say they hardly noticed, which you put down to kindness, so you ask a third. Now they do remember it. You are treating their opinion as a danger that must be measured exactly.
    - id: b
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Let it play when it comes, and go on washing up.
      outcome: >-
        You wince again tomorrow, and a bit less on Friday. The one useful thing in the memory has already been taken out. The rest is twenty seconds that are over, and you have stopped giving them work to do.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Volunteer for the next speech, to show what you can really do.
      outcome: >-
        You prepare for weeks as if for an appeal hearing, before a room that has forgotten the trial. Speaking again is fine. Doing it to wipe a record keeps you believing that there is one.
    - id: d
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Write to him to apologise for spoiling his send-off.
      outcome: >-
        He is baffled, and a little sad to learn that this is how you remember his party. You have made your stumble the main event of an evening that was about somebody else.

- id: funeral-lectern
  version: 1
  title: Your voice goes as you stand up to speak
  tags: [loss, funeral, tears]
  situation: >-
    You asked to give your father’s eulogy, and you badly want to. Your uncle has told you to be strong for your mother. At the lectern you get as far as “Dad” and your throat closes. The page is swimming. The celebrant has a copy and is looking at you kindly.
  quoteId: letters-99-16
  tryToday: >-
    If something moves you today, let it show for a moment, neither hiding it nor making more of it, and carry on.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Skip the personal parts and get through the dates and jobs with a steady voice.
      outcome: >-
        You are told that you held up wonderfully. The story about the bicycle, the reason you wanted to speak, stays in your pocket. You took dry eyes to be the task, and the task was to say who he was.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Nod to the celebrant and go back to sit with your mother.
      outcome: >-
        It is read nicely, by someone who never met him. For a person who did not wish to speak, that would be a good choice. You did wish to, and gave it up believing that being seen to weep would be a disgrace.
    - id: c
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Take a breath and read the whole thing, crying where you have to.
      outcome: >-
        It takes twice as long, and some of it cannot be heard at the back. Your mother nods all the way through. Tears come without anyone’s permission and are no failing. Going on was the part you could choose.

- id: new-hire-pay
  version: 1
  title: The person you trained earns more than you
  tags: [work, pay, fairness]
  situation: >-
    The new dispatcher, whom you trained, mentions her salary over lunch. It is £3,000 more than yours for the same job. She simply asked for it. In five years you have never asked for anything, and your reviews are excellent. Requests for this year’s pay round close on Friday.
  quoteId: meditations-8-30
  tryToday: >-
    Put one thing you want into a single sentence with a number or a date in it. Send it to the person who can say yes.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Keep your standards high and trust good work to be noticed.
      outcome: >-
        It is noticed, and considered excellent value. You hold that having to ask would cheapen the reward, so the gap widens by another year and you grow a little colder to everyone.
    - id: b
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Point out to your manager that she is paid more and knows less.
      outcome: >-
        The meeting is all about her, and she is sorry she ever told you. You come away with nothing. Her salary had become the injury, to the point where a cut in hers would have half satisfied you.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Work exactly to your job description from now on.
      outcome: >-
        Friday passes. Your manager notices only that you have gone off the boil. You are punishing the firm for refusing a request that it never received, and making your own days duller to do it.
    - id: d
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Send your manager a figure, with the going rate and a page on what you have done.
      outcome: >-
        You get two-thirds of it and a promise, after a very uncomfortable meeting. The answer was always theirs to give. Stating what the work is worth was your part, and you had left it undone for five years.
