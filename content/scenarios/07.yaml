- id: open-diary
  version: 1
  title: Your daughter’s diary is lying on her bed
  tags: [family, teenager, privacy]
  situation: >-
    Your daughter is thirteen and has stopped telling you things. She eats well, sleeps well, sees the same friends, and her teachers have no concerns. While she is at netball you carry in her clean washing, and there on the duvet is her diary, with a pen marking the page.
  quoteId: meditations-8-49-b
  tryToday: >-
    Spend ten minutes alongside someone you love, on a chore or a walk, without asking them a single question about themselves.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Check the last page only, and put it back if all is well.
      outcome: >-
        The page says that she hates everyone, which may mean anything. You cannot ask, so on Thursday you check again. You took not knowing for a sign of danger, and now have a fresh supply of things not to know.
    - id: b
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Put the washing down and go.
      outcome: >-
        You still miss her chatter. Everything you can see says she is well, and a private life is part of growing up. Some weeks later, in the car, eyes on the road, she starts a sentence with “Can I tell you something?”
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Leave it shut, and tell her tonight how much it hurts to be left out.
      outcome: >-
        She looks stricken and offers you some news about a geography test. She now has your sadness to look after. You treated her growing up as something taken from you, which she ought to give back.

- id: forgotten-loan
  version: 1
  title: Your friend has forgotten the £200
  tags: [money, loan, asking]
  situation: >-
    In March you lent a friend £200 until payday. It is now July, your car insurance is due, and she has never mentioned it. She is generous, solvent and famously scatty; she once forgot her own birthday. Over coffee she shows you her new boots and asks why you seem quiet.
  quoteId: meditations-10-4
  tryToday: >-
    If you are waiting for someone to remember something, remind them today in one friendly sentence that includes the particulars.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Say that it is nothing, and put the money down to experience.
      outcome: >-
        You have not really written it off, and find yourself pricing everything she wears. She wonders why you have cooled. You judged that the friendship could not bear one sentence about money, and are loading it with far more.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Admire the boots, and say that it must be nice to have the cash.
      outcome: >-
        She agrees that it is, and goes home faintly hurt without knowing why. You had concluded that she was doing this on purpose, against everything you know about her, and she has been punished without being asked.
    - id: c
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Give her a friendly reminder, and ask whether she could send it this week.
      outcome: >-
        She claps a hand to her mouth and pays before the coffee is cold, then asks why on earth you waited. It is a fair question. Four months of grievance had been resting on something she did not know.

- id: spilt-pint
  version: 1
  title: A drunk man squares up to you over a spilt drink
  tags: [strangers, insult, pub]
  situation: >-
    Someone jogs your arm in a crowded pub and your drink goes down a stranger’s sleeve. You have apologised and offered to buy him another. He is very drunk, stands very close, and calls you a coward. Your friends are watching. The door is three steps behind you.
  quoteId: meditations-11-13
  tryToday: >-
    Think of the last name someone called you. Write down what it actually cost you, in money, health or character.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Leave your drink on the bar, let him have the last word, and text your friends from down the street.
      outcome: >-
        He jeers as the door swings, and your face burns for about two hundred metres. Your friends join you at the chip shop. A stranger’s verdict on your courage was never something you needed to go back for.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stand still and tell him calmly that you have apologised and that is the end of it.
      outcome: >-
        It is a fine sentence, addressed to someone who cannot follow it. He shoves, a table goes over, and a friend cuts her hand. You believed that giving up a patch of floor would make his word true.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Ask him, politely, to repeat what he just called you.
      outcome: >-
        He repeats it with additions, and now each of you has to do something next. The courtesy fooled nobody. You had decided that an insult must be withdrawn before you could go on with your life.

