import {
  cityDate,
  isWanted,
  openStatusAt,
  type LocalDate,
  type OpenStatus,
  type Place,
  type Verdict,
} from '@walkday/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDecide } from '../../hooks/useDecide';
import { useNow } from '../../hooks/useNow';
import { useStory } from '../../hooks/useStory';
import { useLargeText } from '../../hooks/useTextScale';
import { t as translate } from '../../i18n';
import { localNameOf } from '../../i18n/formatPlace';
import { selectCity } from '../../store/cities/citiesSlice';
import { decide } from '../../store/decisions/changeDecisions';
import { selectDecisionOn } from '../../store/decisions/decisionsSlice';
import { useAppSelector } from '../../store/hooks';
import { colors, radii, spacing } from '../../theme';
import { Button } from '../Button';
import { PlacePicture } from '../PlacePicture';
import { Sheet } from '../Sheet';
import { Tag, type TagProps } from '../Tag';
import { Text } from '../Text';
import { openLink, Sources } from './Sources';
import { VisitFacts } from './VisitFacts';
import { WeekHours } from './WeekHours';

interface StorySheetProps {
  place: Place;
  /** The day being planned, which the week's hours mark. */
  date: LocalDate;
  onClose: () => void;
}

function badgeOf(status: OpenStatus, place: Place): TagProps {
  if (place.closedUntilFurtherNotice) {
    return { tone: 'warning', label: translate('common.openingHours.closedUntilFurtherNotice') };
  }
  switch (status.kind) {
    case 'unknown':
      return { label: translate('common.openingHours.unknown') };
    case 'open':
      return {
        tone: 'good',
        label: status.closes
          ? translate('deck.storySheet.openUntil', { clock: status.closes })
          : translate('deck.storySheet.open'),
      };
    case 'closed':
      return {
        tone: 'warning',
        label: status.opens
          ? translate('deck.storySheet.closedUntil', { clock: status.opens })
          : translate('deck.storySheet.closed'),
      };
  }
}

/** Everything about one place. It is open for as long as it is mounted. */
export function StorySheet({ place, date, onClose }: StorySheetProps) {
  const { t } = useTranslation();
  const change = useDecide();
  const now = useNow();
  const isLarge = useLargeText();
  const story = useStory(place);
  const city = useAppSelector(state => selectCity(state, place.cityId));
  const decision = useAppSelector(state => selectDecisionOn(state, place));
  const localName = localNameOf(place);
  const isLiked = isWanted(decision);
  const isDismissed = decision?.decision === 'dismiss';
  const { ticketUrl } = place;
  // A summary that was cut from the story would say the same thing twice.
  const hasOwnSummary = place.summary !== '' && !story?.summary.startsWith(place.summary);

  const choose = (verdict: Verdict) => {
    onClose();
    change(decide(place, verdict), t(`deck.decided.${verdict}`, { title: place.title }));
  };

  return (
    <Sheet
      bare
      title={place.title}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="secondary"
            icon={isLarge ? undefined : 'close'}
            label={t(isDismissed ? 'deck.storySheet.dismissed' : 'deck.dismiss')}
            disabled={isDismissed}
            onPress={() => choose('dismiss')}
          />
          <Button
            icon={isLarge ? undefined : 'heart'}
            label={t(isLiked ? 'deck.storySheet.liked' : 'deck.like')}
            disabled={isLiked}
            onPress={() => choose('like')}
          />
        </>
      }>
      <PlacePicture place={place} style={styles.hero} />
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text variant="eyebrow" color="accent">
            {t(`common.kind.${place.kind}`)}
          </Text>
          <Text role="heading" variant="display">
            {place.title}
          </Text>
          <View style={styles.badges}>
            {city && (
              <Tag
                icon="clock-outline"
                {...badgeOf(openStatusAt(place, now, city.timezone), place)}
              />
            )}
            {decision?.visited && <Tag icon="check" label={t('deck.storySheet.visited')} />}
          </View>
        </View>
        {hasOwnSummary && <Text>{place.summary}</Text>}
        <VisitFacts place={place} />
        {ticketUrl && (
          <Button
            role="link"
            variant="soft"
            icon="open-in-new"
            label={t(`deck.storySheet.${place.entry === 'ticketed' ? 'tickets' : 'website'}`)}
            onPress={() => openLink(ticketUrl)}
          />
        )}
        {story && <Text>{story.summary}</Text>}
        {localName && (
          <View style={styles.sign}>
            <Text variant="eyebrow" color="muted" style={styles.centred}>
              {t('deck.storySheet.askTheWay')}
            </Text>
            <Text selectable variant="display" style={[styles.localName, styles.centred]}>
              {localName}
            </Text>
          </View>
        )}
        <WeekHours place={place} date={date} today={city ? cityDate(now, city.timezone) : date} />
        <Sources place={place} story={story} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hero: { aspectRatio: 3 / 2, margin: spacing.md, borderRadius: radii.card },
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  titles: { gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  sign: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.sunken,
  },
  // Tall enough for stacked Thai and Vietnamese marks.
  localName: { lineHeight: 48 },
  centred: { textAlign: 'center' },
});
