- id: grandmothers-bowl
  version: 1
  title: A guest breaks your grandmother’s bowl
  tags: [loss, accident, keepsake]
  situation: >-
    The blue bowl was the only thing of your grandmother’s that you had, and you used it because she did. A guest, helping to clear, catches it on the tap, and it is in thirty pieces. She knows whose it was. She is standing at the sink, white-faced, while the others go quiet next door.
  quoteId: enchiridion-3
  tryToday: >-
    As you use a favourite object today, remind yourself that it is a thing that can break. Then go on using it.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell her it was only an old bowl and meant nothing.
      outcome: >-
        She knows better, so she concludes that it is too bad to be spoken of. You are bright all evening and ache for a week. You thought that composure required you not to have cared.
    - id: b
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Say gently that you will miss it and that it was an accident, and ask her to help with the coffee.
      outcome: >-
        She believes you, because you admitted the first part. Later you put one blue piece on the windowsill and have a short cry. You chose to use a breakable thing every day, and had eleven years of good from that choice.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Send her back to the table, and gather the pieces for mending.
      outcome: >-
        You are on the floor with a torch for forty minutes, and the guests let themselves out. The pieces stay in a bag for years. You could not yet allow that it had happened, and she went home with the whole weight of it.

- id: counter-offer
  version: 1
  title: Your boss answers your resignation with a rise
  tags: [work, resigning, guilt]
  situation: >-
    You resigned from the veterinary practice because the nights on call are wrecking your sleep, and have accepted a post with none. Now the owner, who trained you, offers £9,000 more. The nights would stay as they are. She says, with tears in her eyes, that she does not know how they will manage.
  quoteId: letters-71-3
  tryToday: >-
    Before you reconsider a decision today, write down why you made it. Check whether the new argument touches that reason at all.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Thank her, and go on the date in your letter.
      outcome: >-
        She is distant for most of your notice, and the practice has a hard spring. You feel it. But you left over the nights, and nothing she offered was about the nights; gratitude can be paid in other ways than sleep.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Offer to stay six more months, until she has found someone.
      outcome: >-
        The other post will not wait. With you still there, the search is never urgent, and in a year you resign again, more tired. You could not stand being the cause of that face, and took its expression for an obligation.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Take a week to think, and mention the figure to your new employer.
      outcome: >-
        They cannot match it and begin to wonder about you. You now feel £9,000 poorer in a job you were delighted with on Monday. Money was not your problem until someone waved it.

- id: daughters-account
  version: 1
  title: Your daughter says you were never there
  tags: [family, parenting, regret]
  situation: >-
    Your daughter is 34 and expecting her first child. On a walk she tells you, without heat, that she was lonely growing up: you missed the concerts and were on the phone at bedtime. It is accurate. It is also true that you worked those hours to keep a roof over her, which she knows.
  quoteId: meditations-1-13
  tryToday: >-
    When someone tells you how you affected them, ask one more question before you say anything about your reasons.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say that you are sorry she felt that, and explain what those years were like from your side.
      outcome: >-
        She says she knows, and that she should not have brought it up. You walk back discussing prams. You heard a charge and entered a defence, when she had only been showing you something that she had carried alone.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Tell her you failed her, and will never forgive yourself.
      outcome: >-
        She spends the rest of the walk assuring you that you were a good father. Once again the child is managing by herself while you are occupied. So large a guilt left no room for her rather modest fact.
    - id: c
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Say that she is right and you are sorry, and ask which times she remembers most.
      outcome: >-
        She tells you about a recorder concert, and it is hard to hear. Your reasons go unmentioned and are none the less true for it. Those evenings cannot be attended now, but this conversation could, and you were there for it.

