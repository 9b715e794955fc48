/**
 * The words in which people tell one trouble, a line each, so that "dumped" finds a quote filed under "breakup".
 * Hyphens join the words of a phrase.
 */
export const TROUBLES = [
    'anger angry furious fuming rage temper yell shout snap mad livid irritation irritable annoyed frustrated',
    'revenge grudge forgive forgiveness resent bitter get-even get-back-at hate',
    'insult rude mock humiliated offended offence disrespect teased bully nasty sarcastic make-fun made-fun',
    'betrayal betrayed cheated affair backstab lied-to-me behind-my-back unfaithful',
    'argument argue fight quarrel conflict row disagree fell-out feud',
    'worry anxiety anxious nervous dread afraid scared fear terrified panic overthinking what-if',
    'stress overwhelm burnout burned-out burnt-out exhausted overwork busy swamped workload',
    'grief grieve died passed-away funeral mourning bereavement widow miscarriage s-death',
    'death mortality dying die terminal',
    'ageing aging older old-age wrinkles retirement retired birthday too-late midlife',
    'breakup broke-up break-up dumped divorce ex heartbreak heartbroken left-me separation letting-go',
    'lonely loneliness alone isolated solitude no-friends left-out excluded homesick',
    'envy envious jealous jealousy comparison compare everyone-else ahead-of-me fomo',
    'approval reputation judged people-think others-think people-pleasing popularity validation gossip',
    'recognition credit unappreciated appreciate overlooked thankless ungrateful ingratitude for-granted passed-over',
    'criticism criticise criticize feedback review critic',
    'failure fail rejection rejected setback turned-down flunked messed-up',
    'layoff laid-off fired redundancy redundant sacked unemployed unemployment lost-my-job job-loss',
    'money debt bills rent afford poor poverty bankrupt savings',
    'shopping buying spending possessions luxury greed wanting',
    'procrastination procrastinate putting-off put-off lazy motivation unmotivated delay snooze',
    'craving temptation addiction addicted binge urge willpower discipline self-control relapse',
    'phone scrolling distraction distracted focus concentrate attention social-media instagram',
    'illness ill sick diagnosis diagnosed cancer chronic pain injury injured surgery hospital',
    'guilt guilty regret shame ashamed mistake apology apologise apologize embarrassed',
    'worthless self-worth confidence insecure impostor imposter self-doubt good-enough self-esteem fraud',
    'purpose meaning meaningless pointless direction aimless with-my-life stuck',
    'decision decide choose indecision torn dilemma',
    'boundaries say-no saying-no peer-pressure pushover',
    'honesty honest lie lying integrity unethical conscience right-thing',
    'control uncertainty uncertain waiting powerless helpless outcome results acceptance',
    'parenting kids children child toddler teenager son daughter baby',
    'happiness happy contentment gratitude grateful satisfied joy'
].map((line) => line.split(' '));
