import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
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
      <OfflineBanner />
    </View>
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
  frame: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: colors.background,
  },
});