- id: told-her-so
  version: 1
  title: It went exactly as you warned her
  tags: [friends, advice, crisis]
  situation: >-
    You told Leila not to give up her flat and job for a man she had known eight weeks, and she called you jealous. Five months later she rings from a service station at ten at night, with two suitcases. She is safe, and has nowhere to go. “Go on,” she says. “Say it.”
  quoteId: discourses-2-12
  tryToday: >-
    When events prove you right today, even about the weather, let it go unmentioned.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Ask which side of the motorway she is on, and get your keys.
      outcome: >-
        She cries for the first twenty miles and sleeps for the rest. The word jealous still rankles, and can be dealt with some other month. She knows who was right; that is why it took her two hours to ring.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Assure her that you would never say you told her so.
      outcome: >-
        You have now said it and been gracious too. She thanks you in a small voice, and is a very tidy guest who leaves as soon as she can. You could not let the moment pass without collecting something.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Go and get her, and clear the air about what she called you on the drive.
      outcome: >-
        She apologises, having no choice, in your car and bound for your sofa. It is not worth much to either of you. The grievance was fair, and you presented it on the one night when she could not afford to disagree.

- id: wrong-number-voicemail
  version: 1
  title: A voicemail meant for somebody’s daughter
  tags: [strangers, kindness, wrong number]
  situation: >-
    Between errands you play a voicemail from a local number you do not know. An old man says, “Susan, it’s Dad, they’ve let me out early. I’ll wait on the bench by the main doors.” It was left fifty minutes ago. He asks for nothing else. You are not Susan, and it is three degrees outside.
  quoteId: on-the-happy-life-24
  tryToday: >-
    Deal with one small thing today that is nobody’s job and happens to have reached you.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 10
      text: >-
        Ring him back to say he has the wrong number, and that he should wait indoors.
      outcome: >-
        He is deaf and suspicious, and it takes six minutes to establish that a seven should be a one. He rings off without thanking you. You were the only person alive who knew that Susan was not coming.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Delete a message that was never meant for you, and trust him to ring Susan again.
      outcome: >-
        He may. He also believes that she has the message, and was brought up not to pester. You think about the bench on and off until dark. An awkward call to a stranger had looked like more trouble than that.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Text “wrong number” and get on with your list.
      outcome: >-
        It is done in four seconds and feels dealt with. Whether a man who leaves voicemails reads texts is a question you take care not to ask. You wanted the matter off your hands more than you wanted him off the bench.

- id: friendly-adviser
  version: 1
  title: The family friend has been charging triple
  tags: [money, fees, loyalty]
  situation: >-
    Graham has looked after your savings since your parents died, and came to both funerals. Reading a statement properly at last, you find that he charges three times the usual fee for ordinary funds. It was all disclosed. You asked him to lower it, and he laughed and said you get what you pay for.
  quoteId: letters-9-9
  tryToday: >-
    Read one statement or bill that you normally file unopened, and find the line that shows what you are charged.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Leave what is there with him, and put new savings elsewhere.
      outcome: >-
        Nearly all your money is what is there. You go on paying £2,400 a year to avoid one uncomfortable letter. If the friendship would end with the fee, you are renting it, and if it would not, you need not pay.
    - id: b
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Move the whole lot, and send him a short note to say so.
      outcome: >-
        The transfer takes six weeks and no Christmas card comes. That saddens you more than you expected. His kindness at the funerals was real and so was the fee, and you have stopped treating one as the bill for the other.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Work out what he has had from you, and ask for it back before you go.
      outcome: >-
        The total is sickening, and you recalculate it most nights. He points to your signature. For the eight months of letters your money stays with him, at the same rate, because leaving unpaid would feel like letting him off.

