import type {AxiosAdapter} from 'axios';
import type React from 'react';
import type {Metrics} from 'react-native-safe-area-context';
import type {BillingStatus} from '../../lib/api/generatedApi';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: (code: number | undefined) => void;
}

export interface Socket {
  send: (text: string) => void;
  /** No handler is called afterwards, not even `onClose`. */
  close: () => void;
}

export interface Transport {
  httpAdapter: AxiosAdapter;
  openSocket: (url: string, handlers: SocketHandlers) => Socket;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface Lifecycle {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface Localization {
  /** Returns BCP 47 tags, the most preferred first. */
  getLanguageTags: () => readonly string[];
  getTimeZone: () => string;
}

export interface Links {
  /** Opens `url` in the system browser. */
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  /** Returns the deep link that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}

/** The picker is open while mounted. Values are `YYYY-MM-DDTHH:mm`, with no time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  value: string;
  minimumValue?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface Billing {
  getStatus: () => Promise<BillingStatus>;
  /** Starts a purchase. Only the server changes the plan, once the payment is reported to it. */
  purchasePlan: () => Promise<void>;
  restorePurchases: () => Promise<BillingStatus>;
}

export interface CoreDevice {
  /** `apiUrl` is the server's origin, without `/api/v1`. */
  config: {apiUrl: string};
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  transport: Transport;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  localization: Localization;
  info: {getAppVersion: () => string; getDeviceName: () => Promise<string>};
  clipboard: {copyText: (text: string) => void};
  sharing: {shareText: (text: string) => Promise<void>};
  links: Links;
  initialSafeAreaMetrics: Metrics | null;
  DateTimePicker: React.FC<DateTimePickerProps>;
  /** Returns a random UUID. */
  generateId: () => string;
  createBilling: (fetchStatus: () => Promise<BillingStatus>) => Billing;
}
