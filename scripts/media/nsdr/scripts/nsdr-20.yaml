minutes: 20
lines:
    - { rest: 4, say: 'Welcome. These twenty minutes are for rest. Everything else can wait for you.' }
    - { rest: 12, say: 'Lie down somewhere safe and warm. You may want a blanket, or a pillow under your knees.' }
    - { rest: 8, say: 'Let your feet fall apart, and your hands lie open. Close your eyes, if you wish.' }
    - { rest: 6, say: 'There is no way to do this badly. You can move, or stop, at any time.' }
    - { rest: 12, say: 'Listen for the most distant sound that you can hear.' }
    - { rest: 12, say: 'Now a sound that is closer to you.' }
    - { rest: 15, say: 'And closer still, the sound of your own breathing.' }

    # Breath
    - { rest: 3, say: 'Take a slow breath in, through your nose.' }
    - { rest: 7, say: 'And let it go, with a quiet sigh.' }
    - { rest: 3, say: 'Breathe in again, and feel your ribs widen.' }
    - { rest: 7, say: 'And breathe out, for as long as is easy.' }
    - { rest: 20, say: 'Take two more, at your own pace.' }
    - { rest: 15, say: 'Now let the breath come and go by itself.' }

    # Body
    - {
          rest: 5,
          say: 'We will travel slowly around the body. You do not need to move. Just visit each place as I name it.'
      }
    - { rest: 6, say: 'Start with the thumb of your right hand.' }
    - { rest: 9, say: 'Then each finger, one after another.' }
    - { rest: 6, say: 'The palm of the hand, and the wrist.' }
    - { rest: 6, say: 'Up to the elbow, and on to the shoulder.' }
    - { rest: 6, say: 'Down your right side, to the hip.' }
    - { rest: 6, say: 'The thigh, the knee, and the lower leg.' }
    - { rest: 7, say: 'The heel, the sole of the foot, and all five toes.' }
    - { rest: 15, say: 'Let the whole right side of your body rest.' }
    - { rest: 6, say: 'Now find the thumb of your left hand.' }
    - { rest: 9, say: 'And each of the fingers, in turn.' }
    - { rest: 6, say: 'The middle of the palm, and the back of the hand.' }
    - { rest: 6, say: 'The length of the arm, up to the shoulder.' }
    - { rest: 6, say: 'Down your left side, to the hip.' }
    - { rest: 6, say: 'Along the leg, past the knee, to the ankle.' }
    - { rest: 7, say: 'The foot, and the tips of the toes.' }
    - { rest: 15, say: 'Let the whole left side of your body rest.' }
    - { rest: 9, say: 'Feel your back, from the waist up to the neck.' }
    - { rest: 7, say: 'The weight of your head, where it is held.' }
    - { rest: 7, say: 'Your forehead, and the small muscles around your eyes.' }
    - { rest: 7, say: 'Your cheeks, your jaw, and your tongue.' }
    - { rest: 9, say: 'Your throat, your chest, and your belly.' }
    - { rest: 30, say: 'Now feel the whole body together, lying still.' }

    # Weight and warmth
    - { rest: 22, say: 'Imagine that you are growing heavy, like a stone settling into sand.' }
    - { rest: 22, say: 'Now imagine that you are light, like a leaf on still water.' }
    - { rest: 22, say: 'Find a place in your body that feels warm, or at ease. Stay there a little.' }

    # Counting
    - { rest: 4, say: 'Come back to the breath. Each time you breathe out, count one number down, starting from ten.' }
    - { rest: 65, say: 'If you lose your place, simply start again. You do not have to reach the end.' }
    - { rest: 10, say: 'You can let the numbers go now.' }

    # Stillness
    - { rest: 10, say: 'Picture a green hill beside the sea. You are lying in the grass, out of the wind.' }
    - { rest: 15, say: 'The ground under you is still warm from the sun.' }
    - { rest: 20, say: 'Far away, waves reach the rocks, and the water grows quiet again.' }
    - { rest: 15, say: 'Thoughts may arrive in the same way. You do not have to answer them.' }
    - { rest: 140, say: 'Rest here. I will be quiet for a few minutes, and then I will call you back.' }

    # Return
    - { rest: 9, say: 'Gently now, notice your breathing again.' }
    - { rest: 10, say: 'Remember the room you are in, and feel what you are lying on.' }
    - { rest: 10, say: 'Bring a little movement to your hands, and to your feet.' }
    - { rest: 12, say: 'Stretch, or roll onto your side, and stay there for a breath or two.' }
    - { rest: 14, say: 'Open your eyes when you are ready. Sit up slowly. There is no hurry.' }
