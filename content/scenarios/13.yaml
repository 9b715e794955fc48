- id: benched-for-final
  version: 1
  title: Your daughter spends the final on the bench
  tags: [family, children, sport]
  situation: >-
    Your eleven-year-old went to every netball practice this season, and in the final the coach never put her on. It is the only match she has sat out. The team won by a goal. She is running towards you with a medal round her neck, hoarse from cheering. You have been seething since half-time.
  quoteId: meditations-4-7
  tryToday: >-
    Before taking offence on someone else’s behalf today, look at whether they have taken any.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Hug her, then have a quiet word with the coach about fairness.
      outcome: >-
        She watches from the edge of the team photograph, and can tell from your back what it is about. In the car she asks if she did something wrong. There was one injured party at that match, and it was you.
    - id: b
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Admire the medal and join in the cheering.
      outcome: >-
        She talks you through the last goal three times, saying “we” throughout. Your jaw unclenches somewhere on the ring road. She has judged this a wonderful day, and you could find no good reason to correct her.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Tell her it is all right to feel sad about not playing.
      outcome: >-
        She had not been, but she trusts you, and by the car park she is. The medal goes in a drawer. You were so sure that a harm had been done that you handed her your own disappointment to carry.

- id: gearbox-fault
  version: 1
  title: The buyer has not noticed the gearbox
  tags: [money, selling, honesty]
  situation: >-
    You are selling your motorbike for £2,900, which you need for a rental deposit. Once it is hot, it jumps out of third gear; the garage quoted £600. The buyer, a student, has ridden it round the block and come back grinning. He has asked no questions and is opening his banking app.
  quoteId: meditations-9-5
  tryToday: >-
    In one exchange today, mention the drawback that the other person has not thought to ask about.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Stop him before he pays, and go and fetch the garage’s quote for the gearbox.
      outcome: >-
        His face falls, and he goes away to think. You sell a week later for £2,300 and have to borrow the rest. That is what the bike was worth, and nobody will find out about third gear while overtaking.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Take £300 off the price, and tell him to get the bike serviced.
      outcome: >-
        He thinks you are the nicest seller he has met. The discount bought off your conscience at half price and spared you an awkward minute. He rides away without the one fact that could keep him upright.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Make clear that it is sold as seen, and answer truthfully whatever he asks.
      outcome: >-
        He asks about the tyres. You get your deposit, and for months you look twice at every red bike. You let the money persuade you that honesty depends on the other person’s guessing the right question.

- id: cup-final-knock
  version: 1
  title: A clash of heads with twenty minutes left
  tags: [health, injury, sport]
  situation: >-
    In the Sunday league cup final you clash heads going for a corner. For a few seconds the pitch swims, and you cannot think which way you are playing. Then it clears and you feel fine. It is one-all, there are no substitutes left, and nobody saw how dazed you were.
  quoteId: letters-14-1
  tryToday: >-
    Decide now on one bodily warning that will always make you stop, so that you need not decide in the moment.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Drop back into defence and stay out of any headers.
      outcome: >-
        The first high ball comes, and you head it without thinking. You are sick in the car park afterwards and end the day in hospital. Being needed for twenty minutes had seemed weightier than the brain you need for fifty years.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Take five minutes on the touchline, and go back only if you still feel fine.
      outcome: >-
        You do feel fine, as people with such injuries often do, so you go back. The test was set and marked by someone who badly wanted to play and had just been hit on the head.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Walk off to find the first-aider, leaving the team with ten.
      outcome: >-
        They lose two-one, and somebody mutters. You are sent to be checked, and may never know whether it mattered. You would have ordered any teammate off for the same few seconds, and your own skull is no different.

