import SetupRecordList from '../../components/SetupRecordList';
import EmptyState from '../../controls/EmptyState';
import { formatActiveIngredient } from '../../core/products';
import useReferenceData from '../../hooks/useReferenceData';
import { joinDetails } from '../../utils/text';

function getProductIcon({ fumigant }) {
  return fumigant ? 'gas-cylinder' : 'flask-outline';
}

function describeProduct(product) {
  return joinDetails([
    product.fumigant && 'Fumigant',
    formatActiveIngredient(product),
  ]);
}

const ProductsScreen = () => {
  const { products } = useReferenceData();

  return (
    <SetupRecordList
      title="Products"
      records={products}
      getIcon={getProductIcon}
      describeRecord={describeProduct}
      emptyState={
        <EmptyState
          icon="flask-outline"
          title="No products yet"
          hint="Add each product from its label, so that technicians can record what they apply."
        />
      }
      addLabel="New product"
      formRouteName="ProductForm"
    />
  );
};

export default ProductsScreen;
