import { Linking } from 'react-native';

/** Rejects if the device cannot place calls, as on a tablet. */
export function callPhoneNumber(phone: string): Promise<unknown> {
  return Linking.openURL(`tel:${phone.replace(/[^\d+,]/g, '')}`);
}

/** Rejects if no mail app is installed. */
export function composeMail(email: string): Promise<unknown> {
  return Linking.openURL(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`);
}
