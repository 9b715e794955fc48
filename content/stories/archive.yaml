- id: voyager-memory-repair
  title: A repair from fifteen billion miles away
  year: 2024
  place: California, United States
  category: science
  summary: >-
    In November 2023 Voyager 1, launched in 1977, began sending home nonsense. Engineers traced the fault to one
    memory chip that nobody could reach. No spare corner of the computer was big enough for the code it had held, so
    they cut the code up and stored the pieces separately. Their message took twenty-two and a half hours to arrive,
    and the reply as long again. On 20 April it came, and it made sense.
  reframe: >-
    The chip was going to stay broken. Once the team had accepted that, they could ask the useful question: what
    still works? Try it on something of yours that cannot be put back as it was.
  imagePath: /media/herald/space.jpg
  source: ABC Audio, on KJMM
  url: https://kjmm.com/nasas-voyager-1-sending-readable-data-back-to-earth-for-1st-time-in-5-months

- id: gander-plane-people
  title: The town that made room for 38 planes
  year: 2001
  place: Gander, Canada
  category: positive
  summary: >-
    When American airspace closed on 11 September, 38 airliners came down at Gander in Newfoundland, a town of about
    ten thousand people. Thousands of travellers were stranded there without their luggage. School bus drivers who
    were on strike went back to their buses to carry them. Pharmacists charged nothing for prescriptions, the arena
    was turned into a cold store for donated food, and residents took strangers home to stay.
  reframe: >-
    Nobody in Gander could undo what had happened that morning. They could make sandwiches and beds. When the news
    is far too large for you, look for the part of it that has landed within reach.
  imagePath: /media/herald/community.jpg
  source: The Canadian Press, in Wings
  url: https://www.wingsmagazine.com/gander-international-a-haven-for-9-11-passengers-5795/

- id: tu-youyou-wormwood
  title: An old recipe, read again
  year: 1972
  place: Beijing, China
  category: science
  summary: >-
    Tu Youyou’s team looked through more than two thousand herbal preparations for a way to treat malaria. Sweet
    wormwood showed promise, but the result would not repeat. She went back to a medical text written some sixteen
    centuries earlier and realised that heat might be spoiling the active ingredient. A cooler method worked. The
    drug it led to, artemisinin, is credited with saving millions of lives, and in 2015 she shared a Nobel Prize.
  reframe: >-
    “This doesn’t work” and “this didn’t work the way I did it” are different statements, and only the second had
    been shown. Before giving something up, check which of the two you actually know.
  imagePath: /media/herald/medicine.jpg
  source: AFP, in The Straits Times
  url: https://www.straitstimes.com/asia/east-asia/chinas-nobel-medicine-prize-winner-84-not-really-surprised-by-win

- id: lemieux-leaves-the-race
  title: The sailor who left the race
  year: 1988
  place: Busan, South Korea
  category: positive
  summary: >-
    Lawrence Lemieux of Canada was lying second in an Olympic race, in waves steep enough to hide the marker buoys,
    when he saw a capsized dinghy from another event. One of its two Singaporean sailors was in the water, and the
    boat was drifting away faster than he could swim. Lemieux turned off the course, hauled him aboard and went to
    his injured crewmate. He finished twenty-second.
  reframe: >-
    He had trained for years to win, and there was nothing wrong with wanting to. But he knew what ranked higher, so
    the choice took seconds. Settle your own order of things while the water is calm.
  imagePath: /media/herald/rescue.jpg
  source: Financial Times
  url: https://www.ft.com/content/4c667e50-adf7-11e1-bb8e-00144feabdc0

- id: iberian-lynx-returns
  title: The lynx comes back
  year: 2024
  place: Spain and Portugal
  category: science
  summary: >-
    In 2001 only 62 adult Iberian lynx were left. Conservationists built up the numbers of the rabbits they eat,
    restored scrub and woodland, and released hundreds of animals from captivity. By 2022 there were 648 adults, and
    with the young the total has since been put at over two thousand. In June 2024 the species was moved from
    “endangered” to “vulnerable”. Roads and disease still threaten it.
  reframe: >-
    Much of saving a magnificent cat turned out to be looking after rabbits. Large aims usually rest on some plain
    thing that feeds them. Find the plain thing under yours and give it today’s attention.
  imagePath: /media/herald/wildlife.jpg
  source: BBC, quoted by Human Progress
  url: https://humanprogress.org/one-of-worlds-rarest-cats-no-longer-endangered/

