import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { Page } from './Page';
import { ReadState } from './ReadState';
import { UpdatedAt } from './UpdatedAt';

/** Shows `children(data)` once the read has data, and the reason why not until then. */
export function Loaded({ read, children }) {
  return (
    <>
      {Boolean(read.updatedAt) && <UpdatedAt time={read.updatedAt} />}
      {read.data ? (
        children(read.data)
      ) : (
        <Page>
          <ReadState read={read} />
        </Page>
      )}
    </>
  );
}

/** Header, offline banner and safe areas. With a `read`, the child is a function of its data. */
export function Screen({
  title,
  header = <Header title={title} />,
  read,
  children,
}) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={[styles.screen, !hasTabBar && { paddingBottom: insets.bottom }]}
    >
      {header}
      <OfflineBanner />
      {read ? <Loaded read={read}>{children}</Loaded> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
