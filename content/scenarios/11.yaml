- id: board-game-row
  version: 1
  title: A row is brewing in the next room
  tags: [family, children, restraint]
  situation: >-
    Your twins, aged nine, are playing a board game in the next room, and a dispute has broken out over whether a die on the carpet counts. It is loud. They are evenly matched, nobody is being hit or called anything worse than a cheat, and nobody has asked for you.
  quoteId: meditations-4-24
  tryToday: >-
    Let one small problem that belongs to someone else run for ten minutes longer than you would like.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go in, hear each side in turn, and help them to find a fair rule.
      outcome: >-
        Your ruling is wise and they both resent it. Six minutes later they are at your elbow with the next case. You assumed that peace in the house has to come from you, and so it does.
    - id: b
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Carry on with the potatoes, and keep half an ear open for a change of note.
      outcome: >-
        It gets worse, a door bangs, and then you hear them drafting a law about carpets. It is a bad law and they both obey it. The noise was two people learning to settle things, which cannot be done quietly.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Put the game away until they can play it nicely.
      outcome: >-
        There is silence, and then there are two screens. They have learned that disagreeing gets things confiscated. You treated your own dislike of the racket as proof that something wrong was going on.

- id: friday-alibi
  version: 1
  title: A friend needs you to have been with him on Friday
  tags: [friends, lying, loyalty]
  situation: >-
    Your oldest friend rings, sounding odd. If his wife asks, he was at yours on Friday night, watching the boxing. He would rather not say where he was. He once lent you three months’ rent without a question. You are fond of his wife, and will see her at the school gate tomorrow.
  quoteId: meditations-12-17
  tryToday: >-
    Finish the sentence “I would do anything for my friends except” and keep the answer somewhere you can find it.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Say that you will not raise it with her, and will not lie if she does.
      outcome: >-
        He says that he will remember this, and hangs up. You send a message that the door is open if he wants to talk. You owe him a great deal, and none of it can be paid out of her trust.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Cover for him this once, on condition that he sorts out whatever it is.
      outcome: >-
        She asks who won, and you have to look it up. In a fortnight he needs another Friday. You thought that a refusal would cancel all he has been to you, and now you cannot look at either of them.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Refuse, and let his wife know tomorrow what he asked of you.
      outcome: >-
        You hand her, at the school gate, a suspicion with no facts attached, before he has had a day to tell her himself. Being asked felt so insulting that you wanted it to cost him straight away.

- id: black-ice
  version: 1
  title: The tickets cost £180 and the roads are ice
  tags: [money, waste, weather]
  situation: >-
    You saved for months for two tickets to the opera, forty miles away over the moor. They cannot be refunded or resold. This afternoon freezing rain set in, the trains have stopped, and the police are asking people to stay off the roads. The theatre says that the performance will go ahead.
  quoteId: discourses-1-1-b
  tryToday: >-
    Find something you are continuing only because you have paid for it. Decide as though it had been a free gift.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Write off the money and make something good for supper.
      outcome: >-
        At half past seven you both look at the clock. Later you put the recording on and eat in your best clothes. The £180 had gone whichever you chose, so the only question was whether to drive on ice.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Set off two hours early, keep to the main road, and turn back if it gets bad.
      outcome: >-
        By the time it is bad, turning round is the most dangerous thing you could do. You hear the overture on the radio from a ditch. You thought that the money could still be saved, though it was spent in September.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Stay at home, ring the theatre and insist on the money back.
      outcome: >-
        You spend the first two acts on hold, and the third being sharp with a student in the box office. You knew the terms when you booked. It seemed that a loss this annoying must have a culprit.

