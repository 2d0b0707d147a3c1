import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeProduct = {
  productId: string;
  price: number;
  displayPrice: string;
  /** One twelfth of the price, in the format of displayPrice. */
  displayPriceTwelfth: string;
};

export type NativePurchase = { transactionId: string; signedTransaction: string };

/** Has neither field when the user cancelled. */
export type NativePurchaseResult = { purchase?: NativePurchase; isPending?: boolean };

export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  purchaseProduct(productId: string, appAccountToken: string): Promise<NativePurchaseResult>;
  /** Returns false when the user dismisses the sign-in prompt. */
  syncTransactions(): Promise<boolean>;
  getCurrentEntitlements(): Promise<NativePurchase[]>;
  getUnfinishedTransactions(): Promise<NativePurchase[]>;
  getLatestTransactions(productIds: string[]): Promise<NativePurchase[]>;
  finishTransaction(transactionId: string): Promise<void>;
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<NativePurchase>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeStoreKit');
