import type { ReactNode } from 'react';

export function LocationPicker(_props: {
  value: { lat: number; lng: number } | null;
  onChange: (value: { lat: number; lng: number }) => void;
}): ReactNode {
  return null;
}
