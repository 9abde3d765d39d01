import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSession } from '../Hooks/useSession';
import { useWords } from '../Hooks/useWords';
import { colors, spacing } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { OfflineBanner } from './OfflineBanner';

function Crash({ onRetry, onLeave }) {
  const { t } = useWords();
  const { signOut } = useSession();

  function leave() {
    (onLeave ?? signOut)();
    onRetry();
  }
  return (
    <SafeAreaView style={styles.screen}>
      <OfflineBanner />
      <View style={styles.frame}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('crash.title')}
          text={t('crash.text')}
        >
          <Button title={t('common.tryAgain')} onPress={onRetry} />
          <Button
            variant="secondary"
            title={t(onLeave ? 'common.back' : 'more.signOut')}
            onPress={leave}
          />
        </EmptyState>
      </View>
    </SafeAreaView>
  );
}

/** With nowhere to go back to, it offers signing out, which clears whatever was saved. */
export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? (
      <Crash
        onRetry={() => this.setState({ hasCrashed: false })}
        onLeave={this.props.onLeave}
      />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  frame: { flex: 1, justifyContent: 'center', padding: spacing.md },
});
