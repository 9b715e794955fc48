import { View } from 'react-native';
import { Icon as PaperIcon } from 'react-native-paper';

import { colors } from 'res/themes';

/** A Material Design icon. Screen readers skip it: the control around it has the name. */
export function Icon({ name, tone = 'text', size = 24 }) {
    return (
        <View aria-hidden>
            <PaperIcon source={name} color={colors[tone]} size={size} />
        </View>
    );
}
