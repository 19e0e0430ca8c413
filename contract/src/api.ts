import type { AccountUpdate, RecordCounts } from './account.ts';
import type { Alarm, AlarmQuery } from './alarms.ts';
import type { ExportInput, ExportJob } from './exports.ts';
import type { CreatedInvitation, Invitation, InvitationInput, Link, Redemption } from './links.ts';
import type { Observation, ObservationInput } from './observations.ts';
import type { Operation, OperationInput, OperationQuery } from './operations.ts';
import type {
  Delivery,
  DeliveryInput,
  Lot,
  LotInput,
  SeasonQuery,
  Target,
  TargetInput,
} from './organisation.ts';
import type { VineyardOutputs } from './outputs/modelOutputs.ts';
import type { Page } from './primitives.ts';
import type { Product, ProductInput, ProductQuery } from './products.ts';
import type { PushTokenRequest } from './push.ts';
import type { CodeRequest, RoleRequest, Session, SessionRequest, User } from './users.ts';
import type { Variety } from './varieties.ts';
import type { Farm, FarmInput, Vineyard, VineyardInput, VineyardQuery } from './vineyards.ts';
import type { Visit, VisitInput, VisitQuery, VisitUpdate } from './visits.ts';

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
}

/** The server's HTTP interface for one session. Methods reject with `ApiError` or `NetworkError`. */
export interface Api {
  requestSignInCode(request: CodeRequest): Promise<void>;
  createSession(request: SessionRequest): Promise<Session>;
  deleteSession(): Promise<void>;
  chooseRole(request: RoleRequest): Promise<User>;
  registerPushToken(request: PushTokenRequest): Promise<void>;

  getAccount(): Promise<User>;
  updateAccount(update: AccountUpdate): Promise<User>;
  countOwnedRecords(vineyardId?: string): Promise<RecordCounts>;
  deleteAccount(): Promise<void>;

  listVarieties(): Promise<Page<Variety>>;
  listFarms(): Promise<Page<Farm>>;
  createFarm(input: FarmInput): Promise<Farm>;
  renameFarm(id: string, input: FarmInput): Promise<Farm>;
  listVineyards(query: VineyardQuery): Promise<Page<Vineyard>>;
  createVineyard(input: VineyardInput): Promise<Vineyard>;
  updateVineyard(id: string, input: VineyardInput): Promise<Vineyard>;
  deleteVineyard(id: string): Promise<void>;
  getOutputs(vineyardId: string): Promise<VineyardOutputs>;

  listAlarms(query: AlarmQuery): Promise<Page<Alarm>>;
  acknowledgeAlarm(id: string): Promise<Alarm>;

  listObservations(vineyardId: string, query: { cursor?: string }): Promise<Page<Observation>>;
  createObservation(vineyardId: string, input: ObservationInput): Promise<Observation>;
  deleteObservation(id: string): Promise<void>;

  listOperations(query: OperationQuery): Promise<Page<Operation>>;
  /** Creates or updates. Idempotent. */
  saveOperation(input: OperationInput): Promise<Operation>;
  deleteOperation(id: string): Promise<void>;

  searchProducts(query: ProductQuery): Promise<Page<Product>>;
  createProduct(input: ProductInput): Promise<Product>;
  updateProduct(id: string, input: ProductInput): Promise<Product>;

  createExport(input: ExportInput): Promise<ExportJob>;
  getExport(id: string): Promise<ExportJob>;
  getExportDownloadRequest(id: string): DownloadRequest;

  listInvitations(): Promise<Page<Invitation>>;
  createInvitation(input: InvitationInput): Promise<CreatedInvitation>;
  deleteInvitation(id: string): Promise<void>;
  redeemInvitation(redemption: Redemption): Promise<Link>;
  listLinks(): Promise<Page<Link>>;
  deleteLink(id: string): Promise<void>;

  listVisits(query: VisitQuery): Promise<Page<Visit>>;
  createVisit(input: VisitInput): Promise<Visit>;
  updateVisit(id: string, update: VisitUpdate): Promise<Visit>;

  listTargets(query: SeasonQuery): Promise<Page<Target>>;
  /** Replaces the target with the same metric and season. */
  saveTarget(input: TargetInput): Promise<Target>;
  deleteTarget(id: string): Promise<void>;
  listLots(query: SeasonQuery): Promise<Page<Lot>>;
  createLot(input: LotInput): Promise<Lot>;
  updateLot(id: string, input: LotInput): Promise<Lot>;
  deleteLot(id: string): Promise<void>;
  listDeliveries(query: SeasonQuery): Promise<Page<Delivery>>;
  createDelivery(input: DeliveryInput): Promise<Delivery>;
  deleteDelivery(id: string): Promise<void>;
}
