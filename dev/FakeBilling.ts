import { createMemoryStorage, type KeyValueStorage } from './keyValueStorage';
import type {
  Billing,
  BillingError,
  OwnershipResult,
  Product,
  ProductsResult,
  PurchaseEvent,
  PurchaseResult,
} from '../src/state/services/billing';
import type { ProductId, Purchase } from '../src/utils/entitlements';

export type PurchaseOutcome = 'success' | 'cancelled' | 'pending' | 'offline' | 'error';

type FakeBillingOptions = {
  /** The outcome of each buyProduct call that has no scripted one. `offline` also sets isOffline. */
  defaultOutcome?: PurchaseOutcome;
  /** A product that the store account owns from the start. */
  ownedProductId?: ProductId;
  delayMs?: number;
  storage?: KeyValueStorage;
};

const STORAGE_KEY = 'fakeBilling.purchases';
const OFFLINE_ERROR: BillingError = { status: 'error', isStoreUnreachable: true };
const PRODUCTS: Product[] = [
  { id: 'unlock_all', price: '¥600' },
  { id: 'unlock_all_no_ads', price: '¥900' },
];

/** A store account with scripted purchase outcomes. */
export class FakeBilling implements Billing {
  isOffline: boolean;
  /** Each reply reflects the account at the request, and arrives after this delay. */
  delayMs: number;
  /** Each buyProduct call takes the first entry. */
  readonly scriptedOutcomes: PurchaseOutcome[] = [];
  readonly finishedPurchases: Purchase[] = [];

  private readonly defaultOutcome: PurchaseOutcome;
  private readonly storage: KeyValueStorage;
  private readonly listeners = new Set<(event: PurchaseEvent) => void>();
  private readonly accountLoaded: Promise<void>;
  private purchases: Purchase[] = [];
  private transactionCount = 0;

  constructor(options: FakeBillingOptions = {}) {
    this.defaultOutcome = options.defaultOutcome ?? 'success';
    this.isOffline = this.defaultOutcome === 'offline';
    this.delayMs = options.delayMs ?? 0;
    this.storage = options.storage ?? createMemoryStorage();
    this.accountLoaded = this.loadAccount(options.ownedProductId);
  }

  getProducts(): Promise<ProductsResult> {
    return this.sendReply({ status: 'success', products: PRODUCTS });
  }

  async buyProduct(productId: ProductId): Promise<PurchaseResult> {
    await this.accountLoaded;
    await this.waitForDelay();
    const outcome = this.scriptedOutcomes.shift() ?? this.defaultOutcome;
    if (this.isOffline || outcome === 'offline') return OFFLINE_ERROR;
    if (outcome === 'error') return { status: 'error', isStoreUnreachable: false };
    if (outcome !== 'success') return { status: outcome };
    const { transactionId } = await this.addPurchase(productId);
    return { status: 'success', transactionId };
  }

  restorePurchases(): Promise<OwnershipResult> {
    return this.getOwnedPurchases();
  }

  async getOwnedPurchases(): Promise<OwnershipResult> {
    await this.accountLoaded;
    return this.sendReply({ status: 'success', purchases: this.purchases });
  }

  async finishPurchase(purchase: Purchase): Promise<void> {
    this.finishedPurchases.push(purchase);
  }

  subscribeToPurchases(listener: (event: PurchaseEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Completes a purchase outside buyProduct, as the approval of a pending one does. */
  async completePurchase(productId: ProductId): Promise<void> {
    this.emitEvent({ type: 'purchased', purchase: await this.addPurchase(productId) });
  }

  /** Refunds the product. Play sends no event for a refund, which `shouldNotify: false` imitates. */
  async revokePurchase(productId: ProductId, { shouldNotify = true } = {}): Promise<void> {
    const purchase = this.purchases.find((entry) => entry.productId === productId);
    if (!purchase) return;
    await this.savePurchases(this.purchases.filter((entry) => entry !== purchase));
    if (shouldNotify) this.emitEvent({ type: 'revoked', purchase });
  }

  private async loadAccount(ownedProductId: ProductId | undefined): Promise<void> {
    this.purchases = JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '[]');
    if (ownedProductId) await this.addPurchase(ownedProductId);
  }

  private async addPurchase(productId: ProductId): Promise<Purchase> {
    const existingPurchase = this.purchases.find((entry) => entry.productId === productId);
    if (existingPurchase) return existingPurchase;
    this.transactionCount += 1;
    const purchase = { productId, transactionId: `${productId}-${this.transactionCount}` };
    await this.savePurchases([...this.purchases, purchase]);
    return purchase;
  }

  private savePurchases(purchases: Purchase[]): Promise<void> {
    this.purchases = purchases;
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(purchases));
  }

  private async sendReply<const Reply>(reply: Reply): Promise<Reply | BillingError> {
    await this.waitForDelay();
    return this.isOffline ? OFFLINE_ERROR : reply;
  }

  private async waitForDelay(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
  }

  private emitEvent(event: PurchaseEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
