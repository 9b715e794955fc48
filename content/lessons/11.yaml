- day: 305
  module: Loss and Mortality
  title: Begin with a cup
  quoteId: enchiridion-3
  idea: >-
    Practise on something small the art of loving a thing while knowing that it can break.
  body: |
    This month is about loss and death, and its whole purpose is to help you live more fully. Take it at your own pace. If you are newly bereaved, leave any day that is too close. If thoughts of dying ever begin to feel like a wish, put the lessons down and talk to someone you trust, a doctor or a crisis line straight away.

    Epictetus starts gently too, in the kitchen. You have a favourite mug. It came from a particular holiday, the handle is just right, and you are faintly annoyed when a guest takes it. He has no objection to any of this. He asks only that your fondness include the facts: it is baked clay, and it lives above a stone floor.

    When such a mug breaks, there are two pains. One is missing it. The other is astonishment, a sense that this was not supposed to be possible. The first belongs to affection. The second comes from a mistake, and it can be corrected beforehand without liking the mug any less.

    **Today:** Pick up an object you are fond of and say what it is made of and how it will probably end. Then use it, and notice whether you enjoy it less or more.

- day: 306
  module: Loss and Mortality
  title: A guest’s kind of care
  quoteId: enchiridion-11-b
  idea: >-
    Knowing that something is yours only for a while is a reason to look after it better.
  body: |
    Strip the wallpaper in an old house and you may find a column of pencil marks on the plaster, with names and dates beside them. Somebody else’s children were measured here. That family called it “our house” with just the confidence you do, and so will the people who one day paint over your choice of green.

    You might expect this thought to make a person careless. Why mend the gutter, if you are only passing through? Yet Epictetus puts the two things in one sentence: it belongs to another, and you are to take care of it. Most of us are in fact more careful with a borrowed car than with our own.

    A good guest sleeps soundly, enjoys the view and reports the dripping tap. She does not spend her stay dreading the morning, and she does not feel robbed at the desk. The same manner suits a garden, a job or a place on a team. Somebody had it before you, and it is pleasant to think of the next person finding it in good order.

    **Today:** Choose one thing you call yours that will someday be somebody else’s. Do a small piece of upkeep on it with that person in mind.

- day: 307
  module: Loss and Mortality
  title: Endings you have come through
  quoteId: meditations-9-21
  idea: >-
    Several chapters of your life have already closed, and each time another opened that you could not have foreseen.
  body: |
    Where is the nine-year-old who had your name? That child had a best friend, a route to school and a set of urgent concerns, and the entire world they belonged to has gone. So has the world you lived in at twenty. If you had been told in advance that you would lose all of it, you would have been terrified.

    Marcus runs through his own stages in this way. He had lost his father as a small boy and been passed from one household to another, and each move finished something. He asks himself whether, when it came to it, the finishing was dreadful. Mostly it was hardly noticed, because the next thing had begun.

    This is useful evidence when an ending is in sight. A woman whose youngest leaves home in September can see precisely what will stop, down to the shoes in the hall. What will start is invisible, so the future looks like the present with a hole cut in it. It looked that way before each of the other changes too.

    **Today:** Divide your life so far into chapters and give each a name. Beside one ending that you dreaded, write something good in the following chapter that you could not have foreseen.

- day: 308
  module: Loss and Mortality
  title: Where things go
  quoteId: meditations-9-35
  idea: >-
    What looks like pure loss from where you stand is, from further off, something passing into another use.
  body: |
    Clearing a parent’s house, you keep meeting the same thought: it is all being broken up. The table goes to a student, the tools to a man from the next village, the coats to a charity shop. For forty years these things made one place, and by Friday there will be no such place.

    The Stoics believed that nature has a fixed stock of material and makes everything new out of something old. It has nowhere to throw things away. So “loss” is a word that describes an event from one position only. The same afternoon, described from the student’s flat, is the day they finally got a table.

    Your position is a real one, and you are allowed to be sad in it. Marcus is offering a second place to stand when the first becomes too painful. It may also remind you how the house was assembled. That table came from a sale in the year your parents married, when somebody else’s home was being broken up.

    **Today:** Find something you keep but never use, and pass it to a person who will use it. Before it goes, spend a moment picturing its next ten years.

