import type { IconName } from '@/components/ui/Icon';

export const CATEGORY_NAMES = ['Social', 'Entertainment', 'Games', 'News and shopping'] as const;

export interface InstalledApp {
  name: string;
  categoryName: (typeof CATEGORY_NAMES)[number];
  icon: IconName;
  color: string;
}

/** Invented apps. */
export const INSTALLED_APPS = [
  { name: 'Natterly', categoryName: 'Social', icon: 'forum', color: '#1E9BF0' },
  { name: 'Glimmr', categoryName: 'Social', icon: 'camera-iris', color: '#E8478B' },
  { name: 'Townhum', categoryName: 'Social', icon: 'account-group', color: '#F2762E' },
  { name: 'Loopreel', categoryName: 'Entertainment', icon: 'play', color: '#E5383B' },
  { name: 'Earwhirl', categoryName: 'Entertainment', icon: 'headphones', color: '#1FAF66' },
  { name: 'Tumblegem', categoryName: 'Games', icon: 'diamond-stone', color: '#8E54E9' },
  { name: 'Wordnook', categoryName: 'Games', icon: 'puzzle', color: '#12A5A0' },
  { name: 'Hourpost', categoryName: 'News and shopping', icon: 'newspaper', color: '#4A5568' },
  { name: 'Cartling', categoryName: 'News and shopping', icon: 'shopping', color: '#E6A100' },
] as const satisfies InstalledApp[];

export type InstalledAppName = (typeof INSTALLED_APPS)[number]['name'];
