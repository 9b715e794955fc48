import { Image as WebImage } from 'react-native';

import { colors, fonts } from 'res/themes';
import { dayOf, momentOn, timeOf } from 'Utils/Day';
import { useAddress } from './FileAddress';

const inputStyle = {
    height: 48,
    padding: '0 12px',
    font: `16px ${fonts.sans}`,
    color: colors.text,
    colorScheme: 'dark',
    background: colors.sheet,
    border: `1px solid ${colors.track}`,
    borderRadius: 12
};

function DateTimePicker({ mode, value, onValueChange, testID, accessibilityLabel }) {
    const change = ({ target }) => {
        const date = mode === 'date' ? momentOn(target.value) : momentOn(dayOf(value), target.value);
        // A year being typed passes through 0001, 0019 and 0198.
        if (target.value && date.getFullYear() >= 1000) {
            onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
        }
    };
    return (
        <input
            type={mode}
            data-testid={testID}
            aria-label={accessibilityLabel}
            defaultValue={(mode === 'date' ? dayOf : timeOf)(value)}
            max={mode === 'date' ? '9999-12-31' : undefined}
            onChange={change}
            style={inputStyle}
        />
    );
}

/** The native views, as a browser has them. */
export function createViews(files) {
    function Image({ source, ...props }) {
        const uri = useAddress(source.uri, files);
        return uri && <WebImage {...props} source={{ uri }} />;
    }

    function Video({ source, controls, onError }) {
        const address = useAddress(source.uri, files);
        return (
            address && (
                <video
                    src={address}
                    controls={controls}
                    autoPlay
                    onError={onError}
                    style={{ width: '100%', height: '100%' }}
                />
            )
        );
    }

    return { DateTimePicker, Image, Video };
}
