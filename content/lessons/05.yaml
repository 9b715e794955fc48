- day: 121
  module: Anger
  title: The falling building
  quoteId: on-anger-1-1
  idea: >-
    Anger promises to make someone else pay, and leaves out of the estimate everything it will cost you.
  body: |
    Seneca wrote three books on anger because his brother Novatus asked him how it could be soothed. Before offering any remedy, he makes sure the reader wants one. Few of us defend our envy or our cowardice, but most are secretly a little proud of our temper. It feels like the part of us that will not be pushed around.

    So look at a case. A father thinks the referee has cheated his daughter’s under-twelves out of a penalty. He marches along the touchline and says so, at length, until the referee, who is seventeen, is close to tears. The blow has certainly landed. The father is also banned for six matches, and his daughter spends the drive home looking out of the window. He had come to watch her play.

    A collapsing wall is very powerful for about two seconds, and afterwards it is no longer a wall. This month teaches ways to notice anger, slow it, question it and do its job better without it. They will only be useful if you have seen the bill.

    **Today:** Recall one time your anger got the result it wanted. Write down what that result cost you in sleep, trust, time or self-respect, and decide whether you would pay it again.

- day: 122
  module: Anger
  title: Ten seconds, three hours
  quoteId: meditations-11-18
  idea: >-
    Set the offence and your reaction side by side, and the reaction has usually taken far more from you.
  body: |
    At ten past eight a van cuts in front of you at the roundabout. You brake. You lose perhaps ten seconds.

    By half past you have composed a speech for the driver. At nine you tell a colleague, with gestures. You are short with someone who only wanted to borrow a charger, you read the same paragraph three times, and at eleven you are still wishing you had noted the name of the firm. The van driver is answerable for the ten seconds. The rest of the morning went to something else.

    Marcus kept a numbered list of things to remember when people offended him, and this comparison is the eighth. Its great merit is that it asks for no generosity. You can go on believing that the driver was selfish and dangerous. You simply weigh two harms, the one he did and the one the anger is doing, and notice which is the heavier and which is still going on.

    **Today:** When something annoys you, note two figures: the minutes the event itself cost, and the minutes you spent being annoyed. Compare them this evening.

- day: 123
  module: Anger
  title: Who gets the worst of you
  quoteId: on-anger-1-5
  idea: >-
    Anger collected elsewhere tends to be delivered to the people we love, because they are the safest to be angry with.
  body: |
    Think of the sharpest tone you have used in the past month. Who heard it? For most people the answer is someone whose photograph they carry around.

    Seneca is replying to the claim that anger is only natural. He sets it beside the rest of our nature and finds that the two pull in opposite directions. A human being will stop to push a stranger’s car; anger will turn on its own family. A receptionist stays courteous through eight hours of complaints, comes home, sees a school bag in the hall and gives her son the whole day’s worth. The bag has been there on other evenings without causing any trouble. Tonight it belongs to the first person she has met who cannot report her.

    There is an ugly piece of arithmetic underneath: these people will still be here tomorrow, so they can take it. Said aloud, nobody would agree to that. Their loyalty is the very reason they deserve at least the manners you give the public.

    **Today:** Before you greet or phone someone close to you, stop for half a minute and name what you are carrying from elsewhere. If it is heavy, tell them so, and tell them it has nothing to do with them.

- day: 124
  module: Anger
  title: What strength looks like
  quoteId: meditations-11-18-b
  idea: >-
    Rage looks powerful, yet it shows that something has got the better of you. Staying gentle takes more strength.
  body: |
    Many people keep their temper for the same reason others keep a large dog. Without it, they fear, anyone could walk in. Marcus commanded the Roman armies and evidently felt the same pull, because he had to remind himself that losing control is a way of being beaten. The angry man, he says, has been wounded and has given in.

    You probably learned this at school without noticing. One teacher shouted, and the class knew exactly how to set him off and did it for sport on wet afternoons. Another hardly raised her voice. She said what would happen if the work was late, and then it happened, with no ill feeling. Nobody thought she was the weaker of the two.

    Her gentleness had rules and consequences in it. Yours can too. You can refuse, insist, complain or leave, all at an ordinary volume, and people tend to believe a quiet refusal, since it does not look like a mood that will pass.

    **Today:** Think of the most formidable calm person you have known. Write down one thing they did when challenged, and use it the next time you need to hold a line.

