import { formatPhone, LANGUAGES } from '@alinha/functions/domain';
import { Card } from '../../Components/Card';
import { ChoiceChips } from '../../Components/ChoiceChips';
import { Labelled } from '../../Components/Field';
import { IconCircle } from '../../Components/Icon';
import { Column, Row } from '../../Components/Layout';
import { Note } from '../../Components/Note';
import { Page } from '../../Components/Page';
import { ActionRow, SwitchRow } from '../../Components/Rows';
import { Screen } from '../../Components/Screen';
import { Caption, Text } from '../../Components/Text';
import { SCREEN_ICONS } from '../../Constants/tabs';
import { useBiometrics } from '../../Hooks/useBiometrics';
import { useMembership } from '../../Hooks/useMembership';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import {
  useAppConfig,
  useInstalledApp,
  useOpenOutside,
} from '../../Hooks/usePhone';
import { useLanguageChoice, useSession } from '../../Hooks/useSession';
import { useWords } from '../../Hooks/useWords';

export function MoreScreen() {
  const { t } = useWords();
  const { user, signOut } = useSession();
  const { role, msisdn, companyName } = useMembership();
  const { privacyUrl } = useAppConfig();
  const { version } = useInstalledApp();
  const [language, chooseLanguage] = useLanguageChoice();
  const biometrics = useBiometrics();
  const open = useOpenScreen();
  const openOutside = useOpenOutside();

  return (
    <Screen title={t('screens.More')}>
      <Page>
        <Card gap="sm">
          <Row gap="md">
            <IconCircle name="account-outline" size={48} />
            <Column fill>
              <Text variant="strong">{user.name}</Text>
              <Caption>
                {t(`roles.${role}`)} ·{' '}
                {msisdn ? formatPhone(msisdn) : companyName}
              </Caption>
            </Column>
          </Row>
        </Card>
        <Card gap="sm">
          {user.memberships.length > 1 && (
            <ActionRow
              icon="swap-horizontal"
              label={t('picker.switch')}
              onPress={() => open('Picker')}
            />
          )}
          {role === 'manager' &&
            ['Benefits', 'Assistant'].map(name => (
              <ActionRow
                key={name}
                icon={SCREEN_ICONS[name]}
                label={t(`screens.${name}`)}
                onPress={() => open(name)}
              />
            ))}
          <ActionRow
            icon="star-outline"
            label={t('screens.Feedback')}
            onPress={() => open('Feedback')}
          />
          {privacyUrl && (
            <ActionRow
              role="link"
              icon="shield-lock-outline"
              label={t('more.privacy')}
              needsNetwork
              onPress={() => openOutside(privacyUrl)}
            />
          )}
        </Card>
        <Card gap="sm">
          <SwitchRow
            icon="fingerprint"
            label={t('biometrics.setting')}
            detail={!biometrics.hasSensor && t('biometrics.noSensor')}
            needsNetwork
            disabled={!biometrics.hasSensor && !biometrics.isOn}
            value={biometrics.isOn}
            pending={biometrics.change.busy}
            onChange={biometrics.change.run}
          />
          <Note tone="danger" text={biometrics.change.error} />
          <Labelled label={t('more.language')}>
            <ChoiceChips
              label={t('more.language')}
              options={[null, ...LANGUAGES]}
              labelOf={option => t(`languages.${option ?? 'phone'}`)}
              value={language}
              onChange={chooseLanguage}
            />
          </Labelled>
        </Card>
        <Card>
          <ActionRow
            icon="logout"
            tone="danger"
            label={t('more.signOut')}
            trailing={null}
            onPress={signOut}
          />
        </Card>
        <Caption centered>{t('more.version', { version })}</Caption>
      </Page>
    </Screen>
  );
}
