- id: noted-thanks
  version: 1
  title: Your long, careful email gets a one-word reply
  tags: [work, email, slight]
  situation: >-
    You spent a morning on a friendly, thorough email to the site engineer, setting out three delivery dates and recommending the second. His reply reads, in full: “Second.” You feel about two inches tall. Scrolling back, you see that he answers the client and the managing director in the same way.
  quoteId: meditations-4-7
  tryToday: >-
    Reread a message that stung, aloud, in the most cheerful voice you can manage. Notice how much of the tone was yours.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Drop by his cabin and ask whether everything is all right between you.
      outcome: >-
        He looks up, baffled, and says yes. That is one word too, so you take it away to study. You assumed that a feeling this strong must have been sent by somebody, when you had made it yourself.
    - id: b
      kind: reason
      motive: wisdom
      xp: 10
      text: >-
        Book the second date, and write to him next time just as you usually would.
      outcome: >-
        The concrete arrives on the fourteenth. He read your email, took your advice and answered within the hour, which is everything that you know to have happened. The contempt appears nowhere in the six letters.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Book the date, and match his style from now on.
      outcome: >-
        He does not notice. You, however, have to keep it up, trimming the warmth out of each message and watching for its effect. You thought you were returning a slight, and have let him change your manners without even trying.

- id: called-by-her-name
  version: 1
  title: Your mother thinks you are her sister
  tags: [family, dementia, visiting]
  situation: >-
    At the care home your mother greets you, delighted, as Maureen, her sister. She wants to talk about a dance in 1962. The nurses say this is her dementia and nothing new. When you have put her right before, she has been frightened for hours and has not remembered. Today she is glowing.
  quoteId: meditations-6-39
  tryToday: >-
    Spend a few minutes with someone on their own ground, a child’s game or an old person’s story, without steering.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 25
      text: >-
        Let the name go by and ask her what she wore.
      outcome: >-
        Yellow, with a borrowed belt. You meet your mother at nineteen, and she is very good company. In the car park you cry. Being known was beyond her today, and a happy hour with someone she loves was not.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Bring out the photo album and help her gently towards who you are.
      outcome: >-
        She studies the pictures like an exam that she is failing, and asks to go home. It is natural to want your mother to know you. You had made it the condition of a good visit, and she cannot meet it.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Kiss her, go home, and try again on a better day.
      outcome: >-
        She watches Maureen leave and wonders what she said. The clear days are getting further apart, and so will your visits. You judged that she is gone unless she is as she was, while she sat there wanting to chat.

- id: split-the-bill
  version: 1
  title: “Shall we just split it?”
  tags: [money, restaurant, budget]
  situation: >-
    You came to an old colleague’s leaving dinner with twenty-five pounds to last until Friday, and had soup and tap water. The other nine had steaks and five bottles of wine. Nobody has noticed. The bill arrives, and someone says cheerfully that it comes to fifty-eight each.
  quoteId: discourses-4-6
  tryToday: >-
    Say “that’s outside my budget” once today, or rehearse it aloud, in the tone you would use to give the time.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Say that you only had soup, and put in twelve pounds.
      outcome: >-
        Somebody says, “Oh, of course,” and does the sum again. One person looks at you for slightly too long. Your means are a plain fact, like your height, and stating it took four seconds and saved forty-six pounds.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Put the fifty-eight on your card with good grace, and spend less next week.
      outcome: >-
        It goes on the overdraft, and you walk to work for nine days resenting people who have no idea. You thought that being seen to count your money would be worse than not having any.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Ask for the itemised bill, so that everyone can pay for exactly what they had.
      outcome: >-
        Twenty minutes of arithmetic finish off the party. The others were happy to split; only you needed a different figure. You had decided that they were taking advantage, and made it a matter of principle for the whole table.