- id: bus-stop-talker
  version: 1
  title: The old man at the bus stop wants to talk
  tags: [strangers, conversation, time]
  situation: >-
    The board says twenty-two minutes. You have nowhere to be, you are in a decent mood, and you are half listening to a podcast about the importance of community. An old man with a tartan trolley sits down, says that this all used to be a rope works, and looks at you hopefully.
  quoteId: letters-5-4
  tryToday: >-
    Give one stranger’s passing remark a real answer today, and follow it with a question.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Give him a friendly nod, and take out one earphone.
      outcome: >-
        You get half of the podcast and half of the rope works, and after a while he stops. You felt that the time was yours and had to be got something out of. By evening you remember neither.
    - id: b
      kind: reason
      motive: justice
      xp: 10
      text: >-
        Put the earphones in your pocket and ask how you make rope.
      outcome: >-
        It took a shed a quarter of a mile long, and he walked it backwards for eleven years. Some of this you hear twice. You had twenty-two minutes of no use to anyone, and are a bit sorry to see the bus.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Chat kindly for a while, and tell him about the lunch club for older people.
      outcome: >-
        He says that he runs it. The conversation does not recover. He had offered you something interesting, as an equal, and you took him for a case of loneliness that you might be the one to solve.

- id: turn-round-time
  version: 1
  title: Two hundred metres from the summit at one o’clock
  tags: [failure, mountain, limits]
  situation: >-
    You trained for a year for this mountain and cannot afford to come again. At the hut you fixed one o’clock as the time to turn round, wherever you were. It is one o’clock. The top is perhaps fifty minutes away, cloud is building as forecast, and another party is pressing on.
  quoteId: meditations-6-50
  tryToday: >-
    Set a stopping time for one task today. When it arrives, stop, and listen to the arguments that turn up.
  options:
    - id: a
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Tuck in behind the other party, since there is safety in numbers.
      outcome: >-
        They turn out to be relying on you. You all reach a grey lump in a whiteout, and are fetched down by volunteers at midnight. You could have borne missing the top, so long as nobody else got it.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Give it twenty minutes, and decide when you can see the last ridge.
      outcome: >-
        In twenty minutes it is only thirty minutes away, and the same argument works better. You descend in sleet and darkness, and are lucky. Being close felt like a reason, although the weather had not heard about it.
    - id: c
      kind: reason
      motive: temperance
      xp: 25
      text: >-
        Have a good look at it and start down.
      outcome: >-
        The cloud holds off longer than forecast, and at the hut the others show you their summit photographs. That is hard. You chose the time when you were warm and sane, and their luck does not make it the wrong one.

- id: glowing-reference
  version: 1
  title: A nice man wants a reference he has not earned
  tags: [work, honesty, reference]
  situation: >-
    Callum worked at your leisure centre for two years. Everybody liked him, and three times he left the pool unwatched, the last after a written warning. Now he has applied to supervise children at an outdoor centre. He has a baby coming, and asks if you would write him something really strong.
  quoteId: letters-75-4
  tryToday: >-
    Before you next recommend anyone or anything, picture the person who will rely on your word.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Write warmly about his good points, and leave out the rest.
      outcome: >-
        Every word is true and he gets the job, beside a lake. You think of it whenever the local news comes on. His disappointment had a face and the children did not, so you let it weigh more.
    - id: b
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Tell him honestly that anything you write would have to include the pool, so he may prefer to ask elsewhere.
      outcome: >-
        He goes quiet and says that he thought you liked him. You do, and you offer to recommend him for any front desk in the county. A stranger was going to trust your word with other people’s children.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Agree to write it, and ring the centre yourself for a quiet word.
      outcome: >-
        He thanks you for the lovely letter and never learns why he was turned down, so he applies to another lake. You wanted to be both his benefactor and the responsible one, and lied to him to manage it.

- id: first-figurine
  version: 1
  title: She has started you a collection
  tags: [love, gift, honesty]
  situation: >-
    For your first birthday together, your girlfriend gives you a costly porcelain owl, because you once admired one at her mother’s to be polite. You think it is hideous. She is shining with pleasure, and says that there are twenty-four in the series and she has already reserved the next.
  quoteId: letters-79-18
  tryToday: >-
    Correct one small false impression that you once gave out of politeness and have been maintaining ever since.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Thank her for remembering, and own up that you were only being polite about her mother’s.
      outcome: >-
        She is mortified for an evening and cancels the order. In time the owl acquires a name and a place in the bathroom. She was trying to know you, and could hardly succeed while you supplied false information.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Tell her that you love it, and that one on its own is more special.
      outcome: >-
        She thinks that you are worried about the expense, and is touched. The second arrives at Christmas, and her mother gives you the third. You judged her too fragile for a small truth, and are going to need a shelf.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Accept it warmly, and from now on send her a list before birthdays.
      outcome: >-
        She gets the message without ever being told it, and buys from the list like someone filling a prescription. You treated her taste as the problem to be managed. She had been acting on your own fib.

