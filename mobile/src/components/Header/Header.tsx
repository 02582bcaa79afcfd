import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Controls at the right. */
  children?: ReactNode;
}

/** The top of a screen that was pushed over another. */
export function Header({ title, subtitle, children }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={2} maxScale={1.2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="muted" maxScale={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 7,
    paddingRight: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
});
