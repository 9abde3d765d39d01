import { StyleSheet } from 'react-native';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { Spinner } from '../../Components/Icon';
import { Row } from '../../Components/Layout';
import { Text } from '../../Components/Text';
import { useOpenScreen } from '../../Hooks/useOpenScreen';
import { useWords } from '../../Hooks/useWords';
import { colors, radius } from '../../theme';

export function Message({ message: { role, text, links }, question }) {
  const { t } = useWords();
  const open = useOpenScreen();

  return (
    <Card
      gap="sm"
      testID={`${role}-message`}
      aria-live="polite"
      style={[styles.bubble, styles[role]]}
    >
      {text === null ? (
        <Row>
          <Spinner />
          <Text color="secondary">{t('assistant.thinking')}</Text>
        </Row>
      ) : (
        <Text color={role === 'user' ? 'inverse' : 'text'}>{text}</Text>
      )}
      {links.map(({ screen, params }, index) => (
        <Button
          key={index}
          variant="secondary"
          title={t(`assistant.links.${screen}`)}
          onPress={() =>
            open(
              screen,
              screen === 'NewTicket'
                ? { prefill: { description: question } }
                : params,
            )
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', paddingVertical: 12 },
  user: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radius.chip,
    backgroundColor: colors.primary,
  },
  assistant: { alignSelf: 'flex-start', borderBottomLeftRadius: radius.chip },
});