- id: fourth-opinion
  version: 1
  title: Three surgeons agree, and you have found a fourth
  tags: [health, decision, surgery]
  situation: >-
    Your gallbladder has put you in hospital twice this year. Three surgeons have separately advised the same routine operation, and have answered every question on your list. The consent form has been on the fridge since May. Last night you found a professor, two hundred miles away, who could see you in November.
  quoteId: meditations-10-12
  tryToday: >-
    Take a decision you keep researching and write down what new fact would change it. If there is none, decide.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        See the professor, and commit now to following whatever she says.
      outcome: >-
        She says the same, and on the train home you think of something you forgot to ask. You are looking for the doctor who will tell you there is no risk at all. Meanwhile you run the larger one of waiting.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Give a strict diet six months to work first.
      outcome: >-
        You keep to it perfectly, and are taken ill in the night anyway. All three had told you that might happen. You would rather trust your own discipline than be unconscious in anybody’s hands.
    - id: c
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Sign the form while you still have doubts, and take the first date that they can offer.
      outcome: >-
        You are frightened right up to the anaesthetic. No one can promise how it will go, and no further appointment would have changed that. You had finished the part that was thinking, and what remained was only being afraid.

- id: nine-hundred-days
  version: 1
  title: Day 912 of a language you no longer want
  tags: [habits, streak, letting go]
  situation: >-
    You began learning Dutch for a move that fell through two years ago. You have no plans to go there and no longer enjoy it. Each night at about five to twelve you repeat the easiest lesson, to keep the streak alive. It stands at 911 days. It is five to twelve.
  quoteId: letters-22-11
  tryToday: >-
    Pick one thing you do daily and ask what it is for. If the answer is “so as not to stop”, skip it once.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Carry on to a thousand, and finish on a round number.
      outcome: >-
        That is eighty-nine more nights of telling a cartoon that the boy eats an apple. At a thousand, three years looks close. You take the number for a measure of your character, when it counts only taps.
    - id: b
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Turn out the light.
      outcome: >-
        In the morning there is a weeping mascot and an offer to repair the damage for a fee. You feel briefly bereaved, and then roomy. Whatever Dutch you learned is still there, and the reason for the rest had gone long ago.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Switch the course to Spanish, so that the habit is not wasted.
      outcome: >-
        You do not want Spanish either. By Friday you are repeating its easiest lesson at five to twelve. You suspect that if this one chain breaks you will never stick at anything, so the chain gets to choose your hobbies.

- id: the-saved-name
  version: 1
  title: Your sister has used the name you were saving
  tags: [family, baby, sibling]
  situation: >-
    Since your teens you have meant to call a daughter Nell, after your grandmother. You may have mentioned it once, years ago. You have no children yet. This morning your sister sends a photograph from the maternity ward, grey with exhaustion and very happy: “Meet Nell.” Visiting starts at two.
  quoteId: letters-103-3
  tryToday: >-
    Notice one thing you think of as yours that was never promised to you: a seat, a role, an idea. Practise lending it.
  options:
    - id: a
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Go at two, and tell her lightly that you had always planned on that name.
      outcome: >-
        She laughs, and cries after you leave, and it is in her mind whenever you hold the baby. There is nothing she can do about it. You felt robbed of something, though it was her grandmother too.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Send flowers, and go when you can be wholehearted about it.
      outcome: >-
        That takes five weeks, and your sister notices each one. You have missed a real child’s first days out of loyalty to an imagined one, who could still be called anything, even Nell.
    - id: c
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Go at two with something for her to eat, and say hello to the baby by name.
      outcome: >-
        It sticks in your throat the first time. By the fourth it has begun to mean this particular cross, damp person. You wanted your grandmother’s name to be carried by someone you love, and it is.

