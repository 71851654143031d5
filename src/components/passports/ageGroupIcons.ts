import type { AgeGroup } from '../../libs/passports';
import type { IconName } from '../ui';

export const AGE_GROUP_ICONS: Record<AgeGroup, IconName> = {
  adult: 'account-outline',
  child: 'human-child',
  infant: 'baby-face-outline',
};
