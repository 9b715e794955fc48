/** A journal entry's mood, from 1 to 5, as weather. */
export const MOOD_ICONS = {
    1: 'weather-lightning-rainy',
    2: 'weather-rainy',
    3: 'weather-cloudy',
    4: 'weather-partly-cloudy',
    5: 'weather-sunny'
};