- id: her-new-life
  version: 1
  title: Your wife has found something of her own
  tags: [love, jealousy, hobbies]
  situation: >-
    A year ago your wife joined a sea-swimming group. She is fitter, funnier and full of people you have not met. She has never missed your Friday supper or your Sunday walk. Now she mentions a weekend in Donegal with them, on dates when you have nothing planned. You hate cold water.
  quoteId: letters-35-1
  tryToday: >-
    Ask someone close to you about a pleasure of theirs that has nothing to do with you, and enjoy the answer.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Buy a wetsuit, and put your name down for the weekend too.
      outcome: >-
        She says that would be lovely, a moment late. You shiver on a rock while she keeps swimming back to check on you. You had no wish to swim; you thought that any happiness you were not present for was a risk.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Tell her to go, and dig out your old fiddle for the weekend.
      outcome: >-
        Saturday evening is long, and you play badly. She comes home salty and talkative, and you have a little news yourself. Nothing she has gained was taken from you, and you get to live with the person it is making.
    - id: c
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Be honest that you feel left behind, and ask her to skip this one.
      outcome: >-
        She stays, kindly, and the two of you go to a garden centre. It was honest, but she had neglected nothing. What hurt was that she has something and you do not, and now neither of you has.

- id: cashier-accent
  version: 1
  title: The man ahead of you mocks the cashier
  tags: [strangers, bullying, shop]
  situation: >-
    The man ahead of you is making the young cashier repeat herself, imitating her accent each time. He is about seventy, and no danger to anyone. Now he has called over the supervisor and is claiming that the girl was rude to him. She was not. She has gone very still.
  quoteId: on-tranquillity-of-mind-4
  tryToday: >-
    Tell a supervisor, in person or in writing, about one member of staff who did their job well.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Interrupt, and give the supervisor your own account of what was said.
      outcome: >-
        The man tells you to mind your own business, and your voice wobbles. The supervisor takes your name. A complaint that would have been one word against another now has a witness, which only you could supply.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Wait until he has gone, then tell her that she handled it beautifully.
      outcome: >-
        She thanks you and scans your milk. The complaint is already in the book, uncontested. Your sympathy was real, and you held it back until the moment when it could cost you nothing and do her no good.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Ask him, in a level voice, how many languages he speaks.
      outcome: >-
        Someone in the queue laughs, and he doubles his volume. The supervisor now has two difficult customers and still no idea what happened. You went for the person who deserved something, and overlooked the one who needed something.

- id: wrong-year-slide
  version: 1
  title: Your trainee gets a date wrong in front of the client
  tags: [work, mistake, tact]
  situation: >-
    Anjali is giving her first presentation to a client, and after a shaky start she has the room. In passing, she says that your firm was founded in 1998. It was 1989. Nothing turns on it, and all her prices and deadlines are right. You are known for your accuracy, and are sitting beside her.
  quoteId: on-anger-3-36-b
  tryToday: >-
    Before you correct anyone today, ask what would go wrong if the error stood until you were alone with them.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Give the right year in four words, and hand straight back to her.
      outcome: >-
        She apologises, loses her place, and looks at you before every figure that follows. So does the client. The date mattered to nobody, but you could not sit beside an error in case it was thought to be yours.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Send the client a correction this afternoon, with a copy to her.
      outcome: >-
        The client had not noticed, and now wonders what else needs checking. Anjali learns of it from her inbox. You imagined some future day on which the slip would be discovered, and insured yourself at her expense.
    - id: c
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Let it pass for now, and mention it privately afterwards.
      outcome: >-
        It itches for the remaining twenty minutes. In the lift you tell her what went well and then the year, and she groans and writes it down. A wrong price would have needed you at once; this could wait for a better room.

- id: his-workshop
  version: 1
  title: Your son has hired a skip for Saturday
  tags: [loss, belongings, widow]
  situation: >-
    Your husband died seven weeks ago. You are eating, seeing friends and getting through the paperwork. His workshop is as he left it, and some evenings you like to sit there. Nobody needs the space, and you are not moving. Your son, who thinks it is holding you back, has hired a skip for Saturday.
  quoteId: letters-63-7
  tryToday: >-
    If someone is hurrying you over a thing that has no deadline, thank them and say when you will think about it again.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Choose three of his tools to keep, and help carry out the rest.
      outcome: >-
        Everyone says how well you are doing. On Monday evening you open the door on a swept floor, and have nowhere to sit. You wanted to be seen coping, and gave up one of the ways in which you were.
    - id: b
      kind: reason
      motive: wisdom
      xp: 25
      text: >-
        Say that you are not ready, and leave it all where it is for now.
      outcome: >-
        He loses the deposit and worries aloud to his sister. One evening he comes and sits there with you, and picks up a chisel. Your life is going on, and the room is helping. It can be cleared when it has stopped.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Cancel the skip, and ask him for his key back.
      outcome: >-
        He puts it on the table and does not ring for a fortnight. Hiring a skip was the only thing he had been able to think of doing. You saw someone throwing his father away, and forgot that he had lost one.

