- id: ninety-days-late
  version: 1
  title: The customer who owes you wants a staircase
  tags: [money, invoice, self-employed]
  situation: >-
    You are a joiner working alone. A builder who brings you a third of your work owes £4,200, now ninety days late, and has missed two dates he chose himself. This morning he rings, cheerful as ever, with a staircase job. You would have to buy the oak up front.
  quoteId: letters-3-4
  tryToday: >-
    Think of one thing you are owed, whether money, a book or an answer. Ask for it in two sentences, with a date.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Take the job, and ask him to commit to a firm date for the old invoice.
      outcome: >-
        He names a third date as easily as the first two. With the oak, he now owes you nearly six thousand. Losing him looked like the great danger, and each job you take makes him dearer to lose.
    - id: b
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Tell him the staircase will have to wait until the whole £4,200 is in your account.
      outcome: >-
        He goes cool and tries another joiner. Half the money comes in March, and you have to chase the rest. It is a thin spring, but you have stopped lending to a man who has shown you how he repays.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Turn the job down, and let the other local trades know how he pays.
      outcome: >-
        Word reaches him by the weekend, and your invoice drops to the bottom of his pile. It felt like a public service. Yet you spoke to everyone except the one man who could pay you, just when he wanted something.

- id: always-texting-first
  version: 1
  title: You are always the one who texts first
  tags: [friends, messages, effort]
  situation: >-
    Scrolling back, you notice that you have started every conversation with Idris for two years. It had never bothered you. He always answers gladly and has never turned down a plan. When your father was in hospital, he drove you there four nights running. You have a free Thursday and would like a curry.
  quoteId: meditations-1-14
  tryToday: >-
    Message someone whose turn it is to message you. Before you send it, recall one thing they have done that you never had to ask for.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Text him about Thursday, the same as always.
      outcome: >-
        He replies in a minute with the name of a restaurant. You are the one who arranges things and he is the one who turns up with the car. Counted whole, the friendship has never been in your debt.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Leave a little room for him to make the next move.
      outcome: >-
        Seven weeks pass. He assumes you are busy and is sitting an exam nobody told him about. You chose the one measure of affection he is bad at, and have missed several curries proving it.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Tell him that it looks one-sided, and ask whether he really wants the friendship.
      outcome: >-
        He is mortified, and sets a reminder to text you on Mondays. The messages read like a reminder. You wanted proof that he cares, though four nights in a hospital car park had already supplied it.

- id: plain-coffin
  version: 1
  title: The funeral director turns to the oak
  tags: [loss, funeral, father]
  situation: >-
    Your father said more than once that he wanted the cheapest box they had and a decent lunch for everybody. There is £3,800 for the whole funeral, with nothing behind it. The director passes over the first page of the brochure. “Most families,” she says gently, “feel he deserves something more.”
  quoteId: letters-5-6
  tryToday: >-
    Ask someone you love what they would like in some small matter, and do exactly that, without improving on it.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Choose the oak, and ask to spread the cost over two years.
      outcome: >-
        It is handsome for forty minutes, and the payments run for twenty-four months. Spending felt like the last thing you could do for him. He had left you a different last thing to do, and it was cheaper.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Settle on the mid-range veneer, and keep the lunch simple to make up the difference.
      outcome: >-
        Nobody remarks on the veneer, and the sandwiches run out. It seemed a fair compromise, but the two parties to it were your father and what people might think. Only one of them had asked for anything.
    - id: c
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Turn back to the first page and order the cheapest one there.
      outcome: >-
        It looks very bare at the front of the chapel, and an aunt says so. Afterwards fifty people eat hot food and tell stories about him until four. You took him at his word, which he always liked.

