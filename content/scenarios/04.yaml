- id: thrown-pan
  version: 1
  title: Tonight the head chef threw a pan
  tags: [work, bullying, leaving]
  situation: >-
    For a year the head chef has called you useless in front of the whole kitchen. Tonight he threw a pan, and it missed your head by inches. You have been to the owner twice, and she shrugged. A less famous restaurant has offered you the same pay, starting whenever you like.
  quoteId: meditations-4-31
  tryToday: >-
    Name one thing you put up with. Ask what your enduring it is for, and whether you would advise a friend to do the same.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        See out a second year, and let nothing he does reach you.
      outcome: >-
        You get very good at not flinching, and the next pan is hot. Endurance is a virtue when it serves something or cannot be avoided. You stayed because you thought that leaving would prove him right.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Go back to the owner and make her see how serious it is.
      outcome: >-
        She says he is under a lot of pressure and she will have a word. It is her third identical answer. You want the famous kitchen without the man, and keep treating that as one of the choices.
    - id: c
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Take the other job, and put tonight in writing before you go.
      outcome: >-
        Some people say you could not take the heat, and your CV is a shade less grand. The account is there for an inspector or the next cook. You could not change him, and nothing obliged you to stand within range.

- id: six-hours-silent
  version: 1
  title: No reply since lunchtime
  tags: [love, dating, waiting]
  situation: >-
    The third date was the best you have had in years. At noon today you sent a message suggesting a fourth. It is now six, and nothing has come back. She did tell you that she is on a thirteen-hour shift in theatre. You have reread your message nine times and begun to dislike it.
  quoteId: enchiridion-15
  tryToday: >-
    After you send a message that matters, put the phone in another room for an hour and do something with both hands.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Add a light line saying no pressure if she is busy.
      outcome: >-
        She comes off shift to two messages, the second apologising for the first. No great harm is done, except that you now have two to reread. You took six hours of surgery for a sign that needed managing.
    - id: b
      kind: reason
      motive: wisdom
      xp: 10
      text: >-
        Set off for five-a-side, leaving your message as it is.
      outcome: >-
        You check the phone at half-time, being human. She may answer at ten, or cool off by next week, and neither is in your gift. You made a clear invitation. The next move is hers, and she is at work.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Let her reply in her own time, and take as long over yours.
      outcome: >-
        She writes warmly at ten, and you lie there wanting to answer until morning. She wonders if you have lost interest. You decided that whoever cares more is losing, and made a contest of something you were enjoying.

- id: falling-market
  version: 1
  title: Your pension has lost a fifth in a month
  tags: [money, pension, markets]
  situation: >-
    Markets have fallen for four weeks, and your pension is down by more than you earned last year. You are forty-one. It is spread widely, under a plan you chose knowing that there would be several falls like this before you retired. Nothing in your own life has changed. The headlines say worse is coming.
  quoteId: letters-107-8
  tryToday: >-
    Recall one decision you made carefully. Before you reopen it, write down what new fact, apart from a feeling, has arrived since.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Move it into cash until things settle down.
      outcome: >-
        You sleep well for a week. No bell rings when things have settled, so now you have a second guess to make, with the same information. You took a stronger feeling for a new fact.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Put the emergency savings in too while prices are low.
      outcome: >-
        It sounds cool-headed, and then the car fails its test with the market lower still. You were out to win the loss back quickly. That is the same belief as panic, that you know what next month holds.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Let this month’s payment go in, and look again next year.
      outcome: >-
        It may well fall further, and nobody can promise when it will recover. You feel queasy at every bulletin. But you planned for this weather on a calm day, and its turning up is no argument against the plan.

