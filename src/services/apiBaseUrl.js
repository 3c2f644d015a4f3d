import { NativeModules } from 'react-native';
import appConfig from '../../app.json';

const DEBUG_API_PORT = 8000;

/** A debug build uses the host that served its bundle. A release build uses app.json. */
export function getApiBaseUrl() {
  if (__DEV__) {
    const { scriptURL } = NativeModules.SourceCode.getConstants();
    return `http://${new URL(scriptURL).hostname}:${DEBUG_API_PORT}`;
  }
  if (!appConfig.apiBaseUrl.startsWith('https://')) {
    throw new Error(
      `Expected an HTTPS apiBaseUrl in app.json, got "${appConfig.apiBaseUrl}"`,
    );
  }
  return appConfig.apiBaseUrl.replace(/\/$/, '');
}
