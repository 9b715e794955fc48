- id: letters-13-4
  text: >-
    More things frighten us than ever press down on us, and we suffer more often from what we imagine than from what is real.
  author: Seneca
  source: Letters 13.4
  category: fear
  keywords: [worry, anxiety, overthinking, dread, boss, waiting, future]

- id: meditations-5-1
  text: >-
    At dawn, when you wake and do not want to stir, have this thought ready: I am getting up to do a human being’s work.
  author: Marcus Aurelius
  source: Meditations 5.1
  category: character
  keywords: [morning, bed, alarm, motivation, lazy, procrastination, purpose]

- id: meditations-6-6
  text: >-
    The best way to get even is not to become like them.
  author: Marcus Aurelius
  source: Meditations 6.6
  category: anger
  keywords: [revenge, insult, colleague, betrayal, unfair, rude]

- id: meditations-6-21
  text: >-
    If anyone can show me that I am thinking or acting wrongly, I will be glad to change. I am after the truth, and the truth never harmed anyone. The harm lies in staying deceived and ignorant.
  author: Marcus Aurelius
  source: Meditations 6.21
  category: character
  keywords: [wrong, mistake, criticism, argument, apology, feedback, stubborn]

- id: enchiridion-5
  text: >-
    Things themselves do not disturb people. Their judgements about those things do.
  author: Epictetus
  source: Enchiridion 5
  category: mind
  keywords: [upset, stress, overthinking, disappointed, perspective, reaction, thoughts]

- id: on-anger-2-29
  text: >-
    The strongest remedy for anger is delay. At the start, do not ask it to forgive; ask it only to judge. Its first impulses hit hard, and if it waits, it will stop.
  author: Seneca
  source: On Anger 2.29
  category: anger
  keywords: [angry, temper, furious, reply, message, argument, gossip]

- id: enchiridion-43
  text: >-
    Everything has two handles: one will bear carrying, the other will not. If your brother wrongs you, do not take hold of it by the wrong. Take hold of this instead: he is your brother, and you grew up together.
  author: Epictetus
  source: Enchiridion 43
  category: others
  keywords: [family, brother, sister, resentment, forgive, quarrel, unfair]

- id: letters-2-6
  text: >-
    Having little does not make a person poor. Craving more does.
  author: Seneca
  source: Letters 2.6
  category: desire
  keywords: [money, enough, envy, comparison, salary, shopping, house]

- id: letters-3-2
  text: >-
    Think for a long time before you admit someone to your friendship. Once you have decided, welcome them with your whole heart, and talk as boldly with them as you do with yourself.
  author: Seneca
  source: Letters 3.2
  category: others
  keywords: [friend, trust, secret, lonely, confide, honesty, ashamed]

- id: meditations-4-49
  text: >-
    Be like the headland. The waves break on it without end, yet it stands, and around it the seething water is lulled to rest.
  author: Marcus Aurelius
  source: Meditations 4.49
  category: adversity
  keywords: [overwhelmed, pressure, crisis, setback, strength, steady, failure]