- day: 125
  module: Anger
  title: Verdict first, evidence later
  quoteId: on-anger-1-18
  idea: >-
    Anger reaches its verdict at once, then sends your intelligence out to collect reasons for it.
  body: |
    Angry people do a great deal of thinking, which is why they seldom feel unreasonable. The question is what the thinking has been hired to do.

    Suppose your sister has booked the family holiday without checking your dates. Within a minute you remember that she chose the restaurant at Easter, that she took the bigger bedroom when you were nine, and that she once interrupted your toast. It feels like a pattern emerging. But your memory was sent out with instructions, and it has walked straight past the week she spent helping you move house. If she now shows you the message in which she did ask about dates, you will find you are angry that she asked by message.

    That last move gives the game away. When a judgement rests on evidence, removing the evidence shakes it. When the reasons can be swapped and the verdict stays put, they were only ever decoration. Seneca’s distinction gives you a test to run on yourself: is there anything I could learn that would make me drop this?

    **Today:** Take one current grievance and finish this sentence in writing: “I would be wrong about this if…” Then find out whether that thing is true.

- day: 126
  module: Anger
  title: The earliest sign
  quoteId: on-anger-1-7
  idea: >-
    There is a short stretch at the start of anger when stopping is easy. Learn what yours feels like.
  body: |
    Some ancient philosophers thought a moderate amount of anger was useful, provided reason kept it on a lead. Seneca’s objection was practical. The mind that is supposed to hold the lead is the same mind that has become angry. Once that has happened, there is nobody left outside to say when it has gone far enough.

    He does allow that the first stir is involuntary and no fault of yours. Between that stir and the full temper lies a short stretch in which you are still deciding, and it has landmarks. You are helping your father with his phone, and for the third time he presses the wrong thing. Well before you snap, you start speaking very distinctly. You say “As I said.” Your hand begins to creep towards the screen. At this point it would cost almost nothing to suggest a cup of tea. Two minutes later it will take heroism.

    People who say they go from calm to furious with no warning have usually never looked for the warning. Their families could describe it in detail.

    **Today:** Identify the very first thing you do when getting angry: a phrase, a sigh, a warmth in the face. Ask someone who knows you, if necessary. Treat it as your signal to pause.

- day: 127
  module: Anger
  title: Have you eaten?
  quoteId: on-anger-3-9
  idea: >-
    A tired or hungry person is already looking for a quarrel, so check your own state before you blame anyone.
  body: |
    The proverb was already old when Seneca repeated it, and it is exact about the order of events. The tired person *looks for* a quarrel. The bad temper comes first and then goes round the house in search of a subject.

    It always finds one. Two people who skipped lunch are assembling a wardrobe at nine in the evening, and by quarter past they have discovered a deep difference in their attitudes to instructions, to planning and to life. It feels like a revelation about the relationship. After toast, neither can quite reconstruct the argument.

    It is a little humiliating to learn that your moral outrage was partly a late night or a tight shoe. Accept the humiliation, because it makes the problem so much smaller. Stoic self-knowledge includes knowing that you are an animal with a few predictable bad hours, and arranging not to hold trials during them. A real grievance will still be there when you have eaten and slept, and you will put it better.

    **Today:** Work out the hour at which you are usually most short-tempered. Eat or rest shortly before it, and keep every delicate subject out of it.