- id: window-desk
  version: 1
  title: The ballot takes your window desk
  tags: [work, office, fairness]
  situation: >-
    After nine years beside a window, you have drawn a desk by the printer in the new office. Everyone agreed to the ballot beforehand, you included. The light and the chair are adequate. Your old view has gone to a trainee who is out on site three days a week.
  quoteId: discourses-2-5
  tryToday: >-
    Take the worse seat somewhere today, on the bus or at the table. After ten minutes, check how much you still notice it.
  options:
    - id: a
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Ask the trainee, with no pressure, whether she would like to swap.
      outcome: >-
        She has been here five months and you nine years, so of course she says yes. You get the window, and the floor learns what a ballot is worth. Her luck had come to look like something taken from you.
    - id: b
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Unpack your things by the printer.
      outcome: >-
        For a fortnight you miss the sky. Then you find you know everybody, since they all come to print. You would have called the draw fair had you won it, and it is the same draw.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Suggest to your manager that desks be matched to the days people are in.
      outcome: >-
        It is a sensible scheme, and she asks why you did not raise it before the draw. There is no good answer. The principle only occurred to you once you needed it to get back what you felt was yours.
    - id: d
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Accept the result, and work from the kitchen table on most days.
      outcome: >-
        Nobody notices that it is a protest. You miss the talk in which the next project gets shared out, and your kitchen faces a wall. The office was supposed to feel your absence, and you are the one who does.

- id: morning-tablet
  version: 1
  title: Did you take it this morning or not?
  tags: [habits, forgetting, routine]
  situation: >-
    You take one tablet a day for your thyroid, willingly, and your doctor has said that regularity matters. Since you went on to rotating shifts, you have missed it five times in a month, and twice could not remember either way. No two of your mornings are alike. Today’s is safely taken.
  quoteId: discourses-1-27-b
  tryToday: >-
    Choose one thing you keep forgetting, and tie it to something you do every day without fail, such as cleaning your teeth.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Take tomorrow’s when you wake, and make no more fuss about it.
      outcome: >-
        That works until the next run of nights. Plain resolve is the cure for reluctance, and you were never reluctant. A box with the days on it seemed to be for old people, so you went on guessing.
    - id: b
      kind: reason
      motive: wisdom
      xp: 10
      text: >-
        Spend the evening setting up a system, with a new pill box and alarms.
      outcome: >-
        It feels like a lot of apparatus for one small tablet, and a colleague teases you about the beeping. On Thursday you cannot remember, look, and know. Your old routine had been doing the remembering, and you have replaced it.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Go to your manager tomorrow and give up the shifts.
      outcome: >-
        You lose the allowance and the team you liked, and still forget it on holiday. Five lapses frightened you into thinking that your whole life was the trouble, before you had tried anything costing three pounds.

- id: aunt-herbal-cure
  version: 1
  title: Your aunt has a cure for your migraines
  tags: [health, advice, relatives]
  situation: >-
    Your migraines are finally under control, thanks to a neurologist and two years of trial and error. Your aunt, whom you see twice a year, has sewn you a pillow of lavender from her garden. She explains over lunch that it draws the pain out through the scalp.
  quoteId: on-benefits-2-22
  tryToday: >-
    When someone gives you advice you do not need today, find the wish behind it and answer that.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 10
      text: >-
        Thank her for the pillow and leave her theory alone.
      outcome: >-
        She beams, and shows you which bush it came from. You go on with your treatment, and the airing cupboard smells lovely. Nothing she believes about scalps can hurt you, and she spent three evenings sewing because your head hurt.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Thank her for the pillow, and tell her what the neurologist says.
      outcome: >-
        She listens, nods and slides the pillow back into her bag. Everything you said was correct. You took a present for a claim that needed answering, though nobody at the table was about to act on it.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Say you can feel it easing already.
      outcome: >-
        She is so delighted that she tells a neighbour with real headaches to try lavender before bothering the doctor. Thanks would have been enough. You supposed she needed to be right as well, and paid for that with a fib.

- id: wrong-valley
  version: 1
  title: You have led nine people down the wrong valley
  tags: [failure, mistake, leading]
  situation: >-
    It is your first time leading the walking club. Checking the map, you see that you took the wrong fork forty minutes ago. Going back means a climb, but gets everyone down by dusk. A sheep track might cut across; it is not on the map. The others are chatting happily.
  quoteId: discourses-2-15
  tryToday: >-
    Catch one small error of yours today while it is still cheap, and say aloud, “I got that wrong.”
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Fold the map and lead on down the sheep track, which heads the right way.
      outcome: >-
        It ends in a bog, and you finish by the light of phones. Nine people took a gamble they did not know about. The chief merit of the short cut was that it needed no announcement.
    - id: b
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Stop the group, say you misread the map, and lead them back uphill.
      outcome: >-
        There are groans, and a joke that will follow you for years. Everyone is at the cars by dusk. The forty minutes were already spent, and the only thing left to decide was whether to add to them.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Own up to the mistake, set out both routes, and let the group decide between them.
      outcome: >-
        They debate for twenty-five minutes of daylight, without a map between them, and split five to four. It looked democratic. You knew which way was safe, and wanted the next decision to be somebody else’s fault.