- id: ninetieth-lunch
  version: 1
  title: Your uncle starts on politics at Gran’s ninetieth
  tags: [family, politics, argument]
  situation: >-
    Your grandmother asked for one thing for her ninetieth: a lunch without a row. Over the soup your uncle announces that anyone who voted as you did cannot add up, and looks straight at you. You have had this argument six times. You happen to have the figures to flatten him.
  quoteId: on-anger-2-34
  tryToday: >-
    Let one wrong opinion go by today where nobody is harmed by it. Give the attention to someone who would enjoy it.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Pass him the bread and ask Gran about her first job.
      outcome: >-
        He tries twice more, and may go home believing you had no answer. You learn that she was sacked from a cinema for watching the films. The figures are as true unspoken, and this lunch will not come again.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Give him the figures once, calmly, and leave it there.
      outcome: >-
        He does not leave it there, and then neither can you. The cake comes in to silence. You knew from six attempts that there is no such thing as once, but it seemed intolerable that he should go unanswered.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say that for Gran’s sake you are not going to rise to it.
      outcome: >-
        You have risen to it, from a higher step. He asks what that is supposed to mean, and Gran puts down her spoon. You wanted to keep the peace and also be seen to have won.

- id: man-on-pavement
  version: 1
  title: Everyone is walking past him
  tags: [strangers, helping, bystander]
  situation: >-
    On a busy street, on a freezing afternoon, a man is slumped against a wall with his chin on his chest and no coat. He might be drunk. His lips look grey. Dozens of people are walking by, so presumably it is nothing, and you are due at the optician’s in five minutes.
  quoteId: on-anger-1-5
  tryToday: >-
    Once today, be the first to move: pick it up, hold it open, or ask whether they are all right.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Stop and try to rouse him, with your phone out to ring for an ambulance.
      outcome: >-
        He barely stirs, so you ring. As soon as you crouch, three other people stop. You miss the appointment and never learn how it ended. The crowd knew no more than you did; each of them was going by the rest.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Mention him to the security guard in the next shop.
      outcome: >-
        The guard says he cannot leave the door, and you are already walking. You think about it through the whole eye test. You were afraid of getting involved, and settled for having told somebody.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Leave a hot tea and your scarf beside him without waking him.
      outcome: >-
        The tea goes cold by his hand. Your pity was real, and it had already filed him as a sad case beyond anyone’s help. You never found out whether he could be woken, which was the one thing that mattered.

- id: missed-penalty
  version: 1
  title: Yours was the penalty that lost the final
  tags: [failure, sport, shame]
  situation: >-
    Your Sunday team reached its first final in twenty years, and you put the last penalty over the bar. Nobody has blamed you. The end-of-season meal is tonight, and it is the goalkeeper’s last before she moves abroad. You are sitting in the car park with the engine running.
  quoteId: meditations-8-34
  tryToday: >-
    If embarrassment is keeping you from some group or person, turn up or get in touch today, with no speech prepared.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Send your love and let them have their evening without you.
      outcome: >-
        They spend much of it worrying about you, and the goalkeeper leaves without her goodbye. You were sure that the sight of you would pain them. You had lost a match, and went on to take away a teammate.
    - id: b
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Join them, and take your usual seat.
      outcome: >-
        The first five minutes are horrible. Then someone asks you to pass the naan and adds, “Keep it low,” and you nearly laugh. They lost too, and wanted to do it together. Your place never hung on one kick.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go in, apologise to the whole table and insist on paying the bill.
      outcome: >-
        Fourteen people have to console you in turn, and the farewell becomes your wake. It looks humble. It assumes, though, that ninety minutes and nine other penalties were all about you.

- id: hand-on-door
  version: 1
  title: The doctor is already typing up your visit
  tags: [health, doctor, embarrassment]
  situation: >-
    You waited three weeks for this appointment because you have been finding blood when you go to the toilet. You opened with your sore shoulder, to warm up, and it has used all ten minutes. The waiting room is full. The doctor, who is young and running late, says, “Was that everything?”
  quoteId: meditations-7-64
  tryToday: >-
    In one conversation today, begin with the thing you would normally leave until last.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Thank her, and book a separate appointment to do it justice.
      outcome: >-
        The next slot is in a month, and you have a month to think of another shoulder. It felt considerate. Really you had weighed ten seconds of embarrassment against your health and found the embarrassment heavier.
    - id: b
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Sit back down and come out with why you really came.
      outcome: >-
        She stops typing, asks six brisk questions and arranges a test. She has heard it twice already today. The waiting room loses eight minutes. A body going wrong is no disgrace, and she cannot act on what she is not told.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Ask whether someone your age is due any routine checks.
      outcome: >-
        She orders a cholesterol test. You hoped to be examined without ever having to be a person who says such things aloud. Your dignity leaves the room intact, along with the symptom.