- day: 309
  module: Loss and Mortality
  title: Given back
  quoteId: enchiridion-11
  idea: >-
    Saying “I have given it back” keeps in view the fact that you were given it at all.
  body: |
    “Lost” and “taken” are words from a police report. They imply that the thing was yours by right and that something irregular has occurred. Use them often enough and you become the victim of a crime with no culprit, waiting for a redress that cannot come.

    Epictetus proposes the language of the lending library. He applies it even to the deaths of those closest to us, which is further than most people can go, and it should never be said to a mourner. Try it first on something that time has called in.

    A man sang tenor for forty-five years, and now the top of his voice has gone. He can say that age has robbed him. Or he can reflect that he never did anything to get that voice. It turned up when he was fifteen, unrequested, and he had the use of it for some two thousand Sundays. He misses it equally under either description. But the second one has room for thanks, and lets him sit and listen to the new tenor without hating him.

    **Today:** Think of an ability, a place or a role that you no longer have. Say aloud how long you had the use of it, then try the words, “I have given it back.”

- day: 310
  module: Loss and Mortality
  title: Having had
  quoteId: letters-98-11
  idea: >-
    An ending stops a good thing from continuing, but it cannot make it never have happened.
  body: |
    When a marriage ends after sixteen years, people often say that they have wasted sixteen years. The ending runs backwards through the album like damp. The holiday when you laughed until you had to stop the car is reclassified as part of a failure, and you find you cannot think of it any more.

    Seneca would say that this is a second loss, and one that you are inflicting yourself. Chance took the years ahead. It had no power at all over the ones behind. You did laugh in that car. You were happy that week, and the happiness was complete at the time and did not depend on how things stood a decade later.

    We do not usually think that a thing must last for ever to have been good. Nobody calls a meal a failure because it finished. There may be parts of the story that you now understand differently, and you should be truthful about them. But be just as truthful about the good parts, which are among the few possessions you have that nothing can reach.

    **Today:** Recall one happy day from something that later ended badly. Describe it in a few lines exactly as it was, without mentioning what came after.

- day: 311
  module: Loss and Mortality
  title: Already leaving
  quoteId: consolation-to-marcia-10
  idea: >-
    The people you love are changing all the time, so the version in front of you is the one to attend to.
  body: |
    Seneca corrects himself in the middle of this sentence. He begins by saying that what we love will leave, some day. Then he sees that this is too comfortable, and changes it: they are on their way now.

    Any parent can confirm it without thinking of death at all. The three-year-old who says “hostipal” is going. In a year there will be a four-year-old, who will be delightful, but this one will not be seen again. The same is true, more slowly, of a husband, a mother and an old dog. We think we can afford to be absent-minded with them because they will be there later, and someone very like them will.

    He says the heart must be reminded *often*, since it forgets within the hour. Done rightly, the reminder does not make you clutch or hover. If it does, leave it alone for today. Its proper effect shows at bath time, when you had been about to hurry things along and find that you would rather stay and hear the end of the story about the boat.

    **Today:** Look at someone you love as they are at this exact age. Write down one habit or turn of phrase that they probably will not have in five years.

- day: 312
  module: Loss and Mortality
  title: Be greedy for your friends
  quoteId: letters-63-8
  idea: >-
    We lose more of our friends’ company through putting off seeing them than we ever lose to death.
  body: |
    A writer who spends so many pages warning against greed recommends it exactly here. Seneca is consoling Lucilius for a friend’s death, and he turns abruptly to the friends who are left. Think, he says, how often we have failed to see them when we were living in the same place. We lost more of their time while they were alive.

    Do the sum for someone you would call one of your closest friends. She lives fifty minutes away. You meet about twice a year, and each time you agree that it is ridiculous and you must do it more. If you are both fifty and both lucky, that is some sixty more meetings. At twenty you got through that many in a term.

    If she died, you would cancel everything and travel any distance to be at the funeral, where she would not be. It is a strange system that can find a whole day for that and no evening for supper. Unlike most of the figures in this month, the sixty can be changed.

    **Today:** Work out how many more times you will see one good friend at your present rate. Then raise the rate: propose a date, and suggest making it a regular one.

