import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import useColors from '../hooks/styles/useColors';

/** @param {{ progress: number, label: string }} props `progress` is from 0 to 1. */
const ProgressBar = ({ progress, label, tone = 'primary' }) => {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();

  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      animated={!isMotionReduced}
      borderWidth={0}
      color={colors[tone]}
      unfilledColor={colors.neutralTint}
      progress={progress}
      width={null}
    />
  );
};

export default ProgressBar;
