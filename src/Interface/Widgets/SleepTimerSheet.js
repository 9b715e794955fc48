import { useDispatch, useSelector } from 'react-redux';

import { selectTimer } from 'Data/Live/Player';
import { changeSettings, selectSettings } from 'Data/User/Settings';
import { useServices } from 'Managers/Services';
import { END_OF_TRACK } from 'Rules/Timer';
import { TimerSheet } from './TimerSheet';

/** The timer sheet for a track: Start plays it, and sets the timer. */
export function SleepTimerSheet({ track, onClose }) {
    const dispatch = useDispatch();
    const { playback } = useServices();
    const { timerMinutes, timerToEnd } = useSelector(selectSettings);
    const timer = useSelector(selectTimer);
    const ends = track.room === 'lofi';

    const start = (choice) => {
        if (playback.play(track)) {
            playback.timer.set(choice);
        }
        dispatch(
            changeSettings(choice === END_OF_TRACK ? { timerToEnd: true } : { timerToEnd: false, timerMinutes: choice })
        );
    };
    const cancel = () => {
        playback.timer.cancel();
        onClose();
    };

    return (
        <TimerSheet
            words='timer'
            initial={ends && timerToEnd ? END_OF_TRACK : timerMinutes}
            offerEndOfTrack={ends}
            onStart={start}
            onCancelTimer={timer && cancel}
            onClose={onClose}
        />
    );
}
