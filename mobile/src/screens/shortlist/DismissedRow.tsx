import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useDecide } from '../../hooks/useDecide';
import { dealAgain, decide } from '../../store/decisions/changeDecisions';
import { notify } from '../../store/notify';
import { PlaceRow, type PlaceRowProps } from './PlaceRow';

export const DismissedRow = memo(function DismissedRowView(props: PlaceRowProps) {
  const { place } = props;
  const { title } = place;
  const { t } = useTranslation();
  const change = useDecide();
  const bringBack = () => {
    change(dealAgain(place.cityId, [place.id]));
    notify(t('deck.shortlist.broughtBack', { title }));
  };
  return (
    <PlaceRow {...props}>
      <IconButton
        icon="heart-outline"
        color="accent"
        label={t('deck.shortlist.like', { title })}
        onPress={() => change(decide(place, 'like'), t('deck.decided.like', { title }))}
      />
      <IconButton
        icon="undo"
        color="muted"
        label={t('deck.shortlist.bringBack', { title })}
        onPress={bringBack}
      />
    </PlaceRow>
  );
});