- id: uniform-photo
  version: 1
  title: A proud grandmother has posted too much
  tags: [online, privacy, tact]
  situation: >-
    In a public gardening group with forty thousand members, a woman you know slightly has posted her sunflowers. Her small grandson stands beside them in his school jumper, with her house number and the street sign in view. It has been up ten minutes. She is new to all this, easily mortified, and online now.
  quoteId: meditations-10-4
  tryToday: >-
    If you have something to correct today, choose the smallest audience that will get it put right.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say under the picture what it gives away, so that everybody learns from it.
      outcome: >-
        Two hundred people who had seen only sunflowers now enlarge the street sign. She deletes her account. One person needed to know, and you preferred the version in which you were seen knowing it.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Admire the sunflowers, and leave her family to her.
      outcome: >-
        The picture is still there in the autumn, much shared. Minding your own business suits a choice that someone has made, and she had not noticed making one. You were chiefly anxious not to seem a busybody.
    - id: c
      kind: reason
      motive: justice
      xp: 10
      text: >-
        Have a tactful word in private, and say nothing on the thread.
      outcome: >-
        She is flustered, and needs telling twice how to crop it. By teatime the sunflowers are back without the boy. Nobody else ever knows that there was a mistake, which took nothing away from mending it.

- id: fourteen-months
  version: 1
  title: Your daughter has seen inside the fridge
  tags: [loss, widower, help]
  situation: >-
    Your wife died fourteen months ago, and it is getting heavier. You live on toast, the post is unopened since summer, and most days you do not dress. You have told everyone that you are bearing up. Your daughter, arriving unannounced, has seen it all, and asks if she may book the doctor and come with you.
  quoteId: meditations-7-7
  tryToday: >-
    Think of one daily task that has been slipping, and let someone who cares about you see it as it is.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Promise her that you will take yourself in hand, starting with the post.
      outcome: >-
        You open four envelopes and go back to bed, and from now on you tidy before she visits. You believe that a father should not be a weight on his child. She is carrying it anyway, with no handle.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Tell her gently that this is what love costs, and no doctor can change it.
      outcome: >-
        She cannot argue, and cries in the car. Part of you holds that getting better would be leaving your wife behind. Yet she spent forty years making sure that you ate, and the offer is still open.
    - id: c
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Let her make the call.
      outcome: >-
        In the surgery you get as far as “I’m not really” and your daughter takes your hand. There is to be a group on Mondays, and another appointment. You miss your wife exactly as much, and are no longer doing it unaided.

- id: seven-nil
  version: 1
  title: Seven goals up, with the record in sight
  tags: [success, coaching, fairness]
  situation: >-
    The under-elevens you coach have already won the league, and lead 7–0 at half-time in the last match. Three more goals would break a county record and get you in the paper. On the bench are three children who have come to every training session and played about twenty minutes each all season.
  quoteId: meditations-6-51
  tryToday: >-
    When something is going well today, use the slack to give a turn to somebody who rarely gets one.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go for the record, and send the three on as soon as the score reaches ten.
      outcome: >-
        The tenth goal comes with ninety seconds left. They run on, touch nothing, and are in the photograph with clean knees. You told yourself that the record was for the children, most of whom had not heard of it.
    - id: b
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Take off your three best players for the whole of the second half.
      outcome: >-
        It finishes 7–2, and a striker’s father has a word with you. One of the substitutes hits the post and describes it all the way home. They had kept their side of the bargain since September, and you could afford to keep yours.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Put it to the team and let them vote.
      outcome: >-
        The nine on the pitch outvote the three on the bench, who vote against themselves to be liked. You did not want to be blamed either way, so you handed an adult’s decision to ten-year-olds.

- id: parking-appeal
  version: 1
  title: A fourth evening on the parking appeal
  tags: [money, fine, stubbornness]
  situation: >-
    You stayed nineteen minutes over in a car park and were fined £35. The signs were clear and you simply lost track of time. You can afford it. You have now spent three evenings on forums looking for a technicality, and have a promising lead about the size of the lettering.
  quoteId: letters-42-7
  tryToday: >-
    Add up the hours you have given to one small grievance, and price them at what you would charge anyone else.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 10
      text: >-
        Pay it now, close all the tabs, and see what everyone else is watching downstairs.
      outcome: >-
        It takes ninety seconds and rankles for ten minutes. Possibly the lettering was too small. You did overstay, and you have noticed that you would never have sold anyone four evenings for thirty-five pounds.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Send the appeal, since these firms rely on people giving up.
      outcome: >-
        It is refused, there is a second stage, and you drive back on Sunday with a tape measure. You have come to feel like the victim of an injustice, and have had to forget the nineteen minutes to do so.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Give it one last hour, so that the work you have done is not thrown away.
      outcome: >-
        The hour ends at midnight with a new lead. Paying now would mean admitting that the first three evenings were foolish, and you would rather spend a fourth and fifth than have that be true.