- id: lost-child
  version: 1
  title: A small girl is alone and crying by the lifts
  tags: [strangers, child, appearances]
  situation: >-
    In a busy shopping centre a girl of about three is turning in circles by the lifts, sobbing. No adult is with her. You are a man on your own, and acutely aware of how it might look. A woman is serving at the pretzel stand a few metres off. The lift doors keep opening.
  quoteId: enchiridion-35
  tryToday: >-
    When you hesitate over a decent act today, check whether the risk is to someone’s welfare or only to your image.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Go straight to the information desk upstairs and report it.
      outcome: >-
        When you get back with a guard she has gone, and it takes twenty minutes to find her on the car-park level. You gave first place to what people might think, and left the real danger unattended.
    - id: b
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Crouch between her and the lifts, and call to the stall to ring security.
      outcome: >-
        Her mother arrives at a run, snatches her up and gives you a hard stare in place of thanks. That is unpleasant, and you can afford it. The child stayed where she could be found.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Take her by the hand and walk her round the nearest shops until she spots her mother.
      outcome: >-
        Her mother returns to the lifts and finds nobody there. The next ten minutes are the worst of her life. You had cast yourself as the one who would bring about the reunion, when the job was to stand still.

- id: four-in-the-audience
  version: 1
  title: Sixty chairs and four people
  tags: [failure, event, disappointment]
  situation: >-
    You spent two months preparing a talk on the history of the canal, hired the hall and put out sixty chairs. At ten past seven there are four people in them, and nobody in the car park. One has come on two buses, and has a notebook open on his knee.
  quoteId: meditations-4-20
  tryToday: >-
    Give your best to the smallest audience you have today, even if it is one child or one customer.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Thank them for coming, and do a short, informal version over tea.
      outcome: >-
        You skip the best parts and apologise for the rest. The man closes his notebook and goes for the early bus. You concluded that the evening had already failed, and served the four who came what the absent deserved.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Offer them a new date, when it can be properly advertised.
      outcome: >-
        Four people put their coats back on, and two of them come next time. It seemed to you that so much work required a certain size of crowd, as if each listener were worth less for having empty seats nearby.
    - id: c
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Give the whole hour, with every one of the slides.
      outcome: >-
        It is odd for five minutes, and then it is a talk. The man’s grandfather turns out to have been a lock-keeper. You are still out of pocket on the hall, and each of them got all that sixty would have.

- id: waiting-for-the-end
  version: 1
  title: The weekend is going suspiciously well
  tags: [love, worry, happiness]
  situation: >-
    Six months in, you and your boyfriend are in a rented cottage, and he is downstairs singing at the bacon. Nothing is wrong; last night he told you how happy he is. Your last relationship ended without warning just after a weekend like this one, and you have woken with that thought.
  quoteId: letters-24-1
  tryToday: >-
    In a good moment today, tell yourself once that it will not last for ever, and then look at it more closely.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Tell him what is on your mind, and ask him to promise that he is not going anywhere.
      outcome: >-
        He promises, and it soothes you until about lunchtime, when you begin to wonder about his tone. You are after a guarantee, which no honest person has to give, so the asking can have no end.
    - id: b
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Go down and have breakfast, knowing that it could end one day.
      outcome: >-
        The thought sits at the table for a while and then gets bored. There is brown sauce, and later a hill. You cannot secure the future of this, and you have noticed that it is not required for having the morning.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Enjoy today, but take things more slowly once you are home.
      outcome: >-
        He feels you cool and cannot think what he did. You suppose that caring less now will make a loss cheaper later. So far the only loss is the one you have started paying for in advance.

- id: miracle-clinic
  version: 1
  title: A clinic abroad says it can cure you
  tags: [health, pain, false hope]
  situation: >-
    Arthritis has taken your hands a little at a time. A private clinic overseas promises to reverse it with injections, for £19,000, most of your savings. It has moving testimonials and no published trials. Your specialist has looked into it and says there is nothing there. The price is held until Friday.
  quoteId: discourses-1-20
  tryToday: >-
    Take one claim that you would love to be true, and ask what evidence you would demand if you hated it.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Put down the deposit to hold the price, and go on reading.
      outcome: >-
        The research consists of more testimonials, and the deposit becomes a reason to pay the rest. You took the strength of your wish as a kind of evidence. The deadline was designed for someone who would.
    - id: b
      kind: reason
      motive: wisdom
      xp: 25
      text: >-
        Let Friday pass, and take up the hand therapy you were offered.
      outcome: >-
        For a few days it feels like a bereavement, because the hope was lovely. The therapy gives you back jar lids and little else. You still have your savings, for the help that you are really going to need.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Change to a specialist who has a more open mind about new treatments.
      outcome: >-
        After four months on a list you hear the same thing from someone who knows you less well. You blamed the messenger for shutting a door, when she had only told you that it was painted on.
    - id: d
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Accept that nothing works and stop going to appointments.
      outcome: >-
        It looks like acceptance, and your hands stiffen faster. From the fact that there is no cure you inferred that there is no help, and gave up the modest thing because it was not the miracle.