- day: 313
  module: Loss and Mortality
  title: Seneca wept too
  quoteId: letters-63-1
  idea: >-
    Grief is no failure of philosophy; the people who wrote the advice were overwhelmed by it too.
  body: |
    The sentence above sounds very composed, as though sorrow came with a dial. Read to the end of the letter and you find a confession. The man writing this to you, Seneca says, wept so uncontrollably for his dear friend Annaeus Serenus that he has to be counted among the examples of people defeated by grief. Serenus was much younger. It had never crossed his mind that he might go first.

    So take the measure he offers as a direction to travel in, from someone who missed it himself. Notice also that it has two sides. Dry eyes are ruled out as firmly as the flood.

    This matters if you have been practising for the best part of a year. When your oldest friend dies and you find yourself sobbing in a lay-by, a small cold voice may remark that you were supposed to be beyond this. You were not. What the practice can do is more modest: it can keep you from adding shame to the sorrow, and help you, after a while, to start the car and go to his family.

    **Today:** Recall a time when you judged yourself for how hard you took a loss. Write the two sentences you would say to a friend who had taken it just as hard.

- day: 314
  module: Loss and Mortality
  title: No correct amount of tears
  quoteId: letters-99-16
  idea: >-
    Let grief come in the amount and at the time it comes, without measuring it against anybody else’s.
  body: |
    Twins bury their mother. One can hardly stand. The other feels nothing except that his shoes are tight, and spends the service wondering whether he is a monster. Five months later he comes across her handwriting on a freezer bag and has to sit down on the kitchen floor.

    Each may privately judge the other, and each will certainly judge himself. We all carry a picture of proper mourning, put together from films and from other people’s funerals, and we check ourselves against it. Roman mourning was a very public performance, and Seneca had watched people cry louder when they had listeners. His rule is to take the audience out of it. Do not hold tears back, and do not send for them.

    What actually arrives may be numbness, irritability, great tiredness, or relief that a long illness is over. It may come at the wrong time or be set off by the wrong thing. None of it is a measurement of how much you loved the person. That was settled already, by the years in which you loved them.

    **Today:** Think of a loss, large or small, and write down what you really felt, including anything that seemed unsuitable. Read it over once without correcting it.

- day: 315
  module: Loss and Mortality
  title: Grief will wait for you
  quoteId: consolation-to-helvia-17
  idea: >-
    Keeping busy postpones grief without reducing it, so give it some time in which to be faced.
  body: |
    Seneca’s mother was grieving for his exile, and he knew what people would be telling her. Take a long trip. Go through the accounts. Always have some new project on. He declines to give that advice, because he has seen how it turns out: such things only hold sorrow up for a while.

    A widower goes back to work after a week, takes on extra shifts and retiles the bathroom. Everyone says he is doing marvellously. He keeps the radio on at all times and takes a longer way home to avoid one street. Two years later, on the first quiet day of a holiday, it is all there, as fresh as the morning it happened.

    Rest from grief is necessary, and nobody can look at it all day. The trouble comes when every hour is arranged as an escape. To overcome it, in Seneca’s sense, begins with turning round and letting it say what it has to say: what exactly is gone, and what you are afraid of now. That is often easier with another person in the room.

    **Today:** If there is a sadness you have been outrunning, give it ten minutes, alone or with someone you trust. Decide beforehand what ordinary, pleasant thing you will do when the time is up.