- id: third-seat
  version: 1
  title: The children want him at the school play
  tags: [love, divorce, jealousy]
  situation: >-
    Your ex-wife’s partner has been around for a year. He is decent, has never tried to replace you, and taught your son to ride a bike on a weekend that was not yours. Each family gets three seats for the school play. Your daughter, watching your face, asks whether Gareth can have the third.
  quoteId: discourses-3-24-c
  tryToday: >-
    Think of someone else who is good to a person you love. Say one appreciative thing about them in that person’s hearing.
  options:
    - id: a
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Say that it would be nice to give Grandma a turn this time.
      outcome: >-
        She says “Okay” very quickly, and stops mentioning him at your house. Half her life is now something she keeps from you. You reckon her love as a fixed sum from which his share is taken.
    - id: b
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Say yes, and that you will save him a place.
      outcome: >-
        You spend an hour with your knee against his, and it is not comfortable. A sheep looks out from the stage, counts three faces and forgets her line with joy. One more person caring for her has made you no less her father.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Say yes, and go to the afternoon dress rehearsal on your own.
      outcome: >-
        She looks for you on the night, though she knew, and concludes that asking drove you off. You had decided that you were being replaced, and so you vacated the seat.

- id: failed-mock
  version: 1
  title: Twenty-two of your thirty pupils failed
  tags: [failure, teaching, responsibility]
  situation: >-
    You are proud of the way you teach chemical equations, and spent three weeks on them. In the mock exam twenty-two of the thirty got that section wrong, nearly all in the same way. They did well on everything else, and the class next door had no trouble. The real exam is in ten weeks.
  quoteId: discourses-2-17
  tryToday: >-
    Where several people have misunderstood you in the same way, find a new explanation instead of repeating the old one.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go through it again slowly, and set extra practice every week until it sticks.
      outcome: >-
        They make the same mistake more often and with greater confidence. You took it as given that the method was sound and the dose too low, since the method is the thing you are known for.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Tell your head of department that they would be better off with someone else.
      outcome: >-
        She spends an hour rebuilding you, and the class gets nothing out of it. One topic went wrong in one identifiable way. You enlarged that into a verdict on your whole career, which is harder to act on.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Find out how the teacher next door does it, then use her way.
      outcome: >-
        Within ten minutes you see the step that your clever shortcut skips. It is galling, as she has been teaching for two years. The results were information about the teaching, and they came with ten weeks to spare.

- id: staffroom-secret
  version: 1
  title: You know why she keeps missing Mondays
  tags: [work, confidence, gossip]
  situation: >-
    In the staff kitchen, people who have been covering for Priya are calling her lazy. You know that she spends those Mondays having fertility treatment, that the manager has approved it, and that she has begged you to tell nobody. Someone turns to you: “You’re her friend. What’s going on?”
  quoteId: on-tranquillity-of-mind-7
  tryToday: >-
    Keep one thing you know about another person entirely to yourself today, including the fact that you know it.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say that if they knew what you know, they would be ashamed.
      outcome: >-
        By lunch they have narrowed it down to cancer or a baby, and someone squeezes her arm. You kept the letter of the secret and spent the rest of it, for the pleasure of being the one who knows.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Say calmly that she has always pulled her weight with you, and that cover is a matter for the manager.
      outcome: >-
        They are not satisfied, and go on thinking a little less of her. That is a price she chose with her eyes open. You could have cleared her name in a sentence, and the sentence did not belong to you.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell them the truth in confidence, so that the talk stops.
      outcome: >-
        They are stricken, and so kind to her that she knows at once. Now the whole floor is waiting for her results. You found the unfairness unbearable, and overruled the person who had decided to bear it.