- id: joke-at-nineteen
  version: 1
  title: A joke you posted at nineteen resurfaces
  tags: [online, past, apology]
  situation: >-
    You are thirty-four and have just been made a school governor. Someone has found a joke you posted at nineteen, mocking disabled children, and shared it in the town’s group. It is real, it is as bad as it looks, and you had forgotten it. Several parents are asking whether it is yours.
  quoteId: on-constancy-16
  tryToday: >-
    Think of something you once said and now disagree with. Describe it in one sentence containing no excuse and no self-abuse.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Reply that you wrote it, that it was cruel, and that you are sorry.
      outcome: >-
        Some accept it and some do not. One mother writes that it made her cry, and you read that properly. Whether you stay a governor is for others to settle. They asked a fair question, and have a true answer.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Apologise, with an account of how much you have done for disabled children since.
      outcome: >-
        The apology takes one line and your record takes twelve, and readers can count. You thought the urgent thing was that they should see you correctly. The people it hurt have been made an audience for your defence.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Resign quietly tonight and close your accounts.
      outcome: >-
        The parents never get an answer, and the joke stands as your last word on the subject. Vanishing felt like taking responsibility. It came from believing that you could not bear to be looked at while in the wrong.

- id: missed-five-a-side
  version: 1
  title: He has never missed a Thursday before
  tags: [friends, worry, showing up]
  situation: >-
    Your friend Tomasz has been flat since his divorce, and lives alone. Your last three messages are unread, and his phone goes to voicemail. Tonight he did not come to five-a-side, for the first time in eleven years. Nobody else has heard from him either. His flat is ten minutes away.
  quoteId: letters-48-2-b
  tryToday: >-
    Think who has gone quiet lately. Ring them or call round, and ask a second time after they say they are fine.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Leave a warm message to say that you are there whenever he wants to talk.
      outcome: >-
        It joins the other three. Someone who cannot open a message is in no state to take up an invitation. You called it respecting his space, since knocking might have been awkward and you might have been wrong.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Put the phone down and leave the next move to him.
      outcome: >-
        Weeks pass. You have been keeping count of who wrote last, and reading his silence as a comment on you. It has very little to do with you, and he is alone in there with it.
    - id: c
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Go round tonight, uninvited, and ring for help if he does not answer.
      outcome: >-
        He opens at the third knock. You ask directly whether he has thought of suicide, and stay while he tells you. Together you ring a crisis line, and he is not left alone that night. Intruding was much the smaller risk.

- id: self-made
  version: 1
  title: The newspaper calls you self-made
  tags: [success, credit, gratitude]
  situation: >-
    The regional paper has profiled your chain of barbershops under the headline “Built from nothing, with help from no one”. You may have encouraged that. In fact the first shop was paid for by your aunt, a hospital cleaner, who lent you everything she had and loves telling people so. She takes that paper.
  quoteId: on-benefits-3-1
  tryToday: >-
    Pick one thing you are proud of, list three people it depended on, and mention one of them next time it comes up.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Take your aunt out to a wonderful lunch, and tell her how journalists twist things.
      outcome: >-
        She says that of course they do, and stops telling her story at church, since it now sounds like a fib. You wanted to be grateful in private and a legend in public, and she has paid for that too.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Write to the paper that you gave the wrong impression, and name her.
      outcome: >-
        It appears on the letters page, a tenth of the size, and she has it laminated. Your story is now a less dazzling one, about a man who was trusted and made good on it. That one needs no upkeep.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Let this one go, and be sure to credit her next time.
      outcome: >-
        She never mentions the article, which is how you know that she has read it. There is no next time. Correcting yourself in print looked more painful than it would have been, and her hurt was easier to overlook.

