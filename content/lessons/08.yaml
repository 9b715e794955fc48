- day: 212
  module: Work and Reputation
  title: Who is waiting for your work?
  quoteId: meditations-5-1
  idea: >-
    Beneath the job title, your work is whatever you do that other people are counting on.
  body: |
    It is cheering to learn that Marcus Aurelius did not want to get up. He records the whole argument, including the other side’s best point, which is that it is warm under the blankets. In reply he never tells himself that there is a war to win or a name to make. He thinks of sparrows, ants and bees, each doing its bit to keep the world in order, and asks whether he is to be the only creature that will not.

    A human being’s bit, for a Stoic, is to be of use to other human beings. That is what this month means by work, whether or not you are paid for it.

    “I have to be in by seven” gives a school cook very little to get up for. It is equally true that at noon two hundred children will be hungry, and that for a few of them hers will be the only hot meal of the day. She will still be sleepy. But the first description makes her a prisoner of the alarm clock, and the second makes her someone who is expected.

    **Today:** Before starting your main task, name one actual person who will be better off if it is done well. Keep them in mind through the dullest part.

- day: 213
  module: Work and Reputation
  title: The smith makes no shoes
  quoteId: enchiridion-24-b
  idea: >-
    You are responsible for doing your own part completely, and can leave the other parts to those who hold them.
  body: |
    Someone complained to Epictetus that if he lived as a philosopher he would be of no use to his city. It would get no colonnades or public baths from him. And what of it, came the answer? It gets no shoes from the blacksmith, and nobody thinks that he is letting it down.

    Conscientious people need to hear this more than lazy ones do. A woman who runs the payroll for a chain of care homes watches the news and feels that she ought to be a doctor, or doing something about the climate. Even at work she is half occupied with what the managers should be doing differently. The one place her conscience does not visit is the payroll, which seems too small to count.

    Yet if it is wrong on Friday, three hundred carers cannot pay their rent. Nobody else is going to get it right, any more than she is going to perform their rounds. The demanding words in the quote are “in full”. They excuse her from a hundred jobs and hold her strictly to one, including its last tedious five per cent.

    **Today:** Write in one sentence what would go undone if you did not do it. Find the corner of that job you habitually leave unfinished, and finish it.

- day: 214
  module: Work and Reputation
  title: Love your small craft
  quoteId: meditations-4-31
  idea: >-
    Whatever you have learned to do well can be a place to rest, however little it impresses anyone.
  body: |
    The Greek word Marcus uses is a diminutive, something like “your little trade”. He may have meant philosophy, or he may have meant running the empire. Either way he advises himself to be fond of it, and to lean on it as you might on a gate.

    We are more often advised to find work that we love, as though the love were out there attached to some particular occupation. This leaves many people feeling that their real calling is elsewhere and that what they do all day is a mistake. At parties they say, “Oh, I just do tiling.”

    But watch that tiler set out a bathroom. He finds the centre of the wall, sees that it would leave an ugly sliver by the window and shifts everything four centimetres. No customer will ever know about the sliver. He is using judgement that took fifteen years to grow, on a problem that has an answer. He has had this satisfaction most days for years and has never counted it, because it was not what he had dreamed of at eighteen.

    **Today:** Pick one thing you do skilfully, at work or at home, and notice a fine point in it that a beginner would miss. Do it once at an unhurried pace, for the pleasure of it.

- day: 215
  module: Work and Reputation
  title: Before you say yes
  quoteId: enchiridion-29
  idea: >-
    Agree to the whole of a job, including its dreary middle, or do not agree to it.
  body: |
    So you would like to win at the Olympics, says Epictetus. So would I. Then he reads out the rest: the diet, the training in heat and cold, the trainer’s orders, and after all that the chance of being beaten. If you still want it, go ahead.

    When you are asked to take something on, what you are shown is the moment of accepting. Would you be treasurer of the swimming club? There is a warm room, a row of grateful faces and a pleasant feeling of being the sort of person who steps up. What you are really being offered is a wet evening in February, chasing eleven families for subscriptions, and a bank that needs two signatures from someone who has moved to Spain.

    Those who say yes to the warm room tend to fade around Christmas. They answer messages more and more slowly and leave a shoebox of receipts for their successor. A refusal would have been kinder. Someone who has pictured February and accepted it is hard to discourage, because when it comes it is only what they signed up for.

    **Today:** Take one thing you have been asked or are tempted to take on. Write out its worst ordinary week, asking a predecessor if you can, and give your answer to that.

