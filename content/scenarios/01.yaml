- id: monday-meeting
  version: 1
  title: “Can we talk on Monday?”
  tags: [work, boss, worry]
  situation: >-
    At five on Friday your manager writes, “Can we talk first thing Monday?” and signs off for the weekend. There is no agenda. Your last review was good and you know of nothing wrong, but your stomach has already dropped. Tomorrow you are meant to be at the coast with friends.
  quoteId: letters-13-4
  tryToday: >-
    Pick one worry and write it in two columns: what you know, and what you have added. Act only on the first column.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Send a friendly note tonight asking if there is anything you should prepare.
      outcome: >-
        She has gone, so the note sits unread and you check it forty times. You judged that you could not rest until you knew. Now you have two things to interpret: her message and her silence.
    - id: b
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Accept the meeting as it stands and go to the coast.
      outcome: >-
        The worry comes along and tugs at you twice on the beach. Each time you go back to what you know: someone wants to talk. Monday may bring good news or bad. Either way, you have had your Saturday.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Use the weekend to put together a record of all you have delivered this year.
      outcome: >-
        By Sunday night you have six pages of defence against a charge nobody has made. It felt like preparation, but it rested on a verdict you supplied yourself: that your standing was under attack.

- id: cold-morning
  version: 1
  title: The alarm goes and the bed is warm
  tags: [habits, morning, exercise]
  situation: >-
    Last night you decided to start swimming before work, and packed the bag. Now it is ten past six, dark, with rain on the window. You have slept eight hours and nothing hurts. From under the duvet, several excellent arguments for a different plan are presenting themselves.
  quoteId: meditations-5-1
  tryToday: >-
    Choose one small thing you have already decided to do. When its moment comes, make the first physical move before you review the decision.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Listen to your body and swim this evening instead.
      outcome: >-
        Evening arrives with arguments of its own. A tired or aching body deserves a hearing, but yours was rested. What spoke was the wish to stay warm, and you took it for advice.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Draw up a proper programme to start on Monday.
      outcome: >-
        The programme has five sessions a week and looks much more like you than one damp half-hour. You judged a small beginning to be beneath your ambitions. On Monday it is dark again.
    - id: c
      kind: reason
      motive: temperance
      xp: 10
      text: >-
        Pick up the bag and go out into the rain, however little you want to.
      outcome: >-
        The water is cold and you manage twelve ordinary lengths. You made this decision with a clear head, and nothing had changed overnight except your comfort. It turns out that you can act before you feel like it.

- id: car-roof-wallet
  version: 1
  title: The man who took your parking space
  tags: [strangers, rudeness, driving]
  situation: >-
    You have been indicating for a full minute when he swings into your space. “Should’ve been quicker,” he says, in front of your nine-year-old. You park at the far end. Walking back, you see him strolling off, deep in a call. His wallet is on the roof of his car.
  quoteId: meditations-6-6
  tryToday: >-
    When someone is short with you today, give them exactly the courtesy you would have given if they had been charming.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Walk on into the shop. His belongings are his own affair.
      outcome: >-
        It passes for detachment, yet you would have called out to anyone else in this car park. You judged that he had a loss coming. Your child saw the wallet too, and is working out the rule.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Call after him that he has left his wallet on the roof of the car.
      outcome: >-
        He pockets it without a word of thanks, and it stings. Still, you are someone who tells people when they have left a wallet behind. He got your space, and that was all he was able to take.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Take it over to him with a smile and say, “Lucky someone round here has manners.”
      outcome: >-
        He reddens, and you retell it twice before dinner. The wallet got home, but you used it to win the round. You accepted his view that a car park has winners, and played his game better.
    - id: d
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Steer your child away from a second scene.
      outcome: >-
        Nothing more is said, and the wallet stays where it is. He was rude, with no sign of being dangerous, and you could have called from twenty paces. You rated another sneer as more than you could stand.

