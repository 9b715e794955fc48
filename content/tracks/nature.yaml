- id: headland-waves
  room: nature
  title: Waves on the Headland
  description: Slow surf on rock
  audioPath: /media/nature/headland-waves.aac
  coverPath: /media/covers/headland-waves.jpg

- id: steady-rain
  room: nature
  title: Steady Rain
  description: Even rain on a garden
  audioPath: /media/nature/steady-rain.aac
  coverPath: /media/covers/steady-rain.jpg

- id: forest-dawn
  room: nature
  title: Forest at Dawn
  description: Birdsong in a spring wood
  audioPath: /media/nature/forest-dawn.aac
  coverPath: /media/covers/forest-dawn.jpg

- id: campfire
  room: nature
  title: Campfire
  description: Low flames and crackling logs
  audioPath: /media/nature/campfire.aac
  coverPath: /media/covers/campfire.jpg

- id: roof-rain
  room: nature
  title: Rain on the Roof
  description: Soft drumming overhead
  audioPath: /media/nature/roof-rain.aac
  coverPath: /media/covers/roof-rain.jpg

- id: calm-shore
  room: nature
  title: Calm Shore
  description: Small waves on shingle
  audioPath: /media/nature/calm-shore.aac
  coverPath: /media/covers/calm-shore.jpg

- id: mountain-stream
  room: nature
  title: Mountain Stream
  description: Quick water over stones
  audioPath: /media/nature/mountain-stream.aac
  coverPath: /media/covers/mountain-stream.jpg

- id: pine-wind
  room: nature
  title: Wind in the Pines
  description: Long gusts in the treetops
  audioPath: /media/nature/pine-wind.aac
  coverPath: /media/covers/pine-wind.jpg

- id: distant-thunder
  room: nature
  title: Distant Thunder
  description: A far storm and soft rain
  audioPath: /media/nature/distant-thunder.aac
  coverPath: /media/covers/distant-thunder.jpg

- id: summer-night
  room: nature
  title: Summer Night
  description: Crickets in a warm meadow
  audioPath: /media/nature/summer-night.aac
  coverPath: /media/covers/summer-night.jpg

- id: hearth-rain
  room: nature
  title: Hearth and Rain
  description: A fire indoors, rain outside
  audioPath: /media/nature/hearth-rain.aac
  coverPath: /media/covers/hearth-rain.jpg

- id: night-stream
  room: nature
  title: Stream at Night
  description: A slow brook and crickets
  audioPath: /media/nature/night-stream.aac
  coverPath: /media/covers/night-stream.jpg
