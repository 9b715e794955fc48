key: C minor
bpm: 74
swing: 0.61
groove: shuffle
kit: rim
comping: strolling
band: { keys: soft-piano, lead: nylon-guitar, answer: vibraphone, bass: upright-bass }
rain: steady-rain
form: [intro, groove, theme, variation, bridge, break, reprise, outro]
theme:
    - Cm9 | . G4 D5 Eb5 D5 - Bb4 -
    - Fm9 | C5 - - - - - . .
    - Abmaj9 | . C5 G5 Ab5 G5 - Eb5 -
    - G7b13 | F5 - Eb5 - B4 - . .
    - Cm9 | . G4 D5 Eb5 D5 - G5 -
    - Bbm9 Eb9 | F5 - - C5 Db5 - Bb4 -
    - Abmaj9 | . C5 Eb5 F5 Eb5 - C5 -
    - Db9 | Eb5 - - Cb5 - - . .
bridge:
    - Fm9 | G5 - - - Eb5 C5 - Eb5
    - Bb13 | D5 - - - . . Bb4 C5
    - Ebmaj9 | F5 - - - D5 Bb4 - D5
    - Abmaj9 | C5 - - - . . Bb4 C5
    - Dm7b5 | F5 - - - Ab5 F5 - D5
    - G7b9 | B4 - - D5 F5 - . .
    - Abmaj9 | Eb5 - - - G5 Eb5 - C5
    - G7sus4 G7b9 | D5 - C5 - B4 - . .
ending: Cm9 | C5 - - - - - - -
