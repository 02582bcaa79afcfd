import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinFacts } from '../../i18n';
import type { BillingPlan } from '../../store/entitlement/billing';
import { colors, radii, spacing } from '../../theme';

interface PlanOptionProps {
  plan: BillingPlan;
  chosen: boolean;
  onPress: () => void;
}

export function PlanOption({ plan: { period, price }, chosen, onPress }: PlanOptionProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'paywall' });
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.option, chosen && styles.chosen]}>
      <Icon
        name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
        color={chosen ? 'accent' : 'outline'}
      />
      <View style={styles.texts}>
        <Text variant="name">{t(`period.${period}`)}</Text>
        <Text variant="detail" color="muted">
          {joinFacts(t(`lasts.${period}`), price ?? t('noCharge'))}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent },
  texts: { flex: 1 },
});
