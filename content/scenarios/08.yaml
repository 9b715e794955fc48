- id: only-venting
  version: 1
  title: You can see exactly how to fix her bad day
  tags: [love, listening, advice]
  situation: >-
    Your girlfriend drops her bag in the hall and says, “I don’t want solutions, I just need to moan.” Ten minutes into the story of the practice manager and the holiday calendar, you see the answer. It is simple, it would take one email, and nothing has to be decided for weeks.
  quoteId: meditations-6-53
  tryToday: >-
    When someone brings you a problem today, find out whether they want ideas or company before you supply either.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Sit on the answer and ask what the practice manager said next.
      outcome: >-
        It takes another quarter of an hour and includes an impression. By the end she is hungry and cheerful. She told you what would help, and you credited her with knowing. Your idea will be just as good on Saturday.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Hear her out, then ask whether she has thought of sending an email.
      outcome: >-
        She thought of it at half past nine this morning. The story stops, and she goes to run a bath. You assumed that your value to her lies in being clever, even when she had ordered something else.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Offer to ring the practice manager yourself.
      outcome: >-
        Now she has to calm you down, and makes a note to bring home less. Seeing her upset felt like an offence that somebody should answer for. Her bad day has turned into yours.

- id: fifth-tiny-change
  version: 1
  title: The client has one more tiny change
  tags: [work, freelance, boundaries]
  situation: >-
    You design menus and signs for a living. The contract with a restaurant owner covered two rounds of changes, and you have cheerfully done four without mentioning it. Now he writes: “Last tiny thing! Could we see it all in green?” It is most of a day’s work, and other clients are waiting.
  quoteId: meditations-5-28
  tryToday: >-
    Find one thing you have been giving with growing resentment. Either give it freely or name your terms.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Say that green is no trouble, and send a price for the day with a date when you could do it.
      outcome: >-
        He is surprised, goes quiet overnight, and decides that he likes the blue. He might as easily have grumbled or paid. He could not weigh a cost that you had been hiding from him, and now he can.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Do this one free, and make it clear that it is the last.
      outcome: >-
        He thanks you warmly and wonders about a darker green. You believe that his custom hangs on never hearing a price. What he has learned from five rounds is that changes are free and come with a little speech.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Invoice him for all three extra rounds.
      outcome: >-
        He objects that nobody told him the meter was running, and he has a point. You decided that he had been exploiting you, and turned two things you had offered as gifts into debts.

- id: van-at-night
  version: 1
  title: Three men are under your neighbour’s van
  tags: [strangers, theft, danger]
  situation: >-
    At two in the morning a grinding noise wakes you. Across the street, two men are cutting something from beneath a plumber’s van while a third stands by with a crowbar. The plumber is away, and nobody else is about. You box on Tuesdays, and he has always been good to you.
  quoteId: enchiridion-37
  tryToday: >-
    Picture one emergency that could happen on your street. Decide which part would be yours, and which belongs to people equipped for it.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Stay behind the curtain, and quietly give the police their number plate.
      outcome: >-
        They are gone four minutes before the patrol comes, and the van is off the road for a week. You feel less than heroic. Only metal was in danger, and you declined to add a person to it.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go down to the gate in your dressing gown and tell them to leave it alone.
      outcome: >-
        The one with the crowbar walks towards you until you are back indoors, and takes a good look at your door. It could have ended far worse. You thought that watching would make you a coward, and staked your skull on an exhaust.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Go back to bed, and offer him your car in the morning.
      outcome: >-
        He is glad of the car, and asks if you saw anything. They did four more vans that night. A call from a dark bedroom carried no risk, but being involved at all had felt like one.

- id: hearing-aids-drawer
  version: 1
  title: The hearing aids are still in the drawer
  tags: [health, ageing, hearing]
  situation: >-
    At sixty-eight you were fitted with hearing aids. They work, they are comfortable enough, and they make you feel ancient, so they live with the batteries and string. Today is your granddaughter’s birthday lunch, ten people round one table. At the last one you laughed at something that turned out to be a death.
  quoteId: letters-12-4
  tryToday: >-
    Use something you own and avoid because of how it looks: the glasses, the helmet, the stick, the written list.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Get there early, take the seat next to her, and give her your full attention.
      outcome: >-
        You catch about half, and she gives up repeating the joke. You supposed that the aids would make you look old. The family sees someone smiling vaguely at the gravy, and lowers its expectations.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Drop in afterwards, when it is quieter.
      outcome: >-
        You get cold cake and a tired child. Next time they suggest it themselves. You have concluded that big tables are over for you, while the thing that would bring them back lies beside the string.
    - id: c
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Wear them, in full view of everybody.
      outcome: >-
        The cutlery is shockingly loud. Your granddaughter asks if they get the radio, and later you overhear her whisper that you are her favourite. You are the same age with them in, and a good deal more present.