- day: 216
  module: Work and Reputation
  title: The post you would leave empty
  quoteId: enchiridion-37
  idea: >-
    A grander role that does not fit you has two costs: the job done badly, and the one you did well left undone.
  body: |
    In most lines of work, the reward for being excellent at something is an invitation to stop doing it. The best maths teacher in the school is offered the post of deputy head. It is assumed that she will accept, since it is up, and up is where one goes.

    Perhaps she should. Some roles are beyond us only until we have grown into them, and fear is a poor reason to refuse. But suppose that she has covered the job for a term and knows that she has neither the gift nor the appetite for timetables, budgets and disputes between adults. The usual way of weighing it looks only at whether she could scrape by. Epictetus points to the other pan of the scales. Each year, a hundred and fifty children would have understood algebra because of her, and now will not.

    That loss appears on no report. The question he would have her ask is where she is most use, and it does not always have the same answer as where she would be most senior.

    **Today:** List your present roles, at work and outside it. Mark the one you fill best and the one you keep mostly for the sound of it. Move one hour this week from the second to the first.

- day: 217
  module: Work and Reputation
  title: Out of your depth
  quoteId: meditations-7-5
  idea: >-
    When a task is beyond you, say so early. What matters is that it gets done, by whoever can do it.
  body: |
    A junior analyst was given a forecast to build three weeks ago and realised on the second day that he did not know how. He has told nobody. He stays late, renames files and says that it is coming along. With each day the confession gets bigger, since it must now include the previous days, and the people who need the forecast are making plans around its arrival.

    Compare the tone in which Marcus raises the same matter. Is my understanding up to this, or not? He might be checking whether a ladder is long enough. There is no shame in it because, as the passage goes on to say, he regards his mind as a tool that he has been issued with, and the only important thing is that the useful job gets done.

    The analyst thinks that the subject of these three weeks is himself and whether he is any good. For everyone else the subject is a forecast. Seen their way, “I can do the first half and need an hour with someone for the rest” is simply what a competent person says.

    **Today:** Find the point at which you are stuck or bluffing in some task. Tell one person exactly what you have managed and what you do not know how to do.

- day: 218
  module: Work and Reputation
  title: The trouble with experience
  quoteId: discourses-2-17
  idea: >-
    The better you are at your job, the more of it you have stopped examining.
  body: |
    Beginners are easy to teach, because they have nothing to defend. The people Epictetus found difficult were the ones who came to him already fluent.

    Twenty years in a trade can do this to anybody. A head chef is shown a different way of organising the cold store by a trainee who saw it in her last kitchen. He has begun explaining why it would not work before she has finished the sentence. All he has taken in is that it is a suggestion from a trainee, a category he knows well. His experience is real, and is right nine times in ten, which is exactly why he no longer notices the tenth.

    Reputation tightens the trap. Once you are the person who knows, each “I hadn’t thought of that” feels like a small demotion, and people gradually stop bringing you things. Many people stop improving in the year they become respected. Throwing away conceit costs none of your knowledge. You only put it down for long enough to pick something else up.

    **Today:** Ask someone newer or younger than you to show you how they do a thing you have done for years. Watch to the end, and try it their way once before commenting.

- day: 219
  module: Work and Reputation
  title: What the task deserves
  quoteId: meditations-4-32
  idea: >-
    Giving everything your utmost is a failure to judge what each thing is worth.
  body: |
    “If a thing is worth doing, it is worth doing well” has ruined a great many afternoons. Marcus taught himself a more exact rule. A thing is worth doing as well as it is worth doing.

    The organiser of a village fête spends two hours choosing the lettering for the poster. The insurance form, on which the whole event depends, gets ten distracted minutes at midnight. She would say that she has high standards. But the poster got her time because it was pleasant and could be made perfect, and the form was neither. Polishing small things is one of the most respectable ways of hiding from large ones.

    He links this to losing heart, which is well observed. Few things are as dispiriting as being exhausted at the end of a day and knowing that nothing important has moved. The cure is to set the price before you begin, as a good tradesman does. This deserves five minutes and may be slightly ugly. That deserves the best two hours of the morning. Stopping on time is then part of doing the job properly.

    **Today:** Beside each item on your list, write the number of minutes it deserves. Let one minor task go out merely adequate, and give the time you save to the weightiest.

