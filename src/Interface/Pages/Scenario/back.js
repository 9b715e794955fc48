import { useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { selectQuote } from 'Data/App/Quotes';
import { selectScenario } from 'Data/App/Scenarios';
import { answerScenario } from 'Data/User/Attempts';
import { shuffle } from 'Utils/Random';

/** Given an earlier `answer`, the page opens on its outcome. */
export function useScenario({ id, answer: earlier }) {
    const dispatch = useDispatch();
    const store = useStore();
    // Read once, so that a refresh cannot change the options under a thumb.
    const [scenario] = useState(() => selectScenario(store.getState(), id));
    const [options, setOptions] = useState(() => shuffle(scenario.options));
    const [answer, setAnswer] = useState(earlier);
    const choosing = useRef(false);

    const choose = async (option) => {
        if (!choosing.current) {
            choosing.current = true;
            const saved = await dispatch(answerScenario(scenario, option));
            choosing.current = saved !== null;
            setAnswer(saved);
        }
    };
    const replay = () => {
        choosing.current = false;
        setOptions(shuffle(options));
        setAnswer(null);
    };

    return {
        scenario,
        options,
        chosen: options.find((option) => option.id === answer?.optionId),
        xp: answer?.xp,
        quote: useSelector((state) => selectQuote(state, scenario.quoteId)),
        choose,
        replay
    };
}