- id: choctaw-gift-to-ireland
  title: A gift remembered for 173 years
  year: 1847
  place: Skullyville, Choctaw Nation
  category: positive
  summary: >-
    In March 1847, not long after being forced from their homeland, members of the Choctaw Nation heard of the
    famine in Ireland. They had little, and collected 170 dollars for people they would never meet. In 2020, when
    the pandemic struck the Navajo Nation and the Hopi Reservation, an appeal for food and water began to fill with
    Irish donations. Many of the givers named the Choctaw as their reason.
  reframe: >-
    Suffering can narrow a person’s concern to their own door. The Choctaw let theirs tell them what strangers were
    going through. You do not have to wait until your own troubles are over to be generous.
  imagePath: /media/herald/peace.jpg
  source: Smithsonian Magazine
  url: https://www.smithsonianmag.com/smart-news/irish-donate-native-americans-hit-hard-covid-19-and-return-old-favor-180974817/

- id: blue-led
  title: Thirty years in search of blue
  year: 2014
  place: Nagoya and Tokushima, Japan
  category: science
  summary: >-
    Red and green light-emitting diodes had existed for decades, but a white lamp needed blue, and nobody could
    reliably grow the crystal for it. Isamu Akasaki and his student Hiroshi Amano managed it in 1986. Shuji
    Nakamura, working at a small chemicals company, found another way in 1990. Bright blue diodes followed, and with
    them lamps that use far less electricity. The three shared the Nobel Prize in Physics in 2014.
  reframe: >-
    For years their work was growing one more flawed crystal and noting what was wrong with it. Success was never
    theirs to command, but a careful attempt was. Judge your day by the attempt.
  imagePath: /media/herald/energy.jpg
  source: Architectural Lighting
  url: http://www.archlighting.com/news/briefs/scientific-trio-awarded-nobel-prize-in-physics-for-blue-led_o

- id: harrison-keeps-his-promise
  title: A promise made at fourteen
  year: 2018
  place: Australia
  category: positive
  summary: >-
    Strangers’ blood carried James Harrison through major chest surgery when he was fourteen, and he promised to
    give his own as soon as he was allowed. He disliked needles, and went anyway. His blood later proved to hold an
    antibody needed for anti-D, an injection that protects unborn babies. He made his last donation in May 2018,
    aged 81, having given more than eleven hundred times.
  reframe: >-
    He did not wait until he liked needles. A feeling can come along to the appointment without deciding whether you
    go. What looks like greatness at the end was one ordinary promise, kept again and again.
  imagePath: /media/herald/medicine.jpg
  source: Australian Red Cross Lifeblood
  url: https://www.lifeblood.com.au/news-and-stories/stories/james-harrison

- id: lyne-withdraws-his-planet
  title: Applause for a planet that wasn’t there
  year: 1992
  place: Atlanta, United States
  category: science
  summary: >-
    Andrew Lyne had announced what seemed to be the first planet found beyond our solar system, and was invited to
    tell the American Astronomical Society about it. A week beforehand he found a mistake: his team had not allowed
    properly for the shape of the Earth’s own orbit. There was no planet. He went to the meeting, explained the
    error to hundreds of colleagues and apologised. They stood and applauded.
  reframe: >-
    He lost a discovery and kept his honesty, and only the second had ever been fully his. Owning up would have been
    right in a silent room too. Is there a correction you have been putting off?
  imagePath: /media/herald/space.jpg
  source: Nautilus
  url: https://nautil.us/the-exoplanet-that-wasnt-1226499

- id: biblioburro
  title: A library on two donkeys
  year: 1997
  place: La Gloria, Colombia
  category: positive
  summary: >-
    Luis Soriano, a primary school teacher in northern Colombia, knew that many of his pupils had no books at home.
    He loaded seventy onto two donkeys, Alfa and Beto, and took them out to children in remote settlements. He went
    on doing it nearly every weekend. After a radio presenter told listeners about him, donations arrived from all
    over the country, and the collection grew to some 4,800 books.
  reframe: >-
    It would have been reasonable to say that the district needed a library, and to wait for one. He counted what he
    had instead. Your means may look slightly ridiculous beside the need. Use them anyway.
  imagePath: /media/herald/learning.jpg
  source: Global Voices
  url: https://globalvoices.org/2016/09/20/theres-a-teacher-roaming-rural-colombia-atop-two-donkeys-bringing-a-mobile-library-to-children/

