key: A major
bpm: 84
swing: 0.59
groove: skipping
kit: snap
comping: pushed
band: { keys: chorus-piano, lead: kalimba, answer: nylon-guitar, bass: finger-bass }
form: [intro, groove, theme, variation, bridge, echo, break, reprise, outro]
theme:
    - Dmaj9 | F#5 E5 C#5 -,E5 - . A4 C#5
    - E9sus4 | B4 - - E5 - - . .
    - C#m7 | E5 C#5 B4 -,C#5 - . G#4 B4
    - F#m9 | C#5 - - - - - . .
    - Dmaj9 | F#5 E5 C#5 -,E5 - . F#5 A5
    - E9sus4 | F#5 - - E5 - - . .
    - Bm9 | F#5 E5 C#5 -,B4 - . A4 C#5
    - E13sus4 | B4 - - - - - . .
bridge:
    - F#m9 | C#5 - - E5 G#5 - E5 -
    - Em9 A13 | F#5 - - D5 C#5 - . .
    - Dmaj9 | A4 - - C#5 E5 - C#5 -
    - G9 | D5 - - B4 A4 - . .
    - C#m7 | G#4 - - B4 E5 - B4 -
    - F#m9 | C#5 - - E5 F#5 - . .
    - Bm9 | F#5 - - D5 C#5 - A4 -
    - E9sus4 E9 | B4 - - - G#4 - . .
ending: Amaj9 | C#5 - - - - - - -
