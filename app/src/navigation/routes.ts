import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import {
  ALARM_FAMILY_BY_MODEL,
  type Alarm,
  type AlarmFamily,
  type AlarmModel,
  type Disease,
  type Lot,
  type ModelName,
  type ObservationInput,
  type Operation,
  type OperationType,
  type Product,
  type Target,
  type Visit,
} from '@rowrose/contract';

export type MainTabParams = Record<
  'Vineyards' | 'Alarms' | 'Register' | 'Products' | 'Visits' | 'Board' | 'Settings',
  undefined
>;

export type DashboardTabName =
  'Phenology' | 'Diseases' | 'Insects' | 'Abiotic' | 'Nutrients' | 'Weeds';
export type DashboardTabParams = Record<DashboardTabName, { model?: AlarmModel } | undefined>;

/** Either `operation` to edit, or initial values for a new one. */
export interface OperationEditorParams {
  operation?: Operation;
  vineyardId?: string;
  type?: OperationType;
  product?: Product;
  /** The targets to suggest products for, most urgent first. */
  targets?: string[];
  /** Leaves the date blank, for a record of an earlier day. */
  isBackdated?: boolean;
}

export type RootStackParams = {
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  Dashboard: {
    vineyardId: string;
    screen?: DashboardTabName;
    params?: DashboardTabParams[DashboardTabName];
  };
  VineyardEditor: { vineyardId: string } | undefined;
  Coverage: { vineyardId: string };
  ModelNotes: { models: ModelName[] };
  Observations: { vineyardId: string };
  ObservationEditor: { vineyardId: string; kind: ObservationInput['kind']; disease?: Disease };
  OperationEditor: OperationEditorParams | undefined;
  ProductSearch: undefined;
  ProductDetail: { productId: string };
  /** Edits `product` if it is the user's own, and copies it otherwise. */
  ProductEditor: { product: Product } | undefined;
  Export: { vineyardId?: string; isAllTime?: boolean } | undefined;
  VineyardVisits: { vineyardId: string };
  VisitEditor: { visit?: Visit; alarm?: Alarm; vineyardId?: string } | undefined;
  TargetEditor: { season: number; target?: Target };
  LotEditor: { season: number; lot?: Lot };
  DeliveryEditor: { lots: Lot[] };
  NameEditor: undefined;
  Links: undefined;
  InvitationEditor: undefined;
  RedeemCode: undefined;
  Credits: undefined;
};

export type StackProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation types useNavigation through declaration merging. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
/* eslint-enable */

const DASHBOARD_TAB_BY_FAMILY: Record<AlarmFamily, DashboardTabName> = {
  diseases: 'Diseases',
  insects: 'Insects',
  abiotic: 'Abiotic',
  nutrients: 'Nutrients',
  weeds: 'Weeds',
  weather: 'Diseases',
};

export function getDashboardTab(model: AlarmModel): DashboardTabName {
  return DASHBOARD_TAB_BY_FAMILY[ALARM_FAMILY_BY_MODEL[model]];
}

export function createDashboardParams(
  vineyardId: string,
  model: AlarmModel,
): RootStackParams['Dashboard'] {
  return { vineyardId, screen: getDashboardTab(model), params: { model } };
}
