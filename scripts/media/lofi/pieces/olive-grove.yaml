key: G major
bpm: 82
swing: 0.56
groove: bossa
kit: shaker
comping: bossa
band: { keys: nylon-guitar, lead: piano, answer: flute, bass: upright-bass }
form: [intro, groove, theme, bridge, variation, break, reprise, echo, outro]
theme:
    - Gmaj9 | B4 D5 - F#5 - - E5 D5
    - Em9 | B4 - - - - - . .
    - Am9 | C5 E5 - G5 - - F#5 E5
    - D13 | B4 - - A4 - - . .
    - Gmaj9 | B4 D5 - F#5 - - A5 F#5
    - Bm7 E7b9 | D5 - - B4 D5 - F5 -
    - Am9 | E5 - - C5 B4 - A4 B4
    - Cm6 | C5 - Eb5 - D5 - . .
bridge:
    - Cmaj9 | . . G5 - E5 - D5 E5
    - F9 | G5 - - Eb5 - - . .
    - Bm7 | . . F#5 - D5 - B4 D5
    - Em9 | F#5 - - E5 - - . .
    - Am9 | . . E5 - B4 - A4 B4
    - Bm7 | D5 - - F#5 - - . .
    - Cmaj9 | G5 - E5 D5 - - B4 -
    - D9sus4 D9 | C5 - - - A4 - . .
ending: Gmaj9 | B4 - - - - - - -