- id: cash-jobs
  version: 1
  title: Nobody knows about the cash jobs
  tags: [money, tax, honesty]
  situation: >-
    You are a self-employed gardener, and the tax return is due on Friday. About £4,000 of this year’s work was paid in cash and appears nowhere but your pocket diary. The tax on it would put off the new mower for a year. Every other gardener you know thinks that declaring cash is for fools.
  quoteId: letters-43-5
  tryToday: >-
    Choose one thing you do only because nobody checks. Do it today as if the record were public.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Put half the cash on the form and buy the mower.
      outcome: >-
        You get the mower, and sign a statement that the figures are complete. Measuring yourself against the worst of your trade made it feel like honesty. You wanted the money and the good conscience, and had to fiddle both.
    - id: b
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Copy the figures from the diary and get the old mower serviced.
      outcome: >-
        It hurts, and nobody will ever congratulate you. You drive on the roads and your mother uses the hospital. When you sign to say that the return is true, there is nothing you need to remember afterwards.
    - id: c
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Leave it off, as long as the big firms pay next to nothing.
      outcome: >-
        The big firms are unaffected. The nurse whose hedge you cut is taxed on every pound, and now covers your share too. You let other people’s advantages set your standard, so it can only go down.

- id: gone-posh
  version: 1
  title: Your uncle says you have gone posh
  tags: [success, class, teasing]
  situation: >-
    You are the first of your family to qualify as anything, and now you are a solicitor. Home for Sunday dinner, you ask if there is any olive oil. Your uncle, who drove you to every exam and carries your graduation photo in his wallet, bows low and calls you Your Lordship.
  quoteId: on-anger-2-24
  tryToday: >-
    If you are teased today, look for the true part and be the first to enjoy it.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Tell him he may rise, and have the salad cream.
      outcome: >-
        He is so pleased that he does it again at pudding. You have changed, it is a bit funny, and teasing is how this family says that you still belong. You are handed a tea towel like everyone else.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Take him aside later and explain that those jokes belittle what you worked for.
      outcome: >-
        He is mortified, and from now on speaks to you as he does to the doctor. You heard an attack on your achievement from the man who is proudest of it, and have been granted the respect due to a visitor.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Laugh along, and be more careful what you mention at home.
      outcome: >-
        Soon you are editing out your holidays, your friends and most of your week. They find you oddly quiet. You have decided that you can be loved here only as you were, which nobody at the table thinks.

- id: midnight-brother
  version: 1
  title: Your brother is on the step at midnight, drunk
  tags: [family, drinking, children]
  situation: >-
    Your brother is drinking again, and wants your sofa. Last time he put his fist through the kitchen door while your children hid upstairs, and you told him he could never stay drunk again. It is two degrees outside. He is steady on his feet, and the hotel by the station has a night desk.
  quoteId: enchiridion-30
  tryToday: >-
    Think of a limit you have set with someone. Work out what you can still offer them on this side of it.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Let him in on condition that he goes straight to sleep, and sit up to make sure.
      outcome: >-
        He is only loud, this time. Your daughter lies awake listening, and learns what your promises weigh. You felt that whatever happened to him outside would be your doing, and what happened inside somehow would not.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Keep your word, and let him find out what a night outside is like.
      outcome: >-
        He shouts for a while and wanders off into the frost, and you lie rigid until dawn. Your word only required that he sleep elsewhere. The rest came from the feeling that a cold night would serve him right.
    - id: c
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Keep the door locked, and ring for a taxi to take him to the hotel.
      outcome: >-
        He calls you several things through the letterbox. You watch until he is in the cab, ready to ring the police if he turns violent or wanders off. You owed the children a safe house and him a brother, and managed roughly both.
    - id: d
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Make coffee and have the honest talk that he has needed for years.
      outcome: >-
        He weeps, agrees with everything, and turns nasty at about two. In the morning he remembers none of it. You were talking to the brother you miss, and had let in the one who was actually there.

