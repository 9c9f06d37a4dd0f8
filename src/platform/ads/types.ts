import type { ComponentType } from 'react';

export interface NetworkBannerProps {
  onLoad(): void;
  onError(): void;
}

export type Banner = { source: 'own' } | { source: 'network'; View: ComponentType<NetworkBannerProps> };

export interface Ads {
  /** The banner to show now. Rejects on an error, and then none shows. */
  show(personalized: boolean): Promise<Banner>;
  /** Whether the network's own consent form applies here, as it does in the EEA. */
  hasPrivacyForm(): Promise<boolean>;
  showPrivacyForm(): Promise<void>;
}
