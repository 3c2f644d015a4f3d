import { useForm, useWatch } from 'react-hook-form';
import FormScreen from '../../components/FormScreen';
import Banner from '../../controls/Banner';
import DateTimeField from '../../controls/DateTimeField';
import FormField from '../../controls/FormField';
import FormTextField from '../../controls/FormTextField';
import SelectField from '../../controls/SelectField';
import { listSelectableRecords } from '../../core/formValues';
import { formatActiveIngredient } from '../../core/products';
import { buildNameRules } from '../../core/textRules';
import { formatWorkOrderName } from '../../core/workOrders';
import useFormSubmission from '../../hooks/useFormSubmission';
import useReferenceData from '../../hooks/useReferenceData';
import useSession from '../../hooks/useSession';
import useWorkOrder from '../../hooks/useWorkOrder';
import { findById } from '../../utils/arrays';
import { buildApplicationEdit, EMPTY_VALUES } from './applicationForm';
import AmountFields from './controls/AmountFields';

const TEXT_FIELDS = [
  {
    name: 'lot',
    label: 'Lot number',
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
  { name: 'method', label: 'Method' },
  { name: 'treatedSite', label: 'Commodity or site treated' },
  { name: 'targetPest', label: 'Target pest' },
];

const ProductApplicationFormScreen = ({ route }) => {
  const { edits, getNowMs } = useSession();
  const workOrder = useWorkOrder(route.params.workOrderId);
  const referenceData = useReferenceData();
  const form = useForm({ defaultValues: EMPTY_VALUES });
  const { control } = form;
  const product = findById(
    referenceData.products,
    useWatch({ control, name: 'productId' }),
  );
  const options = listSelectableRecords(
    referenceData.products,
    product?.id,
  ).map(item => ({
    value: item.id,
    label: item.name,
    detail: formatActiveIngredient(item),
  }));

  const { submitForm } = useFormSubmission(form, {
    successMessage: 'Product recorded',
    saveValues: values =>
      edits.saveEdit(
        buildApplicationEdit({
          values,
          workOrder,
          referenceData,
          nowMs: getNowMs(),
        }),
      ),
  });
  const handleChangeProduct = ({ target }) => {
    const { defaultUnit, defaultMethod } = findById(
      referenceData.products,
      target.value,
    );
    form.setValue('unit', defaultUnit, { shouldValidate: true });
    form.setValue('method', defaultMethod);
  };
  const validateTime = appliedAt =>
    !appliedAt ||
    Date.parse(appliedAt) <= getNowMs() ||
    'Choose a time that is not in the future.';

  return (
    <FormScreen
      title="Record a product"
      subtitle={formatWorkOrderName(workOrder)}
      control={control}
      submitLabel="Save"
      onSubmit={submitForm}
    >
      <FormField
        component={SelectField}
        control={control}
        name="productId"
        label="Product"
        options={options}
        disabled={options.length === 0}
        hint={
          options.length === 0 &&
          'Your branch has no products yet. A coordinator adds them in Setup.'
        }
        rules={{ required: 'Choose a product.', onChange: handleChangeProduct }}
      />
      {product?.fumigant && (
        <Banner
          isInline
          tone="warning"
          icon="alert-outline"
          message={
            workOrder.aerationStartedAt
              ? 'This is a fumigant. Aeration and clearance must be done again.'
              : 'This is a fumigant. The order stays under gas until clearance is issued.'
          }
        />
      )}
      <AmountFields
        form={form}
        product={product}
        siteData={workOrder.siteData}
        onNext={() => form.setFocus('lot')}
      />
      {TEXT_FIELDS.map((fieldProps, index) => {
        const nextField = TEXT_FIELDS[index + 1];
        return (
          <FormTextField
            key={fieldProps.name}
            control={control}
            rules={buildNameRules()}
            onNext={nextField && (() => form.setFocus(nextField.name))}
            {...fieldProps}
          />
        );
      })}
      <FormField
        component={DateTimeField}
        control={control}
        name="appliedAt"
        label="Applied"
        placeholder="Now"
        rules={{ validate: validateTime }}
      />
    </FormScreen>
  );
};

export default ProductApplicationFormScreen;