- id: symptom-diary
  version: 1
  title: Twice you have been told it is stress
  tags: [health, doctor, persistence]
  situation: >-
    In the spring, and again in the summer, your doctor put your stomach pain down to stress, without tests. He is kind, and you did what he suggested. Your diary since shows the pain waking you most nights, and six kilos gone without trying. Today he glances at it and proposes giving things another three months.
  quoteId: meditations-3-14
  tryToday: >-
    Before your next appointment of any kind, write down the one thing you will not leave without asking.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Trust his training over your worry, and keep up the diary until the next visit.
      outcome: >-
        The diary gets longer and you get thinner. It felt like a sensible refusal to imagine the worst. But the scales were not imagining anything, and being thought a nuisance had come to frighten you more than being ill.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Thank him, and work it out for yourself with diet and reading.
      outcome: >-
        You give up six foods and read until two. Nobody who can order a test now knows anything about it. Having been let down by one doctor, you have punished the profession by going without.
    - id: c
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Point to the weight loss, and ask firmly for tests or another doctor this week.
      outcome: >-
        He is a little stiff as he types the referral. It may yet prove to be stress, and you will not have been wrong to ask. The facts had changed since summer, and you were the one who had them.

- id: six-years-younger
  version: 1
  title: She thinks you are sixty-two
  tags: [love, dating, lying]
  situation: >-
    When you joined the dating site at 68, you took six years off, as everybody said one should. Five months on, Ruth is talking about the next ten years and whether to sell her bungalow. She nursed her first husband through his last illness. Your birthday is in three weeks, and she is planning something.
  quoteId: letters-79-18
  tryToday: >-
    Reread one description you have written of yourself, such as a profile or a CV. Change whatever you would hate to be asked about.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Wait until after the birthday, so as not to spoil her plans.
      outcome: >-
        You blow out the candles on a cake with 63 on it, in front of her children. Now there is that to confess as well. Every week offers some kind reason for delay, and every week she builds a little more on the wrong number.
    - id: b
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Tell her tonight that you are 68, and that you have let her go on believing otherwise.
      outcome: >-
        She minds the five months more than the six years, and asks for some days to think. You may lose her. But she is deciding how to spend the rest of her life, and now has the facts to do it with.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Bring it up lightly, as a funny thing that everyone does online.
      outcome: >-
        She does not laugh; she had put her real age. By making it a joke you told her in advance how much she was allowed to mind. You wanted it known without ever having to stand there in the wrong.

- id: agreeable-chatbot
  version: 1
  title: The chatbot thinks you are completely right
  tags: [online, advice, quarrel]
  situation: >-
    After a quarrel with your sister-in-law, you have spent an hour describing it to a chatbot. It finds your feelings valid and her conduct troubling, and has drafted a firm message. You have not told it what you said first. Your friend Bea, who knows you both and never flatters, is free tomorrow.
  quoteId: letters-59-11
  tryToday: >-
    Tell the story of a recent disagreement starting from the part you usually leave out.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Soften the draft a little, and send it while it is clear in your mind.
      outcome: >-
        She replies with one line, quoting what you said first. The well-made paragraphs look foolish beside it. You had gone to a judge who could hear only one witness, and you had chosen what the witness said.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Ask it to be brutally honest about whether you are in the right.
      outcome: >-
        It is brutally honest that you have been too patient. This is even nicer than before, having the flavour of a test passed. No instruction about tone could make up for the fact that you were still withholding.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Send nothing tonight, and give Bea the whole story, opening remark included.
      outcome: >-
        Bea says, “You said what?” and puts it at about sixty-forty against you. It is a much less pleasant hour. You leave with something you can use, which is the knowledge of where to start apologising.

- id: the-one-hit
  version: 1
  title: They only want the old song
  tags: [success, music, gratitude]
  situation: >-
    You had one hit, twenty-two years ago, and have written far better since. Tonight two hundred people in a Welsh town hall have listened generously to an hour of new work. The poster, which you approved, names the hit. It is time for the encore, and a couple at the front say it was their first dance.
  quoteId: meditations-4-31
  tryToday: >-
    Do one thing that is stale to you as though for a person meeting it for the first time, since somebody is.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Play it one more time just as they remember it, key change and all.
      outcome: >-
        It is about your three thousandth time and their first in years. Two hundred people sing the bridge, and the couple are in tears. You once made something that turned out to be useful, and it costs four minutes to hand it over.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Sit down at the piano and play it slow and reworked, the way you would write it today.
      outcome: >-
        They recognise it halfway through and try to sing, but cannot find the beat. The applause is kind. You needed them to know that you have outgrown it, although they had just given you an hour for exactly that.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Play it, after a dry joke about paying the mortgage.
      outcome: >-
        It gets a laugh, and the couple’s smiles slip a little. They have been told that the song they married to is a chore. Your quarrel is with how your career went, and they only bought tickets.

