import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Button, IconButton } from '../../Components/Button';
import { EmptyState } from '../../Components/EmptyState';
import { BareInput, fieldFrame } from '../../Components/Field';
import { Column, Row } from '../../Components/Layout';
import { Note } from '../../Components/Note';
import { Page } from '../../Components/Page';
import { Screen } from '../../Components/Screen';
import { SCREEN_ICONS } from '../../Constants/tabs';
import { useAssistant } from '../../Hooks/useAssistant';
import { useMembership } from '../../Hooks/useMembership';
import { useIsOnline } from '../../Hooks/usePhone';
import { useWords } from '../../Hooks/useWords';
import { colors, spacing } from '../../theme';
import { Message } from './Message';

const SUGGESTIONS = {
  manager: ['bill', 'roaming', 'ticket'],
  employee: ['data', 'reset', 'ticket'],
};

export function AssistantScreen() {
  const { t } = useWords();
  const { role } = useMembership();
  const { thread, ask } = useAssistant();
  const isOnline = useIsOnline();
  const page = useRef(null);
  const [text, setText] = useState('');

  async function send() {
    if (await ask.run(text)) {
      setText(typed => (typed === text ? '' : typed));
    }
  }

  return (
    <Screen title={t('screens.Assistant')} read={thread}>
      {messages => (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          style={styles.fill}
        >
          <Page
            ref={page}
            keyboardShouldPersistTaps="handled"
            onLayout={() => page.current?.scrollToEnd({ animated: false })}
            onContentSizeChange={() =>
              page.current?.scrollToEnd({ animated: false })
            }
          >
            {messages.length === 0 && (
              <EmptyState
                icon={SCREEN_ICONS.Assistant}
                title={t('assistant.welcome')}
                text={t(`assistant.scope.${role}`)}
              />
            )}
            {messages.map((message, index) => (
              <Message
                key={message.id}
                message={message}
                question={messages[index - 1]?.text ?? ''}
              />
            ))}
            {!ask.busy && (
              <Column gap="sm" style={styles.suggestions}>
                {SUGGESTIONS[role]
                  .map(name => t(`assistant.suggestions.${name}`))
                  .map(question => (
                    <Button
                      key={question}
                      variant="secondary"
                      title={question}
                      needsNetwork
                      onPress={() => ask.run(question)}
                    />
                  ))}
              </Column>
            )}
          </Page>
          <Column gap="sm" style={styles.composer}>
            <Note tone="danger" text={ask.error} />
            <Row style={fieldFrame()}>
              <BareInput
                aria-label={t('assistant.placeholder')}
                placeholder={t('assistant.placeholder')}
                value={text}
                onChangeText={setText}
                enterKeyHint="send"
                submitBehavior="submit"
                onSubmitEditing={send}
              />
              <IconButton
                icon="send"
                color="action"
                label={t('common.send')}
                disabled={!isOnline || ask.busy}
                onPress={send}
              />
            </Row>
          </Column>
        </KeyboardAvoidingView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  suggestions: { marginTop: 'auto' },
  composer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
  },
});
