import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getApiBaseUrl } from './apiBaseUrl';
import { appState } from './appState';
import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { gallery } from './gallery';
import { http } from './http';
import { keychain } from './keychain';
import { createNetwork } from './network';
import { permissions } from './permissions';
import PhotoCamera from './PhotoCamera';
import { share } from './share';
import { webSocket } from './webSocket';

export function createNativeServices() {
  const apiBaseUrl = getApiBaseUrl();
  return {
    apiBaseUrl,
    appState,
    dateTimePicker,
    files,
    gallery,
    http,
    keychain,
    network: createNetwork(apiBaseUrl),
    permissions,
    PhotoCamera,
    share,
    storage: createAsyncStorage('pestmark'),
    webSocket,
  };
}
