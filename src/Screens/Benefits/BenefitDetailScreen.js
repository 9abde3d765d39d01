import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { Divider } from '../../Components/Layout';
import { Note } from '../../Components/Note';
import { Page } from '../../Components/Page';
import { Screen } from '../../Components/Screen';
import { Caption, Text } from '../../Components/Text';
import { useBenefit, useRedeem } from '../../Hooks/useBenefits';
import { useWords } from '../../Hooks/useWords';
import { OfferFace } from './OfferFace';
import { RedemptionCode } from './RedemptionCode';

export function BenefitDetailScreen({ route }) {
  const { t } = useWords();
  const redeem = useRedeem(route.params.offerId);

  return (
    <Screen
      title={t('screens.BenefitDetail')}
      read={useBenefit(route.params.offerId)}
    >
      {offer => (
        <Page>
          <Card gap="sm">
            <OfferFace offer={offer} titleVariant="heading" />
            <Divider />
            <Text>{offer.description}</Text>
          </Card>
          {offer.redemption ? (
            <Card>
              <RedemptionCode redemption={offer.redemption} />
            </Card>
          ) : (
            <>
              <Note tone="danger" text={redeem.error} />
              <Button
                title={t('benefits.redeem')}
                needsNetwork
                busy={redeem.busy}
                onPress={redeem.run}
              />
              <Caption centered>{t('benefits.once')}</Caption>
            </>
          )}
        </Page>
      )}
    </Screen>
  );
}