- id: ahead-on-the-bets
  version: 1
  title: You are betting again, and you are winning
  tags: [habits, gambling, secrecy]
  situation: >-
    You gave up betting two years ago, after it took the holiday money. Five weeks ago you started again, in secret, and you are £640 up. Twice this month you have set yourself a limit and gone through it the same night. Your wife thinks you are checking the football scores.
  quoteId: discourses-2-11
  tryToday: >-
    Put a real obstacle between you and one temptation that willpower keeps losing to. If it is betting, a gambling helpline can show you how.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Withdraw your stake, and play on only with the winnings.
      outcome: >-
        The winnings last until Sunday, and then there is a loss to win back. You treated being ahead as proof of being in control. The two broken limits were the evidence on that question.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stop tonight for good, delete the app, and spend the money on something for the two of you.
      outcome: >-
        She loves the weekend away, and asks how you afforded it, so there is another lie. The app takes forty seconds to reinstall. You want to have beaten this without anyone knowing that there was a fight.
    - id: c
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Bar yourself from the sites tonight, then show your wife the account.
      outcome: >-
        She is frightened and angry, and the £640 does not interest her. You ring the gambling helpline the next day. Your own resolve has twice been tested and found short, so you have stopped making it the only thing in the way.

- id: baby-shower
  version: 1
  title: A baby shower, three weeks after your miscarriage
  tags: [loss, miscarriage, friendship]
  situation: >-
    You and your closest friend were due two months apart. Three weeks ago you miscarried. She knows, and has said that you must do whatever you need. Her baby shower is on Saturday. You are glad for her, and yesterday you had to leave a supermarket because of a pack of tiny socks.
  quoteId: letters-9-3
  tryToday: >-
    If you need to turn something down this week, give the true reason kindly, and say what you can manage.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Tell her honestly that you cannot face Saturday, and would love a walk with her in a week or two.
      outcome: >-
        She cries, and says that she had been dreading it for you. Saturday is a hard day anyway. You took an honest measure of your strength, as you would after any injury, and kept the friend while missing the party.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go, help with the food, and keep the day about her.
      outcome: >-
        You last through the presents by digging your nails into your palm, and she watches you doing it. You believed that a good and strong person would be able to. Nobody was asking for that, and three weeks is no time.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Send a present, and let the friendship rest until you are expecting again yourself.
      outcome: >-
        It is an understandable wish. But the months go by, the baby comes, and it gets harder to ring. The pain told you that she now belongs to another world, and so one loss is turning into two.

- id: missing-document
  version: 1
  title: The clerk will not accept your form
  tags: [strangers, bureaucracy, fault]
  situation: >-
    You took a morning off and queued for an hour to renew your residence permit, which has two months left to run. The clerk says that she cannot proceed without the original of your tenancy agreement. You check the letter they sent. It is there, fourth on the list, in bold.
  quoteId: discourses-3-19
  tryToday: >-
    Next time a rule stops you, settle in your own mind whose mistake it was before you say anything.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Ask, without raising your voice, to speak to someone who has discretion.
      outcome: >-
        The supervisor takes twenty-five minutes to come and point at the same line. You felt that so much lost time must be somebody’s fault, and the person behind the glass was nearer than the one who packed your folder.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Explain what the morning has cost you, and ask her to make an exception.
      outcome: >-
        She has heard it four times since nine, and would be disciplined if she agreed. You make her refuse three times. Wanting it finished today had come to feel like a reason why it could be.
    - id: c
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Check whether anything else is missing, and rebook.
      outcome: >-
        She spots that your photograph is the wrong size, which saves you a third visit. The morning is lost, and it was your oversight that lost it. Once that was admitted, she turned out to be a useful person to have met.

- id: double-shift
  version: 1
  title: They are begging you to stay for a double
  tags: [work, exhaustion, refusing]
  situation: >-
    You are a nurse at the end of twelve hours, and the night cover has rung in sick. The coordinator begs you to stay; otherwise she must wake the manager and pay for agency staff. Twenty minutes ago you misread a drug label, and caught it only on the second check.
  quoteId: enchiridion-37
  tryToday: >-
    Identify your own first sign of being too tired to do a thing well, and decide now what you will do when it appears.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Tell her about the label, refuse the shift and go home.
      outcome: >-
        She is short with you, and you feel like a deserter at the bus stop. The manager is woken, which is what managers are for. The patients needed a safe nurse, and you had good evidence that you were no longer one.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stay, and get a colleague to double-check everything you give.
      outcome: >-
        By three the colleague is busy elsewhere and you are reading each label four times. You get away with it, as far as you know. You think of yourself as someone who never lets the ward down, and the patients carried that risk.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Meet her halfway and do another four hours.
      outcome: >-
        The four hours include the late drug round, and at midnight no relief has been booked because you were there. You bargained as if the question were how much of her disappointment you could stand.

