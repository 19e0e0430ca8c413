import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StackScreen, TabScreen } from '../../components/Screen';
import { ProductSearch } from './ProductSearch';

function ProductBrowser(): ReactNode {
  const navigation = useNavigation();
  return (
    <ProductSearch
      onSelect={({ id }) => navigation.navigate('ProductDetail', { productId: id })}
      onCreate={() => navigation.navigate('ProductEditor')}
    />
  );
}

export function ProductsTabScreen(): ReactNode {
  return (
    <TabScreen title="Products">
      <ProductBrowser />
    </TabScreen>
  );
}

export function ProductSearchScreen(): ReactNode {
  return (
    <StackScreen title="Products">
      <ProductBrowser />
    </StackScreen>
  );
}
