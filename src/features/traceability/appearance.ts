import type { ColorName, IconName } from '@/theme';

interface Appearance {
  icon: IconName;
  color: ColorName;
}

export const APPEARANCE = {
  product: { icon: 'mdi:bottle-tonic-outline', color: 'sensor' },
  spray: { icon: 'water-outline', color: 'sensor' },
  sample: { icon: 'flask-outline', color: 'ripening' },
  lot: { icon: 'mdi:fruit-grapes-outline', color: 'ripening' },
  earlyLot: { icon: 'flag-outline', color: 'warning' },
} satisfies Record<string, Appearance>;

export const RECALL_ICON: IconName = 'git-network-outline';