- day: 220
  module: Work and Reputation
  title: Busy as a boast
  quoteId: letters-106-1
  idea: >-
    Being overloaded can feel like proof that you matter, which is why it is so hard to give up.
  body: |
    Seneca is late in answering a letter, and begins by refusing the standard excuse. Do not believe that I was too busy, he says. I have time, and so has anyone who wants it. That is not true of a person working two jobs to pay the rent, but he was writing to a senior official, and he knew the type.

    Listen to two such people meeting in a lift. One is absolutely swamped. The other has not had a free weekend since March. It has the form of a complaint, and yet neither would be pleased to hear, “Really? I’ve got plenty of time.” They are comparing how much they are needed. The first of them accepted three meetings this morning at which she will have nothing to say, and felt a small chill at the sight of an empty Friday.

    So long as a full diary is your evidence of worth, no method of managing time can help you, because you will refill whatever it clears. It may be more use to ask what you would suspect about yourself if the phone stopped ringing, and whether that suspicion is true.

    **Today:** Find one commitment that you keep mainly because it feels good to be included. Withdraw from it, and leave the space empty.

- day: 221
  module: Work and Reputation
  title: Work without the sigh
  quoteId: meditations-9-12
  idea: >-
    When you make sure that people see how hard you are working, you are asking for a second wage in pity or awe.
  body: |
    There is a way of unloading a dishwasher that can be heard in every room of the house. There is an email whose real message is the time at which it was sent. And there is the phrase “No, it’s fine, I’ll do it,” which has never once meant that it is fine.

    Marcus names the two things such performances are after, pity and admiration, and he must have caught himself fishing for both. The trouble is that they are so rarely paid. The audience feels accused and keeps out of the way, so the performer has to suffer more visibly. In time he needs the burden, and will actually refuse help, since help would spoil the case he is building.

    If the work is unfairly shared, say so in words and propose a different division. If it is fairly yours, do it and let it be only work. Notice, too, that Marcus mentions stopping as well as moving. Someone who is guided by what needs doing will sit down when it has been done, while the martyr cannot afford to be found in a chair.

    **Today:** Do one chore that you usually advertise, with no sound effects and no mention afterwards. If you find that you cannot bear to, ask plainly for it to be shared.

- day: 222
  module: Work and Reputation
  title: On loan until six
  quoteId: letters-62-1
  idea: >-
    Lend yourself to your work generously, and make sure that you are returned at the end of the day.
  body: |
    The difference between a loan and a gift has nothing to do with size. You can lend someone everything you have. It is just that both parties understand that it is coming back.

    A housing officer gives her whole attention to each tenant from nine until five, and that is as it should be. But at half past seven she is reading a story to her son and drafting a reply about a boiler. On Sunday she is mentally in Monday. When the department is criticised she feels it as a remark about her soul. The tenants get no benefit from this. At some point the loan was simply never called in.

    Seneca, who spent years at the centre of Nero’s government, does not advise caring less. He claims that even in the thick of business he remains his own property. That takes some act of repossession, and it helps if the act is a physical one. Workers used to hang up an apron or wash to the elbows. If your job lives in your pocket, you will have to invent the equivalent.

    **Today:** At the end of your work, write down where you will pick it up, close or put away its tools, and say, “Returned.” If it calls on you later, refer it to the note.

- day: 223
  module: Work and Reputation
  title: A field left fallow
  quoteId: on-tranquillity-of-mind-17
  idea: >-
    Rest is part of how good work is produced, so it cannot wait until the work is finished.
  body: |
    A farmer who leaves a field unplanted for a year is not being kind to it. He wants wheat, and he knows where wheat comes from. Seneca’s case for rest is just as practical, and he notes that it is the *rich* fields that get forced. Capable people are the ones who can keep producing for long enough to do themselves real damage.

    He remembers the orator Asinius Pollio, who did no business after the tenth hour, late in the afternoon. He would not even read a letter then, in case it contained something new to think about.

    A freelance translator has the opposite policy: she will rest when she has caught up. She has not had a whole day off in seven weeks, and a page that used to take twenty minutes now takes forty, which puts her further behind and makes a day off still less thinkable. She reads her slowness as a reason to work longer. It is the soil giving out. Since the work will never be finished, rest that has to be earned will never arrive. It has to be planned beforehand.

    **Today:** Fix your own tenth hour, after which you will open nothing that might contain a task. Keep to it tonight, whether or not you feel that you have done enough.

