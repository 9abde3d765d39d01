import { cheapestCovering, notActiveFault } from '@alinha/functions/domain';
import { Fragment, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../Components/EmptyState';
import { Column } from '../../Components/Layout';
import { List } from '../../Components/List';
import { Note } from '../../Components/Note';
import { Screen } from '../../Components/Screen';
import { Heading, Text } from '../../Components/Text';
import { SCREEN_ICONS } from '../../Constants/tabs';
import { usePackages, usePurchase } from '../../Hooks/usePackages';
import { useNow } from '../../Hooks/usePhone';
import { useWords } from '../../Hooks/useWords';
import { spacing } from '../../theme';
import { ConfirmPurchase } from './ConfirmPurchase';
import { OfferCard } from './OfferCard';
import { PurchaseProgress } from './PurchaseProgress';
import { PurchaseRow } from './PurchaseRow';

function Packages({ offers, purchases, line, cycle, forecast, loadMore }) {
  const { t } = useWords();
  const now = useNow();
  const list = useRef(null);
  const { progress, isUnsettled, buy } = usePurchase(line, purchases[0]);
  // The offer as it was tapped: the price confirmed is the price seen, even if the list changes.
  const [chosen, setChosen] = useState(null);
  const covering =
    forecast && cheapestCovering(offers, { ...forecast, ...cycle }, now);

  function confirm() {
    buy(chosen);
    setChosen(null);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <Column gap="md" style={styles.offers}>
      {progress && <PurchaseProgress {...progress} line={line} />}
      <Note
        tone="warning"
        text={notActiveFault(line) && t(`packages.cannotBuy.${line.status}`)}
      />
      {offers.length === 0 && (
        <EmptyState
          icon={SCREEN_ICONS.Packages}
          title={t('packages.noOffers')}
          text={t('common.checkLater')}
        />
      )}
      {['data', 'voice'].map(kind => (
        <Fragment key={kind}>
          {offers.some(offer => offer.kind === kind) && (
            <Heading>{t(`usage.${kind}`)}</Heading>
          )}
          {offers
            .filter(offer => offer.kind === kind)
            .map(offer => (
              <OfferCard
                key={offer.id}
                offer={offer}
                coversGap={offer === covering}
                disabled={isUnsettled || notActiveFault(line)}
                onBuy={() => setChosen(offer)}
              />
            ))}
        </Fragment>
      ))}
      <Heading>{t('packages.past')}</Heading>
    </Column>
  );

  return (
    <>
      <List
        ref={list}
        data={purchases}
        renderItem={({ item }) => <PurchaseRow purchase={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text color="secondary">{t('packages.noPurchases')}</Text>
        }
        onEndReached={loadMore}
      />
      {chosen && (
        <ConfirmPurchase
          offer={chosen}
          line={line}
          onConfirm={confirm}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}

export function PackagesScreen() {
  const { t } = useWords();
  const read = usePackages();
  return (
    <Screen title={t('screens.Packages')} read={read}>
      {data => <Packages {...data} loadMore={read.loadMore} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  offers: { paddingBottom: spacing.sm },
});
