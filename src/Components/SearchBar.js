import { StyleSheet } from 'react-native';
import { useWords } from '../Hooks/useWords';
import { colors, radius, shadow, spacing } from '../theme';
import { IconButton } from './Button';
import { BareInput } from './Field';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

/** A search box that stays above its list, with any filters as children. */
export function SearchBar({ label, value, onChangeText, children, ...input }) {
  const { t } = useWords();
  return (
    <Column gap="xs" style={styles.bar}>
      <Row gap="xs" style={styles.box}>
        <Icon name="magnify" />
        <BareInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChangeText}
          maxLength={100}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          {...input}
        />
        {value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  box: {
    ...shadow,
    minHeight: 50,
    paddingLeft: 12,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
});
