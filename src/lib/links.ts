import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { isStoredMobileNumber } from './format';
import { i18n } from './i18n';
import { showToast } from './toast';

export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t('common.errors.noApp')));
}

/** A toll-free number does not connect with a country code, so only a mobile number gets one. */
export function callPhone(phone: string): void {
  openExternalUrl(
    isStoredMobileNumber(phone) ? `tel:+91${phone}` : `tel:${phone.replaceAll(' ', '')}`,
  );
}

interface Destination {
  address: string;
  pincode: string;
  lat: number | null;
  lng: number | null;
}

export function openInMaps({ address, pincode, lat, lng }: Destination): void {
  const query = encodeURIComponent(lat === null ? `${address} ${pincode}` : `${lat},${lng}`);
  // iOS does not open geo: URLs.
  openExternalUrl(Platform.OS === 'ios' ? `maps://?q=${query}` : `geo:0,0?q=${query}`);
}

export function openPhoneSettings(): void {
  Linking.openSettings().catch(() => showToast(i18n.t('common.errors.noApp')));
}
