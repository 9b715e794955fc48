/** The fake model's advice for each category of quote, and the words that point to it. The first match wins. */
export const ADVICE = {
    mortality: {
        cue: /\b(died|death|dying|grie[fv]|funeral|passed away|mort|deuil|décè|décé|mourir)/i,
        en: 'This weighs on you because something in it is precious. You do not have to argue yourself out of the feeling. What we love was only ever lent to us, and what it has already given cannot be taken back.\n\nToday, name one thing you are grateful to have had, and tell someone who will understand.',
        fr: 'Si cela vous pèse, c’est que quelque chose vous y est précieux. Inutile de raisonner votre peine. Ce que nous aimons ne nous est que prêté, et ce qu’il nous a donné ne peut être repris.\n\nAujourd’hui, nommez une chose que vous avez eu la chance de vivre, et dites-la à un proche.'
    },
    anger: {
        cue: /\b(ang(er|ry)|furious|rage|temper|revenge|insult|rude|yell|shout|credit for|colère|énerv|furieu|veng)/i,
        en: 'The first flash of heat is not your choice, but the next move is. Anger says that you must act now, and it is nearly always wrong about that. If something needs putting right, you will do it better with a steady voice.\n\nWait until tomorrow. Then say what happened and what you would like, in two plain sentences.',
        fr: 'Le premier coup de sang ne dépend pas de vous, mais la suite, si. La colère exige d’agir tout de suite, presque toujours à tort. S’il faut réparer quelque chose, vous le ferez mieux d’une voix posée.\n\nAttendez demain. Dites alors, en deux phrases simples, ce qui s’est passé et ce que vous souhaitez.'
    },
    fear: {
        cue: /\b(afraid|fear|anxi|worr|scared|nervous|dread|panic|terrif|peur|inqui|angoiss)/i,
        en: 'Fear runs ahead and makes you live through things that may never happen. Some of this is fact, and some is a story added to the fact. If the hard thing does come, you will meet it with the same good sense that you have now.\n\nWrite two columns: what you know, and what you are guessing. Take one step from the first.',
        fr: 'La peur court devant et vous fait vivre ce qui n’arrivera peut-être jamais. Il y a les faits, et le récit qu’on y ajoute. Si l’épreuve vient, vous l’aborderez avec le même bon sens qu’aujourd’hui.\n\nTracez deux colonnes : ce que vous savez, ce que vous supposez. Agissez d’après la première.'
    },
    desire: {
        cue: /\b(env[yi]|jealous|crav|buy|spending|money|scroll|jalou|argent|achet)/i,
        en: 'Wanting promises that the next thing will settle you, then moves the line. You need not fight the wish or obey it. Look at what it costs in time and peace, and ask whether you would knowingly pay that price.\n\nWhen the pull comes today, wait ten minutes and list three things you have that you once longed for.',
        fr: 'Le désir promet que la prochaine chose vous apaisera, puis il déplace la ligne. Inutile de le combattre ou de lui obéir. Regardez ce qu’il coûte en temps et en paix.\n\nQuand l’envie viendra, attendez dix minutes et notez trois choses que vous avez et que vous espériez autrefois.'
    },
    time: {
        cue: /\b(procrastinat|putting off|busy|wast|no time|deadline|procrastin|débord|temps)/i,
        en: 'You cannot carry the whole of it at once, and nobody is asking you to. The only part of your life that you can use is the hour in front of you. Spent on what matters, an hour is a good deal.\n\nPick the one task you would be glad to have begun by tonight, and give it ten undivided minutes.',
        fr: 'Vous ne pouvez pas tout porter d’un coup, et personne ne vous le demande. La seule part de votre vie dont vous disposez est l’heure qui vient.\n\nChoisissez la tâche que vous aimeriez avoir commencée ce soir, et donnez-lui dix minutes entières.'
    },
    adversity: {
        cue: /\b(lost my|fired|laid off|fail|reject|ill\b|pain|broke up|left me|perdu|licenci|échec|malad|rupture)/i,
        en: 'This is hard, and there is no need to pretend otherwise. It has changed your circumstances, but it has not decided who you will be in them. Patience, honesty and asking for help are all still open to you.\n\nLeave the whole road for later. Choose the one useful thing that today allows, do it, and let that be enough.',
        fr: 'C’est dur, et rien ne vous oblige à prétendre le contraire. Votre situation a changé, mais elle ne décide pas de qui vous serez. La patience, la franchise et l’aide des autres restent à votre portée.\n\nChoisissez la seule chose utile que cette journée permet, faites-la, et que cela suffise.'
    },
    others: {
        cue: /\b(friend|colleague|coworker|partner|sister|brother|neighbo|amie?s?\b|collègue|frère|sœur|voisin)/i,
        en: 'People act on what seems right to them, as you do, and sometimes they see badly. Their conduct is theirs to answer for. Your part is to be fair and clear, which leaves room for both kindness and a firm limit.\n\nBefore you next speak, put their side in one sentence that they would accept. Then say yours, just as simply.',
        fr: 'Chacun agit selon ce qui lui paraît juste, et parfois voit mal. La conduite des autres leur appartient. Votre part est la justesse et la clarté, ce qui laisse place à la bonté comme à une limite ferme.\n\nAvant d’en reparler, résumez leur point de vue en une phrase. Puis dites le vôtre, aussi simplement.'
    },
    character: {
        cue: /\b(guilt|ashamed|mistake|honest|lied?\b|habit|lazy|honte|coupable|erreur|menti)/i,
        en: 'Character is built from small acts, and the next one is always available. You do not need to feel ready, or to have done well yesterday. Ask what a person you respect would do in your place; you probably know already.\n\nDo the smallest version of that today, and look back on it tonight as a friend would.',
        fr: 'Le caractère se bâtit par petits gestes, et le prochain est toujours possible. Nul besoin d’avoir bien fait hier. Demandez-vous ce que ferait à votre place une personne que vous estimez.\n\nFaites-en aujourd’hui la plus petite version, et repensez-y ce soir comme le ferait un ami.'
    },
    mind: {
        cue: /\b(overthink|thoughts?|sleep|overwhelm|stress|pensées?|rumin|dormir)/i,
        en: 'There is what happened, and there is what you are telling yourself about it. The second often hurts more, and it is the part that you can revise. A thought can be loud without being true.\n\nDescribe the matter as a camera would record it, with no adjectives. Take three slow breaths, and see what still needs doing.',
        fr: 'Il y a ce qui est arrivé, et ce que vous vous en dites. Le second fait souvent plus mal, et c’est lui que vous pouvez revoir. Une pensée peut être bruyante sans être vraie.\n\nDécrivez la scène comme le ferait une caméra, sans adjectif. Respirez trois fois, puis voyez ce qui reste à faire.'
    },
    control: {
        cue: /\b(control|waiting|uncertain|outcome|contrôl|attend|incert)/i,
        en: 'Part of this is up to you: what you say, what you try, and the care you bring. The rest, including the result and what others make of it, never was. Your strength goes further when all of it is spent on the first part.\n\nWrite down one thing here that is yours to do. Do it today, and set the rest down.',
        fr: 'Une part de tout cela dépend de vous : vos paroles, vos efforts, le soin que vous y mettez. Le reste, y compris le résultat, n’en a jamais dépendu. Gardez vos forces pour la première.\n\nNotez une chose qu’il vous revient de faire. Faites-la aujourd’hui, et déposez le reste.'
    }
};
