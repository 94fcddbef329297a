import type { ComponentType } from 'react';

export type CheckoutViewProps = {
  /** An HTTPS URL. It is all that the page receives from the app. */
  url: string;
  /** Reports the URL of the top frame after each navigation. */
  onNavigate: (url: string) => void;
  /** Reports that the page tried to open a URL that is not HTTPS. */
  onBlocked: () => void;
  onError: () => void;
};

export type CheckoutAdapters = { CheckoutView: ComponentType<CheckoutViewProps> };