- day: 224
  module: Work and Reputation
  title: No perfect republic
  quoteId: meditations-9-29
  idea: >-
    Waiting for a sane organisation is a way of doing nothing. Move one small thing forward in the one you have.
  body: |
    If anyone was ever in a position to build the ideal state, it was a philosopher with absolute power. Marcus found that he could not. He could issue orders, but he could not change what people believed, and without that, he says, you get only grumbling and a pretence of obedience. So he told himself to be satisfied with the smallest advance.

    A hospital porter can see exactly how the whole place ought to be run. He has explained it in the canteen for years, and since nobody has put him in charge, he has concluded that there is no point in anything. Cynics are very often idealists who would not accept part payment.

    His colleague got a hook put up by the lifts, so that the key to the wheelchair store is always in the same place. It took her four months and three emails. It saves perhaps twenty people five minutes a day, some of them with a patient waiting in a draught, and it will go on doing so after she has left. Hardly anyone knows that it was her.

    **Today:** From everything that is wrong with the way things are done around you, choose the smallest item that you could actually get changed. Take the first step.

- day: 225
  module: Work and Reputation
  title: The pilot and the voyage
  quoteId: letters-85-34
  idea: >-
    How well you worked and how well it turned out are separate questions, and need to be answered separately.
  body: |
    What does a ship’s pilot promise? Seneca says that he does not promise you a successful voyage. He promises to steer well. A storm can wreck the first and cannot touch the second, and it is in bad weather that you find out whether he can do it.

    The manager of a seaside café has had two summers. In the first the sun shone for ten weeks, she ran out of everything, lost two good staff through carelessness and made record profits. In the second it rained and the road was dug up. She renegotiated the rent, started delivering to the caravan park, kept everyone employed and just broke even. She thinks of the first year as her success and is rather ashamed of the second. Anyone who knew the trade would tell her that she has them the wrong way round.

    Results matter, and she must read the accounts. But if she takes them as her school report she will learn all the wrong lessons, repeating what she did in the sunshine and distrusting the best work of her life.

    **Today:** Take one recent success and one disappointment. Give each two marks out of ten, one for the conditions and one for your steering, and see which has more to teach you.

- day: 226
  module: Work and Reputation
  title: Words that can be checked
  quoteId: meditations-8-30
  idea: >-
    Inflated language protects the speaker at the listener’s expense. Plain words take a little courage.
  body: |
    “Owing to a number of upstream challenges, we are revisiting our delivery horizon.” The man who wrote that knows how to say “It will be two weeks late because I ordered the wrong part.” He talks that way at home. But the plain sentence has a person in it, and a fact, and could be held against him.

    Marcus had the finest training in rhetoric that Rome could provide, and thanks one of his teachers for weaning him off it. The word he uses here for the speech he wants means healthy. Language goes bad at work for two main reasons, the wish to seem cleverer than you are and the wish not to be pinned down, and both are about the speaker. Meanwhile the customer is reading the message for a third time, trying to find out when her kitchen is coming.

    He also wants one manner for the senate and for everybody else. If your vocabulary swells when important people are listening, something other than meaning is being conveyed.

    **Today:** Take one message before you send it and rewrite it as you would say it across a kitchen table. Make sure that it states who will do what, and by when.

- day: 227
  module: Work and Reputation
  title: Free to back down
  quoteId: meditations-8-16
  idea: >-
    Changing course on good advice is your own decision, as much as the first one was.
  body: |
    The site manager has told everyone that the concrete will be poured on Thursday. On Wednesday a labourer mentions that a hard frost is forecast. The manager sees at once that the man is right, and also feels, like a hand on his collar, that he cannot be seen to have his schedule changed by a labourer. He starts to explain why it will probably be all right.

    He believes that he is defending his authority. Look at who is really giving the orders, though. He is about to do something he thinks is stupid because of what he said on Monday and what six men might think. It would be hard to be less free.

    Marcus, whose every announcement was public, reminds himself that a suggestion cannot act by itself. Someone has to weigh it, find it good and decide, and that someone is still you. “Good point, we’ll pour on Monday” is a command like any other. The crew, who also saw the forecast, are waiting to learn whether it is worth telling him things.

    **Today:** Find a suggestion that you resisted mostly because it was not yours. If it is sound, adopt it, and say in front of others whose idea it was.

