import { buildPatch } from '../core/patches';
import useRecordForm from './useRecordForm';
import useSession from './useSession';

/**
 * A useRecordForm that saves straight to the server: it updates `record`, or creates one if that
 * is undefined.
 *
 * @param {{ createRecord?: (api: object, body: object) => Promise, updateRecord: (api: object, id: string, patch: object) => Promise }} options
 */
const useSetupForm = ({
  record,
  createRecord,
  updateRecord,
  ...formOptions
}) => {
  const { api, sync, getNowMs } = useSession();

  return useRecordForm({
    isEditing: Boolean(record),
    onCreate: async body => {
      await createRecord(api, body);
      sync.requestSync();
    },
    onUpdate: async values => {
      await updateRecord(
        api,
        record.id,
        buildPatch(values, record.fieldEditedAt, getNowMs()),
      );
      sync.requestSync();
    },
    ...formOptions,
  });
};

export default useSetupForm;
