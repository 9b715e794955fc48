key: Db major
bpm: 68
swing: 0.6
groove: sleepy
kit: dusty
comping: broken
band: { keys: tine-piano, lead: soft-piano, answer: celesta, bass: finger-bass }
rain: roof-rain
form: [intro, theme, variation, bridge, break, reprise, outro]
theme:
    - Dbmaj9 | . . Ab5 F5 Eb5 - F5 -
    - Fm7 | C5 - - - - - . .
    - Gbmaj9 | . . Ab5 F5 Db5 - Bb4 -
    - Gbm6 | A4 - - - Db5 - . .
    - Dbmaj9 | . . Ab5 F5 Eb5 - F5 -
    - Bbm9 | C5 - - Db5 Eb5 - F5 -
    - Ebm9 | Bb5 - - F5 - - Db5 -
    - Ab9sus4 | Eb5 - - - - - . .
bridge:
    - Bbm9 | F5 - C5 - F5 - Ab5 -
    - Eb9 | G5 - - F5 - - . .
    - Ebm9 | F5 - Bb4 - Db5 - F5 -
    - Ab13 | Eb5 - - C5 - - . .
    - Fm7 | Eb5 - C5 - Eb5 - Ab5 -
    - Bb7b9 | F5 - - D5 - - . .
    - Gbmaj9 | Db5 - F5 - Ab5 - Bb5 -
    - Ab13sus4 | F5 - - Eb5 - - . .
ending: Dbmaj9 | F5 - - - - - - -
