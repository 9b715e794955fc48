// Publishes one day's Herald: npm run herald [-- today | tomorrow | YYYY-MM-DD]. Days are in UTC.
import { loadContent } from '../src/Content/Load.js';
import { openDatabase } from '../src/Database/Database.js';
import { createStoryStore } from '../src/Database/StoryStore.js';
import { artByTheme } from '../src/Herald/Art.js';
import { CalendarDate, dateOf, DAY_MS } from '../src/Herald/Day.js';
import { publishEdition } from '../src/Herald/Edition.js';
import { createChatModel } from '../src/Model/ChatModel.js';
import { checked, reasonOf } from '../src/Refusal.js';
import { HERALD_SETTINGS, modelIn, readSettings } from '../src/Settings.js';
import { oneLine } from '../src/Text.js';

const warn = (message) => console.error(oneLine(message));

async function herald(day = 'today', ...rest) {
    if (rest.length > 0 || day.startsWith('-')) {
        throw new Error('Usage: npm run herald [-- today | tomorrow | YYYY-MM-DD]');
    }
    const daysAhead = ['today', 'tomorrow'].indexOf(day);
    const date = daysAhead < 0 ? checked(CalendarDate, day) : dateOf(Date.now() + daysAhead * DAY_MS);
    const settings = readSettings(HERALD_SETTINGS, process.env);
    const themes = [...artByTheme(loadContent().media).keys()];
    const model = createChatModel(modelIn(settings));
    const database = openDatabase(settings.DATABASE_URL, warn);
    const stories = createStoryStore(database);
    return publishEdition({ date, feeds: settings.HERALD_FEEDS, model, stories, themes, warn }).finally(database.close);
}

herald(...process.argv.slice(2)).then(console.log, (error) => {
    console.error(reasonOf(error));
    process.exitCode = 1;
});