- id: cabo-pulmo-reef
  title: The village that let its reef rest
  year: 2009
  place: Cabo Pulmo, Mexico
  category: science
  summary: >-
    The overfished waters off Cabo Pulmo became a national park in 1995, and local families gave up fishing there
    and kept watch themselves. Four years later, scientists found no real difference between this reef and others in
    the Gulf of California. The village kept to its rule. By 2009 the total weight of fish had risen by 463 per
    cent, and that of the top predators elevenfold. Elsewhere, little had changed.
  reframe: >-
    After four years of going without, they had nothing to show for it. Restraint often looks like that for a long
    while. If the reasons for a decision still hold, a slow result is no argument against it.
  imagePath: /media/herald/ocean.jpg
  source: PLOS ONE
  url: http://www.plosone.org/article/info%3Adoi%2F10.1371%2Fjournal.pone.0023601

- id: divide-county-harvest
  title: A thousand acres in seven hours
  year: 2020
  place: North Dakota, United States
  category: positive
  summary: >-
    Lane Unhjem was harvesting near Crosby when his combine caught fire and he suffered a heart attack. He was flown
    to hospital with his wheat and canola still standing. A family friend rang a couple of farmers, and then others
    began ringing her. That weekend about sixty of them left their own crops waiting, arrived with eleven combines
    and brought in his thousand acres in seven hours.
  reframe: >-
    Marcus Aurelius thought people were made to work together, like a pair of hands. These neighbours could see what
    needed doing, and did it. When someone you know is laid low, offer one particular job.
  imagePath: /media/herald/harvest.jpg
  source: KFYR, on WSAW
  url: https://www.wsaw.com/2020/09/16/nd-farmers-finish-neighbors-harvest-after-heart-attack/

- id: hat-tile
  title: The hobbyist who found the missing shape
  year: 2022
  place: Yorkshire, England
  category: science
  summary: >-
    For about sixty years mathematicians wondered whether a single shape could cover an endless floor only in
    patterns that never repeat. David Smith, a retired print technician who played with shapes for pleasure, noticed
    a thirteen-sided one behaving oddly. He cut copies out of card, kept laying them down, and then wrote to a
    computer scientist. With two more colleagues they proved that his “hat”, with its mirror image, did exactly
    that.
  reframe: >-
    He would have spent those afternoons on shapes whether or not anything came of them. And when he reached the
    edge of what he knew, he asked for help. Both habits are open to anyone.
  imagePath: /media/herald/discovery.jpg
  source: University of Cambridge
  url: https://www.maths.cam.ac.uk/features/tip-hat-celebrating-aperiodic-monotile-discovery

- id: hans-island-shared
  title: A border dispute ends with two bottles
  year: 2022
  place: Hans Island, the Arctic
  category: positive
  summary: >-
    For half a century Canada and Denmark both claimed Tartupaluk, or Hans Island, a bare rock between Greenland and
    Ellesmere Island. Each side’s visitors would take down the other’s flag and leave a bottle behind: whisky from
    the Canadians, schnapps from the Danes. In June 2022 they agreed to divide the island, keeping it open to Inuit
    hunters. The foreign ministers signed, and exchanged one last pair of bottles.
  reframe: >-
    Neither country dropped its claim, and neither concluded that the other must be an enemy. You can hold your
    position for a long time and stay good company. It leaves the way open for an ending.
  imagePath: /media/herald/peace.jpg
  source: Nunatsiaq News
  url: https://nunatsiaq.com/stories/article/canada-denmark-make-peace-in-whisky-war/

- id: bangaon-rehydration
  title: Salt, sugar and clean water
  year: 1971
  place: Bangaon, India
  category: science
  summary: >-
    Cholera was spreading through a refugee camp in West Bengal, and Dr Dilip Mahalanabis was running out of drips
    and of people trained to give them. He turned to a treatment that many doctors still doubted: a measured drink
    of salt, baking soda and glucose in clean water, which untrained helpers could give. Deaths fell from about
    thirty patients in a hundred to fewer than four. Oral rehydration is now used worldwide.
  reframe: >-
    He had every right to complain about the supplies he lacked, and it would have treated nobody. The shortage
    pushed him towards something more people could use. Ask what your obstacle is forcing you to try.
  imagePath: /media/herald/medicine.jpg
  source: The Indian Express
  url: https://indianexpress.com/article/opinion/editorials/dilip-mahalanabiss-miracle-cure-ors-8214608/

