import type {ComponentType} from 'react';
import type {Coordinates} from '@lutong/contract';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type PermissionName = 'camera' | 'location';

/** `requestable` may show a system prompt; `blocked` changes only in Settings. */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface PermissionService {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export type PositionResult =
  | {status: 'located'; wgs84: Coordinates; accuracyMeters: number}
  | {status: 'denied' | 'disabled' | 'timeout'};

export interface LocationService {
  /** Never prompts, never rejects, and always settles. */
  getPosition(): Promise<PositionResult>;
  openLocationSettings(): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

/** A compressed JPEG without metadata, at most `MAX_PHOTO_BYTES` long. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
  byteCount: number;
}

export interface PhotoRequest {
  source: PhotoSource;
  maxCount: number;
  cameraFacing: 'front' | 'back';
}

export type PhotoResult =
  | {status: 'picked'; photos: LocalPhoto[]; unreadableCount: number}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface PhotoService {
  /** Requests the permission that `source` needs, picks and compresses. */
  pickPhotos(request: PhotoRequest): Promise<PhotoResult>;
  /** False once the system has purged the temporary file. */
  isPhotoAvailable(photo: LocalPhoto): Promise<boolean>;
  /** Builds a multipart body with the file in the `photo` field. */
  createUploadBody(photo: LocalPhoto): Promise<FormData>;
}

export interface LinkService {
  /** Resolves false, never rejects, when no app handles `url`. */
  canOpenUrl(url: string): Promise<boolean>;
  /** Resolves whether an app opened; never rejects. */
  openUrl(url: string): Promise<boolean>;
  shareText(text: string): Promise<void>;
}

export type HapticKind = 'success' | 'warning' | 'error' | 'selection';

interface MapMarker {
  id: string;
  title: string;
  gcj02: Coordinates;
}

export interface MarkerMapProps {
  markers: MapMarker[];
  selectedMarkerId: string | null;
  userGcj02: Coordinates | null;
  onSelectMarker(markerId: string): void;
  /** The map did not load, so the caller must render something else. */
  onUnavailable(): void;
}

export interface PaymentViewProps {
  pageUrl: string;
  /** Navigation to a URL with this prefix calls `onReturn` instead. */
  returnUrl: string;
  onReturn(): void;
  onLoadError(): void;
}

/** Everything the app needs from the platform. The entry point supplies it. */
export interface Device {
  /** Server origin, without `/api/v1` or a trailing slash. */
  apiOrigin: string;
  appVersion: string;
  platform: {os: 'android' | 'ios'; osVersion: string};
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  network: NetworkMonitor;
  permissions: PermissionService;
  location: LocationService;
  photos: PhotoService;
  links: LinkService;
  copyText(text: string): void;
  triggerHaptic(kind: HapticKind): void;
  getLanguage(): 'en' | 'zh';
  /** Themes what the system draws: the keyboard, pickers and navigation bar. */
  setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
  /** Null where the platform has no usable map. */
  MarkerMap: ComponentType<MarkerMapProps> | null;
  PaymentView: ComponentType<PaymentViewProps>;
}
