key: F major
bpm: 72
swing: 0.63
groove: shuffle
kit: brushes
comping: strolling
band: { keys: piano, lead: jazz-guitar, answer: clarinet, bass: upright-bass }
form: [intro, groove, theme, bridge, variation, break, reprise, outro]
theme:
    - Fmaj9 | C5 - E5 - G5 - - E5
    - A7b13 | F5 - - C#5 - - . .
    - Bbmaj9 | A4 - D5 - F5 - - D5
    - Eb9 | Db5 - - Bb4 - - . .
    - Fmaj9 | C5 - E5 - G5 - - A5
    - Dm9 | E5 - - C5 - - A4 C5
    - Gm9 | D5 - F5 - A5 - - G5
    - C9sus4 C7b9 | F5 - D5 - E5 - . .
bridge:
    - Cm9 | . G4 Bb4 D5 - C5 Bb4 -
    - F13 | D5 - - A4 - - . .
    - Bbmaj9 | . A4 C5 F5 - D5 C5 -
    - Bbm6 | Db5 - - G4 - - . .
    - Am7 | . A4 C5 E5 - D5 C5 -
    - D7b9 | Eb5 - - C5 - - A4 -
    - Gm9 | D5 - - Bb4 A4 - G4 -
    - C13 | A4 - - - - - . .
ending: Fmaj9 | C5 - - - - - - -
