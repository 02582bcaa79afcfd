import { useNavigation } from '@react-navigation/native';
import type { Trip } from '@walkday/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { startWalk } from '../../store/guidance/walkThunks';
import { useAppDispatch } from '../../store/hooks';
import { dismissNotice, notify } from '../../store/notify';
import { saveTrip } from '../../store/planning/editTrip';

interface PlanActionsProps {
  trip: Trip;
  isEmpty: boolean;
  /** An edit is still being planned, and saving now would fix the order from before it. */
  isPlanning: boolean;
}

export const PlanActions = memo(function Actions({ trip, isEmpty, isPlanning }: PlanActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { id: tripId, state } = trip;

  if (state === 'completed') {
    return (
      <ActionBar>
        <Button
          icon="image-multiple-outline"
          label={t('plan.seeRecap')}
          onPress={() => navigation.navigate('Recap', { tripId })}
        />
      </ActionBar>
    );
  }
  const save = () => {
    dispatch(saveTrip(tripId));
    notify(t('plan.savedNotice'));
  };
  const go = () => {
    dismissNotice();
    dispatch(startWalk(tripId));
    // Back to the walk when it lies underneath, and not a second one on top.
    navigation.navigate('Navigation', { tripId }, { pop: true });
  };
  return (
    <ActionBar>
      {state === 'draft' && (
        <Button
          variant="secondary"
          label={t('plan.save')}
          disabled={isEmpty || isPlanning}
          onPress={save}
        />
      )}
      {state === 'saved' && (
        <Button variant="secondary" icon="check" label={t('plan.saved')} disabled />
      )}
      <Button
        icon="navigation-variant"
        label={t(state === 'active' ? 'plan.resume' : 'plan.go')}
        disabled={(isEmpty && state !== 'active') || isPlanning}
        onPress={go}
      />
    </ActionBar>
  );
});
