import { QUESTION_MAX_CHARS, questionLength } from '@headland/contract';
import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { sessionChanged } from 'Data/Live/Session';
import { useServices } from 'Managers/Services';

/** The question being typed. It is held in the store, so it is still there after a look at another screen. */
export function useQuestion() {
    const dispatch = useDispatch();
    const { mentor } = useServices();
    const text = useSelector((state) => state.session.question);
    const setText = (question) => dispatch(sessionChanged({ question }));
    const saving = useRef(false);
    const length = questionLength(text);

    const send = async () => {
        if (!saving.current) {
            saving.current = true;
            if (await mentor.ask(text)) {
                setText('');
            }
            saving.current = false;
        }
    };

    return { text, setText, length, max: QUESTION_MAX_CHARS, send };
}