- id: fathers-watch
  version: 1
  title: The watch you were promised goes to your brother
  tags: [loss, inheritance, sibling]
  situation: >-
    Years ago, on a fishing trip, your father said that his watch would be yours. His will, which is fair in every other way, leaves it to your brother, who knows nothing of the promise. He has worn it every day since the funeral, and you have seen him hold it to his ear.
  quoteId: letters-99-4
  tryToday: >-
    Recall one afternoon with someone you have lost, in as much detail as you can. Notice that it needs no object to hold it.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 25
      text: >-
        Say nothing of the promise, and tell him about the day’s fishing.
      outcome: >-
        He had never heard about your father falling in. The sight of the watch still catches you at times. Most likely an old man simply forgot, and on that riverbank he wanted you to have it, which remains true.
    - id: b
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Tell him about the promise, making it clear that you do not expect anything.
      outcome: >-
        He can no longer wear it or give it up in peace, so it goes into a drawer. You did expect something. It seemed that if you could not have the comfort, he should at least know it was yours.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Ask your mother why Dad changed his mind.
      outcome: >-
        She does not know that he did, and now she lies awake over it too. You have read a line in a will as his last word on which son he loved, and nobody living can close that inquiry.

- id: beach-or-ruins
  version: 1
  title: Everyone else wants the beach again
  tags: [friends, holiday, independence]
  situation: >-
    It is day five of a week in Sicily with four friends. You came mainly for the Greek temples, an hour away by bus. Each night they say “maybe tomorrow”, and each morning they want the beach. Nothing is planned until dinner. The bus goes at 9.40, and they are looking for the sun cream.
  quoteId: meditations-12-1
  tryToday: >-
    Do one thing this week that you have been saving until somebody agrees to come with you.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Catch the 9.40 by yourself and tell them you will see them at dinner.
      outcome: >-
        You wish once or twice that there were someone to nudge. The columns are the colour of toast, and you stay as long as you like. At dinner five people have had the day they wanted.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Remind them that you have done four days of their thing and it is only fair.
      outcome: >-
        They come, and trail behind you in the heat being good about it. You hurry past everything. You had decided that they owed you their enjoyment, when all you needed was a bus ticket.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Spend the day on the beach, and raise the temples again at dinner.
      outcome: >-
        They say maybe tomorrow. You see the temples on a tea towel at the airport. You assumed that a day apart would be taken as a rejection, by people who would have said “Lovely, bring back some peaches.”

- id: after-the-award
  version: 1
  title: Since the prize, everyone wants a piece of you
  tags: [success, time, invitations]
  situation: >-
    Your work on wheat disease won a national prize in the spring. Since then you have sat on nine panels and given fourteen versions of one talk. You have not been in the greenhouse for a month, and the trial that only you can run must be sown in three weeks. Eleven new invitations are waiting.
  quoteId: on-the-shortness-of-life-3
  tryToday: >-
    Look at next week’s diary and find the work that all the rest is supposed to be about. Give it its hours first.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Say yes while the interest lasts, and spend the mornings on the research.
      outcome: >-
        The mornings are spent in hotels. The trial goes in late and tells you nothing, and next year’s talk is the same talk. You thought that the applause was the scarce thing, although sowing also comes once a year.
    - id: b
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Turn down all but one, so that you can be in the greenhouse through the season.
      outcome: >-
        Two organisers are put out, and a less qualified person becomes the one they ring. You feel that. By November there is soil under your nails and a result that you did not expect, which is what you went into this for.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Tell each of them that you will do your best to find a date.
      outcome: >-
        Eleven invitations become forty emails, and you end up doing seven. A clear no seemed ungrateful and possibly fatal to your prospects, so your year has gone to whoever was most persistent.

