import {Linking, Share} from 'react-native';
import type {LinkService} from '../types/device';

async function canOpenUrl(url: string): Promise<boolean> {
  try {
    return await Linking.canOpenURL(url);
  } catch {
    // iOS rejects a scheme that LSApplicationQueriesSchemes does not list.
    return false;
  }
}

async function openUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

async function shareText(text: string): Promise<void> {
  // A share sheet that fails to open leaves the address on screen to copy.
  await Share.share({message: text}).catch(() => undefined);
}

export const linkService: LinkService = {canOpenUrl, openUrl, shareText};