- id: father-sells-up
  version: 1
  title: Your father is selling the house you grew up in
  tags: [family, parents, change]
  situation: >-
    Three years a widower, your father is 74, sharp and solvent. He announces that he is selling the family house to buy a small flat and travel with Sylvia from his Italian class. His solicitor has been through it all. He would like your boxes out of the loft by June.
  quoteId: meditations-7-18
  tryToday: >-
    Notice one choice of a relative’s that you would not make and that harms nobody. Ask them what they are looking forward to about it.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Suggest he lets the house for a year first, in case he wants to come back.
      outcome: >-
        To please you he becomes a landlord, and takes calls about the boiler in Bologna. He never did want to come back. You were the one who needed the house to stay, because your mother still seems to be in it.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Take Sylvia to lunch and ask, in a friendly way, about her own plans.
      outcome: >-
        She understands perfectly that she is being interviewed, and so does he. There was no sign of anything wrong, and a solicitor had looked. You treated his happiness as a symptom, and he now tells you less.
    - id: c
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Hire a van for May and ask which rooms he wants help with.
      outcome: >-
        You cry in the loft over a box of your mother’s patterns, and he comes up and sits with you. The house goes in July. It was his to sell, and the years he has left are his to spend.

- id: aisle-seat
  version: 1
  title: A couple would like your aisle seat
  tags: [strangers, travel, refusing]
  situation: >-
    You paid extra for an aisle seat on a six-hour flight, because your knee locks unless you can straighten it. A man asks if you would swap so that he can sit beside his girlfriend. His is a middle seat, twelve rows back. Both are well, and the queue behind is listening.
  quoteId: meditations-8-30
  tryToday: >-
    Turn down one small request today in a single friendly sentence. Notice the urge to add a second.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Say sorry, no, and stay where you are.
      outcome: >-
        The girlfriend sighs and takes the armrest. It is a chilly hour, and then everyone watches a film. He was free to ask and you to refuse, and two adults come to no harm twelve rows apart.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Give him the seat, and walk the aisle every half hour.
      outcome: >-
        The seat-belt sign stays on for two hours, and you limp through the first days of your trip. It passed for kindness. Mostly you rated ten seconds of strangers’ disapproval as worse than six hours of pain.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Point out politely that they could have paid to sit together.
      outcome: >-
        He says their booking was changed that morning, and now there is an argument with an audience. The seat was already yours. You heard a request as an imposition, and wanted him to be sorry he had made it.

- id: months-apart
  version: 1
  title: Nothing since the move
  tags: [love, intimacy, silence]
  situation: >-
    You and your wife have not made love since moving house five months ago. Neither of you has mentioned it. She is affectionate, and tired. Lying awake, you have worked out three explanations, each worse than the last. It is Sunday morning, and the two of you are walking to the market.
  quoteId: meditations-10-12
  tryToday: >-
    Pick one thing you have been guessing about someone close to you. Put it to them as a question you do not know the answer to.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Give her all the time she needs, and let her be the one to bring it up.
      outcome: >-
        She is extending you the same courtesy. By autumn the silence has become a second problem, harder to mention than the first. You called it patience, but you were waiting because you believed one of your three explanations.
    - id: b
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Say, somewhere between here and the market, that you miss her and wonder how it is for her.
      outcome: >-
        It comes out clumsily beside the bottle bank. Her answer is none of your three, and is not quickly fixed either. Still, there are now two of you thinking about one real thing, in daylight.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Book a surprise weekend at the hotel where you spent your first anniversary.
      outcome: >-
        She sees the big bed and understands what the weekend is for. Both of you are tense through dinner. You hoped to get the result without the conversation, and know no more than you did at home.

