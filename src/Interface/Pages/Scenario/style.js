import { StyleSheet } from 'react-native';

export default StyleSheet.create({
    situation: { marginTop: 12, marginBottom: 16 }
});
