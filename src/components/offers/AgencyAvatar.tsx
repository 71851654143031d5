import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, toneColors, useTheme, type Tone } from '../../libs/theme';
import { Icon, Text } from '../ui';

const TONES: Tone[] = ['info', 'accent', 'success'];
/** Keeps two Arabic initials from joining into a word. */
const ZERO_WIDTH_NON_JOINER = '\u200C';
const ARABIC_DEFINITE_ARTICLE = /^ال/;

interface AgencyAvatarProps {
  agencyId: string;
  name: string;
  isLarge?: boolean;
}

export function AgencyAvatar({
  agencyId,
  name,
  isLarge = false,
}: AgencyAvatarProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[getTone(agencyId)];

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isLarge && styles.large,
        { backgroundColor: colors[background] },
      ]}
    >
      {name ? (
        <Text
          variant={isLarge ? 'display' : 'footnote'}
          weight="bold"
          color={foreground}
          maxFontSizeMultiplier={1.3}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="storefront-outline" size={20} color={foreground} />
      )}
    </View>
  );
}

function getTone(agencyId: string): Tone {
  const checksum = [...agencyId].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return TONES[checksum % TONES.length] ?? 'info';
}

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .slice(0, 2)
    .map(word => word.replace(ARABIC_DEFINITE_ARTICLE, ''))
    .map(([initial]) => initial?.toUpperCase())
    .join(ZERO_WIDTH_NON_JOINER);
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  large: { width: 68, height: 68, borderRadius: radius.sheet },
});
