key: C major
bpm: 88
swing: 0.58
groove: skipping
kit: shaker
comping: pushed
band: { keys: jazz-guitar, lead: marimba, answer: tine-piano, bass: finger-bass }
form: [intro, theme, bridge, variation, echo, bridge, break, reprise, outro]
theme:
    - Dm9 | . E5 . E5,F5 E5 C5 A4 -
    - G13 | B4 - E5 - - - . .
    - Em7 | . D5 . D5,E5 D5 B4 G4 -
    - A7b9 | Bb4 - C#5 - - - . .
    - Dm9 | . E5 . E5,F5 E5 C5 A5 -
    - G13 | G5 - E5 - - - D5 B4
    - Cmaj9 Am9 | D5 - E5 G5 E5 - B4 -
    - Bb9 | C5 - D5 - - - . .
bridge:
    - Fmaj9 | A5 - - G5 E5 - C5 -
    - Fm6 | D5 - - - Ab4 - . .
    - Em7 | G5 - - E5 D5 - B4 -
    - Ebdim7 | C5 - - - A4 - . .
    - Dm9 | . A4 C5 E5 - - D5 E5
    - Am9 | G5 - - E5 B4 - . .
    - D9 | . A4 C5 E5 - - F#5 -
    - G9sus4 A7b13 | G5 - - - F5 - C#5 -
ending: Cmaj9 | E5 - - - - - - -