- day: 316
  module: Loss and Mortality
  title: Figs in winter
  quoteId: discourses-3-24-b
  idea: >-
    You can miss what is out of season without demanding it back and refusing what this season has.
  body: |
    It is the first family gathering since your father died, and you are determined that it shall be exactly the same. You make his stuffing. You put on his record at the usual moment. All day you are tense as a stage manager, and when your niece suggests a different game you nearly shout at her. By evening everyone is exhausted, and he has never been more absent.

    Epictetus would say, kindly enough, that you have spent the day at a bare tree, searching the branches. There is nothing foolish about loving figs, or remembering in January how they tasted. The pain he is pointing to is a further one, which comes from insisting that with enough effort there could be figs now.

    And while you search, you miss what winter does have. There was a niece there, who wanted to play something. There was your mother, who might have liked to talk about him, if the day had left any room. A gathering that admitted it was a different one could have been sad and also good.

    **Today:** Notice one occasion or routine that you keep trying to make just as it used to be. Keep one piece of it in remembrance, and let one piece be new.

- day: 317
  module: Loss and Mortality
  title: Say the name
  quoteId: letters-99-23
  idea: >-
    Talking about the dead, especially the small and funny things, keeps them a welcome part of life.
  body: |
    After a death, a family can fall into a silence that nobody chose. Each is sparing the others. The name is steered round like a hole in the road, and within a few years a woman who was the loudest person at every table has become a slight pause in the conversation. Her grandchildren know only that she is a sad subject.

    Seneca is writing here to a father whose little boy has died. Much of the letter is sterner than we would think right, but this advice is tender and exact. Talk about him, he says. Go over the things he said, and his jokes, small as he was.

    It is the particulars that do the good. “She was a wonderful woman” closes the subject. That she cheated at cards, and once reversed into a bishop’s car and blamed the bishop, brings her into the room, and someone else will remember another. People fear that mentioning the dead will remind the bereaved, who have not forgotten for a minute and are often longing to hear that someone else has not either.

    **Today:** Tell one specific story about someone who has died, using their name. If you can, tell it to a person who loved them, or to one who never had the chance to meet them.

- day: 318
  module: Loss and Mortality
  title: When the loss is someone else’s
  quoteId: letters-27-1
  idea: >-
    A grieving person needs you beside them as a fellow sufferer far more than they need your philosophy.
  body: |
    There is a risk in a month like this one. A colleague’s wife dies, and you find that you are equipped. You know about figs and inns and things given back. It is all true, it has helped you, and if you say any of it to him he will be right never to forgive you.

    These thoughts are for taking yourself, in your own time. Handed to another person in the first weeks, every one of them means “You should be feeling less than you are.” So does any sentence that begins “At least”.

    Seneca’s picture of himself is the one to copy. He is no doctor doing the rounds; he is the patient in the next bed. You are as mortal as your colleague, and everyone you love is too, and you have no more of an answer than he has. From the next bed you can say, “I am so sorry. I don’t know what to say.” You can cover his shift and cut his grass. If one day he asks what has helped you, tell him then.

    **Today:** Get in touch with someone whose loss was some months ago, when most people have stopped asking. Say that you have been thinking of them, and offer no advice at all.

- day: 319
  module: Loss and Mortality
  title: The first good day
  quoteId: consolation-to-polybius-18
  idea: >-
    When grief begins to ease, letting it ease is no betrayal of the person you lost.
  body: |
    It happens without warning, perhaps in the second year. You are out with friends, someone does an impression, and you laugh until your ribs hurt. On the way home you realise that you have not thought about your sister since lunch. The guilt is immediate, as if you had left her somewhere.

    Seneca gives two permissions in this passage, and for many people the second is harder to accept. Pain can come to feel like the last thing you are still doing for the person, and the last place where they are. So you go back and press on it, to make sure that it is still there.

    Elsewhere in the same consolation he puts a simple question to the mourner: would your brother want this? If he loved you, your misery is the last thing he would ask for. Turn it round and you will know the answer at once. You would want those you love to miss you, certainly, and then you would want them to go out and laugh at an impression. There will be more bad days, and they need no help in coming.

    **Today:** Do one thing purely because you enjoy it. If someone you have lost would have been glad to see you doing it, picture them being glad.

