import { useRef, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../libs/theme';
import { Text } from '../content/Text';
import { EmptyState } from '../feedback/EmptyState';
import { SearchField } from '../form/SearchField';
import { FullSheet } from './FullSheet';
import type { BaseSheetProps } from './SheetModal';
import { SheetRow } from './SheetRow';
import type { SheetRowContent } from './SheetRow';

export interface SearchOption extends SheetRowContent {
  value: string;
}

export interface SearchSection {
  title?: string;
  data: SearchOption[];
}

interface SearchProps {
  searchLabel: string;
  /** Receives the trimmed query, which is empty before the user types. */
  getSections: (query: string) => SearchSection[];
  emptyMessage: string;
  value?: string | null;
  onChange: (value: string) => void;
}

/** Chooses one value from a searchable list, then closes. */
export function SearchSheet({
  isOpen,
  onClose,
  title,
  onChange,
  ...searchProps
}: BaseSheetProps & SearchProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  return (
    <FullSheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      onOpened={() => inputRef.current?.focus()}
    >
      <SearchContent
        inputRef={inputRef}
        {...searchProps}
        onChange={value => {
          onClose();
          onChange(value);
        }}
      />
    </FullSheet>
  );
}

function SearchContent({
  searchLabel,
  getSections,
  emptyMessage,
  value,
  onChange,
  inputRef,
}: SearchProps & { inputRef: Ref<TextInput> }): ReactElement {
  const { t } = useTranslation('components');
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const sections = getSections(query.trim()).filter(
    section => section.data.length > 0,
  );

  return (
    <>
      <View style={styles.searchField}>
        <SearchField
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
          ref={inputRef}
        />
      </View>
      <SectionList
        sections={sections}
        keyExtractor={option => option.value}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
        renderSectionHeader={({ section }) =>
          section.title ? (
            <Text
              role="heading"
              variant="overline"
              color="textMuted"
              style={styles.sectionTitle}
            >
              {section.title}
            </Text>
          ) : null
        }
        renderItem={({ item }) => (
          <SheetRow
            {...item}
            isSelected={item.value === value}
            onPress={() => onChange(item.value)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            tone="neutral"
            title={t('noMatches')}
            message={emptyMessage}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
  sectionTitle: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