- id: gossip-thread
  version: 1
  title: Somebody sends you the thread about you
  tags: [online, gossip, curiosity]
  situation: >-
    You make videos about restoring furniture, for a few thousand viewers. A friend sends a link to an anonymous forum with six pages on you. She has read it all: no threats, no private details, nothing about the work. It is mostly your voice and your teeth. “Thought you’d want to know.”
  quoteId: on-anger-3-11
  tryToday: >-
    Leave one thing about yourself unchecked today: a count, a comment, or what was said after you left.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Read the six pages tonight and be done with them.
      outcome: >-
        It takes nine minutes, and you can still recite parts a year later. In the next video you smile with your mouth shut. The itch claimed to be a need for information, though you had been told there was none.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Make a light joke about your teeth in the next video.
      outcome: >-
        The forum is thrilled to learn that you are listening, and six pages become fifteen. The joke was meant to show that you do not care. It was written, filmed and edited for the people you do not care about.
    - id: c
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Delete the link unread, and tell her not to send any more.
      outcome: >-
        For two days you are very curious. Then a chest of drawers arrives and you forget. The thread had been there for months without doing you any harm, and it needed your help to start.

- id: sponsor-bracelet
  version: 1
  title: A sponsor wants your name on a bracelet
  tags: [success, sponsorship, honesty]
  situation: >-
    Since you won the national fell-running title, one sponsor has called. They offer £8,000 if you will say that their magnetic bracelet helps you recover. You wore it for a month and it did nothing. Your job at the sorting office covers the bills, and the juniors at your club copy everything you do.
  quoteId: enchiridion-24
  tryToday: >-
    Before you recommend anything today, even a film, check that you would say the same with nothing to gain and nobody to please.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Sign the contract, and say only that you wear the thing.
      outcome: >-
        Every word is true, and it appears under a photograph of you winning. Four juniors save up for one. The careful wording was for your own comfort; the company knew what people would take it to mean, and so did you.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Turn down the money and go on paying your own way.
      outcome: >-
        No other sponsor calls, and you travel to the European race by coach. That is a real cost. People believe what you say about running, which is exactly what the company hoped to buy, and you still have it.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Decline, and publish their offer with a note on integrity in sport.
      outcome: >-
        The post is widely admired, and the junior employee who signed the letter gets a week of abuse. Refusing took one private line. The rest was a way of being paid for it after all, in applause.

- id: spoken-offer
  version: 1
  title: The new job is yours, they say, on the phone
  tags: [work, offer, resigning]
  situation: >-
    A rival firm rings to offer you the job, subject to references and a budget meeting next week. They sound certain. Your present manager has been good to you, and you dislike keeping things from her. Your notice period gives her two months to replace you. This afternoon she asks, in passing, how things are.
  quoteId: on-tranquillity-of-mind-13
  tryToday: >-
    Find one thing you are treating as settled that still has an “if” attached. Say it over with the “if” put back.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Tell her today that you are leaving, and offer to help find your successor.
      outcome: >-
        The budget meeting is put off, and then the post is frozen. She is kind about it, and gives the spring project to someone who is staying. You could not bear a week of feeling secretive, and announced a thing that was not yet true.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Mention the offer, and ask what she can do about your pay.
      outcome: >-
        She asks to see it in writing, and there is a pause. You had not even wanted to stay. One piece of good news made you hungry for a second, and you spent the first before it had arrived.
    - id: c
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Talk about this week’s work, and keep the news to yourself until it is on paper.
      outcome: >-
        It is an uncomfortable fortnight, and you feel sly whenever she is nice. But you have told no lie, and she will get every day of her notice. So far all you have is a friendly voice with two conditions attached.

- id: carers-relief
  version: 1
  title: Another carer asks how you really are
  tags: [loss, caring, guilt]
  situation: >-
    You nursed your mother for six years, and she died three weeks ago. You miss her. You have also been sleeping nine hours, and yesterday you caught yourself singing. Bernadette from the carers’ group, who has heard your worst and never repeated it, puts down her cup and asks how you really are.
  quoteId: letters-99-16
  tryToday: >-
    When someone you trust asks how you are, include one true thing that does not fit the expected answer.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Tell her it comes in waves, and that you are taking it a day at a time.
      outcome: >-
        She nods, and the talk moves on. The singing stays a secret, and secrets of that kind start to look like crimes. You judged that relief would cancel six years of love, in her eyes or your own.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Say you have too much time now, and offer to sit with her husband twice a week.
      outcome: >-
        Within days you are back among pill boxes, exhausted and oddly comfortable. It is a generous offer for next year. Made now, it was a sentence you passed on yourself for having slept well.
    - id: c
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Tell her honestly that a good part of what you feel is relief.
      outcome: >-
        She lets out a breath and says she sometimes longs for it. You both cry a little. Being glad that a hard thing is over takes nothing from the person you did it for, and you can miss her while you rest.

