import type { BulletinKind } from '../api';
import type { IconName } from '../components/Icon';

export const BULLETIN_KINDS: Record<
  BulletinKind,
  {
    label: string;
    pluralLabel: string;
    icon: IconName;
    tone: 'accent' | 'success' | 'warning' | 'danger';
  }
> = {
  guide: { label: 'Guide', pluralLabel: 'Guides', icon: 'book-outline', tone: 'accent' },
  update: { label: 'Update', pluralLabel: 'Updates', icon: 'sparkles-outline', tone: 'success' },
  promo: { label: 'Offer', pluralLabel: 'Offers', icon: 'pricetag-outline', tone: 'warning' },
  support: {
    label: 'Support notice',
    pluralLabel: 'Support',
    icon: 'help-buoy-outline',
    tone: 'danger',
  },
};