- id: stung-once
  version: 1
  title: Another stranger with a story
  tags: [strangers, trust, helping]
  situation: >-
    Last month you gave twenty pounds to a man who had lost his train fare, and a week later heard him losing it again. Tonight at the same station a woman with a suitcase says that her phone has died. She asks if you would ring her daughter to say which train she is on.
  quoteId: letters-81-1
  tryToday: >-
    Think of a rule you made after being let down once. Check whether it is being applied to people who did nothing.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Dial the number yourself and pass on the message.
      outcome: >-
        A voice says, “Oh, thank God, she never charges it.” It has taken forty seconds, and the phone never left your hand. You looked at what this person was asking, which was little, and left the other man out of it.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Say sorry, and show her where to find the information desk.
      outcome: >-
        It closed at eight. From the train you see her asking someone else. One man’s lie has become your estimate of everybody, so he has had a good deal more from you than twenty pounds.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Ask her a few questions first, to see whether the story holds together.
      outcome: >-
        She answers two, colours, and says not to bother. There was nothing here to be cheated out of. What mattered most to you was never again feeling a fool, and a tired woman was searched on that account.

- id: unfair-diagnosis
  version: 1
  title: You did everything right and got it anyway
  tags: [health, diagnosis, unfairness]
  situation: >-
    You have run, eaten lentils and gone to bed early for thirty years, and you have just been diagnosed with heart disease. It is largely inherited. Your brother, who smokes, is fine. The hospital offers a course on living with it, covering your new medicines and safe exercise, starting on Monday.
  quoteId: discourses-2-5
  tryToday: >-
    Think of one good habit of yours, and name what it gives you today, apart from anything it is supposed to guarantee.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Pass the place on to someone who needs the basics, and tighten up your own routine.
      outcome: >-
        You train harder on tablets that you do not understand, and faint on a towpath. Sitting among people who had brought it on themselves seemed like accepting a false charge. Nobody had made one.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Ease off the regime and start enjoying yourself, as your brother has.
      outcome: >-
        You do not even like the pies. You are on strike against an employer who does not exist, having believed that good conduct bought a contract. It only ever improved the odds, and it still would.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Go on Monday, and sit through the part about vegetables to get to the rest.
      outcome: >-
        The vegetables take an hour. Then you learn three things that you did not know, one from a bus driver with the same tablets. It is no fairer than it was. The genes were dealt to you, and this part you get to play.

- id: leaving-do
  version: 1
  title: She did not take your advice, and the party is tonight
  tags: [friends, advice, goodbye]
  situation: >-
    Your friend is giving up a secure job to run a hostel in Portugal. In the spring you told her, fully, why you think it is a mistake. She listened, checked her figures, and decided to go. The contracts are signed. Tonight is her leaving party, and she has asked you to say a few words.
  quoteId: letters-63-8
  tryToday: >-
    Find one matter on which you have already given your view, and resolve not to give it again unless asked.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Make a warm speech, then take her aside to go over a fallback plan.
      outcome: >-
        She spends part of her last evening defending herself by the coats. When things get hard out there, you are the one she does not tell. You felt that if you stopped warning her, whatever happened would be your fault.
    - id: b
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Toast her nerve, and book a bunk for May.
      outcome: >-
        You still think that it may fail, and you said nothing you do not believe. She hugs you hard. Giving the advice was your part and deciding was hers, and both have been properly done.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Be honest that you had your doubts, and say that you hope she proves you wrong.
      outcome: >-
        It gets a laugh, and her mother looks ill. Everyone now knows where you stood, should it be needed later. You used her send-off to get your forecast on the record.

- id: refund-for-stars
  version: 1
  title: The seller will pay you to change your review
  tags: [online, review, honesty]
  situation: >-
    The phone charger you bought got hot enough to scorch the bedside table, and you said so in a review, with a photograph. Now the seller writes, very humbly. It is a small family firm, and they offer a refund plus £40 if you will take it down. The charger is still on sale, unchanged.
  quoteId: meditations-3-7
  tryToday: >-
    Think of a warning from a stranger that once saved you trouble. Leave an equally useful one for someone else.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Take the money, and reword the review to say that the service was excellent.
      outcome: >-
        The service was excellent, so it hardly feels like lying. The average creeps up to four and a half stars. You treated the review as your own property, to be sold, when its whole value was to people you will never meet.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Turn them down, and put one star on everything else that they sell.
      outcome: >-
        The site removes all your reviews as a campaign, including the true one. You felt that people who would try a bribe deserve whatever they get, and so you published opinions of things you have never used.
    - id: c
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Leave it as it is, and pass their offer and your photograph to the site.
      outcome: >-
        They write twice more, mentioning their children, and you feel a brute. You claim the ordinary refund that you were owed anyway. Somebody is about to plug one of these in beside a cot, and may read the reviews first.

