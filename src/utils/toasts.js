import Toast from 'react-native-toast-message';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 7000;

export function showSuccessToast(message) {
  Toast.show({
    type: 'success',
    text1: message,
    visibilityTime: SUCCESS_DURATION_MS,
  });
}

export function showErrorToast(message) {
  Toast.show({
    type: 'error',
    text1: message,
    visibilityTime: ERROR_DURATION_MS,
  });
}