- id: twelve-seconds
  version: 1
  title: You recognise the woman in the viral clip
  tags: [online, shaming, outrage]
  situation: >-
    A twelve-second clip of a woman snapping at a bus driver has two million views, and the comments are trying to find out who she is. You know: she works at your dentist’s. The clip begins mid-sentence. She threatens nobody, and the bus company says it considers the matter closed.
  quoteId: meditations-9-20
  tryToday: >-
    When you are invited to condemn a stranger today, list two things you would need to know first. If you do not know them, pass.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Scroll on and keep what you know to yourself.
      outcome: >-
        It is oddly hard to sit on the answer to a question that thousands are asking. By Friday they are hunting someone else. You did not know what came before the clip, and nobody’s safety turned on her name.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Send the clip privately to her employer and let them judge.
      outcome: >-
        She is off work within the week. You kept your hands out of the mob and did its job for it. Twelve seconds seemed enough to show that she needed punishing, and that you were the one to arrange it.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Comment that you know her and she is normally very nice.
      outcome: >-
        Three hundred people ask where from, and your profile gives them the town. They have her by evening. It was kindly phrased, but you could not resist being the one with inside knowledge.

- id: twenty-minutes-late
  version: 1
  title: You went home to sleep, and she died at dawn
  tags: [loss, guilt, mother]
  situation: >-
    You sat with your mother for four nights. On the fifth, the nurse said nothing was likely to change and sent you home to sleep. She died twenty minutes before you got back. The doctor has explained that nobody could have foreseen it. Three months on, you still go through that evening every night.
  quoteId: enchiridion-5-b
  tryToday: >-
    Take one decision you regret. Write down only what you knew when you made it, and judge it on that alone.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 30
      text: >-
        Take the doctor’s word, and when that evening comes back, think of the four nights you stayed.
      outcome: >-
        It reopens often, and you will always wish you had been there. But a wish is different from a charge. You acted on the best word available, after days of holding her hand, and those days were her dying too.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Write to the hospice about the nurse who sent you home.
      outcome: >-
        The reply is gentle and says what the doctor said. A nurse who was kind to you has a bad month. You felt that so much pain must be somebody’s fault, and only moved the charge to a new defendant.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Request the night’s records, so that you can see what signs there were.
      outcome: >-
        You find a change in her breathing at ten past two, and have a new detail to lie awake with. You are reading with the ending known. The inquiry goes on because closing it feels like leaving her again.

- id: dry-wednesday
  version: 1
  title: A hard day in the middle of your dry week
  tags: [habits, drinking, stress]
  situation: >-
    Your evening glass of wine had crept up to three, so you set yourself a week without, chiefly to learn whether you could get through a bad day unaided. Monday and Tuesday were easy. Today a customer screamed at you and the train was cancelled. There is a cold bottle in the fridge.
  quoteId: enchiridion-10
  tryToday: >-
    When you reach for your usual comfort today, hold off for twenty minutes and see what else you have to meet the feeling with.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Pour one small glass, and show that you can stop there.
      outcome: >-
        You do stop, at two. Moderation is a fine aim for some other week. This one was meant to answer a particular question, and at the first chance of an answer you decided that the day could not be borne without.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Write this week off, and commit to a whole month from the first.
      outcome: >-
        The larger vow makes tonight’s bottle feel almost like part of the programme. The month will contain Wednesdays too. You preferred an impressive future self to the small, unglamorous test in front of you.
    - id: c
      kind: reason
      motive: temperance
      xp: 25
      text: >-
        Have a cross, dull evening with a cheese sandwich and a bath.
      outcome: >-
        The wanting peaks at about seven and has wandered off by nine. You would not call it a pleasant night. But this was the day the week was for, and you now know that a bad one ends by itself.

