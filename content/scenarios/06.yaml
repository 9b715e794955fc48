- id: tailgating-van
  version: 1
  title: A van is sitting on your bumper
  tags: [strangers, driving, pressure]
  situation: >-
    You are doing the speed limit on a wet country road when a van closes to within a yard of you, flashing its lights. There is nowhere safe to overtake for miles. You are entirely in the right. A sign says that there is a lay-by in two hundred yards.
  quoteId: meditations-6-20
  tryToday: >-
    Give way once today to somebody who does not deserve it, and see what it has actually cost you.
  options:
    - id: a
      kind: reason
      motive: wisdom
      xp: 10
      text: >-
        Make way for him at the lay-by.
      outcome: >-
        He roars past without a wave, and it rankles for a mile. It has cost you fifteen seconds. You had a dangerous object behind you and now you have it well in front, which was the only improvement on offer.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Hold the same steady speed and refuse to be hurried by anyone.
      outcome: >-
        You spend six miles looking serene and watching the mirror. One pheasant would have put him in your back seat. You thought that being in the right was something you had to defend with the car.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Speed up a little to open a gap.
      outcome: >-
        He closes it, and now the same yard separates you at a higher speed. You take a bend faster than you would ever choose. You let a stranger’s impatience become an order.

- id: wedding-chest
  version: 1
  title: A tightness in your chest, just before the speeches
  tags: [health, emergency, fuss]
  situation: >-
    At your niece’s wedding dinner, a heavy tightness spreads across your chest and into your jaw. You are sweating and feel sick, and after ten minutes it has not eased. It could be the food. Her father is tapping a glass, and the nearest hospital is twenty minutes away.
  quoteId: meditations-3-14
  tryToday: >-
    Learn the warning signs of a heart attack and a stroke from your health service, and decide now that you would make the call.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Breathe slowly and sit it out until the speeches are over.
      outcome: >-
        There are three speeches, and you remember none. If it is your heart, each has cost you something that does not grow back. You thought that bearing pain in silence was the admirable thing, but this pain was a message.
    - id: b
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Have someone call an ambulance at once, even if it stops the toast and clears the room.
      outcome: >-
        The speeches are wrecked, and you leave on a trolley past a hundred faces. It may turn out to be indigestion, and you would still have been right. You weighed a fuss against a life at their real sizes.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Slip out and drive yourself to hospital, leaving the party undisturbed.
      outcome: >-
        You end up grey and alone in a lay-by, making the call you could have made among people. You accepted that it might be serious, and were still more afraid of being looked at than of passing out at the wheel.

- id: unmade-checks
  version: 1
  title: You are asked to sign for checks nobody made
  tags: [work, honesty, pressure]
  situation: >-
    The care home was two staff short last night, and nobody looked in on the top corridor between one and five. All the residents seem fine. With an inspection due, your supervisor, who has always been good to you, asks you to initial the hourly checks. “It’s only paperwork.”
  quoteId: letters-113-32
  tryToday: >-
    Before you put your name, tick or thumbs-up to anything today, check that it says what happened.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Initial the sheet and keep your own note of what really happened.
      outcome: >-
        The sheet proves that the home runs well two people short, so it goes on doing so. Your note proves only that you knew. You looked for a way to be safe from both sides, and left the residents out of it.
    - id: b
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Record a four-hour gap, with the reason, whatever she thinks of you.
      outcome: >-
        She does not speak to you for a week, and your next rota is a bad one. The gap reaches people who decide on staffing. Those initials are how a family knows that someone looked, and you kept yours meaning that.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Refuse, and tell the morning shift what she asked you to do.
      outcome: >-
        It is round the building by nine, and becomes a story about her. The short staffing is never discussed. Refusing was right, but you felt so insulted at being asked that you needed her shamed as well.
    - id: d
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Sign this once, in return for her word that nights will be fully staffed from now on.
      outcome: >-
        She promises what she has no power to give, and next month you have already done it once. You wanted to keep her affection and your conscience together, and believed a false record could buy both.