- day: 128
  module: Anger
  title: Leave it in drafts
  quoteId: on-anger-2-29
  idea: >-
    You need not talk yourself out of anger. Ask it only to wait, and see how much is left.
  body: |
    “Calm down” has never worked on anyone, including yourself. It asks anger to admit that it was wrong, at the moment it is most certain. Seneca proposes a deal that anger can accept: keep your whole case, forgive nobody, and merely hold the hearing tomorrow.

    The letting agent writes to say that two hundred pounds of your deposit is being kept for cleaning. You spent a weekend on that oven. Your reply takes four minutes, contains the word “parasites” and is the best thing you have ever written. Leave the address line empty and go to bed. In the morning you will find that the message has separated, like a sauce. There are two useful sentences, about the dated photographs and the dispute procedure, and eleven others that would only have helped the agent ignore them.

    Waiting takes no option away from you. A message held back can always be sent, whereas a sent one is out of your hands for good. And if the anger insists that it has to be now, ask what it knows about how it will look by daylight.

    **Today:** Adopt a waiting time for anything written in anger: overnight if possible, an hour at least. When it is up, keep only the sentences that state a fact or make a request.

- day: 129
  module: Anger
  title: Start with your jaw
  quoteId: on-anger-3-13
  idea: >-
    When your thoughts will not take orders, your face, voice and pace still will, and the mind tends to follow.
  body: |
    According to Seneca, the friends of Socrates could always tell when he was angry. His voice dropped and he said less. He had the same surge as anybody, and he had trained himself to do the opposite of what it asked.

    This is the method for moments when argument is useless. Your flight has been cancelled, you have queued for fifty minutes, and no reflection on what is up to you can be heard above the noise in your head. You can still let your teeth part. You can lower your shoulders, walk the last few steps to the desk slowly and lay your passport down so that it makes no sound. Anger listens to its own performance: a raised voice tells it that things must be serious, and it rises further. A quiet one gives it less to go on.

    Is that false? It would be if you claimed to be delighted. You can say “I am very annoyed about this” in a level voice and be entirely truthful. All you have declined to do is act it out.

    **Today:** At the first irritation, make three physical changes before you speak: loosen your jaw, open your hands and halve your speed. Notice where the feeling stands a minute later.

- day: 130
  module: Anger
  title: The printer means no harm
  quoteId: on-anger-2-26
  idea: >-
    Anger at objects shows the habit in its purest form: a sense of being wronged with nobody there to wrong you.
  body: |
    Romans, it turns out, threw books across the room because the writing was too small. Seneca mentions it along with tearing up clothes that had failed to please. We have moved on to jabbing lift buttons and asking the printer why it always has to do this.

    Listen to that question, because it is instructive. “Why now, of all times?” assumes that the printer knows about your deadline. For a moment an educated adult believes that a tray of paper and some rollers have picked their moment. Here you can watch your mind manufacture an enemy from nothing at all, which ought to make you wonder how much it contributes when the suspect is a person.

    Objects also make ideal practice partners. They fail often, they have no side of the story, and nobody is hurt while you learn. A jammed zip has a cause, usually a bit of lining, and the cause can be found by anyone who has stopped pulling.

    **Today:** When a device or object lets you down, describe the fault aloud as a repairer would, with no blame in it: “The paper has caught on the left.” Then deal with that.

- day: 131
  module: Anger
  title: Dry sticks on the fire
  quoteId: discourses-2-18-d
  idea: >-
    Letting anger out can feel like getting rid of it, but every outburst is also a rehearsal for the next.
  body: |
    We usually picture anger as steam. Pressure builds, you let some off, and there is less inside. Epictetus pictures a fire, and the two images give opposite advice. If he is right, the thing you do for relief is what keeps it burning.

    You can check against experience. Two nurses share a lift home and spend it on the ward manager: what she said, how she said it, what they nearly said back. It is enjoyable, and they call it getting it out of their systems. After a year of this their systems ought to be spotless. In fact they now bristle when she says good morning, and each has begun saving up incidents during the shift, to have something for the car.

    Talking about a wrong can help a great deal. The kind that helps goes somewhere: you understand it better, or decide what to do, or feel heard and can leave it. The other kind takes you through the scene again at full heat, and you get out of the car a little more skilled at being furious.

    **Today:** Choose a grievance you have already told at least twice and let it go untold for the day. If you must raise it, begin with “Help me decide what to do.”

