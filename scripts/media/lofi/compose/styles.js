// Patterns are two bars of sixteenths, read by `readPattern`.

/**
 * Drums and the bass line that sits on them. `swingBeats` is the length of the pair of notes that swings.
 * Drums: `X` hard, `x` medium, `o` ghost. Bass: `1` root, `5` fifth, `a` a note that leads to the next root.
 */
export const GROOVES = {
    porch: {
        swingBeats: 0.5,
        kick: 'X... ...o ..X. .... X... ...o x.X. ....',
        snare: '.... X... .... X... .... X... .... X..o',
        hat: 'X.x. X.xo X.x. X.x. X.x. X.xo X.x. X.xo',
        bass: '1--- --.. ..1- --5- 1--- --.1 --5- -.a-'
    },
    sleepy: {
        swingBeats: 0.5,
        kick: 'X... .... ..x. .... X..o .... ..x. ....',
        snare: '.... X... .... X... .... X... .o.. X...',
        hat: 'X.x. X.x. X.xo X.x. X.x. X.x. X.x. X.xo',
        bass: '1--- ---- -.1- ---. 1--- ---- -.5- --a-'
    },
    headnod: {
        swingBeats: 0.5,
        kick: 'X..o .... X.x. .... X... ...o ..X. .o..',
        snare: '.... X..o .... X... .... X... .o.. X...',
        hat: 'X.x. X.x. X.xo X.x. X.xo X.x. X.x. X.x.',
        bass: '1-.1 ---. 1-5- ---. 1--- ---. ..1- -.a-'
    },
    skipping: {
        swingBeats: 0.5,
        kick: 'X... ..x. ..X. .... X... ..x. .o.x ....',
        snare: '.... X... .... X... .... X... .... X.o.',
        hat: 'X.xo X.x. X.xo X.xo X.xo X.x. Xox. X.xo',
        bass: '1--- ..1- -.5- --.. 1--- ..1- -..5 -.a-'
    },
    bossa: {
        swingBeats: 0.5,
        kick: 'X... ..o. X... ..o. X... ..o. X... ..o.',
        snare: 'x... ..X. .... X... .... X... ..X. ....',
        hat: 'Xoxo Xoxo Xoxo Xoxo Xoxo Xoxo Xoxo Xox.',
        bass: '1--- -.1- 5--- -.5- 1--- -.1- 5--- -.a-'
    },
    shuffle: {
        swingBeats: 1,
        kick: 'X... .... x... .... X... ..o. x... ....',
        snare: '.... X... .... X... .... X... .... X.o.',
        hat: 'x... X.o. x... X.o. x... X.o. x.o. X...',
        bass: '1--- ---. 5--- --1- 1--- ---. 5--- --a-'
    },
    halftime: {
        swingBeats: 0.5,
        kick: 'X... .... .... ..o. X... ...o .... ....',
        snare: '.... .... X... .... .... .... X... ...o',
        hat: 'X.o. x.o. X.o. x.oo X.o. x.oo X.o. x.o.',
        bass: '1--- ---- ---- -.5- 1--- ---- ---- --a-'
    }
};

/** How the keys play their chords: `X` all four voices, `x` the same more softly, `o` the top three, `1` to `4` one. */
export const COMPING = {
    still: 'X--- ---- ---- ----',
    held: 'X--- ---- --o- ---- X--- ---- ---- ----',
    pushed: 'X--- -.x- ---- ---. X--- ---o --.. x---',
    pulse: 'X--- o--- x--- o--- X--- o--- x--o ----',
    strolling: 'X--- --o- ---- ---. X--- ---. x--- --o-',
    bossa: 'X--- o-x- ---- o--- X--- o--- --x- ----',
    broken: 'X--- 2-3- 4--- 3-2- X--- --2- 3-4- --3-'
};

const [OPENING, CLOSE, WHOLE] = [
    [0, 4],
    [4, 8],
    [0, 8]
];

/**
 * The sections that a form is made of. `energy` scales how hard everyone plays. With no `drums` the bass rests too,
 * and the keys take the root.
 */
export const SECTIONS = {
    intro: { from: 'theme', bars: OPENING, energy: 0.86, answer: 'motif' },
    groove: { from: 'theme', bars: CLOSE, energy: 0.94, drums: 'light' },
    theme: { from: 'theme', bars: WHOLE, energy: 0.98, drums: 'full', lead: 'plain' },
    variation: { from: 'theme', bars: WHOLE, energy: 1, drums: 'full', lead: 'ornamented' },
    bridge: { from: 'bridge', bars: WHOLE, energy: 1.02, drums: 'ride', answer: 'plain', pad: true },
    echo: { from: 'theme', bars: WHOLE, energy: 0.94, drums: 'light', answer: 'ornamented' },
    break: { from: 'theme', bars: CLOSE, energy: 0.84, lead: 'outline', pad: true },
    reprise: { from: 'theme', bars: WHOLE, energy: 1.02, drums: 'full', lead: 'harmonised', pad: true },
    outro: { from: 'theme', bars: CLOSE, energy: 0.84, lead: 'plain' }
};

/** The last bar of every piece. */
export const ENDING = { from: 'ending', bars: [0, 1], energy: 0.8, lead: 'plain', pad: true };
