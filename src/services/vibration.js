import { Vibration } from 'react-native';

export const vibration = { vibrate: () => Vibration.vibrate() };