- id: midnight-threat
  version: 1
  title: Pay by midnight or the pictures go out
  tags: [online, blackmail, shame]
  situation: >-
    For three weeks you flirted with someone from a dating app, and sent intimate pictures. Tonight the tone changes. There is a screenshot of your contacts list, your mother and your manager circled, and a demand for £500 by midnight. You have the money. Your flatmate is in the next room.
  quoteId: meditations-7-7
  tryToday: >-
    Decide now whom you would tell if something humiliating happened to you. Let that person know they could tell you, too.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Pay once, on the clear understanding that the pictures are deleted.
      outcome: >-
        The next demand is for £900. Anyone might panic like this; the deadline is there to make you. It seemed that being seen would be the end of everything, and it would not. You can still stop and report it.
    - id: b
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Send nothing, save the messages, and report it to the police with your flatmate beside you.
      outcome: >-
        Your flatmate swears on your behalf and puts the kettle on. Such people often move on when refused, though nobody can promise it. You trusted someone, the crime is entirely theirs, and even the worst case is one you would get through.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Delete the whole conversation, block the account and tell no one.
      outcome: >-
        Not paying is right. But the evidence has gone, and for months you flinch alone at every notification. You judged this too shameful to be known, which is the very idea the blackmailer was selling. Help is still there.

- id: early-riser
  version: 1
  title: Your housemate is still in bed at ten
  tags: [habits, advice, housemate]
  situation: >-
    Six months of rising at half past five have changed your life: you run, you read, you are calmer. Your housemate gets up at ten, works late at a job he likes, pays his share and seems entirely content. Here he comes now in his dressing gown, yawning, asking how your morning was.
  quoteId: enchiridion-46
  tryToday: >-
    Catch one piece of unrequested advice before it leaves your mouth, and check whether you are following it yourself.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Tell him how much it has done for you, and invite him to try one week.
      outcome: >-
        He says that he might, and starts taking his toast back to his room. You have assumed that what cured you must be what he lacks, although he has shown no sign of being ill.
    - id: b
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Say that it was lovely, leave it there, and move over so that he can get at the toaster.
      outcome: >-
        He says good, and tells you about a fox he saw at one in the morning. It appears there are other hours. The habit was for putting your own life in order, and it works without converts.
    - id: c
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Mention that you have done the bins, and suggest that mornings might be shared more fairly.
      outcome: >-
        He points out that he does the kitchen every night while you sleep. It had begun to gall you that he gets for nothing the contentment you get up so early for, and you went looking for a charge.

- id: the-reading
  version: 1
  title: Your best friend has chosen someone else
  tags: [friends, wedding, jealousy]
  situation: >-
    You always assumed you would be Sanjay’s best man, as he was yours. Over a pint he tells you, nervously, that he has asked his cousin, who got him through last year. He says that you matter enormously to him, and asks whether you would do the reading.
  quoteId: enchiridion-17
  tryToday: >-
    Take the smallest part you have in anything this week, and prepare for it as carefully as if it were the lead.
  options:
    - id: a
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Accept, and offer to take the stag weekend off the cousin’s hands, since you know Sanjay best.
      outcome: >-
        The weekend is magnificent and the cousin feels like a guest at it. Sanjay spends it keeping the peace. You saw his affection as a league table, and set about getting the result overturned.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Say you would be just as happy to come as an ordinary guest.
      outcome: >-
        Sanjay hears the hurt perfectly well, and carries it to his wedding. You took one decision about one afternoon as a revaluation of twenty years, and marked the friendship down to match.
    - id: c
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Take the reading, and practise it until you can do it without looking at the page.
      outcome: >-
        There is a pang when the cousin stands up to speak. There is also Sanjay’s face during your last verse. He was entitled to choose, and you were given a real part, which you could play well or badly.

