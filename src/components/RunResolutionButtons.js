import Button from '../controls/Button';
import ButtonRow from '../controls/ButtonRow';
import useAction from '../hooks/useAction';
import useConfirmation from '../hooks/useConfirmation';
import useSession from '../hooks/useSession';

const CLOSE_DIALOGS = {
  sent: {
    title: 'Record that it did not start?',
    message:
      'Do this only after you have seen that the unit is idle. You can then launch again.',
    confirmLabel: 'The unit is idle',
  },
  running: {
    title: 'Close this treatment by hand?',
    message:
      'This does not stop the unit. Do it only after you have seen that the treatment has ended.',
    confirmLabel: 'It has ended',
  },
};

/** Lets the user record what they saw on a unit that has not reported it. Sends no command. */
const RunResolutionButtons = ({ run }) => {
  const { devices } = useSession();
  const requestConfirmation = useConfirmation();

  const [handleConfirmStart] = useAction(() => devices.confirmStart(run));
  const [handleClose] = useAction(async () => {
    if (await requestConfirmation(CLOSE_DIALOGS[run.state])) {
      await devices.closeRun(run);
    }
  });

  if (run.state === 'running') {
    return (
      <Button variant="text" label="Close by hand" onPress={handleClose} />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="outline"
        label="It is running"
        onPress={handleConfirmStart}
      />
      <Button
        variant="outline"
        label="It did not start"
        onPress={handleClose}
      />
    </ButtonRow>
  );
};

export default RunResolutionButtons;
