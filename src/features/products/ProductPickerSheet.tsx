import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { Chip, ChipRow } from '@/src/components/Chip';
import { SearchField } from '@/src/components/form/SearchField';
import { Icon } from '@/src/components/Icon';
import { Section } from '@/src/components/layout/Section';
import { Notice } from '@/src/components/Notice';
import { Sheet } from '@/src/components/overlays/Sheet';
import { RowList } from '@/src/components/RowList';
import { Text } from '@/src/components/Text';
import { useAsyncAction } from '@/src/components/useAsyncAction';
import type { MyProduct, RegisterProductSummary } from '@/src/domain/records';
import { useEntries, useMyProducts } from '@/src/stores/records';

import { MyProductRow } from './MyProductRow';
import {
  areNamesEqual,
  buildOwnProduct,
  listRecentProducts,
  PRODUCT_KINDS,
  searchMyProducts,
} from './myProducts';
import { KIND_ICONS } from './productIcons';
import { RegisterRow } from './register/RegisterRow';
import { EditionNote, OfflineNotice, SearchProgress } from './register/RegisterStatus';
import { useRegisterSearch } from './register/useRegisterSearch';
import { addRegisterProduct, saveMyProduct } from './saveMyProduct';

interface ProductPickerSheetProps {
  isOpen: boolean;
  /** Receives a product that is already saved in My products. `onClose` is called first. */
  onPick: (product: MyProduct) => void;
  onClose: () => void;
}

interface RegisterMatchesProps {
  query: string;
  /** Products that the sheet already lists as the user's own. */
  listedProducts: readonly MyProduct[];
  onPick: (product: RegisterProductSummary) => void;
}

function RegisterMatches({ query, listedProducts, onPick }: RegisterMatchesProps): ReactNode {
  const { t } = useTranslation();
  const search = useRegisterSearch({ query });
  const items = search.result?.items.filter(
    (item) => !listedProducts.some(({ registerId }) => registerId === item.registerId),
  );
  return (
    <Section title={t('products.picker.fromRegister')}>
      <OfflineNotice search={search} />
      {items && items.length > 0 && (
        <RowCard>
          {items.map((item) => (
            <RegisterRow
              key={item.registerId}
              product={item}
              query={query}
              trailing={<Icon icon={Plus} size={20} color="primary" />}
              onPress={() => onPick(item)}
            />
          ))}
        </RowCard>
      )}
      {items?.length === 0 && !search.result?.isOffline && (
        <Text variant="secondary">{t('products.picker.noRegisterResults')}</Text>
      )}
      <SearchProgress search={search} />
      <EditionNote edition={search.result?.edition} />
    </Section>
  );
}

function OpenProductPickerSheet({ onPick, onClose }: ProductPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const products = useMyProducts();
  const entries = useEntries();
  const [query, setQuery] = useState('');
  const name = query.trim();
  const recentProducts = name ? [] : listRecentProducts(entries, products);
  const matches = searchMyProducts(products, name).filter((item) => !recentProducts.includes(item));
  const pickAction = useAsyncAction(
    async (resolveProduct: () => Promise<MyProduct> | MyProduct) => {
      const product = await resolveProduct();
      onClose();
      onPick(product);
    },
  );

  const searchFooter = (
    <>
      <RegisterMatches
        query={name}
        listedProducts={matches}
        onPick={(item) => pickAction.run(() => addRegisterProduct(item))}
      />
      {!products.some((product) => areNamesEqual(product.name, name)) && (
        <Section title={t('products.picker.addOwn', { name })}>
          <ChipRow>
            {PRODUCT_KINDS.map((kind) => (
              <Chip
                key={kind}
                isAction
                icon={KIND_ICONS[kind]}
                label={t(`products.kinds.${kind}`)}
                onPress={() => pickAction.run(() => saveMyProduct(buildOwnProduct(name, kind)))}
              />
            ))}
          </ChipRow>
        </Section>
      )}
    </>
  );

  return (
    <Sheet
      isOpen
      isScrollable={false}
      title={t('products.picker.title')}
      toolbar={
        <SearchField
          label={t('products.picker.search')}
          autoFocus={products.length === 0}
          value={query}
          onChangeText={setQuery}
        />
      }
      footer={pickAction.errorMessage && <Notice tone="danger" message={pickAction.errorMessage} />}
      onClose={onClose}
    >
      <RowList
        scrollResetKey={name}
        sections={[
          { title: t('products.picker.recent'), rows: recentProducts },
          { title: t('products.segments.mine'), rows: matches },
        ]}
        getRowKey={(product) => product.id}
        renderRow={(product) => (
          <MyProductRow
            product={product}
            query={name}
            trailing={null}
            onPress={() => pickAction.run(() => product)}
          />
        )}
        footer={name ? searchFooter : <Notice message={t('products.picker.hint')} />}
      />
    </Sheet>
  );
}

export function ProductPickerSheet(props: ProductPickerSheetProps): ReactNode {
  return props.isOpen ? <OpenProductPickerSheet {...props} /> : null;
}