- id: green-belt-movement
  title: She answered with seedlings
  year: 1977
  place: Kenya
  category: positive
  summary: >-
    Women in rural Kenya were reporting that their streams were drying up and that the walk for firewood kept
    getting longer. Wangari Maathai, a biologist, suggested that they raise seedlings and plant trees, for a small
    payment. The trees would hold the soil, keep the rain and give fuel. Her Green Belt Movement had planted some
    thirty million by the time she received the Nobel Peace Prize in 2004.
  reframe: >-
    A whole country drying out is too big to pick up, but a seedling fits in one hand. When a trouble overwhelms
    you, keep dividing it until you reach a piece that you could do this afternoon.
  imagePath: /media/herald/forest.jpg
  source: Tottenham Trees
  url: https://www.tottenhamtrees.org/green-belt-movement.html

- id: akatsuki-second-try
  title: Five years late to Venus
  year: 2015
  place: Sagamihara, Japan
  category: science
  summary: >-
    In December 2010 the main engine of Japan’s Akatsuki probe failed just as it was braking, and the craft sailed
    past Venus. Its team kept it alive while it circled the Sun, and worked out when the two would meet again. Five
    years later to the day, they fired four little steering thrusters for more than twenty minutes. Akatsuki settled
    into a wider orbit than planned, and began its work.
  reframe: >-
    The project’s manager later admitted that those were years of despair. They looked after the spacecraft all the
    same. You can feel a failure fully and still keep things in order for a second chance.
  imagePath: /media/herald/space.jpg
  source: Sky & Telescope
  url: http://skyandtelescope.org/astronomy-news/japans-akatsuki-spacecraft-reaches-venus-at-last-1204201544/

- id: perth-train-push
  title: One, two, three, push
  year: 2014
  place: Perth, Australia
  category: positive
  summary: >-
    A man boarding a morning train at Stirling station slipped, and his leg stuck fast between the carriage and the
    platform. Staff asked the passengers to stand on the far side, which was not enough. So they got off, and about
    fifty lined up along the carriage and pushed together. It leaned a few centimetres on its suspension and he was
    lifted out. He caught a later train.
  reframe: >-
    A minute earlier these people were a crowd, each a little in the others’ way. The willingness was there the
    whole time. Remember it when you are next pressed among strangers and tempted to think badly of them.
  imagePath: /media/herald/community.jpg
  source: The New Zealand Herald
  url: https://nzherald.co.nz/world/people-power-helps-free-man-trapped-by-train/5U3ZCA2QG76BPINWJLDX6I347A

- id: aleppo-seeds
  title: The seeds that had a second home
  year: 2015
  place: Svalbard, Norway
  category: science
  summary: >-
    In 2008, while Syria was at peace, a seed bank near Aleppo began sending spare samples of its barley, wheat,
    lentils and chickpeas to a vault inside an Arctic mountain. Then war put the collection out of reach. In 2015
    its staff made the vault’s first withdrawal, some 38,000 samples, and sowed them in Lebanon and Morocco. By 2017
    they were sending fresh seed back north.
  reframe: >-
    Thinking about what could go wrong is useful when it ends in a packed box. They imagined the loss on a calm day,
    did what could be done, and went back to work. Let one worry end that way.
  imagePath: /media/herald/harvest.jpg
  source: Crop Trust
  url: https://www.croptrust.org/news-events/news/an-international-rescue-mission-from-syria-to-svalbard/

- id: versova-beach
  title: Two neighbours and a beach
  year: 2015
  place: Mumbai, India
  category: positive
  summary: >-
    Rubbish had buried the sand along two and a half kilometres of Versova beach. In October 2015 Afroz Shah, a
    young lawyer, and Harbansh Mathur, his 84-year-old neighbour, went down and started picking it up. Shah kept
    returning at weekends, and schoolchildren, fishermen and film stars came to join him. In little more than a year
    they removed over four thousand tonnes, though more washed in every day.
  reframe: >-
    The tide guaranteed that the job would never be finished, and they did not take that as a reason to leave it.
    Much good work is like this. It is worth doing on the day it is done.
  imagePath: /media/herald/ocean.jpg
  source: UN Environment Programme
  url: https://www.unep.org/championsofearth/laureates/2016/afroz-shah

