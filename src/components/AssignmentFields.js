import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import Button from '../controls/Button';
import FormField from '../controls/FormField';
import SelectField from '../controls/SelectField';
import { getLicenseError, listHeldLicenses } from '../core/assignment';
import { getErrorMessage } from '../core/errorMessages';
import { getOnlyId } from '../core/formValues';
import { describeExpiry } from '../core/licenses';
import { listUserOptions } from '../core/users';
import useReferenceData from '../hooks/useReferenceData';
import useToday from '../hooks/useToday';
import { findById } from '../utils/arrays';
import { joinDetails } from '../utils/text';

/**
 * Edits the `assigneeId` and `licenseId` of `form`, for `workOrders`. An assignment that
 * `isUnchanged` is accepted as it is, so that the other fields of an old order stay editable.
 */
const AssignmentFields = ({
  form,
  workOrders,
  isUnchanged = false,
  onAddLicense,
}) => {
  const { control, setValue, clearErrors } = form;
  const { branch, users, licenses } = useReferenceData();
  const calendar = { today: useToday(), timeZone: branch.timeZone };
  const [assigneeId, licenseId] = useWatch({
    control,
    name: ['assigneeId', 'licenseId'],
  });

  const heldLicenses = listHeldLicenses(licenses, assigneeId);
  const hasNoLicense = assigneeId !== null && heldLicenses.length === 0;
  const isLicenseHeld = Boolean(findById(heldLicenses, licenseId));
  const onlyLicenseId =
    getOnlyId(heldLicenses) ??
    getOnlyId(
      heldLicenses.filter(
        license => !getLicenseError(license, workOrders, calendar),
      ),
    );

  useEffect(() => {
    if (!isLicenseHeld) {
      setValue('licenseId', onlyLicenseId);
      clearErrors('licenseId');
    }
  }, [assigneeId, isLicenseHeld, onlyLicenseId, setValue, clearErrors]);

  const describeLicenses = user =>
    listHeldLicenses(licenses, user.id)
      .map(license => license.type)
      .join(', ') || 'No license';
  const validateAssignee = id => {
    if (id === null) {
      return 'Choose a technician.';
    }
    return (
      isUnchanged ||
      findById(users, id).isActive ||
      getErrorMessage({ code: 'assignee_inactive' })
    );
  };
  const validateLicense = id => {
    if (assigneeId === null) {
      return true;
    }
    if (id === null) {
      return hasNoLicense
        ? 'Add a license for this person first.'
        : 'Choose a license.';
    }
    return (
      isUnchanged ||
      (getLicenseError(findById(licenses, id), workOrders, calendar) ?? true)
    );
  };

  return (
    <>
      <FormField
        component={SelectField}
        control={control}
        name="assigneeId"
        rules={{ validate: validateAssignee }}
        label="Technician"
        options={listUserOptions(
          users.filter(user => user.isActive || user.id === assigneeId),
          describeLicenses,
        )}
      />
      <FormField
        component={SelectField}
        control={control}
        name="licenseId"
        rules={{ validate: validateLicense }}
        label="License"
        placeholder={assigneeId ? undefined : 'Choose a technician first'}
        hint={hasNoLicense && 'This person has no license yet.'}
        disabled={heldLicenses.length === 0}
        options={heldLicenses.map(license => ({
          value: license.id,
          label: joinDetails([license.type, license.number]),
          detail: describeExpiry(license, calendar.today),
        }))}
      />
      {hasNoLicense && onAddLicense && (
        <Button
          variant="outline"
          icon="plus"
          label="Add a license"
          onPress={() => onAddLicense(assigneeId)}
        />
      )}
    </>
  );
};

export default AssignmentFields;