- id: wrong-ferry
  version: 1
  title: You find the message that settles the argument
  tags: [love, argument, apology]
  situation: >-
    The ferry is sold out, and last night you blamed your partner for not booking it until they apologised. This morning, hunting for an address, you find your own message from March: “Leave the ferry to me.” They have clearly forgotten it. Downstairs, peace has returned and the kettle is on.
  quoteId: meditations-6-21
  tryToday: >-
    Think of one thing you were recently wrong about, however small, and tell the person who was right. Stop before the word “but”.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Leave the peace alone, and quietly find and pay for another crossing.
      outcome: >-
        The holiday is saved and your partner thanks you, still feeling guilty. You judged that one awkward minute would cost too much, so they go on carrying a mistake that belongs to you.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say that you both lost track of it, and suggest a shared calendar so that it cannot happen again.
      outcome: >-
        It sounds generous, and they are grateful to be let off half. But you know the true share, and you have kept your record clean at their expense. You treated being wrong as an injury to be limited.
    - id: c
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Show them over breakfast what you wrote in March, and apologise.
      outcome: >-
        They are cross for an hour, with some right, and you will hear about ferries for years. You say sorry and mean it. You were wrong from the moment you blamed them; showing the message is where that ended.

- id: one-mark-short
  version: 1
  title: You passed, and then you saw the mark
  tags: [success, exam, disappointment]
  situation: >-
    After two years of evening classes, you have passed your bookkeeping exams. You dance round the kitchen and book a table for tonight. Then the breakdown arrives: 69, one short of a distinction. Borderline papers have already been marked twice, and the jobs you want ask only for a pass.
  quoteId: enchiridion-5
  tryToday: >-
    When your mood turns today, name the fact that turned it, then the sentence you told yourself about that fact. Check whether the sentence is true.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Go out tonight and order the champagne.
      outcome: >-
        The missing mark pricks once or twice before the starters. But you already had 69 when you were dancing in the kitchen. All that arrived since was the thought “nearly”, and you are free to disagree with it.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Enter for the summer sitting and get the grade you are capable of.
      outcome: >-
        Four more months of evenings go on a word no employer has asked for. It looks like high standards. Underneath is the judgement that a result which delighted you at noon had become an embarrassment by one.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Move the dinner to a week when you can enjoy it properly.
      outcome: >-
        You stay in and resit question four in your head. The table is never rebooked. You are mourning a distinction you never had, and had not even wanted until you learned how near it was.
    - id: d
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Message the class to see how everyone else got on.
      outcome: >-
        Two failed, which helps, and one got 74, which ruins the evening. Your own paper stays exactly as it was throughout. You have decided that its worth depends on other people’s, so it changes with every reply.

- id: cropped-screenshot
  version: 1
  title: A screenshot about you arrives at eleven at night
  tags: [online, gossip, group chat]
  situation: >-
    You spent six weekends organising the school fair. At eleven at night, someone forwards a cropped screenshot from another chat. A parent you like has written, “Well, that’s what happens when one person runs everything.” You cannot see what came before. Your face is hot, and she is online now.
  quoteId: on-anger-2-29
  tryToday: >-
    If a message stings today, note the time and give it three hours. Read it again before answering, and see whether it says the same thing.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Send her the screenshot and ask politely what she meant by it.
      outcome: >-
        The question is a fair one, but you are in no state to hear the answer. Her reply looks evasive, yours comes out icy, and by midnight there is a real quarrel. Anger told you it could not wait.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Let the committee know that someone else can have a turn next year.
      outcome: >-
        The note is gracious, and you hope it makes them wretched. You have given up something you enjoy over half a conversation, judging that work which is not properly admired was not worth doing.
    - id: c
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Leave it unanswered for tonight, with the phone on charge in the kitchen.
      outcome: >-
        You sleep badly. By morning, though, you can see three ways to read the sentence, and one of them is sympathy. She may still have been unkind. You can find out at the gate, now that you are able to listen.

- id: forty-boxes
  version: 1
  title: Your brother rings after the work is done
  tags: [family, brother, resentment]
  situation: >-
    Your brother promised to help pack up the house you both grew up in, before Mum moves into sheltered housing. He never came, and you filled forty boxes alone. He is usually reliable. At nine he rings: “I got as far as the corner. I couldn’t.” The loft is still to do.
  quoteId: enchiridion-43
  tryToday: >-
    Take one grievance and describe it twice, both times truthfully: once by what the person did, once by who they are to you. Act on the second.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell him not to worry, you have it all in hand and can manage the loft by yourself.
      outcome: >-
        You finish alone, with a sore back and a grievance in perfect condition. It sounded like kindness, but you preferred being the one who coped to being helped. He is left with no way to make it up.
    - id: b
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Tell him it was a rotten day without him and you expect him at ten tomorrow.
      outcome: >-
        He comes, and is useless for the first hour over a box of old football boots. He did let you down, and he is also the only other person losing this house. Held by that fact, the thing can be carried.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell him it was your home too, and you still got through the door.
      outcome: >-
        Every word is true, and he has no answer. He sends money for a clearance firm and is careful around you for a year. You picked the day up by the wrong he did, where it is heaviest.

