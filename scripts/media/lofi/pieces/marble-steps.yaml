key: A minor
bpm: 80
swing: 0.57
groove: headnod
kit: dusty
comping: pulse
band: { keys: piano, lead: harp, answer: vibraphone, bass: upright-bass }
form: [intro, groove, theme, variation, bridge, break, reprise, echo, outro]
theme:
    - Am9 | A4 B4 C5 E5 - - D5 -
    - Dm9 | E5 - - - A4 - . .
    - G13 | G4 A4 B4 E5 - - D5 -
    - Cmaj9 | D5 - - - G4 - . .
    - Fmaj9 | C5 D5 E5 A5 - - G5 -
    - Bm7b5 | F5 - - E5 D5 - A4 -
    - E7sus4 | B4 - D5 E5 - - D5 -
    - E7b9 | B4 - - - G#4 - . .
bridge:
    - Dm9 | A5 - G5 F5 E5 - - -
    - Em7 | G5 - E5 D5 B4 - - -
    - Fmaj9 | E5 - D5 C5 A4 - C5 -
    - Em7 | B4 - - - - - . .
    - Dm9 | A5 - G5 F5 E5 - - -
    - Cmaj9 | G5 - E5 D5 B4 - D5 -
    - Bbmaj7#11 | E5 - - D5 A4 - - -
    - E7b13 | C5 - - - G#4 - . .
ending: Am9 | A4 - - - - - - -
