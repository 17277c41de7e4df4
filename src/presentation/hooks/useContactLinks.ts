import { useState } from 'react';
import { Linking } from 'react-native';

interface ContactLinks {
  callPhoneNumber: (phone: string) => void;
  composeMail: (email: string) => void;
  /** The last contact that no app on the device could open, as on a tablet without a dialler. */
  failedContact: string | null;
}

export function useContactLinks(): ContactLinks {
  const [failedContact, setFailedContact] = useState<string | null>(null);
  function openContact(contact: string, url: string): void {
    setFailedContact(null);
    Linking.openURL(url).catch(() => setFailedContact(contact));
  }
  return {
    callPhoneNumber: phone => openContact(phone, `tel:${phone.replace(/[^\d+,]/g, '')}`),
    composeMail: email => openContact(email, `mailto:${email.split('@').map(encodeURIComponent).join('@')}`),
    failedContact,
  };
}