- id: friends-novel
  version: 1
  title: She wants to know what you honestly think
  tags: [friends, honesty, feedback]
  situation: >-
    Your friend has spent four years on a novel, and sends it to agents next month. Each will look only once. She has asked you for the truth while there is time to use it. The book is really good from page ninety. Before that, you would have given up if she were a stranger.
  quoteId: meditations-10-4
  tryToday: >-
    If someone asks your opinion today, give them one true thing they can use, in words you could bear to hear yourself.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Tell her everything you loved, which is plenty, and leave the rest to the professionals.
      outcome: >-
        Each word is true and she glows. The agents read thirty pages and send form letters with no reasons. You thought the friendship too delicate for the thing she had asked of it.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Tell her honestly that it is very good, and that it starts on page ninety.
      outcome: >-
        She goes quiet, defends the prologue and leaves early, though you have said how good the rest is. She may not change a word. She asked for something only a friend would give her, and the book remains hers.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go through it with a pencil and give her all your notes.
      outcome: >-
        She receives four hundred remarks, on commas and plot alike, and cannot open the file for months. The one that matters is number 212. Somewhere along the way you began showing what a good reader you are.

- id: regional-post
  version: 1
  title: They want you to run all nine libraries
  tags: [success, promotion, enough]
  situation: >-
    You run a branch library so well that you are offered all nine. It means budgets, a car and evening meetings, and no more readers. You covered the post last spring and disliked every week of it. Your pay meets your needs. Everyone keeps saying that you would be mad to refuse.
  quoteId: letters-115-17
  tryToday: >-
    Take something you are being offered and price it in hours and attention. Decide whether you would buy it at that price.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Step up, since growth begins where comfort ends.
      outcome: >-
        You are competent, congratulated and bored to the bone. Discomfort is worth bearing for something you value, and you had already learned that this was not it. You could not stand to look like someone who had stopped rising.
    - id: b
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Find out who would get it otherwise before you answer.
      outcome: >-
        It is Martin, so you accept. For the next six years you do a job you dislike in order that Martin shall not. His having it seemed a greater loss than your own days.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Agree to do it for two years so as not to let them down.
      outcome: >-
        Your branch goes to someone else, and is not there to return to. The panel had a good second candidate and would have recovered by lunch. You gave two years to avoid a disappointed face.
    - id: d
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Thank them, and stay on at your own branch.
      outcome: >-
        A colleague you think less able becomes your boss, and some days that grates. On Thursday you do story time. You had tried the goods and knew the price, and being offered a thing does not oblige you to want it.

- id: wrong-recipient
  version: 1
  title: You sent it to the person it was about
  tags: [online, messages, apology]
  situation: >-
    You take a screenshot of your cousin’s post about her new life-coaching business, add “God help her clients”, and send it to your sister. Except that you have sent it to your cousin. Two ticks turn blue. She starts typing, stops, starts again, and stops.
  quoteId: letters-79-18
  tryToday: >-
    Before you send anything about a person today, read it once as if they were the recipient.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Follow it quickly with a laughing face and “You know I’m only teasing!”
      outcome: >-
        “Haha,” she writes. You both know, and now she has to pretend as well as be hurt. You reached for anything that would get you out of the next five minutes, and it will sit between you for years.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stand by it, and set out your real concerns about the business.
      outcome: >-
        Some of the concerns are sound, and she will never be able to hear them. You had not been offering advice. You promoted a sneer to an honest opinion so as not to have been simply unkind.
    - id: c
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Ring her and admit it was a sneer meant for someone else.
      outcome: >-
        She lets you get through the apology, says, “Right,” and hangs up. It may be a long while. You cannot make her forgive you, but she has been spared a second insult, that of being taken for a fool.

- id: sisters-fortnight
  version: 1
  title: Your sister offers to take over for a fortnight
  tags: [family, caring, rest]
  situation: >-
    You have looked after your mother for three years without a break, and lately you snap at her. Your sister offers to fly in for a fortnight so that you can go away. She is capable and has the medicines right, but she will ignore your routines. Your mother likes the idea.
  quoteId: on-tranquillity-of-mind-17
  tryToday: >-
    Hand one task to someone who has offered, and leave the room while they do it.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Take the fortnight off at home, so you can pop round if needed.
      outcome: >-
        You pop round eleven times. Your sister feels supervised, and you end the fortnight as tired as you began. You have come to believe that anything not done your way is the start of a disaster.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell her that two weeks hardly makes up for three years.
      outcome: >-
        It does not, and she cancels the flight in tears. The larger question of shares deserves its own conversation. You turned down real relief because accepting it seemed to let her off.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Give her the keys and the doctor’s number, and book somewhere a long way off.
      outcome: >-
        Your mother has lunch at three and stays up for a film. You sleep for most of four days, feeling guilty in the gaps. She needs a carer who can last, and a rest is part of doing the job.

