import { formatPhone, maskCnpj } from '@alinha/functions/domain';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { Chip } from '../../Components/Chip';
import { HeaderBar, HeaderTitle } from '../../Components/Header';
import { Icon, IconCircle } from '../../Components/Icon';
import { Column, Row } from '../../Components/Layout';
import { List } from '../../Components/List';
import { Screen } from '../../Components/Screen';
import { Caption, Text } from '../../Components/Text';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useHasLargeText } from '../../Hooks/usePhone';
import { useSession } from '../../Hooks/useSession';
import { useWords } from '../../Hooks/useWords';

const managersFirst = (a, b) =>
  b.role.localeCompare(a.role) || a.companyName.localeCompare(b.companyName);

function MembershipList({ onStay }) {
  const { t } = useWords();
  const { user, membership, chooseMembership } = useSession();
  const hasLargeText = useHasLargeText();

  const renderItem = ({ item: { id, role, companyName, cnpj, msisdn } }) => (
    <Card
      onPress={() => (id === membership?.id ? onStay() : chooseMembership(id))}
    >
      <Row gap="md">
        {!hasLargeText && (
          <IconCircle name={msisdn ? 'cellphone' : 'domain'} size={48} />
        )}
        <Column fill gap="xs">
          <Text variant="strong">
            {msisdn ? formatPhone(msisdn) : companyName}
          </Text>
          <Caption>
            {msisdn
              ? companyName
              : ['CNPJ', maskCnpj(cnpj)].join(hasLargeText ? '\n' : ' ')}
          </Caption>
          <Row wrap>
            <Chip tone="primary" text={t(`roles.${role}`)} />
            {id === membership?.id && (
              <Chip tone="success" text={t('picker.current')} />
            )}
          </Row>
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
  return (
    <List
      data={[...user.memberships].sort(managersFirst)}
      renderItem={renderItem}
    />
  );
}

export function PickerScreen() {
  const { t } = useWords();
  const open = useOpenScreen();
  return (
    <Screen title={t('screens.Picker')}>
      <MembershipList onStay={() => open('Home')} />
    </Screen>
  );
}

/** The picker before any choice has been made. */
export function FirstPickScreen() {
  const { t } = useWords();
  const { signOut } = useSession();
  const header = (
    <HeaderBar>
      <HeaderTitle centered fill>
        {t('screens.Picker')}
      </HeaderTitle>
    </HeaderBar>
  );
  return (
    <Screen header={header}>
      <MembershipList />
      <Button variant="plain" title={t('more.signOut')} onPress={signOut} />
    </Screen>
  );
}