- id: friend-emigrating
  version: 1
  title: Your closest friend leaves in a month
  tags: [loss, friendship, moving away]
  situation: >-
    The friend who has lived round the corner for eighteen years is emigrating to New Zealand in a month. It is settled, and right for her. Lately you have found her plans tiresome and have twice said you were busy. She has just asked whether you are free on Thursday, as usual.
  quoteId: discourses-3-24
  tryToday: >-
    Treat one routine meeting today as one of a limited number, which it is. Change nothing about it except your attention.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Leave her to her packing and start getting used to Thursdays on your own.
      outcome: >-
        You succeed in losing her a month early, and it hurts no less at the airport. She boards wondering what she did. You believed that pain could be paid off in advance by caring less.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Go, and get a weekly call and yearly visits agreed.
      outcome: >-
        The evening goes on time zones, and she promises more than she can keep. You were trying to secure a guarantee that nothing would change. One of your last four Thursdays was spent negotiating.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Be there, and every other time she has free until the flight.
      outcome: >-
        You wrap her glasses in newspaper and are sometimes too sad to talk. The parting is every bit as bad as you feared. But she was still here for those four weeks, and so were you.

- id: tonight-only
  version: 1
  title: The discount ends when he leaves the house
  tags: [money, sales, pressure]
  situation: >-
    A kitchen salesman has been at your table for three hours, and you have come to like him. After a call to his manager, £14,000 has become £8,900, provided that you sign tonight. You do need a kitchen. His is the only quote you have, and he has uncapped his pen.
  quoteId: discourses-1-20
  tryToday: >-
    Put one purchase off for twenty-four hours, especially if something is telling you that you cannot.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Get him to add the worktops, and sign.
      outcome: >-
        He winces and agrees, and you feel formidable. Your neighbour later gets the same kitchen for £6,500. You were so keen not to lose £5,100 that you never asked whether it had existed.
    - id: b
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Thank him for his time and let the offer lapse, so you can get two more quotes.
      outcome: >-
        He turns chilly while packing his samples, and you feel that you have wasted his evening. Perhaps you have lost a bargain. You had no means of telling, and a price that cannot survive comparison is asking you not to find out.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Sign now and use the cooling-off period to think it over properly.
      outcome: >-
        Cancelling would mean the same no, by telephone, to a harder man, and the fortnight slides by. You signed to escape the awkwardness of disappointing a guest. It is an expensive way to get someone out of the house.

- id: her-fork
  version: 1
  title: Grandad comments on your daughter’s second helping
  tags: [family, children, protecting]
  situation: >-
    Last month you privately asked your father-in-law to stop remarking on your ten-year-old’s weight. Today, at his own table, he watches her take a potato and says, “Somebody’s getting to be a big girl.” She puts down her fork and looks at you. He means it fondly.
  quoteId: meditations-11-9
  tryToday: >-
    If someone with less standing is made small in front of you today, say one sentence on their side while they can hear it.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Say firmly, at the table, that she is fine as she is and there will be no more of that.
      outcome: >-
        He huffs that one cannot say anything nowadays, and lunch is strained. After a minute she picks up her fork. She had looked at you to find out whether it was true, and the answer was needed then.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Change the subject, and tell her on the way home that he was wrong.
      outcome: >-
        She says she knows, and refuses pudding for a week. What she saw was that it could be said and you would pass the gravy. The quiet route had already failed, but a scene still looked like the greater harm.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Point out that he is hardly the one to talk, and put another potato on her plate yourself.
      outcome: >-
        Someone snorts, and he goes purple. Your daughter learns that size is a thing to wound people with, and now has a potato that everyone is watching. You aimed at hurting him and forgot who was listening.