- id: back-seat-echo
  version: 1
  title: A small voice from the back seat
  tags: [habits, swearing, children]
  situation: >-
    A van pulls out in front of you on the way to nursery. Before you can open your mouth, your four-year-old calls the driver exactly what you would have called him, in exactly your tone. Then she looks at you in the mirror, pleased to have helped.
  quoteId: letters-6-5
  tryToday: >-
    On your next journey, speak about other travellers as if someone were learning the language from you.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Explain that some words are only for grown-ups, and that she must not use them.
      outcome: >-
        She learns that contempt is a privilege of age, and saves the word for nursery. You located the problem in the back seat. She is only a very accurate recording, and tomorrow you will be making another.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Keep your eyes on the road, say nothing, and let the word die of neglect.
      outcome: >-
        The word may well fade. The lesson that other drivers are enemies continues every morning at ten past eight. Ignoring it is sound advice about children, and it suited you because it required nothing of the adult.
    - id: c
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Say she got that from you, and put her in charge of catching you at it.
      outcome: >-
        She catches you five times before Friday, with great joy, once in front of your mother. It is humbling how often it comes. A habit you had stopped hearing now has a bell on it.

- id: eight-month-list
  version: 1
  title: Your waiting list is eight months long
  tags: [success, prices, craft]
  situation: >-
    Your upholstery has become known, and the waiting list runs to eight months. You have not changed your prices in five years, while fabric and rent have risen by a third. You work six days to clear less than you did at the start. Others nearby charge far more. A new enquiry has come in.
  quoteId: letters-42-7
  tryToday: >-
    Work out what one thing you regularly give really costs you in hours. Decide afresh whether the terms are right.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Quote a third more, and make that the price from today.
      outcome: >-
        The enquirer goes elsewhere, and an old customer says that success has changed you. The list settles at four months and you get your Saturdays back. A fair price has to be fair to the person holding the tacks as well.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Add five per cent, and explain the cost of fabric.
      outcome: >-
        Nobody objects, and nothing changes; the rent takes it by spring. You chose the figure by asking what no one could possibly mind. Eight months of people queuing had not convinced you that they come for the work.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Hold your prices, and stay someone ordinary people can afford.
      outcome: >-
        You like being that person, and dealers like it too: two of them resell your chairs at double. Ordinary people cannot wait eight months. The reputation is costing you a day a week and, lately, your wrists.

- id: fathers-comments
  version: 1
  title: Your father comments on everything you post
  tags: [online, embarrassment, parents]
  situation: >-
    You are a barrister, and post now and then about cases of note. Your father, 81, has discovered the site. Under each post he writes something like “Well done love, are you eating properly, Dad.” He gives nothing private away and no client has mentioned it. Today a judge you admire has commented just beneath him.
  quoteId: meditations-6-39
  tryToday: >-
    Think of something harmless about your family that you tidy away in company. Leave it showing once.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Show him how to send you private messages, as something special between you.
      outcome: >-
        He is not fooled, and says he is sorry if he showed you up. He sends no messages. You were guarding against a sneer that nobody had made, and the posts look very professional now.
    - id: b
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Answer the judge on the law and your father on the eating.
      outcome: >-
        Both replies sit there for anyone to see. One colleague teases you; another says she would give a lot for one more comment from hers. People had probably guessed that you have a father, and think no less of your advocacy.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Get in first with a fond joke about your biggest fan.
      outcome: >-
        It gets more likes than the article. He reads it several times, and works out that he is the funny part. The joke told your peers that you know how it looks, and you bought that at his expense.

