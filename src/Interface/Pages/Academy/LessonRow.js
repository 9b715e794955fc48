import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectLessonState } from 'Data/User/Course';
import { selectProfile } from 'Data/User/Profile';
import { Line } from 'Interface/Components';
import { unlockDay } from 'Rules/Academy';

const LOOKS = {
    done: { icon: 'check-circle', tone: 'reason' },
    open: { icon: 'play-circle-outline', tone: 'accent' },
    locked: { icon: 'lock-outline', tone: 'dim' }
};

export const LessonRow = memo(function LessonRow({ lesson }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const state = useSelector((all) => selectLessonState(all, lesson.day));
    const startDate = useSelector((all) => selectProfile(all).startDate);
    return (
        <Line
            {...LOOKS[state]}
            accessible
            testID={`lesson-${lesson.day}`}
            title={lesson.title}
            detail={t(`academy.state.${state}`, { number: lesson.day, day: unlockDay(startDate, lesson.day) })}
            onPress={state === 'locked' ? undefined : () => navigation.navigate('Lesson', { day: lesson.day })}
        />
    );
});