- id: bathroom-leak
  version: 1
  title: Your new bathroom is dripping into the flat below
  tags: [failure, DIY, neighbour]
  situation: >-
    You told everyone you would fit the bathroom yourself, and it has taken three weekends. Twice you have remade the joint under the bath. Now the woman downstairs shows you a brown stain spreading across her ceiling. You have turned off the water. A plumber would cost about what you saved.
  quoteId: meditations-7-5
  tryToday: >-
    Pick one thing you have failed to fix twice. Ask someone who knows, and watch how they do it.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Apologise, promise to repaint her ceiling, and take tomorrow off to do the joint properly.
      outcome: >-
        It holds for nine days. Perseverance is a fine thing when you are the one who bears the risk. You thought the matter at stake was whether you could do it, and staked her ceiling on the answer.
    - id: b
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Pay a plumber to redo it, and her decorator too.
      outcome: >-
        He sucks his teeth, and shows you a washer that you had put in backwards three times. You end up out of pocket, with good tiling of your own. The experiment had to end when somebody else began paying for it.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Photograph the fitting and ring the shop where you bought it.
      outcome: >-
        The shop tests the part and finds it sound, while you go four days without a bath. It was more bearable to have been cheated than to have been out of your depth, so you investigated that first.

- id: her-birthday
  version: 1
  title: Your sister would have been thirty on Thursday
  tags: [loss, anniversary, mother]
  situation: >-
    Your sister died last spring, and Thursday is her birthday. You and your mother speak most days, about parking and the weather, each being careful of the other. Your aunt has let slip something your mother told her: the worst of it is that nobody says Anna’s name any more.
  quoteId: letters-99-23
  tryToday: >-
    Mention someone who has died to a person who misses them. Use the name, and offer one particular memory.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Send flowers on Thursday, and let her bring it up if she wants to.
      outcome: >-
        She rings to say that they are lovely, and you both discuss how long freesias last. Each is waiting for the other. You were afraid of reminding her, as though she might have forgotten what day it was.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Take the day off and spend it alone at the grave.
      outcome: >-
        There are fresh tulips there already; you have missed her by an hour. You have come to think of this sorrow as something that cannot be shared, and four miles away she thinks so too.
    - id: c
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Ring her first thing and talk about the year Anna iced her own cake.
      outcome: >-
        She makes a sound that frightens you, and then corrects you: it was blue icing, and it got on the cat. You both cry for most of an hour. The pain was there already, and now it has company.

- id: good-morning-budget
  version: 1
  title: You wake with energy for the first time in weeks
  tags: [health, fatigue, pacing]
  situation: >-
    You have lived with a fatiguing illness for three years. This morning, for no reason, you feel almost like your old self. The flat needs cleaning, you owe six people replies, and the sun is out. Your diary shows that each time you have seized such a day, three in bed have followed.
  quoteId: discourses-3-9
  tryToday: >-
    Stop one enjoyable or useful thing today while you still have something left, and notice how tomorrow begins.
  options:
    - id: a
      kind: reason
      motive: temperance
      xp: 25
      text: >-
        Walk to the bench at the corner, have ten minutes of sun, and go home while you still feel fine.
      outcome: >-
        Turning back with strength in your legs is maddening, and the flat stays dirty. Tomorrow is no worse than usual. You went by three years of evidence over one morning’s feeling, and still got the sun on your face.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Start on the flat and the replies, and sit down for ten minutes in every hour.
      outcome: >-
        By three the flat is shining, and you next see the kitchen on Friday. You told yourself that this might be the only chance and must all be used. The energy was borrowed, at the usual rate.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Stay in bed and save it.
      outcome: >-
        It does not keep. You listen to a fine day going on outside, and feel cheated by evening. Your diary warned against doing everything, and you read it as saying that any pleasure will be punished.

- id: one-wrong-order
  version: 1
  title: Your favourite café gets it badly wrong
  tags: [online, review, fairness]
  situation: >-
    You have had perhaps two hundred good breakfasts at the café by the bridge, and never reviewed it. Today, with a guest, you waited forty minutes for the wrong eggs. The owner apologised, explained that her cook had been taken ill, and refunded everything. Your reviews are widely read locally. The app asks: how was your visit?
  quoteId: on-anger-3-26
  tryToday: >-
    Think of a place or a person that has served you well for years without a word from you. Supply the word.
  options:
    - id: a
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Give an accurate account of today, and the two stars that it earned.
      outcome: >-
        Every sentence is true, and it sits at the top of her page for a year as your whole opinion of the place. Being embarrassed before a guest made one morning seem more informative than two hundred.
    - id: b
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Close the app without giving any stars, and go back on Saturday as usual.
      outcome: >-
        Saturday’s eggs are as good as ever, and the cook is on the mend. She had already done everything a person can do about a mistake. There was nothing left that the public needed warning of.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Message the owner privately with some pointers, and say you will not be posting.
      outcome: >-
        She thanks you carefully, and is nervous whenever you come in. She already knew that she needs a cook. You wanted your restraint to be noticed, and a power that is mentioned has been used.

