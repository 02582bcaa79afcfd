import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { scaleText } from '../../components/Text';
import { useTextScale } from '../../hooks/useTextScale';
import { colors, fonts, radii, shadows, sizes, spacing } from '../../theme';

const MAX_QUERY_LENGTH = 100;

export function SearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}) {
  const { t } = useTranslation();
  const scale = Math.min(useTextScale(), 1.5);
  return (
    <View style={styles.pill}>
      <TextInput
        role="searchbox"
        aria-label={t('cities.search')}
        placeholder={t('cities.search')}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        allowFontScaling={false}
        style={scaleText(styles.input, scale)}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color="muted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('cities.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { justifyContent: 'center', marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  input: {
    height: sizes.field,
    paddingHorizontal: 48,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    color: colors.ink,
    fontFamily: fonts.body,
    fontSize: 17,
    ...shadows.low,
  },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: spacing.xs },
});