- id: mortgage-paid
  version: 1
  title: The last mortgage payment has gone through
  tags: [success, home, worry]
  situation: >-
    After twenty-five years the house is yours. Your husband wants the neighbours round on Saturday for sausages and something fizzy, about eighty pounds in all. You have savings and no other debts. You have also, since opening the letter, been thinking about the roof, your pension and care-home fees.
  quoteId: letters-23-3
  tryToday: >-
    Name something you once badly wanted and now have. Mark it this evening in some small way, out loud.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Buy the sausages and invite the whole row for Saturday.
      outcome: >-
        Someone burns a copy of the statement on the barbecue, and your husband makes a very short speech. The roof will need doing one day either way. You worked a quarter of a century for this afternoon and were there for it.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Agree to the party, once you have had the roof looked at.
      outcome: >-
        The roofer gives it ten more years, and you move on to the boiler. By spring a party would seem odd. You believe gladness is safe only when nothing else can go wrong, and no such Saturday exists.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Raise one glass together, then sit down and plan how to invest the monthly sum.
      outcome: >-
        By ten there is a spreadsheet with a new finishing line, fourteen years off. Your husband has gone up to bed. Enough, you assumed, must lie a little further on than wherever you have got to.

- id: handover-notes
  version: 1
  title: Your last week at a firm that treated you badly
  tags: [work, resignation, fairness]
  situation: >-
    The lettings agency cancelled your bonus, moved your desk to the corridor and has not organised a card. You leave on Friday, with a quiet week until then. Your replacement, a nervous man in his first office job, starts on Monday. Most of what he will need exists only in your head.
  quoteId: meditations-7-15
  tryToday: >-
    Leave one thing easier for whoever comes after you: a labelled file, a filled tank, a note about the sticking lock.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Give them exactly the handover that your contract requires, and leave on time.
      outcome: >-
        It comes to one page. The directors never notice; the new man and forty tenants have a wretched month. You thought that the firm should pay, and sent the bill to the only people who owed you nothing.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Leave a friendly note with your number, and say the directors are welcome to ring if they get stuck.
      outcome: >-
        You keep glancing at your phone during the first weeks of your new job. They muddle through without calling. You wanted them to discover your worth, which left its valuation in the hands of people already proved bad at it.
    - id: c
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Spend the week writing careful notes of all you know.
      outcome: >-
        It runs to nineteen pages, and nobody upstairs says thank you. On Monday a stranger finds out which boiler needs kicking and which tenant is deaf. How they behaved was their affair, and this was the last piece of yours.

- id: sprained-wrist
  version: 1
  title: Four hours in A&E, and later arrivals go first
  tags: [health, waiting, hospital]
  situation: >-
    You fell off a stepladder and hurt your wrist. The triage nurse checked it, gave you painkillers and said to come back to her if your fingers went numb or the pain grew. Neither has happened. Four hours on, a man who arrived ten minutes ago, looking perfectly well, is called through.
  quoteId: meditations-11-18-c
  tryToday: >-
    In the next queue you join, pick one person and think of a good reason why they might need to go first.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Go to the desk and point out, courteously, that you were here first.
      outcome: >-
        A nurse stops what she is doing to explain the sign above her head. Your place stays the same. You had concluded that you were being wronged, on the evidence of how a stranger looked while walking.
    - id: b
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Get a tea from the machine, find a better chair and go on waiting.
      outcome: >-
        It takes two more hours, and it is a sprain. You never learn what was the matter with him. The room is sorted by danger, and tonight you had the tedious good fortune to be near the bottom.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Tell the nurse that your fingers are numb, so as not to be forgotten.
      outcome: >-
        She tests them and finds nothing, while somebody else waits. A real change should be reported at once, and this one was invented. You let a long wait persuade you that the truth would not get you looked after.
    - id: d
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Free up the seat, go home and strap it yourself.
      outcome: >-
        It throbs all night, nobody has ruled out a break, and tomorrow you join the back of the same queue. Leaving felt dignified because you had begun to read each name called as a ranking of importance.

- id: rude-correction
  version: 1
  title: A rude commenter finds a real mistake in your guide
  tags: [online, criticism, mistake]
  situation: >-
    Your guide to reupholstering a chair has been read ninety thousand times. Today someone has written underneath: “Step six is wrong, you clown. Anyone following this will cut their fabric four inches short.” You get out the tape measure. He is a boor, and he is right.
  quoteId: meditations-8-16
  tryToday: >-
    Recall a criticism you dismissed because of its tone. Rewrite it in a friend’s voice and see whether any of it holds.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Fix step six, with a note at the top saying what was wrong and who spotted it.
      outcome: >-
        He replies, “Took you long enough.” Three readers who had printed the old version catch it before cutting. You wanted the guide to be right, and he has helped with that more than anyone who was nice about it.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Correct the figure now, and report his comment to the site as abuse.
      outcome: >-
        The page now looks as though it was always right, so nobody who saved it last week is warned. You let his manners settle the question, because it suited you that the evidence should go with them.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Own the error in a reply, and point out that he could have said so kindly.
      outcome: >-
        The exchange about kindness reaches thirty messages, with the correction buried somewhere inside it. His rudeness struck you as the urgent fault, though yours was the one ruining people’s fabric.

