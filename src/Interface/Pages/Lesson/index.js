import { mediaOf } from '@headland/contract';
import { useTranslation } from 'react-i18next';
import Markdown from 'react-native-markdown-display';
import { useDispatch, useSelector } from 'react-redux';

import { selectLesson } from 'Data/App/Lessons';
import { selectQuote } from 'Data/App/Quotes';
import { completeLesson, selectLessonState } from 'Data/User/Course';
import { Button, Line, Notice, Page, Quotation, Scroll, Text, XpPill } from 'Interface/Components';
import { ContentMissing } from 'Interface/Widgets';
import { LESSON_XP } from 'Rules/Xp';
import { LessonVideo } from './LessonVideo';
import { markdownStyles } from './style';

// Left alone, the library would fetch any picture that a text names.
const MARKDOWN_RULES = { image: () => null };

export function Lesson({ navigation, route }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { day } = route.params;
    const lesson = useSelector((all) => selectLesson(all, day));
    const quote = useSelector((all) => selectQuote(all, lesson?.quoteId));
    const state = useSelector((all) => selectLessonState(all, day));
    const video = lesson && mediaOf(lesson, 'video');

    const footer =
        state === 'done' ? (
            <Line icon='check-circle' role='status' title={t('lesson.completed')}>
                <XpPill xp={LESSON_XP} />
            </Line>
        ) : (
            <Button disabled={state === 'locked'} onPress={() => dispatch(completeLesson(day))}>
                {t('lesson.complete')}
            </Button>
        );

    return (
        <Page title={t('academy.state.open', { number: day })} onBack={navigation.goBack} footer={lesson && footer}>
            {lesson ? (
                <Scroll>
                    <Text variant='label' tone='muted'>
                        {lesson.module}
                    </Text>
                    <Text variant='display' role='heading'>
                        {lesson.title}
                    </Text>
                    {video ? (
                        <LessonVideo media={video} durationSec={lesson.durationSec} />
                    ) : (
                        <Notice icon='video-off-outline'>{t('lesson.noVideo')}</Notice>
                    )}
                    <Quotation quote={quote} />
                    <Markdown style={markdownStyles} rules={MARKDOWN_RULES}>
                        {lesson.body}
                    </Markdown>
                </Scroll>
            ) : (
                <ContentMissing kind='lessons' />
            )}
        </Page>
    );
}