- day: 132
  module: Anger
  title: Do not go digging
  quoteId: on-anger-3-11
  idea: >-
    Much anger comes from things we went out of our way to discover and had no use for.
  body: |
    After defeating Pompey, Julius Caesar came into possession of a packet of letters written to his rival. They would have shown him which supposed friends and neutrals had been quietly backing the other side. He burned them. Seneca, who tells the story, says that he preferred to put it out of his power to be angry.

    Your packet of letters is more likely to be a group chat you were left out of, open on a friend’s phone. Or it is the long email chain under a forwarded message, or the question “So what did she say about me after I left?” You know roughly what is in there. People grumble about those they like, in words they would never stand by. You have done it to people you would give a kidney to. Overheard, a remark that the speaker forgot within the hour can stay with you for ten years.

    Some things you do need to know, such as whether you are being cheated or someone is in danger. The test is whether the answer would change what you ought to do.

    **Today:** Notice one urge to find out what was said or thought about you. Ask what you would do with the answer. If you would only feel it, leave it unread or unasked.

- day: 133
  module: Anger
  title: The tone you supplied
  quoteId: on-anger-2-24
  idea: >-
    A short message has no tone of voice until you give it one, and you can choose the kinder reading.
  body: |
    “Fine. Do it your way.” Read that as a sulk. Now read it as a cheerful surrender from someone carrying shopping up the stairs. The five words are the same, and the voice in both cases was yours.

    Seneca lists the evidence on which people in his day took offence. One man’s greeting was a bit cool. Another cut a story short. A third did not send an invitation to dinner, and a fourth had a funny look on his face. Replace these with a full stop, a late reply and a missing kiss at the end of a text, and the list is current. Once you suspect that someone is being off with you, everything confirms it. A quick answer is curt and a slow one is pointed.

    A theory that fits every possible fact has told you nothing. Since you must guess, guess kindly, and reply to the friendly version. If you are wrong, the other person can say outright what is bothering them. If you answer a hostility that was never there, it soon will be.

    **Today:** Find a message that struck you as cold. Read it aloud in the warmest voice the words allow, and write your answer to that voice.

- day: 134
  module: Anger
  title: Anger at second hand
  quoteId: on-anger-2-22
  idea: >-
    A report of what someone did is one person’s summary. Hold your anger until you have heard from the accused.
  body: |
    Your eight-year-old comes out of school and says that the teacher called him stupid in front of everyone. By the time you reach the car you have drafted a letter to the head.

    He is not lying. He is giving you how it felt, as all messengers do. Stories lose their context in transit and keep their sharpest line, and we are oddly quick, Seneca observes, to believe what we hate hearing. We get angry first and judge afterwards. A day later you may learn that the teacher told the whole class that running with scissors was a stupid thing to do, while looking at the boy who had the scissors. Or you may learn that she said just what he reported, in which case your letter will be much stronger for your having checked.

    No court would fine a person ten pounds without letting them speak. Yet we convict friends, relatives and public figures in their absence, on a paraphrase or a twelve-second clip. You can comfort the one who brings the story, and take it seriously, while the verdict stays open.

    **Today:** Think of someone you are cross with over something you did not witness. Go to the source: ask them what happened, in a neutral sentence, or read the whole of what they said.

- day: 135
  module: Anger
  title: An insult is true or it is false
  quoteId: on-constancy-16
  idea: >-
    A true insult is information and a false one is the speaker’s mistake. Neither needs your anger.
  body: |
    At a family lunch your brother-in-law remarks that you have never been on time for anything in your life. People laugh. You feel the heat climb your neck, and several things about his first marriage come to mind.

    Seneca would have you ask one dull question before any of them gets out: is it so? If it is, you have been told a fact, by a rude messenger. He wonders why anyone should be offended at hearing that he is bald, when everybody can see it. If it is untrue, a man has said something silly in public, and the embarrassment belongs to him. Anger does best when the question is never put, so that you can half fear the charge and wholly resent it.

    Most insults turn out to be a mixture and need taking apart. “Never in your life” is false and can be left on his plate. “Twenty minutes late today, and last time too” is accurate and may be worth your attention. The part that stings longest is generally the part you agree with.

    **Today:** Write down a remark that still rankles. Underline whatever is true in it and cross out the rest. Decide on one thing to do about the underlined words, even if it is only to admit them.

