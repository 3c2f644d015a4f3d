import EmptyState from '../controls/EmptyState';
import ScreenScrollView from '../controls/ScreenScrollView';

/** Why the camera cannot run. `children` are the buttons of the remedy. */
const CameraProblem = ({ isDenied, deniedHint, children }) => (
  <ScreenScrollView>
    <EmptyState
      icon="camera-off-outline"
      tone="warning"
      title={isDenied ? 'Camera access is off' : 'The camera did not start'}
      hint={
        isDenied
          ? deniedHint
          : 'Close other apps that use the camera, then try again.'
      }
    >
      {children}
    </EmptyState>
  </ScreenScrollView>
);

export default CameraProblem;
