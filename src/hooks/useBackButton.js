import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress`. The caller that was enabled last wins. */
const useBackButton = (onPress, { isEnabled = true } = {}) => {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handlePress(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
};

export default useBackButton;
