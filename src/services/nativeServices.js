import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getApiBaseUrl } from './apiBaseUrl';
import { appState } from './appState';
import { bluetooth } from './bluetooth';
import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { gallery } from './gallery';
import { http } from './http';
import { keepAwake } from './keepAwake';
import { keychain } from './keychain';
import { createNetwork } from './network';
import { permissions } from './permissions';
import PhotoCamera from './PhotoCamera';
import QrScanner from './qrScanner/QrScanner';
import { share } from './share';
import { vibration } from './vibration';
import { webSocket } from './webSocket';

export function createNativeServices() {
  const apiBaseUrl = getApiBaseUrl();
  return {
    apiBaseUrl,
    appState,
    bluetooth,
    dateTimePicker,
    files,
    gallery,
    http,
    keepAwake,
    keychain,
    network: createNetwork(apiBaseUrl),
    permissions,
    PhotoCamera,
    share,
    QrScanner,
    storage: createAsyncStorage('pestmark'),
    vibration,
    webSocket,
  };
}