- id: bullying-messages
  version: 1
  title: The school says your son is the bully
  tags: [family, school, responsibility]
  situation: >-
    The head of year lays out six weeks of messages sent to a boy who has now stopped coming to school. They are from your fourteen-year-old’s phone, at all hours, with his spelling mistakes. Beside you, your son says that it wasn’t him, and looks at you to back him up.
  quoteId: discourses-2-12
  tryToday: >-
    Think of someone you always defend. Admit one fair criticism of them to yourself, and notice that you love them no less.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stand by him in the meeting, and get to the truth on the walk home.
      outcome: >-
        On the way he points out that you said yourself it was unproven. The other boy stays away. You heard the charge as one against your family, and your son has learned that the family will supply a defence.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell him there and then that you are ashamed of him.
      outcome: >-
        His face shuts. He spends the following month thinking about how he has been treated, and hardly at all about the boy. You wanted distance between yourself and what he did, and he was left on the far side of it.
    - id: c
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Say that you believe the messages, and that you will be with him while he takes what follows.
      outcome: >-
        He calls you a traitor in the car. The suspension stands, and his letter of apology takes five drafts before it is about the other boy. Being on his side meant caring what sort of person he turns into.

- id: night-on-the-ward
  version: 1
  title: The care assistant you swore at is back
  tags: [health, pain, apology]
  situation: >-
    At three this morning, two days after your hip operation and in real pain, you called the care assistant stupid and useless because she could not give you more medication. She fetched the nurse who could. Now the pain has eased, and she is bringing your breakfast, the last job of her shift.
  quoteId: letters-78-21
  tryToday: >-
    Think of someone who caught the edge of your tiredness or pain lately. Tell them that you noticed, and are sorry.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Be especially warm, and thank her for the toast.
      outcome: >-
        She says you’re welcome, to the tray. You hoped that pleasantness would do the job without the night having to be mentioned. From where she stands, you are someone who is nice when comfortable.
    - id: b
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Tell her that what you said was untrue and that you are sorry for it.
      outcome: >-
        She says that she has had worse, and then that it is not often anyone brings it up. The pain was no fault of yours, and it explains the words. They were still yours, and you could take them back lying down.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Explain that you are never normally like that, and that the drugs must have been to blame.
      outcome: >-
        She agrees that it happens, and finds herself reassuring you at the end of twelve hours. What troubled you was having been seen like that. She goes home with your good character restored and her own still unmentioned.

- id: year-in-montreal
  version: 1
  title: Your partner is offered a year abroad
  tags: [love, distance, honesty]
  situation: >-
    Your partner has been offered a year with an orchestra in Montreal, the chance she has worked for since she was nine. Your job keeps you here. You dread it, and you also know that you would manage. She has until Monday, and asks you to tell her what you really feel.
  quoteId: letters-75-4
  tryToday: >-
    Answer one “what do you think?” today with the whole answer, including the half that does not help your case.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Say honestly that you will hate it, that you will cope, and that she must choose.
      outcome: >-
        She takes it, and some of the winter is as bad as you expected. But when you say on the phone that you are all right, she believes you. She asked for the facts, and got them without a thumb on the scale.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell her that you are thrilled and she must not give you a thought.
      outcome: >-
        She is a little hurt at how easily you can spare her. By February you are resentful over something you insisted on. You thought that loving well meant needing nothing, and answered a sincere question with a performance.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Help her think it through by going over the costs, the winters and the risks to her career.
      outcome: >-
        Every point is sound, and she turns it down. Years later it comes up in a quarrel. You felt that you could not do without her and could not say so, and dressed the feeling as advice.

- id: piano-in-spare-room
  version: 1
  title: Someone needs the thing you are keeping for some day
  tags: [habits, clutter, giving]
  situation: >-
    Your spare room is full of things for when you have more time. The largest is a digital piano, unplayed for nine years, three of them since you retired. You have no wish to play it this week, either. A neighbour mentions that her son practises for his exams on a keyboard drawn on cardboard.
  quoteId: on-benefits-2-1
  tryToday: >-
    Find one object that you are keeping for a person you might become, and pass it to someone who is that person already.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Give yourself six months to take it up again, and decide then.
      outcome: >-
        You play twice in the first week, from duty. It is the same offer you have made yourself since you bought it. Owning the piano feels like being about to be a pianist, and that is what you are keeping.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Tell her that he is welcome to come and use it sometimes.
      outcome: >-
        He comes once, shyly, and does not like to ask again. You wanted to be generous without anything leaving the house, on the theory that you will need it the day it is gone.
    - id: c
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Give it to the boy, stool and all.
      outcome: >-
        There is a pang, for the person who was going to learn. Then there is a rectangle of clean carpet, and on warm evenings the same eight bars through an open window. You had nine years of evidence and acted on it.