- id: underquoted-job
  version: 1
  title: Halfway through, you see you priced it wrong
  tags: [failure, mistake, promise]
  situation: >-
    In your first year as a decorator, you gave a retired couple a fixed price for their hall and stairs. Halfway through, you see that you simply mismeasured. Nothing was hidden from you. Doing it properly means four days’ work for no pay, which will pinch but not sink you.
  quoteId: enchiridion-24
  tryToday: >-
    Think of a mistake whose cost you could quietly pass on. Pay it yourself, and write down the one thing you will do differently.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Work the four days for nothing.
      outcome: >-
        It is a lean month, and they never learn what the stairs cost you. You measure everything twice from now on. A fixed price means that the risk is yours, and you gave it before you knew which way it would fall.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Finish on budget with one coat fewer where it will not show.
      outcome: >-
        It shows in about eighteen months. They never know why, and you cannot pass the house with any pleasure. You set four days’ pay above being someone whose work is what he says it is.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Be open about the error, and ask if they could meet you halfway.
      outcome: >-
        They pay, unhappily, since their hall is half stripped and they can hardly refuse. The frankness was real, and so was the pressure. A thin month frightened you into making them insure your arithmetic.

- id: kept-deposit
  version: 1
  title: The landlord is keeping your deposit
  tags: [money, renting, dispute]
  situation: >-
    Your former landlord is keeping your £1,100 deposit for a stained carpet. You have dated photographs of the same stain from the day you moved in, and have sent them twice. He replies that he has a very good solicitor. The deposit scheme settles disputes free, on a form that takes an hour.
  quoteId: meditations-6-26
  tryToday: >-
    Take a grievance you keep retelling and find its next practical step. Do the step, and skip the retelling.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Let it go, as your peace of mind is worth more than money.
      outcome: >-
        Your peace of mind brings it up most nights for a year. Letting go is wise when the remedy costs more than the loss, and this one cost an hour. It was the word “solicitor” that decided you.
    - id: b
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Stop writing to him, and send the photographs to the scheme.
      outcome: >-
        It drags on for ten weeks, and they allow him £60 for the oven. You think about it very little in between. There was a fair procedure and you had the evidence, so it needed no fury to carry it.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Warn people about him on every local page you can find.
      outcome: >-
        It takes many more evenings than the form, and one sentence goes further than you can prove. He still has your money. You had come to want him hurt more than you wanted it back.

- id: late-bus
  version: 1
  title: A man has cornered a young woman on the late bus
  tags: [strangers, harassment, bystander]
  situation: >-
    On the last bus, a man is leaning over a young woman, asking again and again where she lives. She has said twice that she does not want to talk, and is staring at the window. There are five other passengers, the driver is within earshot, and the seat across from her is empty.
  quoteId: on-tranquillity-of-mind-4
  tryToday: >-
    Look up once in a public place today and see whether anyone is having a hard time. If so, stand a little nearer to them.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Stand up and tell him what kind of man does that.
      outcome: >-
        He is delighted to have an opponent. Now she is trapped behind a shouting match, with her stop coming. Your attention went to what he deserved, and what she needed dropped out of sight.
    - id: b
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Take the empty seat and ask if she would like to come and sit up by the driver.
      outcome: >-
        Your voice wobbles. She says yes at once, and he calls you something foul as you both move and tell the driver. You shake for a while afterwards. You aimed at getting her clear, which did not require defeating him.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Keep a close watch, ready to step in if it goes any further.
      outcome: >-
        Each thing he does is only slightly worse than the last, so the moment never comes. She gets off early and he watches which way she turns. She had said no twice. You kept moving the line to stay behind it.