- id: pension-records
  version: 1
  title: Nine thousand records and nobody checking
  tags: [work, boredom, care]
  situation: >-
    Your temp job is typing old paper pension records into a database. The daily target is easy and nobody checks accuracy. About one card in thirty has a smudged date, and the proper course is to fetch the original from the basement. The temp beside you just guesses. Here is another smudge.
  quoteId: meditations-2-5
  tryToday: >-
    During your dullest task today, picture the actual person at the far end of it, and do it for them.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Enter the likeliest date, and save the basement for the really illegible ones.
      outcome: >-
        By Friday very few seem really illegible. Some years from now, a retired dinner lady will be told that she started in 1988 when it was 1983. Staying in your chair felt harmless because you will never meet her.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell the supervisor that you will do it properly when everyone has to.
      outcome: >-
        She says she will look into it, and does not. You go on guessing, now with a grievance. You made your own standard depend on the least careful person in the room.
    - id: c
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Stop typing and go down to the basement for the sixth time since this morning.
      outcome: >-
        It is a three. You climb back up and type it, and no one will ever know. That digit is five years of somebody’s working life, and for the moment you are the only person looking after it.

- id: allotment-question
  version: 1
  title: The man on the next plot is moving away
  tags: [love, dating, risk]
  situation: >-
    For a year you have swapped seedlings and flasks of tea with the widower on the next allotment. You are fifty-nine, single, and think about him more than about your beans. Today he mentions that he is giving up the plot at the end of the month. You do not have his number.
  quoteId: letters-104-26
  tryToday: >-
    Make one request today that could be refused, and word it so that the other person knows what they are being asked.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Suggest swapping numbers, in case you need advice about his raspberries.
      outcome: >-
        You exchange four messages about raspberries. He never learns that there was another question. A refusal seemed so unbearable that you asked in a way that could not be refused, or accepted either.
    - id: b
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Ask him to dinner, and call it a date.
      outcome: >-
        He goes red and says that he is not ready, and is very glad to have been asked. It smarts for a fortnight. The answer always belonged to him; you did your half, and will not be wondering at seventy.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Wish him well, and trust that if he is interested he will say so before he goes.
      outcome: >-
        On the last day he gives you his hoe and lingers, and so do you. You called it letting things take their course. Underneath was the conviction that whoever speaks first has lost something.

- id: christmas-on-credit
  version: 1
  title: The presents would have to go on the card
  tags: [money, gifts, debt]
  situation: >-
    It took you until October to pay off last Christmas. Now it is December again, you have £90 in cash for seven people, and your sister has hinted that she has got you something wonderful. The credit card, at zero for the first time in years, has just had its limit raised.
  quoteId: enchiridion-44
  tryToday: >-
    Recall the best present you were ever given and roughly what it cost. Plan one gift along the same lines.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Use the card, with a firm ceiling and a plan to clear it by Easter.
      outcome: >-
        The plan is the same as last year’s. Everyone is pleased for a morning and you pay until August. You believe that a present announces what you are worth, and that yours must not be seen to fall.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Volunteer for the holiday shifts and sit this one out.
      outcome: >-
        You eat a sandwich in the staffroom while they leave a chair for you. Since you could not do Christmas as you used to, you concluded that you could not do it at all. They had mainly wanted you.
    - id: c
      kind: reason
      motive: temperance
      xp: 20
      text: >-
        Spend the ninety on seven small things, and open your sister’s present when it comes.
      outcome: >-
        Hers is a coat, and there is a hot moment when she unwraps your jar of marmalade. Then it is lunch. Giving was never a matter of matching totals, and in January nothing comes through the door.