- id: neighbours-cake
  version: 1
  title: Your rule meets a ginger cake
  tags: [habits, rules, kindness]
  situation: >-
    You gave up sugar ten months ago, by choice, and it has been easy since the spring; the odd exception has never set you back. For clearing her gutters, your neighbour, who is 88, has baked you a ginger cake. It took her all morning. She has got out the good plates and is holding the knife.
  quoteId: enchiridion-47
  tryToday: >-
    Take one rule you live by and say what it is for. Look for a case in which keeping it would defeat that.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Have just the tea, and tell her how well you feel without sugar.
      outcome: >-
        She says how sensible, and puts the lid back on the tin. Your record is intact. The rule was meant to stop you being governed by cake, and this afternoon it is the record that gives the orders.
    - id: b
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Sit down and eat a proper slice.
      outcome: >-
        It is very good, and she tells you whose recipe it was. Tomorrow you go back to your usual ways without effort. Being able to take a thing or leave it was the point of the ten months, and that includes taking it.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Ask to take it home for later, and pass it on at work.
      outcome: >-
        She asks on Thursday how you liked it, and you have to invent. She had hoped to watch you eat it. Against all your own evidence, you treated one slice as the thing that might undo you.

- id: first-term-abroad
  version: 1
  title: Your old job is advertised, and you are homesick
  tags: [failure, homesick, moving]
  situation: >-
    You planned the move to Rotterdam for three years. Six weeks in, you have failed your first language test, made no friends and cried in a supermarket. You are sleeping and eating, and the job is good. Everyone who has done it warned you about the second month. Your old post is being advertised.
  quoteId: discourses-4-8
  tryToday: >-
    Before you judge something you began recently, find out how long it usually takes, and put the verdict in your diary for then.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Apply for your old post, and tell anyone who asks that you tried it and were homesick.
      outcome: >-
        It is a frank account, and by spring you are at your old desk, looking at pictures of Rotterdam. After a fair trial it might have been the right choice. You took the month you had been warned of for the whole story.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Sell the flat back home, so that there is no more to discuss.
      outcome: >-
        You are just as lonely, and now it is compulsory. Wavering seemed so shameful that you got rid of the means of doing it, though you knew no more than yesterday about whether you can be happy here.
    - id: c
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Give it until the summer, and decide then.
      outcome: >-
        The post goes to someone else, and February is grim. You resit the test and join a rowing club, where one person remembers your name. You may still go home, and if so it will be from a place you have actually tried.

- id: exact-words
  version: 1
  title: The claimant is harming his own case
  tags: [work, interpreting, duty]
  situation: >-
    You are interpreting at an employment tribunal, under oath, for a cleaner from your own home town. You believe that he was cheated. Asked when he first complained, he clearly says June, though his written statement says March, and June would sink him. His lawyer is present. Nobody else in the room speaks the language.
  quoteId: enchiridion-24-b
  tryToday: >-
    In one task today, do precisely your own part, and leave the next person’s part for them to do.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Say “June” to the tribunal.
      outcome: >-
        His lawyer’s head comes up, and she asks to return to the point later. It may be mended or may not. You feel wretched at lunch. He is entitled to be heard in his own words, and you are the only guarantee of that.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Ask him softly whether he is sure, before you translate.
      outcome: >-
        He takes the hint and says March. The judge asks what that exchange was, and now all his evidence is in doubt. You wanted the right result so much that you left your post to go and fetch it.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Render it as “around the spring or early summer”.
      outcome: >-
        It passes, and he is marked down as vague. He said something exact, and will never know that he did not. You could not bear to be the voice that sank him, so you gave evidence of your own under his name.