- id: fevered-run
  version: 1
  title: Your running shoes are by the door, and you ache
  tags: [habits, rest, discipline]
  situation: >-
    After years of false starts, you have run three mornings a week since January, through sleet and hangovers, by never listening to excuses. Today is a running day. You were shivering in the night, your chest is tight, and the thermometer says 38.4. The familiar voice suggests staying in bed.
  quoteId: letters-20-2
  tryToday: >-
    Write down the one or two conditions that really excuse you from a good habit, so that you need not argue it out each time.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Skip it, get advice about your chest, and start again when you are well.
      outcome: >-
        You miss nine days, and the first run back is a wheezy plod. The voice was the same as ever, but this time it had a thermometer on its side. You took up running to look after a body, and did so today.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Put your shoes on and do one slow mile, however little you want to.
      outcome: >-
        You finish it sitting on a stranger’s wall, and are ill for twice as long. You believed that one missed morning would turn you back into the person who never went, and so could not tell a reason from an excuse.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stay in bed today, and add the miles to Saturday.
      outcome: >-
        On Saturday you are barely upright and owe yourself eight miles. The debt grows until you dread the whole business. You would allow that you were ill, provided that the record ended up showing no sign of it.

- id: syndicate-wins
  version: 1
  title: The syndicate wins a month after you left
  tags: [money, luck, colleagues]
  situation: >-
    For seven years you paid into the canteen lottery syndicate. Last month you dropped out to save the £10. On Saturday the other eight won £46,000 each. The rules, which you helped to write, are clear that you have no claim. It is Monday, and you can hear them through the door.
  quoteId: enchiridion-25-b
  tryToday: >-
    Congratulate somebody on a piece of pure luck, and leave yourself out of the sentence.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Congratulate them, then ask the organiser privately whether seven years might count for something.
      outcome: >-
        Eight people spend their happiest week arguing about you, and a cheque for £400 arrives with no note. Each of your payments bought a chance in that month’s draw, and you had every one. You were thinking of them as savings.
    - id: b
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Send a card, and take your breaks in the yard until the excitement has died down.
      outcome: >-
        They notice, and lower their voices whenever you pass. Two weeks turn into the new arrangement. It was presented as tact, but you could not bear to watch, and now you are short of eight friends as well.
    - id: c
      kind: reason
      motive: temperance
      xp: 25
      text: >-
        Go in, congratulate them warmly, and ask what they are going to buy.
      outcome: >-
        It stings badly, and does again when the first new car appears. But they are so relieved that somebody hugs you. You own exactly what you owned on Friday, when you did not think of yourself as robbed.

- id: two-screenshots
  version: 1
  title: A member demands that you ban another tonight
  tags: [online, fairness, accusation]
  situation: >-
    You moderate a forum for keepers of tropical fish. A popular member sends you a screenshot showing that a newcomer took £60 for a filter and never posted it. She wants him banned and named tonight. He has nothing else for sale, and has not been online since Tuesday. You have heard only her side.
  quoteId: on-anger-2-22
  tryToday: >-
    When you hear a complaint about someone today, ask yourself what their first sentence would be if they were in the room.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Ban him under the rule on cheating, with the standard notice.
      outcome: >-
        On Sunday he writes from his father’s bedside, with a tracking number. The parcel is at her depot. The notice has been read four hundred times by then. You felt the wrong so keenly that checking it seemed like taking his side.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Tell her you will look into it, write to him, and decide nothing for a few days.
      outcome: >-
        She calls you spineless in front of everyone, and several agree. He may yet turn out to be a cheat, and can be banned just as thoroughly on Monday. Nobody else stood to lose by the delay, so you could afford to hear him.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Send her the £60 yourself and close the thread.
      outcome: >-
        She is quiet at once, which is what you were buying. Everyone assumes that he is guilty, and you still do not know. Being shouted at for a weekend had looked worse than leaving the actual job undone.