- id: clumsy-objection
  version: 1
  title: Only one person still argues with you
  tags: [success, leadership, criticism]
  situation: >-
    Since you became director of the housing charity, your ideas have all been excellent, to judge by the meetings. Today, as you present the plan to merge two offices, a junior analyst blurts out that the numbers are “honestly a bit of a fantasy”. The room freezes. The board votes next month.
  quoteId: meditations-6-30
  tryToday: >-
    Ask someone who usually agrees with you what they would change about your current plan. Wait through the first polite answer.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Give her the next ten minutes to show where.
      outcome: >-
        She is wrong about two things and right about the lease, which is the large one. Next week somebody else ventures a doubt. You had noticed that promotion was unlikely to have made you infallible.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Thank her for the challenge, and take the room through your reasoning once more.
      outcome: >-
        You are fluent, heads nod, and she says that it makes sense now. You treated an objection as a failure to understand you. The error in the lease goes to the board with unanimous support.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Move on for now, and have her manager coach her on how to raise concerns.
      outcome: >-
        She learns to raise them so gracefully that nobody notices. So does everyone who was watching. You felt that the wording was the serious matter, and have now cured your last source of bad news.

- id: crying-on-train
  version: 1
  title: The woman opposite you is crying
  tags: [strangers, helping, respect]
  situation: >-
    On an evening train, the woman across the table is crying quietly. You offer a tissue and ask if she needs anything. She takes it, says that she has had some sad news, that her husband is meeting her, and that she would rather just sit. There is an hour to go.
  quoteId: meditations-4-24
  tryToday: >-
    When someone declines your help today, believe them the first time, and stay as friendly as you were before.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Go back to your book and leave her to cry.
      outcome: >-
        You read the same page several times. When the trolley comes you shake your head for both of you. She is safe, and has said what she wants. At her stop she touches the table and says thank you.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Give it a few minutes, then tell her about a time when talking helped you.
      outcome: >-
        She listens politely, and ends up comforting you about your father. You could not quite believe that your help was not the thing needed. She had one hour to herself before facing everyone, and it has gone.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Leave her the tissues and move down to the next carriage.
      outcome: >-
        She watches you gather your things and feels like a spillage. She had asked only for quiet. The discomfort you were relieving was your own, at being near a sorrow you could do nothing about.

- id: tuesday-rules
  version: 1
  title: Your daughter’s rules for the baby
  tags: [family, grandchild, trust]
  situation: >-
    You mind your four-month-old grandson on Tuesdays. Your daughter insists that he sleep on his back in a bare cot, as her midwife advised. You put three babies down on their fronts under quilts, and all of them thrived. He has been grizzling for half an hour, and she will not be home until six.
  quoteId: letters-76-3
  tryToday: >-
    Pick something you learned more than twenty years ago and still pass on. Check whether it is still thought true.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Settle him the old way, watch him closely, and be open with her about it tonight.
      outcome: >-
        Her face changes, and by next month he is at a nursery. Sleeping on the front raises the risk of cot death, and watching does not make it safe. You heard the new advice as a criticism of your mothering, and answered with her child.
    - id: b
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Soothe him, put him down on his back again, and expect a long afternoon.
      outcome: >-
        He sleeps for twenty minutes in all, and you sing until you are hoarse. You did your best with what was known then, and more is known now. She can go to work because your word holds when she is out.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Ring her at work, so that she can hear what the rule is doing to him.
      outcome: >-
        She listens to him crying from a stairwell, helpless. Had he seemed unwell, ringing would have been right, but you had nothing to ask. It seemed only fair that the person who made the rule should suffer some of it.

- id: slipped-secret
  version: 1
  title: You let her news slip
  tags: [friends, secret, confession]
  situation: >-
    Your friend told you, and only you, that she is nine weeks pregnant. Last night you heard yourself telling someone from your book group, who promised not to breathe a word and is not known for it. Your friend has no idea. All three of you will be at the same table on Friday.
  quoteId: letters-53-8
  tryToday: >-
    If you owe someone a piece of unwelcome news, deliver it today, with the fact in the first sentence.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Ring the other woman today and get her word that it goes no further.
      outcome: >-
        She swears again, and on Friday beams at your friend’s glass of water like a lighthouse. You treated being found out as the problem. Your friend walks in as the only person who does not know who knows.
    - id: b
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Ring your friend today and say whom you told.
      outcome: >-
        There is a long silence, and she says she wishes you had not. She tells her mother that night, sooner than planned. You may not get the next secret. But it is her news, and she is in charge of it again.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Spare her the worry in her condition, and make it a rule never to repeat a confidence again.
      outcome: >-
        It is an excellent rule, and she hears about the leak from a third person in the chemist’s. You called it protecting her. What was being protected was your place as the one she can tell anything.

