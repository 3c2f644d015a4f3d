import { useWatch } from 'react-hook-form';
import { createProduct, updateProduct } from '../../api/productsApi';
import ArchivedField from '../../components/ArchivedField';
import FormScreen from '../../components/FormScreen';
import FormCheckboxRow from '../../controls/FormCheckboxRow';
import FormDecimalField from '../../controls/FormDecimalField';
import FormTextField from '../../controls/FormTextField';
import RowCard from '../../controls/RowCard';
import { MAX_UNIT_LENGTH } from '../../core/limits';
import { buildNameRules, buildTextRules } from '../../core/textRules';
import useReferenceRecord from '../../hooks/useReferenceRecord';
import useSetupForm from '../../hooks/useSetupForm';
import FumigantFields from './controls/FumigantFields';
import { buildFormValues, NEW_PRODUCT, parseValues } from './productForm';

const ProductFormScreen = ({ route }) => {
  const product = useReferenceRecord('products', route.params?.recordId);
  const { form, submitForm } = useSetupForm({
    record: product,
    createRecord: createProduct,
    updateRecord: updateProduct,
    defaultValues: buildFormValues(product ?? NEW_PRODUCT),
    parseValues,
    successMessage: 'Product saved',
  });
  const { control, setFocus } = form;
  const isFumigant = useWatch({ control, name: 'isFumigant' });

  return (
    <FormScreen
      isOnlineOnly
      title={product ? 'Edit product' : 'New product'}
      control={control}
      submitLabel="Save product"
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint={
          product &&
          'Applications that are already recorded keep the old details.'
        }
        rules={buildNameRules('Enter the name on the label.')}
        onNext={() => setFocus('registrationNumber')}
      />
      <FormTextField
        control={control}
        name="registrationNumber"
        label="Registration number"
        autoCapitalize="characters"
        autoCorrect={false}
        rules={buildNameRules()}
        onNext={() => setFocus('activeIngredient')}
      />
      <FormTextField
        control={control}
        name="activeIngredient"
        label="Active ingredient"
        rules={buildNameRules('Enter the active ingredient.')}
        onNext={() => setFocus('activeIngredientPct')}
      />
      <FormDecimalField
        control={control}
        name="activeIngredientPct"
        label="Concentration"
        unit="%"
        min={0}
        max={100}
        requiredMessage="Enter the percentage on the label."
        onNext={() => setFocus('defaultUnit')}
      />
      <FormTextField
        control={control}
        name="defaultUnit"
        label="Usual unit"
        placeholder="For example, kg, L or tablets"
        autoCapitalize="none"
        autoCorrect={false}
        rules={buildTextRules({
          maxLength: MAX_UNIT_LENGTH,
          requiredMessage: 'Enter the unit that amounts are recorded in.',
        })}
        onNext={() => setFocus('defaultMethod')}
      />
      <FormTextField
        control={control}
        name="defaultMethod"
        label="Usual method"
        rules={buildNameRules()}
      />
      <RowCard>
        <FormCheckboxRow
          control={control}
          name="isFumigant"
          title="Fumigant"
          subtitle="Puts an order under gas until it is cleared"
        />
      </RowCard>
      {isFumigant && <FumigantFields form={form} />}
      {product && (
        <ArchivedField
          control={control}
          hint="No longer offered to technicians"
        />
      )}
    </FormScreen>
  );
};

export default ProductFormScreen;