- id: her-piano
  version: 1
  title: The piano is on the list
  tags: [love, divorce, possessions]
  situation: >-
    Your wife left, and the divorce is nearly settled on terms that your own solicitor calls fair. One item remains. The piano was bought jointly, and its value is already counted in her share. She has played it daily for fifteen years; you cannot play. Your solicitor says you could still contest it.
  quoteId: on-anger-3-27
  tryToday: >-
    Find one thing you are holding on to chiefly because of who else wants it. Let them have it.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Agree that it is hers, and ask to keep it for a year in case the children take it up.
      outcome: >-
        The children put their bags on it. You sit near it in the evenings, and she has to ring you about it, which is partly the idea. While her piano is in the house, she has not altogether moved out.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Sign the list as it is, and agree a morning for the movers to come.
      outcome: >-
        It takes three men twenty minutes, and then the house is horribly quiet. She does not especially thank you. Keeping it would not have brought back the playing, and you have finished the marriage without doing anything mean.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Propose selling the piano and splitting the money down the middle.
      outcome: >-
        It fetches less than the solicitors charge for discussing it, and goes to a stranger. You gain nothing and she loses a great deal, which was the attraction. You wanted her to know what it is to have something taken.

- id: results-on-tuesday
  version: 1
  title: The scan results come on Tuesday
  tags: [health, waiting, worry]
  situation: >-
    The scan was on Thursday, and the consultant will see you on Tuesday. The nurse has confirmed that nobody can tell you anything sooner, and that there is nothing you should do or avoid meanwhile. Your questions are written down. On Saturday you had planned to take your grandson rock-pooling, and the forecast is fine.
  quoteId: letters-13-10
  tryToday: >-
    When your mind runs ahead to news you have not had, name three things that are true in the room you are in.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Move the trip to next week, and think calmly through what the consultant might say.
      outcome: >-
        By Sunday night you have had four diseases and died of two. At most one of those rehearsals can be of use, and the consultant will cover it in ten minutes. The low tide was at eleven.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Go, and make it a day he will always remember you by.
      outcome: >-
        You buy him everything, take two hundred photographs and hold him until he wriggles. He asks if you are cross. You had already heard the verdict in your head, and spent the day saying goodbye to a boy who wanted crabs.
    - id: c
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Pack the nets and the sandwiches, and go as you would on any Saturday.
      outcome: >-
        The dread comes over you in the car park and again at lunch. In between there is a blenny, and you forget for nearly an hour. Tuesday will bring whatever it brings, and it has not been given Saturday as well.

- id: foster-handover
  version: 1
  title: He goes home to his mother on Friday
  tags: [loss, fostering, goodbye]
  situation: >-
    You have fostered Kai since he was three. He is five now, and on Friday he returns to his mother, who has done all that was asked of her; you agree that it is right. Any further contact will be up to her. Tonight he asks, watching your face, whether it is all right to be excited.
  quoteId: enchiridion-11-b
  tryToday: >-
    Wish someone well in a thing that takes them further from you, and help with one practical part of it.
  options:
    - id: a
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Tell him that his room will always be here if things don’t work out.
      outcome: >-
        He had not known that they might not. He goes on Friday with one foot still in your hall, watching his mother for signs. It was said from love, and from the part of you that hopes to be needed again.
    - id: b
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Tell him yes, and that you’ll miss him, and help him choose what to show her first.
      outcome: >-
        He picks the swimming badge and falls asleep easily. On Friday you wave until the car turns, and then sit on the stairs for a long time. He was always yours to look after and give back, and you have done both.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Keep it brisk and cheerful, and arrange for the social worker to collect him from school.
      outcome: >-
        You are spared the doorstep. He leaves with no goodbye, and works out his own explanation, as five-year-olds do. You believed that you could not survive the parting, so he had to go through it alone.

