import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Chip,
  EmptyCard,
  ErrorNotice,
  Field,
  OptionSheet,
  Page,
} from '../../components/common';
import { removeWithUndo, useLibrary } from '../../hooks/useLibrary';
import { groupOf, LIBRARY_GROUPS } from '../../services/library';
import { themedStyles } from '../../theme';
import { SwipeToDelete } from './SwipeToDelete';

export function LibraryScreen() {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState('all');
  const [held, setHeld] = useState(null);
  const { items, error } = useLibrary({ query });
  const listed = items?.filter(
    item => group === 'all' || groupOf(item) === group,
  );
  const isFiltered = query.trim() !== '' || group !== 'all';
  return (
    <Page title={t('tabs.Library')} scroll={false} wide>
      <Field
        hideLabel
        label={t('search')}
        placeholder={t('search')}
        value={query}
        onChangeText={setQuery}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        maxLength={100}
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
      <FlashList
        data={listed}
        keyExtractor={item => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={NEWEST_IN_VIEW}
        renderItem={({ item }) => (
          // Keyed, so that a recycled row does not stay swiped open.
          <SwipeToDelete
            key={item.id}
            item={item}
            query={query}
            onLongPress={setHeld}
          />
        )}
        ListEmptyComponent={
          <View style={styles.empty}>
            <ErrorNotice error={error} />
            {items && (
              <EmptyCard message={t(isFiltered ? 'noMatch' : 'empty')} />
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
  empty: { paddingHorizontal: space.gutter },
}));