- day: 228
  module: Work and Reputation
  title: Down the ladder
  quoteId: letters-47-11
  idea: >-
    You already know how it feels to be under someone. Use that knowledge on the people who are under you.
  body: |
    This sentence comes from a letter about slaves. Seneca describes them standing all night, hungry and forbidden to cough, while the master eats. He did not call for slavery to end, and we may fairly hold that against him. But he told his readers something they did not want to hear: that these were people like themselves, and that fortune could reverse the positions.

    Nearly everyone is in the middle of some ladder, and has a wonderfully sharp eye in one direction. A shop supervisor is wounded when the area manager changes her targets without warning, answers her long message with “ok” and cannot remember her name. That same afternoon she alters the Saturday boy’s hours by text. It does not feel like the same act. Looking up, she sees a person being careless with her life, and looking down she sees a gap in the rota.

    The beauty of the rule is that it turns every grievance into instruction. Whatever your superiors do that stings is a precise description of something to check in yourself. If you manage nobody, think of waiters, drivers, children and whoever answers the helpline.

    **Today:** Write down the thing you most wish that those above you would do differently. Then do exactly that for someone who has to take instructions from you.

- day: 229
  module: Work and Reputation
  title: The purple dye
  quoteId: meditations-6-30
  idea: >-
    Position changes people gradually and with their full consent, so it takes deliberate effort to stay who you were.
  body: |
    Marcus seems to have made up a word for it: to be Caesarified. He had watched the court from boyhood and knew that nobody decides to become pompous. The colour just soaks in.

    A very small empire is enough. Eighteen months after being made head of department, a man has noticed that his jokes have improved. His ideas meet with less objection than they used to. He is often a few minutes late, since things cannot start without him, and he has stopped washing his own mug without ever having resolved to. When an old colleague teases him in the old way, he finds it slightly inappropriate.

    The difficulty is that rank removes the very signals that would warn you. People stop telling you that you are being an ass at just the moment you become more likely to be one. So the checks have to be installed by hand. Keep some job that is beneath you. Keep someone near who knew you before, and when they say the unwelcome thing, make sure that they are glad they did.

    **Today:** Name one small liberty you take because of your seniority, at work or in the family, that you would once have disliked in someone else. Do without it.

- day: 230
  module: Work and Reputation
  title: Walls and curtains
  quoteId: meditations-3-7
  idea: >-
    If an advantage depends on certain people never finding out, count the hiding as part of its price.
  body: |
    A salesman can reach his quarterly target by letting an elderly customer go on believing that she needs the dearer boiler. He would not have to say anything false. The bonus is nine hundred pounds, and he sets that against a twinge of conscience and thinks that it comes out ahead.

    Marcus would tell him that he has left most of the costs off the sheet. The key words are “one day”. This sale will need looking after. He will have to hope that her son does not read the paperwork, and will feel a dislike for the son, whom he has never met. He will be wary of the fitter, who will see the size of the house. When his own daughter asks how he won the award, there will be a version for her. Hatred, suspicion and pretence have all arrived.

    Plenty of good things are private, so the test is narrower than whether you would tell the world. Ask whether it would still work if the person affected could see all of it. An honest profit survives that, and needs no maintenance afterwards.

    **Today:** Think of one advantage you are getting or considering. Picture explaining it fully to the person on the other side. If there is a part you would skip, change that part.

