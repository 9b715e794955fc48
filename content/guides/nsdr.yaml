- id: nsdr-10
  room: nsdr
  title: A short rest
  description: Breath, body and a quiet shore
  audioPath: /media/nsdr/nsdr-10.m4a
  coverPath: /media/covers/nsdr-10.jpg

- id: nsdr-20
  room: nsdr
  title: A long rest
  description: A slow journey into stillness
  audioPath: /media/nsdr/nsdr-20.m4a
  coverPath: /media/covers/nsdr-20.jpg
