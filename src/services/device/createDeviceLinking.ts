import { addEventListener, clearInitialURL, getLinkingURL, openSettings } from 'expo-linking';

import type { Linking } from '@/services/Linking';

export function createDeviceLinking(): Linking {
  return {
    openSettings: () => void openSettings(),
    onUrl: (listener) => {
      function deliverUrl(url: string): void {
        // expo-linking keeps the latest URL, which the next runtime would receive again.
        clearInitialURL();
        listener(url);
      }
      const subscription = addEventListener('url', ({ url }) => deliverUrl(url));
      const launchUrl = getLinkingURL();
      if (launchUrl) deliverUrl(launchUrl);
      return () => subscription.remove();
    },
  };
}