- day: 231
  module: Work and Reputation
  title: Who is holding on?
  quoteId: letters-22-11
  idea: >-
    Before saying that you are trapped in a job, find out which of its rewards you are unwilling to put down.
  body: |
    Lucilius kept saying that he wanted to retire from public business, and kept not doing it. Seneca eventually told him why. People talk about their careers, he said, as they do about a lover: listen closely and it is only bickering. They curse the hardships and adore what the hardships buy. What, leave just before the harvest?

    Some people really are stuck, by debt or a visa or someone who depends on them. But take a consultant who has told her friends for nine years that the firm is killing her. The door has been unlocked throughout. On the other side of it are a smaller house, and saying a name at parties that nobody recognises. She does not want those, which is perfectly legitimate.

    Admitting it leads to one of two good places. She may look at what she is gripping and find that she can let go. Or she may decide that it is worth the hours, and go to work on Monday as someone who has made a bargain, with nothing further to complain of.

    **Today:** Take one obligation that you say you cannot get out of. List exactly what you would lose by leaving, including the things that flatter you. Then say either “I am staying for these” or “These are not enough.”

- day: 232
  module: Work and Reputation
  title: The top is a step
  quoteId: letters-118-6
  idea: >-
    Every position looks like a summit from below and like a landing once you are on it.
  body: |
    When she was an understudy, an actor thought that people with named parts must wake up happy. When she had a named part, she saw that the real thing was to play leads. She now plays leads, in a good regional theatre, and lies awake over a contemporary who is in films. It puzzles her that the understudies go quiet around her.

    Seneca treats this as a plain matter of optics. Height is something that you see from underneath. It cannot be experienced from the spot itself, because wherever you stand is, to you, ground level, with the same tiredness and the same self in it, and a fresh view of people further up. So the feeling you are climbing towards is one that only spectators ever have.

    There can be excellent reasons to take the next step. The work may be more interesting, or the pay may solve a real problem. Those will still be true when you arrive. The one reason that will not survive the journey is that you will finally feel you have made it, so be careful what you sacrifice for that.

    **Today:** Think of the next rung you want and write down what would be concretely different about an ordinary Wednesday there. Decide how much effort those differences alone are worth.

- day: 233
  module: Work and Reputation
  title: Passed over
  quoteId: discourses-4-6-b
  idea: >-
    Advancement tends to go to those who work at advancement, which may not be what you chose to work at.
  body: |
    The promotion has gone to someone who is less good at the job than you are. You can prove it, and on the way home you do, several times.

    Epictetus would ask what the other person has been doing for the past three years. She went to the leaving drinks of people she barely knew. She volunteered for the project that the director cared about, learned what he worries about and made sure that he heard of her results. You spent those hours getting the work right, helping the new staff and being home for bath time. Each of you has made progress in the subject you studied. Is it not a little greedy to expect her prize as well as your own?

    Where the cause is prejudice or a rigged process, that is an injustice and should be challenged. But often it is just this, and then you have a real choice. Some of what she did is honourable and can be learned, such as letting people know what you want. Some of it you may still prefer not to do, knowing the price.

    **Today:** Think of someone who got ahead of you and list what they actually did to get there. Tick what you are willing to start doing. Beside the rest, write “declined”.

- day: 234
  module: Work and Reputation
  title: Mark your own work first
  quoteId: meditations-12-4
  idea: >-
    You know more about your work than almost anyone who judges it, so form your own verdict before you hear theirs.
  body: |
    A photographer sends off the pictures from a wedding and then does not know whether they are any good. She has twenty years’ experience and has looked at each one for longer than anybody ever will again. Nevertheless she is waiting to be told, by two people who are on a beach and have no views on photography. If they reply with three hearts she is gifted. If they take four days she has lost her touch.

    Marcus finds this really puzzling. We are hardly short of self-love. In every other matter we put ourselves first, and yet on the question of our own worth we will defer to anyone who happens to be passing.

    Part of the reason is that we leave the post vacant. Having never delivered a considered opinion of our own, we have nothing to set beside the first one that comes in. Suppose that she had written, before sending: the church is the best I have done, the group shots are dull, I missed the grandmother. Then praise could not make the groups interesting, nor silence spoil the church.

    **Today:** Before you hand over a piece of work, write two honest lines on what is good and what is weak in it. When a response comes, read your own note first.

