import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AreaFilter, AttentionReason, FigureQuery, Quarter } from './figureQuery';

export type HomeStackRoutes = {
  Overview: undefined;
  Summary: { year: number; area: AreaFilter };
};

export type FolderStackRoutes = {
  FolderList: undefined;
  FolderReceipts: { folderId: string; year: number };
};

export type TabRoutes = {
  Home: NavigatorScreenParams<HomeStackRoutes> | undefined;
  Inbox: undefined;
  Folders: NavigatorScreenParams<FolderStackRoutes> | undefined;
  Mileage: undefined;
  Settings: undefined;
};

/** A capture that starts inside a folder carries that folder through to the editor. */
interface CaptureParams {
  preselectedFolderId?: string;
}

export type RootStackRoutes = {
  Welcome: undefined;
  TaxSetup: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Camera: CaptureParams;
  CameraDenied: CaptureParams;
  Recognition: CaptureParams & { receiptId: string };
  /** Without `receiptId`, the editor creates a manual entry. */
  ReceiptEditor: CaptureParams & { receiptId?: string };
  DocumentViewer: { receiptId: string };

  Search: undefined;
  FigureReceipts: { title: string; query: FigureQuery };
  AttentionReceipts: { reason: Exclude<AttentionReason, 'inbox'> };
  /** `tripId` edits a trip; `templateTripId` starts a new one with the same values. */
  TripEditor: { tripId?: string; templateTripId?: string };

  TaxSettings: undefined;
  MileageRates: undefined;
  RecurringEntries: undefined;
  RecentlyDeleted: undefined;
  Theme: undefined;
  Privacy: undefined;
  DataCheck: undefined;
  Export: { year?: number; quarter?: Quarter };
  Backup: undefined;
  Sync: { initialMode?: 'cloud' | 'nas' };
  RecoveryCode: undefined;
  RecoveryCodeEntry: undefined;
};

type Routes = RootStackRoutes & HomeStackRoutes & FolderStackRoutes;

export interface ScreenProps<TName extends keyof Routes> {
  route: { params: Routes[TName] };
}