- id: smaller-kitchen
  version: 1
  title: Your home looks different after dinner at theirs
  tags: [money, comparison, home]
  situation: >-
    You have loved your flat for six years. It has room for all you do, and costs little enough that you take Fridays off. Tonight you had dinner at an old classmate’s new house, with its garden and its enormous kitchen. You come home, switch on the light, and everything looks shabby.
  quoteId: letters-2-6
  tryToday: >-
    Find one thing you own that you once badly wanted. Use it today, and recall what you thought it would be like to have it.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Work out what you could borrow if you went back to five days.
      outcome: >-
        The figure is just enough, and soon you read listings every night. You have begun pricing your Fridays against a need that did not exist at teatime. With the same income as yesterday, you are now short of money.
    - id: b
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Remind yourself what their mortgage must be doing to them.
      outcome: >-
        It soothes you, and it sounds almost philosophical. But your contentment now requires them to be secretly miserable. You still believe the house is the prize, and you will be a little sorry whenever they seem happy.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Put off having them round until you have redecorated.
      outcome: >-
        The return invitation slips to spring, then to never. You judged that your rooms would be read as a report on your life. They had been hoping for your company, and wonder what they did wrong.
    - id: d
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Write to say their house is beautiful, and change nothing.
      outcome: >-
        The pang lasts until about Wednesday. Their house is beautiful, and your flat lost nothing while you were out. On Friday morning the sun crosses your small table, and you are at home to see it.

- id: how-are-you
  version: 1
  title: Your oldest friend asks how things are at home
  tags: [friends, trust, secret]
  situation: >-
    Your marriage has been in trouble since spring. You agreed you could each confide in one person, but you have told nobody, and it is wearing you out. On a long walk, your friend of twenty years, who has never repeated a secret, asks, “And how are you two?”
  quoteId: letters-3-2
  tryToday: >-
    When someone who has earned your trust asks how you are, give an answer one sentence truer than your usual one.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Give her the whole story, including the parts where you come out badly.
      outcome: >-
        Your voice goes, and she has no solution. She just takes the longer path back. You spent twenty years finding out whether she could be trusted, and today you acted on the result. The trouble remains, with company.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say you have your ups and downs, and ask after her mother.
      outcome: >-
        She talks about her mother for two miles. You call it not being a burden, though you never thought her one when she came to you. You have judged that your place in this friendship is to be the sorted one.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Describe a couple you know from work, and see what she makes of it.
      outcome: >-
        She gives brisk advice about strangers, some of which hurts. You were testing a friend who passed every test years ago, on the belief that being known is dangerous. You go home lonelier than you set out.

- id: last-orders
  version: 1
  title: The café has one month of money left
  tags: [failure, business, staff]
  situation: >-
    Your café has lost money for eighteen months, through two new menus and a rent cut. You and your accountant agree it will not turn round. What remains would just cover the suppliers and a month’s notice for your three staff. They have started going quiet when you walk in.
  quoteId: meditations-4-49
  tryToday: >-
    Name one thing that is going badly. Write down what it cannot stop you doing decently, and do one of those things before tonight.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Stand firm, and put what is left into one last push for the summer trade.
      outcome: >-
        It feels like courage, and it buys nine weeks. Then you close anyway, owing the baker and three people’s wages. You wanted a different ending so much that you staked money which was already theirs.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Spare the staff the worry for now, and carry on as normal while you think.
      outcome: >-
        They worry anyway, without the facts, and one turns down another job out of loyalty. Each week eats into their notice pay. You judged that the failure would only become real once you said it aloud.
    - id: c
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Name a closing date tomorrow, and work the counter yourself until the last day.
      outcome: >-
        It is a wretched month, and you cry in the stockroom more than once. Everyone is paid, and the staff grow steadier for knowing. You could not keep the café standing. How you treated people as it fell was still yours.
    - id: d
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Hand the keys to the accountant tonight and have her write to everyone.
      outcome: >-
        The bills are settled, but three people learn by letter what they deserved to hear from you. For years you avoid that street. You believed that with the café lost, there was nothing left there to do well.