- id: second-choir
  version: 1
  title: After thirty years, the second choir
  tags: [failure, ageing, audition]
  situation: >-
    At 62 you have failed the chamber choir’s re-audition. It was sung behind a screen, and you heard the top notes go yourself. The director offers you a place in the community chorus, which takes all comers and sings easier music. Singing with other people is still the best part of your week.
  quoteId: letters-123-3
  tryToday: >-
    Do something you enjoy at a level that would impress nobody, and notice how much of the enjoyment is still there.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Thank him, and retire from singing with your standards intact.
      outcome: >-
        Everyone says how gracefully you took it. On Tuesdays you now watch television. You had believed that you loved singing, and have acted as though what you loved was being picked.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Take lessons for a year, and audition again before you join anything.
      outcome: >-
        The teacher is good, and honest about what a year can do at the top of the range. You practise alone for twelve months, towards the voice you had at forty. The one you have could have been in company all along.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Turn up to the chorus on Tuesday with a pencil.
      outcome: >-
        The basses are flat and the first evening is hard to sit through. By Easter the woman beside you has learnt to hold a line by leaning on yours. The top notes were on loan, and the rest still works.

- id: third-flatmate
  version: 1
  title: Your flatmate’s boyfriend has a shelf in the fridge
  tags: [friends, flatmate, rent]
  situation: >-
    You share a small flat with your friend Noor, splitting everything in half. Since summer her boyfriend has slept there six nights a week. He is pleasant, takes long showers and pays nothing. You have never said that you mind. The agent has sent a new twelve-month lease, due back in three weeks.
  quoteId: enchiridion-29
  tryToday: >-
    Before you renew anything by default, a subscription or an arrangement, name the one term you would change, and to whom you must say so.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Tell Noor you will not sign until you two have settled his nights or his share.
      outcome: >-
        She is embarrassed, then defensive, and the flat is quiet for two days. He ends up paying a quarter. She could hardly have answered an objection she had never heard, and this was the last month in which either of you was free.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Sign for the sake of the friendship, and bring up the bills at a calmer moment.
      outcome: >-
        No calmer moment comes, and you have now agreed in writing to a year of it. You start labelling your milk. You thought the friendship too fragile for one conversation, and have set it to bear twelve months of resentment.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Find a room elsewhere, and give Noor proper notice with no hard words.
      outcome: >-
        She is bewildered, and keeps asking what she did. You say it is just time for a change. It is all very civil, but she has been tried and sentenced without ever being told the charge.

- id: cancelled-in-gown
  version: 1
  title: Your operation is cancelled at the theatre door
  tags: [health, hospital, delay]
  situation: >-
    You have waited ten months for a new hip, arranged cover at work and fasted since midnight. At two in the afternoon, in your gown, you learn that the theatre is needed for a road accident. A clerk comes round with a clipboard. She has no new date, though there is a list for short-notice slots.
  quoteId: on-tranquillity-of-mind-13
  tryToday: >-
    When something is cancelled or late today, ask one question about what can be done next before you say anything about what happened.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Say that you will stay in the bed until someone gives you a date.
      outcome: >-
        You stay until seven, hungry, and a more senior person tells you the same thing. The clerk has gone home with her list. You behaved as though someone were withholding a theatre, when there was a stranger on the table in it.
    - id: b
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Get your name on her list, then dress and find some lunch.
      outcome: >-
        You are bitterly disappointed, and the hip hurts all the way to the canteen. The call may come in a week or in three months. Of everything that happened today, the list and the lunch were the parts left to you.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell her others need it more, and that you will wait your turn.
      outcome: >-
        She calls you a lovely patient and moves on, and the man in the next bed takes the short-notice place. Asking would have deprived no accident victim. You preferred being no trouble to being able to walk.

- id: lift-home
  version: 1
  title: Your date insists on driving you home
  tags: [love, dating, safety]
  situation: >-
    On a first date, he has twice ordered you wine after you said no, and laughed when you pushed it away. Otherwise he has been charming. He has had only one glass himself. Now he says he will run you home and will not hear of a taxi. He does not yet know where you live.
  quoteId: meditations-12-4
  tryToday: >-
    Say one no today without softening it into a maybe, and notice how the other person takes it.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Accept, but share your location with a friend and get out a street early.
      outcome: >-
        You spend twenty minutes with your hand near the door, and he insists on the right street. The pressure was his doing, and it is hard to resist. It worked by making rudeness feel like the nearer danger, though you owed him no politeness.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stay for coffee, and tell him frankly how the business with the wine came across.
      outcome: >-
        He is fascinated, argues every point and orders you a brandy. The restaurant empties. You believed that you could make him understand, but he had heard you say no twice, and understanding was never the difficulty.
    - id: c
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Quietly ask the staff to call you a cab, and wait for it beside them.
      outcome: >-
        He says you are being ridiculous, and perhaps he would only have driven you home. You will never know, and do not need to. He had overruled three small refusals, which was enough to go on.

