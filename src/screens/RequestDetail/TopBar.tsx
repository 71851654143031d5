import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { createStyles, spacing } from '../../libs/theme';
import type { TripRequest } from '../../types/api.generated';
import { RequestMenu } from './RequestMenu';

const BACKGROUND_FADE_RANGE = [0, 48];
const TITLE_FADE_RANGE = [40, 72];

interface TopBarProps {
  tripRequest?: TripRequest;
  scrollOffset: SharedValue<number>;
}

/** Round buttons over the picture, which gain a solid bar and a title as it scrolls away. */
export function TopBar({
  tripRequest,
  scrollOffset,
}: TopBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const { formatCity } = useFormatters();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      BACKGROUND_FADE_RANGE,
      [0, 1],
      'clamp',
    ),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]}
      />
      <IconButton
        icon="chevron-left"
        variant="onImage"
        label={t('back')}
        onPress={navigation.goBack}
      />
      {tripRequest && (
        <>
          <Animated.View aria-hidden style={[styles.title, titleStyle]}>
            <Text
              variant="title"
              color="onImage"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {formatCity(tripRequest.destination)}
            </Text>
          </Animated.View>
          <RequestMenu tripRequest={tripRequest} />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: spacing.xs,
  },
  background: { backgroundColor: colors.imageBackground },
  title: { flex: 1 },
}));
