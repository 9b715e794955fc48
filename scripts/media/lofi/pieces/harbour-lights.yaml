key: Bb minor
bpm: 78
swing: 0.62
groove: headnod
kit: deep
comping: pushed
band: { keys: glass-piano, lead: vibraphone, answer: jazz-guitar, bass: fretless-bass }
form: [intro, theme, variation, bridge, echo, break, reprise, outro]
theme:
    - Ebm9 | F5 -,F5 - Db5 Bb4 - . Db5
    - Fm7 | Eb5 - C5 - - - . .
    - Bbm9 | C5 -,C5 - Bb4 Ab4 - . Bb4
    - Bb7b13 | D5 - - - - - . .
    - Ebm9 | F5 -,F5 - Db5 Bb4 - . Db5
    - Fm7 | Eb5 - F5 - Ab5 - F5 Eb5
    - Gbmaj9 | F5 -,F5 - Db5 Bb4 - Ab4 Bb4
    - F7b9 | C5 - - A4 - - . .
bridge:
    - Gbmaj9 | Bb4 - Db5 - F5 - - -
    - Ab13 | . F5 Eb5 C5 Eb5 - - -
    - Dbmaj9 | Ab4 - C5 - Eb5 - - -
    - Bbm9 | . F5 Eb5 Db5 C5 - - -
    - Gbmaj9 | Db5 - F5 - Ab5 - - -
    - Ebm9 | . Gb5 F5 Eb5 Db5 - - -
    - Cm7b5 | Eb5 - Gb5 - F5 - Eb5 -
    - F7b13 | Db5 - - - A4 - . .
ending: Bbm9 | Bb4 - - - - - - -