- day: 136
  module: Anger
  title: Handed to a passer-by
  quoteId: enchiridion-28
  idea: >-
    When a stranger’s rudeness occupies your afternoon, you have given them something you would never knowingly lend.
  body: |
    You would not give your house keys to a man who swore at you from a bicycle. You would not lend him your phone, or let him choose your lunch. You know one thing about him, and it is not a recommendation.

    Yet there he is at two o’clock, sitting in on your meeting. He comes along to the supermarket. In the evening, while someone you love is telling you about their day, he has your full attention, because you have finally thought of what you should have said. He never asked for any of this. He was round the corner in four seconds and has no idea that he is staying with you.

    Epictetus is doing something sly with this picture. Anger runs on pride, and he recruits the pride for the other side. You think your dignity requires you to keep fuming? Then consider how cheaply you are letting your mind go, to absolutely anyone, for the price of one rude word. A person with real self-regard would be fussier about who gets in.

    **Today:** If you catch yourself arguing with someone who is not there, say “I did not invite you,” and give the next minute to a person or task you actually chose.

- day: 137
  module: Anger
  title: Somebody had to be that person
  quoteId: meditations-9-42
  idea: >-
    You already know that some people behave shamelessly. Much of your anger is surprise at meeting one.
  body: |
    Out of a hundred people, how many would play videos at full volume in a quiet carriage? Two, perhaps three. You would have given that estimate calmly at any time. Now count the seats in the carriage.

    Marcus noticed that outrage nearly always contains astonishment. “I cannot believe it,” we say, and “Who does that?” But we can believe it, and we know who: a small, steady share of the population, present in every century. To accept that such people exist while expecting never to sit near one is to want a private exemption from your own statistics. He adds that this thought makes him feel more kindly towards the individual, who turns out to be just today’s representative of a type.

    None of this makes the behaviour acceptable, and you may well lean over and ask the man to use headphones. You will ask better for not being amazed. The request comes out as one passenger speaking to another, with no trace of a speech about the decline of civilisation.

    **Today:** Before going out or online, estimate how many inconsiderate acts you will meet. Count them as they come, and see whether the day goes over its allowance.

- day: 138
  module: Anger
  title: What were they protecting?
  quoteId: meditations-7-26
  idea: >-
    Behind most wrongs is something the person was trying to get or keep. Find it, and the anger loosens.
  body: |
    The Stoics held that nobody does a thing unless it looks, at that moment, somehow worth doing. So every baffling piece of bad behaviour has an inside, from which it made sense. Marcus tells himself to go looking for it immediately, before anger supplies its usual explanation, which is that the person is simply vile.

    An older colleague keeps leaving you off emails about the system he has run for fifteen years. It is obstructive and it has made you look foolish twice. What does he think is good, and what does he think is terrible? Probably he thinks that being the only one who understands the system is what keeps him employed at fifty-nine. He may be mistaken, and he is certainly going about it badly. But you also like being needed, and you also fear for your income. Marcus says that when you share the belief you ought to pardon, and when you have outgrown it you can afford to be kind.

    You still have to get on those emails. Now, though, you know what he would need to hear.

    **Today:** Pick someone who has wronged you in a small way and complete this sentence as they would: “I did it because I was afraid of losing…” Make it one they would recognise.

- day: 139
  module: Anger
  title: Your own version of it
  quoteId: meditations-10-30
  idea: >-
    For nearly every fault that enrages you, you have a counterpart that you find quite understandable.
  body: |
    “I would never do that” is often true and seldom the whole story. You would never leave a pan to soak for three days, as your flatmate does. You have, however, had her message about the electricity bill since a week last Tuesday.

    Marcus is careful to ask for a *similar* fault. Looking for the identical one lets everybody off, since we tend to be angriest about the things we happen not to do. Go up a level. The pan is a case of putting off a dull job and letting someone else live with the delay. Described like that, do you recognise it? And notice how rich in circumstances your own case is. You were tired, you meant to, you were waiting until you could do it properly. She has a set of those as well.

    The aim is to change the footing, and guilt has no part in it. You can still raise the matter of the pan. It goes differently when it is raised by a fellow offender, who might even propose a swap.

    **Today:** When someone’s fault irritates you, name it in general terms, then find one place where you do the same kind of thing. Put yours right before you mention theirs.