- id: better-guitar
  version: 1
  title: You have not improved since the summer
  tags: [habits, practice, shopping]
  situation: >-
    Two years into the guitar, you have stopped getting better. Your teacher says that the instrument is fine and the cure is ten minutes a day of chord changes, very slowly, with a metronome. You have done this twice. Tonight you have half an hour, and a beautiful guitar is on sale online.
  quoteId: discourses-2-18
  tryToday: >-
    Before buying anything for a pursuit, give ten minutes to the pursuit itself, using what you have.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Order the guitar and give yourself a reason to pick it up every day.
      outcome: >-
        For nine days you play constantly. Then you hear the same stumble, in a richer tone. You hoped that the missing thing could be delivered, and brought the same fingers to it.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Play the songs you know and get the joy back.
      outcome: >-
        They go well, as they did in the summer, and you hurry over the usual place. Playing for fun is fine if fun is the aim. You want to improve, and could not bear ten minutes of sounding like a beginner.
    - id: c
      kind: reason
      motive: temperance
      xp: 10
      text: >-
        Move between two chords at a crawl, to a ticking noise.
      outcome: >-
        It is as dull as you feared, and it exposes a lazy third finger that speed had been hiding. You sound no better tonight. The trouble was in your hands, and that is where you went to work on it.

- id: never-children
  version: 1
  title: 'He has now said it twice: no children'
  tags: [love, children, parting]
  situation: >-
    You have been together for four happy years. You have always wanted children, and after a year of hard thought you are surer than ever. He has been just as honest, with a counsellor’s help, and has now told you twice that he never will. You are thirty-five. The lease is up for renewal.
  quoteId: letters-71-3
  tryToday: >-
    Think of something a person has clearly told you about themselves. Ask what you would do this week if you believed it.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Sign for another year and take the pressure off him.
      outcome: >-
        It is a tender year, in which you study his face whenever he holds a friend’s baby. At the end he says it a third time. You called it patience, but you were living with a man you had made up.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Choose the love you have and let go of the life you imagined.
      outcome: >-
        Some people can make that choice freely, but you had just spent a year learning that you cannot. You made it out of terror of the empty flat. He finds himself in debt for a sacrifice he never asked for.
    - id: c
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Begin working out how to part.
      outcome: >-
        It is the worst spring of your life, with nobody to be angry at, and no promise of a child at the end. Neither of you is wrong. You believed him and yourself, and stopped waiting for one of you to give in.

- id: front-door-photo
  version: 1
  title: The troll has posted a picture of your front door
  tags: [online, harassment, safety]
  situation: >-
    For months an anonymous account has left insults under your gardening videos, and ignoring it has served you well. This morning it posts a photograph of your front door, taken from the path, with the words “Nice geraniums.” You planted them on Saturday. You live alone.
  quoteId: discourses-1-27
  tryToday: >-
    Think of something you have been ignoring on principle. Check whether the facts are still the ones you decided on.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Block it and carry on as usual, giving him nothing.
      outcome: >-
        Blocking hides the post from you and does nothing about the path. Indifference was right for insults, which cannot harm you. You were so attached to being unshakeable that you missed the moment when it stopped being words.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Close the channel and wipe every trace of yourself from the internet today.
      outcome: >-
        The evidence goes with it, and he still knows where you live. Nobody else has been told. You wanted so badly for it to vanish that you removed the only part you could see.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Save it all for the police, and stay with a friend for a night or two.
      outcome: >-
        The report takes hours and you feel melodramatic. No arrest follows that week, but there is a case number, and your neighbours are watching. Someone had been to your house. The facts changed, and you changed your answer.
    - id: d
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Reply that you have cameras and will be waiting.
      outcome: >-
        He has had a response at last, after months, and now knows what it takes to get one. You sit up all night listening. You treated a danger as a challenge, and took it on alone.

