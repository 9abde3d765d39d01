import { digitsOf, indexLines, searchLines } from '@alinha/functions/domain';
import { Card } from '../../Components/Card';
import { EmptyState } from '../../Components/EmptyState';
import { List } from '../../Components/List';
import { Text } from '../../Components/Text';
import { useWords } from '../../Hooks/useWords';
import { SearchField } from './SearchField';

// Searched as lines are, by name or address, or by the number in a fixed phone's label.
const asLine = service => ({
  ...service,
  holderLabel: `${service.label} ${service.address}`,
  msisdn: `+55${digitsOf(service.label)}`,
});

export function FixedServiceField({ services, serviceId, ...field }) {
  const { t } = useWords();
  const chosen = services.find(({ id }) => id === serviceId);
  return (
    <SearchField
      {...field}
      label={t('support.service')}
      icon="office-building-outline"
      value={chosen?.label}
      hint={chosen?.address}
      placeholder={t('support.chooseService')}
    >
      {({ query, onPick }) => (
        <List
          data={searchLines(indexLines(services.map(asLine)), query)}
          renderItem={({ item }) => (
            <Card gap="none" testID="service" onPress={() => onPick(item)}>
              <Text variant="strong">{item.label}</Text>
              <Text color="secondary">{item.address}</Text>
            </Card>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              title={t('support.noService')}
              text={t('support.noServiceHint')}
            />
          }
        />
      )}
    </SearchField>
  );
}