- day: 140
  module: Anger
  title: The iron lamp
  quoteId: discourses-1-18
  idea: >-
    When something is taken from you, you can keep the loss to the size of the thing itself.
  body: |
    Epictetus owned very little, and one of the better things was an iron lamp. When it was stolen he turned the incident into a lesson for his students, and what is striking is how short the story is. There is a noise, a missing lamp, a moment’s thought about the thief, and a shopping decision.

    Compare the usual length. Someone takes the lights off your bike outside the library. They cost eighteen pounds. But you go on to lose the pleasure of the ride home, then your liking for the neighbourhood, then some of your opinion of people in general. For weeks you look hard at teenagers. The thief wanted only the lights, and would be puzzled to hear how much else you had thrown in.

    Epictetus thought the other man had the worse of the bargain, since he got a lamp and paid for it by becoming a thief. Report what should be reported, claim what can be claimed, and buy lights that unclip. That is the clay lamp: a practical adjustment, made without bitterness, after which the story is over.

    **Today:** Recall a time you were robbed, overcharged or short-changed in some small way. Tell it in three sentences, ending with what you do differently now. Let that be the official version.

- day: 141
  module: Anger
  title: When the cause is just
  quoteId: meditations-7-65
  idea: >-
    Anger at cruelty can turn into cruelty, and being in the right makes the change hard to see.
  body: |
    A video goes round of a woman screaming abuse at a shop assistant. It is horrible, and you are right to think so. You scroll down. Someone has found her name, someone else her employer. There are jokes about her face, and a person hopes that her children are taken away. You notice that you are refreshing the page, and that you are having rather a good time.

    What did she do, exactly? She felt so sure of her grievance that the human being in front of her stopped counting, and she enjoyed letting go. Forty thousand people are now having the same experience. Marcus’s warning is a single line long, and it is needed because this is the one kind of anger that conscience waves through. The worse the offender, the more we permit ourselves.

    Stoics were expected to oppose injustice, and some died for doing so. The way to tell that from its imitation is to see where your attention goes. Concern for justice keeps returning to the person who was hurt and to what would prevent a repeat. By now, hardly anyone in the thread is talking about the shop assistant.

    **Today:** When a story outrages you, do one thing for the person harmed or for people like them, however small. Add nothing to the punishment.

- day: 142
  module: Anger
  title: Revenge is imitation
  quoteId: meditations-6-6
  idea: >-
    To pay someone back in kind you must copy the very conduct you condemned.
  body: |
    Every act of retaliation begins with a judgement, “That was a low thing to do,” and ends with a plan to do it. Put so baldly, it is a strange way to express disapproval. We normally imitate people we admire.

    A separated father learns that his former partner has been making little remarks about him to the children. He has remarks of his own available, better ones, and a long car journey on Saturday in which to make them. If he does, there will be two parents who use the children as a postbox, and he will have been trained by the person he least wants to resemble. She will have hurt his reputation, which was within her reach, and altered his character, which was not until he helped.

    Marcus keeps the language of getting even, perhaps with a smile, because he knows how much we want to win. Very well, here is the victory on offer. The father can tell her directly that it must stop, and then spend Saturday being someone whose children never have to take sides.

    **Today:** Name in one word what you most dislike in someone who has treated you badly. Then do one deliberate thing that shows the opposite quality, towards anyone at all.

- day: 143
  module: Anger
  title: Mend the damage first
  quoteId: on-anger-3-27
  idea: >-
    Anger keeps your eyes on the culprit while the injury itself goes untended.
  body: |
    If a dog bit you in the park, you would wash the wound before doing anything about the dog. With other injuries we often reverse the order, and sometimes never get round to the washing.

    A builder takes a deposit, strips a couple’s bathroom and vanishes. Five months on, they know a remarkable amount about him. They have traced his previous companies, they follow his wife’s holiday photographs, and they have been threatened by his cousin. They are also still showering at the leisure centre. Getting the room finished would feel like letting him off, so the bare pipes are being preserved, as a kind of exhibit.

    Seneca points out that the pursuit eats time and exposes you to fresh injuries, and that anger outlasts the hurt that started it. Filing a claim for the money is part of the repair, and takes an evening. The rest is a second job, unpaid, in the service of a man they loathe. Their recovery does not need his cooperation, or his suffering. It needs a plumber.

    **Today:** Take one wrong done to you and list what it actually damaged. Choose an item you could begin to repair without the other person’s involvement, and make the first move.