- id: walking-alone
  version: 1
  title: Your walking partner has given up
  tags: [habits, exercise, company]
  situation: >-
    For three years you and a neighbour have walked round the reservoir at seven each morning, and it has done you more good than anything. Last night she told you that she has a new job and must stop. The path is safe and well used. It is ten to seven, and drizzling.
  quoteId: discourses-2-18
  tryToday: >-
    Do by yourself, once, something that you normally need another person to get you to do.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Put your hood up and go round on your own, at the usual time.
      outcome: >-
        It is duller, and seems longer. At the far end you notice a heron that the two of you must have been talking past for years. She made it easier to go, but the legs have been yours all along.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Stay in today, and put a card on the noticeboard for a new partner.
      outcome: >-
        Someone replies in three weeks, who can do some Thursdays. By then seven o’clock has closed over. You believe that you only ever went because you were expected, and have arranged never to test it.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Let the walks end with her, and look for something new in the spring.
      outcome: >-
        By spring your hip is stiff and your mornings are shapeless. You have lost her company, which is a pity. You decided that the water, the air and the exercise must all be handed back with it.

- id: time-to-go
  version: 1
  title: You said that twelve years would be enough
  tags: [success, leadership, succession]
  situation: >-
    You founded a charity for young carers and have chaired it for twelve years. It has never been stronger. You promised to hand over this June to your deputy, who is ready and turned down another post on the strength of it. Now two trustees murmur that nobody could replace you, and a big new grant is coming.
  quoteId: meditations-8-33
  tryToday: >-
    Teach someone else one thing that at present only you can do, and let them do it without you in the room.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stay one more year, to see the grant safely in.
      outcome: >-
        Your deputy says that she understands, and leaves in October. Now nobody really could replace you. There will always be something to see safely in; you heard a compliment and took it for a duty.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Step down in June, and keep a seat on the board to support her.
      outcome: >-
        Whenever she proposes anything, the table looks at you. She has the title and you have the charity. You could not picture it thriving without you, or yourself without it, and have made sure that neither is tried.
    - id: c
      kind: reason
      motive: temperance
      xp: 25
      text: >-
        Go in June, and stay away for a year unless she calls.
      outcome: >-
        She changes the logo and drops your favourite project, and calls only once. Your Tuesdays are very quiet. You set out to build something that young carers could depend on, and that meant something that did not depend on you.

- id: after-the-flood
  version: 1
  title: The insurer needs the list by Friday
  tags: [loss, flood, priorities]
  situation: >-
    The river came through your ground floor on Sunday. The insurer needs a list of the damage by Friday, before it will pay for somewhere to live. The photographs that could be saved are already drying. It is Wednesday, and you have spent two days peeling apart the ones that cannot. Your nephew has come with a laptop.
  quoteId: discourses-1-1
  tryToday: >-
    When several things are wrong at once, pick out the one that will be worse tomorrow if you leave it, and begin there.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Ask him to come back tomorrow, once you have been through the last album.
      outcome: >-
        The last album is grey pulp, like the others, and there is a box behind it. The list goes in late and half complete. Stopping felt like abandoning the people in the pictures, and none of them was in there.
    - id: b
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Leave the albums, and go from room to room calling things out while he types.
      outcome: >-
        It takes five hours, and you have to sit on the stairs twice. He asks about the piano, and you tell him things that were never in any photograph. You gave the day to the part that could still come out better or worse.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Have him help you write to the council about the drains that it never cleared.
      outcome: >-
        It is a strong letter, and would have been just as strong next month. Friday arrives with no list. Finding who was to blame felt like getting something back, and you still have nowhere to sleep.
