import { useNavigation } from '@react-navigation/native';
import { useVineyards } from '../api/vineyardQueries';
import { useUser } from '../auth/SessionProvider';
import type { EmptyStateProps } from './states';

/** The first step for an account without vineyards, or null if it has some. */
export function useNoVineyardsState(): EmptyStateProps | null {
  const navigation = useNavigation();
  const { role } = useUser();
  const { data: vineyards } = useVineyards();
  if (vineyards?.length !== 0) return null;
  if (role === 'grower') {
    return {
      icon: 'leaf-outline',
      title: 'No vineyards yet',
      message:
        'Give Rowrose a place and a variety. It works out the growth stage, the disease risk and when to spray.',
      action: {
        label: 'Add your first vineyard',
        icon: 'add-outline',
        onPress: () => navigation.navigate('VineyardEditor'),
      },
    };
  }
  return {
    icon: 'people-outline',
    title: 'No vineyards linked yet',
    message:
      'Ask a grower for an invitation code. They make one in Rowrose under Settings, Sharing.',
    action: {
      label: 'Enter an invitation code',
      icon: 'key-outline',
      onPress: () => navigation.navigate('RedeemCode'),
    },
  };
}