- id: mile-eighteen
  version: 1
  title: The time you trained for has gone
  tags: [failure, running, goals]
  situation: >-
    You trained all winter to run a marathon in under four hours. The day has turned out hot, and at mile eighteen the four-hour pacer disappears up the road. You are tired but unhurt, clear-headed and drinking well. The sums are beyond saving. Your children are waiting at mile twenty-five with a banner.
  quoteId: meditations-6-50
  tryToday: >-
    When a target slips out of reach today, set the best one that is still available and give it the same effort.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Dig in and go after the pacer.
      outcome: >-
        You catch sight of him for half a mile, and finish the day in the medical tent at mile twenty-one. You had done the arithmetic. You wanted the number so much that you thought wanting could cool the air.
    - id: b
      kind: reason
      motive: wisdom
      xp: 15
      text: >-
        Slow down, keep drinking and settle for finishing.
      outcome: >-
        You finish in four hours thirty-eight, behind a man dressed as a lighthouse, and it is a disappointment. The time always needed the weather’s consent. Running the day’s race sensibly did not, and you got to read the banner.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Step off the course and save your legs for a cooler race in the autumn.
      outcome: >-
        Had you been dizzy or in pain, stopping would have been right at once. But you were well, and autumn is months away. You preferred no result to a slow one beside your name. The children hold up the banner for another hour.

- id: car-keys
  version: 1
  title: Four pints in, he picks up his car keys
  tags: [friends, drinking, danger]
  situation: >-
    It has been a lovely evening, the first in ages. Your friend has had four pints, and now he is putting on his coat and jingling his car keys. It is only three miles, he says, and he knows the road. He hates being told what to do. The others are studying their glasses.
  quoteId: meditations-6-2
  tryToday: >-
    Decide on one thing you would risk a friendship to prevent, and on the words you would use.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Go with him and keep an eye on the road.
      outcome: >-
        He gets home, this time, and takes your company as proof that he was fit. Your eyes were not connected to the brakes. You found it easier to risk a crash than to risk his annoyance.
    - id: b
      kind: reason
      motive: courage
      xp: 25
      text: >-
        Offer him a taxi, and warn him that if he drives you will report it.
      outcome: >-
        He calls you a sanctimonious something and throws the keys on the table. The evening is ruined and he does not text for a fortnight. Whoever was walking along that road will never know, and it was still worth it.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Give your opinion once, clearly, and leave a grown man to his own choices.
      outcome: >-
        You feel that your conscience is in order as his lights swing out of the car park. That rule suits risks that fall on the chooser. You were content to have been right, while there was still something you could do.

- id: wrong-scorecard
  version: 1
  title: You have won, and the scorecard is wrong
  tags: [success, honesty, sport]
  situation: >-
    At sixty-three, after twenty attempts, you have won the club championship by one stroke. In the bath that night you replay the round and realise that you took six at the eleventh and signed for five. Nobody noticed. The rule is disqualification. The cup is on your kitchen table.
  quoteId: discourses-4-3
  tryToday: >-
    Check one result that came out in your favour as carefully as you would have if it had not.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Ring the secretary and say it was six.
      outcome: >-
        You hand the cup over in a carrier bag, and may never come so close again. Some members think you daft. You played the best golf of your life that day, and can still think about it with pleasure.
    - id: b
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Keep the cup and give the prize money to the juniors.
      outcome: >-
        The juniors get new bags, and your name goes on the board, where you read it every week. It was an honest slip until tonight. You tried to buy what you had not won, from people who did not own it.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Ring your playing partner and go by whatever he remembers of the eleventh.
      outcome: >-
        He remembers nothing, having been in a bunker, and says he is sure it was five. You can count all six shots. You went to him for a doubt to shelter in, because the certainty was so expensive.

