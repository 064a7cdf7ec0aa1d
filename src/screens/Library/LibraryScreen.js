import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash-2';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Button,
  Chip,
  EmptyCard,
  ErrorNotice,
  Label,
  OptionSheet,
  Page,
  SearchField,
} from '../../components/common';
import { useIsTablet } from '../../hooks/useIsTablet';
import { removeWithUndo, useLibrary } from '../../hooks/useLibrary';
import { useUnfetchedCount } from '../../hooks/useNews';
import { askForNews } from '../../services/backup';
import { groupOf, LIBRARY_GROUPS } from '../../services/library';
import { themedStyles } from '../../theme';
import { SwipeToDelete } from './SwipeToDelete';

export function LibraryScreen({ navigation }) {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState('all');
  const [held, setHeld] = useState(null);
  const { items, error } = useLibrary({ query });
  useFocusEffect(askForNews);
  const unfetched = useUnfetchedCount();
  const listed = useMemo(
    () => items?.filter(item => group === 'all' || groupOf(item) === group),
    [items, group],
  );
  // The same rows and the same function, so that typing redraws no row.
  const renderItem = useCallback(
    // Keyed, so that a recycled row does not stay swiped open.
    ({ item }) => (
      <SwipeToDelete key={item.id} item={item} onLongPress={setHeld} />
    ),
    [],
  );
  const isFiltered = query.trim() !== '' || group !== 'all';
  return (
    <Page title={t('tabs.Library')} scroll={false} wide>
      <SearchField
        label={t('search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.groups}
        >
          {['all', ...LIBRARY_GROUPS].map(name => (
            <Chip
              key={name}
              title={t(`groups.${name}`)}
              selected={name === group}
              onPress={() => setGroup(name)}
            />
          ))}
        </ScrollView>
      </View>
      {query.trim() !== '' && unfetched > 0 && (
        <Label kind="small" color="muted" style={styles.note}>
          {t('titlesOnly', { count: unfetched })}
        </Label>
      )}
      <FlashList
        data={listed}
        numColumns={useIsTablet() ? 2 : 1}
        contentContainerStyle={styles.list}
        keyExtractor={item => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={NEWEST_IN_VIEW}
        renderItem={renderItem}
        ListEmptyComponent={
          <View style={styles.empty}>
            <ErrorNotice error={error} />
            {items && isFiltered && (
              <EmptyCard icon={SearchX} message={t('noMatch')} />
            )}
            {items && !isFiltered && (
              <EmptyCard icon={Inbox} message={t('empty')}>
                <Button
                  kind="quiet"
                  title={t('goHome')}
                  onPress={() => navigation.navigate('Home')}
                />
              </EmptyCard>
            )}
          </View>
        }
      />
      <OptionSheet
        visible={held !== null}
        title={held?.title}
        options={[
          { value: 'delete', title: t('delete'), icon: Trash, tone: 'danger' },
        ]}
        onSelect={() => removeWithUndo(held)}
        onClose={() => setHeld(null)}
      />
    </Page>
  );
}

const NEWEST_IN_VIEW = { disabled: true };

const useStyles = themedStyles(({ space }) => ({
  search: { marginHorizontal: space.gutter, marginTop: space.lg },
  groups: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  note: { marginHorizontal: space.gutter, marginBottom: space.sm },
  list: { paddingHorizontal: space.gutter - space.xs },
  empty: { paddingHorizontal: space.xs },
}));