- day: 320
  module: Loss and Mortality
  title: The sting and the sweetness
  quoteId: letters-63-4
  idea: >-
    Memories of the dead keep some sting, and accepting the sting is how you get the sweetness back.
  body: |
    For three years you have changed stations whenever that song comes on. You do not cook the lamb with apricots, and you have not been back to the beach where he taught you to swim. It is a reasonable way to avoid being ambushed. But all the best of him is in those places, and you have been left with mainly the hospital.

    Seneca does not promise that the memories will ever be painless. He says that the name will always come with a bite, and that in time there is a pleasure in the bite itself. He passes on a comparison from his teacher Attalus: it is like very old wine, where the bitterness is part of what you enjoy, or like fruit that is agreeably sharp.

    If you are waiting for the day when you can hear the song and feel nothing, you may wait for ever, and would you really want that day? The likelier good outcome is that your throat tightens, and you turn it up, and you are glad it came on.

    **Today:** If you feel ready, return to one small thing you have avoided because it reminds you of someone: a song, a recipe, a photograph. Stay long enough to notice what comes along with the ache.

- day: 321
  module: Loss and Mortality
  title: Was it worth it?
  quoteId: consolation-to-marcia-12
  idea: >-
    Grief is part of the price of loving anything mortal, and the bargain is still a good one.
  body: |
    Marcia had been mourning her son for three years when Seneca wrote to her. Among many arguments, he offers one that is really a question. Suppose you had been given the choice: to have him for the time you did, or never to have had him. Which would you take?

    Hardly anyone hesitates. That is remarkable, considering how much it hurts. People in the worst pain of their lives, offered a complete cure on the one condition that the person never existed, turn it down flat. The pain is no less afterwards, but it has changed its standing. It has become part of something they would choose.

    The question has a practical side, because it keeps being asked in advance. A man of seventy whose dog has died says he will never have another; he cannot go through that again. Yet ask whether he wishes he had never had *that* dog, and he is indignant. By his own valuation, thirteen years of mornings were well worth one terrible month. There is a spaniel at the shelter on the same terms.

    **Today:** Ask Seneca’s question about someone or something you have lost. Then look for one place where you are holding back from a new attachment for fear of its ending.

- day: 322
  module: Loss and Mortality
  title: What stays of them
  quoteId: letters-99-4
  idea: >-
    The people you have loved go on in your habits, your words and your standards.
  body: |
    You are folding a shirt, sleeves in and then in thirds, and you see your grandmother’s hands doing it. She has been dead for twenty years. She is also, evidently, still folding shirts.

    When Seneca says that much of those we love stays with us, he is making no claim about spirits. He means that the time you had together took place, and had effects. A person is partly a body, and that part goes. But they are also a way of greeting people, a set of opinions about waste, a tune hummed on the stairs, a refusal to let anyone eat alone. Those things are catching, and if you were close for long, you have caught them.

    We often look for the dead in their belongings, and dread the day the scarf stops smelling of them. Meanwhile the larger inheritance is in daily use and goes unrecognised. You have some say over it, too. You can let their worst habit end with you, and see to it that the best one reaches someone who never knew where it came from.

    **Today:** Find three things you do or say that came from someone who is gone. Choose the best of them and do it once on purpose.

- day: 323
  module: Loss and Mortality
  title: Still one of your advisers
  quoteId: letters-63-7
  idea: >-
    Knowing someone deeply while you have them means that you can still consult them when they are gone.
  body: |
    A joiner is about to hide a bad joint behind a piece of trim, where no customer will ever see it. He hears, quite distinctly, the small cough that the man who trained him used to give. The man died in the spring. The joiner sighs and cuts the joint again.

    This is one way of losing a friend as though you had him still. If you knew someone well enough, you can go on getting their opinion, and it will not always be the one you want. You know what she would have said about the new job, and which of your excuses he would have let pass. They can even comment on things that happened after their time.

    The two halves of Seneca’s sentence depend on each other. Because he had his friends as people he would lose, he paid attention. He learned how they thought while they were there to be asked. Those we take for granted leave a much fainter voice, and we find out too late that we do not know what they would have said.

    **Today:** Put a present problem to someone you have lost, and write down their likely answer. Then ask a living person you love a question whose answer you cannot predict.