- id: whole-blame
  version: 1
  title: The review has your name on every line
  tags: [failure, blame, responsibility]
  situation: >-
    The festival you ran lost £30,000. You overestimated ticket sales, which accounts for about a third of it. The rest came from a storm, and from the board’s decision, against your written advice, to drop the insurance. The draft review blames your planning alone. The chair asks you to sign so that everyone can move on.
  quoteId: on-constancy-16
  tryToday: >-
    Take something that went wrong and divide it honestly into your part, other people’s and nobody’s. Claim the first, all of it and no more.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Refuse to sign for anything beyond the ticket forecast.
      outcome: >-
        The chair finds you difficult, and you are not asked back. The final version gives the insurance one line, and next year they buy some. A review is for finding out what happened, and a false confession spoils it as surely as an excuse.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Sign it, since the person in charge should carry the result.
      outcome: >-
        It feels noble, and the board is very grateful. Having learnt that the trouble was you, they go uninsured again. Taking all the blame let you be the largest figure in the story, larger even than the weather.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Reply to the whole board with your insurance email attached.
      outcome: >-
        It lands hard, and they answer with your ticket forecast, which you had not mentioned. Now each side has a document. You wanted them to feel accused as you had, and left out your third just as they left out theirs.

- id: shapeless-days
  version: 1
  title: Retirement has turned into television
  tags: [habits, retirement, routine]
  situation: >-
    Eight months after your last shift as an electrician, you are watching quiz shows at eleven in the morning and enjoying none of them. You have twice drawn up a timetable for yourself and ignored it. The repair café needs someone for lamps and toasters, every Tuesday at nine, and wants an answer.
  quoteId: letters-122-3
  tryToday: >-
    Put one thing in this week’s diary at a fixed hour, with somebody who will notice if you do not come.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Offer to help out now and then, and see how it suits you.
      outcome: >-
        They say to drop in any time, and so no particular Tuesday is the one. You were protecting your freedom from being tied down. For eight months it has been entirely free, and you have seen what it does.
    - id: b
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Offer them every Tuesday until the summer, so that your name goes on a printed rota.
      outcome: >-
        On the second Tuesday it is raining and you would give anything to stay in, but a woman is bringing a lamp. Monday acquires a purpose too, sorting your tools. You always did get up for other people.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Get your own days in order first, and then take it on.
      outcome: >-
        The third timetable is the best yet, and lasts until Thursday. You feel that a grown person should not need an appointment to get dressed. For forty years you had one, and thought no less of yourself.
    - id: d
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Book a long trip, to come back with a fresh start.
      outcome: >-
        Three weeks in Canada are splendid. The sofa is where you left it, and the café has found someone else. You looked for one large event to cure something that happens every ordinary morning.

- id: partners-messages
  version: 1
  title: The senior partner has not stopped
  tags: [work, harassment, reporting]
  situation: >-
    A month ago you told a senior partner, in writing, to stop touching your shoulders and messaging you at night. He apologised. Last week the hand was back, and there are five new messages, all saved. The firm has a complaints procedure that bypasses him. Your training contract has a year to run.
  quoteId: enchiridion-35
  tryToday: >-
    Find out today whom you would go to if you or a colleague were mistreated at work. Write down the name.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Decide that he has no power over your mind, and get through the year.
      outcome: >-
        You plan your routes round the building and sleep with the phone in another room. He cannot touch your character, true. That was never a reason to let him touch your shoulders, and enduring it is taking most of your strength.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Speak to him face to face, firmly, and give him one last chance.
      outcome: >-
        He apologises beautifully, with the door shut, and is good for nine days. Anyone might dread a complaint in your position. But he understood your wishes a month ago, and you owe him neither another chance nor a meeting alone.
    - id: c
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Lodge a formal complaint this week, with the dates and messages attached.
      outcome: >-
        It is slow and unpleasant, and one colleague stops chatting to you. You take outside advice and lean on your friends. The firm may or may not act well. None of this was your doing, and you have stopped managing it alone.