- day: 235
  module: Work and Reputation
  title: Who exactly is everyone?
  quoteId: discourses-1-21
  idea: >-
    The audience you are trying to impress is made of particular people, and you may not even respect their judgement.
  body: |
    Epictetus had a student who walked about as if he had swallowed a spit, hoping that passers-by would whisper, “There goes a great philosopher.” The same young man regularly explained that the public were all out of their minds. He had never put the two thoughts side by side.

    They stay apart because the audience is kept vague. A man wants to leave his job in a bank and train as a gardener, but everyone will think that he could not cope. Who is everyone? Pressed for names, he manages four. One is a former boss whom he considers a bully. Two are people from university whose own lives he would not have as a gift. The fourth is an uncle who has been dead for six years. He would not take a restaurant recommendation from this committee, and he has given it control of his career.

    There is no need to despise them, or to stop caring what anyone thinks. A few people know you well and judge soundly, and their doubts would be worth a long conversation. They are seldom the ones on the committee.

    **Today:** When you think “What will people say?”, write down their actual names. Cross out anyone whose advice you would not seek. If somebody is left, ask them.

- day: 236
  module: Work and Reputation
  title: Cross-examine the compliment
  quoteId: letters-59-11
  idea: >-
    We test every criticism and let all praise through unchecked, so our picture of ourselves drifts.
  body: |
    Tell a man that he was rude and he will want dates, witnesses and a definition of rudeness. Tell him that he is a wonderful listener and he will not ask for any evidence at all. He will feel that you are unusually perceptive.

    Seneca adds that we accept such tributes even from people we know to be habitual liars, and even for qualities that are the opposite of our own. He calls this the chief obstacle to progress, ahead of any vice, because nobody works at what they believe they have already achieved.

    A driving instructor has been told for years that she is endlessly patient. It is on the cards that pupils send when they pass. She has come to think of it as a fact about herself, like her height, and so she has not noticed the edge that gets into her voice in the last lesson of the day. The pupils who heard it went elsewhere, and did not send cards. Enjoy praise as a kindness. Before filing it as information, give it the same hearing you would give a complaint.

    **Today:** Take the compliment you most like to believe about yourself. Find two occasions in the past month when it was not true, and one chance today to make it true.

- day: 237
  module: Work and Reputation
  title: The unpraised emerald
  quoteId: meditations-4-20
  idea: >-
    Good work is complete before anyone remarks on it, and stays good if nobody does.
  body: |
    Some kinds of work are noticed only when they go wrong. A technician spends a weekend moving a whole company’s files to a new system, foreseeing forty things that might break and preventing every one. On Monday, people log in. That is the entire response. At the staff meeting there is a round of applause for someone who organised a quiz.

    By Tuesday he has begun to feel that the weekend was wasted, and this is the step that Marcus would query. What exactly has changed in it? Every one of the forty things is still prevented. If the director were to burst in now with champagne, it would not reach back and make the work one bit more careful. Praise shows that someone has noticed something, and its absence mostly shows that they were looking elsewhere.

    He may have practical reasons to tell his manager what was involved, since pay and staffing depend on such things, and he should. But he can do that as someone reporting a fact. The stone was green all the time it was in the drawer.

    **Today:** Recall one thing you did well that nobody noticed, and spend a minute going over what made it good. Then look for a piece of someone else’s invisible work.

- day: 238
  module: Work and Reputation
  title: He left out the rest
  quoteId: enchiridion-33-b
  idea: >-
    Someone who has given up claiming to be faultless has very little to defend, and can afford to be amused.
  body: |
    This is one of the few jokes in the Stoic handbook, and it is also a complete technique. Word reaches you that a colleague has been calling you disorganised. The usual course is to open a campaign. You find out who else was there, explain the background to each of them and mention, with regret, a few things about the colleague. A remark that would have been forgotten by Friday is now a topic, and you have shown everyone exactly where it hurts.

    Try the other way. “Disorganised? She should see my car.” The person who brought the news, and who was looking forward to carrying your reply back, has nothing to carry.

    The line only works if it is sincere, and it can be, because it is true. You do know of worse things about yourself than any critic has discovered. A false charge that could do real harm, such as dishonesty, needs a sober answer. For the everyday wear on a reputation, it is a great saving to be someone about whom a few things can be said.

    **Today:** If you are teased or criticised over something minor, agree cheerfully and add nothing in your defence. If nobody obliges, volunteer one of your faults in conversation and see what it costs.