- day: 144
  module: Anger
  title: Let them have the last word
  quoteId: on-anger-2-34
  idea: >-
    A quarrel needs a fresh contribution from you every few seconds, and you can stop supplying it.
  body: |
    It began with who was supposed to buy milk. It has since taken in last Christmas, somebody’s mother and the precise meaning of the word “always”. Both of you would love it to be over, and each intends to stop straight after correcting the other’s most recent remark.

    That is the whole mechanism. Every reply feels like a mere response, so both people believe that the other one is keeping it going. Seneca’s observation is that either can end it alone, with no agreement needed, and he goes further: the one who gives way first is the better of the two, and the winner has really lost. The price is that something unfair will be left hanging in the air, unanswered. It feels unbearable for about a minute.

    Stopping has counterfeits. “Whatever you say” is another blow, and so is a silence with a slammed cupboard in it. This is why he mentions kindness. Something friendly has to go where the retort would have gone, so that the other person can tell that it is safe to stop too.

    **Today:** In one petty disagreement, leave the other person’s final remark unanswered. Follow it with a small, ordinary kindness, such as putting the kettle on or asking about something they care about.

- day: 145
  module: Anger
  title: When you are the one shouted at
  quoteId: meditations-6-26
  idea: >-
    When someone is angry at you, keep your attention on the next step of the job in hand.
  body: |
    Marcus imagines being asked how to spell his own name, Antoninus. You would give the letters one by one. And if the person asking flew into a rage, would you start bellowing them? The spelling would be the same. There would still be an A, and then an N.

    A pharmacy assistant has a man at her counter whose prescription has not arrived, and he is telling the whole shop what he thinks of her. His anger is an invitation to a different activity, a contest about who is at fault and who may speak to whom like that. She has a sequence available instead. Confirm the name and date of birth. Check the system. Ring the surgery. Tell him what she has found and when to come back. Each step is small enough to do with a pounding heart, and each one gives her somewhere to look other than his face.

    If he threatens her, the sequence changes to stepping back and calling for help. That too is a set of steps, and it can be gone through in the same even way.

    **Today:** Choose a situation in which people sometimes lose their temper with you. Write down the three or four steps your part consists of, including the point at which you would end the conversation.

- day: 146
  module: Anger
  title: The request you never made
  quoteId: meditations-5-28
  idea: >-
    Long irritation often stands in for one plain request that has never actually been made.
  body: |
    The passage this comes from is about armpits. The ruler of the Roman world is stuck near someone who smells, and he catches himself thinking what we all think: the man has a brain, surely he could work it out. Splendid, Marcus answers himself, and you have one too. Tell him.

    “They ought to know” keeps a great deal of anger alive. The woman upstairs runs her washing machine at midnight, directly over your bed. You have lain there hating her since March. You have sighed on the stairs, been cool at the bins and described her to your friends. By now each spin cycle feels like defiance, although she has never been told anything she could defy. As far as she knows, she has a slightly gloomy neighbour.

    We put off asking because it is awkward for thirty seconds, and resentment can be done in private. But it is hardly fair to punish someone for refusing a request they have not received. Make it specific, make it about the future, and leave out the months of evidence.

    **Today:** Find one recurring annoyance you have only ever hinted at. Put it to the person as a single friendly request that begins “Would you mind…” and contains no history.

