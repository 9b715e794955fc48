minutes: 10
lines:
    - { rest: 4, say: 'Welcome. For the next ten minutes, there is nothing you need to get done.' }
    - { rest: 9, say: 'Lie down somewhere safe, or lean back in a chair. Take a moment to get comfortable.' }
    - { rest: 7, say: 'Let your arms rest by your sides. If you like, close your eyes.' }
    - { rest: 6, say: 'You can move whenever you need to, and leave out anything that does not feel right.' }
    - { rest: 15, say: 'Notice the places where your body is held. Let them take a little more of your weight.' }

    # Breath
    - { rest: 3, say: 'Now breathe in, gently, through your nose.' }
    - { rest: 6, say: 'And let the air out slowly, through your mouth.' }
    - { rest: 3, say: 'Again, an easy breath in.' }
    - { rest: 7, say: 'And a long, slow breath out.' }
    - { rest: 12, say: 'Take one more like that, in your own time.' }
    - { rest: 15, say: 'Now leave the breath alone. It knows what to do.' }

    # Body
    - {
          rest: 4,
          say: 'I will name some parts of the body. Just notice each one. If you feel nothing there, that is fine.'
      }
    - { rest: 7, say: 'Begin with the soles of your feet.' }
    - { rest: 7, say: 'Your ankles, and your lower legs.' }
    - { rest: 9, say: 'Your knees, and your thighs. Let both legs be heavy.' }
    - { rest: 7, say: 'Your hips, and the small of your back.' }
    - { rest: 9, say: 'Your belly, as it rises and falls.' }
    - { rest: 7, say: 'Your chest, and the space between your shoulders.' }
    - { rest: 7, say: 'Follow both arms, all the way down to the hands.' }
    - { rest: 9, say: 'Notice how the fingers curl, when nothing is asked of them.' }
    - { rest: 7, say: 'Now your neck, and your jaw. Leave a little room between your teeth.' }
    - { rest: 8, say: 'Your eyes, and your forehead.' }
    - { rest: 25, say: 'And now the whole body, all at once, resting here.' }

    # Stillness
    - { rest: 7, say: 'Imagine a quiet shore, at the end of a warm day.' }
    - { rest: 20, say: 'As you breathe in, a small wave comes up the sand. As you breathe out, it slides away.' }
    - { rest: 10, say: 'If a thought carries you off, there is no harm done. Another wave is on its way.' }
    - { rest: 70, say: 'I will be quiet for a while now. I will tell you when it is time.' }

    # Return
    - { rest: 7, say: 'Slowly, begin to notice the room around you.' }
    - { rest: 7, say: 'Move your fingers a little, and your toes.' }
    - { rest: 8, say: 'Take a deeper breath, and stretch, if that feels good.' }
    - { rest: 12, say: 'When you are ready, open your eyes. Take your time getting up.' }