- id: quiz-night
  version: 1
  title: An invitation to the quiz, on a tired Tuesday
  tags: [friends, loneliness, new town]
  situation: >-
    You moved here five months ago for work, and have not had a conversation outside it since. The weekends are getting hard. On the stairs last week a neighbour said that her quiz team is always short, Tuesdays at eight. It is Tuesday, half past seven. You are ordinarily tired, and she may have forgotten.
  quoteId: letters-5-4
  tryToday: >-
    Take up one loose invitation, or make one, with a day and a time in it.
  options:
    - id: a
      kind: reason
      motive: courage
      xp: 15
      text: >-
        Make yourself go for an hour, even if she has to be reminded who you are.
      outcome: >-
        She does need a second. They have years of jokes you cannot follow, and you supply one answer, about rivers. It is only a middling evening. Friendship is made from a good many of those, and you have had the first.
    - id: b
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stay in and learn to be content with your own company.
      outcome: >-
        You have had a hundred and fifty evenings of practice. Solitude is good when it is chosen, and you are lonely. You made a philosophy of it because needing people seemed a little shameful.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Get an early night and go when she asks again.
      outcome: >-
        She assumes that you were not keen, and is too polite to press. You were waiting for an invitation so certain that it carried no risk, and adults hardly ever issue those.

- id: hospice-talk
  version: 1
  title: Your father wants to talk about dying
  tags: [loss, father, last days]
  situation: >-
    The hospice has said it will be days. Your father is clear-headed, and twice today he has begun, “When I’m gone,” and been told by the family not to talk like that. Now the others are in the canteen. He looks at you and says, “I don’t think I’m going home, am I?”
  quoteId: meditations-9-3
  tryToday: >-
    When someone starts on a painful subject today, resist the urge to reassure. Ask one question and let them go on.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Take his hand and tell him to think only about today.
      outcome: >-
        He pats you and asks about the parking. He does not try a fourth time. It sounded like wisdom, but it was you who could not bear the subject, and he is left alone with it in a room full of family.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Tell him the truth, that you cannot imagine how you will go on without him.
      outcome: >-
        He spends his small strength comforting you, and takes on a new worry that he can do nothing about. There was room for your sorrow later in the talk. It seemed so large that it went first, and his turn never came.
    - id: c
      kind: reason
      motive: courage
      xp: 30
      text: >-
        Tell him gently that you do not think so either, and ask what is on his mind.
      outcome: >-
        He is less frightened than you expected, and mostly worried about your mother and the boiler. Then he says something you will keep for the rest of your life. You both cry. Naming it brought it no nearer.

- id: fake-bank
  version: 1
  title: The caller was not from your bank
  tags: [money, scam, shame]
  situation: >-
    An hour ago a courteous man from “the fraud team” talked you into moving £3,000 to a safe account. You have just understood. You taught maths for thirty years and have warned your own friends about this very trick. Your daughter already wonders aloud whether you should be managing your affairs.
  quoteId: letters-29-11
  tryToday: >-
    Tell someone about a time when you were fooled, and what would have stopped it.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Accept the loss as the price of a lesson and say no more about it.
      outcome: >-
        It has a dignified ring. But the money might still have been stopped, and your name stays on a list of people who pay and keep quiet. You gave £3,000 to go on being someone this could not happen to.
    - id: b
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Ring the number back and demand the money.
      outcome: >-
        He is so sorry for the confusion, and a colleague can reverse it if you will just read out a code. You very nearly do. You wanted to beat the man who had beaten you, and meanwhile the money moved on.
    - id: c
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Ring the number on your bank card this minute, and say exactly how you were fooled.
      outcome: >-
        You have to say it aloud three times to three departments. They may or may not get it back, and they secure the rest. You were deceived by a professional, and declined to give him the extra hours that he was counting on.

- id: go-between
  version: 1
  title: “You can tell your father from me”
  tags: [family, divorce, parents]
  situation: >-
    Your parents divorced six years ago and have not spoken since, except through you. This week it is who pays for your grandmother’s headstone. Both are well, neither is afraid of the other, and both own telephones. You are thirty, and get a headache whenever either rings. Your mother has another message.
  quoteId: discourses-3-24-c
  tryToday: >-
    Notice one quarrel you are carrying that belongs to two other people. Hand it back, kindly, to whichever of them you speak to next.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Pass it on in softer words, as usual, and do the same with his reply.
      outcome: >-
        The headstone gets settled, and next month it is the piano. Your editing is what lets them go on like this. You still hope that enough skill on your part could make them a family again.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Pay for the headstone yourself and be done with it.
      outcome: >-
        It costs £1,200 and buys three quiet weeks. Each of them is annoyed that the other got away with it. You thought that any price was better than saying no to a parent.
    - id: c
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Tell them both that you will not be visiting until they have learned to behave like adults.
      outcome: >-
        They agree on something at last, which is that the other has turned you. You lose two parents in order to be rid of one chore. Six years of unspoken refusals came out together as a punishment.
    - id: d
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Tell her firmly that you will take no more messages.
      outcome: >-
        She says that she never thought you would take his side. He says the same next day. The headstone may wait a year. You can be a good child to each of them, and their quarrel was never part of that job.

