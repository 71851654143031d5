import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { Button } from '../../components/ui';
import { shadows, spacing } from '../../libs/theme';
import { useRoom } from '../../store/hooks';
import type { MarketItemPage } from '../../types/api.generated';

interface NewRequestsPillProps {
  /** The pages on screen, whose requests are not new. */
  pages: MarketItemPage[] | undefined;
  onPress: () => void;
  onSubscribed: () => void;
}

/** Counts the requests posted since the list loaded, so that rows never move under the agent's finger. */
export function NewRequestsPill({
  pages,
  onPress,
  onSubscribed,
}: NewRequestsPillProps): ReactElement | null {
  const { t } = useTranslation('market');
  const [postedIds, setPostedIds] = useState<string[]>([]);

  useRoom('market', {
    onSubscribed,
    onEvent: event => {
      if (event.type === 'request.created') {
        setPostedIds(ids => [...ids, event.resourceId]);
      }
    },
  });

  const listedIds = new Set(
    pages?.flatMap(page => page.items.map(item => item.id)),
  );
  const count = postedIds.filter(id => !listedIds.has(id)).length;
  if (count === 0) {
    return null;
  }
  return (
    <Animated.View
      entering={FadeInUp}
      aria-live="polite"
      style={styles.container}
    >
      <Button
        label={t('newRequests', { count })}
        icon="arrow-up"
        size="small"
        onPress={() => {
          setPostedIds([]);
          onPress();
        }}
        style={styles.pill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center' },
  pill: { boxShadow: shadows.floating },
});
