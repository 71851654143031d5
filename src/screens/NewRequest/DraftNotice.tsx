import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ConfirmSheet,
  Icon,
  Text,
  useSheet,
} from '../../components/ui';
import { createStyles, spacing } from '../../libs/theme';

interface DraftNoticeProps {
  isVisible: boolean;
  onStartOver: () => void;
}

export function DraftNotice({
  isVisible,
  onStartOver,
}: DraftNoticeProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('newRequest');
  const sheet = useSheet();

  return (
    <>
      {isVisible && (
        <View style={styles.bar}>
          <Icon name="history" size={18} color="textMuted" />
          <Text variant="subhead" color="textMuted" style={styles.message}>
            {t('draft.restored')}
          </Text>
          <Button
            label={t('draft.startOver')}
            variant="text"
            size="small"
            onPress={sheet.open}
          />
        </View>
      )}
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('draft.startOverTitle')}
        message={t('draft.startOverMessage')}
        confirmLabel={t('draft.clear')}
        isDestructive
        onConfirm={() => {
          sheet.close();
          onStartOver();
        }}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    backgroundColor: colors.surface,
  },
  message: { flex: 1 },
}));