- id: why-you-left
  version: 1
  title: “And why did you leave your last job?”
  tags: [failure, interview, dismissal]
  situation: >-
    Eighteen months ago you were dismissed from a depot for repeated lateness, and it was deserved. Since then you have not missed one agency shift. The interview for a permanent post is going well, and references will be taken up. The manager looks at your CV and asks why you left.
  quoteId: letters-53-8
  tryToday: >-
    Put one past failure into two sentences: what you did, and what you do now. Leave out both the excuse and the flogging.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Say the depot was the wrong fit, and go on to your record with the agency.
      outcome: >-
        She nods, and the reference arrives on Thursday. Lateness she might have overlooked, but now she wonders what else was smoothed. You treated the old fault as unsayable, and so turned it into a fresh one.
    - id: b
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Say you were sacked for lateness, and give her the agency’s number to check on you since.
      outcome: >-
        She writes it down, and the room cools a little. You may lose the post to someone with a clean sheet. Whatever the reference says, it will now agree with you, and you walk out with nothing to dread.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Tell her the whole story of that year, and how much you have regretted it.
      outcome: >-
        It takes seven minutes, and she ends up comforting you. The eighteen good months never get mentioned. She asked for a fact about your past, and you answered as though you were still on trial for it.

- id: solitary-thursdays
  version: 1
  title: Your husband has retired into your Thursdays
  tags: [love, retirement, solitude]
  situation: >-
    For twenty years Thursday has been yours: the bus into town, the library, soup alone with a book. Since retiring in March, your husband has come too. He is good company and plainly believes you like it, since you have said so. You have started to feel cross on Wednesday nights.
  quoteId: letters-1-1
  tryToday: >-
    Claim half an hour alone today and call it what it is, with no errand as cover.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Find him a place in the walking group that meets on Thursdays.
      outcome: >-
        He tries it to please you, then gives it up so that you will not be lonely. You assumed the truth would wound him, and now two people are giving up their Thursdays for each other.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Make the most of his company while you both have your health.
      outcome: >-
        You think of widowed friends and resolve to be grateful. By the soup you are snapping about how he holds the menu. A loss that has not happened has been given the right to forbid an ordinary wish.
    - id: c
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Tell him gently that you want your Thursdays back.
      outcome: >-
        He is hurt for an evening and asks why you never said. The next week he waves you off, a little stiffly. You come home with things to tell him, glad to see him, as you had stopped being.

- id: no-thanks-given
  version: 1
  title: You return the phone and get no thanks
  tags: [strangers, gratitude, favour]
  situation: >-
    You find a phone on the tram, answer it when it rings, and cross the city in your lunch hour to return it. The owner takes it on her doorstep, inspects the screen for cracks, says “Right,” and shuts the door. You have twenty-five minutes to get back, and her number.
  quoteId: meditations-5-6
  tryToday: >-
    Recall a favour for which you are still waiting to be thanked. Say what it achieved, and count it as finished.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Buy a sandwich and catch the tram back to work.
      outcome: >-
        You feel foolish for about three stops. A person had lost her phone and now has it, which is all you set out to bring about. The deed was complete before the door opened, whatever was going on behind it.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Send a friendly text to say you are glad it reached her safely.
      outcome: >-
        It is a bill, however nicely worded, and you check all afternoon to see whether she has paid. She has not. An hour freely given has been turned into a debt that you cannot collect.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Save it up as a funny story for the office.
      outcome: >-
        It goes down well, and by the fourth telling you have her voice perfectly. Each audience supplies the thanks she withheld. You are still on that doorstep on Friday, being wronged and admirable.

- id: nothing-is-wrong
  version: 1
  title: Nothing is wrong, and nothing is any good
  tags: [health, low mood, help]
  situation: >-
    For four months you have woken at five and felt nothing much about anything. Food is dull, and so are your friends. Work and home are in good order. You have tried walking, early nights and a page of Marcus Aurelius each morning, faithfully, and it is getting slightly worse.
  quoteId: meditations-7-7
  tryToday: >-
    Name one trouble you have handled alone for over a month, and tell someone who can help. If life has stopped seeming worth it, ring a crisis line now.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Give the practice another month, and add an evening review.
      outcome: >-
        You now record each night that you have failed to feel better. The month becomes three. You took needing help for a flaw in your philosophy, although Marcus had a physician and wrote that there is no shame in being helped.
    - id: b
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Book the doctor, and describe the four months as they were.
      outcome: >-
        It feels like a fuss until you hear yourself say it aloud. She takes it seriously, and nothing changes overnight. Going to someone who knows more than you was within your power all along, like the walking.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Remind yourself daily how much you have to be grateful for.
      outcome: >-
        The list is long and true, and reading it adds guilt to the flatness. As long as this is only ingratitude, nobody has to examine you or give it a name. That is the attraction, and it costs you the spring.
    - id: d
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Book two weeks off and go where the sun is.
      outcome: >-
        You wake at five in a beautiful place. Coming home is worse, since the holiday was what you had in reserve. You hoped that something pleasant enough would shift it, when pleasure is the very thing that has stopped arriving.

