import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getApiBaseUrl } from './apiBaseUrl';
import { appState } from './appState';
import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { http } from './http';
import { keychain } from './keychain';
import { createNetwork } from './network';
import { permissions } from './permissions';

export function createNativeServices() {
  const apiBaseUrl = getApiBaseUrl();
  return {
    apiBaseUrl,
    appState,
    dateTimePicker,
    files,
    http,
    keychain,
    network: createNetwork(apiBaseUrl),
    permissions,
    storage: createAsyncStorage('pestmark'),
  };
}