- day: 239
  module: Work and Reputation
  title: Mud in the spring
  quoteId: meditations-8-51
  idea: >-
    The best answer to an unfair attack on your name is to keep producing what you always have.
  body: |
    A one-star review appears for a small garage. It says that the owner is a crook who invents faults, and it is from a man whose brakes really were about to fail. The owner reads it thirty times. He drafts replies in the night. Over the next week he is guarded with customers, wondering which will be next, and he catches himself not mentioning a worn tyre in case it looks like selling.

    That last moment is the only real danger in the whole affair. Until then the mud was merely in the water. Now it is getting into the source.

    Marcus ends the passage by asking how to have a spring in yourself and not just a well. Whatever is thrown into standing water stays there. A spring does nothing about the mud at all, and clears because more water keeps coming. The owner can post two polite, factual sentences. After that, his reply consists of the eleven cars booked in for tomorrow and the eleven the day after, each honestly dealt with. It is a slow way of arguing, but a town does eventually know who its straight mechanic is.

    **Today:** Ask whether some unfair remark has made you hold back a good thing you used to do freely. Do that thing again, just as you did before.

- day: 240
  module: Work and Reputation
  title: Right, and looking wrong
  quoteId: letters-113-32
  idea: >-
    Sometimes doing right will cost you the reputation for it, and then you learn which of the two you wanted.
  body: |
    Most of the time, being good and looking good travel together, and there is no way to tell which one you are following. Seneca is interested in the place where the road forks.

    A manager has to let a popular employee go. The reason is serious, and it involves a junior member of staff who has begged not to be identified. So when the team demands an explanation, she says that she cannot discuss it. They conclude that she felt threatened by him. People stop talking when she enters the kitchen. She could clear her name with a single sentence, and every day for months she has to decide again not to say it.

    We are brought up on stories in which the truth comes out in the last chapter. Seneca does not promise that. Being disliked is no proof of being right, of course, and she did well to check her decision with someone she trusts. But having done so, she has only the fact itself to live on: there is a young person at work who is no longer afraid.

    **Today:** Find one place where you are tempted to explain yourself at someone else’s expense, or to dodge a right decision because of how it would look. Accept being misread for one day.

- day: 241
  module: Work and Reputation
  title: The names on the board
  quoteId: meditations-4-3-b
  idea: >-
    Recognition fades far faster than the effort it takes to win, which is a good reason to work for something else.
  body: |
    In the corridor of many a club, school or company hangs a wooden board with names in gold: chairmen, captains, salesperson of the year. Stop at 1987. Somebody lost sleep over that line. There was a rival, and lobbying, and a family who heard about it at every meal. Now it is something that people stand beside while they wait for the lift.

    Marcus was as famous as it is possible to be, and still felt the itch for a bit more. His treatment was to look closely at what the stuff is made of. Applause is a noise, produced by people who are partly thinking about their parking, and who will make the same noise next year for someone else.

    This can be a relief. The award you were not shortlisted for and the talk that fell flat are going the same way as 1987, and at the same speed. Meanwhile the man on the board may have trained an apprentice with great patience, who is now training others in the same manner without knowing where it came from.

    **Today:** Try to name who won the top honour in your workplace or field five years ago. Then name someone who helped you that year. Give an hour to the kind of thing you remembered.

- day: 242
  module: Work and Reputation
  title: When the title is gone
  quoteId: on-tranquillity-of-mind-4
  idea: >-
    Jobs and titles can be taken away. Being of use to the people around you is a post nobody can abolish.
  body: |
    Seneca goes through the ways in which a Roman could be shut out of public life. He may not stand for office, or he may not speak in court, or it is dangerous even to enter the forum. Then let him be a good friend, a good companion, a decent guest at dinner. If he has lost the duties of a citizen, he still has those of a human being.

    Everyone comes to this eventually, through retirement, redundancy or illness. A former ward sister, a year after handing in her badge, dreads being asked what she does. Yet in her street it is known that she is the one to ask whether a thing needs a doctor. At a bad-tempered residents’ meeting, people moderate their language because she is sitting there. A young mother opposite has picked up, just from watching, a way of speaking to the confused old man at number nine.

    She thinks that her working life is over, because nobody is paying for it or writing it down. But the job was only ever one outlet for something she had become, and she took that home with her.

    **Today:** Suppose that your job or main role ended tonight. Write down three ways in which you would still be useful next week, and do one of them now.