- day: 324
  module: Loss and Mortality
  title: A plain word for it
  quoteId: meditations-9-3
  idea: >-
    Death is a natural event like teething or going grey, and it can be spoken of in the same plain voice.
  body: |
    From here the month turns to your own mortality. If death has begun to seem welcome, skip these days and tell a doctor or a crisis line today. Marcus lists three wrong attitudes. One is never to think about it. Another is to be impatient for it, which he rejects just as firmly: life is to be lived for its whole length. The third is to swagger. Then he files death in an unexpected place, in a list with cutting teeth, growing a beard, going grey and giving birth.

    We seldom talk as if it belonged there. An eighty-four-year-old says over lunch, “When I die, I’d like the piano to go to Anna,” and the whole table cries, “Oh, don’t be morbid, you’ll outlive us all.” It is meant as love. The effect is that she has been told to think about it by herself, and she does, at night.

    A thing that cannot be named grows larger. If one person at that table could say, “Yes, all right. Is there anything else you’d like?” and pass the potatoes, she might have the first restful conversation she has had on the subject.

    **Today:** Say one calm, practical sentence that begins “When I die”, with no joke or euphemism. If someone older raises the subject with you, let them finish.

- day: 325
  module: Loss and Mortality
  title: One glance a day
  quoteId: enchiridion-21
  idea: >-
    A brief daily reminder that life ends shrinks petty things to their proper size.
  body: |
    This sounds like a recipe for gloom until you see what Epictetus says it is for. He promises two results, both rather cheerful: you will stop being petty, and you will stop wanting things too much.

    You have probably had the experience by accident. Driving home from a funeral, or after a scan that turned out clear, you could not remember why you had cared so much about the neighbour’s hedge. You were nice to the person at the petrol station. For about a day and a half you had your priorities in perfect order, and then it wore off. The exercise is simply a way of getting that clarity without needing the fright.

    The dose is small. Think of how a driver uses the mirror: a glance, regularly, and then eyes back on the road. Staring into it would be dangerous. You can judge by the effect, which should be that you feel warmer towards people and keener on the day. If it leaves you anxious or low, it is the wrong exercise for you at present, and you should drop it.

    **Today:** When something small annoys you, take one breath and think, “I am here for a limited time.” Then decide how much of that time the matter gets.

- day: 326
  module: Loss and Mortality
  title: Mortal fears, immortal plans
  quoteId: on-the-shortness-of-life-3-b
  idea: >-
    We remember we are mortal when it makes us timid, and forget it when it might make us wise.
  body: |
    Seneca has caught us keeping two sets of books. When something risky and worthwhile comes up, we are all too aware of being fragile: we might fail, be laughed at, run short. When it comes to acquiring, we proceed like beings with unlimited centuries in which to enjoy the stuff.

    So a man is too cautious to tell a woman he has known for years that he loves her. The same man has four hundred unread books, a garage full of equipment for future hobbies, and a plan to be made partner that will take until he is sixty-three. He is as frightened as a mayfly and shops like a god.

    Try swapping the books over. Apply your mortality to the wants, and many of them fall away, since there will plainly never be time to use a second kayak. Then look at the fears in the same light. An awkward ten minutes, and the chance of a kind refusal, is not much of a threat to someone who was never going to be here for ever.

    **Today:** Write down one want that assumes endless time and one harmless embarrassment you keep avoiding. Give up the first, and take a step towards the second.