- id: everything-for-a-reason
  version: 1
  title: “Everything happens for a reason,” she says at the wake
  tags: [loss, funeral, tact]
  situation: >-
    Your brother died at forty-four. At the wake an old neighbour of your parents, who has taken two trains to be here and brought a cake on her knees, holds your hand and says that everything happens for a reason. Her eyes are full. You will probably never meet again.
  quoteId: meditations-1-10
  tryToday: >-
    When someone puts a thing clumsily today, work out what they were trying to give you and answer that.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Ask her gently what she thinks the reason might have been.
      outcome: >-
        She has no idea, of course, and apologises until her taxi comes. You heard a claim that his death was acceptable. She had only been looking, the whole way on both trains, for something to say.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Thank her, and spend the rest of the afternoon in the car.
      outcome: >-
        From the car park you miss his school friends telling the story about the canoe. One bad sentence convinced you that nobody in there could understand, and several of them were missing him almost as much.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Let it pass, and ask what he was like as a little boy.
      outcome: >-
        She remembers him posting gravel through her letterbox, piece by piece. You had never heard that. You still think there was no reason, and did not need her agreement in order to accept the journey and the cake.

- id: hijacked-story
  version: 1
  title: You catch yourself interrupting again
  tags: [habits, listening, conversation]
  situation: >-
    Last month your sister told you that you never let anyone finish. Tonight at dinner a quiet guest began describing her year in Lisbon, and you notice that for three minutes the table has been hearing about your weekend in Porto. You are just short of the funny part.
  quoteId: enchiridion-33-c
  tryToday: >-
    In one conversation today, count a slow two after the other person stops before you say anything.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Finish the story briskly, and make a point of listening for the rest of the meal.
      outcome: >-
        You get your laugh, someone mentions airports, and Lisbon never comes back. The laugh seemed too close to give up. It is always about that close, which is how the habit has lasted so long.
    - id: b
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Break off: “Sorry, you were in Lisbon.”
      outcome: >-
        Nobody asks how Porto ended, which stings a little. Her story turns out to involve a tram driver and a proposal. A habit can only be changed while it is happening, and for once you were there in time.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stop, apologise to everyone, and explain that this is something you are working on.
      outcome: >-
        They assure you that you are not so bad, and the table discusses your character until pudding. You thought the thing to repair was their opinion of you. She still has not got past the airport.

- id: blocked-door
  version: 1
  title: Your partner stood in front of the door
  tags: [love, control, safety]
  situation: >-
    Your partner checks your car’s mileage and goes cold for days when you see friends. Last night, during a row, he took your keys and stood against the door for twenty minutes. This morning there are flowers and a tearful note. He is at work until six, and your sister’s house is nearby.
  quoteId: meditations-4-11
  tryToday: >-
    Fix a time to talk to someone you have been seeing less of. If anyone at home frightens you, ring a domestic abuse helpline from a safe phone.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell him firmly tonight that if it ever happens again, you will leave.
      outcome: >-
        He agrees, and starts checking your phone as well. It is natural to think that a strong person should handle this alone. But a warning can make a controlling partner more dangerous, and you owe him no notice.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Stay calm, avoid what sets him off, and give things a month to settle.
      outcome: >-
        The month is quiet and your life gets smaller. The hope was that his behaviour depends on yours. It is his own choice and none of your fault, and no philosophy asks you to put up with it.
    - id: c
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Walk to your sister’s without telling him, and use her phone to ring a domestic abuse helpline.
      outcome: >-
        Saying it aloud is the hardest part. The adviser takes it seriously and helps you plan safe next steps, including calling the police if he traps you again. You weighed what he does, and found that flowers did not alter it.

