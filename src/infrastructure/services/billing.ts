export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

/** What the server needs to confirm a purchase with the store. */
export type PurchaseProof =
  | { store: 'apple'; transactionId: string; appAccountToken: string }
  | { store: 'google'; purchaseToken: string };

/** The store's own billing. Each promise rejects if the store is unavailable or reports an error. */
export interface Billing {
  purchasePro(): Promise<PurchaseResult>;
  /** Resolves with true if Pro is owned afterwards. May prompt for the store's credentials. */
  restore(): Promise<boolean>;
  isOwned(): Promise<boolean>;
  getFormattedPrice(): Promise<string>;
  /** Resolves with null if Pro is not owned. */
  getPurchaseProof(): Promise<PurchaseProof | null>;
  /**
   * Calls `listener` when a purchase changes outside `purchasePro`, such as a pending one that
   * completes. Returns the function that unsubscribes.
   */
  subscribeToPurchaseUpdates(listener: () => void): () => void;
}
