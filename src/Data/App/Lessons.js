import { createSelector } from '@reduxjs/toolkit';

import { kindSelectors } from './Content';

export const [selectLessons, selectLesson] = kindSelectors('lessons');

/** The course as `{ title, lessons }` for each module, in order. */
export const selectModules = createSelector([selectLessons], (lessons) => {
    const modules = [];
    for (const lesson of lessons) {
        if (modules[modules.length - 1]?.title !== lesson.module) {
            modules.push({ title: lesson.module, lessons: [] });
        }
        modules[modules.length - 1].lessons.push(lesson);
    }
    return modules;
});