- id: thirteenth-agent
  version: 1
  title: A twelfth rejection for your novel
  tags: [failure, writing, rejection]
  situation: >-
    Before you sent out your novel you read up on the odds and listed forty agents. Two exacting readers have told you it is ready. This morning brings the twelfth refusal, the same two polite lines as all the others, with no comment on the book itself.
  quoteId: discourses-2-5
  tryToday: >-
    Take one hope that depends on someone else’s yes. Write down the part that is yours, and do that part.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Send the same pages, unchanged, to the next name on your list of agents.
      outcome: >-
        It takes ten minutes, and she may well say no too. Twelve form letters are about what you predicted when you were thinking clearly. Nothing has been learned that would change the plan, so you stay with it.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Put the list down and spend the next month on the opening chapters.
      outcome: >-
        You spend the winter revising against objections nobody has made, and the opening loses its nerve. You treated a blank letter as a diagnosis. Rewriting also had this attraction, that nobody can refuse a book still in the drawer.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Stop asking for permission and publish it yourself this weekend.
      outcome: >-
        It goes out with a hurried cover and sells nineteen copies. Publishing it yourself might have been a good plan, given some planning. This was a retort, built on the idea that twelve busy people had insulted you.

- id: ticket-at-the-desk
  version: 1
  title: The play starts in five minutes and she is not here
  tags: [friends, lateness, theatre]
  situation: >-
    Your friend has been half an hour late for everything since college, and you have talked about it more than once. The play starts at half past seven; latecomers are held outside until the interval. You have both tickets. At 7.25 she texts: “Nearly at the bus stop!!”
  quoteId: meditations-8-17
  tryToday: >-
    Pick one person’s reliable fault and make a plan for the week that works even if they never change.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Wait for her in the foyer, and tell her plainly what her lateness has cost you both.
      outcome: >-
        You miss the first act in order to have missed it. She is sorry, as she always is. You reckoned that a large enough injury would finally teach her, so you helped to arrange one.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Text back that there is no rush, and get two drinks in.
      outcome: >-
        You watch the first half on a small screen by the toilets, being nice. Going in alone seemed like something the friendship might not survive. It is more at risk from what you are now storing up.
    - id: c
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Text that her ticket is at the box office, and go in.
      outcome: >-
        The first act is very good. At the interval you tell her the plot and find that you are pleased to see her. Her timekeeping is the same as ever, and it has stopped deciding what you get to see.

- id: shared-fence
  version: 1
  title: A gale flattens the fence, and somebody has to pay
  tags: [money, neighbour, bill]
  situation: >-
    A gale has flattened the fence between you and the Kowalskis, and a new one costs £900. The deeds do not say whose it is, and nobody knows who put it up. You each have a dog. Mr Kowalski, who is no richer than you, says he had always understood it to be yours.
  quoteId: on-anger-3-12
  tryToday: >-
    Take one small dispute and state the other side’s case as they would. Then name terms that you would accept from either position.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Pay for the whole fence, and take them round a pot of jam when it is up.
      outcome: >-
        They thank you for mending your fence. You go without a holiday, and think of it whenever their spaniel digs by a post. Discussing money seemed beneath you, so you bought the high ground at twice your share.
    - id: b
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Propose splitting it down the middle.
      outcome: >-
        He grumbles, wants cheaper panels and pays in two instalments. Neither of you ever learns whose it was. Where nobody can show a right and both get the good of it, half each is simply the true answer.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell him plainly that it is not yours, and walk your dog on the lead.
      outcome: >-
        So does he, all winter, on the other side of the wreckage. You knew no more about the deeds than he did. His assumption annoyed you so much that you answered it with one of your own.

- id: not-my-dad
  version: 1
  title: “You’re not my dad,” says your stepson
  tags: [family, stepchild, chores]
  situation: >-
    You ask your eleven-year-old stepson to clear the table, as he does every night. He says you are not his dad and cannot tell him what to do. His mother is on a late shift. This afternoon his father cancelled their weekend, for the third time running.
  quoteId: on-anger-3-9
  tryToday: >-
    When somebody is sharp with you today, think back over what their last few hours have held before you answer.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 25
      text: >-
        Agree calmly that you are not, and hand him the plates anyway.
      outcome: >-
        He clears them as loudly as plates can be cleared. Later he comes and sits at the far end of your sofa. The remark was meant for a man who was not there, and one unchanged routine was some use to him.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Point out which of the two of you is actually here.
      outcome: >-
        It is unanswerable, and he goes white. Now he must defend his father as well as miss him. You took a child’s cry for a challenge to your standing, and won.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Clear the table yourself, and leave the rules to his mother from now on.
      outcome: >-
        The house is more polite afterwards. He notes that a second man can be got rid of with very little effort. You accepted four words, spoken on a bad day, as the final account of what you are to him.