- id: tilted-phone
  version: 1
  title: The messages you tilt away from your wife
  tags: [love, temptation, secrecy]
  situation: >-
    It began with lifts to badminton. Now you and she message every night, and you tell her things before you tell your wife, or instead. Nothing has happened. You want your marriage, and yesterday you noticed yourself deleting a thread. Tonight she writes, “You’re the only one who gets me.”
  quoteId: discourses-2-4
  tryToday: >-
    Notice one thing you do differently when a certain person might see. Ask which of the two versions you stand behind.
  options:
    - id: a
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Keep the friendship and stick to safe subjects from now on.
      outcome: >-
        The safe subjects last for four nights and acquire a charge of their own. You still tilt the phone. You drew up the rule so as to keep the thing, telling yourself that only an act could count.
    - id: b
      kind: reason
      motive: temperance
      xp: 25
      text: >-
        Write back that it has become more than it should, so you are stopping.
      outcome: >-
        She is hurt, and the evenings are very flat for a month. You notice how little you have been bringing home, and start an overdue conversation there. You took the deleting as evidence, and acted while it was still a choice.
    - id: c
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Leave it unanswered, give up badminton and let the whole thing fade out by itself.
      outcome: >-
        She sends worried messages, which you read again and again, and on a low night you reply. Nothing was ended, since nothing was said. You were afraid to name it, because then it would have been real.

- id: wrong-rucksack
  version: 1
  title: It was not your bag he was holding
  tags: [strangers, accusation, apology]
  situation: >-
    On a crowded platform you loudly accused a young man of taking your rucksack, and made him open it while people stared. It held his gym kit. Yours was behind the bench. He has moved to the far end, where a few people are still eyeing him. Your train is due in three minutes.
  quoteId: on-anger-1-18
  tryToday: >-
    When you catch yourself explaining why a mistake was understandable, stop and ask who is still paying for it.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 20
      text: >-
        Follow him and say you were wrong, loudly enough for the others to hear.
      outcome: >-
        He says, “Yeah, you were,” and puts his headphones on. You have to stand near him for two more minutes. He did not owe you forgiveness. You took his good name in public, and returned it in the same place.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Leave him in peace and get on at the other end.
      outcome: >-
        You tell yourself that he has had enough of you. He rides home among people who heard the charge and never heard it dropped. The length of that platform seemed more than you could walk.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Go and say sorry, and show him the two bags so he can see that anyone would have thought it.
      outcome: >-
        He is asked to inspect the evidence for your acquittal, and to agree that suspecting him was natural. He has heard that before. You walked all that way chiefly to be told that you are a reasonable person.

