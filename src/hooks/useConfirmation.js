import { useContext } from 'react';
import { ConfirmationContext } from '../context/ConfirmationContext';

/**
 * Returns a function that shows a dialog and resolves with whether the user confirmed.
 *
 * @returns {(options: { title: string, message: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean }) => Promise<boolean>}
 */
const useConfirmation = () => useContext(ConfirmationContext);

export default useConfirmation;
