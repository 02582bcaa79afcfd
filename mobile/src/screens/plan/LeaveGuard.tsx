import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../store/hooks';
import { notify } from '../../store/notify';
import { saveTrip } from '../../store/planning/editTrip';

/** Asks before any way of leaving throws an edited draft away. */
export function LeaveGuard({ tripId, isNeeded }: { tripId: string; isNeeded: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isNeeded, ({ data }) => setLeaving(data.action));
  if (!leaving) {
    return null;
  }
  const leave = () => {
    setLeaving(null);
    navigation.dispatch(leaving);
  };
  const save = () => {
    dispatch(saveTrip(tripId));
    leave();
    notify(t('plan.savedNotice'));
  };
  return (
    <Sheet
      title={t('plan.leave.title')}
      onClose={() => setLeaving(null)}
      actions={
        <>
          <Button variant="secondary" label={t('plan.leave.discard')} onPress={leave} />
          <Button label={t('plan.leave.save')} onPress={save} />
        </>
      }>
      <Text color="muted">{t('plan.leave.body')}</Text>
    </Sheet>
  );
}