- day: 327
  module: Loss and Mortality
  title: The length is not yours to promise
  quoteId: letters-93-7
  idea: >-
    You cannot guarantee how long you will live, but you can decide to be present for all of it.
  body: |
    Looking after your health is sensible, and the Stoics were in favour of it. Take the walk, keep the appointment, wear the seat belt. These things improve the odds. What they cannot do is turn the odds into a contract, and some people wear themselves out trying.

    Picture a man who has made a second career of not dying. He tracks his sleep and lies awake over the score. He brings his own food to his daughter’s birthday dinner and leaves before the cake, to protect his routine. He may well gain three years. He has been more or less absent for the last five.

    Seneca applies the oldest distinction in this course. The number of your days depends on genes, accidents and other drivers, so it goes on the list of things you can influence and cannot command. Whether you actually live in those days goes on the other list. He asks only not to be carried past his own life like a passenger. Do what is reasonable about the length, and then give your main effort to the part that is certain to respond.

    **Today:** Do one sensible thing for your health, and consider that subject closed until tomorrow. Then spend half an hour on one of the things you want to stay alive for.

- day: 328
  module: Loss and Mortality
  title: Weighed like a jewel
  quoteId: letters-93-4
  idea: >-
    The worth of a life lies in what it holds, and you can add to that on any ordinary afternoon.
  body: |
    Lucilius was upset that a philosopher named Metronax had died too soon. Seneca answers that the man had been a good citizen, a good friend and a good son. He had no say in the number of his years, and he had filled the ones he got.

    We read the two dates on a headstone and do the subtraction automatically, as though that were the result. But listen to what is said at funerals. Nobody stands up to praise a person for having lasted. Of a teaching assistant who died at forty-four, they say that she noticed which children had come without breakfast, and that she sat up three nights with a neighbour. Everyone there wishes she had been given forty more years, and they are right to. No one thinks her life was a small one.

    Weight of that kind is gathered in quite ordinary hours, and mostly without the person knowing. You have certainly got more of it than you would credit, stored in other people’s memories. And unlike length, it is something you can add to on any afternoon.

    **Today:** Look back over the past month and pick the three hours that weighed most. See what they have in common, and arrange one more like them.

- day: 329
  module: Loss and Mortality
  title: Eight great-grandparents
  quoteId: meditations-4-19
  idea: >-
    Names fade within a few generations, while the good that people do goes on working without them.
  body: |
    You had eight great-grandparents. How many can you name? They lived quite recently, they had reputations that kept them awake at night, and you are their own flesh and blood. Most people manage two or three.

    Marcus pictures fame as a flame handed from one short-lived person to the next until it goes out. It is a fine joke that he is still read, and for a notebook that he seems to have meant for nobody else. It does him no good whatever.

    Being forgotten is a different thing from having made no difference. One of those eight decided not to hit his children as he had been hit. Another scraped together the money to keep a girl at school. You live every day in the results. So if you find yourself anxious about your legacy, wanting your name on the scheme or the building, you can let that part go. The name was never going to last. The effects travel perfectly well without it, and a long way further.

    **Today:** Do one useful thing whose benefit will outlast any memory of who did it. Plant something, mend something shared, or teach a child how a thing is done.

- day: 330
  module: Loss and Mortality
  title: Everyone on this bus
  quoteId: on-anger-3-43
  idea: >-
    Remembering that other people are mortal too is one of the quickest routes to treating them gently.
  body: |
    Seneca wrote three books on anger, full of arguments and techniques, and on the last page he sets them all aside for one consideration. We shall none of us be here long. In the meantime, let us be human to each other.

    So far you have thought about your own death and those of people you love. Now widen it to people you have no feelings about. Look along the bus: the man with the leaking headphones, the woman who has put her bag on the seat, the driver who pulled away too sharply. Every one of them has a limited number of mornings, and this is one. Most have already stood at a graveside. Somebody here is probably on the way to a hospital, and you cannot tell who.

    People who are caught in a disaster together are often wonderfully kind, because they can see that they are in the same danger. That is our situation all the time, only slowed down. It seems a pity to spend the crossing making each other’s day slightly worse.

    **Today:** In some public place, look at three strangers in turn and think, “You too are here only for a while.” Let that decide how you treat the next one who gets in your way.

