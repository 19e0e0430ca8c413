import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DeliveryEditorScreen } from '../screens/board/DeliveryEditorScreen';
import { LotEditorScreen } from '../screens/board/LotEditorScreen';
import { TargetEditorScreen } from '../screens/board/TargetEditorScreen';
import { CoverageScreen } from '../screens/coverage/CoverageScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { ExportScreen } from '../screens/exports/ExportScreen';
import { InvitationEditorScreen } from '../screens/links/InvitationEditorScreen';
import { LinksScreen } from '../screens/links/LinksScreen';
import { RedeemCodeScreen } from '../screens/links/RedeemCodeScreen';
import { ModelNotesScreen } from '../screens/modelNotes/ModelNotesScreen';
import { ObservationEditorScreen } from '../screens/observations/ObservationEditorScreen';
import { ObservationsScreen } from '../screens/observations/ObservationsScreen';
import { OperationEditorScreen } from '../screens/operationEditor/OperationEditorScreen';
import { ProductDetailScreen } from '../screens/products/ProductDetailScreen';
import { ProductEditorScreen } from '../screens/products/ProductEditorScreen';
import { ProductSearchScreen } from '../screens/products/ProductsScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { NameEditorScreen } from '../screens/settings/NameEditorScreen';
import { VineyardEditorScreen } from '../screens/vineyardEditor/VineyardEditorScreen';
import { VineyardVisitsScreen } from '../screens/visits/VineyardVisitsScreen';
import { VisitEditorScreen } from '../screens/visits/VisitEditorScreen';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function AppStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
      <Stack.Screen name="Main" component={MainTabs} />
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
      <Stack.Screen name="VineyardEditor" component={VineyardEditorScreen} />
      <Stack.Screen name="Coverage" component={CoverageScreen} />
      <Stack.Screen name="ModelNotes" component={ModelNotesScreen} />
      <Stack.Screen name="Observations" component={ObservationsScreen} />
      <Stack.Screen name="ObservationEditor" component={ObservationEditorScreen} />
      <Stack.Screen name="OperationEditor" component={OperationEditorScreen} />
      <Stack.Screen name="ProductSearch" component={ProductSearchScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="VineyardVisits" component={VineyardVisitsScreen} />
      <Stack.Screen name="VisitEditor" component={VisitEditorScreen} />
      <Stack.Screen name="TargetEditor" component={TargetEditorScreen} />
      <Stack.Screen name="LotEditor" component={LotEditorScreen} />
      <Stack.Screen name="DeliveryEditor" component={DeliveryEditorScreen} />
      <Stack.Screen name="NameEditor" component={NameEditorScreen} />
      <Stack.Screen name="Links" component={LinksScreen} />
      <Stack.Screen name="InvitationEditor" component={InvitationEditorScreen} />
      <Stack.Screen name="RedeemCode" component={RedeemCodeScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
    </Stack.Navigator>
  );
}
