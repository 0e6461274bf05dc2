import { router } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/Button';
import { RowCard } from '@/src/components/Card';
import { FloatingButton } from '@/src/components/FloatingButton';
import { SearchField } from '@/src/components/form/SearchField';
import { Screen } from '@/src/components/layout/Screen';
import { ListRow } from '@/src/components/ListRow';
import { Sheet } from '@/src/components/overlays/Sheet';
import { Segments } from '@/src/components/Segments';
import { SyncIndicator } from '@/src/features/sync/SyncIndicator';
import { useMyProducts } from '@/src/stores/records';

import { MyProductsList } from './MyProductsList';
import { RegisterSearchList } from './register/RegisterSearchList';

const SEGMENTS = ['mine', 'register'] as const;

function AddProductButton({ onSearchRegister }: { onSearchRegister: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openEditor(): void {
    setIsSheetOpen(false);
    router.push('/products/new');
  }

  return (
    <>
      <FloatingButton label={t('products.mine.add')} onPress={() => setIsSheetOpen(true)} />
      <Sheet
        isOpen={isSheetOpen}
        title={t('products.mine.add')}
        onClose={() => setIsSheetOpen(false)}
      >
        <RowCard>
          <ListRow
            icon={Search}
            title={t('products.mine.searchRegister')}
            subtitle={t('products.mine.searchRegisterHint')}
            onPress={onSearchRegister}
          />
          <ListRow
            icon={Pencil}
            title={t('products.mine.addOwn')}
            subtitle={t('products.mine.addOwnHint')}
            onPress={openEditor}
          />
        </RowCard>
      </Sheet>
    </>
  );
}

export function ProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const hasProducts = useMyProducts().length > 0;
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('mine');
  const [query, setQuery] = useState('');
  const isRegister = segment === 'register';
  const showRegister = (): void => setSegment('register');

  function changeSegment(newSegment: typeof segment): void {
    // A register query would hide most of the user's own products.
    if (newSegment === 'mine') setQuery('');
    setSegment(newSegment);
  }

  return (
    <Screen
      header="tab"
      title={t('common.tabs.products')}
      isScrollable={false}
      actions={
        <>
          <SyncIndicator />
          <IconButton
            icon={Bug}
            label={t('threats.title')}
            onPress={() => router.push('/threats')}
          />
        </>
      }
      toolbar={
        <>
          <Segments
            label={t('products.segments.label')}
            options={SEGMENTS.map((value) => ({ value, label: t(`products.segments.${value}`) }))}
            value={segment}
            onChange={changeSegment}
          />
          {(isRegister || hasProducts) && (
            <SearchField
              label={t(isRegister ? 'products.register.search' : 'products.mine.search')}
              value={query}
              onChangeText={setQuery}
            />
          )}
        </>
      }
      floatingButton={
        !isRegister && hasProducts && <AddProductButton onSearchRegister={showRegister} />
      }
    >
      {isRegister ? (
        <RegisterSearchList query={query} />
      ) : (
        <MyProductsList query={query} onSearchRegister={showRegister} />
      )}
    </Screen>
  );
}