- id: ligo-first-signal
  title: A classroom exercise hears two black holes
  year: 2015
  place: Louisiana and Washington, United States
  category: science
  summary: >-
    Asked in 1967 to teach relativity, a subject he hardly knew, Rainer Weiss set his class a problem: how might one
    detect the faint ripples in space that Einstein had predicted? His own answer, using light and mirrors, grew
    over decades into the twin LIGO observatories. On 14 September 2015 they recorded two black holes that had
    collided 1.3 billion years ago. The team checked for months before announcing it.
  reframe: >-
    After nearly fifty years Weiss saw just what he had hoped to see, and he doubted it. Welcome impressions need
    testing as much as frightening ones do. Whatever is true will still be true once you have checked.
  imagePath: /media/herald/discovery.jpg
  source: MIT Technology Review
  url: http://www.technologyreview.com/s/601147/a-40-year-quest-to-prove-einstein-right/

- id: tham-luang-farmers
  title: The farmers who took the water
  year: 2018
  place: Mae Sai, Thailand
  category: positive
  summary: >-
    To reach twelve boys and their football coach in the flooded Tham Luang cave, rescuers pumped out more than 128
    million litres of water, and it had to go somewhere. Over a hundred farmers let it cover their fields. One of
    them, Pairoj Jan-in, saw his family’s only source of income go under, and said that rice can be grown again. All
    thirteen were brought out alive.
  reframe: >-
    He did not pretend that the crop was worth nothing. He set it beside what it might save and saw its true size.
    When you face a loss, it helps to ask whether this is something that grows back.
  imagePath: /media/herald/rescue.jpg
  source: Bangkok Post
  url: https://www.bangkokpost.com/thailand/special-reports/1498890/a-rice-gesture-despite-the-risk

- id: humpbacks-recover
  title: From 440 whales to 25,000
  year: 2019
  place: The western South Atlantic
  category: science
  summary: >-
    By 1958, hunting had left about 440 of the humpback whales that breed off Brazil. Whaling was first restricted
    and then, in 1986, banned as a trade. For years the population was thought to have regained only about a third
    of its old size. In 2019 researchers combined new surveys with fuller records of the catch, and estimated 25,000
    whales: about 93 per cent of the number before the hunt.
  reframe: >-
    People did not have to rebuild the whales. They had to stop, and stay stopped, and nature did the rest. Before
    adding a new remedy to your life, consider whether there is something you could simply cease doing.
  imagePath: /media/herald/wildlife.jpg
  source: Science News
  url: https://www.sciencenews.org/article/humpback-whales-south-atlantic-have-recovered-near-extinction

- id: bell-burnell-gives-prize
  title: She gave the whole prize away
  year: 2018
  place: United Kingdom
  category: positive
  summary: >-
    As a research student at Cambridge in 1967, Jocelyn Bell Burnell noticed the regular radio signal that turned
    out to be the first known pulsar. The Nobel Prize for the discovery went to her supervisor. She went on to a
    long career in research and teaching. In 2018 she was awarded a Breakthrough Prize of three million dollars, and
    gave it to fund doctoral students from groups seldom seen in physics.
  reframe: >-
    Who got the credit was decided by other people, both times. What she did next was decided by her, both times.
    Being overlooked can harden into a grievance, or it can show you whom to help.
  imagePath: /media/herald/learning.jpg
  source: CNBC
  url: https://www.cnbc.com/2019/01/23/jocelyn-bell-burnell-wins-breakthrough-prize-for-her-work-in-physics.html

- id: kamkwamba-windmill
  title: A windmill from a library book
  year: 2002
  place: Masitala, Malawi
  category: science
  summary: >-
    William Kamkwamba had to leave school at fourteen, in a time of drought, because his family could not pay the
    fees. He kept reading at a small local library, where a textbook showed him a windmill. Neighbours thought he
    had lost his mind as he gathered bicycle parts, a tractor fan and plastic pipes, which he flattened over a fire.
    The machine lit his family’s house. Soon people came to charge their phones.
  reframe: >-
    School could be taken from him, but the wish to learn could not. He also had to put up with looking foolish for
    a while, which Epictetus counted among the ordinary costs of making progress.
  imagePath: /media/herald/energy.jpg
  source: Moving Windmills Project
  url: https://movingwindmills.org/2009/10/tonic-blog-william-kamkwamba-lowtech-innovation-and-high-aspirations.html