- id: heatwave-lease
  version: 1
  title: After one wonderful summer, a shop comes free
  tags: [success, luck, business]
  situation: >-
    Your ice-cream cart has tripled its takings. It was also the hottest summer on record, and the seafront café was shut for rebuilding; it reopens at Easter. Now a shop is offered on a five-year lease, affordable only if every year is like this one. The local paper has called you a natural.
  quoteId: letters-59-11
  tryToday: >-
    Take one recent success and divide it honestly into what you did and what you were handed. Plan on the first part.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Back yourself and sign the lease.
      outcome: >-
        The shop is beautiful, and by the second rainy June you are working for the landlord. Your ice cream is as good as ever. You entered the sunshine and a rival’s scaffolding in the books as your own talent.
    - id: b
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Take the shop before the café’s owners get it and have the whole front.
      outcome: >-
        They had not been interested. You have five years of rent, taken on with your eyes on someone else’s frontage. The thought of their doing well weighed more with you than your own figures.
    - id: c
      kind: reason
      motive: wisdom
      xp: 20
      text: >-
        Make do with the cart, and see whether the takings hold through a normal summer.
      outcome: >-
        Someone else takes the shop, and you feel a twinge whenever you wheel past it. Next July is wet, and you are a fifth up on the old days. That fifth is what you earned, and it is something to build on.

- id: daughters-video
  version: 1
  title: Your daughter wants the famous video taken down
  tags: [online, children, privacy]
  situation: >-
    The video of your daughter at four, sobbing because her toast was cut wrongly, has been watched 90,000 times. It is your favourite thing in the world, and your late mother’s comment is underneath. Now eleven, and about to change schools, she asks you to take it down. Nobody has teased her yet.
  quoteId: meditations-6-53
  tryToday: >-
    Before you post or retell something about another person today, ask them, and be ready for a no.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 15
      text: >-
        Save a copy for yourself, then delete it while she watches.
      outcome: >-
        It gives you a real pang to see the number vanish. She says, “Thanks,” and goes off as if it were nothing. It was her worst morning and her face, and she has learned that her no counts with you.
    - id: b
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Watch it with her and show her all the loving comments.
      outcome: >-
        She says that it can stay, in a small voice, having seen what it means to you. She starts ducking out of photographs. You were holding on to the four-year-old, and overruled the girl in front of you to do it.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Leave it up and help her learn not to care what other people think.
      outcome: >-
        She learns that you care what 90,000 people think more than what she does. Not minding is a fine thing to choose for oneself. You prescribed it to someone else so as to keep your success.

- id: late-friend
  version: 1
  title: Your friend is late again, and you are her manager
  tags: [work, managing, fairness]
  situation: >-
    Since you were made manager of the shop, your friend Jo has been late most mornings. You have asked twice, kindly, and she says nothing is wrong, she is just bad at mornings. The others open up for her. Last month you gave a Saturday lad a written warning for less.
  quoteId: meditations-6-2
  tryToday: >-
    Find one rule you apply more softly to people you like. Apply it evenly today, in whichever direction is fair.
  options:
    - id: a
      kind: reason
      motive: justice
      xp: 25
      text: >-
        Give her a written warning too.
      outcome: >-
        She says that the job has changed you, and eats lunch elsewhere. The friendship may not come back as it was. You had tried asking, and the others were paying daily for your being liked by her.
    - id: b
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Remind the whole team about timekeeping at the morning meeting.
      outcome: >-
        Five punctual people are told off, and Jo misses it. They all know whom you meant and why you did not say so. You spread the discomfort over everyone in order to keep it out of one friendship.
    - id: c
      kind: emotion
      motive: craving
      xp: 0
      text: >-
        Move her to the ten o’clock start.
      outcome: >-
        The problem disappears, along with the shift that two parents had been asking for. Jo arrives at ten past ten. You wanted a solution in which you lost nothing, and rewarded her at their expense.
    - id: d
      kind: emotion
      motive: anger
      xp: 0
      text: >-
        Take her for a drink and tell her how used you feel.
      outcome: >-
        She cries, you hug, and she is on time for three days. The matter is now about loyalty to you. You saw a personal betrayal, and overlooked the colleagues and the lad who were really being wronged.