- day: 147
  module: Anger
  title: Right, and still owing an apology
  quoteId: on-anger-3-36-b
  idea: >-
    You can be correct on the facts and wrong in the delivery, and the delivery deserves its own apology.
  body: |
    These words are Seneca talking to himself at night, going back over his day. The author of a treatise on anger has been too sharp with somebody, and he does not console himself with having been accurate. He asks what the remark achieved. The man is offended and no better.

    Sooner or later this month you will lose your temper too. Say your teenage daughter leaves the front door unlocked again, and you tell her, in front of her friend, that she is thoughtless and cannot be trusted with anything. The door does matter. That is exactly what makes the apology hard, since it feels like conceding the door. So you offer the usual hybrid, “I’m sorry I shouted, but you have to understand,” which is the same telling-off in a softer voice.

    Separate the two. “I should not have said that, least of all in front of your friend” is complete as it stands. The lock can have its own conversation tomorrow, when she may be able to hear it, having just been shown how a person admits a fault.

    **Today:** Think of a recent time you were right in a hurtful way. Apologise for the manner in one or two sentences, and stop before the word “but”.

- day: 148
  module: Anger
  title: Be easy to come back to
  quoteId: meditations-1-7
  idea: >-
    When someone makes a first clumsy move towards peace, meet it at once, without making them pay for it.
  body: |
    Very few peace offerings look like apologies. They look like “Do you want anything from the shop?” or a photograph of the dog, sent without comment the morning after a row. The sender is testing the ice with one foot.

    At that moment you hold a small amount of power, and it is tempting to use it. You could say “No, thank you” in a certain voice. You could leave the photograph unanswered until lunch. You are hardly even angry any more, but it seems a waste to let them off so soon. The trouble is that people remember what it cost to come back, and next time they take longer to try.

    Marcus credits this lesson to Rusticus, the teacher who lent him the lectures of Epictetus, and the heart of it is the timing: *the moment* they are willing. It applies to the ordinary injuries of shared life. Someone who frightens you, or keeps doing the same harm, is another matter. And if there is something to discuss, it will go better between two people who are already on speaking terms.

    **Today:** Look out for any small friendly gesture from someone you have been cool towards, including one you have already ignored. Answer it warmly and straight away.

- day: 149
  module: Anger
  title: How long is the sentence?
  quoteId: on-anger-3-42
  idea: >-
    A grudge is a sentence with no end date, and you serve every day of it alongside the offender.
  body: |
    Two brothers fell out over their mother’s house. That was eleven years ago. Neither decided on eleven years; each simply decided, on a series of mornings, that he would not be the one to ring. One of them now has a granddaughter the other has never seen. If you asked either whether he means to keep it up until one of them is dead, he would be shocked. He assumes it will get sorted out at some point.

    Seneca puts his finger on that assumption. A feud is conducted as if there were unlimited time on the far side of it, so that the years spent not speaking come out of some other supply. They come out of the only one there is. The brothers are sixty-four and sixty-seven.

    A judge who passes sentence has to name a term and make it fit the offence. Try holding yourself to the same rule. Some people are rightly kept away for good, because they are not safe to be near. But if this is a punishment, how long did the thing deserve? It may have been served already.

    **Today:** Name your oldest grudge and work out how long it has run. Write down the term you think the offence deserved. If that date has passed, decide what release would look like.

- day: 150
  module: Anger
  title: Count the quiet days
  quoteId: discourses-2-18-b
  idea: >-
    A temper changes by becoming rarer and shorter, and you will only see that if you keep count.
  body: |
    Epictetus does not ask for a vow never to be angry again. He suggests a tally, and the progress he imagines is modest: every other day, then every third. If you ever reach thirty, he says, offer a sacrifice in thanks. He clearly did not expect it to happen often.

    Counting matters because success here is invisible. When a bus driver lets a passenger’s sarcasm go by, nothing happens, and nothing is hard to remember. The one afternoon she snaps stays with her all week, and she concludes that she is the same as ever. A row of pencil marks inside her locker would tell her that it used to be most shifts and is now about one in six. It also gives her something to lose. At four o’clock, with a clean day nearly in hand, a rude remark starts to look like a poor reason to spoil it.

    Be fair about what you count. The first flash of feeling is beyond your control and goes free. A day is marked as quiet if you did not act on it or feed it.

    **Today:** Start a tally somewhere you will see it each night, with one mark for every day anger did not run you. Beside it, write the one method from this month that has helped most.