- id: second-book
  version: 1
  title: The first book did well and the second will not start
  tags: [success, writing, pressure]
  situation: >-
    Your first cookbook, written on the kitchen table, sold far beyond anyone’s hopes. The second is due in seven months. The recipes are tested, the outline is agreed and you are well rested. But each sentence you write sounds worse than the book people loved, and you have deleted them all since March.
  quoteId: discourses-2-13-b
  tryToday: >-
    Give fifteen minutes to something you have been afraid of doing badly. Do not correct or delete anything until tomorrow.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Spend the morning on the first book, and write down what made it succeed.
      outcome: >-
        You identify eleven things, and can now fail at each of them by name. You are measuring first attempts against a finished book, in the belief that an author of your standing should no longer need to write badly.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Be frank with your editor and ask for six more months.
      outcome: >-
        She agrees kindly, and the relief lasts a week. Time was never what you lacked. The verdict of readers looks so dangerous that any arrangement for postponing it feels like good sense.
    - id: c
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Write a poor page about onions this morning, and leave it as it is.
      outcome: >-
        It is poor. So is Tuesday’s, apart from one paragraph. Whether people love this book was never in your gift, any more than last time; a page a day is, and pages can be mended.

- id: third-day-cold
  version: 1
  title: Day three of a cold, and a busy week ahead
  tags: [health, patience, medicine]
  situation: >-
    You are thirty, generally fit, and three days into a streaming cold. This morning the pharmacist asked her questions, found nothing worrying, and told you which signs would need a doctor. You have none of them. Your sister’s wedding is in ten days. In the cupboard is half a packet of someone else’s antibiotics.
  quoteId: discourses-3-10
  tryToday: >-
    Think of one thing that is mending at its own pace. Write down what would be a real reason to act, and otherwise leave it be.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Ring the surgery now, and insist on being seen today.
      outcome: >-
        A doctor looks down your throat and repeats what the pharmacist said. Any of those signs would have made the call right. Nothing had changed since the morning except that you had been picturing yourself sneezing through the vows.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Start on the half packet tonight, to get ahead of it.
      outcome: >-
        They upset your stomach and do nothing to a virus. Medicine prescribed for another person can do worse than that. You wanted so much for there to be a lever that you pulled the nearest one.
    - id: c
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Give it a few more days, and keep an eye on how it goes.
      outcome: >-
        You are bored, sore-nosed and poor company, and her list stays on the fridge in case you need it. The cough hangs on past the weekend. You had asked someone who knew, and what remained was to have the cold.

- id: nodded-along
  version: 1
  title: Everyone nodded, and you did not understand
  tags: [work, new job, asking]
  situation: >-
    It is your third week at a commercial bakery. At the briefing the supervisor rattled through the changeover for the nut-free line, and you nodded with everyone else. You followed about half. Your station starts in an hour, and she has already explained two other things to you today.
  quoteId: enchiridion-13
  tryToday: >-
    The next time you lose the thread today, say “I didn’t follow that” before the conversation moves on.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Watch the person at the next station carefully and do as he does.
      outcome: >-
        His station has different steps. A swab catches it, and six hundred flapjacks go in the skip. You ranked a supervisor’s sigh as the worst thing that could happen, on a line that exists for people with allergies.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Use the hour to work it out for yourself from the training notes.
      outcome: >-
        The notes are for the old machine, so you finish the shift unsure whether the batch is safe, and have to say so then. You assumed that a capable person needs telling only once.
    - id: c
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Interrupt her a third time and get her to go through all of it again.
      outcome: >-
        She does sigh. Then she walks you through it, including a step you had not even known you had missed. Looking slow for five minutes is a price you can pay, and the alternative would have been paid by a customer.

