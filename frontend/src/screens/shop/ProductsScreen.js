import { ProductList } from '../../components/catalogue/ProductList';
import { Screen } from '../../components/layout/Screen';
import { useCategories } from '../../hooks/catalogue/useCatalogue';

export function ProductsScreen({ navigation, route }) {
  const categoryId = route.params?.categoryId;
  const category = useCategories().data?.find(({ id }) => id === categoryId);
  return (
    <Screen title={category?.name ?? 'Products'}>
      <ProductList categoryId={categoryId} onClear={() => navigation.setParams({ categoryId: undefined })} />
    </Screen>
  );
}
