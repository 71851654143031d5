import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnderlineTabs } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import type { BookingSection } from './workspace';

const SECTIONS: BookingSection[] = [
  'overview',
  'chat',
  'travellers',
  'tickets',
];

interface SectionTabsProps {
  section: BookingSection;
  unreadMessageCount: number;
  onChange: (section: BookingSection) => void;
}

export function SectionTabs({
  section,
  unreadMessageCount,
  onChange,
}: SectionTabsProps): ReactElement {
  const { t } = useTranslation(['bookings', 'chat']);
  const { joinList } = useFormatters();

  const tabs = SECTIONS.map(value => {
    const label = t(`sections.${value}`);
    const hasDot =
      value === 'chat' && section !== 'chat' && unreadMessageCount > 0;
    const accessibilityLabel = joinList([
      label,
      hasDot && t('chat:unreadCount', { count: unreadMessageCount }),
    ]);
    return { value, label, hasDot, accessibilityLabel };
  });

  return <UnderlineTabs tabs={tabs} value={section} onChange={onChange} />;
}
