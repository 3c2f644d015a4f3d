import { useCallback, useState } from 'react';
import { ConfirmationContext } from '../context/ConfirmationContext';
import ConfirmationDialog from './ConfirmationDialog';

/** Shows the dialogs that useConfirmation requests. */
const ConfirmationProvider = ({ children }) => {
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    options => new Promise(resolve => setRequest({ options, resolve })),
    [],
  );

  const handleAnswer = isConfirmed => {
    setRequest(null);
    request.resolve(isConfirmed);
  };

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmationDialog {...request.options} onAnswer={handleAnswer} />
      )}
    </ConfirmationContext>
  );
};

export default ConfirmationProvider;
