import { MAX_PASSWORD_LENGTH, parseSignInId } from '@alinha/functions/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Button, IconButton } from '../../Components/Button';
import { Field } from '../../Components/Field';
import { Note } from '../../Components/Note';
import { useBiometrics } from '../../Hooks/useBiometrics';
import { useAppConfig, useOpenOutside } from '../../Hooks/usePhone';
import { useSession, useSignIn } from '../../Hooks/useSession';
import { useWords } from '../../Hooks/useWords';
import { Doorway } from './Doorway';

function Unlock() {
  const { t } = useWords();
  const { unlock } = useBiometrics();
  const askAtLaunch = useEffectEvent(unlock);
  useEffect(() => {
    askAtLaunch();
  }, []);
  return (
    <Button
      variant="secondary"
      icon="fingerprint"
      title={t('biometrics.unlock')}
      onPress={unlock}
    />
  );
}

export function SignInScreen({ isLocked }) {
  const { t, explain } = useWords();
  const { hasExpired } = useSession();
  const { passwordUrl } = useAppConfig();
  const openOutside = useOpenOutside();
  const signIn = useSignIn();
  const passwordField = useRef(null);
  const [identifier, setIdentifier] = useState('');
  const [password, setPassword] = useState('');
  const [showsPassword, setShowsPassword] = useState(false);
  const [hasTried, setHasTried] = useState(false);
  const parsed = parseSignInId(identifier);

  function submit() {
    setHasTried(true);
    if (parsed.value && password) {
      signIn.run({ identifier: parsed.value, password });
    }
  }

  return (
    <Doorway title="Alinha" text={t('signIn.tagline')}>
      <Note tone="warning" text={hasExpired && explain('sessionExpired')} />
      <Field
        label={t('signIn.identifier')}
        icon="domain"
        value={identifier}
        onChangeText={setIdentifier}
        error={hasTried && explain(parsed.error)}
        autoComplete="username"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current.focus()}
      />
      <Field
        ref={passwordField}
        label={t('signIn.password')}
        icon="lock-outline"
        value={password}
        onChangeText={setPassword}
        error={hasTried && !password && explain('passwordMissing')}
        maxLength={MAX_PASSWORD_LENGTH}
        secureTextEntry={!showsPassword}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        trailing={
          <IconButton
            icon={showsPassword ? 'eye-off-outline' : 'eye-outline'}
            label={t(showsPassword ? 'signIn.hide' : 'signIn.show')}
            onPress={() => setShowsPassword(!showsPassword)}
          />
        }
      />
      <Note tone="danger" text={signIn.error} />
      <Button
        title={t('signIn.submit')}
        needsNetwork
        busy={signIn.busy}
        onPress={submit}
      />
      {isLocked && <Unlock />}
      {passwordUrl && (
        <Button
          variant="plain"
          role="link"
          title={t('signIn.forgot')}
          needsNetwork
          onPress={() => openOutside(passwordUrl)}
        />
      )}
    </Doorway>
  );
}
