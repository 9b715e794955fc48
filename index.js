import * as fs from '@dr.pogodin/react-native-fs';
import * as notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import axios from 'axios';
import { AppRegistry, AppState, Image, Linking, PermissionsAndroid, Platform } from 'react-native';
import Biometrics from 'react-native-biometrics';
import * as ble from 'react-native-ble-plx';
import Config from 'react-native-config';
import haptics from 'react-native-haptic-feedback';
import * as localize from 'react-native-localize';
import SQLite from 'react-native-sqlite-storage';
import * as trackPlayer from 'react-native-track-player';
import Video from 'react-native-video';

import { Runtime } from 'App/Runtime';
import { backendAddress } from 'Device/Backend';
import { App } from './App';
import { name } from './app.json';

const runtime = new Runtime({
    AppState,
    AsyncStorage,
    Biometrics,
    DateTimePicker,
    Image,
    Linking,
    NetInfo,
    PermissionsAndroid,
    Platform,
    SQLite,
    Video,
    axios,
    backendUrl: backendAddress(Config.BACKEND_URL, { allowHttp: __DEV__ }),
    ble,
    fs,
    haptics,
    keepAwake,
    localize,
    notifee,
    now: () => Date.now(),
    trackPlayer
});

const Root = () => <App runtime={runtime} />;

AppRegistry.registerComponent(name, () => Root);
trackPlayer.default.registerPlaybackService(() => runtime.playbackService);
