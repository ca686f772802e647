import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { SearchField } from '../../../components';
import { spacing, TRANSITION_DURATION_MS } from '../../../theme';
import type { PlaceListProps } from './PlaceList';
import { RecentPlaces } from './RecentPlaces';
import { SearchResults } from './SearchResults';

const MAX_QUERY_LENGTH = 100;

interface PlaceSearchProps extends Omit<PlaceListProps, 'places'> {
  /** Shown with the recent places while the field is empty. */
  children: ReactNode;
}

export function PlaceSearch({ children, ...listProps }: PlaceSearchProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');

  // A sheet dismisses the keyboard as it opens, which would undo `autoFocus`.
  useEffect(() => {
    const timer = setTimeout(
      () => inputRef.current?.focus(),
      TRANSITION_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <SearchField
        ref={inputRef}
        placeholder={t('plan.search.placeholder')}
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {text.trim() === '' ? (
          <>
            {children}
            <RecentPlaces {...listProps} />
          </>
        ) : (
          <SearchResults text={text.trim()} {...listProps} />
        )}
      </BottomSheetScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.m, paddingBottom: spacing.l },
});
