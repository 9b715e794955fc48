import { useEffect, useState } from 'react';

import { DAY, HOUR, MINUTE } from 'Constants/Time';
import { dayOf, timeOf } from 'Utils/Day';
import { SAMPLES } from '../Samples';
import { usePolling } from './usePolling';

const FAULTS = {
    'Delay by 3 s': ['delayMs', 3000, 0],
    Refuse: ['refuse', true, false],
    'Never answer': ['stall', true, false],
    'Wi-Fi login page': ['portal', true, false],
    'Cut at 30%': ['cutAt', 0.3, null],
    'Corrupt media': ['corrupt', true, false]
};
const CLOCK_STEPS = { '−1 day': -DAY, '+10 minutes': 10 * MINUTE, '+1 hour': HOUR, '+1 day': DAY };

const Group = ({ title, children }) => (
    <fieldset className='row'>
        <legend>{title}</legend>
        {children}
    </fieldset>
);

const Check = ({ label, checked, onChange }) => (
    <label>
        <input type='checkbox' checked={Boolean(checked)} onChange={({ target }) => onChange(target.checked)} /> {label}
    </label>
);

const Pick = ({ label, value, options, onChange }) => (
    <label>
        {`${label} `}
        <select value={value} onChange={({ target }) => onChange(target.value)}>
            {options.map((option) => (
                <option key={option}>{option}</option>
            ))}
        </select>
    </label>
);

export function Panel({ preview }) {
    const redraw = usePolling();
    const { phone, kept, keep } = preview;
    const { system, player, stone, notifications, libraries } = phone;
    const [switches, setSwitches] = useState({});
    useEffect(() => {
        preview.setSwitches({}).then(setSwitches, () => {});
    }, [preview]);

    const flip = (changes) => {
        setSwitches({ ...switches, ...changes });
        preview.setSwitches(changes);
    };
    const actAs = (os) => {
        keep({ os });
        location.reload();
    };
    const addRecord = () => stone.records.push({ ts: Math.floor(libraries.now() / 1000), kind: 1, seconds: 300 });

    return (
        <aside aria-label='Control panel' onChange={redraw}>
            <Group title='Connection'>
                <Check label='Airplane mode' checked={kept.airplane} onChange={preview.setAirplane} />
                {Object.entries(FAULTS).map(([label, [name, on, off]]) => (
                    <Check
                        key={name}
                        label={label}
                        checked={switches[name]}
                        onChange={(checked) => flip({ [name]: checked ? on : off })}
                    />
                ))}
            </Group>
            <Group title={`Clock: ${dayOf(libraries.now())} ${timeOf(libraries.now())}`}>
                {Object.entries(CLOCK_STEPS).map(([label, step]) => (
                    <button key={label} onClick={() => keep({ clockShiftMs: kept.clockShiftMs + step })}>
                        {label}
                    </button>
                ))}
                <button onClick={() => keep({ clockShiftMs: 0 })}>Reset</button>
            </Group>
            <Group title='Phone'>
                <Pick label='Act as' value={kept.os} options={['ios', 'android']} onChange={actAs} />
                <Pick
                    label='Identity check'
                    value={system.state.identity}
                    options={['pass', 'cancel', 'error', 'noPasscode']}
                    onChange={(identity) => system.set({ identity })}
                />
                <Check label='Screen locked' checked={system.state.locked} onChange={preview.setLocked} />
                <Check label='In a call' checked={player.inCall} onChange={player.setCall} />
                <Check
                    label={`Notifications allowed (${notifications.triggers.size} scheduled)`}
                    checked={notifications.allowed}
                    onChange={(allowed) => (notifications.allowed = allowed)}
                />
                <button onClick={player.unplug}>Unplug headphones</button>
            </Group>
            <Group title={`Stone: holds ${stone.records.length}`}>
                <Pick
                    label='Radio'
                    value={stone.radio}
                    options={Object.keys(libraries.ble.State)}
                    onChange={(radio) => (stone.radio = radio)}
                />
                <button onClick={addRecord}>Add a record</button>
                <Check
                    label='Drop the link mid-sync'
                    checked={stone.tamper}
                    onChange={(drop) =>
                        (stone.tamper = drop ? (packets) => [...packets.slice(0, packets.length / 2), null] : null)
                    }
                />
            </Group>
            <Group title='Replace all data with a sample'>
                {Object.keys(SAMPLES).map((name) => (
                    <button key={name} onClick={() => preview.loadSample(name)}>
                        {name}
                    </button>
                ))}
            </Group>
        </aside>
    );
}