- id: pool-edge
  version: 1
  title: Your son is calling you from the shallow end
  tags: [health, body, self-consciousness]
  situation: >-
    Your body has changed a great deal since the illness, and you have not worn a swimming costume in three years. You are well now, and cleared to swim. Today you have one on, under a long shirt, beside a busy hotel pool. Your six-year-old is shouting, “You said you’d come in!”
  quoteId: meditations-12-4
  tryToday: >-
    Do one thing today for what your body can feel or do, without first checking how it looks.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Go to the edge and cheer on every one of his jumps from there.
      outcome: >-
        He jumps a few times and then asks less. You have forty pictures of the holiday and are in none. You supposed that the loungers were full of judges, and that their findings could hurt you.
    - id: b
      kind: reason
      motive: courage
      xp: 20
      text: >-
        Get in with him, whoever is looking.
      outcome: >-
        It is eleven paces, and one person does glance. Then you are a shark for forty minutes. What strangers make of your body is their own affair. It got you through, and it can still throw a child in the air.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Promise him next year, and start training.
      outcome: >-
        Next year he is seven and prefers his friends. Getting fitter may be a good plan, but you made it an entrance fee. You held that you could not be seen until you resembled your old photographs.

- id: last-audition
  version: 1
  title: The five years you gave yourself are up
  tags: [failure, career, giving up]
  situation: >-
    You gave acting five years, and have now given it seven. There have been two adverts and a tour. What troubles you more is that you no longer enjoy it, even when you get the part. The teaching you do for rent has become the best of your week, and a training place is open.
  quoteId: meditations-7-67-b
  tryToday: >-
    Name one thing you continue mainly because of what you have already put in. Ask whether you would start it today.
  options:
    - id: a
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Stay the course and give it everything for one last year.
      outcome: >-
        It is the third last year. You audition joylessly, and it shows. Persistence would be admirable if you still loved the work, but you are staying so that certain people at home cannot say they told you so.
    - id: b
      kind: emotion
      motive: envy
      xp: 0
      text: >-
        Decide once you hear whether your flatmate gets her series.
      outcome: >-
        She gets it, so you cannot possibly stop now; had she not, you could not have deserted her. The deadline passes. You have been running your life as a comparison with someone who is not even looking.
    - id: c
      kind: emotion
      motive: grief
      xp: 0
      text: >-
        Make a clean break from all of it and take an office job.
      outcome: >-
        You cannot go near a theatre or a classroom without feeling a failure, so you give up the part you loved as well. You took the end of one hope to have spoiled everything that it touched.
    - id: d
      kind: reason
      motive: wisdom
      xp: 25
      text: >-
        Tell your agent you are finished, and apply for the place.
      outcome: >-
        You grieve more than you expected, and it stings when an old classmate turns up on television. The seven years are spent either way. You chose by what the work is like now, and you use your voice every day.

- id: idle-sunday
  version: 1
  title: A free afternoon, and nothing is due
  tags: [habits, rest, busyness]
  situation: >-
    After five weeks without a day off, you have a Sunday with nothing due. The house is clean enough and nobody needs you. You have been in the deckchair for six minutes, bone tired, and have already thought of the garage, next month’s rota and a podcast about negotiation.
  quoteId: letters-106-1
  tryToday: >-
    Spend fifteen minutes today on something that produces nothing, and do not count it as recovery for anything else.
  options:
    - id: a
      kind: emotion
      motive: fear
      xp: 0
      text: >-
        Spend an hour getting ahead on the rota, and sit down afterwards.
      outcome: >-
        The rota leads to the inbox, and the sun goes behind the shed. You are ahead, and just as uneasy. You believe that rest becomes safe once everything is done, and there is no such day.
    - id: b
      kind: reason
      motive: temperance
      xp: 15
      text: >-
        Make a pot of tea and watch the clouds go over until it gets too cold to sit out.
      outcome: >-
        For half an hour you itch like a truant. Then you notice a blackbird, and later that you have been asleep. There is nothing to show for it. Work has its right measure like any appetite, and you had passed it.
    - id: c
      kind: emotion
      motive: pride
      xp: 0
      text: >-
        Turn on the podcast and take it for a brisk walk.
      outcome: >-
        You come back with nine thousand steps and three techniques, as tired as when you left. Even your rest had to hand in results. You have come to think that you are worth what you get through.