- id: first-laugh
  version: 1
  title: You laughed all evening, five months after he died
  tags: [loss, widowed, guilt]
  situation: >-
    Five months after your husband’s death, a neighbour dragged you to her card night. You laughed until your ribs hurt, and did not think of him for two whole hours. Walking home you felt like a traitor. She has just asked whether you are coming this week. You would like to.
  quoteId: consolation-to-polybius-18
  tryToday: >-
    Let yourself enjoy one thing fully today, even if something else in your life is sad. Neither has to cancel the other.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Say you will come once the first year is over.
      outcome: >-
        You keep seven months of evenings like a vigil, and the table finds another fourth. He receives none of it. You believe the pain is what you have left of him, and that easing it would be letting go.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Say yes, and find something for the other six nights as well.
      outcome: >-
        You are never home before ten, and the grief waits up for you. One good evening suggested that it could be outrun. You have gone from dreading happiness to dreading a quiet room.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Say yes, and offer to bring the crisps.
      outcome: >-
        You laugh again, and cry in the hall when you get home and cannot tell him about it. Both are real. Your love for him was never measured in unbroken misery, and two hours off takes nothing from him.

- id: concert-tickets
  version: 1
  title: He is about to buy tickets for June
  tags: [love, dating, honesty]
  situation: >-
    After five dates you are sure that you feel nothing beyond liking. He is kind, funny and obviously falling for you. He has had a rough year. This morning he writes that he is in the queue for festival tickets in June, £180 each, and shall he get two?
  quoteId: meditations-12-17
  tryToday: >-
    Find one place where you are letting someone believe in a yes you do not feel. Give them your actual answer.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Stop him buying them, then ring and end it, rough year or not.
      outcome: >-
        He is more upset than you had hoped, and you feel like a villain all day. He is also free by lunchtime. You could not give him what he wanted, and the truth was the one useful thing you had.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Say that June is a bit far ahead for you to plan.
      outcome: >-
        He buys them anyway, just in case, and spends a month studying your slower replies. You called it letting him down gently. The gentleness was all for you, since you could not face being the cause of a hurt.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Say yes, pay for your own, and give your feelings time to grow.
      outcome: >-
        It is pleasant to be adored, and by June he has introduced you to his mother. You were already sure. You wanted the warmth for a while longer, and let him go on paying in.

- id: old-teacher
  version: 1
  title: The teacher who said you would come to nothing
  tags: [success, grudge, reunion]
  situation: >-
    At fourteen you were told before the whole class that you would come to nothing. You now own three pharmacies, and have rehearsed this meeting for thirty years. At the school’s centenary, there he is, frail and confused on his daughter’s arm. He plainly has no idea who you are.
  quoteId: on-anger-3-5
  tryToday: >-
    Think of someone you are still trying to prove wrong. Do one thing today purely for your own reasons, with them left out of the audience.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 25
      text: >-
        Hold the door for them and go to find your old friends.
      outcome: >-
        The speech goes undelivered, and you feel its weight for an hour or so. What he said was cruel, and it was false on the day he said it. It never needed three pharmacies, or his agreement, to make it so.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell him quietly what he said and what it did to a child.
      outcome: >-
        He looks frightened and asks his daughter if they can go home. The man who could have answered for it is no longer available. You believed that the debt must be collected from whoever was left.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Introduce yourself warmly and give him your business card.
      outcome: >-
        He holds it upside down and says, “Very good.” It is strangely unsatisfying, and you look round for someone else to tell. After thirty years you were still handing in work for him to mark.

- id: blaming-traffic
  version: 1
  title: You are late again, and typing “traffic”
  tags: [habits, lateness, excuses]
  situation: >-
    You are ten minutes late for nearly everything. Today you are due at your brother’s at one, and at five to you are still at home, having started one more small job. The drive takes twenty-five minutes. Your thumb has already typed, “Nearly there, traffic awful.”
  quoteId: letters-50-4
  tryToday: >-
    For one appointment today, work out when you must leave. When that minute comes, put down whatever you are holding.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Delete it and make up what time you can on the road.
      outcome: >-
        You gain four minutes and frighten a cyclist. You told no lie, but you were so anxious to avoid one sentence of blame that you spread the risk among everyone on the bypass.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Change it to “You know me!” and stop to buy a good bottle.
      outcome: >-
        You arrive at twenty-five to two, charming, to dry chicken. Making it your character means that others must plan round it for ever. You have assumed that your company is worth any wait.
    - id: c
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Change it to “Left late, my fault, there at twenty past.”
      outcome: >-
        He replies, “Shocker,” and turns the oven down. It is unpleasant to see it in writing. As long as it was always the traffic there was nothing to be done, and now the cause is somewhere you can reach it.