- id: his-way-mornings
  version: 1
  title: Your husband does the mornings, his way
  tags: [love, housework, control]
  situation: >-
    A month ago you asked your husband to take over the school mornings, and he has. The children arrive on time, fed and warm. They also arrive in clashing clothes, with lopsided plaits, having eaten toast in the car. From upstairs you can hear him choosing the orange leggings.
  quoteId: enchiridion-45
  tryToday: >-
    Find one job that someone does differently from you and well enough. Let it stand today without comment or correction.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Stay upstairs with your coffee, and give no opinion on the leggings.
      outcome: >-
        Your daughter goes to school dressed like a traffic cone and has a lovely day. You asked to be rid of a job, and the deciding was part of the job. The coffee is hot for the first time in years.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say nothing, and put the next day’s outfits on the beds each night.
      outcome: >-
        Soon you are doing the bags as well, and he has started asking you where things are. You felt that the children’s clothes were a public statement about you. The mornings are yours again, with an assistant.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Thank him tonight, and suggest agreeing a few basic standards together.
      outcome: >-
        The standards turn out to be your way of doing it, written down. He follows them with less heart. You supposed that anything done differently must be on its way to going wrong, despite a month of evidence.

- id: better-candidate
  version: 1
  title: The colleague who beat you to the job wants help
  tags: [failure, promotion, rival]
  situation: >-
    You and a colleague both applied to run the library’s branch network. She got it and, having seen her presentation, you privately think the panel was right. You intend to stay. In her first week she asks if you would take her through the mobile library budget, which only you understand.
  quoteId: meditations-2-1-b
  tryToday: >-
    Think of someone who does a thing better than you. Name exactly what they do, and try a piece of it.
  options:
    - id: a
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Send her the spreadsheets and say you are happy to answer any questions.
      outcome: >-
        She cannot know which questions to ask, and stumbles in front of the council. It is less enjoyable than you expected. You had been thinking that her looking worse would somehow make you better.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Give up an afternoon to it, and include the traps that are not written down.
      outcome: >-
        It is a sore afternoon, and by the end you have seen how she thinks through a problem, which is worth having. The appointment is settled. Whether the villages get their van is still partly up to you.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Say you will gladly help once your own role and grade have been reviewed.
      outcome: >-
        She gets it from finance instead, more slowly, and remembers. There may be a case for your grade, and this was a ransom note. You felt that losing had left you owed something.
    - id: d
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Tell her that it is too soon, and keep to your own work for a while.
      outcome: >-
        She is understanding, and decisions start being made without you. You have taken one fair result to mean that your part in the place is over, and are now bringing that about.

- id: phones-go-up
  version: 1
  title: The song you came for begins
  tags: [online, concert, attention]
  situation: >-
    You have waited nine years to see her sing, and a notice at the door said that tonight is being filmed for broadcast. Now come the opening chords of the song you played all through your first year in this country. All around you the phones go up.
  quoteId: meditations-3-10
  tryToday: >-
    Choose one good moment today, a meal or a sky or a joke, and make no record of it.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Film the first verse only, then put the phone away.
      outcome: >-
        The first verse has the line you love, and you spend it finding the focus. You were afraid the moment would be lost unless stored. It passed at the usual speed, and eight cameras were storing it already.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Hold the phone against your chest to record while you watch.
      outcome: >-
        You check the angle four times, and get three minutes of a tall man’s neck. Hearing it did not seem enough without owning it too, and part of you stayed on duty throughout.
    - id: c
      kind: reason
      motive: temperance
      xp: 10
      text: >-
        Leave your phone in your pocket and listen to the song.
      outcome: >-
        She takes the last chorus slower than on the record, and you find you are crying. By next year some details will have gone. Those four minutes were all anyone was offered, and you had the whole of them.

