import { useNavigation, useRoute } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TABS } from '../Constants/tabs';
import { useMembership } from '../Hooks/useMembership';
import { useSession } from '../Hooks/useSession';
import { useWords } from '../Hooks/useWords';
import { colors, spacing, TOUCH_TARGET } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Caption, Heading } from './Text';
import { Touchable } from './Touchable';

export function HeaderBar({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <Row style={styles.content}>{children}</Row>
    </View>
  );
}

export function HeaderTitle(props) {
  return (
    <Heading variant="heading" color="inverse" aria-level={1} {...props} />
  );
}

/** A tab's title over the company's name. It opens the picker when there is a choice. */
export function CompanyTitle({ title, centered }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { companyName } = useMembership();
  const canSwitch = useSession().user?.memberships.length > 1;

  const content = (
    <>
      <HeaderTitle numberOfLines={1} centered={centered}>
        {title}
      </HeaderTitle>
      <Row gap="xs" style={centered && styles.centered}>
        <Caption color="inverse" numberOfLines={1} style={styles.company}>
          {companyName}
        </Caption>
        {canSwitch && <Icon name="chevron-down" size={16} color="inverse" />}
      </Row>
    </>
  );
  return canSwitch ? (
    <Touchable
      accessibilityHint={t('picker.switch')}
      onPress={() => navigation.navigate('Picker')}
      style={styles.fill}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.fill}>{content}</View>
  );
}

export function Header({ title }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const isTab = TABS[useMembership().role].includes(useRoute().name);

  return isTab ? (
    <HeaderBar>
      <CompanyTitle title={title} centered />
    </HeaderBar>
  ) : (
    <HeaderBar>
      <IconButton
        icon="arrow-left"
        color="inverse"
        label={t('common.back')}
        onPress={navigation.goBack}
        style={styles.back}
      />
      <HeaderTitle centered fill style={styles.besideBack}>
        {title}
      </HeaderTitle>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.primary },
  content: {
    minHeight: 64,
    columnGap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
  centered: { justifyContent: 'center' },
  company: { flexShrink: 1 },
  back: { backgroundColor: colors.onPrimaryVeil },
  besideBack: { marginRight: TOUCH_TARGET + 12 },
});