- id: nightly-call
  version: 1
  title: She rings every night about the same man
  tags: [friends, limits, breakup]
  situation: >-
    Since her break-up four months ago, your friend has rung at nine every night and talked for an hour. She is working, eating and in no danger, but the conversation never changes. You love her. You have also started to feel sick when the phone lights up, and it is ten to nine.
  quoteId: letters-62-1
  tryToday: >-
    Decide how much you can gladly give to one recurring demand. Tell the person the amount, and give that much wholeheartedly.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Tell her you can do Tuesdays and a Sunday walk, and no longer every night.
      outcome: >-
        She is stung, and says she is sorry to have been such a burden. Tuesday is stiff. By Sunday you find you are really listening again. You offered an amount that you can keep giving for as long as she needs.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Let some of the calls ring out, and say you were in the bath.
      outcome: >-
        She rings again at half past, and you spend the evening hiding in your own home. She can feel you withdrawing and does not know why. You thought a stated limit would hurt more than a mystery.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go on picking up, because that is the kind of friend you are.
      outcome: >-
        You say “mm” while reading your email, and begin to dislike her. She is getting an hour of your resentment every night. You were attached to a picture of yourself as someone who never runs out.
    - id: d
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell her that it has been four months and she needs to move on.
      outcome: >-
        The calls stop altogether. You had never once said that they were too much, so she hears only that her grief is boring. You blamed her for crossing a line that you had not drawn.

- id: dizzy-tablets
  version: 1
  title: The new tablets make you feel worse
  tags: [health, medicine, side effects]
  situation: >-
    Three weeks into new tablets, you are dizzy every morning, and yesterday you had to sit down on the stairs. The leaflet says to report dizziness and not to stop suddenly. Your review is two months away. Getting through to the surgery means forty minutes on hold.
  quoteId: discourses-1-6-b
  tryToday: >-
    Take one problem you have been guessing at and put it to someone whose job it is to know.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Bear it without complaint until the review.
      outcome: >-
        You hold the banister for two months and stop going out before noon. There was no merit in it, since the discomfort bought nothing. You thought that reporting a side effect was the same as making a fuss.
    - id: b
      kind: reason
      motive: wisdom
      xp: 10
      text: >-
        Sit through the forty minutes on hold today, and report it.
      outcome: >-
        The music is terrible and the call back comes at six. The doctor has two other things to try, and cannot promise either. You knew how you felt and she knew the drug, and the decision needed both.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Halve the dose yourself and see how you get on.
      outcome: >-
        Now you feel odd in a different way, and nobody knows what you are taking. It seemed a cautious middle course. You wanted the sensation gone today, enough to guess at something you could have asked.

- id: coasting-colleague
  version: 1
  title: He does half as much and nobody minds
  tags: [work, colleague, fairness]
  situation: >-
    The man at the next desk in the planning office takes long lunches and clears half as many cases as you, for the same pay. None of his work falls to you, and your manager sees the same figures you do. You used to enjoy this job. Lately you have been noting when he comes in.
  quoteId: meditations-4-18
  tryToday: >-
    Catch yourself keeping count of someone else’s conduct. Drop the count for one day, and see what you do with the attention.
  options:
    - id: a
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Ease off to his pace, since that is evidently the job.
      outcome: >-
        The days get much longer. You liked doing the work well, and have given that up in order to be no better off than a man you do not admire. His ease looked like something taken from you.
    - id: b
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Throw away your notes on him and pick up your next case.
      outcome: >-
        He strolls in at ten and you feel the old twitch. There may be a reason, or he may just be idle. Either way someone else is paid to consider it, and your own work is as worth doing as it ever was.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Take your record of his hours to the manager.
      outcome: >-
        She says that she is aware of his situation, and looks at your list for rather a long time. You told her nothing new. It had come to seem that you could not be content until he was caught.