- id: texting-driver
  version: 1
  title: Your friendly taxi driver is texting at seventy
  tags: [strangers, safety, speaking up]
  situation: >-
    The driver has been delightful since the airport: he lifted your case, and has shown you his grandchildren. Now, on the motorway in the rain, he is typing a long message with one thumb. The car has twice drifted over the line. There are twenty-five minutes to go.
  quoteId: meditations-8-30
  tryToday: >-
    Make one small request today without a preamble, an excuse or a joke. Just say what you need.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Ask him firmly to put the phone down while he is driving.
      outcome: >-
        He says he has been doing this for thirty years, puts it in the door, and does not speak again. The silence is uncomfortable and the car stays in its lane. You could do without his liking you.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Ask him more about the grandchildren, to draw his attention back.
      outcome: >-
        He is delighted, and starts scrolling for a better photograph. You judged a moment’s awkwardness to be more dangerous than a wet motorway, because the awkwardness was certain and the crash only possible.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Note down his name and number, and ring the firm when you are home.
      outcome: >-
        You compose the complaint for twenty-five minutes, in a car that is still drifting. A report may be deserved. But you had moved on to his punishment while there was still a chance to prevent the harm.

- id: pick-a-side
  version: 1
  title: Two friends have split up and each wants you
  tags: [friends, breakup, loyalty]
  situation: >-
    You have known Marta and Bex for twelve years. They have separated, and both admit that nobody did anything terrible. Now Marta, who is taking it harder, says that she cannot go on confiding in you if you keep seeing Bex. You are due at Bex’s for lunch on Sunday.
  quoteId: meditations-11-9
  tryToday: >-
    If you are keeping two people happy with two different stories, choose the true one and give it to both.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Tell Marta that you are on her side, and go on seeing Bex without mentioning it.
      outcome: >-
        It works until a photograph of a roast chicken appears with your sleeve in it. Marta now has a real betrayal to go with her sadness. You thought her displeasure had to be avoided at any price.
    - id: b
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Tell Marta that her secrets are safe with you and that you are still going on Sunday.
      outcome: >-
        She does not ring for five weeks, and you go on sending the odd message. Bex has done nothing to deserve losing a friend. You can offer Marta loyalty, and whether she accepts that kind is her decision.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell them both that you are stepping back until they have sorted it out.
      outcome: >-
        Two people in the worst month of their lives each lose a friend, and Bex never even asked you for anything. It felt even-handed. Mostly you were offended at having been put in a difficult position.

- id: quiet-house
  version: 1
  title: Your youngest has left and the house is silent
  tags: [loss, children, loneliness]
  situation: >-
    You brought up three children alone, and ten days ago the last went to university. She sounds happy, has joined a climbing club, and has asked if you could keep calls to Sundays while she settles in. It is Wednesday, six o’clock, and you have cooked too much pasta again.
  quoteId: discourses-3-24-b
  tryToday: >-
    Find the hour of your day that a change has left empty, and put one thing of your own choosing into it.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Send a quick message asking whether she took the good colander.
      outcome: >-
        She answers, so tomorrow there is a question about towels. Her replies get shorter. You are treating contact with her as the only cure for the evening, and each dose wears off sooner.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Give her all the space she wants, and let her be the one to ring.
      outcome: >-
        On Sunday she waits for your call while you wait for hers. She asked for a rhythm and you heard a dismissal, then set out to show how well you could manage one.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Wait for Sunday, and take the spare pasta to the man next door.
      outcome: >-
        You cry a bit over the saucepan first. He talks for an hour about his knee and mentions a walking group. Her being happy elsewhere is what all the work was for, and Wednesdays are now yours to furnish.

- id: car-share-moan
  version: 1
  title: Forty minutes of complaining, every morning
  tags: [habits, complaining, commute]
  situation: >-
    Four of you share a car to the packing plant, and the journey is one long grumble about shifts and supervisors. None of it is new. You arrive sour, and you have noticed that on days when you doze, nobody starts it. This morning you have a really good one about the rota.
  quoteId: letters-78-13
  tryToday: >-
    Notice the first complaint you are about to make today. Unless the listener can fix it, say something else.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Suggest to the others that the car has become rather negative and you should all do better.
      outcome: >-
        There is a pause, and then the driver laughs so much that she misses the turning. You had found a fault of your own and preferred to think of it as the group’s, with you as its reformer.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Get this one off your chest, and start afresh on Monday.
      outcome: >-
        It goes down very well and sets off three more. You clock in feeling robbed. The theory is that complaining empties the tank, although you have tested it daily for two years and the tank is always fuller.
    - id: c
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Keep the rota to yourself and ask about the driver’s new puppy.
      outcome: >-
        The story itches all the way to the ring road. There are some flat silences, and more about worming than you wanted. The rota is no better, but you have to work it only once today.
