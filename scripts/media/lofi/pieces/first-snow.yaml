key: E major
bpm: 66
swing: 0.57
groove: halftime
kit: brushes
comping: broken
band: { keys: soft-piano, lead: celesta, answer: harp, bass: fretless-bass }
form: [intro, theme, bridge, variation, break, reprise, outro]
theme:
    - Emaj9 | G#5 - D#5 - B4 - - F#5
    - C#m9 | D#5 - - - - - . .
    - Amaj9 | G#5 - E5 - B4 - - C#5
    - B9sus4 | F#5 - - - - - . .
    - Emaj9 | G#5 - D#5 - B4 - - F#5
    - G#m7 | B5 - F#5 - D#5 - - -
    - Amaj9 | G#5 - E5 - C#5 - - B4
    - Am6 | C5 - - - F#5 - . .
bridge:
    - F#m9 | . A4 C#5 E5 G#5 - - -
    - G#m7 | F#5 - D#5 - B4 - . .
    - Amaj9 | . B4 C#5 E5 G#5 - B5 -
    - C#m9 | G#5 - - - D#5 - . .
    - Cmaj9 | . G4 B4 D5 G5 - - -
    - D9 | F#5 - E5 - A4 - . .
    - F#m9 | . A4 C#5 E5 G#5 - E5 -
    - B13sus4 | F#5 - - - C#5 - . .
ending: Emaj9 | G#5 - - - - - - -