- id: last-club-night
  version: 1
  title: The club is closing after all
  tags: [loss, community, endings]
  situation: >-
    The social club where you have danced every Saturday for twenty-five years will close in May. There are thirty members left and the roof needs £200,000. You fought it, the vote went against you, and the sale has been signed. The secretary, who voted to sell, asks if you would organise the last night.
  quoteId: meditations-4-48
  tryToday: >-
    Think of something in your life that is coming to an end. Do one thing to help it end well.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Say yes, and start tracking down the old band and everyone who ever belonged.
      outcome: >-
        Two hundred come, and you think bitterly that they might have come sooner. Then the band starts. You cry during the last waltz and help stack the chairs. Whether it ended had been settled; how it ended was still open.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Ask her to hold off while you find out whether the building could be listed.
      outcome: >-
        The enquiry takes until June and comes to nothing. The club shuts on an ordinary Saturday with eleven people in. Planning a farewell felt like consenting, so you spent its last weeks at a desk.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Wish her well with it, and say it should be someone who voted to sell.
      outcome: >-
        The point goes home. She does her best with a playlist and some crisps, and you stay away. You have made her sorry, at the price of the only last night there was going to be.

- id: loan-day
  version: 1
  title: The student loan has landed
  tags: [money, student, budget]
  situation: >-
    You are nineteen, and there is £3,100 in your account, more than you have ever seen. It has to last fourteen weeks, and rent will take £2,100 of it. Your new flatmates, whom you badly want to keep, are booking a £380 weekend in Amsterdam. Tonight they are all going for pizza.
  quoteId: enchiridion-34
  tryToday: >-
    Divide what you have left this month by the days remaining. Look at that figure before you next look at the balance.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Book Amsterdam, and make it up with a strict budget and a bar job.
      outcome: >-
        It is a very good weekend. The bars are not hiring, and by November you have eleven pounds a week. The trip was paid for by a future person of iron discipline, whom you invented for the purpose.
    - id: b
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Say Amsterdam is beyond you, and go out for the pizza.
      outcome: >-
        One of the others looks relieved and drops out too. The photographs still hurt when they come. After rent you have about seventy pounds a week, which will stretch to a good many cheap evenings with the same people.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Put the whole loan into savings today, and say no to both.
      outcome: >-
        The money lasts beautifully. After the third refusal they stop knocking, and you hear them come home through the wall. You treated every pound as a danger, when ten minutes of arithmetic would have shown you what was safe to enjoy.

- id: recalled-heater
  version: 1
  title: The heater you sold is on a recall list
  tags: [online, promise, selling]
  situation: >-
    You listed an old heater for £20 and promised it to a student, who says her room is freezing. She is coming at six. At five, looking up the manual, you find that the model was recalled for catching fire. You message her. She replies that she will take her chances; she shares with five others.
  quoteId: discourses-2-15
  tryToday: >-
    Look at one promise you made before you knew what you know now. Ask whether keeping it still does the good you intended.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Go back on the deal, and send her a link to some other listings.
      outcome: >-
        She says that she is an adult and you have wasted her evening, and leaves you one star. She may be cold tonight. You had promised a working heater, which this is not, and five people upstairs had agreed to nothing.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Keep your word, and hand it over at six with the recall notice taped on.
      outcome: >-
        The notice is in the bin by seven. You listen to sirens differently all winter. Being someone who never breaks a promise mattered so much that you did not look at what the promise had turned into.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Let her have it for nothing.
      outcome: >-
        She is delighted, and it is exactly as likely to catch fire. You could not face disappointing her, and felt that if no money changed hands, whatever happened would have less to do with you.

- id: voted-other-way
  version: 1
  title: Your closest friend voted the other way
  tags: [friends, politics, listening]
  situation: >-
    Washing up after dinner, your closest friend mentions how she voted. It is the side you have spent a year calling stupid or wicked, sometimes to her face. In fifteen years you have never known her to be either. “I can tell you why, if you want,” she says, and goes on drying a plate.
  quoteId: meditations-6-53
  tryToday: >-
    State one view you oppose so fairly that someone who holds it would say, “Yes, that’s it.”
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Say yes, and listen carefully to the end.
      outcome: >-
        Two of her reasons seem mistaken to you, and the third concerns her brother’s town, which you knew nothing about. Your vote would be the same. Your theory of the people who voted otherwise has met a fact and needs some work.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Say that the friendship matters more, and agree to leave politics out of it.
      outcome: >-
        It sounds mature, and the evening ends pleasantly. There is now a room in her that you do not enter. You were afraid of what you might think of her, and so you go on imagining her reasons.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Ask her some careful questions that will show where it falls down.
      outcome: >-
        She recognises a cross-examination by the second question, and gives shorter and shorter answers. You win, and learn nothing. It had not crossed your mind that the conversation could have any use except her correction.