- day: 331
  module: Loss and Mortality
  title: Keep the account up to date
  quoteId: letters-101-7
  idea: >-
    Say your thanks and apologies as they fall due, so that you can get on with living lightly.
  body: |
    A shopkeeper who cashes up every night is not expecting the shop to burn down. She expects to open tomorrow and for many years. She just likes to know where she stands, and she has learned that a small discrepancy is easy to sort out on the day and a misery after six months.

    Seneca wants us to treat life in the same way. Most of us run large arrears. There is the sharp remark at breakfast that we will probably make up for at some point. There is the stepfather who has never been told that he did a good job. We assume there will be a suitable occasion, with a bedside and plenty of notice, when it can all be dealt with together.

    People who are up to date have a noticeable ease about them. They can wave someone off on a long journey without a pang of unfinished business. And the stepfather, told now, gets to enjoy knowing it for the next twenty years, which is a much better use of the information.

    **Today:** Settle one small item before bed: a thank-you, an apology or a word of praise that you have been assuming there will be time for. Then make a plan with that person.

- day: 332
  module: Loss and Mortality
  title: Caught in the middle of something
  quoteId: discourses-4-10
  idea: >-
    Every life is interrupted in the middle of something, so fill yours with things worth being in the middle of.
  body: |
    We imagine that a life ends like a novel, with the threads tied. In fact everybody leaves a library book half read and something in the freezer. Epictetus takes it for granted that he will be interrupted, and asks only what at.

    His first answer is grand: something noble and of use to all. Then, being honest, he offers a second. If he cannot be found doing anything so great, he would like at least to be found working on his own character and giving people their due. That is within anyone’s reach on any day.

    Since you cannot know the moment, the question is really about proportions. Stop the film of your week at a random frame, and what is it likely to show? A school cook might be caught ladling custard, helping her grandson with his reading, or arguing with a stranger online. She would be quite content with either of the first two. She need do nothing heroic to improve her chances, beyond having less of the third.

    **Today:** Set an alarm for some odd time this afternoon. When it rings, ask whether you would be content for what you are doing, and the way you are doing it, to stand for you.

- day: 333
  module: Loss and Mortality
  title: The olive and the tree
  quoteId: meditations-4-48
  idea: >-
    A life that ends in gratitude is prepared for by being grateful all the way along.
  body: |
    The passage begins harshly, with a roll call of doctors, astrologers, tyrants and whole cities that are no more. Then Marcus’s voice changes, and he ends in an olive grove. The fruit has stayed on the branch for its entire season and had all the sun there was. When at last its time comes, what it has to say is thank you.

    You may have met a very old person like that. A retired bus driver of ninety-three, asked about his life, keeps saying how lucky he has been, though you happen to know that it included a war, a bankruptcy and the loss of a son. Down the corridor is someone who had an easier time and can recite every slight since the wedding.

    Neither of them became like that at ninety. Each has been telling the story in that way for decades, and has got good at it. Ripening is slow and cannot be left to the last week. If you would like to be the first kind of old person, many years from now, the work is in how you describe this year.

    **Today:** Write a few lines of thanks to the tree you grew on: the place, the people and the pieces of luck that have fed you so far.

- day: 334
  module: Loss and Mortality
  title: The morning’s bonus
  quoteId: letters-12-9
  idea: >-
    Once you stop treating tomorrow as owed to you, every morning arrives as something extra.
  body: |
    Seneca tells of a governor named Pacuvius who held his own funeral feast every night and was carried to bed while the household sang, “He has lived!” Seneca thinks the man was ridiculous, and that he had hold of a good idea.

    The idea is about what you think you are owed. If you assume a right to ninety years, then each day is only an instalment of your due, and nobody is thankful for that. A wet Monday is practically a short payment. But suppose you could say at night that life has already been generous: you have been loved by somebody, seen the sea, been of some use. Then all the years to come are profit.

    People who have come through a dangerous operation often talk like this. They stand in the garden in a dressing gown, delighted by a wet Monday. They want more days as keenly as anyone, and enjoy them more than most. That appetite is where a month of thinking about death was meant to bring you.

    **Today:** At bedtime, name three good things that life has already given you. When you wake, before reaching for anything, say, “And now another day,” and choose something good to do with it.
