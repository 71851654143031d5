import type { ReactElement } from 'react';
import { SettingsRow, Sheet, Text, useSheet } from '../../components/ui';
import { useLocale } from '../../libs/i18n';

interface NoticeRowProps {
  name: string;
  licence: string;
  /** The licence's own English text, which is never translated. */
  paragraphs: string[];
}

export function NoticeRow({
  name,
  licence,
  paragraphs,
}: NoticeRowProps): ReactElement {
  const sheet = useSheet();
  const leftAlignment = useLocale().isRtl ? 'end' : 'start';

  return (
    <>
      <SettingsRow label={name} description={licence} onPress={sheet.open} />
      <Sheet title={name} isOpen={sheet.isOpen} onClose={sheet.close}>
        {paragraphs.map(paragraph => (
          <Text key={paragraph} variant="footnote" align={leftAlignment} isLtr>
            {paragraph}
          </Text>
        ))}
      </Sheet>
    </>
  );
}