- id: ertugrul-and-tehran
  title: A rescue returned after 95 years
  year: 1890
  place: Kushimoto, Japan
  category: positive
  summary: >-
    A typhoon drove the Ottoman frigate Ertuğrul onto rocks off a small Japanese island, and more than five hundred
    men were lost. Villagers who shared no language with the crew rescued 69, and Japanese ships carried them home.
    In 1985, when 215 Japanese people were stranded in wartime Tehran, Turkey sent airliners to bring them out. The
    two countries still commemorate both rescues together.
  reframe: >-
    None of the rescuers lived to hear of those flights, and their night’s work was complete without them. Marcus
    Aurelius compared a kind person to a vine, which bears its grapes and asks for nothing more.
  imagePath: /media/herald/rescue.jpg
  source: Hürriyet Daily News
  url: http://www.hurriyetdailynews.com/japanese-military-ship-at-naval-museum-------.aspx?pageID=238&nID=92411&NewsCatID=385

- id: smallpox-ends
  title: The end of smallpox
  year: 1980
  place: Worldwide
  category: science
  summary: >-
    Smallpox had been with us for at least three thousand years, and in 1967 it still infected an estimated ten
    million people or more. That year the World Health Organization stepped up its campaign. Health workers tracked
    down each outbreak and vaccinated the people around it. The last natural case was found in Merca, Somalia, in
    October 1977. In May 1980 the world was declared free of the disease.
  reframe: >-
    For thirty centuries smallpox belonged on the list of things to be endured. Accepting what you cannot change
    includes checking that list now and then. Something beyond one person may be well within the power of many.
  imagePath: /media/herald/medicine.jpg
  source: The End of Polio
  url: https://www.endofpolio.org/timeline/timeline_1980.html

- id: october-books-chain
  title: A bookshop moves hand to hand
  year: 2018
  place: Southampton, England
  category: positive
  summary: >-
    When its rent went up, October Books raised the money to buy a former bank 150 metres along the road. That left
    the stock to shift. The shop asked for volunteers, hoping for a hundred, and one Sunday about 250 turned up,
    from small children to pensioners. They stood in a line along the pavement, past 54 doors, and handed two
    thousand books from the old stockroom to the new shop.
  reframe: >-
    Nobody in the line had to carry much, or go anywhere. Each took what arrived and passed it on with care. The
    shop’s part was to ask, and Marcus Aurelius saw no shame in being helped.
  imagePath: /media/herald/community.jpg
  source: CNN
  url: https://cnn.it/2KNSS6K

- id: ozone-layer-mends
  title: The ozone layer is mending
  year: 2023
  place: Worldwide
  category: science
  summary: >-
    Scientists reported a hole in the ozone layer over Antarctica in 1985. Two years later, governments agreed in
    Montreal to phase out the chemicals responsible. In January 2023 a United Nations panel confirmed that nearly 99
    per cent of the banned substances had been phased out. If the rules hold, the layer should be back to its 1980
    state by about 2040 over most of the world, and by about 2066 over Antarctica.
  reframe: >-
    Many of those who signed will never see the repair finished. They heard an unwelcome fact, believed it and did
    their share. An action can be entirely yours even when its result belongs to somebody else’s lifetime.
  imagePath: /media/herald/discovery.jpg
  source: International Institute of Refrigeration
  url: https://iifiir.org/en/news/the-montreal-protocol-pays-off

- id: halvorsen-two-sticks-of-gum
  title: Two sticks of gum
  year: 1948
  place: Berlin, Germany
  category: positive
  summary: >-
    Gail Halvorsen, an American pilot flying food into blockaded Berlin, had lost friends in the war against
    Germany. At the airfield fence he met about thirty children, and had only two sticks of gum to give them. Those
    who got none passed the wrappers round to smell. He promised to come back, and dropped sweets from his plane on
    handkerchief parachutes. Other crews joined in, and thousands of little parcels followed.
  reframe: >-
    He arrived with an idea of who these people were, and let the children in front of him correct it. He also gave
    what he had, though it was plainly too little. Too little is often how things start.
  imagePath: /media/herald/peace.jpg
  source: DVIDS
  url: https://www.dvidshub.net/image/9156055/candy-drops-over-berlin-two-sticks-gum-inspired-candy-bomber