- id: letter-after-nine-years
  version: 1
  title: Your father writes after nine years
  tags: [family, estrangement, safety]
  situation: >-
    Your father beat you until you were big enough to leave. After nine years he has written to suggest lunch. The letter says there were faults on both sides and that life is short. You have built a steady life and do not want to see him. Your aunt rings to say he is getting old.
  quoteId: on-the-shortness-of-life-15
  tryToday: >-
    Notice one thing you are about to do only because a third person will be disappointed otherwise. Decide it again on its merits.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Agree to one lunch, somewhere public, with your aunt there too.
      outcome: >-
        He is genial, and recalls that you were a difficult child. You do not sleep properly for a month. Nothing in the letter suggested he had changed; you went so that your aunt would not think you hard.
    - id: b
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Tell your aunt the answer is no, and that it is not up for discussion.
      outcome: >-
        She says you will regret it when he is gone, and you may indeed feel many things. You can wish him no harm from where you are. His growing old does not oblige you to sit across from someone who still calls it mutual.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        List what he did, and send it to every relative tonight so that he has to admit it.
      outcome: >-
        It is all true, and yours to tell whenever you choose. Sent tonight, to make him pay, it puts your childhood to a family vote. You spend the winter waiting on an admission, with your peace back in his hands.

- id: priority-seat
  version: 1
  title: “That seat is for people who need it”
  tags: [strangers, disability, judgement]
  situation: >-
    You are 29 and look well. You also have a heart condition that makes you faint if you stand for long, which is why you are in the priority seat. A man across the crowded carriage announces that some people have no shame. Nobody else is asking for the seat. There are six stops to go.
  quoteId: meditations-11-13
  tryToday: >-
    When you catch yourself judging a stranger today, think of one fact you cannot see that would change the verdict.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Get out your hospital letter and take him through the diagnosis.
      outcome: >-
        He reads it and grunts, and thirty commuters now know about your heart. You have been acquitted by a man with no right to try you. His good opinion seemed so necessary that you paid for it with your privacy.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Stand for the six stops, holding on to the rail.
      outcome: >-
        By the fourth stop your sight is going grey at the edges, and a teenager has the seat. You knew that he was wrong and acted as if he were right, because being stared at felt worse than falling.
    - id: c
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Say quietly that you do need it, and go back to your book.
      outcome: >-
        He mutters, and some of the carriage probably sides with him. You read the same paragraph until your stop. He is mistaken about a stranger, which is a small misfortune of his, and you get home upright.

- id: recognised-at-door
  version: 1
  title: The head waiter knows your face
  tags: [success, fame, privilege]
  situation: >-
    Since you won a television baking contest, people recognise you. You have brought your mother to a busy restaurant without booking. The manager lights up and murmurs that you can have the window table; he will tell the family who reserved it that there was a mix-up. You can see them parking.
  quoteId: meditations-6-30
  tryToday: >-
    Notice one advantage that comes to you today because of who you are. Check whether somebody else is paying for it.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Thank him, ask him to keep their booking, and try the noodle bar over the road.
      outcome: >-
        She would have liked the window, and says so over the noodles. The family sit down to their dinner and never hear of you. The table was offered as a compliment, but it belonged to somebody, and came with a lie attached.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Accept, and quietly pay for the family’s drinks while they wait.
      outcome: >-
        They wait seventy minutes with free lemonade, and the youngest falls asleep. You feel rather generous. Having decided to take what was theirs, you set the compensation yourself, and it will be easier next time.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Meet the family at the door and insist they take the table.
      outcome: >-
        They are puzzled to be given their own table, and the manager is exposed in front of them. Someone takes a picture. A quiet no would have done the same good, without casting you as the benefactor.