- id: missed-ferry
  version: 1
  title: You misread the ferry time
  tags: [failure, holiday, mistake]
  situation: >-
    The ticket said 07:15 and you read it as the evening. Now you are on an empty quay with your wife and two children, twelve hours late. You have apologised, and the clerk has moved you to tomorrow’s boat for a fee. One day of seven is gone. The town has a guesthouse and a chip shop.
  quoteId: on-tranquillity-of-mind-14
  tryToday: >-
    When something goes wrong today, finish the sentence “Since we are here anyway” and do what follows from it.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Drive through the night to the other port, so that nobody loses any holiday.
      outcome: >-
        You gain five hours, at some risk, and sleep through them on arrival while the children squabble. You felt that the mistake had to be cancelled out, and the whole family was made to work off your debt.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Go over how it happened with your wife, so that she knows you take it seriously.
      outcome: >-
        She forgives you at seven, at eight and, less warmly, at half past nine. You think that a fault requires a matching quantity of misery. The ferry cost them a day, and this has cost the evening.
    - id: c
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Book the guesthouse and take everyone crabbing off the harbour wall.
      outcome: >-
        You catch one crab and are called Captain Timetable for the rest of the week. Everything that could be repaired had been. What remained was a summer evening by the sea with the people you meant to spend it with.

- id: sacred-hour
  version: 1
  title: A small visitor interrupts your morning routine
  tags: [habits, routine, child]
  situation: >-
    For two hundred days you have had the same quiet half hour before the house wakes: journal, reading, ten minutes of stillness. You began it to become a more patient father. This morning, four minutes in, your five-year-old appears in the doorway, damp and trembling from a dream about wolves.
  quoteId: discourses-4-4
  tryToday: >-
    Write down, in one line, what your most cherished routine is for. Check that today it serves that purpose.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Finish early, and hear her out about the wolves.
      outcome: >-
        There were six, and one had Grandad’s hat. By the time they are dealt with the house is awake and your half hour has gone. Two hundred mornings of practice were for an occasion of about this kind.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Settle her next door with a cartoon, and give her a proper cuddle when you have finished.
      outcome: >-
        You write three lines on kindness with the theme tune coming through the wall. By the time you emerge she no longer needs you. The unbroken run has become the thing you want, in place of what it was for.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Wake your partner, since you had agreed that this time is yours.
      outcome: >-
        The agreement is honoured, and you sit in perfect stillness, fuming, while two people feel like nuisances. You regarded the half hour as property and a frightened child as a trespasser on it.

- id: after-the-burglary
  version: 1
  title: You have not been out after dark since the burglary
  tags: [loss, burglary, home]
  situation: >-
    Six weeks ago burglars took your laptop and your mother’s rings. You have new locks, a light on a timer and everything else the police suggested. You have also not left the house after dark. Tonight is your dance class, which you used to love, and you are standing in the hall in your coat.
  quoteId: letters-5-9
  tryToday: >-
    Name one thing you gave up after a bad experience. If the sensible precautions are in place, take a small piece of it back.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Try the lock once, leave the house to look after itself, and stay until the last dance.
      outcome: >-
        You think about the back window through the whole first half, and coming home up the path is horrible. Everything is as you left it. No lock can promise that, but the thieves have stopped getting your Tuesdays as well.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Order a camera you can watch from your phone, and go next week.
      outcome: >-
        Next week you watch your own hallway from the edge of the dance floor, and leave at the break. You are waiting for the purchase that will make it certain, and each one gives you something more to check.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Take off your coat and spend the evening on the resale sites, looking for the rings.
      outcome: >-
        You look at nine hundred rings, as you did on Sunday. It feels like refusing to be beaten. You have made getting on with life conditional on justice, and so you spend every evening with the burglars.