- id: rough-playdates
  version: 1
  title: Her son keeps hurting yours
  tags: [friends, children, boundaries]
  situation: >-
    You and Hannah have met every Friday since antenatal class. Her five-year-old has now hurt yours on four visits running, last time with a spade. You have raised it twice and tried staying in the room; she says boys will be boys. This morning your son asked if he has to go.
  quoteId: meditations-11-9
  tryToday: >-
    Where you have been making an excuse to someone you care about, try giving them the real reason in one kind sentence.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Tell Hannah the boys need a break because yours is getting hurt, and suggest an evening on your own.
      outcome: >-
        She is stung, and it is five weeks before she takes up the evening. Things are careful between you for a while. Your son has learnt that when he says he is frightened, something changes.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Sign him up for swimming on Fridays, and blame the clash.
      outcome: >-
        Hannah cheerfully offers Thursdays. You will soon need a lesson for every day of the week, and she will work it out from the pattern. You judged that the friendship could not bear the truth, and are ending it by excuses.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Keep going, and coach your son in standing up for himself.
      outcome: >-
        He tries it, and gets the spade again. He stops asking whether he has to go. You liked the thought of raising a resilient child, and have sent a five-year-old to hold a line that you would not.

- id: answers-in-english
  version: 1
  title: Your son answers you in English
  tags: [family, language, children]
  situation: >-
    You have spoken Tamil to your son since he was born in Leicester. At nine he understands everything and has begun replying only in English, after someone laughed at school. Your mother, who has no English, arrives in a month, and has always said you would lose him. He asks, in English, what is for dinner.
  quoteId: discourses-1-15
  tryToday: >-
    Offer something you love to someone today without checking whether they have taken it.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Make it a rule that he is only answered when he asks in Tamil.
      outcome: >-
        He asks for less. The language becomes the toll on his dinner, as well as the thing that got him laughed at. You had your eye on your mother’s verdict and on a deadline, and he could feel both.
    - id: b
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Tell him in Tamil, and let him reply in whichever he likes.
      outcome: >-
        He answers in English all month, and your mother has her say. In her second week you overhear him explaining a card game to her, badly, in Tamil. It may not last. Keeping it in his ears was the part that fell to you.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Switch to English yourself, and let him be who he is.
      outcome: >-
        It sounds like acceptance, and he notices that you are less funny. Within two years he cannot follow his grandmother. One term’s embarrassment looked to you like the whole loss arriving, and you hurried to get it over with.

- id: so-much-for-philosophy
  version: 1
  title: “So much for the philosophy”
  tags: [habits, practice, beginning again]
  situation: >-
    You have practised for a year, and have mostly been easier to live with. Tonight a bin bag splits on the stairs, and you shout at the person who filled it, as loudly as you ever did. There is a silence. “So much for the philosophy,” they say, and go to find the dustpan.
  quoteId: meditations-5-9
  tryToday: >-
    Write down one thing you handle better than you did a year ago, and one you do not. Tomorrow morning, start with the second.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Apologise, and point out how long it has been since the last time.
      outcome: >-
        It has been four months, and they had noticed without being told. Now the apology has a receipt stapled to it. You were more anxious to rescue your year than to attend to the person you had just shouted at.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Admit that they are right, and that people do not really change.
      outcome: >-
        It feels like honesty, and it would excuse you from ever trying again. A year ago you would still be shouting. You had expected to be finished by now, and took one bad minute as the true account of all those days.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Set yourself a much stricter programme, starting at five tomorrow.
      outcome: >-
        The temper has merely found someone else to shout at. You are grim for a fortnight, and the household tiptoes. Meanwhile the person with the dustpan is still waiting to hear anything addressed to them.
    - id: d
      kind: reason
      motive: wisdom
      xp: 30
      text: >-
        Say sorry for shouting, take the dustpan, and practise tomorrow as you did today.
      outcome: >-
        There are tea leaves on every stair, and by the bottom one you are both nearly laughing. It took you ten seconds to come back, where it once took a day. Marcus was still reminding himself in his fifties. You go on in the morning.
