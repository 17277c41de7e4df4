import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { User } from './api/types';
import type { Services } from './services';
import { selectIsOnline } from './stores/connectionStore';
import type { SessionState } from './stores/sessionStore';

export const ServicesContext = createContext<Services | null>(null);

/** Provided by the signed-in navigator, so that its screens never see a null user. */
export const UserContext = createContext<User | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}

export function useCurrentUser(): User {
  const user = useContext(UserContext);
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in screen');
  }
  return user;
}

export function useSession<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useServices().sessionStore, selector);
}

/** False when the phone has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useStore(useServices().connectionStore, selectIsOnline);
}
