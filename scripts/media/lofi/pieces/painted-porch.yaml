key: Eb major
bpm: 76
swing: 0.6
groove: porch
kit: dusty
comping: held
band: { keys: tine-piano, lead: jazz-guitar, answer: vibraphone, bass: finger-bass }
form: [intro, theme, variation, bridge, break, reprise, echo, outro]
theme:
    - Abmaj9 | . Bb4 C5 Eb5 G5 - -,Eb5 -
    - Gm7 | F5 - D5 - - - . .
    - Fm9 | . Ab4 Bb4 C5 Eb5 - -,C5 -
    - Bb13 | D5 - Bb4 - - - . .
    - Abmaj9 | . Bb4 C5 Eb5 G5 - -,Eb5 -
    - Gm7 Cm9 | F5 - G5 F5 D5 - Bb4 -
    - Fm9 | C5 - - Eb5 G5 - F5 -
    - Bb9sus4 | Eb5 - - C5 - - . .
bridge:
    - Cm9 | G5 - - F5 G5 - D5 -
    - F9 | Eb5 - C5 - A4 - . .
    - Bbm9 | F5 - - Eb5 F5 - C5 -
    - Eb9 | Db5 - Bb4 - G4 - . .
    - Abmaj9 | . C5 Eb5 G5 - - F5 Eb5
    - Db9 | F5 - - Eb5 Cb5 - - -
    - Gm7 C7b9 | Bb4 - D5 - E5 - G5 -
    - Fm9 Bb13 | F5 - - Eb5 D5 - . .
ending: Ebmaj9 | Bb4 - - - - - - -
