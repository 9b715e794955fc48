import { Icon } from './Icon';
import { Line } from './Line';

/** A Line that is a switch from end to end. It shows only what was saved, so it never springs back. */
export function Toggle({ value, onChange, ...props }) {
    return (
        <Line {...props} role='switch' aria-checked={value} onPress={() => onChange(!value)}>
            <Icon
                name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
                tone={value ? 'accent' : 'muted'}
                size={46}
            />
        </Line>
    );
}
