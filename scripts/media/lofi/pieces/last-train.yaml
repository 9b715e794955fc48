key: F# minor
bpm: 86
swing: 0.61
groove: porch
kit: deep
comping: pulse
band: { keys: tine-piano, lead: nylon-guitar, answer: piano, bass: upright-bass }
form: [intro, theme, variation, bridge, echo, bridge, break, reprise, outro]
theme:
    - F#m9 | C#5 - . C#5 E5 C#5 B4 C#5
    - B9 | D#5 - - B4 - - . .
    - Dmaj9 | C#5 - . C#5 E5 C#5 B4 A4
    - C#m7 | G#4 - - B4 - - . .
    - F#m9 | C#5 - . C#5 E5 C#5 E5 G#5
    - B9 | F#5 - - D#5 - - . .
    - Dmaj9 | E5 - . E5 F#5 E5 C#5 A4
    - C#7b9 | B4 - - G#4 - - . .
bridge:
    - Bm9 | . . F#5 - - E5 D5 C#5
    - E13 | B4 - C#5 - - - . .
    - Amaj9 | . . G#5 - - F#5 E5 C#5
    - Dmaj9 | E5 - F#5 - - - . .
    - G#m7b5 | . . F#5 - - D5 B4 D5
    - C#7b9 | E#5 - D5 - B4 - . .
    - Gmaj7#11 | . B4 D5 F#5 - - C#5 -
    - C#7sus4 C#7b9 | B4 - - - G#4 - . .
ending: F#m9 | C#5 - - - - - - -
