import {useEffect, useState} from 'react';
import type {ServiceLocation} from '@lutong/contract';
import {useDevice} from '../../context/device';
import {useStoreDispatch, useStoreSelector} from '../../hooks/useStore';
import {preferencesChanged} from '../../store/preferences';
import type {MapAppId, TravelMode} from '../../types/mapApps';
import {buildMapLink, listInstalledMapApps, listTravelModes} from './mapLinks';

export interface MapHandOff {
  appIds: MapAppId[];
  appId: MapAppId;
  modes: TravelMode[];
  mode: TravelMode;
  selectApp(appId: MapAppId): void;
  selectMode(mode: TravelMode): void;
  /** Resolves whether the app opened. */
  openApp(): Promise<boolean>;
}

/** Undefined while the installed apps are being checked; null when there is none. */
export function useMapHandOff(
  office: ServiceLocation,
): MapHandOff | null | undefined {
  const device = useDevice();
  const dispatch = useStoreDispatch();
  const preferences = useStoreSelector(state => state.preferences);
  const [appIds, setAppIds] = useState<MapAppId[]>();

  useEffect(() => {
    listInstalledMapApps(device, office).then(setAppIds);
  }, [device, office]);

  if (!appIds) {
    return undefined;
  }
  const appId = appIds.find(id => id === preferences.mapApp) ?? appIds[0];
  if (!appId) {
    return null;
  }
  const modes = listTravelModes(appId, device.platform);
  const mode = modes.find(value => value === preferences.travelMode) ?? 'drive';
  return {
    appIds,
    appId,
    modes,
    mode,
    selectApp: mapApp => dispatch(preferencesChanged({mapApp})),
    selectMode: travelMode => dispatch(preferencesChanged({travelMode})),
    openApp: () =>
      device.links.openUrl(buildMapLink(appId, device.platform, office, mode)),
  };
}
