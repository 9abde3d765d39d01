import { StyleSheet } from 'react-native';
import { Chip } from '../../Components/Chip';
import { IconCircle } from '../../Components/Icon';
import { Row } from '../../Components/Layout';
import { Caption, Text } from '../../Components/Text';
import { useWords } from '../../Hooks/useWords';
import { spacing } from '../../theme';

const ICONS = {
  manager: 'briefcase-outline',
  employee: 'heart-outline',
  all: 'gift-outline',
};

export function OfferFace({ offer, titleVariant }) {
  const { t, format } = useWords();
  return (
    <>
      <IconCircle name={ICONS[offer.audience]} />
      <Caption>{offer.category}</Caption>
      <Text variant={titleVariant} style={styles.title}>
        {offer.title}
      </Text>
      <Row gap="xs" wrap style={styles.tags}>
        <Chip tone="primary" text={t(`benefits.audience.${offer.audience}`)} />
        {offer.redemption && (
          <Chip tone="success" text={t('benefits.redeemed')} />
        )}
      </Row>
      <Caption>
        {t('benefits.until', { day: format.day(offer.expiresAt) })}
      </Caption>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  tags: { rowGap: spacing.xs },
});