- id: silence-is-noticed
  version: 1
  title: Your followers want to know where you stand
  tags: [online, news, opinion]
  situation: >-
    You have thirty thousand followers for your videos on bread. This morning something violent happened in a country that you could not place on a map, and the accounts of who did it have changed twice since breakfast. Messages are arriving: “Your silence is noted.” You have read four posts about it.
  quoteId: on-anger-2-22
  tryToday: >-
    Say “I don’t know enough about that” once today, about something on which you could easily have produced an opinion.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Share the statement that the people you trust are sharing.
      outcome: >-
        By evening its central claim has been withdrawn, and several thousand people have had it from you. You posted to make the messages stop. Being thought uncaring for a day looked worse than being wrong about the dead.
    - id: b
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Post nothing about it until you know more.
      outcome: >-
        You lose two hundred followers and are called a coward. By the weekend the picture is quite different, and you give to a relief fund. Nobody in that country was worse off for lacking a baker’s first impression.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Explain why it is unreasonable to demand opinions from a baking account.
      outcome: >-
        It becomes your most discussed post. On a day when people were killed, you have published four paragraphs on how you are being treated. A few rude messages had struck you as the injustice that needed addressing.

- id: guarantee-the-loan
  version: 1
  title: Your cousin only needs your signature
  tags: [money, loan, refusing]
  situation: >-
    Your cousin wants to open a gym, and the bank will lend him £40,000 only with a guarantor. He says that it is a formality and will not cost you a penny. His parents once took you in for a year. If he defaulted, you could pay only by selling the flat where you and your son live.
  quoteId: enchiridion-29
  tryToday: >-
    Before your next promise, picture the day on which you are asked to make it good, and check that you could.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Go through his business plan carefully, and sign if it looks sound.
      outcome: >-
        It looks sound, as plans do. For five years you drive past the gym counting cars. The bank had read the same plan and wanted your flat; you signed because seeming ungrateful felt like the greater danger.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell him that you would, but you have doubts about gyms, and suggest a safer business.
      outcome: >-
        He answers the doubts one by one, and is insulted as well as refused. You found fault with his dream because that was easier than admitting how little you have behind you.
    - id: c
      kind: reason
      motive: wisdom
      xp: 25
      text: >-
        Refuse, since you could not pay, and offer him your weekends to help paint the place.
      outcome: >-
        He says that he thought you were family, and your aunt is cool at Easter. You do owe them a great deal. A guarantee is a promise to pay, though, and your son’s home was never yours to be grateful with.

- id: sisters-box-room
  version: 1
  title: Bankrupt at forty-one, and your sister has a room
  tags: [failure, bankruptcy, help]
  situation: >-
    Your haulage firm has gone under, and the house with it. You have a driving job starting on Monday. Your younger sister, with whom you get on well, offers her box room for six months so that you can save a deposit. The alternative is a bedsit that would take nearly all your wages.
  quoteId: meditations-1-8
  tryToday: >-
    Think of help that you gladly gave someone. Ask whether you thought less of them, and apply the answer to yourself.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Thank her, take the bedsit, and get back on your feet by your own efforts.
      outcome: >-
        A year later you have saved ninety pounds, and have not let her visit. You held that an elder brother gives help and does not get it, and that rule has cost more than some of your creditors did.
    - id: b
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Accept, and agree what you will put towards the bills.
      outcome: >-
        You sleep under your niece’s old glow stars, and some nights it is humbling. By spring you have the deposit, and know your sister better. A business failed; the sensible next step was still there to be taken.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Take the room, and keep out of the family’s way as much as you can.
      outcome: >-
        You eat in the cab and creep in after ten, and your sister lies listening for the door. You have sentenced yourself as a burden. She had been rather looking forward to having you.
