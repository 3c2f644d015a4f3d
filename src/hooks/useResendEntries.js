import useAction from './useAction';
import useSession from './useSession';

/** Returns a handler that queues rejected or failed `entries` again. */
const useResendEntries = entries => {
  const { outbox, sync } = useSession();

  const [resendEntries] = useAction(async () => {
    await outbox.resendEntries(entries);
    // After a failure, the next sync can otherwise be a minute away.
    sync.requestSync();
  });
  return resendEntries;
};

export default useResendEntries;
