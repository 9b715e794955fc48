key: D minor
bpm: 70
swing: 0.58
groove: sleepy
kit: rim
comping: held
band: { keys: soft-piano, lead: piano, answer: tine-piano, bass: upright-bass }
form: [intro, groove, theme, variation, bridge, break, reprise, outro]
theme:
    - Dm9 | A5 - - E5 F5 E5 - C5
    - Bbmaj9 | D5 - - - . . A4 C5
    - Gm9 | F5 - - C5 D5 C5 - A4
    - A7b13 | C#5 - - - - - . .
    - Dm9 | A5 - - E5 F5 E5 - C5
    - Bbmaj9 | D5 - - F5 A5 - G5 F5
    - Em7b5 | G5 - - D5 E5 D5 - Bb4
    - A7b9 | A4 - C#5 - E5 - . .
bridge:
    - Gm9 | . D5 F5 A5 - - G5 -
    - C13 | E5 - - D5 - - . .
    - Fmaj9 | . C5 E5 G5 - - E5 -
    - Bbmaj9 | D5 - - C5 - - . .
    - Gm9 | . Bb4 D5 F5 - - A5 -
    - Am7 | G5 - E5 - C5 - . .
    - Ebmaj7#11 | . Bb4 D5 G5 - - A5 G5
    - A7sus4 A7b9 | E5 - D5 - C#5 - . .
ending: Dm9 | D5 - - - - - - -
