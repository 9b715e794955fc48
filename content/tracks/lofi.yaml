- id: painted-porch
  room: lofi
  title: Painted Porch
  description: Warm keys and a slow guitar
  audioPath: /media/lofi/painted-porch.m4a
  coverPath: /media/covers/painted-porch.jpg
- id: night-letters
  room: lofi
  title: Night Letters
  description: Soft piano by candlelight
  audioPath: /media/lofi/night-letters.m4a
  coverPath: /media/covers/night-letters.jpg
- id: olive-grove
  room: lofi
  title: Olive Grove
  description: Nylon guitar in the shade
  audioPath: /media/lofi/olive-grove.m4a
  coverPath: /media/covers/olive-grove.jpg
- id: window-seat
  room: lofi
  title: Window Seat
  description: Quiet keys, rain on the roof
  audioPath: /media/lofi/window-seat.m4a
  coverPath: /media/covers/window-seat.jpg
- id: harbour-lights
  room: lofi
  title: Harbour Lights
  description: Vibraphone over dark water
  audioPath: /media/lofi/harbour-lights.m4a
  coverPath: /media/covers/harbour-lights.jpg
- id: slow-ferry
  room: lofi
  title: Slow Ferry
  description: Brushes and an easy swing
  audioPath: /media/lofi/slow-ferry.m4a
  coverPath: /media/covers/slow-ferry.jpg
- id: marble-steps
  room: lofi
  title: Marble Steps
  description: Harp and piano, step by step
  audioPath: /media/lofi/marble-steps.m4a
  coverPath: /media/covers/marble-steps.jpg
- id: paper-lanterns
  room: lofi
  title: Paper Lanterns
  description: Kalimba on a warm evening
  audioPath: /media/lofi/paper-lanterns.m4a
  coverPath: /media/covers/paper-lanterns.jpg
- id: wet-cobbles
  room: lofi
  title: Wet Cobbles
  description: A guitar walks home in rain
  audioPath: /media/lofi/wet-cobbles.m4a
  coverPath: /media/covers/wet-cobbles.jpg
- id: lemon-tree
  room: lofi
  title: Lemon Tree
  description: Marimba for a bright morning
  audioPath: /media/lofi/lemon-tree.m4a
  coverPath: /media/covers/lemon-tree.jpg
- id: last-train
  room: lofi
  title: Last Train
  description: A steady roll under the moon
  audioPath: /media/lofi/last-train.m4a
  coverPath: /media/covers/last-train.jpg
- id: first-snow
  room: lofi
  title: First Snow
  description: Celesta, barely falling
  audioPath: /media/lofi/first-snow.m4a
  coverPath: /media/covers/first-snow.jpg
