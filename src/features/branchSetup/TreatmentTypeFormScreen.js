import {
  createTreatmentType,
  updateTreatmentType,
} from '../../api/treatmentTypesApi';
import ArchivedField from '../../components/ArchivedField';
import ExposureTargetFields from '../../components/ExposureTargetFields';
import FormScreen from '../../components/FormScreen';
import FieldFrame from '../../controls/FieldFrame';
import FormCheckboxRow from '../../controls/FormCheckboxRow';
import FormTextField from '../../controls/FormTextField';
import Icon from '../../controls/Icon';
import RowCard from '../../controls/RowCard';
import { DEVICE_TYPES } from '../../core/deviceTypes';
import {
  formatExposureTargetFields,
  parseExposureTargetFields,
} from '../../core/exposureTargetInput';
import { buildNameRules } from '../../core/textRules';
import useReferenceRecord from '../../hooks/useReferenceRecord';
import useSetupForm from '../../hooks/useSetupForm';

const NAME_RULES = buildNameRules('Enter a name, such as Heat treatment.');
const NEW_TYPE = {
  name: '',
  requiresPlan: false,
  requiresProduct: false,
  deviceTypes: [],
  exposureTarget: null,
};

function buildFormValues(type) {
  return {
    name: type.name,
    requiresPlan: type.requiresPlan,
    requiresProduct: type.requiresProduct,
    isDeviceUsed: Object.fromEntries(
      Object.keys(DEVICE_TYPES).map(deviceType => [
        deviceType,
        type.deviceTypes.includes(deviceType),
      ]),
    ),
    exposureTarget: formatExposureTargetFields(type.exposureTarget),
    isArchived: type.isArchived,
  };
}

function parseValues({ name, isDeviceUsed, exposureTarget, ...flags }) {
  return {
    ...flags,
    name: name.trim(),
    deviceTypes: Object.keys(DEVICE_TYPES).filter(
      deviceType => isDeviceUsed[deviceType],
    ),
    exposureTarget: parseExposureTargetFields(exposureTarget),
  };
}

const TreatmentTypeFormScreen = ({ route }) => {
  const type = useReferenceRecord('treatmentTypes', route.params?.recordId);
  const { form, submitForm } = useSetupForm({
    record: type,
    createRecord: createTreatmentType,
    updateRecord: updateTreatmentType,
    defaultValues: buildFormValues(type ?? NEW_TYPE),
    parseValues,
    successMessage: 'Treatment type saved',
  });
  const { control } = form;

  return (
    <FormScreen
      isOnlineOnly
      title={type ? 'Edit treatment type' : 'New treatment type'}
      control={control}
      submitLabel="Save treatment type"
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="name"
        rules={NAME_RULES}
        label="Name"
        hint={type && 'Changes also apply to the open orders of this type.'}
      />
      <FieldFrame label="Needed to complete an order">
        <RowCard>
          <FormCheckboxRow
            control={control}
            name="requiresPlan"
            title="A plan"
            subtitle="An outline with measurement points"
          />
          <FormCheckboxRow
            control={control}
            name="requiresProduct"
            title="A product record"
            subtitle="What was applied, and how much"
          />
        </RowCard>
      </FieldFrame>
      <FieldFrame label="Devices used">
        <RowCard>
          {Object.entries(DEVICE_TYPES).map(([deviceType, { label, icon }]) => (
            <FormCheckboxRow
              key={deviceType}
              control={control}
              name={`isDeviceUsed.${deviceType}`}
              leading={<Icon name={icon} />}
              title={label}
            />
          ))}
        </RowCard>
      </FieldFrame>
      <ExposureTargetFields form={form} emptyLabel="None" />
      {type && (
        <ArchivedField
          control={control}
          hint="Not offered for new orders. Existing orders keep it."
        />
      )}
    </FormScreen>
  );
};

export default TreatmentTypeFormScreen;