- id: twenty-years-smaller
  version: 1
  title: Twenty years of coming home smaller
  tags: [friends, put-downs, ending]
  situation: >-
    You have known Imogen since college, and for years now you have left every lunch feeling stupid. Your job, your clothes and your partner are all material. You have raised it twice. The second time, she did an impression of you raising it. She has just sent dates for next month.
  quoteId: letters-7-8
  tryToday: >-
    After you see someone today, notice whether you are better or worse for the hour. Ask the same about your effect on them.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Go, and explain one more time, as clearly as you can, what her remarks do to you.
      outcome: >-
        She has a new impression by dessert. She understood the first time. You go on looking for better words because the girl you met at college would have listened, and it is hard to accept that she is not coming to lunch.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go, and practise letting her remarks pass through you without leaving a mark.
      outcome: >-
        You hold up well, and are short with your partner all evening. Bearing what cannot be avoided is a strength. This comes with a choice of dates, and you picked one to prove how much you can take.
    - id: c
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Write back that you will not be meeting her again, and give the reason.
      outcome: >-
        She calls you oversensitive, to you and to others. You miss her at odd moments, because nobody else remembers that first flat. She had two fair chances and has had an honest answer, which is all that twenty years required.

- id: wedding-question
  version: 1
  title: “So when is it your turn?”
  tags: [family, privacy, relatives]
  situation: >-
    You and your husband are on a second round of fertility treatment, and have promised each other to tell nobody. At a cousin’s wedding, while he is at the bar, an aunt pats your stomach and asks what you two are waiting for. She has no idea. The whole table turns, smiling.
  quoteId: enchiridion-33-e
  tryToday: >-
    Prepare one pleasant sentence that closes a subject you do not wish to discuss. Say it aloud once, so that it is ready.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell her what the past year has involved, so that she never asks anyone again.
      outcome: >-
        She is devastated, as intended. Your husband returns with the drinks to find that eight people know. The lesson may have been due, but you paid for it with something that was half his.
    - id: b
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Say that you don’t take questions on that, and ask who made the cake.
      outcome: >-
        There is a short pause, and somebody knows who made the cake. You need five minutes in the garden afterwards, and he comes to find you. A clumsy question did not oblige you to confess or to lie.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Laugh, and say you are both enjoying your freedom too much.
      outcome: >-
        The table laughs too, and your aunt spends the main course warning you not to leave it late. You thought you had to hand over some answer, and now have a part to play at every family gathering.

- id: five-hundredth-dive
  version: 1
  title: The club toasts your five hundredth dive
  tags: [success, experience, complacency]
  situation: >-
    Last night the club gave you a plaque for five hundred dives without an incident. This morning you are paired with a newcomer, who nervously begins the full check of your equipment, from a card. You went over it yourself on the quay. Everyone else is already in the water, and there is no hurry.
  quoteId: discourses-4-12-c
  tryToday: >-
    Choose something you do so well that you no longer think about it. Do it once today by the book, as a beginner would.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Stand there in your kit while he works through every line on the card.
      outcome: >-
        It takes six minutes and he finds nothing. You are last in. The five hundred safe dives came from checks like this one, and the sea has not been told about the plaque.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell him yours is done, and spend the minutes on checking his.
      outcome: >-
        The dive goes well. He learns that checks are for beginners, and looks forward to dropping them. You have begun to think of safety as a quality you possess, when it was only ever something you did.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Show him the quicker version that you have worked out over the years.
      outcome: >-
        He is impressed, and remembers about half of it. You are in the water four minutes sooner, which is what you wanted. Next month he will use that half on somebody who has not checked her own.
