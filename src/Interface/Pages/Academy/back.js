import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectLesson, selectModules } from 'Data/App/Lessons';
import { selectCompleted, selectCourseDay } from 'Data/User/Course';

/** The course as rows: every module's heading, and the lessons of the one that is open. Today's is open at first. */
export function useAcademy() {
    const modules = useSelector(selectModules);
    const completed = useSelector(selectCompleted);
    const todays = useSelector((state) => selectLesson(state, selectCourseDay(state)));
    const [toggled, setToggled] = useState({});

    const rows = modules.flatMap(({ title, lessons }, index) => {
        const open = toggled[title] ?? title === todays?.module;
        const heading = {
            key: `${index} ${title}`,
            title,
            number: index + 1,
            total: lessons.length,
            done: lessons.filter(({ day }) => completed[day]).length,
            open,
            toggle: () => setToggled({ ...toggled, [title]: !open })
        };
        return [heading, ...(open ? lessons.map((lesson) => ({ key: String(lesson.day), lesson })) : [])];
    });

    return { rows, todays, todaysDone: Boolean(completed[todays?.day]) };
}
