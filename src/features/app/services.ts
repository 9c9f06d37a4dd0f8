import { createContext, useContext } from 'react';
import type { Settings } from '@/core/records';
import type { PhotoSearch } from '@/data/photoSearch/service';
import type { Store } from '@/data/store';

export interface Services {
  store: Store;
  photoSearch: PhotoSearch;
}

export const ServicesContext = createContext<Services | null>(null);
export const SettingsContext = createContext<Settings | null>(null);

function opened<T>(value: T | null): T {
  if (!value) throw new Error('The collection is not open');
  return value;
}

export function useStore(): Store {
  return opened(useContext(ServicesContext)).store;
}

export function usePhotoSearch(): PhotoSearch {
  return opened(useContext(ServicesContext)).photoSearch;
}

export function useSettings(): Settings {
  return opened(useContext(SettingsContext));
}
