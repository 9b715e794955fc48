import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    heart: { alignSelf: 'flex-end', marginRight: -10, marginBottom: -10 }
});
